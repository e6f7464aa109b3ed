import type { Socket } from "node:net"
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
 * there at all, and drops the silent connections if it is not.
 */
export function watchForSilence(pool: pg.Pool, url: string): Recurring {
  const bytesAtLastCheck = new Map<pg.PoolClient, number>()
  pool
    .on("connect", (client) => {
      bytesAtLastCheck.set(client, 0)
      client.query(NOTICE_DEAD_CLIENTS).catch(() => {})
    })
    .on("remove", (client) => bytesAtLastCheck.delete(client))

  const socketOf = (client: pg.PoolClient): Socket => client.connection.stream as Socket
  const heardNothing = (client: pg.PoolClient): boolean =>
    !socketOf(client).destroyed && socketOf(client).bytesRead === bytesAtLastCheck.get(client)
  // The pool cannot say which are waiting, since a read goes back to it before its answer has come.
  const waits = (client: pg.PoolClient): boolean =>
    !(client as { readyForQuery?: boolean }).readyForQuery

  const check = async (): Promise<void> => {
    const clients = [...bytesAtLastCheck.keys()]
    const suspect = clients.some((client) => waits(client) && heardNothing(client))
    for (const client of clients) bytesAtLastCheck.set(client, socketOf(client).bytesRead)
    if (!suspect || (await answers(url))) return
    // It may have come back meanwhile, and a connection that has heard from it is sound.
    for (const client of clients.filter(heardNothing)) socketOf(client).destroy()
  }
  return recurring(SUSPECT_AFTER_MS, check, () => {})
}
