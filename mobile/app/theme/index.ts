import type Ionicons from "@expo/vector-icons/Ionicons"
import { createContext, useContext } from "react"
import { Platform, useColorScheme, useWindowDimensions } from "react-native"

import { type Colors, palettes, type Scheme, type SchemeChoice } from "./colors"
import { sizes } from "./metrics"

export * from "./colors"
export * from "./metrics"
export * from "./typography"

export type IconName = keyof typeof Ionicons.glyphMap

export const SchemeContext = createContext<Scheme>("dark")

export function useScheme(choice: SchemeChoice): Scheme {
  const system = useColorScheme() === "light" ? "light" : "dark"
  return choice === "system" ? system : choice
}

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)]
}

/** The space on each side of the column in a browser, or 0 if the side bar does not fit there. */
export function useMargin(): number {
  const margin = (useWindowDimensions().width - sizes.column) / 2
  return Platform.OS === "web" && margin >= sizes.sideBar ? Math.floor(margin) : 0
}
