import { LIMITS } from "../limits"

/** The indent, quote signs and list markers that a line starts with, up to the last marker. */
const MARKERS = /^(?: *(?:>|(?:[-+*]|\d{1,9}[.)])(?= |$)))+/
const HORIZONTAL_RULE = /^ {0,3}([-*])(?: *\1)+ *$/
const UNDER_TABLE_HEADINGS = /^[ |:-]+$/
const FORMATTING_MARKS = /[*_~`[<\\&]/g

const occurrences = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0
const figure = (count: number): string => count.toLocaleString("en")

/**
 * Why a text is too much to format, if it is. It counts without parsing, because parsing is the
 * cost that these limits bound.
 *
 * markdown-it drops whatever follows 100 levels of nesting. Each level takes at least one column,
 * so the limit on the indent keeps a text under that.
 */
export function markdownFault(text: string): string | undefined {
  let lines = 0
  let cells = 0
  let columns = 0
  let marks = occurrences(FORMATTING_MARKS, text)

  for (const [at, line] of text
    .replaceAll("\t", "    ")
    .split(/\r\n?|\n/)
    .entries()) {
    if (!/[^ ]/.test(line)) {
      columns = 0
      continue
    }
    if (++lines > LIMITS.markdownLines)
      return `Use at most ${figure(LIMITS.markdownLines)} lines. Split the text, or attach it as a file.`

    const markers = MARKERS.exec(line.slice(0, 2 * LIMITS.markdownIndent))?.[0] ?? ""
    if (markers.length > LIMITS.markdownIndent && !HORIZONTAL_RULE.test(line))
      return `Line ${at + 1} is nested too deeply. Indent a list or a quote by at most ${LIMITS.markdownIndent} characters.`
    marks += occurrences(/[>+.)-]/g, markers)

    // A short row is filled up to its table's width, so it costs as much as a full one.
    const content = line.slice(markers.length)
    if (content.includes("|") && UNDER_TABLE_HEADINGS.test(content))
      columns = Math.max(columns, occurrences(/-+/g, content))
    cells += columns
  }

  if (cells > LIMITS.markdownCells)
    return `Use at most ${figure(LIMITS.markdownCells)} table cells; this has ${figure(cells)}. Attach a large table as a file.`
  if (marks > LIMITS.markdownMarks)
    return `Use at most ${figure(LIMITS.markdownMarks)} formatting marks, such as * and _; this has ${figure(marks)}.`
  return undefined
}

/** A table of Markdown, whose first row is its headings. A short row is filled up. */
export function tableMarkdown(rows: string[][]): string[] {
  const width = rows.reduce((most, { length }) => Math.max(most, length), 0)
  const line = (cells: string[]): string =>
    `| ${cells.map((cell) => cell.replace(/(?<!\\)\|/g, "\\|")).join(" | ")} |`
  const [headings = [], ...rest] = rows
  const padded = Array.from({ length: width }, (_, at) => headings[at] ?? "")
  return [padded, padded.map(() => "---"), ...rest].map(line)
}
