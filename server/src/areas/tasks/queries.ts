import type {
  AgentTask,
  Page,
  PageQuery,
  Task,
  TaskShare,
  TaskStatus,
  TaskSummary,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { RequestContext } from "../../platform/context"
import { inGroup } from "../../shared/agent-filters"
import { allOf } from "../../platform/database/fragments"
import { pageOfRows } from "../../platform/database/paging"
import { requireRow, requireIds } from "../../platform/database/records"

const SHARE = sql`
  s.id, s.agency_id as "agencyId", s.task_id as "taskId", s.agent_id as "agentId",
  (select name from agents where id = s.agent_id) as "agentName", s.qty, s.done_qty as "doneQty", s.status, s.version`

const brief = ({ today }: RequestContext, status: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  t.title, t.description, t.due_date as "dueDate", t.total_qty as "totalQty",
  t.due_order < ${today} and ${status} <> 'done' as overdue`

const summary = (ctx: RequestContext): RawBuilder<unknown> =>
  sql`t.id, t.agency_id as "agencyId", ${brief(ctx, sql`t.status`)}, t.status, t.version, counts.*`

const COUNTS = sql`
  cross join lateral (
    select coalesce(sum(done_qty), 0) as "doneQty", count(*) as "shareCount",
      count(*) filter (where status = 'done') as "doneShareCount",
      count(*) filter (where agent_id is null and status <> 'done') as "unassignedCount"
    from task_shares where task_id = t.id) as counts`

const SHARES_WITH_TASKS = sql`task_shares s join tasks t on t.id = s.task_id`
const BY_DUE_DATE = ["t.due_order", "t.created_at", "t.id"]

/** On `tasks t`: one of the group's members has a share. */
export const sharedByGroup = (groupId: string | undefined): RawBuilder<unknown> | false =>
  !!groupId &&
  sql`t.id in (select task_id from task_shares where ${inGroup(sql`agent_id`, groupId)})`

export async function listTasks(
  ctx: RequestContext,
  query: PageQuery & { status?: TaskStatus; groupId?: string },
): Promise<Page<TaskSummary>> {
  const { status, groupId } = query
  await requireIds(ctx, "groups", [groupId])
  return pageOfRows(
    ctx,
    {
      columns: summary(ctx),
      from: sql`tasks t`,
      joins: COUNTS,
      where: allOf(status && sql`t.status = ${status}`, sharedByGroup(groupId)),
      order: BY_DUE_DATE,
      descending: status === "done",
    },
    query,
  )
}

export async function readTask(ctx: RequestContext, id: string): Promise<Task> {
  const [task, shares] = await Promise.all([
    requireRow<TaskSummary>(
      ctx,
      "tasks",
      id,
      sql`select ${summary(ctx)} from tasks t ${COUNTS} where t.id = ${id}`,
    ),
    ctx.rows<TaskShare>(
      sql`select ${SHARE} from task_shares s where s.task_id = ${id} order by s.position`,
    ),
  ])
  return { ...task, shares }
}

export const listAgentTasks = (
  ctx: RequestContext,
  agentId: string,
  page: PageQuery,
): Promise<Page<AgentTask>> =>
  pageOfRows(
    ctx,
    {
      columns: sql`${SHARE}, ${brief(ctx, sql`s.status`)}`,
      from: SHARES_WITH_TASKS,
      where: sql`s.agent_id = ${agentId}`,
      order: ["(s.status = 'done')", ...BY_DUE_DATE],
    },
    page,
  )

/** To an agent, a colleague's share does not exist. */
export function readShare(ctx: RequestContext, id: string): Promise<AgentTask> {
  const own = ctx.actor.kind === "agent" && sql`s.agent_id = ${ctx.actor.id}`
  return requireRow(
    ctx,
    "task_shares",
    id,
    sql`select ${SHARE}, ${brief(ctx, sql`s.status`)} from ${SHARES_WITH_TASKS} where ${allOf(sql`s.id = ${id}`, own)}`,
  )
}
