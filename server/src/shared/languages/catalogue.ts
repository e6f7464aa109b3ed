import { Language } from "@field-agency/core"

import { en, type Words } from "./en"
import { hi } from "./hi"

export const CATALOGUE: Record<Language, Words> = { en, hi }

/** The words of the first choice that names a language we have, or else English. */
export function wordsIn(...choices: (string | null | undefined)[]): Words {
  for (const choice of choices) {
    const language = Language.options.find((one) => one === choice)
    if (language) return CATALOGUE[language]
  }
  return en
}
