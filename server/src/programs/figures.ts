import { addDays, type ReportFilter } from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { varies } from "../database/plans"
import { sumOf, TOTALS } from "../database/totals"
import { startOfDay } from "../system/time"

/** The assignments given to one of the group on one of the days, in rows that each stand for `n`. */
function assignedWithin({ agency }: Scope, { from, to, groupId }: ReportFilter): Sql {
  if (!(from || to || groupId)) return TOTALS.assignments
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

/**
 * A subquery that gives the figures of the programs that `programs`, a condition on `s.program_id`,
 * picks. Every screen's counts come from this one.
 */
export const figuresOf = (scope: Scope, programs: Sql, filter: ReportFilter = {}): Sql => sql`(
  select json_build_object(
    'assigned', ${sumOf()},
    'notStarted', ${countOf(sql`s.status = 'assigned'`)},
    'inProgress', ${countOf(sql`s.status = 'in_progress'`)},
    'completed', ${countOf(sql`s.status = 'completed'`)},
    'overdue', ${countOf(overdue(scope))},
    'percent', 100 * ${countOf(sql`s.status = 'completed'`)} / greatest(${sumOf()}, 1))
  from ${assignedWithin(scope, filter)} s where ${programs})`
