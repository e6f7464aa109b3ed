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
  /** A statement that gives `total` from running totals, where they can tell it. */
  total?: Sql | false
  /** For an order that no one index has: a `from` that narrows itself to what the page can need. */
  seek?: false | ((page: { where: Sql; limit: Sql; keys?: string[] }) => Sql)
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
  const { columns, from, joins = empty, where = sql`true`, order, descending, seek } = listing
  const keys = cursor ? readCursor(cursor, order.length) : undefined
  const page = {
    keys,
    where: keys
      ? sql`${where} and (${raw(order.join())}) ${raw(descending ? "<" : ">")} (${join(keys)})`
      : where,
    // In the text, since a plan is kept only if it knows how few rows are wanted.
    limit: raw(`limit ${limit + 1}`),
  }

  const [rows, known] = await Promise.all([
    tx.rows<Row & { keys?: string }>(sql`
      select ${columns}, json_build_array(${raw(order.map((key) => `${key}::text collate "C"`).join())})::text as keys
      from ${seek ? sql`${seek(page)} ${joins}` : sql`${from} ${joins} where ${page.where}`}
      order by ${raw(order.map((key) => (descending ? `${key} desc` : key)).join())} ${page.limit}`),
    listing.total && tx.one<{ total: number }>(listing.total),
  ])
  const last = rows.length > limit ? rows[limit - 1]!.keys : undefined
  const { total } =
    known ||
    (last || cursor
      ? await tx.one<{ total: number }>(sql`select count(*) as total from ${from} where ${where}`)
      : { total: rows.length })
  const items = rows.slice(0, limit)
  // As the last property, it can go without making the row slow to read.
  for (const item of items) delete item.keys
  return {
    items,
    total,
    nextCursor: last ? Buffer.from(JSON.parse(last).join("\0")).toString("base64url") : null,
  }
}
