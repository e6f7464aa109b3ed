import { existsSync, rmSync } from "node:fs"
import { constants } from "node:os"

import { backUp, partialPath } from "../backup/back-up"
import { databaseOf } from "../server"
import { readSettings, type Settings } from "../settings"
import { claimDataFolder } from "../system/data-folder"
import { FolderInUse } from "../system/folder-lock"
import { StartupError } from "../system/startup-error"
import type { Command } from "./command"
import { describeContents, showProgress } from "./progress"
import { explainFailure, withStorage } from "./storage"

/** The embedded database opens in one process at a time. The lock is held until this one ends. */
async function claimIfEmbedded(settings: Settings): Promise<void> {
  const location = databaseOf(settings)
  if ("url" in location) return
  if (!existsSync(location.folder))
    throw new StartupError(
      `There is nothing to back up in ${settings.dataDir}. Set DATA_DIR, or DATABASE_URL, as the server has it.`,
    )
  await claimDataFolder(settings.dataDir).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error
    throw new StartupError(
      `A server is using ${settings.dataDir}. Stop it first: only PostgreSQL can be backed up while its servers run.`,
    )
  })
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
    await claimIfEmbedded(settings)
    for (const signal of ["SIGINT", "SIGTERM"] as const)
      process.on(signal, () => {
        rmSync(partialPath(file), { force: true })
        process.exit(128 + constants.signals[signal])
      })

    const skip = (key: string): void => console.error(`Left out ${key}, which is not in storage.`)
    const contents = await withStorage(settings, (client, store) =>
      backUp(client, store, file, {
        replace: Boolean(flags.replace),
        onMissing: flags["skip-missing"] ? skip : undefined,
        progress: showProgress(),
      }),
    ).catch((error: unknown) => explainFailure("No backup was made", error))
    console.log(`Backed up ${describeContents(contents)} to ${file}`)
  },
}
