// An archive is a tar file: the manifest, each table's rows in parts, each file, then the checksum.
// docs/backup.md describes it. Every later release must read what this one writes.
import { createHash } from "node:crypto"
import { open, stat } from "node:fs/promises"
import { text } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import { MB } from "@field-agency/core"
import { extract, pack } from "tar-stream"
import * as z from "zod"

import { StartupError } from "#platform"
import { asCaller } from "../platform/system/folder-owner"
import { isNewer, Origin, RELEASE } from "../platform/system/release"

export const PRODUCT = "field-agency"
export const FORMAT = 1

export const MANIFEST = "manifest.json"
/** The last entry: the SHA-256 of the name, size and bytes of every entry before it. */
const CHECKSUM = "sha256"

export const rowsEntry = (table: string, part: number): string =>
  `records/${table}/${String(part).padStart(6, "0")}.jsonl.gz`
export const ROWS_ENTRY = /^records\/([^/]+)\/\d+\.jsonl\.gz$/

export const fileEntry = (key: string): string => `files/${key}`
export const FILE_ENTRY = /^files\/([0-9a-f-]{36})$/

/** What the checksum covers ahead of an entry's bytes. */
const checksumPrefix = (name: string, size: number): string => `${name} ${size}\n`

/** The part of a manifest that every format has. */
const ManifestHeader = Origin.extend({ product: z.literal(PRODUCT), format: z.int() })

export const Manifest = ManifestHeader.extend({
  createdAt: z.iso.datetime(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  /** The size of all the files that its records name. */
  fileBytes: z.int(),
  /** The last value that each sequence gave. */
  sequences: z.record(z.string(), z.string()),
})
export type Manifest = z.infer<typeof Manifest>

/** Enough to hide a storage server's latency. */
export const FILES_AT_ONCE = 8

export interface Entry {
  name: string
  size: number
  bytes: AsyncIterable<Buffer> | Iterable<Buffer>
}

export const entryOf = (name: string, bytes: Buffer): Entry => ({
  name,
  size: bytes.length,
  bytes: [bytes],
})

export interface Contents {
  rows: number
  files: number
  fileBytes: number
}

/** Called often, so it should throttle its own output. */
export type Progress = (stage: string, done: number, total: number) => void

export const rowsIn = ({ tables }: Manifest): number =>
  tables.reduce((sum, { rows }) => sum + rows, 0)

/** Streams entries into a new file that only its owner can read, and ends it with a checksum. */
export async function writeArchive(path: string, entries: AsyncIterable<Entry>): Promise<void> {
  const handle = await asCaller(() => open(path, "wx", 0o600))
  const tar = pack()
  const hash = createHash("sha256")

  async function* hashed({ name, size, bytes }: Entry): AsyncGenerator<Buffer> {
    hash.update(checksumPrefix(name, size))
    for await (const chunk of bytes) {
      hash.update(chunk)
      yield chunk
    }
  }

  async function fill(): Promise<void> {
    for await (const entry of entries) {
      const sink = tar.entry({ name: entry.name, size: entry.size, mode: 0o600 })
      await pipeline(hashed(entry), sink as unknown as NodeJS.WritableStream)
    }
    tar.entry({ name: CHECKSUM, mode: 0o600 }, hash.digest("hex"))
    tar.finalize()
  }

  // When one side fails the other follows, and only the first error names the cause.
  const errors: unknown[] = []
  const fail = (error: Error): void => {
    errors.push(error)
    tar.destroy(error)
  }
  const file = handle.createWriteStream({ highWaterMark: 1 << 20 })
  await Promise.all([
    pipeline(tar as AsyncIterable<Buffer>, file.on("error", fail)).catch(fail),
    fill().catch(fail),
  ])
  if (errors.length) throw errors[0]
}

interface ReadEntry extends Entry {
  bytes: AsyncIterable<Buffer>
}

const notABackup = (path: string): StartupError =>
  new StartupError(`${path} is not a Field Agency backup, or its beginning is damaged.`)
const cutShort = (path: string): StartupError =>
  new StartupError(`${path} is cut short: its end is missing. Copy it again, or use another.`)
export const damaged = (path: string, cause: string): StartupError =>
  new StartupError(`${path} is damaged: ${cause}. Copy it again, or use another.`)

/** Each entry before the checksum, to be read to its end. Finishes only if the checksum matches them all. */
export async function* readArchive(path: string): AsyncGenerator<ReadEntry> {
  const tar = extract()
  const hash = createHash("sha256")
  let begun = false
  let checksum: string | undefined

  const explain = (error: NodeJS.ErrnoException): unknown => {
    if (error instanceof StartupError || error.syscall) return error
    if (!begun) return notABackup(path)
    return error.message === "Unexpected end of data"
      ? cutShort(path)
      : damaged(path, "an entry's header cannot be read")
  }
  async function* hashed(bytes: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    try {
      for await (const chunk of bytes) {
        hash.update(chunk)
        yield chunk
      }
    } catch (error) {
      throw explain(error as Error)
    }
  }

  // An error on either side reaches the loop below.
  const file = (await asCaller(() => open(path))).createReadStream({ highWaterMark: MB })
  pipeline(file, tar as unknown as NodeJS.WritableStream).catch(() => {})
  try {
    for await (const entry of tar) {
      const { name, size } = entry.header
      const bytes = entry as AsyncIterable<Buffer>
      if (!begun && (name !== MANIFEST || size > MB)) throw notABackup(path)
      if (checksum !== undefined) throw damaged(path, "something follows its end")
      if (name === CHECKSUM && size < MB) checksum = await text(bytes)
      else if (!begun || ROWS_ENTRY.test(name) || FILE_ENTRY.test(name)) {
        begun = true
        hash.update(checksumPrefix(name, size))
        yield { name, size, bytes: hashed(bytes) }
      } else throw damaged(path, `it holds ${JSON.stringify(name)}, which no backup does`)
    }
  } catch (error) {
    throw explain(error as Error)
  }
  if (checksum === undefined) throw begun ? cutShort(path) : notABackup(path)
  if (checksum !== hash.digest("hex")) throw damaged(path, "its contents do not match its checksum")
}

function parseManifest(path: string, json: string): Manifest {
  let given: unknown
  try {
    given = JSON.parse(json)
  } catch {
    throw notABackup(path)
  }
  const header = ManifestHeader.safeParse(given).data
  if (!header) throw notABackup(path)
  if (header.format > FORMAT || isNewer(header))
    throw new StartupError(
      `${path} was made by a newer release (${header.release}; this is ${RELEASE}). Upgrade to restore it.`,
    )
  const manifest = Manifest.safeParse(given).data
  if (!manifest) throw damaged(path, "its manifest cannot be read")
  return manifest
}

/** Reads the whole archive, changing nothing, and gives its manifest if this release can restore it. */
export async function checkArchive(path: string, progress: Progress): Promise<Manifest> {
  const { size } = await stat(path)
  let manifest: Manifest | undefined
  let read = 0
  for await (const { bytes } of readArchive(path)) {
    if (!manifest) manifest = parseManifest(path, await text(bytes))
    else for await (const chunk of bytes) progress("Checking", (read += chunk.length), size)
  }
  progress("Checking", size, size)
  return manifest!
}
