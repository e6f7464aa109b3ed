import type {
  Page,
  PageQuery,
  Target,
  TargetAssignment,
  TargetAssignmentFilter,
  TargetStage,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../../platform/context"
import { inGroup } from "../../shared/agent-filters"
import { allOf } from "../../platform/database/fragments"
import { pageOfRows, type Listing } from "../../platform/database/paging"
import { varies } from "../../platform/database/plans"
import { requireRow, requireIds } from "../../platform/database/records"
import { sumOf, TOTALS } from "../../platform/database/totals"

// The fragments here are on `target_assignments s` and `targets t`.

export const WITH_TARGETS = sql`target_assignments s join targets t on t.id = s.target_id`

/** The same, from running totals, for a filter that names no agent and no group. */
export const TOTALS_WITH_TARGETS = sql`${TOTALS.results} s join targets t on t.id = s.target_id`

/** In decimal arithmetic, so that 1.1 of 1 is 110 and not 110.00000000000001. */
export const ACHIEVEMENT = sql`achievement(s.achieved_value, t.goal_value)`
export const asPercent = (exact: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`round(${exact}, 2)::float8`

const TERMS = sql`
  t.agency_id as "agencyId", t.product, t.unit, t.goal_value::float8 as "goalValue",
  t.period_start as "periodStart", t.period_end as "periodEnd"`

const TARGET = sql`
  t.id, ${TERMS}, t.version, (select ${sumOf()} from ${TOTALS.results} s where target_id = t.id) as "agentCount"`

export const readTarget = (ctx: AgencyContext, id: string): Promise<Target> =>
  requireRow(ctx, "targets", id, sql`select ${TARGET} from targets t where t.id = ${id}`)

export const listTargets = (ctx: AgencyContext, query: PageQuery): Promise<Page<Target>> =>
  pageOfRows(
    ctx,
    { columns: TARGET, from: sql`targets t`, order: ["t.period_end", "t.id"], descending: true },
    query,
  )

const atStage = ({ today }: AgencyContext): Record<TargetStage, RawBuilder<unknown>> => ({
  active: sql`s.status = 'assigned' and t.period_end >= ${today}`,
  review: sql`s.status = 'submitted'`,
  closed: sql`s.status = 'approved' or s.status = 'assigned' and t.period_end < ${today}`,
})

const assignmentColumns = (ctx: AgencyContext): RawBuilder<unknown> => sql`
  s.id, ${TERMS}, s.target_id as "targetId", s.agent_id as "agentId", s.agent_name as "agentName",
  s.achieved_value::float8 as "achievedValue", ${asPercent(ACHIEVEMENT)} as percent, s.evidence_key as "evidenceKey", s.status,
  case when ${atStage(ctx).active} then 'active' when ${atStage(ctx).review} then 'review' else 'closed' end as stage,
  s.submitted_at as "submittedAt", s.review_note as "reviewNote", s.reviewed_by as "reviewedBy",
  s.reviewed_at as "reviewedAt", s.version, t.version as "targetVersion"`

export async function targetsWhere(
  ctx: AgencyContext,
  filter: TargetAssignmentFilter,
): Promise<RawBuilder<unknown>> {
  const { targetId, agentId, groupId, status, stage, from, to } = filter
  await Promise.all([
    requireIds(ctx, "targets", [targetId]),
    requireIds(ctx, "agents", [agentId]),
    requireIds(ctx, "groups", [groupId]),
  ])
  return allOf(
    targetId && sql`s.target_id = ${targetId}`,
    agentId && sql`s.agent_id = ${agentId}`,
    inGroup(sql`s.agent_id`, groupId),
    status && sql`s.status = ${status}`,
    stage && atStage(ctx)[stage],
    from && varies(sql`t.period_end >= ${from}`),
    to && varies(sql`t.period_start <= ${to}`),
  )
}

/** A listing has one direction, so "the latest to end first" is a number that rises. */
const ENDING = { active: "period_end", closed: "date '2200-01-01' - period_end" }

/** Takes the targets in order, and from each no more of its agents than fill the page. */
const targetByTarget =
  (targets: RawBuilder<unknown>): Listing["seek"] =>
  ({ where, limit, keys }) => {
    const [ending, product, id, name] = keys ?? []
    return sql`
      (select * from ${targets} t ${keys ? sql`where (ending, product, id) >= (${ending}, ${product}, ${id})` : sql``}
        order by ending, product, id) t
      cross join lateral (
        select * from target_assignments s where s.target_id = t.id and ${where}
          and s.agent_name >= case when t.id = ${id} then ${name} else '' end
        order by s.agent_name, s.id ${limit}) s`
  }

export async function listTargetAssignments(
  ctx: AgencyContext,
  query: TargetAssignmentFilter & PageQuery,
): Promise<Page<TargetAssignment>> {
  const { stage = "closed", agentId, groupId } = query
  const where = await targetsWhere(ctx, query)
  const everyone = !(agentId || groupId)
  const listing = {
    columns: assignmentColumns(ctx),
    where,
    total: everyone && sql`select ${sumOf()} as total from ${TOTALS_WITH_TARGETS} where ${where}`,
  }
  if (stage === "review")
    return pageOfRows(
      ctx,
      { ...listing, from: WITH_TARGETS, order: ["s.submitted_at", "s.id"] },
      query,
    )

  const targets = sql`(select *, ${sql.raw(ENDING[stage])} as ending from targets)`
  return pageOfRows(
    ctx,
    {
      ...listing,
      from: sql`target_assignments s join ${targets} t on t.id = s.target_id`,
      order: ["t.ending", "t.product", "t.id", "s.agent_name", "s.id"],
      seek: !agentId && targetByTarget(targets),
    },
    query,
  )
}

export const readTargetAssignment = (ctx: AgencyContext, id: string): Promise<TargetAssignment> =>
  requireRow(
    ctx,
    "target_assignments",
    id,
    sql`select ${assignmentColumns(ctx)} from ${WITH_TARGETS} where s.id = ${id}`,
  )
