import * as z from "zod"

import { LIMITS } from "../limits"
import { Audience, NamedAgent } from "./agents"
import { AssignmentOutcome } from "./assignments"
import {
  Count,
  Id,
  IdList,
  intBetween,
  itemChangesOf,
  line,
  OwnId,
  PageQuery,
  recordSchema,
  Timestamp,
  Versioned,
} from "./common"

export const MeetingPurpose = z.enum(
  ["briefing", "check-in", "training", "other"],
  "Choose briefing, check-in, training or other.",
)
const MeetingStatus = z.enum(["scheduled", "cancelled"])
export const MeetingPeriod = z.enum(["upcoming", "past"])
export type MeetingPeriod = z.infer<typeof MeetingPeriod>

export const MeetingSummary = recordSchema({
  title: z.string(),
  purpose: MeetingPurpose,
  startAt: Timestamp,
  durationMin: Count,
  joinUrl: z.string(),
  status: MeetingStatus,
  inviteeCount: Count,
})
export type MeetingSummary = z.infer<typeof MeetingSummary>

export const OwnMeeting = MeetingSummary.omit({ inviteeCount: true })
export type OwnMeeting = z.infer<typeof OwnMeeting>

export const Meeting = MeetingSummary.extend({
  inviteeAgentIds: z.array(Id),
  invitees: z.array(NamedAgent).describe("The first 50 by name."),
})
export type Meeting = z.infer<typeof Meeting>

export const SavedMeeting = Meeting.extend({
  leftOut: AssignmentOutcome.shape.leftOut,
  leftOutAgents: AssignmentOutcome.shape.leftOutAgents,
})
export type SavedMeeting = z.infer<typeof SavedMeeting>

export const MeetingFields = z.object({
  title: line(200, "Give it a title."),
  purpose: MeetingPurpose,
  startAt: z.iso
    .datetime({ offset: true, error: "Enter a time such as 2030-03-01T09:00:00Z." })
    .refine((at) => at < "2200", "Choose a year before 2200."),
  durationMin: intBetween(1, 1440, "Enter whole minutes, from 1 to 1440."),
  joinUrl: line(2000, "Enter the link to join by.").regex(
    /^https:\/\/[^\s/?#]+\S*$/i,
    "Enter a link that starts with https://",
  ),
})

export const NewMeeting = MeetingFields.extend({ ...OwnId.shape, ...Audience.shape })
export type NewMeeting = z.infer<typeof NewMeeting>
export const MeetingChange = MeetingFields.partial()
  .extend({
    ...Versioned.shape,
    ...Audience.shape,
    inviteeAgentIds: IdList.optional(),
    itemChanges: itemChangesOf({}, LIMITS.agentsPerAgency),
    add: Audience.optional().describe("More invitees, picked by group or by filter."),
  })
  .describe("Agents or groups, if given, replace the invitees.")
export type MeetingChange = z.infer<typeof MeetingChange>

export const MeetingQuery = PageQuery.extend({
  when: MeetingPeriod.optional().describe("A meeting is upcoming until it ends."),
  status: MeetingStatus.optional(),
})
export type MeetingQuery = z.infer<typeof MeetingQuery>
