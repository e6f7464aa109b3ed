import { SOCKET_HEARTBEAT, SOCKET_SIGNED_OUT } from "@field-agency/core"
import type { FastifyRequest } from "fastify"

import {
  authenticate,
  authorize,
  findCaller,
  findSignOutReason,
  type AgencyCaller,
  type Router,
} from "#platform"

const PING_EVERY_MS = 30_000
/** The protocol's code for "service restart". */
const CONNECT_AGAIN = 1012

export function serveSocket({ app, services }: Router): void {
  const callers = new WeakMap<FastifyRequest, AgencyCaller>()

  app.get<{ Querystring: { token?: unknown } }>(
    "/ws",
    {
      websocket: true,
      async onRequest(request) {
        const caller = await authenticate(services, String(request.query.token ?? ""))
        callers.set(request, authorize(caller, "agency") as AgencyCaller)
      },
    },
    (socket, request) => {
      const caller = callers.get(request)!
      async function closeIfSignedOut(): Promise<void> {
        const now = await findCaller(services, caller.tokenHash)
        if (now?.agency?.id === caller.agency.id) return
        socket.close(SOCKET_SIGNED_OUT, await findSignOutReason(services, caller.tokenHash))
      }
      const recheck = (): Promise<void> => closeIfSignedOut().catch(() => socket.terminate())
      const stopListening = services.live.listen({
        caller,
        recheck,
        catchUp: () => void recheck().then(() => socket.close(CONNECT_AGAIN)),
        send: (message) => socket.send(message),
      })
      // The token may have ended while the connection was being upgraded.
      void recheck()

      let answered = true
      const pinging = setInterval(() => {
        if (!answered) return socket.terminate()
        answered = false
        socket.ping()
      }, PING_EVERY_MS)
      socket.on("message", (message) => {
        if (String(message) === SOCKET_HEARTBEAT && !socket.bufferedAmount)
          socket.send(SOCKET_HEARTBEAT)
      })
      socket.on("pong", () => (answered = true))
      socket.on("close", () => {
        clearInterval(pinging)
        stopListening()
      })
    },
  )
}
