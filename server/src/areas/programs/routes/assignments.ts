import { api } from "@field-agency/core"

import { checkVersion } from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { assign, reschedule, unassign } from "../actions/assigning"
import { lockAssignment, markModule, unmarkModule } from "../actions/marking"
import { isAssignment, listAssignments, readAssignment } from "../queries/assignments"
import { moduleOf } from "../queries/programs"
import { readTrainingRecord } from "../queries/training-record"
import { serveProgressExport } from "./export"
import { RECORD_POLICY, trainingRecordPage } from "./training-record-page"

export function serveAssignments(router: Router): void {
  router.serve(api.assignments.list, (ctx, { query }) => listAssignments(ctx, query))

  router.serve(api.assignments.get, (ctx, { params }) => readAssignment(ctx, params.id))

  router.serve(api.assignments.create, (ctx, { body }) => assign(ctx, body, "save"))

  router.serve(api.assignments.preview, (ctx, { body }) => assign(ctx, body, "preview"))

  router.serve(api.assignments.update, async (ctx, { params: { id }, body }) => {
    await reschedule(ctx, id, body.dueDate, body.version)
    return readAssignment(ctx, id)
  })

  router.serve(api.assignments.remove, (ctx, { params, query }) =>
    unassign(ctx, params.id, query.version),
  )

  router.serve(api.assignments.mark, async (ctx, { params: { id, moduleId } }) => {
    const { program } = await lockAssignment(ctx, id)
    await markModule(ctx, program, moduleOf(program, moduleId), isAssignment(id))
    return readAssignment(ctx, id)
  })

  router.serve(api.assignments.unmark, async (ctx, { params: { id, moduleId }, query }) => {
    const assignment = await lockAssignment(ctx, id)
    await checkVersion(ctx, "assignments", await readAssignment(ctx, id), query.version, "delete")
    await unmarkModule(ctx, assignment, moduleOf(assignment.program, moduleId))
    return readAssignment(ctx, id)
  })

  serveProgressExport(router)

  router.serve(api.trainingRecord.get, (ctx, { params }) => readTrainingRecord(ctx, params.id))

  router.serve(api.trainingRecord.page, async (ctx, { params, reply }) => {
    reply.header("content-security-policy", RECORD_POLICY)
    return trainingRecordPage(await readTrainingRecord(ctx, params.id), ctx.now)
  })
}
