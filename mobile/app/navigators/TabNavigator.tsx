import {
  BottomTabBar,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { Platform, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon, Text } from "@/components/basics"
import { sizes, spacing, useColors, useMargin } from "@/theme"

import { ALL_SCREENS, type TabRoot, tabRouteName, TABS } from "./routes"
import { componentFor } from "./screenLoader"

const SHORT_WINDOW = 500

const Tabs = createBottomTabNavigator()
const Stack = createNativeStackNavigator()

/** Every stack holds every screen, so Back always returns to where the user came from. */
function TabStack({ root }: { root: TabRoot }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={{ headerShown: false }}>
      {ALL_SCREENS.map(({ name }) => (
        <Stack.Screen key={name} name={name} component={componentFor(name)} />
      ))}
    </Stack.Navigator>
  )
}

export function TabNavigator(): ReactElement {
  const colors = useColors()
  const { width, height } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const margin = useMargin()
  // A browser that is zoomed in, or on its side, has more width to spare than height.
  const isShort =
    Platform.OS === "web" && height < SHORT_WINDOW && width > height && width > 3 * sizes.sideBar
  const beside = margin > 0 || isShort
  const side = margin || sizes.sideBar

  const bottomBar: BottomTabNavigationOptions = {
    tabBarLabelPosition: "below-icon",
    tabBarStyle: {
      height: sizes.bar + spacing.xxs + bottom,
      borderTopWidth: 1,
      paddingHorizontal: Math.max(0, (width - sizes.column) / 2),
    },
  }
  // The column stays in the middle of the window, under its dialogs and toasts.
  const sideBar: BottomTabNavigationOptions = {
    tabBarPosition: "left",
    tabBarLabelPosition: "beside-icon",
    tabBarActiveBackgroundColor: colors.raised,
    tabBarIconStyle: { height: sizes.touch - spacing.sm },
    tabBarStyle: {
      width: side,
      minWidth: 0,
      paddingStart: side - sizes.sideBar + spacing.sm,
      paddingTop: sizes.bar,
      borderRightWidth: 1,
    },
    sceneStyle: {
      marginRight: Math.max(0, margin - 1),
      borderRightWidth: 1,
      borderColor: colors.border,
    },
  }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, ...(beside ? sideBar : bottomBar) }}
      tabBar={(props) => (
        <View role="navigation" style={beside && $tall}>
          <BottomTabBar {...props} />
        </View>
      )}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.root}
          name={tabRouteName(tab.root)}
          options={{
            tabBarAccessibilityLabel: tab.label,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tab.icon : `${tab.icon}-outline`}
                size={22}
                tone={focused ? "text" : "dim"}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                preset={beside ? "body" : "caption"}
                tone={focused ? "text" : "dim"}
                numberOfLines={1}
                allowFontScaling={false}
                style={beside && $besideIcon}
              >
                {tab.label}
              </Text>
            ),
          }}
        >
          {() => <TabStack root={tab.root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}

const $tall = { flexDirection: "row" } as const
const $besideIcon = { marginLeft: spacing.sm }
