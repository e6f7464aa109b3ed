import { PERIODS } from "../limits"
import type { AgentStatus } from "../schemas/agents"
import type { AgentDocument, Gap, Requirement } from "../schemas/documents"
import { addDays, type Day } from "./days"

export type AgentAction = "submit" | "approve" | "reject" | "sendBack" | "deactivate" | "reactivate"

export interface AgentState {
  status: AgentStatus
  /** What an inactive agent was, so that reactivating never skips approval. */
  previousStatus: Exclude<AgentStatus, "inactive"> | null
}

const TRANSITIONS: Record<
  Exclude<AgentAction, "deactivate" | "reactivate">,
  Partial<Record<AgentStatus, AgentStatus>>
> = {
  submit: { invited: "documents_submitted", rejected: "documents_submitted" },
  approve: { documents_submitted: "active" },
  reject: { invited: "rejected", documents_submitted: "rejected" },
  sendBack: {
    invited: "invited",
    documents_submitted: "invited",
    rejected: "rejected",
    active: "active",
  },
}

/** Where an action takes an agent, or null where it is not allowed. */
export function nextAgentState(from: AgentState, action: AgentAction): AgentState | null {
  if (action === "deactivate") {
    return from.status === "inactive" ? null : { status: "inactive", previousStatus: from.status }
  }
  const status = action === "reactivate" ? from.previousStatus : TRANSITIONS[action][from.status]
  return status ? { status, previousStatus: null } : null
}

/** Rejected and inactive agents get no new work. */
export const ASSIGNABLE_STATUSES: readonly AgentStatus[] = [
  "invited",
  "documents_submitted",
  "active",
]

type DocumentInfo = Pick<AgentDocument, "kind" | "label" | "review" | "expiresOn" | "replacedAt">
type ChecklistEntry = Pick<Requirement, "kind" | "label" | "required">

export function expiryOf(expiresOn: Day | null, today: Day): AgentDocument["expiry"] {
  if (expiresOn === null) return null
  if (expiresOn < today) return "expired"
  return expiresOn <= addDays(today, PERIODS.expiryWarningDays) ? "expiring" : "in_date"
}

const current = (documents: DocumentInfo[]): DocumentInfo[] =>
  documents.filter((one) => !one.replacedAt)
const NO_DOCUMENTS: Gap = { cause: "no_documents", label: null }

/** What stops an agent from submitting. An optional document that was sent back does not. */
export function submissionGaps(documents: DocumentInfo[], checklist: ChecklistEntry[]): Gap[] {
  if (documents.length === 0) return [NO_DOCUMENTS]
  const optional = new Set(checklist.filter((one) => !one.required).map((one) => one.kind))
  return current(documents)
    .filter(({ kind, review }) => review === "sent_back" && !optional.has(kind))
    .map(({ label }) => ({ cause: "sent_back", label }))
}

/** The required documents whose current version is missing, sent back or out of date. */
export function checklistGaps(
  documents: DocumentInfo[],
  checklist: ChecklistEntry[],
  today: Day,
): Gap[] {
  const latest = current(documents)
  return checklist.flatMap(({ kind, label, required }): Gap[] => {
    if (!required) return []
    const document = latest.find((one) => one.kind === kind)
    if (!document) return [{ cause: "missing", label }]
    if (document.review === "sent_back") return [{ cause: "sent_back", label }]
    return expiryOf(document.expiresOn, today) === "expired" ? [{ cause: "expired", label }] : []
  })
}

/** What stops a manager from approving. Approve is enabled when this is empty. */
export function approvalGaps(
  status: AgentStatus,
  documents: DocumentInfo[],
  checklist: ChecklistEntry[],
  today: Day,
): Gap[] {
  const gaps = checklistGaps(documents, checklist, today)
  if (documents.length === 0 && gaps.length === 0) gaps.push(NO_DOCUMENTS)
  if (status !== "documents_submitted") gaps.unshift({ cause: "not_submitted", label: null })
  return gaps
}

/**
 * Why an agent is not ready to work. An accepted document counts until it expires, even after a
 * renewal has replaced it. A renewal counts only once it is accepted.
 */
export function readinessGaps(
  status: AgentStatus,
  documents: DocumentInfo[],
  checklist: ChecklistEntry[],
  unfinishedInductions: string[],
  today: Day,
): Gap[] {
  if (status !== "active") return [{ cause: "not_active", label: null }]
  const covered = (kind: string): boolean =>
    documents.some(
      (one) =>
        one.kind === kind &&
        one.review === "accepted" &&
        expiryOf(one.expiresOn, today) !== "expired",
    )
  const lacking = checklist.filter(({ kind, required }) => required && !covered(kind))
  return [
    ...lacking.map(
      (one): Gap =>
        checklistGaps(documents, [one], today)[0] ?? { cause: "unreviewed", label: one.label },
    ),
    ...unfinishedInductions.map((label): Gap => ({ cause: "induction", label })),
  ]
}

/** A gap in words, for API errors and for what agents read. */
export function describeGap({ cause, label }: Gap): string {
  return {
    not_submitted: "The agent has no submission waiting.",
    not_active: "The agent is not active.",
    no_documents: "No document has been added.",
    missing: `${label} is missing.`,
    expired: `${label} has expired.`,
    sent_back: `${label} was sent back and needs replacing.`,
    unreviewed: `${label} is waiting for review.`,
    induction: `${label} is not finished.`,
  }[cause]
}
