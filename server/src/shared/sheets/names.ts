// When two spellings are the same person or group.
import { foldText } from "@field-agency/core"

const wordsIn = (name: string): string[] => foldText(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [name]

/** The same words, whatever their order, case, accents and punctuation. */
export const isSameName = (one: string, other: string): boolean =>
  one === other || wordsIn(one).sort().join() === wordsIn(other).sort().join()

function isWithin(words: string[], all: string[]): boolean {
  const unmatched = words.filter((word) => !all.includes(word))
  const spare = all.filter((word) => !words.includes(word))
  const isInitial = (word: string): boolean =>
    /^\p{L}$/u.test(word) && spare.some((whole) => whole.startsWith(word))
  return unmatched.length < words.length && unmatched.every(isInitial)
}

/** Also where one has a word more, as with a middle name, or has initials for some of its words. */
export const mayBeSameName = (one: string, other: string): boolean =>
  one === other || isWithin(wordsIn(one), wordsIn(other)) || isWithin(wordsIn(other), wordsIn(one))

export const groupKey = (name: string): string =>
  name.normalize().replace(/\s+/g, " ").toLowerCase()

export const codeKey = (code: string): string => code.toLowerCase()
