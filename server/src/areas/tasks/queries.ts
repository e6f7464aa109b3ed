import type { AgentTask, Page, PageQuery, Task, TaskStatus, TaskSummary } from "@field-agency/core"
import { sql } from "kysely"

import { allOf, COUNT, db, expressionsOn, selectPage, type Condition } from "#database"
import type { RequestContext } from "#platform"
import { requireIds, requireRow } from "#records"
import { inGroup } from "../../shared/agent-filters"
import { namesOf } from "../../shared/code-or-phone"

const eb = expressionsOn<{ t: "tasks"; s: "task_shares" }>()

const DONE = sql.lit("done" as const)
const TASK_FIELDS = ["t.title", "t.description", "t.dueDate", "t.totalQty"] as const
const BY_DUE_DATE = ["t.dueOrder", "t.createdAt", "t.id"] as const

const overdue = ({ today }: RequestContext, status: "t.status" | "s.status") =>
  allOf(eb("t.dueOrder", "<", today), eb(status, "<>", DONE)).as("overdue")

const TASKS = db.selectFrom("tasks as t")

const COUNTS = db
  .selectFrom("task_shares as s")
  .where("s.taskId", "=", eb.ref("t.id"))
  .select([
    eb.fn.coalesce(eb.fn.sum<number>("s.doneQty"), sql.lit(0)).as("doneQty"),
    COUNT.as("shareCount"),
    COUNT.filterWhere(eb("s.status", "=", DONE)).as("doneShareCount"),
    COUNT.filterWhere(eb("s.agentId", "is", null).and("s.status", "<>", DONE)).as(
      "unassignedCount",
    ),
  ])

const SUMMARIES = TASKS.crossJoinLateral(COUNTS.as("counts"))
  .select(["t.id", "t.agencyId", ...TASK_FIELDS, "t.status", "t.version"])
  .selectAll("counts")

const SHARES = db
  .selectFrom("task_shares as s")
  .leftJoinLateral(namesOf(eb.ref("s.agentId")).as("agent"), (join) => join.onTrue())
  .select(["s.id", "s.agencyId", "s.taskId", "s.agentId", "agentName", "agentCodeOrPhone"])
  .select(["s.qty", "s.doneQty", "s.status", "s.version"])

const AGENT_TASKS = SHARES.innerJoin("tasks as t", "t.id", "s.taskId").select([
  ...TASK_FIELDS,
  "t.version as taskVersion",
])

/** On `tasks t`: one of the group's members has a share. */
function sharedByGroup(groupId: string | undefined): Condition | false {
  const isMember = inGroup(eb.ref("s.agentId"), groupId)
  const taskIds = db.selectFrom("task_shares as s").select("s.taskId")
  return isMember && eb("t.id", "in", taskIds.where(isMember))
}

type TaskFilter = { status?: TaskStatus; groupId?: string; unfinished?: boolean }

const tasksWhere = ({ status, groupId, unfinished }: TaskFilter): Condition =>
  allOf(
    status && eb("t.status", "=", status),
    unfinished && eb("t.status", "<>", DONE),
    sharedByGroup(groupId),
  )

export const selectTasks = (filter: TaskFilter): typeof TASKS => TASKS.where(tasksWhere(filter))

export async function listTasks(
  ctx: RequestContext,
  query: PageQuery & TaskFilter,
): Promise<Page<TaskSummary>> {
  const { status, groupId } = query
  await requireIds(ctx, "groups", [groupId])
  const where = tasksWhere(query)
  return selectPage(ctx, SUMMARIES.select(overdue(ctx, "t.status")).where(where), query, {
    order: BY_DUE_DATE,
    descending: status === "done",
    total: TASKS.select(COUNT.as("total")).where(where),
  })
}

export async function readTask(ctx: RequestContext, id: string): Promise<Task> {
  const summary = SUMMARIES.select(overdue(ctx, "t.status")).where("t.id", "=", id)
  const task = await requireRow(ctx, "tasks", id, summary)
  const shares = await ctx.rows(
    SHARES.where("s.taskId", "=", id).orderBy("s.position").orderBy("s.doneQty", "desc"),
  )
  return { ...task, shares }
}

export function listAgentTasks(
  ctx: RequestContext,
  agentId: string,
  query: PageQuery & { unfinished?: boolean; taskId?: string },
): Promise<Page<AgentTask>> {
  const shares = AGENT_TASKS.select(overdue(ctx, "s.status")).where(
    allOf(
      eb("s.agentId", "=", agentId),
      query.unfinished && eb("s.status", "<>", DONE),
      query.taskId && eb("s.taskId", "=", query.taskId),
    ),
  )
  const doneLast = eb.parens("s.status", "=", DONE)
  return selectPage(ctx, shares, query, { order: [doneLast, ...BY_DUE_DATE] })
}

/** To an agent, a colleague's share does not exist. */
export function readShare(ctx: RequestContext, id: string): Promise<AgentTask> {
  const own = ctx.actor.kind === "agent" && eb("s.agentId", "=", ctx.actor.id)
  const share = AGENT_TASKS.select(overdue(ctx, "s.status")).where(allOf(eb("s.id", "=", id), own))
  return requireRow(ctx, "task_shares", id, share)
}
