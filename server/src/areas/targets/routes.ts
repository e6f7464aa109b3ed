import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { createTarget, deleteTarget, editTarget, review, submitTarget } from "./actions"
import { listTargetAssignments, listTargets, readTarget, readTargetAssignment } from "./queries"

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
