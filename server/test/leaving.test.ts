import { expect, test } from "vitest"

import { useServer } from "./support/server"
import { activeAgent, newAgency, refusal, sendDocument, submittedAgent } from "./support/story"

const world = useServer()

test("a reason and a last day show while the agent is inactive, and stay in their history", async () => {
  const manager = await newAgency(world.url)
  const { id } = await activeAgent(manager)
  const invalid = await refusal(manager.agents.deactivate({ id, lastDay: "2027-02-30" }))
  expect(invalid.fields).toHaveProperty("lastDay")

  expect(
    await manager.agents.deactivate({ id, reason: " Moved away ", lastDay: "2027-03-31" }),
  ).toMatchObject({ status: "inactive", leavingReason: "Moved away", lastDay: "2027-03-31" })
  const none = { leavingReason: null, lastDay: null }
  expect(await manager.agents.reactivate({ id })).toMatchObject({ status: "active", ...none })
  expect(await manager.agents.deactivate({ id })).toMatchObject({ status: "inactive", ...none })

  const { items } = await manager.agents.history({ id })
  expect(items.filter(({ action }) => action === "agent.deactivated")).toMatchObject([
    { note: null, subject: null },
    { note: "Moved away", subject: "2027-03-31" },
  ])
})

test("a submission and a renewal both return to their places in the queue", async () => {
  const manager = await newAgency(world.url)
  const renewing = await activeAgent(manager)
  await sendDocument(renewing)
  world.advance({ minutes: 1 })
  const first = await submittedAgent(manager)
  world.advance({ minutes: 1 })
  const last = await submittedAgent(manager)
  const queue = async () =>
    (await manager.onboarding.queue()).items.map(({ id, queuedAt, stageSince }) => ({
      id,
      queuedAt,
      stageSince,
    }))
  const before = await queue()
  expect(before.map(({ id }) => id)).toEqual([renewing.id, first.id, last.id])

  world.advance({ days: 1 })
  for (const { id } of [first, renewing]) await manager.agents.deactivate({ id })
  expect(await queue()).toEqual(before.slice(2))
  world.advance({ days: 1 })
  for (const { id } of [first, renewing]) await manager.agents.reactivate({ id })
  expect(await queue()).toEqual(before)
})

test("an agent's open shares can be listed alone, and handed over by the version listed", async () => {
  const manager = await newAgency(world.url)
  const [leaver, heir] = [await activeAgent(manager), await activeAgent(manager)]
  const give = (title) => manager.tasks.create({ title, shares: [{ agentId: leaver.id }] })
  const [done] = (await give("Count the stock")).shares
  await manager.tasks.report({ id: done.id, status: "done" })
  await give("Visit the market")

  const open = () => manager.tasks.ofAgent({ id: leaver.id, unfinished: true })
  const { items, total } = await open()
  expect([total, items[0].title]).toEqual([1, "Visit the market"])
  await manager.agents.deactivate({ id: leaver.id })
  await manager.tasks.reassign({ id: items[0].id, agentId: heir.id, version: items[0].taskVersion })
  expect((await open()).total).toBe(0)
})

test("a reason that quotes a private answer is masked, on the agent and in history", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "bank", label: "Bank", type: "text", private: true })
  const { id } = await submittedAgent(manager)
  await manager.documents.answer({ id, kind: "bank", value: "7310 5582 9046" })
  const { leavingReason } = await manager.agents.deactivate({ id, reason: "Pay 731055829046" })
  const [{ note }] = (await manager.agents.history({ id })).items
  expect([leavingReason, note]).toEqual(Array(2).fill("Pay •••• 9046"))
})
