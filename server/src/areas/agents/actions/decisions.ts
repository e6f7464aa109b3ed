import { approvalGaps, describeGap, Problem, submissionGaps, type Gap } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { notifyAll } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { assignInductions } from "../../programs/actions/assigning"
import { readChecklist } from "../routes/checklist"
import { readDocuments } from "../queries/documents"
import { addHistory } from "../../../shared/history"
import type { LockedAgent } from "../queries/agents"
import { settle, standingAfter } from "./status"

function refuseGaps(gaps: Gap[]): void {
  if (gaps.length) throw new Problem("wrong_state", gaps.map(describeGap).join(" "))
}

export async function submit(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const [documents, checklist] = await Promise.all([
    readDocuments(ctx, agent.id),
    readChecklist(ctx),
  ])
  // A renewal joins the queue when it is added, so submitting it has nothing left to do.
  if (
    agent.status === "active" &&
    documents.some((one) => one.review === "pending" && !one.replacedAt)
  )
    return
  const standing = standingAfter(agent, "submit")
  refuseGaps(submissionGaps(documents, checklist))
  await Promise.all([settle(ctx, agent, standing), addHistory(ctx, [agent.id], "agent.submitted")])
  ctx.publish({ type: "agent.documents_submitted", agentId: agent.id })
}

export async function approve(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const standing = standingAfter(agent, "approve")
  const [documents, checklist] = await Promise.all([
    readDocuments(ctx, agent.id),
    readChecklist(ctx),
  ])
  refuseGaps(approvalGaps(agent.status, documents, checklist, ctx.today))
  await Promise.all([
    ctx.run(
      sql`update agent_documents set review = 'accepted' where agent_id = ${agent.id} and review = 'pending' and replaced_at is null`,
    ),
    settle(ctx, agent, standing),
    addHistory(ctx, [agent.id], "agent.approved"),
  ])
  await notifyAll(
    ctx,
    [agent.id],
    wording.approved(ctx.agency.name, await assignInductions(ctx, agent.id)),
  )
}

export async function reject(
  ctx: RequestContext,
  agent: LockedAgent,
  reason: string,
): Promise<void> {
  await settle(ctx, agent, standingAfter(agent, "reject"), reason)
  await addHistory(ctx, [agent.id], "agent.rejected", { note: reason })
  await notifyAll(ctx, [agent.id], wording.rejected(ctx.agency.name, reason))
}

export async function deactivate(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  await settle(ctx, agent, standingAfter(agent, "deactivate"))
  await addHistory(ctx, [agent.id], "agent.deactivated")
  // An invitation still in the outbox will now never be mailed.
  await ctx.run(
    sql`update agents set invite_state = 'none' where id = ${agent.id} and invite_state = 'queued'`,
  )
  ctx.afterCommit(({ live }) => live.recheck(agent.id))
}

export async function reactivate(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  await settle(ctx, agent, standingAfter(agent, "reactivate"))
  await addHistory(ctx, [agent.id], "agent.reactivated")
}
