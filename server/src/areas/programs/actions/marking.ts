import {
  gradeQuiz,
  isLocked,
  nextModule,
  Problem,
  type Answers,
  type Grade,
  type Module,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { addHistory } from "../../../shared/history"
import { requireRow } from "../../../platform/database/records"
import { touch } from "../../../platform/database/versions"
import { lockProgram, moduleOf, type LockedProgram } from "../queries/programs"
import { recount } from "./recount"

interface HeldAssignment {
  id: string
  program: LockedProgram
  completedModuleIds: string[]
}

/** The program is held before the assignment, in the order that an edit takes them. */
export async function lockAssignment(ctx: RequestContext, id: string): Promise<HeldAssignment> {
  const { programId, agentId } = await requireRow<{ programId: string; agentId: string }>(
    ctx,
    "assignments",
    id,
    sql`select program_id as "programId", agent_id as "agentId" from assignments where id = ${id}`,
  )
  if (ctx.actor.kind === "agent" && agentId !== ctx.actor.id)
    throw new Problem("forbidden", "That assignment is another agent's.")
  const [program, { completedModuleIds }] = await Promise.all([
    lockProgram(ctx, programId, "to use"),
    requireRow<{ completedModuleIds: string[] }>(
      ctx,
      "assignments",
      id,
      sql`select completed_module_ids as "completedModuleIds" from assignments where id = ${id} for no key update`,
    ),
  ])
  return { id, program, completedModuleIds }
}

/** Marks a module for those of the assignments that lack it, and says how many that was. */
export async function markModule(
  ctx: RequestContext,
  program: LockedProgram,
  { id, title }: Module,
  where: RawBuilder<unknown>,
  score: number | null = null,
): Promise<number> {
  const markedBy = ctx.actor.kind === "manager" ? ctx.actor.name : null
  const { changed } = await recount(
    ctx,
    program,
    {
      where: sql`${where} and ${id} <> all (s.completed_module_ids)`,
      add: { [id]: { title, completedAt: ctx.now.toISOString(), score, markedBy } },
    },
    (agentIds) =>
      addHistory(ctx, agentIds, "module.completed", { subject: program.title, note: title }),
  )
  return changed.length
}

/** Unmarking says that the module was never done, so any proof that rests on that mark is withdrawn. */
export async function unmarkModule(
  ctx: RequestContext,
  { id, program }: HeldAssignment,
  module: Module,
): Promise<void> {
  await ctx.run(sql`
    delete from completions c using assignments s
    where s.id = ${id} and c.agent_id = s.agent_id and c.assignment_id = s.id and c.marks -> ${module.id}::text = s.marks -> ${module.id}::text`)
  await recount(
    ctx,
    program,
    { where: sql`s.id = ${id} and ${module.id} = any(s.completed_module_ids)`, drop: [module.id] },
    (agentIds) =>
      addHistory(ctx, agentIds, "module.unmarked", { subject: program.title, note: module.title }),
  )
}

/** An agent's own "done". A module with a quiz counts only once passed; every attempt is kept. */
export async function takeModule(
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
    await ctx.run(sql`
      insert into quiz_attempts (assignment_id, module_id, at, score, passed)
      values (${assignmentId}, ${moduleId}, ${ctx.now}, ${grade.score}, ${grade.passed})`)
    if (!grade.passed) await touch(ctx, "assignments", [assignmentId])
  }
  if (grade?.passed === false)
    ctx.publish({
      type: "program.progress",
      programId: program.id,
      assignmentId,
      agentId: ctx.actor.id,
    })
  else await markModule(ctx, program, module, sql`s.id = ${assignmentId}`, grade?.score)
  return grade
}
