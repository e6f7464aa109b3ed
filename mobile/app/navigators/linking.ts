import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from "@react-navigation/native"
import { Linking, Platform } from "react-native"

import { config } from "@/config"

import { ALL_SCREENS, type TabRoot, tabRouteName, TABS } from "./routes"
import type { RootParams } from "./types"

// A URL names a screen and not the tab that it was opened in, so URLs are matched as a flat list.
const paths = {
  screens: {
    Link: "link",
    ...Object.fromEntries(ALL_SCREENS.map(({ name, path, parse }) => [name, { path, parse }])),
  } as Record<string, string>,
}

const BASE = new RegExp(`^${config.webBase}(?=[/?]|$)`)

const tabOf = (screen: string): TabRoot | undefined =>
  ALL_SCREENS.find(({ name }) => name === screen)?.tab

const byUrl = {
  prefixes: [config.linkPrefix],

  getStateFromPath(path) {
    const match = getStateFromPath(path.replace(BASE, ""), paths)?.routes[0]
    if (!match) return undefined
    const route = { name: match.name, params: match.params }
    const tab = tabOf(route.name)
    if (!tab) return { routes: [route] }
    const stack = route.name === tab ? [route] : [{ name: tab }, route]
    const tabs = { routes: [{ name: tabRouteName(tab), state: { routes: stack } }] }
    return { routes: [{ name: "Main", state: tabs }] }
  },

  getPathFromState(state) {
    const { name, params = {} } = findFocusedRoute(state) ?? { name: "" }
    // An object, such as a selection of agents, has no place in a URL.
    const given = Object.fromEntries(
      Object.entries(params).filter(([, value]) => value != null && typeof value !== "object"),
    )
    // A tab that has not been opened yet, or Sign-in, has no screen of the list in focus.
    const tab = TABS.find(({ root }) => tabRouteName(root) === name) ?? TABS[0]
    const route = name in paths.screens ? { name, params: given } : { name: tab.root }
    return config.webBase + getPathFromState({ routes: [route] }, paths)
  },
} satisfies LinkingOptions<RootParams>

type State = Parameters<typeof findFocusedRoute>[0]

/** Opens a screen over what its tab holds. By default the tab would be reset, and a form lost. */
function actionFromState(state: State) {
  const { name, params } = findFocusedRoute(state)!
  const tab = tabOf(name)
  if (!tab) return { type: "NAVIGATE", payload: { name, params } } as const
  const inTab = { screen: tabRouteName(tab), params: { screen: name, params, initial: false } }
  return { type: "NAVIGATE", payload: { name: "Main", params: inTab, pop: true } } as const
}

export function actionFor(path: string): NavigationAction | undefined {
  const state = byUrl.getStateFromPath(path)
  return state && actionFromState(state)
}

export const linking: LinkingOptions<RootParams> =
  Platform.OS === "web"
    ? byUrl
    : {
        ...byUrl,
        // The default gives up after 150 ms, which a slow phone's cold start can miss.
        getInitialURL: () => Linking.getInitialURL(),
        getActionFromState: actionFromState,
      }

/** For after a crash, which the link that launched the app may have caused. */
export const linkingFromHome: LinkingOptions<RootParams> = { ...linking, getInitialURL: () => null }
