import type {
  AgentTask,
  Page,
  PageQuery,
  Task,
  TaskShare,
  TaskStatus,
  TaskSummary,
} from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Act } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { need, needAll } from "../database/records"

const SHARE = sql`
  s.id, s.agency_id as "agencyId", s.task_id as "taskId", s.agent_id as "agentId",
  (select name from agents where id = s.agent_id) as "agentName", s.qty, s.done_qty as "doneQty", s.status, s.version`

const brief = ({ today }: Act, status: Sql): Sql => sql`
  t.title, t.description, t.due_date as "dueDate", t.total_qty as "totalQty",
  t.due_order < ${today} and ${status} <> 'done' as overdue`

const summary = (act: Act): Sql =>
  sql`t.id, t.agency_id as "agencyId", ${brief(act, sql`t.status`)}, t.status, t.version, counts.*`

const COUNTS = sql`
  cross join lateral (
    select coalesce(sum(done_qty), 0) as "doneQty", count(*) as "shareCount",
      count(*) filter (where status = 'done') as "doneShareCount",
      count(*) filter (where agent_id is null and status <> 'done') as "unassignedCount"
    from task_shares where task_id = t.id) as counts`

const SHARES_WITH_TASKS = sql`task_shares s join tasks t on t.id = s.task_id`
const BY_DUE_DATE = ["t.due_order", "t.created_at", "t.id"]

/** On `tasks t`: one of the group's members has a share. */
export const sharedByGroup = (groupId: string | undefined): Sql | false =>
  !!groupId &&
  sql`t.id in (select task_id from task_shares where ${inGroup(sql`agent_id`, groupId)})`

export async function listTasks(
  act: Act,
  query: PageQuery & { status?: TaskStatus; groupId?: string },
): Promise<Page<TaskSummary>> {
  const { status, groupId } = query
  await needAll(act, "groups", [groupId])
  return pageOfRows(
    act,
    {
      columns: summary(act),
      from: sql`tasks t`,
      joins: COUNTS,
      where: allOf(status && sql`t.status = ${status}`, sharedByGroup(groupId)),
      order: BY_DUE_DATE,
      descending: status === "done",
    },
    query,
  )
}

export async function readTask(act: Act, id: string): Promise<Task> {
  const [task, shares] = await Promise.all([
    need<TaskSummary>(
      act,
      "tasks",
      id,
      sql`select ${summary(act)} from tasks t ${COUNTS} where t.id = ${id}`,
    ),
    act.rows<TaskShare>(
      sql`select ${SHARE} from task_shares s where s.task_id = ${id} order by s.position`,
    ),
  ])
  return { ...task, shares }
}

export const listAgentTasks = (
  act: Act,
  agentId: string,
  page: PageQuery,
): Promise<Page<AgentTask>> =>
  pageOfRows(
    act,
    {
      columns: sql`${SHARE}, ${brief(act, sql`s.status`)}`,
      from: SHARES_WITH_TASKS,
      where: sql`s.agent_id = ${agentId}`,
      order: ["(s.status = 'done')", ...BY_DUE_DATE],
    },
    page,
  )

/** To an agent, a colleague's share does not exist. */
export function readShare(act: Act, id: string): Promise<AgentTask> {
  const own = act.actor.kind === "agent" && sql`s.agent_id = ${act.actor.id}`
  return need(
    act,
    "task_shares",
    id,
    sql`select ${SHARE}, ${brief(act, sql`s.status`)} from ${SHARES_WITH_TASKS} where ${allOf(sql`s.id = ${id}`, own)}`,
  )
}
