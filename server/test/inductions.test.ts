import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  newAgency,
  publishedProgram,
  refusal,
  submittedAgent,
} from "./support/story"

const world = useServer()

const induction = (manager, title, groups = []) =>
  publishedProgram(manager, ["Welcome"], {
    type: "induction",
    title,
    assignOnApproval: true,
    groupIds: groups.map(({ id }) => id),
  })

test("approval assigns the inductions for everyone and for the groups that the agent is then in", async () => {
  const manager = await newAgency(world.url)
  const [inBoth, onCoast, inNone] = await Promise.all([1, 2, 3].map(() => submittedAgent(manager)))
  const north = await manager.groups.create({ name: "North", agentIds: [inBoth.id] })
  const coast = await manager.groups.create({ name: "Coast", agentIds: [inBoth.id, onCoast.id] })
  await induction(manager, "Everyone")
  await induction(manager, "Either", [north, coast])
  const { id } = await induction(manager, "Hills", [north])
  expect((await manager.programs.update({ id, title: "North" })).groupIds).toEqual([north.id])

  for (const { id } of [inBoth, onCoast, inNone]) await manager.agents.approve({ id })
  await manager.groups.update({ id: north.id, agentIds: [inNone.id] })
  const titlesOf = async ({ id: agentId }) =>
    (await manager.assignments.list({ agentId })).items.map((one) => one.programTitle).sort()
  expect(await Promise.all([inBoth, onCoast, inNone].map(titlesOf))).toEqual([
    ["Either", "Everyone", "North"],
    ["Either", "Everyone"],
    ["Everyone"],
  ])
})

test("a group cannot be deleted until nothing is limited to it", async () => {
  const manager = await newAgency(world.url)
  const { id } = await manager.groups.create({ name: "North" })
  const program = await induction(manager, "Hill roads", [{ id }])
  const entry = await manager.checklist.create({ kind: "permit", label: "Permit", groupIds: [id] })
  const refused = await refusal(manager.groups.remove({ id }))
  expect(refused).toMatchObject({ status: 409, code: "in_use" })
  expect(refused.detail).toContain("“Hill roads”, “Permit”")

  await manager.programs.update({ id: program.id, groupIds: [] })
  expect((await refusal(manager.groups.remove({ id }))).code).toBe("in_use")
  await manager.checklist.remove({ id: entry.id })
  await manager.groups.remove({ id })
})

test("a group that is gone is refused, with no offer to save without it", async () => {
  const [manager, rival] = [await newAgency(world.url), await newAgency(world.url)]
  const gone = await refusal(induction(manager, "Hill roads", [{ id: randomUUID() }]))
  expect([gone.status, Object.keys(gone.fields), gone.missingIds]).toEqual([
    422,
    ["groupIds"],
    undefined,
  ])
  const theirs = await rival.groups.create({ name: "North" })
  expect((await refusal(induction(manager, "Hill roads", [theirs]))).status).toBe(403)
})

test("of deleting a group and limiting an induction to it at once, exactly one succeeds", async () => {
  const manager = await newAgency(world.url)
  const { id } = await induction(manager, "Hill roads")
  for (const name of ["North", "Coast", "Lake"]) {
    const group = await manager.groups.create({ name })
    const outcomes = await Promise.allSettled([
      manager.programs.update({ id, groupIds: [group.id] }),
      manager.groups.remove({ id: group.id }),
    ])
    expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"])
  }
})

test("a veteran who is given an induction has waited since then, behind a recruit", async () => {
  const manager = await newAgency(world.url)
  const veteran = await activeAgent(manager)
  world.advance({ days: 3 })
  const program = await induction(manager, "New rules")
  const recruit = await manager.agents.get({ id: (await activeAgent(manager)).id })
  world.advance({ days: 2 })
  const { assignedAt } = await assignTo(manager, program, veteran)

  const query = { stage: "approved", sort: "waiting", limit: 1 }
  const first = await manager.agents.list(query)
  const second = await manager.agents.list({ ...query, cursor: first.nextCursor })
  expect([...first.items, ...second.items]).toMatchObject([
    { id: recruit.id, stageSince: recruit.approvedAt },
    { id: veteran.id, stageSince: assignedAt },
  ])
  const { stages } = await manager.onboarding.stages()
  expect(stages.find(({ stage }) => stage === "approved").oldestSince).toBe(recruit.approvedAt)
})

test("a second induction restarts no wait, and one that is reopened or restored does", async () => {
  const manager = await newAgency(world.url)
  const first = await induction(manager, "First week")
  const agent = await activeAgent(manager)
  const restarts = async (change) => {
    const since = async () => (await manager.agents.get({ id: agent.id })).stageSince
    const before = await since()
    world.advance({ days: 1 })
    await change()
    return (await since()) !== before
  }
  const second = await induction(manager, "New rules")
  expect(await restarts(() => assignTo(manager, second, agent))).toBe(false)

  await manager.programs.archive({ id: second.id })
  const [{ id }] = (await manager.assignments.list({ programId: first.id })).items
  await manager.assignments.mark({ id, moduleId: first.modules[0].id })
  const modules = [...first.modules, { title: "More", body: "Read this too." }]
  expect(await restarts(() => manager.programs.update({ id: first.id, modules }))).toBe(true)

  await manager.programs.archive({ id: first.id })
  expect(await restarts(() => manager.programs.restore({ id: second.id }))).toBe(true)
})

test("an induction that was assigned before approval gets its due date then, unless it has one", async () => {
  world.setTime("2027-03-01T09:00Z")
  const manager = await newAgency(world.url)
  const program = await induction(manager, "First week")
  await manager.programs.update({ id: program.id, dueInDays: 7 })
  const [early, dated] = [await submittedAgent(manager), await submittedAgent(manager)]
  const held = [
    await assignTo(manager, program, early),
    await assignTo(manager, program, dated, "2027-04-01"),
  ]
  world.advance({ days: 2 })
  for (const { id } of [early, dated]) await manager.agents.approve({ id })

  expect(await Promise.all(held.map(({ id }) => manager.assignments.get({ id })))).toMatchObject([
    { dueDate: "2027-03-10" },
    { dueDate: "2027-04-01" },
  ])
  expect((await early.companion.notices()).items[0].body).toMatch(/First week.*10 March 2027/s)
})
