import { spawn } from "node:child_process"
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { createServer } from "node:net"
import { tmpdir } from "node:os"
import path from "node:path"

const ROOT = path.join(__dirname, "../../..")
export const PASSWORD = "correct horse"

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1")
  await once(probe, "listening")
  const { port } = probe.address()
  await new Promise((resolve) => probe.close(resolve))
  return port
}

/** Runs the real server, in a process and folder of its own, for the tests of one file. */
export function useServer() {
  let child
  const server = {
    /** Calls the API as `token`: `request("POST /agents", token, body)`. A refusal throws. */
    async request(route, token, body) {
      const [method, at] = route.split(" ")
      const json = body && !(body instanceof FormData)
      const response = await fetch(server.address + at, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json && { "content-type": "application/json" }),
        },
        body: json ? JSON.stringify(body) : body,
      })
      if (!response.ok) throw new Error(`${route}: ${await response.text()}`)
      return response.status === 204 ? undefined : response.json()
    },

    /** A new owner with an empty Kenyan agency. `request` calls the API as them. */
    async newOwner(agency = "North Team") {
      const email = `${randomUUID()}@example.com`
      const { token } = await server.request("POST /auth/register", null, {
        name: "Mira Shah",
        email,
        password: PASSWORD,
      })
      const request = (route, body) => server.request(route, token, body)
      await request("POST /agency", { name: agency, currency: "KES", country: "KE" })
      return { ...(await request("GET /me")), token, request }
    },
  }

  beforeAll(async () => {
    const port = await freePort()
    server.address = `http://127.0.0.1:${port}`
    server.dataDir = mkdtempSync(path.join(tmpdir(), "field-agency-"))
    child = spawn(process.execPath, ["server/dist/cli.js", "serve"], {
      cwd: ROOT,
      env: { PATH: process.env.PATH, PORT: port, DATA_DIR: server.dataDir },
      stdio: ["ignore", "ignore", "inherit"],
    })
    while (!(await server.request("GET /health").catch(() => false))) {
      if (child.exitCode !== null) throw new Error("The server did not start.")
      await new Promise((resolve) => setTimeout(resolve, 100))
    }
  })

  afterAll(async () => {
    if (child.kill()) await once(child, "exit")
    rmSync(server.dataDir, { recursive: true, force: true })
  })

  return server
}
