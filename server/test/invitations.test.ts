import { describe, expect, test } from "vitest"

import { person } from "./support/samples"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  submittedAgent,
} from "./support/story"

const world = useServer()
const open = (code) => world.anyone.companion.openSession({ code })

async function stateOf(manager, { id }) {
  await world.server.jobs.notices.runNow()
  return (await manager.agents.get({ id })).invitation.state
}

describe("an invitation", () => {
  test("is sent, opens more than once, and expires after 14 days", async () => {
    const manager = await newAgency(world.url)
    const [keen, slow] = [
      await manager.agents.create(person()),
      await manager.agents.create(person()),
    ]
    expect(await stateOf(manager, keen)).toBe("sent")
    const [{ code }] = await world.mailTo(keen.email)
    await open(code)
    await open(code)

    world.advance({ days: 14, minutes: 1 })
    expect([await stateOf(manager, keen), await stateOf(manager, slow)]).toEqual([
      "opened",
      "expired",
    ])
    expect((await refusal(open(code))).code).toBe("link_invalid")
    const withoutLink = async () => (await manager.onboarding.stages()).stages[0].withoutLink
    expect(await withoutLink()).toBe(1)
    expect(await manager.invitations.sendMany({ matching: { stage: "invited" } })).toMatchObject({
      sent: 1,
      skipped: 0,
    })
    expect([await stateOf(manager, slow), await withoutLink()]).toEqual(["sent", 0])
  })

  test("that could not be mailed says so, and goes when the mail server is back", async () => {
    const manager = await newAgency(world.url)
    world.mailFault = new Error("Connection refused")
    const agent = await manager.agents.create(person())
    expect(await stateOf(manager, agent)).toBe("failed")
    world.mailFault = undefined
    world.advance({ minutes: 2 })
    expect(await stateOf(manager, agent)).toBe("sent")
    world.advance({ days: 1 })
    expect(await world.mailTo(agent.email)).toHaveLength(1)
  })

  test("can be held back, and passed on by hand", async () => {
    const manager = await newAgency(world.url)
    const agent = await manager.agents.create({ ...person(), invite: false })
    expect(await stateOf(manager, agent)).toBe("none")
    const first = await manager.invitations.create({ id: agent.id, send: false })
    expect(first.url).toBe(`${world.url}/agent?code=${first.code}`)
    expect([await stateOf(manager, agent), await world.mailTo(agent.email)]).toEqual([
      "link_only",
      [],
    ])
    await manager.invitations.create({ id: agent.id })
    expect(await world.mailTo(agent.email)).toHaveLength(1)
    expect(await stateOf(manager, agent)).toBe("sent")
    await open(first.code)
  })

  test("once revoked, ends every link, token and socket, and later mail brings no new link", async () => {
    const manager = await newAgency(world.url)
    const agent = await invitedAgent(manager)
    const [mailed] = await world.mailTo(agent.email)
    const socket = await world.listen(agent)
    await manager.invitations.revoke({ id: agent.id })

    expect(await socket.closed).toBe(4401)
    for (const call of [() => open(agent.code), () => open(mailed.code), agent.companion.me])
      expect((await refusal(call())).status).toBe(401)
    await assignTo(manager, await publishedProgram(manager), agent)
    expect((await world.mailTo(agent.email)).at(-1)).toMatchObject({
      subject: "New program: Selling well",
      code: undefined,
    })
    expect(await stateOf(manager, agent)).toBe("revoked")
  })

  test("goes to a corrected address, and the old one loses all access", async () => {
    const manager = await newAgency(world.url)
    const agent = await invitedAgent(manager)
    const { email } = await manager.agents.update({ id: agent.id, email: person().email })
    for (const call of [() => open(agent.code), agent.companion.me])
      expect((await refusal(call())).status).toBe(401)
    expect((await open((await world.mailTo(email))[0].code)).agent.id).toBe(agent.id)
  })
})

test("each stage is counted with whose move it is, and a nudge reaches those agents once a day", async () => {
  const manager = await newAgency(world.url)
  await activeAgent(manager)
  await publishedProgram(manager, ["Welcome"], {
    type: "induction",
    title: "First week",
    assignOnApproval: true,
  })
  const [unopened, opened, submitted, approved] = [
    await manager.agents.create(person()),
    await invitedAgent(manager),
    await submittedAgent(manager),
    await activeAgent(manager),
  ]
  expect(
    (await manager.onboarding.stages()).stages.map(({ stage, count, move }) => [
      stage,
      count,
      move,
    ]),
  ).toEqual([
    ["invited", 1, "agent"],
    ["opened", 1, "agent"],
    ["submitted", 1, "manager"],
    ["approved", 1, "agent"],
    ["inducted", 1, null],
  ])
  expect((await manager.agents.list({ stage: "approved", sort: "waiting" })).items).toMatchObject([
    { id: approved.id },
  ])

  await world.server.jobs.notices.runNow()
  expect(await manager.onboarding.nudge({ matching: {} })).toMatchObject({ sent: 3, skipped: 2 })
  const subjects = async ({ email }) => (await world.mailTo(email)).map(({ subject }) => subject)
  expect(await subjects(unopened)).toEqual(["North Team invited you", "North Team invited you"])
  expect((await manager.agents.history({ id: unopened.id })).items[0].action).toBe("agent.nudged")
  expect((await subjects(opened)).at(-1)).toBe("Your documents are still needed")
  expect(await subjects(submitted)).toHaveLength(1)
  expect((await subjects(approved)).at(-1)).toBe("Reminder: First week")

  expect((await manager.onboarding.nudge({ matching: {} })).sent).toBe(0)
  world.advance({ days: 1 })
  expect((await manager.onboarding.nudge({ matching: {} })).sent).toBe(3)
})

test("inviting everyone asks only the invited for documents, and leaves an opened link opened", async () => {
  const manager = await newAgency(world.url)
  const agents = [
    await invitedAgent(manager),
    await submittedAgent(manager),
    await activeAgent(manager),
    await submittedAgent(manager),
  ]
  await manager.agents.reject({ id: agents[3].id, reason: "Not eligible" })
  await world.server.jobs.notices.runNow()
  const invitations = async () => (await manager.agents.list()).items.map((one) => one.invitation)
  const before = await invitations()

  world.advance({ days: 1 })
  expect(await manager.invitations.sendMany({ matching: {} })).toMatchObject({
    sent: 4,
    skipped: 0,
  })
  const mails = []
  for (const { email } of agents) mails.push((await world.mailTo(email)).at(-1))
  expect(mails.map(({ text }) => text.includes("documents"))).toEqual([true, false, false, false])
  expect(await invitations()).toEqual(before)
  expect((await open(mails[2].code)).agent.id).toBe(agents[2].id)
})

test("inviting and nudging everyone at once, while mail goes out, all succeed", async () => {
  const manager = await newAgency(world.url)
  const rows = Array.from({ length: 60 }, () => Object.values(person()).join())
  await manager.roster.import({
    file: new File([["Name,Email,Phone", ...rows].join("\n")], "roster.csv"),
  })
  const calls = Array(6).fill([manager.invitations.sendMany, manager.onboarding.nudge]).flat()
  for (let round = 0; round < 3; round++) {
    const answers = await Promise.all(calls.map((call) => call({ matching: {} })))
    expect(answers.map(({ sent, skipped }) => sent + skipped)).toEqual(calls.map(() => 60))
  }
})

test("a socket hears its own agency, and an agent's only of that agent", async () => {
  const [manager, rival] = [await newAgency(world.url), await newAgency(world.url)]
  const [agent, colleague] = [await submittedAgent(manager), await invitedAgent(manager)]
  await world.server.jobs.notices.runNow()
  const [own, other, outside] = await Promise.all([agent, colleague, rival].map(world.listen))
  await manager.agents.approve({ id: agent.id })
  await expect
    .poll(() => own.heard)
    .toContainEqual(expect.objectContaining({ type: "notice", title: "You are approved" }))

  // Each socket keeps its order, so anything leaked would come before these.
  await manager.agents.update({ id: colleague.id, name: "Renamed" })
  await rival.checklist.addStarter()
  await expect
    .poll(() => [other.heard[0], outside.heard[0]])
    .toEqual([{ type: "agent.changed", agentId: colleague.id }, { type: "checklist.changed" }])
  await expect(world.listen({ token: "wrong" })).rejects.toThrow("401")
})
