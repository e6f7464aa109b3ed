// Kills that both kinds of database are put through.
import { randomInt } from "node:crypto"
import { cp, symlink, writeFile } from "node:fs/promises"
import { request } from "node:http"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, vi } from "vitest"

import { spawnCommand } from "../support/process"
import { pdfBytes } from "../support/samples"
import { partialUploads } from "../support/scratch"
import { KILLS, QUICK, REPEATS } from "./sizes"

const SERVER = join(import.meta.dirname, "../..")

/** Runs a command, and kills it at some moment within `spreadMs` of `begun` becoming true. */
export async function killOnce(begun, spreadMs, settings, args, cli = undefined) {
  const { child, ended } = spawnCommand({ PORT: "0", ...settings }, args, cli)
  try {
    await vi.waitUntil(begun, { timeout: 300_000, interval: 2 })
    await sleep(randomInt(spreadMs))
  } finally {
    child.kill("SIGKILL")
  }
  expect(await ended).toMatchObject({ code: null })
}

export async function killUnderLoad(site) {
  for (let kill = 0; kill < KILLS; kill++) {
    const [mark, load] = [site.ledger.mark(), site.load()]
    await load.acknowledged()
    await sleep(randomInt(QUICK ? 100 : 1000))
    expect(load.refusals).toEqual({})
    await Promise.all([site.kill(), load.stop()])
    await site.start()
    await site.expectNothingLost(mark)
  }
  await site.expectNothingLost()
  // Mail that a killed server had claimed waits half a minute, which the quick size has no time for.
  return { kills: KILLS, ...site.ledger.figures, ...(!QUICK && (await site.allMailArrives())) }
}

/** The built server with one more migration, which spoils every agent and then takes its time. */
async function nextRelease(folder) {
  const copy = join(folder, "next/server")
  for (const part of ["dist", "migrations", "package.json"])
    await cp(join(SERVER, part), join(copy, part), { recursive: true })
  await symlink(join(SERVER, "../node_modules"), join(folder, "next/node_modules"))
  await writeFile(
    join(copy, "migrations/9999_slow.sql"),
    "update agents set name = 'Half migrated'; create table half_made (n int); select pg_sleep(2)",
  )
  return join(copy, "dist/cli.js")
}

/** `watch` is called before each try, and gives a test of whether that migration is under way. */
export async function killDuringMigration(site, watch) {
  const cli = await nextRelease(site.folder)
  for (let kill = 0; kill < REPEATS; kill++) {
    await site.server.stop()
    await killOnce(watch(), 200, site.settings, ["serve"], cli)
    // It would refuse a database in which the migration had been recorded.
    await site.start()
  }
  await site.expectNothingLost()
}

export async function killDuringUpload(site) {
  const arriving = () => partialUploads(site.settings.DATA_DIR)
  for (let kill = 0; kill < REPEATS; kill++) {
    const upload = request(`${site.server.url}/files`, {
      method: "POST",
      headers: {
        authorization: `Bearer ${site.manager.token}`,
        "content-type": "multipart/form-data; boundary=part",
      },
    })
    const broken = new Promise((resolve) => upload.on("error", resolve))
    upload.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n')
    upload.write(Buffer.concat([pdfBytes(), Buffer.alloc(2_000_000)]))
    await expect.poll(arriving).toHaveLength(1)
    await Promise.all([site.kill(), broken])
    await site.start()
    expect(arriving()).toEqual([])
  }
  await site.expectNothingLost()
}
