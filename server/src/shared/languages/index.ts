// The catalogue of all that agents read, a file for each language. Import it as "#words".
import { Language, type Gap } from "@field-agency/core"

import { en, type Words } from "./en"
import { hi } from "./hi"

export type { Words }

export const CATALOGUE: Record<Language, Words> = { en, hi }

/** The words of the first choice that names a language we have, or else English. */
export function wordsIn(...choices: (string | null | undefined)[]): Words {
  for (const choice of choices) {
    const language = Language.options.find((one) => one === choice)
    if (language) return CATALOGUE[language]
  }
  return en
}

const STOCK_NAMES = new Map(Object.entries(en.stock).map(([name, text]) => [text, name]))

/** A ready-made label or reason is stored in English. What a manager wrote stays as it is. */
export function stockIn(words: Words, text: string): string {
  const stock: Record<string, string> = words.stock
  return stock[STOCK_NAMES.get(text) ?? ""] ?? text
}

export const gapIn = (words: Words, { cause, label }: Gap): string =>
  words.gap({ cause, label: label && stockIn(words, label) })
