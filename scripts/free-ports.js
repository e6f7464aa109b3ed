// Prints some free loopback ports. They are below the range that the system hands out by itself, so
// that nothing takes one while its server is being restarted.
import { randomInt } from "node:crypto"
import { once } from "node:events"
import { createServer } from "node:net"

const ports = new Set()
while (ports.size < Number(process.argv[2])) {
  const port = randomInt(20_000, 32_000)
  const server = createServer().listen(port, "127.0.0.1")
  await once(server, "listening").then(
    () => ports.add(port),
    () => {},
  )
  server.close()
}
console.log([...ports].join(" "))
