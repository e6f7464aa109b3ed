import { db, type Condition } from "#database"
import { daysIn, type AgencyContext, type CsvRows } from "#platform"
import { ACHIEVEMENT, asPercent, RESULTS, WITH_TARGETS } from "./queries"

export const EXPORT_HEADINGS = [
  ...["Agent code", "Name", "Phone", "Product", "Unit", "Period start", "Period end"],
  ...["Goal", "Achieved", "Percent", "Status", "Submitted", "Reviewed", "Reason"],
]

const STATUS_WORDS = { assigned: "Assigned", submitted: "Awaiting review", approved: "Approved" }

/** The targets that have a matching result, the latest to end first. */
export function readExportTargetIds(ctx: AgencyContext, where: Condition): Promise<string[]> {
  const targets = db
    .selectFrom("targets as t")
    .select("t.id")
    .where(({ exists, ref }) => exists(RESULTS.where("s.targetId", "=", ref("t.id")).where(where)))
  return ctx.ids(targets.orderBy("t.periodEnd", "desc").orderBy("t.product").orderBy("t.id"))
}

const ROWS = WITH_TARGETS.innerJoin("agents as a", "a.id", "s.agentId")
  .select(["a.code", "a.name", "a.phone", "t.product", "t.unit", "t.periodStart", "t.periodEnd"])
  .select(["t.goalValue", "s.achievedValue", asPercent(ACHIEVEMENT).as("percent")])
  .select(["s.status", "s.submittedAt", "s.reviewedAt", "s.reviewNote"])
  .orderBy("s.agentName")

export async function readExportRows(
  ctx: AgencyContext,
  targetId: string,
  where: Condition,
): Promise<CsvRows> {
  const day = daysIn(ctx.agency.timeZone)
  const rows = await ctx.rows(ROWS.where("s.targetId", "=", targetId).where(where))
  return rows.map((one) => [
    ...[one.code, one.name, one.phone, one.product, one.unit, one.periodStart, one.periodEnd],
    one.goalValue,
    // A returned value no longer stands, and must not be added up with those that do.
    ...(one.status === "assigned" ? [null, null] : [one.achievedValue, one.percent]),
    one.reviewNote ? "Returned" : STATUS_WORDS[one.status],
    ...[day(one.submittedAt), day(one.reviewedAt), one.reviewNote],
  ])
}
