import { Problem } from "@field-agency/core"
import { sql } from "kysely"

import { describeChange } from "./change-wording"
import type { ChangeNote } from "./column-types"
import type { Queries } from "./database"
import { anyId, NEXT_VERSION } from "./fragments"
import { db, type Query } from "./query-builder"
import type { Table } from "./tables"

interface VersionedRecord {
  id: string
  version: number
}

const readChanges = (tx: Queries, table: Table, id: string) =>
  tx.one(
    db
      .selectFrom(table)
      .select(["lastChange", "lastIndirectChange", "indirectCount"])
      .where("id", "=", id),
  )

async function staleProblem(tx: Queries, table: Table, note: ChangeNote | null): Promise<Problem> {
  if (!note) return new Problem("stale")
  const { kind, actorId: id, action, at } = note
  const people = db.selectFrom(kind === "agent" ? "agents" : "members")
  const person = await tx.find(people.select("name").where("id", "=", id))
  const name = person?.name ?? `A former ${kind}`
  const summary = `${name} ${describeChange(action, table)}`
  return new Problem("stale", `${summary} since you opened it. Look at the latest version.`).with({
    lastChange: { actor: { kind, id, name }, action, summary, at },
  })
}

/** For an edit or a decision: refuses if the record itself has changed since version `sent`. */
export async function checkVersion(
  tx: Queries,
  table: Table,
  { id, version }: VersionedRecord,
  sent: number | undefined,
): Promise<void> {
  if (sent === undefined || sent === version) return
  const { lastChange, indirectCount } = await readChanges(tx, table, id)
  if (sent > version || sent < version - indirectCount)
    throw await staleProblem(tx, table, lastChange)
}

/** For a delete: also refuses if something that would go with the record has changed. */
export async function checkVersionToDelete(
  tx: Queries,
  table: Table,
  { id, version }: VersionedRecord,
  sent: number | undefined,
): Promise<void> {
  if (sent === undefined || sent === version) return
  await checkVersion(tx, table, { id, version }, sent)
  throw await staleProblem(tx, table, (await readChanges(tx, table, id)).lastIndirectChange)
}

/**
 * Moves the version of records after a change to rows that would be deleted with them. This stops
 * a delete that has not seen the change, and no edit or decision.
 */
export async function touch(tx: Queries, table: Table, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await tx.run(
    db
      .updateTable(table)
      .set((eb) => ({ version: NEXT_VERSION, indirectCount: eb("indirectCount", "+", 1) }))
      .where("id", "=", sql<string>`any(array${selectIdsForUpdate(table, ids)})`),
  )
}

/** Locks in the order of the ids, so that two bulk writes queue instead of deadlocking. */
export const selectIdsForUpdate = (table: Table, ids: string[]): Query<{ id: string }> =>
  db.selectFrom(table).select("id").where("id", "=", anyId(ids)).orderBy("id").forNoKeyUpdate()
