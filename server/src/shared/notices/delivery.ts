import { setTimeout as sleep } from "node:timers/promises"
import pMap from "p-map"

import { anyId, db } from "#database"
import type { Services } from "#platform"
import { MAIL_CONNECTIONS } from "../../platform/mailer"
import { BATCH, claimDue, claimForProbe, whileClaimed, type MailQueue } from "./claims"
import { BatchedEvents } from "./live-events"
import { mailNotice, prepareDeliveries, type Delivery } from "./messages"
import { outcomeOf, saveOutcomes, type Attempt } from "./outcomes"
import { checkMailServer, claimProbe, pauseMail, readPause, resumeMail } from "./pause"
import { deferOverLimit, refundQuota } from "./quota"
import { classifyRefusal } from "./refusals"
import { dropStale } from "./staleness"
import { deferUnconfirmed } from "./unconfirmed"

const MAX_SLEEP_MS = 250

/** Stops once the mail server itself fails, since the rest would fail too. */
function sendAll(services: Services, deliveries: Delivery[], probing: boolean): Promise<Attempt[]> {
  let paused = false
  let logged = false
  async function send(delivery: Delivery): Promise<Attempt> {
    if (paused) return { delivery, outcome: "untried", uncounted: true }
    try {
      await mailNotice(services, delivery)
      return { delivery, outcome: "accepted" }
    } catch (error) {
      if (!logged) services.logError(error)
      logged = true
      const refusal = classifyRefusal(error)
      const outcome = outcomeOf(refusal, delivery.attempts, probing)
      paused ||= outcome === "paused"
      return { delivery, outcome, refusal, uncounted: probing && paused }
    }
  }
  // One connection is left for the other queue.
  return pMap(deliveries, send, { concurrency: MAIL_CONNECTIONS - 1 })
}

/** Sends those of the claimed notices that may go. No transaction is open meanwhile. */
async function deliverBatch(
  services: Services,
  events: BatchedEvents,
  claimed: string[],
  probing: boolean,
): Promise<Attempt[]> {
  const { database, clock, mailer, policy, wake } = services
  const current = await database.asOwner(async (tx) => {
    const free = policy.confirmsAddresses ? await deferUnconfirmed(tx, clock(), claimed) : claimed
    return dropStale(tx, clock(), free)
  })
  const ids = await deferOverLimit(services, current)
  if (ids.length === 0) return []

  const attempts = await whileClaimed(services, ids, async () => {
    const deliveries = await database.asOwner((tx) => prepareDeliveries(tx, clock(), ids))
    return sendAll(services, deliveries, probing)
  })
  const fault = attempts.find(({ outcome }) => outcome === "paused")?.refusal
  if (fault) await pauseMail(services, fault)

  const stateIfAccepted = mailer.kind === "smtp" ? "sent" : "not_mailed"
  const changed = await database.asOwner((tx) =>
    saveOutcomes(tx, clock(), ids, attempts, stateIfAccepted),
  )
  await refundQuota(
    services,
    attempts.flatMap(({ delivery, uncounted }) => (uncounted ? delivery : [])),
  )
  for (const { delivery, outcome } of attempts)
    if (outcome !== "untried") events.add(delivery, changed.includes(delivery.id))
  if (mailer.kind === "folder") {
    // Deleting an agent meanwhile removed their notice, but not the file just written.
    const left = await database.lookUp(db.selectFrom("notices").where("id", "=", anyId(ids)))
    if (left.length < ids.length) wake("mailFiles")
  }
  return attempts
}

/** Says whether the mail server has recovered, by sending one message or, if none waits, by logging in. */
async function probe(services: Services, events: BatchedEvents): Promise<boolean> {
  const { database, clock } = services
  await database.asOwner(async (tx) => {
    const due = db
      .selectFrom("notices")
      .select("id")
      .where("dueAt", "<=", clock().toISOString())
      .where((eb) => eb("topic", "is not", null).or("kind", "=", "sign_in"))
    const ids = await tx.ids(due)
    await dropStale(tx, clock(), ids)
  })
  for (;;) {
    const claimed = await database.asOwner((tx) => claimForProbe(tx, clock()))
    if (claimed.length === 0) return !(await checkMailServer(services))
    const [attempt] = await deliverBatch(services, events, claimed, true)
    if (attempt) return attempt.outcome !== "paused"
  }
}

/** Delivers all that is due in one queue. While mail is paused it only probes, if a probe is due. */
export async function deliverNotices(
  services: Services,
  queue: MailQueue,
  stopping: AbortSignal,
): Promise<void> {
  const { database, clock, live } = services
  const events = new BatchedEvents(live)
  try {
    while (!stopping.aborted) {
      if (await readPause(services)) {
        if (!(await claimProbe(services)) || !(await probe(services, events))) return
        await resumeMail(services)
      }
      const startedAt = performance.now()
      const claimed = await database.asOwner((tx) => claimDue(tx, clock(), queue))
      if (claimed.length === 0) return
      await deliverBatch(services, events, claimed, false)
      // Sleeping as long as it worked leaves at least half of the server to requests.
      if (claimed.length === BATCH)
        await sleep(Math.min(performance.now() - startedAt, MAX_SLEEP_MS))
    }
  } finally {
    events.flush()
  }
}
