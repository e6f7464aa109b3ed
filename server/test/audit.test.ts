import { describeGap } from "@field-agency/core"
import { strFromU8, unzipSync } from "fflate"
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest"

import { STATUS_WORDS } from "../src/shared/export-words"
import { cellsOf } from "./support/cells"
import { person } from "./support/samples"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  importAgents,
  invitedAgent,
  newAgency,
  publishedProgram,
  sendDocument,
} from "./support/story"

const world = useServer()

const ACCOUNT = "001234567890"
/** Half past one on 2 March in Nairobi. */
const NOW = "2027-03-01T22:30:00Z"
const [TODAY, LOCAL_NOW] = [new Date("2027-03-02"), new Date("2027-03-02T01:30Z")]

const workbookOf = async (manager, options = {}) => cellsOf(await manager.audit.workbook(options))
const rowsOf = (rows, { email }) => rows.filter((row) => row["E-mail"] === email)
const allText = (bytes) =>
  Object.values(unzipSync(bytes))
    .map((part) => strFromU8(part))
    .join()

const quiz = {
  passMark: 50,
  questions: [1, 2].map((number) => ({
    text: `Question ${number}`,
    kind: "single",
    options: [
      { text: "Right", correct: true },
      { text: "Wrong", correct: false },
    ],
  })),
}

function takeQuiz(agent, { id }, module, right) {
  const answers = module.quiz.questions.map((one, at) => [one.id, [one.options[+(at >= right)].id]])
  return agent.companion.completeModule({
    id,
    moduleId: module.id,
    answers: Object.fromEntries(answers),
  })
}

describe("an agency with agents in every state", () => {
  let manager, drivers, ready, renewing, sentBack, gone, sheets

  async function recruit(name) {
    const agent = await invitedAgent(manager, name)
    await sendDocument(agent, "id", { expiresOn: "2027-03-20" })
    await agent.companion.answer({ kind: "bank", value: ACCOUNT })
    await agent.companion.answer({ kind: "terms", value: "I will be honest." })
    await agent.companion.submit()
    return agent
  }

  beforeAll(async () => {
    world.setTime(NOW)
    manager = await newAgency(world.url)
    drivers = await manager.groups.create({ name: "Drivers" })
    for (const entry of [
      { kind: "id", label: "ID card", expires: true },
      { kind: "bank", label: "Bank account", type: "text", private: true },
      { kind: "terms", label: "Terms", type: "agreement", wording: "I will be honest." },
      { kind: "licence", label: "Licence", groupIds: [drivers.id] },
    ])
      await manager.checklist.create(entry)

    ready = await recruit("=1+1")
    renewing = await recruit("Ravi Kumar")
    sentBack = await recruit("Sara Ali")
    for (const { id } of [ready, renewing]) await manager.agents.approve({ id })
    await manager.agents.update({ id: ready.id, code: "007" })
    await manager.groups.update({ id: drivers.id, add: { agentIds: [renewing.id] } })
    await sendDocument(renewing, "id", { expiresOn: "2030-01-01" })
    await sendDocument(renewing, "Reference")
    const [card] = (await manager.agents.get({ id: sentBack.id })).documents
    await manager.documents.review({
      id: sentBack.id,
      documentId: card.id,
      decision: "sent_back",
      reason: "Blurry",
    })
    gone = await invitedAgent(manager, "Zed Left")
    await manager.agents.deactivate({ id: gone.id, reason: "Moved away", lastDay: "2027-02-28" })
    const induction = await publishedProgram(manager, ["Hello"], { type: "induction" })
    await assignTo(manager, induction, renewing)
    sheets = await workbookOf(manager)
  })

  test("each agent's status, readiness and verdicts are those of their screen", async () => {
    world.setTime(NOW)
    const { items } = await manager.agents.list()
    expect(sheets.Agents.map((row) => row.Name)).toEqual(items.map(({ name }) => name))
    for (const { id } of items) {
      const agent = await manager.agents.get({ id })
      expect(rowsOf(sheets.Agents, agent)).toMatchObject([
        {
          Status: STATUS_WORDS.agent[agent.status],
          Groups: agent.groups.map(({ name }) => name).join(", ") || null,
          "Ready to work": agent.readinessGaps.length ? "No" : "Yes",
          "Why not": agent.readinessGaps.map(describeGap).join(" ") || null,
        },
      ])
      const shown = [...agent.documents, ...agent.answers]
        .filter(({ inForce, replacedAt }) => inForce || !replacedAt)
        .map((one) => [one.label, one.inForce ? "Yes" : "No", one.reviewedBy?.name ?? null])
      const written = rowsOf(sheets.Checklist, agent)
        .filter(({ Verdict }) => Verdict !== "Missing")
        .map((row) => [row.Entry, row["In force"], row["Reviewed by"]])
      expect(written.sort()).toEqual(shown.sort())
    }
    expect(sheets.Agents.map((row) => row["Ready to work"])).toEqual(["Yes", "No", "No", "No"])
  })

  test("a verdict has its manager and the agency's time, and a renewal stands beside what counts", () => {
    const accepted = { Verdict: "Accepted", "Reviewed by": "Mara Owner", "Reviewed at": LOCAL_NOW }
    expect(rowsOf(sheets.Checklist, renewing)).toMatchObject([
      { Entry: "ID card", ...accepted, Expires: new Date("2027-03-20"), Expiry: "Expiring" },
      { Entry: "ID card", Verdict: "Waiting for review", "In force": "No", "Reviewed by": null },
      { Entry: "Bank account", ...accepted, "Added by": "Ravi Kumar" },
      { Entry: "Terms", ...accepted, Answer: "I will be honest.", "Added at": LOCAL_NOW },
      { Entry: "Licence", Required: "Yes", Verdict: "Missing" },
      { Entry: "Reference", Required: "Not asked for", Pages: 1 },
    ])
    expect(rowsOf(sheets.Checklist, ready).map(({ Entry }) => Entry)).not.toContain("Licence")
    expect(rowsOf(sheets.Checklist, sentBack)[0]).toMatchObject({
      Verdict: "Sent back",
      "Why sent back": "Blurry",
    })
    expect(sheets.Agents[0]).toMatchObject({
      Admitted: "Approved",
      "Admitted by": "Mara Owner",
      "Admitted at": LOCAL_NOW,
      Added: TODAY,
    })
    expect(rowsOf(sheets.Agents, gone)).toMatchObject([
      { Admitted: null, "Why they left": "Moved away", "Last day": new Date("2027-02-28") },
    ])
  })

  test("text stays text", () => {
    expect(sheets.Agents[0]).toMatchObject({
      Name: "=1+1",
      "Agent code": "007",
      Phone: expect.stringMatching(/^\+\d+$/),
    })
  })

  test("a private answer is left out unless asked for, and is not stored with the request's key", async () => {
    const usual = allText(await manager.audit.workbook())
    expect(usual).toContain("(private, left out)")
    expect(usual).not.toMatch(/001234567890|••••/)

    const key = { "idempotency-key": "audit" }
    const { Checklist, About } = cellsOf(
      await manager.audit.workbook({ includePrivate: true }, key),
    )
    expect(rowsOf(Checklist, ready)[1]).toMatchObject({ Entry: "Bank account", Answer: ACCOUNT })
    expect(About).toContainEqual({ Item: "Private answers", Value: "Included" })
    expect(allText(await manager.audit.workbook({}, key))).not.toContain(ACCOUNT)
  })

  test("a group's workbook has its members alone, and is recorded for them alone", async () => {
    const historyOf = async ({ id }) => (await manager.agents.history({ id })).items
    const before = await historyOf(ready)
    const { Agents, Checklist, Programs, About } = await workbookOf(manager, {
      groupId: drivers.id,
      includePrivate: true,
    })
    expect(new Set([...Agents, ...Checklist, ...Programs].map((row) => row.Name))).toEqual(
      new Set(["Ravi Kumar"]),
    )
    expect(About).toContainEqual({ Item: "Agents", Value: "The group Drivers" })
    expect((await historyOf(renewing))[0]).toMatchObject({
      action: "agent.exported",
      actor: { name: "Mara Owner" },
      note: "With private answers",
    })
    expect(await historyOf(ready)).toEqual(before)
  })
})

test("a program shows its date, score, attempts and markers, and a completion outlives it", async () => {
  world.setTime(NOW)
  const manager = await newAgency(world.url)
  const agent = await activeAgent(manager)
  const program = await publishedProgram(manager, [{ title: "A", quiz }, { title: "B", quiz }, "C"])
  const late = await publishedProgram(manager, ["A", "B"], { title: "Cash" })
  const assignment = await assignTo(manager, program, agent)
  await assignTo(manager, late, agent, "2027-03-02")
  const [first, second, third] = program.modules
  await takeQuiz(agent, assignment, first, 0)
  await takeQuiz(agent, assignment, first, 1)
  await takeQuiz(agent, assignment, second, 2)
  await manager.assignments.mark({ id: assignment.id, moduleId: third.id })
  world.advance({ days: 1 })

  const completion = {
    Program: "Selling well",
    Percent: 100,
    Completed: TODAY,
    Score: 75,
    "Marked by": "Mara Owner, The agent",
  }
  expect((await workbookOf(manager)).Programs).toMatchObject([
    {
      Program: "Cash",
      Status: "Not started",
      Due: TODAY,
      Overdue: "Yes",
      Score: null,
      Attempts: 0,
    },
    { ...completion, Status: "Completed", Overdue: "No", Attempts: 3 },
  ])

  await manager.programs.update({
    id: program.id,
    modules: [...program.modules, { title: "D", body: "More" }],
  })
  const { percent } = await manager.assignments.get({ id: assignment.id })
  expect((await workbookOf(manager)).Programs.slice(1)).toMatchObject([
    { Status: "In progress", Percent: percent, Completed: null },
    { ...completion, Status: "Completed earlier", Attempts: 3 },
  ])

  await manager.assignments.remove({ id: assignment.id })
  expect((await manager.trainingRecord.get({ id: agent.id })).completions).toHaveLength(1)
  expect((await workbookOf(manager)).Programs.slice(1)).toMatchObject([
    { ...completion, Status: "Completed earlier", Attempts: null },
  ])
})

test("working agents and their details name who imported them, and that nobody reviewed them", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "town", label: "Town", type: "text" })
  const { email, phone } = person()
  const file = new File([`Name,Email,Phone,Town\nAsha Rao,${email},${phone},Kisumu`], "roster.csv")
  await manager.roster.import({ file, working: true })

  const { Agents, Checklist } = await workbookOf(manager)
  expect(Agents).toMatchObject([
    {
      Status: "Active",
      "Ready to work": "Yes",
      Admitted: "Imported as working, nothing reviewed",
      "Admitted by": "Mara Owner",
    },
  ])
  expect(Checklist).toMatchObject([
    {
      Answer: "Kisumu",
      Verdict: "Imported, not reviewed",
      "In force": "Yes",
      "Added by": "Mara Owner",
      "Reviewed by": null,
      "Reviewed at": null,
    },
  ])
})

test("others write meanwhile: a renamed agent is in it once, and a deleted one stops nothing", async () => {
  const manager = await newAgency(world.url)
  await importAgents(manager, 120)
  const [renamed, deleted] = (await manager.agents.list()).items
  // After the agents were listed, and then after the first hundred were read.
  const meanwhile = [
    () => manager.agents.update({ id: renamed.id, name: "Zz Last" }),
    () => manager.agents.remove({ id: deleted.id }),
  ]
  const { database } = world.server.services
  const transact = database.forAgency.bind(database)
  const spy = vi.spyOn(database, "forAgency").mockImplementation(async (...work) => {
    const result = await transact(...work)
    if (work[3]?.action === "audit.workbook") await meanwhile.shift()?.()
    return result
  })
  onTestFinished(() => spy.mockRestore())

  const { Agents } = await workbookOf(manager)
  expect(meanwhile).toEqual([])
  expect(Agents).toHaveLength(120)
  expect(new Set(Agents.map((row) => row["E-mail"])).size).toBe(120)
})
