// These tests talk to the database itself, as the request role, with no server code in between.
import { rm } from "node:fs/promises"
import { join } from "node:path"
import pg from "pg"
import { afterAll, beforeAll, expect, test } from "vitest"

import { connect } from "../src/platform/database/open"
import { fillEveryTable } from "./support/every-table"
import { preparedDatabase } from "./support/prepared"
import { scratchFolder, spawnServer } from "./support/process"
import { POSTGRES_URL } from "./support/database"

const dataDir = scratchFolder()
let database, connection, session, own, other

beforeAll(async () => {
  database = await preparedDatabase(dataDir)
  const server = await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: database.url })
  own = (await fillEveryTable(server.url)).ids.agency
  other = (await fillEveryTable(server.url)).ids.agency
  await server.stop()
  connection = await connect(
    database.url ? { url: database.url } : { folder: join(dataDir, "database") },
    console.error,
  )
  session = await connection.pool.connect()
})

afterAll(async () => {
  session?.release()
  await connection?.close()
  await database.drop()
  await rm(dataDir, { recursive: true })
})

const rows = async (text, values = undefined) => (await session.query(text, values)).rows

/** The number of rows that a statement sees or changes, or its error's code. Nothing is kept. */
async function asRequestRole(agencyId, text, values = undefined) {
  const [{ role }] = await rows("select current_user || '_requests' as role")
  await session.query(
    `begin; set local role ${pg.escapeIdentifier(role)}; set local app.agency_id = '${agencyId}'`,
  )
  const outcome = await session.query(text, values).then(
    ({ rowCount }) => rowCount,
    ({ code }) => code,
  )
  await session.query("rollback")
  return outcome
}

const DENIED = "42501"
const tablesIn = async (schema) =>
  (
    await rows(
      "select oid::regclass::text as name from pg_class where relnamespace = $1::regnamespace and relkind in ('r', 'p', 'v', 'm')",
      [schema],
    )
  ).map(({ name }) => name)

/** Every way in which one table fails to keep agencies apart. */
async function breachesOf(table) {
  const column = table === "agencies" ? "id" : "agency_id"
  const [theirs] = await rows(
    `select to_json(t) as row from ${table} t where ${column} = $1 limit 1`,
    [other],
  )
  if (!theirs) return ["has no row to try: add one to fillEveryTable"]
  const [{ columns }] = await rows(
    "select string_agg(quote_ident(attname), ',') as columns from pg_attribute where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''",
    [table],
  )
  const holds = {
    "hides its own rows": (await asRequestRole(own, `select from ${table}`)) > 0,
    "shows their rows":
      (await asRequestRole(own, `select from ${table} where ${column} <> $1 or ${column} is null`, [
        own,
      ])) === 0,
    "shows rows with no agency set": (await asRequestRole("", `select from ${table}`)) === 0,
    "updates their rows":
      (await asRequestRole(own, `update ${table} set ${column} = ${column} where ${column} = $1`, [
        other,
      ])) === 0,
    "deletes their rows":
      (await asRequestRole(own, `delete from ${table} where ${column} = $1`, [other])) === 0,
    "takes a row for them":
      (await asRequestRole(
        own,
        `insert into ${table} (${columns}) select ${columns} from json_populate_record(null::${table}, $1)`,
        [theirs.row],
      )) === DENIED,
  }
  return Object.keys(holds).filter((breach) => !holds[breach])
}

test("every table refuses another agency's rows", async () => {
  const tables = await tablesIn("public")
  expect(tables).toContain("agents")
  for (const table of tables) expect(await breachesOf(table), table).toEqual([])
})

test("a new table without that protection fails the same check", async () => {
  const [{ role }] = await rows("select quote_ident(current_user || '_requests') as role")
  await session.query(
    `create table careless as select id as agency_id from agencies; grant all on careless to ${role}`,
  )
  expect(await tablesIn("public")).toContain("careless")
  expect(await breachesOf("careless")).toContain("shows their rows")
  await session.query("drop table careless")
})

test("the request role owns nothing, bypasses nothing, and cannot reach the sign-in tables", async () => {
  expect(
    await rows(`
    select rolsuper, rolbypassrls, (select count(*) from pg_class where relowner = r.oid) as owned
    from pg_roles r where rolname = current_user || '_requests'`),
  ).toEqual([{ rolsuper: false, rolbypassrls: false, owned: 0 }])
  const tables = await tablesIn("private")
  expect(tables).toContain("private.tokens")
  for (const table of tables)
    expect(await asRequestRole(own, `select from ${table}`), table).toBe(DENIED)
  expect(await rows("select rolsuper from pg_roles where rolname = current_user")).toEqual([
    { rolsuper: !POSTGRES_URL },
  ])
})

test("no foreign key between records can point into another agency", async () => {
  expect(
    await rows(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and confrelid in (select oid from pg_class where relnamespace = 'public'::regnamespace)
      and pg_get_constraintdef(oid) not like 'FOREIGN KEY (agency_id%'`),
  ).toEqual([])
})

test("history cannot be edited or deleted, even within its agency", async () => {
  expect(await asRequestRole(own, "update history set note = 'rewritten'")).toBe(0)
  expect(await asRequestRole(own, "delete from history")).toBe(0)
})
