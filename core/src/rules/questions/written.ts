import { ALPHABETS, isLetterKey, KEY_IN_LINE, keyIn, keyListAt } from "./keys"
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
  options: string[]
  ticked: number[]
  bold: number[]
  key: string | undefined
  explanation: string
}

const NAMED =
  /^(?:q|que|ques|question|प्रश्न|प्र)(?:\.? ?(?:no\.? ?)?(\d{1,3})(?: ?[.):–—-]+ ?| |$)| ?[.):]+ ?)/i
const NUMBERED = /^\(?(\d{1,3}) ?(?:[.:](?!\d)|\)) ?/
const EXPLANATION = /^(?:explanation|reason|rationale|why|feedback|व्याख्या|कारण) ?[:–—-]+ ?/i
const EXPLANATION_IN_LINE = / (?=(?:explanation|rationale) ?:)/i
const TICK =
  /^(?:[✓✔✅☑]\ufe0f?|\[x\]) ?| ?(?:[✓✔✅☑]\ufe0f?|[([](?:correct|right)(?: answer)?[)\]])$/i
const STAR = /^\*(?!.*\*) ?|(?<!\*.*) ?\*$/
const TRUE_OR_FALSE = /[ ([]*\b(?:true ?(?:\/|or) ?false|t ?\/ ?f)\b[)\]?:. ]*$/i
const PAIRS = [
  ["True", "False"],
  ["Yes", "No"],
  ["सही", "गलत"],
]
const MOST_LINES = 6

export const numberOf = (text = ""): number | undefined =>
  Number((NAMED.exec(text) ?? NUMBERED.exec(text))?.[1]) || undefined

const opensQuestion = (text: string): boolean => NAMED.test(text) || NUMBERED.test(text)

const labelPattern = (label: string): RegExp =>
  new RegExp(
    String.raw`(?<=^| )([*✓✔✅] ?)?(?:option )?(?:[(\[]${label}[)\]]|${label} ?\)|${label}[.:](?= )|^${label} [-–](?= ))`,
    "i",
  )
const PATTERNS = ALPHABETS.map((labels) => labels.map(labelPattern))

/** The options in a text that starts with the label of option number `from`. */
function optionsIn(text: string, patterns: RegExp[], from: number): string[] {
  const options: string[] = []
  let label = patterns[from]?.exec(text)
  if (label?.index !== 0) return options
  const style = (mark: string): string => mark.replace(/[^().:[\]]/g, "")
  while (label) {
    const rest: string = text.slice(label.index + label[0].length)
    const next: RegExpExecArray | null | undefined = patterns[from + options.length + 1]?.exec(rest)
    // "c) Both (a) and (d)" is one option.
    const isOption: boolean =
      !!next &&
      style(next[0]) === style(label[0]) &&
      !/(?:^|\b(?:and|or|both)|&) ?$/i.test(rest.slice(0, next.index))
    options.push(`${label[1] ?? ""}${rest.slice(0, isOption ? next!.index : undefined).trim()}`)
    label = isOption ? next : undefined
    text = rest
  }
  return options
}

/** Gives a row of its own to the options, key and explanation that share a question's line. */
export function separate(row: Row): Row[] {
  const parts = row.text
    .split(EXPLANATION_IN_LINE)
    .flatMap((part) => (keyIn(part) === undefined ? splitAtKey(part) : part))
  const [first = ""] = parts
  for (const patterns of PATTERNS.slice(0, 3)) {
    const at = patterns[0]!.exec(first)?.index
    const asks = !!at && (opensQuestion(first) || first.slice(0, at).endsWith("? "))
    if (asks && optionsIn(first.slice(at), patterns, 0).length > 1) {
      parts.splice(0, 1, first.slice(0, at).trim(), first.slice(at))
      break
    }
  }
  return parts.map((text, at) => (at ? { ...row, text, joined: true } : { ...row, text }))
}

function splitAtKey(text: string): string[] {
  const at = KEY_IN_LINE.exec(text)?.index ?? 0
  const key = (at && keyIn(text.slice(at + 1))) || ""
  const isKey = isLetterKey(key) || /^(?:true|false)\.?$/i.test(key)
  return isKey ? [text.slice(0, at), text.slice(at + 1)] : [text]
}

function optionsAt(rows: Row[], start: number, patterns: RegExp[]) {
  const options: string[] = []
  const bold: number[] = []
  let end = start
  for (let row = rows[end]; row && !row.heading; row = rows[++end]) {
    const found = optionsIn(row.text, patterns, options.length)
    if (found.length === 1 && row.bold) bold.push(options.length)
    options.push(...found)
    if (found.length > 0) continue
    const next = rows[end + 1]
    const goesOn =
      !!next?.joined &&
      (optionsIn(next.text, patterns, options.length).length > 0 || !!keyIn(next.text))
    const isWrapped = options.length > 0 && row.joined && goesOn && isProse(row)
    if (!isWrapped) break
    options.push(`${options.pop()} ${row.text}`)
  }
  return options.length > 1 && options.every(Boolean) ? { options, bold, end } : undefined
}

const isProse = ({ text, heading }: Row): boolean =>
  !heading && !opensQuestion(text) && keyIn(text) === undefined && !EXPLANATION.test(text)

/** A statement that is true or false needs no options written under it. */
function impliedOptions(text: string, next = ""): string[] | undefined {
  const key = keyIn(next)?.replace(/\.$/, "").toLowerCase()
  const pair = PAIRS.find((words) => words.some((word) => word.toLowerCase() === key))
  // "Can I pay later? Answer: Yes" is how a list of common questions reads.
  if (pair && (pair !== PAIRS[1] || /yes ?(?:\/|or) ?no/i.test(text))) return pair
  return TRUE_OR_FALSE.test(text) && text.replace(TRUE_OR_FALSE, "") ? PAIRS[0] : undefined
}

/** "Answers", or "Answer 1: b" with "Answer 2: a" under it. */
const opensKeyList = (rows: Row[], at: number): boolean =>
  !!keyListAt(rows, at, false) ||
  [rows[at], rows[at + 1]].every((row) => /^ans(?:wer)?\.? ?\d+\W+\w/i.test(row?.text ?? ""))

/** The key and the explanation under a question, in either order. */
function notesAt(rows: Row[], start: number): Pick<Written, "key" | "explanation" | "end"> {
  let key: string | undefined
  let explanation = ""
  let end = start
  for (let row = rows[end]; row; row = rows[++end]) {
    const found = key === undefined && !opensKeyList(rows, end) ? keyIn(row.text) : undefined
    if (found) key = found
    else if (found === "" && isLetterKey(rows[end + 1]?.text ?? "")) key = rows[++end]!.text
    else if (!explanation && EXPLANATION.test(row.text)) {
      explanation = row.text.replace(EXPLANATION, "")
      // A line that goes on in lower case was wrapped.
      while (rows[end + 1] && isProse(rows[end + 1]!)) {
        if (explanation && !(rows[end + 1]!.joined && /^\p{Ll}/u.test(rows[end + 1]!.text))) break
        explanation = `${explanation} ${rows[++end]!.text}`.trim()
      }
    } else break
  }
  return { key, explanation, end }
}

/** What is written from a row on, if it has the form of a question. */
export function writtenAt(rows: Row[], start: number): Written | undefined {
  const opening = rows[start]!.text
  const named = NAMED.test(opening)
  const isOpened = opensQuestion(opening)
  if (!opening || (!isOpened && keyIn(opening) !== undefined)) return undefined
  let text = opening.replace(named ? NAMED : NUMBERED, "")

  for (let at = start + 1; at <= start + (isOpened ? MOST_LINES : 1); at++) {
    // Options in figures would be any numbered list, but for the "Q" above them.
    const lists = PATTERNS.slice(0, named ? undefined : -1).map((one) => optionsAt(rows, at, one))
    const style = lists.findIndex(Boolean)
    const implied = style < 0 && isOpened ? impliedOptions(text, rows[at]?.text) : undefined
    const list = lists[style] ?? (implied && { options: implied, bold: [], end: at })
    if (list && text) {
      const mark = list.options.some((option) => TICK.test(option)) ? TICK : STAR
      const ticked = list.options.flatMap((option, index) => (mark.test(option) ? index : []))
      const isMarked = ticked.length > 0 && (mark === TICK || ticked.length < list.options.length)
      return {
        start,
        number: numberOf(opening),
        named,
        text,
        labels: ALPHABETS[Math.max(style, 0)]!,
        options: list.options.map((option) => (isMarked ? option.replace(mark, "") : option)),
        ticked: isMarked ? ticked : [],
        bold: list.bold.length < list.options.length ? list.bold : [],
        ...notesAt(rows, list.end),
      }
    }
    const row = rows[at]
    if (!row || !isProse(row)) return undefined
    // A numbered heading or step, then a question that has no number.
    if (!named && !row.joined && (rows[start]!.heading || rows[start]!.bold)) return undefined
    text = `${text} ${row.text}`.trim()
  }
  return undefined
}
