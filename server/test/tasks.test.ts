import { randomUUID } from "node:crypto"
import { LIMITS } from "@field-agency/core"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { invitedAgent, newAgency, refusal } from "./support/story"

const world = useServer()

/** A task split among new agents. Each of them has `report`, for their own share. */
async function splitTask(quantities, totalQty = quantities.reduce((sum, qty) => sum + qty)) {
  const manager = await newAgency(world.url)
  const people = await Promise.all(quantities.map(() => invitedAgent(manager)))
  const shares = people.map(({ id }, at) => ({ agentId: id, qty: quantities[at] }))
  const task = await manager.tasks.create({ title: "Visit shops", totalQty, shares })
  const agents = people.map((agent, at) => ({
    ...agent,
    report: (progress) => agent.companion.reportTask({ id: task.shares[at].id, ...progress }),
  }))
  return { manager, task, agents, read: () => manager.tasks.get({ id: task.id }) }
}

/** What an agent was told of the task, oldest first. */
const told = async (agent) =>
  (await agent.companion.notices()).items
    .filter(({ title }) => title.endsWith("Visit shops"))
    .map(({ body }) => body)
    .reverse()

test("shares must total the quantity, on creating and on editing", async () => {
  const { manager, task, agents } = await splitTask([4, 6])
  const shares = agents.map(({ id }) => ({ agentId: id, qty: 4 }))
  const create = (totalQty, shares) => manager.tasks.create({ title: "Again", totalQty, shares })
  const detail = "Shares must total 10"
  expect(await refusal(create(10, shares))).toMatchObject({
    status: 422,
    detail,
    fields: { shares: detail },
  })
  expect((await refusal(manager.tasks.update({ id: task.id, shares }))).detail).toBe(detail)
  expect((await refusal(manager.tasks.update({ id: task.id, totalQty: 9 }))).detail).toBe(
    "Shares must total 9",
  )
  expect((await refusal(create(8, [shares[0], shares[0]]))).detail).toMatch(/one share/)
  await manager.agents.deactivate({ id: agents[1].id })
  expect((await refusal(create(8, shares))).detail).toContain(`${agents[1].name} is inactive`)
  expect(
    (await refusal((await newAgency(world.url)).tasks.create({ title: "X", shares }))).status,
  ).toBe(403)
  expect((await manager.tasks.list()).items).toMatchObject([{ totalQty: 10, shareCount: 2 }])
  expect((await create(7, [{ agentId: agents[0].id }])).shares).toMatchObject([{ qty: 7 }])
})

test("a task's status follows its shares, live, and Home counts it until it is done", async () => {
  const { manager, task, agents, read } = await splitTask([4, 6])
  const [asha, ravi] = agents
  const { heard } = await world.listen(manager)
  const state = async () => [(await read()).status, (await manager.dashboard.get()).openTasks]
  expect((await asha.companion.tasks()).items).toMatchObject([{ title: "Visit shops", qty: 4 }])
  expect((await asha.companion.notices()).items[0].body).toContain("Your share is 4")
  expect(await state()).toEqual(["open", 1])

  expect(await asha.report({ status: "done" })).toMatchObject({ doneQty: 4 })
  expect(await state()).toEqual(["in_progress", 1])
  expect((await refusal(ravi.report({ doneQty: 7 }))).status).toBe(422)
  expect(
    (await refusal(asha.companion.reportTask({ id: task.shares[1].id, doneQty: 1 }))).status,
  ).toBe(404)
  await ravi.report({ doneQty: 6 })
  expect(await state()).toEqual(["done", 0])
  await manager.tasks.report({ id: task.shares[1].id, doneQty: 5 })
  expect(await state()).toEqual(["in_progress", 1])
  await expect
    .poll(() => heard)
    .toContainEqual({
      type: "task.share_updated",
      taskId: task.id,
      shareId: task.shares[0].id,
      agentId: asha.id,
      progress: { doneQty: 4, status: "done" },
      versions: { task: expect.any(Number), share: expect.any(Number) },
    })
})

test("reports that arrive at once all count", async () => {
  const { agents, read } = await splitTask(Array(8).fill(undefined), null)
  for (const status of ["done", "open", "done"]) {
    await Promise.all(agents.map(({ report }) => report({ status })))
    expect((await read()).status).toBe(status)
  }
})

test("an edit keeps progress, and accepts the task as it was answered", async () => {
  const { manager, task, agents, read } = await splitTask([4, 6])
  await agents[0].report({ doneQty: 4 })
  const resplit = (...quantities) =>
    manager.tasks.update({
      id: task.id,
      shares: quantities.map((qty, at) => ({ agentId: agents[at].id, qty })),
    })
  expect((await manager.tasks.update(task)).shares[0]).toMatchObject({ status: "done" })
  expect((await refusal(manager.tasks.update(task))).code).toBe("stale")
  expect((await refusal(resplit(3, 7))).status).toBe(422)
  await resplit(5, 5)
  expect((await read()).shares[0]).toMatchObject({
    id: task.shares[0].id,
    doneQty: 4,
    status: "in_progress",
  })
})

test("a deleted agent's share stays, unassigned, until it is handed to another", async () => {
  const { manager, task, agents, read } = await splitTask([4, 6])
  const { id } = task.shares[0]
  await agents[0].report({ doneQty: 1 })
  await manager.agents.remove({ id: agents[0].id })
  expect(await manager.tasks.update(await read())).toMatchObject({
    unassignedCount: 1,
    shares: [{ id, agentId: null, qty: 4, doneQty: 1 }, { qty: 6 }],
  })

  const heir = await invitedAgent(manager)
  await manager.tasks.reassign({ id, agentId: heir.id })
  expect((await manager.tasks.ofAgent({ id: heir.id })).items).toMatchObject([{ id, qty: 3 }])
  expect(await manager.tasks.reassign({ id, agentId: agents[1].id })).toMatchObject({
    unassignedCount: 0,
    shares: [
      { agentId: null, qty: 1, doneQty: 1, status: "done" },
      { agentId: agents[1].id, qty: 9, doneQty: 0, status: "open" },
    ],
  })
})

test("reassigning leaves finished work with whoever did it, and tells both agents", async () => {
  const { manager, task, agents } = await splitTask([10])
  const [asha, heir] = [agents[0], await invitedAgent(manager)]
  await asha.report({ doneQty: 4 })
  const { shares } = await manager.tasks.reassign({ id: task.shares[0].id, agentId: heir.id })
  expect(shares).toMatchObject([
    { agentId: asha.id, qty: 4, doneQty: 4, status: "done" },
    { agentId: heir.id, qty: 6, doneQty: 0, status: "open" },
  ])
  expect((await told(asha)).at(-1)).toMatch(/no more of "Visit shops".*the 4 that you did/)
  expect(await told(heir)).toEqual([expect.stringContaining("Your share is 6")])
  const finished = manager.tasks.reassign({ id: shares[0].id, agentId: heir.id })
  expect((await refusal(finished)).detail).toMatch(/nothing is left/)
})

test("those with work left are told once of a new date, a dropped share and a deletion", async () => {
  const { manager, task, agents } = await splitTask([1, 2, 3, 4])
  const [done, kept, grown, dropped] = agents
  const { id } = task
  await done.report({ status: "done" })
  const shares = [1, 2, 7].map((qty, at) => ({ agentId: agents[at].id, qty }))
  await manager.tasks.update({ id, dueDate: "2099-03-01", shares })
  await manager.tasks.update({ id, dueDate: "2099-03-01", description: "In town" })
  await manager.tasks.remove({ id })

  const since = async (agent) => (await told(agent)).slice(1)
  const withdrawn = 'You need do no more of "Visit shops".'
  expect(await since(done)).toEqual([])
  expect(await since(kept)).toEqual([expect.stringMatching(/now due on 1 Mar.*is 2/), withdrawn])
  expect(await since(grown)).toEqual([expect.stringMatching(/is 7.*1 Mar/), withdrawn])
  expect(await since(dropped)).toEqual([withdrawn])
  expect((await manager.rounds.summary({ aboutId: id })).untold).toBe(3)
  expect((await world.mailTo(kept.email)).at(-1).subject).toBe("Task withdrawn: Visit shops")
})

test("news that a share was taken away is not passed on once it is given back", async () => {
  const { manager, task, agents } = await splitTask([5])
  const { id } = task.shares[0]
  for (const agent of [await invitedAgent(manager), agents[0]])
    await manager.tasks.reassign({ id, agentId: agent.id })
  await agents[0].report({ status: "done" })
  const filter = { aboutId: task.id, agentId: agents[0].id }
  expect((await manager.rounds.summary(filter)).untold).toBe(0)
})

test("a mistaken report goes back to Open", async () => {
  const { agents, read } = await splitTask([5])
  for (const undo of [{ doneQty: 0 }, { status: "open" }]) {
    await agents[0].report({ doneQty: 3 })
    await agents[0].report(undo)
    expect(await read()).toMatchObject({ status: "open", doneQty: 0 })
  }
})

test("lists page by due date, with undated tasks last", async () => {
  const { manager, agents } = await splitTask([1])
  const [agent] = agents
  for (const dueDate of ["2100-01-01", "2001-01-01"])
    await manager.tasks.create({ title: dueDate, dueDate, shares: [{ agentId: agent.id }] })
  for (const list of [manager.tasks.list, agent.companion.tasks]) {
    const first = await list({ limit: 1 })
    const rest = await list({ cursor: first.nextCursor })
    expect(
      [...first.items, ...rest.items].map(({ dueDate, overdue }) => [dueDate, overdue]),
    ).toEqual([
      ["2001-01-01", true],
      ["2100-01-01", false],
      [null, false],
    ])
  }
})

test("a task takes as many shares as the limit, and no more", { timeout: 300_000 }, async () => {
  const manager = await newAgency(world.url)
  const count = LIMITS.sharesPerTask
  const rows = Array.from(
    { length: count },
    (_, at) => `Agent ${at},a${at}@example.com,+254712000123`,
  )
  const file = new File([["name,email,phone", ...rows].join("\n")], "agents.csv")
  await manager.roster.import({ file, invite: false })
  const { agents } = await manager.tasks.assignees({ matching: {} })
  const shares = agents.map(({ id }) => ({ agentId: id, qty: 1 }))
  const tooMany = [...shares, { agentId: randomUUID() }]
  expect((await refusal(manager.tasks.create({ title: "All", shares: tooMany }))).detail).toMatch(
    /at most/,
  )
  const task = await manager.tasks.create({ title: "All", totalQty: count, shares })
  expect(await manager.tasks.report({ id: task.shares.at(-1).id, status: "done" })).toMatchObject({
    shareCount: count,
    doneQty: 1,
    status: "in_progress",
  })
})
