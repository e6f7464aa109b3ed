import { LIMITS } from "../limits"
import type { FieldMessages } from "../problems"
import { CalendarDay, line } from "../schemas/common"
import type { EntryType, Requirement } from "../schemas/documents"

/** A kind or a label less its case, spaces and punctuation: `national_id` and "National ID" agree. */
export function kindKey(name: string): string {
  const bare = name.normalize("NFKC").replace(/[\s\p{P}\p{Cf}]/gu, "") || name
  // By way of capitals, so that ß and ss agree, as do the two Greek sigmas.
  return bare.toUpperCase().toLowerCase()
}

/** The one that a typed name means: that very kind, or else its label or kind spelt otherwise. */
export function findByName<Named extends { kind: string; label: string }>(
  among: Named[],
  name: string,
): Named | undefined {
  const key = kindKey(name)
  return (
    among.find(({ kind }) => kind === name) ??
    among.find(({ label }) => kindKey(label) === key) ??
    among.find(({ kind }) => kindKey(kind) === key)
  )
}

/** The entries that apply to an agent who is in these groups. */
export const checklistFor = <Entry extends { groupIds?: string[] }>(
  checklist: Entry[],
  agentGroupIds: string[],
): Entry[] =>
  checklist.filter(
    ({ groupIds }) => !groupIds?.length || groupIds.some((id) => agentGroupIds.includes(id)),
  )

/** The fields of an entry that do not suit its type. */
export function entryFaults(
  entry: Pick<Requirement, "type" | "expires" | "private" | "wording">,
): FieldMessages {
  const faults: FieldMessages = {}
  if (entry.expires && entry.type !== "file") faults.expires = "Only a file can expire."
  if (entry.private && entry.type !== "text") faults.private = "Only a text can be private."
  if (entry.type !== "agreement" && entry.wording) faults.wording = "Only an agreement has wording."
  if (entry.type === "agreement" && !entry.wording.trim())
    faults.wording = "Write what the agent agrees to."
  return faults
}

/** What may be typed for an entry of each type. */
export const ANSWER_RULES = {
  text: line(LIMITS.answerLength, "Enter an answer."),
  date: CalendarDay,
} satisfies Partial<Record<EntryType, unknown>>

const SHOWN_CHARACTERS = 4

const bareCharacters = (value: string): string[] => [...value.replace(/[\s\p{P}]/gu, "")]

/** Enough to tell two accounts apart. It hides the length, and shows nothing of a short value. */
export function maskAnswer(value: string): string {
  const characters = bareCharacters(value)
  if (characters.length < 2 * SHOWN_CHARACTERS) return "••••"
  return `•••• ${characters.slice(-SHOWN_CHARACTERS).join("")}`
}

/** Masks each private value that a text quotes, however it is spaced or punctuated there. */
export function maskQuoted(text: string, privateValues: string[]): string {
  const longestFirst = [...privateValues].sort((one, other) => other.length - one.length)
  return longestFirst.reduce((masked, value) => {
    const characters = bareCharacters(value)
    // A shorter one would be found inside ordinary words.
    if (characters.length < SHOWN_CHARACTERS) return masked
    const pattern = characters.map((one) => one.replace(/[$+^|]/, "\\$&")).join("[\\s\\p{P}]*")
    return masked.replace(new RegExp(pattern, "giu"), () => maskAnswer(value))
  }, text)
}
