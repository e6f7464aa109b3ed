import { AGENT_FIELDS, api, type Agent } from "@field-agency/core"
import sql from "sql-template-tag"

import { csvDownload } from "../http/csv"
import type { Router } from "../http/router"
import { daysIn } from "../system/time"
import { FIELD_COLUMNS, FIELD_LABELS } from "./fields"
import { agentsWhere } from "./filters"

const STATUS_WORDS = {
  invited: "Invited",
  documents_submitted: "Documents submitted",
  active: "Active",
  rejected: "Rejected",
  inactive: "Inactive",
}

export function serveRosterExport(router: Router): void {
  router.serve(api.roster.export, async (act, { query, reply }) => {
    const agents = await act.rows<Agent & { groups: string }>(sql`
      select ${FIELD_COLUMNS}, a.status, a.created_at as "createdAt", a.approved_at as "approvedAt",
        (select string_agg(g.name, ', ' order by g.name) from group_members m join groups g on g.id = m.group_id where m.agent_id = a.id) as groups
      from agents a where ${await agentsWhere(act, query)} order by a.name, a.id`)
    const day = daysIn(act.agency.timeZone)
    return csvDownload(reply, `agents-${act.today}.csv`, [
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
