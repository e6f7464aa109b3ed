// That long jobs take turns with other requests. `npm run bench -- --waits` times the turns.
import { sql } from "kysely"
import { beforeAll, expect, onTestFinished, test, vi } from "vitest"

import { peopleOf, rosterOf } from "../../../bench/seed/people"
import { useServer } from "../support/server"
import { newAgency, publishedProgram } from "../support/story"
import { QUICK } from "./sizes"

const AGENTS = QUICK ? 600 : 10_000
const TITLES = ["Cash", "Safety"]

const world = useServer()
let manager

beforeAll(async () => {
  await world.server.jobs.notices.stop()
  manager = await newAgency(world.url)
  await manager.roster.import({ file: rosterOf(peopleOf(AGENTS, 1, "latin")), invite: false })
  for (const title of TITLES) {
    const { id } = await publishedProgram(manager, [title])
    await manager.assignments.create({ programId: id, matching: {}, dueDate: "2199-01-01" })
  }
})

/** Calls `between` after each of an agency's transactions, other than its own. */
function afterEachTransaction(between) {
  const { database } = world.server.services
  const transact = database.forAgency.bind(database)
  let inside = false
  const spy = vi.spyOn(database, "forAgency").mockImplementation(async (...work) => {
    const result = await transact(...work)
    if (inside) return result
    inside = true
    await between().finally(() => (inside = false))
    return result
  })
  onTestFinished(() => spy.mockRestore())
}

test("others write during an export, and an agent renamed meanwhile is in it once", async () => {
  const { items } = await manager.agents.list({ limit: 100 })
  let renamed = 0
  afterEachTransaction(() => manager.agents.update({ id: items[renamed++].id, name: "Zz Last" }))

  const lines = (await manager.assignments.export()).trimEnd().split("\r\n").slice(1)
  expect(renamed).toBeGreaterThanOrEqual(AGENTS / 200)
  expect(lines).toHaveLength(AGENTS * TITLES.length)
  expect(new Set(lines.map((line) => line.match(/[^,]+@[^,]+/)[0])).size).toBe(AGENTS)
})

test("reminders that all fall due at once go a thousand to a transaction, each once", async () => {
  const sent = async () =>
    world.server.services.database.asOwner((tx) =>
      tx.run(sql`select from notices where title like 'Overdue:%'`),
    )
  const counts = [0]
  afterEachTransaction(async () => counts.push(await sent()))
  world.setTime("2199-02-01")

  await world.server.jobs.reminders.runNow()
  expect(await sent()).toBe(AGENTS * TITLES.length)
  expect(Math.max(...counts.slice(1).map((count, at) => count - counts[at]))).toBe(1000)
})
