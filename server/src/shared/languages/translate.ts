// Texts that reach the catalogue already in English: stored ones, and the refusals of the API.
import type { Gap, ProblemCode } from "@field-agency/core"

import { en, type Words } from "./en"

const STOCK_NAMES = new Map(Object.entries(en.stock).map(([name, text]) => [text, name]))

/** Translates a ready-made label or reason. What a manager wrote, or added after it, stays. */
export function translateReadyMade(words: Words, text: string): string {
  const stock: Record<string, string> = words.stock
  const start = STOCK_NAMES.has(text) ? text : text.split(/[.,:;]/, 1)[0]!
  const name = STOCK_NAMES.get(start)
  return name ? stock[name] + text.slice(start.length) : text
}

export const translateGap = (words: Words, { cause, label }: Gap): string =>
  words.gap({ cause, label: label && translateReadyMade(words, label) })

const BLANK = /\{(\w+)\}/g

const REFUSALS = Object.entries(en.refusals).map(([name, text]) => {
  const source = text.replace(/[.()?*+^$|[\]\\]/g, "\\$&").replace(BLANK, "(?<$1>.+)")
  return { name, pattern: new RegExp(`^${source}$`) }
})

/** One that the catalogue does not list is put in general words, so that no English gets through. */
export function translateRefusal(words: Words, code: ProblemCode, message: string): string {
  if (words === en) return message
  const refusals: Record<string, string> = words.refusals
  for (const { name, pattern } of REFUSALS) {
    const match = pattern.exec(message)
    if (match)
      return refusals[name]!.replace(BLANK, (_, blank) =>
        translateReadyMade(words, match.groups![blank]!),
      )
  }
  const general: Partial<Record<ProblemCode, string>> = words.refusalsByCode
  return general[code] ?? words.refusalsByCode.wrong_state
}
