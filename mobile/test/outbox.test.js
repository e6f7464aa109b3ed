import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { onlineManager, QueryClient } from "@tanstack/react-query"
import { act, screen } from "@testing-library/react-native"

import { createApiClient } from "@/services/api"
import { keyOf } from "@/services/cache/keys"
import { createPersistedCache } from "@/services/cache/persistedCache"

import { fill, gone, launch, launchAs, openTab, see, tap } from "./support/app"
import { memoryStorage, NO_ANSWER, phoneOf } from "./support/outbox"
import { PASSWORD, useServer } from "./support/server"

const server = useServer()
const asha = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000123" }
const offline = { connectivity: { watch: (_, onChange) => onChange(false), recheck() {} } }
const names = async (owner, path) => (await owner.request(`GET ${path}`)).items.map((r) => r.name)

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

async function offlinePhone(storage) {
  const owner = await server.newOwner()
  return { owner, phone: Object.assign(phoneOf(server, owner, storage), { online: false }) }
}

test("a program made and edited offline arrives once, though an answer is lost and the app restarts", async () => {
  const { owner, phone } = await offlinePhone()
  const id = randomUUID()
  await phone.write(api.programs.create, { body: { id, type: "training", title: "Selling" } })
  for (const title of ["Selling more", "Selling well"])
    await phone.write(api.programs.update, { params: { id }, body: { title, version: 1 } })

  phone.online = true
  phone.network = (send, { method }) => (method === "GET" ? send() : send().then(() => NO_ANSWER))
  await phone.outbox.flush()
  expect(phone.outbox.list()).toHaveLength(3)
  expect((await owner.request("GET /programs")).total).toBe(1)

  phone.network = (send) => send()
  await phone.start().flush()
  expect((await owner.request("GET /programs")).items).toMatchObject([
    { id, title: "Selling well", version: 3 },
  ])
  expect(phone.storage.values.size).toBe(0)
})

test("an edit whose Save still waits is not listed, and arrives though the app is killed", async () => {
  const owner = await server.newOwner()
  const phone = phoneOf(server, owner)
  const giveUp = await new Promise((asked) => {
    phone.network = () => new Promise(asked)
    phone.write(api.groups.create, { body: { id: randomUUID(), name: "Coast" } })
  })
  phone.network = (send) => send()
  await phone.outbox.flush()
  expect(phone.outbox.list()).toEqual([])
  expect(await names(owner, "/groups")).toEqual([])

  await phone.start().flush()
  expect(await names(owner, "/groups")).toEqual(["Coast"])
  expect(phone.storage.values.size).toBe(0)
  giveUp(NO_ANSWER)
})

test("on a hanging network Save lets go, the next edit is stored, and each is sent once", async () => {
  const owner = await server.newOwner()
  const phone = phoneOf(server, owner)
  phone.start({ saveTimeoutMs: 0 })
  const id = randomUUID()
  const sent = []
  let recover
  const recovered = new Promise((resolve) => (recover = resolve))
  phone.network = (send, { method }) => {
    if (method === "GET") return send()
    sent.push(method)
    return recovered.then(send)
  }
  expect(await phone.write(api.groups.create, { body: { id, name: "Coast" } })).toBe("queued")
  const flushed = phone.outbox.flush()
  const body = { name: "Hills", version: 1 }
  expect(await phone.write(api.groups.update, { params: { id }, body })).toBe("queued")
  expect(phone.storage.values.size).toBe(2)

  const { getAllKeys } = phone.storage
  // Reading the queue after /me has answered is the outbox taking up the first edit.
  await new Promise((taken) => (phone.storage.getAllKeys = () => (taken(), getAllKeys())))
  recover()
  await flushed
  expect(sent).toEqual(["POST", "PATCH"])
  expect(await names(owner, "/groups")).toEqual(["Hills"])
})

test("an edit that is answered at once leaves nothing unsent, and needs no room", async () => {
  const owner = await server.newOwner()
  const [full, phone] = [phoneOf(server, owner, memoryStorage(0)), phoneOf(server, owner)]
  const add = (on) => on.write(api.agents.create, { body: { ...asha, id: randomUUID() } })
  const listed = jest.fn()
  await phone.outbox.reload()
  phone.outbox.subscribe(listed)
  expect(await add(full)).toMatchObject({ ok: true })
  expect((await add(phone)).failure.fields).toHaveProperty("email")
  expect(listed).not.toHaveBeenCalled()
  expect(phone.storage.values.size).toBe(0)
})

test("a refused edit holds up only what depends on it, until it is corrected", async () => {
  const { owner, phone } = await offlinePhone()
  await owner.request("POST /agents", asha)
  const [id, group] = [randomUUID(), randomUUID()]
  await phone.write(api.agents.create, { body: { ...asha, id } })
  await phone.write(api.groups.create, { body: { id: group, name: "Coast", agentIds: [id] } })
  await phone.write(api.groups.create, { body: { id: randomUUID(), name: "Hills" } })
  phone.online = true
  await phone.outbox.flush()
  expect(await names(owner, "/groups")).toEqual(["Hills"])
  const [refused] = phone.outbox.list()
  expect(refused.refusal.fields).toHaveProperty("email")
  expect(await phone.write(api.agents.deactivate, { params: { id } })).toMatchObject({
    failure: { kind: "unsent" },
  })

  const body = { ...asha, id, email: "asha.rao@example.com" }
  await phone.write(api.agents.create, { body }, { replaces: refused.key })
  await phone.outbox.flush()
  expect((await owner.request(`GET /groups/${group}`)).agentIds).toEqual([id])
  expect(phone.outbox.list()).toEqual([])
})

test("passing a version on does not hide a colleague's change", async () => {
  const { owner, phone } = await offlinePhone()
  const { id, version } = await owner.request("POST /groups", { name: "Coast" })
  await phone.write(api.groups.update, { params: { id }, body: { addAgentIds: [] } })
  await phone.write(api.groups.update, { params: { id }, body: { name: "Mine", version } })
  await owner.request(`PATCH /groups/${id}`, { name: "Theirs" })
  phone.online = true
  await phone.outbox.flush()
  expect(phone.outbox.list()).toMatchObject([{ refusal: { code: "stale" } }])
  expect(await names(owner, "/groups")).toEqual(["Theirs"])
})

test("nor does a report on a share, which answers with its task", async () => {
  const { owner, phone } = await offlinePhone()
  const shares = [{ agentId: (await owner.request("POST /agents", asha)).id }]
  const task = await owner.request("POST /tasks", { title: "Visit shops", shares })
  const { id, version } = task
  await phone.write(api.tasks.report, { params: { id: task.shares[0].id }, body: { doneQty: 1 } })
  await phone.write(api.tasks.update, { params: { id }, body: { title: "Mine", version } })
  await owner.request(`PATCH /tasks/${id}`, { title: "Theirs" })
  phone.online = true
  await phone.outbox.flush()
  expect(await owner.request(`GET /tasks/${id}`)).toMatchObject({ title: "Theirs", doneQty: 1 })
  expect(phone.outbox.list()).toMatchObject([{ refusal: { code: "stale" } }])
})

test("an edit is never sent with another member's token", async () => {
  const { owner, phone } = await offlinePhone()
  const other = await server.newOwner("South Team")
  await phone.write(api.agents.create, { body: { ...asha, id: randomUUID() } })
  Object.assign(phone, { online: true, token: other.token })
  await phone.outbox.flush()
  phone.member = other.member
  await phone.outbox.flush()
  expect(phone.outbox.list()).toEqual([])
  expect(await names(other, "/agents")).toEqual([])

  Object.assign(phone, { token: owner.token, member: owner.member })
  await phone.outbox.flush()
  expect(await names(owner, "/agents")).toEqual(["Asha Rao"])
})

test("a decision does not pass to the next member, and nor does a late answer", async () => {
  const { owner, phone } = await offlinePhone()
  const other = await server.newOwner("South Team")
  const { id } = await owner.request("POST /agents", asha)
  await phone.write(api.agents.update, { params: { id }, body: { name: "Asha R" } })
  const sent = []
  phone.online = true
  phone.network = (send, endpoint) => {
    sent.push(endpoint)
    return send().finally(() => Object.assign(phone, { token: other.token, member: other.member }))
  }
  const signedOut = { ok: false, failure: { kind: "signedOut" } }
  expect(await phone.write(api.agents.deactivate, { params: { id } })).toEqual(signedOut)
  expect(sent).not.toContain(api.agents.deactivate)

  Object.assign(phone, { token: owner.token, member: owner.member })
  expect(await phone.write(api.me.update, { body: { name: "Mira S" } })).toEqual(signedOut)

  // Any other failure would offer the next member a Retry.
  const slow = phoneOf(server, owner)
  slow.start({ saveTimeoutMs: 0 })
  slow.network = () => new Promise(() => (slow.member = other.member))
  expect(await slow.write(api.groups.create, { body: { name: "Coast" } })).toEqual(signedOut)
})

test("a large cache is read back in values under 1 MB, and gives way to an edit", async () => {
  const storage = memoryStorage(2_600_000)
  const cache = new QueryClient()
  const persistedCache = createPersistedCache(cache, storage)
  await persistedCache.start()
  const keys = Array.from({ length: 300 }, (_, agentId) =>
    keyOf(api.assignments.list, { query: { agentId } }),
  )
  const items = Array(12).fill({ programTitle: "x".repeat(640) })
  for (const key of keys) cache.setQueryData(key, { items })
  expect(storage.used()).toBeGreaterThan(2_400_000)
  const restarted = new QueryClient()
  await createPersistedCache(restarted, storage).start()
  expect(keys.filter((key) => restarted.getQueryData(key))).toHaveLength(300)

  const { phone } = await offlinePhone(storage)
  phone.start({ freeStorage: persistedCache.evictOptional })
  const modules = [{ title: "Long", body: "x".repeat(400_000) }]
  const body = { id: randomUUID(), type: "training", title: "Selling", modules }
  expect(await phone.write(api.programs.create, { body })).toBe("queued")
  const everyone = { name: "All", agentIds: Array.from({ length: 30_000 }, () => randomUUID()) }
  expect(await phone.write(api.groups.create, { body: everyone })).toMatchObject({
    failure: { kind: "storageFull" },
  })

  await phone.start().reload()
  expect(phone.outbox.list()).toMatchObject([{ input: { body } }])
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(1e6)
})

async function signInAs({ member }) {
  await screen.findByLabelText("Password")
  await fill({ "E-mail": member.email, Password: PASSWORD })
  await tap("Sign in")
}

async function queueGrace(owner) {
  const app = await launchAs(server, owner, { at: "agents", services: offline })
  await tap("Add agent")
  await fill({ Name: "Grace Otieno", "E-mail": asha.email, Phone: "0712000124" })
  await tap("Save")
  await see(/Not sent yet/)
  return app
}

test("a refused edit reopens its form with what was typed and the field's error", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", asha)
  ;(await queueGrace(owner)).unmount()

  await launch({ at: "agents" })
  await tap(/1 change refused/)
  await tap("Fix")
  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Grace Otieno")
  await see(/already/)
  await fill({ "E-mail": "grace@example.com" })
  await tap("Save")
  await gone(/change refused|Not sent yet|unsent change$/)
  expect(await names(owner, "/agents")).toEqual(["Asha Rao", "Grace Otieno"])
})

test("discarding a refused edit asks first, and then drops it for good", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", asha)
  ;(await queueGrace(owner)).unmount()

  await launch({ at: "unsent" })
  await tap("Discard")
  await tap("Cancel")
  await see("New agent: Grace Otieno")
  await tap("Discard")
  await tap("Discard")
  await see("Everything is sent")
  expect(await stored()).not.toMatch(/Grace/)
  expect(await names(owner, "/agents")).toEqual(["Asha Rao"])
})

test("an edit that the server keeps failing on says so, and discarding it lets the rest go", async () => {
  const owner = await server.newOwner()
  const phone = phoneOf(server, owner, AsyncStorage)
  phone.online = false
  await phone.write(api.faq.create, { body: { id: randomUUID(), question: "Why?", answer: "So." } })
  await phone.write(api.groups.create, { body: { id: randomUUID(), name: "Coast" } })
  const real = createApiClient(phone)
  const call = async (endpoint, ...rest) =>
    endpoint === api.faq.create
      ? { ok: false, failure: { kind: "server" } }
      : real.call(endpoint, ...rest)

  await launchAs(server, owner, { at: "unsent", services: { api: { ...real, call } } })
  await see(/The server failed on this change/)
  expect(await names(owner, "/groups")).toEqual([])
  await tap("Discard New FAQ entry")
  await tap("Discard")
  await see("Everything is sent")
  expect(await names(owner, "/groups")).toEqual(["Coast"])
})

test("an expired member's edit waits unseen while another uses the phone", async () => {
  const [first, second] = [await server.newOwner(), await server.newOwner("South Team")]
  ;(await queueGrace(first)).unmount()
  await first.request("POST /auth/logout")

  await launch()
  await see(/Your session has ended/)
  await signInAs(second)
  await see("South Team")
  expect(screen.queryByText(/Grace|unsent change/, { includeHiddenElements: true })).toBeNull()
  await openTab("More")
  await tap(/Settings/)
  await tap("Sign out")
  await tap("Sign out")

  await signInAs(first)
  await see("North Team")
  await tap("Invited: 1")
  await see("Grace Otieno")
  await gone(/Not sent yet|unsent change$/)
  expect(await names(second, "/agents")).toEqual([])
})

test("signing out warns of an unsent edit, and the next manager sees nothing of the first", async () => {
  const [first, second] = [await server.newOwner(), await server.newOwner("South Team")]
  await first.request("POST /agents", { ...asha, email: "rao@example.com" })
  const online = await launchAs(server, first, { at: "chat" })
  await fill({ "Ask a question": "Is the bonus secret" })
  await tap("Send")
  await openTab("Agents")
  await see("Asha Rao")
  online.unmount()
  await launch({ at: "agents/new", services: offline })
  await fill({ Name: "Grace Otieno", "E-mail": asha.email, Phone: "0712000124" })
  await tap("Save")
  await see(/Not sent yet/)
  const theirs = [/Asha Rao/, /bonus/, /Grace/, /North Team/, /outbox:/]
  for (const trace of theirs) expect(await stored()).toMatch(trace)

  await openTab("More")
  await tap(/Settings/)
  await tap("Sign out")
  await see(/1 change has not been sent/)
  await tap("Sign out")
  await screen.findByRole("button", { name: "Sign in. Needs a connection", disabled: true })
  act(() => onlineManager.setOnline(true))
  await signInAs(second)
  await see("South Team")
  await openTab("Agents")
  await see(/No agents yet/)
  await openTab("More")
  await tap(/Chatbot/)
  await screen.findByLabelText("Ask a question")
  for (const trace of theirs) {
    expect(screen.queryByText(trace, { includeHiddenElements: true })).toBeNull()
    expect(await stored()).not.toMatch(trace)
  }
  expect(await names(second, "/agents")).toEqual([])
})
