import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useContext, useEffect, useMemo, useState } from "react"

import { type Rescue, RescueContext } from "@/hooks/useRescue"
import { LinkScreen } from "@/screens/AccountScreen/LinkScreen"
import { useServices } from "@/services"
import { palettes, type Scheme, SchemeContext } from "@/theme"

import { AuthGate } from "./AuthGate"
import { actionFor, linking, linkingFromHome } from "./linking"
import { tabRouteName } from "./routes"
import { useDownloadApp } from "./screenLoader"
import type { RootParams } from "./types"

const Stack = createNativeStackNavigator<RootParams>()

function themeOf(scheme: Scheme): Theme {
  const { ground, text, border, danger } = palettes[scheme]
  return {
    dark: scheme === "dark",
    fonts: DarkTheme.fonts,
    colors: { primary: text, background: ground, card: ground, text, border, notification: danger },
  }
}

/** After a crash, the forms that held input open again, over Home. */
function reopened(rescue: Rescue | null): InitialState | undefined {
  if (!rescue?.held.size) return undefined
  const forms = [...rescue.held.values()].map(({ route }) => route)
  const tab = { name: tabRouteName("Home"), state: { routes: [{ name: "Home" }, ...forms] } }
  return { routes: [{ name: "Main", state: { routes: [tab] } }] }
}

export function RootNavigator(): ReactElement {
  const scheme = useContext(SchemeContext)
  const theme = useMemo(() => themeOf(scheme), [scheme])
  const { notifier } = useServices()
  const navigation = useNavigationContainerRef<RootParams>()
  const [ready, setReady] = useState(false)
  const rescue = useContext(RescueContext)
  const [initialState] = useState(() => reopened(rescue))
  useDownloadApp()

  useEffect(() => {
    if (!ready) return
    return notifier.onTap((path) => {
      const action = actionFor(path)
      if (action) navigation.dispatch(action)
    })
  }, [notifier, navigation, ready])

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      ref={navigation}
      onReady={() => setReady(true)}
      linking={rescue?.restarted ? linkingFromHome : linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={AuthGate} />
        <Stack.Screen name="Link" component={LinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
