import { api, type Dashboard } from "@field-agency/core"
import { sql } from "kysely"

import { agentsWhere } from "../../shared/agent-filters"
import { countAgents } from "../agents/queries/agents"
import { allOf } from "../../platform/database/fragments"
import type { Router } from "../../platform/http/router"
import { figuresByType } from "../programs/queries/figures"
import { targetsWhere } from "../targets/queries"
import { sharedByGroup } from "../tasks/queries"
import { listAchievement, readTargetFigures } from "./queries/targets"
import { readToolkitViews } from "./queries/toolkit-views"

type Elsewhere = keyof Awaited<ReturnType<typeof readTargetFigures>> | "agents" | "toolkitViews"

export function serveDashboard(router: Router): void {
  router.serve(api.dashboard.get, async (ctx, { query }) => {
    const { groupId } = query
    const [everyone, expiring, submitted] = await Promise.all([
      agentsWhere(ctx, { groupId }),
      agentsWhere(ctx, { groupId, expiring: true }),
      targetsWhere(ctx, { groupId, status: "submitted" }),
    ])
    const [agents, targets, toolkitViews, figures] = await Promise.all([
      countAgents(ctx, { groupId }),
      readTargetFigures(ctx, query),
      readToolkitViews(ctx, query),
      ctx.one<Omit<Dashboard, Elsewhere | "pendingApprovals">>(sql`
        select
          (select count(*) from agents a where ${everyone} and queued_at is not null and status = 'active') as "pendingRenewals",
          (select id from agents a where ${everyone} and queued_at is not null order by queued_at, id limit 1) as "nextToReview",
          (select count(*) from agents a where ${expiring}) as "expiringDocuments",
          (select count(*) from target_assignments s where ${submitted}) as "targetsAwaitingReview",
          (select count(*) from tasks t where ${allOf(sql`t.status <> 'done'`, sharedByGroup(groupId))}) as "openTasks",
          (select count(*) from document_requirements) as "checklistSize",
          (select count(*) from programs) as "programCount",
          (select count(*) from targets) as "targetCount",
          training, induction
        from ${figuresByType(ctx, query)} by_type`),
    ])
    const pendingApprovals = agents.byStatus.documents_submitted
    return { agents, pendingApprovals, ...figures, ...targets, toolkitViews }
  })

  router.serve(api.dashboard.achievement, (ctx, { query }) => listAchievement(ctx, query))
}
