import {
  gradeQuiz,
  isLocked,
  nextModule,
  Problem,
  type Answers,
  type Grade,
  type Module,
} from "@field-agency/core"
import { sql } from "kysely"

import { allOf, db, expressionsOn, type Condition } from "#database"
import type { RequestContext } from "#platform"
import { requireRow, touch } from "#records"
import { addHistory } from "../../../shared/history"
import { isAssignment } from "../queries/assignments"
import { lockProgram, moduleOf, type LockedProgram } from "../queries/programs"
import { publishProgress, recount } from "./recount"

interface LockedAssignment {
  id: string
  program: LockedProgram
  completedModuleIds: string[]
}

const eb = expressionsOn<{ s: "assignments"; c: "completions" }>()

const hasCompleted = (moduleId: string): Condition =>
  sql`${moduleId} = any(${eb.ref("s.completedModuleIds")})`

/** Locks the program and then the assignment. An edit uses the same order, so they cannot deadlock. */
export async function lockAssignment(ctx: RequestContext, id: string): Promise<LockedAssignment> {
  const assignment = db.selectFrom("assignments").where("id", "=", id)
  const owners = assignment.select(["programId", "agentId"])
  const { programId, agentId } = await requireRow(ctx, "assignments", id, owners)
  if (ctx.actor.kind === "agent" && agentId !== ctx.actor.id)
    throw new Problem("forbidden", "That assignment is another agent's.")
  const program = await lockProgram(ctx, programId, "shared")
  const locked = assignment.select("completedModuleIds").forNoKeyUpdate()
  const { completedModuleIds } = await requireRow(ctx, "assignments", id, locked)
  return { id, program, completedModuleIds }
}

/** Marks a module for those of the assignments that lack it, and says how many that was. */
export async function markModule(
  ctx: RequestContext,
  program: LockedProgram,
  { id, title }: Module,
  where: Condition,
  score: number | null = null,
): Promise<number> {
  const markedBy = ctx.actor.kind === "manager" ? ctx.actor.name : null
  const { changed } = await recount(
    ctx,
    program,
    {
      where: allOf(where, eb.not(hasCompleted(id))),
      add: { [id]: { title, completedAt: ctx.now.toISOString(), score, markedBy } },
    },
    (agentIds) =>
      addHistory(ctx, agentIds, "module.completed", { subject: program.title, note: title }),
  )
  return changed.length
}

/** Unmarking means that the module was never done, so completions that include it are deleted. */
export async function unmarkModule(
  ctx: RequestContext,
  { id, program }: LockedAssignment,
  module: Module,
): Promise<void> {
  const markIn = (column: "c.marks" | "s.marks") => sql`${eb.ref(column)} -> ${module.id}::text`
  await ctx.run(
    db
      .deleteFrom("completions as c")
      .using("assignments as s")
      .where("s.id", "=", id)
      .whereRef("c.agentId", "=", "s.agentId")
      .whereRef("c.assignmentId", "=", "s.id")
      .where(markIn("c.marks"), "=", markIn("s.marks")),
  )
  await recount(
    ctx,
    program,
    { where: allOf(isAssignment(id), hasCompleted(module.id)), drop: [module.id] },
    (agentIds) =>
      addHistory(ctx, agentIds, "module.unmarked", { subject: program.title, note: module.title }),
  )
}

/** An agent's own "done". A module with a quiz counts only once passed; every attempt is kept. */
export async function attemptModule(
  ctx: RequestContext,
  assignmentId: string,
  moduleId: string,
  answers: Answers | null | undefined,
): Promise<Grade | null> {
  const { program, completedModuleIds } = await lockAssignment(ctx, assignmentId)
  const module = moduleOf(program, moduleId)
  if (completedModuleIds.includes(moduleId)) return null
  const next = nextModule(program.modules, completedModuleIds)
  if (isLocked(program, completedModuleIds, moduleId))
    throw new Problem(
      "wrong_state",
      `These modules are taken in order. Finish "${next?.title}" first.`,
    )

  let grade: Grade | null = null
  if (module.quiz) {
    if (!module.quiz.questions.some(({ id }) => answers?.[id]?.length)) {
      throw Problem.onField(
        "answers",
        "This module has a quiz. Answer its questions to complete it.",
      )
    }
    grade = gradeQuiz(module.quiz, answers!)
    const attempt = { assignmentId, moduleId, score: grade.score, passed: grade.passed }
    await ctx.run(db.insertInto("quiz_attempts").values({ ...attempt, at: ctx.now }))
    if (!grade.passed) await touch(ctx, "assignments", [assignmentId])
  }
  if (grade?.passed === false)
    publishProgress(ctx, program.id, [{ id: assignmentId, agentId: ctx.actor.id }])
  else await markModule(ctx, program, module, isAssignment(assignmentId), grade?.score)
  return grade
}
