import { execFileSync, spawnSync } from "node:child_process"
import { mkdirSync } from "node:fs"
import { rm, stat, truncate, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { afterAll, expect, test } from "vitest"

import { scratchFolder } from "../support/process"
import { QUICK, report } from "./sizes"
import { useSite } from "./site"

const NO_ROOM =
  "503 The server cannot save just now: its disk is full or read-only. Tell whoever runs it."

const disk = scratchFolder()
const mounted = spawnSync("mount", ["-t", "tmpfs", "-o", "size=200m", "tmpfs", disk]).status === 0
afterAll(async () => {
  if (mounted) execFileSync("umount", [disk])
  await rm(disk, { recursive: true })
})

const site = useSite(() => {
  mkdirSync(join(disk, "data"))
  return { DATA_DIR: join(disk, "data") }
})

const filler = join(disk, "filler")

async function fillDisk() {
  const endless = (function* () {
    for (;;) yield Buffer.alloc(4_000_000)
  })()
  await expect(writeFile(filler, endless)).rejects.toMatchObject({ code: "ENOSPC" })
}

if (mounted) {
  test("on a full disk it refuses writes clearly, goes on reading, and recovers by itself", async () => {
    const load = site.load()
    await load.acknowledged()
    await fillDisk()
    await expect.poll(() => load.refusals[NO_ROOM]).toBeGreaterThan(30)
    await site.expectNothingLost()

    await rm(filler)
    await load.acknowledged()
    await load.stop()
    expect(Object.keys(load.refusals)).toEqual([NO_ROOM])
    await site.expectNothingLost()
    report("Full disk", { ...site.ledger.figures, ...load })
  })
} else
  console.warn("This user may not mount a tmpfs, so the disk is only made to fail, not filled.")

if (mounted && !QUICK)
  test("a start on a full disk says so, and with a little room it serves what it has", async () => {
    await site.server.stop()
    await fillDisk()
    await expect(site.start()).rejects.toThrow(/Exited with 1: The disk that holds .* is full/)
    await truncate(filler, (await stat(filler)).size - 5_000_000)
    await site.start()
    await site.expectNothingLost()
    await rm(filler)
    await site.write()
  })

test("when the disk fails every write with no warning, it stops, and nothing acknowledged is lost", async () => {
  const load = site.load()
  await load.acknowledged()
  execFileSync("prlimit", [`--pid=${site.server.pid}`, "--fsize=1"])
  await expect.poll(() => load.refusals["no answer"]).toBeGreaterThan(0)
  await Promise.all([site.kill(), load.stop()])
  expect(site.server.output()).toContain("The embedded database failed")

  await site.start()
  await site.expectNothingLost()
  await site.write()
})
