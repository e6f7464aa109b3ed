// A claim is a due time in the near future. It is what lets one server of several send a notice.
import sql from "sql-template-tag"

import type { Queries } from "../database/database"
import type { Services } from "../services"
import { recurring } from "../system/recurring"
import { afterMinutes } from "../system/time"
import { PRIORITY } from "./outbox"

/** Mail to accounts has a lane of its own, so that no sign-in link waits for an agency's mailing. */
export type Lane = "accounts" | "agents"

export const BATCH = 25
/** A claim lapses unless it is renewed, so that what a killed server was sending is sent again. */
const CLAIM_MINUTES = 0.5
const RENEW_EVERY_MS = 5000

export async function claimDue(tx: Queries, now: Date, lane: Lane): Promise<string[]> {
  const inLane =
    lane === "accounts" ? sql`priority = ${PRIORITY.account}` : sql`priority > ${PRIORITY.account}`
  const claimed = await tx.rows<{ id: string }>(sql`
    update notices set due_at = ${afterMinutes(now, CLAIM_MINUTES)}, attempts = attempts + 1
    where id = any(array(
      select id from notices where ${inLane} and due_at <= ${now} order by priority, due_at, position
      limit ${BATCH} for update skip locked))
    returning id`)
  return claimed.map(({ id }) => id)
}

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
