import { existsSync } from "node:fs"
import { readdir, rename, stat, truncate } from "node:fs/promises"
import { join } from "node:path"
import { beforeAll, expect, test } from "vitest"

import { backUp } from "../../src/backup/back-up"
import { startDemo } from "../../src/demo/demo"
import { readSettings } from "../../src/settings"
import { fillEveryTable } from "../support/every-table"
import { runCommand } from "../support/process"
import { newAgency, publishedProgram } from "../support/story"
import { entriesOf, everythingAt, everythingIn, FIRST_RELEASE, usePlaces } from "./support"

const { folder, emptyPlace } = usePlaces()
const archive = join(folder, "demo.backup")
let original, place

beforeAll(async () => {
  const { server, close } = await startDemo(readSettings({ PORT: "0" }))
  await fillEveryTable(server.url)
  const awkward = 'आशा 🙂 "quoted", \\N \\u0000 {a,b} \t\u2028\r\nNULL '
  await publishedProgram(await newAgency(server.url), [
    { title: "null", body: awkward.repeat(300) },
  ])
  await Promise.all(Object.values(server.jobs).map((job) => job.stop()))

  const client = await server.services.database.connection.pool.connect()
  await client.query(`
    insert into idempotency_keys (agency_id, caller_id, key, request_hash, answer, created_at)
    select id, id, key, '\\x00ff', answer::json, '2027-01-01 00:00:00.123456+05:30' from agencies,
      (values ('', null), ('json null', 'null'), ('spacing', '{"b": 1.10,  "a": "\\u0000"}')) as odd (key, answer)`)
  original = await everythingIn(client, server.services.files)
  await backUp(client, server.services.files, archive, { progress() {} })
  client.release()
  await close()
  place = await emptyPlace()
})

test("the demo agency restores with every record and file equal", async () => {
  expect((await stat(archive)).mode & 0o777).toBe(0o600)
  const { code, output } = await runCommand(place, "restore", archive)
  expect([code, output]).toEqual([
    0,
    expect.stringMatching(/Records +100%[^]*Files +100%[^]*Restored/),
  ])
  expect(Object.keys(original.files).length).toBeGreaterThan(10)
  expect(await everythingAt(place)).toEqual(original)
})

test("data that is already there stays, unless asked", async () => {
  const { code, output } = await runCommand(place, "restore", FIRST_RELEASE)
  expect([code, output]).toEqual([1, expect.stringMatching(/already data here.*--replace/)])

  const again = join(folder, "again.backup")
  expect((await runCommand(place, "backup", again)).code).toBe(0)
  const names = async (path) => Object.keys(await entriesOf(path)).sort()
  expect(await names(again)).toEqual(await names(archive))
})

test("a backup that fails leaves no archive, and names the file at fault", async () => {
  const [key] = Object.keys(original.files)
  const stored = join(place.DATA_DIR, "files", key)
  const failed = join(folder, "failed.backup")

  await truncate(stored, 10)
  expect((await runCommand(place, "backup", failed)).output).toContain(`${key} has 10 bytes`)
  await rename(stored, join(folder, key))
  expect(await runCommand(place, "backup", failed)).toEqual({
    code: 1,
    output: expect.stringContaining(`${key} belongs to a record, but is not in storage`),
  })
  expect([existsSync(failed), existsSync(`${failed}.partial`)]).toEqual([false, false])

  expect(await runCommand(place, "backup", failed, "--skip-missing")).toEqual({
    code: 0,
    output: expect.stringContaining(`Left out ${key}`),
  })
})

test("--replace leaves none of the old files", async () => {
  expect((await runCommand(place, "restore", FIRST_RELEASE, "--replace")).code).toBe(0)
  const archived = Object.keys(await entriesOf(FIRST_RELEASE)).filter((name) => /^files/.test(name))
  const stored = await readdir(join(place.DATA_DIR, "files"))
  expect(stored.map((key) => `files/${key}`).sort()).toEqual(archived.sort())
})
