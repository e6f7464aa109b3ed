import { type LiveEvent, SOCKET_SIGNED_OUT } from "@field-agency/core"

import type { Session } from "@/services/api"

export interface LiveListener {
  onEvent(event: LiveEvent): void
  /** The socket has opened. Whatever happened while it was closed went unheard. */
  onOpen(): void
}

export interface LiveSocket {
  /** Stays connected until the returned function is called. */
  listen(listener: LiveListener): () => void
}

const FIRST_WAIT_MS = 1000
const LONGEST_WAIT_MS = 30_000

/** Doubles with each failure, and varies so that phones do not all return at the same moment. */
export function reconnectDelay(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2)
}

export function createLiveSocket(session: Session): LiveSocket {
  return {
    listen({ onEvent, onOpen }) {
      const { address, token } = session
      let socket: WebSocket | undefined
      let timer: ReturnType<typeof setTimeout> | undefined
      let failures = 0

      function connect(): void {
        if (!address || !token) return
        socket = new WebSocket(
          `${address.replace(/^http/, "ws")}/ws?token=${encodeURIComponent(token)}`,
        )
        socket.onopen = () => {
          failures = 0
          onOpen()
        }
        socket.onmessage = ({ data }) => onEvent(JSON.parse(data))
        socket.onclose = ({ code }) => {
          if (code === SOCKET_SIGNED_OUT) session.expire(token)
          else timer = setTimeout(connect, reconnectDelay(failures++))
        }
      }

      connect()
      return () => {
        clearTimeout(timer)
        if (!socket) return
        socket.onopen = socket.onmessage = socket.onclose = null
        socket.close()
      }
    },
  }
}
