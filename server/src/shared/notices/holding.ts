// Anyone can register any address, so an agency mails nobody until a member has confirmed theirs.
import { sql } from "kysely"

import type { Queries } from "../../platform/database/database"

/** Sets aside the claimed notices of unconfirmed agencies, with all else that they have due, and gives back the others. */
export async function holdUnconfirmed(tx: Queries, now: Date, ids: string[]): Promise<string[]> {
  // The lock makes a confirmation wait, so that it cannot miss what is set aside here.
  const held = await tx.rows<{ id: string }>(sql`
    update notices set due_at = 'infinity', attempts = 0
    where due_at is not null and (due_at <= ${now} or id = any(${ids}::uuid[])) and agency_id = any(array(
      select id from agencies where not confirmed
        and id = any(array(select agency_id from notices where id = any(${ids}::uuid[])))
      for share))
    returning id`)
  return ids.filter((id) => !held.some((one) => one.id === id))
}

/** For a server that no longer has a mail server, and so no longer asks anyone to confirm. */
export async function releaseAllHeld(tx: Queries, now: Date): Promise<number> {
  return tx.run(sql`update notices set due_at = ${now} where due_at = 'infinity'`)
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
