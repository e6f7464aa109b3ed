import { randomUUID } from "node:crypto"
import {
  applyItemChanges,
  hasEnded,
  MeetingFields,
  Problem,
  startFault,
  type Audience,
  type Meeting,
  type MeetingChange,
  type NewMeeting,
  type SavedMeeting,
} from "@field-agency/core"
import { sql } from "kysely"

import { allIds, db } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { deleteRecord, existingIds, lockRecord, refuseForeign, updateRecord } from "#records"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { readMeeting } from "./queries"

type LeftOut = Pick<SavedMeeting, "leftOut" | "leftOutAgents">

/** Groups are expanded now. Someone who is already invited may stay, whatever became of them. */
async function setInvitees(
  ctx: RequestContext,
  id: string,
  audience: Audience,
  invited = new Set<string>(),
): Promise<LeftOut> {
  const picked = await resolveAudience(ctx, audience)
  const staying = picked.map((agent) => agent.id).filter((agentId) => invited.has(agentId))
  const { assignees, ...leftOut } = assignable(picked.filter((agent) => !invited.has(agent.id)))
  if (staying.length + assignees.length === 0)
    throw Problem.onField("agentIds", "Choose at least one agent who is not rejected or inactive.")
  const invitees = db.deleteFrom("meeting_invitees").where("meetingId", "=", id)
  await ctx.run(invitees.where("agentId", "<>", allIds(staying)))
  const added = sql`select ${id}, unnest(${assignees.map((agent) => agent.id)}::uuid[])`
  const insert = db.insertInto("meeting_invitees").columns(["meetingId", "agentId"])
  await ctx.run(insert.expression(added))
  ctx.analyzeAfterCommit(assignees.length, "meeting_invitees", "notices")
  return leftOut
}

/** Applies an edit's whole list, then its changes by item, then the agents that it adds. */
async function changeInvitees(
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
  const changedIds = itemChanges.map((item) => item.id)
  await refuseForeign(ctx, "agents", changedIds)
  const wanted = await existingIds(ctx, "agents", applyItemChanges(listed, itemChanges))
  return setInvitees(ctx, id, { agentIds: [...wanted, ...added] }, new Set(invited))
}

function checkStart(ctx: RequestContext, startAt: string): void {
  const fault = startFault(startAt, ctx.now)
  if (fault) throw Problem.onField("startAt", fault)
}

/** Tells each agent what the change means for them: invited, moved, or no longer expected. */
async function notifyInvitees(
  ctx: RequestContext,
  before?: Meeting,
  after?: Meeting,
): Promise<void> {
  const expected = (meeting?: Meeting): Set<string> =>
    new Set(meeting?.status === "scheduled" ? meeting.inviteeAgentIds : [])
  const were = expected(before && !hasEnded(before, ctx.now) ? before : undefined)
  // A meeting that this edit ends was shortened, not cancelled.
  const are = expected(after && (were.size > 0 || !hasEnded(after, ctx.now)) ? after : undefined)
  const added = [...are].filter((id) => !were.has(id))
  const removed = [...were].filter((id) => !are.has(id))
  const staying = [...are].filter((id) => were.has(id))
  const notify = (change: "new" | "changed" | "cancelled", ids: string[], meeting?: Meeting) =>
    meeting && notifyAll(ctx, ids, wording.meeting(change, meeting, ctx.agency.timeZone))

  await notify("new", added, after)
  await notify("cancelled", removed, before)
  if (MeetingFields.keyof().options.some((field) => before?.[field] !== after?.[field]))
    await notify("changed", staying, after)
  ctx.publish({ type: "meeting.changed", meetingId: (after ?? before)!.id })
}

async function lockMeeting(ctx: RequestContext, id: string, version?: number): Promise<Meeting> {
  await lockRecord(ctx, "meetings", id, version)
  return readMeeting(ctx, id)
}

export async function createMeeting(ctx: RequestContext, given: NewMeeting): Promise<SavedMeeting> {
  const { id = randomUUID(), title, purpose, startAt, durationMin, joinUrl } = given
  checkStart(ctx, startAt)
  const row = { id, title, purpose, startAt, durationMin, joinUrl }
  await ctx.run(db.insertInto("meetings").values(row))
  const leftOut = await setInvitees(ctx, id, given)
  const meeting = await readMeeting(ctx, id)
  await notifyInvitees(ctx, undefined, meeting)
  return { ...meeting, ...leftOut }
}

export async function editMeeting(
  ctx: RequestContext,
  id: string,
  change: MeetingChange,
): Promise<SavedMeeting> {
  const { title, purpose, startAt, durationMin, joinUrl } = change
  const before = await lockMeeting(ctx, id, change.version)
  if (before.status === "cancelled")
    throw new Problem("wrong_state", "This meeting was cancelled. Schedule a new one.")
  if (startAt && Date.parse(startAt) !== Date.parse(before.startAt)) checkStart(ctx, startAt)
  await updateRecord(ctx, "meetings", id, { title, purpose, startAt, durationMin, joinUrl })
  const leftOut = await changeInvitees(ctx, id, before.inviteeAgentIds, change)
  const after = await readMeeting(ctx, id)
  await notifyInvitees(ctx, before, after)
  return { ...after, ...leftOut }
}

export async function cancelMeeting(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<Meeting> {
  const meeting = await lockMeeting(ctx, id, version)
  if (meeting.status === "cancelled")
    throw new Problem("wrong_state", "This meeting is already cancelled.")
  if (hasEnded(meeting, ctx.now)) throw new Problem("wrong_state", "This meeting is over.")
  await updateRecord(ctx, "meetings", id, { status: "cancelled" })
  await notifyInvitees(ctx, meeting)
  return readMeeting(ctx, id)
}

export async function deleteMeeting(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await notifyInvitees(ctx, await lockMeeting(ctx, id, version))
  await deleteRecord(ctx, "meetings", id)
}
