import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactElement } from "react"
import { useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon, Text } from "@/components"
import { sizes, spacing, useColors } from "@/theme"

import { ALL_SCREENS, routeNameOf, TABS } from "./tabs"
import type { Tab } from "./types"

const Tabs = createBottomTabNavigator()
const Stack = createNativeStackNavigator()

/** Every stack holds every screen, so Back always returns to where the user came from. */
function TabStack({ tab }: { tab: Tab }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tab.root} screenOptions={{ headerShown: false }}>
      {ALL_SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  )
}

export function TabNavigator(): ReactElement {
  const colors = useColors()
  const { width } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          height: sizes.bar + spacing.xxs + bottom,
          backgroundColor: colors.ground,
          borderTopWidth: 1,
          paddingHorizontal: Math.max(0, (width - sizes.column) / 2),
        },
      }}
    >
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.root}
          name={routeNameOf(tab)}
          options={{
            tabBarAccessibilityLabel: tab.label,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tab.activeIcon : tab.icon}
                size={22}
                tone={focused ? "text" : "dim"}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                preset="caption"
                tone={focused ? "text" : "dim"}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {tab.label}
              </Text>
            ),
          }}
        >
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  )
}
