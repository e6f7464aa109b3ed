// What goes wrong when a database's files are copied at different moments.
import type pg from "pg"

const OURS = "('public'::regnamespace, to_regnamespace('private'))"
const pagesOf = (relation: string, first = 0): string =>
  `generate_series(${first}, pg_relation_size(${relation}) / 8192 - 1) as page`

/** `FirstNormalObjectId` in PostgreSQL's transam.h. What lies below it is the catalogue. */
const FIRST_OWN_OID = 16384
/** The check itself writes to the catalogue, so only other pages must be older than its start. */
const logEndFor = (oid: string): string => `case when ${oid} < ${FIRST_OWN_OID}
  then pg_current_wal_insert_lsn() else current_setting('app.log_end')::pg_lsn end`

/**
 * Each lists subjects, with a statement for each that throws, or gives a `fault`, if it is damaged.
 * amcheck finds a row that an index lacks, but not an index entry whose row is missing.
 */
const CHECKS = [
  `select oid::regclass::text as subject, format($$
    select 'it has changes that the log lacks' as fault from ${pagesOf("%1$L")}
    where (page_header(get_raw_page(%1$L, page))).lsn > ${logEndFor("%2$s")}$$, oid::regclass, oid) as statement
  from pg_class where relkind in ('r', 't', 'i', 'S') and relpersistence = 'p'`,

  `select oid::regclass::text as subject,
    format('select msg as fault from verify_heapam(%s, check_toast => true)', oid) as statement
  from pg_class where relkind in ('r', 't') and relpersistence = 'p'`,

  `select c.oid::regclass::text as subject, case amname
    when 'btree' then format('select bt_index_check(%s, heapallindexed => true, checkunique => true)', c.oid)
    else format('select gin_index_check(%s)', c.oid) end as statement
  from pg_class c join pg_am on pg_am.oid = relam
  where relkind = 'i' and relpersistence = 'p' and amname in ('btree', 'gin')`,

  `select indexrelid::regclass::text as subject, format($$
    select 'it points to rows that its table lacks' as fault from (
      select unnest(coalesce(tids, array[htid])) as place
      from ${pagesOf("%1$L", 1)}, bt_page_items(get_raw_page(%1$L, page))
      where dead is not null) as entries
    where not exists (
      select from ${pagesOf("%2$L")}, heap_page_items(get_raw_page(%2$L, page))
      where lp_flags <> 0 and format('(%%s,%%s)', page, lp)::tid = place)$$,
    indexrelid::regclass, indrelid::regclass) as statement
  from pg_index join pg_class c on c.oid = indexrelid join pg_am on pg_am.oid = relam
  where amname = 'btree' and relnamespace in ${OURS}`,

  `select conrelid::regclass::text as subject, format($$
    select 'it names rows that %2$s lacks' as fault from %1$s child
    where (%3$s) is not null and not exists (select from %2$s parent where (%4$s) = (%3$s))$$,
    conrelid::regclass, confrelid::regclass, own, theirs) as statement
  from pg_constraint, lateral (
    select string_agg(format('child.%I', a.attname), ','), string_agg(format('parent.%I', b.attname), ',')
    from unnest(conkey, confkey) as pair (own, theirs)
      join pg_attribute a on (a.attrelid, a.attnum) = (conrelid, own)
      join pg_attribute b on (b.attrelid, b.attnum) = (confrelid, theirs)) as columns (own, theirs)
  where contype = 'f'`,

  `select attrelid::regclass::text as subject, format($$
    select 'its counter is behind its rows' as fault from %s
    having max(%I) > coalesce(pg_sequence_last_value(%L), 0)$$,
    attrelid::regclass, attname, pg_get_serial_sequence(attrelid::regclass::text, attname)) as statement
  from pg_attribute where attidentity <> ''`,
]

/** The first fault, in words. It reads every table and index, and changes nothing. */
export async function findDamage(client: pg.ClientBase): Promise<string | undefined> {
  let checking = "the catalogue"
  try {
    await client.query(`
      begin; set local work_mem = '64MB';
      select set_config('app.log_end', pg_current_wal_insert_lsn()::text, true);
      create extension amcheck; create extension pageinspect`)
    for (const check of CHECKS) {
      const { rows } = await client.query<{ subject: string; statement: string }>(check)
      for (const { subject, statement } of rows) {
        checking = subject
        const [found] = (await client.query<{ fault?: string }>(firstOf(statement))).rows
        if (found?.fault) return `${subject}: ${found.fault}`
      }
    }
    await client.query("rollback")
    return undefined
  } catch (error) {
    return `${checking}: ${(error as Error).message}`
  }
}

/** A plain `limit` would have it planned to find a fault soon, which is slow when there is none. */
const firstOf = (statement: string): string =>
  `with faults as materialized (${statement}) select * from faults limit 1`
