// When two spellings are the same person or group.
import { foldText } from "@field-agency/core"

const wordsIn = (name: string): string[] => foldText(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [name]

/** The same words, whatever their order, case, accents and punctuation. */
export const isSameName = (one: string, other: string): boolean =>
  one === other || wordsIn(one).sort().join() === wordsIn(other).sort().join()

/** Also where one has a word more, as with a middle name. */
export function mayBeSameName(one: string, other: string): boolean {
  const within = (words: string[], all: string[]) => words.every((word) => all.includes(word))
  return (
    one === other || within(wordsIn(one), wordsIn(other)) || within(wordsIn(other), wordsIn(one))
  )
}

export const groupKey = (name: string): string =>
  name.normalize().replace(/\s+/g, " ").toLowerCase()

export const codeKey = (code: string): string => code.toLowerCase()
