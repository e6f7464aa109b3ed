import { isLetterKey, isOnlyLetters, KEY_IN_LINE, keyIn, keyListAt, readKey } from "./keys"
import { EXPLANATION, isProse, NAMED, NUMBERED, numberOf, opensQuestion } from "./openings"
import { type OptionList, optionsAt, optionsStartIn } from "./options"
import type { Row } from "./rows"

/** Something laid out as a question is. It may yet be a step with points under it. */
export interface Written {
  /** It takes up the rows from `start` to just before `end`. */
  start: number
  end: number
  number: number | undefined
  /** It starts with "Q" or "Question". */
  named: boolean
  text: string
  labels: string[]
  /** None, for one that is answered in words. */
  options: string[]
  ticked: number[]
  bold: number[]
  key: string | undefined
  explanation: string
}

const EXPLANATION_IN_LINE = / (?=(?:explanation|rationale) ?:)/i
/** These words have other uses, so they give a key only under options, and only if it names one. */
const LOOSE_KEY = /^(?:(?:answer )?key|solution|sol|right|a\d{1,3}|a(?= ?:)) ?[:.)–—-]+ ?/i
/** "What is the fee? (B)" */
const KEY_AFTER_QUESTION = /(?<=[?:_]) ?[([]([a-h])[)\]]$/i
const TICK =
  /^(?:[✓✔✅☑]\ufe0f?|\[x\]) ?| ?(?:[✓✔✅☑]\ufe0f?|[([](?:correct|right)(?: answer)?[)\]]|(?<= )(?:<?[-–—=]+|←) ?correct(?: answer)?)$/i
const CROSS = /^(?:[✗✘❌☐]|\[ \]) ?| ?[✗✘❌]$/
const STAR = /^\*(?=[^*]*$)|(?<=^[^*]*)\*$/
const MOST_LINES = 6

function splitAtKey(text: string): string[] {
  const at = KEY_IN_LINE.exec(text)?.index ?? 0
  const key = (at && keyIn(text.slice(at + 1))) || ""
  const isKey = isLetterKey(key) || /^(?:true|false)\.?$/i.test(key)
  return isKey ? [text.slice(0, at), text.slice(at + 1)] : [text]
}

/** Gives a row of its own to the options, key and explanation that share a question's line. */
export function separate(row: Row): Row[] {
  const [first = "", ...notes] = row.text
    .split(EXPLANATION_IN_LINE)
    .flatMap((part) => (keyIn(part) === undefined ? splitAtKey(part) : part))
  const at = opensQuestion(first) || first.includes("? ") ? optionsStartIn(first) : 0
  const asks = at > 0 && (opensQuestion(first) || first.slice(0, at).endsWith("? "))
  const parts = asks ? [first.slice(0, at).trim(), first.slice(at)] : [first]
  return [...parts, ...notes].map((text, at) => ({ ...row, text, joined: row.joined || at > 0 }))
}

/** "Answers", or "Answer 1: b" with "Answer 2: a" under it. */
const opensKeyList = (rows: Row[], at: number): boolean =>
  !!keyListAt(rows, at, false) ||
  [rows[at], rows[at + 1]].every((row) => /^ans(?:wer)?\.? ?\d+\W+\w/i.test(row?.text ?? ""))

/** The key and the explanation under a question, in either order. */
function notesAt(rows: Row[], list: OptionList): Pick<Written, "key" | "explanation" | "end"> {
  const textAt = (at: number): string => rows[at]?.text ?? ""
  let key: string | undefined
  let explanation = ""
  let { end } = list
  for (; end < rows.length; end++) {
    const text = textAt(end)
    const loose = LOOSE_KEY.test(text) ? text.replace(LOOSE_KEY, "") : ""
    const names =
      isLetterKey(loose) || (!!loose && readKey(loose, list.options, list.labels).right.length > 0)
    const found = key || opensKeyList(rows, end) ? undefined : names ? loose : keyIn(text)
    if (found) key = found
    // A slide titled "Answer" may say it again in its text.
    else if (found === "" && keyIn(textAt(end + 1))) continue
    else if (found === "" && isLetterKey(textAt(end + 1))) {
      key = textAt(++end)
      while (isOnlyLetters(textAt(end + 1))) key += `, ${textAt(++end)}`
    } else if (!explanation && EXPLANATION.test(text)) {
      explanation = text.replace(EXPLANATION, "")
      const goesOn = (row: Row | undefined): boolean =>
        !!row &&
        isProse(row) &&
        (row.joined || !explanation) &&
        !optionsAt(rows, end + 2, "", "bare")
      while (goesOn(rows[end + 1])) explanation = `${explanation} ${textAt(++end)}`.trim()
    } else break
  }
  return { key, explanation, end }
}

/** The options without the ticks or stars that mark the right ones. */
function withoutMarks(options: string[]): Pick<Written, "options" | "ticked"> {
  const mark = options.some((option) => TICK.test(option)) ? TICK : STAR
  const ticked = options.flatMap((option, at) => (mark.test(option) ? at : []))
  return mark === STAR && ticked.length === options.length
    ? { options, ticked: [] }
    : {
        options: options.map((option) => option.replace(mark, "").replace(CROSS, "").trim()),
        ticked,
      }
}

/** What is written from a row on, if it has the form of a question. */
export function writtenAt(rows: Row[], start: number): Written | undefined {
  const first = rows[start]!
  const named = NAMED.test(first.text)
  const opening = named ? "named" : NUMBERED.test(first.text) ? "numbered" : "bare"
  if (!first.text || (opening === "bare" && keyIn(first.text) !== undefined)) return undefined
  const head = { start, number: numberOf(first.text), named }
  let text = first.text.replace(named ? NAMED : NUMBERED, "")
  let keyAbove: string | undefined

  for (let at = start + 1; at <= start + (opening === "bare" ? 1 : MOST_LINES); at++) {
    const list = text ? optionsAt(rows, at, text, opening) : undefined
    if (list) {
      const notes = notesAt(rows, list)
      return {
        ...head,
        ...notes,
        ...withoutMarks(list.options),
        text: text.replace(/ (?:options|choices) ?:$/i, "").replace(KEY_AFTER_QUESTION, ""),
        labels: list.labels,
        bold: list.bold.length < list.options.length ? list.bold : [],
        key: notes.key ?? keyAbove ?? KEY_AFTER_QUESTION.exec(text)?.[1],
      }
    }
    const row = rows[at]
    if (!row || opening === "bare") return undefined
    const key = keyIn(row.text)
    if (key && !isLetterKey(key) && !opensKeyList(rows, at)) {
      const none = { labels: [], options: [], ticked: [], bold: [], explanation: "" }
      return { ...head, ...none, text, key, end: at + 1 }
    }
    if (key && optionsAt(rows, at + 1, text, "bare")) keyAbove = key
    else if (!isProse(row)) return undefined
    // A numbered heading, then a question that has no number.
    else if (!named && !row.joined && (first.heading || first.bold)) return undefined
    else text = `${text} ${row.text}`.trim()
  }
  return undefined
}
