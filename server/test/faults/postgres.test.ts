// One file, which runs alone, since its scenarios take the shared PostgreSQL and S3 servers away.
import { execFile } from "node:child_process"
import { setTimeout as sleep } from "node:timers/promises"
import { promisify } from "node:util"
import pg from "pg"
import { sql } from "kysely"
import { expect, onTestFinished, test } from "vitest"

import { Database } from "../../src/platform/database/database"
import { connect } from "../../src/platform/database/open"
import { toProblem } from "../../src/platform/http/errors"
import { POSTGRES_URL, scratchDatabase } from "../support/database"
import { scratchBucket } from "../support/storage"
import { wireTo } from "../support/wire"
import { killDuringMigration, killDuringUpload, killUnderLoad } from "./kills"
import { mailMany } from "./mailing"
import { QUICK, report } from "./sizes"
import { useSite } from "./site"

/** Far above the server's own limits, so that a busy machine does not fail it. A hang takes minutes. */
const HUNG_MS = 40_000
const wires = {}

const site = useSite(async ({ smtp }) => {
  const [database, bucket] = await Promise.all([scratchDatabase(), scratchBucket()])
  wires.database = await wireTo(database.url)
  wires.storage = await wireTo(bucket.S3_ENDPOINT)
  wires.mail = await wireTo(smtp.url)
  site.cleanUp = () => (Object.values(wires).forEach((wire) => wire.close()), database.drop())
  return {
    ...bucket,
    DATABASE_URL: wires.database.url,
    S3_ENDPOINT: wires.storage.url,
    SMTP_URL: wires.mail.url,
  }
})

const CONTROLS = { database: "TEST_DATABASE_CONTROL", storage: "TEST_S3_CONTROL" }
const control = (service, order) => promisify(execFile)(process.env[CONTROLS[service]], [order])

/** Each takes a service away, and gives how to bring it back. */
const WAYS = {
  "is cut off": (service) => (wires[service].cut(), wires[service].mend),
  "falls silent": (service) => (wires[service].silence(), wires[service].mend),
  crashes: (service) => control(service, "crash").then(() => () => control(service, "start")),
}
const REFUSALS = {
  database: "503 The server cannot reach its database. Try again shortly.",
  storage: "503 The server cannot reach its file storage. Try again shortly.",
}

test.each(QUICK ? ["is cut off"] : ["is cut off", "falls silent"])(
  "when the mail server %s, writes go on and the mail that waited is delivered",
  async (way) => {
    await site.allMailArrives()
    const bringBack = WAYS[way]("mail")
    const mark = site.ledger.mark()
    await site.write(40)
    const waiting = site.ledger.agents.slice(mark.agents).filter((one) => one.invited)
    const states = () =>
      Promise.all(
        waiting.map(async ({ id }) => (await site.manager.agents.get({ id })).invitation.state),
      )
    await expect.poll(states, { timeout: 120_000, interval: 200 }).toContain("failed")

    bringBack()
    const backAt = Date.now()
    const { repeated } = await site.allMailArrives()
    const deliveredAfterMs = Date.now() - backAt
    await site.manager.companion.openSession(
      await site.smtp.firstTo(waiting[0].email).then(({ code }) => ({ code })),
    )
    report(`Mail server ${way}`, { waited: waiting.length, repeated, deliveredAfterMs })
  },
)

const EVERY_OUTAGE = Object.keys(REFUSALS).flatMap((service) =>
  Object.keys(WAYS).map((way) => [service, way]),
)
const QUICK_OUTAGES = [
  ["storage", "is cut off"],
  ["database", "crashes"],
]

test.each(QUICK ? QUICK_OUTAGES : EVERY_OUTAGE)(
  "when the %s %s, requests get a clear 503, and the same process recovers with nothing lost",
  async (service, way) => {
    const load = site.load()
    await load.acknowledged()
    const bringBack = await WAYS[way](service)
    try {
      await expect
        .poll(() => load.refusals[REFUSALS[service]], { timeout: 90_000 })
        .toBeGreaterThan(15)
    } finally {
      await bringBack()
    }
    const backAt = Date.now()
    await load.acknowledged()
    const recoveredAfterMs = Date.now() - backAt
    await load.stop()

    // A download that has begun can only be cut.
    const answers = Object.keys(load.refusals).filter((answer) => answer !== "200 cut short")
    expect(answers).toEqual([REFUSALS[service]])
    expect(load.slowestMs).toBeLessThan(HUNG_MS)
    await site.expectNothingLost()
    report(`The ${service} ${way}`, { ...load, recoveredAfterMs })
  },
)

test("requests and sign-in links get through during a large mailing", async () => {
  report("Mailing", await mailMany(site))
})

test("kill -9 under load loses nothing that was acknowledged", async () => {
  report("Kills, PostgreSQL and S3", await killUnderLoad(site))
})

if (!QUICK) {
  test("a token check that is alone on a silent database is ended too", async () => {
    const wire = await wireTo(POSTGRES_URL)
    const database = new Database(await connect({ url: wire.url }, () => {}), "")
    onTestFinished(() => database.close().finally(wire.close))
    wire.silence()
    const ended = database.lookUp(sql`select`).catch((error) => toProblem(error).body.status)
    expect(await Promise.race([ended, sleep(HUNG_MS, "hung", { ref: false })])).toBe(503)
  })

  test("a kill during a migration leaves the data as it was", async () => {
    const watcher = new pg.Pool({ connectionString: POSTGRES_URL })
    const sleeping = "select from pg_stat_activity where wait_event = 'PgSleep'"
    const migrating = async () => (await watcher.query(sleeping)).rowCount
    await killDuringMigration(site, () => migrating).finally(() => watcher.end())
  })

  test("a kill during an upload leaves no part of it", () => killDuringUpload(site))
}
