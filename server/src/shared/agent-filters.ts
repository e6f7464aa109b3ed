import {
  addDays,
  ASSIGNABLE_STATUSES,
  PERIODS,
  searchTerms,
  type AgentFilter,
  type AgentStatus,
  type Audience,
  type Stage,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../platform/context"
import { allOf, containing } from "../platform/database/fragments"
import { varies } from "../platform/database/plans"
import { requireIds, refuseForeign } from "../platform/database/records"

// The conditions here are on `agents a`.

/** The inductions that the agent has still to finish, as `assignments s`. */
export const OPEN_INDUCTIONS = sql`
  assignments s where s.agent_id = a.id and s.status <> 'completed'
    and s.program_id = any(array(select id from programs where type = 'induction' and status = 'published'))`

/** `offset 0` keeps it a probe for each agent, where a page of fifty would otherwise read everyone's. */
const IN_INDUCTION = sql`exists (select from ${OPEN_INDUCTIONS} offset 0)`

export const AT_STAGE: Record<Stage, RawBuilder<unknown>> = {
  invited: sql`a.status = 'invited' and a.opened_at is null`,
  opened: sql`a.status = 'invited' and a.opened_at is not null`,
  submitted: sql`a.status = 'documents_submitted'`,
  approved: sql`a.status = 'active' and ${IN_INDUCTION}`,
  inducted: sql`a.status = 'active' and not ${IN_INDUCTION}`,
}

export const STAGE = sql`case
  when ${AT_STAGE.invited} then 'invited' when ${AT_STAGE.opened} then 'opened' when ${AT_STAGE.submitted} then 'submitted'
  when ${AT_STAGE.approved} then 'approved' when a.status = 'active' then 'inducted' end`

/** On `agent_documents d`: accepted, near or past its expiry, and with no renewal under way. */
export const needsRenewal = ({ today }: AgencyContext): RawBuilder<unknown> => sql`
  d.review = 'accepted' and d.expires_on <= ${addDays(today, PERIODS.expiryWarningDays)}
  and not exists (
    select from agent_documents later
    where later.agent_id = d.agent_id and later.kind = d.kind and later.position > d.position
      and (later.review = 'accepted' or later.review = 'pending' and later.replaced_at is null))`

const membersOf = (groups: RawBuilder<unknown>): RawBuilder<unknown> =>
  varies(sql`select agent_id from group_members where group_id = ${groups}`)

/** Keeps to one group's members, where a group is given. */
export const inGroup = (
  agentId: RawBuilder<unknown>,
  groupId: string | undefined,
): RawBuilder<unknown> | false => !!groupId && sql`${agentId} in (${membersOf(sql`${groupId}`)})`

/** A trigram index needs three characters to look up. */
const INDEXED_FROM = 3

function matchingText(text: string): RawBuilder<unknown> | false {
  const terms = searchTerms(text).sort((one, other) => other.length - one.length)
  const patterns = terms.map(containing)
  if (terms[0] === undefined) return false
  return terms[0].length < INDEXED_FROM
    ? sql`a.search like all (${patterns}::text[])`
    : sql`a.id in (select agents_matching(${patterns[0]}, ${patterns}))`
}

/** Whether running totals can count what a filter matches. */
export const isByStatusAlone = ({ q, groupId, stage, expiring }: AgentFilter): boolean =>
  !(q || groupId || stage || expiring)

export async function agentsWhere(
  ctx: AgencyContext,
  { q, status, groupId, stage, expiring }: AgentFilter,
): Promise<RawBuilder<unknown>> {
  await requireIds(ctx, "groups", [groupId])
  return allOf(
    q && matchingText(q),
    status && sql`a.status = ${status}`,
    inGroup(sql`a.id`, groupId),
    stage && AT_STAGE[stage],
    expiring &&
      sql`a.status = 'active' and a.id in (select agent_id from agent_documents d where ${needsRenewal(ctx)})`,
  )
}

/** The distinct agents of an audience, as they are now. */
export async function audienceWhere(
  ctx: AgencyContext,
  { agentIds = [], groupIds = [], matching, exceptIds = [] }: Audience,
): Promise<RawBuilder<unknown>> {
  await Promise.all([
    requireIds(ctx, "agents", agentIds, "agentIds"),
    requireIds(ctx, "groups", groupIds, "groupIds"),
    refuseForeign(ctx, "agents", exceptIds),
  ])
  const sources = [sql`select unnest(${agentIds}::uuid[])`]
  if (groupIds.length) sources.push(membersOf(sql`any(${groupIds}::uuid[])`))
  if (matching)
    sources.push(sql`select a.id from agents a where ${await agentsWhere(ctx, matching)}`)
  return allOf(
    sql`a.id in (${sql.join(sources, sql` union all `)})`,
    exceptIds.length > 0 && sql`a.id <> all (${exceptIds}::uuid[])`,
  )
}

export interface Picked {
  id: string
  name: string
  status: AgentStatus
}

export async function resolveAudience(ctx: AgencyContext, audience: Audience): Promise<Picked[]> {
  return ctx.rows(
    sql`select a.id, a.name, a.status from agents a where ${await audienceWhere(ctx, audience)} order by a.name, a.id`,
  )
}

const NAMED_LEFT_OUT = 50

/** Parts those who can be given work from the rejected and inactive, whom the manager is told of. */
export function assignable(picked: Picked[]): {
  takers: Picked[]
  leftOut: number
  leftOutAgents: Picked[]
} {
  const barred = picked.filter(({ status }) => !ASSIGNABLE_STATUSES.includes(status))
  return {
    takers: picked.filter(({ status }) => ASSIGNABLE_STATUSES.includes(status)),
    leftOut: barred.length,
    leftOutAgents: barred
      .slice(0, NAMED_LEFT_OUT)
      .map(({ id, name, status }) => ({ id, name, status })),
  }
}
