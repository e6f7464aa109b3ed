import {
  approvalGaps,
  describeGap,
  Problem,
  submissionGaps,
  type Gap,
  type Leaving,
} from "@field-agency/core"

import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { readSubmissions } from "../../../shared/submissions"
import { assignInductions } from "../../programs/actions/assigning"
import type { LockedAgent } from "../queries"
import { acceptPending, withoutPrivateValuesOf } from "./review"
import { requireTransition, saveStatus, updateAgents } from "./status"

function refuseGaps(gaps: Gap[]): void {
  if (gaps.length) throw new Problem("wrong_state", gaps.map(describeGap).join(" "))
}

export async function submit(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const { versions, checklist } = await readSubmissions(ctx, agent.id)
  // A renewal joins the queue when it is added, so submitting it has nothing left to do.
  if (
    agent.status === "active" &&
    versions.some((one) => one.review === "pending" && !one.replacedAt)
  )
    return
  const next = requireTransition(agent, "submit")
  refuseGaps(submissionGaps(versions, checklist))
  await saveStatus(ctx, agent, next)
  await addHistory(ctx, [agent.id], "agent.submitted")
  ctx.publish({ type: "agent.documents_submitted", agentId: agent.id })
}

export async function approve(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const next = requireTransition(agent, "approve")
  const { versions, checklist } = await readSubmissions(ctx, agent.id)
  refuseGaps(approvalGaps(agent.status, versions, checklist, ctx.today))
  await acceptPending(ctx, agent.id)
  await saveStatus(ctx, agent, next)
  await addHistory(ctx, [agent.id], "agent.approved")
  const inductions = await assignInductions(ctx, agent.id)
  await notifyAll(ctx, [agent.id], wording.approved(ctx.agency.name, inductions))
}

export async function reject(
  ctx: RequestContext,
  agent: LockedAgent,
  typed: string,
): Promise<void> {
  const reason = await withoutPrivateValuesOf(ctx, agent.id, typed)
  await saveStatus(ctx, agent, requireTransition(agent, "reject"), reason)
  await addHistory(ctx, [agent.id], "agent.rejected", { note: reason })
  await notifyAll(ctx, [agent.id], wording.rejected(ctx.agency.name, reason))
}

export async function deactivate(
  ctx: RequestContext,
  agent: LockedAgent,
  { reason: typed, lastDay }: Leaving = {},
): Promise<void> {
  const reason = typed ? await withoutPrivateValuesOf(ctx, agent.id, typed) : null
  await saveStatus(ctx, agent, requireTransition(agent, "deactivate"))
  await updateAgents(ctx, [agent.id], {
    leavingReason: reason,
    lastDay,
    // An invitation still in the outbox will now never be mailed.
    inviteState: agent.inviteState === "queued" ? "none" : undefined,
  })
  await addHistory(ctx, [agent.id], "agent.deactivated", {
    subject: lastDay ?? undefined,
    note: reason,
  })
  ctx.afterCommit(({ live }) => live.recheck(agent.id))
}

export async function reactivate(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  await saveStatus(ctx, agent, requireTransition(agent, "reactivate"))
  await addHistory(ctx, [agent.id], "agent.reactivated")
}
