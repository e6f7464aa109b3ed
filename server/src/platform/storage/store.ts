import { randomUUID } from "node:crypto"
import { mkdir, open, rm } from "node:fs/promises"
import { hostname } from "node:os"
import { join } from "node:path"
import type { Readable } from "node:stream"

import type { Settings } from "../settings"
import { moveDurably } from "../system/durable"
import { hashOf } from "../system/secrets"
import { openS3Store } from "./s3-store"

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
  /** Gives nothing only for a file known to be gone. It throws if the store cannot be asked. */
  read(key: string, range?: ByteRange): Promise<Readable | undefined>
  remove(key: string): Promise<void>
}

/** The store that the settings name. Opening one disturbs no server that is using it. */
export async function openFileStore({
  dataDir,
  s3,
}: Pick<Settings, "dataDir" | "s3">): Promise<FileStore> {
  const scratch = join(dataDir, "scratch")
  await mkdir(scratch, { recursive: true, mode: 0o700 })
  const scratchPath = (): string => join(scratch, randomUUID())
  return s3 ? openS3Store(s3, scratchPath) : openFolderStore(join(dataDir, "files"), scratchPath)
}

/** The same for two servers that see the same files. They may reach one bucket by different addresses. */
export const storeLabel = ({ dataDir, s3 }: Settings): string =>
  hashOf(s3?.bucket ?? `${hostname()} ${dataDir}`).toString("hex", 0, 8)

async function openFolderStore(folder: string, scratchPath: () => string): Promise<FileStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 })
  return {
    scratchPath,
    put: (key, path) => moveDurably(path, join(folder, key)),
    async read(key, range) {
      try {
        return (await open(join(folder, key))).createReadStream(range)
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined
        throw error
      }
    },
    remove: (key) => rm(join(folder, key), { force: true }),
  }
}
