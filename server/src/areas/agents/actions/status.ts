import {
  nextAgentState,
  Problem,
  type AgentAction,
  type AgentState,
  type AgentStatus,
} from "@field-agency/core"
import { sql, type UpdateObject } from "kysely"

import { anyId, db, expressionsOn, type Condition, type Tables } from "#database"
import type { RequestContext } from "#platform"
import { updateRecord } from "#records"
import type { LockedAgent } from "../queries"

const STATE_IN_WORDS: Record<AgentStatus, string> = {
  invited: "has no submission waiting",
  documents_submitted: "is already waiting for review",
  active: "is already active",
  rejected: "was rejected",
  inactive: "is inactive",
}

export function refuseInactive({ status, name }: LockedAgent): void {
  if (status === "inactive")
    throw new Problem("wrong_state", `${name} is inactive. Reactivate them first.`)
}

export function requireTransition(agent: LockedAgent, action: AgentAction): AgentState {
  const next = nextAgentState(agent, action)
  if (next) return next
  const state = action === "reactivate" ? "is not inactive" : STATE_IN_WORDS[agent.status]
  throw new Problem("wrong_state", `${agent.name} ${state}.`)
}

/** For bookkeeping, such as an invitation's state, which must not make an open form stale. */
export async function updateAgents(
  ctx: RequestContext,
  ids: string[],
  columns: UpdateObject<Tables, "agents">,
): Promise<void> {
  await ctx.run(db.updateTable("agents").set(columns).where("id", "=", anyId(ids)))
}

/** The event names the agent only if there is just one. */
export function publishChanged(ctx: RequestContext, ids: string[]): void {
  ctx.publish({ type: "agent.changed", agentId: ids.length === 1 ? ids[0] : undefined })
}

const eb = expressionsOn<{ agents: "agents"; documents: "agent_documents" }>()

/** On `agent_documents`: a current version that nobody has reviewed. */
export const AWAITS_REVIEW: Condition = eb("review", "=", sql.lit("pending")).and(
  "replacedAt",
  "is",
  null,
)

export const HAS_RENEWAL = eb.exists(
  eb.selectFrom("agent_documents").whereRef("agentId", "=", "agents.id").where(AWAITS_REVIEW),
)

const QUEUED_SINCE = eb.fn.coalesce("queuedAt", "previousQueuedAt")

/**
 * Call it after every change to an agent's status or documents. It stores the status and the columns
 * that depend on it, raises the version and publishes the change.
 */
export async function saveStatus(
  ctx: RequestContext,
  agent: LockedAgent,
  { status, previousStatus }: AgentState = agent,
  rejectReason?: string,
): Promise<void> {
  // Only an inactive agent has a previous status. They keep its approval or reason for rejection.
  const underlying = previousStatus ?? status
  const approved = underlying === "active"
  // Time spent inactive restarts no wait, at their step or in the review queue.
  const moved = underlying !== (agent.previousStatus ?? agent.status)
  const now = eb.val(ctx.now.toISOString())
  const queued = status === "active" ? HAS_RENEWAL : eb.lit(status === "documents_submitted")
  await updateRecord(ctx, "agents", agent.id, {
    status,
    previousStatus,
    rejectReason: underlying === "rejected" ? rejectReason : null,
    approvedAt: approved ? eb.fn.coalesce("approvedAt", now) : null,
    approvedBy: approved ? eb.fn.coalesce("approvedBy", eb.val(ctx.actor.id)) : null,
    stageSince: moved ? now : undefined,
    queuedAt: eb.case().when(queued).then(eb.fn.coalesce(QUEUED_SINCE, now)).end(),
    ...(status === "inactive"
      ? { previousQueuedAt: QUEUED_SINCE }
      : { previousQueuedAt: null, leavingReason: null, lastDay: null }),
  })
  ctx.publish({ type: "agent.changed", agentId: agent.id })
}
