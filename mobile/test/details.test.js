import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"

import { fill, follow, gone, launchAs, pickMoment, see, tap } from "./support/app"
import { networkOf } from "./support/network"
import { NO_ANSWER } from "./support/outbox"
import { useServer } from "./support/server"

const server = useServer()
const button = (name) => screen.getAllByRole("button", { name }).at(-1)
const stored = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
const BANK = { kind: "bank", label: "Bank account", type: "text", private: true }

/** An agency with these checklist entries, and an agent who has sent an ID. */
async function agencyAsking(...entries) {
  const owner = await server.newOwner()
  const ask = (entry) => owner.request("POST /document-requirements", entry)
  for (const entry of entries) await ask(entry)
  const { id } = await owner.request("POST /agents", {
    name: "Asha Rao",
    email: `${randomUUID()}@example.com`,
    phone: "+254712000123",
  })
  const post = (path, body = {}) => owner.request(`POST /agents/${id}/${path}`, body)
  const form = new FormData()
  form.append("file", new Blob(["%PDF-1.4\n%%EOF"]), "id.pdf")
  const { fileKey } = await owner.request("POST /files?purpose=document", form)
  const document = await post("documents", { kind: "National ID", fileKey })
  return { owner, id, document, ask, post, read: () => owner.request(`GET /agents/${id}`) }
}

async function open(owner, at) {
  const network = networkOf(server, owner)
  await launchAs(server, owner, { at, services: network.services })
  return network
}

test("a private answer is read, changed and reviewed without ever reaching the device's storage", async () => {
  const { owner, id, post, read } = await agencyAsking(BANK)
  await post("answers", { kind: "bank", value: "SECRET-OLD-1111" })
  await post("submit")
  await post("approve")
  const network = await open(owner, `agents/${id}`)
  await see("•••• 1111")
  expect(network.count(api.documents.reveal)).toBe(0)
  await tap(/^Bank account/)
  await see("SECRET-OLD-1111")

  await tap("Actions for Bank account")
  await tap("Change")
  await fill({ "Bank account": "SECRET-NEW-2222" })
  await network.set(false)
  expect(button(/^Save/)).toBeDisabled()
  await network.set(true)
  network.answer = (send, endpoint) => (endpoint === api.documents.answer ? NO_ANSWER : send())
  await tap("Save")
  await see(/cannot be reached/)
  network.answer = (send) => send()
  await tap("Save")
  await see("Bank account saved")

  await tap("Review the update")
  await see("Accept change")
  await see("SECRET-NEW-2222")
  await see("Was SECRET-OLD-1111")
  await tap("Accept change")
  await see("Update accepted: Asha Rao")
  expect((await read()).answers.at(-1)).toMatchObject({ inForce: true })

  await waitFor(async () => expect(await stored()).toContain("•••• 2222"))
  // Also what was written and has since been removed, as a draft or an unsent edit would be.
  const written = String(AsyncStorage.multiSet.mock.calls)
  expect(written).toContain("•••• 1111")
  expect(written + (await stored())).not.toContain("SECRET")
})

test("an answer on the device is masked there once a colleague makes its entry private", async () => {
  const { owner, ask, post } = await agencyAsking()
  const entry = await ask({ ...BANK, private: false })
  await post("answers", { kind: "bank", value: "SECRET-OLD-1111" })
  await post("submit")
  // Home loads the next agent to review. They are not read again, as if the connection then failed.
  const network = await open(owner, "")
  await waitFor(async () => expect(await stored()).toContain("SECRET"))
  await network.idle()
  network.answer = (send, endpoint) => (endpoint === api.agents.get ? NO_ANSWER : send())

  await owner.request(`PATCH /document-requirements/${entry.id}`, { private: true })
  await act(async () => network.socket.onEvent({ type: "checklist.changed" }))
  await waitFor(async () => expect(await stored()).toContain("•••• 1111"))
  expect(await stored()).not.toContain("SECRET")
})

test("an imported detail says that nobody reviewed it, until it is accepted", async () => {
  const { owner } = await agencyAsking({ kind: "town", label: "Town", type: "text" })
  const form = new FormData()
  const rows = "Name,Email,Phone,Town\nBen Okoth,ben@example.com,+254712000456,Kisumu"
  form.append("file", new Blob([rows]), "roster.csv")
  await owner.request("POST /agents/import?working=true", form)
  const [ben] = (await owner.request("GET /agents?q=Ben")).items
  await open(owner, `agents/${ben.id}`)
  await see("Kisumu")
  await see("Imported, not reviewed")
  await tap("Actions for Town")
  await tap("Accept")
  await gone("Imported, not reviewed")
  await see("Accepted")
})

test("Approve waits for a private answer that cannot be read", async () => {
  const { owner, id, document, post } = await agencyAsking(BANK)
  await post("answers", { kind: "bank", value: "0170 2938 4756" })
  await post(`documents/${document.id}/review`, { decision: "accepted" })
  await post("submit")
  const network = await open(owner, "more")
  network.answer = (send, endpoint) => (endpoint === api.documents.reveal ? NO_ANSWER : send())
  await follow(`review?id=${id}`)
  await see(/^Bank account could not be shown/)
  expect(button("Approve")).toBeDisabled()
})

test("an entry that is added after a submission is asked for from the review", async () => {
  const { owner, ask, post, read } = await agencyAsking()
  await post("submit")
  await ask({ kind: "permit", label: "Permit" })
  await open(owner, "review")
  await see("Permit is missing.")
  await tap("Ask for what is missing")
  await tap("Ask")
  await see("Handed back to Asha Rao")
  expect(await read()).toMatchObject({ status: "invited", queuedAt: null })
})

test("an expiry date that is wanted later can be asked for, or entered", async () => {
  const { owner, id, ask, post, read } = await agencyAsking()
  await post("submit")
  await post("approve")
  await ask({ kind: "national_id", label: "National ID", expires: true })
  await open(owner, `agents/${id}`)
  await see("No expiry date")
  await tap("Actions for National ID")
  await tap("Ask for the expiry date")
  await tap("Ask")
  await see("Asked for National ID")

  await tap("Actions for National ID")
  await tap("Enter the expiry date")
  await tap("Save")
  await see("Choose a date.")
  await pickMoment(/^Expiry date/, new Date(2099, 0, 31))
  await tap("Save")
  await see("National ID saved")
  await gone("No expiry date")
  expect((await read()).documents.at(-1)).toMatchObject({ expiresOn: "2099-01-31" })
})

test("a second file under the same name waits for a choice, and one sent back can be withdrawn", async () => {
  const { owner, id, document, post, read } = await agencyAsking()
  await post(`documents/${document.id}/review`, { decision: "sent_back", reason: "Blurry" })
  await open(owner, `agents/${id}`)
  await tap("Add a document")
  await fill({ "Document name": "national-id" })
  await tap("Files")
  await see("Choose whether to add a page or replace it.")
  await tap("Cancel")

  await tap("Actions for National ID")
  await tap("Withdraw")
  await see("Withdraw National ID?")
  await tap("Withdraw")
  await gone(/^Sent back: Blurry/)
  expect((await read()).documents).toMatchObject([{ withdrawnAt: expect.any(String) }])
})
