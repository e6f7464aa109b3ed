import type { api, Checked, Meeting, MeetingSummary, Page } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { allOf } from "../../platform/database/fragments"
import { pageOfRows } from "../../platform/database/paging"
import { requireRow } from "../../platform/database/records"

const NAMED_INVITEES = 50

const COLUMNS = sql`
  m.id, m.agency_id as "agencyId", m.title, m.purpose, m.start_at as "startAt", m.duration_min as "durationMin",
  m.join_url as "joinUrl", m.status, m.version,
  (select count(*) from meeting_invitees where meeting_id = m.id) as "inviteeCount"`

export function listMeetings(
  ctx: RequestContext,
  query: Checked<typeof api.meetings.list, "query">,
): Promise<Page<MeetingSummary>> {
  const { when, status } = query
  const where = allOf(
    when &&
      sql`(m.start_at + m.duration_min * interval '1 minute' <= ${ctx.now}) = ${when === "past"}`,
    status && sql`m.status = ${status}`,
  )
  const order = ["m.start_at", "m.id"]
  return pageOfRows(
    ctx,
    { columns: COLUMNS, from: sql`meetings m`, where, order, descending: when === "past" },
    query,
  )
}

export const readMeeting = (ctx: RequestContext, id: string): Promise<Meeting> =>
  requireRow(
    ctx,
    "meetings",
    id,
    sql`
    select ${COLUMNS},
      to_json(array(select agent_id from meeting_invitees where meeting_id = m.id order by agent_id)) as "inviteeAgentIds",
      to_json(array(
        select json_build_object('id', a.id, 'name', a.name) from meeting_invitees i join agents a on a.id = i.agent_id
        where i.meeting_id = m.id order by a.name, a.id limit ${NAMED_INVITEES})) as invitees
    from meetings m where m.id = ${id}`,
  )
