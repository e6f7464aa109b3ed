import { api, LIMITS } from "@field-agency/core"

import type { RequestContext } from "../../../platform/context"
import { COUNT } from "../../../platform/database/fragments"
import { db } from "../../../platform/database/query-builder"
import { checkVersion } from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { readSmallFile } from "../../../shared/files/multipart"
import {
  createProgram,
  deleteProgram,
  editProgram,
  moveProgram,
  previewEdit,
} from "../actions/editing"
import { markModule } from "../actions/marking"
import { remind } from "../actions/reminders"
import { readWordOutline } from "../import/word"
import { assignmentsWhere } from "../queries/assignments"
import { UNFINISHED } from "../queries/figures"
import {
  listPrograms,
  lockProgram,
  moduleOf,
  readProgram,
  readProgress,
  type LockedProgram,
} from "../queries/programs"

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
  router.serve(api.programs.list, (ctx, { query }) => listPrograms(ctx, query))

  router.serve(api.programs.get, (ctx, { params }) => readProgram(ctx, params.id))

  router.serve(api.programs.create, async (ctx, { body }) =>
    readProgram(ctx, await createProgram(ctx, body)),
  )

  router.serveDirectly(api.programs.readOutline, async ({ request }) =>
    readWordOutline(router.services, await readSmallFile(request, LIMITS.documentBytes)),
  )

  router.serve(api.programs.previewEdit, async (ctx, { params, body }) =>
    previewEdit(ctx, await lockForEdit(ctx, params.id, body.version), body),
  )

  router.serve(api.programs.update, async (ctx, { params: { id }, body }) => {
    await editProgram(ctx, await lockForEdit(ctx, id, body.version), body)
    return readProgram(ctx, id)
  })

  for (const move of ["publish", "archive", "restore"] as const) {
    router.serve(api.programs[move], async (ctx, { params: { id }, body }) => {
      await moveProgram(ctx, await lockForEdit(ctx, id, body.version), move)
      return readProgram(ctx, id)
    })
  }

  router.serve(api.programs.remove, async (ctx, { params, query }) =>
    deleteProgram(ctx, await lockForEdit(ctx, params.id, query.version)),
  )

  router.serve(api.programs.progress, (ctx, { params, query }) =>
    readProgress(ctx, params.id, query.groupId),
  )

  router.serve(api.programs.markMany, async (ctx, { params: { id, moduleId }, body }) => {
    const program = await lockProgram(ctx, id, "shared")
    const module = moduleOf(program, moduleId)
    return { marked: await markModule(ctx, program, module, await assignmentsWhere(ctx, body)) }
  })

  router.serve(api.programs.remind, async (ctx, { params, body }) => {
    const where = await assignmentsWhere(ctx, { ...body, programId: params.id })
    const unfinished = db.selectFrom("assignments as s").where(where).where(UNFINISHED)
    const behind = await ctx.one(unfinished.select(COUNT.as("count")))
    const sent = (await remind(ctx, where)).length
    return { sent, skipped: Math.max(behind.count - sent, 0) }
  })
}
