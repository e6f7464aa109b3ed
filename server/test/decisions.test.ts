import { describe, expect, test } from "vitest"

import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  newAgency,
  publishedProgram,
  refusal,
  sendDocument,
  submittedAgent,
} from "./support/story"

const world = useServer()

test("sending back a rejected agent's document leaves the rejection, and they may submit again", async () => {
  const manager = await newAgency(world.url)
  const agent = await submittedAgent(manager)
  const { id } = agent
  const seen = await manager.agents.get({ id })
  await manager.agents.reject({ id, reason: "Not eligible" })
  const sendBack = {
    id,
    documentId: seen.documents[0].id,
    decision: "sent_back",
    reason: "Blurred",
  }

  const late = manager.documents.review({ ...sendBack, version: seen.version })
  expect(await refusal(late)).toMatchObject({ code: "stale" })
  expect((await manager.documents.review(sendBack)).agent).toMatchObject({
    status: "rejected",
    rejectReason: "Not eligible",
    documents: [{ review: "sent_back" }],
  })

  await sendDocument(agent)
  await agent.companion.submit()
  expect(await manager.agents.get({ id })).toMatchObject({ status: "documents_submitted" })
})

describe("accepting renewals", () => {
  test("takes all that were seen in one step, or none", async () => {
    const manager = await newAgency(world.url)
    const agent = await activeAgent(manager)
    const { id } = agent
    const reviewsOf = ({ documents }) => documents.map(({ review }) => review).slice(1)
    await sendDocument(agent, "licence")
    const seen = await manager.agents.get({ id })
    await sendDocument(agent, "permit")

    const late = manager.agents.acceptRenewals({ id, version: seen.version })
    expect(await refusal(late)).toMatchObject({ code: "stale" })
    const latest = await manager.agents.get({ id })
    expect(reviewsOf(latest)).toEqual(["pending", "pending"])

    const accepted = await manager.agents.acceptRenewals({ id, version: latest.version })
    expect(reviewsOf(accepted)).toEqual(["accepted", "accepted"])
    expect(accepted).toMatchObject({ queuedAt: null, version: latest.version + 1 })
    expect((await manager.agents.history({ id })).items.slice(0, 2)).toMatchObject([
      { action: "document.accepted", subject: "Permit" },
      { action: "document.accepted", subject: "Licence" },
    ])
  })

  test("is refused where none waits, and is no way round approval", async () => {
    const manager = await newAgency(world.url)
    for (const { id } of [await activeAgent(manager), await submittedAgent(manager)])
      expect((await refusal(manager.agents.acceptRenewals({ id }))).code).toBe("wrong_state")
  })
})

test("a program's edit is saved only with the effect that was previewed", async () => {
  const manager = await newAgency(world.url)
  const program = await publishedProgram(manager, ["A", "B"])
  const assignment = await assignTo(manager, program, await activeAgent(manager))
  const [first] = program.modules
  const edit = { id: program.id, version: program.version, modules: [first] }
  const shown = await manager.programs.previewEdit(edit)
  await manager.assignments.mark({ id: assignment.id, moduleId: first.id })

  expect(await refusal(manager.programs.update({ ...edit, effect: shown }))).toMatchObject({
    status: 409,
    code: "effect_changed",
  })
  expect(await manager.assignments.get({ id: assignment.id })).toMatchObject({ percent: 50 })

  const effect = await manager.programs.previewEdit(edit)
  expect([shown.becomeComplete, effect.becomeComplete]).toEqual([0, 1])
  await manager.programs.update({ ...edit, effect })
  expect(await manager.assignments.get({ id: assignment.id })).toMatchObject({ percent: 100 })
})

test("marking a module not done stops at a completion that its author has not seen", async () => {
  const manager = await newAgency(world.url)
  const program = await publishedProgram(manager, ["A", "B"])
  const { id, version } = await assignTo(manager, program, await activeAgent(manager))
  const tick = { id, moduleId: program.modules[0].id }
  const latest = await manager.assignments.mark(tick)

  expect((await refusal(manager.assignments.unmark({ ...tick, version }))).code).toBe("stale")
  expect((await manager.assignments.unmark({ ...tick, version: latest.version })).percent).toBe(0)
})
