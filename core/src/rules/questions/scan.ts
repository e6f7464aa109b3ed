import { LIMITS } from "../../limits"
import { isOnlyLetters, isSureKey, type KeyEntry, keyIn, keyListAt, readKey } from "./keys"
import { numberOf } from "./openings"
import { PICTURE, type Row, rowsOf, UNDER_TABLE_HEADINGS } from "./rows"
import { separate, type Written, writtenAt } from "./written"

/** A question in the shape that `POST /programs` takes. With no key, no option is correct. */
export interface FoundQuestion {
  text: string
  kind: "single" | "multiple"
  options: { text: string; correct: boolean }[]
  explanation?: string
}

export interface Scan {
  /** Each with the index of its first line. */
  questions: { at: number; question: FoundQuestion; hasPicture: boolean }[]
  /** Keys that were taken out of the text though no question was found for them. */
  strayKeys: { at: number; text: string }[]
  /** The lines that questions and keys took up, each with what stays of it: its pictures. */
  taken: Map<number, string>
}

const LONGEST_QUESTION = 1000
const LONGEST_OPTION = 500
const QUIZ_HEADING =
  /^(?:[\p{L}\d]+ ){0,3}(?:quiz|mcqs?|assessment|knowledge check|test your\p{L}*(?: \p{L}+)?|प्रश्नोत्तरी)(?: \d+)?:?$|^(?:final )?test:?$/iu
/** This may as well head a list of common questions, whose answers are for reading. */
const QUESTIONS_HEADING = /^questions:?$/i
const ASKS = /[?？]|_{3}|\.{4}|…{2}|\bof the following\b|\btrue ?(?:\/|or) ?false\b/i
const BRANCH = /^(?:if|when|otherwise|(?:yes|no) ?[,:–—-]|यदि|अगर)/i
const SEVERAL = /\ball that apply\b|\b(?:select|choose|tick|pick) (?:all|two|three|any two)\b/i

const hasKey = ({ key, ticked }: Written): boolean => key !== undefined || ticked.length > 0
const hasOptions = ({ options }: Written): boolean => options.length > 0
const fits = ({ text, options }: Written): boolean =>
  text.length <= LONGEST_QUESTION &&
  options.length <= LIMITS.optionsPerQuestion &&
  options.every(({ length }) => length <= LONGEST_OPTION)

function questionOf(written: Written): FoundQuestion {
  const { text, options, labels, key, ticked, bold } = written
  const marked = ticked.length > 0 ? ticked : bold
  const { right, rest } = key ? readKey(key, options, labels) : { right: marked, rest: "" }
  const explanation = `${rest} ${written.explanation}`.trim().slice(0, LONGEST_QUESTION)
  return {
    text,
    kind: new Set(right).size > 1 || SEVERAL.test(text) ? "multiple" : "single",
    options: options.map((option, at) => ({ text: option, correct: right.includes(at) })),
    ...(explanation && { explanation }),
  }
}

/** Splits where the numbers start again, or where `apart` says. */
function runsOf(all: Written[], apart: (one: Written, next: Written) => boolean): Written[][] {
  const runs: Written[][] = []
  all.forEach((one, at) => {
    const before = all[at - 1]
    const restarts = !!one.number && !!before?.number && one.number <= before.number
    if (!before || restarts || apart(before, one)) runs.push([one])
    else runs.at(-1)!.push(one)
  })
  return runs
}

/** Gives listed keys to the quizzes just before them, and returns those that found no question. */
function handOut(runs: KeyEntry[][], waiting: Written[]): KeyEntry[] {
  const quizzes = runsOf(waiting, (one, next) => !one.number !== !next.number)
  const numbered = quizzes.filter(([first]) => first!.number)
  const latest = (numbered.length >= runs.length ? numbered : quizzes).slice(-runs.length)
  return runs.flatMap((entries, index) => {
    const byNumber = new Map(latest[index]?.map((one, at) => [one.number ?? at + 1, one]))
    return entries.filter(({ number, key }) => {
      const question = byNumber.get(number)
      if (question) question.key = key
      return !question
    })
  })
}

/** "Answers: b, c, a" under the last question is a key for each, if none of the rest has one. */
function spreadLastKey(run: Written[]): void {
  const keys = run.at(-1)!.key?.split(/[,;]? |,/) ?? []
  const isList = keys.length === run.length && keys.every(isOnlyLetters)
  if (isList && !run.slice(0, -1).some(hasKey)) run.forEach((one, at) => (one.key = keys[at]))
}

const rowsAbove = ([first]: Written[], rows: Row[]): Row[] =>
  rows.slice(Math.max(first!.start - 2, 0), first!.start)

/** Without a key, only the wording and the company it keeps tell a question from a step. */
function questionsIn(run: Written[], rows: Row[]): Written[] {
  const [first, last] = [run[0]!, run.at(-1)!]
  const above = rowsAbove(run, rows)
  const isTitled = above.some(({ text }) => QUIZ_HEADING.test(text) || QUESTIONS_HEADING.test(text))
  const isSure = (one: Written): boolean => hasKey(one) || one.named
  const asks = ({ text, options }: Written): boolean =>
    ASKS.test(text) && !options.some((option) => BRANCH.test(option))
  const isStep = (row: Row | undefined, number: number): boolean =>
    !!row && numberOf(row.text) === number && !ASKS.test(row.text)
  const amongSteps =
    !first.number ||
    isStep(above.at(-1), first.number - 1) ||
    isStep(rows[last.end], last.number! + 1)
  const isQuiz =
    isTitled ||
    run.filter(hasOptions).some(isSure) ||
    (!amongSteps && run.filter(asks).length * 2 > run.length && run.every(hasOptions))
  return isQuiz ? run.filter((one) => isSure(one) || !!one.number || asks(one)) : []
}

/** A question that is shown again with its answer, as on the next slide, is asked once. */
function withoutReveals(all: Written[]): Written[] {
  const unanswered = new Map<string, Written>()
  return all.filter((one) => {
    const id = JSON.stringify([one.number, one.text, one.options])
    const first = unanswered.get(id)
    if (!hasKey(one) && one.bold.length === 0) unanswered.set(id, one)
    else if (first) {
      const { key, ticked, bold, explanation } = one
      Object.assign(first, { key, ticked, bold, explanation })
      unanswered.delete(id)
      return false
    }
    return true
  })
}

function linesTaken(lines: string[], used: Set<number>): Scan["taken"] {
  // A table goes with its last row, and so do its headings.
  lines.forEach((line, at) => {
    if (!UNDER_TABLE_HEADINGS.test(line)) return
    let end = at + 1
    while (lines[end]?.includes("|") && used.has(end)) end++
    const isEmptied = !lines[end]?.includes("|") && (end > at + 1 || used.has(at - 1))
    if (isEmptied) used.add(at).add(at - 1)
  })
  return new Map([...used].map((at) => [at, lines[at]?.match(PICTURE)?.join("\n\n") ?? ""]))
}

/** Finds the questions and keys in lines of Markdown. `isQuiz` says that they hold no steps. */
export function scan(lines: string[], isQuiz = false): Scan {
  const rows = rowsOf(lines).flatMap(separate)
  const all: Written[] = []
  const strayKeys: Scan["strayKeys"] = []
  const used = new Set<number>()
  const use = (start: number, end: number): void =>
    rows.slice(start, end).forEach(({ at }) => used.add(at))
  let waiting: Written[] = []

  for (let index = 0; index < rows.length;) {
    const { at, text } = rows[index]!
    const list = keyListAt(rows, index, waiting.length > 0)
    const written = list ? undefined : writtenAt(rows, index)
    if (list) {
      const strays = handOut(list.runs, waiting).map(({ number, key }) => `${number}. ${key}`)
      if (strays.length > 0) strayKeys.push({ at, text: strays.join(", ") })
      waiting = []
      use(index, list.end)
      index = list.end
    } else if (written && fits(written)) {
      all.push(written)
      if (!hasKey(written)) waiting.push(written)
      index = written.end
    } else {
      if (isSureKey(text)) {
        strayKeys.push({ at, text })
        used.add(at)
      }
      index++
    }
  }

  const runs = runsOf(all, (one, next) => next.start > one.end)
  runs.forEach(spreadLastKey)
  const found = runs.flatMap((run) => {
    const isTitled = rowsAbove(run, rows).some(({ text }) => QUIZ_HEADING.test(text))
    if (!isTitled && !run.some(hasOptions)) return []
    const questions = isQuiz ? run : questionsIn(run, rows)
    // One that is answered in words cannot be marked. It stays as text, without its answer.
    for (const { end } of questions.filter((one) => !hasOptions(one))) {
      strayKeys.push(rows[end - 1]!)
      use(end - 1, end)
    }
    return questions.filter(hasOptions)
  })
  for (const { start, end } of found) use(start, end)
  const taken = linesTaken(lines, used)

  // A key may end a line whose start was not taken.
  const asked = new Set(found.map(({ start }) => rows[start]!.at))
  for (const { at, text } of strayKeys) {
    const before = asked.has(at) || !keyIn(text) ? -1 : lines[at]!.indexOf(text.split(" ")[0]!)
    if (/\p{L}/u.test(lines[at]!.slice(0, Math.max(before, 0))))
      taken.set(at, lines[at]!.slice(0, before).replace(/[\s*_]$|\s\*+$/, ""))
  }
  return {
    questions: withoutReveals(found).map((one) => ({
      at: rows[one.start]!.at,
      question: questionOf(one),
      hasPicture: lines
        .slice(rows[one.start]!.at, rows[one.end - 1]!.at + 1)
        .some((line) => line.match(PICTURE)),
    })),
    strayKeys,
    taken,
  }
}
