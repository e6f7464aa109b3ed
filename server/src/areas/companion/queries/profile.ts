import {
  checklistGaps,
  submissionGaps,
  type AgentDocument,
  type DocumentState,
  type OwnProfile,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { readChecklist } from "../../agents/queries/checklist"
import { readDocuments } from "../../agents/queries/documents"
import { requireRow } from "../../../platform/database/records"

const withoutFile = ({ fileKey, fileName, replacedAt, ...state }: AgentDocument): DocumentState =>
  state

/** The acting agent, as they see themselves. */
export async function readOwnProfile(ctx: RequestContext): Promise<OwnProfile> {
  const { id } = ctx.actor
  const [agent, versions, checklist] = await Promise.all([
    requireRow<Omit<OwnProfile, "agencyName" | "checklist" | "documents" | "gaps">>(
      ctx,
      "agents",
      id,
      sql`
      select id, agency_id as "agencyId", name, email, phone, status, reject_reason as "rejectReason",
        approved_at as "approvedAt", version
      from agents where id = ${id}`,
    ),
    readDocuments(ctx, id),
    readChecklist(ctx),
  ])
  const documents = versions.filter(({ replacedAt }) => !replacedAt).map(withoutFile)
  const required = checklistGaps(versions, checklist, ctx.today)
  const others = submissionGaps(versions, checklist).filter(
    ({ label }) => !required.some((gap) => label === null || gap.label === label),
  )
  return {
    ...agent,
    agencyName: ctx.agency.name,
    documents,
    checklist: checklist.map(({ id, version, ...entry }) => ({
      ...entry,
      document: documents.find(({ kind }) => kind === entry.kind) ?? null,
    })),
    gaps: [...required, ...others],
  }
}
