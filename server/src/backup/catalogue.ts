// Tables and constraints are read from PostgreSQL's catalogue, so that no migration needs a change here.
import type pg from "pg"

export const SCHEMAS = ["public", "private"]

export interface Table {
  /** With its schema, quoted where SQL needs it. */
  name: string
  /** Those that can be written, in order. A generated column is not among them. */
  columns: { name: string; type: string }[]
}

/** Values are kept as PostgreSQL's own text for them, which these settings would otherwise vary. */
export const SESSION = `
  set local timezone = 'UTC'; set local datestyle = 'ISO, YMD'; set local intervalstyle = 'postgres';
  set local bytea_output = 'hex'; set local extra_float_digits = 3; set local row_security = off;
  set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0; set local jit = off`

export async function listTables(client: pg.ClientBase): Promise<Table[]> {
  const { rows } = await client.query<Table>(
    `select format('%I.%I', nspname, relname) as name,
      array(select json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) from pg_attribute
        where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum) as columns
    from pg_class c join pg_namespace n on n.oid = relnamespace
    where relkind = 'r' and nspname = any($1) and (nspname, relname) <> ('private', 'migrations')
      and pg_has_role(relowner, 'usage')
      and not exists (select from pg_depend where classid = c.tableoid and objid = c.oid and deptype = 'e')
    order by nspname, relname`,
    [SCHEMAS],
  )
  return rows
}

export async function readSequences(client: pg.ClientBase): Promise<Record<string, string>> {
  const { rows } = await client.query<[string, string]>({
    text: `select format('%I.%I', schemaname, sequencename), last_value::text from pg_sequences
      where schemaname = any($1) and last_value is not null`,
    values: [SCHEMAS],
    rowMode: "array",
  })
  return Object.fromEntries(rows)
}

export async function setSequences(
  client: pg.ClientBase,
  sequences: Record<string, string>,
): Promise<void> {
  await client.query("select setval(to_regclass(key), value::bigint) from json_each_text($1)", [
    sequences,
  ])
}

/**
 * Turns off triggers, foreign keys and indexes, and returns the statements that bring them back. Rows
 * can then load as they were and in any order, and each key and index is checked or built in one pass.
 * They come back in the order they were made, which decides the error when a write violates two.
 */
export async function suspendConstraints(
  client: pg.ClientBase,
  tables: Table[],
): Promise<string[]> {
  const { rows } = await client.query<{ off: string; on: string }>(
    `select off, "on" from (
      select 1 as step, indexrelid as made, format('drop index %s', indexrelid::regclass) as off,
        pg_get_indexdef(indexrelid) as "on"
      from pg_index where indrelid = any($1::regclass[])
        and not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
      union all
      select case contype when 'f' then 2 else 1 end, oid,
        format('alter table %s drop constraint %I', conrelid::regclass, conname),
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
      from pg_constraint where conrelid = any($1::regclass[]) and contype in ('p', 'u', 'x', 'f')
      union all
      select 3, oid, format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
        format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
      from pg_trigger where tgrelid = any($1::regclass[]) and not tgisinternal and tgenabled = 'O'
    ) as rules order by step, made`,
    [tables.map(({ name }) => name)],
  )
  await client.query(
    rows
      .toReversed()
      .map(({ off }) => off)
      .join(";"),
  )
  return rows.map(({ on }) => on)
}
