import type { MeetingQuery, MeetingSummary, OwnMeeting, Page } from "@field-agency/core"
import { sql, type SelectQueryBuilder } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import {
  allOf,
  COUNT,
  db,
  expressionsOn,
  jsonArray,
  scalar,
  selectPage,
  type Tables,
} from "#database"
import type { RequestContext } from "#platform"
import { readerOf, requireRow } from "#records"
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

const MEETINGS = db
  .selectFrom("meetings as m")
  .select(["id", "agencyId", "title", "purpose", "startAt", "durationMin", "joinUrl", "status"])
  .select("version")

const SUMMARIES = MEETINGS.select(scalar(INVITEES.select(COUNT.as("count"))).as("inviteeCount"))

const DETAILS = SUMMARIES.select([
  jsonArray(INVITEES.select("i.agentId").orderBy("i.agentId")).as("inviteeAgentIds"),
  jsonArray(NAMES.orderBy("a.name").orderBy("a.id").limit(NAMED_INVITEES)).as("invitees"),
])

function pageOfMeetings<Row>(
  ctx: RequestContext,
  meetings: SelectQueryBuilder<Tables & { m: Tables["meetings"] }, "m", Row>,
  query: MeetingQuery,
): Promise<Page<Row>> {
  const { when, status } = query
  const past = when === "past"
  const matching = meetings.where(
    allOf(when && sql`(${END} <= ${ctx.now}) = ${past}`, status && eb("m.status", "=", status)),
  )
  return selectPage(ctx, matching, query, { order: ["m.startAt", "m.id"], descending: past })
}

export const listMeetings = (
  ctx: RequestContext,
  query: MeetingQuery,
): Promise<Page<MeetingSummary>> => pageOfMeetings(ctx, SUMMARIES, query)

const selectOwnMeetings = ({ actor }: RequestContext) =>
  MEETINGS.where(eb.exists(INVITEES.where("i.agentId", "=", actor.id)))

export const listOwnMeetings = (
  ctx: RequestContext,
  query: MeetingQuery,
): Promise<Page<OwnMeeting>> => pageOfMeetings(ctx, selectOwnMeetings(ctx), query)

export const readOwnMeeting = (ctx: RequestContext, id: string): Promise<OwnMeeting> =>
  requireRow(ctx, "meetings", id, selectOwnMeetings(ctx).where("id", "=", id))

export const readMeeting = readerOf("meetings", DETAILS)
