import pg from "pg"

import { recurring } from "../system/recurring"
import { StartupError } from "../system/startup-error"
import { Database, type Connection } from "./database"
import { startEmbedded } from "./embedded/connect"
import { hasFreeSpace, readOnlyWhenFull } from "./embedded/disk-space"
import { openEmbeddedFolder } from "./embedded/folder"
import { runMaintenance } from "./embedded/maintenance"
import { migrate } from "./migrate"
import { PLANNER_SETTINGS } from "./plans"
import { certificateAdvice } from "./tls"
import { startWatchdog } from "./watchdog"

/** A PostgreSQL server, or the embedded database in a folder (in memory, given none). */
export type DatabaseLocation = { url: string } | { folder: string | undefined }

const MAINTENANCE_EVERY_MS = 5000

/** Values come back as the API sends them: days and instants as ISO text, counts as numbers. */
function wireTypes(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
  const readInstant: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ)
  const types = new pg.TypeOverrides()
  types.setTypeParser(DATE, String)
  types.setTypeParser(INT8, Number)
  types.setTypeParser(TIMESTAMPTZ, (text) => {
    // A page of a list holds hundreds, and a Date costs ten times what rearranging the text does.
    if (text[4] !== "-" || !text.endsWith("+00")) return readInstant(text).toISOString()
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, "0").slice(0, 3)}Z`
  })
  return types
}

export async function connect(
  location: DatabaseLocation,
  onError: (error: unknown) => void,
): Promise<Connection> {
  const openPool = (config: pg.PoolConfig): pg.Pool =>
    new pg.Pool({ ...config, types: wireTypes(), pipeline: true })
      .on("error", onError)
      // A connection lost in mid-transaction also fails its queries, which is where it is handled.
      .on("connect", (client) => {
        client.on("error", () => {})
        client.query(PLANNER_SETTINGS).catch(() => {})
      })

  if ("url" in location) {
    const pool = openPool({
      connectionString: location.url,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    })
    const watchdog = startWatchdog(pool, location.url)
    await pool.query("select").catch((error: Error & { code?: string }) => {
      throw new StartupError(
        `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}${certificateAdvice(error.code)}`,
      )
    })
    return { pool, close: () => pool.end().finally(watchdog.stop) }
  }

  const { folder } = location
  const embedded = await (folder ? openEmbeddedFolder(folder) : startEmbedded(undefined))
  const pool = openPool({
    stream: embedded.openSocket,
    max: 1,
    idleTimeoutMillis: 0,
    user: "postgres",
    ssl: false,
  })
  const maintain = async (): Promise<void> => {
    if (!folder || hasFreeSpace(folder)) await runMaintenance(pool)
  }
  const maintenance = recurring(MAINTENANCE_EVERY_MS, maintain, onError)
  return {
    pool,
    async close() {
      await maintenance.stop()
      await pool.end()
      await embedded.close()
    },
  }
}

export async function openDatabase(
  location: DatabaseLocation,
  onError: (error: unknown) => void,
): Promise<Database> {
  const connection = await connect(location, onError)
  try {
    const requestRole = await migrate(connection.pool)
    if ("folder" in location && location.folder) readOnlyWhenFull(connection.pool, location.folder)
    return new Database(connection, requestRole)
  } catch (error) {
    await connection.close()
    throw error
  }
}
