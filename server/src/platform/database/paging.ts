import { Problem, type Page, type PageQuery } from "@field-agency/core"
import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type StringReference,
} from "kysely"

import type { Queries } from "./database"
import { allOf, COUNT, scalar } from "./fragments"

function readCursor(cursor: string, length: number): string[] {
  const keys = Buffer.from(cursor, "base64url").toString().split("\0")
  if (keys.length !== length)
    throw Problem.onField("cursor", "Use a nextCursor that this list gave.")
  return keys
}

export interface PageBounds {
  /** The order columns' values in the last row of the page before, if there is one. */
  keys: string[] | undefined
  /** True for the rows that come after those values. */
  after: RawBuilder<boolean>
  limit: RawBuilder<number>
}

export interface PageOptions<From, Table extends keyof From, Row> {
  /** Columns that order the rows and together tell any two apart. */
  order: readonly (StringReference<From, Table> | Expression<unknown>)[]
  descending?: boolean
  /** A cheaper way to count the rows, such as from running totals. It is read with the page. */
  total?: Expression<{ total: number }> | false
  /** The query reads every row in order to sort them, so the first page counts them as it goes. */
  readsAll?: boolean
  /** For an order that no one index has: a faster query for the page, which applies `after` itself. */
  seek?: ((bounds: PageBounds) => SelectQueryBuilder<From, Table, Row>) | false
}

/** A page by keyset, so the last costs what the first does and a change never repeats a row. */
export async function selectPage<From, Table extends keyof From, Row>(
  tx: Queries,
  query: SelectQueryBuilder<From, Table, Row>,
  { limit, cursor }: PageQuery,
  options: NoInfer<PageOptions<From, Table, Row>>,
): Promise<Page<Row>> {
  const { descending, readsAll, seek } = options
  const order = options.order.map((key) => (typeof key === "string" ? sql.ref(key) : key))
  const keys = cursor ? readCursor(cursor, order.length) : undefined
  const beyond = sql.raw(descending ? "<" : ">")
  const bounds = {
    keys,
    after: allOf(keys && sql`(${sql.join(order)}) ${beyond} (${sql.join(keys)})`),
    // A literal, because PostgreSQL reuses a plan only if it knows how few rows are wanted.
    limit: sql.lit(limit + 1),
  }
  const rest = seek ? seek(bounds) : query.where(bounds.after)
  const rowKeys = sql`json_build_array(${sql.join(order.map((key) => sql`${key}::text collate "C"`))})::text`
  const counting = options.total ? scalar(options.total) : readsAll && !cursor && COUNT.over()
  const page = order
    .reduce<typeof query>((sorted, key) => sorted.orderBy(key, descending ? "desc" : "asc"), rest)
    .limit(bounds.limit)
    .select(counting ? [rowKeys.as("keys"), counting.as("rowCount")] : [rowKeys.as("keys")])
    .$castTo<Row & { keys?: string; rowCount?: number }>()

  const rows = await tx.rows(page)
  const last = rows.length > limit ? rows[limit - 1]!.keys : undefined
  const total =
    (last || cursor ? rows[0]?.rowCount : rows.length) ??
    (await tx.one(query.clearSelect().select(COUNT.as("total")).$castTo<{ total: number }>())).total
  const items = rows.slice(0, limit)
  // JSON leaves them out. With `delete`, V8 would make the row slow to read.
  for (const item of items) item.keys = item.rowCount = undefined
  return {
    items,
    total,
    nextCursor: last ? Buffer.from(JSON.parse(last).join("\0")).toString("base64url") : null,
  }
}
