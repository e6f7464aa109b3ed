import {
  expiryOf,
  type AgentDocument,
  type Page,
  type PageQuery,
  type Requirement,
} from "@field-agency/core"
import type { Expression, InferResult } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { db, isoText, jsonArray, jsonRow, selectPage } from "#database"
import type { AgencyContext } from "#platform"
import { listerOf, readerOf } from "#records"
import { kindLabel, LISTED_LABEL } from "../../../shared/document-labels"

const COLUMNS = ["id", "kind", "label", "required", "expires", "version"] as const
const REQUIREMENTS = db.selectFrom("document_requirements").select(COLUMNS)

export const CHECKLIST = jsonArray(
  db
    .selectFrom("document_requirements as r")
    .select(jsonRow("document_requirements as r", [...COLUMNS]).as("requirement"))
    .orderBy("position"),
).as("checklist")

export const readChecklist = async (ctx: AgencyContext): Promise<Requirement[]> =>
  (await ctx.one(db.selectNoFrom(CHECKLIST))).checklist

export const listChecklist = listerOf(REQUIREMENTS, ["position"])
export const readRequirement = readerOf("document_requirements", REQUIREMENTS)

const DOCUMENTS = db
  .selectFrom("agent_documents as d")
  .innerJoin("files as f", "f.id", "d.fileKey")
  .select(({ ref }) =>
    jsonBuildObject({
      id: ref("d.id"),
      agentId: ref("d.agentId"),
      kind: ref("d.kind"),
      label: LISTED_LABEL.$asScalar(),
      fileKey: ref("d.fileKey"),
      fileName: ref("f.name"),
      mimeType: ref("f.mimeType"),
      uploadedAt: isoText(ref("uploadedAt")),
      expiresOn: ref("d.expiresOn"),
      review: ref("d.review"),
      reason: ref("d.reason"),
      replacedAt: isoText(ref("d.replacedAt")),
    }).as("document"),
  )

export const toDocument = (
  ctx: AgencyContext,
  row: InferResult<typeof DOCUMENTS>[0]["document"],
): AgentDocument => ({
  ...row,
  label: row.label ?? kindLabel(row.kind),
  expiry: expiryOf(row.expiresOn, ctx.today),
})

/** Every version, oldest first. */
export const documentsOf = (agentId: string | Expression<string>) =>
  jsonArray(DOCUMENTS.where("d.agentId", "=", agentId).orderBy("d.position")).as("documents")

export async function readDocuments(ctx: AgencyContext, agentId: string): Promise<AgentDocument[]> {
  const { documents } = await ctx.one(db.selectNoFrom(documentsOf(agentId)))
  return documents.map((document) => toDocument(ctx, document))
}

export async function listCurrentDocuments(
  ctx: AgencyContext,
  agentId: string,
  query: PageQuery,
): Promise<Page<AgentDocument>> {
  const current = DOCUMENTS.where("agentId", "=", agentId).where("replacedAt", "is", null)
  const page = await selectPage(ctx, current, query, { order: ["d.position"] })
  return { ...page, items: page.items.map(({ document }) => toDocument(ctx, document)) }
}
