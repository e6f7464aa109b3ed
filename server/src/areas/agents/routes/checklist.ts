import { api, LIMITS } from "@field-agency/core"

import { deleteRecord } from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { addRequirement, addStarterSet, editRequirement } from "../actions/checklist"
import { listChecklist, readRequirement } from "../queries/checklist"

export function serveChecklist(router: Router): void {
  router.serve(api.checklist.list, (ctx, { query }) => listChecklist(ctx, query))
  router.serve(api.checklist.get, (ctx, { params }) => readRequirement(ctx, params.id))

  router.serve(api.checklist.create, async (ctx, { body }) =>
    readRequirement(ctx, await addRequirement(ctx, body)),
  )

  router.serve(api.checklist.addStarter, async (ctx) => {
    await addStarterSet(ctx)
    return listChecklist(ctx, { limit: LIMITS.documentKinds })
  })

  router.serve(api.checklist.update, async (ctx, { params: { id }, body }) => {
    await editRequirement(ctx, id, body)
    return readRequirement(ctx, id)
  })

  router.serve(api.checklist.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "document_requirements", id, query.version)
    ctx.publish({ type: "checklist.changed" })
  })
}
