import { expiryOf, type AgentDocument, type Page, type PageQuery } from "@field-agency/core"
import { sql } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { pageOfRows } from "../../../platform/database/paging"
import { LISTED_LABEL, spellKind } from "../../../shared/document-labels"

const COLUMNS = sql`
  d.id, d.agent_id as "agentId", d.kind, ${LISTED_LABEL} as label, d.file_key as "fileKey", f.name as "fileName",
  f.mime_type as "mimeType", d.uploaded_at as "uploadedAt", d.expires_on as "expiresOn", d.review, d.reason,
  d.replaced_at as "replacedAt"`
const FROM = sql`agent_documents d join files f on f.id = d.file_key`

type Row = Omit<AgentDocument, "expiry" | "label"> & { label: string | null }
const toDocuments = ({ today }: AgencyContext, rows: Row[]): AgentDocument[] =>
  rows.map((row) => ({
    ...row,
    label: row.label ?? spellKind(row.kind),
    expiry: expiryOf(row.expiresOn, today),
  }))

/** Every version, oldest first. */
export async function readDocuments(ctx: AgencyContext, agentId: string): Promise<AgentDocument[]> {
  return toDocuments(
    ctx,
    await ctx.rows(
      sql`select ${COLUMNS} from ${FROM} where d.agent_id = ${agentId} order by d.position`,
    ),
  )
}

export async function listCurrentDocuments(
  ctx: AgencyContext,
  agentId: string,
  query: PageQuery,
): Promise<Page<AgentDocument>> {
  const where = sql`d.agent_id = ${agentId} and d.replaced_at is null`
  const page = await pageOfRows<Row>(
    ctx,
    { columns: COLUMNS, from: FROM, where, order: ["d.position"] },
    query,
  )
  return { ...page, items: toDocuments(ctx, page.items) }
}
