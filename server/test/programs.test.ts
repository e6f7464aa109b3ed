import { randomUUID } from "node:crypto"
import Papa from "papaparse"
import { describe, expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import { assignTo, invitedAgent, newAgency, publishedProgram, refusal } from "./support/story"

const world = useServer()

/** An agent who holds a program, with `finish("A", "B")` to complete modules by title. */
async function learner(manager, program, { name = undefined, dueDate = undefined } = {}) {
  const agent = await invitedAgent(manager, name)
  const { id } = await assignTo(manager, program, agent, dueDate)
  const take = (title, answers = undefined) =>
    agent.companion.completeModule({
      id,
      moduleId: program.modules.find((one) => one.title === title).id,
      answers,
    })
  const finish = async (...titles) => {
    for (const title of titles) await take(title)
  }
  const titles = async () => (await agent.companion.notices()).items.map(({ title }) => title)
  return {
    ...agent,
    assignmentId: id,
    take,
    finish,
    titles,
    progress: () => manager.assignments.get({ id }),
  }
}

describe("writing", () => {
  test("a draft may be unfinished, but is neither published nor assigned so", async () => {
    const manager = await newAgency(world.url)
    const { id } = await manager.programs.create({
      type: "training",
      title: "Draft",
      modules: [{ title: "A" }, { title: "" }],
    })
    expect(await refusal(manager.programs.publish({ id }))).toMatchObject({
      status: 422,
      fields: { "modules.1.title": expect.any(String) },
    })
    expect((await refusal(assignTo(manager, { id }, await invitedAgent(manager)))).status).toBe(409)
    const published = await publishedProgram(manager)
    expect((await refusal(manager.programs.update({ id: published.id, modules: [] }))).status).toBe(
      422,
    )
  })

  test("limits, repeated ids and stale edits are refused", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager)
    const id = randomUUID()
    for (const modules of [
      Array(151).fill({ title: "A" }),
      Array(2).fill({ title: "A", body: "x".repeat(300_000) }),
      Array(2).fill({ id, title: "A" }),
    ]) {
      expect(
        (await refusal(manager.programs.update({ id: program.id, modules }))).fields,
      ).toHaveProperty("modules")
    }
    expect((await manager.programs.update({ ...program, title: "Renamed" })).modules).toEqual(
      program.modules,
    )
    expect((await refusal(manager.programs.update(program))).code).toBe("stale")
  })

  test("a held program is archived, not deleted; that stops assigning and keeps progress", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager)
    const { id } = program
    const agent = await learner(manager, program)
    await agent.finish("A")
    expect((await refusal(manager.programs.remove({ id }))).status).toBe(409)
    await manager.programs.archive({ id })
    expect((await refusal(learner(manager, program))).status).toBe(409)
    expect((await agent.progress()).percent).toBe(25)
    expect((await manager.programs.restore({ id })).status).toBe("published")
    await manager.assignments.remove({ id: agent.assignmentId })
    await manager.programs.remove({ id })
  })
})

describe("assigning", () => {
  test("a group and one of its members make three assignments, and assigning again changes nothing", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager)
    const agents = [
      await invitedAgent(manager, "A"),
      await invitedAgent(manager, "B"),
      await invitedAgent(manager, "C"),
    ]
    const group = await manager.groups.create({
      name: "Three",
      agentIds: agents.map(({ id }) => id),
    })
    const request = { programId: program.id, groupIds: [group.id], agentIds: [agents[0].id] }
    const previewed = await manager.assignments.preview(request)
    expect(previewed).toMatchObject({ created: 3, alreadyAssigned: 0 })
    expect(await manager.assignments.create(request)).toMatchObject(previewed)

    const [{ id }] = (await manager.assignments.list()).items
    for (const module of program.modules.slice(0, 2))
      await manager.assignments.mark({ id, moduleId: module.id })
    for (const again of [manager.assignments.preview, manager.assignments.create])
      expect(await again(request)).toMatchObject({ created: 0, alreadyAssigned: 3 })
    await manager.groups.update({ id: group.id, addAgentIds: [(await invitedAgent(manager)).id] })
    expect((await manager.assignments.list()).items.map(({ percent }) => percent)).toEqual([
      50, 0, 0,
    ])
    expect(
      (await world.mailTo(agents[0].email)).filter(({ subject }) =>
        subject.startsWith("New program"),
      ),
    ).toHaveLength(1)
  })

  test("rejected and inactive agents are left out, by name", async () => {
    const manager = await newAgency(world.url)
    const [rejected, inactive] = [
      await invitedAgent(manager, "A"),
      await invitedAgent(manager, "B"),
      await invitedAgent(manager, "C"),
    ]
    await manager.agents.reject({ id: rejected.id, reason: "No" })
    await manager.agents.deactivate({ id: inactive.id })
    expect(
      await manager.assignments.create({
        programId: (await publishedProgram(manager)).id,
        matching: {},
      }),
    ).toMatchObject({
      created: 1,
      leftOut: 2,
      leftOutAgents: [
        { name: "A", status: "rejected" },
        { name: "B", status: "inactive" },
      ],
    })
  })

  test("a due date passes at midnight in the agency's time zone", async () => {
    world.setTime("2027-02-20T00:00:00Z")
    const manager = await newAgency(world.url, { timeZone: "Asia/Kolkata" })
    const agent = await learner(manager, await publishedProgram(manager), { dueDate: "2027-03-01" })
    world.setTime("2027-03-01T23:59:00+05:30")
    expect(await agent.progress()).toMatchObject({ dueDate: "2027-03-01", overdue: false })
    world.advance({ minutes: 1 })
    expect((await manager.assignments.list({ overdue: true })).items).toMatchObject([
      { overdue: true },
    ])
    expect((await manager.assignments.list({ overdue: false })).total).toBe(0)
    expect(
      (await manager.assignments.update({ id: agent.assignmentId, dueDate: null })).overdue,
    ).toBe(false)
  })

  test("one reminder goes before the due date and one after, however often the job runs", async () => {
    world.setTime("2027-02-20T08:00:00Z")
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager, ["A"])
    const [slow, done] = [
      await learner(manager, program, { dueDate: "2027-03-01" }),
      await learner(manager, program, { dueDate: "2027-03-01" }),
    ]
    await done.finish("A")
    const reminders = async (agent) =>
      (await agent.titles()).filter((title) => /^(Reminder|Overdue)/.test(title)).reverse()
    const counts = []
    for (let day = 21; day <= 33; day++) {
      world.advance({ days: 1 })
      await world.server.jobs.reminders.runNow()
      counts.push((await reminders(slow)).length)
    }
    expect(counts).toEqual([0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 2, 2])
    expect([await reminders(slow), await reminders(done)]).toEqual([
      ["Reminder: Selling well", "Overdue: Selling well"],
      [],
    ])

    expect(await manager.programs.remind({ id: program.id })).toMatchObject({ sent: 1, skipped: 0 })
    expect(await manager.programs.remind({ id: program.id })).toMatchObject({ sent: 0, skipped: 1 })
    world.advance({ days: 1 })
    expect(await manager.programs.remind({ id: program.id })).toMatchObject({ sent: 1, skipped: 0 })
  })
})

describe("progress", () => {
  test("removing modules recounts everyone, and a late completion of one changes nothing", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager)
    const [first, second] = [await learner(manager, program), await learner(manager, program)]
    await first.finish("A", "B", "C")
    await second.finish("A", "D")
    const [a, , , d] = program.modules
    await manager.programs.update({ id: program.id, modules: [a, d] })

    expect((await refusal(first.take("B"))).status).toBe(404)
    expect(await first.progress()).toMatchObject({
      percent: 50,
      status: "in_progress",
      completedModuleIds: [a.id],
    })
    expect(await second.progress()).toMatchObject({ percent: 100, status: "completed" })
  })

  test("adding a module reopens, alike everywhere, and the record keeps the completion as it was", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager)
    const agent = await learner(manager, program)
    await agent.finish("A", "B", "C", "D")
    const proof = await manager.trainingRecord.get({ id: agent.id })
    expect(proof.completions).toMatchObject([
      { title: "Selling well", modules: ["A", "B", "C", "D"].map((title) => ({ title })) },
    ])

    const modules = [
      ...program.modules.map((module) => ({ ...module, title: `New ${module.title}` })),
      { title: "E" },
    ]
    await manager.programs.update({ id: program.id, title: "Selling better", modules })
    const reopened = { percent: 80, status: "in_progress", completedAt: null }
    expect([
      await agent.progress(),
      ...(await manager.assignments.list()).items,
      ...(await agent.companion.assignments()).items,
    ]).toMatchObject([reopened, reopened, reopened])
    expect((await manager.dashboard.get()).training).toMatchObject({ inProgress: 1, completed: 0 })
    expect(
      (await manager.agents.history({ id: agent.id, limit: 2 })).items.map(({ action }) => action),
    ).toEqual(["program.reopened", "program.completed"])
    expect(await manager.trainingRecord.get({ id: agent.id })).toEqual(proof)
    expect(await agent.titles()).toContain("New material: Selling better")
  })

  test("a rejected agent is not asked to take new material", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager, ["A"])
    const agent = await learner(manager, program)
    await agent.finish("A")
    await manager.agents.reject({ id: agent.id, reason: "No" })
    await manager.programs.update({ id: program.id, modules: [...program.modules, { title: "B" }] })
    expect((await agent.titles())[0]).toBe("Your application was not approved")
  })

  test("completions that arrive at once all count, also during an edit", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager)
    const agent = await learner(manager, program)
    await Promise.all([
      ...["A", "B", "C", "D", "A"].map((title) => agent.take(title)),
      manager.programs.update({ id: program.id, modules: [...program.modules, { title: "E" }] }),
    ])
    expect(await agent.progress()).toMatchObject({ percent: 80, status: "in_progress" })
  })

  test("a quiz is passed on the server, each attempt is kept, and its answers never reach the agent", async () => {
    const manager = await newAgency(world.url)
    const questions = [1, 2, 3].map((number) => ({
      text: `Question ${number}`,
      kind: "single",
      options: [
        { text: "Right", correct: true },
        { text: "Wrong", correct: false },
      ],
    }))
    const program = await publishedProgram(manager, [
      { title: "A", quiz: { passMark: 70, questions } },
    ])
    const agent = await learner(manager, program)
    const own = await agent.companion.assignments()
    expect(JSON.stringify(own)).not.toContain("correct")
    const answers = (right) =>
      Object.fromEntries(
        own.items[0].modules[0].quiz.questions.map(({ id, options }, at) => [
          id,
          [options[at < right ? 0 : 1].id],
        ]),
      )

    expect((await refusal(agent.take("A"))).fields).toHaveProperty("answers")
    expect(await agent.take("A", answers(2))).toMatchObject({
      percent: 0,
      grade: { score: 66, passed: false },
    })
    expect(await agent.take("A", answers(3))).toMatchObject({
      status: "completed",
      grade: { score: 100, passed: true },
    })
    expect((await agent.progress()).modules).toMatchObject([
      { score: 100, markedBy: null, attempts: [{ score: 66 }, { score: 100 }] },
    ])
  })

  test("modules in order are taken in order, by their own agent", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager, ["A", "B"], { sequential: true })
    const [agent, other] = [await learner(manager, program), await learner(manager, program)]
    expect(await refusal(agent.take("B"))).toMatchObject({
      status: 409,
      detail: expect.stringContaining('"A" first'),
    })
    expect(
      (
        await refusal(
          other.companion.completeModule({
            id: agent.assignmentId,
            moduleId: program.modules[0].id,
          }),
        )
      ).status,
    ).toBe(403)
    await agent.finish("A", "B")
  })

  test("a class is marked at once, and a mark made by mistake leaves no proof", async () => {
    const manager = await newAgency(world.url)
    const program = await publishedProgram(manager, ["A"])
    const moduleId = program.modules[0].id
    const [early, present, absent] = [
      await learner(manager, program),
      await learner(manager, program),
      await learner(manager, program),
    ]
    await early.finish("A")
    expect(
      (await refusal(manager.programs.markMany({ id: program.id, moduleId, agents: [present.id] })))
        .fields,
    ).toHaveProperty("agentIds")
    expect(
      await manager.programs.markMany({
        id: program.id,
        moduleId,
        all: true,
        exceptIds: [absent.id],
      }),
    ).toEqual({ marked: 1 })
    expect([
      (await early.progress()).modules[0].markedBy,
      (await present.progress()).modules[0].markedBy,
    ]).toEqual([null, "Mara Owner"])
    expect((await manager.programs.progress({ id: program.id })).modules).toMatchObject([
      { completed: 2 },
    ])

    expect((await manager.assignments.unmark({ id: present.assignmentId, moduleId })).status).toBe(
      "assigned",
    )
    expect((await manager.trainingRecord.get({ id: present.id })).completions).toEqual([])
  })

  test("the export follows a rename and its filters, and is text to a spreadsheet", async () => {
    const manager = await newAgency(world.url)
    const agent = await learner(
      manager,
      await publishedProgram(manager, ["A", "B"], { title: "=HYPERLINK(1)" }),
    )
    await agent.finish("A")
    await manager.agents.update({ id: agent.id, name: "@Renamed" })
    expect(
      Papa.parse(await manager.assignments.export(), { header: true, skipEmptyLines: true }).data,
    ).toMatchObject([
      { Agent: "'@Renamed", Program: "'=HYPERLINK(1)", Status: "In progress", Percent: "50" },
    ])
    for (const [filter, rows] of [
      [{ status: "in_progress", q: "renamed" }, 1],
      [{ status: "completed" }, 0],
      [{ overdue: true }, 0],
    ])
      expect((await manager.assignments.export(filter)).trim().split("\r\n")).toHaveLength(1 + rows)
  })
})

test("importing, assigning, marking and editing take as many statements for 400 agents as for 4", async () => {
  const { services, jobs } = world.server
  await Promise.all(Object.values(jobs).map((job) => job.stop()))
  async function statementsFor(size) {
    const manager = await newAgency(world.url)
    const { id, modules } = await publishedProgram(manager, ["A", "B"])
    const rows = Array.from({ length: size }, () => Object.values(person()).join())
    const before = services.database.statements
    await manager.roster.import({
      file: new File([["Name,Email,Phone", ...rows].join("\n")], "roster.csv"),
    })
    await manager.assignments.create({ programId: id, matching: {} })
    await manager.programs.markMany({ id, moduleId: modules[0].id, all: true })
    expect((await manager.programs.update({ id, modules: [modules[0]] })).figures.completed).toBe(
      size,
    )
    return services.database.statements - before
  }
  expect(await statementsFor(400)).toBe(await statementsFor(4))
})
