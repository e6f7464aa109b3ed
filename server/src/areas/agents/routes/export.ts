import { AGENT_FIELDS, api, type Agent } from "@field-agency/core"
import { sql } from "kysely"

import { csvDownload } from "../../../platform/http/csv"
import type { Router } from "../../../platform/http/router"
import { daysIn } from "../../../platform/system/time"
import { FIELD_COLUMNS, FIELD_LABELS } from "../fields"
import { agentsWhere } from "../../../shared/agent-filters"

const STATUS_WORDS = {
  invited: "Invited",
  documents_submitted: "Documents submitted",
  active: "Active",
  rejected: "Rejected",
  inactive: "Inactive",
}

export function serveRosterExport(router: Router): void {
  router.serve(api.roster.export, async (ctx, { query, reply }) => {
    const agents = await ctx.rows<Agent & { groups: string }>(sql`
      select ${FIELD_COLUMNS}, a.status, a.created_at as "createdAt", a.approved_at as "approvedAt",
        (select string_agg(g.name, ', ' order by g.name) from group_members m join groups g on g.id = m.group_id where m.agent_id = a.id) as groups
      from agents a where ${await agentsWhere(ctx, query)} order by a.name, a.id`)
    const day = daysIn(ctx.agency.timeZone)
    return csvDownload(reply, `agents-${ctx.today}.csv`, [
      [
        ...AGENT_FIELDS.map((field) => FIELD_LABELS[field]),
        "Status",
        "Groups",
        "Added",
        "Approved",
      ],
      ...agents.map((one) => [
        ...AGENT_FIELDS.map((field) => one[field]),
        STATUS_WORDS[one.status],
        one.groups,
        day(one.createdAt),
        day(one.approvedAt),
      ]),
    ])
  })
}
