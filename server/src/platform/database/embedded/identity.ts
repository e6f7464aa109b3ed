// PostgreSQL recovers from a crash by itself, but trusts that its files are of one instant. A copy
// of a folder in use is not, yet it looks like a crash, or like a clean stop if the server stopped
// or started meanwhile. So the folder holds a marker that tells it from any copy.
import { readFile, realpath, stat, writeFile } from "node:fs/promises"
import { join } from "node:path"

const markerIn = (folder: string): string => join(folder, "identity")

/** No copy keeps a file's inode and change time, even one that is put back at the same path. */
async function identityOf(folder: string): Promise<string> {
  const { ino, ctimeNs } = await stat(join(folder, "PG_VERSION"), { bigint: true })
  return `${await realpath(folder)} ${ino} ${ctimeNs}\n`
}

export const markSound = async (folder: string): Promise<void> =>
  writeFile(markerIn(folder), await identityOf(folder))

/** An empty marker matches no folder, so the folder is checked at each start until it passes. */
export const markSuspect = (folder: string): Promise<void> => writeFile(markerIn(folder), "")

/** `ControlFileData.state` and `DB_SHUTDOWNED` in PostgreSQL's pg_control.h. */
const STATE_OFFSET = 16
const SHUT_DOWN = 1

export async function mayBeCopy(folder: string): Promise<boolean> {
  const mark = await readFile(markerIn(folder), "utf8").catch(() => undefined)
  if (mark !== undefined) return mark !== (await identityOf(folder))
  // Releases up to 0.2.0 left no marker, so an unclean stop is the only sign.
  return readFile(join(folder, "global/pg_control"))
    .then((control) => control.readInt32LE(STATE_OFFSET) !== SHUT_DOWN)
    .catch(() => true)
}
