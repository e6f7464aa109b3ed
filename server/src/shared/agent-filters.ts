import {
  addDays,
  ASSIGNABLE_STATUSES,
  PERIODS,
  searchTerms,
  type Agent,
  type AgentFilter,
  type AgentStatus,
  type Audience,
  type Stage,
} from "@field-agency/core"
import { sql, type Expression, type RawBuilder } from "kysely"

import {
  allOf,
  anyId,
  anyOf,
  containing,
  db,
  expressionsOn,
  varies,
  type Condition,
} from "#database"
import { afterDays, type AgencyContext, type RequestContext } from "#platform"
import { refuseForeign, requireIds } from "#records"
import { CODE_OR_PHONE } from "./code-or-phone"

// A query that uses these conditions must name its tables by the same aliases.
const eb = expressionsOn<{ a: "agents"; d: "agent_documents" }>()

export const AGENTS = db.selectFrom("agents as a")

const PUBLISHED_INDUCTIONS = db
  .selectFrom("programs")
  .select("id")
  .where("type", "=", sql.lit("induction"))
  .where("status", "=", sql.lit("published"))

export const OPEN_INDUCTIONS = eb
  .selectFrom("assignments as s")
  .whereRef("s.agentId", "=", "a.id")
  .where("s.status", "<>", sql.lit("completed"))
  .where("s.programId", "=", anyOf(PUBLISHED_INDUCTIONS))

/** `offset 0` forces a lookup for each agent. Without it, a page of fifty reads everyone's rows. */
const IN_INDUCTION = eb.exists(OPEN_INDUCTIONS.offset(sql.lit(0)))

export const hasStatus = (status: AgentStatus): Condition => eb("a.status", "=", sql.lit(status))

export const AT_STAGE: Record<Stage, Condition> = {
  invited: allOf(hasStatus("invited"), eb("a.openedAt", "is", null)),
  opened: allOf(hasStatus("invited"), eb("a.openedAt", "is not", null)),
  submitted: hasStatus("documents_submitted"),
  approved: allOf(hasStatus("active"), IN_INDUCTION),
  inducted: allOf(hasStatus("active"), eb.not(IN_INDUCTION)),
}

const activeStage = (inInduction: Condition): RawBuilder<Stage | null> =>
  sql`case when ${inInduction} then 'approved' else 'inducted' end`

export const STAGE = sql<Stage | null>`case
  when ${AT_STAGE.invited} then 'invited' when ${AT_STAGE.opened} then 'opened' when ${AT_STAGE.submitted} then 'submitted'
  when ${hasStatus("active")} then ${activeStage(IN_INDUCTION)} end`

/** `STAGE` for all active agents at once. It reads the open inductions in one pass. */
export const STAGE_OF_ACTIVE = activeStage(eb.exists(OPEN_INDUCTIONS))

const RENEWALS = eb
  .selectFrom("agent_documents as later")
  .whereRef("later.agentId", "=", "d.agentId")
  .whereRef("later.kind", "=", "d.kind")
  .whereRef("later.type", "=", "d.type")
  .whereRef("later.position", ">", "d.position")
  .where((eb) =>
    eb.or([
      eb("later.review", "=", sql.lit("accepted")),
      eb("later.review", "=", sql.lit("pending")).and("later.replacedAt", "is", null),
    ]),
  )

/** The document is accepted, near or past its expiry, and has no renewal under way. */
export const needsRenewal = ({ today }: AgencyContext): Condition =>
  eb("d.review", "=", sql.lit("accepted"))
    .and("d.expiresOn", "<=", addDays(today, PERIODS.expiryWarningDays))
    .and(eb.not(eb.exists(RENEWALS)))

/** For reminders, which go at most once a day. `column` is when the last one went. */
export const notInLastDay = (column: Expression<string | null>, now: Date): Condition =>
  sql`(${column} is null or ${column} <= ${afterDays(now, -1)})`

const MEMBERS = db.selectFrom("group_members").select("agentId")

/** Filters to one group's members, where a group is given. */
export const inGroup = (
  agentId: Expression<unknown>,
  groupId: string | undefined,
): RawBuilder<boolean> | false =>
  !!groupId && varies(sql`${agentId} in ${MEMBERS.where("groupId", "=", groupId)}`)

/** A trigram index needs three characters to look up. */
const INDEXED_FROM = 3

/** Such a search finds all its matches first. A shorter one is tried on each agent in turn. */
export const isIndexedSearch = (text = ""): boolean =>
  searchTerms(text).some(({ length }) => length >= INDEXED_FROM)

function matchingText(text: string): Condition | false {
  const patterns = [...new Set(searchTerms(text))].map(containing)
  if (patterns.length === 0) return false
  return isIndexedSearch(text)
    ? sql`${eb.ref("a.id")} in (select agents_matching(${patterns}))`
    : sql`${eb.ref("a.search")} like all (${patterns}::text[])`
}

/** Whether running totals can count what a filter matches. */
export const isByStatusAlone = ({ q, groupId, stage, expiring }: AgentFilter): boolean =>
  !(q || groupId || stage || expiring)

export async function agentsWhere(
  ctx: AgencyContext,
  { q, status, groupId, stage, expiring }: AgentFilter,
): Promise<RawBuilder<boolean>> {
  await requireIds(ctx, "groups", [groupId])
  return allOf(
    q && matchingText(q),
    status && eb("a.status", "=", status),
    inGroup(eb.ref("a.id"), groupId),
    stage && AT_STAGE[stage],
    expiring && hasStatus("active"),
    expiring &&
      eb(
        "a.id",
        "in",
        db.selectFrom("agent_documents as d").select("agentId").where(needsRenewal(ctx)),
      ),
  )
}

/** The distinct agents of an audience, as they are now. */
export async function audienceWhere(
  ctx: AgencyContext,
  { agentIds = [], groupIds = [], matching, exceptIds = [] }: Audience,
): Promise<RawBuilder<boolean>> {
  await requireIds(ctx, "agents", agentIds, "agentIds")
  await requireIds(ctx, "groups", groupIds, "groupIds")
  await refuseForeign(ctx, "agents", exceptIds)
  const sources: Expression<unknown>[] = [sql`select unnest(${agentIds}::uuid[])`]
  if (groupIds.length) sources.push(varies(MEMBERS.where("groupId", "=", anyId(groupIds))))
  if (matching) sources.push(AGENTS.select("a.id").where(await agentsWhere(ctx, matching)))
  return allOf(
    sql`${eb.ref("a.id")} in (${sql.join(sources, sql` union all `)})`,
    exceptIds.length > 0 && sql`${eb.ref("a.id")} <> all (${exceptIds}::uuid[])`,
  )
}

type PickedAgent = Pick<Agent, "id" | "name" | "status"> & { codeOrPhone: string }

export async function resolveAudience(
  ctx: AgencyContext,
  audience: Audience,
): Promise<PickedAgent[]> {
  const agents = AGENTS.select(["id", "name", "status", CODE_OR_PHONE.as("codeOrPhone")]).where(
    await audienceWhere(ctx, audience),
  )
  return ctx.rows(agents.orderBy("name").orderBy("id"))
}

const NAMED_LEFT_OUT = 50

/** Separates those who can be assigned work from the rejected and inactive, who are reported. */
export function assignable(picked: PickedAgent[]): {
  assignees: PickedAgent[]
  leftOut: number
  leftOutAgents: PickedAgent[]
} {
  const leftOut = picked.filter(({ status }) => !ASSIGNABLE_STATUSES.includes(status))
  return {
    assignees: picked.filter(({ status }) => ASSIGNABLE_STATUSES.includes(status)),
    leftOut: leftOut.length,
    leftOutAgents: leftOut
      .slice(0, NAMED_LEFT_OUT)
      .map(({ id, name, codeOrPhone, status }) => ({ id, name, codeOrPhone, status })),
  }
}

/** Whoever is asking is an active agent. */
export const actorIsActive = ({ actor }: RequestContext): Condition =>
  sql`exists ${db.selectFrom("agents").where("id", "=", actor.id).where("status", "=", "active")}`
