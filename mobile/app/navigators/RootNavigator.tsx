import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type NavigationState,
  type PartialState,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useContext, useEffect, useMemo, useState } from "react"

import { useDevice } from "@/models"
import type { FormDrafts } from "@/models/FormDrafts"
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

/** After a crash, the screens that had unsaved input open again, over Home. */
function stateWithDrafts({ recovered }: FormDrafts): InitialState | undefined {
  if (recovered.size === 0) return undefined
  const forms = [...recovered.values()].map(({ route }) => route)
  const tab = { name: tabRouteName("Home"), state: { routes: [{ name: "Home" }, ...forms] } }
  return { routes: [{ name: "Main", state: { routes: [tab] } }] }
}

const routeKeysIn = (
  state?: NavigationState | PartialState<NavigationState>,
): (string | undefined)[] =>
  state?.routes.flatMap((route) => [route.key, ...routeKeysIn(route.state)]) ?? []

export function RootNavigator({ afterCrash }: { afterCrash: boolean }): ReactElement {
  const scheme = useContext(SchemeContext)
  const theme = useMemo(() => themeOf(scheme), [scheme])
  const { notifier } = useServices()
  const navigation = useNavigationContainerRef<RootParams>()
  const [ready, setReady] = useState(false)
  const device = useDevice()
  const [initialState] = useState(() => stateWithDrafts(device.personal.formDrafts))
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
      onStateChange={(state) => device.personal.formDrafts.keepOnly(routeKeysIn(state))}
      linking={afterCrash ? linkingFromHome : linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={AuthGate} />
        <Stack.Screen name="Link" component={LinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
