import { expect, test } from "vitest"

import { pdf } from "./support/samples"
import { useServer } from "./support/server"
import { invitedAgent, newAgency, refusal, SIM_TARGET, targetFor } from "./support/story"

const world = useServer()

async function oneTarget(fields = {}) {
  const manager = await newAgency(world.url)
  const agent = await invitedAgent(manager, "Asha Rao")
  const { id, targetId } = await targetFor(manager, agent, fields)
  const submit = (achievedValue, evidenceKey = undefined) =>
    agent.companion.submitTarget({ id, achievedValue, evidenceKey })
  return { manager, agent, id, targetId, submit }
}

const evidenceOf = async (agent) =>
  (await agent.files.upload({ file: pdf(), purpose: "document" })).fileKey

test("a target goes once to each agent picked, as groups then stood, less those who cannot work", async () => {
  const manager = await newAgency(world.url)
  const [a, b, gone, late] = await Promise.all([1, 2, 3, 4].map(() => invitedAgent(manager)))
  const group = await manager.groups.create({ name: "Coast", agentIds: [a.id, b.id, gone.id] })
  await manager.agents.deactivate({ id: gone.id })
  const picked = { agentIds: [a.id], groupIds: [group.id] }
  const target = await manager.targets.create({ ...SIM_TARGET, ...picked })
  expect(target).toMatchObject({ ...SIM_TARGET, agentCount: 2, leftOut: 1 })

  await manager.groups.update({ id: group.id, addAgentIds: [late.id] })
  expect((await late.companion.targets()).total).toBe(0)
  expect(await manager.targets.update({ id: target.id, ...picked })).toMatchObject({
    agentCount: 3,
  })
  const { items } = await a.companion.notices()
  expect(items.filter(({ title }) => title === "New target: SIM cards")).toMatchObject([
    { body: "Your goal is 100 sales, from 1 January 2027 to 31 March 2027." },
  ])
})

test("a goal is above zero, and a period cannot end before it starts, on creating or editing", async () => {
  const { manager, targetId: id } = await oneTarget({ periodEnd: SIM_TARGET.periodStart })
  for (const [change, field] of [
    [{ goalValue: 0 }, "goalValue"],
    [{ periodEnd: "2026-12-31" }, "periodEnd"],
    [{ periodStart: "2027-04-01" }, "periodEnd"],
  ]) {
    for (const save of [
      () => manager.targets.create({ ...SIM_TARGET, ...change }),
      () => manager.targets.update({ id, ...change }),
    ])
      expect(Object.keys((await refusal(save())).fields)).toEqual([field])
  }
})

test("a rejected result returns to the agent, and only an approved one counts, above 100 % too", async () => {
  const { manager, agent, id, targetId, submit } = await oneTarget()
  const { heard } = await world.listen(manager)
  const bars = async () => (await manager.dashboard.get()).targetAchievement
  expect((await refusal(manager.targetAssignments.approve({ id }))).status).toBe(409)

  await submit(500)
  await expect
    .poll(() => heard)
    .toContainEqual({ type: "target.submitted", targetId, agentId: agent.id, assignmentId: id })
  expect(await bars()).toEqual([])
  expect((await refusal(manager.targetAssignments.reject({ id, note: " " }))).status).toBe(422)
  await manager.targetAssignments.reject({ id, note: "Count again" })
  expect((await agent.companion.targets()).items).toMatchObject([
    { status: "assigned", reviewNote: "Count again", reviewedBy: manager.member.uid },
  ])
  expect((await agent.companion.notices()).items[0].body).toContain("Count again")
  expect(await bars()).toEqual([])

  expect(await submit(120)).toMatchObject({ status: "submitted", reviewNote: null })
  await manager.targetAssignments.approve({ id })
  expect(await bars()).toEqual([{ agentId: agent.id, name: "Asha Rao", percent: 120 }])
  expect((await refusal(submit(130))).status).toBe(409)
  const history = (await manager.agents.history({ id: agent.id })).items.slice(0, 5)
  expect(history.map(({ action }) => action.replace("target.", ""))).toEqual([
    "approved",
    "submitted",
    "returned",
    "submitted",
    "assigned",
  ])
})

test("a manager records a result for an agent, and it names them until the agent sends their own", async () => {
  const { manager, agent, id, submit } = await oneTarget()
  const record = (achievedValue, version = undefined) =>
    manager.targetAssignments.record({ id, achievedValue, version })
  const { uid, name } = manager.member
  const first = await record(80)
  expect(first).toMatchObject({ status: "submitted", percent: 80, recordedBy: { id: uid, name } })
  expect((await manager.agents.history({ id: agent.id })).items[0]).toMatchObject({
    action: "target.recorded",
    actor: { id: uid },
    note: "80 sales",
  })

  expect(await submit(90)).toMatchObject({ recordedBy: null })
  expect((await refusal(record(85, first.version))).code).toBe("stale")
  await record(95)
  expect(await manager.targetAssignments.approve({ id })).toMatchObject({ recordedBy: { name } })
  expect((await manager.dashboard.get()).targetAchievement).toMatchObject([{ percent: 95 }])
  expect((await refusal(record(1))).code).toBe("wrong_state")
})

test.each([
  [1.1, 1, 110],
  [0.07, 1, 7],
  [1.005, 100, 1],
  [2, 3, 66.66],
  [0, 5, 0],
])("%d of %d is %d %%", async (achieved, goalValue, percent) => {
  const { submit } = await oneTarget({ goalValue })
  expect(await submit(achieved)).toMatchObject({ achievedValue: achieved, percent })
})

test("a manager approves only what they saw, and one of two decisions wins", async () => {
  const { manager, id, targetId, submit } = await oneTarget()
  const approve = (seen) => manager.targetAssignments.approve({ id, version: seen?.version })
  const first = await submit(90)
  const second = await submit(900)
  expect((await refusal(approve(first))).code).toBe("stale")
  await manager.targets.update({ id: targetId, goalValue: 50 })
  expect((await refusal(approve(second))).code).toBe("stale")

  const outcomes = await Promise.allSettled([
    approve(undefined),
    manager.targetAssignments.reject({ id, note: "No" }),
  ])
  expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"])
})

test("a target closes when approved, or when its last day ends there with nothing to review", async () => {
  world.setTime("2027-03-31T20:59:00Z")
  const { manager, id, submit } = await oneTarget()
  async function expectStage(expected) {
    for (const stage of ["active", "review", "closed"]) {
      const { items } = await manager.targetAssignments.list({ stage })
      expect(items).toMatchObject(stage === expected ? [{ id, stage }] : [])
    }
  }
  await expectStage("active")
  world.advance({ minutes: 1 })
  await expectStage("closed")
  await submit(1)
  await expectStage("review")
  world.advance({ days: -5 })
  await manager.targetAssignments.approve({ id })
  await expectStage("closed")
})

test("evidence is attached once, and goes only when replaced, or with its target or agent", async () => {
  const { manager, agent, targetId, submit } = await oneTarget()
  const other = await targetFor(manager, agent)
  const submitOther = (evidenceKey) =>
    agent.companion.submitTarget({ id: other.id, achievedValue: 1, evidenceKey })
  async function expectGone(key) {
    await world.server.jobs.sweep.runNow()
    expect((await refusal(manager.files.get({ key }))).status).toBe(404)
  }
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => evidenceOf(agent)))

  await submit(1, first)
  await submit(2, first)
  expect((await refusal(submitOther(first))).fields).toHaveProperty("evidenceKey")
  expect((await refusal(manager.files.remove({ key: first }))).status).toBe(409)
  await submit(3, second)
  await expectGone(first)

  await submitOther(third)
  await manager.targets.remove({ id: targetId })
  await expectGone(second)
  expect((await manager.files.get({ key: third })).name).toBe("sample.pdf")
  await manager.agents.remove({ id: agent.id })
  await expectGone(third)
})

test("a target is closed to other agents and other agencies", async () => {
  const { manager, agent, id, targetId } = await oneTarget()
  const [colleague, rival] = [await invitedAgent(manager), await newAgency(world.url)]
  const evidenceKey = await evidenceOf(colleague)
  for (const call of [
    () => colleague.companion.submitTarget({ id, achievedValue: 1 }),
    () => agent.companion.submitTarget({ id, achievedValue: 1, evidenceKey }),
    () => rival.targets.remove({ id: targetId }),
    () => rival.targets.create({ ...SIM_TARGET, agentIds: [agent.id] }),
    () => rival.targetAssignments.list({ targetId }),
    () => rival.targetAssignments.approve({ id }),
  ])
    expect((await refusal(call())).status).toBe(403)
})

async function approve({ manager, id, submit }, value) {
  await submit(value)
  return manager.targetAssignments.approve({ id })
}

test("a result just short of its goal is short of 100 %, wherever it is shown", async () => {
  const one = await oneTarget({ goalValue: 300_000 })
  expect((await approve(one, 299_990)).percent).toBe(99.99)
  for (const filter of [{}, { from: "2027-01-01" }])
    expect(await one.manager.dashboard.get(filter)).toMatchObject({
      targetAchievement: [{ percent: 99.99 }],
      productTotals: [{ percent: 99.99 }],
    })
})

test("a target that nobody would get is refused", async () => {
  const manager = await newAgency(world.url)
  const { id } = await manager.groups.create({ name: "Empty" })
  const { fields } = await refusal(manager.targets.create({ ...SIM_TARGET, groupIds: [id] }))
  expect(fields.agentIds).toContain("at least one agent")
  expect((await manager.targets.list()).total).toBe(0)
})

test("a result cannot be submitted or recorded before its period begins", async () => {
  const { manager, id, submit } = await oneTarget({
    periodStart: "2099-01-01",
    periodEnd: "2099-01-31",
  })
  for (const call of [
    () => submit(5),
    () => manager.targetAssignments.record({ id, achievedValue: 5 }),
  ])
    expect(await refusal(call())).toMatchObject({
      status: 409,
      detail: expect.stringContaining("not begun"),
    })
})

test("one agent can be taken off a target, which goes with its last", async () => {
  const one = await oneTarget()
  const { manager, agent, id, targetId } = one
  await manager.targets.update({ id: targetId, agentIds: [(await invitedAgent(manager)).id] })
  const evidenceKey = await evidenceOf(agent)
  await one.submit(50, evidenceKey)
  await manager.targetAssignments.approve({ id })
  expect(await manager.targets.get({ id: targetId })).toMatchObject({
    agentCount: 2,
    approvedCount: 1,
  })

  expect((await refusal(manager.targetAssignments.remove({ id, version: 1 }))).code).toBe("stale")
  await manager.targetAssignments.remove({ id })
  expect(await manager.targets.get({ id: targetId })).toMatchObject({
    agentCount: 1,
    approvedCount: 0,
  })
  expect((await manager.dashboard.get()).targetAchievement).toEqual([])
  expect((await refusal(manager.files.get({ key: evidenceKey }))).status).toBe(404)
  expect((await manager.agents.history({ id: agent.id })).items[0].action).toBe("target.unassigned")

  const [last] = (await manager.targetAssignments.list()).items
  await manager.targetAssignments.remove({ id: last.id })
  expect((await manager.targets.list()).total).toBe(0)
})

test("the list and its export are narrowed by a search and by a product", async () => {
  const one = await oneTarget()
  const { manager } = one
  await approve(one, 12.5)
  await targetFor(manager, await invitedAgent(manager, "Ben Otieno"), { product: "=Ölfilter" })
  for (const [filter, names] of [
    [{ q: "rao as" }, ["Asha Rao"]],
    [{ q: "ölfil" }, ["Ben Otieno"]],
    [{ q: "%" }, []],
    [{ product: "sim CARDS" }, ["Asha Rao"]],
    [{ product: "=ÖLFILTER", unit: "Sales" }, ["Ben Otieno"]],
    [{ product: "SIM" }, []],
  ]) {
    const { items, total } = await manager.targetAssignments.list(filter)
    expect([items.map(({ agentName }) => agentName), total]).toEqual([names, names.length])
    const rows = (await manager.targetAssignments.export(filter)).trim().split("\r\n").slice(1)
    expect(rows.map((row) => row.split(",")[1])).toEqual(names)
  }
  const file = await manager.targetAssignments.export()
  expect(file).toContain("SIM cards,sales,2027-01-01,2027-03-31,100,12.5,12.5,Approved")
  expect(file).toContain("'=Ölfilter")

  const twins = [5, 4, 3, 2, 1].map((n) => `0000000${n}-0000-4000-8000-${one.id.slice(-12)}`)
  for (const id of twins)
    await targetFor(manager, one.agent, { id, product: "Twin", goalValue: +id[7] })
  const rows = (await manager.targetAssignments.export({ product: "Twin" })).trim().split("\r\n")
  expect(rows.slice(1).map((row) => row.split(",")[7])).toEqual(["1", "2", "3", "4", "5"])
})
