import { closeSync, existsSync, mkdirSync, openSync } from "node:fs"
import { readFile, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { tryLock } from "fs-native-extensions"

import { moveDurably } from "./durable"
import { refuseWrongPermissions } from "./folder-access"
import { isNewer, knownMigrations, Origin, RELEASE } from "./release"
import { StartupError } from "./startup-error"

export class FolderInUse extends StartupError {}

/** The kernel frees the lock however the process ends. */
function lockDataFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const descriptor = openSync(join(folder, "lock"), "a+")
  if (tryLock(descriptor)) return () => closeSync(descriptor)
  closeSync(descriptor)
  throw new FolderInUse(
    `Another server is already using the data folder ${folder}. Two at once would lose data. Stop it, or set DATA_DIR to another folder.`,
  )
}

/** Says which release last opened the folder. The first release wrote none. */
const markerIn = (folder: string): string => join(folder, "release.json")

/** This reads one file and opens no database: a newer release may have another engine. */
async function refuseIfNewer(folder: string): Promise<void> {
  const marker = markerIn(folder)
  if (!existsSync(marker)) return
  const json = await readFile(marker, "utf8")
  let origin: Origin
  try {
    origin = Origin.parse(JSON.parse(json))
  } catch {
    throw new StartupError(
      `${marker} is damaged. If no release newer than ${RELEASE} has used this folder, delete that file.`,
    )
  }
  if (isNewer(origin))
    throw new StartupError(
      `The data folder ${folder} was written by a newer release (${origin.release}; this is ${RELEASE}). Upgrade to open it. Nothing was changed.`,
    )
}

/** Checks and locks the folder. Returns a function that unlocks it. */
export async function claimDataFolder(folder: string): Promise<() => void> {
  try {
    refuseWrongPermissions(folder)
    await refuseIfNewer(folder)
    const unlock = lockDataFolder(folder)
    // Uploads that were arriving when the last server stopped.
    await rm(join(folder, "scratch"), { recursive: true, force: true })
    return unlock
  } catch (error) {
    if (!(error as NodeJS.ErrnoException).syscall) throw error
    throw new StartupError(
      `DATA_DIR must be a folder that this user can write to (${(error as Error).message}).`,
    )
  }
}

/** Called once migrations have committed, so that an upgrade which fails can be taken back. */
export async function markDataFolder(folder: string): Promise<void> {
  const marker = markerIn(folder)
  const origin: Origin = { release: RELEASE, migrations: knownMigrations() }
  const json = `${JSON.stringify(origin, null, 2)}\n`
  // An ordinary start writes nothing here, so a full disk does not stop it.
  if (existsSync(marker) && (await readFile(marker, "utf8")) === json) return
  await writeFile(`${marker}.new`, json)
  await moveDurably(`${marker}.new`, marker)
}
