// PostgreSQL's own constructs, typed for Kysely.
import {
  expressionBuilder,
  sql,
  type AliasedRawBuilder,
  type AliasableExpression,
  type Expression,
  type Insertable,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  type SqlBool,
} from "kysely"

import { db, snakeCase } from "./query-builder"
import type { Tables } from "./schema.generated"

export type Condition = AliasableExpression<SqlBool>

type Absent = false | undefined | null | ""

/** The conditions that are present, joined by `and`. */
export function allOf(...conditions: (Expression<unknown> | Absent)[]): RawBuilder<boolean> {
  const present = conditions.filter(Boolean)
  return present.length ? sql`((${sql.join(present, sql`) and (`)}))` : sql`true`
}

export const NEXT_VERSION = sql<number>`version + 1`

export const COUNT = expressionBuilder<Tables, never>().fn.countAll<number>()

/** `pg` would send an array as a PostgreSQL array, so JSON is made text here. */
export const jsonb = <Value>(value: Value): RawBuilder<Value> =>
  sql`${JSON.stringify(value)}::jsonb`

/** A LIKE pattern that finds the text anywhere, with the user's % and _ taken literally. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, "\\$&")}%`

/** A list as one parameter, so that the statement is the same for any length. */
export const arrayOf = <Value>(type: string, values: readonly Value[]): RawBuilder<Value[]> =>
  sql`${values}::${sql.raw(type)}[]`

/** One property of every row as an array parameter, for `unnest`. */
export function columnOf<Row, Key extends keyof Row>(
  type: string,
  rows: Row[],
  key: Key,
): RawBuilder<Row[Key][]> {
  const values = rows.map((row) => row[key])
  return arrayOf(type, values)
}

/** For `where("id", "=", anyId(ids))`. */
export const anyId = (ids: readonly string[]): RawBuilder<string> => sql`any(${ids}::uuid[])`

/** For `where("id", "<>", allIds(ids))`. */
export const allIds = (ids: readonly string[]): RawBuilder<string> => sql`all(${ids}::uuid[])`

/** Like `in (subquery)`, but the subquery runs once and first, so that an index finds the rows. */
export const anyOf = <Row>(query: Expression<Row>): RawBuilder<Row[keyof Row]> =>
  sql`any(array${query})`

/** The value of a subquery that always gives one row of one column, such as a count. */
export const scalar = <Row>(query: Expression<Row>): RawBuilder<Row[keyof Row]> => sql`${query}`

/** The values of a subquery's one column, as a list. */
export const jsonArray = <Row>(query: Expression<Row>): RawBuilder<Row[keyof Row][]> =>
  sql`to_json(array${query})`

/** Lists of equal length as a table. `ordinality` numbers its rows from 1. */
export function unnest<Row, Alias extends string>(
  alias: Alias,
  columns: { [Column in keyof Row]: Expression<Row[Column][]> },
): AliasedRawBuilder<Row & { ordinality: number }, Alias> {
  const names = sql.join(Object.keys(columns).map((name) => sql.id(name)))
  return sql<never>`unnest(${sql.join(Object.values(columns))}) with ordinality`.as<Alias>(
    sql`${sql.id(alias)} (${names}, ordinality)`,
  )
}

/**
 * Inserts any number of rows, in order, with one parameter. Each row must have the same keys, and
 * values that JSON can carry.
 */
export function insertMany<Table extends keyof Tables>(
  table: Table,
  rows: Insertable<Tables[Table]>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const keys = Object.keys(rows[0] ?? {})
  if (keys.length === 0) return db.insertInto(table).expression(sql`select where false`)
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(keys.map((key) => [snakeCase(key), row[key]])),
  )
  return db.insertInto(table).columns(keys as never[]).expression(sql`
    select ${sql.join(keys.map((key) => sql.id(key)))}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`)
}
