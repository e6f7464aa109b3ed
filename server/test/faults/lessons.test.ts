import { randomBytes } from "node:crypto"
import { expect, test } from "vitest"

import { invitedAgent, publishedProgram, refusal } from "../support/story"
import { useSite } from "./site"
import { QUICK, report } from "./sizes"

const [PROGRAMS, AGENTS] = QUICK ? [2, 24] : [50, 40]
const site = useSite()

test("a manager does not wait behind a crowd of agents who fetch large programs", async () => {
  const { manager } = site
  const agents = []
  while (agents.length < AGENTS) agents.push(await invitedAgent(manager))
  for (let made = 0; made < PROGRAMS; made++) {
    const body = randomBytes(240_000).toString("hex").replaceAll("0", " ")
    const { id } = await publishedProgram(manager, [{ title: "Manual", body }])
    await manager.assignments.create({ programId: id, agentIds: agents.map((one) => one.id) })
  }

  let answered = 0
  let fetching = AGENTS
  const crowd = agents.map(async ({ companion }) => {
    let [cursor, count] = [undefined, 0]
    try {
      do {
        const page = await companion.assignments({ cursor })
        answered++
        count += page.items.length
        cursor = page.nextCursor
      } while (cursor)
      return count
    } finally {
      fetching--
    }
  })
  const waits = []
  while (fetching) {
    const [before, startedAt] = [answered, performance.now()]
    await manager.agents.list()
    waits.push({ pages: answered - before, ms: Math.round(performance.now() - startedAt) })
  }

  expect(await Promise.all(crowd)).toEqual(agents.map(() => PROGRAMS))
  // Counted in pages that were served meanwhile, which does not depend on the machine.
  expect(Math.max(...waits.map(({ pages }) => pages))).toBeLessThan(AGENTS / 2)
  const slowestMs = Math.max(...waits.map(({ ms }) => ms))
  report("Large programs", { programs: PROGRAMS, agents: AGENTS, slowestMs })
})

test.each([
  ["a table of 18,000 rows", `|a|b|\n|-|-|\n${"|1|2|\n".repeat(18_000)}`, /5,000 lines/],
  ["a list 60 deep", `${"- ".repeat(60)}step`, /nested too deeply/],
])("a module with %s is refused, and the limit is stated", async (title, body, limit) => {
  const { fields } = await refusal(publishedProgram(site.manager, [{ title, body }]))
  expect(fields["modules.0.body"]).toMatch(limit)
})
