// Documents and typed answers are reviewed in the same way.
import {
  canWithdraw,
  hasDocument,
  isAcceptedOrImported,
  lastAccepted,
  maskQuoted,
  Problem,
  type AgentAnswer,
  type DocumentReview,
} from "@field-agency/core"

import { db } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { readSubmissions } from "../../../shared/submissions"
import type { LockedAgent } from "../queries"
import { AWAITS_REVIEW, refuseInactive, requireTransition, saveStatus } from "./status"
import { requireCurrent } from "./versions"

const UPDATE = db.updateTable("agent_documents")

const verdictBy = ({ actor, now }: RequestContext) => ({ reviewedBy: actor, reviewedAt: now })

/** A manager's words go into a notice and history, so they may not quote a private answer. */
export const withoutPrivateValues = (text: string, revealed: AgentAnswer[]): string =>
  maskQuoted(
    text,
    revealed.filter((answer) => answer.private).map(({ value }) => value),
  )

export async function withoutPrivateValuesOf(
  ctx: RequestContext,
  agentId: string,
  text: string,
): Promise<string> {
  const { answers } = await readSubmissions(ctx, agentId, { reveal: true })
  return withoutPrivateValues(text, answers)
}

export async function review(
  ctx: RequestContext,
  agent: LockedAgent,
  id: string,
  { decision, reason }: DocumentReview,
): Promise<void> {
  const { versions, answers } = await readSubmissions(ctx, agent.id, { reveal: true })
  const version = await requireCurrent(ctx, versions, id)
  refuseInactive(agent)
  const { kind, type, label } = version
  if (version.review === decision) {
    if (decision === "accepted") return
    throw new Problem("wrong_state", `${label} was already sent back.`)
  }

  const note = decision === "sent_back" ? withoutPrivateValues(reason!, answers) : null
  const verdict = { review: decision, reason: note, ...verdictBy(ctx) }
  await ctx.run(UPDATE.set(verdict).where("id", "=", id))
  // Otherwise, doubting today's bank account would put an old one back in force.
  if (note && type !== "file" && isAcceptedOrImported(version)) {
    const ofKind = UPDATE.where((eb) => eb.and({ agentId: agent.id, kind, type }))
    await ctx.run(ofKind.set({ retired: true }).where("replacedAt", "is not", null))
  }
  await saveStatus(ctx, agent, note ? requireTransition(agent, "sendBack") : agent)
  await addHistory(ctx, [agent.id], `document.${decision}`, { subject: label, note })
  if (note) await notifyAll(ctx, [agent.id], wording.sentBack({ id, label }, note))
}

export async function acceptPending(ctx: RequestContext, agentId: string): Promise<void> {
  const pending = UPDATE.where("agentId", "=", agentId).where(AWAITS_REVIEW)
  await ctx.run(pending.set({ review: "accepted", ...verdictBy(ctx) }))
}

export async function acceptRenewals(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  const renewals = (await readSubmissions(ctx, agent.id)).versions.filter(
    ({ review, replacedAt }) => review === "pending" && !replacedAt,
  )
  if (agent.status !== "active" || renewals.length === 0)
    throw new Problem("wrong_state", `${agent.name} has no renewal waiting.`)
  await acceptPending(ctx, agent.id)
  await saveStatus(ctx, agent)
  for (const { label } of renewals)
    await addHistory(ctx, [agent.id], "document.accepted", { subject: label })
}

/** The row stays, as an earlier version. The last one that was accepted, if any, is current again. */
export async function withdraw(ctx: RequestContext, agent: LockedAgent, id: string): Promise<void> {
  const { versions, checklist } = await readSubmissions(ctx, agent.id)
  const version = await requireCurrent(ctx, versions, id)
  refuseInactive(agent)
  const { label } = version
  if (!canWithdraw(version, versions, checklist)) {
    const why = isAcceptedOrImported(version) ? "in force" : "required"
    throw new Problem("wrong_state", `${label} is ${why}, so it can only be replaced.`)
  }

  await ctx.run(UPDATE.set({ replacedAt: ctx.now, withdrawnAt: ctx.now }).where("id", "=", id))
  const earlier = lastAccepted(versions, version)
  if (earlier) await ctx.run(UPDATE.set({ replacedAt: null }).where("id", "=", earlier.id))
  // A submission with no document could never be approved.
  const emptied = !earlier && !hasDocument(versions.filter((one) => one !== version))
  await saveStatus(ctx, agent, emptied ? requireTransition(agent, "sendBack") : agent)
  await addHistory(ctx, [agent.id], "document.withdrawn", { subject: label })
}
