import { LIMITS, pictureMarkdown, type LeftOut, type Outline } from "@field-agency/core"
import { containsAnswerKey, outlineOfLessons, questionLines } from "@field-agency/core/lessons"

export interface Page {
  /** Of its picture. */
  key: string
  text: string
}

const PAGES_PER_MODULE = 40
/** The rest of a program's size is left for its quizzes and for later edits. */
const TEXT_BYTES = 0.7 * LIMITS.programBytes
/** Beside its questions, a page of them may have a heading and a footer. */
const LINES_AROUND_QUESTIONS = 2
const PAGE_NUMBER = /^(?:page )?\d{1,3}(?: ?(?:of|\/) ?\d{1,3})?$/i
/** Put before a page, so that a key is known even if its question was on the page before. */
const OPEN_QUESTION = "Q1. Which?\na) This\nb) That\n"

function linesOf({ text }: Page): string[] {
  // Bullets from picture fonts arrive as private characters.
  const lines = text
    .replace(/\p{Co}/gu, "•")
    .split("\n")
    .map((line) => line.trim())
  const isEdge = (at: number): boolean => at === 0 || at === lines.length - 1
  return lines.filter((line, at) => line && !(isEdge(at) && PAGE_NUMBER.test(line)))
}

/** Why a page is not shown, given its lines and those of them that are no part of a quiz. */
function reasonToHide(lines: string[], others: number): string | undefined {
  const text = lines.join("\n")
  const inQuiz = others < lines.length
  if (containsAnswerKey(text) || (inQuiz && containsAnswerKey(OPEN_QUESTION + text)))
    return "It shows the answers to a quiz."
  return inQuiz && others <= LINES_AROUND_QUESTIONS
    ? "Its questions became the quiz, without any picture that they had."
    : undefined
}

/** Such as "Pages 3 to 5, 9". */
function pagesNamed(numbers: number[]): string {
  const starts = numbers.filter((number, at) => numbers[at - 1] !== number - 1)
  const ends = numbers.filter((number, at) => numbers[at + 1] !== number + 1)
  const runs = starts.map((start, at) => (start === ends[at] ? start : `${start} to ${ends[at]}`))
  return `${numbers.length === 1 ? "Page" : "Pages"} ${runs.join(", ")}`
}

/** The most bytes of text that any page may keep, for all of them to fit. */
function shareOf(texts: string[]): number {
  const sizes = texts.map((text) => Buffer.byteLength(text)).sort((one, other) => one - other)
  let left = TEXT_BYTES
  for (const [at, size] of sizes.entries()) {
    if (size * (sizes.length - at) > left) return Math.floor(left / (sizes.length - at))
    left -= size
  }
  return Infinity
}

/** A PDF's pages as pictures, in as few modules as will do, and its questions as a closing quiz. */
export function outlineOfPages(pages: Page[], fileName: string): Outline {
  const parts = pages.map(linesOf)
  const taken = questionLines(parts.flat())
  const leftOut: LeftOut[] = []
  let end = 0
  const shown = parts.flatMap((lines, at) => {
    const start = end
    end += lines.length
    const why = reasonToHide(lines, lines.filter((_, line) => !taken.has(start + line)).length)
    if (why) leftOut.push({ what: "A whole page", where: `Page ${at + 1}`, why })
    return why ? [] : { number: at + 1, key: pages[at]!.key, text: lines.join(" ") }
  })

  const share = shareOf(shown.map(({ text }) => text))
  const describe = (text: string): string =>
    Buffer.from(text)
      .subarray(0, share)
      .toString()
      .replace(/\ufffd$/, "")
  function list(what: string, why: string, applies: (text: string) => boolean): void {
    const numbers = shown.filter(({ text }) => applies(text)).map(({ number }) => number)
    if (numbers.length > 0) leftOut.push({ what, where: pagesNamed(numbers), why })
  }
  list(
    "The text for screen readers",
    "A scan holds none. The pages show, but check them for the answers to a quiz.",
    (text) => !text,
  )
  list(
    "The end of the text for screen readers",
    "It is more than a program holds. The pages show whole.",
    (text) => Buffer.byteLength(text) > share,
  )

  const opening = taken.has(0) ? "" : (parts[0]?.[0] ?? "")
  const title = (/^(?=.*\p{L}).{2,80}[^.,;:]$/u.test(opening) ? opening : fileName) || "Document"
  const count = Math.max(1, Math.ceil(shown.length / PAGES_PER_MODULE))
  const size = Math.ceil(shown.length / count)
  const lessons = Array.from({ length: count }, (_, at) => {
    const group = shown.slice(at * size, (at + 1) * size)
    const pictures = group.map(({ key, text, number }) =>
      pictureMarkdown(key, describe(text) || `Page ${number}`),
    )
    return {
      title: count > 1 ? `Pages ${group[0]!.number} to ${group.at(-1)!.number}` : title,
      body: pictures.join("\n\n"),
      quiz: null,
    }
  })

  const last = lessons.pop()!
  const asked = outlineOfLessons(title, [{ title: last.title, body: parts.flat().join("\n") }])
  const [quiz = null, ...more] = asked.modules.map((one) => one.quiz)
  const modules = [
    ...lessons,
    { ...last, quiz },
    ...more.map((quiz, at) => ({ title: `Quiz ${at + 2}`, body: "", quiz })),
  ]
  return { title, modules: modules.filter(({ body, quiz }) => body || quiz), leftOut }
}
