import {
  isLocked,
  nextModule,
  Problem,
  type Day,
  type Grade,
  type Module,
  type ModuleCompletion,
} from "@field-agency/core"
import { sql } from "kysely"

import { allOf, anyId, db, expressionsOn, type Condition } from "#database"
import { afterMinutes, startOfDay, type RequestContext } from "#platform"
import { requireRow } from "#records"
import { addHistory } from "../../../shared/history"
import { isAssignment } from "../queries/assignments"
import {
  lockProgram,
  moduleOf,
  type LockedAssignment,
  type LockedProgram,
} from "../queries/programs"
import { clearAttempts, recordAttempt } from "./attempts"
import { agentsOf, recount } from "./recount"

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
  return { id, agentId, program, completedModuleIds }
}

/** A past day has no time, so its noon is taken, which is the same day in most other zones. */
function timeOfMark({ now, today, agency }: RequestContext, heldOn: Day = today): Date {
  if (heldOn > today) throw Problem.onField("heldOn", "Choose today or an earlier day.")
  return heldOn === today ? now : afterMinutes(startOfDay(agency.timeZone, heldOn), 12 * 60)
}

/** Marks a module for those of the assignments that lack it, and says how many that was. */
export async function markModule(
  ctx: RequestContext,
  program: LockedProgram,
  { id, title, quiz }: Module,
  where: Condition,
  { score, heldOn }: { score?: number; heldOn?: Day } = {},
): Promise<number> {
  const markedBy = ctx.actor.kind === "manager" ? ctx.actor.name : null
  const completedAt = timeOfMark(ctx, heldOn).toISOString()
  const changed = await recount(
    ctx,
    program,
    {
      where: allOf(where, eb.not(hasCompleted(id))),
      add: { [id]: { title, completedAt, score: score ?? null, markedBy } },
    },
    (agentIds) =>
      addHistory(ctx, agentIds, "module.completed", { subject: program.title, note: title }),
  )
  if (quiz)
    await clearAttempts(
      ctx,
      [id],
      allOf(eb("s.programId", "=", program.id), eb("s.agentId", "=", anyId(agentsOf(changed)))),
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
  sent: ModuleCompletion,
): Promise<Grade | null> {
  const assignment = await lockAssignment(ctx, assignmentId)
  const { program, completedModuleIds } = assignment
  const module = moduleOf(program, moduleId)
  if (completedModuleIds.includes(moduleId)) return null
  const next = nextModule(program.modules, completedModuleIds)
  if (isLocked(program, completedModuleIds, moduleId))
    throw new Problem(
      "wrong_state",
      `These modules are taken in order. Finish "${next?.title}" first.`,
    )

  const grade = module.quiz && (await recordAttempt(ctx, assignment, moduleId, module.quiz, sent))
  if (grade?.passed !== false)
    await markModule(ctx, program, module, isAssignment(assignmentId), { score: grade?.score })
  return grade
}
