// Anyone can register any address, so an agency mails nobody until a member has confirmed theirs.
import sql from "sql-template-tag"

import type { Queries } from "../database/database"

/** Sets aside the claimed notices of unconfirmed agencies, and gives back the others. */
export async function holdUnconfirmed(tx: Queries, ids: string[]): Promise<string[]> {
  // The lock makes a confirmation wait, so that it cannot miss what is set aside here.
  const held = await tx.rows<{ id: string }>(sql`
    update notices set due_at = 'infinity', attempts = 0
    where id = any(${ids}::uuid[]) and agency_id in (
      select id from agencies where not confirmed
        and id = any(array(select agency_id from notices where id = any(${ids}::uuid[])))
      for share)
    returning id`)
  return ids.filter((id) => !held.some((one) => one.id === id))
}

/** Runs as the owner. The caller wakes the delivery job once it has committed. */
export async function confirmAgency(tx: Queries, now: Date, agencyId: string): Promise<void> {
  if (
    await tx.run(sql`update agencies set confirmed = true where id = ${agencyId} and not confirmed`)
  )
    await tx.run(
      sql`update notices set due_at = ${now} where agency_id = ${agencyId} and due_at = 'infinity'`,
    )
}
