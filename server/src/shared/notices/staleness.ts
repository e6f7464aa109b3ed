// Mail can wait for days, so each notice is checked against the records as it is about to go.
import { PERIODS } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { Queries } from "../../platform/database/database"
import { afterMinutes } from "../../platform/system/time"
import type { Topic } from "./wording"

const OF_ITS_AGENT = sql`r.agency_id = n.agency_id and r.agent_id = n.agent_id`

/** For each topic, the record `r` that must still exist for the notice `n` to be true. */
const evidence = (now: Date): Record<Topic, RawBuilder<unknown>> => ({
  // Each change to a meeting makes a later notice, and its end is the notice's `stale_at`.
  meeting: sql`select`,
  program: sql`
    select from assignments r join programs p on p.id = r.program_id
    where ${OF_ITS_AGENT} and r.program_id = n.topic_id and r.status <> 'completed' and p.status = 'published'`,
  // Not if its period ended while the mail waited. A day is over everywhere 36 hours after it began in UTC.
  target: sql`
    select from target_assignments r join targets t on t.id = r.target_id
    where ${OF_ITS_AGENT} and r.target_id = n.topic_id and r.status <> 'approved'
      and t.period_end::timestamp at time zone 'UTC' + interval '36 hours' not between n.created_at and ${now}`,
  returned_result: sql`
    select from target_assignments r where ${OF_ITS_AGENT} and r.target_id = n.topic_id and r.status = 'assigned'`,
  task: sql`select from task_shares r where ${OF_ITS_AGENT} and r.task_id = n.topic_id and r.status <> 'done'`,
  document: sql`
    select from agent_documents r
    where r.id = n.topic_id and r.replaced_at is null and (n.kind = 'reminder' or r.review = 'sent_back')`,
  missing_documents: sql`select from agents r where r.id = n.agent_id and r.status = 'invited'`,
  rejection: sql`select from agents r where r.id = n.agent_id and r.status = 'rejected'`,
})

/** News replaces earlier news and reminders. A reminder replaces only reminders. */
const SUPERSEDED = sql`exists (
  select from notices r where ${OF_ITS_AGENT} and r.position > n.position
    and r.topic = n.topic and r.topic_id is not distinct from n.topic_id
    and (r.kind <> 'reminder' or n.kind = 'reminder'))`

/** Drops the mail of what is superseded or past, and gives back the rest. The notices stay in agents' lists. */
export async function dropStale(tx: Queries, now: Date, ids: string[]): Promise<string[]> {
  const untrue = Object.entries(evidence(now)).map(
    ([topic, record]) => sql`when ${topic} then not exists (${record})`,
  )
  const dropped = await tx.rows<{ id: string }>(sql`
    update notices n set due_at = null
    where id = any(${ids}::uuid[]) and (
      stale_at <= ${now}
      or kind = 'sign_in' and created_at <= ${afterMinutes(now, -PERIODS.signInLinkMinutes)}
      or topic is not null and (${SUPERSEDED} or case topic ${sql.join(untrue, sql` `)} end))
    returning id`)
  const stale = new Set(dropped.map(({ id }) => id))
  return ids.filter((id) => !stale.has(id))
}
