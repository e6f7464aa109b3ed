import { sql } from "kysely"

import type { Services } from "../../platform/services"

/** A backup holds this from before its snapshot until it disconnects, so the bytes that it names stay. */
export const PAUSE_SWEEPS = "select pg_advisory_lock(hashtext('field-agency sweeps'))"
const UNLESS_PAUSED = sql`(select pg_try_advisory_xact_lock_shared(hashtext('field-agency sweeps')))`

/** Removes discarded and never-attached files: the bytes first, so that none is left without a row. */
export async function sweepFiles({ database, files, clock }: Services): Promise<void> {
  for (;;) {
    // Setting the time for good also waits out, or shuts out, a write that is attaching the file.
    const due = await database.asOwner((tx) =>
      tx.rows<{ id: string }>(sql`
        update files set discard_at = '-infinity'
        where discard_at <= ${clock()} and id = any(array(select id from files where discard_at <= ${clock()} limit 200))
          and ${UNLESS_PAUSED}
        returning id`),
    )
    if (due.length === 0) return
    for (const { id } of due) await files.remove(id)
    await database.asOwner((tx) =>
      tx.run(sql`delete from files where id = any(${due.map(({ id }) => id)}::uuid[])`),
    )
  }
}
