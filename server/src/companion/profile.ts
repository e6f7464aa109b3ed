import {
  checklistGaps,
  submissionGaps,
  type AgentDocument,
  type DocumentState,
  type OwnProfile,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { readChecklist } from "../agents/checklist"
import { readDocuments } from "../agents/document-queries"
import { FIELD_COLUMNS } from "../agents/fields"
import { need } from "../database/records"

const withoutFile = ({ fileKey, fileName, replacedAt, ...state }: AgentDocument): DocumentState =>
  state

/** The acting agent, as they see themselves. */
export async function readOwnProfile(act: Act): Promise<OwnProfile> {
  const { id } = act.actor
  const [agent, versions, checklist] = await Promise.all([
    need<Omit<OwnProfile, "agencyName" | "checklist" | "documents" | "gaps">>(
      act,
      "agents",
      id,
      sql`
      select id, agency_id as "agencyId", ${FIELD_COLUMNS}, status, reject_reason as "rejectReason",
        approved_at as "approvedAt", version
      from agents where id = ${id}`,
    ),
    readDocuments(act, id),
    readChecklist(act),
  ])
  const documents = versions.filter(({ replacedAt }) => !replacedAt).map(withoutFile)
  const required = checklistGaps(versions, checklist, act.today)
  const others = submissionGaps(versions, checklist).filter(
    ({ label }) => !required.some((gap) => label === null || gap.label === label),
  )
  return {
    ...agent,
    agencyName: act.agency.name,
    documents,
    checklist: checklist.map(({ id, version, ...entry }) => ({
      ...entry,
      document: documents.find(({ kind }) => kind === entry.kind) ?? null,
    })),
    gaps: [...required, ...others],
  }
}
