import type Ionicons from "@expo/vector-icons/Ionicons"
import { createContext, useContext } from "react"
import { Platform, useWindowDimensions } from "react-native"

import { type Colors, palettes, type Scheme } from "./colors"
import { sizes } from "./metrics"

export * from "./colors"
export * from "./metrics"
export * from "./typography"

export type IconName = keyof typeof Ionicons.glyphMap

export const SchemeContext = createContext<Scheme>("dark")

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)]
}

/** What a desk's window leaves on each side of the column, if the side bar fits there. Else 0. */
export function useMargin(): number {
  const margin = (useWindowDimensions().width - sizes.column) / 2
  return Platform.OS === "web" && margin >= sizes.sideBar ? Math.floor(margin) : 0
}
