import {
  attemptsLeft,
  gradeQuiz,
  Problem,
  type Grade,
  type Module,
  type ModuleCompletion,
  type Quiz,
} from "@field-agency/core"

import { anyId, db, type Condition } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { touch } from "#records"
import { addHistory } from "../../../shared/history"
import { readAttempts } from "../queries/attempts"
import type { LockedAssignment } from "../queries/programs"
import { questionHash, revisionOf } from "../queries/quiz-hashes"
import { publishProgress } from "./recount"

/** For a client that sends no revision: its answers name a question or an option that has gone. */
function namesRemovedParts({ questions }: Quiz, { answers }: ModuleCompletion): boolean {
  return Object.entries(answers ?? {}).some(([questionId, picked]) => {
    const options = questions.find(({ id }) => id === questionId)?.options ?? []
    return picked.some((optionId) => !options.some(({ id }) => id === optionId))
  })
}

/** Answers to an earlier version are not graded at all: a pass alone would allow free guesses. */
export async function recordAttempt(
  ctx: RequestContext,
  { id: assignmentId, program }: LockedAssignment,
  moduleId: string,
  quiz: Quiz,
  sent: ModuleCompletion,
): Promise<Grade> {
  const { answers, revision } = sent
  const earlier = await readAttempts(ctx, assignmentId, moduleId)
  const used = earlier.filter(({ counted }) => counted).length
  if (attemptsLeft(quiz, used) === 0) throw new Problem("no_attempts_left")
  if (revision ? revision !== revisionOf(quiz, program.quizSalt) : namesRemovedParts(quiz, sent))
    throw new Problem("quiz_changed")
  if (!answers || !quiz.questions.some(({ id }) => answers[id]?.length))
    throw Problem.onField("answers", "This module has a quiz. Answer its questions to complete it.")

  const grade = gradeQuiz(quiz, answers)
  const { score, passed, missedQuestionIds } = grade
  const met = new Set(earlier.flatMap(({ firstAsked }) => firstAsked))
  await ctx.run(
    db.insertInto("quiz_attempts").values({
      assignmentId,
      moduleId,
      at: ctx.now,
      score,
      passed,
      counted: !passed,
      missed: quiz.questions.filter(({ id }) => missedQuestionIds.includes(id)).map(questionHash),
      firstAsked: quiz.questions.map(questionHash).filter((hash) => !met.has(hash)),
    }),
  )
  if (!passed) {
    await touch(ctx, "assignments", [assignmentId])
    publishProgress(ctx, program.id, [{ id: assignmentId, agentId: ctx.actor.id }])
  }
  return { ...grade, attemptsLeft: passed ? null : attemptsLeft(quiz, used + 1) }
}

const UNCOUNT = db.updateTable("quiz_attempts").set({ counted: false })

/** Gives back all attempts at these modules. They stay on the record. `where` is on `assignments s`. */
export async function clearAttempts(
  ctx: RequestContext,
  moduleIds: string[],
  where: Condition,
): Promise<void> {
  await ctx.run(
    UNCOUNT.where(({ ref }) => ref("counted"))
      .where("moduleId", "=", anyId(moduleIds))
      .where("assignmentId", "in", db.selectFrom("assignments as s").select("s.id").where(where)),
  )
}

/** Leaves the agent exactly one attempt, also where the limit was lowered after they failed. */
export async function grantAttempt(
  ctx: RequestContext,
  { id, agentId, program }: LockedAssignment,
  { id: moduleId, title, quiz }: Module,
): Promise<void> {
  const used = (await readAttempts(ctx, id, moduleId)).filter(({ counted }) => counted)
  if (!quiz?.maxAttempts || used.length < quiz.maxAttempts)
    throw new Problem("wrong_state", "This agent has not run out of attempts at this module.")
  const lastFreed = used[used.length - quiz.maxAttempts]!
  await ctx.run(
    UNCOUNT.where("assignmentId", "=", id)
      .where("moduleId", "=", moduleId)
      .where("id", "<=", lastFreed.id),
  )
  await touch(ctx, "assignments", [id])
  await addHistory(ctx, [agentId], "module.attempt_granted", {
    subject: program.title,
    note: title,
  })
  await notifyAll(ctx, [agentId], wording.attemptGranted(program, title))
  publishProgress(ctx, program.id, [{ id, agentId }])
}
