import pg from "pg"
import { expect, onTestFinished, test } from "vitest"

import { grantRequestRole } from "../../src/platform/database/migrate"
import { POSTGRES_URL } from "../support/database"

async function connectAs(username) {
  const client = new pg.Client(Object.assign(new URL(POSTGRES_URL), { username }).href)
  await client.connect()
  onTestFinished(() => client.end())
  return client
}

// Migrating takes a lock in one database, and a role belongs to them all.
test("two first starts with one login both get its role", async () => {
  const admin = await connectAs("admin")
  await admin.query("create role twice login createrole")
  const [first, second] = [await connectAs("twice"), await connectAs("twice")]
  await Promise.all([first.query("begin"), second.query("begin")])

  await grantRequestRole(first)
  const granting = grantRequestRole(second)
  const waiting = "select from pg_locks where pid = $1 and not granted"
  await expect.poll(async () => (await admin.query(waiting, [second.processID])).rowCount).toBe(1)
  await first.query("commit")

  await second.query(`set local role ${await granting}`)
  expect((await second.query("select current_user")).rows).toEqual([
    { current_user: "twice_requests" },
  ])
})

test("a login that may not make its role is told what to ask for, and that is enough", async () => {
  const admin = await connectAs("admin")
  await admin.query("create role humble login")
  const humble = await connectAs("humble")
  const { message } = await grantRequestRole(humble).catch((error) => error)
  await admin.query(message.split("have an administrator run:")[1])
  expect(await grantRequestRole(humble)).toBe("humble_requests")
})
