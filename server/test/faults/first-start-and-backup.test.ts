import { existsSync } from "node:fs"
import { rm } from "node:fs/promises"
import { join } from "node:path"
import { expect, test } from "vitest"

import { runCommand } from "../support/process"
import { killOnce } from "./kills"
import { uploadInto } from "./load"
import { QUICK, REPEATS } from "./sizes"
import { useSite } from "./site"

const site = useSite(async ({ settings }) => {
  const has = (name) => () => existsSync(join(settings.DATA_DIR, name))
  // While the database is being made, and then once it is in place but not yet migrated.
  for (let kill = 0; kill < REPEATS; kill++) {
    await rm(join(settings.DATA_DIR, "database.new"), { recursive: true, force: true })
    await killOnce(has("database.new/base"), 100, settings, ["serve"])
  }
  await killOnce(has("database"), 200, settings, ["serve"])
  expect(has("release.json")()).toBe(false)
})

test("after kills during its first start, a server starts and saves", async () => {
  await site.write()
  await site.expectNothingLost()
})

test("a kill during a backup spoils neither the data nor the archive that it was replacing", async () => {
  const archive = join(site.folder, "agency.backup")
  await uploadInto(site.ledger, site.manager, 40_000_000)
  await site.server.stop()
  if (!QUICK) expect(await runCommand(site.settings, "backup", archive)).toMatchObject({ code: 0 })

  for (let kill = 0; kill < REPEATS; kill++) {
    await rm(`${archive}.partial`, { force: true })
    const writing = () => existsSync(`${archive}.partial`)
    await killOnce(writing, 30, site.settings, ["backup", archive, "--replace"])
    expect(writing()).toBe(true)
  }
  await site.start()
  await site.expectNothingLost()
  if (QUICK) return

  await site.server.stop()
  expect(await runCommand(site.settings, "restore", archive, "--replace")).toMatchObject({
    code: 0,
  })
  await site.start()
  await site.expectNothingLost()
})
