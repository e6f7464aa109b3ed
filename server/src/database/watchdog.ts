import pg from "pg"

import { recurring, type Recurring } from "../system/recurring"

/** A database that says nothing for this long, even to a new connection, is taken to be away. */
export const SILENCE_MS = 8000
const SUSPECT_AFTER_MS = 2000

/** Without this, PostgreSQL keeps the locks of a server whose machine has vanished for two hours. */
export const NOTICE_DEAD_CLIENTS =
  "set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3"

async function answers(url: string): Promise<boolean> {
  const probe = new pg.Client({ connectionString: url, connectionTimeoutMillis: SILENCE_MS })
  return probe
    .on("error", () => {})
    .connect()
    .then(
      () => (void probe.end(), true),
      // Out of connections, or shutting down: it will answer or close the others by itself.
      (error: unknown) => error instanceof pg.DatabaseError,
    )
}

/**
 * A cut network closes no connection, so requests would wait for many minutes. A time limit on
 * statements would also end honest slow ones. So when one is slow, this asks whether the database is
 * there at all, and drops every connection if it is not.
 */
export function watchForSilence(pool: pg.Pool, url: string): Recurring {
  const busySince = new Map<pg.PoolClient, number>()
  pool
    .on("connect", (client) => void client.query(NOTICE_DEAD_CLIENTS).catch(() => {}))
    .on("acquire", (client) => busySince.set(client, performance.now()))
    .on("release", (_, client) => busySince.has(client) && busySince.set(client, Infinity))
    .on("remove", (client) => busySince.delete(client))

  const check = async (): Promise<void> => {
    const suspects = [...busySince].filter(([, at]) => at < performance.now() - SUSPECT_AFTER_MS)
    if (suspects.length === 0 || (await answers(url))) return
    for (const client of busySince.keys()) (client as pg.Client).connection.stream.destroy()
  }
  return recurring(SUSPECT_AFTER_MS, check, () => {})
}
