import { sql } from "kysely"

import { allOf, anyOf, db, expressionsOn } from "#database"
import type { AgencyContext } from "#platform"
import { addHistoryEntries } from "../../../shared/history"
import { lockProgram } from "../queries/programs"
import { repeatEvery } from "../queries/repeats"
import { saveRecount } from "./recount"
import { announceNewWork } from "./retakes"

const eb = expressionsOn<{ s: "assignments" }>()

const REPEATING = db
  .selectFrom("programs")
  .select("id")
  .where("repeatMonths", "is not", null)
  .where("status", "=", sql.lit("published"))

/** Reopens repeating programs for the agents whose own date is near, and says for how many. */
export async function repeatPrograms(ctx: AgencyContext, atMost: number): Promise<number> {
  let count = 0
  for (const { id } of await ctx.rows(REPEATING.orderBy("id").forShare())) {
    const program = await lockProgram(ctx, id, "shared")
    if (!program.repeatMonths) continue
    const repeat = repeatEvery(ctx, program.repeatMonths)
    const due = db.selectFrom("assignments as s").select("s.id").where("s.programId", "=", id)
    const batch = anyOf(due.where(repeat.isDue).limit(atMost - count))
    // Asked again of the locked rows, since another server may have reopened them meanwhile.
    const where = allOf(eb("s.id", "=", batch), repeat.isDue)
    const reopened = await saveRecount(ctx, program, { where, newWork: { repeat } })
    await addHistoryEntries(
      { ...ctx, actor: { kind: "program", id, name: "Automatic" } },
      "program.repeated",
      reopened.map(({ agentId, dueDate }) => ({ agentId, subject: program.title, note: dueDate })),
    )
    await announceNewWork(ctx, program, reopened)
    count += reopened.length
    if (count === atMost) break
  }
  return count
}
