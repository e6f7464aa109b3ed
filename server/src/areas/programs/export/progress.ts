import { sql } from "kysely"

import { db, expressionsOn, scalar, unnest, varies, type Condition } from "#database"
import { daysIn, type AgencyContext, type CsvRows } from "#platform"
import { STATUS_WORDS, yesOrNo } from "../../../shared/export-words"
import { overdue } from "../queries/figures"
import { ATTEMPTS, describeMarkers, meanScore, partsOf } from "../queries/results"

const eb = expressionsOn<{ a: "agents"; s: "assignments" }>()

/** `offset 0` keeps a subquery an index lookup, where a join would read the whole agency. */
const ZERO = sql.lit(0)

const PROGRAM = db
  .selectFrom("programs")
  .select(["title", "moduleCount"])
  .where("id", "=", eb.ref("s.programId"))
  .offset(ZERO)
const ASSIGNMENTS = db
  .selectFrom("assignments as s")
  .where("s.agentId", "=", eb.ref("a.id"))
  .offset(ZERO)

export function readExportAgentIds(
  ctx: AgencyContext,
  where: Condition,
): Promise<{ id: string }[]> {
  const agents = db.selectFrom("agents as a").select("a.id").orderBy("a.name").orderBy("a.id")
  return ctx.rows(agents.where(eb.exists(ASSIGNMENTS.where(varies(where)))))
}

export const EXPORT_HEADINGS = [
  "Agent",
  "E-mail",
  "Program",
  "Status",
  "Percent",
  "Modules done",
  "Modules",
  "Assigned",
  "Due",
  "Overdue",
  "Completed",
  "Phone",
  "Code",
  "Score",
  "Attempts",
  "Marked by",
]

export async function readExportRows(
  ctx: AgencyContext,
  picked: { id: string }[],
  where: Condition,
): Promise<CsvRows> {
  const agents = db.selectFrom("agents").select(["id", "email", "phone", "code"]).offset(ZERO)
  const rows = db
    .selectFrom(unnest("picked", picked, { id: "uuid" }))
    .crossJoinLateral(({ ref }) => agents.where("id", "=", ref("picked.id")).as("a"))
    .crossJoinLateral(ASSIGNMENTS.selectAll().where(where).as("s"))
    .crossJoinLateral(PROGRAM.as("p"))
    .select(["s.agentName", "a.email", "p.title as programTitle", "p.moduleCount", "s.status"])
    .select(["s.percent", "s.assignedAt", "s.dueDate", "s.completedAt", overdue(ctx).as("overdue")])
    .select(eb.fn<number>("cardinality", ["s.completedModuleIds"]).as("done"))
    .select(["a.phone", "a.code", scalar(ATTEMPTS).as("attempts"), ...partsOf(eb.ref("s.marks"))])
  const assignments = await ctx.rows(rows.orderBy("s.agentName").orderBy("p.title").orderBy("s.id"))
  const day = daysIn(ctx.agency.timeZone)
  return assignments.map((one) => [
    one.agentName,
    one.email,
    one.programTitle,
    STATUS_WORDS.assignment[one.status],
    one.percent,
    one.done,
    one.moduleCount,
    day(one.assignedAt),
    one.dueDate,
    yesOrNo(one.overdue),
    day(one.completedAt),
    one.phone,
    one.code,
    meanScore(one),
    one.attempts,
    describeMarkers(one),
  ])
}
