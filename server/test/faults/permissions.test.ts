import { execFileSync, spawnSync } from "node:child_process"
import { existsSync } from "node:fs"
import { chmod, chown, mkdir, stat } from "node:fs/promises"
import { join } from "node:path"
import { describe, expect, test } from "vitest"

import { runCommand } from "../support/process"
import { killOnce } from "./kills"
import { uploadInto } from "./load"
import { useSite } from "./site"
import { QUICK } from "./sizes"

const IS_ROOT = process.getuid() === 0
const NOBODY = 65534
const PROJECT = join(import.meta.dirname, "../../..")

// Permissions mean nothing to root, so under root the server runs as nobody.
const AS_NOBODY = `--import=data:text/javascript,${encodeURIComponent(
  `if (process.getuid() === 0) { process.setgid(${NOBODY}); process.setuid(${NOBODY}) }`,
)}`
const nobodyCanRunIt = () =>
  spawnSync("test", ["-r", join(PROJECT, "package.json")], { uid: NOBODY, gid: NOBODY }).status ===
  0

describe.skipIf(IS_ROOT && !nobodyCanRunIt())("a server that is not root", () => {
  const site = useSite(async ({ folder, settings }) => {
    await mkdir(join(folder, "archives"), { mode: 0o700 })
    if (!IS_ROOT) return {}
    await chmod(folder, 0o755)
    await mkdir(settings.DATA_DIR, { mode: 0o700 })
    await chown(settings.DATA_DIR, NOBODY, NOBODY)
    return { NODE_OPTIONS: AS_NOBODY }
  })
  const inData = (name) => join(site.settings.DATA_DIR, name)

  async function withMode(path, mode, work) {
    const before = await stat(path)
    await chmod(path, mode)
    await work().finally(() => chmod(path, before.mode))
  }

  test("an upload into a files folder that it may not write says so, and the log names it", () =>
    withMode(inData("files"), 0o500, async () => {
      await expect(uploadInto(site.ledger, site.manager)).rejects.toThrow(/503 .* lacks permission/)
      await expect.poll(site.server.output).toContain(inData("files"))
    }))

  test("it does not start with a path that it may not use, and names that path", async () => {
    const key = await uploadInto(site.ledger, site.manager)
    await site.server.stop()
    const cases = [
      ["database/global/pg_control", 0o400],
      ["files", 0o500],
      [`files/${key}`, 0],
      ["database/pg_wal", 0],
      ["release.json", 0],
      [".", 0o500],
    ]
    for (const [name, mode] of QUICK ? cases.slice(0, 2) : cases)
      await withMode(inData(name), mode, () =>
        expect(site.start()).rejects.toThrow(
          `Exited with 1: This user lacks permission to use ${inData(name)}. `,
        ),
      )
  })

  test.runIf(IS_ROOT)(
    "root's backups and restores leave nothing of root's, even if killed",
    async () => {
      const { DATA_DIR } = site.settings
      const archive = join(site.folder, "archives/agency.backup")
      const leftovers = () =>
        String(execFileSync("find", [DATA_DIR, "-uid", "0", "-o", "-gid", "0"]))
      async function asRoot(command) {
        expect(await runCommand({ DATA_DIR }, command, archive, "--replace")).toMatchObject({
          code: 0,
        })
        expect([leftovers(), (await stat(archive)).uid]).toEqual(["", 0])
      }

      await asRoot("backup")
      if (!QUICK) {
        const writing = () => existsSync(`${archive}.partial`)
        await killOnce(writing, 1, { DATA_DIR }, ["backup", archive, "--replace"])
        expect(leftovers()).toBe("")
        await asRoot("restore")
      }
      await site.start()
      if (!QUICK) await asRoot("backup")
      await site.write()
      await site.expectNothingLost()
    },
  )
})
