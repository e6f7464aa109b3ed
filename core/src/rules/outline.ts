import { LIMITS } from "../limits"
import { Problem } from "../problems"
import type { Outline } from "../schemas/outline"
import * as styles from "./headings"
import type { Heading } from "./headings"

const MAX_TITLE_LENGTH = 200
const LEAD_TITLE = "Introduction"

/** Heading styles, the most reliable first. Within a rank, the style met first wins. */
const RANKS = [
  [styles.markdown, styles.labelled],
  [styles.bold, styles.numbered, styles.capitals],
  [styles.bareList],
]

function findHeadings(lines: string[]): Heading[] {
  for (const rank of RANKS) {
    const [first] = rank
      .map((style) => style(lines))
      .filter(({ length }) => length > 1)
      .sort((one, other) => one[0]!.at - other[0]!.at)
    if (first) return first
  }
  return [...styles.markdown(lines), ...styles.labelled(lines)].slice(0, 1)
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
function findTitle(lines: string[]): Heading | undefined {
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

/** A heading too long for a title is cut, and kept whole at the top of the body. */
function moduleOf(title: string, body: string): Outline["modules"][number] {
  if (title.length <= MAX_TITLE_LENGTH) return { title, body, quiz: null }
  const cut = title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, "")
  return { title: `${cut}…`, body: `${title}\n\n${body}`.trimEnd(), quiz: null }
}

/** Splits pasted text into modules at its headings. Only the headings' own marks are left out. */
export function splitOutline(text: string): Outline {
  const all = text.replace(/^\ufeff|\0/g, "").split(/\r\n|[\n\r\v\f\u2028\u2029]/)
  const visible = hideCode(all)
  const found = findTitle(visible)
  const top = found && found.title.length <= MAX_TITLE_LENGTH ? found : undefined
  const without = (lines: string[]): string[] =>
    top ? [...lines.slice(0, top.at), ...lines.slice(top.end)] : lines

  const lines = without(all)
  const headings = findHeadings(without(visible))
  const lead = bodyOf(lines.slice(0, headings[0]?.at))
  const modules = headings.map(({ title, end }, index) =>
    moduleOf(title, bodyOf(lines.slice(end, headings[index + 1]?.at))),
  )
  return {
    title: top?.title ?? null,
    modules: lead ? [moduleOf(LEAD_TITLE, lead), ...modules] : modules,
    leftOut: [],
  }
}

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
  return bytes > LIMITS.programBytes
    ? new Problem(
        "over_limit",
        `That is ${Math.ceil(bytes / 1024)} KB of text, and a program holds at most ${LIMITS.programBytes / 1024} KB. Split it into two programs.`,
      )
    : undefined
}
