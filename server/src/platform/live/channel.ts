import pg from "pg"

import { TCP_KEEPALIVES, TIMEOUT_MS } from "../database/watchdog"

/** NOTIFY refuses a payload of 8000 bytes or more. */
const PAYLOAD_LENGTH = 7900

/**
 * Each payload starts with the number that follow it. They must be sent in one transaction,
 * whose notifications arrive together and in order.
 */
function splitPayload(json: string): string[] {
  // As ASCII a character is one byte, and no cut falls inside one.
  const text = json.replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  )
  const count = Math.ceil(text.length / PAYLOAD_LENGTH)
  return Array.from(
    { length: count },
    (_, n) => `${count - n - 1} ${text.slice(n * PAYLOAD_LENGTH, (n + 1) * PAYLOAD_LENGTH)}`,
  )
}

/** Gives a function that takes payloads in order, and returns a batch's JSON at its last one. */
function createPayloadJoiner(): (payload: string) => string | undefined {
  const parts: string[] = []
  return (payload) => {
    parts.push(payload.slice(payload.indexOf(" ") + 1))
    return payload.startsWith("0 ") ? parts.splice(0).join("") : undefined
  }
}

const CHANNEL = "field_agency"
const NAME = "field-agency live"

export interface ChannelHandlers {
  /** `from` is the sender's process id on the database server. */
  batch(json: string, from: number): void
  lost(error: unknown): void
}

/** One connection, outside the pool, on which a server runs NOTIFY and LISTEN. */
export interface Channel {
  send(json: string): Promise<unknown>
  /** The other servers that are connected now, each with the label that it gave. */
  others(): Promise<{ pid: number; label: string }[]>
  close(): void
}

export async function openChannel(
  url: string,
  label: string,
  handlers: ChannelHandlers,
): Promise<Channel> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    pipeline: true,
  })
  let listening = false
  const close = (): void => {
    listening = false
    client.connection.stream.destroy()
  }
  client.on("error", (error) => listening && handlers.lost(error))

  try {
    await client.connect()
    const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid")
    const join = createPayloadJoiner()
    client.on("notification", ({ processId, payload = "" }) => {
      const json = processId === rows[0]!.pid ? undefined : join(payload)
      if (json) handlers.batch(json, processId)
    })
    await client.query(`
      ${TCP_KEEPALIVES}; set synchronous_commit = off;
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
        splitPayload(json),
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
