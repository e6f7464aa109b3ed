import { accessSync, closeSync, constants, openSync, readdirSync, statSync } from "node:fs"
import { join } from "node:path"

import { StartupError } from "./startup-error"

/** What the server keeps in a data folder, and how it opens the files there. */
const OPEN_FLAGS = {
  lock: "r+",
  "release.json": "r",
  database: "r+",
  "database.new": undefined,
  files: "r",
  mail: undefined,
  scratch: undefined,
}

export const isDenied = (error: unknown): boolean =>
  ["EACCES", "EPERM"].includes((error as NodeJS.ErrnoException).code ?? "")

function tryFolder(path: string): string[] {
  accessSync(path, constants.W_OK | constants.X_OK)
  return readdirSync(path)
}

function tryTree(path: string, flags: string | undefined): void {
  try {
    if (statSync(path).isDirectory())
      for (const name of tryFolder(path)) {
        // A volume that is mounted here has this folder, which is root's.
        if (name !== "lost+found") tryTree(join(path, name), flags)
      }
    // Unlike `access`, this judges the effective user, which root may have changed.
    else if (flags) closeSync(openSync(path, flags))
  } catch (error) {
    if (isDenied(error)) throw error
  }
}

/** The first path in a data folder that this user may not use as a server must. */
export function findDeniedPath(folder: string): string | undefined {
  try {
    tryFolder(folder)
    for (const [name, flags] of Object.entries(OPEN_FLAGS)) tryTree(join(folder, name), flags)
    return undefined
  } catch (error) {
    return isDenied(error) ? (error as NodeJS.ErrnoException).path : undefined
  }
}

/** The embedded database gives no reason when it meets such a path, and may meet it at any time. */
export function refuseWrongPermissions(folder: string): void {
  const path = findDeniedPath(folder)
  if (!path) return
  const user = process.geteuid?.()
  const remedy =
    user === undefined
      ? "Give this user full control of the folder."
      : `Run this as the folder's owner, or give it all to this user:\n  chown -R ${user} "${folder}" && chmod -R u+rwX "${folder}"`
  throw new StartupError(`This user lacks permission to use ${path}. ${remedy}`)
}
