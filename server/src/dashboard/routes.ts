import { api, type Dashboard, type ProgramType } from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import { agentsWhere } from "../agents/filters"
import { countAgents } from "../agents/queries"
import type { Router } from "../http/router"
import { figuresOf } from "../programs/figures"

export function serveDashboard(router: Router): void {
  router.serve(api.dashboard.get, async (act) => {
    const ofType = (type: ProgramType): Sql =>
      figuresOf(act, sql`s.program_id in (select id from programs where type = ${type})`)
    const [agents, figures] = await Promise.all([
      countAgents(act),
      act.one<Omit<Dashboard, "agents" | "pendingApprovals">>(sql`
        select
          (select count(*) from agents where queued_at is not null and status = 'active') as "pendingRenewals",
          (select id from agents where queued_at is not null order by queued_at, id limit 1) as "nextToReview",
          (select count(*) from agents a where ${await agentsWhere(act, { expiring: true })}) as "expiringDocuments",
          (select count(*) from tasks where status <> 'done') as "openTasks",
          (select count(*) from document_requirements) as "checklistSize",
          (select count(*) from programs) as "programCount",
          ${ofType("training")} as training, ${ofType("induction")} as induction`),
    ])
    return { agents, pendingApprovals: agents.byStatus.documents_submitted, ...figures }
  })
}
