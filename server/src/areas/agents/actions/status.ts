import {
  nextStanding,
  Problem,
  type AgentAction,
  type AgentStatus,
  type Standing,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import type { LockedAgent } from "../queries/agents"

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

export function standingAfter(agent: LockedAgent, action: AgentAction): Standing {
  const next = nextStanding(agent, action)
  if (next) return next
  const state = action === "reactivate" ? "is not inactive" : STATE_IN_WORDS[agent.status]
  throw new Problem("wrong_state", `${agent.name} ${state}.`)
}

/**
 * Ends every change to an agent's status or documents: stores the standing and all that follows from
 * it, raises the version and tells listeners.
 */
export async function settle(
  ctx: RequestContext,
  agent: LockedAgent,
  { status, previousStatus }: Standing = agent,
  rejectReason?: string,
): Promise<void> {
  const underlying = previousStatus ?? status
  const approved = underlying === "active"
  await ctx.run(sql`
    update agents a set status = ${status}, previous_status = ${previousStatus}, version = version + 1,
      reject_reason = case when ${underlying === "rejected"} then coalesce(${rejectReason}, reject_reason) end,
      approved_at = case when ${approved} then coalesce(approved_at, ${ctx.now}) end,
      approved_by = case when ${approved} then coalesce(approved_by, ${ctx.actor.id}) end,
      stage_since = case when status = ${status} then stage_since else ${ctx.now} end,
      queued_at = case
        when ${status === "documents_submitted"} or ${status === "active"} and exists (
          select from agent_documents where agent_id = a.id and review = 'pending' and replaced_at is null)
        then coalesce(queued_at, ${ctx.now}) end
    where id = ${agent.id}`)
  ctx.publish({ type: "agent.changed", agentId: agent.id })
}
