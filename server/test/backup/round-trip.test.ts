import { existsSync } from "node:fs"
import { readdir, rename, rm, stat, truncate } from "node:fs/promises"
import { join } from "node:path"
import { beforeAll, expect, onTestFinished, test } from "vitest"

import { withStorage } from "../../src/commands/storage"
import { readSettings } from "../../src/platform/settings"
import { runCommand, spawnServer } from "../support/process"
import { compile } from "../../src/platform/database/query-builder"
import { RECOUNT } from "../support/recount"
import { PASSWORD } from "../support/samples"
import { clientOf } from "../support/story"
import { backUpDemo } from "./demo"
import { entriesOf, everythingAt, FIRST_RELEASE, usePlaces } from "./support"

const { folder, emptyPlace } = usePlaces()
const archive = join(folder, "demo.backup")
let original, place

beforeAll(async () => {
  original = await backUpDemo(archive)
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
  // One that no record holds may be an upload still arriving, which a backup passes over.
  const attached = "select id as key from files where discard_at is null"
  const { rows } = await withStorage(readSettings(place), (client) => client.query(attached))
  const [{ key }] = rows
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

test("the first release's archive replaces it all, is upgraded, and serves", async () => {
  // Folders of that release have no marker.
  await rm(join(place.DATA_DIR, "release.json"))
  expect(await runCommand(place, "restore", FIRST_RELEASE, "--replace")).toEqual({
    code: 0,
    output: expect.stringContaining("Restored 881 records and 44 files"),
  })
  const archived = Object.entries(await entriesOf(FIRST_RELEASE)).filter(([name]) =>
    /^files/.test(name),
  )
  const stored = await readdir(join(place.DATA_DIR, "files"))
  expect(stored.map((key) => `files/${key}`).sort()).toEqual(archived.map(([name]) => name).sort())

  // That release kept no running totals, so these are the migration's own count.
  await withStorage(readSettings(place), async (client) => {
    expect((await client.query(compile(RECOUNT).text)).rows).toEqual([])
    const undrawn = await client.query("select mime_type from files where pages_due_at < now()")
    expect(undrawn.rows).toEqual([{ mime_type: "application/pdf" }])
    const kinds = "select kind from totals union select 'mean' from mean_achievements"
    expect((await client.query(kinds)).rowCount).toBe(7)
  })

  const { url, stop } = await spawnServer(place)
  onTestFinished(() => stop())
  const { token } = await clientOf(url).auth.login({
    email: "demo@example.com",
    password: PASSWORD,
  })
  const manager = clientOf(url, token)
  const { items, total } = await manager.agents.list({ limit: 100 })
  expect([items.length, total, (await manager.dashboard.get()).agents.total]).toEqual([19, 19, 19])
  for (const [name, bytes] of archived) {
    const file = await fetch((await manager.files.get({ key: name.slice("files/".length) })).url)
    expect(bytes.equals(Buffer.from(await file.arrayBuffer()))).toBe(true)
  }

  // A new entry in the history takes the next number, and so comes first.
  const { id } = items.find(({ status }) => status === "active")
  await manager.agents.deactivate({ id })
  expect((await manager.agents.history({ id })).items[0].action).toBe("agent.deactivated")

  expect(await runCommand(place, "restore", archive, "--replace")).toEqual({
    code: 1,
    output: expect.stringContaining("A server is using"),
  })
  const { output } = await runCommand(place, "backup", archive)
  expect(output).toMatch(/already exists/)
})
