import { createContext, useContext } from "react"
import { Platform, type TextStyle } from "react-native"

import { fonts, typography } from "@/theme"

import type { TextProps } from "../Text"

export interface LessonOptions {
  onEnlarge(fileKey: string): void
}

/** Set inside a lesson, which looks as it does on the agent's page. */
export const LessonContext = createContext<LessonOptions | undefined>(undefined)

const PHONES_OWN = Platform.select({ android: "sans-serif", default: "System" })

/** The app's text preset for each kind of Markdown element. */
const PRESETS = {
  h1: "subheading",
  h2: "title",
  heading: "strong",
  body: "body",
  th: "strong",
  td: "body",
} as const
export type Part = keyof typeof PRESETS

const LESSON_SIZES: Record<Part, number> = { h1: 18, h2: 18, heading: 16, body: 16, th: 14, td: 14 }

export const isBold = (part: Part): boolean => typography[PRESETS[part]].fontFamily === fonts.bold

export function usePartLook(
  part: Part,
): Pick<TextProps, "preset" | "tone"> & { style?: TextStyle } {
  if (!useContext(LessonContext))
    return { preset: PRESETS[part], tone: part === "body" ? "secondary" : "text" }
  const fontSize = LESSON_SIZES[part]
  const fontWeight = isBold(part) ? "700" : "400"
  return { style: { fontFamily: PHONES_OWN, fontSize, lineHeight: fontSize * 1.6, fontWeight } }
}
