import type { Day, Program } from "@field-agency/core"

import { anyOf, db, NEXT_VERSION, type Condition } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { UNFINISHED } from "../queries/figures"
import { publishProgress } from "./recount"

/** Moves the due date of those who have not finished, tells them, and says how many that was. */
export async function rescheduleMany(
  ctx: RequestContext,
  { id, title }: Pick<Program, "id" | "title">,
  where: Condition,
  dueDate: Day | null,
): Promise<number> {
  // Locked in the order that a recount uses, so that the two cannot deadlock.
  const locked = db
    .selectFrom("assignments as s")
    .select("s.id")
    .where(where)
    .where(UNFINISHED)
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
  await notifyAll(ctx, agentIds, wording.rescheduled({ id, title }, dueDate))
  publishProgress(ctx, id, changed)
  return changed.length
}
