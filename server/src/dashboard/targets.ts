import {
  LIMITS,
  type AgentAchievement,
  type Dashboard,
  type Page,
  type PageQuery,
  type ReportFilter,
} from "@field-agency/core"
import sql, { raw, type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { sumOf, TOTALS } from "../database/totals"
import {
  ACHIEVEMENT,
  asPercent,
  targetsWhere,
  TOTALS_WITH_TARGETS,
  WITH_TARGETS,
} from "../targets/queries"

/** Only approved values count. */
const counted = (scope: Scope, filter: ReportFilter): Promise<Sql> =>
  targetsWhere(scope, { ...filter, status: "approved" })

/** Each agent's mean achievement, in the shape of `mean_achievements`, which has it for all time. */
const meansOf = ({ from, to, groupId }: ReportFilter, where: Sql): Sql =>
  from || to
    ? sql`(
      select *, -percent as place from (
        select s.agent_id, min(s.agent_name) as agent_name, ${asPercent(sql`avg(${ACHIEVEMENT})`)} as percent
        from ${WITH_TARGETS} where ${where} group by s.agent_id) means)`
    : sql`(select * from mean_achievements where ${allOf(inGroup(sql`agent_id`, groupId))})`

const BAR = sql`agent_id as "agentId", agent_name as name, percent`
const BEST_FIRST = ["place", "agent_name", "agent_id"]

export async function listAchievement(
  scope: Scope,
  query: ReportFilter & PageQuery,
): Promise<Page<AgentAchievement & { id: string }>> {
  const from = sql`${meansOf(query, await counted(scope, query))} means`
  return pageOfRows(scope, { columns: sql`agent_id as id, ${BAR}`, from, order: BEST_FIRST }, query)
}

/** The best and the worst, and how many there are in all. */
function readEnds(
  scope: Scope,
  filter: ReportFilter,
  where: Sql,
): Promise<(AgentAchievement & { ranked: number })[]> {
  const end = (direction: string): Sql => sql`(
    select * from means order by ${raw(BEST_FIRST.map((key) => `${key} ${direction}`).join())}
    limit ${raw(String(LIMITS.dashboardAgents / 2))})`
  // The table is read three times by its index; means that must be worked out are worked out once.
  return scope.rows(sql`
    with means as ${raw(filter.from || filter.to ? "materialized" : "not materialized")} ${meansOf(filter, where)}
    select ${BAR}, (select count(*) from means) as ranked
    from (${end("asc")} union ${end("desc")}) ends order by ${raw(BEST_FIRST.join())}`)
}

function readProducts(
  scope: Scope,
  { groupId }: ReportFilter,
  where: Sql,
): Promise<Dashboard["productTotals"]> {
  const [from, total, n] = groupId
    ? [WITH_TARGETS, sql`sum(s.achieved_value)`, sql`count(*)`]
    : [
        TOTALS_WITH_TARGETS,
        sql`(select coalesce(sum(n), 0) from ${TOTALS.achieved} sums where target_id = t.id)`,
        sumOf(),
      ]
  return scope.rows(sql`
    select max(product) as product, max(unit) as unit, sum(total)::float8 as total, sum(goal)::float8 as goal,
      ${asPercent(sql`achievement(sum(total), sum(goal))`)} as percent
    from (
      select t.product, t.unit, ${total} as total, t.goal_value * ${n} as goal
      from ${from} where ${where} group by t.id having ${n} > 0) each_target
    group by lower(product), lower(unit) order by lower(product), lower(unit)`)
}

export async function readTargetFigures(
  scope: Scope,
  filter: ReportFilter,
): Promise<Pick<Dashboard, "targetAchievement" | "rankedAgents" | "productTotals">> {
  const where = await counted(scope, filter)
  const [ends, productTotals] = await Promise.all([
    readEnds(scope, filter, where),
    readProducts(scope, filter, where),
  ])
  return {
    targetAchievement: ends.map(({ ranked, ...bar }) => bar),
    rankedAgents: ends[0]?.ranked ?? 0,
    productTotals,
  }
}
