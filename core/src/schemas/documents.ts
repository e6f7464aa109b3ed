import * as z from "zod"

import { LIMITS } from "../limits"
import { CalendarDay, Id, line, OwnId, prose, Timestamp, Version, Versioned } from "./common"
import { Actor } from "./history"

/** One reason why an agent cannot submit, be approved or work. `label` names the entry or program. */
export const Gap = z.object({
  cause: z.enum([
    "not_submitted",
    "not_active",
    "no_documents",
    "missing",
    "no_expiry",
    "expired",
    "sent_back",
    "unreviewed",
    "induction",
  ]),
  label: z.string().nullable(),
})
export type Gap = z.infer<typeof Gap>

export const EntryType = z.enum(["file", "text", "date", "agreement"])
export type EntryType = z.infer<typeof EntryType>

const Kind = line(100, "Say what kind of document this is.")

/** What a document and a typed answer have in common. */
const Reviewed = z.object({
  id: Id,
  agentId: Id,
  kind: z.string(),
  label: z.string().describe("The checklist's name for this kind, or else the kind in words."),
  uploadedAt: Timestamp.describe("When it was sent, typed, agreed to or imported."),
  reason: z.string().nullable(),
  inForce: z.boolean().describe("True of the one version of its kind that counts, if any does."),
})

/** What only managers see of either. */
const Provenance = z.object({
  replacedAt: Timestamp.nullable().describe("Set on every version but the current one."),
  withdrawnAt: Timestamp.nullable(),
  addedBy: Actor.nullable(),
  reviewedBy: Actor.nullable(),
  reviewedAt: Timestamp.nullable(),
})

/** A document as its agent sees it: its state, never its file. */
export const DocumentState = Reviewed.extend({
  type: z.literal("file"),
  mimeType: z.string(),
  pageCount: z.int().positive(),
  expiresOn: CalendarDay.nullable(),
  expiry: z.enum(["in_date", "expiring", "expired"]).nullable(),
  review: z.enum(["pending", "accepted", "sent_back"]),
})
export type DocumentState = z.infer<typeof DocumentState>

const DocumentPage = z.object({ fileKey: Id, fileName: z.string(), mimeType: z.string() })

export const AgentDocument = DocumentState.extend({
  ...DocumentPage.shape,
  pages: z.array(DocumentPage).describe("Every page. The document's own `fileKey` is the first's."),
  ...Provenance.shape,
})
export type AgentDocument = z.infer<typeof AgentDocument>

/** A text, a date or an agreement, as its agent sees it. */
export const AnswerState = Reviewed.extend({
  type: EntryType.exclude(["file"]),
  value: z.string().describe("Masked if `private`. For an agreement, the wording agreed to."),
  private: z.boolean(),
  review: z.enum(["pending", "accepted", "sent_back", "imported"]),
})
export type AnswerState = z.infer<typeof AnswerState>

export const AgentAnswer = AnswerState.extend({
  ...Provenance.shape,
  retired: z.boolean().describe("Its successor counted and was then sent back, so neither counts."),
})
export type AgentAnswer = z.infer<typeof AgentAnswer>

/** One version of a document or of a typed answer. */
export type Submission = AgentDocument | AgentAnswer

export const NewDocument = OwnId.extend({
  kind: Kind,
  fileKey: Id,
  moreFileKeys: z
    .array(Id)
    .max(LIMITS.pagesPerDocument - 1, `A document has at most ${LIMITS.pagesPerDocument} pages.`)
    .optional()
    .describe("The pages after the first."),
  append: z
    .boolean()
    .optional()
    .describe("Keeps the pages and expiry of the current version, and adds these after them."),
  expiresOn: CalendarDay.nullish(),
})
export type NewDocument = z.infer<typeof NewDocument>

export const DocumentExpiry = z.object({ expiresOn: CalendarDay })

export const NewAnswer = OwnId.extend({
  kind: Kind,
  value: prose(2 * LIMITS.agreementLength).describe(
    "A line of text, a date as YYYY-MM-DD, or the `wording` of an agreement as it was shown.",
  ),
})
export type NewAnswer = z.infer<typeof NewAnswer>

export const DocumentReview = Versioned.extend({
  decision: z.enum(["accepted", "sent_back"]),
  reason: line(1000).nullish(),
}).refine(({ decision, reason }) => decision === "accepted" || reason, {
  path: ["reason"],
  message: "Tell the agent what to fix.",
})
export type DocumentReview = z.infer<typeof DocumentReview>

export const DocumentRequest = z.object({
  kinds: z
    .array(Kind)
    .max(LIMITS.documentKinds)
    .optional()
    .describe("The entries to ask for, optional ones too. Without it, all that is lacking."),
  note: line(1000).nullish(),
})
export type DocumentRequest = z.infer<typeof DocumentRequest>

const RequirementFields = z.object({
  kind: Kind,
  label: line(100, "Name the document."),
  type: EntryType,
  hint: line(300).describe("Shown to the agent under the label."),
  required: z.boolean(),
  expires: z.boolean().describe("For a file only."),
  private: z.boolean().describe("For a text only. Its answers are masked."),
  wording: prose(LIMITS.agreementLength).describe("For an agreement only: the text to accept."),
  groupIds: z.array(Id).max(LIMITS.groupsPerEntry).describe("Empty means everyone."),
})
export const Requirement = RequirementFields.extend({ id: Id, version: Version })
export type Requirement = z.infer<typeof Requirement>

const { shape } = RequirementFields
export const NewRequirement = RequirementFields.extend({
  ...OwnId.shape,
  type: shape.type.default("file"),
  hint: shape.hint.default(""),
  required: shape.required.default(true),
  expires: shape.expires.default(false),
  private: shape.private.default(false),
  wording: shape.wording.default(""),
  groupIds: shape.groupIds.default([]),
})
export type NewRequirement = z.infer<typeof NewRequirement>

/** A repeated request is known by its parsed body, so a default for a later field would hide one. */
export const RequirementRequest = NewRequirement.extend(
  RequirementFields.omit({ kind: true, label: true, required: true, expires: true }).partial()
    .shape,
).describe("Unless it says otherwise, an entry is a file that everyone is asked for.")

export const RequirementChange = RequirementFields.partial().extend(Versioned.shape)
export type RequirementChange = z.infer<typeof RequirementChange>
