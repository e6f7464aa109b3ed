import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { activeAgent, assignTo, newAgency, publishedProgram, refusal } from "./support/story"
import { activeContent, HOSTILE } from "./support/visitor"

const world = useServer()

test("the record shows a program as it was completed, on the agency's day, with names as text", async () => {
  world.setTime("2027-02-28T21:30:00Z")
  const manager = await newAgency(world.url, { name: HOSTILE })
  const agent = await activeAgent(manager, HOSTILE)
  const page = () => manager.trainingRecord.page({ id: agent.id })
  expect(await page()).toContain("No program has been completed yet.")

  const program = await publishedProgram(manager, [HOSTILE], { title: "Selling well" })
  const { id } = await assignTo(manager, program, agent)
  await manager.assignments.mark({ id, moduleId: program.modules[0].id })
  await manager.programs.update({ id: program.id, title: "Renamed" })

  const markup = await page()
  for (const words of ["Selling well", "completed on 1 March 2027", "Mara Owner", "&lt;script&gt;"])
    expect(markup).toContain(words)
  expect(markup).not.toMatch(/Renamed|<script|url\(|https?:/)
  expect(activeContent(markup)).toEqual([])

  const stranger = await newAgency(world.url)
  expect(await refusal(stranger.trainingRecord.page({ id: agent.id }))).toMatchObject({
    status: 403,
  })
})
