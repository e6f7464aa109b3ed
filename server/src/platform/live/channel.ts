import pg from "pg"

import { NOTICE_DEAD_CLIENTS, SILENCE_MS } from "../database/watchdog"
import { partJoiner, toParts } from "./parcels"

const CHANNEL = "field_agency"
const NAME = "field-agency live"

export interface Hearing {
  /** `from` is the sender's process id on the database server. */
  batch(json: string, from: number): void
  lost(error: unknown): void
}

/** One connection, outside the pool, on which a server tells the others and hears them. */
export interface Channel {
  send(json: string): Promise<unknown>
  /** The other servers that are connected now, each with the label that it gave. */
  others(): Promise<{ pid: number; label: string }[]>
  close(): void
}

export async function openChannel(url: string, label: string, hearing: Hearing): Promise<Channel> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: SILENCE_MS,
    query_timeout: SILENCE_MS,
    pipeline: true,
  })
  let listening = false
  const close = (): void => {
    listening = false
    client.connection.stream.destroy()
  }
  client.on("error", (error) => listening && hearing.lost(error))

  try {
    await client.connect()
    const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid")
    const join = partJoiner()
    client.on("notification", ({ processId, payload = "" }) => {
      const json = processId === rows[0]!.pid ? undefined : join(payload)
      if (json) hearing.batch(json, processId)
    })
    await client.query(`
      ${NOTICE_DEAD_CLIENTS}; set synchronous_commit = off;
      set application_name = ${pg.escapeLiteral(`${NAME} ${label}`)}; listen ${CHANNEL}`)
    listening = true
  } catch (error) {
    close()
    throw error
  }

  return {
    send: (json) =>
      client.query("select pg_notify($1, part) from unnest($2::text[]) as part", [
        CHANNEL,
        toParts(json),
      ]),
    async others() {
      const { rows } = await client.query(
        `select pid, substr(application_name, length($1) + 2) as label from pg_stat_activity
        where datname = current_database() and starts_with(application_name, $1) and pid <> pg_backend_pid()`,
        [NAME],
      )
      return rows
    },
    close,
  }
}
