import { randomUUID } from "node:crypto"
import { addDays } from "@field-agency/core"
import { screen } from "@testing-library/react-native"

import { formatDay, formatMoment, inZone } from "@/utils/format"

import { fill, launchAs, see, tap } from "./support/app"
import { useServer } from "./support/server"

const server = useServer()

/** A program of two modules, and an active agent who has done the first `done` of them. */
async function course(type, done) {
  const owner = await server.newOwner()
  const agent = await owner.request("POST /agents", {
    name: "Asha Rao",
    email: `${randomUUID()}@example.com`,
    phone: "+254712000123",
  })
  const form = new FormData()
  form.append("file", new Blob(["%PDF-1.4\n%%EOF"]), "id.pdf")
  const { fileKey } = await owner.request("POST /files?purpose=document", form)
  await owner.request(`POST /agents/${agent.id}/documents`, { kind: "national_id", fileKey })
  for (const step of ["submit", "approve"])
    await owner.request(`POST /agents/${agent.id}/${step}`, {})
  const { id, modules } = await owner.request("POST /programs", {
    type,
    title: "Selling well",
    modules: [{ title: "Greeting" }, { title: "Prices", body: "It costs 250." }],
  })
  await owner.request(`POST /programs/${id}/publish`, {})
  await owner.request("POST /assignments", { programId: id, agentIds: [agent.id] })
  for (const module of modules.slice(0, done))
    await owner.request(`POST /programs/${id}/modules/${module.id}/marks`, { all: true })
  const assignment = async () => (await owner.request("GET /assignments")).items[0]
  return { owner, agent, id, modules, assignment }
}

test("saving a changed lesson offers to have everyone take it again, by a new date", async () => {
  const { owner, id, modules, assignment } = await course("training", 2)
  await launchAs(server, owner, { at: `programs/${id}/edit` })
  await fill({ "Repeat every (months)": "12" })
  await tap(/^2\. Prices/)
  await fill({ Text: "It costs 300." })
  await tap("Done")
  await tap("Save changes")
  await see("is not affected")
  await tap(/Everyone takes this again/, "switch")
  await see("is reopened")
  await tap("In 7 days", "radio")
  await tap("Save for everyone")
  await see(/Every 12 months/)

  const { today } = await owner.request("GET /me")
  expect(await assignment()).toMatchObject({
    completedModuleIds: [modules[0].id],
    dueDate: addDays(today, 7),
  })
})

test("the program's menu asks for a retake of the modules picked, and says who stops being ready", async () => {
  const { owner, id, modules, assignment } = await course("induction", 2)
  await launchAs(server, owner, { at: `programs/${id}` })
  await tap("More actions")
  await tap("Everyone takes this again")
  await see(/^1 agent is then not ready to work/)
  await tap("All modules", "checkbox")
  await tap("Ask everyone")
  await see("Pick at least one module.")
  await tap("Greeting", "checkbox")
  await tap("No due date", "radio")
  await tap("Ask everyone")
  await see("0 of 1 completed")
  expect(await assignment()).toMatchObject({ completedModuleIds: [modules[1].id], dueDate: null })
})

test("changing the type, archiving and restoring each say what happens to readiness", async () => {
  const { owner, id } = await course("training", 1)
  await launchAs(server, owner, { at: `programs/${id}/edit` })
  await tap("Induction", "tab")
  await tap("Save changes")
  await see(/^1 agent is then not ready to work/)
  expect(screen.queryByText("is not affected")).toBeNull()
  await tap("Save for everyone")

  await see("0 of 1 completed")
  await tap("More actions")
  await tap("Archive")
  await see(/^1 agent who has not finished it becomes ready to work/)
  await tap("Archive")
  await tap("Restore")
  await see("Restore this induction?")
})

test("the record shows the agency's day and time, wherever the phone is", async () => {
  const { owner, agent, assignment } = await course("training", 2)
  const { completedAt } = await assignment()
  // At any moment, one of these two is on another day than the phone.
  const timeZone = ["Pacific/Kiritimati", "Etc/GMT+12"].find(
    (zone) => formatDay(inZone(completedAt, zone)) !== formatDay(completedAt),
  )
  await owner.request("PATCH /agency", { timeZone })
  const there = new Date(completedAt).toLocaleString("sv-SE", { timeZone })
  await launchAs(server, owner, { at: `agents/${agent.id}/training-record` })
  await see(new RegExp(`^Training · .*${formatDay(there)}$`))
  await see(formatMoment(there))
})
