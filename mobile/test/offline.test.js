import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import { QueryClient } from "@tanstack/react-query"
import { act, screen, waitFor } from "@testing-library/react-native"
import { RefreshControl } from "react-native"

import { DEVICE_KEY } from "@/models/persistDevice"
import { keyOf } from "@/services/cache/keys"
import { createPersistedCache } from "@/services/cache/persistedCache"
import { tokenStore } from "@/services/tokens/tokenStore"

import { drawFile, fill, follow, gone, launch, launchAs, openTab, see, tap } from "./support/app"
import { networkOf } from "./support/network"
import { memoryStorage, NO_ANSWER } from "./support/outbox"
import { PASSWORD, useServer } from "./support/server"

const server = useServer()
const asha = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000123" }
const PDF = "%PDF-1.4\n%%EOF"
afterEach(() => jest.restoreAllMocks())

async function open(owner, at) {
  const network = networkOf(server, owner)
  await launchAs(server, owner, { at, services: network.services })
  return network
}

async function submitted(owner, name) {
  const email = `${randomUUID()}@example.com`
  const { id } = await owner.request("POST /agents", { ...asha, name, email })
  const form = new FormData()
  form.append("file", new Blob([PDF]), "id.pdf")
  const { fileKey } = await owner.request("POST /files?purpose=document", form)
  await owner.request(`POST /agents/${id}/documents`, { kind: "national_id", fileKey })
  return owner.request(`POST /agents/${id}/submit`, {})
}

async function signInAs({ member }) {
  await see(/Your session has ended/)
  await fill({ "E-mail": member.email, Password: PASSWORD })
  await tap("Sign in")
}

const disabled = (name) => screen.findByRole("button", { name, disabled: true })

test("a decision says that it needs a connection, and a typed reason waits for one", async () => {
  const owner = await server.newOwner()
  const { id } = await submitted(owner, "Asha Rao")
  const network = await open(owner, `agents/${id}`)
  await tap("Reject")
  await fill({ Reason: "The photo is of someone else" })
  await network.set(false)
  await disabled(/^Reject.*Needs a connection/)
  await disabled("Approve. Needs a connection")

  await network.set(true)
  await tap(/^Reject/)
  await see(/The photo is of someone else/)
  expect(await owner.request(`GET /agents/${id}`)).toMatchObject({ status: "rejected" })
})

test("offline, a task's agents are picked one by one", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /agents", asha)
  const network = await open(owner, "tasks/new")
  await tap("Choose agents")
  await screen.findByRole("button", { name: "Select all 1", disabled: false })
  await network.set(false)
  await disabled("Select all 1")
  await tap(/Asha Rao/, "checkbox")
  await see("1 selected")
})

describe("work that is shared out", () => {
  let owner, agents
  beforeEach(async () => {
    owner = await server.newOwner()
    agents = []
    for (const name of ["Asha Rao", "Ben Okoth", "Cara Dias"])
      agents.push(
        await owner.request("POST /agents", { ...asha, name, email: `${name[0]}@example.com` }),
      )
  })

  async function openTask() {
    const shares = agents.slice(0, 2).map(({ id }) => ({ agentId: id, qty: 5 }))
    const task = await owner.request("POST /tasks", { title: "Visit shops", totalQty: 10, shares })
    const network = await open(owner, `tasks/${task.id}`)
    await see("0 of 10")
    await network.idle()
    return { task, network }
  }

  test("a report that is heard after a later one does not turn the task back", async () => {
    const { task, network } = await openTask()
    const [{ id: shareId, agentId }] = task.shares
    const hear = (doneQty) =>
      network.socket.onEvent({
        type: "task.share_updated",
        taskId: task.id,
        shareId,
        agentId,
        progress: { doneQty, status: "in_progress" },
      })
    const report = (doneQty) => owner.request(`PATCH /task-shares/${shareId}`, { doneQty })
    await report(1)
    hear(1)
    await see("1 of 10")
    await network.idle()
    await report(2)
    await report(4)
    hear(4)
    hear(2)
    await see("4 of 10")
  })

  test("offline, a new split keeps the progress that was recorded offline", async () => {
    const { task, network } = await openTask()
    await network.set(false)
    await tap(/Actions for Asha Rao/i)
    await tap(/Mark (as )?done/)
    await see("5 of 10")
    await tap("Edit task")
    await fill({ "Total quantity (optional)": "12", "Quantity for Ben Okoth": "7" })
    await tap("Save")
    await see("5 of 12")
    await network.set(true)
    await waitFor(async () =>
      expect(await owner.request(`GET /tasks/${task.id}`)).toMatchObject({
        doneQty: 5,
        totalQty: 12,
      }),
    )
  })

  test("a split asks before it drops a share that was begun while it was typed", async () => {
    const { task, network } = await openTask()
    await tap("Edit task")
    await tap("Remove Ben Okoth")
    await fill({ "Quantity for Asha Rao": "10" })
    await owner.request(`PATCH /task-shares/${task.shares[1].id}`, { doneQty: 1 })
    await tap("Save")
    await see("Keep theirs")
    await tap("Cancel")
    await network.idle()
    expect(await owner.request(`GET /tasks/${task.id}`)).toMatchObject({ doneQty: 1 })
    await tap("Save")
    await tap("Keep mine")
    await waitFor(async () =>
      expect(await owner.request(`GET /tasks/${task.id}`)).toMatchObject({ shares: [{ qty: 10 }] }),
    )
  })

  test("a meeting's edit names its invitees only if it changes them", async () => {
    const { id } = await owner.request("POST /meetings", {
      title: "Launch",
      purpose: "briefing",
      startAt: "2199-01-01T09:00:00Z",
      durationMin: 30,
      joinUrl: "https://example.com/a",
      agentIds: agents.map(({ id }) => id),
    })
    const network = await open(owner, `meetings/${id}`)
    await tap("Edit meeting")
    await network.idle()
    await network.set(false)
    await fill({ "Join link": "https://example.com/b" })
    await tap("Save")
    await see("https://example.com/b")
    await see("Invitees · 3")

    await owner.request(`DELETE /agents/${agents[0].id}`)
    await network.set(true)
    const link = async () => (await owner.request(`GET /meetings/${id}`)).joinUrl
    await waitFor(async () => expect(await link()).toBe("https://example.com/b"))
    network.socket.onOpen()
    await see("Invitees · 2")

    await tap("Edit meeting")
    await tap(/Choose agents or groups/)
    await tap(/Cara Dias/, "checkbox")
    await tap("Done")
    await tap("Save")
    await see("Invitees · 1")
  })
})

test("while e-mail waits for the owner's confirmation, no invitation is said to be on its way", async () => {
  const owner = await server.newOwner()
  const agent = await owner.request("POST /agents", asha)
  const network = networkOf(server, owner)
  // What a server with SMTP_URL answers. The shared one has none.
  const held = new Map([
    [api.me.get, { mailHeld: true }],
    [api.mail.status, { state: "unconfirmed" }],
    [api.agents.get, { invitation: { ...agent.invitation, state: "queued" } }],
    [
      api.onboarding.stages,
      { stages: [{ stage: "invited", count: 1, withoutLink: 0, move: "agent" }] },
    ],
  ])
  network.answer = async (send, endpoint) => {
    const result = await send()
    return held.has(endpoint)
      ? { ok: true, data: { ...result.data, ...held.get(endpoint) } }
      : result
  }
  await launchAs(server, owner, { services: network.services })
  await see("Confirm your e-mail address")
  await follow(`agents/${agent.id}`)
  await see(/It waits until you confirm your own e-mail address/)
  await gone("E-mail again")
  await follow("stuck")
  await see("Your move: confirm your e-mail address")

  held.clear()
  await act(async () => network.socket.onEvent({ type: "agency.changed" }))
  await gone("Your move: confirm your e-mail address")
  await follow("")
  await see("Pending approvals")
  await gone("Confirm your e-mail address")
})

test("a form waits through an expired sign-in for its own member, and for nobody else", async () => {
  const [owner, other] = [await server.newOwner(), await server.newOwner("South Team")]
  await launchAs(server, owner, { at: "settings/managers/new" })
  await fill({ Name: "Grace Otieno" })
  const expire = () => act(async () => server.request("POST /auth/logout", await tokenStore.read()))
  await expire()
  await see(/Your session has ended/)
  expect(screen.queryByDisplayValue("Grace Otieno")).toBeNull()
  await signInAs(owner)
  await screen.findByDisplayValue("Grace Otieno")

  await expire()
  await signInAs(other)
  await see("South Team")
  expect(screen.queryByDisplayValue("Grace Otieno", { includeHiddenElements: true })).toBeNull()
})

test("a dialog keeps its text through an expired sign-in", async () => {
  const owner = await server.newOwner()
  await launchAs(server, owner, { at: "groups" })
  await tap("New group")
  await fill({ "Group name": "Coast" })
  await act(() => owner.request("POST /auth/logout"))
  await see(/Your session has ended/)
  expect(screen.queryByDisplayValue("Coast")).toBeNull()
  await signInAs(owner)
  await tap("Create")
  await screen.findByRole("heading", { name: "Coast" })
})

test("after a crash, the form opens again with what was typed", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {})
  const owner = await server.newOwner()
  const network = await open(owner, "agents/new")
  for (const Name of ["G", "Grace", "Grace Otieno"]) await fill({ Name })
  await network.idle()
  // The list under the form cannot draw this.
  const broken = { ok: true, data: { items: [null], total: 1, nextCursor: null } }
  network.answer = (send, endpoint) => (endpoint === api.agents.list ? broken : send())
  network.socket.onOpen()
  await see("Something went wrong")
  await tap("Back to what you entered")
  await screen.findByDisplayValue("Grace Otieno")
  await tap("Back")
  await see("Discard changes?")
  await tap("Discard")

  // The answer was saved, so the list crashes again, until the saved answers are dropped.
  network.answer = (send) => send()
  await openTab("Agents")
  await tap("Try again")
  await see("North Team")
  await openTab("Agents")
  await see(/No agents yet/)
})

test("the FAQ, the toolkit and the chatbot open offline though they were never visited", async () => {
  const owner = await server.newOwner()
  await owner.request("POST /toolkit/folders", { name: "Manuals" })
  const link = { title: "Rate card", kind: "link", url: "https://example.com/rates" }
  const { id } = await owner.request("POST /toolkit", link)
  const entry = { question: "Pay day", answer: "The 5th.", keywords: ["paid"] }
  await owner.request("POST /faq", { ...entry, toolkitItemIds: [id] })
  const network = await open(owner)
  await see("North Team")
  await network.idle()
  screen.unmount()

  network.online = false
  await launch({ at: "chat", services: network.services })
  await fill({ "Ask a question": "when am I paid" })
  await tap("Send")
  await see("The 5th.")
  await see("Rate card")
  await tap("Back")
  await tap(/^FAQ/)
  await see("Pay day")
  await openTab("Toolkit")
  await see("Manuals")
  await see("Rate card")
})

test("thousands of events cost one refetch, and reconnecting or a pull catches up", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /agents", asha)
  const network = await open(owner, `agents/${id}`)
  await see("Asha Rao")
  await network.idle()
  const rename = (name) => owner.request(`PATCH /agents/${id}`, { name })

  await rename("Asha Burst")
  network.calls.length = 0
  for (let count = 0; count < 5000; count++)
    network.socket.onEvent({ type: "agent.changed", agentId: id })
  await see("Asha Burst")
  await network.idle()
  expect(network.count(api.agents.get)).toBe(1)

  await rename("Asha Missed")
  network.socket.onOpen()
  await see("Asha Missed")
  await network.idle()

  const program = { type: "training", title: "Selling", modules: [{ title: "A", body: "B" }] }
  const { id: programId } = await owner.request("POST /programs", program)
  await owner.request(`POST /programs/${programId}/publish`, {})
  await owner.request("POST /assignments", { programId, agentIds: [id] })
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh())
  await see("Selling")
})

test("with 300 agents' programs saved, lists show after an offline restart", async () => {
  const owner = await server.newOwner()
  const { id } = await owner.request("POST /agents", asha)
  for (let at = 1; at <= 12; at++) {
    const title = `Program ${at} `.padEnd(200, "x")
    const program = { type: "training", title, modules: [{ title: "A", body: "B" }] }
    const { id: programId } = await owner.request("POST /programs", program)
    await owner.request(`POST /programs/${programId}/publish`, {})
    await owner.request("POST /assignments", { programId, agentIds: [id] })
  }
  const storage = memoryStorage(6_000_000)
  const cache = new QueryClient()
  await createPersistedCache(cache, storage).start()
  const page = await owner.request(`GET /assignments?agentId=${id}`)
  for (let agentId = 1; agentId < 300; agentId++)
    cache.setQueryData(keyOf(api.assignments.list, { query: { agentId } }), page)
  const personal = { uid: owner.member.uid, agencyId: owner.member.agencyId }
  await storage.setItem(DEVICE_KEY, JSON.stringify({ chosenAddress: server.address, personal }))

  const network = networkOf(server, owner)
  const services = { ...network.services, storage }
  for (const online of [true, false]) {
    network.online = online
    await launchAs(server, owner, { at: "agents", services })
    await tap(/Asha Rao/)
    expect(await see(/^Program \d+ x+$/)).toHaveLength(12)
    await network.idle()
    screen.unmount()
  }
  expect(storage.used()).toBeGreaterThan(2_300_000)
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(1e6)
})

test("Approve waits for a verdict on a document that could not be shown", async () => {
  const owner = await server.newOwner()
  await submitted(owner, "Asha Rao")
  const network = networkOf(server, owner)
  network.answer = (send, endpoint) => (endpoint === api.files.get ? NO_ANSWER : send())
  await launchAs(server, owner, { at: "review", services: network.services })
  await see(/^National ID could not be shown/)
  await screen.findByRole("button", { name: "Reject", disabled: false })
  await disabled("Approve")
  await tap("Accept National ID")
  await tap("Approve")
  await see("Asha Rao approved")
})

test("approvals that fail after the queue was left are all named", async () => {
  const owner = await server.newOwner()
  for (const name of ["Asha Rao", "Ben Okoth"]) await submitted(owner, name)
  const network = await open(owner, "review")
  const answers = []
  network.answer = (send, endpoint) =>
    endpoint === api.agents.approve ? new Promise((answer) => answers.push(answer)) : send()
  for (const name of ["Asha Rao", "Ben Okoth"]) {
    await see(name)
    await drawFile("id.pdf")
    await tap("Approve")
  }
  await tap("Done")
  await act(async () => answers.forEach((answer) => answer(NO_ANSWER)))
  await see(/^Not confirmed: Asha Rao\. Not confirmed: Ben Okoth\. The server cannot be reached/)
})
