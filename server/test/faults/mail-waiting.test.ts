// Mail that has had to wait: for a mail server, for a confirmation, or for a new agency's allowance.
import { readdir } from "node:fs/promises"
import { LIMITS } from "@field-agency/core"
import { expect, test } from "vitest"

import { person } from "../support/samples"
import {
  activeAgent,
  assignTo,
  importAgents,
  listen,
  newAgency,
  publishedProgram,
  sendDocument,
  submittedAgent,
  targetFor,
} from "../support/story"
import { useMailSite } from "./mail-site"

const site = useMailSite()
const DAY = 86_400
const inDays = (days) => new Date(site.now() + days * DAY * 1000).toISOString()

const schedule = (manager, agent, title, days) =>
  manager.meetings.create({
    title,
    purpose: "briefing",
    startAt: inDays(days),
    durationMin: 30,
    joinUrl: "https://example.com/room",
    agentIds: [agent.id],
  })

async function startOutage() {
  await site.deliver()
  site.smtp.received.length = 0
  site.smtp.refuse = () => "421 4.3.2 Shutting down"
}

async function endOutage(manager) {
  // A message that is already on its way must meet the outage too.
  await site.deliver()
  site.smtp.refuse = undefined
  await site.secondsUntil(async () => (await site.again(manager).mail.status()).waiting === 0)
  await site.deliver()
}

test("after an outage, what was superseded is not mailed, and stays in the agent's list", async () => {
  const manager = await site.newAgency()
  const [agent, recruit] = [await activeAgent(manager), await submittedAgent(manager)]
  const socket = await listen(site.url, agent)
  await startOutage()

  const moved = await schedule(manager, agent, "Moved", 1)
  await manager.meetings.update({ id: moved.id, startAt: inDays(2) })
  await manager.meetings.cancel({ id: (await schedule(manager, agent, "Off", 1)).id })
  const task = await manager.tasks.create({ title: "Gone", shares: [{ agentId: agent.id }] })
  await manager.tasks.remove({ id: task.id })
  await manager.targets.remove({ id: (await targetFor(manager, agent)).targetId })
  const [{ id: documentId }] = (await manager.documents.list({ id: recruit.id })).items
  await manager.documents.review({
    id: recruit.id,
    documentId,
    decision: "sent_back",
    reason: "Blurred",
  })
  await sendDocument(recruit)
  await recruit.companion.submit()
  await manager.agents.reject({ id: recruit.id, reason: "Not yours" })
  await recruit.companion.submit()
  await manager.agents.approve({ id: recruit.id })
  // The socket does not wait for the mail server.
  await expect.poll(() => socket.heard.filter(({ type }) => type === "notice")).toHaveLength(7)

  await endOutage(manager)
  expect(site.subjectsTo(agent)).toEqual([
    "Meeting changed: Moved",
    "Meeting cancelled: Off",
    "Task withdrawn: Gone",
  ])
  expect(site.subjectsTo(recruit)).toEqual(["You are approved"])
  expect((await agent.companion.notices()).items.map(({ title }) => title)).toEqual(
    expect.arrayContaining(["Meeting: Moved", "Meeting: Off", "Task: Gone"]),
  )
})

test("after a week off, a past meeting, an unassigned program and a sign-in request are not mailed", async () => {
  const manager = await site.newAgency()
  const agent = await activeAgent(manager)
  await startOutage()
  await schedule(manager, agent, "Past", 1)
  await schedule(manager, agent, "Ahead", 9)
  const taken = await assignTo(manager, await publishedProgram(manager), agent)
  await manager.assignments.remove({ id: taken.id })
  await assignTo(manager, await publishedProgram(manager, ["A"], { title: "Kept" }), agent)
  await manager.auth.sendLink({ email: manager.member.email })

  await site.stop()
  site.skip(7 * DAY)
  site.smtp.refuse = undefined
  await site.restart()
  await endOutage(manager)
  expect(site.subjectsTo(agent)).toEqual(["Meeting: Ahead", "New program: Kept"])
  expect(site.subjectsTo(manager.member)).toEqual([])
})

test("mail past a new agency's allowance waits in sight, and an outage spends none of it", async () => {
  const published = { REGISTRATION: "open", PUBLIC_URL: "https://agency.example.com" }
  await site.restart(published)
  await site.newAgency()
  const manager = await site.newAgency()
  await site.servers[0].services.rateLimits.newAgencyMail.take(
    manager.profile.id,
    LIMITS.newAgencyMailsPerDay - 8,
  )
  await startOutage()
  await importAgents(manager, 7)
  await site.wait(15)
  await endOutage(manager)

  const late = await importAgents(manager, 3)
  await site.deliver()
  expect(site.smtp.received).toHaveLength(8)
  expect(await manager.mail.status()).toMatchObject({ state: "limited", waiting: 2 })

  await site.restart({ ...published, NEW_AGENCY_LIMITS: "off" })
  await site.allArrive(late)
})

test("mail that was held for a confirmation is written out once SMTP_URL is removed", async () => {
  const manager = await newAgency(site.url)
  const { id, email } = await manager.agents.create(person())
  await site.deliver()
  expect(await manager.mail.status()).toMatchObject({ state: "unconfirmed", waiting: 1 })

  await site.restart({ SMTP_URL: "" })
  const invitation = async () => (await site.again(manager).agents.get({ id })).invitation.state
  await expect.poll(invitation).toBe("not_mailed")
  expect(await readdir(site.mailFolder)).toEqual([expect.stringContaining(email)])
})
