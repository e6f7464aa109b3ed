import sql, { join, raw, type Sql } from "sql-template-tag"

type Maybe = Sql | false | undefined | null | ""

/** The conditions that are present, joined by `and`. */
export function allOf(...conditions: Maybe[]): Sql {
  const present = conditions.filter((condition): condition is Sql => Boolean(condition))
  return present.length ? join(present, ") and (", "((", "))") : sql`true`
}

/** The `set` list of an edit: the columns that were given a value, and the next version. */
export function edited(columns: Record<string, unknown>): Sql {
  const given = Object.entries(columns).filter(([, value]) => value !== undefined)
  return join([
    ...given.map(([column, value]) => sql`${raw(`"${column}"`)} = ${value}`),
    sql`version = version + 1`,
  ])
}

/** `pg` would send an array as a PostgreSQL array, so JSON is made text here. */
export const jsonb = (value: unknown): Sql => sql`${JSON.stringify(value)}::jsonb`

/** A LIKE pattern that finds the text anywhere, with the user's % and _ taken literally. */
export const containing = (text: string): string => `%${text.replace(/[\\%_]/g, "\\$&")}%`
