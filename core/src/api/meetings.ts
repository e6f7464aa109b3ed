import { Versioned } from "../schemas/common"
import * as s from "../schemas/meetings"
import { creation, deletion, manager, paged } from "./endpoint"

export const meetings = {
  list: manager(
    "GET /meetings",
    "List meetings by start; past ones latest first",
    paged(s.MeetingSummary, s.MeetingQuery),
  ),
  get: manager("GET /meetings/:id", "One meeting, with its invitees", { answer: s.Meeting }),
  create: manager(
    "POST /meetings",
    "Schedule a meeting and tell its invitees",
    creation(s.NewMeeting, s.SavedMeeting),
  ),
  update: manager("PATCH /meetings/:id", "Change a meeting and tell those it affects", {
    body: s.MeetingChange,
    list: "inviteeAgentIds",
    answer: s.SavedMeeting,
  }),
  cancel: manager("POST /meetings/:id/cancel", "Cancel a meeting and tell its invitees", {
    body: Versioned,
    answer: s.Meeting,
  }),
  remove: manager(
    "DELETE /meetings/:id",
    "Delete a meeting, cancelling it if it is upcoming",
    deletion,
  ),
}
