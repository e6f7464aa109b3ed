import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { requireIds } from "#records"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { createTask, deleteTask, editTask, reassignShare, reportProgress } from "./actions"
import { listAgentTasks, listTasks, readShare, readTask } from "./queries"

export function serveTasks(router: Router): void {
  router.serve(api.tasks.list, (ctx, { query }) => listTasks(ctx, query))
  router.serve(api.tasks.get, (ctx, { params }) => readTask(ctx, params.id))
  router.serve(api.tasks.create, (ctx, { body }) => createTask(ctx, body))
  router.serve(api.tasks.update, (ctx, { params, body }) => editTask(ctx, params.id, body))
  router.serve(api.tasks.remove, (ctx, { params, query }) =>
    deleteTask(ctx, params.id, query.version),
  )

  router.serve(api.tasks.assignees, async (ctx, { body }) => {
    const { assignees, leftOut } = assignable(await resolveAudience(ctx, body))
    return {
      agents: assignees.map(({ id, name, codeOrPhone }) => ({ id, name, codeOrPhone })),
      leftOut,
    }
  })

  router.serve(api.tasks.ofAgent, async (ctx, { params: { id }, query }) => {
    await requireIds(ctx, "agents", [id])
    return listAgentTasks(ctx, id, query)
  })

  router.serve(api.tasks.getShare, (ctx, { params }) => readShare(ctx, params.id))
  router.serve(api.tasks.report, async (ctx, { params, body }) =>
    readTask(ctx, (await reportProgress(ctx, params.id, body)).taskId),
  )
  router.serve(api.tasks.reassign, async (ctx, { params, body }) =>
    readTask(ctx, await reassignShare(ctx, params.id, body)),
  )

  router.serve(api.companion.tasks, (ctx, { query }) => listAgentTasks(ctx, ctx.actor.id, query))
  router.serve(api.companion.reportTask, (ctx, { params, body }) =>
    reportProgress(ctx, params.id, body),
  )
}
