import {
  LIMITS,
  type AgentAchievement,
  type Dashboard,
  type Page,
  type PageQuery,
  type ReportFilter,
} from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { pageOfRows } from "../database/paging"
import { ACHIEVEMENT, asPercent, targetsWhere, WITH_AGENT, WITH_TARGETS } from "../targets/queries"

/** Only approved values count. */
const counted = async (scope: Scope, filter: ReportFilter): Promise<Sql> =>
  sql`${WITH_TARGETS} where ${await targetsWhere(scope, { ...filter, status: "approved" })}`

/** As `s`: each agent's mean achievement. */
const meansOf = (results: Sql): Sql =>
  sql`(select s.agent_id, ${asPercent(sql`avg(${ACHIEVEMENT})`)} as percent from ${results} group by s.agent_id) s`

const BAR = sql`a.id as "agentId", a.name, s.percent`

export async function listAchievement(
  scope: Scope,
  query: ReportFilter & PageQuery,
): Promise<Page<AgentAchievement & { id: string }>> {
  return pageOfRows(
    scope,
    {
      columns: sql`a.id, ${BAR}`,
      from: meansOf(await counted(scope, query)),
      joins: WITH_AGENT,
      order: ["(-s.percent)", "a.name", "a.id"],
    },
    query,
  )
}

export async function readTargetFigures(
  scope: Scope,
  filter: ReportFilter,
): Promise<Pick<Dashboard, "targetAchievement" | "rankedAgents" | "productTotals">> {
  const results = await counted(scope, filter)
  const half = LIMITS.dashboardAgents / 2
  const [ends, productTotals] = await Promise.all([
    scope.rows<AgentAchievement & { ranked: number }>(sql`
      select "agentId", name, percent, ranked from (
        select ${BAR}, row_number() over (order by s.percent desc, a.name, a.id) as place, count(*) over () as ranked
        from ${meansOf(results)} ${WITH_AGENT}) everyone
      where place <= ${half} or place > ranked - ${half} order by place`),
    scope.rows<Dashboard["productTotals"][number]>(sql`
      select max(product) as product, max(unit) as unit, sum(total)::float8 as total, sum(goal)::float8 as goal,
        ${asPercent(sql`sum(total) * 100 / sum(goal)`)} as percent
      from (
        select t.product, t.unit, sum(s.achieved_value) as total, t.goal_value * count(*) as goal
        from ${results} group by t.id) each_target
      group by lower(product), lower(unit) order by lower(product), lower(unit)`),
  ])
  return {
    targetAchievement: ends.map(({ ranked, ...bar }) => bar),
    rankedAgents: ends[0]?.ranked ?? 0,
    productTotals,
  }
}
