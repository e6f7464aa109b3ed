// Kysely builds and checks queries, and `Database` runs them. Columns are camelCase in TypeScript
// and snake_case in SQL; this file is the only place that converts between the two.
import {
  expressionBuilder,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type Expression,
  type ExpressionBuilder,
  type QueryCompiler,
  type RawBuilder,
} from "kysely"
import type pg from "pg"

import { memoize } from "../system/memoize"
import type { Tables } from "./schema.generated"

export type Query<Row> = Compilable<Row> | RawBuilder<Row>

// The same few hundred names come up in every request, so each is converted once.
export const snakeCase = memoize((name: string) => name.replace(/[A-Z]/g, "_$&").toLowerCase())
export const camelCase = memoize((name: string) =>
  name.replace(/_(.)/g, (_, next) => next.toUpperCase()),
)

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(snakeCase(name))
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler()
  }
}

/** It has no connection, so no query can run outside a transaction that names its agency. */
export const db = new Kysely<Tables>({
  dialect: new SnakeCaseDialect({
    pool: () =>
      Promise.reject(new Error("Pass the query to a transaction, as in ctx.rows(query).")),
  }),
})

/** The tables, and some of them again under an alias. */
export type WithAliases<Aliases extends Record<string, keyof Tables>> = Tables & {
  [Alias in keyof Aliases]: Tables[Aliases[Alias]]
}

/** Builds expressions that several queries share, as in `expressionsOn<{ a: "agents" }>()`. */
export const expressionsOn = <Aliases extends Record<string, keyof Tables>>(): ExpressionBuilder<
  WithAliases<Aliases>,
  keyof Aliases
> => expressionBuilder()

export function compile(query: Query<unknown>): pg.QueryArrayConfig {
  const { sql, parameters } = query.compile(db)
  return { text: sql, values: [...parameters], rowMode: "array" }
}

/**
 * Compiles a query once, with placeholders for its arguments. For long queries that most requests
 * run, where compiling would otherwise be a fifth of the server's work.
 */
export function compileOnce<Values extends unknown[], Row>(
  build: (...values: { [At in keyof Values]: Expression<Values[At]> }) => Query<Row>,
): (...values: Values) => Query<Row> {
  const placeholders: unknown[] = Array.from({ length: build.length }, () => Symbol())
  const query = build(...(placeholders.map(sql.val) as never)).compile(db)
  return (...values) => {
    const parameters = query.parameters.map((value) =>
      placeholders.includes(value) ? values[placeholders.indexOf(value)] : value,
    )
    return { compile: () => ({ ...query, parameters }) }
  }
}

export function toObjects<Row>({ fields, rows }: pg.QueryArrayResult): Row[] {
  const keys = fields.map(({ name }) => camelCase(name))
  const blank = Object.fromEntries<unknown>(keys.map((key) => [key, null]))
  return rows.map((values) => {
    const row = { ...blank }
    keys.forEach((key, index) => (row[key] = values[index]))
    return row as Row
  })
}
