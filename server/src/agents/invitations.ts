import { PERIODS, type InvitationLink } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { agentLinkPath } from "../notices/addressing"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import { mintSecret } from "../system/secrets"
import { afterDays } from "../system/time"
import { record } from "./history"
import type { HeldAgent } from "./queries"
import { refuseInactive } from "./standing"

/** The mail and history of an invitation, for agents whose state already says `queued`. */
export async function queueInvitations(act: Act, agentIds: string[]): Promise<void> {
  await Promise.all([
    notifyAll(act, agentIds, wording.invitation(act.agency.name)),
    record(act, agentIds, "invitation.sent"),
  ])
}

export async function invite(act: Act, agentIds: string[]): Promise<void> {
  await act.run(
    sql`update agents set invite_state = 'queued', invite_at = ${act.now}, mail_failure = null where id = any(${agentIds}::uuid[])`,
  )
  await withdrawUnsent(act, agentIds)
  await queueInvitations(act, agentIds)
  act.announce({ type: "agent.changed", agentId: agentIds.length === 1 ? agentIds[0] : undefined })
}

async function withdrawUnsent(act: Act, agentIds: string[]): Promise<void> {
  await act.run(
    sql`delete from notices where agent_id = any(${agentIds}::uuid[]) and kind = 'invitation' and due_at is not null`,
  )
}

/** A link for the manager to pass on. Earlier links stay valid. */
export async function makeLink(
  act: Act,
  agent: HeldAgent,
  send: boolean,
  origin: string,
): Promise<InvitationLink> {
  refuseInactive(agent)
  const { secret: code, hash } = mintSecret()
  const expiresAt = afterDays(act.now, PERIODS.invitationDays)
  await act.run(sql`select add_agent_link(${agent.id}, ${hash}, ${expiresAt})`)

  // Taking a link says less than a mail that is on its way, still works or was opened.
  const saysMore = sql`invite_state in ('queued', 'opened') or invite_state = 'sent' and invite_expires_at > ${act.now}`
  await act.run(sql`
    update agents set invite_expires_at = ${expiresAt},
      invite_state = case when ${saysMore} then invite_state else 'link_only' end,
      invite_at = case when ${saysMore} then invite_at else ${act.now} end
    where id = ${agent.id}`)
  if (send) await invite(act, [agent.id])
  else await record(act, [agent.id], "invitation.shared")
  act.announce({ type: "agent.changed", agentId: agent.id })
  return { url: origin + agentLinkPath(code), code, expiresAt: expiresAt.toISOString() }
}

/** Ends all of an agent's links and tokens, and any invitation not yet mailed. */
export async function endAccess(
  act: Act,
  agentId: string,
  state: "revoked" | "none",
): Promise<void> {
  await act.run(sql`select end_agent_access(${agentId})`)
  await withdrawUnsent(act, [agentId])
  await act.run(sql`
    update agents set invite_state = ${state}, invite_at = ${act.now}, invite_expires_at = null, opened_at = null
    where id = ${agentId}`)
  act.afterCommit(({ live }) => live.recheck(agentId))
  act.announce({ type: "agent.changed", agentId })
}

export async function markOpened(act: Act, agent: HeldAgent): Promise<void> {
  if (agent.inviteState === "opened") return
  await act.run(sql`
    update agents set invite_state = 'opened', invite_at = ${act.now}, opened_at = coalesce(opened_at, ${act.now}),
      stage_since = case when opened_at is null and status = 'invited' then ${act.now} else stage_since end
    where id = ${agent.id}`)
  await record(act, [agent.id], "invitation.opened")
  act.announce({ type: "agent.changed", agentId: agent.id })
}
