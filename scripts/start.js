import { prepare, runServer } from "./prepare.js"

prepare("server", "app")
await runServer()
