import { expiryOf, type AgentDocument, type Page, type PageQuery } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Scope } from "../act"
import { pageOfRows } from "../database/paging"

/** On `agent_documents d`. */
export const DOCUMENT_LABEL = sql`coalesce((select label from document_requirements where kind = d.kind), d.kind)`

const COLUMNS = sql`
  d.id, d.agent_id as "agentId", d.kind, ${DOCUMENT_LABEL} as label, d.file_key as "fileKey", f.name as "fileName",
  f.mime_type as "mimeType", d.uploaded_at as "uploadedAt", d.expires_on as "expiresOn", d.review, d.reason,
  d.replaced_at as "replacedAt"`
const FROM = sql`agent_documents d join files f on f.id = d.file_key`

type Row = Omit<AgentDocument, "expiry">
const withExpiry = ({ today }: Scope, rows: Row[]): AgentDocument[] =>
  rows.map((row) => ({ ...row, expiry: expiryOf(row.expiresOn, today) }))

/** Every version, oldest first. */
export async function readDocuments(scope: Scope, agentId: string): Promise<AgentDocument[]> {
  return withExpiry(
    scope,
    await scope.rows(
      sql`select ${COLUMNS} from ${FROM} where d.agent_id = ${agentId} order by d.position`,
    ),
  )
}

export async function listCurrentDocuments(
  scope: Scope,
  agentId: string,
  query: PageQuery,
): Promise<Page<AgentDocument>> {
  const where = sql`d.agent_id = ${agentId} and d.replaced_at is null`
  const page = await pageOfRows<Row>(
    scope,
    { columns: COLUMNS, from: FROM, where, order: ["d.position"] },
    query,
  )
  return { ...page, items: withExpiry(scope, page.items) }
}
