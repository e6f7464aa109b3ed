import type { MeetingQuery, MeetingSummary, Page } from "@field-agency/core"
import { sql } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { allOf, COUNT, db, expressionsOn, jsonArray, scalar, selectPage } from "#database"
import type { RequestContext } from "#platform"
import { readerOf } from "#records"
import { CODE_OR_PHONE } from "../../shared/code-or-phone"

const NAMED_INVITEES = 50

const eb = expressionsOn<{ m: "meetings" }>()
const END = sql`${eb.ref("m.startAt")} + ${eb.ref("m.durationMin")} * interval '1 minute'`

const INVITEES = eb.selectFrom("meeting_invitees as i").whereRef("i.meetingId", "=", "m.id")
const NAMES = INVITEES.innerJoin("agents as a", "a.id", "i.agentId").select(({ ref }) =>
  jsonBuildObject({ id: ref("a.id"), name: ref("a.name"), codeOrPhone: CODE_OR_PHONE }).as(
    "invitee",
  ),
)

const SUMMARIES = db
  .selectFrom("meetings as m")
  .select(["id", "agencyId", "title", "purpose", "startAt", "durationMin", "joinUrl", "status"])
  .select(["version", scalar(INVITEES.select(COUNT.as("count"))).as("inviteeCount")])

const DETAILS = SUMMARIES.select([
  jsonArray(INVITEES.select("i.agentId").orderBy("i.agentId")).as("inviteeAgentIds"),
  jsonArray(NAMES.orderBy("a.name").orderBy("a.id").limit(NAMED_INVITEES)).as("invitees"),
])

export function listMeetings(
  ctx: RequestContext,
  query: MeetingQuery,
): Promise<Page<MeetingSummary>> {
  const { when, status } = query
  const past = when === "past"
  const meetings = SUMMARIES.where(
    allOf(when && sql`(${END} <= ${ctx.now}) = ${past}`, status && eb("m.status", "=", status)),
  )
  return selectPage(ctx, meetings, query, { order: ["m.startAt", "m.id"], descending: past })
}

export const readMeeting = readerOf("meetings", DETAILS)
