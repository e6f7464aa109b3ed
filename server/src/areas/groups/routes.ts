import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { lockRecord, updateRecord } from "#records"
import { changeMembers, createGroup, deleteGroup } from "./actions"
import { listGroups, readGroup } from "./queries"

export function serveGroups(router: Router): void {
  router.serve(api.groups.list, (ctx, { query }) => listGroups(ctx, query))
  router.serve(api.groups.get, (ctx, { params }) => readGroup(ctx, params.id))
  router.serve(api.groups.create, (ctx, { body }) => createGroup(ctx, body))

  router.serve(api.groups.update, async (ctx, { params: { id }, body }) => {
    await lockRecord(ctx, "groups", id, body.version)
    await updateRecord(ctx, "groups", id, { name: body.name })
    return changeMembers(ctx, id, body)
  })

  router.serve(api.groups.remove, (ctx, { params, query }) =>
    deleteGroup(ctx, params.id, query.version),
  )
}
