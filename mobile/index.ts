import { registerRootComponent } from "expo"

import { App } from "@/app"
import { keepShell } from "@/services/shell/keepShell"

registerRootComponent(App)
keepShell()
