import { randomUUID } from "node:crypto"
import { api, applyItemChanges, type Task, type TaskChange } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { assignable, resolveAudience } from "../agents/filters"
import { edited } from "../database/fragments"
import { hold, holdToDelete, needAll, refuseForeign, remove } from "../database/records"
import type { Router } from "../http/router"
import { listAgentTasks, listTasks, readShare, readTask } from "./queries"
import { reassign, report, setShares } from "./shares"

function serveShares(router: Router): void {
  router.serve(api.tasks.assignees, async (act, { body }) => {
    const { takers, leftOut } = assignable(await resolveAudience(act, body))
    return { agents: takers.map(({ id, name }) => ({ id, name })), leftOut }
  })

  router.serve(api.tasks.ofAgent, async (act, { params: { id }, query }) => {
    await needAll(act, "agents", [id])
    return listAgentTasks(act, id, query)
  })

  router.serve(api.tasks.getShare, (act, { params }) => readShare(act, params.id))

  router.serve(api.tasks.report, async (act, { params, body }) =>
    readTask(act, (await report(act, params.id, body)).taskId),
  )

  router.serve(api.tasks.reassign, async (act, { params, body }) =>
    readTask(act, await reassign(act, params.id, body)),
  )

  router.serve(api.companion.tasks, (act, { query }) => listAgentTasks(act, act.actor.id, query))

  router.serve(api.companion.reportTask, (act, { params, body }) => report(act, params.id, body))
}

async function editTask(act: Act, id: string, change: TaskChange): Promise<Task> {
  const { title, description, dueDate, totalQty, shares, itemChanges = [], version } = change
  // Removing a share deletes its progress, which its agent may have reported unseen.
  if (itemChanges.some((item) => item.remove)) await holdToDelete(act, "tasks", id, version)
  else await hold(act, "tasks", id, version)
  await act.run(sql`
    update tasks set ${edited({ title, description, due_date: dueDate, total_qty: totalQty })} where id = ${id}`)
  if (shares || itemChanges.length > 0 || totalQty !== undefined) {
    await refuseForeign(
      act,
      "task_shares",
      itemChanges.map((item) => item.id),
    )
    const task = await readTask(act, id)
    const listed = (shares ?? task.shares).map((one) => ({ ...one, id: one.id ?? randomUUID() }))
    await setShares(act, task, applyItemChanges(listed, itemChanges), task.shares)
  }
  act.announce({ type: "task.changed", taskId: id })
  return readTask(act, id)
}

export function serveTasks(router: Router): void {
  serveShares(router)

  router.serve(api.tasks.list, (act, { query }) => listTasks(act, query))

  router.serve(api.tasks.get, (act, { params }) => readTask(act, params.id))

  router.serve(api.tasks.create, async (act, { body }) => {
    const { id = randomUUID(), title, description = "", dueDate = null, totalQty = null } = body
    await act.run(sql`
      insert into tasks (id, title, description, due_date, total_qty, created_at)
      values (${id}, ${title}, ${description}, ${dueDate}, ${totalQty}, ${act.now})`)
    await setShares(act, { id, title, dueDate, totalQty }, body.shares)
    act.announce({ type: "task.changed", taskId: id })
    return readTask(act, id)
  })

  router.serve(api.tasks.update, (act, { params, body }) => editTask(act, params.id, body))

  router.serve(api.tasks.remove, async (act, { params: { id }, query }) => {
    await remove(act, "tasks", id, query.version)
    act.announce({ type: "task.changed", taskId: id })
  })
}
