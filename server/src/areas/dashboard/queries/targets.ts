import {
  LIMITS,
  type AgentAchievement,
  type Dashboard,
  type Page,
  type PageQuery,
  type ReportFilter,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { inGroup } from "../../../shared/agent-filters"
import { allOf } from "../../../platform/database/fragments"
import { pageOfRows } from "../../../platform/database/paging"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import {
  ACHIEVEMENT,
  asPercent,
  targetsWhere,
  TOTALS_WITH_TARGETS,
  WITH_TARGETS,
} from "../../targets/queries"

/** Only approved values count. */
const counted = (ctx: AgencyContext, filter: ReportFilter): Promise<RawBuilder<unknown>> =>
  targetsWhere(ctx, { ...filter, status: "approved" })

/** Each agent's mean achievement, in the shape of `mean_achievements`, which has it for all time. */
const meansOf = (
  { from, to, groupId }: ReportFilter,
  where: RawBuilder<unknown>,
): RawBuilder<unknown> =>
  from || to
    ? sql`(
      select *, -percent as place from (
        select s.agent_id, min(s.agent_name) as agent_name, ${asPercent(sql`avg(${ACHIEVEMENT})`)} as percent
        from ${WITH_TARGETS} where ${where} group by s.agent_id) means)`
    : sql`(select * from mean_achievements where ${allOf(inGroup(sql`agent_id`, groupId))})`

const BAR = sql`agent_id as "agentId", agent_name as name, percent`
const BEST_FIRST = ["place", "agent_name", "agent_id"]

export async function listAchievement(
  ctx: AgencyContext,
  query: ReportFilter & PageQuery,
): Promise<Page<AgentAchievement & { id: string }>> {
  const from = sql`${meansOf(query, await counted(ctx, query))} means`
  return pageOfRows(ctx, { columns: sql`agent_id as id, ${BAR}`, from, order: BEST_FIRST }, query)
}

/** The best and the worst, and how many there are in all. */
function readEnds(
  ctx: AgencyContext,
  filter: ReportFilter,
  where: RawBuilder<unknown>,
): Promise<(AgentAchievement & { ranked: number })[]> {
  const end = (direction: string): RawBuilder<unknown> => sql`(
    select * from means order by ${sql.raw(BEST_FIRST.map((key) => `${key} ${direction}`).join())}
    limit ${sql.raw(String(LIMITS.dashboardAgents / 2))})`
  // The table is read three times by its index; means that must be worked out are worked out once.
  return ctx.rows(sql`
    with means as ${sql.raw(filter.from || filter.to ? "materialized" : "not materialized")} ${meansOf(filter, where)}
    select ${BAR}, (select count(*) from means) as ranked
    from (${end("asc")} union ${end("desc")}) ends order by ${sql.raw(BEST_FIRST.join())}`)
}

function readProducts(
  ctx: AgencyContext,
  { groupId }: ReportFilter,
  where: RawBuilder<unknown>,
): Promise<Dashboard["productTotals"]> {
  const [from, total, n] = groupId
    ? [WITH_TARGETS, sql`sum(s.achieved_value)`, sql`count(*)`]
    : [
        TOTALS_WITH_TARGETS,
        sql`(select coalesce(sum(n), 0) from ${TOTALS.achieved} sums where target_id = t.id)`,
        sumOf(),
      ]
  return ctx.rows(sql`
    select max(product) as product, max(unit) as unit, sum(total)::float8 as total, sum(goal)::float8 as goal,
      ${asPercent(sql`achievement(sum(total), sum(goal))`)} as percent
    from (
      select t.product, t.unit, ${total} as total, t.goal_value * ${n} as goal
      from ${from} where ${where} group by t.id having ${n} > 0) each_target
    group by lower(product), lower(unit) order by lower(product), lower(unit)`)
}

export async function readTargetFigures(
  ctx: AgencyContext,
  filter: ReportFilter,
): Promise<Pick<Dashboard, "targetAchievement" | "rankedAgents" | "productTotals">> {
  const where = await counted(ctx, filter)
  const [ends, productTotals] = await Promise.all([
    readEnds(ctx, filter, where),
    readProducts(ctx, filter, where),
  ])
  return {
    targetAchievement: ends.map(({ ranked, ...bar }) => bar),
    rankedAgents: ends[0]?.ranked ?? 0,
    productTotals,
  }
}
