import { Problem, type Page, type PageQuery } from "@field-agency/core"
import sql, { empty, join, raw, type Sql } from "sql-template-tag"

import type { Queries } from "./database"

export interface Listing {
  columns: Sql
  from: Sql
  /** Joins that only `columns` needs, and that counting can skip. */
  joins?: Sql
  where?: Sql
  /** Columns that order the rows and together tell any two apart. */
  order: string[]
  descending?: boolean
}

function readCursor(cursor: string, length: number): string[] {
  const keys = Buffer.from(cursor, "base64url").toString().split("\0")
  if (keys.length !== length)
    throw Problem.onField("cursor", "Use a nextCursor that this list gave.")
  return keys
}

/** A page by keyset, so the last costs what the first does and a change never repeats a row. */
export async function pageOfRows<Row>(
  tx: Queries,
  listing: Listing,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const { columns, from, joins = empty, where = sql`true`, order, descending } = listing
  const after = cursor
    ? sql`and (${raw(order.join())}) ${raw(descending ? "<" : ">")} (${join(readCursor(cursor, order.length))})`
    : empty

  const [rows, { total }] = await Promise.all([
    tx.rows<Row & { keys: string[] }>(sql`
      select ${columns}, array[${raw(order.map((key) => `${key}::text collate "C"`).join())}] as keys
      from ${from} ${joins} where ${where} ${after}
      order by ${raw(order.map((key) => (descending ? `${key} desc` : key)).join())} limit ${limit + 1}`),
    tx.one<{ total: number }>(sql`select count(*) as total from ${from} where ${where}`),
  ])
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit).map(({ keys, ...row }) => row as Row),
    total,
    nextCursor: last ? Buffer.from(last.keys.join("\0")).toString("base64url") : null,
  }
}
