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
  type SelectType,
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

/** Some columns of a joined table as one JSON object. */
export function jsonRow<Table extends keyof Tables, Key extends keyof Tables[Table] & string>(
  table: `${Table} as ${string}`,
  keys: Key[],
): RawBuilder<{ [Name in Key]: SelectType<Tables[Table][Name]> }> {
  const alias = table.split(" as ")[1]!
  return sql`json_build_object(${sql.join(keys.flatMap((key) => [sql.lit(key), sql.id(alias, key)]))})`
}

/** An instant in the API's form, for use inside JSON, where PostgreSQL has a form of its own. */
export const isoText = <Value extends string | null>(
  instant: Expression<Value>,
): RawBuilder<Value> => sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`

/** Rows as a table, with one array parameter for each column in `types`. `ordinality` counts from 1. */
export function unnest<Row, Key extends keyof Row & string, Alias extends string>(
  alias: Alias,
  rows: readonly Row[],
  types: Record<Key, string>,
): AliasedRawBuilder<Pick<Row, Key> & { ordinality: number }, Alias> {
  const keys = Object.keys(types) as Key[]
  const valuesOf = (key: Key): unknown[] => rows.map((row) => row[key])
  const arrays = sql.join(keys.map((key) => arrayOf(types[key], valuesOf(key))))
  const names = sql`${sql.id(alias)} (${sql.join(keys.map((key) => sql.id(key)))}, ordinality)`
  return sql<never>`unnest(${arrays}) with ordinality`.as<Alias>(names)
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
