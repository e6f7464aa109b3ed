import { Problem, type Page, type PageQuery } from "@field-agency/core"
import { sql, type SelectQueryBuilder, type UpdateObject } from "kysely"

import type { ChangeNote } from "./column-types"
import type { Queries } from "./database"
import { anyId, anyOf, NEXT_VERSION } from "./fragments"
import { selectPage, type PageOptions } from "./paging"
import { db, type Query } from "./query-builder"
import type { Tables } from "./schema.generated"
import { describeChange, NOUNS, type Table } from "./wording"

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

/** Makes the function that reads one record by its id, from a query that has no joins. */
export const readerOf =
  <From, Name extends keyof From, Row>(table: Table, query: SelectQueryBuilder<From, Name, Row>) =>
  (tx: Queries, id: string): Promise<Row> =>
    requireRow(tx, table, id, query.where(sql.ref("id"), "=", id))

/** Makes the function that lists a query's rows a page at a time. */
export const listerOf =
  <From, Name extends keyof From, Row>(
    query: SelectQueryBuilder<From, Name, Row>,
    order: NoInfer<PageOptions<From, Name, Row>["order"]>,
  ) =>
  (tx: Queries, page: PageQuery): Promise<Page<Row>> =>
    selectPage(tx, query, page, { order })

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

export async function existingIds(tx: Queries, table: Table, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return []
  return tx.ids(db.selectFrom(table).select("id").where("id", "=", anyId(ids)))
}

/** Locks a record against other writers until the transaction ends, refusing a stale version. */
export async function lockRecord(
  tx: Queries,
  table: Table,
  id: string,
  version?: number,
  intent?: Intent,
): Promise<void> {
  const select = db.selectFrom(table).select(["id", "version"]).where("id", "=", id)
  const row = await requireRow(tx, table, id, select.forNoKeyUpdate())
  await checkVersion(tx, table, row, version, intent)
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
  if (version !== undefined) await lockRecord(tx, table, id, version, "delete")
  await requireRow(tx, table, id, db.deleteFrom(table).where("id", "=", id).returning("id"))
}

/**
 * One lock for each agency and table, until the transaction ends. For a rule that spans rows, such
 * as a limit. Those who take it `shared` wait only for those who do not.
 */
export async function takeAdvisoryLock(
  tx: Queries,
  rule: keyof Tables,
  mode?: "shared",
): Promise<void> {
  const lock = sql.raw(mode ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock")
  await tx.run(sql`select ${lock}(hashtext(current_agency()::text), hashtext(${rule}))`)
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

/** An edit conflicts with changes to the record. A delete also conflicts with a `touch`. */
type Intent = "edit" | "delete"

/** Refuses as `stale` if the record has changed since version `sent`. */
export async function checkVersion(
  tx: Queries,
  table: Table,
  { id, version }: { id: string; version: number },
  sent: number | undefined,
  intent: Intent = "edit",
): Promise<void> {
  if (sent === undefined || sent === version) return
  const changes = db.selectFrom(table).select(["lastChange", "lastIndirectChange", "indirectCount"])
  const row = await tx.one(changes.where("id", "=", id))
  // `indirectCount` is how many of the latest versions came from `touch`.
  if (sent > version || sent < version - row.indirectCount)
    throw await staleProblem(tx, table, row.lastChange)
  if (intent === "delete") throw await staleProblem(tx, table, row.lastIndirectChange)
}

/**
 * Raises records' versions after a change to their child rows, such as an agent's results. A delete
 * sent with the older version is then refused as stale, while an edit or a decision still passes.
 */
export async function touch(tx: Queries, table: Table, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await tx.run(
    db
      .updateTable(table)
      .set((eb) => ({ version: NEXT_VERSION, indirectCount: eb("indirectCount", "+", 1) }))
      .where("id", "=", anyOf(selectIdsForUpdate(table, ids))),
  )
}

/** Locks in the order of the ids, so that two bulk writes queue instead of deadlocking. */
const selectIdsForUpdate = (table: Table, ids: string[]) =>
  db.selectFrom(table).select("id").where("id", "=", anyId(ids)).orderBy("id").forNoKeyUpdate()

/**
 * Sends the writes in order and then starts `read`, without waiting for any answer between them,
 * which spares a round trip for each. They are statements, so no `await` can reorder them.
 */
export async function writeThenRead<Result>(
  tx: Queries,
  writes: Query<unknown>[],
  read: () => Promise<Result>,
): Promise<Result> {
  const written = writes.map((write) => tx.run(write))
  const [result] = await Promise.all([read(), ...written])
  return result
}
