import type { Row } from "./rows"

/** The ways that options are labelled. */
export const ALPHABETS = [
  [..."abcdefgh"],
  [..."कखगघ"],
  [..."अबसद"],
  ["i", "ii", "iii", "iv", "v", "vi"],
  [..."12345678"],
]

const LETTER = String.raw`(?:option )?[(\[]?(?:[a-hकखगघअबसद]|i{2,3}|iv|vi?|i)[)\]]?`
const LETTERS = String.raw`(?:both )?${LETTER}(?:(?: ?[,&/+] ?|,? and | और | )${LETTER})*`
/** "b", "(a) and (c)", "B. 200", "b because…", but not "A customer calls". */
const LETTER_KEY = new RegExp(
  String.raw`^(${LETTERS})(?:[.,;]?$|(?<=[)\]]) |[.,:;] | [-–—:] |(?=\()| (?=\(|because |since |i\.?e\b))`,
  "i",
)
const ONLY_LETTERS = new RegExp(`^${LETTERS}[.,;]?$`, "i")

const KEY_WORD = String.raw`(?:the )?(?:(?:correct|right) (?:answers?|ans|options?|choices?|response)|answers?(?:\(s\))?|ans|correct|(?:सही )?(?:उत्तर|जवाब)|सही विकल्प)`
const SIGNS = "(?:[:：;.=–—→⇒➜>-]|ः)+"
/** With no sign after it, "answer" may be any sentence's word. These say that it is not. */
const UNSIGNED = [
  String.raw`(?: is| are|\))? (?=${LETTERS}(?:\.?$|(?<=\)) | [-–—] ))`,
  String.raw` (?:is|are) (?=${LETTERS}(?:[,.;:]| \(| because | i\.?e\b))`,
  String.raw`(?<=(?:correct|right) \w+) is `,
  String.raw`(?=\(\w\))`,
].join("|")
const KEY_LINE = new RegExp(
  String.raw`^(?:[(\[✓✔✅→> ]|\ufe0f|👉)*${KEY_WORD}(?:(?: to| for)? ?(?:q(?:uestion)?\.? ?)?\d{1,3}(?= ?[:.)–—-] ))?(?:(?: is| are)? ?${SIGNS} ?|${UNSIGNED}|$)`,
  "i",
)
/** "Option B is correct". */
const KEY_FIRST = new RegExp(
  String.raw`^(${LETTERS}) (?:is|are) (?:the )?(?:correct|right)(?: answers?| options?)?[.!]?$`,
  "i",
)
/** Where a key starts that shares its line with the question or an option. */
export const KEY_IN_LINE = new RegExp(String.raw` (?=[(\[]?${KEY_WORD} ?${SIGNS} ?\S)`, "i")

const LIST_HEADING =
  /^(?:(?:quiz|test|correct) )?(?:answer ?(key|sheet)s?|answers?|ans|key|solutions?|उत्तर ?(कुंजी|माला)?)(?: (?:to|for) [^:]{1,60}| \([^()]{1,60}\))?(?: ?[:.–—-]+ ?|$)/i
const ENTRY_NUMBER = String.raw`(?:(?:q|question|ans|answer)\.? ?)?(\d{1,3})(?: ?[.):=–—-]+ ?| |(?=[a-h(]))`
const ENTRY = new RegExp(`^${ENTRY_NUMBER}`, "i")
const NEXT_ENTRY = new RegExp(`[,;]? (?=${ENTRY_NUMBER})`, "gi")
const TABLE_HEADINGS = /^(?:q|question|no|s\.? ?no|#)\b.{0,20} (?:answer|ans|key|option)s?\b/i

/** What follows "Answer:", which is empty if the row holds nothing more. */
export function keyIn(text: string): string | undefined {
  const label = KEY_LINE.exec(text)?.[0]
  if (label === undefined) return KEY_FIRST.exec(text)?.[1]
  const key = text.slice(label.length)
  return /^[([]/.test(label) ? key.replace(/[)\]]$/, "") : key
}

/** A key even with no question above it, as "Answer: Yes" in a list of common questions is not. */
export const isSureKey = (text: string): boolean =>
  isLetterKey(keyIn(text) ?? "") || /^correct (?:answer|ans|option)s? ?[:–—-]+ ?\S/i.test(text)

export const isLetterKey = (key: string): boolean => LETTER_KEY.test(key)
export const isOnlyLetters = (key: string): boolean => ONLY_LETTERS.test(key)

const comparable = (text: string): string => text.toLowerCase().replace(/^[(\s]+|[).\s]+$/g, "")
const labelsIn = (key: string): string[] =>
  key
    .toLowerCase()
    .split(/[^\p{L}\p{M}\d]+/u)
    .filter((word) => word && !["both", "option", "and", "और"].includes(word))

/** Which options a key names, by label or in their own words, and whatever else it says. */
export function readKey(
  key: string,
  options: string[],
  labels: string[],
): { right: number[]; rest: string } {
  const texts = options.map(comparable)
  const among = (known: string[], named: string[]): number[] | undefined => {
    const found = named.map((name) => known.slice(0, options.length).indexOf(name))
    return found.length > 0 && !found.includes(-1) ? found : undefined
  }
  const letters = LETTER_KEY.exec(key)
  const byLetter = letters
    ? (among(labels, labelsIn(letters[1]!)) ?? among(ALPHABETS[0]!, labelsIn(letters[1]!)))
    : among(labels, labelsIn(key))
  const withLabels = texts.map((text, at) => `${labels[at]} ${text}`)
  const byText = among(texts, [comparable(key)]) ?? among(withLabels, [comparable(key)])
  // Of options 1) 2 and 2) 4, "2" could be either.
  if (byLetter && byText && !letters && byLetter[0] !== byText[0]) return { right: [], rest: key }
  if (byText && !(byLetter && isOnlyLetters(key))) return { right: byText, rest: "" }
  if (byLetter) {
    const rest = letters ? key.slice(letters[0].length) : ""
    return { right: byLetter, rest: texts.includes(comparable(rest)) ? "" : rest }
  }
  const several = among(texts, key.split(/, | and | & /).map(comparable))
  return { right: several ?? [], rest: several ? "" : key }
}

export interface KeyEntry {
  number: number
  key: string
}

/** "1. b", or "1-b, 2-c, 3-a". */
function entriesIn(text: string): KeyEntry[] {
  const first = Number(ENTRY.exec(text)?.[1])
  if (!first) return []
  const starts = [0]
  for (const next of text.matchAll(NEXT_ENTRY)) {
    const keyBefore = text.slice(starts.at(-1), next.index).replace(ENTRY, "")
    if (keyBefore && Number(next[1]) === first + starts.length) starts.push(next.index)
  }
  return starts.map((start, at) => {
    const entry = text.slice(start, starts[at + 1]).replace(/^[,; ]+/, "")
    const key = entry.replace(ENTRY, "")
    return { number: first + at, key: keyIn(key) ?? key }
  })
}

/** A table with the numbers in one row and their letters in the next. */
function entriesAcross(numbers: string, letters = ""): KeyEntry[] {
  const heads = /^(?:\D{1,15} )?(1 2(?: \d+)*)$/.exec(numbers)?.[1]!.split(" ") ?? []
  const keys = letters.split(" ").slice(-heads.length)
  const fits = keys.length === heads.length && keys.every(isOnlyLetters)
  return fits ? keys.map((key, at) => ({ number: Number(heads[at]), key })) : []
}

/** Letters with no numbers, each on a line of its own. */
function lettersFrom(rows: Row[], start: number): KeyEntry[] {
  const entries: KeyEntry[] = []
  for (let at = start; isOnlyLetters(rows[at]?.text ?? ""); at++)
    entries.push({ number: entries.length + 1, key: rows[at]!.text })
  return entries
}

/** Keys listed away from their questions: a run for each quiz, as each counts from 1 again. */
export interface KeyList {
  runs: KeyEntry[][]
  /** The index of the first row after it. */
  end: number
}

/** The list that starts at a row, if one does. `awaited` says that some question lacks a key. */
export function keyListAt(rows: Row[], start: number, awaited: boolean): KeyList | undefined {
  const opening = rows[start]!.text
  const heading = LIST_HEADING.exec(opening)
  const isHeaded = !!heading || TABLE_HEADINGS.test(opening)
  const takesWords = !!heading && (awaited || !!heading[1] || !!heading[2])
  const letters = heading?.[1] ? lettersFrom(rows, start + 1) : []
  if (letters.length > 1) return { runs: [letters], end: start + 1 + letters.length }
  const runs: KeyEntry[][] = []
  let end = start

  for (let at = start; at < rows.length && at <= end + (isHeaded ? 2 : 0); at++) {
    const text = at === start ? opening.slice(heading?.[0].length) : rows[at]!.text
    const across = entriesAcross(text, rows[at + 1]?.text)
    const entries = across.length > 0 ? across : entriesIn(text)
    if (entries.length === 0) {
      if (at === start && heading && text) return undefined
      continue
    }
    const last = runs.at(-1)?.at(-1)
    const continues = !!last && entries[0]!.number > last.number
    const isNext = last ? continues && at === end : at <= start + 1
    const fits = ({ key }: KeyEntry): boolean =>
      isHeaded
        ? isLetterKey(key) || (takesWords && isNext && !key.endsWith("?"))
        : isOnlyLetters(key)
    if (!entries.every(fits)) break
    if (continues) runs.at(-1)!.push(...entries)
    else runs.push(entries)
    if (across.length > 0) at++
    end = at + 1
  }

  const keys = runs.flat().map(({ key }) => key.toLowerCase())
  // Grades or blocks may be listed as "1. A", "2. B".
  const isAlphabet = keys.every((key, at) => key === ALPHABETS[0]![at])
  const isList = isHeaded || awaited ? keys.length > 0 : keys.length > 3 && !isAlphabet
  return isList ? { runs, end } : undefined
}
