import { randomUUID } from "node:crypto"
import { api, applyItemChanges, type Task, type TaskChange } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { edited } from "../../platform/database/fragments"
import {
  lockRecord,
  lockForDelete,
  requireIds,
  refuseForeign,
  deleteRecord,
} from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { listAgentTasks, listTasks, readShare, readTask } from "./queries"
import { reassign, report, setShares } from "./actions"

function serveShares(router: Router): void {
  router.serve(api.tasks.assignees, async (ctx, { body }) => {
    const { takers, leftOut } = assignable(await resolveAudience(ctx, body))
    return { agents: takers.map(({ id, name }) => ({ id, name })), leftOut }
  })

  router.serve(api.tasks.ofAgent, async (ctx, { params: { id }, query }) => {
    await requireIds(ctx, "agents", [id])
    return listAgentTasks(ctx, id, query)
  })

  router.serve(api.tasks.getShare, (ctx, { params }) => readShare(ctx, params.id))

  router.serve(api.tasks.report, async (ctx, { params, body }) =>
    readTask(ctx, (await report(ctx, params.id, body)).taskId),
  )

  router.serve(api.tasks.reassign, async (ctx, { params, body }) =>
    readTask(ctx, await reassign(ctx, params.id, body)),
  )

  router.serve(api.companion.tasks, (ctx, { query }) => listAgentTasks(ctx, ctx.actor.id, query))

  router.serve(api.companion.reportTask, (ctx, { params, body }) => report(ctx, params.id, body))
}

async function editTask(ctx: RequestContext, id: string, change: TaskChange): Promise<Task> {
  const { title, description, dueDate, totalQty, shares, itemChanges = [], version } = change
  // Removing a share deletes its progress, which its agent may have reported unseen.
  if (itemChanges.some((item) => item.remove)) await lockForDelete(ctx, "tasks", id, version)
  else await lockRecord(ctx, "tasks", id, version)
  await ctx.run(sql`
    update tasks set ${edited({ title, description, due_date: dueDate, total_qty: totalQty })} where id = ${id}`)
  if (shares || itemChanges.length > 0 || totalQty !== undefined) {
    await refuseForeign(
      ctx,
      "task_shares",
      itemChanges.map((item) => item.id),
    )
    const task = await readTask(ctx, id)
    const listed = (shares ?? task.shares).map((one) => ({ ...one, id: one.id ?? randomUUID() }))
    await setShares(ctx, task, applyItemChanges(listed, itemChanges), task.shares)
  }
  ctx.publish({ type: "task.changed", taskId: id })
  return readTask(ctx, id)
}

export function serveTasks(router: Router): void {
  serveShares(router)

  router.serve(api.tasks.list, (ctx, { query }) => listTasks(ctx, query))

  router.serve(api.tasks.get, (ctx, { params }) => readTask(ctx, params.id))

  router.serve(api.tasks.create, async (ctx, { body }) => {
    const { id = randomUUID(), title, description = "", dueDate = null, totalQty = null } = body
    await ctx.run(sql`
      insert into tasks (id, title, description, due_date, total_qty, created_at)
      values (${id}, ${title}, ${description}, ${dueDate}, ${totalQty}, ${ctx.now})`)
    await setShares(ctx, { id, title, dueDate, totalQty }, body.shares)
    ctx.publish({ type: "task.changed", taskId: id })
    return readTask(ctx, id)
  })

  router.serve(api.tasks.update, (ctx, { params, body }) => editTask(ctx, params.id, body))

  router.serve(api.tasks.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "tasks", id, query.version)
    ctx.publish({ type: "task.changed", taskId: id })
  })
}
