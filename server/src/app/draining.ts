import type { Socket } from "node:net"
import type { FastifyInstance } from "fastify"

/** Within the 10 seconds that Docker, the least patient of supervisors, allows. */
export const DRAIN_MS = 8000
const GOING_AWAY = 1001

/**
 * Call before listening. The result stops the app: it takes no new connection, tells sockets to go
 * elsewhere, and lets requests in flight finish. What is still open after `limitMs` is cut.
 */
export function drainer(app: FastifyInstance): (limitMs: number) => Promise<void> {
  const connections = new Set<Socket>()
  app.server.on("connection", (socket) => {
    connections.add(socket)
    socket.once("close", () => connections.delete(socket))
  })

  const closeIdle = (): void => {
    app.server.closeIdleConnections()
    // Node does not count as idle a connection that a browser opened ahead of need.
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy()
  }
  const cut = (): void => {
    app.log.warn({ connections: connections.size }, "Connections were cut to stop in time")
    for (const socket of connections) socket.destroy()
  }

  return async (limitMs) => {
    for (const socket of app.websocketServer.clients) socket.close(GOING_AWAY)
    const timers = [setInterval(closeIdle, 50), setTimeout(cut, limitMs)]
    await app.close().finally(() => timers.forEach(clearTimeout))
  }
}
