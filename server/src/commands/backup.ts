import { existsSync } from "node:fs"
import { constants } from "node:os"

import { readSettings, StartupError, type Settings } from "#platform"
import { databaseOf } from "../app/server"
import { backUp, removePartial } from "../backup/back-up"
import { requestSnapshot, type Snapshot } from "../backup/snapshots"
import { claimDataFolder, FolderInUse } from "../platform/system/data-folder"
import { refuseWrongPermissions } from "../platform/system/folder-access"
import { actAsOwnerOf } from "../platform/system/folder-owner"
import type { Command } from "./command"
import { describeContents, showProgress } from "./progress"
import { explainFailure, withStorage } from "./storage"

/**
 * The embedded database opens in one process at a time. This takes its lock until the process ends,
 * or requests a snapshot from the server that has the lock.
 */
async function lockOrSnapshot(
  settings: Settings,
  onLost: () => void,
): Promise<Snapshot | undefined> {
  const { dataDir } = settings
  const location = databaseOf(settings)
  if ("url" in location) return undefined
  if (!existsSync(location.folder)) {
    refuseWrongPermissions(dataDir)
    throw new StartupError(
      `There is nothing to back up in ${dataDir}. Set DATA_DIR, or DATABASE_URL, as the server has it.`,
    )
  }
  try {
    await claimDataFolder(dataDir)
    return undefined
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error
    return requestSnapshot(dataDir, onLost)
  }
}

export const backup: Command = {
  summary: "Write every record and file to one archive",
  takesFile: true,
  flags: {
    replace: "Overwrite FILE, once the new archive is whole",
    "skip-missing": "Go on when a file has been lost from storage",
  },
  async run({ file, flags }) {
    const settings = readSettings(process.env)
    const abandon = (code: number): never => {
      void removePartial(file)
      process.exit(code)
    }
    actAsOwnerOf(settings.dataDir)
    const snapshot = await lockOrSnapshot(settings, () => {
      console.error("The server stopped during the backup. Run it again.")
      abandon(1)
    })
    if (snapshot) process.on("exit", snapshot.release)
    for (const signal of ["SIGINT", "SIGTERM"] as const)
      process.on(signal, () => abandon(128 + constants.signals[signal]))

    const skip = (key: string): void => console.error(`Left out ${key}, which is not in storage.`)
    const options = {
      replace: Boolean(flags.replace),
      onMissing: flags["skip-missing"] ? skip : undefined,
      progress: showProgress(),
    }
    const contents = await withStorage(
      settings,
      (client, store) => backUp(client, store, file, options),
      snapshot,
    )
      .catch((error: unknown) => explainFailure("No backup was made", error))
      .finally(() => snapshot?.release())
    console.log(`Backed up ${describeContents(contents)} to ${file}`)
  },
}
