import { approvalGaps, describeGap, Problem, submissionGaps, type Gap } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import { assignInductions } from "../programs/assigning"
import { readChecklist } from "./checklist"
import { readDocuments } from "./document-queries"
import { record } from "./history"
import type { HeldAgent } from "./queries"
import { settle, standingAfter } from "./standing"

function refuseGaps(gaps: Gap[]): void {
  if (gaps.length) throw new Problem("wrong_state", gaps.map(describeGap).join(" "))
}

export async function submit(act: Act, agent: HeldAgent): Promise<void> {
  const [documents, checklist] = await Promise.all([
    readDocuments(act, agent.id),
    readChecklist(act),
  ])
  // A renewal joins the queue when it is added, so submitting it has nothing left to do.
  if (
    agent.status === "active" &&
    documents.some((one) => one.review === "pending" && !one.replacedAt)
  )
    return
  const standing = standingAfter(agent, "submit")
  refuseGaps(submissionGaps(documents, checklist))
  await Promise.all([settle(act, agent, standing), record(act, [agent.id], "agent.submitted")])
  act.announce({ type: "agent.documents_submitted", agentId: agent.id })
}

export async function approve(act: Act, agent: HeldAgent): Promise<void> {
  const standing = standingAfter(agent, "approve")
  const [documents, checklist] = await Promise.all([
    readDocuments(act, agent.id),
    readChecklist(act),
  ])
  refuseGaps(approvalGaps(agent.status, documents, checklist, act.today))
  await Promise.all([
    act.run(
      sql`update agent_documents set review = 'accepted' where agent_id = ${agent.id} and review = 'pending' and replaced_at is null`,
    ),
    settle(act, agent, standing),
    record(act, [agent.id], "agent.approved"),
  ])
  await notifyAll(
    act,
    [agent.id],
    wording.approved(act.agency.name, await assignInductions(act, agent.id)),
  )
}

export async function reject(act: Act, agent: HeldAgent, reason: string): Promise<void> {
  await settle(act, agent, standingAfter(agent, "reject"), reason)
  await record(act, [agent.id], "agent.rejected", { note: reason })
  await notifyAll(act, [agent.id], wording.rejected(act.agency.name, reason))
}

export async function deactivate(act: Act, agent: HeldAgent): Promise<void> {
  await settle(act, agent, standingAfter(agent, "deactivate"))
  await record(act, [agent.id], "agent.deactivated")
  // An invitation still in the outbox will now never be mailed.
  await act.run(
    sql`update agents set invite_state = 'none' where id = ${agent.id} and invite_state = 'queued'`,
  )
  act.afterCommit(({ live }) => live.recheck(agent.id))
}

export async function reactivate(act: Act, agent: HeldAgent): Promise<void> {
  await settle(act, agent, standingAfter(agent, "reactivate"))
  await record(act, [agent.id], "agent.reactivated")
}
