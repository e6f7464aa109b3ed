// What can be counted of speed: statements sent, rows read and plans kept.
import { sql } from "kysely"
import { beforeAll, expect, test, vi } from "vitest"

import { fillEveryTable } from "./support/every-table"
import { exampleInput, ROUTES, send } from "./support/requests"
import { person } from "./support/samples"
import { useServer } from "./support/server"
import { clientOf, newAgency, publishedProgram, SIM_TARGET } from "./support/story"

const world = useServer()
let own, database

beforeAll(async () => {
  own = await fillEveryTable(world.url)
  database = world.server.services.database
  await Promise.all(Object.values(world.server.jobs).map((job) => job.stop()))
})

const MOST_STATEMENTS = {
  "companion.assignments": 4,
  "dashboard.get": 5,
  "payouts.export": 5,
  "programs.heldBack": 4,
  "programs.progress": 4,
  "companion.me": 4,
}

test("a read takes at most three statements, and a few named ones five", async () => {
  for (const route of ROUTES.filter(({ method }) => method === "GET")) {
    const before = database.statements
    const { token } = route.access === "agent" ? own.agent : own.owner
    expect((await send(world.url, token, route, exampleInput(route, own.ids))).status).toBe(200)
    expect
      .soft(database.statements - before, route.name)
      .toBeLessThanOrEqual(MOST_STATEMENTS[route.name] ?? 3)
  }
})

/** How many rows and index entries a call's transaction reads. */
async function rowsReadBy(call) {
  const READ = sql`
    select sum(pg_stat_get_xact_tuples_returned(oid))::int as read from pg_class
    where relnamespace = 'public'::regnamespace`
  let read
  const forAgency = database.forAgency.bind(database)
  vi.spyOn(database, "forAgency").mockImplementationOnce((id, mode, work) =>
    forAgency(id, mode, async (tx) => {
      const before = await tx.one(READ)
      const result = await work(tx)
      read = (await tx.one(READ)).read - before.read
      return result
    }),
  )
  await call()
  return read
}

test("Home, progress and a page of a long list read far fewer rows than there are agents", async () => {
  const AGENTS = 1500
  const manager = await newAgency(world.url)
  const rows = Array.from({ length: AGENTS }, () => Object.values(person()).join())
  const file = new File([["Name,E-mail,Phone", ...rows].join("\n")], "roster.csv")
  await manager.roster.import({ file, invite: false })
  const { id } = await publishedProgram(manager)
  await manager.assignments.create({ programId: id, matching: {} })
  await manager.targets.create({ ...SIM_TARGET, matching: {} })

  const page = { limit: 20 }
  for (const call of [
    () => manager.dashboard.get(),
    () => manager.programs.list(),
    () => manager.programs.progress({ id }),
    () => manager.agents.list(page),
    () => manager.assignments.list(page),
    () => manager.assignments.list({ ...page, programId: id }),
    () => manager.targetAssignments.list(page),
  ])
    expect.soft(await rowsReadBy(call), String(call)).toBeLessThan(AGENTS / 5)
  expect(await rowsReadBy(() => manager.roster.export())).toBeGreaterThanOrEqual(AGENTS)
})

test("tokens that are checked together are each answered for their own holder", async () => {
  const owners = await Promise.all([1, 2, 3].map(() => newAgency(world.url)))
  const callers = [...owners, clientOf(world.url, "nobody"), own.agent]
  const lookUp = vi.spyOn(database, "lookUp")
  const crowd = Array.from({ length: 40 }, (_, at) => callers[at % callers.length])
  const answers = await Promise.all(
    crowd.map(({ token }) =>
      world.server.app.inject({ url: "/agency", headers: { authorization: `Bearer ${token}` } }),
    ),
  )
  expect(answers.map((answer) => answer.json().id ?? answer.statusCode)).toEqual(
    crowd.map(({ profile, id }) => profile?.id ?? (id ? 403 : 401)),
  )
  expect(lookUp.mock.calls.length).toBeLessThan(crowd.length)
})

test("a connection keeps a bounded number of plans", async () => {
  let most = 0
  for (let shape = 0; shape < 450; shape++) {
    const { kept } = await database.forAgency(own.ids.agency, "read", (tx) =>
      tx.one(sql`select count(*) as kept, ${sql.raw(String(shape))} from pg_prepared_statements`),
    )
    most = Math.max(most, kept)
  }
  expect(most).toBeGreaterThan(100)
  expect(most).toBeLessThan(250)
})
