import { randomUUID } from "node:crypto"
import { expect, test } from "vitest"

import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  importAgents,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
} from "./support/story"

const world = useServer()

/** A program of two modules, due on 10 March, and an active agent for each count of modules done. */
async function course(done, fields = {}) {
  world.setTime("2027-03-01T09:00Z")
  const manager = await newAgency(world.url)
  const program = await publishedProgram(manager, ["A", "B"], fields)
  const agents = []
  for (const count of done) {
    const agent = await activeAgent(manager, `Agent ${agents.length}`)
    const { id } = await assignTo(manager, program, agent, "2027-03-10")
    const finish = async (modules = program.modules) => {
      for (const module of modules)
        await agent.companion.completeModule({ id, moduleId: module.id })
    }
    await finish(program.modules.slice(0, count))
    agents.push({ ...agent, assignmentId: id, finish })
  }
  return {
    ...program,
    manager,
    agents,
    rows: async () => (await manager.assignments.list({ programId: program.id })).items,
    recordOf: async ({ id }) => (await manager.trainingRecord.get({ id })).completions,
  }
}

const latestNotice = async (agent) => (await agent.companion.notices()).items[0]

test("a retake does what its preview said, keeps the record, and tells only those who lose a module", async () => {
  const { id, modules, manager, agents, rows, recordOf } = await course([2, 1, 0])
  const before = await recordOf(agents[0])
  world.setTime("2027-04-01T09:00Z")
  const retake = { id, moduleIds: [modules[0].id], dueDate: "2027-04-15" }
  const effect = await manager.programs.previewRetake(retake)
  expect(effect).toMatchObject({ assigned: 3, reopened: 1, percentChanges: 1, stopBeingReady: 0 })
  expect((await rows()).map(({ percent }) => percent)).toEqual([100, 50, 0])

  expect(await manager.programs.retake({ ...retake, effect })).toEqual(effect)
  expect(await rows()).toMatchObject([
    { completedModuleIds: [modules[1].id], dueDate: "2027-04-15", overdue: false },
    { status: "assigned", dueDate: "2027-04-15", overdue: false },
    { dueDate: "2027-03-10", overdue: true },
  ])
  expect(await recordOf(agents[0])).toEqual(before)
  const told = {
    title: "Take again: Selling well",
    body: expect.stringContaining("due on 15 April 2027"),
  }
  expect(await Promise.all(agents.map(latestNotice))).toMatchObject([
    told,
    told,
    { title: "New program: Selling well" },
  ])

  await agents[0].finish()
  expect((await recordOf(agents[0])).map(({ completedAt }) => completedAt.slice(0, 10))).toEqual([
    "2027-03-01",
    "2027-04-01",
  ])
})

test("an agent who was inactive during a retake returns with no due date", async () => {
  const { id, modules, manager, agents, rows } = await course([2])
  await manager.agents.deactivate({ id: agents[0].id })
  await manager.programs.retake({ id, moduleIds: [modules[0].id], dueDate: "2027-03-15" })
  world.setTime("2027-04-01T09:00Z")
  await manager.agents.reactivate({ id: agents[0].id })
  expect(await rows()).toMatchObject([{ percent: 50, dueDate: null, overdue: false }])
})

test("a retake is refused for an unknown module, an effect that has changed, or an archived program", async () => {
  const { id, modules, manager, agents, rows } = await course([1])
  const retake = { id, moduleIds: [modules[0].id] }
  for (const moduleIds of [[], [randomUUID()]])
    expect((await refusal(manager.programs.retake({ id, moduleIds }))).fields).toHaveProperty(
      "moduleIds",
    )
  const effect = await manager.programs.previewRetake(retake)
  await agents[0].finish()
  expect((await refusal(manager.programs.retake({ ...retake, effect }))).code).toBe(
    "effect_changed",
  )
  await manager.programs.archive({ id })
  expect((await refusal(manager.programs.retake(retake))).code).toBe("wrong_state")
  expect(await rows()).toMatchObject([{ percent: 100 }])
})

test("an edit and its retake are saved together, and give back the attempts at a quiz", async () => {
  const { id, modules, manager, agents, rows } = await course([2, 0])
  const options = [true, false].map((correct) => ({ text: `${correct}`, correct }))
  const questions = [{ text: "Price?", kind: "single", options }]
  const quiz = { passMark: 100, maxAttempts: 1, questions }
  const saved = await manager.programs.update({
    id,
    modules: [{ ...modules[0], quiz }, modules[1]],
  })
  const [question] = saved.modules[0].quiz.questions
  const attempt = (pick) =>
    agents[1].companion.completeModule({
      id: agents[1].assignmentId,
      moduleId: modules[0].id,
      answers: { [question.id]: [question.options[pick].id] },
    })
  await attempt(1)

  const edit = {
    id,
    modules: [{ ...saved.modules[0], body: "Now 300." }, modules[1]],
    retakeModuleIds: [modules[0].id],
    reopenedDueDate: "2027-05-01",
  }
  const effect = await manager.programs.previewEdit(edit)
  expect(effect).toMatchObject({ reopened: 1, percentChanges: 0 })
  await manager.programs.update({ ...edit, effect })
  expect((await rows())[0]).toMatchObject({ percent: 50, dueDate: "2027-05-01" })
  expect((await attempt(0)).grade.passed).toBe(true)
})

test("those whom a new module reopens get a new due date or none, never one that has passed", async () => {
  const { id, modules, manager, agents, rows } = await course([2, 1])
  const add = async (fields) => {
    await manager.programs.update({ id, modules: [...modules, { title: "C" }], ...fields })
    const [reopened, behind] = await rows()
    await manager.programs.update({ id, modules })
    expect([reopened.status, reopened.overdue, behind.dueDate]).toEqual([
      "in_progress",
      false,
      "2027-03-10",
    ])
    return reopened.dueDate
  }
  expect(await add({})).toBe("2027-03-10")
  world.setTime("2027-04-01T09:00Z")
  expect(await add({})).toBe(null)
  expect(await add({ reopenedDueDate: "2027-04-02" })).toBe("2027-04-02")
  expect((await latestNotice(agents[0])).body).toContain("due on 2 April 2027")
  expect(await add({ reopenedDueDate: null })).toBe(null)
})

test("taking a new module back restores the earlier completion, and records no other", async () => {
  const { id, modules, manager, agents, rows, recordOf } = await course([2, 1])
  const [record, [{ completedAt }]] = [await recordOf(agents[0]), await rows()]
  world.advance({ days: 3 })
  await manager.programs.update({ id, modules: [...modules, { title: "C" }] })
  await agents[1].finish()
  world.advance({ days: 1 })
  await manager.programs.update({ id, modules })

  expect(await recordOf(agents[0])).toEqual(record)
  expect(await recordOf(agents[1])).toHaveLength(1)
  expect(await rows()).toMatchObject([{ completedAt }, { status: "completed" }])
  const { items } = await manager.agents.history({ id: agents[0].id })
  expect(items.filter(({ action }) => action === "program.completed")).toHaveLength(1)
})

test("each preview of a change to an induction counts exactly those whose readiness then changes", async () => {
  const { id, modules, manager, agents } = await course([2, 2, 1, 1, 1, 0])
  // One owes another induction, one lacks a document, and one is not active.
  await assignTo(manager, await publishedProgram(manager, ["X"], { type: "induction" }), agents[1])
  const group = await manager.groups.create({ name: "Riders", agentIds: [agents[2].id] })
  await manager.checklist.create({
    kind: "permit",
    label: "Permit",
    required: true,
    groupIds: [group.id],
  })
  await manager.agents.deactivate({ id: agents[3].id })
  async function countReady() {
    const details = await Promise.all(agents.map(({ id }) => manager.agents.get({ id })))
    return details.filter(({ readinessGaps }) => readinessGaps.length === 0).length
  }
  async function change(preview, save, input) {
    const { becomeReady, stopBeingReady } = await manager.programs[preview]({ id, ...input })
    const before = await countReady()
    await manager.programs[save]({ id, ...input })
    expect(await countReady()).toBe(before + becomeReady - stopBeingReady)
    return { becomeReady, stopBeingReady }
  }
  const edit = (input) => change("previewEdit", "update", input)

  expect(await edit({ type: "induction" })).toEqual({ becomeReady: 0, stopBeingReady: 2 })
  expect(await edit({ modules: [...modules, { title: "C" }] })).toMatchObject({ stopBeingReady: 1 })
  expect(await edit({ modules: [modules[0]] })).toEqual({ becomeReady: 2, stopBeingReady: 0 })
  expect(await change("previewRetake", "retake", { moduleIds: [modules[0].id] })).toMatchObject({
    stopBeingReady: 2,
  })

  expect([await countReady(), await manager.programs.heldBack({ id })]).toEqual([0, { agents: 3 }])
  await manager.programs.archive({ id })
  expect([await countReady(), await manager.programs.heldBack({ id })]).toEqual([3, { agents: 3 }])
  await manager.programs.restore({ id })
  expect(await edit({ type: "training" })).toEqual({ becomeReady: 3, stopBeingReady: 0 })
})

test("inactive and rejected agents are in no figure and never overdue, until they return", async () => {
  const { id, modules, manager, agents } = await course([2, 1, 1])
  const recruit = await invitedAgent(manager, "Recruit")
  await assignTo(manager, { id }, recruit, "2027-03-10")
  const agentIds = [...agents, recruit].map(({ id }) => id)
  const { id: groupId } = await manager.groups.create({ name: "All", agentIds })
  await manager.agents.deactivate({ id: agents[2].id })
  await manager.agents.reject({ id: recruit.id, reason: "Too far away" })
  world.setTime("2027-04-01T09:00Z")

  const figures = { assigned: 2, completed: 1, notStarted: 0, overdue: 1, percent: 50, leftOut: 2 }
  for (const filter of [{}, { groupId }]) {
    expect(await manager.programs.progress({ id, ...filter })).toMatchObject({
      figures,
      modules: [{ completed: 2 }, { completed: 1 }],
    })
    expect((await manager.dashboard.get(filter)).training).toMatchObject(figures)
    const list = (more) => manager.assignments.list({ programId: id, ...filter, ...more })
    expect(await list({ overdue: true })).toMatchObject({ total: 1, items: [{ leftOut: false }] })
    expect(await list({ leftOut: true })).toMatchObject({
      total: 2,
      items: [{ percent: 50, overdue: false }, { overdue: false }],
    })
    expect([(await list({ leftOut: false })).total, (await list({})).total]).toEqual([2, 4])
  }
  expect((await manager.agents.get({ id: agents[2].id })).training.overdue).toBe(0)
  expect(await manager.programs.remind({ id, leftOut: false })).toMatchObject({
    sent: 1,
    skipped: 0,
  })
  expect(await manager.programs.previewEdit({ id, modules: [modules[0]] })).toMatchObject({
    assigned: 2,
    becomeComplete: 1,
  })

  await manager.agents.reactivate({ id: agents[2].id })
  expect((await manager.programs.get({ id })).figures).toMatchObject({ overdue: 2, leftOut: 1 })
})

test("a repeating program reopens two weeks before each agent's own date in the agency's zone, once", async () => {
  const { manager, agents, rows, recordOf } = await course([2, 0, 2, 1], { repeatMonths: 1 })
  const runAt = async (time) => {
    world.setTime(time)
    await world.server.jobs.reminders.runNow()
    return (await rows()).map(({ percent, dueDate }) => [percent, dueDate])
  }
  // It is 4 March already in Nairobi.
  world.setTime("2027-03-03T21:30Z")
  await agents[1].finish()
  await manager.agents.deactivate({ id: agents[2].id })
  const [done, behind] = [100, 50].map((percent) => [percent, "2027-03-10"])

  expect(await runAt("2027-03-17T20:59Z")).toEqual([done, done, done, behind])
  expect(await runAt("2027-03-17T21:00Z")).toEqual([[0, "2027-04-01"], done, done, behind])
  expect((await runAt("2027-03-25T09:00Z"))[1]).toEqual([0, "2027-04-04"])
  const { items } = await agents[0].companion.notices()
  expect(items.filter(({ title }) => title.startsWith("Take again"))).toHaveLength(1)
  expect((await manager.agents.history({ id: agents[0].id })).items.slice(0, 2)).toMatchObject([
    { action: "program.repeated", actor: { kind: "program" }, note: "2027-04-01" },
    { action: "program.completed" },
  ])

  await agents[0].finish()
  expect((await runAt("2027-03-26T09:00Z"))[0][0]).toBe(100)
  expect(await recordOf(agents[0])).toHaveLength(2)
  // One who returns after their date has passed is not overdue at once.
  await manager.agents.reactivate({ id: agents[2].id })
  expect((await runAt("2027-05-01T09:00Z"))[2]).toEqual([0, "2027-05-15"])
})

test("the edit that turns repeating on counts and reopens those whose time has come", async () => {
  const { id, manager, agents, rows } = await course([2, 0])
  world.setTime("2027-04-20T09:00Z")
  await agents[1].finish()
  const edit = { id, repeatMonths: 1 }
  expect(await manager.programs.previewEdit(edit)).toMatchObject({ reopened: 1 })
  await manager.programs.update(edit)
  expect(await rows()).toMatchObject([{ percent: 0, dueDate: "2027-05-04" }, { percent: 100 }])
  expect((await manager.programs.update({ id, title: "Renamed" })).repeatMonths).toBe(1)

  await manager.programs.archive({ id })
  world.setTime("2027-05-19T09:00Z")
  await world.server.jobs.reminders.runNow()
  expect((await rows())[1].percent).toBe(100)
})

test("a retake takes as many statements for 200 agents as for 2", async () => {
  const { services, jobs } = world.server
  await Promise.all(Object.values(jobs).map((job) => job.stop()))
  async function statementsFor(size) {
    const manager = await newAgency(world.url)
    const { id, modules } = await publishedProgram(manager, ["A"], { type: "induction" })
    await importAgents(manager, size)
    await manager.assignments.create({ programId: id, matching: {} })
    await manager.programs.markMany({ id, moduleId: modules[0].id, all: true })
    const before = services.database.statements
    expect((await manager.programs.retake({ id, moduleIds: [modules[0].id] })).reopened).toBe(size)
    return services.database.statements - before
  }
  expect(await statementsFor(200)).toBe(await statementsFor(2))
})
