import { LIMITS } from "../limits"
import { Problem } from "../problems"
import type { Outline } from "../schemas/outline"
import * as styles from "./headings"
import type { Heading, HeadingStyle } from "./headings"
import { markdownFault } from "./markdown"
import { questionLines, takeQuizzes } from "./questions"

export { plainTitle } from "./headings"

const MAX_TITLE_LENGTH = 200
const LEAD_TITLE = "Introduction"
/** "Note: keep the lid" is stressed, but heads nothing. */
const ASIDE = /^\S+: /
const STRUCK_OUT = /~~|<s>/

type FindHeadings = (lines: string[]) => Heading[]

/** The headings of the style that is met first, of those that are met more than once. */
function firstOf(lines: string[], ...among: HeadingStyle[]): Heading[] | undefined {
  return among
    .map((style) => style(lines))
    .filter(({ length }) => length > 1)
    .sort((one, other) => one[0]!.at - other[0]!.at)[0]
}

const loneHeading: FindHeadings = (lines) =>
  [...styles.markdown(lines), ...styles.labelled(lines)].slice(0, 1)

/** Pasted text has lost its styles, so whatever looks like a heading is one. */
const pastedHeadings: FindHeadings = (lines) =>
  firstOf(lines, styles.markdown, styles.labelled) ??
  firstOf(lines, styles.bold, styles.boldNumbered, styles.numbered, styles.capitals) ??
  firstOf(lines, styles.bareList) ??
  loneHeading(lines)

/** A document's own headings are believed. Without any, a guess must have text under most of them. */
const documentHeadings: FindHeadings = (lines) => {
  const real = styles.markdown(lines)
  if (real.length > 0) return real
  const withoutAsides = lines.map((line) => (ASIDE.test(line) ? "" : line))
  const guessed =
    firstOf(lines, styles.labelled) ??
    firstOf(withoutAsides, styles.bold, styles.boldNumbered, styles.capitals) ??
    []
  const filled = guessed.filter(({ end }, at) => bodyOf(lines.slice(end, guessed[at + 1]?.at)))
  return filled.length > 1 && filled.length * 2 >= guessed.length ? guessed : []
}

function hideCode(lines: string[]): string[] {
  let fence: string | undefined
  return lines.map((line) => {
    const mark = /^(?:```|~~~)/.exec(line.trim())?.[0]
    if (!fence && !mark) return line
    fence = fence ? (mark === fence ? undefined : fence) : mark
    return ""
  })
}

/** The first line is the program's title where it stands apart from the modules' headings. */
function findTitle(lines: string[], findHeadings: FindHeadings): Heading | undefined {
  const at = lines.findIndex((line) => line.trim())
  const [top, second] = styles.markdown(lines)
  const [first, next] = findHeadings(lines)
  const isLoneTop = top && !second && !lines.slice(0, top.at).some((line) => line.startsWith("#"))
  if (isLoneTop && (top.at === at || !next)) return top

  const line = lines[at]
  if (!line || !first || !styles.looksLikeTitle(line)) return undefined
  const textBefore = (end: number): boolean => lines.slice(at + 1, end).some((one) => one.trim())
  const standsApart =
    first.at > at
      ? !textBefore(first.at) || !lines[at + 1]!.trim() || styles.isCapitals(line)
      : next !== undefined && !textBefore(next.at) && headsBodies(lines, next)
  return standsApart ? { at, end: at + 1, title: styles.plainTitle(line) } : undefined
}

/** Of two guessed headings in a row, the first is the title if the second has text of its own. */
function headsBodies(lines: string[], second: Heading): boolean {
  const guessed = [...styles.bold(lines), ...styles.capitals(lines)].map(({ at }) => at)
  const after = lines.findIndex((line, at) => at >= second.end && line.trim())
  const unnumbered = !/\d/.test(lines.find((line) => line.trim())!)
  const isGuess = guessed.includes(second.at) && styles.markdown(lines).length === 0
  return unnumbered && isGuess && after >= 0 && !guessed.includes(after)
}

function bodyOf(lines: string[]): string {
  const start = lines.findIndex((line) => line.trim())
  return start < 0 ? "" : lines.slice(start).join("\n").trimEnd()
}

interface Lesson {
  title: string
  body: string
}

const cut = (text: string, length: number): string =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, "")}…` : text

/** The start of a text in quotes, to know it by in the list of what was left out. */
export const excerpt = (text: string, length = 120): string => `“${cut(text, length)}”`

/** A heading too long for a title is cut, and kept whole at the top of the body. */
function fitTitle({ title, body }: Lesson): Lesson {
  if (title.length <= MAX_TITLE_LENGTH) return { title, body }
  return { title: cut(title, MAX_TITLE_LENGTH), body: `${title}\n\n${body}`.trimEnd() }
}

/** Turns the questions in lessons into quizzes, and leaves no answer key in their text. */
export function outlineOfLessons(title: string | undefined, lessons: Lesson[]): Outline {
  const { modules, strayKeys, pictured } = takeQuizzes(lessons)
  const list = (found: typeof strayKeys, what: string, why: string): Outline["leftOut"] =>
    found.map(({ text, where }) => ({
      what: `${what}: ${excerpt(text)}`,
      where: `Under ${excerpt(where, 40)}`,
      why,
    }))
  return {
    title: title ? cut(title, MAX_TITLE_LENGTH) : null,
    modules: modules.map((one) => ({ ...one, ...fitTitle(one) })),
    leftOut: [
      ...list(
        strayKeys,
        "An answer key",
        "No question was found for it, and agents must not see it.",
      ),
      ...list(
        pictured,
        "A question's picture",
        "A question is only text, so its picture stays in the lesson. Reword it to say which.",
      ),
    ],
  }
}

function split(text: string, findHeadings: FindHeadings): Outline {
  const all = text.replace(/^\ufeff|\0/g, "").split(/\r\n|[\n\r\v\f\u2028\u2029]/)
  // A question counts as text under a heading, however much it looks like one itself.
  const asked = questionLines(all)
  const visible = hideCode(all).map((line, at) => (asked.has(at) ? "Text." : line))
  const isOneLine = all.filter((line) => line.trim()).length === 1
  const found = isOneLine ? undefined : findTitle(visible, findHeadings)
  const top = found && found.title.length <= MAX_TITLE_LENGTH ? found : undefined
  const without = (lines: string[]): string[] =>
    top ? [...lines.slice(0, top.at), ...lines.slice(top.end)] : lines

  const lines = without(all)
  const headings = findHeadings(without(visible))
  const lead = bodyOf(lines.slice(0, headings[0]?.at))
  const lessons = headings.map(({ title, at, end }, index) => {
    // A title cannot show what is struck out, so such a heading stays in the text as well.
    const start = STRUCK_OUT.test(lines[at]!) ? at : end
    return { title, body: bodyOf(lines.slice(start, headings[index + 1]?.at)) }
  })
  return outlineOfLessons(
    top?.title,
    lead ? [{ title: LEAD_TITLE, body: lead }, ...lessons] : lessons,
  )
}

/** Splits pasted text into modules at its headings, with its questions as their quizzes. */
export const splitOutline = (text: string): Outline => split(text, pastedHeadings)

/** The same for the Markdown of a Word file. When unsure, it makes one module. */
export const splitDocument = (markdown: string): Outline => split(markdown, documentHeadings)

export function outlineProblem({ modules }: Outline): Problem | undefined {
  const most = LIMITS.modulesPerProgram
  if (modules.length === 0) return new Problem("invalid", "There is no text to make modules from.")
  if (modules.length > most) {
    return new Problem(
      "over_limit",
      `That has ${modules.length} headings, and a program has at most ${most} modules. Split it into two programs.`,
    )
  }
  const bytes = encodeURI(JSON.stringify(modules)).replace(/%../g, "_").length
  if (bytes > LIMITS.programBytes) {
    return new Problem(
      "over_limit",
      `That is ${Math.ceil(bytes / 1024)} KB of text, and a program holds at most ${LIMITS.programBytes / 1024} KB. Split it into two programs.`,
    )
  }
  for (const { title, body } of modules) {
    const fault = markdownFault(body)
    if (fault)
      return new Problem("over_limit", `${excerpt(title)} is too long for a module. ${fault}`)
  }
  return undefined
}
