import { createWriteStream } from "node:fs"
import { buffer } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import pMap from "p-map"
import type pg from "pg"

import { StartupError } from "#platform"
import {
  appliedMigrations,
  applyMigrations,
  grantRequestRole,
  LOCK_SCHEMA,
} from "../platform/database/migrate"
import type { FileStore } from "../platform/storage/store"
import { knownMigrations } from "../platform/system/release"
import {
  damaged,
  FILE_ENTRY,
  FILES_AT_ONCE,
  readArchive,
  ROWS_ENTRY,
  rowsIn,
  type Contents,
  type Manifest,
  type Progress,
} from "./archive"
import {
  listTables,
  SCHEMAS,
  SESSION,
  setSequences,
  suspendConstraints,
  type Table,
} from "./catalogue"
import { batchesOf, insertRows } from "./rows"

async function refuseIfInUse(client: pg.ClientBase): Promise<void> {
  const { rowCount } = await client.query(`
    select from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
      and backend_type = 'client backend'`)
  if (rowCount)
    throw new StartupError(
      "Something else is connected to the database in DATABASE_URL. Stop every server that uses it, then restore.",
    )
}

/** Empties the database, within the caller's transaction, and notes which files it named. */
async function clearTarget(client: pg.ClientBase, replace: boolean): Promise<void> {
  await refuseIfInUse(client)
  await client.query("create temporary table replaced_files (key uuid)")

  if ((await appliedMigrations(client)).length === 0) {
    const [foreign] = await listTables(client)
    if (!foreign) return
    throw new StartupError(
      `The database holds tables that are not Field Agency's, such as ${foreign.name}. Restore into an empty one.`,
    )
  }

  // A server that was started, and never used, has nothing to lose.
  const { rowCount: used } = await client.query(
    "select from private.accounts union all select from agencies limit 1",
  )
  if (used && !replace)
    throw new StartupError(
      "There is already data here. Restore into an empty DATA_DIR and database, or add --replace to delete every record and file that is here now.",
    )
  await client.query(`
    insert into replaced_files select id from files;
    drop schema ${SCHEMAS} cascade;
    create schema public`)
}

/** Once the restore has committed, removes the bytes that only the old records named. */
async function removeReplacedFiles(client: pg.ClientBase, store: FileStore): Promise<void> {
  await client.query("begin")
  const orphans = "select key from replaced_files except select id from files"
  for await (const batch of batchesOf<{ key: string }>(client, orphans))
    for (const { key } of batch) await store.remove(key)
  await client.query("commit")
}

export interface RestoreOptions {
  /** Whether data already in the target may go. */
  replace?: boolean
  /** Called for a table that someone added to the old database, and that no migration makes. */
  onForeignTable(name: string): void
  progress: Progress
}

/** Each table with its columns in the archive's order. Names and types come from the database alone. */
function asArchived(path: string, manifest: Manifest, tables: Table[]): Map<string, Table> {
  const archived = (table: Table): Table => {
    const names = manifest.tables.find(({ name }) => name === table.name)?.columns
    const columns = names?.map((name) => table.columns.find((column) => column.name === name))
    if (!columns?.every((column) => column !== undefined))
      throw damaged(path, `its ${table.name} is not the table that its migrations make`)
    return { name: table.name, columns }
  }
  return new Map(tables.map((table) => [table.name, archived(table)]))
}

async function load(
  client: pg.ClientBase,
  store: FileStore,
  path: string,
  manifest: Manifest,
  tables: Map<string, Table>,
  progress: Progress,
): Promise<Contents> {
  const contents: Contents = { rows: 0, files: 0, fileBytes: 0 }

  const storeFile = async (key: string, size: number, scratchPath: string): Promise<void> => {
    await store.put(key, scratchPath)
    contents.files++
    progress("Files", (contents.fileBytes += size), manifest.fileBytes)
  }
  const storeRows = async (table: Table, packed: Buffer): Promise<void> => {
    const count = await insertRows(client, table, packed)
    progress("Records", (contents.rows += count), rowsIn(manifest))
  }

  /** The archive is read in order, while several of these steps run at once. */
  async function* steps(): AsyncGenerator<() => Promise<unknown>> {
    // Inserts may finish in any order. Files wait for all of them, so bad rows leave no files.
    let allInserts: Promise<unknown> = Promise.resolve()
    for await (const { name, size, bytes } of readArchive(path)) {
      const key = FILE_ENTRY.exec(name)?.[1]
      if (key) {
        const scratchPath = store.scratchPath()
        await pipeline(bytes, createWriteStream(scratchPath, { mode: 0o600 }))
        yield () => allInserts.then(() => storeFile(key, size, scratchPath))
      } else {
        const packed = await buffer(bytes)
        const table = tables.get(ROWS_ENTRY.exec(name)?.[1] ?? "")
        if (table) yield () => (allInserts = Promise.all([allInserts, storeRows(table, packed)]))
      }
    }
  }

  await pMap(steps(), (step) => step(), { concurrency: FILES_AT_ONCE })
  return contents
}

/**
 * Makes the database what the archive's was, then upgrades it, in one transaction that commits once
 * every file is stored. The client must be closed afterwards, which undoes a restore that failed.
 */
export async function restoreArchive(
  client: pg.ClientBase,
  store: FileStore,
  path: string,
  manifest: Manifest,
  { replace = false, onForeignTable, progress }: RestoreOptions,
): Promise<Contents> {
  await client.query(`begin; ${SESSION}; ${LOCK_SCHEMA}`)
  await clearTarget(client, replace)
  await applyMigrations(client, manifest.migrations)
  await grantRequestRole(client)

  const made = await listTables(client)
  const tables = asArchived(path, manifest, made)
  for (const { name } of manifest.tables) if (!tables.has(name)) onForeignTable(name)
  const rules = await suspendConstraints(client, made)
  // Rows that a migration inserts are in the archive too.
  await client.query(`truncate ${[...tables.keys()]}`)

  const contents = await load(client, store, path, manifest, tables, progress)
  await setSequences(client, manifest.sequences)
  const finishing = [...rules, ...made.map(({ name }) => `analyze ${name}`)]
  for (const [index, statement] of finishing.entries()) {
    await client.query(statement)
    progress("Indexes", index + 1, finishing.length)
  }

  await applyMigrations(client, knownMigrations())
  await grantRequestRole(client)
  await client.query("commit")
  await removeReplacedFiles(client, store)
  return contents
}
