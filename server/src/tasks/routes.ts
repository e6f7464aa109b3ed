import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import sql from "sql-template-tag"

import { assignable, resolveAudience } from "../agents/filters"
import { edited } from "../database/fragments"
import { hold, needAll, remove } from "../database/records"
import type { Router } from "../http/router"
import { listAgentTasks, listTasks, readTask } from "./queries"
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

  router.serve(api.tasks.report, async (act, { params, body }) =>
    readTask(act, (await report(act, params.id, body)).taskId),
  )

  router.serve(api.tasks.reassign, async (act, { params, body }) =>
    readTask(act, await reassign(act, params.id, body)),
  )

  router.serve(api.companion.tasks, (act, { query }) => listAgentTasks(act, act.actor.id, query))

  router.serve(api.companion.reportTask, (act, { params, body }) => report(act, params.id, body))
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

  router.serve(api.tasks.update, async (act, { params: { id }, body }) => {
    const { title, description, dueDate, totalQty, shares } = body
    await hold(act, "tasks", id, body.version)
    await act.run(sql`
      update tasks set ${edited({ title, description, due_date: dueDate, total_qty: totalQty })} where id = ${id}`)
    if (shares || totalQty !== undefined) {
      const task = await readTask(act, id)
      await setShares(act, task, shares ?? task.shares, task.shares)
    }
    act.announce({ type: "task.changed", taskId: id })
    return readTask(act, id)
  })

  router.serve(api.tasks.remove, async (act, { params: { id } }) => {
    await remove(act, "tasks", id)
    act.announce({ type: "task.changed", taskId: id })
  })
}
