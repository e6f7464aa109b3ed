import { execFileSync, spawnSync } from "node:child_process"
import { mkdirSync } from "node:fs"
import { rm, writeFile } from "node:fs/promises"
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

async function fillDisk() {
  const filler = join(disk, "filler")
  const endless = (function* () {
    for (;;) yield Buffer.alloc(4_000_000)
  })()
  await expect(writeFile(filler, endless)).rejects.toMatchObject({ code: "ENOSPC" })
  return () => rm(filler)
}

if (mounted) {
  test("on a full disk it refuses writes clearly, goes on reading, and recovers by itself", async () => {
    const load = site.load()
    await load.acknowledged()
    const makeRoom = await fillDisk()
    await expect.poll(() => load.refusals[NO_ROOM]).toBeGreaterThan(30)
    await site.expectNothingLost()

    await makeRoom()
    await load.acknowledged()
    await load.stop()
    expect(Object.keys(load.refusals)).toEqual([NO_ROOM])
    await site.expectNothingLost()
    report("Full disk", { ...site.ledger.figures, ...load })
  })
} else
  console.warn("This user may not mount a tmpfs, so the disk is only made to fail, not filled.")

if (mounted && !QUICK)
  test("on a full disk it also starts, and serves what it has", async () => {
    await site.server.stop()
    const makeRoom = await fillDisk()
    await site.start()
    await site.expectNothingLost()
    await makeRoom()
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
