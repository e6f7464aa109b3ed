import {
  nextStanding,
  Problem,
  type AgentAction,
  type AgentStatus,
  type Standing,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import type { HeldAgent } from "./queries"

const STATE_IN_WORDS: Record<AgentStatus, string> = {
  invited: "has no submission waiting",
  documents_submitted: "is already waiting for review",
  active: "is already active",
  rejected: "was rejected",
  inactive: "is inactive",
}

export function refuseInactive({ status, name }: HeldAgent): void {
  if (status === "inactive")
    throw new Problem("wrong_state", `${name} is inactive. Reactivate them first.`)
}

export function standingAfter(agent: HeldAgent, action: AgentAction): Standing {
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
  act: Act,
  agent: HeldAgent,
  { status, previousStatus }: Standing = agent,
  rejectReason?: string,
): Promise<void> {
  const underlying = previousStatus ?? status
  const approved = underlying === "active"
  await act.run(sql`
    update agents a set status = ${status}, previous_status = ${previousStatus}, version = version + 1,
      reject_reason = case when ${underlying === "rejected"} then coalesce(${rejectReason}, reject_reason) end,
      approved_at = case when ${approved} then coalesce(approved_at, ${act.now}) end,
      approved_by = case when ${approved} then coalesce(approved_by, ${act.actor.id}) end,
      stage_since = case when status = ${status} then stage_since else ${act.now} end,
      queued_at = case
        when ${status === "documents_submitted"} or ${status === "active"} and exists (
          select from agent_documents where agent_id = a.id and review = 'pending' and replaced_at is null)
        then coalesce(queued_at, ${act.now}) end
    where id = ${agent.id}`)
  act.announce({ type: "agent.changed", agentId: agent.id })
}
