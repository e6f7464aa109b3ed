// A new agency may send only so much a day. The rest of its mail waits, and none is dropped.
import { sql } from "kysely"

import { returnMailAllowance, takeMailAllowance } from "../new-agency-limits"
import type { Services } from "../../platform/services"
import type { Delivery } from "./addressing"

/** Counts each claimed notice on its first attempt, and gives back those that may go. */
export async function deferOverLimit(services: Services, ids: string[]): Promise<string[]> {
  const { database, clock, live } = services
  const agencies = await database.lookUp<{ agencyId: string; wanted: string[] }>(sql`
    select agency_id as "agencyId", json_agg(id order by position) as wanted from notices
    where id = any(${ids}::uuid[]) and attempts = 1 and agency_id is not null group by agency_id`)
  const deferred: string[] = []
  for (const { agencyId, wanted } of agencies) {
    const { granted, until } = await takeMailAllowance(services, agencyId, wanted.length)
    const over = wanted.slice(granted)
    if (over.length === 0) continue
    await database.asOwner((tx) =>
      tx.run(sql`
        update notices set due_at = ${until}, attempts = 0, over_limit = true
        where agency_id = ${agencyId} and due_at is not null
          and (id = any(${over}::uuid[]) or attempts = 0 and due_at <= ${clock()})`),
    )
    deferred.push(...over)
    live.publish(agencyId, { type: "mail.changed" })
  }
  return ids.filter((id) => !deferred.includes(id))
}

/** For attempts that did not count, so that a mail server's outage spends nobody's allowance. */
export async function refundAllowance(services: Services, deliveries: Delivery[]): Promise<void> {
  const agencyIds = deliveries.flatMap(({ agencyId, attempts }) =>
    agencyId && attempts === 1 ? agencyId : [],
  )
  for (const agencyId of new Set(agencyIds))
    await returnMailAllowance(services, agencyId, agencyIds.filter((id) => id === agencyId).length)
}
