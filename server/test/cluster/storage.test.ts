import { randomBytes, randomUUID } from "node:crypto"
import { existsSync } from "node:fs"
import { rm, writeFile } from "node:fs/promises"
import { buffer } from "node:stream/consumers"
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"

import { openFileStore } from "../../src/platform/storage/store"
import { readSettings } from "../../src/platform/settings"
import { scratchFolder } from "../support/process"
import { scratchBucket } from "../support/storage"
import { wireTo } from "../support/wire"

const dataDir = scratchFolder()
let bucket

const open = async (changes = {}) =>
  openFileStore(readSettings({ DATA_DIR: dataDir, ...bucket, ...changes }))

beforeAll(async () => {
  bucket = await scratchBucket()
})
afterAll(() => rm(dataDir, { recursive: true }))

test("a file in S3 is read whole and by range, until it is removed", async () => {
  const store = await open()
  const [key, path, bytes] = [randomUUID(), store.scratchPath(), randomBytes(12_000_000)]
  await writeFile(path, bytes)
  await store.put(key, path)
  expect(existsSync(path)).toBe(false)

  expect(bytes.equals(await buffer(await store.read(key)))).toBe(true)
  const part = await store.read(key, { start: 9_000_000, end: 9_000_009 })
  expect(await buffer(part)).toEqual(bytes.subarray(9_000_000, 9_000_010))

  await store.remove(key)
  await store.remove(key)
  expect(await store.read(key)).toBeUndefined()
})

test("a download whose storage goes away fails, and is never taken for a whole or a missing file", async () => {
  const wire = await wireTo(bucket.S3_ENDPOINT)
  onTestFinished(wire.close)
  const store = await open({ S3_ENDPOINT: wire.url })
  const [key, path] = [randomUUID(), store.scratchPath()]
  await writeFile(path, Buffer.alloc(30_000_000))
  await store.put(key, path)

  const begun = await store.read(key)
  wire.cut()
  await expect(buffer(begun)).rejects.toThrow()
  await expect(store.read(key)).rejects.toMatchObject({ code: "unavailable" })
})

test.each([
  ["S3_BUCKET", "", /also set S3_BUCKET\./],
  ["S3_BUCKET", "not-made", /S3_BUCKET names no bucket/],
  ["S3_ACCESS_KEY_ID", "stranger", /S3_ACCESS_KEY_ID is not known/],
  ["S3_SECRET_ACCESS_KEY", "mistyped", /S3_SECRET_ACCESS_KEY is wrong/],
  ["S3_ENDPOINT", "s3.example.com", /S3_ENDPOINT must be an address/],
])("%s set to %j is named at start", async (name, value, message) => {
  await expect(open({ [name]: value })).rejects.toThrow(message)
})
