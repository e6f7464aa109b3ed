import { addDays, DAY_MS, PERIODS, type Dashboard, type ReportFilter } from "@field-agency/core"
import { sql } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { inGroup } from "../../../shared/agent-filters"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import { startOfDay } from "../../../platform/system/time"

/** A month has a bar for each day. A longer range shares out its days among no more bars. */
const MOST_BARS = 31

export async function readToolkitViews(
  ctx: AgencyContext,
  filter: ReportFilter,
): Promise<Dashboard["toolkitViews"]> {
  const to = filter.to ?? (filter.from && filter.from > ctx.today ? filter.from : ctx.today)
  const from = filter.from ?? addDays(to, 1 - PERIODS.toolkitChartDays)
  const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1
  const daysPerBar = Math.ceil(days / MOST_BARS)
  const firstDays = Array.from({ length: Math.ceil(days / daysPerBar) }, (_, bar) =>
    addDays(from, bar * daysPerBar),
  )
  const edges = [...firstDays, addDays(to, 1)].map((day) =>
    startOfDay(ctx.agency.timeZone, day).toISOString(),
  )

  const [views, type] = filter.groupId
    ? [
        sql`(select viewed_at, 1 as n from toolkit_views where ${inGroup(sql`agent_id`, filter.groupId)})`,
        sql.raw("timestamptz"),
      ]
    : [TOTALS.views, sql.raw("timestamp")]
  const counted = await ctx.rows<{ bar: number; count: number }>(sql`
    select width_bucket(viewed_at, ${edges}::${type}[]) - 1 as bar, ${sumOf()} as count from ${views} views
    where viewed_at >= ${edges[0]} and viewed_at < ${edges.at(-1)} group by 1`)
  const bars = firstDays.map((day, at) => ({
    day,
    count: counted.find(({ bar }) => bar === at)?.count ?? 0,
  }))
  return { from, to, daysPerBar, bars, total: bars.reduce((sum, { count }) => sum + count, 0) }
}
