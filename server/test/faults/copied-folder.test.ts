import { cp, readdir, rm } from "node:fs/promises"
import { join } from "node:path"
import { beforeAll, expect, test } from "vitest"

import { withStorage } from "../../src/commands/storage"
import { readSettings } from "../../src/platform/settings"
import { runCommand, spawnServer } from "../support/process"
import { clientOf } from "../support/story"
import { useSite } from "./site"
import { QUICK } from "./sizes"

const site = useSite()
const at = (...names) => join(site.folder, ...names)
const copy = (from, to) =>
  cp(from, to, { recursive: true, filter: (path) => !path.endsWith("scratch") })
let fileOf

// A slow copy takes each file at another moment. Here there are two moments, with writes between.
beforeAll(async () => {
  await site.write()
  await site.server.stop()
  const { rows } = await withStorage(readSettings(site.settings), (client) =>
    client.query({
      text: "select relname, pg_relation_filepath(oid) from pg_class",
      rowMode: "array",
    }),
  )
  fileOf = Object.fromEntries(rows)
  await site.start()
  await site.kill()
  await copy(at("data"), at("early"))

  await site.start()
  await site.write()
  await site.server.stop()
  await copy(at("data"), at("stopped"))
  await site.start()
  await site.kill()
  await copy(at("data"), at("late"))
})

async function mixture(most, other, relation) {
  const DATA_DIR = at(`${most} with ${relation}`)
  const file = join("database", fileOf[relation])
  await copy(at(most), DATA_DIR)
  await copy(at(other, file), join(DATA_DIR, file))
  return { DATA_DIR }
}

const refusalOf = (settings) =>
  spawnServer(settings).then(
    (server) => server.stop().then(() => "It served."),
    ({ message }) => message,
  )

test("a killed server starts in its own folder with no check", async () => {
  await site.start()
  expect(site.server.output()).not.toContain("Checking")
  await site.kill()
})

test("a sound copy of a killed server's folder is checked, and served whole", async () => {
  await copy(at("late"), at("sound"))
  const server = await spawnServer({ DATA_DIR: at("sound") })
  const losses = await site.ledger.losses(clientOf(server.url, site.manager.token))
  await server.stop()
  expect([server.output(), losses]).toEqual([expect.stringContaining("Checking"), []])
})

test("a copy with an old index is refused with the cause, also at the next try", async () => {
  const settings = await mixture("late", "early", "agents_email_once")
  // As release 0.2.0 would have left it.
  await rm(join(settings.DATA_DIR, "database/identity"))
  const cause = /is damaged \(agents_email_once: .* lacks matching index tuple.*copied while/
  expect(await refusalOf(settings)).toMatch(cause)
  expect((await runCommand(settings, "backup", at("damaged.backup"))).output).toMatch(cause)
})

test("a copy during which the server stopped cleanly is refused too", async () => {
  const settings = await mixture("stopped", "early", "agents_email_once")
  expect(await refusalOf(settings)).toMatch(/is damaged \(agents_email_once/)
})

if (!QUICK) {
  test.each([
    ["late", "early", "history", /history_pkey: it points to rows that its table lacks/],
    ["late", "early", "history_id_seq", /history: its counter is behind its rows/],
    ["early", "late", "agents", /agents: it has changes that the log lacks/],
  ])("a %s copy with the %s file of %s is refused", async (most, other, relation, cause) => {
    expect(await refusalOf(await mixture(most, other, relation))).toMatch(cause)
  })

  test("a copy that cannot be opened at all is refused in words", async () => {
    await copy(at("late"), at("no log"))
    for (const name of await readdir(at("no log/database/pg_wal")))
      if (name.length === 24) await rm(at("no log/database/pg_wal", name))
    const refusal = await refusalOf({ DATA_DIR: at("no log") })
    expect(refusal).toMatch(/is damaged \(it cannot be recovered from its log\)/)
    expect(refusal).not.toContain("wasm")
  })
}
