import { type ComponentType, type ReactElement, useEffect, useState } from "react"

import { LoadingScreen } from "@/components/basics"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"
import { HomeScreen } from "@/screens/HomeScreen/HomeScreen"
import type { Failure } from "@/services/api"
import { saveOfflineCopy } from "@/services/shell/offlineCopy"

import { TABS } from "./routes"
import type { ScreenName, ScreenProps } from "./types"

type Props = ScreenProps<ScreenName>
type Screens = Partial<Record<ScreenName, ComponentType<Props>>>

let loaded: Screens = {}

async function loadScreens(): Promise<Screens> {
  loaded = (await import("@/screens/screens")) as Screens
  return loaded
}

/** Not `React.lazy`, which cannot retry, and shows its fallback even once the script is there. */
function LazyScreen(props: Props): ReactElement {
  const { name } = props.route
  const [screens, setScreens] = useState(loaded)
  const [failure, setFailure] = useState<Failure | null>(null)
  const Screen = screens[name]

  useEffect(() => {
    if (!Screen && !failure)
      loadScreens().then(setScreens, () => setFailure({ kind: "unreachable" }))
  }, [Screen, failure])

  if (Screen) return <Screen {...props} />
  const title = TABS.find(({ root }) => root === name)?.label ?? t("common.appName")
  return <LoadingScreen title={title} read={{ failure, refetch: async () => setFailure(null) }} />
}

export const componentFor = (name: ScreenName): ComponentType =>
  (name === "Home" ? HomeScreen : LazyScreen) as ComponentType

/** Once the first screen is drawn, fetches the others, so that they open at once and offline. */
export function useDownloadApp(): void {
  const online = useOnline()
  useEffect(() => {
    // A screen that needs the script shows the failure, and a change of connection tries again.
    loadScreens().then(saveOfflineCopy, () => {})
  }, [online])
}
