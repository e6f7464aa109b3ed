import { execFileSync } from "node:child_process"
import { randomBytes } from "node:crypto"
import { readdirSync, statSync } from "node:fs"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { expect, test } from "vitest"

import { report, SOAK_SECONDS } from "./sizes"
import { useSite } from "./site"

const MB = 1_000_000
const MOST_MB = { memory: 1200, log: 300, tables: 600 }
const PROGRAM_BYTES = 200_000

const site = useSite()

function megabytesIn(part) {
  const folder = join(site.settings.DATA_DIR, "database", part)
  const sizes = readdirSync(folder, { recursive: true }).map(
    (file) => statSync(join(folder, file), { throwIfNoEntry: false })?.size ?? 0,
  )
  return Math.round(sizes.reduce((sum, size) => sum + size, 0) / MB)
}

const measure = () => ({
  memory: Math.round((execFileSync("ps", ["-o", "rss=", "-p", site.server.pid]) * 1024) / MB),
  log: megabytesIn("pg_wal"),
  tables: megabytesIn("base"),
})

const peaksOf = (samples) =>
  Object.fromEntries(
    Object.keys(MOST_MB).map((name) => [name, Math.max(...samples.map((one) => one[name]))]),
  )

test("heavy writes leave the embedded database's memory, log and tables bounded", async () => {
  const { manager } = site
  const endAt = Date.now() + SOAK_SECONDS * 1000
  const load = site.load()

  // Text that does not compress, written over and over, is what wears a table and fills the log.
  let rewrites = 0
  async function rewrite() {
    const { id } = await manager.programs.create({ type: "training", title: "Worn" })
    for (; Date.now() < endAt; rewrites++) {
      const body = randomBytes(PROGRAM_BYTES * 0.75).toString("base64")
      await manager.programs.update({ id, modules: [{ title: "All", body }] })
    }
  }
  const samples = []
  async function watch() {
    for (; Date.now() < endAt; await sleep(1000)) samples.push(measure())
  }
  await Promise.all([rewrite(), rewrite(), rewrite(), rewrite(), watch()]).finally(load.stop)

  const fifths = [0, 1, 2, 3, 4].map((n) =>
    peaksOf(samples.slice((samples.length * n) / 5, Math.ceil((samples.length * (n + 1)) / 5))),
  )
  report("Heavy writes", {
    seconds: SOAK_SECONDS,
    ...site.ledger.figures,
    rewrittenMb: Math.round((rewrites * PROGRAM_BYTES) / MB),
    slowestMs: load.slowestMs,
    peakMbInEachFifth: fifths,
  })
  expect(load.refusals).toEqual({})
  for (const [name, peak] of Object.entries(peaksOf(samples)))
    expect(peak, name).toBeLessThan(MOST_MB[name])
  // A short run is all warming up. A long one must have levelled off.
  if (SOAK_SECONDS >= 300) expect(fifths[4].memory).toBeLessThan(fifths[2].memory * 1.2)

  await site.kill()
  await site.start()
  await site.expectNothingLost()
})
