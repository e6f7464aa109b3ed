import { expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import {
  assignTo,
  batchFor,
  newAgency,
  publishedProgram,
  refusal,
  targetFor,
} from "./support/story"

const world = useServer()

test("a code is optional, and unique in the agency whatever its case", async () => {
  const [manager, rival] = [await newAgency(world.url), await newAgency(world.url)]
  const { id } = await manager.agents.create({ ...person(), code: " É-007 " })
  const [other] = [await manager.agents.create(person()), await manager.agents.create(person())]
  expect([(await manager.agents.get({ id })).code, other.code]).toEqual(["É-007", ""])
  await rival.agents.create({ ...person(), code: "É-007" })

  const taken = { status: 409, fields: { code: "Another agent already has this code." } }
  expect(await refusal(manager.agents.create({ ...person(), code: "é-007" }))).toMatchObject(taken)
  expect(await refusal(manager.agents.update({ id: other.id, code: "É-007" }))).toMatchObject(taken)
  expect((await manager.agents.update({ id, name: "Renamed" })).code).toBe("É-007")
  await manager.agents.update({ id, code: "" })
  await manager.agents.update({ id: other.id, code: "É-007" })
})

test("a code is found as it is typed, also where it looks like a phone number", async () => {
  const manager = await newAgency(world.url)
  const fields = { name: "Asha", email: "asha@example.com", phone: "+254712000123" }
  const { id } = await manager.agents.create(fields)
  const found = async (q) => (await manager.agents.list({ q })).total
  for (const code of ["NB/88", "98-765", "0098", "KE 98.76"]) {
    await manager.agents.update({ id, code })
    expect([code, await found(code), await found(code.toLowerCase())]).toEqual([code, 1, 1])
  }
  expect(await found("NB/88")).toBe(0)
})

test("adding someone with another agent's phone succeeds, and names that agent", async () => {
  const [manager, rival] = [await newAgency(world.url), await newAgency(world.url)]
  await rival.agents.create({ ...person(), phone: "0712 000123" })
  const first = await manager.agents.create({ ...person("Asha"), phone: "0712 000123" })
  const second = await manager.agents.create({ ...person(), phone: "+254712000123" })
  expect([first.samePhone, second.samePhone]).toEqual([[], [{ id: first.id, name: "Asha" }]])
})

test("wherever agents are listed by name, their code or else their phone is beside it", async () => {
  const manager = await newAgency(world.url)
  const program = await publishedProgram(manager)
  for (const code of ["AG-1", ""]) {
    const agent = await manager.agents.create({ ...person("Asha Rao"), code })
    const agentIds = [agent.id]
    const task = await manager.tasks.create({ title: "Visit", shares: [{ agentId: agent.id }] })
    const meeting = await manager.meetings.create({
      title: "Briefing",
      purpose: "briefing",
      startAt: "2199-01-01T09:00:00Z",
      durationMin: 30,
      joinUrl: "https://example.com/room",
      agentIds,
    })
    const shown = [
      (await assignTo(manager, program, agent)).agentCodeOrPhone,
      (await targetFor(manager, agent)).agentCodeOrPhone,
      (await batchFor(manager, [[agent, 100]])).lines[0].agentCodeOrPhone,
      task.shares[0].agentCodeOrPhone,
      meeting.invitees[0].codeOrPhone,
      (await manager.tasks.assignees({ agentIds })).agents[0].codeOrPhone,
    ]
    expect(new Set(shown)).toEqual(new Set([code || agent.phone]))
  }
})
