import { PERIODS, type InvitationLink } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { agentLinkPath } from "../../../shared/notices/addressing"
import { notifyAll } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { mintSecret } from "../../../platform/system/secrets"
import { afterDays } from "../../../platform/system/time"
import { addHistory } from "../../../shared/history"
import type { LockedAgent } from "../queries/agents"
import { refuseInactive } from "./status"

/** The mail and history of an invitation, for agents whose state already says `queued`. */
export async function queueInvitations(ctx: RequestContext, agentIds: string[]): Promise<void> {
  await Promise.all([
    notifyAll(ctx, agentIds, wording.invitation(ctx.agency.name)),
    addHistory(ctx, agentIds, "invitation.sent"),
  ])
}

export async function invite(ctx: RequestContext, agentIds: string[]): Promise<void> {
  await ctx.run(
    sql`update agents set invite_state = 'queued', invite_at = ${ctx.now}, mail_failure = null where id = any(${agentIds}::uuid[])`,
  )
  await withdrawUnsent(ctx, agentIds)
  await queueInvitations(ctx, agentIds)
  ctx.publish({ type: "agent.changed", agentId: agentIds.length === 1 ? agentIds[0] : undefined })
}

async function withdrawUnsent(ctx: RequestContext, agentIds: string[]): Promise<void> {
  await ctx.run(
    sql`delete from notices where agent_id = any(${agentIds}::uuid[]) and kind = 'invitation' and due_at is not null`,
  )
}

/** A link for the manager to pass on. Earlier links stay valid. */
export async function makeLink(
  ctx: RequestContext,
  agent: LockedAgent,
  send: boolean,
  origin: string,
): Promise<InvitationLink> {
  refuseInactive(agent)
  const { secret: code, hash } = mintSecret()
  const expiresAt = afterDays(ctx.now, PERIODS.invitationDays)
  await ctx.run(sql`select add_agent_link(${agent.id}, ${hash}, ${expiresAt})`)

  // Taking a link says less than a mail that is on its way, still works or was opened.
  const saysMore = sql`invite_state in ('queued', 'opened') or invite_state = 'sent' and invite_expires_at > ${ctx.now}`
  await ctx.run(sql`
    update agents set invite_expires_at = ${expiresAt},
      invite_state = case when ${saysMore} then invite_state else 'link_only' end,
      invite_at = case when ${saysMore} then invite_at else ${ctx.now} end
    where id = ${agent.id}`)
  if (send) await invite(ctx, [agent.id])
  else await addHistory(ctx, [agent.id], "invitation.shared")
  ctx.publish({ type: "agent.changed", agentId: agent.id })
  return { url: origin + agentLinkPath(code), code, expiresAt: expiresAt.toISOString() }
}

/** Ends all of an agent's links and tokens, and any invitation not yet mailed. */
export async function endAccess(
  ctx: RequestContext,
  agentId: string,
  state: "revoked" | "none",
): Promise<void> {
  await ctx.run(sql`select end_agent_access(${agentId})`)
  await withdrawUnsent(ctx, [agentId])
  await ctx.run(sql`
    update agents set invite_state = ${state}, invite_at = ${ctx.now}, invite_expires_at = null, opened_at = null
    where id = ${agentId}`)
  ctx.afterCommit(({ live }) => live.recheck(agentId))
  ctx.publish({ type: "agent.changed", agentId })
}

export async function markOpened(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  if (agent.inviteState === "opened") return
  await ctx.run(sql`
    update agents set invite_state = 'opened', invite_at = ${ctx.now}, opened_at = coalesce(opened_at, ${ctx.now}),
      stage_since = case when opened_at is null and status = 'invited' then ${ctx.now} else stage_since end
    where id = ${agent.id}`)
  await addHistory(ctx, [agent.id], "invitation.opened")
  ctx.publish({ type: "agent.changed", agentId: agent.id })
}
