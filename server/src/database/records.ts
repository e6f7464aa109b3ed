import { Problem } from "@field-agency/core"
import sql, { raw, type Sql } from "sql-template-tag"

import type { Queries } from "./database"

/** The tables whose rows a caller can name, with what a message calls one. */
const NOUNS = {
  members: "member",
  agents: "agent",
  agent_documents: "document",
  document_requirements: "checklist entry",
  groups: "group",
  programs: "program",
  assignments: "assignment",
  targets: "target",
  target_assignments: "target",
  payout_batches: "payout batch",
  files: "file",
  toolkit_folders: "folder",
  toolkit_items: "toolkit item",
  meetings: "meeting",
  tasks: "task",
  task_shares: "share",
  faq_entries: "FAQ entry",
} as const

export type Table = keyof typeof NOUNS

async function isForeign(tx: Queries, table: Table, ids: string[]): Promise<boolean> {
  return (await tx.run(sql`select where exists_elsewhere(${table}, ${ids})`)) > 0
}

/** For ids that may name a deleted record, but never another agency's. */
export async function refuseForeign(tx: Queries, table: Table, ids: string[] = []): Promise<void> {
  if (ids.length && (await isForeign(tx, table, ids))) throw new Problem("other_agency")
}

/** Why ids were not found: 403 if another agency's; else 422 on a body's `field`, or 404. */
export async function missing(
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
export async function need<Row>(
  tx: Queries,
  table: Table,
  id: string,
  statement: Sql,
  field?: string,
): Promise<Row> {
  const row = await tx.find<Row>(statement)
  if (row) return row
  throw await missing(tx, table, [id], field)
}

/** Refuses unless every id is one of this agency's records. */
export async function needAll(
  tx: Queries,
  table: Table,
  ids: (string | null | undefined)[] = [],
  field?: string,
): Promise<void> {
  const named = [...new Set(ids)].filter((id) => id != null)
  if (named.length === 0) return
  const found = await tx.run(sql`select from ${raw(table)} where id = any(${named}::uuid[])`)
  if (found < named.length) throw await missing(tx, table, named, field)
}

export function checkVersion(record: { version: number }, sent: number | undefined): void {
  if (sent !== undefined && sent !== record.version) throw new Problem("stale")
}

/** Holds a record against other writers until the transaction ends, refusing a stale version. */
export async function hold(tx: Queries, table: Table, id: string, version?: number): Promise<void> {
  checkVersion(
    await need(
      tx,
      table,
      id,
      sql`select version from ${raw(table)} where id = ${id} for no key update`,
    ),
    version,
  )
}

/** Holds many records in the order of their ids, so that two bulk writes queue and do not deadlock. */
export async function holdAll(tx: Queries, table: Table, ids: string[]): Promise<void> {
  await tx.run(
    sql`select from ${raw(table)} where id = any(${ids}::uuid[]) order by id for no key update`,
  )
}

export async function remove(tx: Queries, table: Table, id: string): Promise<void> {
  await need(tx, table, id, sql`delete from ${raw(table)} where id = ${id} returning id`)
}

/** Takes turns with this agency's other writers, for a rule that spans rows, such as a limit. */
export async function takeTurn(tx: Queries, rule: Table): Promise<void> {
  await tx.run(
    sql`select pg_advisory_xact_lock(hashtext(current_agency()::text), hashtext(${rule}))`,
  )
}
