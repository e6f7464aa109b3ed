import { PERIODS } from "../limits"
import type { AgentStatus } from "../schemas/agents"
import type { AgentDocument, EntryType, Gap, Requirement, Submission } from "../schemas/documents"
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

// The rules below take every version of an agent's documents and answers, each kind's oldest first,
// and the entries that apply to that agent. A device's copy from an earlier release has no `type`.
type Kinded = { kind: string; type?: EntryType }
type Version = Kinded &
  Pick<Submission, "label" | "review" | "replacedAt"> & {
    expiresOn?: Day | null
    retired?: boolean
  }
type Entry = Kinded & Pick<Requirement, "label" | "required"> & { expires?: boolean }

const isFile = ({ type = "file" }: Kinded): boolean => type === "file"

/** A file never answers a text entry, although a removed entry may have left one of that kind. */
export const isSameKind = (one: Kinded, other: Kinded): boolean =>
  one.kind === other.kind && (one.type ?? "file") === (other.type ?? "file")

export function expiryOf(expiresOn: Day | null, today: Day): AgentDocument["expiry"] {
  if (expiresOn === null) return null
  if (expiresOn < today) return "expired"
  return expiresOn <= addDays(today, PERIODS.expiryWarningDays) ? "expiring" : "in_date"
}

const hasExpired = ({ expiresOn }: Version, today: Day): boolean => !!expiresOn && expiresOn < today

export const currentVersion = <One extends Version>(versions: One[], of: Kinded): One | undefined =>
  versions.find((one) => isSameKind(one, of) && !one.replacedAt)

export const isAcceptedOrImported = ({ review, retired }: Version): boolean =>
  (review === "accepted" || review === "imported") && !retired

/** The latest version that was accepted or imported. What is in force until it expires. */
export const lastAccepted = <One extends Version>(versions: One[], of: Kinded): One | undefined =>
  versions.filter((one) => isSameKind(one, of) && isAcceptedOrImported(one)).pop()

/** The version that counts. It goes on counting while a later one waits for review or is sent back. */
export const versionInForce = <One extends Version>(
  versions: One[],
  of: Kinded,
  today: Day,
): One | undefined =>
  lastAccepted(
    versions.filter((one) => !hasExpired(one, today)),
    of,
  )

/** What is wrong with the current version for an entry, required or not. */
export function entryGap(versions: Version[], entry: Entry, today: Day): Gap | undefined {
  const { label } = entry
  const current = currentVersion(versions, entry)
  if (!current) return { cause: "missing", label }
  if (current.review === "sent_back") return { cause: "sent_back", label }
  if (hasExpired(current, today)) return { cause: "expired", label }
  return entry.expires && !current.expiresOn ? { cause: "no_expiry", label } : undefined
}

/** What is not accepted can be taken back, unless that leaves a required entry with nothing. */
export const canWithdraw = (version: Version, versions: Version[], checklist: Entry[]): boolean =>
  !version.replacedAt &&
  !isAcceptedOrImported(version) &&
  (!!lastAccepted(versions, version) ||
    !checklist.some((entry) => entry.required && isSameKind(entry, version)))

/** A typed answer is not a document. */
export const hasDocument = (versions: Version[]): boolean =>
  versions.some((one) => isFile(one) && !one.replacedAt)

const NO_DOCUMENTS: Gap = { cause: "no_documents", label: null }

/**
 * What stops an agent from submitting. Something optional that was sent back does not, nor does an
 * answer that is no longer asked for.
 */
export function submissionGaps(versions: Version[], checklist: Entry[]): Gap[] {
  if (!hasDocument(versions)) return [NO_DOCUMENTS]
  return versions
    .filter(({ review, replacedAt }) => review === "sent_back" && !replacedAt)
    .filter((one) => checklist.find((entry) => isSameKind(entry, one))?.required ?? isFile(one))
    .map(({ label }) => ({ cause: "sent_back", label }))
}

/** The required entries whose current version is missing, sent back, out of date or undated. */
export const checklistGaps = (versions: Version[], checklist: Entry[], today: Day): Gap[] =>
  checklist.flatMap((entry) => (entry.required && entryGap(versions, entry, today)) || [])

/** What stops a manager from approving. Approve is enabled when this is empty. */
export function approvalGaps(
  status: AgentStatus,
  versions: Version[],
  checklist: Entry[],
  today: Day,
): Gap[] {
  const gaps = checklistGaps(versions, checklist, today)
  const namesAFile = checklist.some((entry) => entry.required && isFile(entry))
  if (!hasDocument(versions) && !namesAFile) gaps.push(NO_DOCUMENTS)
  if (status !== "documents_submitted") gaps.unshift({ cause: "not_submitted", label: null })
  return gaps
}

/** Why an agent is not ready to work: each required entry needs a version in force. */
export function readinessGaps(
  status: AgentStatus,
  versions: Version[],
  checklist: Entry[],
  unfinishedInductions: string[],
  today: Day,
): Gap[] {
  if (status !== "active") return [{ cause: "not_active", label: null }]
  const lacking = checklist.filter((entry) => {
    const inForce = versionInForce(versions, entry, today)
    return entry.required && (!inForce || (entry.expires && !inForce.expiresOn))
  })
  return [
    ...lacking.map(
      (entry): Gap =>
        entryGap(versions, entry, today) ?? { cause: "unreviewed", label: entry.label },
    ),
    ...unfinishedInductions.map((label): Gap => ({ cause: "induction", label })),
  ]
}

/**
 * What a manager can ask an agent for: the gaps of the entries named in `kinds`, or else of the
 * required ones and each missing expiry date.
 */
export function gapsToRequest(
  status: AgentStatus,
  versions: Version[],
  checklist: Entry[],
  today: Day,
  kinds?: string[],
): Gap[] {
  const gaps = checklist.flatMap((entry) => {
    const gap = entryGap(versions, entry, today)
    const wanted = kinds ? kinds.includes(entry.kind) : entry.required || gap?.cause === "no_expiry"
    return gap && wanted ? [gap] : []
  })
  const namesAFile = checklist.some((entry) => entry.required && isFile(entry))
  // A working agent who has all that the checklist requires needs no document besides.
  const needsAny = status !== "active" || checklist.length === 0
  return !kinds && needsAny && !namesAFile && !hasDocument(versions)
    ? [...gaps, NO_DOCUMENTS]
    : gaps
}

/** A gap in words, for API errors and for what agents read. */
export function describeGap({ cause, label }: Gap): string {
  return {
    not_submitted: "The agent has no submission waiting.",
    not_active: "The agent is not active.",
    no_documents: "No document has been added.",
    missing: `${label} is missing.`,
    no_expiry: `${label} needs its expiry date.`,
    expired: `${label} has expired.`,
    sent_back: `${label} was sent back and needs replacing.`,
    unreviewed: `${label} is waiting for review.`,
    induction: `${label} is not finished.`,
  }[cause]
}
