import { PERIODS } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Queries } from "../database/database"
import { holdAll } from "../database/records"
import { afterDays, afterMinutes } from "../system/time"
import { withdrawLinks, type Delivery } from "./addressing"

/** Waits double from five seconds up to a quarter of an hour, which keeps trying for about four days. */
const MOST_ATTEMPTS = 400

/** The notices that were not taken, each with the mail server's reason. */
export type Failures = Map<Delivery, unknown>

function nextAttempt(now: Date, { attempts }: Delivery, error: unknown): Date | null {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number }
  const addressRefused = command === "RCPT TO" && responseCode >= 500
  return addressRefused || attempts >= MOST_ATTEMPTS
    ? null
    : afterMinutes(now, Math.min(2 ** (attempts - 1) / 12, 15))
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

/** Ends the claim on `ids`: each is done with, or due again later. */
export async function recordOutcomes(
  tx: Queries,
  now: Date,
  ids: string[],
  deliveries: Delivery[],
  failures: Failures,
  stateIfTaken: "sent" | "not_mailed",
): Promise<void> {
  const failed = [...failures.keys()]
  const taken = deliveries.filter((one) => !failures.has(one))
  await holdAll(tx, "agents", invitedBy(deliveries))
  await recordInvitations(tx, now, failed, "failed")
  await recordInvitations(tx, now, taken, stateIfTaken)
  await withdrawLinks(tx, failed)

  const retryAt = new Map(failed.map((one) => [one.id, nextAttempt(now, one, failures.get(one))]))
  await tx.run(sql`
    update notices set due_at = (${ids.map((id) => retryAt.get(id) ?? null)}::timestamptz[])[array_position(${ids}::uuid[], id)]
    where id = any(${ids}::uuid[]) and due_at is not null`)
}
