import { api, type Assignment } from "@field-agency/core"
import sql from "sql-template-tag"

import { csvDownload } from "../http/csv"
import type { Router } from "../http/router"
import { daysIn } from "../system/time"
import { assign, reschedule, unassign } from "./assigning"
import {
  assignmentsWhere,
  listAssignments,
  readAssignment,
  WITH_PROGRAM,
} from "./assignment-queries"
import { overdue } from "./figures"
import { holdAssignment, markModule, unmarkModule } from "./marking"
import { moduleOf } from "./queries"
import { readTrainingRecord } from "./training-record"
import { RECORD_POLICY, trainingRecordPage } from "./training-record-page"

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

export function serveAssignments(router: Router): void {
  router.serve(api.assignments.list, (act, { query }) => listAssignments(act, query))

  router.serve(api.assignments.get, (act, { params }) => readAssignment(act, params.id))

  router.serve(api.assignments.create, (act, { body }) => assign(act, body, "save"))

  router.serve(api.assignments.preview, (act, { body }) => assign(act, body, "preview"))

  router.serve(api.assignments.update, async (act, { params: { id }, body }) => {
    await reschedule(act, id, body.dueDate, body.version)
    return readAssignment(act, id)
  })

  router.serve(api.assignments.remove, (act, { params }) => unassign(act, params.id))

  router.serve(api.assignments.mark, async (act, { params: { id, moduleId } }) => {
    const { program } = await holdAssignment(act, id)
    await markModule(act, program, moduleOf(program, moduleId), sql`s.id = ${id}`)
    return readAssignment(act, id)
  })

  router.serve(api.assignments.unmark, async (act, { params: { id, moduleId } }) => {
    const assignment = await holdAssignment(act, id)
    await unmarkModule(act, assignment, moduleOf(assignment.program, moduleId))
    return readAssignment(act, id)
  })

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

  router.serve(api.trainingRecord.get, (act, { params }) => readTrainingRecord(act, params.id))

  router.serve(api.trainingRecord.page, async (act, { params, reply }) => {
    reply.header("content-security-policy", RECORD_POLICY)
    return trainingRecordPage(await readTrainingRecord(act, params.id), act.now)
  })
}
