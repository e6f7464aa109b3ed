import { Problem } from "@field-agency/core"
import { sql } from "kysely"

import { describeChange } from "./change-wording"
import type { ChangeNote } from "./column-types"
import type { Queries } from "./database"
import type { Table } from "./tables"

interface VersionedRecord {
  id: string
  version: number
}

interface ChangeColumns {
  direct: ChangeNote | null
  indirect: ChangeNote | null
  indirectCount: number
}

const readChanges = (tx: Queries, table: Table, id: string): Promise<ChangeColumns> =>
  tx.one(sql`
    select last_change as direct, last_indirect_change as indirect, indirect_count as "indirectCount"
    from ${sql.raw(table)} where id = ${id}`)

async function staleProblem(tx: Queries, table: Table, note: ChangeNote | null): Promise<Problem> {
  if (!note) return new Problem("stale")
  const { kind, actorId: id, action, at } = note
  const person = await tx.find<{ name: string }>(
    sql`select name from ${sql.raw(kind === "agent" ? "agents" : "members")} where id = ${id}`,
  )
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
  const { direct, indirectCount } = await readChanges(tx, table, id)
  if (sent > version || sent < version - indirectCount) throw await staleProblem(tx, table, direct)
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
  throw await staleProblem(tx, table, (await readChanges(tx, table, id)).indirect)
}

/**
 * Moves the version of records after a change to rows that would be deleted with them. This stops
 * a delete that has not seen the change, and no edit or decision.
 */
export async function touch(tx: Queries, table: Table, ids: string[]): Promise<void> {
  if (ids.length === 0) return
  await tx.run(sql`
    update ${sql.raw(table)} set version = version + 1, indirect_count = indirect_count + 1
    where id = any(array(select id from ${sql.raw(table)} where id = any(${ids}::uuid[]) order by id for no key update))`)
}
