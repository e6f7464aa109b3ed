import { existsSync, readdirSync } from "node:fs"
import { cp, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { expect, test } from "vitest"

import { killDuringMigration, killDuringUpload, killUnderLoad } from "./kills"
import { QUICK, report } from "./sizes"
import { useSite } from "./site"

const site = useSite()
const inData = (...parts) => join(site.settings.DATA_DIR, ...parts)

test("kill -9 under load loses nothing that was acknowledged", async () => {
  report("Kills, embedded", await killUnderLoad(site))
})

test("a kill during a migration leaves the data as it was", () =>
  killDuringMigration(site, () => {
    const tables = () => readdirSync(inData("database/base"), { recursive: true })
    const before = new Set(tables())
    return () => tables().some((file) => /\/\d+$/.test(file) && !before.has(file))
  }))

test("a kill during an upload leaves no part of it", () => killDuringUpload(site))

if (!QUICK)
  test("the ledger notices a database that has gone back in time, and a changed file", async () => {
    const earlier = join(site.folder, "earlier")
    await site.server.stop()
    await cp(inData("database"), earlier, { recursive: true })
    await site.start()
    const kept = site.ledger.mark()
    await site.write()
    await site.server.stop()

    await rm(inData("database"), { recursive: true })
    await cp(earlier, inData("database"), { recursive: true })
    const { key } = site.ledger.files[0]
    expect(existsSync(inData("files", key))).toBe(true)
    await writeFile(inData("files", key), "%PDF-2", { flag: "r+" })
    await site.start()

    const { agents, files } = site.ledger
    expect(await site.ledger.losses(site.manager)).toEqual([
      ...agents.slice(kept.agents).map(({ id }) => `agent ${id} is unreadable (404)`),
      `file ${key} has other bytes`,
      ...files.slice(kept.files).map(({ key }) => `file ${key} is unreadable (404)`),
    ])
  })
