import {
  AGENT_FIELDS,
  AnswerState,
  canWithdraw,
  checklistGaps,
  currentVersion,
  DocumentState,
  gapsToRequest,
  isSameKind,
  submissionGaps,
  type AgentStatus,
  type Day,
  type Gap,
  type OwnProfile,
  type Requirement,
  type Submission,
} from "@field-agency/core"

import { db } from "#database"
import type { RequestContext } from "#platform"
import { requireRow } from "#records"
import { readSubmissions } from "../../../shared/submissions"
import { openRequests, requestsOf } from "./open-requests"

const PROFILES = db
  .selectFrom("agents")
  .select(["id", "agencyId", ...AGENT_FIELDS, "status", "rejectReason", "approvedAt", "version"])

/**
 * Apps that know only files offer Submit once this is empty. So it names nothing that they cannot
 * send, and no cause that they have not met: to them a document without its date is missing.
 */
function fileGaps(
  status: AgentStatus,
  documents: Submission[],
  checklist: Requirement[],
  today: Day,
): Gap[] {
  const files = checklist.filter(({ type }) => type === "file")
  const required = checklistGaps(documents, files, today)
  const anyDocument = gapsToRequest(status, documents, checklist, today).filter(
    ({ cause }) => cause === "no_documents",
  )
  const others = submissionGaps(documents, files).filter(
    ({ label }) => label !== null && !required.some((gap) => gap.label === label),
  )
  return [...required, ...others, ...anyDocument].map(({ cause, label }) => ({
    cause: cause === "no_expiry" ? "missing" : cause,
    label,
  }))
}

/** Links get forwarded, so each part is cut down to the schema of what an agent may see. */
export async function readOwnProfile(ctx: RequestContext): Promise<OwnProfile> {
  const { id } = ctx.actor
  const profile = PROFILES.select(requestsOf(id)).where("id", "=", id)
  const { requests, ...agent } = await requireRow(ctx, "agents", id, profile)
  const { versions, documents, answers, checklist } = await readSubmissions(ctx, id)
  const withdrawable = (one: Submission): boolean => canWithdraw(one, versions, checklist)
  const ownDocuments = documents
    .filter(({ replacedAt }) => !replacedAt)
    .map((one) => ({ ...DocumentState.parse(one), withdrawable: withdrawable(one) }))

  const open = openRequests(requests, versions, checklist, ctx.today)
  const files: OwnProfile["checklist"] = []
  const details: OwnProfile["details"] = []
  for (const entry of checklist) {
    const { kind, label, hint, required, type, expires, wording } = entry
    const common = { kind, label, hint, required, requested: open.kinds.includes(kind) }
    if (type === "file") {
      const document = ownDocuments.find((one) => one.kind === kind) ?? null
      files.push({ ...common, expires, document })
      continue
    }
    const current = currentVersion(answers, entry)
    const inForce = answers.find((one) => one.inForce && isSameKind(one, entry))
    details.push({
      ...common,
      type,
      wording,
      private: entry.private,
      answer: current
        ? { ...AnswerState.parse(current), withdrawable: withdrawable(current) }
        : null,
      inForce: inForce ? AnswerState.parse(inForce) : null,
    })
  }
  return {
    ...agent,
    agencyName: ctx.agency.name,
    checklist: files,
    documents: ownDocuments,
    gaps: fileGaps(agent.status, documents, checklist, ctx.today),
    details,
    detailGaps: checklistGaps(answers, details, ctx.today),
    requestNotes: open.notes,
  }
}
