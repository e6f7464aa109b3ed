import { api, LIMITS, type Agent, type ImportReport } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../../act"
import { takeTurn } from "../../database/records"
import { readSmallFile } from "../../files/multipart"
import { csvDownload } from "../../http/csv"
import type { Router } from "../../http/router"
import { daysIn } from "../../system/time"
import { agentsWhere } from "../filters"
import { addAgents, checkRoom } from "../roster"

const STATUS_WORDS = {
  invited: "Invited",
  documents_submitted: "Documents submitted",
  active: "Active",
  rejected: "Rejected",
  inactive: "Inactive",
}

/** Moves those who are already agents to `skipped`, so that importing twice adds nobody twice. */
async function skipKnown(
  act: Act,
  { agents, skipped, errors }: ImportReport,
): Promise<ImportReport> {
  const found = await act.rows<{ email: string }>(
    sql`select email from agents where email = any(${agents.map(({ email }) => email)}::text[])`,
  )
  const known = new Set(found.map(({ email }) => email))
  const present = agents
    .filter(({ email }) => known.has(email))
    .map(({ row, email }) => ({ row, reason: `${email} is already an agent.` }))
  return {
    agents: agents.filter(({ email }) => !known.has(email)),
    skipped: [...skipped, ...present].sort((one, other) => one.row - other.row),
    errors,
  }
}

export function serveRosterFiles(router: Router): void {
  router.serveDirectly(api.roster.import, async ({ caller, query, request, transact }) => {
    const bytes = await readSmallFile(request, LIMITS.importBytes)
    const read = await router.services.runWorker<ImportReport>("roster", {
      bytes,
      country: caller.agency.country,
    })
    return transact(async (act) => {
      await takeTurn(act, "agents")
      const report = await skipKnown(act, read)
      if (query.dryRun) await checkRoom(act, report.agents.length)
      else await addAgents(act, report.agents, query.invite)
      return report
    })
  })

  router.serve(api.roster.export, async (act, { query, reply }) => {
    const agents = await act.rows<Agent & { groups: string }>(sql`
      select a.name, a.email, a.phone, a.status, a.created_at as "createdAt", a.approved_at as "approvedAt",
        (select string_agg(g.name, ', ' order by g.name) from group_members m join groups g on g.id = m.group_id where m.agent_id = a.id) as groups
      from agents a where ${await agentsWhere(act, query)} order by a.name, a.id`)
    const day = daysIn(act.agency.timeZone)
    return csvDownload(reply, `agents-${act.today}.csv`, [
      ["Name", "E-mail", "Phone", "Status", "Groups", "Added", "Approved"],
      ...agents.map((one) => [
        one.name,
        one.email,
        one.phone,
        STATUS_WORDS[one.status],
        one.groups,
        day(one.createdAt),
        day(one.approvedAt),
      ]),
    ])
  })
}
