import { randomUUID } from "node:crypto"
import {
  api,
  hasEnded,
  MeetingFields,
  Problem,
  startFault,
  type Meeting,
  type MeetingChange,
  type SavedMeeting,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { edited } from "../../platform/database/fragments"
import { lockRecord, deleteRecord } from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { notifyAll } from "../../shared/notices/outbox"
import { wording } from "../../shared/notices/wording"
import { changeInvitees, setInvitees } from "./actions"
import { listMeetings, readMeeting } from "./queries"

function checkStart(ctx: RequestContext, startAt: string): void {
  const fault = startFault(startAt, ctx.now)
  if (fault) throw Problem.onField("startAt", fault)
}

/** Tells each agent what the change means for them: invited, moved, or no longer expected. */
async function tellInvitees(ctx: RequestContext, before?: Meeting, after?: Meeting): Promise<void> {
  const expected = (meeting?: Meeting): Set<string> =>
    new Set(
      meeting?.status === "scheduled" && !hasEnded(meeting, ctx.now) ? meeting.inviteeAgentIds : [],
    )
  const [were, are] = [expected(before), expected(after)]
  const tell = (news: "new" | "changed" | "cancelled", ids: string[], meeting?: Meeting) =>
    meeting && notifyAll(ctx, ids, wording.meeting(news, meeting, ctx.agency.timeZone))

  await tell(
    "new",
    [...are].filter((id) => !were.has(id)),
    after,
  )
  await tell(
    "cancelled",
    [...were].filter((id) => !are.has(id)),
    before,
  )
  if (MeetingFields.keyof().options.some((field) => before?.[field] !== after?.[field]))
    await tell(
      "changed",
      [...are].filter((id) => were.has(id)),
      after,
    )
  ctx.publish({ type: "meeting.changed", meetingId: (after ?? before)!.id })
}

async function holdMeeting(ctx: RequestContext, id: string, version?: number): Promise<Meeting> {
  await lockRecord(ctx, "meetings", id, version)
  return readMeeting(ctx, id)
}

async function changeMeeting(
  ctx: RequestContext,
  id: string,
  change: MeetingChange,
): Promise<SavedMeeting> {
  const { title, purpose, startAt, durationMin, joinUrl } = change
  const before = await holdMeeting(ctx, id, change.version)
  if (before.status === "cancelled")
    throw new Problem("wrong_state", "This meeting was cancelled. Schedule a new one.")
  if (startAt && Date.parse(startAt) !== Date.parse(before.startAt)) checkStart(ctx, startAt)
  await ctx.run(sql`
    update meetings set ${edited({ title, purpose, start_at: startAt, duration_min: durationMin, join_url: joinUrl })}
    where id = ${id}`)

  const leftOut = await changeInvitees(ctx, id, before.inviteeAgentIds, change)
  const after = await readMeeting(ctx, id)
  await tellInvitees(ctx, before, after)
  return { ...after, ...leftOut }
}

export function serveMeetings(router: Router): void {
  router.serve(api.meetings.list, (ctx, { query }) => listMeetings(ctx, query))

  router.serve(api.meetings.get, (ctx, { params }) => readMeeting(ctx, params.id))

  router.serve(api.meetings.create, async (ctx, { body }) => {
    const { id = randomUUID(), title, purpose, startAt, durationMin, joinUrl } = body
    checkStart(ctx, startAt)
    await ctx.run(sql`
      insert into meetings (id, title, purpose, start_at, duration_min, join_url)
      values (${id}, ${title}, ${purpose}, ${startAt}, ${durationMin}, ${joinUrl})`)
    const leftOut = await setInvitees(ctx, id, body)
    const meeting = await readMeeting(ctx, id)
    await tellInvitees(ctx, undefined, meeting)
    return { ...meeting, ...leftOut }
  })

  router.serve(api.meetings.update, (ctx, { params, body }) => changeMeeting(ctx, params.id, body))

  router.serve(api.meetings.cancel, async (ctx, { params: { id }, body }) => {
    const meeting = await holdMeeting(ctx, id, body.version)
    if (meeting.status === "cancelled")
      throw new Problem("wrong_state", "This meeting is already cancelled.")
    if (hasEnded(meeting, ctx.now)) throw new Problem("wrong_state", "This meeting is over.")
    await ctx.run(sql`update meetings set ${edited({ status: "cancelled" })} where id = ${id}`)
    await tellInvitees(ctx, meeting)
    return readMeeting(ctx, id)
  })

  router.serve(api.meetings.remove, async (ctx, { params: { id }, query }) => {
    await tellInvitees(ctx, await holdMeeting(ctx, id, query.version))
    await deleteRecord(ctx, "meetings", id)
  })
}
