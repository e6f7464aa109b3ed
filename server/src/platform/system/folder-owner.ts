// Root often runs a backup or a restore. Whatever it made in the data folder would lock the server
// out, so it works there as the folder's owner. Unlike tidying up afterwards, that survives a kill.
import { closeSync, existsSync, openSync, statSync } from "node:fs"
import { join } from "node:path"

import { workerFile } from "../../paths"
import { findDeniedPath, isDenied } from "./folder-access"
import { StartupError } from "./startup-error"

interface User {
  uid: number
  gid: number
}

function become({ uid, gid }: User): void {
  process.seteuid!(0)
  process.setegid!(gid)
  process.seteuid!(uid)
}

const caller = (): User => ({ uid: process.getuid!(), gid: process.getgid!() })

/** If this is root, it goes on as the user whose data is in `dataDir`. */
export function actAsOwnerOf(dataDir: string): void {
  if (process.getuid?.() !== 0) return
  // A container's volume may belong to someone other than the server that filled it.
  const owned = [join(dataDir, "database"), join(dataDir, "lock"), dataDir].find(existsSync)
  const owner = owned && statSync(owned)
  if (!owner || owner.uid === 0) return

  become(owner)
  // A folder that its owner cannot use is served by root, if by anyone.
  if (findDeniedPath(dataDir)) return become(caller())
  try {
    closeSync(openSync(workerFile("database"), "r"))
  } catch (error) {
    if (!isDenied(error)) throw error
    throw new StartupError(
      `${dataDir} belongs to user ${owner.uid}, who may not read ${workerFile("database")}. Use the installation that the server runs from.`,
    )
  }
}

/** For the archive, which may be where only root can go. Nothing else may write meanwhile. */
export async function asCaller<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  if (process.getuid?.() === process.geteuid?.()) return action()
  const owner = { uid: process.geteuid!(), gid: process.getegid!() }
  become(caller())
  try {
    return await action()
  } finally {
    become(owner)
  }
}
