import { randomUUID } from "node:crypto"
import { LIMITS, Problem, type DocumentReview, type NewDocument } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { notFoundProblem } from "../../../platform/database/records"
import { attachFile } from "../../../shared/files/attachments"
import { notifyAll } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { readChecklist } from "../routes/checklist"
import { spellKind } from "../../../shared/document-labels"
import { readDocuments } from "../queries/documents"
import { addHistory } from "../../../shared/history"
import type { LockedAgent } from "../queries/agents"
import { refuseInactive, settle, standingAfter } from "./status"

/** Adds a document in place of any of its kind, which is kept as an earlier version. Returns its id. */
export async function addDocument(
  ctx: RequestContext,
  agent: LockedAgent,
  { id = randomUUID(), kind, fileKey, expiresOn }: NewDocument,
): Promise<string> {
  refuseInactive(agent)
  await attachFile(ctx, fileKey, "document")
  const [documents, checklist] = await Promise.all([
    readDocuments(ctx, agent.id),
    readChecklist(ctx),
  ])
  if (documents.length >= LIMITS.documentsPerAgent) {
    throw new Problem(
      "over_limit",
      `An agent has at most ${LIMITS.documentsPerAgent} documents, earlier versions included.`,
    )
  }
  const wanted = checklist.find((entry) => entry.kind === kind)
  if (wanted?.expires && !expiresOn)
    throw Problem.onField("expiresOn", `Enter the date on which ${wanted.label} expires.`)

  await Promise.all([
    ctx.run(
      sql`update agent_documents set replaced_at = ${ctx.now} where agent_id = ${agent.id} and kind = ${kind} and replaced_at is null`,
    ),
    ctx.run(sql`
      insert into agent_documents (id, agent_id, kind, file_key, expires_on, uploaded_at)
      values (${id}, ${agent.id}, ${kind}, ${fileKey}, ${expiresOn}, ${ctx.now})`),
    settle(ctx, agent),
    addHistory(ctx, [agent.id], "document.added", { subject: wanted?.label ?? spellKind(kind) }),
  ])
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
  await ctx.run(
    sql`update agent_documents set review = ${decision}, reason = ${note} where id = ${documentId}`,
  )
  await settle(ctx, agent, note ? standingAfter(agent, "sendBack") : agent)
  await addHistory(ctx, [agent.id], `document.${decision}`, { subject: label, note })
  if (note) await notifyAll(ctx, [agent.id], wording.sentBack(document, note))
}

export async function acceptRenewals(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const renewals = (await readDocuments(ctx, agent.id)).filter(
    ({ review, replacedAt }) => review === "pending" && !replacedAt,
  )
  if (agent.status !== "active" || renewals.length === 0)
    throw new Problem("wrong_state", `${agent.name} has no renewal waiting.`)
  const ids = renewals.map(({ id }) => id)
  await ctx.run(sql`update agent_documents set review = 'accepted' where id = any(${ids}::uuid[])`)
  await settle(ctx, agent)
  for (const { label } of renewals)
    await addHistory(ctx, [agent.id], "document.accepted", { subject: label })
}
