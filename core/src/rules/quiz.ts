import type { Answers, Grade } from "../schemas/assignments"
import type { Question, Quiz } from "../schemas/programs"

function isRight({ id, options }: Question, answers: Answers): boolean {
  const picked = new Set(answers[id])
  const correct = options.filter((option) => option.correct)
  return picked.size === correct.length && correct.every((option) => picked.has(option.id))
}

/** A question is right when exactly its right options are picked. Passing uses the exact share. */
export function gradeQuiz(
  { questions, passMark }: Quiz,
  answers: Answers,
): Omit<Grade, "attemptsLeft"> {
  const missedQuestionIds = questions.filter((one) => !isRight(one, answers)).map(({ id }) => id)
  const total = questions.length
  const right = total - missedQuestionIds.length
  const passed = right * 100 >= passMark * total
  return {
    right,
    total,
    passMark,
    score: Math.floor((right * 100) / total),
    passed,
    missedQuestionIds,
    explanations: questions.flatMap(({ id, explanation }) =>
      passed && explanation ? { questionId: id, text: explanation } : [],
    ),
  }
}

/** Null where there is no limit. */
export const attemptsLeft = ({ maxAttempts }: Quiz, used: number): number | null =>
  maxAttempts ? Math.max(maxAttempts - used, 0) : null
