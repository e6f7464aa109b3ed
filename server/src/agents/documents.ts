import { randomUUID } from "node:crypto"
import { LIMITS, Problem, type DocumentReview, type NewDocument } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { missing } from "../database/records"
import { attachFile } from "../files/attachments"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import { readChecklist } from "./checklist"
import { spellKind } from "./document-labels"
import { readDocuments } from "./document-queries"
import { record } from "./history"
import type { HeldAgent } from "./queries"
import { refuseInactive, settle, standingAfter } from "./standing"

/** Adds a document in place of any of its kind, which is kept as an earlier version. Returns its id. */
export async function addDocument(
  act: Act,
  agent: HeldAgent,
  { id = randomUUID(), kind, fileKey, expiresOn }: NewDocument,
): Promise<string> {
  refuseInactive(agent)
  await attachFile(act, fileKey, "document")
  const [documents, checklist] = await Promise.all([
    readDocuments(act, agent.id),
    readChecklist(act),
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
    act.run(
      sql`update agent_documents set replaced_at = ${act.now} where agent_id = ${agent.id} and kind = ${kind} and replaced_at is null`,
    ),
    act.run(sql`
      insert into agent_documents (id, agent_id, kind, file_key, expires_on, uploaded_at)
      values (${id}, ${agent.id}, ${kind}, ${fileKey}, ${expiresOn}, ${act.now})`),
    settle(act, agent),
    record(act, [agent.id], "document.added", { subject: wanted?.label ?? spellKind(kind) }),
  ])
  return id
}

export async function reviewDocument(
  act: Act,
  agent: HeldAgent,
  documentId: string,
  { decision, reason }: DocumentReview,
): Promise<void> {
  const document = (await readDocuments(act, agent.id)).find(({ id }) => id === documentId)
  if (!document) throw await missing(act, "agent_documents", [documentId])
  refuseInactive(agent)
  const { label } = document
  if (document.replacedAt)
    throw new Problem("stale", `${label} has been replaced. Look at the new one.`)
  if (document.review === decision) {
    if (decision === "accepted") return
    throw new Problem("wrong_state", `${label} was already sent back.`)
  }

  const note = decision === "sent_back" ? reason! : null
  await act.run(
    sql`update agent_documents set review = ${decision}, reason = ${note} where id = ${documentId}`,
  )
  await settle(act, agent, note ? standingAfter(agent, "sendBack") : agent)
  await record(act, [agent.id], `document.${decision}`, { subject: label, note })
  if (note) await notifyAll(act, [agent.id], wording.sentBack(document, note))
}

export async function acceptRenewals(act: Act, agent: HeldAgent): Promise<void> {
  const renewals = (await readDocuments(act, agent.id)).filter(
    ({ review, replacedAt }) => review === "pending" && !replacedAt,
  )
  if (agent.status !== "active" || renewals.length === 0)
    throw new Problem("wrong_state", `${agent.name} has no renewal waiting.`)
  const ids = renewals.map(({ id }) => id)
  await act.run(sql`update agent_documents set review = 'accepted' where id = any(${ids}::uuid[])`)
  await settle(act, agent)
  for (const { label } of renewals)
    await record(act, [agent.id], "document.accepted", { subject: label })
}
