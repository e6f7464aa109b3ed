import { setTimeout as sleep } from "node:timers/promises"
import pMap from "p-map"

import type { Services } from "../services"
import { addressNotices, type Delivery } from "./addressing"
import { BATCH, claimDue, whileClaimed, type Lane } from "./claims"
import { holdUnconfirmed } from "./holding"
import { MAIL_CONNECTIONS } from "./mailer"
import type { Notifier } from "./notifier"
import { recordOutcomes, type Failures } from "./outcomes"

const LONGEST_REST_MS = 250
const ANNOUNCE_EVERY_MS = 3000

/** Sends claimed notices. No transaction is open meanwhile. */
async function deliverBatch(
  services: Services,
  notifier: Notifier,
  claimed: string[],
): Promise<Delivery[]> {
  const { database, clock, mailer, policy, logError } = services
  const ids = policy.confirmsAddresses
    ? await database.asOwner((tx) => holdUnconfirmed(tx, claimed))
    : claimed
  const failures: Failures = new Map()
  const deliveries = await whileClaimed(services, ids, async () => {
    const addressed = await database.asOwner((tx) => addressNotices(tx, clock(), ids))
    const send = (one: Delivery): Promise<unknown> =>
      notifier(one).catch((error: unknown) => failures.set(one, error))
    // One connection is left for the other lane.
    await pMap(addressed, send, { concurrency: MAIL_CONNECTIONS - 1 })
    return addressed
  })
  if (failures.size) logError(failures.values().next().value)

  const state = mailer.kind === "smtp" ? "sent" : "not_mailed"
  await database.asOwner((tx) => recordOutcomes(tx, clock(), ids, deliveries, failures, state))
  return deliveries
}

/** One event for each agency, which names the agent only if there was just one. */
function announceInvitations({ live }: Services, deliveries: Delivery[]): void {
  const invited = new Map<string, string | undefined>()
  for (const { kind, agencyId, agentId } of deliveries) {
    if (kind === "invitation") invited.set(agencyId!, invited.has(agencyId!) ? undefined : agentId!)
  }
  for (const [agencyId, agentId] of invited)
    live.publish(agencyId, { type: "agent.changed", agentId })
}

/** Delivers all that is due in one lane. */
export async function deliverNotices(
  services: Services,
  notifier: Notifier,
  lane: Lane,
  stopping: AbortSignal,
): Promise<void> {
  const { database, clock } = services
  const unannounced: Delivery[] = []
  let announcedAt = performance.now()
  try {
    while (!stopping.aborted) {
      const startedAt = performance.now()
      const claimed = await database.asOwner((tx) => claimDue(tx, clock(), lane))
      if (claimed.length === 0) return
      unannounced.push(...(await deliverBatch(services, notifier, claimed)))
      if (performance.now() - announcedAt > ANNOUNCE_EVERY_MS) {
        announceInvitations(services, unannounced.splice(0))
        announcedAt = performance.now()
      }
      // Resting as long as it worked leaves at least half of the server to requests.
      if (claimed.length === BATCH)
        await sleep(Math.min(performance.now() - startedAt, LONGEST_REST_MS))
    }
  } finally {
    announceInvitations(services, unannounced)
  }
}
