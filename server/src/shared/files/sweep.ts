import { sql } from "kysely"

import { anyId, anyOf } from "../../platform/database/fragments"
import { db } from "../../platform/database/query-builder"
import type { Services } from "../../platform/services"
import { DISCARD } from "./attachments"

/** A backup keeps this lock from before its snapshot until it disconnects, so the bytes that it names stay. */
export const PAUSE_SWEEPS = "select pg_advisory_lock(hashtext('field-agency sweeps'))"
const UNLESS_PAUSED = sql<boolean>`(select pg_try_advisory_xact_lock_shared(hashtext('field-agency sweeps')))`

/** Removes discarded and never-attached files: the bytes first, so that none is left without a row. */
export async function sweepFiles({ database, files, clock }: Services): Promise<void> {
  for (;;) {
    const expired = db
      .selectFrom("files")
      .select("id")
      .where("discardAt", "<=", clock().toISOString())
      .limit(200)
    // The update locks each row, so a file is either attached first or can no longer be attached.
    const discard = DISCARD.where("discardAt", "<=", clock().toISOString()).where(
      "id",
      "=",
      anyOf(expired),
    )
    const due = await database.asOwner((tx) =>
      tx.rows(discard.where(UNLESS_PAUSED).returning("id")),
    )
    const ids = due.map(({ id }) => id)
    if (ids.length === 0) return
    for (const id of ids) await files.remove(id)
    await database.asOwner((tx) => tx.run(db.deleteFrom("files").where("id", "=", anyId(ids))))
  }
}
