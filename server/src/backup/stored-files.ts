import { MB } from "@field-agency/core"
import { pMapIterable } from "p-map"
import type pg from "pg"

import { StartupError } from "#platform"
import type { FileStore } from "../platform/storage/store"
import { fileEntry, type Entry } from "./format"
import { batchesOf } from "./rows"

/** Enough to hide a storage server's latency. */
export const FILES_AT_ONCE = 8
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

export async function sizeOfFiles(client: pg.ClientBase): Promise<number> {
  const { rows } = await client.query(
    `select coalesce(sum(size_bytes), 0)::bigint as size ${FROM_FILES}`,
  )
  return rows[0].size
}

/** Each file that the open snapshot names. */
export async function* storedFiles(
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
