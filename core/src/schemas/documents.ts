import * as z from "zod"

import { CalendarDay, Id, line, OwnId, Timestamp, Version, Versioned } from "./common"

/** One reason why an agent cannot submit, be approved or work. `label` names the document or program. */
export const Gap = z.object({
  cause: z.enum([
    "not_submitted",
    "not_active",
    "no_documents",
    "missing",
    "expired",
    "sent_back",
    "unreviewed",
    "induction",
  ]),
  label: z.string().nullable(),
})
export type Gap = z.infer<typeof Gap>

const Kind = line(100, "Say what kind of document this is.")

/** A document as its agent sees it: its state, never its file. */
export const DocumentState = z.object({
  id: Id,
  agentId: Id,
  kind: z.string(),
  label: z.string().describe("The checklist's name for this kind, or else the kind in words."),
  mimeType: z.string(),
  uploadedAt: Timestamp,
  expiresOn: CalendarDay.nullable(),
  expiry: z.enum(["in_date", "expiring", "expired"]).nullable(),
  review: z.enum(["pending", "accepted", "sent_back"]),
  reason: z.string().nullable(),
})
export type DocumentState = z.infer<typeof DocumentState>

export const AgentDocument = DocumentState.extend({
  fileKey: Id,
  fileName: z.string(),
  replacedAt: Timestamp.nullable().describe("Set on an earlier version."),
})
export type AgentDocument = z.infer<typeof AgentDocument>

export const NewDocument = OwnId.extend({
  kind: Kind,
  fileKey: Id,
  expiresOn: CalendarDay.nullish(),
})
export type NewDocument = z.infer<typeof NewDocument>

export const DocumentReview = Versioned.extend({
  decision: z.enum(["accepted", "sent_back"]),
  reason: line(1000).nullish(),
}).refine(({ decision, reason }) => decision === "accepted" || reason, {
  path: ["reason"],
  message: "Tell the agent what to fix.",
})
export type DocumentReview = z.infer<typeof DocumentReview>

const RequirementFields = z.object({
  kind: Kind,
  label: line(100, "Name the document."),
  required: z.boolean(),
  expires: z.boolean(),
})
export const Requirement = RequirementFields.extend({ id: Id, version: Version })
export type Requirement = z.infer<typeof Requirement>

export const NewRequirement = RequirementFields.extend({
  ...OwnId.shape,
  required: z.boolean().default(true),
  expires: z.boolean().default(false),
})
export const RequirementChange = RequirementFields.partial().extend(Versioned.shape)
