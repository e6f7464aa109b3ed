import { existsSync } from "node:fs"
import { join } from "node:path"
import { LIMITS } from "@field-agency/core"
import { describe, expect, test } from "vitest"

import { useServer } from "./support/server"
import {
  activeAgent,
  invitedAgent,
  newAgency,
  refusal,
  sendDocument,
  submittedAgent,
  uploadPages,
} from "./support/story"

const world = useServer()
const gapsOf = async (manager, { id }) => (await manager.agents.get({ id })).readinessGaps
const missing = (label) => ({ cause: "missing", label })

describe("entries", () => {
  test.each([
    [{ type: "date", private: true }, "private"],
    [{ type: "text", expires: true }, "expires"],
    [{ type: "agreement", wording: " " }, "wording"],
    [{ wording: "I agree" }, "wording"],
  ])("%j is refused, new or as an edit", async (fields, field) => {
    const manager = await newAgency(world.url)
    const { id } = await manager.checklist.create({ kind: "a", label: "A" })
    for (const call of [
      () => manager.checklist.create({ kind: "b", label: "B", ...fields }),
      () => manager.checklist.update({ id, ...fields }),
    ])
      expect(Object.keys((await refusal(call())).fields)).toEqual([field])
  })

  test("one that has been answered keeps its type, and no two share a label", async () => {
    const manager = await newAgency(world.url)
    const { id } = await manager.checklist.create({ kind: "national_id", label: "National ID" })
    await submittedAgent(manager)
    expect((await refusal(manager.checklist.update({ id, type: "text" }))).code).toBe("in_use")
    const twin = manager.checklist.create({ kind: "other", label: "national i.d." })
    expect((await refusal(twin)).code).toBe("duplicate")
  })

  test("one for some groups follows the agent's groups now", async () => {
    const manager = await newAgency(world.url)
    const agent = await activeAgent(manager)
    const { id } = await manager.groups.create({ name: "Riders" })
    await manager.checklist.create({ kind: "licence", label: "Licence", groupIds: [id] })
    await manager.checklist.create({ kind: "plate", label: "Plate", type: "text", groupIds: [id] })
    expect(await gapsOf(manager, agent)).toEqual([])
    expect(await agent.companion.me()).toMatchObject({ checklist: [], details: [] })
    expect((await refusal(agent.companion.answer({ kind: "plate", value: "K1" }))).status).toBe(422)

    await manager.groups.update({ id, addAgentIds: [agent.id] })
    expect(await gapsOf(manager, agent)).toEqual([missing("Licence"), missing("Plate")])
    expect((await refusal(manager.groups.remove({ id }))).status).toBe(409)
  })
})

describe("kinds match whatever their spelling", () => {
  test("a typed name counts for the starter set, and again after the entry is replaced", async () => {
    const manager = await newAgency(world.url)
    const agent = await invitedAgent(manager)
    for (const name of ["National ID", "photo of your face", "Bank details"])
      await sendDocument(agent, name)
    await agent.companion.submit()
    await manager.agents.approve({ id: agent.id })

    const { items } = await manager.checklist.addStarter()
    expect(await gapsOf(manager, agent)).toEqual([])
    for (const { id, label } of items.slice(0, 3)) {
      await manager.checklist.remove({ id })
      await manager.checklist.create({ kind: label, label })
    }
    expect(await gapsOf(manager, agent)).toEqual([])
    expect(await sendDocument(agent, "national_id")).toMatchObject({ kind: "National ID" })
    expect((await agent.companion.me()).documents).toHaveLength(3)
  })

  test("two that an entry unites become versions of one document", async () => {
    const manager = await newAgency(world.url)
    const agent = await activeAgent(manager)
    await sendDocument(agent, "permit")
    const { id: documentId } = await sendDocument(agent, "Trading licence")
    await manager.documents.review({ id: agent.id, documentId, decision: "accepted" })

    await manager.checklist.create({ kind: "permit", label: "Trading Licence" })
    const { documents, queuedAt, readinessGaps } = await manager.agents.get({ id: agent.id })
    expect(documents.slice(1).map(({ kind, replacedAt }) => [kind, !replacedAt])).toEqual([
      ["permit", false],
      ["permit", true],
    ])
    expect([queuedAt, readinessGaps]).toEqual([null, []])
  })
})

describe("pages", () => {
  test("come together or one at a time, and a plain upload still replaces them", async () => {
    const manager = await newAgency(world.url)
    const agent = await invitedAgent(manager)
    const [front, back, visa] = await uploadPages(agent, 3)
    const expiresOn = "2190-01-01"
    await agent.companion.addDocument({
      kind: "ID",
      fileKey: front,
      moreFileKeys: [back],
      expiresOn,
    })
    const grown = await agent.companion.addDocument({ kind: "id", fileKey: visa, append: true })
    expect(grown).toMatchObject({ kind: "ID", pageCount: 3, expiresOn })
    expect(JSON.stringify(await agent.companion.me())).not.toContain(back)
    expect((await refusal(agent.files.get({ key: back }))).status).toBe(403)

    const [{ fileKey, pages }] = (await manager.documents.list({ id: agent.id })).items
    expect([fileKey, ...pages.map((page) => page.fileKey)]).toEqual([front, front, back, visa])
    expect((await sendDocument(agent, "ID")).pageCount).toBe(1)
  })

  test("are kept, cannot be deleted alone, and go with their agent", async () => {
    const manager = await newAgency(world.url)
    const { id } = await invitedAgent(manager)
    const [fileKey, key] = await uploadPages(manager, 2)
    await manager.documents.create({ id, kind: "ID", fileKey, moreFileKeys: [key] })
    world.advance({ days: 2 })
    await world.server.jobs.sweep.runNow()
    expect((await fetch((await manager.files.get({ key })).url)).status).toBe(200)
    expect((await refusal(manager.files.remove({ key }))).code).toBe("in_use")

    await manager.agents.remove({ id })
    await world.server.jobs.sweep.runNow()
    expect((await refusal(manager.files.get({ key }))).status).toBe(404)
    expect(existsSync(join(world.dataDir, "files", key))).toBe(false)
  })

  test("are refused if repeated, another person's or too many", async () => {
    const manager = await newAgency(world.url)
    const agent = await invitedAgent(manager)
    const [fileKey, ...moreFileKeys] = await uploadPages(agent, LIMITS.pagesPerDocument)
    const add = (more) => agent.companion.addDocument({ kind: "ID", fileKey, moreFileKeys: more })
    expect((await refusal(add([fileKey]))).code).toBe("in_use")
    expect((await refusal(add(await uploadPages(manager, 1)))).status).toBe(403)
    await add(moreFileKeys)
    expect((await refusal(sendDocument(agent, "ID", { append: true }))).code).toBe("over_limit")
  })
})

describe("asking for what is lacking", () => {
  test("an entry added after a submission gives the agent the next move", async () => {
    const manager = await newAgency(world.url)
    const agent = await submittedAgent(manager)
    const { id } = agent
    expect((await refusal(manager.documents.request({ id }))).status).toBe(409)
    await manager.checklist.create({ kind: "permit", label: "Permit" })

    expect(await manager.documents.request({ id, note: "New rule" })).toMatchObject({
      status: "invited",
      queuedAt: null,
    })
    const mail = (await world.mailTo(agent.email)).at(-1)
    expect(mail.text).toMatch(/Permit is missing\.\nNew rule[^]*\?code=/)
    expect((await manager.agents.history({ id })).items[0]).toMatchObject({
      action: "document.requested",
      subject: "Permit",
    })
    await sendDocument(agent, "permit")
    await agent.companion.submit()
    await manager.agents.approve({ id })
  })

  test("an optional entry can be asked for, which leaves a submission in the queue", async () => {
    const manager = await newAgency(world.url)
    const { id } = await submittedAgent(manager)
    await manager.checklist.create({ kind: "cv", label: "CV", required: false })
    const { status } = await manager.documents.request({ id, kinds: ["cv"] })
    expect(status).toBe("documents_submitted")
  })

  test("turning on Expires asks for the date, which needs no second upload", async () => {
    const manager = await newAgency(world.url)
    const entry = await manager.checklist.create({ kind: "national_id", label: "National ID" })
    const agent = await activeAgent(manager)
    const { id } = agent
    await manager.checklist.update({ id: entry.id, expires: true })
    expect(await gapsOf(manager, agent)).toEqual([{ cause: "no_expiry", label: "National ID" }])
    expect((await manager.documents.request({ id })).status).toBe("active")
    expect((await agent.companion.notices()).items[0].body).toContain("needs its expiry date")

    const { gaps, documents } = await agent.companion.me()
    expect(gaps).toEqual([missing("National ID")])
    await agent.companion.setExpiry({ id: documents[0].id, expiresOn: "2190-01-01" })
    expect(await gapsOf(manager, agent)).toEqual([{ cause: "unreviewed", label: "National ID" }])
    const after = await manager.agents.acceptRenewals({ id })
    expect([after.readinessGaps, after.documents[1].pages]).toEqual([[], after.documents[0].pages])
  })

  test("many are asked at once, each for their own, and mail that is no longer true is dropped", async () => {
    const manager = await newAgency(world.url)
    const agents = []
    for (let count = 0; count < 4; count++) agents.push(await activeAgent(manager))
    const [lacking, complete, inactive, prompt] = agents
    await manager.checklist.create({ kind: "permit", label: "Permit" })
    await sendDocument(complete, "permit")
    await manager.agents.deactivate({ id: inactive.id })

    world.mailFault = new Error("Connection refused")
    expect(await manager.documents.requestMany({ matching: {} })).toMatchObject({
      sent: 2,
      skipped: 2,
    })
    await world.mailTo(prompt.email)
    world.advance({ minutes: 1 })
    await sendDocument(prompt, "permit")
    world.mailFault = undefined
    world.advance({ minutes: 60 })
    const asked = async ({ email }) =>
      (await world.mailTo(email)).some(({ text }) => text.includes("Permit is missing."))
    expect([await asked(lacking), await asked(complete), await asked(prompt)]).toEqual([
      true,
      false,
      false,
    ])
  })
})

describe("withdrawing", () => {
  test("an optional document that was sent back stops being asked for, and stays on record", async () => {
    const manager = await newAgency(world.url)
    const agent = await activeAgent(manager)
    const { id } = agent
    const { id: documentId } = await sendDocument(agent, "Reference")
    await manager.documents.review({ id, documentId, decision: "sent_back", reason: "Unsigned" })
    expect((await agent.companion.me()).documents[1].withdrawable).toBe(true)

    const { documents } = await manager.documents.withdraw({ id, documentId })
    expect(documents[1]).toMatchObject({ reason: "Unsigned", withdrawnAt: expect.any(String) })
    expect(await agent.companion.me()).toMatchObject({
      gaps: [],
      documents: [{ review: "accepted" }],
    })
    expect((await refusal(agent.companion.withdraw({ id: documentId }))).code).toBe("stale")
  })

  test("a submission's only document takes it out of the queue", async () => {
    const agent = await submittedAgent(await newAgency(world.url))
    const [{ id }] = (await agent.companion.me()).documents
    expect((await agent.companion.withdraw({ id })).status).toBe("invited")
  })
})
