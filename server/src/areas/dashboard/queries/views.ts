import {
  addDays,
  DAY_MS,
  PERIODS,
  type Dashboard,
  type Day,
  type Page,
  type PageQuery,
  type ReportFilter,
  type ViewedItem,
} from "@field-agency/core"
import { sql, type AliasableExpression } from "kysely"

import { allOf, arrayOf, COUNT, db, expressionsOn, selectPage, sumOf, TOTALS } from "#database"
import { startOfDay, type AgencyContext } from "#platform"
import { requireIds } from "#records"
import { inGroup } from "../../../shared/agent-filters"

const eb = expressionsOn<{ v: "toolkit_views" }>()

/** A month has a bar for each day. In a longer range, a bar covers several days. */
const MAX_BARS = 31

const VIEWS = db.selectFrom("toolkit_views as v").select(["viewedAt", sql.lit(1).as("n")])

function rangeOf(ctx: AgencyContext, filter: ReportFilter): { from: Day; to: Day } {
  const to = filter.to ?? (filter.from && filter.from > ctx.today ? filter.from : ctx.today)
  const from = filter.from ?? addDays(to, 1 - PERIODS.toolkitChartDays)
  return { from, to }
}

export async function readToolkitViews(
  ctx: AgencyContext,
  filter: ReportFilter,
): Promise<Dashboard["toolkitViews"]> {
  const { from, to } = rangeOf(ctx, filter)
  const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1
  const daysPerBar = Math.ceil(days / MAX_BARS)
  const firstDays = Array.from({ length: Math.ceil(days / daysPerBar) }, (_, bar) =>
    addDays(from, bar * daysPerBar),
  )
  const edges = [...firstDays, addDays(to, 1)].map((day) =>
    startOfDay(ctx.agency.timeZone, day).toISOString(),
  )

  const byMember = inGroup(eb.ref("v.agentId"), filter.groupId)
  const views: AliasableExpression<object> = byMember ? VIEWS.where(byMember) : TOTALS.views
  const buckets = arrayOf(byMember ? "timestamptz" : "timestamp", edges)
  const bar = sql<number>`width_bucket(${eb.ref("v.viewedAt")}, ${buckets}) - 1`
  const inRange = eb("v.viewedAt", ">=", edges[0]!).and("v.viewedAt", "<", edges.at(-1)!)
  const counts = db.selectFrom(views.as("v")).select([bar.as("bar"), sumOf().as("count")])
  const counted = await ctx.rows(counts.where(inRange).groupBy("bar"))
  const bars = firstDays.map((day, at) => ({
    day,
    count: counted.find((row) => row.bar === at)?.count ?? 0,
  }))
  return { from, to, daysPerBar, bars, total: bars.reduce((sum, { count }) => sum + count, 0) }
}

export async function listViewedItems(
  ctx: AgencyContext,
  query: ReportFilter & PageQuery,
): Promise<Page<ViewedItem>> {
  await requireIds(ctx, "groups", [query.groupId])
  const { from, to } = rangeOf(ctx, query)
  const startOf = (day: Day): string => startOfDay(ctx.agency.timeZone, day).toISOString()
  const within = allOf(
    eb("v.viewedAt", ">=", startOf(from)),
    eb("v.viewedAt", "<", startOf(addDays(to, 1))),
    inGroup(eb.ref("v.agentId"), query.groupId),
  )
  const counts = db.selectFrom("toolkit_views as v").where(within).groupBy("itemId")
  const items = db
    .selectFrom(counts.select(["itemId", COUNT.as("views")]).as("counted"))
    .innerJoin("toolkit_items as t", "t.id", "counted.itemId")
    .select(["t.id", "t.title", "t.kind", "counted.views"])
  return selectPage(ctx, items, query, {
    order: ["counted.views", "t.id"],
    descending: true,
    readsAll: true,
  })
}
