import {
  AGENT_FIELDS,
  checklistGaps,
  submissionGaps,
  type AgentDocument,
  type DocumentState,
  type Notice,
  type OwnProfile,
  type Page,
  type PageQuery,
} from "@field-agency/core"

import type { RequestContext } from "../../../platform/context"
import { selectPage } from "../../../platform/database/paging"
import { db } from "../../../platform/database/query-builder"
import { requireRow } from "../../../platform/database/records"
import { readDocuments } from "../../agents/queries/documents"
import { readChecklist } from "../../agents/queries/checklist"

const PROFILES = db
  .selectFrom("agents")
  .select(["id", "agencyId", ...AGENT_FIELDS, "status", "rejectReason", "approvedAt", "version"])

const NOTICES = db.selectFrom("notices").select(["id", "title", "body", "createdAt as at"])

export function listOwnNotices(ctx: RequestContext, page: PageQuery): Promise<Page<Notice>> {
  const own = NOTICES.where("agentId", "=", ctx.actor.id)
  return selectPage(ctx, own, page, { order: ["position"], descending: true })
}

const withoutFile = ({ fileKey, fileName, replacedAt, ...state }: AgentDocument): DocumentState =>
  state

/** The signed-in agent, as they see themselves. */
export async function readOwnProfile(ctx: RequestContext): Promise<OwnProfile> {
  const { id } = ctx.actor
  const [agent, versions, checklist] = await Promise.all([
    requireRow(ctx, "agents", id, PROFILES.where("id", "=", id)),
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
