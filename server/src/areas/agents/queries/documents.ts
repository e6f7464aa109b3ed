import {
  expiryOf,
  type AgentDocument,
  type Page,
  type PageQuery,
  type Requirement,
} from "@field-agency/core"
import type { InferResult } from "kysely"

import { db, selectPage } from "#database"
import type { AgencyContext } from "#platform"
import { listerOf, readerOf } from "#records"
import { kindLabel, LISTED_LABEL } from "../../../shared/document-labels"

const REQUIREMENTS = db
  .selectFrom("document_requirements")
  .select(["id", "kind", "label", "required", "expires", "version"])
const CHECKLIST = REQUIREMENTS.orderBy("position")

export const readChecklist = (ctx: AgencyContext): Promise<Requirement[]> => ctx.rows(CHECKLIST)

export const listChecklist = listerOf(REQUIREMENTS, ["position"])
export const readRequirement = readerOf("document_requirements", REQUIREMENTS)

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
