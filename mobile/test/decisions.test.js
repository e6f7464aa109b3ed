import { randomUUID } from "node:crypto"
import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "@/components"

import { drawFile, fill, gone, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"

const server = useServer()
afterEach(() => jest.useRealTimers())
const button = (name) => screen.getAllByRole("button", { name }).at(-1)

async function addDocument(owner, id, kind) {
  const form = new FormData()
  form.append("file", new Blob(["%PDF-1.4\n%%EOF"]), "id.pdf")
  const { fileKey } = await owner.request("POST /files?purpose=document", form)
  await owner.request(`POST /agents/${id}/documents`, { kind, fileKey })
}

async function submitted(owner, name) {
  const email = `${randomUUID()}@example.com`
  const { id } = await owner.request("POST /agents", { name, email, phone: "+254712000123" })
  await addDocument(owner, id, "national_id")
  return owner.request(`POST /agents/${id}/submit`, {})
}

async function active(owner, name) {
  const { id } = await submitted(owner, name)
  return owner.request(`POST /agents/${id}/approve`, {})
}

test("Send back stops if the agent was rejected while its dialog was open", async () => {
  const owner = await server.newOwner()
  const { id } = await submitted(owner, "Asha Rao")
  await launchAs(server, owner, { at: "review" })
  await tap("Send back National ID")
  await fill({ Reason: "The corner is missing" })
  await owner.request(`POST /agents/${id}/reject`, { reason: "Not eligible" })
  await screen.findByText("Asha Rao was rejected.", { includeHiddenElements: true })

  await tap("Send back")
  await see(/^Not saved\. /)
  expect(await owner.request(`GET /agents/${id}`)).toMatchObject({
    rejectReason: "Not eligible",
    documents: [{ review: "pending" }],
  })
})

test("Accept waits for the file, and a double tap does not reach the next agent's", async () => {
  const owner = await server.newOwner()
  const agents = [await active(owner, "Asha Rao"), await active(owner, "Ben Okoth")]
  for (const { id } of agents) await addDocument(owner, id, "national_id")
  await launchAs(server, owner, { at: "review" })
  await see(/^Still loading: National ID/)
  expect(button("Accept National ID")).toBeDisabled()

  await drawFile("id.pdf")
  await tap("Accept National ID")
  await see("Ben Okoth")
  fireEvent.press(button("Accept National ID"))
  await see(/^Still loading: National ID/)
  expect((await owner.request("GET /onboarding/queue")).items).toMatchObject([
    { name: "Ben Okoth" },
  ])
})

test("Approve on an agent's page waits until their documents are drawn there", async () => {
  const owner = await server.newOwner()
  const { id } = await submitted(owner, "Asha Rao")
  await launchAs(server, owner, { at: `agents/${id}` })
  await see(/^Still loading: National ID/)
  expect(button("Approve")).toBeDisabled()
  await drawFile("id.pdf")
  await tap("Approve")
  await see("Asha Rao approved")
})

test("the review of an agent who is deleted says so, and leads on", async () => {
  const owner = await server.newOwner()
  const { id } = await submitted(owner, "Asha Rao")
  await submitted(owner, "Ben Okoth")
  await launchAs(server, owner, { at: "review" })
  await see("Asha Rao")
  await owner.request(`DELETE /agents/${id}`)
  await see("This agent was deleted")
  await tap("Next agent")
  await see("Ben Okoth")
})

test("Reject stops once for a result that was submitted again, and keeps the reason", async () => {
  const owner = await server.newOwner()
  const agent = await active(owner, "Asha Rao")
  await owner.request("POST /targets", {
    product: "SIM cards",
    unit: "sales",
    goalValue: 100,
    periodStart: "2020-03-01",
    periodEnd: "2030-03-31",
    agentIds: [agent.id],
  })
  const [{ id }] = (await owner.request("GET /target-assignments")).items
  const { code } = await owner.request(`POST /agents/${agent.id}/invitation`, { send: false })
  const { token } = await server.request("POST /companion/session", null, { code })
  const submit = (achievedValue) =>
    server.request(`POST /companion/targets/${id}/submit`, token, { achievedValue })
  await submit(80)
  await launchAs(server, owner, { at: `target-assignments/${id}` })
  await tap("Reject")
  await fill({ Reason: "Count again" })
  await submit(90)
  await screen.findByText("90%", { includeHiddenElements: true })

  await tap("Reject")
  await see(/^Not saved\. /)
  await gone("Reject this result?")
  await tap("Reject")
  expect(await screen.findByLabelText("Reason")).toHaveDisplayValue("Count again")
  await tap("Reject")
  await see("Sent back to Asha Rao")
})

test("a program's effect is shown again if agents progressed while it was on show", async () => {
  const owner = await server.newOwner()
  const agent = await active(owner, "Asha Rao")
  const { id, modules } = await owner.request("POST /programs", {
    type: "training",
    title: "Selling well",
    modules: [{ title: "Greeting" }, { title: "Closing" }],
  })
  await owner.request(`POST /programs/${id}/publish`, {})
  await owner.request("POST /assignments", { programId: id, agentIds: [agent.id] })
  const assignment = async () => (await owner.request("GET /assignments")).items[0]
  await launchAs(server, owner, { at: `programs/${id}/edit` })
  await tap(/^Actions for .*Closing/)
  await tap("Remove")
  await tap("Save changes")
  await see("is not affected")
  await owner.request(`PUT /assignments/${(await assignment()).id}/modules/${modules[0].id}`)

  await tap("Save for everyone")
  await see(/^Not saved yet/)
  await see("becomes complete")
  expect(await assignment()).toMatchObject({ percent: 50 })
  await tap("Save for everyone")
  await see("1 of 1 completed")
})

test("a button ignores a tap for a moment after its guardKey appears or changes", () => {
  jest.useFakeTimers()
  const onPress = jest.fn()
  const approve = (guardKey) => <Button label="Approve" {...{ guardKey, onPress }} />
  const pressAfter = (ms) => {
    act(() => jest.advanceTimersByTime(ms))
    onPress.mockClear()
    fireEvent.press(button("Approve"))
    return onPress.mock.calls.length
  }
  render(approve("Asha"))
  expect([300, 300].map(pressAfter)).toEqual([0, 1])
  screen.rerender(approve("Ben"))
  expect([300, 300].map(pressAfter)).toEqual([0, 1])
  screen.rerender(approve(undefined))
  expect(pressAfter(0)).toBe(1)
})
