import { randomUUID } from "node:crypto"
import { LIMITS, Problem, type DocumentReview, type NewDocument } from "@field-agency/core"

import { anyOf, db } from "#database"
import { notifyAgents, notifyAll, wording } from "#notices"
import type { AgencyContext, RequestContext } from "#platform"
import { notFoundProblem } from "#records"
import { hasStatus, needsRenewal } from "../../../shared/agent-filters"
import { kindLabel, LISTED_LABEL } from "../../../shared/document-labels"
import { attachFile } from "../../../shared/files/attachments"
import { addHistory } from "../../../shared/history"
import type { LockedAgent } from "../queries/agents"
import { readChecklist, readDocuments } from "../queries/documents"
import { AWAITS_REVIEW, refuseInactive, requireTransition, saveStatus } from "./status"

const UPDATE = db.updateTable("agent_documents")

/** Adds a document in place of any of its kind, which is kept as an earlier version. Returns its id. */
export async function addDocument(
  ctx: RequestContext,
  agent: LockedAgent,
  { id = randomUUID(), kind, fileKey, expiresOn }: NewDocument,
): Promise<string> {
  refuseInactive(agent)
  await attachFile(ctx, fileKey, "document")
  const documents = await readDocuments(ctx, agent.id)
  const checklist = await readChecklist(ctx)
  if (documents.length >= LIMITS.documentsPerAgent) {
    throw new Problem(
      "over_limit",
      `An agent has at most ${LIMITS.documentsPerAgent} documents, earlier versions included.`,
    )
  }
  const wanted = checklist.find((entry) => entry.kind === kind)
  if (wanted?.expires && !expiresOn)
    throw Problem.onField("expiresOn", `Enter the date on which ${wanted.label} expires.`)

  const current = UPDATE.where((eb) => eb.and({ agentId: agent.id, kind, replacedAt: null }))
  await ctx.run(current.set({ replacedAt: ctx.now }))
  const document = { id, agentId: agent.id, kind, fileKey, expiresOn, uploadedAt: ctx.now }
  await ctx.run(db.insertInto("agent_documents").values(document))
  await saveStatus(ctx, agent)
  await addHistory(ctx, [agent.id], "document.added", { subject: wanted?.label ?? kindLabel(kind) })
  return id
}

export async function reviewDocument(
  ctx: RequestContext,
  agent: LockedAgent,
  documentId: string,
  { decision, reason }: DocumentReview,
): Promise<void> {
  const document = (await readDocuments(ctx, agent.id)).find(({ id }) => id === documentId)
  if (!document) throw await notFoundProblem(ctx, "agent_documents", [documentId])
  refuseInactive(agent)
  const { label } = document
  if (document.replacedAt)
    throw new Problem("stale", `${label} has been replaced. Look at the new one.`)
  if (document.review === decision) {
    if (decision === "accepted") return
    throw new Problem("wrong_state", `${label} was already sent back.`)
  }

  const note = decision === "sent_back" ? reason! : null
  await ctx.run(UPDATE.set({ review: decision, reason: note }).where("id", "=", documentId))
  await saveStatus(ctx, agent, note ? requireTransition(agent, "sendBack") : agent)
  await addHistory(ctx, [agent.id], `document.${decision}`, { subject: label, note })
  if (note) await notifyAll(ctx, [agent.id], wording.sentBack(document, note))
}

export async function acceptPending(ctx: RequestContext, agentId: string): Promise<void> {
  const pending = UPDATE.where("agentId", "=", agentId).where(AWAITS_REVIEW)
  await ctx.run(pending.set({ review: "accepted" }))
}

export async function acceptRenewals(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const renewals = (await readDocuments(ctx, agent.id)).filter(
    ({ review, replacedAt }) => review === "pending" && !replacedAt,
  )
  if (agent.status !== "active" || renewals.length === 0)
    throw new Problem("wrong_state", `${agent.name} has no renewal waiting.`)
  await acceptPending(ctx, agent.id)
  await saveStatus(ctx, agent)
  for (const { label } of renewals)
    await addHistory(ctx, [agent.id], "document.accepted", { subject: label })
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
    .returning(["id", "agentId", "kind", LISTED_LABEL.as("label"), "expiresOn"])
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
