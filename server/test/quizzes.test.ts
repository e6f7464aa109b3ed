import Papa from "papaparse"
import { describe, expect, test } from "vitest"

import { useServer } from "./support/server"
import { assignTo, invitedAgent, newAgency, publishedProgram, refusal } from "./support/story"

const world = useServer()

const question = (text) => ({
  text,
  kind: "single",
  explanation: `Because of ${text}`,
  options: [true, false].map((correct) => ({ text: correct ? "Yes" : "No", correct })),
})

async function withQuiz(fields = {}) {
  const manager = await newAgency(world.url)
  const quiz = { passMark: 100, questions: ["One", "Two", "Three"].map(question), ...fields }
  const program = await publishedProgram(manager, [{ title: "A", quiz }])
  const [{ id: moduleId }] = program.modules

  async function learner(name = undefined) {
    const agent = await invitedAgent(manager, name)
    const { id } = await assignTo(manager, program, agent)
    const read = async () => (await agent.companion.assignment({ id })).modules[0].quiz
    /** Gets the questions with these texts wrong, in the quiz as it was `seen`. */
    async function attempt(wrong = [], seen = undefined) {
      const { questions, revision } = seen ?? (await read())
      const answers = Object.fromEntries(
        questions.map(({ id, text, options }) => [id, [options[wrong.includes(text) ? 1 : 0].id]]),
      )
      return (await agent.companion.completeModule({ id, moduleId, answers, revision })).grade
    }
    const result = async () => (await manager.assignments.get({ id })).modules[0]
    return { ...agent, module: { id, moduleId }, read, attempt, result }
  }

  async function edit(change) {
    const { modules } = await manager.programs.get({ id: program.id })
    change(modules[0].quiz, modules[0])
    await manager.programs.update({ id: program.id, modules })
  }
  return { manager, id: program.id, moduleId, learner, edit }
}

describe("attempts", () => {
  test("a failure names the questions to study, and only a pass explains them", async () => {
    const { manager, learner } = await withQuiz()
    const [agent, marked] = [await learner(), await learner()]
    const { questions } = await agent.read()
    expect(await agent.attempt(["Two"])).toMatchObject({
      missedQuestionIds: [questions[1].id],
      explanations: [],
      attemptsLeft: null,
    })
    await manager.assignments.mark(marked.module)
    for (const { companion } of [agent, marked])
      for (const answer of [await companion.assignments(), await companion.outlines()])
        expect(JSON.stringify(answer)).not.toMatch(/Because|correct|salt/i)

    const { explanations } = await agent.attempt()
    expect(explanations[0]).toEqual({ questionId: questions[0].id, text: "Because of One" })
    expect((await agent.read()).questions[2].explanation).toBe("Because of Three")
  })

  test("a limit stops an agent, whom Progress finds, until a manager grants one more", async () => {
    const { manager, id, learner, edit } = await withQuiz({ maxAttempts: 3 })
    const [agent, other] = [await learner(), await learner()]
    expect((await refusal(manager.assignments.grantAttempt(agent.module))).status).toBe(409)
    await other.attempt(["One"])
    for (const left of [2, 1, 0]) expect((await agent.attempt(["One"])).attemptsLeft).toBe(left)
    expect((await refusal(agent.attempt())).code).toBe("no_attempts_left")
    expect((await manager.programs.progress({ id })).outOfAttempts).toBe(1)
    for (const [outOfAttempts, member] of [other, agent].entries()) {
      const group = await manager.groups.create({ name: member.id, agentIds: [member.id] })
      const progress = await manager.programs.progress({ id, groupId: group.id })
      expect(progress).toMatchObject({ outOfAttempts, figures: { assigned: 1 } })
    }
    for (const [outOfAttempts, { id: agentId }] of [
      [true, agent],
      [false, other],
    ])
      expect(await manager.assignments.list({ outOfAttempts })).toMatchObject({
        total: 1,
        items: [{ agentId }],
      })

    await edit((quiz) => (quiz.maxAttempts = 2))
    await manager.assignments.grantAttempt(agent.module)
    expect((await agent.read()).attemptsLeft).toBe(1)
    expect((await agent.companion.notices()).items[0].title).toContain("Another attempt")
    expect((await agent.attempt()).passed).toBe(true)
    expect(await agent.result()).toMatchObject({ attemptsLeft: null, attempts: { length: 4 } })
  })

  test("attempts that are sent together do not get past the limit", async () => {
    const agent = await (await withQuiz({ maxAttempts: 2 })).learner()
    await Promise.allSettled([1, 2, 3, 4].map(() => agent.attempt(["One"])))
    expect((await agent.result()).attempts).toHaveLength(2)
  })

  test("a reopened module has all its attempts again, and hides its explanations", async () => {
    const { manager, id, moduleId, learner } = await withQuiz({ maxAttempts: 2 })
    const [passed, stuck] = [await learner(), await learner()]
    for (const wrong of [["One"], []]) await passed.attempt(wrong)
    for (const wrong of [["One"], ["Two"]]) await stuck.attempt(wrong)
    await manager.programs.retake({ id, moduleIds: [moduleId], dueDate: null })
    for (const agent of [passed, stuck]) expect((await agent.read()).attemptsLeft).toBe(2)
    expect(JSON.stringify(await passed.read())).not.toContain("Because")
  })

  test.each([
    [
      "its key",
      ({ questions }) => questions[0].options.forEach((one) => (one.correct = !one.correct)),
    ],
    ["its questions", ({ questions }) => questions.push(question("Four"))],
    ["its pass mark", (quiz) => (quiz.passMark = 50)],
  ])("answers to a quiz that has changed %s are not graded", async (_, change) => {
    const { learner, edit } = await withQuiz()
    const agent = await learner()
    const seen = await agent.read()
    await edit(change)
    expect((await refusal(agent.attempt([], seen))).code).toBe("quiz_changed")
    expect((await agent.result()).attempts).toEqual([])
  })

  test("with no revision, answers to a removed question are refused; a reworded lesson refuses none", async () => {
    const { learner, edit } = await withQuiz()
    const agent = await learner()
    const { questions } = await agent.read()
    await edit((quiz) => (quiz.questions[0] = question("New")))
    expect((await refusal(agent.attempt([], { questions }))).code).toBe("quiz_changed")
    const seen = await agent.read()
    await edit((_, module) => (module.body = "Reworded."))
    expect((await agent.attempt([], seen)).passed).toBe(true)
  })
})

describe("progress", () => {
  test("missed questions count each agent's first answer, and start afresh once corrected", async () => {
    const { manager, id, learner, edit } = await withQuiz()
    const [first, second, leaver] = [await learner(), await learner(), await learner()]
    for (const wrong of [["Two"], ["Two", "Three"]]) await first.attempt(wrong)
    await second.attempt(["One", "Two"])
    await leaver.attempt(["Three"])
    await manager.agents.deactivate({ id: leaver.id })
    const missed = async (groupId = undefined) =>
      (await manager.programs.missedQuestions({ id, groupId })).questions.map(
        ({ text, missed, answered }) => `${text} ${missed}/${answered}`,
      )
    expect(await missed()).toEqual(["Two 2/2", "One 1/2"])
    const group = await manager.groups.create({ name: "Coast", agentIds: [first.id] })
    expect(await missed(group.id)).toEqual(["Two 1/1"])

    await edit(({ questions }) => (questions[1].text = "Clearer"))
    expect(await missed()).toEqual(["One 1/2"])
    await first.attempt(["Clearer"])
    expect(await missed()).toEqual(["Clearer 1/1", "One 1/2"])
  })

  test("a search narrows the list, and due dates move for those of it who have not finished", async () => {
    const { manager, id, learner } = await withQuiz()
    const [asha, anil] = [
      await learner("Asha Rao"),
      await learner("Anil Rao"),
      await learner("Grace Otieno"),
    ]
    await anil.attempt()
    const group = await manager.groups.create({ name: "Rao", agentIds: [asha.id, anil.id] })
    expect(await manager.programs.progress({ id, groupId: group.id })).toMatchObject({
      figures: { assigned: 2, completed: 1, percent: 50 },
      modules: [{ completed: 1 }],
    })
    expect((await manager.assignments.list({ programId: id, q: "RAO" })).total).toBe(2)
    const change = { id, q: "rao", dueDate: "2190-01-01" }
    expect((await refusal(manager.programs.reschedule(change))).fields).toHaveProperty("agentIds")
    for (const changed of [1, 0])
      expect(await manager.programs.reschedule({ ...change, all: true })).toEqual({ changed })
    const { items } = await manager.assignments.list({ programId: id })
    expect(items.map(({ dueDate }) => dueDate)).toEqual([null, "2190-01-01", null])
    expect((await asha.companion.notices()).items[0].title).toContain("New due date")
  })

  test("a class is recorded on the day it was held, and the export says who marked it", async () => {
    const { manager, id, moduleId, learner } = await withQuiz()
    const [asha, ravi] = [await learner("Asha Rao"), await learner("Ravi Nair")]
    await manager.agents.update({ id: ravi.id, code: "R-7", phone: "0712000123" })
    for (const wrong of [["One"], []]) await ravi.attempt(wrong)
    const session = (heldOn) => manager.programs.markMany({ id, moduleId, all: true, heldOn })
    expect((await refusal(session("2190-01-01"))).fields).toHaveProperty("heldOn")
    expect(await session("2026-03-05")).toEqual({ marked: 1 })
    const noon = "2026-03-05T09:00:00.000Z"
    expect((await manager.trainingRecord.get({ id: asha.id })).completions).toMatchObject([
      { completedAt: noon, modules: [{ completedAt: noon, score: null }] },
    ])
    const csv = await manager.assignments.export({ programId: id })
    expect(Papa.parse(csv, { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Completed: "2026-03-05", Score: "", Attempts: "0", "Marked by": "Mara Owner" },
      {
        Phone: expect.stringContaining("712000123"),
        Code: "R-7",
        Score: "100",
        Attempts: "2",
        "Marked by": "The agent",
      },
    ])
  })
})
