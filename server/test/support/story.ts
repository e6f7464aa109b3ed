// The steps that most tests begin with, each taken through the real API.
import assert from "node:assert/strict"
import { once } from "node:events"
import { WebSocket } from "ws"

import { createClient } from "../../src/commands/demo/client"
import { PASSWORD, pdf, person } from "./samples"

/** Every answer that any test receives is held to the contract: its status, and exactly its fields. */
function inspect(endpoint, response, answer) {
  assert.equal(
    response.status,
    endpoint.status ?? (endpoint.answer || endpoint.download ? 200 : 204),
  )
  if (endpoint.answer) assert.deepEqual(answer, endpoint.answer.parse(answer))
}

export const clientOf = (url, token = undefined) => ({
  ...createClient(url, { token, inspect }),
  url,
  token,
})

/** A new account that owns a new agency. It is a client, with `member` and `profile` (the agency). */
export async function newAgency(url, fields = {}) {
  const { name, email } = person("Mara Owner")
  const { token } = await clientOf(url).auth.register({ name, email, password: PASSWORD })
  const owner = clientOf(url, token)
  const profile = await owner.agency.create({
    name: "North Team",
    currency: "KES",
    timeZone: "Africa/Nairobi",
    ...fields,
  })
  return { ...owner, profile, member: (await owner.me.get()).member }
}

/** Opens an agent's invitation as the companion app would. The result is that agent's client. */
export async function signInAgent(manager, id) {
  const { code } = await manager.invitations.create({ id, send: false })
  const { token, agent } = await clientOf(manager.url).companion.openSession({ code })
  return { ...clientOf(manager.url, token), id, name: agent.name, email: agent.email, code }
}

export async function invitedAgent(manager, name = undefined) {
  return signInAgent(manager, (await manager.agents.create(person(name))).id)
}

export async function sendDocument(agent, kind = "national_id", { file = pdf(), ...fields } = {}) {
  const { fileKey } = await agent.files.upload({ file, purpose: "document" })
  return agent.companion.addDocument({ kind, fileKey, ...fields })
}

/** The keys of `count` new uploads. */
export const uploadPages = (uploader, count) =>
  Promise.all(
    Array.from({ length: count }, async (_, at) => {
      const file = pdf(`page-${at + 1}.pdf`)
      return (await uploader.files.upload({ file, purpose: "document" })).fileKey
    }),
  )

export async function submittedAgent(manager, name = undefined) {
  const agent = await invitedAgent(manager, name)
  await sendDocument(agent)
  await agent.companion.submit()
  return agent
}

export async function activeAgent(manager, name = undefined) {
  const agent = await submittedAgent(manager, name)
  await manager.agents.approve({ id: agent.id })
  return agent
}

/** `modules` are titles, or whole modules. */
export async function publishedProgram(manager, modules = ["A", "B", "C", "D"], fields = {}) {
  const { id } = await manager.programs.create({
    type: "training",
    title: "Selling well",
    modules: modules.map((module) =>
      typeof module === "string" ? { title: module, body: `About ${module}` } : module,
    ),
    ...fields,
  })
  return manager.programs.publish({ id })
}

/** Assigns a program to one agent and returns their assignment. */
export async function assignTo(manager, program, agent, dueDate = undefined) {
  await manager.assignments.create({ programId: program.id, agentIds: [agent.id], dueDate })
  return (await manager.assignments.list({ programId: program.id, agentId: agent.id })).items[0]
}

export const SIM_TARGET = {
  product: "SIM cards",
  unit: "sales",
  goalValue: 100,
  periodStart: "2027-01-01",
  periodEnd: "2027-03-31",
}

/** Sets one agent a target and returns their assignment. */
export async function targetFor(manager, agent, fields = {}) {
  const { id } = await manager.targets.create({ ...SIM_TARGET, agentIds: [agent.id], ...fields })
  return (await manager.targetAssignments.list({ targetId: id })).items[0]
}

/** Saves a draft payout batch. `lines` are pairs of an agent and an amount. */
export const batchFor = (manager, lines, fields = {}) =>
  manager.payouts.create({
    companyRef: "ACME-031",
    amountReceived: 10_000,
    period: "2027-03",
    lines: lines.map(([{ id }, amount]) => ({ agentId: id, amount })),
    ...fields,
  })

/** A socket, with the events that it has heard and the code that it closed with. */
export async function listen(url, { token }) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws?token=${token}`)
  const heard = []
  socket.on("message", (message) => heard.push(JSON.parse(message)))
  await once(socket, "open")
  return { heard, closed: once(socket, "close").then(([code]) => code) }
}

/** The problem that a call is refused with. It is an error for the call to succeed. */
export const refusal = (call) =>
  call.then(
    () => assert.fail("The call was not refused."),
    (error) => (error.status ? error : Promise.reject(error)),
  )

/** Imports and invites `count` new agents at once, and returns them as `{ name, email, phone }`. */
export async function importAgents(manager, count) {
  const people = Array.from({ length: count }, () => person())
  const rows = people.map(({ name, email, phone }) => `${name},${email},${phone}`)
  const file = new File([["Name,Email,Phone", ...rows].join("\n")], "roster.csv")
  await manager.roster.import({ file })
  return people
}
