import { setTimeout as sleep } from "node:timers/promises"
import pMap from "p-map"

import { anyId } from "../../platform/database/fragments"
import { db } from "../../platform/database/query-builder"
import { MAIL_CONNECTIONS } from "../../platform/mailer"
import type { Services } from "../../platform/services"
import { addressNotices, type Delivery } from "./addressing"
import { deferOverLimit, refundAllowance } from "./allowance"
import { BATCH, claimDue, claimForProbe, whileClaimed, type Lane } from "./claims"
import { BatchedEvents } from "./live-events"
import type { Notifier } from "./notifier"
import { outcomeOf, recordOutcomes, type Attempt } from "./outcomes"
import { checkMailServer, claimProbe, pauseMail, readPause, resumeMail } from "./pause"
import { classifyRefusal } from "./refusals"
import { dropStale } from "./staleness"
import { deferUnconfirmed } from "./unconfirmed"

const MAX_SLEEP_MS = 250

/** One run of the delivery job. */
interface Run {
  services: Services
  notifier: Notifier
  events: BatchedEvents
}

/** Stops at the first fault of the mail server's, which the rest would only meet too. */
function sendAll(
  { services, notifier }: Run,
  deliveries: Delivery[],
  probing: boolean,
): Promise<Attempt[]> {
  let paused = false
  let logged = false
  async function send(delivery: Delivery): Promise<Attempt> {
    if (paused) return { delivery, outcome: "untried", uncounted: true }
    try {
      await notifier(delivery)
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
  // One connection is left for the other lane.
  return pMap(deliveries, send, { concurrency: MAIL_CONNECTIONS - 1 })
}

/** Sends those of the claimed notices that may go. No transaction is open meanwhile. */
async function deliverBatch(run: Run, claimed: string[], probing: boolean): Promise<Attempt[]> {
  const { services, events } = run
  const { database, clock, mailer, policy, wake } = services
  const current = await database.asOwner(async (tx) => {
    const free = policy.confirmsAddresses ? await deferUnconfirmed(tx, clock(), claimed) : claimed
    return dropStale(tx, clock(), free)
  })
  const ids = await deferOverLimit(services, current)
  if (ids.length === 0) return []

  const attempts = await whileClaimed(services, ids, async () =>
    sendAll(run, await database.asOwner((tx) => addressNotices(tx, clock(), ids)), probing),
  )
  const fault = attempts.find(({ outcome }) => outcome === "paused")?.refusal
  if (fault) await pauseMail(services, fault)

  const stateIfAccepted = mailer.kind === "smtp" ? "sent" : "not_mailed"
  const changed = await database.asOwner((tx) =>
    recordOutcomes(tx, clock(), ids, attempts, stateIfAccepted),
  )
  await refundAllowance(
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
async function probe(run: Run): Promise<boolean> {
  const { database, clock } = run.services
  await database.asOwner(async (tx) => {
    const due = db
      .selectFrom("notices")
      .select("id")
      .where("dueAt", "<=", clock().toISOString())
      .where((eb) => eb("topic", "is not", null).or("kind", "=", "sign_in"))
    const ids = (await tx.rows(due)).map(({ id }) => id)
    await dropStale(tx, clock(), ids)
  })
  for (;;) {
    const claimed = await database.asOwner((tx) => claimForProbe(tx, clock()))
    if (claimed.length === 0) return !(await checkMailServer(run.services))
    const [attempt] = await deliverBatch(run, claimed, true)
    if (attempt) return attempt.outcome !== "paused"
  }
}

/** Delivers all that is due in one lane. While mail is paused it only probes, if a probe is due. */
export async function deliverNotices(
  services: Services,
  notifier: Notifier,
  lane: Lane,
  stopping: AbortSignal,
): Promise<void> {
  const { database, clock, live } = services
  const run: Run = { services, notifier, events: new BatchedEvents(live) }
  try {
    while (!stopping.aborted) {
      if (await readPause(services)) {
        if (!(await claimProbe(services)) || !(await probe(run))) return
        await resumeMail(services)
      }
      const startedAt = performance.now()
      const claimed = await database.asOwner((tx) => claimDue(tx, clock(), lane))
      if (claimed.length === 0) return
      await deliverBatch(run, claimed, false)
      // Sleeping as long as it worked leaves at least half of the server to requests.
      if (claimed.length === BATCH)
        await sleep(Math.min(performance.now() - startedAt, MAX_SLEEP_MS))
    }
  } finally {
    run.events.flush()
  }
}
