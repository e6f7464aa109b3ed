import {
  currentVersion,
  findByName,
  LIMITS,
  Problem,
  type AgentDocument,
  type NewDocument,
} from "@field-agency/core"

import { anyOf, db } from "#database"
import { notifyAgents, wording } from "#notices"
import type { AgencyContext, RequestContext } from "#platform"
import { hasStatus, needsRenewal } from "../../../shared/agent-filters"
import { kindLabel, LABEL } from "../../../shared/document-labels"
import { attachFile } from "../../../shared/files/attachments"
import { addHistory } from "../../../shared/history"
import type { LockedAgent } from "../queries"
import { addVersion, beginVersion, requireCurrent } from "./versions"

const keysOf = (document: AgentDocument | undefined): string[] =>
  document?.pages.map(({ fileKey }) => fileKey) ?? []

const pageColumns = ([fileKey, ...moreFileKeys]: string[]) => ({
  type: "file" as const,
  fileKey,
  moreFileKeys,
})

/** Adds a document in place of any of its kind, which is kept as an earlier version. Returns its id. */
export async function addDocument(
  ctx: RequestContext,
  agent: LockedAgent,
  given: NewDocument,
): Promise<string> {
  const { id, fileKey, moreFileKeys = [] } = given
  const { documents, checklist, wholeChecklist } = await beginVersion(ctx, agent)
  await attachFile(ctx, fileKey, "document")
  for (const key of moreFileKeys) await attachFile(ctx, key, "document", "moreFileKeys")

  const files = wholeChecklist.filter(({ type }) => type === "file")
  const entry = findByName(files, given.kind)
  const named = entry ?? findByName(documents, given.kind)
  const { kind, label } = named ?? { kind: given.kind, label: kindLabel(given.kind) }

  const kept = given.append ? currentVersion(documents, { kind }) : undefined
  const pages = [...keysOf(kept), fileKey, ...moreFileKeys]
  if (pages.length > LIMITS.pagesPerDocument) {
    const detail = `A document has at most ${LIMITS.pagesPerDocument} pages.`
    throw Problem.onField("fileKey", detail, "over_limit")
  }
  const expiresOn = given.expiresOn ?? kept?.expiresOn
  if (entry?.expires && checklist.includes(entry) && !expiresOn)
    throw Problem.onField("expiresOn", `Enter the date on which ${label} expires.`)

  const formerLabel = named && !entry ? label : null
  await addHistory(ctx, [agent.id], "document.added", { subject: label })
  return addVersion(ctx, agent, { id, kind, formerLabel, expiresOn, ...pageColumns(pages) })
}

/** The date is reviewed like any change, so it makes a new version. Returns its id. */
export async function setExpiry(
  ctx: RequestContext,
  agent: LockedAgent,
  documentId: string,
  expiresOn: string,
): Promise<string> {
  const { documents } = await beginVersion(ctx, agent)
  const document = await requireCurrent(ctx, documents, documentId)
  const { kind, label } = document
  await addHistory(ctx, [agent.id], "document.added", {
    subject: label,
    note: "The same pages, with an expiry date",
  })
  const pages = pageColumns(keysOf(document))
  return addVersion(ctx, agent, { kind, formerLabel: label, expiresOn, ...pages })
}

/** Notifies each active agent, once for each document, that it needs renewing. */
export async function remindOfExpiry(ctx: AgencyContext, atMost: number): Promise<number> {
  const due = db
    .selectFrom("agent_documents as d")
    .select("d.id")
    .where("d.remindedAt", "is", null)
    .where(needsRenewal(ctx))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("agents as a").whereRef("a.id", "=", "d.agentId").where(hasStatus("active")),
      ),
    )
    .limit(atMost)
    .forNoKeyUpdate()
    .skipLocked()
  const markReminded = db
    .updateTable("agent_documents as d")
    .set({ remindedAt: ctx.now })
    .where("d.id", "=", anyOf(due))
    .returning(["id", "agentId", "kind", LABEL.as("label"), "expiresOn"])
    .$narrowType<{ expiresOn: string }>()
  const expiring = await ctx.rows(markReminded)
  await notifyAgents(
    ctx,
    expiring.map(({ id, agentId, kind, label, expiresOn }) => ({
      agentId,
      ...wording.expiring({ id, label: label ?? kindLabel(kind) }, expiresOn, ctx.today),
    })),
  )
  return expiring.length
}
