import { Problem } from "@field-agency/core"
import { sql, type UpdateObject } from "kysely"

import type { Queries } from "./database"
import { anyId, NEXT_VERSION } from "./fragments"
import { db, type Query } from "./query-builder"
import type { Tables } from "./schema.generated"
import { NOUNS, type Table } from "./tables"
import { checkVersion, checkVersionToDelete, selectIdsForUpdate } from "./versions"

async function isForeign(tx: Queries, table: Table, ids: string[]): Promise<boolean> {
  return (await tx.run(sql`select where exists_elsewhere(${table}, ${ids})`)) > 0
}

/** For ids that may name a deleted record, but never another agency's. */
export async function refuseForeign(tx: Queries, table: Table, ids: string[] = []): Promise<void> {
  if (ids.length && (await isForeign(tx, table, ids))) throw new Problem("other_agency")
}

/** Why ids were not found: 403 if another agency's; else 422 on a body's `field`, or 404. */
export async function notFoundProblem(
  tx: Queries,
  table: Table,
  ids: string[],
  field?: string,
): Promise<Problem> {
  if (await isForeign(tx, table, ids)) return new Problem("other_agency")
  const detail = `That ${NOUNS[table]} does not exist. It may have been deleted.`
  if (field) return Problem.onField(field, detail)
  return table === "files" ? new Problem("file_unavailable") : new Problem("not_found", detail)
}

/** The row that a statement gives for one record, or the reason why there is none. */
export async function requireRow<Row>(
  tx: Queries,
  table: Table,
  id: string,
  statement: Query<Row>,
  field?: string,
): Promise<Row> {
  const row = await tx.find(statement)
  if (row) return row
  throw await notFoundProblem(tx, table, [id], field)
}

/** Refuses unless every id is one of this agency's records. */
export async function requireIds(
  tx: Queries,
  table: Table,
  ids: (string | null | undefined)[] = [],
  field?: string,
): Promise<void> {
  const named = [...new Set(ids)].filter((id) => id != null)
  if (named.length === 0) return
  const existing = new Set(await existingIds(tx, table, named))
  if (existing.size === named.length) return
  const problem = await notFoundProblem(tx, table, named, field)
  if (problem.code !== "invalid") throw problem
  throw problem.with({ missingIds: named.filter((id) => !existing.has(id)) })
}

/** Those of the ids that name one of this agency's records. */
export async function existingIds(tx: Queries, table: Table, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return []
  const found = await tx.rows(db.selectFrom(table).select("id").where("id", "=", anyId(ids)))
  return found.map(({ id }) => id)
}

const lock = (tx: Queries, table: Table, id: string): Promise<{ id: string; version: number }> =>
  requireRow(
    tx,
    table,
    id,
    db.selectFrom(table).select(["id", "version"]).where("id", "=", id).forNoKeyUpdate(),
  )

/** Locks a record against other writers until the transaction ends, refusing a stale version. */
export async function lockRecord(
  tx: Queries,
  table: Table,
  id: string,
  version?: number,
): Promise<void> {
  await checkVersion(tx, table, await lock(tx, table, id), version)
}

/** As `lockRecord`, but a change to anything that would be deleted with the record is stale too. */
export async function lockForDelete(
  tx: Queries,
  table: Table,
  id: string,
  version: number | undefined,
): Promise<void> {
  await checkVersionToDelete(tx, table, await lock(tx, table, id), version)
}

export async function lockRecords(tx: Queries, table: Table, ids: string[]): Promise<void> {
  await tx.run(selectIdsForUpdate(table, ids))
}

export async function deleteRecord(
  tx: Queries,
  table: Table,
  id: string,
  version?: number,
): Promise<void> {
  if (version !== undefined) await lockForDelete(tx, table, id, version)
  await requireRow(tx, table, id, db.deleteFrom(table).where("id", "=", id).returning("id"))
}

/** One lock for each agency and table, until the transaction ends. For a rule that spans rows, such as a limit. */
export async function takeAdvisoryLock(tx: Queries, rule: Table): Promise<void> {
  await tx.run(
    sql`select pg_advisory_xact_lock(hashtext(current_agency()::text), hashtext(${rule}))`,
  )
}

/** Sets the columns whose value is not undefined, and moves the record to its next version. */
export async function updateRecord<Name extends Table>(
  tx: Queries,
  table: Name,
  id: string,
  columns: UpdateObject<Tables, Name>,
): Promise<void> {
  // Kysely cannot follow a generic table name, and the signature has checked the columns.
  const update = db
    .updateTable(table as "agents")
    .set({ ...(columns as object), version: NEXT_VERSION })
  await tx.run(update.where("id", "=", id))
}
