import { api } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Router } from "../http/router"
import { assign, reschedule, unassign } from "./assigning"
import { listAssignments, readAssignment } from "./assignment-queries"
import { serveProgressExport } from "./export"
import { holdAssignment, markModule, unmarkModule } from "./marking"
import { moduleOf } from "./queries"
import { readTrainingRecord } from "./training-record"
import { RECORD_POLICY, trainingRecordPage } from "./training-record-page"

export function serveAssignments(router: Router): void {
  router.serve(api.assignments.list, (act, { query }) => listAssignments(act, query))

  router.serve(api.assignments.get, (act, { params }) => readAssignment(act, params.id))

  router.serve(api.assignments.create, (act, { body }) => assign(act, body, "save"))

  router.serve(api.assignments.preview, (act, { body }) => assign(act, body, "preview"))

  router.serve(api.assignments.update, async (act, { params: { id }, body }) => {
    await reschedule(act, id, body.dueDate, body.version)
    return readAssignment(act, id)
  })

  router.serve(api.assignments.remove, (act, { params, query }) =>
    unassign(act, params.id, query.version),
  )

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

  serveProgressExport(router)

  router.serve(api.trainingRecord.get, (act, { params }) => readTrainingRecord(act, params.id))

  router.serve(api.trainingRecord.page, async (act, { params, reply }) => {
    reply.header("content-security-policy", RECORD_POLICY)
    return trainingRecordPage(await readTrainingRecord(act, params.id), act.now)
  })
}
