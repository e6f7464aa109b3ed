import {
  addDays,
  type Assignment,
  type ProgramType,
  type ProgressFigures,
  type ReportFilter,
} from "@field-agency/core"
import {
  sql,
  type AliasableExpression,
  type Expression,
  type InferResult,
  type RawBuilder,
} from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import {
  allOf,
  anyOf,
  db,
  expressionsOn,
  scalar,
  sumOf,
  TOTALS,
  varies,
  type Condition,
} from "#database"
import { startOfDay, type AgencyContext } from "#platform"
import { inGroup } from "../../../shared/agent-filters"

const eb = expressionsOn<{ s: "assignments"; p: "programs" }>()

/** On `assignments s`: the agent is neither inactive nor rejected. */
export const COUNTED = eb.not(eb.ref("s.leftOut"))

const hasStatus = (status: Assignment["status"]): Condition =>
  allOf(COUNTED, eb("s.status", "=", sql.lit(status)))

export const UNFINISHED = eb("s.status", "<>", sql.lit("completed"))

const ARCHIVED = db.selectFrom("programs").select("id").where("status", "=", sql.lit("archived"))

/** On `assignments s`: still asked of the agent, and past its due date in the agency's time zone. */
export const overdue = ({ today }: { today: string | Expression<string> }): RawBuilder<boolean> =>
  allOf(
    UNFINISHED,
    COUNTED,
    eb("s.dueDate", "is not", null),
    eb("s.dueDate", "<", today),
    eb.not(eb("s.programId", "=", anyOf(ARCHIVED))),
  )

export const isFiltered = ({ from, to, groupId }: ReportFilter): boolean =>
  !!(from || to || groupId)

/** The assignments that match a filter, as a table `s` whose rows each count for `n`. */
function assignedWithin({ agency }: AgencyContext, filter: ReportFilter) {
  const { from, to, groupId } = filter
  const within = allOf(
    inGroup(eb.ref("s.agentId"), groupId),
    from && eb("s.assignedAt", ">=", startOfDay(agency.timeZone, from).toISOString()),
    to && eb("s.assignedAt", "<", startOfDay(agency.timeZone, addDays(to, 1)).toISOString()),
  )
  const rows: AliasableExpression<InferResult<typeof TOTALS.assignments>[number]> = isFiltered(
    filter,
  )
    ? db
        .selectFrom("assignments as s")
        .select(["programId", "status", "dueDate", "leftOut", sql<string>`1`.as("n")])
        .where(varies(within))
    : TOTALS.assignments
  return db.selectFrom(rows.as("s"))
}

const countOf = (where: Condition): RawBuilder<number> => sumOf(sql`n`, where)

const COUNTS = {
  assigned: countOf(COUNTED),
  notStarted: countOf(hasStatus("assigned")),
  inProgress: countOf(hasStatus("in_progress")),
  completed: countOf(hasStatus("completed")),
  leftOut: countOf(eb.ref("s.leftOut")),
}
const PERCENT = sql<number>`100 * ${COUNTS.completed} / greatest(${COUNTS.assigned}, 1)`

/** Every screen's counts come from this one aggregate. */
export const countFigures = (ctx: AgencyContext) =>
  jsonBuildObject({ ...COUNTS, overdue: countOf(overdue(ctx)), percent: PERCENT }).as("figures")

const selectFigures = (ctx: AgencyContext, filter: ReportFilter = {}) =>
  assignedWithin(ctx, filter).select(countFigures(ctx))

/** On `programs p`: its figures. With a filter, one pass over the records counts every program. */
export function figuresOfEach(
  ctx: AgencyContext,
  filter: ReportFilter,
): RawBuilder<ProgressFigures> {
  const all = selectFigures(ctx, filter)
  if (!isFiltered(filter)) return scalar(all.where("s.programId", "=", eb.ref("p.id")))
  const counted = all.select("s.programId").groupBy("s.programId").as("counted")
  const byProgram = db
    .selectFrom(counted)
    .select(({ fn }) => fn("json_object_agg", ["programId", "figures"]).as("figures"))
  const zeros = selectFigures(ctx).where(sql.lit(false))
  return sql`coalesce(${byProgram} -> ${eb.ref("p.id")}::text, ${zeros})`
}

/** A table of one row, with the figures of each type of program in use, from one pass over the records. */
export function figuresByType(ctx: AgencyContext, filter: ReportFilter) {
  const keys = ["programId", "status", "dueDate", "leftOut"] as const
  const counted = assignedWithin(ctx, filter)
    .select([...keys, sumOf().as("n")])
    .groupBy(keys)
  return db
    .with(
      (cte) => cte("counted").materialized(),
      () => counted,
    )
    .selectNoFrom(({ selectFrom }) => {
      const ofType = (type: ProgramType): RawBuilder<ProgressFigures> => {
        const ids = db
          .selectFrom("programs")
          .select("id")
          .where("type", "=", type)
          .where("status", "<>", sql.lit("archived"))
        return scalar(
          selectFrom("counted as s").select(countFigures(ctx)).where("programId", "in", ids),
        )
      }
      return [ofType("training").as("training"), ofType("induction").as("induction")]
    })
}
