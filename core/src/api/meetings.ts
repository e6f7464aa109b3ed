import { pageOf, Versioned, VersionQuery } from "../schemas/common"
import * as s from "../schemas/meetings"
import { manager } from "./endpoint"

export const meetings = {
  list: manager("GET /meetings", "List meetings by start; past ones latest first", {
    query: s.MeetingQuery,
    answer: pageOf(s.MeetingSummary),
  }),
  get: manager("GET /meetings/:id", "One meeting, with its invitees", { answer: s.Meeting }),
  create: manager("POST /meetings", "Schedule a meeting and tell its invitees", {
    body: s.NewMeeting,
    answer: s.SavedMeeting,
    status: 201,
  }),
  update: manager("PATCH /meetings/:id", "Change a meeting and tell those it affects", {
    body: s.MeetingChange,
    list: "inviteeAgentIds",
    answer: s.SavedMeeting,
  }),
  cancel: manager("POST /meetings/:id/cancel", "Cancel a meeting and tell its invitees", {
    body: Versioned,
    answer: s.Meeting,
  }),
  remove: manager("DELETE /meetings/:id", "Delete a meeting, cancelling it if it is upcoming", {
    query: VersionQuery,
  }),
}
