import {
  LIMITS,
  type AgentAchievement,
  type Dashboard,
  type Page,
  type PageQuery,
  type ReportFilter,
} from "@field-agency/core"
import { sql, type AliasableExpression, type InferResult } from "kysely"

import {
  allOf,
  COUNT,
  db,
  expressionsOn,
  scalar,
  selectPage,
  sumOf,
  TOTALS,
  type Condition,
} from "#database"
import type { AgencyContext } from "#platform"
import { AGENTS, agentsWhere, hasStatus, inGroup } from "../../../shared/agent-filters"
import { countAgents } from "../../agents/queries"
import { figuresByType, isFiltered } from "../../programs/queries/figures"
import {
  ACHIEVEMENT,
  asPercent,
  RESULTS,
  targetsWhere,
  TOTALS_WITH_TARGETS,
  WITH_TARGETS,
} from "../../targets/queries"
import { selectTasks } from "../../tasks/queries"
import { readToolkitViews } from "./views"

const eb = expressionsOn<{ s: "target_assignments"; t: "targets"; m: "mean_achievements" }>()

/** Only approved values count. */
const approvedWhere = (ctx: AgencyContext, filter: ReportFilter): Promise<Condition> =>
  targetsWhere(ctx, { ...filter, status: "approved" })

const BY_AGENT = WITH_TARGETS.groupBy("s.agentId")
  .select(["s.agentId", eb.fn.min("s.agentName").as("agentName")])
  .select(asPercent(eb.fn.avg(ACHIEVEMENT)).as("percent"))
const PLACE = sql<number>`-${eb.ref("m.percent")}`.as("place")

const ALL_TIME_MEANS = db
  .selectFrom("mean_achievements as m")
  .select(["agentId", "agentName", "percent", "place"])
  .$narrowType<{ percent: number; place: number }>()

type Means = AliasableExpression<InferResult<typeof ALL_TIME_MEANS>[number]>

/** Each agent's mean achievement. Triggers keep the means for all time in a table. */
const meansOf = ({ from, to, groupId }: ReportFilter, where: Condition): Means =>
  from || to
    ? db.selectFrom(BY_AGENT.where(where).as("m")).selectAll().select(PLACE)
    : ALL_TIME_MEANS.where(allOf(inGroup(eb.ref("m.agentId"), groupId)))

const BAR = ["agentId", "agentName as name", "percent"] as const
const BEST_FIRST = ["place", "agentName", "agentId"] as const

export async function listAchievement(
  ctx: AgencyContext,
  query: ReportFilter & PageQuery,
): Promise<Page<AgentAchievement & { id: string }>> {
  const means = db.selectFrom(meansOf(query, await approvedWhere(ctx, query)).as("means"))
  return selectPage(ctx, means.select(["agentId as id", ...BAR]), query, {
    order: BEST_FIRST,
    readsAll: isFiltered(query),
  })
}

const EACH_END = sql.lit(LIMITS.dashboardAgents / 2)

/** `ranked` says how many agents there are in all. */
function selectBestAndWorst(filter: ReportFilter, where: Condition) {
  // The stored means are read three times by their index. Filtered ones are found once.
  const materialized = isFiltered(filter) ? sql`materialized` : sql`not materialized`
  return sql<AgentAchievement & { ranked: number }>`
    with means as ${materialized} ${meansOf(filter, where)}
    select agent_id, agent_name as name, percent, (select count(*) from means) as ranked
    from (
      (select * from means order by place, agent_name, agent_id limit ${EACH_END}) union
      (select * from means order by place desc, agent_name desc, agent_id desc limit ${EACH_END})) ends
    order by place, agent_name, agent_id`
}

function targetSums(achieved: AliasableExpression<unknown>, agents: AliasableExpression<number>) {
  const goal = sql`${eb.ref("t.goalValue")} * ${agents}`
  return ["t.product", "t.unit", achieved.as("total"), goal.as("goal")] as const
}

const ACHIEVED = db
  .selectFrom(TOTALS.achieved.as("sums"))
  .select(({ fn }) => fn.coalesce(fn.sum("n"), sql.lit(0)).as("total"))
  .where("targetId", "=", eb.ref("t.id"))

const SUMS_FROM_RESULTS = WITH_TARGETS.select(targetSums(eb.fn.sum("s.achievedValue"), COUNT))
  .groupBy("t.id")
  .having(COUNT, ">", sql.lit(0))
const SUMS_FROM_TOTALS = TOTALS_WITH_TARGETS.select(targetSums(scalar(ACHIEVED), sumOf()))
  .groupBy("t.id")
  .having(sumOf(), ">", sql.lit(0))

const BY_PRODUCT = sql`lower(${eb.ref("t.product")}), lower(${eb.ref("t.unit")})`

function selectProductTotals({ groupId }: ReportFilter, where: Condition) {
  const targets = groupId ? SUMS_FROM_RESULTS.where(where) : SUMS_FROM_TOTALS.where(where)
  const products = db.selectFrom(targets.as("t")).groupBy(BY_PRODUCT).orderBy(BY_PRODUCT)
  return products.select(({ cast, fn }) => [
    fn.max("product").as("product"),
    fn.max("unit").as("unit"),
    cast<number>(fn.sum("total"), "float8").as("total"),
    cast<number>(fn.sum("goal"), "float8").as("goal"),
    asPercent(fn("achievement", [fn.sum("total"), fn.sum("goal")])).as("percent"),
  ])
}

async function readTargetFigures(
  ctx: AgencyContext,
  filter: ReportFilter,
): Promise<Pick<Dashboard, "targetAchievement" | "rankedAgents" | "productTotals">> {
  const where = await approvedWhere(ctx, filter)
  const [ends, productTotals] = await Promise.all([
    ctx.rows(selectBestAndWorst(filter, where)),
    ctx.rows(selectProductTotals(filter, where)),
  ])
  return {
    targetAchievement: ends.map(({ ranked, ...bar }) => bar),
    rankedAgents: ends[0]?.ranked ?? 0,
    productTotals,
  }
}

const TOTAL = COUNT.as("total")

const CHECKLIST_SIZE = db.selectFrom("document_requirements").select(TOTAL)

const AGENCY_COUNTS = [
  scalar(CHECKLIST_SIZE).as("checklistSize"),
  scalar(CHECKLIST_SIZE.where("type", "=", "file")).as("checklistFiles"),
  scalar(db.selectFrom("programs").select(TOTAL)).as("programCount"),
  scalar(db.selectFrom("targets").select(TOTAL)).as("targetCount"),
]

export async function readDashboard(ctx: AgencyContext, filter: ReportFilter): Promise<Dashboard> {
  const { groupId } = filter
  const queued = AGENTS.where(await agentsWhere(ctx, { groupId })).where("queuedAt", "is not", null)
  const expiring = AGENTS.where(await agentsWhere(ctx, { groupId, expiring: true }))
  const submitted = RESULTS.where(await targetsWhere(ctx, { groupId, status: "submitted" }))
  const counts = db
    .selectFrom(figuresByType(ctx, filter).as("byType"))
    .select(["training", "induction", ...AGENCY_COUNTS])
    .select([
      scalar(queued.where(hasStatus("active")).select(TOTAL)).as("pendingRenewals"),
      queued.select("id").orderBy("queuedAt").orderBy("id").limit(sql.lit(1)).as("nextToReview"),
      scalar(expiring.select(TOTAL)).as("expiringDocuments"),
      scalar(submitted.select(TOTAL)).as("targetsAwaitingReview"),
      scalar(selectTasks({ groupId, unfinished: true }).select(TOTAL)).as("openTasks"),
    ])
  const [agents, targets, toolkitViews, figures] = await Promise.all([
    countAgents(ctx, { groupId }),
    readTargetFigures(ctx, filter),
    readToolkitViews(ctx, filter),
    ctx.one(counts),
  ])
  const pendingApprovals = agents.byStatus.documents_submitted
  return { agents, pendingApprovals, ...figures, ...targets, toolkitViews }
}
