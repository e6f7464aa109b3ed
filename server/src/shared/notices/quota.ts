// A new agency may send only so much a day. The rest of its mail waits, and none is dropped.
import { anyId, db } from "#database"
import { groupBy, type Services } from "#platform"
import { UPDATE_UNSENT } from "./claims"
import type { Delivery } from "./messages"

/** Where anyone may register, a new agency may be a stranger's, so its mail and storage are limited. */
export const LIMITED_AGENCIES = db.selectFrom("agencies").where("limited", "is", true)

async function isLimited({ database, policy }: Services, agencyId: string): Promise<boolean> {
  if (!policy.limitsNewAgencies) return false
  return (await database.lookUp(LIMITED_AGENCIES.where("id", "=", agencyId))).length > 0
}

/** Counts each claimed notice on its first attempt, and returns those that may go. */
export async function deferOverLimit(services: Services, ids: string[]): Promise<string[]> {
  const { database, clock, live, rateLimits } = services
  const agencies = await database.lookUp(
    db
      .selectFrom("notices")
      .select(({ fn, ref }) => ["agencyId", fn.jsonAgg(ref("id")).orderBy("position").as("wanted")])
      .where("id", "=", anyId(ids))
      .where("attempts", "=", 1)
      .groupBy("agencyId"),
  )
  const deferred: string[] = []
  for (const { agencyId, wanted } of agencies) {
    if (!agencyId || !(await isLimited(services, agencyId))) continue
    const { granted, resetsInMs } = await rateLimits.newAgencyMail.take(agencyId, wanted.length)
    const over = wanted.slice(granted)
    if (over.length === 0) continue
    const defer = UPDATE_UNSENT.set({
      dueAt: new Date(clock().getTime() + resetsInMs),
      attempts: 0,
      overLimit: true,
    })
      .where("agencyId", "=", agencyId)
      .where((eb) =>
        eb("id", "=", anyId(over)).or(
          eb("attempts", "=", 0).and("dueAt", "<=", clock().toISOString()),
        ),
      )
    await database.asOwner((tx) => tx.run(defer))
    deferred.push(...over)
    live.publish(agencyId, { type: "mail.changed" })
  }
  return ids.filter((id) => !deferred.includes(id))
}

/** For attempts that did not count, so that a mail server's outage spends nobody's quota. */
export async function refundQuota(services: Services, deliveries: Delivery[]): Promise<void> {
  const counted = deliveries.filter(({ attempts }) => attempts === 1)
  for (const [agencyId, { length }] of groupBy(counted, (one) => one.agencyId))
    if (agencyId && (await isLimited(services, agencyId)))
      await services.rateLimits.newAgencyMail.giveBack(agencyId, length)
}
