import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { invitedAgent, newAgency, refusal, submittedAgent } from "./support/story"

const world = useServer()
const BRIEFING = {
  title: "Launch briefing",
  purpose: "briefing",
  startAt: "2099-03-01T11:00:00Z",
  durationMin: 30,
  joinUrl: "https://meet.example.com/launch",
}

async function agencyOfTwo() {
  const manager = await newAgency(world.url)
  return { manager, asha: await invitedAgent(manager), ravi: await invitedAgent(manager) }
}

const told = async (agent) =>
  (await agent.companion.notices()).items
    .map(({ title }) => title)
    .filter((title) => title.startsWith("Meeting"))
    .reverse()

test("a meeting needs an https link, a future start and somebody to invite", async () => {
  const { manager, asha } = await agencyOfTwo()
  const create = (change) =>
    manager.meetings.create({ ...BRIEFING, agentIds: [asha.id], ...change })
  for (const change of [
    { joinUrl: "http://meet.example.com" },
    { joinUrl: "javascript:alert('https://')" },
    { startAt: new Date(Date.now() - 1000).toISOString() },
    { durationMin: 0 },
    { agentIds: [] },
  ]) {
    const { status, fields } = await refusal(create(change))
    expect([status, Object.keys(fields)]).toEqual([422, Object.keys(change)])
  }
  expect((await manager.meetings.list()).total).toBe(0)
  const { id } = await create()
  expect(
    (await refusal(manager.meetings.update({ id, startAt: "2001-01-01T00:00:00Z" }))).status,
  ).toBe(422)
  expect((await refusal((await newAgency(world.url)).meetings.cancel({ id }))).status).toBe(403)
})

test("an agent lists their own meetings, and learns nothing of who else is invited", async () => {
  const { manager, asha, ravi } = await agencyOfTwo()
  const { id, agencyId, version } = await manager.meetings.create({
    ...BRIEFING,
    agentIds: [asha.id],
  })
  expect((await asha.companion.meetings({ when: "upcoming" })).items).toEqual([
    { ...BRIEFING, id, agencyId, version, status: "scheduled", startAt: expect.any(String) },
  ])
  expect((await asha.companion.meetings({ when: "past" })).total).toBe(0)
  expect((await ravi.companion.meetings()).total).toBe(0)
})

test("each invitee is told once, in the agency's time, and the rejected and inactive are left out", async () => {
  const { manager, asha, ravi } = await agencyOfTwo()
  const rejected = await submittedAgent(manager)
  await manager.agents.reject({ id: rejected.id, reason: "Unreadable" })
  await manager.agents.deactivate({ id: ravi.id })
  const group = await manager.groups.create({
    name: "All",
    agentIds: [asha.id, ravi.id, rejected.id],
  })

  const meeting = await manager.meetings.create({
    ...BRIEFING,
    agentIds: [asha.id],
    groupIds: [group.id],
  })
  expect(meeting).toMatchObject({ inviteeAgentIds: [asha.id], leftOut: 2, status: "scheduled" })
  expect(meeting.leftOutAgents.map(({ status }) => status).sort()).toEqual(["inactive", "rejected"])
  expect([await told(asha), await told(rejected)]).toEqual([["Meeting: Launch briefing"], []])
  const { text } = (await world.mailTo(asha.email)).at(-1)
  expect(text).toMatch(/1 March 2099.* 14:00 \(Africa\/Nairobi time\)/)
  expect(text).toContain(`Join at ${BRIEFING.joinUrl}\n\nOpen your page:\n${world.url}/agent?`)
})

test("a change, a cancellation and a deletion each tell those whom they affect, once", async () => {
  const { manager, asha, ravi } = await agencyOfTwo()
  const meeting = await manager.meetings.create({ ...BRIEFING, title: "A", agentIds: [asha.id] })
  const { id } = meeting
  await manager.meetings.update(meeting)
  expect((await refusal(manager.meetings.update(meeting))).code).toBe("stale")
  await manager.meetings.update({ id, durationMin: 45 })
  await manager.meetings.update({ id, agentIds: [ravi.id] })
  expect((await manager.meetings.cancel({ id })).status).toBe("cancelled")
  expect((await refusal(manager.meetings.cancel({ id }))).status).toBe(409)
  expect((await refusal(manager.meetings.update({ id, title: "B" }))).status).toBe(409)
  await manager.meetings.remove({ id })
  expect(await told(asha)).toEqual(["Meeting: A", "Meeting changed: A", "Meeting cancelled: A"])
  expect(await told(ravi)).toEqual(["Meeting: A", "Meeting cancelled: A"])

  await manager.meetings.remove(
    await manager.meetings.create({ ...BRIEFING, title: "C", agentIds: [ravi.id] }),
  )
  expect((await told(ravi)).at(-1)).toBe("Meeting cancelled: C")
})

test("a meeting is upcoming until it ends, and then cannot be cancelled", async () => {
  const { manager, asha } = await agencyOfTwo()
  const startAt = new Date(Date.now() + 3_600_000).toISOString()
  const { id } = await manager.meetings.create({ ...BRIEFING, startAt, agentIds: [asha.id] })
  const totals = () =>
    Promise.all(
      ["upcoming", "past"].map(async (when) => (await manager.meetings.list({ when })).total),
    )
  world.setTime(startAt)
  world.advance({ minutes: 29 })
  expect(await totals()).toEqual([1, 0])
  world.advance({ minutes: 1 })
  expect(await totals()).toEqual([0, 1])
  expect((await refusal(manager.meetings.cancel({ id }))).status).toBe(409)
})

test("a running meeting that is shortened until it is over has changed, and is not cancelled", async () => {
  const { manager, asha } = await agencyOfTwo()
  const startAt = new Date(Date.now() + 86_400_000).toISOString()
  const { id } = await manager.meetings.create({ ...BRIEFING, startAt, agentIds: [asha.id] })
  world.setTime(startAt)
  world.advance({ minutes: 20 })
  await manager.meetings.update({ id, durationMin: 15 })
  expect(await told(asha)).toEqual(["Meeting: Launch briefing", "Meeting changed: Launch briefing"])
})
