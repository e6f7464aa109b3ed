import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { QueryClient } from "@tanstack/react-query"
import { screen } from "@testing-library/react-native"

import { keyOf } from "@/services/cache/keys"
import { createSavedReads } from "@/services/cache/savedReads"

import { fill, gone, launch, launchAs, openTab, see, tap } from "./support/app"
import { memoryStorage, NO_ANSWER, phoneOf } from "./support/outbox"
import { PASSWORD, useServer } from "./support/server"

const server = useServer()
const asha = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000123" }
const offline = { connectivity: { watch: (_, onChange) => onChange(false), recheck() {} } }
const names = async (owner, path) => (await owner.request(`GET ${path}`)).items.map((r) => r.name)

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

test("a large cache is read back in values under 1 MB, and gives way to an edit", async () => {
  const storage = memoryStorage(2_600_000)
  const cache = new QueryClient()
  const savedReads = createSavedReads(cache, storage)
  await savedReads.start()
  const keys = Array.from({ length: 300 }, (_, agentId) =>
    keyOf(api.assignments.list, { query: { agentId } }),
  )
  const items = Array(12).fill({ programTitle: "x".repeat(640) })
  for (const key of keys) cache.setQueryData(key, { items })
  expect(storage.used()).toBeGreaterThan(2_400_000)
  const restarted = new QueryClient()
  await createSavedReads(restarted, storage).start()
  expect(keys.filter((key) => restarted.getQueryData(key))).toHaveLength(300)

  const { phone } = await offlinePhone(storage)
  phone.start({ makeRoom: savedReads.shed })
  const modules = [{ title: "Long", body: "x".repeat(400_000) }]
  const body = { id: randomUUID(), type: "training", title: "Selling", modules }
  expect(await phone.write(api.programs.create, { body })).toBe("queued")
  const everyone = { name: "All", agentIds: Array.from({ length: 30_000 }, () => randomUUID()) }
  expect(await phone.write(api.groups.create, { body: everyone })).toMatchObject({
    failure: { kind: "unkept" },
  })

  await phone.start().reload()
  expect(phone.outbox.list()).toMatchObject([{ input: { body } }])
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(1e6)
})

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

test("signing out warns of an unsent edit, and the next manager neither sees nor sends it", async () => {
  const [first, second] = [await server.newOwner(), await server.newOwner("South Team")]
  ;(await queueGrace(first)).unmount()
  const app = await launch({ at: "settings", services: offline })
  await tap("Sign out")
  await see(/1 change has not been sent/)
  await tap("Sign out")
  await screen.findByLabelText("Password")
  app.unmount()

  await launch()
  await fill({ "E-mail": second.member.email, Password: PASSWORD })
  await tap("Sign in")
  await openTab("Home")
  await see("South Team")
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(stored)).not.toMatch(/Grace|outbox:/)
  expect(await names(second, "/agents")).toEqual([])
})
