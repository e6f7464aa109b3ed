import { addDays, type ProgramType, type ReportFilter } from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { varies } from "../database/plans"
import { sumOf, TOTALS } from "../database/totals"
import { startOfDay } from "../system/time"

const narrows = ({ from, to, groupId }: ReportFilter): boolean => !!(from || to || groupId)

/** The assignments given to one of the group on one of the days, in rows that each stand for `n`. */
function assignedWithin({ agency }: Scope, filter: ReportFilter): Sql {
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
export const overdue = ({ today }: Scope): Sql =>
  sql`(s.status <> 'completed' and s.due_date is not null and s.due_date < ${today})`

const countOf = (where: Sql): Sql => sumOf(sql`n`, where)

/** Every screen's counts come from this one aggregate. */
const figures = (scope: Scope): Sql => sql`
  json_build_object(
    'assigned', ${sumOf()},
    'notStarted', ${countOf(sql`s.status = 'assigned'`)},
    'inProgress', ${countOf(sql`s.status = 'in_progress'`)},
    'completed', ${countOf(sql`s.status = 'completed'`)},
    'overdue', ${countOf(overdue(scope))},
    'percent', 100 * ${countOf(sql`s.status = 'completed'`)} / greatest(${sumOf()}, 1))`

/** A subquery that gives the figures of the programs that a condition on `s.program_id` picks. */
export const figuresOf = (scope: Scope, programs: Sql, filter: ReportFilter = {}): Sql =>
  sql`(select ${figures(scope)} from ${assignedWithin(scope, filter)} s where ${programs})`

/** On `programs p`: its figures. With a filter, one pass over the records counts all the programs'. */
export const figuresOfEach = (scope: Scope, filter: ReportFilter): Sql =>
  narrows(filter)
    ? sql`coalesce(
      (select json_object_agg(program_id, figures) from (
        select program_id, ${figures(scope)} as figures from ${assignedWithin(scope, filter)} s group by 1) counted) -> p.id::text,
      ${figuresOf(scope, sql`false`)})`
    : figuresOf(scope, sql`s.program_id = p.id`)

/** A table of one row, with the figures of each type of program, from one pass over the records. */
export function figuresByType(scope: Scope, filter: ReportFilter): Sql {
  const ofType = (type: ProgramType): Sql =>
    sql`(select ${figures(scope)} from held s where s.program_id in (select id from programs where type = ${type}))`
  return sql`(
    with held as materialized (
      select program_id, status, due_date, sum(n) as n from ${assignedWithin(scope, filter)} s group by 1, 2, 3)
    select ${ofType("training")} as training, ${ofType("induction")} as induction)`
}
