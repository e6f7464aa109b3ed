import { randomUUID } from "node:crypto"
import {
  LIMITS,
  mergeShares,
  Problem,
  reportShare,
  splitFault,
  TaskStatus,
  taskStatusOf,
  withWholeShare,
  type AgentTask,
  type GivenShare,
  type ShareProgress,
  type ShareState,
  type Task,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { edited, jsonb } from "../../platform/database/fragments"
import { existingIds, lockRecord, requireIds, refuseForeign } from "../../platform/database/records"
import { checkVersion, touch } from "../../platform/database/versions"
import { notifyAgents } from "../../shared/notices/outbox"
import { wording } from "../../shared/notices/wording"
import { readShare } from "./queries"

// Whoever changes a share holds its task first, so that its status is counted from settled shares.

type TaskBrief = Pick<Task, "id" | "title" | "dueDate" | "totalQty">

/** `offset 0` keeps each test an index probe, where a join would read every share. */
async function followShares(ctx: RequestContext, taskId: string): Promise<void> {
  const present = await ctx.rows<{ found: TaskStatus }>(sql`
    select found from unnest(${TaskStatus.options}::text[]) as found
    where exists (select from task_shares where task_id = ${taskId} and status = found offset 0)`)
  const status = taskStatusOf(present.map(({ found }) => found))
  await ctx.run(
    sql`update tasks set status = ${status} where id = ${taskId} and status <> ${status}`,
  )
}

/** Leaving one out would break the split, so a rejected or inactive agent is refused by name. */
async function checkAssignable(
  ctx: RequestContext,
  agentIds: string[],
  field: string,
): Promise<void> {
  await requireIds(ctx, "agents", agentIds, field)
  const [barred] = assignable(await resolveAudience(ctx, { agentIds })).leftOutAgents
  if (barred)
    throw Problem.onField(field, `${barred.name} is ${barred.status} and cannot take a task.`)
}

function tellAgents(
  ctx: RequestContext,
  task: TaskBrief,
  shares: Pick<AgentTask, "agentId" | "qty">[],
): Promise<void> {
  return notifyAgents(
    ctx,
    shares.flatMap(({ agentId, qty }) => (agentId ? { agentId, ...wording.task(task, qty) } : [])),
  )
}

function shareCountFault(count: number): string | undefined {
  if (count === 0) return "Choose at least one agent."
  const most = LIMITS.sharesPerTask
  return count > most ? `Choose at most ${most.toLocaleString("en")} agents.` : undefined
}

/** Replaces a task's shares. One that goes on keeps its id and its progress. */
export async function setShares(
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
  await checkAssignable(
    ctx,
    agentIds.filter((id) => !byAgent.has(id)),
    "shares",
  )

  const fault = shareCountFault(given.length) ?? splitFault(task.totalQty, given)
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
      agentId,
      position,
      ...state,
    }
  })

  await ctx.run(
    sql`delete from task_shares where task_id = ${task.id} and id <> all (${shares.map(({ id }) => id)}::uuid[])`,
  )
  await ctx.run(sql`
    insert into task_shares as s (task_id, id, agent_id, position, qty, done_qty, status)
    select ${task.id}, * from jsonb_to_recordset(${jsonb(shares)})
      as share (id uuid, "agentId" uuid, position int, qty int, "doneQty" int, status text)
    on conflict (id) do update set agent_id = excluded.agent_id, position = excluded.position, qty = excluded.qty, status = excluded.status,
      version = s.version + ((s.agent_id, s.qty) is distinct from (excluded.agent_id, excluded.qty))::int`)
  ctx.analyzeAfterCommit(shares.length, "task_shares", "notices")
  await followShares(ctx, task.id)
  await tellAgents(
    ctx,
    task,
    shares.filter(({ agentId, qty }) => byAgent.get(agentId)?.qty !== qty),
  )
}

async function holdShare(
  ctx: RequestContext,
  id: string,
  taskVersion?: number,
): Promise<AgentTask> {
  await lockRecord(ctx, "tasks", (await readShare(ctx, id)).taskId, taskVersion)
  return readShare(ctx, id)
}

async function saveShare(ctx: RequestContext, share: AgentTask): Promise<void> {
  const { id, taskId, agentId, qty, doneQty, status } = share
  await ctx.run(sql`
    update task_shares set ${edited({ agent_id: agentId, qty, done_qty: doneQty, status })} where id = ${id}`)
  await followShares(ctx, taskId)
}

export async function report(
  ctx: RequestContext,
  id: string,
  progress: ShareProgress,
): Promise<AgentTask> {
  const share = await holdShare(ctx, id)
  await checkVersion(ctx, "task_shares", share, progress.version)
  await touch(ctx, "tasks", [share.taskId])
  await saveShare(ctx, { ...share, ...reportShare(share, progress) })
  const saved = await readShare(ctx, id)
  const { taskId, agentId, doneQty, status } = saved
  const task = await ctx.one<{ version: number }>(
    sql`select version from tasks where id = ${taskId}`,
  )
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

/** Returns the task's id. */
export async function reassign(
  ctx: RequestContext,
  id: string,
  { agentId, version }: { agentId: string; version?: number },
): Promise<string> {
  const share = await holdShare(ctx, id, version)
  const { taskId } = share
  if (agentId === share.agentId) return taskId
  await checkAssignable(ctx, [agentId], "agentId")
  const held = await ctx.find<ShareState & { id: string }>(sql`
    select id, qty, done_qty as "doneQty", status from task_shares where agent_id = ${agentId} and task_id = ${taskId}`)
  if (held) await ctx.run(sql`delete from task_shares where id = ${id}`)
  const moved = { ...share, agentId, ...(held && { id: held.id, ...mergeShares(held, share) }) }
  await saveShare(ctx, moved)
  ctx.publish({ type: "task.share_updated", taskId, shareId: moved.id, agentId })
  await ctx.run(sql`update tasks set ${edited({})} where id = ${taskId}`)
  await tellAgents(ctx, { ...share, id: taskId }, [moved])
  return taskId
}
