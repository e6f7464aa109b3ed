import { existsSync, rmSync } from "node:fs"
import { MB } from "@field-agency/core"
import { pMapIterable } from "p-map"
import type pg from "pg"

import { StartupError } from "#platform"
import { appliedMigrations } from "../platform/database/migrate"
import type { FileStore } from "../platform/storage/store"
import { moveDurably } from "../platform/system/durable"
import { asCaller } from "../platform/system/folder-owner"
import { RELEASE } from "../platform/system/release"
import { PAUSE_SWEEPS } from "../shared/files/attachments"
import {
  entryOf,
  fileEntry,
  FILES_AT_ONCE,
  FORMAT,
  MANIFEST,
  PRODUCT,
  rowsEntry,
  rowsIn,
  writeArchive,
  type Contents,
  type Entry,
  type Manifest,
  type Progress,
} from "./archive"
import { listTables, readSequences, SESSION, type Table } from "./catalogue"
import { batchesOf, packRows, readRows } from "./rows"

const READ_AHEAD_BYTES = 2 * MB

/** A discarded file is gone for every reader, and its bytes may be too. */
const FROM_FILES = "from files where discard_at is distinct from '-infinity'"

interface FileRow {
  key: string
  size: number
  attached: boolean
}

async function* exactly({ key, size }: FileRow, bytes: Entry["bytes"]): AsyncGenerator<Buffer> {
  let read = 0
  for await (const chunk of bytes) {
    read += chunk.length
    yield chunk
  }
  if (read !== size)
    throw new StartupError(
      `The stored file ${key} has ${read} bytes, and had ${size} when it was uploaded. Put back a good copy, or move it away and add --skip-missing.`,
    )
}

function refuseMissing(key: string): never {
  throw new StartupError(
    `The file ${key} belongs to a record, but is not in storage. Give this command the server's settings. If the file is really lost, add --skip-missing.`,
  )
}

async function sizeOfFiles(client: pg.ClientBase): Promise<number> {
  const { rows } = await client.query(
    `select coalesce(sum(size_bytes), 0)::bigint as size ${FROM_FILES}`,
  )
  return rows[0].size
}

/** Each file that the open snapshot names. */
async function* storedFiles(
  client: pg.ClientBase,
  store: FileStore,
  onProgress: (bytes: number) => void,
  onMissing: (key: string) => void = refuseMissing,
): AsyncGenerator<Entry> {
  const files = `select id as key, size_bytes as size, discard_at is null as attached ${FROM_FILES}`
  // A large file is not read ahead, since a storage server closes an idle download.
  const readAhead = async (file: FileRow): Promise<[FileRow, Buffer[] | undefined]> => [
    file,
    file.size > READ_AHEAD_BYTES ? undefined : await (await store.read(file.key))?.toArray(),
  ]

  let done = 0
  for await (const batch of batchesOf<FileRow>(client, files)) {
    for await (const [file, ahead] of pMapIterable(batch, readAhead, {
      concurrency: FILES_AT_ONCE,
    })) {
      const bytes = ahead ?? (await store.read(file.key))
      if (bytes) yield { name: fileEntry(file.key), size: file.size, bytes: exactly(file, bytes) }
      // An upload's row comes before its bytes, so an unattached one may still be arriving.
      else if (file.attached) onMissing(file.key)
      onProgress((done += file.size))
    }
  }
}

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
