import { api, LIMITS, type ImportReport } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../../act"
import { takeTurn } from "../../database/records"
import { readSmallFile } from "../../files/multipart"
import type { Router } from "../../http/router"
import { addAgents, checkRoom } from "../roster"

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

export function serveRosterImport(router: Router): void {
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
}
