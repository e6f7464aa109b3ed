import * as z from "zod"

import { Count, Id, PageQuery, Timestamp } from "./common"

const Reply = z.string().nullable().describe("What the mail server said, if it said anything.")

export const MailPause = z.object({
  cause: z.enum(["unreachable", "tls", "login", "sender", "quota", "other"]),
  reply: Reply,
  since: Timestamp,
})
export type MailPause = z.infer<typeof MailPause>

export const MailStatus = z.object({
  state: z
    .enum(["sending", "paused", "unconfirmed", "limited", "no_server"])
    .describe(
      "`paused`: the mail server is at fault. `unconfirmed`: no member has confirmed their address. `limited`: a new agency has used its allowance. `no_server`: nothing is mailed.",
    ),
  linksOpen: z
    .enum(["this_computer", "this_network", "anywhere"])
    .describe("Where the links that agents get can be opened, judged by their address alone."),
  pause: MailPause.nullable(),
  limitedUntil: Timestamp.nullable(),
  waiting: Count.describe("The agency's e-mails that have yet to go."),
  failures: Count.describe("People whose last e-mail did not go."),
  failedInvitations: Count.describe("Agents whose invitation was given up."),
})
export type MailStatus = z.infer<typeof MailStatus>

export const MailFailure = z.object({
  outcome: z
    .enum(["bounced", "refused", "delayed"])
    .describe(
      "`bounced`: the address was refused. `refused`: the message was. `delayed`: it is being tried again.",
    ),
  reply: Reply,
  subject: z.string(),
  at: Timestamp,
})
export type MailFailure = z.infer<typeof MailFailure>

export const FailedRecipient = z.object({
  id: Id.describe("The agent's or the member's."),
  kind: z.enum(["agent", "member"]),
  name: z.string(),
  email: z.string(),
  failure: MailFailure,
})
export type FailedRecipient = z.infer<typeof FailedRecipient>

export const MailFailureQuery = PageQuery.extend({
  meetingId: Id.optional().describe("Only those invited to this meeting."),
})
