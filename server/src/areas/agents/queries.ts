import {
  AGENT_FIELDS,
  AgentStatus,
  approvalGaps,
  checklistFor,
  readinessGaps,
  Stage,
  type Agent,
  type AgentCounts,
  type AgentDetail,
  type AgentFilter,
  type Invitation,
  type Page,
  type PageQuery,
  type StageSummary,
} from "@field-agency/core"
import { sql, type Expression, type InferResult } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import {
  allOf,
  compileOnce,
  COUNT,
  db,
  expressionsOn,
  isoText,
  jsonArray,
  jsonRow,
  scalar,
  selectPage,
  sumOf,
  TOTALS,
  type Condition,
} from "#database"
import type { AgencyContext } from "#platform"
import { checkVersion, requireRow } from "#records"
import {
  AGENTS,
  agentsWhere,
  AT_STAGE,
  hasStatus,
  isByStatusAlone,
  isIndexedSearch,
  STAGE,
  STAGE_OF_ACTIVE,
} from "../../shared/agent-filters"
import { AGENT_MAIL_FAILURE } from "../../shared/notices/outcomes"
import { UNFINISHED_INDUCTIONS } from "../../shared/readiness"
import { CHECKLIST, submissionsOf, toSubmissions } from "../../shared/submissions"
import { overdue } from "../programs/queries/figures"

const eb = expressionsOn<{ a: "agents" }>()
const INVITE_STATE = eb.ref("a.inviteState")

/** An unopened invitation expires with the last link made for it. */
const invitationState = (now: string | Expression<string>) => sql<Invitation["state"]>`
  case when ${INVITE_STATE} in ('sent', 'not_mailed', 'link_only') and ${eb("a.inviteExpiresAt", "<=", now)}
    then 'expired' else ${INVITE_STATE} end`

const MEMBERSHIPS = eb.selectFrom("group_members as m").whereRef("m.agentId", "=", "a.id")

const SUMMARIES = AGENTS.select(["id", "agencyId", ...AGENT_FIELDS, "status", "rejectReason"])
  .select([jsonArray(MEMBERSHIPS.select("m.groupId")).as("groupIds"), "createdAt", "approvedAt"])
  .select(["approvedBy", "version", STAGE.as("stage"), "stageSince", "queuedAt"])

const INVITATION_TIMES = {
  at: isoText(eb.ref("a.inviteAt")),
  expiresAt: isoText(eb.ref("a.inviteExpiresAt")),
}

const invitation = (now: string | Expression<string>) =>
  jsonBuildObject({ state: invitationState(now), ...INVITATION_TIMES }).as("invitation")

const ORDER = {
  name: ["a.name", "a.id"],
  waiting: ["a.stageSince", "a.id"],
  queued: ["a.queuedAt", "a.id"],
} as const

const AGENT_TOTALS = db.selectFrom(TOTALS.agents.as("a"))

const ACTIVE = AGENTS.where(hasStatus("active"))

/** A cheaper way than a lookup for each agent to count those whom a filter matches, if there is one. */
function totalOf({ stage, ...rest }: AgentFilter, where: Condition) {
  if (!isByStatusAlone(rest)) return false
  if (!stage) return AGENT_TOTALS.select(sumOf().as("total")).where(where)
  const ofActive = !rest.status && (stage === "approved" || stage === "inducted")
  return ofActive && ACTIVE.select(COUNT.as("total")).where(STAGE_OF_ACTIVE, "=", stage)
}

/** Sorting by `queued` gives the review queue, and leaves out those who are not in it. */
export async function listAgents(
  ctx: AgencyContext,
  query: AgentFilter & PageQuery & { sort: keyof typeof ORDER },
): Promise<Page<Agent>> {
  const isQueue = query.sort === "queued"
  const where = allOf(isQueue && eb("a.queuedAt", "is not", null), await agentsWhere(ctx, query))
  const agents = SUMMARIES.select(invitation(ctx.now.toISOString())).where(where)
  const total = !isQueue && totalOf(query, where)
  const readsAll = isIndexedSearch(query.q)
  return selectPage(ctx, agents, query, { order: ORDER[query.sort], total, readsAll })
}

export async function countAgents(
  ctx: AgencyContext,
  filter: AgentFilter = {},
): Promise<AgentCounts> {
  const where = await agentsWhere(ctx, filter)
  const counted = await ctx.rows(
    isByStatusAlone(filter)
      ? AGENT_TOTALS.where(where).groupBy("status").select("status").select(sumOf().as("count"))
      : AGENTS.where(where).groupBy("status").select("status").select(COUNT.as("count")),
  )
  const byStatus = Object.fromEntries(
    AgentStatus.options.map((status) => [status, 0]),
  ) as AgentCounts["byStatus"]
  for (const { status, count } of counted) byStatus[status] = count
  return { byStatus, total: counted.reduce((sum, { count }) => sum + count, 0) }
}

const NEXT_MOVE: Record<Stage, StageSummary["move"]> = {
  invited: "agent",
  opened: "agent",
  submitted: "manager",
  approved: "agent",
  inducted: null,
}

const OLDEST = eb.fn.min("stageSince")

function waitsAt(stage: Stage) {
  const isAt = sql<boolean>`stage = ${sql.lit(stage)}`
  const oldestSince = isoText(OLDEST.filterWhere(isAt))
  return jsonBuildObject({ count: COUNT.filterWhere(isAt), oldestSince })
}

/** They are most agents, and indexes hold all that is needed. `offset 0` finds each stage once. */
const ACTIVE_WAITS = db
  .selectFrom(
    ACTIVE.select([STAGE_OF_ACTIVE.as("stage"), "stageSince"])
      .offset(sql.lit(0))
      .as("a"),
  )
  .select([waitsAt("approved").as("approved"), waitsAt("inducted").as("inducted")])

const APPLYING: AgentStatus[] = ["invited", "documents_submitted"]

const APPLICANTS = AGENTS.where("status", "in", APPLYING.map(sql.lit))
  .select([STAGE.as("stage"), "stageSince"])
  .offset(sql.lit(0))

export async function summariseStages(ctx: AgencyContext): Promise<StageSummary[]> {
  const noLink = sql<boolean>`${AT_STAGE.invited} and ${invitationState(ctx.now.toISOString())} not in ('queued', 'sent', 'link_only')`
  const byStage = db
    .selectFrom(APPLICANTS.select(noLink.as("noLink")).as("a"))
    .select(["stage", COUNT.as("count"), OLDEST.as("oldestSince")])
    .select(({ ref }) => COUNT.filterWhere(ref("noLink")).as("withoutLink"))
    .groupBy("stage")
  const [applicants, active] = await Promise.all([ctx.rows(byStage), ctx.one(ACTIVE_WAITS)])
  return Stage.options.map((stage) => {
    const isActive = stage === "approved" || stage === "inducted"
    const found = isActive ? active[stage] : applicants.find((row) => row.stage === stage)
    return { count: 0, oldestSince: null, withoutLink: 0, ...found, stage, move: NEXT_MOVE[stage] }
  })
}

const GROUPS = MEMBERSHIPS.innerJoin("groups as g", "g.id", "m.groupId")
  .select(jsonRow("groups as g", ["id", "name"]).as("group"))
  .orderBy("g.name")

const trainingOn = (today: Expression<string>) =>
  eb
    .selectFrom("assignments as s")
    .whereRef("s.agentId", "=", "a.id")
    .select((eb) =>
      jsonBuildObject({
        assigned: COUNT,
        completed: COUNT.filterWhere(eb("s.status", "=", sql.lit("completed"))),
        overdue: COUNT.filterWhere(overdue({ today })),
      }).as("counts"),
    )

const TARGETS = eb.selectFrom("target_assignments").whereRef("agentId", "=", "a.id")

const PAYOUT_LINES = eb
  .selectFrom("payout_lines as l")
  .innerJoin("payout_batches as b", "b.id", "l.batchId")
  .whereRef("l.agentId", "=", "a.id")
  .select((eb) =>
    jsonBuildObject({
      draft: COUNT.filterWhere(eb("b.status", "=", "draft")),
      finalised: COUNT.filterWhere(eb("b.status", "=", "finalised")),
    }).as("counts"),
  )

const DETAILS = SUMMARIES.select([
  "previousStatus",
  "leavingReason",
  "lastDay",
  AGENT_MAIL_FAILURE.as("mailFailure"),
  jsonArray(GROUPS).as("groups"),
  scalar(TARGETS.select(COUNT.as("count"))).as("targetCount"),
  scalar(PAYOUT_LINES).as("payoutLines"),
  UNFINISHED_INDUCTIONS,
  submissionsOf(eb.ref("a.id")),
  CHECKLIST,
])

const selectDetails = compileOnce(
  (id: Expression<string>, now: Expression<string>, today: Expression<string>) =>
    DETAILS.select([invitation(now), scalar(trainingOn(today)).as("training")]).where(
      "id",
      "=",
      id,
    ),
)

export async function readAgent(ctx: AgencyContext, id: string): Promise<AgentDetail> {
  const details = selectDetails(id, ctx.now.toISOString(), ctx.today)
  const found = await requireRow(ctx, "agents", id, details)
  const { inductions, checklist, submissions, ...row } = found
  const { versions, documents, answers } = toSubmissions(ctx, submissions)
  const asked = checklistFor(checklist, row.groupIds)
  return {
    ...row,
    documents,
    answers,
    approvalGaps: approvalGaps(row.status, versions, asked, ctx.today),
    readinessGaps: readinessGaps(row.status, versions, asked, inductions, ctx.today),
  }
}

const NAMED_WITH_SAME_PHONE = 3

/** Found through the search index, so that phones need none of their own. */
export async function othersWithPhone(
  ctx: AgencyContext,
  { id, phone }: Pick<Agent, "id" | "phone">,
): Promise<Pick<Agent, "id" | "name">[]> {
  const others = AGENTS.select(["id", "name"])
    .where(await agentsWhere(ctx, { q: phone }))
    .where("phone", "=", phone)
    .where("id", "<>", id)
  return (await ctx.rows(others)).slice(0, NAMED_WITH_SAME_PHONE)
}

export type LockedAgent = InferResult<typeof LOCKED>[0]

const LOCKED = AGENTS.select(["id", "status", "previousStatus", "inviteState", "version"])
  .select(AGENT_FIELDS)
  .forNoKeyUpdate()

/** Every change to an agent or their documents starts here, so such changes happen one at a time. */
export async function lockAgent(
  ctx: AgencyContext,
  id: string,
  version?: number,
): Promise<LockedAgent> {
  const agent = await requireRow(ctx, "agents", id, LOCKED.where("id", "=", id))
  await checkVersion(ctx, "agents", agent, version)
  return agent
}
