// A claim is a due time in the near future. It is what lets one server of several send a notice.
import { sql, type RawBuilder } from "kysely"

import type { Queries } from "../../platform/database/database"
import type { Services } from "../../platform/services"
import { recurring } from "../../platform/system/recurring"
import { afterMinutes } from "../../platform/system/time"
import { PRIORITY } from "./outbox"

/** Mail to accounts has a lane of its own, so that no sign-in link waits for an agency's mailing. */
export type Lane = "accounts" | "agents"

export const BATCH = 25
/** A claim lapses unless it is renewed, so that what a killed server was sending is sent again. */
const CLAIM_MINUTES = 0.5
const RENEW_EVERY_MS = 5000

/**
 * One agent's mail goes in order, one message at a time. So a due notice gives its turn to its
 * agent's oldest unsent one, and waits while that one is being sent or is put off.
 */
async function claim(
  tx: Queries,
  now: Date,
  where: RawBuilder<unknown>,
  orderAndLimit: RawBuilder<unknown>,
): Promise<string[]> {
  const claimed = await tx.rows<{ id: string }>(sql`
    update notices set due_at = ${afterMinutes(now, CLAIM_MINUTES)}, attempts = attempts + 1, over_limit = false
    where id = any(array(
      select id from notices where due_at <= ${now} and id = any(array(
        select coalesce(oldest.id, n.id) from notices n
        left join lateral (
          select id, due_at from notices where agency_id = n.agency_id and agent_id = n.agent_id and due_at is not null
          order by position limit 1) oldest on true
        where ${where} and n.due_at <= ${now} and coalesce(oldest.due_at <= ${now}, true) ${orderAndLimit}))
      for update skip locked))
    returning id`)
  return claimed.map(({ id }) => id)
}

export const claimDue = (tx: Queries, now: Date, lane: Lane): Promise<string[]> =>
  claim(
    tx,
    now,
    lane === "accounts"
      ? sql`n.priority = ${PRIORITY.account}`
      : sql`n.priority > ${PRIORITY.account}`,
    sql`order by n.priority, n.due_at, n.position limit ${BATCH}`,
  )

/**
 * One notice of either lane, and a different one each time. The choice is random, since addresses
 * that a mail server dislikes tend to sit together in a roster.
 */
export const claimForProbe = (tx: Queries, now: Date): Promise<string[]> =>
  claim(
    tx,
    now,
    sql`coalesce(oldest.id = n.id, true)`,
    sql`order by n.refused_at nulls first, n.priority > ${PRIORITY.account}, random() limit 1`,
  )

/** Keeps notices claimed for as long as a slow mail server takes. */
export async function whileClaimed<Result>(
  { database, clock, logError }: Services,
  ids: string[],
  work: () => Promise<Result>,
): Promise<Result> {
  const renew = async (): Promise<void> =>
    void (await database.asOwner((tx) =>
      tx.run(sql`
        update notices set due_at = ${afterMinutes(clock(), CLAIM_MINUTES)}
        where id = any(${ids}::uuid[]) and due_at is not null`),
    ))
  const renewing = recurring(RENEW_EVERY_MS, renew, logError)
  return work().finally(renewing.stop)
}
