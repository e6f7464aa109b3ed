import { api, LIMITS } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { checkVersion } from "../database/versions"
import { readSmallFile } from "../files/multipart"
import type { Router } from "../http/router"
import { assignmentsWhere } from "./assignment-queries"
import { createProgram, deleteProgram, editProgram, moveProgram, previewEdit } from "./editing"
import { markModule } from "./marking"
import {
  holdProgram,
  listPrograms,
  moduleOf,
  readProgram,
  readProgress,
  type HeldProgram,
} from "./queries"
import { remind } from "./reminders"
import { readWordOutline } from "./word"

async function holdVersion(act: Act, id: string, version?: number): Promise<HeldProgram> {
  const program = await holdProgram(act, id, "to edit")
  await checkVersion(act, "programs", program, version)
  return program
}

export function servePrograms(router: Router): void {
  router.serve(api.programs.list, (act, { query }) => listPrograms(act, query))

  router.serve(api.programs.get, (act, { params }) => readProgram(act, params.id))

  router.serve(api.programs.create, async (act, { body }) =>
    readProgram(act, await createProgram(act, body)),
  )

  router.serveDirectly(api.programs.readOutline, async ({ request }) =>
    readWordOutline(router.services, await readSmallFile(request, LIMITS.documentBytes)),
  )

  router.serve(api.programs.previewEdit, async (act, { params, body }) =>
    previewEdit(act, await holdVersion(act, params.id, body.version), body),
  )

  router.serve(api.programs.update, async (act, { params: { id }, body }) => {
    await editProgram(act, await holdVersion(act, id, body.version), body)
    return readProgram(act, id)
  })

  for (const move of ["publish", "archive", "restore"] as const) {
    router.serve(api.programs[move], async (act, { params: { id }, body }) => {
      await moveProgram(act, await holdVersion(act, id, body.version), move)
      return readProgram(act, id)
    })
  }

  router.serve(api.programs.remove, async (act, { params, query }) =>
    deleteProgram(act, await holdVersion(act, params.id, query.version)),
  )

  router.serve(api.programs.progress, (act, { params, query }) =>
    readProgress(act, params.id, query.groupId),
  )

  router.serve(api.programs.markMany, async (act, { params: { id, moduleId }, body }) => {
    const program = await holdProgram(act, id, "to use")
    return {
      marked: await markModule(
        act,
        program,
        moduleOf(program, moduleId),
        await assignmentsWhere(act, body),
      ),
    }
  })

  router.serve(api.programs.remind, async (act, { params, body }) => {
    const where = await assignmentsWhere(act, { ...body, programId: params.id })
    const behind = await act.one<{ count: number }>(
      sql`select count(*) from assignments s where ${where} and s.status <> 'completed'`,
    )
    const sent = (await remind(act, where)).length
    return { sent, skipped: Math.max(behind.count - sent, 0) }
  })
}
