import { PERIODS, type InvitationLink } from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db, expressionsOn, type Condition } from "#database"
import { notifyAgents, wording } from "#notices"
import { afterDays, createSecret, type RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { agentLinkPath } from "../../../shared/notices/landing"
import type { LockedAgent } from "../queries"
import { publishChanged, refuseInactive, updateAgents } from "./status"

const eb = expressionsOn<{ agents: "agents" }>()

/** What stays true whatever becomes of a new e-mail: a link was opened, or one was passed on and works. */
const hasLink = (now: Date): Condition =>
  eb("inviteState", "=", "opened").or(
    eb("inviteState", "=", "link_only").and("inviteExpiresAt", ">", now.toISOString()),
  )

/** Columns that put an invitation in a new state, unless `keep` is true of it. */
const newInviteState = (state: "queued" | "link_only", now: Date, keep: Condition) => ({
  inviteState: eb.case().when(keep).then(eb.ref("inviteState")).else(state).end(),
  inviteAt: eb.case().when(keep).then(eb.ref("inviteAt")).else(now).end(),
})

/** Queues an e-mail with a new link. Only those who have yet to submit are asked for documents. */
export async function mailLinks(ctx: RequestContext, agentIds: string[]): Promise<void> {
  const agents = await ctx.rows(
    db
      .updateTable("agents")
      .set({ ...newInviteState("queued", ctx.now, hasLink(ctx.now)), mailFailure: null })
      .where("id", "=", anyId(agentIds))
      .returning(["id", "status"]),
  )
  await cancelUnsent(ctx, agentIds)
  const [invitation, link] = [wording.invitation(ctx.agency.name), wording.newLink(ctx.agency.name)]
  await notifyAgents(
    ctx,
    agents.map(({ id, status }) => ({
      agentId: id,
      ...(status === "invited" ? invitation : link),
    })),
  )
  publishChanged(ctx, agentIds)
}

export async function invite(ctx: RequestContext, agentIds: string[]): Promise<void> {
  await mailLinks(ctx, agentIds)
  await addHistory(ctx, agentIds, "invitation.sent")
}

async function cancelUnsent(ctx: RequestContext, agentIds: string[]): Promise<void> {
  const unsent = db
    .deleteFrom("notices")
    .where("kind", "=", sql.lit("invitation"))
    .where("dueAt", "is not", null)
  await ctx.run(unsent.where("agentId", "=", anyId(agentIds)))
}

/** A link for the manager to pass on. Earlier links stay valid. */
export async function createLink(
  ctx: RequestContext,
  agent: LockedAgent,
  send: boolean,
  origin: string,
): Promise<InvitationLink> {
  refuseInactive(agent)
  const { secret: code, hash } = createSecret()
  const expiresAt = afterDays(ctx.now, PERIODS.invitationDays)
  await ctx.run(sql`select add_agent_link(${agent.id}, ${hash}, ${expiresAt})`)
  if (send) await invite(ctx, [agent.id])
  else await addHistory(ctx, [agent.id], "invitation.shared")

  // If an e-mail is queued, still valid or opened, the manager should go on seeing that state.
  const keep = eb("inviteState", "in", ["queued", "opened"]).or(
    eb("inviteState", "=", "sent").and("inviteExpiresAt", ">", ctx.now.toISOString()),
  )
  await updateAgents(ctx, [agent.id], {
    inviteExpiresAt: expiresAt,
    ...newInviteState("link_only", ctx.now, keep),
  })
  ctx.publish({ type: "agent.changed", agentId: agent.id })
  return { url: origin + agentLinkPath(code), code, expiresAt: expiresAt.toISOString() }
}

/** Ends all of these agents' links and tokens, and any invitation not yet mailed. */
export async function revokeAccess(
  ctx: RequestContext,
  agentIds: string[],
  state: "revoked" | "none",
): Promise<void> {
  if (agentIds.length === 0) return
  await ctx.run(sql`select end_agent_access(id) from unnest(${agentIds}::uuid[]) as id`)
  await cancelUnsent(ctx, agentIds)
  await updateAgents(ctx, agentIds, {
    inviteState: state,
    inviteAt: ctx.now,
    inviteExpiresAt: null,
    openedAt: null,
  })
  ctx.afterCommit(({ live }) => agentIds.forEach((id) => live.recheck(id)))
  publishChanged(ctx, agentIds)
}

export async function markOpened(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  // They have a link that works, so no round need give them one.
  const reached = db
    .updateTable("notices")
    .set({ toldAt: ctx.now, toldVia: "link" })
    .where((eb) => eb.and({ agentId: agent.id, kind: "invitation", toldAt: null }))
  await ctx.run(reached)
  if (agent.inviteState === "opened") return
  const firstTime = eb.and({ openedAt: null, status: "invited" })
  await updateAgents(ctx, [agent.id], {
    inviteState: "opened",
    inviteAt: ctx.now,
    openedAt: eb.fn.coalesce("openedAt", eb.val(ctx.now)),
    stageSince: eb.case().when(firstTime).then(ctx.now).else(eb.ref("stageSince")).end(),
  })
  await addHistory(ctx, [agent.id], "invitation.opened")
  ctx.publish({ type: "agent.changed", agentId: agent.id })
}
