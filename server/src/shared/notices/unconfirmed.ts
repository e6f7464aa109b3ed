// Anyone can register any address, so an agency mails nobody until a member has confirmed theirs.
import { anyId, anyOf, db, type Queries } from "#database"
import { UPDATE_UNSENT } from "./claims"

const DEFERRED = db.updateTable("notices").where("dueAt", "=", "infinity")

/** Defers the claimed notices of unconfirmed agencies, with all else that they have due, and returns the others. */
export async function deferUnconfirmed(tx: Queries, now: Date, ids: string[]): Promise<string[]> {
  // The lock makes a confirmation wait, so that it cannot miss what is deferred here.
  const senders = db.selectFrom("notices").select("agencyId").where("id", "=", anyId(ids))
  const unconfirmed = db.selectFrom("agencies").select("id").where("confirmed", "=", false)
  const defer = UPDATE_UNSENT.set({ dueAt: "infinity", attempts: 0 })
    .where((eb) => eb("dueAt", "<=", now.toISOString()).or("id", "=", anyId(ids)))
    .where("agencyId", "=", anyOf(unconfirmed.where("id", "=", anyOf(senders)).forShare()))
  const deferred = await tx.ids(defer.returning("id"))
  return ids.filter((id) => !deferred.includes(id))
}

/** For a server that no longer has a mail server, and so no longer asks anyone to confirm. */
export async function releaseUnconfirmed(tx: Queries, now: Date): Promise<number> {
  return tx.run(DEFERRED.set({ dueAt: now }))
}

/** Runs as the owner. The caller wakes the delivery job once it has committed. */
export async function confirmAgency(tx: Queries, now: Date, agencyId: string): Promise<void> {
  const confirm = db.updateTable("agencies").set({ confirmed: true }).where("id", "=", agencyId)
  if (await tx.run(confirm.where("confirmed", "=", false)))
    await tx.run(DEFERRED.set({ dueAt: now }).where("agencyId", "=", agencyId))
}
