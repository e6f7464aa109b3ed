import type { Dashboard, ReportFilter } from "@field-agency/core"
import { sql } from "kysely"

import { COUNT, db, scalar } from "#database"
import type { AgencyContext } from "#platform"
import { AGENTS, agentsWhere, hasStatus } from "../../../shared/agent-filters"
import { countAgents } from "../../agents/queries/agents"
import { figuresByType } from "../../programs/queries/figures"
import { RESULTS, targetsWhere } from "../../targets/queries"
import { selectOpenTasks } from "../../tasks/queries"
import { readTargetFigures } from "./targets"
import { readToolkitViews } from "./toolkit-views"

const TOTAL = COUNT.as("total")

const AGENCY_COUNTS = [
  scalar(db.selectFrom("document_requirements").select(TOTAL)).as("checklistSize"),
  scalar(db.selectFrom("programs").select(TOTAL)).as("programCount"),
  scalar(db.selectFrom("targets").select(TOTAL)).as("targetCount"),
]

export async function readDashboard(ctx: AgencyContext, filter: ReportFilter): Promise<Dashboard> {
  const { groupId } = filter
  const queued = AGENTS.where(await agentsWhere(ctx, { groupId })).where("queuedAt", "is not", null)
  const expiring = AGENTS.where(await agentsWhere(ctx, { groupId, expiring: true }))
  const submitted = RESULTS.where(await targetsWhere(ctx, { groupId, status: "submitted" }))
  const counts = db
    .selectFrom(figuresByType(ctx, filter).as("byType"))
    .select(["training", "induction", ...AGENCY_COUNTS])
    .select([
      scalar(queued.where(hasStatus("active")).select(TOTAL)).as("pendingRenewals"),
      queued.select("id").orderBy("queuedAt").orderBy("id").limit(sql.lit(1)).as("nextToReview"),
      scalar(expiring.select(TOTAL)).as("expiringDocuments"),
      scalar(submitted.select(TOTAL)).as("targetsAwaitingReview"),
      scalar(selectOpenTasks(groupId).select(TOTAL)).as("openTasks"),
    ])
  const [agents, targets, toolkitViews, figures] = await Promise.all([
    countAgents(ctx, { groupId }),
    readTargetFigures(ctx, filter),
    readToolkitViews(ctx, filter),
    ctx.one(counts),
  ])
  const pendingApprovals = agents.byStatus.documents_submitted
  return { agents, pendingApprovals, ...figures, ...targets, toolkitViews }
}
