import { plain } from "./questions/rows"

/** A heading found in a text. It takes up the lines from `at` to just before `end`. */
export interface Heading {
  at: number
  end: number
  title: string
}

/** Finds the headings of one style. Lines of fenced code reach it blank. */
export type HeadingStyle = (lines: string[]) => Heading[]

const MAX_BARE_TITLE_LENGTH = 100
const NUMBERED = /^(\d{1,3})\\?[.)]\s+/
const LIST_MARK = /^(?:[-*+•◦▪–]|\d{1,3}\\?[.)])\s+/
const BOLD = /^\*\*([^*]+)\*\*$/
// A day or a week says when a module is taken, so unlike the other labels it stays in the title.
const LABEL =
  /^(?:(day|week)|module|chapter|lesson|unit|section|part|session|topic)\s+(?:\d{1,3}|[ivx]{1,5}|one|two|three|four|five|six|seven|eight|nine|ten)(?:\s*[:.)–—-]\s*(?!\d)|\s*:\s*|\s+[–—-]\s+|$)/i

const unbold = (line: string): string => line.trim().replace(BOLD, "$1").trim()

/** Short, and not ending as a sentence or a lead-in does. */
export function looksLikeTitle(line: string): boolean {
  return (
    line.length <= MAX_BARE_TITLE_LENGTH && /\p{L}/u.test(line) && !/[.,;:|।。]$/.test(unbold(line))
  )
}

export const isCapitals = (line: string): boolean =>
  /\p{Lu}{3}/u.test(line) && line === line.toUpperCase()

/** A title is plain text, and the program numbers its own modules. */
export function plainTitle(line: string): string {
  const text = unbold(unbold(line).replace(LIST_MARK, ""))
  const label = LABEL.exec(text)
  return plain((label && !label[1] && unbold(text.slice(label[0].length))) || text)
}

const wholeLines = (lines: string[], fits: (line: string, at: number) => boolean): Heading[] =>
  lines.flatMap((line, at) => (fits(line, at) ? { at, end: at + 1, title: plainTitle(line) } : []))

/** Markdown's headings, marked by `#` or underlined, that stand under no higher one. */
export const markdown: HeadingStyle = (lines) => {
  const found = lines.flatMap((line, at) => {
    const marks = /^ {0,3}(#{1,6})\s+(?=\S)/.exec(line)
    if (marks) {
      const title = plainTitle(line.slice(marks[0].length).trim().replace(/\s#+$/, ""))
      return { at, end: at + 1, title, level: marks[1]!.length }
    }
    const rule = /^(?:={3,}|-{3,})$/.exec(lines[at + 1]?.trim() ?? "")
    return rule && looksLikeTitle(line) && !/^[-*+]\s/.test(line.trim())
      ? { at, end: at + 2, title: plainTitle(line), level: rule[0][0] === "=" ? 1 : 2 }
      : []
  })
  let top = 6
  return found.filter(({ level }) => level === (top = Math.min(top, level)))
}

/** "Module 1: Welcome". Only lines with the first one's label count, since the others are its parts. */
export const labelled: HeadingStyle = (lines) => {
  const labels = lines.map((line) =>
    line.length <= 2 * MAX_BARE_TITLE_LENGTH && LABEL.test(unbold(line))
      ? unbold(line).split(/\s/)[0]!.toLowerCase()
      : undefined,
  )
  const first = labels.find(Boolean)
  return first ? wholeLines(lines, (_, at) => labels[at] === first) : []
}

export const bold: HeadingStyle = (lines) =>
  wholeLines(lines, (line) => looksLikeTitle(line) && BOLD.test(line.trim()))

/** A numbered list whose items are bold, with their text between them. */
export const boldNumbered: HeadingStyle = (lines) =>
  wholeLines(lines, (line) => {
    const words = line.replace(NUMBERED, "")
    return words !== line && looksLikeTitle(words) && BOLD.test(words.trim())
  })

export const capitals: HeadingStyle = (lines) =>
  wholeLines(lines, (line) => looksLikeTitle(line) && isCapitals(line) && !/^[-*+•\s]/.test(line))

/** "1. Welcome", counting up from 1. Numbered lines that follow one another are a list instead. */
export const numbered: HeadingStyle = (lines) => {
  const filled = lines.flatMap((line, at) =>
    /^\S/.test(line) ? { at, number: Number(NUMBERED.exec(line)?.[1]) } : [],
  )
  const listed = new Set<number>()
  let listIsTight = false
  filled.forEach(({ at, number }, index) => {
    const before = filled[index - 1]
    const adjacent = before?.at === at - 1
    const continues = before?.number === number - 1 && (adjacent || !listIsTight)
    if (continues) listed.add(before.at).add(at)
    listIsTight = continues && adjacent
  })
  let count = 0
  return wholeLines(lines, (line, at) => {
    const isNext = Number(NUMBERED.exec(line)?.[1]) === count + 1
    return isNext && !listed.has(at) && looksLikeTitle(line) && ++count > 0
  })
}

/** Nothing but titles, each perhaps with points beneath it. */
export const bareList: HeadingStyle = (lines) => {
  const flush = wholeLines(lines, (line) => /^\S/.test(line))
  const unmarked = flush.filter(({ at }) => !LIST_MARK.test(lines[at]!))
  const counted = flush.filter(({ at }) => NUMBERED.test(lines[at]!))
  const marked = flush.filter(({ at }) => LIST_MARK.test(lines[at]!))
  const titles = [unmarked, counted, marked].find(({ length }) => length > 1) ?? []
  return [...unmarked, ...titles].every(({ at }) => looksLikeTitle(lines[at]!)) ? titles : []
}
