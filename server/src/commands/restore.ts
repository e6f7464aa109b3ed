import { readSettings, StartupError } from "#platform"
import { checkArchive } from "../backup/read-archive"
import { restoreArchive } from "../backup/restore"
import { claimDataFolder, FolderInUse, markDataFolder } from "../platform/system/data-folder"
import { actAsOwnerOf } from "../platform/system/folder-owner"
import type { Command } from "./command"
import { describeContents, showProgress } from "./progress"
import { explainFailure, withStorage } from "./storage"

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
