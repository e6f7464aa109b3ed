import type { Answers, Lesson } from "@field-agency/core"

import type { RequestContext } from "#platform"
import { readAssignment } from "../areas/programs/queries/assignments"

/** Answers that did not complete the module, and why not. */
export interface Attempt {
  answers: Answers
  message: string
}

/** A digit for each option, 1 where it was picked: short enough to travel in an address. */
export const packAnswers = ({ quiz }: Lesson, answers: Answers): string =>
  (quiz?.questions ?? [])
    .map(({ id, options }) =>
      options.map((one) => Number(!!answers[id]?.includes(one.id))).join(""),
    )
    .join("-")

/** Shows the stored score. Grading the URL's answers would allow attempts that are not recorded. */
export async function failedAttempt(
  ctx: RequestContext,
  assignmentId: string,
  { id: moduleId, quiz }: Lesson,
  packed: string | null,
): Promise<Attempt | undefined> {
  if (packed === null || !quiz) return undefined
  const { modules } = await readAssignment(ctx, assignmentId)
  const last = modules.find(({ id }) => id === moduleId)?.attempts.at(-1)
  if (!last || last.passed) return undefined

  const digits = packed.split("-")
  const total = quiz.questions.length
  const right = Math.ceil((last.score * total) / 100)
  return {
    answers: Object.fromEntries(
      quiz.questions.map(({ id, options }, at) => [
        id,
        options.filter((_, place) => digits[at]?.[place] === "1").map((one) => one.id),
      ]),
    ),
    message: `Not passed: ${right} of ${total} right (${last.score}%). You need ${quiz.passMark}%. Change your answers and try again.`,
  }
}
