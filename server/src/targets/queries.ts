import type {
  Page,
  PageQuery,
  Target,
  TargetAssignment,
  TargetAssignmentFilter,
  TargetStage,
} from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { need, needAll } from "../database/records"

// The fragments here are on `target_assignments s` and `targets t`.

export const WITH_TARGETS = sql`target_assignments s join targets t on t.id = s.target_id`

/** In decimal arithmetic, so that 1.1 of 1 is 110 and not 110.00000000000001. */
export const ACHIEVEMENT = sql`s.achieved_value * 100 / t.goal_value`
export const asPercent = (exact: Sql): Sql => sql`round(${exact}, 2)::float8`

const TERMS = sql`
  t.agency_id as "agencyId", t.product, t.unit, t.goal_value::float8 as "goalValue",
  t.period_start as "periodStart", t.period_end as "periodEnd"`

const TARGET = sql`
  t.id, ${TERMS}, t.version, (select count(*) from target_assignments where target_id = t.id) as "agentCount"`

export const readTarget = (scope: Scope, id: string): Promise<Target> =>
  need(scope, "targets", id, sql`select ${TARGET} from targets t where t.id = ${id}`)

export const listTargets = (scope: Scope, query: PageQuery): Promise<Page<Target>> =>
  pageOfRows(
    scope,
    { columns: TARGET, from: sql`targets t`, order: ["t.period_end", "t.id"], descending: true },
    query,
  )

const atStage = ({ today }: Scope): Record<TargetStage, Sql> => ({
  active: sql`s.status = 'assigned' and t.period_end >= ${today}`,
  review: sql`s.status = 'submitted'`,
  closed: sql`s.status = 'approved' or s.status = 'assigned' and t.period_end < ${today}`,
})

const assignmentColumns = (scope: Scope): Sql => sql`
  s.id, ${TERMS}, s.target_id as "targetId", s.agent_id as "agentId", a.name as "agentName",
  s.achieved_value::float8 as "achievedValue", ${asPercent(ACHIEVEMENT)} as percent, s.evidence_key as "evidenceKey", s.status,
  case when ${atStage(scope).active} then 'active' when ${atStage(scope).review} then 'review' else 'closed' end as stage,
  s.submitted_at as "submittedAt", s.review_note as "reviewNote", s.reviewed_by as "reviewedBy",
  s.reviewed_at as "reviewedAt", s.version`

export const WITH_AGENT = sql`join agents a on a.id = s.agent_id`

export async function targetsWhere(scope: Scope, filter: TargetAssignmentFilter): Promise<Sql> {
  const { targetId, agentId, groupId, status, stage, from, to } = filter
  await Promise.all([
    needAll(scope, "targets", [targetId]),
    needAll(scope, "agents", [agentId]),
    needAll(scope, "groups", [groupId]),
  ])
  return allOf(
    targetId && sql`s.target_id = ${targetId}`,
    agentId && sql`s.agent_id = ${agentId}`,
    inGroup(sql`s.agent_id`, groupId),
    status && sql`s.status = ${status}`,
    stage && atStage(scope)[stage],
    from && sql`t.period_end >= ${from}`,
    to && sql`t.period_start <= ${to}`,
  )
}

const BY_AGENT = ["t.product", "t.id", "a.name", "s.id"]
const ORDER: Record<TargetStage, string[]> = {
  active: ["t.period_end", ...BY_AGENT],
  review: ["s.submitted_at", "s.id"],
  // A listing has one direction, so "the latest to end first" is a number that rises.
  closed: ["(date '2200-01-01' - t.period_end)", ...BY_AGENT],
}

export async function listTargetAssignments(
  scope: Scope,
  query: TargetAssignmentFilter & PageQuery,
): Promise<Page<TargetAssignment>> {
  return pageOfRows(
    scope,
    {
      columns: assignmentColumns(scope),
      from: WITH_TARGETS,
      joins: WITH_AGENT,
      where: await targetsWhere(scope, query),
      order: ORDER[query.stage ?? "closed"],
    },
    query,
  )
}

export const readTargetAssignment = (scope: Scope, id: string): Promise<TargetAssignment> =>
  need(
    scope,
    "target_assignments",
    id,
    sql`select ${assignmentColumns(scope)} from ${WITH_TARGETS} ${WITH_AGENT} where s.id = ${id}`,
  )
