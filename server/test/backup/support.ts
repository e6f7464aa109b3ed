import { createHash } from "node:crypto"
import { readdir, readFile, rm } from "node:fs/promises"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { afterAll } from "vitest"

import { entryOf } from "../../src/backup/archive"
import { readArchive } from "../../src/backup/archive"
import { writeArchive } from "../../src/backup/archive"
import { withStorage } from "../../src/commands/storage"
import { readSettings } from "../../src/platform/settings"
import { scratchDatabase } from "../support/database"
import { scratchFolder } from "../support/process"

export const FIRST_RELEASE = join(import.meta.dirname, "../fixtures/demo-0.1.0.backup")

const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex")

/** A folder for this file's tests, and a maker of empty places to restore into, as settings. */
export function usePlaces() {
  const folder = scratchFolder()
  const databases = []
  afterAll(async () => {
    for (const { drop } of databases) await drop()
    await rm(folder, { recursive: true })
  })
  async function emptyPlace() {
    const count = databases.push(await scratchDatabase())
    return { DATA_DIR: join(folder, `data-${count}`), DATABASE_URL: databases.at(-1).url }
  }
  return { folder, emptyPlace }
}

/** Every row, sequence, rule and file, read in a way that shares nothing with the backup's own. */
export async function everythingIn(client, store) {
  const list = async (text) => (await client.query({ text, rowMode: "array" })).rows.flat().sort()
  const ours = "not in ('pg_catalog', 'information_schema')"
  await client.query("set timezone = 'UTC'")
  const found = {
    tables: {},
    files: {},
    sequences: await list("select concat(sequencename, ' ', last_value) from pg_sequences"),
    rules: await list(`
      select indexdef from pg_indexes where schemaname ${ours}
      union all select concat(conname, ' ', contype, ' ', convalidated) from pg_constraint
        where connamespace::regnamespace::text ${ours} and contype <> 'n'
      union all select concat(tgname, ' ', tgenabled) from pg_trigger where not tgisinternal
      union all select concat(tablename, ' ', policyname) from pg_policies`),
  }
  for (const table of await list(
    `select schemaname || '.' || tablename from pg_tables where schemaname ${ours}`,
  ))
    found.tables[table] = await list(`select whole::text from ${table} as whole`)
  for (const key of await list("select id from files")) {
    const bytes = await store.read(key)
    found.files[key] = bytes && sha256(await buffer(bytes))
  }
  return found
}

export const everythingAt = (place) => withStorage(readSettings(place), everythingIn)

/** Each file under a folder, with a hash of its bytes. */
export async function bytesUnder(folder) {
  const found = {}
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name)
    found[path] = entry.isFile() && sha256(await readFile(path))
  }
  return found
}

/** An archive's entries, by name. */
export async function entriesOf(path) {
  const entries = {}
  for await (const { name, bytes } of readArchive(path)) entries[name] = await buffer(bytes)
  return entries
}

export const sealArchive = (path, entries) =>
  writeArchive(
    path,
    Object.entries(entries).map(([name, bytes]) => entryOf(name, Buffer.from(bytes))),
  )
