import { execFileSync } from "node:child_process"
import { createHash } from "node:crypto"
import { once } from "node:events"
import { rm } from "node:fs/promises"
import { request } from "node:http"
import { json } from "node:stream/consumers"
import { pipeline } from "node:stream/promises"
import { afterAll, beforeAll, expect, test } from "vitest"

import { preparedDatabase } from "./support/prepared"
import { scratchFolder, spawnServer } from "./support/process"
import { MP4_START } from "./support/samples"
import { newAgency } from "./support/story"

const MB = 1024 * 1024
const dataDir = scratchFolder()
let database, server, manager

beforeAll(async () => {
  database = await preparedDatabase(dataDir)
  server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: database.url })
  manager = await newAgency(server.url)
})

afterAll(async () => {
  await server?.stop()
  await database.drop()
  await rm(dataDir, { recursive: true })
})

const residentMb = () => Number(execFileSync("ps", ["-o", "rss=", "-p", String(server.pid)])) / 1024

/** Streams a video of that size, a megabyte at a time, and returns the answer with its digest. */
async function uploadVideo(size) {
  const digest = createHash("sha1")
  async function* form() {
    yield '--b\r\nContent-Disposition: form-data; name="file"; filename="talk.mp4"\r\n\r\n'
    for (let sent = 0; sent < size; sent += MB) {
      const part = Buffer.alloc(Math.min(MB, size - sent), 128 + ((sent / MB) % 100))
      if (sent === 0) MP4_START.copy(part)
      digest.update(part)
      yield part
    }
    yield "\r\n--b--\r\n"
  }
  const headers = {
    authorization: `Bearer ${manager.token}`,
    "content-type": "multipart/form-data; boundary=b",
  }
  const sending = request(`${server.url}/files`, { method: "POST", headers })
  const [[response]] = await Promise.all([once(sending, "response"), pipeline(form, sending)])
  return { ...(await json(response)), digest: digest.digest("hex") }
}

test("a 500 MB video goes up and comes back while the server grows by less than 100 MB", async () => {
  const before = residentMb()
  let most = before
  const watching = setInterval(() => (most = Math.max(most, residentMb())), 100)
  try {
    const { fileKey, sizeBytes, digest } = await uploadVideo(500 * MB)
    expect(sizeBytes).toBe(500 * MB)
    const returned = createHash("sha1")
    for await (const part of (await fetch((await manager.files.get({ key: fileKey })).url)).body)
      returned.update(part)
    expect(returned.digest("hex")).toBe(digest)
  } finally {
    clearInterval(watching)
  }
  expect(most - before).toBeLessThan(100)
})

test("one byte more is refused", async () => {
  expect(await uploadVideo(500 * MB + 1)).toMatchObject({
    status: 413,
    detail: expect.stringContaining("500 MB"),
  })
})
