import { api, type Assignment } from "@field-agency/core"
import sql from "sql-template-tag"

import { csvDownload } from "../http/csv"
import type { Router } from "../http/router"
import { daysIn } from "../system/time"
import { assignmentsWhere, WITH_PROGRAM } from "./assignment-queries"
import { overdue } from "./figures"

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

export function serveProgressExport(router: Router): void {
  router.serve(api.assignments.export, async (act, { query, reply }) => {
    const assignments = await act.rows<Exported>(sql`
      select s.agent_name as "agentName", a.email, p.title as "programTitle", s.status, s.percent,
        cardinality(s.completed_module_ids) as done, p.module_count as "moduleCount", s.assigned_at as "assignedAt",
        s.due_date as "dueDate", ${overdue(act)} as overdue, s.completed_at as "completedAt"
      from assignments s ${WITH_PROGRAM} join agents a on a.id = s.agent_id
      where ${await assignmentsWhere(act, query)} order by s.agent_name, p.title, s.id`)
    const day = daysIn(act.agency.timeZone)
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
    return csvDownload(reply, `progress-${act.today}.csv`, [HEADINGS, ...rows])
  })
}
