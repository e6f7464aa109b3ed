import { existsSync, readdirSync, statSync } from "node:fs"
import { join } from "node:path"
import { expect, onTestFinished, test, vi } from "vitest"

import { runCommand, spawnCommand, spawnServer } from "../support/process"
import { clientOf } from "../support/story"
import { Ledger } from "./ledger"
import { useSite } from "./site"
import { QUICK, report } from "./sizes"

// Far longer than the path of a Unix socket may be.
const site = useSite(({ folder }) => ({
  DATA_DIR: join(folder, "a long name ".repeat(15), "data"),
}))
const inData = (...names) => join(site.settings.DATA_DIR, ...names)
const copies = () =>
  readdirSync(inData("scratch"), { withFileTypes: true }).filter((one) => one.isDirectory())

/** A backup that has its snapshot and has begun its archive, and is then held still. */
async function suspendedBackup(name) {
  const archive = join(site.folder, name)
  const { child, ended } = spawnCommand(site.settings, ["backup", archive])
  onTestFinished(() => void child.kill("SIGKILL"))
  await Promise.race([
    vi.waitUntil(() => existsSync(`${archive}.partial`), { timeout: 120_000, interval: 2 }),
    ended.then(({ output }) => expect.fail(output)),
  ])
  child.kill("SIGSTOP")
  return { archive, child, ended }
}

/** Returns where the document's bytes are. */
async function deleteAgentWithDocument() {
  const { ledger, manager } = site
  const agent = ledger.agents.find(({ fileKey }) => fileKey)
  await manager.agents.remove({ id: agent.id })
  ledger.agents = ledger.agents.filter((one) => one !== agent)
  ledger.files = ledger.files.filter(({ key }) => key !== agent.fileKey)
  return inData("files", agent.fileKey)
}

async function writeUntilDocumented() {
  while (!site.ledger.agents.some(({ fileKey }) => fileKey)) await site.write()
}

test("only the folder's owner can reach the server's socket", () => {
  expect(statSync(inData("scratch")).mode & 0o777).toBe(0o700)
  expect(statSync(inData("scratch/backup.sock")).mode & 0o777).toBe(0o600)
})

test("a backup under load holds all that was acknowledged, and a file deleted meanwhile", async () => {
  await writeUntilDocumented()
  if (!QUICK) await site.write(1500)
  const before = Object.assign(new Ledger(), JSON.parse(JSON.stringify(site.ledger)))
  const load = site.load()
  const { archive, child, ended } = await suspendedBackup("live.backup")
  await load.stop()
  expect(load.refusals).toEqual({})

  const deleted = await deleteAgentWithDocument()
  await site.manager.groups.create({ name: "After the snapshot" })
  await site.write()
  child.kill("SIGCONT")
  expect(await ended).toMatchObject({ code: 0 })
  expect(copies()).toEqual([])
  await expect.poll(() => existsSync(deleted)).toBe(false)

  // A restore checks every key, so it fails unless the tables are of one instant.
  const elsewhere = { DATA_DIR: join(site.folder, "restored") }
  expect(await runCommand(elsewhere, "restore", archive)).toMatchObject({ code: 0 })
  const restored = await spawnServer(elsewhere)
  onTestFinished(() => restored.stop())
  const manager = clientOf(restored.url, site.manager.token)
  expect(await before.losses(manager)).toEqual([])
  expect((await manager.groups.list()).items).toEqual([])
  report("Backup under load", { ...before.figures, slowestMs: load.slowestMs })
})

test("after a killed backup the server removes its copy, and deletes files again", async () => {
  await writeUntilDocumented()
  const { child } = await suspendedBackup("killed.backup")
  const deleted = await deleteAgentWithDocument()
  expect(copies()).toHaveLength(1)
  child.kill("SIGKILL")
  await expect.poll(() => [copies(), existsSync(deleted)]).toEqual([[], false])
})

test("a server stops without waiting for a backup, which fails and leaves nothing", async () => {
  const { archive, child, ended } = await suspendedBackup("orphaned.backup")
  expect(await site.server.stop()).toEqual([0, null])
  child.kill("SIGCONT")
  expect(await ended).toEqual({ code: 1, output: expect.stringContaining("The server stopped") })
  expect([existsSync(archive), existsSync(`${archive}.partial`), copies()]).toEqual([
    false,
    false,
    [],
  ])
})
