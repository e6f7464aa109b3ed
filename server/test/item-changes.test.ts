import { randomUUID } from "node:crypto"
import { beforeAll, expect, test } from "vitest"

import { useServer } from "./support/server"
import { batchFor, invitedAgent, newAgency, refusal } from "./support/story"

const world = useServer()
let manager, asha, ben, chege, deleted

beforeAll(async () => {
  manager = await newAgency(world.url)
  asha = await invitedAgent(manager, "Asha")
  ben = await invitedAgent(manager, "Ben")
  chege = await invitedAgent(manager, "Chege")
  deleted = await invitedAgent(manager)
  await manager.agents.remove({ id: deleted.id })
})

const paid = ({ lines }) => lines.map(({ agentName, amount }) => `${agentName} ${amount}`)

test("payout lines change one by one, within the amount received", async () => {
  const { id, lines } = await batchFor(manager, [
    [asha, 100],
    [asha, 200],
    [ben, 300],
  ])
  const change = (...itemChanges) => manager.payouts.update({ id, itemChanges })
  await change({ id: lines[1].id, amount: 250 }, { id: randomUUID(), agentId: chege.id, amount: 5 })
  const saved = await change({ id: lines[0].id, note: "March" }, { id: lines[2].id, remove: true })
  expect(paid(saved)).toEqual(["Asha 100", "Asha 250", "Chege 5"])
  expect(saved.lines[0]).toEqual({ ...lines[0], note: "March" })

  expect((await refusal(change({ id: lines[0].id, amount: 9_999 }))).fields).toHaveProperty("lines")
  expect((await refusal(change({ id: lines[2].id, amount: 1 }))).missingIds).toEqual([lines[2].id])
  const toDeleted = change({ id: randomUUID(), agentId: deleted.id, amount: 1 })
  expect((await refusal(toDeleted)).missingIds).toEqual([deleted.id])
  expect(await manager.payouts.get({ id })).toEqual(saved)
})

test("a whole list without ids keeps the id of each agent's line", async () => {
  const { id, lines } = await batchFor(manager, [
    [asha, 100],
    [ben, 300],
  ])
  const given = [ben, asha, asha].map((agent) => ({ agentId: agent.id, amount: 1 }))
  const ids = (await manager.payouts.update({ id, lines: given })).lines.map((line) => line.id)
  expect(ids.slice(0, 2)).toEqual([lines[1].id, lines[0].id])
  expect(new Set(ids).size).toBe(3)
})

test("amounts that were typed in another currency are refused", async () => {
  const { id } = await batchFor(manager, [], { currency: "KES" })
  const refused = { status: 409, detail: expect.stringMatching(/typed in UGX.*now uses KES/) }
  expect(await refusal(batchFor(manager, [], { currency: "UGX" }))).toMatchObject(refused)
  expect(await refusal(manager.payouts.update({ id, currency: "UGX" }))).toMatchObject(refused)
})

test("invitees change one by one, and only those affected are told", async () => {
  const { id } = await manager.meetings.create({
    title: "Briefing",
    purpose: "briefing",
    startAt: "2199-01-01T09:00:00Z",
    durationMin: 30,
    joinUrl: "https://example.com/room",
    agentIds: [asha.id],
  })
  await manager.meetings.update({ id, add: { matching: { q: "Ben" } } })
  const itemChanges = [{ id: chege.id }, { id: deleted.id }, { id: asha.id, remove: true }]
  const { invitees } = await manager.meetings.update({ id, itemChanges })
  expect(invitees.map(({ name }) => name)).toEqual(["Ben", "Chege"])
  const told = (await ben.companion.notices()).items.filter(({ title }) => /Briefing/.test(title))
  expect(told).toHaveLength(1)

  const nobody = invitees.map((agent) => ({ id: agent.id, remove: true }))
  expect((await refusal(manager.meetings.update({ id, itemChanges: nobody }))).status).toBe(422)
})

test("members change one by one, and a deleted agent is passed over", async () => {
  const { id } = await manager.groups.create({ name: "Coast", agentIds: [asha.id, ben.id] })
  const itemChanges = [{ id: chege.id }, { id: deleted.id }, { id: asha.id, remove: true }]
  const { agentIds } = await manager.groups.update({ id, itemChanges })
  expect(agentIds.sort()).toEqual([ben.id, chege.id].sort())
})

test("shares change one by one, and one with unseen progress is not removed", async () => {
  const { id, version, shares } = await manager.tasks.create({
    title: "Visit shops",
    totalQty: 10,
    shares: [asha, ben].map((agent) => ({ agentId: agent.id, qty: 5 })),
  })
  const change = (...itemChanges) => manager.tasks.update({ id, version, itemChanges })
  const reported = await asha.companion.reportTask({ id: shares[0].id, doneQty: 2 })
  const removal = change({ id: shares[0].id, remove: true }, { id: shares[1].id, qty: 10 })
  expect((await refusal(removal)).code).toBe("stale")
  expect((await refusal(change({ id: shares[1].id, qty: 1 }))).detail).toBe("Shares must total 10")

  const added = { id: randomUUID(), agentId: chege.id, qty: 4 }
  expect((await change({ id: shares[1].id, qty: 1 }, added)).shares).toMatchObject([
    { id: shares[0].id, qty: 5, doneQty: 2, version: reported.version },
    { id: shares[1].id, qty: 1, version: shares[1].version + 1 },
    added,
  ])
})

test("a task's shares can be copied to a new task, ids and all", async () => {
  const first = await manager.tasks.create({ title: "One", shares: [{ agentId: asha.id }] })
  const second = await manager.tasks.create({ title: "Two", shares: first.shares })
  expect(second.shares[0].id).not.toBe(first.shares[0].id)
  expect(await manager.tasks.get({ id: first.id })).toEqual(first)
})
