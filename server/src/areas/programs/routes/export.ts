import { api } from "@field-agency/core"

import type { RequestContext } from "../../../platform/context"
import type { Condition } from "../../../platform/database/fragments"
import { varies } from "../../../platform/database/plans"
import { csvDownload, csvLines } from "../../../platform/http/csv"
import type { Router } from "../../../platform/http/router"
import { daysIn } from "../../../platform/system/time"
import { assignmentsWhere } from "../queries/assignments"
import { readExportAgentIds, readExportRows } from "../queries/export"

const STATUS_WORDS = { assigned: "Not started", in_progress: "In progress", completed: "Completed" }
const HEADINGS = [
  "Agent",
  "E-mail",
  "Program",
  "Status",
  "Percent",
  "Modules done",
  "Modules",
  "Assigned",
  "Due",
  "Overdue",
  "Completed",
]

/** The embedded database runs one transaction at a time, so the export reads in batches. */
const AGENTS_AT_ONCE = 200

async function linesOf(ctx: RequestContext, agentIds: string[], where: Condition): Promise<string> {
  const assignments = await readExportRows(ctx, agentIds, where)
  const day = daysIn(ctx.agency.timeZone)
  const rows = assignments.map((one) => [
    one.agentName,
    one.email,
    one.programTitle,
    STATUS_WORDS[one.status],
    one.percent,
    one.done,
    one.moduleCount,
    day(one.assignedAt),
    one.dueDate,
    one.overdue ? "Yes" : "No",
    day(one.completedAt),
  ])
  return csvLines(rows)
}

export function serveProgressExport(router: Router): void {
  router.serveDirectly(api.assignments.export, async ({ query, reply, transact }) => {
    // The agents are fixed first, so that one who is renamed meanwhile is neither repeated nor missed.
    const { where, agents, today } = await transact(async (ctx) => {
      const where = varies(await assignmentsWhere(ctx, query))
      // This step reads every agent, so it leaves out the conditions that have no index.
      const indexed = await assignmentsWhere(ctx, {
        ...query,
        status: undefined,
        overdue: undefined,
      })
      return { where, agents: await readExportAgentIds(ctx, indexed), today: ctx.today }
    })
    let lines = ""
    for (let from = 0; from < agents.length && !reply.raw.destroyed; from += AGENTS_AT_ONCE) {
      const ids = agents.slice(from, from + AGENTS_AT_ONCE).map(({ id }) => id)
      lines += await transact((ctx) => linesOf(ctx, ids, where))
    }
    return csvDownload(reply, `progress-${today}.csv`, [HEADINGS]) + lines
  })
}
