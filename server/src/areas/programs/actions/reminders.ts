import { addDays, ASSIGNABLE_STATUSES, PERIODS, type Day } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { RequestContext, AgencyContext } from "../../../platform/context"
import { addHistory } from "../../../shared/history"
import { notifyAgents } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { afterDays } from "../../../platform/system/time"
import { overdue } from "../queries/figures"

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
async function remindWhere(
  ctx: AgencyContext,
  note: RawBuilder<unknown>,
  where: RawBuilder<unknown>,
): Promise<Unfinished[]> {
  const unfinished = await ctx.rows<Unfinished>(sql`
    update assignments s set ${note} where ${where} and ${REMINDABLE}
    returning s.agent_id as "agentId", s.program_id as "programId", s.due_date as "dueDate",
      (select title from programs where id = s.program_id)`)
  await notifyAgents(
    ctx,
    unfinished.map(({ agentId, programId, title, dueDate }) => ({
      agentId,
      ...wording.unfinished({ id: programId, title }, dueDate, ctx.today),
    })),
  )
  return unfinished
}

/** A manager's reminder, at most one a day for an assignment. Returns who was reminded. */
export async function remind(ctx: RequestContext, where: RawBuilder<unknown>): Promise<string[]> {
  const reminded = await remindWhere(
    ctx,
    sql`reminded_at = ${ctx.now}`,
    sql`${where} and coalesce(s.reminded_at <= ${afterDays(ctx.now, -1)}, true)`,
  )
  for (const title of new Set(reminded.map(({ title }) => title))) {
    const agentIds = reminded.filter((one) => one.title === title).map(({ agentId }) => agentId)
    await addHistory(ctx, agentIds, "program.reminded", { subject: title })
  }
  return reminded.map(({ agentId }) => agentId)
}

/** Once shortly before the due date and once after it. Nobody is reminded within an hour of being told. */
export async function remindOfDueDates(ctx: AgencyContext, atMost: number): Promise<number> {
  const warning = sql`case when ${overdue(ctx)} then 'overdue' else 'due_soon' end`
  const reminded = await remindWhere(
    ctx,
    sql`warned = ${warning}`,
    sql`s.id = any(array(
      select s.id from assignments s where s.due_date <= ${addDays(ctx.today, PERIODS.dueWarningDays)} and s.warned is distinct from ${warning}
        and s.warned is distinct from 'overdue' and s.assigned_at <= ${afterDays(ctx.now, -1 / 24)} and ${REMINDABLE}
      limit ${atMost} for no key update skip locked))`,
  )
  return reminded.length
}
