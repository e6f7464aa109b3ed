import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import { QueryClient } from "@tanstack/react-query"

import { keyOf } from "@/services/cache/keys"
import { createPersistedCache } from "@/services/cache/persistedCache"

import formatOne from "./fixtures/outbox-format-1.json"
import { memoryStorage, NO_ANSWER, phoneOf } from "./support/outbox"
import { useServer } from "./support/server"

const server = useServer()
const THEIR_PHONE = "+254712000999"
let owner, phone, asha

const person = (name, email = `${randomUUID()}@example.com`) => ({
  name,
  email,
  phone: "+254712000123",
})
const edit = (body, { seen = asha, ...more } = {}) =>
  phone.write(api.agents.update, { params: { id: seen.id }, body }, { seen, ...more })
const remove = (seen = asha) =>
  phone.write(api.agents.remove, { params: { id: seen.id } }, { seen })
const theyEdit = (body) => owner.request(`PATCH /agents/${asha.id}`, body)
const current = (id = asha.id) => owner.request(`GET /agents/${id}`)
const reconnect = () => Object.assign(phone, { online: true }).outbox.flush()
const compare = (refused, choose) => phone.outbox.resend(refused, { key: randomUUID(), choose })

describe("with a colleague at work", () => {
  beforeAll(async () => (owner = await server.newOwner()))
  beforeEach(async () => {
    asha = await owner.request("POST /agents", person("Asha Rao"))
    phone = Object.assign(phoneOf(server, owner), { online: false })
  })

  test("two offline edits carry only their own fields, and merge with a third person's", async () => {
    const { name, email, phone: number } = asha
    await edit({ name: "Asha Nair", email, phone: number })
    const seen = { ...asha, name: "Asha Nair" }
    await edit({ name: seen.name, email: `new.${email}`, phone: number }, { seen })
    expect(phone.outbox.list().map(({ input }) => input.body)).toEqual([
      { name: "Asha Nair", version: asha.version },
      { email: `new.${email}`, version: asha.version },
    ])
    await phone.outbox.discard(phone.outbox.list()[0].key)
    await theyEdit({ phone: THEIR_PHONE })
    await reconnect()
    expect(phone.outbox.list()).toEqual([])
    expect(await current()).toMatchObject({ name, email: `new.${email}`, phone: THEIR_PHONE })
  })

  test("a merged edit whose answer is lost does not act again after a restart", async () => {
    await edit({ name: "Asha Nair" })
    await theyEdit({ phone: THEIR_PHONE })
    phone.network = async (send, { method }) => {
      const result = await send()
      return method === "PATCH" && result.ok ? NO_ANSWER : result
    }
    await reconnect()
    expect(await current()).toMatchObject({ name: "Asha Nair" })
    const { version } = await theyEdit({ name: "Asha Rao" })
    phone.network = (send) => send()
    await phone.start().flush()
    expect(phone.storage.values.size).toBe(0)
    expect(await current()).toMatchObject({ name: "Asha Rao", version })
  })

  test.each([
    ["mine", { name: "Mine", phone: THEIR_PHONE }],
    ["theirs", { name: "Theirs", phone: THEIR_PHONE }],
    [null, { name: "Theirs", phone: "+254712000123" }],
  ])("online, a conflict is asked about, and the answer %s holds", async (choice, expected) => {
    await theyEdit({ name: "Theirs" })
    phone.online = true
    const choose = jest.fn(async () => choice)
    const result = await edit({ name: "Mine", phone: THEIR_PHONE }, { choose })
    expect(choose.mock.calls).toEqual([[[{ field: "name", mine: "Mine", theirs: "Theirs" }]]])
    expect(result.ok).toBe(!!choice)
    expect(await current()).toMatchObject(expected)
    expect(phone.storage.values.size).toBe(0)
  })

  test("a change that is made while the question is open is asked about too", async () => {
    await edit({ name: "Mine" })
    await theyEdit({ name: "Second" })
    await reconnect()
    const shown = []
    const outcome = await compare(phone.outbox.list()[0], async ([{ theirs }]) => {
      shown.push(theirs)
      return theirs === "Second" ? theyEdit({ name: "Third" }).then(() => "mine") : "theirs"
    })
    expect([outcome, shown]).toEqual(["unchanged", ["Second", "Third"]])
    expect(phone.outbox.list()).toEqual([])
    expect(await current()).toMatchObject({ name: "Third" })
  })

  test("a value that an unsent edit hid from the screen is not overwritten by the next", async () => {
    await edit({ name: "First" })
    const refetched = await theyEdit({ name: "Theirs" })
    await edit({ name: "Second" }, { seen: { ...refetched, name: "First" } })
    await phone.outbox.discard(phone.outbox.list()[0].key)
    await reconnect()
    expect(phone.outbox.list()).toMatchObject([{ clashed: true }])
    expect(await current()).toMatchObject({ name: "Theirs" })
  })

  test("a delete follows its author's own edit, and stops at anyone else's", async () => {
    const ben = await owner.request("POST /agents", person("Ben Okoth"))
    for (const seen of [asha, ben]) {
      await edit({ name: "Leaving" }, { seen })
      await remove(seen)
    }
    await owner.request(`POST /agents/${asha.id}/deactivate`, {})
    await reconnect()
    await expect(current(ben.id)).rejects.toThrow("not_found")
    expect(phone.outbox.list()).toMatchObject([
      {
        action: "remove",
        refusal: { code: "stale", detail: expect.stringContaining("Mira Shah deactivated") },
      },
    ])

    expect(await remove(await current())).toMatchObject({ data: { outcome: "deleted" } })
    expect(phone.outbox.list()).toEqual([])
  })

  test("a refused new agent takes an edit as its correction, and a delete as its end", async () => {
    const [grace, cara] = ["Grace", "Cara"].map((name) => ({
      ...person(name, asha.email),
      id: randomUUID(),
    }))
    for (const body of [grace, cara]) await phone.write(api.agents.create, { body })
    const seen = { ...grace, version: 1 }
    await edit({ name: "Grace O", phone: THEIR_PHONE }, { seen })
    await reconnect()

    const again = await edit({ name: "Grace Otieno" }, { seen })
    expect(again.failure.fields).toHaveProperty("email")
    expect(await edit({ email: "grace@example.com" }, { seen })).toMatchObject({ ok: true })
    expect(await remove({ ...cara, version: 1 })).toBe("unchanged")
    await reconnect()
    expect(phone.outbox.list()).toEqual([])
    expect(await current(grace.id)).toMatchObject({ name: "Grace Otieno", phone: THEIR_PHONE })
  })
})

describe("edits that release 0.2.0 stored", () => {
  let idOf, cara
  const amounts = async () =>
    (await owner.request(`GET /payouts/${idOf(4)}`)).lines.map(({ amount }) => amount)
  const invitees = async () =>
    (await owner.request(`GET /meetings/${idOf(5)}`)).invitees.map(({ name }) => name)
  const linesOf = (...sums) =>
    sums.map((amount, at) => ({ agentId: [idOf(1), idOf(2), cara.id][at], amount }))

  beforeEach(async () => {
    owner = await server.newOwner()
    const prefix = randomUUID().slice(0, -1)
    idOf = (last) => prefix + last
    asha = await owner.request("POST /agents", {
      ...person("Asha Rao", "asha@example.com"),
      id: idOf(1),
    })
    await owner.request("POST /agents", { ...person("Ben Okoth"), id: idOf(2) })
    cara = await owner.request("POST /agents", person("Cara Dias"))
    const values = JSON.parse(
      JSON.stringify(formatOne).replaceAll("00000000-0000-4000-8000-00000000000", prefix),
    )
    const [payout, meeting] = values.slice(3).map(({ edit }) => edit.input.body)
    await owner.request("POST /payouts", { ...payout, id: idOf(4), lines: linesOf(10_000, 20_000) })
    await owner.request("POST /meetings", { ...meeting, id: idOf(5), agentIds: [asha.id] })
    await owner.request("POST /faq", { id: idOf(6), question: "Why?", answer: "So." })

    phone = phoneOf(server, owner)
    const { uid, agencyId } = owner.member
    for (const value of values)
      phone.storage.values.set(`outbox:${uid}:${agencyId}:${value.edit.key}`, JSON.stringify(value))
  })

  test("are all sent", async () => {
    await reconnect()
    expect(phone.storage.values.size).toBe(0)
    expect(await current(idOf(3))).toMatchObject({ name: "Grace Njeri" })
    expect(await amounts()).toEqual([15_000, 20_000])
    expect(await invitees()).toEqual(["Asha Nair", "Ben Okoth"])
    expect((await owner.request("GET /faq")).total).toBe(0)
  })

  test.each([
    ["theirs", [10_000, 25_000, 500], ["Asha Rao", "Cara Dias"]],
    ["mine", [15_000, 20_000], ["Asha Nair", "Ben Okoth"]],
  ])("show every difference from a colleague's, and keep %s", async (choice, sums, names) => {
    await theyEdit({ phone: THEIR_PHONE })
    await owner.request(`PATCH /payouts/${idOf(4)}`, { lines: linesOf(10_000, 25_000, 500) })
    await owner.request(`PATCH /meetings/${idOf(5)}`, { agentIds: [asha.id, cara.id] })
    await reconnect()
    const choose = jest.fn(async () => choice)
    for (const refused of phone.outbox.list()) await compare(refused, choose)
    expect(choose.mock.calls.map(([conflicts]) => conflicts.length)).toEqual([2, 3, 2])
    expect(phone.outbox.list()).toEqual([])
    expect([await amounts(), await invitees()]).toEqual([sums, names])
  })
})

test("answers that were saved in another format are dropped", async () => {
  const [storage, cache] = [memoryStorage(), new QueryClient()]
  const key = keyOf(api.payouts.get, { params: { id: randomUUID() } })
  const entry = { key, data: { lines: [{ amount: 1 }] }, savedAt: 1 }
  await storage.setItem(`read:${JSON.stringify(key)}`, JSON.stringify(entry))
  await createPersistedCache(cache, storage).start()
  expect([cache.getQueryData(key), storage.values.size]).toEqual([undefined, 0])
})
