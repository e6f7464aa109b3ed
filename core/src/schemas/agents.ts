import * as z from "zod"

import {
  CalendarDay,
  CodeOrPhone,
  Count,
  countsOf,
  Email,
  Flag,
  Id,
  IdList,
  line,
  OwnId,
  PageQuery,
  recordSchema,
  Timestamp,
  Versioned,
} from "./common"
import { AgentAnswer, AgentDocument, Gap } from "./documents"
import { MailFailure } from "./mail"

export const AgentStatus = z.enum([
  "invited",
  "documents_submitted",
  "active",
  "rejected",
  "inactive",
])
export type AgentStatus = z.infer<typeof AgentStatus>

/** The steps from recruit to working agent. Rejected and inactive agents are at none. */
export const Stage = z.enum(["invited", "opened", "submitted", "approved", "inducted"])
export type Stage = z.infer<typeof Stage>

export const Invitation = z.object({
  state: z
    .enum([
      "none",
      "queued",
      "sent",
      "not_mailed",
      "failed",
      "link_only",
      "opened",
      "expired",
      "revoked",
    ])
    .describe(
      "`not_mailed`: no mail server is set. `failed`: the mail server did not take it. `link_only`: a manager took the link to pass on.",
    ),
  at: Timestamp.nullable(),
  expiresAt: Timestamp.nullable(),
})
export type Invitation = z.infer<typeof Invitation>

/**
 * What a manager types for an agent. Columns, answers, rosters and labels all follow from here.
 * A field whose rule is `.optional()` is stored and answered as "" until it is given.
 */
const FIELDS = {
  name: { label: "Name", rule: line(200, "Enter the agent's name.") },
  email: { label: "E-mail", rule: Email },
  phone: { label: "Phone", rule: line(50, "Enter a phone number.") },
  code: { label: "Agent code", rule: line(50).optional() },
}
type Field = keyof typeof FIELDS
export const AGENT_FIELDS = Object.keys(FIELDS) as Field[]

/** A value for each field: `eachAgentField(() => "")`. */
export const eachAgentField = <Value>(valueOf: (field: Field) => Value): Record<Field, Value> =>
  Object.fromEntries(AGENT_FIELDS.map((field) => [field, valueOf(field)])) as Record<Field, Value>

export const AGENT_LABELS = eachAgentField((field) => FIELDS[field].label)
export const agentFieldRule = (field: Field): z.ZodType<string | undefined> => FIELDS[field].rule
export const isRequiredOfAgent = (field: Field): boolean =>
  !FIELDS[field].rule.safeParse(undefined).success

export const AgentFields = z.object(
  eachAgentField((field) => FIELDS[field].rule) as { [F in Field]: (typeof FIELDS)[F]["rule"] },
)
export const StoredAgentFields = z.object(eachAgentField(() => z.string()))

export const Agent = recordSchema({
  ...StoredAgentFields.shape,
  status: AgentStatus,
  rejectReason: z.string().nullable(),
  groupIds: z.array(Id),
  createdAt: Timestamp,
  approvedAt: Timestamp.nullable(),
  approvedBy: Id.nullable(),
  invitation: Invitation,
  stage: Stage.nullable(),
  stageSince: Timestamp.describe(
    "When the agent last moved a step, or was given the induction that they now owe.",
  ),
  queuedAt: Timestamp.nullable().describe("Since when a submission or a renewal waits for review."),
})
export type Agent = z.infer<typeof Agent>

export const AgentDetail = Agent.extend({
  previousStatus: AgentStatus.nullable(),
  leavingReason: z.string().nullable().describe("Kept, as is `lastDay`, while they are inactive."),
  lastDay: CalendarDay.nullable(),
  samePhone: z
    .array(z.object({ id: Id, name: z.string() }))
    .optional()
    .describe("Only in the answer to adding an agent: a few others who have that phone."),
  mailFailure: MailFailure.nullish().describe("Set if the last e-mail to them did not go."),
  groups: z.array(z.object({ id: Id, name: z.string() })),
  documents: z.array(AgentDocument).describe("Every version, oldest first."),
  answers: z.array(AgentAnswer).describe("Every version, oldest first. Private ones are masked."),
  approvalGaps: z.array(Gap).describe("Empty when the agent can be approved."),
  readinessGaps: z.array(Gap).describe("Empty when the agent is ready to work."),
  training: z.object({ assigned: Count, completed: Count, overdue: Count }),
  targetCount: Count,
  payoutLines: z.object({ draft: Count, finalised: Count }),
})
export type AgentDetail = z.infer<typeof AgentDetail>

export type AgentFields = z.infer<typeof AgentFields>

export const NewAgent = AgentFields.extend({ ...OwnId.shape, invite: z.boolean().default(true) })
export const AgentChange = AgentFields.partial().extend(Versioned.shape)
export const Rejection = Versioned.extend({ reason: line(1000, "Give a reason.") })

export const Leaving = z.object({
  reason: line(1000).optional(),
  lastDay: CalendarDay.nullish().describe("For the record. Their access ends at once."),
})
export type Leaving = z.infer<typeof Leaving>

export const AgentFilter = z.object({
  q: line(200).optional(),
  status: AgentStatus.optional(),
  groupId: Id.optional(),
  stage: Stage.optional(),
  expiring: Flag.optional().describe("Active, with a document that has expired or is about to."),
})
export type AgentFilter = z.infer<typeof AgentFilter>

export const AgentQuery = AgentFilter.extend({
  ...PageQuery.shape,
  sort: z.enum(["name", "waiting"]).default("name"),
})

/** Agents picked by id, by group and by filter, less `exceptIds`. Each counts once. */
export const Audience = z.object({
  agentIds: IdList.optional(),
  groupIds: IdList.optional(),
  matching: AgentFilter.optional(),
  exceptIds: IdList.optional(),
})
export type Audience = z.infer<typeof Audience>

/** Enough to tell an agent from others in a list of names. */
export const NamedAgent = z.object({ id: Id, name: z.string(), codeOrPhone: CodeOrPhone })

export const AgentCounts = z.object({ total: Count, byStatus: countsOf(AgentStatus) })
export type AgentCounts = z.infer<typeof AgentCounts>

export const StageSummary = z.object({
  stage: Stage,
  count: Count,
  oldestSince: Timestamp.nullable(),
  withoutLink: Count.describe(
    "Of the invited, those who have no working link: the move is the manager's.",
  ),
  move: z.enum(["agent", "manager"]).nullable().describe("Whose move it is."),
})
export type StageSummary = z.infer<typeof StageSummary>

export const InvitationRequest = z.object({ send: z.boolean().default(true) })
export const InvitationLink = z.object({ url: z.url(), code: z.string(), expiresAt: Timestamp })
export type InvitationLink = z.infer<typeof InvitationLink>

/** The result of messaging many agents. `skipped` counts those to whom it does not apply. */
export const Outreach = z.object({
  sent: Count.describe("Agents who got a notice. Without a mail server, a round passes it on."),
  skipped: Count,
  at: Timestamp.describe("The `since` of their round."),
})
export type Outreach = z.infer<typeof Outreach>
