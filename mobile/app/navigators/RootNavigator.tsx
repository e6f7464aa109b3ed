import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useContext, useEffect, useMemo, useState } from "react"

import { t } from "@/i18n"
import { LinkScreen } from "@/screens/AccountScreen/LinkScreen"
import { RestartedContext } from "@/screens/CrashScreen/CrashBoundary"
import { useServices } from "@/services"
import { palettes, type Scheme, SchemeContext } from "@/theme"

import { Entrance } from "./Entrance"
import { actionFor, linking, linkingFromHome } from "./linking"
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

export function RootNavigator(): ReactElement {
  const scheme = useContext(SchemeContext)
  const theme = useMemo(() => themeOf(scheme), [scheme])
  const { notifier } = useServices()
  const navigation = useNavigationContainerRef<RootParams>()
  const [ready, setReady] = useState(false)
  const restarted = useContext(RestartedContext)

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
      ref={navigation}
      onReady={() => setReady(true)}
      linking={restarted ? linkingFromHome : linking}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={Entrance} />
        <Stack.Screen name="Link" component={LinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
