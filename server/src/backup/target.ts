import type pg from "pg"

import { StartupError } from "#platform"
import { appliedMigrations } from "../platform/database/migrate"
import type { FileStore } from "../platform/storage/store"
import { listTables, SCHEMAS } from "./catalogue"
import { batchesOf } from "./rows"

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
export async function clearTarget(client: pg.ClientBase, replace: boolean): Promise<void> {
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
export async function removeReplacedFiles(client: pg.ClientBase, store: FileStore): Promise<void> {
  await client.query("begin")
  const orphans = "select key from replaced_files except select id from files"
  for await (const batch of batchesOf<{ key: string }>(client, orphans))
    for (const { key } of batch) await store.remove(key)
  await client.query("commit")
}
