import type {
  Page,
  PageQuery,
  Target,
  TargetAssignment,
  TargetAssignmentFilter,
  TargetStage,
} from "@field-agency/core"
import { sql, type Expression, type RawBuilder } from "kysely"

import {
  allOf,
  containing,
  db,
  expressionsOn,
  scalar,
  selectPage,
  sumOf,
  TOTALS,
  varies,
  type Condition,
  type PageBounds,
} from "#database"
import type { AgencyContext } from "#platform"
import { readerOf, requireIds, requireRow } from "#records"
import { AGENTS, agentsWhere, inGroup } from "../../shared/agent-filters"
import { codeOrPhoneOf } from "../../shared/code-or-phone"

const eb = expressionsOn<{ s: "target_assignments"; t: "targets" }>()

export const RESULTS = db.selectFrom("target_assignments as s")
export const WITH_TARGETS = RESULTS.innerJoin("targets as t", "t.id", "s.targetId")

/** The same two from running totals, for a filter that names no agent and no group. */
const RESULT_TOTALS = db.selectFrom(TOTALS.results.as("s"))
export const TOTALS_WITH_TARGETS = RESULT_TOTALS.innerJoin("targets as t", "t.id", "s.targetId")

/** In decimal arithmetic, so that 1.1 of 1 is 110 and not 110.00000000000001. */
export const ACHIEVEMENT = eb.fn("achievement", ["s.achievedValue", "t.goalValue"])
export const asPercent = (exact: Expression<unknown>): RawBuilder<number> =>
  sql`percent_down(${exact})::float8`

const GOAL = eb.cast<number>("t.goalValue", "float8").as("goalValue")
const TERMS = ["t.agencyId", "t.product", "t.unit", GOAL, "t.periodStart", "t.periodEnd"] as const

const ASSIGNED = eb("s.status", "=", sql.lit("assigned"))
const APPROVED = eb("s.status", "=", sql.lit("approved"))

const AGENT_COUNT = RESULT_TOTALS.select(sumOf().as("n")).where("targetId", "=", eb.ref("t.id"))
const TARGETS = db
  .selectFrom("targets as t")
  .select(["t.id", ...TERMS, "t.version", scalar(AGENT_COUNT).as("agentCount")])
  .select(scalar(AGENT_COUNT.where(APPROVED)).as("approvedCount"))

export const readTarget = readerOf("targets", TARGETS)

export const listTargets = (ctx: AgencyContext, query: PageQuery): Promise<Page<Target>> =>
  selectPage(ctx, TARGETS, query, { order: ["t.periodEnd", "t.id"], descending: true })

const AT_STAGE: Record<TargetStage, (today: string) => Condition> = {
  active: (today) => ASSIGNED.and("t.periodEnd", ">=", today),
  review: () => eb("s.status", "=", sql.lit("submitted")),
  closed: (today) => APPROVED.or(ASSIGNED.and("t.periodEnd", "<", today)),
}

const COLUMNS = [
  ...(["s.id", ...TERMS, "s.targetId", "s.agentId", "s.agentName", "s.evidenceKey"] as const),
  ...(["s.status", "s.submittedAt", "s.reviewNote", "s.reviewedBy", "s.reviewedAt"] as const),
  eb.cast<number | null>("s.achievedValue", "float8").as("achievedValue"),
  asPercent(ACHIEVEMENT).as("percent"),
  codeOrPhoneOf(eb.ref("s.agentId")).as("agentCodeOrPhone"),
  "s.recordedBy",
  "s.version",
  "t.version as targetVersion",
] as const

function assignmentColumns({ today }: AgencyContext) {
  const stage = sql<TargetStage>`case
    when ${AT_STAGE.active(today)} then 'active' when ${AT_STAGE.review(today)} then 'review' else 'closed' end`
  return [...COLUMNS, stage.as("stage")] as const
}

const sameText = (column: "t.product" | "t.unit", text: string): Condition =>
  sql`lower(${eb.ref(column)}) = lower(${text}::text collate "und-x-icu")`

async function matchingText(ctx: AgencyContext, q: string): Promise<Condition> {
  const agentIds = AGENTS.select("a.id").where(await agentsWhere(ctx, { q }))
  return varies(eb("s.agentId", "in", agentIds).or("t.product", "ilike", containing(q)))
}

/** A condition on `target_assignments s` and `targets t`. */
export async function targetsWhere(
  ctx: AgencyContext,
  { targetId, agentId, groupId, status, stage, from, to, q, product, unit }: TargetAssignmentFilter,
): Promise<Condition> {
  await requireIds(ctx, "targets", [targetId])
  await requireIds(ctx, "agents", [agentId])
  await requireIds(ctx, "groups", [groupId])
  return allOf(
    targetId && eb("s.targetId", "=", targetId),
    agentId && eb("s.agentId", "=", agentId),
    inGroup(eb.ref("s.agentId"), groupId),
    // The API also accepts "rejected", which is never stored: a returned result is "assigned" again.
    status && sql`${eb.ref("s.status")} = ${status}`,
    stage && AT_STAGE[stage](ctx.today),
    product && varies(sameText("t.product", product)),
    unit && varies(sameText("t.unit", unit)),
    q && (await matchingText(ctx, q)),
    from && varies(eb("t.periodEnd", ">=", from)),
    to && varies(eb("t.periodStart", "<=", to)),
  )
}

const ALL_TARGETS = db.selectFrom("targets").selectAll()
const PERIOD_END = eb.ref("periodEnd")

/** A page is sorted in one direction, so "the latest to end first" is a number that rises. */
const BY_ENDING = {
  active: ALL_TARGETS.select(sql`${PERIOD_END}`.as("ending")),
  closed: ALL_TARGETS.select(sql`date '2200-01-01' - ${PERIOD_END}`.as("ending")),
}
const TARGET_ORDER = ["t.ending", "t.product", "t.id"] as const
const TARGET_KEYS = sql.join(TARGET_ORDER.map((column) => sql.ref(column)))
const RESULTS_OF_TARGET = RESULTS.selectAll().where("s.targetId", "=", eb.ref("t.id"))

/** Takes the targets in order, and from each no more of its agents than fill the page. */
function targetByTarget(targets: typeof BY_ENDING.active, where: Condition, page: PageBounds) {
  const [ending, product, id, name] = page.keys ?? []
  const remaining = allOf(page.keys && sql`(${TARGET_KEYS}) >= (${ending}, ${product}, ${id})`)
  const sorted = db.selectFrom(targets.as("t")).selectAll().where(remaining).orderBy(TARGET_KEYS)
  const firstName = sql<string>`case when ${eb.ref("t.id")} = ${id} then ${name} else '' end`
  const wanted = allOf(where, page.after, eb("s.agentName", ">=", firstName))
  const results = RESULTS_OF_TARGET.where(wanted).orderBy("s.agentName").orderBy("s.id")
  return db.selectFrom(sorted.as("t")).crossJoinLateral(results.limit(page.limit).as("s"))
}

export async function listTargetAssignments(
  ctx: AgencyContext,
  query: TargetAssignmentFilter & PageQuery,
): Promise<Page<TargetAssignment>> {
  const { stage = "closed", agentId, groupId, q } = query
  const where = await targetsWhere(ctx, query)
  const columns = assignmentColumns(ctx)
  const total =
    !(agentId || groupId || q) && TOTALS_WITH_TARGETS.select(sumOf().as("total")).where(where)
  if (stage === "review") {
    const submitted = WITH_TARGETS.select(columns).where(where)
    return selectPage(ctx, submitted, query, { order: ["s.submittedAt", "s.id"], total })
  }

  const targets = BY_ENDING[stage]
  const results = db
    .selectFrom(targets.as("t"))
    .innerJoin(RESULTS.selectAll().as("s"), "t.id", "s.targetId")
  return selectPage(ctx, results.select(columns).where(where), query, {
    order: [...TARGET_ORDER, "s.agentName", "s.id"],
    total,
    seek: !(agentId || q) && ((page) => targetByTarget(targets, where, page).select(columns)),
  })
}

export function readTargetAssignment(ctx: AgencyContext, id: string): Promise<TargetAssignment> {
  const result = WITH_TARGETS.select(assignmentColumns(ctx)).where("s.id", "=", id)
  return requireRow(ctx, "target_assignments", id, result)
}
