import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native"

import { config } from "@/config"

import { ALL_SCREENS, routeNameOf, TABS } from "./tabs"
import type { RootParams } from "./types"

// A URL names a screen and not the tab that it was opened in, so URLs are matched as a flat list.
const paths = {
  screens: {
    Link: "link",
    ...Object.fromEntries(ALL_SCREENS.map(({ name, path, parse }) => [name, { path, parse }])),
  } as Record<string, string>,
}

const BASE = new RegExp(`^${config.webBase}(?=[/?]|$)`)

export const linking: LinkingOptions<RootParams> = {
  prefixes: [config.linkPrefix],

  getStateFromPath(path) {
    const match = getStateFromPath(path.replace(BASE, ""), paths)?.routes[0]
    if (!match) return undefined
    const route = { name: match.name, params: match.params }
    const tab = ALL_SCREENS.find(({ name }) => name === route.name)?.tab
    if (!tab) return { routes: [route] }
    const stack = route.name === tab.root ? [route] : [{ name: tab.root }, route]
    const tabs = { routes: [{ name: routeNameOf(tab), state: { routes: stack } }] }
    return { routes: [{ name: "Main", state: tabs }] }
  },

  getPathFromState(state) {
    const { name, params = {} } = findFocusedRoute(state) ?? { name: "" }
    // An object, such as a selection of agents, has no place in a URL.
    const given = Object.fromEntries(
      Object.entries(params).filter(([, value]) => value != null && typeof value !== "object"),
    )
    // A tab that has not been opened yet, or Sign-in, has no screen of the list in focus.
    const tab = TABS.find((one) => routeNameOf(one) === name) ?? TABS[0]
    const route = name in paths.screens ? { name, params: given } : { name: tab.root }
    return config.webBase + getPathFromState({ routes: [route] }, paths)
  },
}
