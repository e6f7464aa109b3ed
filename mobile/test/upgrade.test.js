// The fixture is what the app of release 0.2.0 (commit d55df13) stored after some work offline,
// less most of its saved reads. `records` are the requests that made what its server had.
import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { screen, waitFor } from "@testing-library/react-native"

import { tokenStore } from "@/services/tokens/tokenStore"

import fixture from "./fixtures/phone-0.2.0.json"
import { follow, launch, see, tap } from "./support/app"
import { networkOf } from "./support/network"
import { NO_ANSWER } from "./support/outbox"
import { useServer } from "./support/server"

const server = useServer()
let owner, network, stored, ashaId, programId

/** All tests share one server, so ids are new. A draft's hash covers those in modules, which stay. */
function fixtureFor({ member }) {
  const { uid, agencyId } = fixture.stored.device.personal
  const ids = { [uid]: member.uid, [agencyId]: member.agencyId }
  const modules = JSON.stringify(fixture.records[1][1].modules)
  const renew = (id) => (modules.includes(id) ? id : (ids[id] ??= randomUUID()))
  return JSON.parse(JSON.stringify(fixture).replace(/\w{8}(-\w{4}){3}-\w{12}/g, renew))
}

const unsentId = (area) =>
  Object.values(stored).find(({ edit }) => edit?.area === area).edit.input.body.id

/** Lets the app read, while its writes get no answer. */
const holdWrites = (send, { method }) => (method === "GET" ? send() : NO_ANSWER)

async function reconnect(answer) {
  await network.set(false)
  network.answer = answer
  await network.set(true)
}

beforeEach(async () => {
  owner = await server.newOwner()
  const phone = fixtureFor(owner)
  for (const [route, body] of phone.records) await owner.request(route, body)
  ;[ashaId, programId] = phone.records.map(([, { id }]) => id)
  stored = { ...phone.stored, device: { ...phone.stored.device, chosenAddress: server.address } }
  for (const [key, value] of Object.entries(stored))
    await AsyncStorage.setItem(key, JSON.stringify(value))
  await tokenStore.write(owner.token)
  network = networkOf(server, owner)
  network.answer = holdWrites
})

test("a phone that ran release 0.2.0 shows its unsent changes, and sends them whole", async () => {
  network.online = false
  await launch({ at: `agents/${ashaId}`, services: network.services })
  await network.set(true)
  await see("+254712000999")
  for (const [link, words] of [
    [`agents/${unsentId("agents")}`, "grace@example.com"],
    [`groups/${unsentId("groups")}`, "Coast"],
    ["checklist", "Permit"],
    [`programs/${unsentId("programs")}/edit`, "1. Receipts"],
    [`payouts/${unsentId("payouts")}`, "Asha Rao"],
    [`meetings/${unsentId("meetings")}`, "https://example.com/a"],
    [`tasks/${unsentId("tasks")}`, "Visit shops"],
    ["faq", "When is pay?"],
    ["unsent", "Loans"],
  ]) {
    await follow(link)
    await see(words)
  }

  await reconnect((send) => send())
  // Ten edits go in turn, and each redraws the ten screens that are open.
  await screen.findByText("Everything is sent", {}, { timeout: 90_000 })
  for (const [list, items] of Object.entries({
    agents: [{ phone: "+254712000999" }, { name: "Grace Otieno", code: "" }],
    groups: [{ name: "Coast" }],
    "document-requirements": [{ label: "Permit", type: "file" }],
    programs: [{ title: "Cash rules", moduleCount: 1 }, { title: "Selling well" }],
    targets: [{ goalValue: 1500.5, agentCount: 1 }],
    payouts: [{ amountReceived: 10_000, allocated: 1999 }],
    meetings: [{ title: "Launch", inviteeCount: 1 }],
    tasks: [{ title: "Visit shops", shareCount: 1 }],
    faq: [{ answer: "On the 5th.", forAgents: false }],
  }))
    expect(await owner.request(`GET /${list}`)).toMatchObject({ items })
})

test("its draft of a program opens as it was left, and saves with its quiz", async () => {
  const [{ id, quiz }] = fixture.records[1][1].modules
  network.answer = (send) => send()
  await launch({ at: `programs/${programId}/edit/${id}`, services: network.services })
  await screen.findByDisplayValue("Say hello, and half a sen")
  await tap("Done")
  await tap("Save changes")
  await waitFor(async () =>
    expect((await owner.request(`GET /programs/${programId}`)).modules).toMatchObject([
      { body: "Say hello, and half a sen", quiz },
    ]),
  )
})

test("an edit that arrived before the upgrade gets that release's answer, which is not shown", async () => {
  const { data } = Object.values(stored).find(({ key }) => key?.[1] === "/agents/:id")
  await launch({ at: `agents/${ashaId}`, services: network.services })
  await see("+254712000999")
  await reconnect((send, endpoint) => {
    if (endpoint === api.agents.get) return NO_ANSWER
    return endpoint === api.agents.update ? { ok: true, data } : send()
  })
  await waitFor(() => expect(network.count(api.faq.create)).toBeGreaterThan(0))
  await see("+254712000999")
})
