import {
  AgentStatus,
  approvalGaps,
  readinessGaps,
  type Agent,
  type AgentCounts,
  type AgentDetail,
  type AgentFields,
  type AgentFilter,
  type Page,
  type PageQuery,
  type Standing,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { pageOfRows, type Listing } from "../../../platform/database/paging"
import { requireRow } from "../../../platform/database/records"
import { checkVersion } from "../../../platform/database/versions"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import { AGENT_MAIL_FAILURE } from "../../../shared/notices/failures"
import { overdue } from "../../programs/queries/figures"
import { readChecklist } from "../routes/checklist"
import { readDocuments } from "./documents"
import { FIELD_COLUMNS } from "../fields"
import { agentsWhere, isByStatusAlone, OPEN_INDUCTIONS, STAGE } from "../../../shared/agent-filters"

/** An unopened invitation expires with the last link made for it. */
export const invitationState = ({ now }: AgencyContext): RawBuilder<unknown> => sql`
  case when a.invite_state in ('sent', 'not_mailed', 'link_only') and a.invite_expires_at <= ${now}
    then 'expired' else a.invite_state end`

const columns = (ctx: AgencyContext): RawBuilder<unknown> => sql`
  a.id, a.agency_id as "agencyId", ${FIELD_COLUMNS}, a.status, a.reject_reason as "rejectReason",
  to_json(array(select group_id from group_members where agent_id = a.id)) as "groupIds",
  a.created_at as "createdAt", a.approved_at as "approvedAt", a.approved_by as "approvedBy", a.version,
  ${STAGE} as stage, a.stage_since as "stageSince", a.queued_at as "queuedAt",
  ${invitationState(ctx)} as "inviteState", a.invite_at as "inviteAt", a.invite_expires_at as "inviteExpiresAt"`

type Row = Omit<Agent, "invitation"> & {
  inviteState: Agent["invitation"]["state"]
  inviteAt: string | null
  inviteExpiresAt: string | null
}

/** Field by field, since taking the rest of a row and spreading it is ten times slower. */
const toAgent = (row: Row): Agent => ({
  id: row.id,
  agencyId: row.agencyId,
  name: row.name,
  email: row.email,
  phone: row.phone,
  status: row.status,
  rejectReason: row.rejectReason,
  groupIds: row.groupIds,
  createdAt: row.createdAt,
  approvedAt: row.approvedAt,
  approvedBy: row.approvedBy,
  version: row.version,
  stage: row.stage,
  stageSince: row.stageSince,
  queuedAt: row.queuedAt,
  invitation: { state: row.inviteState, at: row.inviteAt, expiresAt: row.inviteExpiresAt },
})

const ORDER = {
  name: ["a.name", "a.id"],
  waiting: ["a.stage_since", "a.id"],
}

async function pageOfAgents(
  ctx: AgencyContext,
  listing: Pick<Listing, "where" | "order" | "total">,
  query: PageQuery,
): Promise<Page<Agent>> {
  const page = await pageOfRows<Row>(
    ctx,
    { columns: columns(ctx), from: sql`agents a`, ...listing },
    query,
  )
  return { ...page, items: page.items.map(toAgent) }
}

export async function listAgents(
  ctx: AgencyContext,
  query: AgentFilter & PageQuery & { sort: keyof typeof ORDER },
): Promise<Page<Agent>> {
  const where = await agentsWhere(ctx, query)
  const total =
    isByStatusAlone(query) && sql`select ${sumOf()} as total from ${TOTALS.agents} a where ${where}`
  return pageOfAgents(ctx, { where, order: ORDER[query.sort], total }, query)
}

export const listQueue = (ctx: AgencyContext, query: PageQuery): Promise<Page<Agent>> =>
  pageOfAgents(ctx, { where: sql`a.queued_at is not null`, order: ["a.queued_at", "a.id"] }, query)

export async function countAgents(
  ctx: AgencyContext,
  filter: AgentFilter = {},
): Promise<AgentCounts> {
  const source = isByStatusAlone(filter) ? TOTALS.agents : sql`(select *, 1 as n from agents)`
  const counted = await ctx.rows<{ status: AgentStatus; count: number }>(sql`
    select a.status, ${sumOf()} as count from ${source} a where ${await agentsWhere(ctx, filter)} group by a.status`)
  const byStatus = Object.fromEntries(
    AgentStatus.options.map((status) => [status, 0]),
  ) as AgentCounts["byStatus"]
  for (const { status, count } of counted) byStatus[status] = count
  return { byStatus, total: counted.reduce((sum, { count }) => sum + count, 0) }
}

export async function readAgent(ctx: AgencyContext, id: string): Promise<AgentDetail> {
  type More = Pick<
    AgentDetail,
    "previousStatus" | "mailFailure" | "groups" | "training" | "targetCount" | "payoutLines"
  > & { inductions: string[] }
  const [row, documents, checklist] = await Promise.all([
    requireRow<Row & More>(
      ctx,
      "agents",
      id,
      sql`
      select ${columns(ctx)}, a.previous_status as "previousStatus", ${AGENT_MAIL_FAILURE} as "mailFailure",
        to_json(array(
          select json_build_object('id', g.id, 'name', g.name) from group_members m join groups g on g.id = m.group_id
          where m.agent_id = a.id order by g.name)) as groups,
        (select json_build_object('assigned', held, 'completed', held - open, 'overdue', overdue)
          from (select count(*) as held from assignments where agent_id = a.id) all_of,
            (select count(*) as open, count(*) filter (where ${overdue(ctx)}) as overdue
              from assignments s where s.agent_id = a.id and s.status <> 'completed') unfinished) as training,
        (select count(*) from target_assignments where agent_id = a.id) as "targetCount",
        (select json_build_object(
            'draft', count(*) filter (where b.status = 'draft'), 'finalised', count(*) filter (where b.status = 'finalised'))
          from payout_lines l join payout_batches b on b.id = l.batch_id where l.agent_id = a.id) as "payoutLines",
        array(select title from programs where id in (select s.program_id from ${OPEN_INDUCTIONS}) order by title) as inductions
      from agents a where a.id = ${id}`,
    ),
    readDocuments(ctx, id),
    readChecklist(ctx),
  ])
  const { previousStatus, groups, training, targetCount, payoutLines, inductions } = row
  return {
    ...toAgent(row),
    previousStatus,
    mailFailure: row.mailFailure,
    groups,
    training,
    targetCount,
    payoutLines,
    documents,
    approvalGaps: approvalGaps(row.status, documents, checklist, ctx.today),
    readinessGaps: readinessGaps(row.status, documents, checklist, inductions, ctx.today),
  }
}

export type LockedAgent = Standing &
  AgentFields &
  Pick<Agent, "id" | "version"> &
  Pick<Row, "inviteState">

/** Every change to an agent or their documents starts here, so such changes happen one at a time. */
export async function lockAgent(
  ctx: AgencyContext,
  id: string,
  version?: number,
): Promise<LockedAgent> {
  const agent = await requireRow<LockedAgent>(
    ctx,
    "agents",
    id,
    sql`
    select id, ${FIELD_COLUMNS}, status, previous_status as "previousStatus", invite_state as "inviteState", version
    from agents where id = ${id} for no key update`,
  )
  await checkVersion(ctx, "agents", agent, version)
  return agent
}
