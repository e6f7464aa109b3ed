import type { Socket } from "node:net"
import type { FastifyInstance } from "fastify"

/** Docker kills a process 10 seconds after asking it to stop. */
export const DRAIN_MS = 8000
const GOING_AWAY = 1001

/**
 * Call before listening. The result stops the app: it takes no new connection, closes WebSockets,
 * and lets requests in flight finish. What is still open after `limitMs` is closed.
 */
export function drainer(app: FastifyInstance): (limitMs: number) => Promise<void> {
  const connections = new Set<Socket>()
  app.server.on("connection", (socket) => {
    connections.add(socket)
    socket.once("close", () => connections.delete(socket))
  })

  const closeIdle = (): void => {
    app.server.closeIdleConnections()
    // Node does not count as idle a connection that a browser opened and has not used.
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy()
  }
  const destroyAll = (): void => {
    app.log.warn({ connections: connections.size }, "Connections were cut to stop in time")
    for (const socket of connections) socket.destroy()
  }

  return async (limitMs) => {
    for (const socket of app.websocketServer.clients) socket.close(GOING_AWAY)
    const timers = [setInterval(closeIdle, 50), setTimeout(destroyAll, limitMs)]
    await app.close().finally(() => timers.forEach(clearTimeout))
  }
}
