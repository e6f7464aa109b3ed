import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useContext, useMemo } from "react"

import { t } from "@/i18n"
import { LinkScreen } from "@/screens/AccountScreen/LinkScreen"
import { palettes, type Scheme, SchemeContext } from "@/theme"

import { Entrance } from "./Entrance"
import { linking } from "./linking"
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
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={Entrance} />
        <Stack.Screen name="Link" component={LinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
