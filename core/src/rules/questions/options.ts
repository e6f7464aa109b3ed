import { ALPHABETS, keyIn, readKey } from "./keys"
import { isProse } from "./openings"
import type { Row } from "./rows"

/** Options that take up the rows to just before `end`. */
export interface OptionList {
  options: string[]
  labels: string[]
  bold: number[]
  end: number
}

const LETTERS = ALPHABETS[0]!
const TRUE_OR_FALSE = /[ ([]*\b(?:true ?(?:\/|or) ?false|t ?\/ ?f)\b[)\]?:. ]*$/i
const PAIRS = [
  ["True", "False"],
  ["Yes", "No"],
  ["सही", "गलत"],
]

const labelPattern = (label: string): RegExp =>
  new RegExp(
    String.raw`(?<=^| )([*✓✔✅] ?)?(?:option )?(?:[(\[]${label}[)\]]|${label} ?\)|${label}[.:](?= )|^${label}(?: [-–](?= )|\.(?=\D)))`,
    "i",
  )
const STYLES = ALPHABETS.map((labels) => ({ labels, patterns: labels.map(labelPattern) }))
type Style = (typeof STYLES)[number]

const opensWith = (pattern: RegExp | undefined, text = ""): boolean =>
  pattern?.exec(text)?.index === 0
const signsOf = (label: string): string => label.replace(/[^().:[\]]/g, "")

/** The options in a text that starts with the label of option number `from`. */
function optionsIn(text: string, { patterns }: Style, from: number, nextRow?: string): string[] {
  const options: string[] = []
  let label = patterns[from]?.exec(text)
  if (label?.index !== 0) return options
  while (label) {
    const rest: string = text.slice(label.index + label[0].length)
    const pattern = patterns[from + options.length + 1]
    const next: RegExpExecArray | null | undefined = pattern?.exec(rest)
    // "A. Mr B. Kumar" is one option, and so is "c) Both (a) and (d)".
    const isOption: boolean =
      !!next &&
      !opensWith(pattern, nextRow) &&
      signsOf(next[0]) === signsOf(label[0]) &&
      !/(?:^|\b(?:and|or|both)|&) ?$/i.test(rest.slice(0, next.index))
    options.push(`${label[1] ?? ""}${rest.slice(0, isOption ? next!.index : undefined).trim()}`)
    label = isOption ? next : undefined
    text = rest
  }
  return options
}

/** Where several options start in a question's own line, or 0. */
export function optionsStartIn(text: string): number {
  for (const style of STYLES.slice(0, 3)) {
    const at = style.patterns[0]!.exec(text)?.index
    if (at && optionsIn(text.slice(at), style, 0).length > 1) return at
  }
  return 0
}

/** In two columns that are read downwards, (c) stands beside (a), and (d) beside (b). */
function withSecondColumn(options: string[], { patterns }: Style): string[] {
  const beside = options.map((option, at) => patterns[options.length + at]?.exec(option))
  if (!beside.every((label) => label?.index)) return options
  return [
    ...options.map((option, at) => option.slice(0, beside[at]!.index).trim()),
    ...options.map((option, at) => option.slice(beside[at]!.index + beside[at]![0].length).trim()),
  ]
}

function labelled(rows: Row[], start: number, style: Style): OptionList | undefined {
  const options: string[] = []
  const bold: number[] = []
  let end = start
  for (let row = rows[end]; row && !row.heading; row = rows[++end]) {
    const next = rows[end + 1]
    const found = optionsIn(row.text, style, options.length, next?.text)
    if (found.length === 1 && row.bold) bold.push(options.length)
    options.push(...found)
    if (found.length > 0) continue
    const goesOn =
      !!next?.joined && (opensWith(style.patterns[options.length], next.text) || !!keyIn(next.text))
    const isWrapped = options.length > 0 && row.joined && goesOn && isProse(row)
    if (!isWrapped) break
    options.push(`${options.pop()} ${row.text}`)
  }
  return options.length > 1 && options.every(Boolean)
    ? { options: withSecondColumn(options, style), labels: style.labels, bold, end }
    : undefined
}

/** Bullets or bare lines, as copying leaves them when it drops their letters. */
function unlabelled(rows: Row[], start: number): OptionList | undefined {
  const next = rows.slice(start, start + LETTERS.length + 1)
  const count = next.findIndex((row) => !isProse(row) || /[?:]$/.test(row.text))
  const options = next.slice(0, count).map(({ text }) => text)
  // Labels that are out of order would put the key on the wrong option.
  const hasLabel = ({ text }: Row): boolean =>
    STYLES[0]!.patterns.some((label) => opensWith(label, text))
  const isList = count > 1 && !next.some(hasLabel)
  return isList ? { options, labels: LETTERS, bold: [], end: start + count } : undefined
}

/** A statement that is true or false needs no options written under it. */
function implied(rows: Row[], start: number, question: string): OptionList | undefined {
  const key = keyIn(rows[start]?.text ?? "")
    ?.replace(/\.$/, "")
    .toLowerCase()
  const pair = PAIRS.find((words) => words.some((word) => word.toLowerCase() === key))
  // "Can I pay later? Answer: Yes" is how a list of common questions reads.
  const isKeyed = pair && (pair !== PAIRS[1] || /yes ?(?:\/|or) ?no/i.test(question))
  const isAsked = TRUE_OR_FALSE.test(question) && question.replace(TRUE_OR_FALSE, "")
  const options = isKeyed ? pair : isAsked && PAIRS[0]
  return options ? { options, labels: LETTERS, bold: [], end: start } : undefined
}

/**
 * The options that start at a row, under a question that opens as `opening` says. Figures and
 * bare lines could be any list, so they need a "Q" above them or a key below that names one.
 */
export function optionsAt(
  rows: Row[],
  start: number,
  question: string,
  opening: "named" | "numbered" | "bare",
): OptionList | undefined {
  const keyed = (list: OptionList | undefined): OptionList | undefined => {
    const key = list && keyIn(rows[list.end]?.text ?? "")
    return key && readKey(key, list.options, list.labels).right.length > 0 ? list : undefined
  }
  const lists = STYLES.map((style) => labelled(rows, start, style))
  const inFigures = lists.pop()
  const lettered = lists.find(Boolean)
  if (lettered) return lettered
  if (opening === "bare") return question.endsWith("?") ? keyed(unlabelled(rows, start)) : undefined
  return (
    (opening === "named" ? inFigures : keyed(inFigures)) ??
    keyed(unlabelled(rows, start)) ??
    implied(rows, start, question)
  )
}
