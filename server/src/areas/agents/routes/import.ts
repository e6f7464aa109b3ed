import { api, LIMITS, type ImportReport } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { db } from "../../../platform/database/query-builder"
import { takeAdvisoryLock } from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { readSmallFile } from "../../../shared/files/multipart"
import { addAgents, checkAgentLimit } from "../actions/roster"

/** Moves those who are already agents to `skipped`, so that importing twice adds nobody twice. */
async function skipKnown(
  ctx: RequestContext,
  { agents, skipped, errors }: ImportReport,
): Promise<ImportReport> {
  const emails = sql<string>`any(${agents.map(({ email }) => email)}::text[])`
  const found = await ctx.rows(db.selectFrom("agents").select("email").where("email", "=", emails))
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
    return transact(async (ctx) => {
      await takeAdvisoryLock(ctx, "agents")
      const report = await skipKnown(ctx, read)
      if (query.dryRun) await checkAgentLimit(ctx, report.agents.length)
      else await addAgents(ctx, report.agents, query.invite)
      return report
    })
  })
}
