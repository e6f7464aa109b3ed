import { randomUUID } from "node:crypto"
import { mkdir, open, rm } from "node:fs/promises"
import { join } from "node:path"
import type { Readable } from "node:stream"

import { moveDurably } from "../system/durable"

export interface ByteRange {
  start: number
  end: number
}

/** Where files' bytes live. What they are, and who may see them, is in the database. */
export interface FileStore {
  /** A new path on local disk for a file that is still arriving. */
  scratchPath(): string
  /** Takes over a finished scratch file. Once this resolves, it survives a crash. */
  put(key: string, scratchPath: string): Promise<void>
  read(key: string, range?: ByteRange): Promise<Readable | undefined>
  remove(key: string): Promise<void>
}

export async function openFolderStore(dataDir: string): Promise<FileStore> {
  const kept = join(dataDir, "files")
  const scratch = join(dataDir, "scratch")
  for (const folder of [kept, scratch]) await mkdir(folder, { recursive: true, mode: 0o700 })

  return {
    scratchPath: () => join(scratch, randomUUID()),
    put: (key, scratchPath) => moveDurably(scratchPath, join(kept, key)),
    async read(key, range) {
      try {
        return (await open(join(kept, key))).createReadStream(range)
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined
        throw error
      }
    },
    remove: (key) => rm(join(kept, key), { force: true }),
  }
}
