import { addDays, type ProgramType, type ReportFilter } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { inGroup } from "../../../shared/agent-filters"
import { allOf } from "../../../platform/database/fragments"
import { varies } from "../../../platform/database/plans"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import { startOfDay } from "../../../platform/system/time"

const narrows = ({ from, to, groupId }: ReportFilter): boolean => !!(from || to || groupId)

/** The assignments given to one of the group on one of the days, in rows that each stand for `n`. */
function assignedWithin({ agency }: AgencyContext, filter: ReportFilter): RawBuilder<unknown> {
  if (!narrows(filter)) return TOTALS.assignments
  const { from, to, groupId } = filter
  const within = allOf(
    inGroup(sql`agent_id`, groupId),
    from && sql`assigned_at >= ${startOfDay(agency.timeZone, from)}`,
    to && sql`assigned_at < ${startOfDay(agency.timeZone, addDays(to, 1))}`,
  )
  return sql`(select program_id, status, due_date, 1 as n from assignments where ${varies(within)})`
}

/** On `assignments s`: not completed, and past its due date in the agency's time zone. */
export const overdue = ({ today }: AgencyContext): RawBuilder<unknown> =>
  sql`(s.status <> 'completed' and s.due_date is not null and s.due_date < ${today})`

const countOf = (where: RawBuilder<unknown>): RawBuilder<unknown> => sumOf(sql`n`, where)

/** Every screen's counts come from this one aggregate. */
const figures = (ctx: AgencyContext): RawBuilder<unknown> => sql`
  json_build_object(
    'assigned', ${sumOf()},
    'notStarted', ${countOf(sql`s.status = 'assigned'`)},
    'inProgress', ${countOf(sql`s.status = 'in_progress'`)},
    'completed', ${countOf(sql`s.status = 'completed'`)},
    'overdue', ${countOf(overdue(ctx))},
    'percent', 100 * ${countOf(sql`s.status = 'completed'`)} / greatest(${sumOf()}, 1))`

/** A subquery that gives the figures of the programs that a condition on `s.program_id` picks. */
export const figuresOf = (
  ctx: AgencyContext,
  programs: RawBuilder<unknown>,
  filter: ReportFilter = {},
): RawBuilder<unknown> =>
  sql`(select ${figures(ctx)} from ${assignedWithin(ctx, filter)} s where ${programs})`

/** On `programs p`: its figures. With a filter, one pass over the records counts all the programs'. */
export const figuresOfEach = (ctx: AgencyContext, filter: ReportFilter): RawBuilder<unknown> =>
  narrows(filter)
    ? sql`coalesce(
      (select json_object_agg(program_id, figures) from (
        select program_id, ${figures(ctx)} as figures from ${assignedWithin(ctx, filter)} s group by 1) counted) -> p.id::text,
      ${figuresOf(ctx, sql`false`)})`
    : figuresOf(ctx, sql`s.program_id = p.id`)

/** A table of one row, with the figures of each type of program, from one pass over the records. */
export function figuresByType(ctx: AgencyContext, filter: ReportFilter): RawBuilder<unknown> {
  const ofType = (type: ProgramType): RawBuilder<unknown> =>
    sql`(select ${figures(ctx)} from held s where s.program_id in (select id from programs where type = ${type}))`
  return sql`(
    with held as materialized (
      select program_id, status, due_date, sum(n) as n from ${assignedWithin(ctx, filter)} s group by 1, 2, 3)
    select ${ofType("training")} as training, ${ofType("induction")} as induction)`
}
