import { describe, expect, test } from "vitest"

import { pdf, person } from "./support/samples"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  clientOf,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  sendDocument,
  submittedAgent,
  targetFor,
} from "./support/story"
import { newVisitor } from "./support/visitor"
import { csvFile } from "./support/workbook"

const world = useServer({}, { mailer: undefined })

const linkIn = ({ text }) => new URL(text.match(/^http\S+$/m)[0])
const untold = async (manager, filter = {}) => (await manager.rounds.summary(filter)).untold

/** What the app does at a tap. */
async function tell(manager, { id }, filter = {}, via = "whatsapp") {
  const message = await manager.rounds.message({ id, ...filter })
  await manager.rounds.tick({ id, via, newsAt: message.newsAt, ...filter })
  return message
}

/** Opens a message's link and taps Continue, with the fields that its page gives. */
async function follow(message) {
  const { pathname, search } = linkIn(message)
  const visitor = newVisitor(world.url)
  const { markup } = await visitor.open(pathname + search)
  const fields = [...markup.matchAll(/name="(code|to)" value="([^"]*)"/g)]
  return visitor.post("/agent/session", Object.fromEntries(fields.map((field) => field.slice(1))))
}

/** An active agent who has been told all that there was. */
async function settledAgent(manager) {
  const agent = await activeAgent(manager)
  await manager.rounds.tick({ id: agent.id, via: "other" })
  return agent
}

const meetingWith = (manager, agents, title = "Briefing") =>
  manager.meetings.create({
    title,
    purpose: "briefing",
    startAt: "2199-01-01T09:00:00Z",
    durationMin: 30,
    joinUrl: "https://example.com/room",
    agentIds: agents.map(({ id }) => id),
  })

test("recruits are told one by one, and the list says who told whom and how", async () => {
  const manager = await newAgency(world.url)
  world.advance({})
  for (const name of ["Chitra", "asha", "Bala"]) await manager.agents.create(person(name))
  const { items } = await manager.rounds.list()
  expect(items.map(({ name }) => name)).toEqual(["asha", "Bala", "Chitra"])
  const [asha, bala] = items
  expect(await manager.rounds.summary()).toEqual({ untold: 3, next: asha })

  const written = await manager.rounds.message({ id: asha.id })
  expect(written.phone).toBe(asha.phone)
  expect(written.text).toMatch(/^Hello asha,\n\nNorth Team has added you[^]*Send your documents/)
  // The app may turn out to be missing.
  expect(await untold(manager)).toBe(3)

  const sent = await tell(manager, asha)
  expect(linkIn(sent).href).not.toBe(linkIn(written).href)
  expect(await manager.rounds.summary()).toEqual({ untold: 2, next: bala })
  const first = await manager.rounds.list({ limit: 2 })
  expect(first).toMatchObject({
    total: 3,
    items: [{ id: asha.id, told: { via: "whatsapp", by: "Mara Owner" } }, { told: null }],
  })
  expect((await manager.rounds.list({ cursor: first.nextCursor })).items).toEqual([items[2]])
  expect((await manager.agents.history({ id: asha.id })).items[0].action).toBe("message.whatsapp")

  await world.server.jobs.notices.runNow()
  expect((await manager.agents.get({ id: asha.id })).invitation.state).toBe("link_only")
  expect((await follow(sent)).status).toBe(200)
})

test("the round of an action lists its own people, and not those of earlier ones", async () => {
  const manager = await newAgency(world.url)
  await manager.agents.create(person("Earlier"))
  const { id } = await manager.agents.create({ ...person("Picked"), invite: false })
  const namesSince = async ({ at }) =>
    (await manager.rounds.list({ kind: "invitation", since: at })).items.map(({ name }) => name)

  world.advance({ minutes: 1 })
  expect(await namesSince(await manager.invitations.sendMany({ agentIds: [id] }))).toEqual([
    "Picked",
  ])
  world.advance({ minutes: 1 })
  const file = csvFile("Name,Email,Phone", "Imported,imported@example.com,0712000001")
  expect(await namesSince(await manager.roster.import({ file }))).toEqual(["Imported"])
  expect(await untold(manager)).toBe(3)
})

test("a tap makes no link for someone whom a colleague has just told or revoked", async () => {
  const manager = await newAgency(world.url)
  const [told, revoked] = [
    await manager.agents.create(person()),
    await manager.agents.create(person()),
  ]
  await tell(manager, told)
  await manager.invitations.revoke({ id: revoked.id })
  const tap = ({ id }, again = false) => manager.rounds.message({ id, again, fromRound: true })

  for (const args of [[told], [revoked], [revoked, true]])
    expect((await refusal(tap(...args))).code).toBe("wrong_state")
  expect((await manager.agents.get({ id: revoked.id })).invitation.state).toBe("revoked")
  expect((await tap(told, true)).text).toContain("has added you")
})

test("an import that changes phones ends those agents' links if asked, and puts them in a round", async () => {
  const manager = await newAgency(world.url)
  const [moved, renamed] = [await settledAgent(manager), await settledAgent(manager)]
  const uninvited = await manager.agents.create({ ...person(), invite: false })
  const update = (digit, options = {}) => {
    const rows = [`${moved.email},,071200010${digit}`, `${uninvited.email},,071200020${digit}`]
    const file = csvFile("Email,Name,Phone", ...rows, `${renamed.email},Name ${digit},`)
    return manager.roster.import({ file, update: true, ...options })
  }
  const statusOf = async ({ code }) => (await fetch(`${world.url}/agent?code=${code}`)).status

  await update(1)
  expect(await statusOf(moved)).toBe(200)
  world.advance({ minutes: 1 })
  const { at } = await update(2, { endLinks: true })
  expect([await statusOf(moved), await statusOf(renamed)]).toEqual([410, 200])
  expect((await refusal(moved.companion.me())).status).toBe(401)
  expect((await manager.rounds.list({ since: at })).items).toMatchObject([
    { id: moved.id, phone: "+254712000102", told: null },
  ])
})

describe("the link opens what the message is about", () => {
  const OCCASIONS = {
    async "a nudge"(manager) {
      const agent = await invitedAgent(manager)
      await manager.onboarding.nudge({ agentIds: [agent.id] })
      return [agent, { stage: "opened" }, "waiting for your documents", "documents"]
    },
    async "a document sent back"(manager) {
      const agent = await submittedAgent(manager)
      const [{ id: documentId }] = (await manager.agents.get({ id: agent.id })).documents
      const verdict = { decision: "sent_back", reason: "Cut off" }
      await manager.documents.review({ id: agent.id, documentId, ...verdict })
      return [agent, { kind: "decision" }, "Cut off", "documents"]
    },
    async "a rejection"(manager) {
      const agent = await submittedAgent(manager)
      await meetingWith(manager, [agent])
      await manager.agents.reject({ id: agent.id, reason: "Too far away" })
      return [agent, { agentId: agent.id }, "Too far away", "documents"]
    },
    async "an assignment"(manager) {
      const [agent, program] = [await settledAgent(manager), await publishedProgram(manager)]
      const { id } = await assignTo(manager, program, agent)
      return [agent, { aboutId: program.id }, "New program", `programs/${id}`]
    },
    async "a reminder"(manager) {
      const [agent, program] = [await settledAgent(manager), await publishedProgram(manager)]
      const { id } = await assignTo(manager, program, agent)
      await manager.programs.remind({ id: program.id })
      return [agent, { kind: "reminder" }, /^(?![^]*New program)[^]*Reminder/, `programs/${id}`]
    },
    async "a meeting"(manager) {
      const agent = await settledAgent(manager)
      const { id } = await meetingWith(manager, [agent])
      return [agent, { aboutId: id }, "https://example.com/room\n", `meetings/${id}`]
    },
    async "a target"(manager) {
      const agent = await settledAgent(manager)
      const { targetId } = await targetFor(manager, agent)
      return [agent, { aboutId: targetId }, "SIM cards", `targets/${targetId}`]
    },
  }

  test.each(Object.keys(OCCASIONS))("%s", async (occasion) => {
    const manager = await newAgency(world.url)
    await settledAgent(manager)
    const [agent, filter, words, place] = await OCCASIONS[occasion](manager)
    expect((await manager.rounds.list(filter)).items.filter(({ told }) => !told)).toMatchObject([
      { id: agent.id },
    ])
    const message = await manager.rounds.message({ id: agent.id })
    expect(message.text).toMatch(words)
    expect(message.text).not.toContain("has added you")
    expect((await follow(message)).path).toBe(`/agent/${place}`)
  })

  test("and never an address that someone has added to it", async () => {
    const { code } = await invitedAgent(await newAgency(world.url))
    for (const to of ["../app/", "sign-out", "documents\nx", "tasks/1"]) {
      const body = new URLSearchParams({ code, to })
      const init = { method: "POST", body, redirect: "manual" } as const
      const { headers } = await fetch(`${world.url}/agent/session`, init)
      expect(headers.get("location")).toBe("/agent")
    }
  })
})

test("an agent who was approved before hearing of their invitation is not told to join", async () => {
  const manager = await newAgency(world.url)
  const { id } = await manager.agents.create(person())
  const { fileKey } = await manager.files.upload({ file: pdf(), purpose: "document" })
  await manager.documents.create({ id, kind: "photo", fileKey })
  await manager.agents.submit({ id })
  await manager.agents.approve({ id })

  const invitation = await tell(manager, { id }, { kind: "invitation" })
  expect(invitation.text).toContain("a link to your page")
  const { pathname, search } = linkIn(invitation)
  const page = await newVisitor(world.url).open(pathname + search)
  const rest = await tell(manager, { id })
  expect(rest.text).toContain("You are approved")
  for (const { text } of [invitation, page, rest]) expect(text).not.toMatch(/added you|documents/)
})

test("an approval is in the message, however much work followed it", async () => {
  const manager = await newAgency(world.url)
  const agent = await activeAgent(manager)
  for (const title of ["One", "Two", "Three"]) await meetingWith(manager, [agent], title)
  const { text } = await manager.rounds.message({ id: agent.id })
  expect(text).toMatch(/You are approved[^]*Two[^]*Three[^]*And 1 more/)
})

test("one message holds a person's news, in their language, and later news stays untold", async () => {
  const manager = await newAgency(world.url, { language: "hi" })
  const agent = await settledAgent(manager)
  for (const title of ["One", "Two", "Three", "Four"]) await meetingWith(manager, [agent], title)
  const message = await manager.rounds.message({ id: agent.id })
  expect(message.text).toMatch(/^नमस्ते [^]*Two[^]*Three[^]*Four[^]*पेज पर 1 और/)
  expect(linkIn(message).searchParams.has("to")).toBe(false)

  world.advance({ minutes: 1 })
  const late = await meetingWith(manager, [agent], "Late")
  await manager.rounds.tick({ id: agent.id, via: "sms", newsAt: message.newsAt })
  expect([await untold(manager), await untold(manager, { aboutId: late.id })]).toEqual([1, 1])
  expect((await tell(manager, agent)).text).not.toContain("Four")
  expect(await untold(manager)).toBe(0)
  expect((await manager.rounds.message({ id: agent.id, again: true })).text).toContain("Late")
  expect((await manager.rounds.message({ id: agent.id })).text).not.toContain("Late")
})

test("a person leaves the round once their news is untrue or old, or they cannot be reached", async () => {
  const manager = await newAgency(world.url)
  const [nudged, leaver, revoked] = [
    await invitedAgent(manager),
    await invitedAgent(manager),
    await invitedAgent(manager),
  ]
  await manager.agents.create(person())
  await manager.onboarding.nudge({ matching: { stage: "opened" } })
  expect(await untold(manager)).toBe(4)

  await sendDocument(nudged)
  await nudged.companion.submit()
  await manager.agents.deactivate({ id: leaver.id })
  await manager.invitations.revoke({ id: revoked.id })
  expect(await untold(manager)).toBe(1)
  expect((await refusal(manager.rounds.message({ id: leaver.id }))).code).toBe("wrong_state")
  world.advance({ days: 31 })
  expect(await manager.rounds.summary()).toEqual({ untold: 0, next: null })
})

test("an agent whose link has expired asks for a new one, and is in the round until they have it", async () => {
  const manager = await newAgency(world.url)
  const agent = await settledAgent(manager)
  world.advance({ days: 15 })
  const visitor = newVisitor(world.url)
  expect((await visitor.open(`/agent?code=${agent.code}`)).text).toContain("Ask for a new link")
  const ask = () => visitor.post("/agent/new-link", { code: agent.code })
  expect((await ask()).text).toContain("Your manager has been asked")
  expect((await ask()).text).toContain("asked for already")
  expect(await manager.rounds.summary()).toMatchObject({
    untold: 1,
    next: { id: agent.id, kinds: ["invitation"] },
  })

  const message = await manager.rounds.message({ id: agent.id })
  const code = linkIn(message).searchParams.get("code")
  await clientOf(world.url).companion.openSession({ code })
  expect((await manager.rounds.list()).items).toMatchObject([{ told: { via: "link", by: null } }])
})
