import {
  applyItemChanges,
  Problem,
  type Audience,
  type MeetingChange,
  type SavedMeeting,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { assignable, resolveAudience } from "../agents/filters"
import { existingIds, refuseForeign } from "../database/records"

type LeftOut = Pick<SavedMeeting, "leftOut" | "leftOutAgents">

/** Groups are expanded now. Someone who is already invited may stay, whatever became of them. */
export async function setInvitees(
  act: Act,
  id: string,
  audience: Audience,
  invited = new Set<string>(),
): Promise<LeftOut> {
  const picked = await resolveAudience(act, audience)
  const staying = picked.map((agent) => agent.id).filter((agentId) => invited.has(agentId))
  const { takers, ...leftOut } = assignable(picked.filter((agent) => !invited.has(agent.id)))
  if (staying.length + takers.length === 0)
    throw Problem.onField("agentIds", "Choose at least one agent who is not rejected or inactive.")
  await act.run(sql`
    delete from meeting_invitees where meeting_id = ${id} and agent_id <> all (${staying}::uuid[])`)
  await act.run(sql`
    insert into meeting_invitees (meeting_id, agent_id) select ${id}, unnest(${takers.map((agent) => agent.id)}::uuid[])`)
  act.added(takers.length, "meeting_invitees", "notices")
  return leftOut
}

/** Applies an edit's whole list, then its changes by item, then the agents that it adds. */
export async function changeInvitees(
  act: Act,
  id: string,
  invited: string[],
  change: MeetingChange,
): Promise<LeftOut> {
  const { groupIds, matching, add, itemChanges = [] } = change
  const agentIds = change.agentIds ?? change.inviteeAgentIds
  const whole = (agentIds || groupIds || matching) && { ...change, agentIds }
  if (!whole && !add && itemChanges.length === 0) return { leftOut: 0, leftOutAgents: [] }

  const idsOf = async (audience: Audience): Promise<string[]> =>
    (await resolveAudience(act, audience)).map((agent) => agent.id)
  const listed = whole ? await idsOf(whole) : invited
  const added = add ? await idsOf(add) : []
  await refuseForeign(
    act,
    "agents",
    itemChanges.map((item) => item.id),
  )
  const wanted = await existingIds(act, "agents", applyItemChanges(listed, itemChanges))
  return setInvitees(act, id, { agentIds: [...wanted, ...added] }, new Set(invited))
}
