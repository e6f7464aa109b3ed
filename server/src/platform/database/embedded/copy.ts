// The embedded database has one session, so reading it all in a transaction would stop the server
// for as long as that takes. Its files are copied instead, and requests are blocked only for the last few.
import { constants, readdirSync, statSync, type Stats } from "node:fs"
import { copyFile, mkdir, rm } from "node:fs/promises"
import { join } from "node:path"
import { MB } from "@field-agency/core"
import { sql } from "kysely"
import pMap from "p-map"

import { StartupError } from "../../system/startup-error"
import type { Database, Queries } from "../database"
import { hasFreeSpace } from "./disk-space"

const LOG_FILE = /^pg_wal\/([0-9A-F]{24})$/
/** Each pass copies only the files that changed during the previous one. */
const PASSES_WHILE_SERVING = 3

/** Writes all changes to their files, and lists what a copy needs. That leaves out most of the WAL. */
async function checkpoint(tx: Queries, folder: string): Promise<Map<string, Stats>> {
  await tx.run(sql`checkpoint`)
  const { first, last } = await tx.one(sql<{ first: string; last: string }>`
    select redo_wal_file as first, pg_walfile_name(pg_current_wal_insert_lsn()) as last
    from pg_control_checkpoint()`)
  const needed = new Map<string, Stats>()
  for (const name of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    const log = LOG_FILE.exec(name)?.[1]
    if (!log || (first <= log && log <= last)) needed.set(name, statSync(join(folder, name)))
  }
  return needed
}

/** Differs after any later write. None for a file so fresh that a write could get the same time. */
function fingerprint({ ino, size, mtimeMs }: Stats, seenAt: number): string | undefined {
  const tickMs = mtimeMs % 1000 === 0 ? 2000 : 20
  return seenAt - mtimeMs > tickMs ? `${ino} ${size} ${mtimeMs}` : undefined
}

/** Writes a consistent snapshot of the running database in `from` to `to`. */
export async function copyRunningDatabase(
  database: Database,
  from: string,
  to: string,
): Promise<void> {
  const copied = new Map<string, string | undefined>()

  async function catchUp(needed: Map<string, Stats>, seenAt: number): Promise<void> {
    for (const name of copied.keys())
      if (!needed.has(name)) await rm(join(to, name), { force: true })
    for (const [name, stats] of needed)
      if (stats.isDirectory()) await mkdir(join(to, name), { recursive: true })

    const stale = [...needed].filter(([name, stats]) => {
      const now = fingerprint(stats, seenAt)
      return stats.isFile() && !(now && now === copied.get(name))
    })
    const bytes = stale.reduce((sum, [name, { size }]) => sum + (copied.has(name) ? 0 : size), 0)
    if (!hasFreeSpace(to, bytes))
      throw new StartupError(
        `a running server needs room for a copy of ${from} (${Math.ceil(bytes / MB)} MB) on the same disk. Make room, or stop the server first.`,
      )
    const copy = async ([name, stats]: [string, Stats]): Promise<void> => {
      copied.set(name, fingerprint(stats, seenAt))
      await copyFile(join(from, name), join(to, name), constants.COPYFILE_FICLONE).catch(
        (error: NodeJS.ErrnoException) => {
          // The database has removed it since, which the next pass sees.
          if (error.code !== "ENOENT") throw error
        },
      )
    }
    // Uploads and password hashing need the rest of Node's four threads.
    await pMap(stale, copy, { concurrency: 2 })
  }

  const listFiles = async (tx: Queries): Promise<[Map<string, Stats>, number]> => [
    await checkpoint(tx, from),
    Date.now(),
  ]
  await mkdir(to, { mode: 0o700 })
  for (let pass = 0; pass < PASSES_WHILE_SERVING; pass++)
    await catchUp(...(await database.asOwner(listFiles)))
  // This transaction holds the one connection, so nothing changes until the copy is whole.
  await database.asOwner(async (tx) => catchUp(...(await listFiles(tx))))
}
