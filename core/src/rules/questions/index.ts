import { LIMITS } from "../../limits"
import { type FoundQuestion, type Scan, scan } from "./scan"

export type { FoundQuestion }

const PASS_MARK = 70
const QUIZ_TITLE = "Quiz"

const linesOf = (text: string): string[] => text.split(/\r\n?|\n/)

/** What stays of the lines from `start` to just before `end`, with one blank line for each gap. */
function remainder(lines: string[], { taken }: Scan, start = 0, end = lines.length): string {
  const kept: string[] = []
  let inGap = false
  for (let at = start; at < end; at++) {
    const line = taken.get(at) ?? lines[at]!
    const isGap: boolean = taken.has(at) || (inGap && !line.trim())
    if (line.trim() || !isGap) {
      if ((inGap || isGap) && kept.at(-1)?.trim()) kept.push("")
      kept.push(line)
    }
    inGap = isGap
  }
  return kept
    .join("\n")
    .replace(/^\s*\n/, "")
    .trimEnd()
}

/**
 * The questions in a lesson's Markdown, and the text that remains, which holds no answer key.
 * `isQuiz` says that the text was given as questions, so that none is taken for a list of steps.
 */
export function readQuestions(
  markdown: string,
  { isQuiz = false } = {},
): { questions: FoundQuestion[]; text: string; strayKeys: string[] } {
  const lines = linesOf(markdown)
  const found = scan(lines, isQuiz)
  return {
    questions: found.questions.map(({ question }) => question),
    text: remainder(lines, found),
    strayKeys: found.strayKeys.map(({ text }) => text),
  }
}

export const hasKey = ({ options }: { options: { correct: boolean }[] }): boolean =>
  options.some(({ correct }) => correct)

/** Whether a page's text gives away an answer, so that a picture of it must not be shown. */
export function containsAnswerKey(text: string): boolean {
  const { questions, strayKeys } = readQuestions(text)
  return strayKeys.length > 0 || questions.some((one) => hasKey(one) || !!one.explanation)
}

/** The lines that questions and keys take up. None of them is a heading to split at. */
export const questionLines = (lines: string[]): Set<number> => new Set(scan(lines).taken.keys())

interface Lesson {
  title: string
  body: string
}

export interface LessonWithQuiz extends Lesson {
  quiz: { passMark: number; questions: FoundQuestion[] } | null
}

/** A module for each twenty questions, since a quiz holds no more. */
function withQuizzes({ title, body }: Lesson, questions: FoundQuestion[]): LessonWithQuiz[] {
  const most = LIMITS.questionsPerModule
  if (questions.length === 0) return [{ title, body, quiz: null }]
  return Array.from({ length: Math.ceil(questions.length / most) }, (_, part) => ({
    title: part ? `${title.slice(0, 190)} (${part + 1})` : title,
    body: part ? "" : body,
    quiz: { passMark: PASS_MARK, questions: questions.slice(part * most, (part + 1) * most) },
  }))
}

/**
 * Turns the questions in each lesson into its quiz. Their keys may be in a later lesson, which
 * goes if it held nothing else. Slides that are each titled with a question become one quiz.
 */
export function takeQuizzes(lessons: Lesson[]): {
  modules: LessonWithQuiz[]
  /** Each with the title of its lesson. */
  strayKeys: { text: string; where: string }[]
  /** The questions whose pictures stayed behind in the lesson. */
  pictured: { text: string; where: string }[]
} {
  const parts = lessons.map(({ title, body }) => [`# ${title}`, ...linesOf(body)])
  const lines = parts.flat()
  const found = scan(lines)
  const owners = parts.flatMap((part, index) => part.map(() => index))
  const titleAt = (line: number): string => lessons[owners[line]!]!.title
  const asked = lessons.map((): FoundQuestion[] => [])
  for (const { at, question } of found.questions) asked[owners[at]!]!.push(question)

  const kept: { lesson: Lesson; questions: FoundQuestion[] }[] = []
  let end = 0
  lessons.forEach(({ title }, index) => {
    const start = end
    end += parts[index]!.length
    const body = remainder(lines, found, start + 1, end)
    const questions = asked[index]!
    const lostTitle = found.taken.has(start)
    const before = kept.at(-1)
    const sharesTitle = before?.lesson.title === title && questions.length > 0
    if (!body && (lostTitle || sharesTitle) && before) before.questions.push(...questions)
    else if (body || !lostTitle || questions.length > 0) {
      const lesson = { title: lostTitle && questions.length > 0 ? QUIZ_TITLE : title, body }
      kept.push({ lesson, questions })
    }
  })
  return {
    modules: kept.flatMap(({ lesson, questions }) => withQuizzes(lesson, questions)),
    strayKeys: found.strayKeys.map(({ at, text }) => ({
      text,
      where: titleAt(at),
    })),
    pictured: found.questions.flatMap(({ at, question, hasPicture }) =>
      hasPicture ? { text: question.text, where: titleAt(at) } : [],
    ),
  }
}
