// A mail server's bad day, with two servers on one database.
import { expect, test } from "vitest"

import { person } from "../support/samples"
import { importAgents, invitedAgent, listen } from "../support/story"
import { useMailSite } from "./mail-site"
import { QUICK, report } from "./sizes"

const site = useMailSite(2)
const INVITATIONS = QUICK ? 20 : 150
const asked = (wanted) => site.smtp.asked.filter(({ step }) => step === wanted)
const stateOf = async (manager) => (await manager.mail.status()).state

test.each([
  ["login", "AUTH", "535 5.7.8 Wrong password"],
  ["quota", "RCPT", "550 5.4.5 Daily sending quota exceeded"],
  ["quota", "DATA", "451 4.7.0 Rate limit exceeded"],
  ["sender", "RCPT", "553 5.7.1 <no-reply@example.com>: Sender address rejected"],
])("%s: a refusal at %s pauses all mail, and all of it arrives later", async (cause, at, reply) => {
  const owner = await site.newAgency()
  // Connections that are logged in already would go on working.
  if (at === "AUTH") await site.restart()
  const manager = site.again(owner)
  const socket = await listen(site.servers[1].url, manager)
  site.smtp.refuse = (step) => step === at && reply
  site.smtp.asked.length = 0
  const people = await importAgents(manager, INVITATIONS)
  await site.deliver()
  const beforePause = asked(at).length
  await site.wait(45)

  const probes = asked(at).slice(beforePause)
  expect(beforePause).toBeLessThanOrEqual(8)
  expect([2, 3, 4]).toContain(probes.length)
  if (at !== "AUTH") expect(new Set(asked(at).map(({ to }) => to)).size).toBe(asked(at).length)
  const status = await manager.mail.status()
  expect(status).toMatchObject({
    state: "paused",
    pause: { cause, reply: expect.stringContaining(reply.slice(0, 9)) },
    waiting: INVITATIONS,
    failures: 0,
  })
  expect(status.pause.reply).not.toContain("@")
  await expect.poll(() => socket.heard).toContainEqual({ type: "mail.changed" })

  site.smtp.refuse = undefined
  const arrivedAfterS = await site.allArrive(people)
  await site.deliver()
  expect(arrivedAfterS).toBeLessThan(60)
  expect(people.flatMap(site.subjectsTo)).toHaveLength(INVITATIONS)
  expect(await manager.mail.status()).toMatchObject({ state: "sending", waiting: 0 })
  report(`Mail refused with ${reply.slice(0, 9)}`, {
    invitations: INVITATIONS,
    triesIn45s: beforePause + probes.length,
    arrivedAfterS,
  })
})

test("one recipient whose refusal blames the sender holds up nobody, and is given up", async () => {
  const manager = await site.newAgency()
  const barred = person()
  site.smtp.refuse = (step, to) => to === barred.email && "554 5.7.1 Access denied"
  await manager.agents.create(barred)
  await site.deliver()
  expect(await stateOf(manager)).toBe("paused")

  expect(await site.allArrive(await importAgents(manager, 5))).toBeLessThan(60)
  await site.secondsUntil(async () => (await manager.mail.status()).failedInvitations === 1)
  expect(await manager.mail.status()).toMatchObject({ state: "sending", waiting: 0, failures: 1 })
})

test("a bad address and a refused message are tried once, listed, and can be sent again", async () => {
  const manager = await site.newAgency()
  const [unknown, spam, colleague, fine] = ["Asha", "Bela", "Chand", "Dev"].map((name) =>
    person(name),
  )
  site.smtp.refuse = (step, to) =>
    [unknown.email, colleague.email].includes(to)
      ? "550 5.1.1 No such user"
      : step === "DATA" && to === spam.email && "554 5.7.1 This looks like spam"
  const agents = []
  for (const one of [unknown, spam, fine]) agents.push(await manager.agents.create(one))
  const inviteColleague = () =>
    manager.members.create({ name: colleague.name, email: colleague.email })
  const { id } = await inviteColleague()
  await site.deliver()
  site.smtp.asked.length = 0
  site.skip(3600)
  await site.deliver()

  expect([site.smtp.asked, site.subjectsTo(fine).length]).toEqual([[], 1])
  expect(await manager.mail.status()).toMatchObject({ state: "sending", waiting: 0, failures: 3 })
  expect((await manager.mail.failures()).items).toMatchObject([
    { email: unknown.email, failure: { outcome: "bounced", reply: "550 5.1.1 No such user" } },
    { email: spam.email, failure: { outcome: "refused" } },
    { email: colleague.email, kind: "member", failure: { outcome: "bounced" } },
  ])
  expect((await manager.members.get({ id })).invitationState).toBe("failed")
  expect((await (await site.newAgency()).mail.failures()).items).toEqual([])

  site.smtp.refuse = undefined
  const corrected = await manager.agents.update({ id: agents[0].id, email: person().email })
  expect(await manager.mail.resendInvitations()).toMatchObject({ sent: 1, skipped: 0 })
  await inviteColleague()
  await site.deliver()
  expect([corrected, spam, colleague].flatMap(site.subjectsTo)).toHaveLength(3)
  expect((await manager.mail.failures()).items).toEqual([])
  expect((await manager.members.get({ id })).invitationState).toBe("sent")
})

test("a full mailbox delays that agent alone, and their mail keeps its order", async () => {
  const manager = await site.newAgency()
  const [full, other] = [await invitedAgent(manager), await invitedAgent(manager)]
  await site.deliver()
  site.smtp.refuse = (step, to) => to === full.email && "452 4.2.2 Mailbox full"
  const titles = ["One", "Two", "Three", "Four"]
  for (const [at, title] of titles.entries()) {
    // Mail to one agent is more urgent than mail to several, and must still not overtake it.
    const shares = (at % 2 ? [full] : [full, other]).map(({ id }) => ({ agentId: id }))
    await manager.tasks.create({ title, shares })
  }
  await site.deliver()
  expect(site.subjectsTo(other).slice(1)).toEqual(["Task: One", "Task: Three"])
  expect((await manager.agents.get({ id: full.id })).mailFailure.outcome).toBe("delayed")
  expect(await stateOf(manager)).toBe("sending")

  site.smtp.refuse = undefined
  await site.secondsUntil(async () => (await manager.mail.status()).waiting === 0)
  expect(site.subjectsTo(full).slice(1)).toEqual(titles.map((title) => `Task: ${title}`))
  expect((await manager.agents.get({ id: full.id })).mailFailure).toBe(null)
})
