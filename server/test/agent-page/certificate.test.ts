import { expect, test } from "vitest"

import { useServer } from "../support/server"
import { activeAgent, assignTo, newAgency, publishedProgram, refusal } from "../support/story"
import { activeContent, HOSTILE, visitAs } from "../support/visitor"

const world = useServer()

async function learning(fields) {
  // It is 2 March already in Nairobi.
  world.setTime("2027-03-01T22:00Z")
  const manager = await newAgency(world.url)
  const agent = await activeAgent(manager, "Asha Rao")
  const program = await publishedProgram(manager, ["Prices"], fields)
  const { id } = await assignTo(manager, program, agent, "2027-03-01")
  const moduleId = program.modules[0].id
  const overview = `/agent/programs/${id}`
  return { manager, agent, program, id, moduleId, overview, visitor: await visitAs(agent) }
}

test("a certificate comes with completing, is its agent's alone, and outlives a rename and a retake", async () => {
  const { manager, agent, program, id, moduleId, overview, visitor } = await learning({
    repeatMonths: 12,
  })
  const address = `${overview}/certificate`
  expect((await visitor.open(overview)).markup).not.toContain(address)
  expect((await visitor.open(address)).status).toBe(404)
  expect((await refusal(agent.companion.certificate({ id }))).status).toBe(404)

  const { completedAt } = await agent.companion.completeModule({ id, moduleId })
  await manager.programs.update({ id: program.id, title: "Renamed" })
  await manager.programs.retake({ id: program.id, moduleIds: [moduleId] })
  expect((await agent.companion.outlines()).items).toMatchObject([{ certifiedAt: completedAt }])
  expect((await visitor.open(overview)).markup).toContain(address)
  const { text, headers } = await visitor.open(address)
  expect(text).toMatch(
    /Print.*North Team.*Asha Rao.*Selling well Completed on 2 March 2027.*2 March 2028 Prices/,
  )
  expect(headers.get("content-security-policy")).toContain("default-src 'none'")

  const other = await activeAgent(manager)
  expect((await (await visitAs(other)).open(address)).status).toBe(404)
  expect((await refusal(other.companion.certificate({ id }))).status).toBe(404)
})

test("a companion app's certificate is in the agent's language, and a title in it stays text", async () => {
  const { agent, id, moduleId, visitor } = await learning({ title: HOSTILE })
  await agent.companion.completeModule({ id, moduleId })
  await visitor.send("/agent/language", { language: "hi" })
  const markup = String(await agent.companion.certificate({ id }))
  expect(markup).toMatch(/lang="hi".*Asha Rao.*2 मार्च 2027/s)
  expect(activeContent(markup)).toEqual([])
})

test("an archived program is not overdue, and is off the agent's to-do", async () => {
  const { manager, agent, program, overview, visitor } = await learning({ type: "induction" })
  expect((await visitor.open("/agent/programs")).text).toMatch(/1 program to finish.*Overdue/)
  const { figures } = await manager.programs.archive({ id: program.id })

  expect(figures.overdue).toBe(0)
  expect((await agent.companion.outlines()).items).toMatchObject([
    { overdue: false, programArchived: true },
  ])
  expect((await visitor.open("/agent/programs")).text).toMatch(/Selling well No longer required/)
  for (const path of ["/agent", "/agent/programs", overview])
    expect((await visitor.open(path)).text).not.toMatch(/Overdue|1 program|Start/)
})
