import { once } from "node:events"
import { connect, createServer } from "node:net"

/**
 * The network between a server and one of its services, to be broken and mended. `url` is the
 * service's own, by way of this wire.
 */
export async function wireTo(serviceUrl) {
  const { hostname, port } = new URL(serviceUrl)
  const sockets = new Set()
  let state = "whole"
  const track = (socket) => {
    sockets.add(socket)
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket))
  }

  const server = createServer({ noDelay: true }, (near) => {
    if (state === "cut") return near.resetAndDestroy()
    track(near)
    if (state === "silent") return
    const far = track(connect({ port, host: hostname, noDelay: true }))
    near.pipe(far).pipe(near)
    near.on("close", () => state === "whole" && far.end())
    far.on("close", () => state === "whole" && near.end())
  })
  await once(server.listen(0, "127.0.0.1"), "listening")

  const resetAll = () => sockets.forEach((socket) => socket.destroy())
  return {
    url: Object.assign(new URL(serviceUrl), { port: server.address().port }).href,
    /** Ends every connection, and each new one. */
    cut() {
      state = "cut"
      resetAll()
    },
    /** Carries nothing, and tells neither end. */
    silence() {
      state = "silent"
      for (const socket of sockets) socket.unpipe().pause()
    },
    mend() {
      state = "whole"
      resetAll()
    },
    close() {
      server.close()
      resetAll()
    },
  }
}
