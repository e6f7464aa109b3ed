import { randomBytes } from "node:crypto"
import { rm } from "node:fs/promises"
import { join } from "node:path"
import pg from "pg"
import { afterAll, beforeAll, expect, test } from "vitest"

import { startEmbedded } from "../src/platform/database/embedded/connect"
import { ensureEmbeddedFolder } from "../src/platform/database/embedded/create"
import { runMaintenance } from "../src/platform/database/embedded/maintenance"
import { migrate } from "../src/platform/database/migrate"
import { scratchFolder } from "./support/process"

const dataDir = scratchFolder()
let embedded, pool

beforeAll(async () => {
  await ensureEmbeddedFolder(join(dataDir, "database"))
  embedded = await startEmbedded(join(dataDir, "database"))
  pool = new pg.Pool({ stream: embedded.openSocket, max: 1, user: "postgres", pipeline: true })
})

afterAll(async () => {
  await pool.end()
  await embedded.close()
  await rm(dataDir, { recursive: true })
})

const value = async (query) => Object.values((await pool.query(query)).rows[0])[0]

test("every commit is synced to disk", async () => {
  await pool.query("create table commits (n int)")
  for (let n = 0; n < 20; n++) {
    const before = embedded.syncCount()
    await pool.query("insert into commits values ($1)", [n])
    expect(embedded.syncCount()).toBeGreaterThan(before)
  }
})

test("upkeep vacuums, analyses and checkpoints, so neither a table nor the log keeps growing", async () => {
  await pool.query(
    "create table worn as select n, repeat('x', 500) as filler from generate_series(1, 10000) n",
  )
  const fresh = Number(await value("select pg_relation_size('worn')"))
  for (let round = 0; round < 8; round++) {
    await pool.query("update worn set n = n + 1")
    await runMaintenance(pool)
  }
  expect(Number(await value("select pg_relation_size('worn')"))).toBeLessThan(fresh * 3)
  expect(await value("select count(*)::int from pg_stats where tablename = 'worn'")).toBe(2)
  expect(
    Number(
      await value("select pg_current_wal_insert_lsn() - redo_lsn from pg_control_checkpoint()"),
    ),
  ).toBeLessThan(20 * 1024 * 1024)
})

test("upkeep reclaims a long value that is rewritten, though its table has few dead rows", async () => {
  await pool.query("create table long_value as select '' as body")
  for (let round = 0; round < 10; round++) {
    await pool.query("update long_value set body = $1", [randomBytes(400_000).toString("base64")])
    await runMaintenance(pool)
  }
  expect(Number(await value("select pg_total_relation_size('long_value')"))).toBeLessThan(2_500_000)
})

test("a new connection inherits nothing from the one before", async () => {
  const dropped = await pool.connect()
  await dropped.query("begin; set app.agency_id = 'left over'; insert into commits values (-1)")
  dropped.release(true)
  expect(await value("select count(*)::int from commits where n < 0")).toBe(0)
  expect(await value("select coalesce(current_setting('app.agency_id', true), '')")).toBe("")
})

test("migrating twice changes nothing, and a newer release's database is refused", async () => {
  expect(await migrate(pool)).toBe(await migrate(pool))
  await pool.query("insert into private.migrations values ('9999_future.sql')")
  await expect(migrate(pool)).rejects.toThrow(/newer release/)
})
