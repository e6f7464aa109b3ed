import { readdir } from "node:fs/promises"
import { join } from "node:path"
import { describe, expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  submittedAgent,
} from "./support/story"

const world = useServer()
const namesOf = ({ items }) => items.map(({ name }) => name)

describe("adding and editing", () => {
  test("an address is taken whatever its case or spaces, but only within its agency", async () => {
    const [manager, other] = [await newAgency(world.url), await newAgency(world.url)]
    await manager.agents.create({ ...person(), email: "asha.rao@example.com" })
    const second = await manager.agents.create(person())
    const email = "Asha.Rao@Example.com "
    const taken = { status: 409, fields: { email: expect.any(String) } }
    expect(await refusal(manager.agents.create({ ...person(), email }))).toMatchObject(taken)
    expect(await refusal(manager.agents.update({ id: second.id, email }))).toMatchObject(taken)
    expect((await other.agents.create({ ...person(), email })).email).toBe("asha.rao@example.com")
  })

  test("a phone is read as it is typed in the agency's country", async () => {
    const [kenya, india] = [
      await newAgency(world.url),
      await newAgency(world.url, { currency: "INR" }),
    ]
    const stored = async (manager, phone) =>
      (await manager.agents.create({ ...person(), phone })).phone
    expect(await stored(kenya, "0110 000 123")).toBe("+254110000123")
    expect(await stored(kenya, "+254 0712 000 123")).toBe("+254712000123")
    expect(await stored(india, "98765 43210")).toBe("+919876543210")
    expect(await refusal(stored(india, "12345"))).toMatchObject({
      status: 422,
      fields: { phone: expect.any(String) },
    })
  })

  test("each missing or unstorable field is named", async () => {
    const manager = await newAgency(world.url)
    expect(Object.keys((await refusal(manager.agents.create({}))).fields)).toEqual([
      "name",
      "email",
      "phone",
    ])
    for (const name of ["   ", "a\0b", "\ud800", "x".repeat(201)]) {
      expect(Object.keys((await refusal(manager.agents.create(person(name)))).fields)).toEqual([
        "name",
      ])
    }
  })

  test("an edit takes the record as it was answered, refuses a stale one, and cannot set the status", async () => {
    const manager = await newAgency(world.url)
    const agent = await manager.agents.create(person())
    expect(
      await manager.agents.update({ ...agent, name: "New Name", status: "active" }),
    ).toMatchObject({ name: "New Name", status: "invited", version: 2 })
    expect(await refusal(manager.agents.update({ ...agent, name: "Later" }))).toMatchObject({
      status: 409,
      code: "stale",
    })
  })
})

describe("the list", () => {
  test("is in dictionary order, and its pages hold each agent once", async () => {
    const manager = await newAgency(world.url)
    for (const name of ["Zed", "anna", "Émile", "Bob", "Bob", "Bob", "eve"])
      await manager.agents.create(person(name))
    const seen = []
    for (let cursor; cursor !== null;) {
      const page = await manager.agents.list({ limit: 2, cursor })
      expect(page.total).toBe(7)
      seen.push(...namesOf(page))
      cursor = page.nextCursor
    }
    expect(seen).toEqual(["anna", "Bob", "Bob", "Bob", "Émile", "eve", "Zed"])
    for (const cursor of ["nonsense", Buffer.from("a\0b").toString("base64url")]) {
      expect((await refusal(manager.agents.list({ cursor }))).status).toBe(422)
    }
  })

  test("is searched by name, e-mail or phone, blind to case and accents", async () => {
    const [manager, other] = [await newAgency(world.url), await newAgency(world.url)]
    await manager.agents.create({
      name: "José Núñez",
      email: "pepe@example.com",
      phone: "0722 555 123",
    })
    await manager.agents.create({
      name: "आशा राव",
      email: "a_b@example.com",
      phone: "0733 999 456",
    })
    await other.agents.create(person("Jose Elsewhere"))
    const found = async (q) => namesOf(await manager.agents.list({ q }))
    for (const q of ["jose", "NUNEZ josé", "PEPE@", "0722 555", "+254722555123", "ñ"])
      expect(await found(q)).toEqual(["José Núñez"])
    for (const q of ["आशा", "_", "a_b"]) expect(await found(q)).toEqual(["आशा राव"])
    for (const q of ["%", "\\", "p_pe", "' or 1=1 --", "jose\\' --", "pepe आशा"])
      expect(await found(q)).toEqual([])
  })

  test("has the same total on each page, and on one that has since become empty", async () => {
    const manager = await newAgency(world.url)
    const agents = []
    for (const name of ["Agent 1", "Agent 2", "Agent 3"])
      agents.push(await manager.agents.create(person(name)))
    const { nextCursor: cursor } = await manager.agents.list({ limit: 2 })
    const totals = async (query) =>
      (
        await Promise.all(
          [{}, { q: "gent" }].map((filter) => manager.agents.list({ ...filter, ...query })),
        )
      ).map(({ total }) => total)
    expect(await totals({ limit: 2 })).toEqual([3, 3])
    expect(await totals({ limit: 2, cursor })).toEqual([3, 3])
    await manager.agents.remove({ id: agents[2].id })
    expect(await totals({ limit: 2, cursor })).toEqual([2, 2])
  })

  test("filters by status and group, with counts", async () => {
    const manager = await newAgency(world.url)
    const [, waiting, active] = [
      await invitedAgent(manager),
      await submittedAgent(manager),
      await activeAgent(manager),
    ]
    const { id: groupId } = await manager.groups.create({
      name: "Coast",
      agentIds: [waiting.id, active.id],
    })
    expect(namesOf(await manager.agents.list({ groupId, status: "active" }))).toEqual([active.name])
    expect(await manager.agents.counts({ groupId })).toEqual({
      total: 2,
      byStatus: { invited: 0, documents_submitted: 1, active: 1, rejected: 0, inactive: 0 },
    })
  })
})

describe("groups", () => {
  test("members are added by id or by filter, and removed, without touching the rest", async () => {
    const manager = await newAgency(world.url)
    const [a, b, c] = [
      await invitedAgent(manager, "Coast A"),
      await invitedAgent(manager, "Coast B"),
      await invitedAgent(manager, "Lake C"),
    ]
    const { id } = await manager.groups.create({ name: "Coast", agentIds: [c.id, c.id] })
    await manager.groups.update({ id, add: { matching: { q: "coast" }, exceptIds: [b.id] } })
    const group = await manager.groups.update({
      id,
      addAgentIds: [a.id, b.id],
      removeAgentIds: [c.id],
    })
    expect(group.agentIds.sort()).toEqual([a.id, b.id].sort())
    expect(await manager.agents.get({ id: a.id })).toMatchObject({
      groupIds: [id],
      groups: [{ id, name: "Coast" }],
    })
    expect((await manager.groups.update({ id, agentIds: [c.id] })).agentIds).toEqual([c.id])
    expect(await refusal(manager.groups.create({ name: "COAST" }))).toMatchObject({
      status: 409,
      fields: { name: expect.any(String) },
    })

    await manager.groups.remove({ id })
    expect((await manager.agents.get({ id: c.id })).groupIds).toEqual([])
  })
})

test("deleting an agent takes their files, progress and access with them", async () => {
  const manager = await newAgency(world.url)
  const agent = await activeAgent(manager)
  const program = await publishedProgram(manager)
  await assignTo(manager, program, agent)
  const [{ fileKey }] = (await manager.documents.list({ id: agent.id })).items
  const { url } = await manager.files.get({ key: fileKey })
  const socket = await world.listen(agent)
  expect(await readdir(join(world.dataDir, "files"))).toContain(fileKey)

  expect(await manager.agents.remove({ id: agent.id })).toEqual({ outcome: "deleted" })
  expect(await socket.closed).toBe(4401)
  expect((await refusal(manager.agents.history({ id: agent.id }))).status).toBe(404)
  expect((await refusal(world.anyone.companion.openSession({ code: agent.code }))).status).toBe(401)
  expect((await manager.assignments.list()).total).toBe(0)
  expect((await fetch(url)).status).toBe(404)
  await expect.poll(() => readdir(join(world.dataDir, "files"))).not.toContain(fileKey)
})

test("an agent cannot take a member's id, or deleting them would take that member's uploads", async () => {
  const manager = await newAgency(world.url)
  const { status, fields } = await refusal(
    manager.agents.create({ ...person(), id: manager.member.uid }),
  )
  expect([status, Object.keys(fields)]).toEqual([409, ["id"]])
})
