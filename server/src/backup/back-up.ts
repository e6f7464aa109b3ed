import { existsSync, rmSync } from "node:fs"
import { pMapIterable } from "p-map"
import type pg from "pg"

import { StartupError } from "#platform"
import { appliedMigrations } from "../platform/database/migrate"
import type { FileStore } from "../platform/storage/store"
import { moveDurably } from "../platform/system/durable"
import { asCaller } from "../platform/system/folder-owner"
import { RELEASE } from "../platform/system/release"
import { PAUSE_SWEEPS } from "../shared/files/attachments"
import { listTables, readSequences, SESSION, type Table } from "./catalogue"
import {
  entryOf,
  FORMAT,
  MANIFEST,
  PRODUCT,
  rowsEntry,
  rowsIn,
  type Contents,
  type Entry,
  type Manifest,
  type Progress,
} from "./format"
import { packRows, readRows } from "./rows"
import { sizeOfFiles, storedFiles } from "./stored-files"
import { writeArchive } from "./write-archive"

export interface BackupOptions {
  /** Whether a file already at the archive's path may go. */
  replace?: boolean
  /** Called for a file whose bytes are lost. Without it, such a file fails the backup. */
  onMissing?(key: string): void
  progress: Progress
}

/** An archive is written here, and renamed when it is complete. */
const partialPath = (path: string): string => `${path}.partial`

/** Deletes synchronously, so it works just before `process.exit`. */
export const removePartial = (path: string): Promise<void> =>
  asCaller(() => rmSync(partialPath(path), { force: true }))

/** Opens the snapshot that the whole archive is read from, and describes it. */
async function takeSnapshot(client: pg.ClientBase): Promise<[Manifest, Table[]]> {
  // The locks keep a migration out. They come before the first read, which fixes the snapshot.
  const names = (await listTables(client)).map(({ name }) => name)
  if ((await appliedMigrations(client)).length === 0)
    throw new StartupError("There is nothing to back up: no server has used this database.")
  await client.query(`
    begin isolation level repeatable read read only; ${SESSION};
    lock private.migrations, ${names} in access share mode`)

  const tables = await listTables(client)
  const manifest: Manifest = {
    product: PRODUCT,
    format: FORMAT,
    release: RELEASE,
    createdAt: new Date().toISOString(),
    migrations: await appliedMigrations(client),
    tables: [],
    fileBytes: await sizeOfFiles(client),
    sequences: await readSequences(client),
  }
  for (const { name, columns } of tables) {
    const { rows } = await client.query(`select count(*) from only ${name}`)
    manifest.tables.push({ name, columns: columns.map((one) => one.name), rows: rows[0].count })
  }
  return [manifest, tables]
}

/** Writes every record and file as of one instant. The client must be closed afterwards. */
export async function backUp(
  client: pg.ClientBase,
  store: FileStore,
  path: string,
  { replace, onMissing, progress }: BackupOptions,
): Promise<Contents> {
  // This also makes a second backup wait, so that two never write one partial file.
  await client.query(PAUSE_SWEEPS)
  if (!replace && (await asCaller(() => existsSync(path))))
    throw new StartupError(`${path} already exists. Choose another name, or add --replace.`)

  const [manifest, tables] = await takeSnapshot(client)
  const contents: Contents = { rows: 0, files: 0, fileBytes: 0 }

  async function* entries(): AsyncGenerator<Entry> {
    yield entryOf(MANIFEST, Buffer.from(JSON.stringify(manifest)))
    for (const table of tables) {
      const pack = async (lines: string[], part: number): Promise<Entry> => {
        progress("Records", (contents.rows += lines.length), rowsIn(manifest))
        return entryOf(rowsEntry(table.name, part + 1), await packRows(lines))
      }
      yield* pMapIterable(readRows(client, table), pack, { concurrency: 2 })
    }
    const onProgress = (bytes: number): void => progress("Files", bytes, manifest.fileBytes)
    for await (const entry of storedFiles(client, store, onProgress, onMissing)) {
      contents.files++
      contents.fileBytes += entry.size
      yield entry
    }
    // This fails if the connection was lost, and with it the pause on sweeps.
    await client.query("commit")
  }

  const partial = partialPath(path)
  await removePartial(path)
  try {
    await writeArchive(partial, entries())
    await asCaller(() => moveDurably(partial, path))
  } finally {
    await removePartial(path)
  }
  return contents
}
