import * as z from "zod"

import { Id, Timestamp } from "./common"

export const HistoryAction = z.enum([
  "agent.added",
  "agent.imported",
  "agent.exported",
  "agent.edited",
  "agent.submitted",
  "agent.approved",
  "agent.rejected",
  "agent.deactivated",
  "agent.reactivated",
  "agent.nudged",
  "invitation.sent",
  "invitation.shared",
  "invitation.opened",
  "invitation.revoked",
  "message.whatsapp",
  "message.sms",
  "message.copy",
  "message.other",
  "document.added",
  "document.accepted",
  "document.sent_back",
  "document.withdrawn",
  "document.requested",
  "answer.added",
  "answer.imported",
  "program.assigned",
  "program.unassigned",
  "program.rescheduled",
  "program.completed",
  "program.reopened",
  "program.repeated",
  "program.reminded",
  "module.completed",
  "module.unmarked",
  "module.attempt_granted",
  "payout.exported",
  "target.assigned",
  "target.submitted",
  "target.recorded",
  "target.approved",
  "target.returned",
  "target.unassigned",
])
export type HistoryAction = z.infer<typeof HistoryAction>

export const Actor = z.object({ kind: z.enum(["manager", "agent"]), id: Id, name: z.string() })
export type Actor = z.infer<typeof Actor>

export const HistoryEntry = z.object({
  id: z.string(),
  at: Timestamp,
  action: HistoryAction,
  actor: Actor.extend({ kind: z.enum([...Actor.shape.kind.options, "program"]) }).describe(
    "A person, or for `program.repeated` the program itself.",
  ),
  subject: z
    .string()
    .nullable()
    .describe("The document, program or product, as it was then named."),
  note: z
    .string()
    .nullable()
    .describe("A reason, a module's title, a due date or the fields edited."),
})
export type HistoryEntry = z.infer<typeof HistoryEntry>

export const LastChange = z.object({
  actor: Actor,
  at: Timestamp,
  action: z.string().describe("The operationId of the request, or `agentPage`."),
  summary: z.string().describe("Who did what, in words."),
})
export type LastChange = z.infer<typeof LastChange>
