import pg from "pg"

import { recurring, type Recurring } from "../system/recurring"

/** A database that does not answer a new connection within this time counts as down. */
export const TIMEOUT_MS = 8000
const SUSPECT_AFTER_MS = 2000

/** Without this, PostgreSQL keeps the locks of a server whose machine has vanished for two hours. */
export const TCP_KEEPALIVES =
  "set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3"

async function isReachable(url: string): Promise<boolean> {
  const probe = new pg.Client({ connectionString: url, connectionTimeoutMillis: TIMEOUT_MS })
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
 * A cut network closes no connection, so requests would wait for many minutes. A statement timeout
 * would also end legitimately slow queries. So when one is slow, this checks that the database is
 * reachable, and drops the connections if it is not.
 */
export function startWatchdog(pool: pg.Pool, url: string): Recurring {
  const connections = new Map<pg.PoolClient, { inUse: boolean; since: number }>()
  const track = (client: pg.PoolClient, inUse: boolean): unknown =>
    connections.set(client, { inUse, since: performance.now() })
  pool
    .on("connect", (client) => void client.query(TCP_KEEPALIVES).catch(() => {}))
    .on("acquire", (client) => track(client, true))
    .on("release", (_error, client) => track(client, false))
    .on("remove", (client) => connections.delete(client))

  const check = async (): Promise<void> => {
    const now = performance.now()
    const slow = [...connections].filter(
      ([, { inUse, since }]) => inUse && now - since > SUSPECT_AFTER_MS,
    )
    if (slow.length === 0) return
    const before = [...connections.keys()]
    if (await isReachable(url)) return
    // The database came back during the probe if a slow transaction has finished since.
    if (slow.every(([client, state]) => connections.get(client) !== state)) return
    // `end()` would wait for the replies that are not coming.
    for (const client of before) client.connection.stream.destroy()
  }
  return recurring(SUSPECT_AFTER_MS, check, () => {})
}
