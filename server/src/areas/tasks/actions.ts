import { randomUUID } from "node:crypto"
import {
  applyItemChanges,
  handOver,
  LIMITS,
  mergeShares,
  Problem,
  reportShare,
  sharesOf,
  splitFault,
  TaskStatus,
  taskStatusOf,
  withWholeShare,
  type AgentTask,
  type GivenShare,
  type NewTask,
  type ShareProgress,
  type Task,
  type TaskChange,
} from "@field-agency/core"
import { sql } from "kysely"
import * as z from "zod"

import { allIds, COUNT, db, insertMany, unnest } from "#database"
import { notifyAgents, notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import {
  checkVersion,
  deleteRecord,
  existingIds,
  lockRecord,
  refuseForeign,
  requireIds,
  touch,
  updateRecord,
} from "#records"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { readShare, readTask } from "./queries"

/** An edit by item can leave too few or too many shares, so the count is checked again. */
const SHARE_LIST = sharesOf(z.unknown())

type TaskBrief = Pick<Task, "id" | "title" | "dueDate" | "totalQty">

/** `offset 0` keeps each test an index probe, where a join would read every share. */
async function updateTaskStatus(ctx: RequestContext, taskId: string): Promise<void> {
  const shares = db.selectFrom("task_shares").select("status").where("taskId", "=", taskId)
  const statuses = TaskStatus.options.map((found) => ({ found }))
  const present = await ctx.rows(
    db
      .selectFrom(unnest("statuses", statuses, { found: "text" }))
      .select("found")
      .where((eb) => eb.exists(shares.where("status", "=", eb.ref("found")).offset(sql.lit(0)))),
  )
  const status = taskStatusOf(present.map(({ found }) => found))
  const task = db.updateTable("tasks").where("id", "=", taskId)
  await ctx.run(task.set({ status }).where("status", "<>", status))
}

/** Leaving one out would break the split, so a rejected or inactive agent is refused by name. */
async function checkAssignable(
  ctx: RequestContext,
  agentIds: string[],
  field: string,
): Promise<void> {
  await requireIds(ctx, "agents", agentIds, field)
  const [refused] = assignable(await resolveAudience(ctx, { agentIds })).leftOutAgents
  if (refused)
    throw Problem.onField(field, `${refused.name} is ${refused.status} and cannot take a task.`)
}

function notifyAssignees(
  ctx: RequestContext,
  task: TaskBrief,
  shares: Pick<AgentTask, "agentId" | "qty">[],
  cause?: "taskRescheduled",
): Promise<void> {
  return notifyAgents(
    ctx,
    shares.flatMap(({ agentId, qty }) =>
      agentId ? { agentId, ...wording.task(task, qty, cause) } : [],
    ),
  )
}

/** The agents who still have something to do in these shares. */
const stillAtWork = (shares: Task["shares"]): string[] =>
  shares.flatMap(({ agentId, status }) => (agentId && status !== "done" ? agentId : []))

/** Replaces a task's shares. One that stays keeps its id and its progress. */
async function setShares(
  ctx: RequestContext,
  task: TaskBrief,
  given: GivenShare[],
  before: Task["shares"] = [],
): Promise<void> {
  const refuse = (message: string): Problem => Problem.onField("shares", message)
  const agentIds = given.flatMap(({ agentId }) => agentId ?? [])
  const named = new Set<string | null>(agentIds)
  if (named.size < agentIds.length) throw refuse("Give each agent one share.")
  const givenIds = given.flatMap(({ id }) => id ?? [])
  await refuseForeign(ctx, "task_shares", givenIds)
  // Shares may be copied from another task, ids and all.
  const freeIds = new Set(givenIds)
  for (const id of await existingIds(ctx, "task_shares", givenIds)) freeIds.delete(id)
  const byAgent = new Map(before.filter(({ agentId }) => agentId).map((one) => [one.agentId, one]))
  const vacated = new Map(
    before.filter((one) => !named.has(one.agentId)).map((one) => [one.id, one]),
  )
  const newAgentIds = agentIds.filter((id) => !byAgent.has(id))
  await checkAssignable(ctx, newAgentIds, "shares")

  const fault =
    SHARE_LIST.safeParse(given).error?.issues[0]?.message ?? splitFault(task.totalQty, given)
  if (fault) throw refuse(fault)

  const shares = withWholeShare(task.totalQty, given).map(({ id = "", agentId, qty }, position) => {
    const earlier = byAgent.get(agentId) ?? vacated.get(id)
    if (earlier) vacated.delete(earlier.id)
    else if (!agentId) throw refuse("Give each new share an agent.")
    const { doneQty = 0, status = "open" } = earlier ?? {}
    if (qty && qty < doneQty)
      throw refuse(`A share cannot be less than the ${doneQty} already done.`)
    const state = reportShare({ qty: qty ?? null, doneQty, status })
    return {
      id: earlier?.id ?? (freeIds.delete(id) ? id : randomUUID()),
      taskId: task.id,
      agentId,
      position,
      ...state,
    }
  })

  const kept = allIds(shares.map(({ id }) => id))
  await ctx.run(db.deleteFrom("task_shares").where("taskId", "=", task.id).where("id", "<>", kept))
  const upsert = insertMany("task_shares", shares).onConflict((conflict) =>
    conflict.column("id").doUpdateSet(({ ref }) => ({
      agentId: ref("excluded.agentId"),
      position: ref("excluded.position"),
      qty: ref("excluded.qty"),
      status: ref("excluded.status"),
      version: sql`${ref("task_shares.version")} + ((${ref("task_shares.agentId")}, ${ref("task_shares.qty")})
        is distinct from (${ref("excluded.agentId")}, ${ref("excluded.qty")}))::int`,
    })),
  )
  await ctx.run(upsert)
  ctx.analyzeAfterCommit(shares.length, "task_shares", "notices")
  await updateTaskStatus(ctx, task.id)
  const changed = shares.filter(({ agentId, qty }) => byAgent.get(agentId)?.qty !== qty)
  await notifyAssignees(ctx, task, changed)
  const dropped = stillAtWork(before).filter((agentId) => !named.has(agentId))
  await notifyAll(ctx, dropped, wording.taskWithdrawn(task))
}

export async function createTask(ctx: RequestContext, given: NewTask): Promise<Task> {
  const { id = randomUUID(), title, description = "", dueDate = null, totalQty = null } = given
  const task = { id, title, description, dueDate, totalQty, createdAt: ctx.now }
  await ctx.run(db.insertInto("tasks").values(task))
  await setShares(ctx, task, given.shares)
  ctx.publish({ type: "task.changed", taskId: id })
  return readTask(ctx, id)
}

/** The notice of a new or changed share has already given its agent the date. */
function notifyOfNewDate(ctx: RequestContext, before: Task, after: Task): Promise<void> {
  const held = new Map(before.shares.map(({ agentId, qty }) => [agentId, qty]))
  const untold = after.shares.filter(
    ({ agentId, qty, status }) => status !== "done" && held.get(agentId) === qty,
  )
  return notifyAssignees(ctx, after, untold, "taskRescheduled")
}

export async function editTask(ctx: RequestContext, id: string, change: TaskChange): Promise<Task> {
  const { title, description, dueDate, totalQty, shares, itemChanges = [], version } = change
  // Removing a share deletes its progress, which its agent may have reported unseen.
  const intent = itemChanges.some((item) => item.remove) ? "delete" : "edit"
  await lockRecord(ctx, "tasks", id, version, intent)
  const before = dueDate !== undefined && (await readTask(ctx, id))
  await updateRecord(ctx, "tasks", id, { title, description, dueDate, totalQty })
  if (shares || itemChanges.length > 0 || totalQty !== undefined) {
    const changedIds = itemChanges.map((item) => item.id)
    await refuseForeign(ctx, "task_shares", changedIds)
    const task = await readTask(ctx, id)
    const listed = (shares ?? task.shares).map((one) => ({ ...one, id: one.id ?? randomUUID() }))
    await setShares(ctx, task, applyItemChanges(listed, itemChanges), task.shares)
  }
  ctx.publish({ type: "task.changed", taskId: id })
  const after = await readTask(ctx, id)
  if (before && before.dueDate !== after.dueDate) await notifyOfNewDate(ctx, before, after)
  return after
}

export async function deleteTask(ctx: RequestContext, id: string, version?: number): Promise<void> {
  await lockRecord(ctx, "tasks", id, version, "delete")
  const task = await readTask(ctx, id)
  await deleteRecord(ctx, "tasks", id)
  await notifyAll(ctx, stillAtWork(task.shares), wording.taskWithdrawn(task))
  ctx.publish({ type: "task.changed", taskId: id })
}

/** Locks the share's task, so that no other share changes while the task's status is worked out. */
async function lockShare(
  ctx: RequestContext,
  id: string,
  taskVersion?: number,
): Promise<AgentTask> {
  await lockRecord(ctx, "tasks", (await readShare(ctx, id)).taskId, taskVersion)
  return readShare(ctx, id)
}

async function updateShare(ctx: RequestContext, share: AgentTask): Promise<void> {
  const { id, agentId, qty, doneQty, status } = share
  await updateRecord(ctx, "task_shares", id, { agentId, qty, doneQty, status })
}

export async function reportProgress(
  ctx: RequestContext,
  id: string,
  progress: ShareProgress,
): Promise<AgentTask> {
  const share = await lockShare(ctx, id)
  await checkVersion(ctx, "task_shares", share, progress.version)
  await touch(ctx, "tasks", [share.taskId])
  await updateShare(ctx, { ...share, ...reportShare(share, progress) })
  await updateTaskStatus(ctx, share.taskId)
  const saved = await readShare(ctx, id)
  const { taskId, agentId, doneQty, status } = saved
  const task = await ctx.one(db.selectFrom("tasks").select("version").where("id", "=", taskId))
  ctx.publish({
    type: "task.share_updated",
    taskId,
    shareId: id,
    agentId: agentId ?? undefined,
    progress: { doneQty, status },
    versions: { task: task.version, share: saved.version },
  })
  return saved
}

/** What was done stays with whoever did it, as a finished share. Returns the task's id. */
export async function reassignShare(
  ctx: RequestContext,
  id: string,
  { agentId, version }: { agentId: string; version?: number },
): Promise<string> {
  const share = await lockShare(ctx, id, version)
  const { taskId } = share
  if (agentId === share.agentId) return taskId
  if (share.status === "done")
    throw new Problem("wrong_state", "This share is done, so nothing is left to hand on.")
  await checkAssignable(ctx, [agentId], "agentId")
  const shares = db.selectFrom("task_shares").where("taskId", "=", taskId)
  const states = shares.select(["id", "qty", "doneQty", "status"])
  const own = await ctx.find(states.where("agentId", "=", agentId))
  const { position } = await ctx.one(shares.select("position").where("id", "=", id))
  const { done, left } = handOver(share)

  if (own) await ctx.run(db.deleteFrom("task_shares").where("id", "=", id))
  const moved = { ...share, agentId, ...(own ? { id: own.id, ...mergeShares(own, left) } : left) }
  await updateShare(ctx, moved)
  if (done) {
    const { count } = await ctx.one(shares.select(COUNT.as("count")))
    if (count >= LIMITS.sharesPerTask)
      throw new Problem("over_limit", "This task is full. Hand the share to one of its agents.")
    const credit = { id: randomUUID(), taskId, agentId: share.agentId, position, ...done }
    await ctx.run(db.insertInto("task_shares").values(credit))
  }
  await updateTaskStatus(ctx, taskId)
  await updateRecord(ctx, "tasks", taskId, {})
  ctx.publish({ type: "task.share_updated", taskId, shareId: moved.id, agentId })

  const task = { ...share, id: taskId }
  await notifyAssignees(ctx, task, [moved])
  await notifyAll(ctx, stillAtWork([share]), wording.taskWithdrawn(task, share.doneQty))
  return taskId
}
