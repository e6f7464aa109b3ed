import { createHash } from "node:crypto"
import { open } from "node:fs/promises"
import { pipeline } from "node:stream/promises"
import { pack } from "tar-stream"

import { asCaller } from "../platform/system/folder-owner"
import { CHECKSUM, checksumPrefix, type Entry } from "./format"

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
