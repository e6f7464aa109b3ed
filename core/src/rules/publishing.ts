import type { FieldMessages } from "../problems"

interface Draft {
  title: string
  quiz?: {
    questions: {
      text: string
      kind: "single" | "multiple"
      options: { text: string; correct: boolean }[]
    }[]
  } | null
}

type DraftQuestion = NonNullable<Draft["quiz"]>["questions"][number]

function questionFault({ text, kind, options }: DraftQuestion): string | undefined {
  const correct = options.filter((option) => option.correct).length
  if (!text.trim()) return "Write the question."
  if (options.length < 2) return "Give at least two options."
  if (options.some((option) => !option.text.trim())) return "Fill in or remove the empty option."
  if (correct === 0) return "Mark the right answer."
  if (kind === "single" && correct > 1) return "Mark one right answer, or allow several."
  return undefined
}

/** What a draft may leave unfinished and a published program may not, by field path, in order. */
export function unfinishedParts(modules: Draft[]): FieldMessages {
  const parts: FieldMessages = {}
  if (modules.length === 0) parts.modules = "Add at least one module."
  modules.forEach(({ title, quiz }, at) => {
    if (!title.trim()) parts[`modules.${at}.title`] = "Give this module a title."
    if (quiz?.questions.length === 0)
      parts[`modules.${at}.quiz`] = "Add a question, or remove the quiz."
    quiz?.questions.forEach((question, index) => {
      const fault = questionFault(question)
      if (fault) parts[`modules.${at}.quiz.questions.${index}`] = fault
    })
  })
  return parts
}
