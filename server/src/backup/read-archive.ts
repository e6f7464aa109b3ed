import { createHash } from "node:crypto"
import { open, stat } from "node:fs/promises"
import { pipeline } from "node:stream"
import { text } from "node:stream/consumers"
import { MB } from "@field-agency/core"
import { extract } from "tar-stream"

import { StartupError } from "#platform"
import { asCaller } from "../platform/system/folder-owner"
import { isNewer, RELEASE } from "../platform/system/release"
import {
  CHECKSUM,
  checksumPrefix,
  FILE_ENTRY,
  FORMAT,
  Manifest,
  MANIFEST,
  ManifestHeader,
  ROWS_ENTRY,
  type Entry,
  type Progress,
} from "./format"

export interface ReadEntry extends Entry {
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
  pipeline(file, tar as unknown as NodeJS.WritableStream, () => {})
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
