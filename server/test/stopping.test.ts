import { once } from "node:events"
import { rm } from "node:fs/promises"
import { request } from "node:http"
import { connect } from "node:net"
import { expect, onTestFinished, test } from "vitest"

import { startServer } from "../src/app/server"
import { readSettings } from "../src/platform/settings"
import { preparedDatabase } from "./support/prepared"
import { scratchFolder } from "./support/process"
import { person } from "./support/samples"
import { listen, newAgency } from "./support/story"

/** Sends a request's headers, and resolves once the server is waiting for its body. */
async function beginAddingAgent({ url, token }) {
  const sent = request(`${url}/agents`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  })
  await once(sent, "continue")
  return sent
}

test("a stop finishes requests in flight, sends sockets elsewhere, and cuts only what stalls", async () => {
  const dataDir = scratchFolder()
  const database = await preparedDatabase(dataDir)
  onTestFinished(() => Promise.all([database.drop(), rm(dataDir, { recursive: true })]))
  const server = await startServer(
    readSettings({ PORT: "0", DATA_DIR: dataDir, LOG_LEVEL: "error" }),
    { database: database.url ? database : undefined, drainMs: 3000 },
  )
  const manager = await newAgency(server.url)
  const socket = await listen(server.url, manager)
  const silent = connect(new URL(server.url).port, "127.0.0.1").resume()
  const [finishing, stalling] = [await beginAddingAgent(manager), await beginAddingAgent(manager)]
  const cut = once(stalling, "error")

  const stopped = server.close()
  await once(silent, "close")
  expect(await socket.closed).toBe(1001)
  await expect(fetch(`${server.url}/health`)).rejects.toThrow()

  const [answer] = await once(finishing.end(JSON.stringify(person())), "response")
  expect(answer.statusCode).toBe(201)
  expect(await cut).toMatchObject([{ code: "ECONNRESET" }])
  await stopped
})
