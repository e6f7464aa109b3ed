import type { Answers, Grade } from "../schemas/assignments"
import type { Quiz } from "../schemas/programs"

/** A question is right when exactly its right options are picked. Passing uses the exact share. */
export function gradeQuiz({ questions, passMark }: Quiz, answers: Answers): Grade {
  const right = questions.filter(({ id, options }) => {
    const picked = new Set(answers[id])
    const correct = options.filter((option) => option.correct)
    return picked.size === correct.length && correct.every((option) => picked.has(option.id))
  }).length
  const total = questions.length
  return {
    right,
    total,
    passMark,
    score: Math.floor((right * 100) / total),
    passed: right * 100 >= passMark * total,
  }
}
