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
import sql from "sql-template-tag"

import type { Act } from "../act"
import { edited } from "../database/fragments"
import { hold, remove } from "../database/records"
import type { Router } from "../http/router"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import { changeInvitees, setInvitees } from "./invitees"
import { listMeetings, readMeeting } from "./queries"

function checkStart(act: Act, startAt: string): void {
  const fault = startFault(startAt, act.now)
  if (fault) throw Problem.onField("startAt", fault)
}

/** Tells each agent what the change means for them: invited, moved, or no longer expected. */
async function tellInvitees(act: Act, before?: Meeting, after?: Meeting): Promise<void> {
  const expected = (meeting?: Meeting): Set<string> =>
    new Set(
      meeting?.status === "scheduled" && !hasEnded(meeting, act.now) ? meeting.inviteeAgentIds : [],
    )
  const [were, are] = [expected(before), expected(after)]
  const tell = (news: "new" | "changed" | "cancelled", ids: string[], meeting?: Meeting) =>
    meeting && notifyAll(act, ids, wording.meeting(news, meeting, act.agency.timeZone))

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
  act.announce({ type: "meeting.changed", meetingId: (after ?? before)!.id })
}

async function holdMeeting(act: Act, id: string, version?: number): Promise<Meeting> {
  await hold(act, "meetings", id, version)
  return readMeeting(act, id)
}

async function changeMeeting(act: Act, id: string, change: MeetingChange): Promise<SavedMeeting> {
  const { title, purpose, startAt, durationMin, joinUrl } = change
  const before = await holdMeeting(act, id, change.version)
  if (before.status === "cancelled")
    throw new Problem("wrong_state", "This meeting was cancelled. Schedule a new one.")
  if (startAt && Date.parse(startAt) !== Date.parse(before.startAt)) checkStart(act, startAt)
  await act.run(sql`
    update meetings set ${edited({ title, purpose, start_at: startAt, duration_min: durationMin, join_url: joinUrl })}
    where id = ${id}`)

  const leftOut = await changeInvitees(act, id, before.inviteeAgentIds, change)
  const after = await readMeeting(act, id)
  await tellInvitees(act, before, after)
  return { ...after, ...leftOut }
}

export function serveMeetings(router: Router): void {
  router.serve(api.meetings.list, (act, { query }) => listMeetings(act, query))

  router.serve(api.meetings.get, (act, { params }) => readMeeting(act, params.id))

  router.serve(api.meetings.create, async (act, { body }) => {
    const { id = randomUUID(), title, purpose, startAt, durationMin, joinUrl } = body
    checkStart(act, startAt)
    await act.run(sql`
      insert into meetings (id, title, purpose, start_at, duration_min, join_url)
      values (${id}, ${title}, ${purpose}, ${startAt}, ${durationMin}, ${joinUrl})`)
    const leftOut = await setInvitees(act, id, body)
    const meeting = await readMeeting(act, id)
    await tellInvitees(act, undefined, meeting)
    return { ...meeting, ...leftOut }
  })

  router.serve(api.meetings.update, (act, { params, body }) => changeMeeting(act, params.id, body))

  router.serve(api.meetings.cancel, async (act, { params: { id }, body }) => {
    const meeting = await holdMeeting(act, id, body.version)
    if (meeting.status === "cancelled")
      throw new Problem("wrong_state", "This meeting is already cancelled.")
    if (hasEnded(meeting, act.now)) throw new Problem("wrong_state", "This meeting is over.")
    await act.run(sql`update meetings set ${edited({ status: "cancelled" })} where id = ${id}`)
    await tellInvitees(act, meeting)
    return readMeeting(act, id)
  })

  router.serve(api.meetings.remove, async (act, { params: { id }, query }) => {
    await tellInvitees(act, await holdMeeting(act, id, query.version))
    await remove(act, "meetings", id)
  })
}
