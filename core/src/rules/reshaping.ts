import { LIMITS } from "../limits"
import type { OutlineModule } from "../schemas/outline"
import { looksLikeTitle, plainTitle } from "./headings"
import type { FoundQuestion } from "./questions"

const HEADING = /^#{1,6} +/
const ITEM = /^(?:[-*+]|\d+[.)]) /
const UNDERLINE = /^(?:={3,}|-{3,})\s*$/
const LONGEST_TITLE = 200

const escaped = (text: string): string => text.replace(/[\\*_`[\]<>~#|&]/g, "\\$&")
const joined = (...texts: string[]): string => texts.filter(Boolean).join("\n\n")

export const questionsOf = ({ quiz }: OutlineModule): FoundQuestion[] => quiz?.questions ?? []

/** A body in the pieces that it may be split between. A list, a table and code stay whole. */
export function partsOf(body: string): string[] {
  const parts: string[][] = []
  let inCode = false
  let before = ""
  for (const line of body.split("\n")) {
    const goesOn =
      inCode ||
      !/^\S/.test(line) ||
      (!!before && UNDERLINE.test(line)) ||
      (line.includes("|") && before.includes("|")) ||
      (ITEM.test(line) && ITEM.test(parts.at(-1)?.[0] ?? ""))
    if (goesOn && parts.length > 0) parts.at(-1)!.push(line)
    else parts.push([line])
    if (/^\s*(?:```|~~~)/.test(line)) inCode = !inCode
    before = line
  }
  return parts.map((lines) => lines.join("\n"))
}

/** The title that a part gives to a module that starts with it, if it is a heading or like one. */
function titleIn(part: string): string | undefined {
  const line = part.trim()
  const text = line.replace(HEADING, "")
  const isPlain = !/\n|(?<!\\)[[<|]/.test(text) && text.length <= LONGEST_TITLE
  const isTitle = HEADING.test(line) || (looksLikeTitle(line) && !ITEM.test(line))
  return isPlain && isTitle ? plainTitle(text) : undefined
}

/** Starts a new module at each of these `partsOf` its body. The quiz stays at the end. */
export function splitModule(module: OutlineModule, starts: number[]): OutlineModule[] {
  const parts = partsOf(module.body)
  const edges = [0, ...[...starts].sort((one, other) => one - other)]
  return edges.map((start, at) => {
    const title = at ? titleIn(parts[start]!) : undefined
    const body = parts.slice(title ? start + 1 : start, edges[at + 1])
    return {
      title:
        title ?? (at ? `${module.title.slice(0, LONGEST_TITLE - 10)} (${at + 1})` : module.title),
      body: body.join("\n").trimEnd(),
      quiz: at === edges.length - 1 ? module.quiz : null,
    }
  })
}

/** One module, in which the second's title is a heading. Nothing if one quiz cannot hold both. */
export function mergeModules(
  first: OutlineModule,
  second: OutlineModule,
): OutlineModule | undefined {
  const questions = [...questionsOf(first), ...questionsOf(second)]
  if (questions.length > LIMITS.questionsPerModule) return undefined
  const quiz = first.quiz ?? second.quiz
  const isOnlyQuiz = !second.body && !!second.quiz
  return {
    title: first.title,
    body: joined(first.body, isOnlyQuiz ? "" : `## ${escaped(second.title)}`, second.body),
    quiz: quiz && { ...quiz, questions },
  }
}

function withQuestions(module: OutlineModule, questions: FoundQuestion[]): OutlineModule {
  return {
    ...module,
    quiz: module.quiz && questions.length > 0 ? { ...module.quiz, questions } : null,
  }
}

/** Ticks or unticks an option. A second tick makes it a question with several right answers. */
export function toggleAnswer(module: OutlineModule, index: number, option: number): OutlineModule {
  const toggled = (question: FoundQuestion): FoundQuestion => {
    const options = question.options.map((one, at) =>
      at === option ? { ...one, correct: !one.correct } : one,
    )
    const several = options.filter(({ correct }) => correct).length > 1
    return { ...question, options, kind: several ? "multiple" : "single" }
  }
  return withQuestions(
    module,
    questionsOf(module).map((one, at) => (at === index ? toggled(one) : one)),
  )
}

/** Puts what was taken for a question back, at the end of the lesson. */
export function keepAsText(module: OutlineModule, index: number): OutlineModule {
  const questions = questionsOf(module)
  const { text, options } = questions[index]!
  const list = options.map((one, at) => `- ${String.fromCharCode(97 + at)}) ${escaped(one.text)}`)
  return withQuestions(
    { ...module, body: joined(module.body, escaped(text), list.join("\n")) },
    questions.filter((_, at) => at !== index),
  )
}
