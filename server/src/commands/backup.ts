import { existsSync } from "node:fs"
import { constants } from "node:os"
import { MB } from "@field-agency/core"

import { readSettings, StartupError, type Settings } from "#platform"
import { databaseOf } from "../app/server"
import { checkArchive, type Contents, type Progress } from "../backup/archive"
import { backUp, removePartial } from "../backup/back-up"
import { restoreArchive } from "../backup/restore"
import { requestSnapshot, type Snapshot } from "../backup/snapshots"
import { claimDataFolder, FolderInUse, markDataFolder } from "../platform/system/data-folder"
import { refuseWrongPermissions } from "../platform/system/folder-access"
import { actAsOwnerOf } from "../platform/system/folder-owner"
import type { Command } from "./command"
import { explainFailure, withStorage } from "./storage"

/** On a terminal, one line per stage that fills in. In a log, a line every few seconds. */
function showProgress(): Progress {
  const { stderr } = process
  const everyMs = stderr.isTTY ? 100 : 5000
  let shown = { stage: "", percent: 0, at: 0 }
  return (stage, done, total) => {
    const percent = total ? Math.floor((100 * done) / total) : 100
    const due = percent === 100 || Date.now() - shown.at >= everyMs
    if (stage === shown.stage && (percent === shown.percent || !due)) return
    shown = { stage, percent, at: Date.now() }
    const ending = stderr.isTTY && percent < 100 ? "\r" : "\n"
    stderr.write(`${stage.padEnd(8)} ${String(percent).padStart(3)}%${ending}`)
  }
}

const describeContents = ({ rows, files, fileBytes }: Contents): string =>
  `${rows.toLocaleString("en")} records and ${files.toLocaleString("en")} files (${(fileBytes / MB).toFixed(1)} MB)`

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

export const restore: Command = {
  summary: "Load an archive into the database and storage that the settings name",
  takesFile: true,
  flags: { replace: "Delete the records and files that are there now" },
  async run({ file, flags }) {
    const settings = readSettings(process.env)
    const progress = showProgress()
    const manifest = await checkArchive(file, progress).catch((error: unknown) =>
      explainFailure("Cannot read the archive", error),
    )
    actAsOwnerOf(settings.dataDir)
    await claimDataFolder(settings.dataDir).catch((error: unknown) => {
      if (!(error instanceof FolderInUse)) throw error
      throw new StartupError(`A server is using ${settings.dataDir}. Stop it, then restore.`)
    })

    const contents = await withStorage(settings, (client, store) =>
      restoreArchive(client, store, file, manifest, {
        replace: Boolean(flags.replace),
        onForeignTable: (name) => console.error(`Left out ${name}, which is not Field Agency's.`),
        progress,
      }),
    ).catch((error: unknown) => explainFailure("The restore did not finish", error))
    await markDataFolder(settings.dataDir)
    console.log(`Restored ${describeContents(contents)}, as they were at ${manifest.createdAt}`)
  },
}
