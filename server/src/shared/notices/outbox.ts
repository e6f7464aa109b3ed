import { ASSIGNABLE_STATUSES } from "@field-agency/core"
import { sql } from "kysely"

import type { AgencyContext } from "../../platform/context"
import type { Queries } from "../../platform/database/database"
import type { Wording } from "./wording"

/** Lower goes first. */
export const PRIORITY = { account: 0, single: 1, bulk: 2 }
/** Each further run of this many in one mailing comes a step later, so that mailings take turns. */
const TURN = 100

/**
 * Writes notices in the act's own transaction, in one statement. They are delivered after it. Those
 * who can be given no work are not told of any.
 */
export async function notifyAgents(
  ctx: AgencyContext,
  notices: (Wording & { agentId: string })[],
): Promise<void> {
  if (notices.length === 0) return
  const column = (name: "agentId" | keyof Wording): (string | null)[] =>
    notices.map((notice) => notice[name] ?? null)
  const written = await ctx.rows<Record<"id" | "agentId" | "title" | "body", string>>(sql`
    insert into notices (agent_id, kind, title, body, topic, topic_id, stale_at, created_at, due_at, priority)
    select agent_id, kind, title, body, topic, topic_id, stale_at, ${ctx.now}::timestamptz, ${ctx.now}::timestamptz,
      ${notices.length === 1 ? PRIORITY.single : PRIORITY.bulk}::int + place / ${TURN}::int
    from unnest(${column("agentId")}::uuid[], ${column("kind")}::text[], ${column("title")}::text[], ${column("body")}::text[],
        ${column("topic")}::text[], ${column("topicId")}::uuid[], ${column("staleAt")}::timestamptz[])
      with ordinality as notice (agent_id, kind, title, body, topic, topic_id, stale_at, place)
    where kind <> 'assignment'
      or exists (select from agents where id = notice.agent_id and status = any(${ASSIGNABLE_STATUSES}::text[]))
    returning id, agent_id as "agentId", title, body`)
  ctx.afterCommit(({ live, wake }) => {
    // Our push is the agent's own socket, and it does not wait for the mail server.
    for (const notice of written) live.publish(ctx.agency.id, { type: "notice", ...notice })
    wake("agentNotices")
  })
}

export const notifyAll = (ctx: AgencyContext, agentIds: string[], words: Wording): Promise<void> =>
  notifyAgents(
    ctx,
    agentIds.map((agentId) => ({ agentId, ...words })),
  )

/** A notice to an account's address. The caller wakes the delivery job once it has committed. */
export async function notifyAddress(
  tx: Queries,
  now: Date,
  email: string,
  { kind, title, body }: Wording,
  agencyId?: string,
): Promise<void> {
  await tx.run(sql`
    insert into notices (agency_id, email, kind, title, body, created_at, due_at, priority)
    values (coalesce(${agencyId ?? null}::uuid, current_agency()), ${email}, ${kind}, ${title}, ${body}, ${now}, ${now}, ${PRIORITY.account})`)
}
