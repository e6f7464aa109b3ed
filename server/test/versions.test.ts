import { beforeAll, expect, test } from "vitest"

import { fillEveryTable } from "./support/every-table"
import { kindAt, ROUTES } from "./support/requests"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  batchFor,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  submittedAgent,
  targetFor,
} from "./support/story"

const world = useServer()
let manager

beforeAll(async () => {
  manager = await newAgency(world.url)
})

/** Reads a record, lets something happen, and says why its delete is then refused. */
async function stoppedDelete(area, id, meanwhile) {
  const { version } = await manager[area].get({ id })
  await meanwhile()
  const { code, lastChange } = await refusal(manager[area].remove({ id, version }))
  expect(code).toBe("stale")
  return { version, summary: lastChange.summary }
}

test("every delete of a record refuses another version", async () => {
  const { owner, ids } = await fillEveryTable(world.url)
  const deletes = ROUTES.filter(({ name }) => name.endsWith(".remove") && name !== "files.remove")
  expect(deletes.length).toBeGreaterThan(12)
  for (const route of deletes) {
    const [area] = route.name.split(".")
    const id =
      area === "folders"
        ? (await owner.folders.create({ name: "Empty" })).id
        : ids[kindAt(route, "params.id")]
    expect.soft((await refusal(owner[area].remove({ id, version: 99 }))).code, area).toBe("stale")
  }
})

test("an agent who was approved meanwhile is not deleted, and the refusal says who approved", async () => {
  const { id } = await submittedAgent(manager)
  const { version } = await manager.agents.get({ id })
  const at = new Date().toISOString()
  world.setTime(at)
  const approved = await manager.agents.approve({ id })
  expect(await refusal(manager.agents.remove({ id, version }))).toMatchObject({
    status: 409,
    detail: "Mara Owner approved this agent since you opened it. Look at the latest version.",
    lastChange: {
      actor: { kind: "manager", id: manager.member.uid },
      action: "agents.approve",
      at,
    },
  })
  expect(await manager.agents.remove({ id, version: approved.version })).toEqual({
    outcome: "deleted",
  })
})

test("an agent's work stops an unseen delete, and no edit", async () => {
  const agent = await activeAgent(manager, "Asha O'Neil")
  const program = await publishedProgram(manager)
  const assignment = await assignTo(manager, program, agent)
  const take = (at) =>
    agent.companion.completeModule({ id: assignment.id, moduleId: program.modules[at].id })
  const { version, summary } = await stoppedDelete("agents", agent.id, () => take(0))
  expect(summary).toBe("Asha O'Neil worked on a module")

  await manager.agents.update({ id: agent.id, version, name: "Asha Okoth" })
  await take(1)
  const stale = await refusal(manager.agents.update({ id: agent.id, version, name: "Asha" }))
  expect(stale.lastChange.summary).toBe("Mara Owner changed this agent")
})

test("a result, a payout line and a link each stop the delete that would take them", async () => {
  const agent = await activeAgent(manager, "Ben Otieno")
  const { id, targetId } = await targetFor(manager, agent)
  const item = await manager.toolkit.create({
    title: "Site",
    kind: "link",
    url: "https://example.com",
  })
  const submit = () => agent.companion.submitTarget({ id, achievedValue: 5 })
  for (const [area, recordId, meanwhile, words] of [
    ["targets", targetId, submit, "Ben Otieno submitted a result"],
    ["agents", agent.id, submit, "Ben Otieno submitted a result"],
    ["agents", agent.id, () => batchFor(manager, [[agent, 5]]), "put this agent in a payout"],
    [
      "toolkit",
      item.id,
      () => manager.faq.create({ question: "Q", answer: "A", toolkitItemIds: [item.id] }),
      "linked an answer",
    ],
    [
      "toolkit",
      item.id,
      () => publishedProgram(manager, [{ title: "A", toolkitItemId: item.id }]),
      "attached this item",
    ],
  ])
    expect((await stoppedDelete(area, recordId, meanwhile)).summary).toContain(words)
})

test("a report with a share's version never undoes a later one", async () => {
  const [agent, other] = [await invitedAgent(manager, "Chege Kamau"), await invitedAgent(manager)]
  const task = await manager.tasks.create({
    title: "Visit shops",
    shares: [agent, other].map(({ id }) => ({ agentId: id, qty: 6 })),
  })
  const [share, othersShare] = task.shares.map(({ id, version }) => ({ id, version }))
  await stoppedDelete("tasks", task.id, () => agent.companion.reportTask({ ...share, doneQty: 6 }))

  const { lastChange } = await refusal(manager.tasks.report({ ...share, doneQty: 2 }))
  expect(lastChange).toMatchObject({
    actor: { kind: "agent" },
    summary: "Chege Kamau reported progress",
  })
  await manager.tasks.report({ ...othersShare, doneQty: 3 })
  expect((await refusal(other.companion.reportTask({ ...othersShare, doneQty: 1 }))).code).toBe(
    "stale",
  )
  expect((await manager.tasks.get(task)).doneQty).toBe(9)

  await manager.agents.remove({ id: agent.id })
  const later = await refusal(manager.tasks.report({ ...share, doneQty: 2 }))
  expect(later.lastChange.summary).toBe("A former agent reported progress")
})
