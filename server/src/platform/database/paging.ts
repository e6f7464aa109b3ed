import { Problem, type Page, type PageQuery } from "@field-agency/core"
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type StringReference,
} from "kysely"

import type { Queries } from "./database"
import { allOf, COUNT } from "./fragments"
import type { Query } from "./query-builder"

export interface Listing {
  columns: RawBuilder<unknown>
  from: RawBuilder<unknown>
  /** Joins that only `columns` needs, and that counting can skip. */
  joins?: RawBuilder<unknown>
  where?: RawBuilder<unknown>
  /** Columns that order the rows and together tell any two apart. */
  order: string[]
  descending?: boolean
  /** A statement that gives `total` from running totals, where they can tell it. */
  total?: RawBuilder<unknown> | false
  /** For an order that no one index has: a `from` that narrows itself to what the page can need. */
  seek?:
    | false
    | ((page: {
        where: RawBuilder<unknown>
        limit: RawBuilder<unknown>
        keys?: string[]
      }) => RawBuilder<unknown>)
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
  const { columns, from, joins = sql``, where = sql`true`, order, descending, seek } = listing
  const keys = cursor ? readCursor(cursor, order.length) : undefined
  const page = {
    keys,
    where: keys
      ? sql`${where} and (${sql.raw(order.join())}) ${sql.raw(descending ? "<" : ">")} (${sql.join(keys)})`
      : where,
    // In the text, since a plan is kept only if it knows how few rows are wanted.
    limit: sql.raw(`limit ${limit + 1}`),
  }

  const [rows, known] = await Promise.all([
    tx.rows<Row & { keys?: string }>(sql`
      select ${columns}, json_build_array(${sql.raw(order.map((key) => `${key}::text collate "C"`).join())})::text as keys
      from ${seek ? sql`${seek(page)} ${joins}` : sql`${from} ${joins} where ${page.where}`}
      order by ${sql.raw(order.map((key) => (descending ? `${key} desc` : key)).join())} ${page.limit}`),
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

export interface PageOptions<From, Table extends keyof From> {
  /** Columns that order the rows and together tell any two apart. */
  order: readonly (StringReference<From, Table> | Expression<unknown>)[]
  descending?: boolean
  /** A cheaper way to count the rows, such as from running totals. */
  total?: Query<{ total: number }> | false
}

/** A page by keyset, so the last costs what the first does and a change never repeats a row. */
export async function selectPage<From, Table extends keyof From, Row>(
  tx: Queries,
  query: SelectQueryBuilder<From, Table, Row>,
  { limit, cursor }: PageQuery,
  options: NoInfer<PageOptions<From, Table>>,
): Promise<Page<Row>> {
  const { descending } = options
  const order = options.order.map((key) => (typeof key === "string" ? sql.ref(key) : key))
  const after =
    cursor &&
    sql<boolean>`(${sql.join(order)}) ${sql.raw(descending ? "<" : ">")} (${sql.join(readCursor(cursor, order.length))})`
  const keys = sql`json_build_array(${sql.join(order.map((key) => sql`${key}::text collate "C"`))})::text`
  const page = order
    .reduce<typeof query>((sorted, key) => sorted.orderBy(key, descending ? "desc" : "asc"), query)
    .where(allOf(after))
    // A literal, because PostgreSQL reuses a plan only if it knows how few rows are wanted.
    .limit(sql.lit(limit + 1))
    .select(keys.as("keys"))
    .$castTo<Row & { keys?: string }>()

  const [rows, known] = await Promise.all([tx.rows(page), options.total && tx.one(options.total)])
  const last = rows.length > limit ? rows[limit - 1]!.keys : undefined
  const { total } =
    known ||
    (last || cursor
      ? await tx.one(query.clearSelect().select(COUNT.as("total")).$castTo<{ total: number }>())
      : { total: rows.length })
  const items = rows.slice(0, limit)
  for (const item of items) delete item.keys
  return {
    items,
    total,
    nextCursor: last ? Buffer.from(JSON.parse(last).join("\0")).toString("base64url") : null,
  }
}
