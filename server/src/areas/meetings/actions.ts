import {
  applyItemChanges,
  Problem,
  type Audience,
  type MeetingChange,
  type SavedMeeting,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { existingIds, refuseForeign } from "../../platform/database/records"

type LeftOut = Pick<SavedMeeting, "leftOut" | "leftOutAgents">

/** Groups are expanded now. Someone who is already invited may stay, whatever became of them. */
export async function setInvitees(
  ctx: RequestContext,
  id: string,
  audience: Audience,
  invited = new Set<string>(),
): Promise<LeftOut> {
  const picked = await resolveAudience(ctx, audience)
  const staying = picked.map((agent) => agent.id).filter((agentId) => invited.has(agentId))
  const { takers, ...leftOut } = assignable(picked.filter((agent) => !invited.has(agent.id)))
  if (staying.length + takers.length === 0)
    throw Problem.onField("agentIds", "Choose at least one agent who is not rejected or inactive.")
  await ctx.run(sql`
    delete from meeting_invitees where meeting_id = ${id} and agent_id <> all (${staying}::uuid[])`)
  await ctx.run(sql`
    insert into meeting_invitees (meeting_id, agent_id) select ${id}, unnest(${takers.map((agent) => agent.id)}::uuid[])`)
  ctx.analyzeAfterCommit(takers.length, "meeting_invitees", "notices")
  return leftOut
}

/** Applies an edit's whole list, then its changes by item, then the agents that it adds. */
export async function changeInvitees(
  ctx: RequestContext,
  id: string,
  invited: string[],
  change: MeetingChange,
): Promise<LeftOut> {
  const { groupIds, matching, add, itemChanges = [] } = change
  const agentIds = change.agentIds ?? change.inviteeAgentIds
  const whole = (agentIds || groupIds || matching) && { ...change, agentIds }
  if (!whole && !add && itemChanges.length === 0) return { leftOut: 0, leftOutAgents: [] }

  const idsOf = async (audience: Audience): Promise<string[]> =>
    (await resolveAudience(ctx, audience)).map((agent) => agent.id)
  const listed = whole ? await idsOf(whole) : invited
  const added = add ? await idsOf(add) : []
  await refuseForeign(
    ctx,
    "agents",
    itemChanges.map((item) => item.id),
  )
  const wanted = await existingIds(ctx, "agents", applyItemChanges(listed, itemChanges))
  return setInvitees(ctx, id, { agentIds: [...wanted, ...added] }, new Set(invited))
}
