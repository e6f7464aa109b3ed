import {
  isSameKind,
  type AgentDocument,
  type Requirement,
  type Submission,
} from "@field-agency/core"

import { yesOrNo } from "../../../shared/export-words"
import type { WorkbookColumn } from "../../../shared/workbook/writer"
import type { AuditedAgent } from "../queries/agents"
import { WHO, type LocalTime } from "./common"

interface ChecklistRow extends Pick<Requirement, "label" | "type"> {
  agent: AuditedAgent
  /** Absent for something that was sent although the checklist does not ask it of this agent. */
  required?: boolean
  version?: Submission
}

/** A row for each entry's current version, after one for an earlier version that still counts. */
export function checklistRows(agent: AuditedAgent): ChecklistRow[] {
  const { checklist } = agent
  const versions = agent.versions.filter(({ inForce, replacedAt }) => inForce || !replacedAt)
  const asked = checklist.flatMap((entry): ChecklistRow[] => {
    const row = { agent, label: entry.label, type: entry.type, required: entry.required }
    const given = versions.filter((version) => isSameKind(version, entry))
    return given.length ? given.map((version) => ({ ...row, version })) : [row]
  })
  const others = versions
    .filter((version) => !checklist.some((entry) => isSameKind(version, entry)))
    .map((version) => ({ agent, label: version.label, type: version.type, version }))
  return [...asked, ...others]
}

const TYPES = { file: "File", text: "Text", date: "Date", agreement: "Agreement" }
const VERDICTS = {
  missing: "Missing",
  pending: "Waiting for review",
  accepted: "Accepted",
  sent_back: "Sent back",
  imported: "Imported, not reviewed",
}
const EXPIRY = { in_date: "In date", expiring: "Expiring", expired: "Expired" }

const documentOf = ({ version }: ChecklistRow): AgentDocument | undefined =>
  version?.type === "file" ? version : undefined

function describeExpiry(row: ChecklistRow): string | null {
  const expiry = documentOf(row)?.expiry
  return expiry ? EXPIRY[expiry] : null
}

/** Not even the masked form of a private answer is written unless it was asked for. */
function answerOf({ version }: ChecklistRow, includePrivate: boolean): string | null {
  if (!version || version.type === "file") return null
  return version.private && !includePrivate ? "(private, left out)" : version.value
}

export const checklistColumns = (
  { time }: LocalTime,
  includePrivate: boolean,
): WorkbookColumn<ChecklistRow>[] => [
  ...WHO,
  { heading: "Entry", width: 26, value: ({ label }) => label },
  { heading: "Type", width: 11, value: ({ type }) => TYPES[type] },
  {
    heading: "Required",
    width: 14,
    value: ({ required }) => (required === undefined ? "Not asked for" : yesOrNo(required)),
  },
  { heading: "Verdict", width: 23, value: ({ version }) => VERDICTS[version?.review ?? "missing"] },
  { heading: "In force", width: 11, value: ({ version }) => yesOrNo(!!version?.inForce) },
  { heading: "Reviewed by", width: 20, value: ({ version }) => version?.reviewedBy?.name ?? null },
  {
    heading: "Reviewed at",
    width: 17,
    format: "time",
    value: ({ version }) => time(version?.reviewedAt ?? null),
  },
  { heading: "Why sent back", width: 24, value: ({ version }) => version?.reason ?? null },
  {
    heading: "Expires",
    width: 12,
    format: "day",
    value: (row) => documentOf(row)?.expiresOn ?? null,
  },
  { heading: "Expiry", width: 10, value: describeExpiry },
  { heading: "Pages", width: 9, value: (row) => documentOf(row)?.pageCount ?? null },
  { heading: "Added by", width: 20, value: ({ version }) => version?.addedBy?.name ?? null },
  {
    heading: "Added at",
    width: 17,
    format: "time",
    value: ({ version }) => time(version?.uploadedAt ?? null),
  },
  { heading: "Answer", width: 40, value: (row) => answerOf(row, includePrivate) },
]
