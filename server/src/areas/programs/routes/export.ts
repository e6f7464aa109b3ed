import { api, type Assignment } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { varies } from "../../../platform/database/plans"
import { csvDownload, csvLines } from "../../../platform/http/csv"
import type { Router } from "../../../platform/http/router"
import { daysIn } from "../../../platform/system/time"
import { assignmentsWhere } from "../queries/assignments"
import { overdue } from "../queries/figures"

type Exported = Pick<
  Assignment,
  | "agentName"
  | "programTitle"
  | "status"
  | "percent"
  | "moduleCount"
  | "assignedAt"
  | "dueDate"
  | "overdue"
  | "completedAt"
> & { email: string; done: number }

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

/** The embedded database runs one transaction at a time, so others get a turn after this many. */
const AGENTS_AT_ONCE = 200

/** `offset 0` keeps each step a look-up, where a join would read the whole agency for every batch. */
async function linesOf(ctx: RequestContext, agentIds: string[], where: RawBuilder<unknown>): Promise<string> {
  const assignments = await ctx.rows<Exported>(sql`
      select s.agent_name as "agentName", a.email, p.title as "programTitle", s.status, s.percent,
        cardinality(s.completed_module_ids) as done, p.module_count as "moduleCount", s.assigned_at as "assignedAt",
        s.due_date as "dueDate", ${overdue(ctx)} as overdue, s.completed_at as "completedAt"
      from unnest(${agentIds}::uuid[]) as picked (id),
        lateral (select email from agents where id = picked.id offset 0) a,
        lateral (select * from assignments s where s.agent_id = picked.id and ${where} offset 0) s,
        lateral (select title, module_count from programs where id = s.program_id offset 0) p
      order by s.agent_name, p.title, s.id`)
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
      // Only what an index can tell, since this step is for everyone at once.
      const held = await assignmentsWhere(ctx, { ...query, status: undefined, overdue: undefined })
      const agents = await ctx.rows<{ id: string }>(sql`
        select a.id from agents a where exists (select from assignments s where s.agent_id = a.id and ${varies(held)} offset 0)
        order by a.name, a.id`)
      return { where, agents, today: ctx.today }
    })
    let lines = ""
    for (let from = 0; from < agents.length && !reply.raw.destroyed; from += AGENTS_AT_ONCE) {
      const ids = agents.slice(from, from + AGENTS_AT_ONCE).map(({ id }) => id)
      lines += await transact((ctx) => linesOf(ctx, ids, where))
    }
    return csvDownload(reply, `progress-${today}.csv`, [HEADINGS]) + lines
  })
}
