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
import sql, { type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { pageOfRows, type Listing } from "../database/paging"
import { need } from "../database/records"
import { checkVersion } from "../database/versions"
import { sumOf, TOTALS } from "../database/totals"
import { AGENT_MAIL_FAILURE } from "../notices/failures"
import { overdue } from "../programs/figures"
import { readChecklist } from "./checklist"
import { readDocuments } from "./document-queries"
import { FIELD_COLUMNS } from "./fields"
import { agentsWhere, isByStatusAlone, OPEN_INDUCTIONS, STAGE } from "./filters"

/** An unopened invitation expires with the last link made for it. */
export const invitationState = ({ now }: Scope): Sql => sql`
  case when a.invite_state in ('sent', 'not_mailed', 'link_only') and a.invite_expires_at <= ${now}
    then 'expired' else a.invite_state end`

const columns = (scope: Scope): Sql => sql`
  a.id, a.agency_id as "agencyId", ${FIELD_COLUMNS}, a.status, a.reject_reason as "rejectReason",
  to_json(array(select group_id from group_members where agent_id = a.id)) as "groupIds",
  a.created_at as "createdAt", a.approved_at as "approvedAt", a.approved_by as "approvedBy", a.version,
  ${STAGE} as stage, a.stage_since as "stageSince", a.queued_at as "queuedAt",
  ${invitationState(scope)} as "inviteState", a.invite_at as "inviteAt", a.invite_expires_at as "inviteExpiresAt"`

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
  scope: Scope,
  listing: Pick<Listing, "where" | "order" | "total">,
  query: PageQuery,
): Promise<Page<Agent>> {
  const page = await pageOfRows<Row>(
    scope,
    { columns: columns(scope), from: sql`agents a`, ...listing },
    query,
  )
  return { ...page, items: page.items.map(toAgent) }
}

export async function listAgents(
  scope: Scope,
  query: AgentFilter & PageQuery & { sort: keyof typeof ORDER },
): Promise<Page<Agent>> {
  const where = await agentsWhere(scope, query)
  const total =
    isByStatusAlone(query) && sql`select ${sumOf()} as total from ${TOTALS.agents} a where ${where}`
  return pageOfAgents(scope, { where, order: ORDER[query.sort], total }, query)
}

export const listQueue = (scope: Scope, query: PageQuery): Promise<Page<Agent>> =>
  pageOfAgents(
    scope,
    { where: sql`a.queued_at is not null`, order: ["a.queued_at", "a.id"] },
    query,
  )

export async function countAgents(scope: Scope, filter: AgentFilter = {}): Promise<AgentCounts> {
  const source = isByStatusAlone(filter) ? TOTALS.agents : sql`(select *, 1 as n from agents)`
  const counted = await scope.rows<{ status: AgentStatus; count: number }>(sql`
    select a.status, ${sumOf()} as count from ${source} a where ${await agentsWhere(scope, filter)} group by a.status`)
  const byStatus = Object.fromEntries(
    AgentStatus.options.map((status) => [status, 0]),
  ) as AgentCounts["byStatus"]
  for (const { status, count } of counted) byStatus[status] = count
  return { byStatus, total: counted.reduce((sum, { count }) => sum + count, 0) }
}

export async function readAgent(scope: Scope, id: string): Promise<AgentDetail> {
  type More = Pick<
    AgentDetail,
    "previousStatus" | "mailFailure" | "groups" | "training" | "targetCount" | "payoutLines"
  > & { inductions: string[] }
  const [row, documents, checklist] = await Promise.all([
    need<Row & More>(
      scope,
      "agents",
      id,
      sql`
      select ${columns(scope)}, a.previous_status as "previousStatus", ${AGENT_MAIL_FAILURE} as "mailFailure",
        to_json(array(
          select json_build_object('id', g.id, 'name', g.name) from group_members m join groups g on g.id = m.group_id
          where m.agent_id = a.id order by g.name)) as groups,
        (select json_build_object('assigned', held, 'completed', held - open, 'overdue', overdue)
          from (select count(*) as held from assignments where agent_id = a.id) all_of,
            (select count(*) as open, count(*) filter (where ${overdue(scope)}) as overdue
              from assignments s where s.agent_id = a.id and s.status <> 'completed') unfinished) as training,
        (select count(*) from target_assignments where agent_id = a.id) as "targetCount",
        (select json_build_object(
            'draft', count(*) filter (where b.status = 'draft'), 'finalised', count(*) filter (where b.status = 'finalised'))
          from payout_lines l join payout_batches b on b.id = l.batch_id where l.agent_id = a.id) as "payoutLines",
        array(select title from programs where id in (select s.program_id from ${OPEN_INDUCTIONS}) order by title) as inductions
      from agents a where a.id = ${id}`,
    ),
    readDocuments(scope, id),
    readChecklist(scope),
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
    approvalGaps: approvalGaps(row.status, documents, checklist, scope.today),
    readinessGaps: readinessGaps(row.status, documents, checklist, inductions, scope.today),
  }
}

export type HeldAgent = Standing &
  AgentFields &
  Pick<Agent, "id" | "version"> &
  Pick<Row, "inviteState">

/** Every change to an agent or their documents starts here, so such changes happen one at a time. */
export async function holdAgent(scope: Scope, id: string, version?: number): Promise<HeldAgent> {
  const agent = await need<HeldAgent>(
    scope,
    "agents",
    id,
    sql`
    select id, ${FIELD_COLUMNS}, status, previous_status as "previousStatus", invite_state as "inviteState", version
    from agents where id = ${id} for no key update`,
  )
  await checkVersion(scope, "agents", agent, version)
  return agent
}
