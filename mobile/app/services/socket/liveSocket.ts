import { type LiveEvent, SOCKET_HEARTBEAT, SOCKET_SIGNED_OUT } from "@field-agency/core"

import type { Session } from "@/services/api"

export interface LiveListener {
  onEvent(event: LiveEvent): void
  /** The socket has opened. Events from while it was closed were missed. */
  onOpen(): void
  /** The link has closed or gone dead, and will be tried again. */
  onLost(): void
}

export interface LiveSocket {
  /** Stays connected until the returned function is called. */
  listen(listener: LiveListener): () => void
}

const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 30_000
const QUIET_MS = 25_000
const RESPONSE_TIMEOUT_MS = 15_000

/** Doubles with each failure, and varies so that phones do not all return at the same moment. */
function reconnectDelay(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2)
}

export function createLiveSocket(session: Session): LiveSocket {
  return {
    listen({ onEvent, onOpen, onLost }) {
      const { address, token } = session
      let socket: WebSocket | undefined
      let timer: ReturnType<typeof setTimeout> | undefined
      let failures = 0

      function after(ms: number, step: () => void): void {
        clearTimeout(timer)
        timer = setTimeout(step, ms)
      }

      function disconnect(): void {
        clearTimeout(timer)
        if (!socket) return
        socket.onopen = socket.onmessage = socket.onclose = null
        socket.close()
      }

      function reconnect(): void {
        disconnect()
        after(reconnectDelay(failures++), connect)
        onLost()
      }

      /** A dead connection can stay open for many minutes, so a quiet one is sent a heartbeat. */
      function watch(): void {
        after(QUIET_MS, () => {
          socket?.send(SOCKET_HEARTBEAT)
          after(RESPONSE_TIMEOUT_MS, reconnect)
        })
      }

      function connect(): void {
        if (!address || !token) return
        socket = new WebSocket(
          `${address.replace(/^http/, "ws")}/ws?token=${encodeURIComponent(token)}`,
        )
        after(RESPONSE_TIMEOUT_MS, reconnect)
        socket.onopen = () => {
          watch()
          onOpen()
        }
        socket.onmessage = ({ data }) => {
          // Not on opening: a link that opens and drops at once must back off too.
          failures = 0
          watch()
          if (data !== SOCKET_HEARTBEAT) onEvent(JSON.parse(data))
        }
        socket.onclose = ({ code, reason }) => {
          if (code !== SOCKET_SIGNED_OUT) return reconnect()
          disconnect()
          session.expire(token, reason === "removed" ? reason : undefined)
        }
      }

      connect()
      return disconnect
    },
  }
}
