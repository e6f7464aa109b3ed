import { api } from "@field-agency/core"

import { csvInBatches, type Router } from "#platform"
import {
  createTarget,
  deleteTarget,
  editTarget,
  review,
  submitTarget,
  unassignTarget,
} from "./actions"
import { EXPORT_HEADINGS, readExportRows, readExportTargetIds } from "./export"
import {
  listTargetAssignments,
  listTargets,
  readTarget,
  readTargetAssignment,
  targetsWhere,
} from "./queries"

export function serveTargets(router: Router): void {
  router.serve(api.targets.list, (ctx, { query }) => listTargets(ctx, query))
  router.serve(api.targets.get, (ctx, { params }) => readTarget(ctx, params.id))
  router.serve(api.targets.create, (ctx, { body }) => createTarget(ctx, body))
  router.serve(api.targets.update, (ctx, { params, body }) => editTarget(ctx, params.id, body))
  router.serve(api.targets.remove, (ctx, { params, query }) =>
    deleteTarget(ctx, params.id, query.version),
  )

  router.serve(api.targetAssignments.list, (ctx, { query }) => listTargetAssignments(ctx, query))
  router.serve(api.targetAssignments.get, (ctx, { params }) => readTargetAssignment(ctx, params.id))
  router.serve(api.targetAssignments.remove, (ctx, { params, query }) =>
    unassignTarget(ctx, params.id, query.version),
  )
  router.serveDirectly(api.targetAssignments.export, async ({ query, reply, transact }) => {
    const { where, ids, today } = await transact(async (ctx) => {
      const where = await targetsWhere(ctx, query)
      return { where, ids: await readExportTargetIds(ctx, where), today: ctx.today }
    })
    return csvInBatches(reply, `targets-${today}.csv`, EXPORT_HEADINGS, ids, (id) =>
      transact((ctx) => readExportRows(ctx, id, where)),
    )
  })
  router.serve(api.targetAssignments.record, (ctx, { params, body }) =>
    submitTarget(ctx, params.id, body),
  )
  router.serve(api.targetAssignments.approve, (ctx, { params, body }) =>
    review(ctx, params.id, body.version, null),
  )
  router.serve(api.targetAssignments.reject, (ctx, { params, body }) =>
    review(ctx, params.id, body.version, body.note),
  )

  router.serve(api.companion.targets, (ctx, { query }) =>
    listTargetAssignments(ctx, { ...query, agentId: ctx.actor.id }),
  )
  router.serve(api.companion.submitTarget, (ctx, { params, body }) =>
    submitTarget(ctx, params.id, body),
  )
}
