import { createContext, useContext } from "react"

import { type Colors, palettes, type Scheme } from "./colors"

export * from "./colors"
export * from "./metrics"
export * from "./typography"

export const SchemeContext = createContext<Scheme>("dark")

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)]
}
