import { addDays, PERIODS, type Assignment } from "@field-agency/core"
import { sql } from "kysely"

import { allOf, anyOf, db, expressionsOn, scalar, type Condition } from "#database"
import { notifyAgents, wording } from "#notices"
import { afterDays, type AgencyContext, type RequestContext } from "#platform"
import { notInLastDay } from "../../../shared/agent-filters"
import { addHistory } from "../../../shared/history"
import { COUNTED, overdue, UNFINISHED } from "../queries/figures"

type Warning = "due_soon" | "overdue"

const eb = expressionsOn<{ s: "assignments" }>()

const PROGRAM = eb.selectFrom("programs as p").whereRef("p.id", "=", "s.programId")

/** A subquery, because with a join PostgreSQL looks up each assignment once for every program. */
const REMINDABLE = allOf(
  UNFINISHED,
  eb(PROGRAM.select("p.status"), "=", sql.lit("published" as const)),
  COUNTED,
)

/** What a reminder's notice needs to know of its assignment. */
const DETAILS = [
  "s.agentId",
  "s.programId",
  "s.dueDate",
  scalar(PROGRAM.select("p.title")).as("title"),
] as const

type Unfinished = Pick<Assignment, "agentId" | "programId" | "dueDate"> & { title: string }

const queueReminders = (ctx: AgencyContext, assignments: Unfinished[]): Promise<void> =>
  notifyAgents(
    ctx,
    assignments.map(({ agentId, programId, title, dueDate }) => ({
      agentId,
      ...wording.unfinished({ id: programId, title }, dueDate, ctx.today),
    })),
  )

/** A manager's reminder, at most one a day for an assignment. Returns who was reminded. */
export async function remind(ctx: RequestContext, where: Condition): Promise<string[]> {
  const reminded = await ctx.rows(
    db
      .with("wanted", (db) =>
        db
          .selectFrom("assignments as s")
          .select(["s.id", ...DETAILS])
          .where(allOf(where, REMINDABLE)),
      )
      .with("stored", (db) =>
        db
          .insertInto("reminders")
          .columns(["assignmentId", "at"])
          .expression(
            db
              .selectFrom("wanted")
              .select(["id", sql.val(ctx.now).as("at")])
              .orderBy("id"),
          )
          .onConflict((conflict) =>
            conflict
              .columns(["agencyId", "assignmentId"])
              .doUpdateSet({ at: ctx.now })
              .where(({ ref }) => notInLastDay(ref("reminders.at"), ctx.now)),
          )
          .returning("assignmentId"),
      )
      .selectFrom("wanted")
      .selectAll()
      // `is true` has the ids hashed once. As a join, a low estimate would compare every pair.
      .where((eb) =>
        eb(eb.parens("id", "in", eb.selectFrom("stored").select("assignmentId")), "is", true),
      ),
  )
  await queueReminders(ctx, reminded)
  for (const title of new Set(reminded.map(({ title }) => title))) {
    const agentIds = reminded.filter((one) => one.title === title).map(({ agentId }) => agentId)
    await addHistory(ctx, agentIds, "program.reminded", { subject: title })
  }
  return reminded.map(({ agentId }) => agentId)
}

/** Once shortly before the due date and once after it, but never within an hour of assigning. */
export async function remindOfDueDates(ctx: AgencyContext, atMost: number): Promise<number> {
  const warned = sql<Warning>`case when ${overdue(ctx)} then 'overdue' else 'due_soon' end`
  const due = db
    .selectFrom("assignments as s")
    .select("s.id")
    .where("s.dueDate", "<=", addDays(ctx.today, PERIODS.dueWarningDays))
    .where("s.warned", "is distinct from", warned)
    .where("s.warned", "is distinct from", sql.lit("overdue"))
    .where("s.assignedAt", "<=", afterDays(ctx.now, -1 / 24).toISOString())
    .where(REMINDABLE)
  const batch = anyOf(due.limit(atMost).forNoKeyUpdate().skipLocked())
  const update = db.updateTable("assignments as s").set({ warned }).where("s.id", "=", batch)
  const reminded = await ctx.rows(update.returning(DETAILS))
  await queueReminders(ctx, reminded)
  return reminded.length
}
