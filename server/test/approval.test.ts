import { addDays } from "@field-agency/core"
import { describe, expect, test } from "vitest"

import { useServer } from "./support/server"
import {
  activeAgent,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  sendDocument,
  submittedAgent,
} from "./support/story"

const world = useServer()
const actionsOf = async (manager, { id }) =>
  (await manager.agents.history({ id })).items.map(({ action }) => action)
const titlesFor = async (agent) => (await agent.companion.notices()).items.map(({ title }) => title)

describe("deciding", () => {
  test("an agent cannot submit nothing, or be approved before submitting", async () => {
    const manager = await newAgency(world.url)
    const agent = await invitedAgent(manager)
    expect((await refusal(agent.companion.submit())).status).toBe(409)
    await sendDocument(agent)
    expect((await manager.agents.get({ id: agent.id })).approvalGaps).toEqual([
      { cause: "not_submitted", label: null },
    ])
    expect(await refusal(manager.agents.approve({ id: agent.id }))).toMatchObject({
      status: 409,
      code: "wrong_state",
    })
  })

  test("of two managers approving at once, one wins: one history entry, induction and notice", async () => {
    const manager = await newAgency(world.url)
    await publishedProgram(manager, ["Welcome"], {
      type: "induction",
      title: "First week",
      assignOnApproval: true,
      dueInDays: 7,
    })
    await manager.programs.create({
      type: "induction",
      title: "Unpublished",
      assignOnApproval: true,
    })
    const agent = await submittedAgent(manager)

    const tries = await Promise.allSettled(
      Array.from({ length: 6 }, () => manager.agents.approve({ id: agent.id })),
    )
    const won = tries.filter(({ status }) => status === "fulfilled")
    expect(won).toHaveLength(1)
    expect(tries.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(5).fill(409))
    expect(await manager.agents.get({ id: agent.id })).toMatchObject({
      approvedAt: won[0].value.approvedAt,
      stage: "approved",
      readinessGaps: [{ cause: "induction", label: "First week" }],
    })
    expect(
      (await actionsOf(manager, agent)).filter((action) => action === "agent.approved"),
    ).toHaveLength(1)
    expect((await manager.assignments.list()).items).toMatchObject([
      { programTitle: "First week", dueDate: addDays((await manager.me.get()).today, 7) },
    ])
    expect(await titlesFor(agent)).toEqual(["You are approved", "North Team invited you"])
    expect((await world.mailTo(agent.email)).at(-1).text).toContain('"First week". It is due on')
  })

  test("a decision about documents that have since changed is refused", async () => {
    const manager = await newAgency(world.url)
    const agent = await submittedAgent(manager)
    const { id, version, documents } = await manager.agents.get({ id: agent.id })
    await sendDocument(agent)
    expect((await refusal(manager.agents.approve({ id, version }))).code).toBe("stale")
    expect((await refusal(manager.agents.reject({ id, version, reason: "No" }))).code).toBe("stale")
    expect(
      (
        await refusal(
          manager.documents.review({ id, documentId: documents[0].id, decision: "accepted" }),
        )
      ).code,
    ).toBe("stale")
  })

  test("rejecting needs a reason, which the agent sees, and they may submit again", async () => {
    const manager = await newAgency(world.url)
    const agent = await submittedAgent(manager)
    expect(await refusal(manager.agents.reject({ id: agent.id, reason: " " }))).toMatchObject({
      status: 422,
      fields: { reason: expect.any(String) },
    })
    await manager.agents.reject({ id: agent.id, reason: "Under 18" })
    expect(await agent.companion.me()).toMatchObject({
      status: "rejected",
      rejectReason: "Under 18",
    })
    expect(await agent.companion.submit()).toMatchObject({
      status: "documents_submitted",
      rejectReason: null,
    })
  })

  test("an inactive agent's token opens nothing, and reactivating never skips approval", async () => {
    const manager = await newAgency(world.url)
    const agent = await submittedAgent(manager)
    const socket = await world.listen(agent)
    await manager.agents.deactivate({ id: agent.id })
    expect(await socket.closed).toBe(4401)
    expect((await refusal(agent.companion.me())).status).toBe(401)
    expect((await refusal(world.anyone.companion.openSession({ code: agent.code }))).status).toBe(
      401,
    )
    expect((await manager.onboarding.queue()).total).toBe(0)
    expect(await manager.agents.reactivate({ id: agent.id })).toMatchObject({
      status: "documents_submitted",
      approvedAt: null,
    })
    expect((await manager.onboarding.queue()).total).toBe(1)
  })

  test("a manager can add a document and submit on an agent's behalf, and the history says so", async () => {
    const manager = await newAgency(world.url)
    const { id } = await invitedAgent(manager)
    const onBehalf = {
      files: manager.files,
      companion: { addDocument: (fields) => manager.documents.create({ id, ...fields }) },
    }
    await sendDocument(onBehalf)
    await manager.agents.submit({ id })
    expect((await manager.agents.history({ id, limit: 2 })).items).toMatchObject([
      { action: "agent.submitted", actor: { kind: "manager", name: "Mara Owner" } },
      { action: "document.added", actor: { kind: "manager" }, subject: "National ID" },
    ])
  })
})

describe("with a checklist", () => {
  async function agencyWithChecklist() {
    const manager = await newAgency(world.url)
    await manager.checklist.create({ kind: "national_id", label: "National ID" })
    await manager.checklist.create({ kind: "licence", label: "Licence", expires: true })
    return manager
  }
  const inDays = async (manager, days) => addDays((await manager.me.get()).today, days)

  test("approval waits for each required document to be present and in date", async () => {
    const manager = await agencyWithChecklist()
    const agent = await submittedAgent(manager)
    expect(await refusal(manager.agents.approve({ id: agent.id }))).toMatchObject({
      status: 409,
      detail: "Licence is missing.",
    })
    expect((await refusal(sendDocument(agent, "licence"))).fields).toHaveProperty("expiresOn")
    await sendDocument(agent, "licence", { expiresOn: await inDays(manager, -1) })
    expect((await refusal(manager.agents.approve({ id: agent.id }))).detail).toBe(
      "Licence has expired.",
    )
    await sendDocument(agent, "licence", { expiresOn: await inDays(manager, 0) })
    const { documents } = await manager.agents.approve({ id: agent.id })
    expect(documents.map(({ review, replacedAt }) => [review, replacedAt !== null])).toEqual([
      ["accepted", false],
      ["pending", true],
      ["accepted", false],
    ])
  })

  test("sending one back takes the agent out of the queue until they replace it and submit", async () => {
    const manager = await agencyWithChecklist()
    const agent = await submittedAgent(manager)
    const licence = await sendDocument(agent, "licence", { expiresOn: "2190-01-01" })
    const review = { id: agent.id, documentId: licence.id, decision: "sent_back" }
    expect((await refusal(manager.documents.review(review))).fields).toHaveProperty("reason")
    expect((await manager.documents.review({ ...review, reason: "Too blurry" })).agent.status).toBe(
      "invited",
    )
    expect((await manager.onboarding.queue()).total).toBe(0)

    const own = await agent.companion.me()
    expect(own.checklist[1].document).toMatchObject({ review: "sent_back", reason: "Too blurry" })
    expect(JSON.stringify(own)).not.toContain("fileKey")
    expect((await world.mailTo(agent.email)).at(-1).text).toContain("Too blurry")
    expect((await refusal(agent.companion.submit())).status).toBe(409)

    await sendDocument(agent, "licence", { expiresOn: "2190-01-01" })
    await agent.companion.submit()
    expect((await manager.agents.approve({ id: agent.id })).documents).toHaveLength(3)
  })

  test("an expiring document is flagged 30 days ahead, reminded of once, and renewed through the queue", async () => {
    const manager = await agencyWithChecklist()
    const agent = await submittedAgent(manager)
    await sendDocument(agent, "licence", { expiresOn: await inDays(manager, 31) })
    await manager.agents.approve({ id: agent.id })
    const state = async () => {
      await world.server.jobs.reminders.runNow()
      const { expiringDocuments, pendingRenewals } = await manager.dashboard.get()
      const reminders = (await titlesFor(agent)).filter(
        (title) => title === "Please renew Licence",
      ).length
      return {
        expiringDocuments,
        pendingRenewals,
        reminders,
        gaps: (await manager.agents.get({ id: agent.id })).readinessGaps.map(({ cause }) => cause),
      }
    }

    expect(await state()).toEqual({
      expiringDocuments: 0,
      pendingRenewals: 0,
      reminders: 0,
      gaps: [],
    })
    world.advance({ days: 1 })
    expect(await state()).toEqual({
      expiringDocuments: 1,
      pendingRenewals: 0,
      reminders: 1,
      gaps: [],
    })
    world.advance({ days: 31 })
    expect(await state()).toEqual({
      expiringDocuments: 1,
      pendingRenewals: 0,
      reminders: 1,
      gaps: ["expired"],
    })

    const renewal = await sendDocument(agent, "licence", { expiresOn: await inDays(manager, 400) })
    expect((await manager.onboarding.queue()).items).toMatchObject([
      { id: agent.id, status: "active" },
    ])
    expect(await state()).toEqual({
      expiringDocuments: 0,
      pendingRenewals: 1,
      reminders: 1,
      gaps: ["unreviewed"],
    })
    await manager.documents.review({ id: agent.id, documentId: renewal.id, decision: "accepted" })
    expect(await state()).toEqual({
      expiringDocuments: 0,
      pendingRenewals: 0,
      reminders: 1,
      gaps: [],
    })
  })

  test("the starter set adds only what is not there, and a kind in use keeps its name", async () => {
    const manager = await agencyWithChecklist()
    await manager.checklist.addStarter()
    const { items, total } = await manager.checklist.addStarter()
    expect([total, items[1].label]).toEqual([6, "Licence"])
    await submittedAgent(manager)
    expect(
      (await refusal(manager.checklist.update({ id: items[0].id, kind: "other" }))).status,
    ).toBe(409)
    expect((await manager.checklist.update({ ...items[0], label: "ID card" })).label).toBe(
      "ID card",
    )
  })
})

test("the queue is oldest first, and a later upload keeps an agent's place", async () => {
  const manager = await newAgency(world.url)
  const waiting = []
  for (const name of ["Zoe", "Adam", "Mia"]) {
    world.advance({ minutes: 1 })
    waiting.push(await submittedAgent(manager, name))
  }
  await activeAgent(manager)
  await sendDocument(waiting[0])
  expect((await manager.onboarding.queue()).items.map(({ name }) => name)).toEqual([
    "Zoe",
    "Adam",
    "Mia",
  ])
})
