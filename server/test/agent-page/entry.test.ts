import { rm } from "node:fs/promises"
import { expect, onTestFinished, test } from "vitest"

import { startServer } from "../../src/app/server"
import { readSettings } from "../../src/platform/settings"
import { preparedFolder } from "../support/prepared"
import { pdf, person } from "../support/samples"
import { useServer } from "../support/server"
import { invitedAgent, newAgency } from "../support/story"
import { newVisitor, visitAs } from "../support/visitor"

const world = useServer()

test("a mail scanner fetching the link twice spends nothing and learns nothing, and the tap works", async () => {
  const manager = await newAgency(world.url)
  const { id, email } = await manager.agents.create(person("Asha Rao"))
  const [{ code }] = await world.mailTo(email)
  const invitation = async () => (await manager.agents.get({ id })).invitation.state

  const visitor = newVisitor(world.url)
  for (let fetched = 0; fetched < 2; fetched++) {
    const { status, markup, headers } = await visitor.open(`/agent?code=${code}`)
    expect([status, visitor.cookie, await invitation()]).toEqual([200, "", "sent"])
    expect(markup).not.toMatch(new RegExp(`Asha|${email}|${id}`))
    expect(headers.get("cache-control")).toBe("no-store")
    expect(headers.get("content-security-policy")).toMatch(/^default-src 'none'(?!.*unsafe)/)
  }
  expect((await visitor.post("/agent/session", { code })).text).toContain("Signed in as Asha Rao")
  expect(await invitation()).toBe("opened")
})

test("signing out ends the token, not only the cookie", async () => {
  const visitor = await visitAs(await invitedAgent(await newAgency(world.url)))
  expect((await visitor.post("/agent/sign-out")).text).toContain("You are signed out")
  const again = await visitor.open("/agent/documents", { headers: { cookie: visitor.cookie } })
  expect(again).toMatchObject({ status: 401, text: expect.stringContaining("You are signed out") })
})

test("on a shared phone, neither a link nor a tab left open acts as the other agent", async () => {
  const manager = await newAgency(world.url)
  const [asha, ben] = [
    await invitedAgent(manager, "Asha Rao"),
    await invitedAgent(manager, "Ben Oduya"),
  ]
  const phone = newVisitor(world.url)
  const ashasTab = await visitAs(asha, phone)
  expect((await phone.open(`/agent?code=${ben.code}`)).text).not.toContain("Asha")

  await visitAs(ben, phone)
  expect((await phone.open("/agent")).text).toContain("Signed in as Ben Oduya")
  expect((await ashasTab.upload({ kind: "ID", file: pdf() })).text).toContain("Someone else")
  expect((await ben.companion.me()).documents).toEqual([])

  await phone.post("/agent/session", { code: "mistyped" })
  expect((await phone.open("/agent")).text).toContain("You are signed out")
})

test("a form from another site is refused, and a manager's token opens nothing", async () => {
  const manager = await newAgency(world.url)
  const { code } = await invitedAgent(manager)
  const visitor = newVisitor(world.url)
  for (const headers of [
    { origin: "https://example.com" },
    { origin: "null" },
    { "sec-fetch-site": "same-site" },
  ])
    expect((await visitor.post("/agent/session", { code }, headers)).status).toBe(403)
  expect(visitor.cookie).toBe("")
  expect((await visitor.post("/agent/session", { code }, { origin: world.url })).status).toBe(200)

  visitor.cookie = `agent=${manager.token}`
  expect((await visitor.open("/agent/programs")).status).toBe(401)
})

test("an expired link offers a new one by e-mail, once an hour, and never shows the address", async () => {
  const agent = await invitedAgent(await newAgency(world.url))
  const { code, email } = agent
  const signedIn = await visitAs(agent)
  await world.mailTo(email)
  world.advance({ days: 15 })
  expect((await signedIn.open(`/agent?code=${code}`)).path).toBe("/agent/documents")

  const visitor = newVisitor(world.url)
  const pages = [
    await visitor.post("/agent/session", { code }),
    await visitor.post("/agent/new-link", { code }),
    await visitor.post("/agent/new-link", { code }),
  ]
  expect(pages.map(({ status }) => status)).toEqual([410, 200, 429])
  expect(pages[0].text).toContain("E-mail me a new link")
  for (const { markup } of pages) expect(markup).not.toContain(email)

  const mails = await world.mailTo(email)
  expect(mails).toHaveLength(2)
  expect((await visitor.post("/agent/session", { code: mails[1].code })).path).toBe(
    "/agent/documents",
  )
})

test("revoking ends the page at once, and its link says to ask the manager", async () => {
  const manager = await newAgency(world.url)
  const agent = await invitedAgent(manager)
  const visitor = await visitAs(agent)
  await manager.invitations.revoke({ id: agent.id })
  expect((await visitor.open("/agent/documents")).status).toBe(401)
  expect((await visitor.post("/agent/new-link", { code: agent.code })).text).toContain(
    "Ask your manager",
  )
})

test("behind https the cookie is Secure, and with no mail server an expired link offers no e-mail", async () => {
  const DATA_DIR = preparedFolder()
  let now = new Date()
  const server = await startServer(
    readSettings({ PORT: "0", DATA_DIR, PUBLIC_URL: "https://agency.example.com" }),
    { clock: () => now },
  )
  onTestFinished(() => server.close().then(() => rm(DATA_DIR, { recursive: true })))
  const { code } = await invitedAgent(await newAgency(server.url))

  const { headers } = await fetch(`${server.url}/agent/session`, {
    method: "POST",
    body: new URLSearchParams({ code }),
    redirect: "manual",
  })
  expect(headers.get("set-cookie")).toMatch(/Path=\/agent; HttpOnly; Secure; SameSite=Lax$/)

  now = new Date(+now + 15 * 86_400_000)
  const { text } = await newVisitor(server.url).open(`/agent?code=${code}`)
  expect(text).toContain("Ask for a new link")
  expect(text).not.toContain("E-mail me")
})
