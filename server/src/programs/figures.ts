import { addDays, type ProgressFigures, type ReportFilter } from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { startOfDay } from "../system/time"

/** On `assignments s`: given to one of the group, on one of the days. */
export const assignedWithin = ({ agency }: Scope, { from, to, groupId }: ReportFilter): Sql =>
  allOf(
    inGroup(sql`s.agent_id`, groupId),
    from && sql`s.assigned_at >= ${startOfDay(agency.timeZone, from)}`,
    to && sql`s.assigned_at < ${startOfDay(agency.timeZone, addDays(to, 1))}`,
  )

/** On `assignments s`: not completed, and past its due date in the agency's time zone. */
export const overdue = ({ today }: Scope): Sql =>
  sql`(s.status <> 'completed' and s.due_date is not null and s.due_date < ${today})`

/** A subquery that gives the figures of some assignments. Every screen's counts come from this one. */
export const figuresOf = (scope: Scope, where: Sql): Sql => sql`(
  select json_build_object(
    'assigned', count(*),
    'notStarted', count(*) filter (where s.status = 'assigned'),
    'inProgress', count(*) filter (where s.status = 'in_progress'),
    'completed', count(*) filter (where s.status = 'completed'),
    'overdue', count(*) filter (where ${overdue(scope)}),
    'percent', 100 * count(*) filter (where s.status = 'completed') / greatest(count(*), 1))
  from assignments s where ${where})`

export async function readFigures(scope: Scope, where: Sql): Promise<ProgressFigures> {
  return (
    await scope.one<{ figures: ProgressFigures }>(sql`select ${figuresOf(scope, where)} as figures`)
  ).figures
}
