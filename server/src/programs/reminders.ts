import { addDays, ASSIGNABLE_STATUSES, PERIODS, type Day } from "@field-agency/core"
import sql, { type Sql } from "sql-template-tag"

import type { Act, Scope } from "../act"
import { record } from "../agents/history"
import { notifyAgents } from "../notices/outbox"
import { wording } from "../notices/wording"
import { afterDays } from "../system/time"
import { overdue } from "./figures"

interface Unfinished {
  agentId: string
  programId: string
  title: string
  dueDate: Day | null
}

/** On `assignments s`. As a join, this was planned to look each one up once for every program. */
const REMINDABLE = sql`
  s.status <> 'completed' and (select status from programs where id = s.program_id) = 'published'
  and (select status from agents where id = s.agent_id) = any(${ASSIGNABLE_STATUSES}::text[])`

/** Notes the reminder on each unfinished assignment and queues its notice, in one transaction. */
async function remindWhere(scope: Scope, note: Sql, where: Sql): Promise<Unfinished[]> {
  const unfinished = await scope.rows<Unfinished>(sql`
    update assignments s set ${note} where ${where} and ${REMINDABLE}
    returning s.agent_id as "agentId", s.program_id as "programId", s.due_date as "dueDate",
      (select title from programs where id = s.program_id)`)
  await notifyAgents(
    scope,
    unfinished.map(({ agentId, programId, title, dueDate }) => ({
      agentId,
      ...wording.unfinished({ id: programId, title }, dueDate, scope.today),
    })),
  )
  return unfinished
}

/** A manager's reminder, at most one a day for an assignment. Returns who was reminded. */
export async function remind(act: Act, where: Sql): Promise<string[]> {
  const reminded = await remindWhere(
    act,
    sql`reminded_at = ${act.now}`,
    sql`${where} and coalesce(s.reminded_at <= ${afterDays(act.now, -1)}, true)`,
  )
  for (const title of new Set(reminded.map(({ title }) => title))) {
    const agentIds = reminded.filter((one) => one.title === title).map(({ agentId }) => agentId)
    await record(act, agentIds, "program.reminded", { subject: title })
  }
  return reminded.map(({ agentId }) => agentId)
}

/** Once shortly before the due date and once after it. Nobody is reminded within an hour of being told. */
export async function remindOfDueDates(scope: Scope, atMost: number): Promise<number> {
  const warning = sql`case when ${overdue(scope)} then 'overdue' else 'due_soon' end`
  const reminded = await remindWhere(
    scope,
    sql`warned = ${warning}`,
    sql`s.id = any(array(
      select s.id from assignments s where s.due_date <= ${addDays(scope.today, PERIODS.dueWarningDays)} and s.warned is distinct from ${warning}
        and s.warned is distinct from 'overdue' and s.assigned_at <= ${afterDays(scope.now, -1 / 24)} and ${REMINDABLE}
      limit ${atMost} for no key update skip locked))`,
  )
  return reminded.length
}
