import type { Day, Program } from "@field-agency/core"

import { allOf, anyOf, db, expressionsOn, NEXT_VERSION, type Condition } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { lockRecord } from "#records"
import { addHistory } from "../../../shared/history"
import { isAssignment, readAssignment } from "../queries/assignments"
import { UNFINISHED } from "../queries/figures"
import { publishProgress } from "./recount"

type Titled = Pick<Program, "id" | "title">

const eb = expressionsOn<{ s: "assignments" }>()

/** `where` is on `assignments s`. Returns the agents whose date this changed. */
async function setDueDate(
  ctx: RequestContext,
  { id, title }: Titled,
  where: Condition,
  dueDate: Day | null,
): Promise<string[]> {
  // Locked in the order that a recount uses, so that the two cannot deadlock.
  const locked = db
    .selectFrom("assignments as s")
    .select("s.id")
    .where(where)
    .where("s.dueDate", "is distinct from", dueDate)
    .orderBy("s.id")
    .forNoKeyUpdate()
  const changed = await ctx.rows(
    db
      .updateTable("assignments")
      .set({ dueDate, warned: null, version: NEXT_VERSION })
      .where("id", "=", anyOf(locked))
      .returning(["id", "agentId"]),
  )
  const agentIds = changed.map(({ agentId }) => agentId)
  await addHistory(ctx, agentIds, "program.rescheduled", { subject: title, note: dueDate })
  publishProgress(ctx, id, changed)
  return agentIds
}

export async function reschedule(
  ctx: RequestContext,
  id: string,
  dueDate: Day | null | undefined,
  version: number | undefined,
): Promise<void> {
  await lockRecord(ctx, "assignments", id, version)
  if (dueDate === undefined) return
  const { programId, programTitle, status } = await readAssignment(ctx, id)
  const program = { id: programId, title: programTitle }
  const moved = await setDueDate(ctx, program, isAssignment(id), dueDate)
  if (status !== "completed") await notifyAll(ctx, moved, wording.rescheduled(program, dueDate))
}

/** Moves the due date of those who have not finished, tells them, and says how many that was. */
export async function rescheduleMany(
  ctx: RequestContext,
  program: Titled,
  where: Condition,
  dueDate: Day | null,
): Promise<number> {
  const moved = await setDueDate(ctx, program, allOf(where, UNFINISHED), dueDate)
  await notifyAll(ctx, moved, wording.rescheduled(program, dueDate))
  return moved.length
}

/** For an induction that was assigned before approval with no date. Says whether there was one. */
export async function addMissingDueDate(
  ctx: RequestContext,
  program: Titled,
  agentId: string,
  dueDate: Day,
): Promise<boolean> {
  const undated = eb.and({ agentId, programId: program.id, dueDate: null })
  return (await setDueDate(ctx, program, allOf(undated, UNFINISHED), dueDate)).length > 0
}
