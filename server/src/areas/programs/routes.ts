import { api, LIMITS } from "@field-agency/core"

import { varies } from "#database"
import { csvInBatches, inBatches, type RequestContext, type Router } from "#platform"
import { checkVersion } from "#records"
import { parse } from "../../platform/http/router"
import { readSmallForm } from "../../shared/files/receive"
import { assign, unassign } from "./actions/assigning"
import { grantAttempt } from "./actions/attempts"
import {
  changeProgramStatus,
  createProgram,
  deleteProgram,
  editProgram,
  previewEdit,
} from "./actions/editing"
import { lockAssignment, markModule, unmarkModule } from "./actions/marking"
import { remind } from "./actions/reminders"
import { reschedule, rescheduleMany } from "./actions/rescheduling"
import { retake } from "./actions/retakes"
import { EXPORT_HEADINGS, readExportAgentIds, readExportRows } from "./export/progress"
import { RECORD_POLICY, trainingRecordPage } from "./export/training-record"
import { importOutline } from "./import"
import {
  assignmentsWhere,
  countUnfinished,
  isAssignment,
  listAssignments,
  readAssignment,
  readTrainingRecord,
} from "./queries/assignments"
import { readMissedQuestions } from "./queries/missed-questions"
import {
  listPrograms,
  lockProgram,
  moduleOf,
  readProgram,
  type LockedProgram,
} from "./queries/programs"
import { readProgress } from "./queries/progress"
import { countHeldBack } from "./queries/readiness"

const AGENTS_AT_ONCE = 200

function serveProgressExport(router: Router): void {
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
    const batches = inBatches(agents, AGENTS_AT_ONCE)
    return csvInBatches(reply, `progress-${today}.csv`, EXPORT_HEADINGS, batches, (batch) =>
      transact((ctx) => readExportRows(ctx, batch, where)),
    )
  })
}

function serveAssignments(router: Router): void {
  router.serve(api.assignments.list, (ctx, { query }) => listAssignments(ctx, query))
  router.serve(api.assignments.get, (ctx, { params }) => readAssignment(ctx, params.id))
  router.serve(api.assignments.create, async (ctx, { body }) => ({
    ...(await assign(ctx, body, "save")),
    at: ctx.now.toISOString(),
  }))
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

  router.serve(api.assignments.grantAttempt, async (ctx, { params: { id, moduleId } }) => {
    const assignment = await lockAssignment(ctx, id)
    await grantAttempt(ctx, assignment, moduleOf(assignment.program, moduleId))
    return readAssignment(ctx, id)
  })

  serveProgressExport(router)

  router.serve(api.trainingRecord.get, (ctx, { params }) => readTrainingRecord(ctx, params.id))

  router.serve(api.trainingRecord.page, async (ctx, { params, reply }) => {
    reply.header("content-security-policy", RECORD_POLICY)
    return trainingRecordPage(await readTrainingRecord(ctx, params.id), ctx.now)
  })
}

async function lockForEdit(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<LockedProgram> {
  const program = await lockProgram(ctx, id, "exclusive")
  await checkVersion(ctx, "programs", program, version)
  return program
}

export function servePrograms(router: Router): void {
  serveAssignments(router)

  router.serve(api.programs.list, (ctx, { query }) => listPrograms(ctx, query))
  router.serve(api.programs.get, (ctx, { params }) => readProgram(ctx, params.id))
  router.serve(api.programs.create, async (ctx, { body }) =>
    readProgram(ctx, await createProgram(ctx, body)),
  )
  router.serveDirectly(api.programs.readOutline, async ({ caller, request }) => {
    const { fields, ...file } = await readSmallForm(request, LIMITS.documentBytes)
    const { password } = parse(api.programs.readOutline.fields, fields)
    // The connection is idle while a long PDF is drawn, and must not time out.
    request.raw.socket.setTimeout(0)
    return importOutline(router.services, caller, { ...file, password })
  })
  router.serve(api.programs.previewEdit, async (ctx, { params, body }) =>
    previewEdit(ctx, await lockForEdit(ctx, params.id, body.version), body),
  )

  router.serve(api.programs.update, async (ctx, { params: { id }, body }) => {
    await editProgram(ctx, await lockForEdit(ctx, id, body.version), body)
    return readProgram(ctx, id)
  })

  router.serve(api.programs.previewRetake, async (ctx, { params, body }) =>
    retake(ctx, await lockForEdit(ctx, params.id, body.version), body, "preview"),
  )
  router.serve(api.programs.retake, async (ctx, { params, body }) =>
    retake(ctx, await lockForEdit(ctx, params.id, body.version), body, "save"),
  )
  router.serve(api.programs.heldBack, async (ctx, { params }) => ({
    agents: await countHeldBack(ctx, params.id),
  }))

  for (const action of ["publish", "archive", "restore"] as const) {
    router.serve(api.programs[action], async (ctx, { params: { id }, body }) => {
      await changeProgramStatus(ctx, await lockForEdit(ctx, id, body.version), action)
      return readProgram(ctx, id)
    })
  }

  router.serve(api.programs.remove, async (ctx, { params, query }) =>
    deleteProgram(ctx, await lockForEdit(ctx, params.id, query.version)),
  )
  router.serve(api.programs.progress, (ctx, { params, query }) =>
    readProgress(ctx, params.id, query.groupId),
  )

  router.serve(api.programs.missedQuestions, async (ctx, { params: { id }, query }) => {
    const where = await assignmentsWhere(ctx, { ...query, programId: id, leftOut: false })
    return { questions: await readMissedQuestions(ctx, await readProgram(ctx, id), where) }
  })

  router.serve(api.programs.markMany, async (ctx, { params: { id, moduleId }, body }) => {
    const program = await lockProgram(ctx, id, "shared")
    const module = moduleOf(program, moduleId)
    const where = await assignmentsWhere(ctx, { ...body, programId: id })
    return { marked: await markModule(ctx, program, module, where, { heldOn: body.heldOn }) }
  })

  router.serve(api.programs.reschedule, async (ctx, { params: { id }, body }) => {
    const program = await lockProgram(ctx, id, "shared")
    const where = await assignmentsWhere(ctx, { ...body, programId: id })
    return { changed: await rescheduleMany(ctx, program, where, body.dueDate) }
  })

  router.serve(api.programs.remind, async (ctx, { params, body }) => {
    const where = await assignmentsWhere(ctx, { ...body, programId: params.id })
    const unfinished = await countUnfinished(ctx, where)
    const sent = (await remind(ctx, where)).length
    return { sent, skipped: Math.max(unfinished - sent, 0), at: ctx.now.toISOString() }
  })
}
