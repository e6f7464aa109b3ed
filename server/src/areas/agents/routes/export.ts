import { AGENT_FIELDS, AGENT_LABELS, api } from "@field-agency/core"
import { sql } from "kysely"

import { csvDownload } from "../../../platform/http/csv"
import type { Router } from "../../../platform/http/router"
import { daysIn } from "../../../platform/system/time"
import { AGENTS, agentsWhere } from "../../../shared/agent-filters"

const STATUS_WORDS = {
  invited: "Invited",
  documents_submitted: "Documents submitted",
  active: "Active",
  rejected: "Rejected",
  inactive: "Inactive",
}

const ROSTER = AGENTS.select([...AGENT_FIELDS, "status", "createdAt", "approvedAt"]).select((eb) =>
  eb
    .selectFrom("group_members as m")
    .innerJoin("groups as g", "g.id", "m.groupId")
    .whereRef("m.agentId", "=", "a.id")
    .select(({ fn }) =>
      fn
        .agg<string>("string_agg", ["g.name", sql.lit(", ")])
        .orderBy("g.name")
        .as("names"),
    )
    .as("groups"),
)

export function serveRosterExport(router: Router): void {
  router.serve(api.roster.export, async (ctx, { query, reply }) => {
    const where = await agentsWhere(ctx, query)
    const agents = await ctx.rows(ROSTER.where(where).orderBy("name").orderBy("id"))
    const day = daysIn(ctx.agency.timeZone)
    return csvDownload(reply, `agents-${ctx.today}.csv`, [
      [...Object.values(AGENT_LABELS), "Status", "Groups", "Added", "Approved"],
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
