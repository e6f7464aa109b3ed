import { expiryOf, type AgentDocument, type Page, type PageQuery } from "@field-agency/core"
import type { InferResult } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { selectPage } from "../../../platform/database/paging"
import { db } from "../../../platform/database/query-builder"
import { LISTED_LABEL, kindLabel } from "../../../shared/document-labels"

const DOCUMENTS = db
  .selectFrom("agent_documents as d")
  .innerJoin("files as f", "f.id", "d.fileKey")
  .select(["d.id", "agentId", "kind", LISTED_LABEL.as("label"), "fileKey", "f.name as fileName"])
  .select(["mimeType", "uploadedAt", "expiresOn", "review", "reason", "replacedAt"])

const toDocuments = (ctx: AgencyContext, rows: InferResult<typeof DOCUMENTS>): AgentDocument[] =>
  rows.map((row) => ({
    ...row,
    label: row.label ?? kindLabel(row.kind),
    expiry: expiryOf(row.expiresOn, ctx.today),
  }))

/** Every version, oldest first. */
export async function readDocuments(ctx: AgencyContext, agentId: string): Promise<AgentDocument[]> {
  const versions = DOCUMENTS.where("agentId", "=", agentId).orderBy("d.position")
  return toDocuments(ctx, await ctx.rows(versions))
}

export async function listCurrentDocuments(
  ctx: AgencyContext,
  agentId: string,
  query: PageQuery,
): Promise<Page<AgentDocument>> {
  const current = DOCUMENTS.where("agentId", "=", agentId).where("replacedAt", "is", null)
  const page = await selectPage(ctx, current, query, { order: ["d.position"] })
  return { ...page, items: toDocuments(ctx, page.items) }
}
