import { api, type Dashboard } from "@field-agency/core"
import sql from "sql-template-tag"

import { agentsWhere } from "../agents/filters"
import { countAgents } from "../agents/queries"
import { allOf } from "../database/fragments"
import type { Router } from "../http/router"
import { figuresByType } from "../programs/figures"
import { targetsWhere } from "../targets/queries"
import { sharedByGroup } from "../tasks/queries"
import { listAchievement, readTargetFigures } from "./targets"
import { readToolkitViews } from "./toolkit-views"

type Elsewhere = keyof Awaited<ReturnType<typeof readTargetFigures>> | "agents" | "toolkitViews"

export function serveDashboard(router: Router): void {
  router.serve(api.dashboard.get, async (act, { query }) => {
    const { groupId } = query
    const [everyone, expiring, submitted] = await Promise.all([
      agentsWhere(act, { groupId }),
      agentsWhere(act, { groupId, expiring: true }),
      targetsWhere(act, { groupId, status: "submitted" }),
    ])
    const [agents, targets, toolkitViews, figures] = await Promise.all([
      countAgents(act, { groupId }),
      readTargetFigures(act, query),
      readToolkitViews(act, query),
      act.one<Omit<Dashboard, Elsewhere | "pendingApprovals">>(sql`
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
        from ${figuresByType(act, query)} by_type`),
    ])
    const pendingApprovals = agents.byStatus.documents_submitted
    return { agents, pendingApprovals, ...figures, ...targets, toolkitViews }
  })

  router.serve(api.dashboard.achievement, (act, { query }) => listAchievement(act, query))
}
