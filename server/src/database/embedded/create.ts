import { existsSync } from "node:fs"
import { readdir, rename, rm } from "node:fs/promises"
import { dirname, join } from "node:path"

import { syncPath } from "../../system/durable"
import { startEmbedded } from "./connect"

/** Builds a new database beside its place and renames it in, so that half of one is never opened. */
export async function ensureEmbeddedFolder(folder: string): Promise<void> {
  if (existsSync(folder)) return
  const side = `${folder}.new`
  await rm(side, { recursive: true, force: true })
  await (await startEmbedded(side)).close()
  for (const entry of await readdir(side, { recursive: true, withFileTypes: true })) {
    await syncPath(join(entry.parentPath, entry.name), entry.isDirectory() ? "folder" : "file")
  }
  await syncPath(side, "folder")
  await rename(side, folder)
  await syncPath(dirname(folder), "folder")
}
