import { closeSync, mkdirSync, openSync } from "node:fs"
import { join } from "node:path"
import { tryLock } from "fs-native-extensions"

import { StartupError } from "./startup-error"

export class FolderInUse extends StartupError {}

/** Takes the data folder for this server. The kernel frees the lock however the process ends. */
export function lockDataFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const descriptor = openSync(join(folder, "lock"), "a+")
  if (tryLock(descriptor)) return () => closeSync(descriptor)
  closeSync(descriptor)
  throw new FolderInUse(
    `Another server is already using the data folder ${folder}. Two at once would lose data. Stop it, or set DATA_DIR to another folder.`,
  )
}
