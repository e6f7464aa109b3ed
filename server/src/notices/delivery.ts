import { PERIODS } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Queries } from "../database/database"
import { holdAll } from "../database/records"
import type { Services } from "../services"
import { afterDays, afterMinutes } from "../system/time"
import { addressNotices, type Delivery } from "./addressing"
import { holdUnconfirmed } from "./holding"
import type { Notifier } from "./notifier"

const BATCH = 25
/** A claim lapses after this long, so that what a killed server was sending is sent again. */
const CLAIM_MINUTES = 5
/** Waits double from half a minute up to an hour, which keeps trying for about four days. */
const MOST_ATTEMPTS = 100

function nextAttempt(now: Date, { attempts }: Delivery, error: unknown): Date | null {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number }
  const addressRefused = command === "RCPT TO" && responseCode >= 500
  return addressRefused || attempts >= MOST_ATTEMPTS
    ? null
    : afterMinutes(now, Math.min(2 ** (attempts - 2), 60))
}

async function claimDue(tx: Queries, now: Date): Promise<string[]> {
  const claimed = await tx.rows<{ id: string }>(sql`
    update notices set due_at = ${afterMinutes(now, CLAIM_MINUTES)}, attempts = attempts + 1
    where id = any(array(
      select id from notices where due_at <= ${now} order by priority, due_at, position
      limit ${BATCH} for update skip locked))
    returning id`)
  return claimed.map(({ id }) => id)
}

const invitedBy = (deliveries: Delivery[]): string[] =>
  deliveries.flatMap(({ kind, agentId }) => (kind === "invitation" ? [agentId!] : []))

/** Shows managers what became of each invitation, unless something newer has happened to it. */
async function recordInvitations(
  tx: Queries,
  now: Date,
  deliveries: Delivery[],
  state: string,
): Promise<void> {
  const agentIds = invitedBy(deliveries)
  if (agentIds.length === 0) return
  await tx.run(sql`
    update agents set invite_state = ${state}, invite_at = ${now}, invite_expires_at = ${afterDays(now, PERIODS.invitationDays)}
    where id = any(${agentIds}::uuid[]) and invite_state in ('queued', 'failed')`)
}

/** Delivers one batch, and says whether there was any. No transaction is open while mail is sent. */
async function deliverBatch(
  { database, clock, mailer, live, policy, logError }: Services,
  notifier: Notifier,
): Promise<boolean> {
  const now = clock()
  const claimed = await database.asOwner((tx) => claimDue(tx, now))
  if (claimed.length === 0) return false
  const ids = policy.confirmsAddresses
    ? await database.asOwner((tx) => holdUnconfirmed(tx, claimed))
    : claimed
  const deliveries = await database.asOwner((tx) => addressNotices(tx, now, ids))

  const retryAt = new Map<string, Date | null>()
  await Promise.all(
    deliveries.map((delivery) =>
      notifier(delivery).catch((error: unknown) => {
        if (retryAt.size === 0) logError(error)
        retryAt.set(delivery.id, nextAttempt(now, delivery, error))
      }),
    ),
  )

  await database.asOwner(async (tx) => {
    await holdAll(tx, "agents", invitedBy(deliveries))
    await recordInvitations(
      tx,
      now,
      deliveries.filter(({ id }) => retryAt.has(id)),
      "failed",
    )
    await recordInvitations(
      tx,
      now,
      deliveries.filter(({ id }) => !retryAt.has(id)),
      mailer.kind === "smtp" ? "sent" : "not_mailed",
    )
    await tx.run(sql`
      update notices set due_at = (${ids.map((id) => retryAt.get(id) ?? null)}::timestamptz[])[array_position(${ids}::uuid[], id)]
      where id = any(${ids}::uuid[]) and due_at is not null`)
  })
  for (const { kind, agencyId, agentId } of deliveries) {
    if (kind === "invitation") live.publish(agencyId!, { type: "agent.changed", agentId: agentId! })
  }
  return true
}

export async function deliverNotices(
  services: Services,
  notifier: Notifier,
  stopping: AbortSignal,
): Promise<void> {
  while (!stopping.aborted && (await deliverBatch(services, notifier)));
}
