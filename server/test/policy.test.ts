import { sql } from "kysely"
import { describe, expect, test } from "vitest"

import { PASSWORD, pdf, pdfBytes, person } from "./support/samples"
import { useServer } from "./support/server"
import { clientOf, invitedAgent, newAgency, refusal } from "./support/story"

// The recording mailer stands in for the mail server, so nothing connects to this address.
const world = useServer({ SMTP_URL: "smtp://127.0.0.1:2525", AGENCY_STORAGE_MB: "1" })

const followMail = async (email, from = world.anyone) =>
  clientOf(
    world.url,
    (await from.auth.useLink({ code: (await world.mailTo(email)).at(-1).code })).token,
  )

async function confirmedAgency() {
  const owner = await newAgency(world.url)
  await followMail(owner.member.email, owner)
  return owner
}

describe("with a mail server", () => {
  test("an agency's mail waits for its owner's confirmation, and holds up no other's", async () => {
    const [owner, other] = [await newAgency(world.url), await confirmedAgency()]
    const [waiting, free] = [
      await owner.agents.create(person()),
      await other.agents.create(person()),
    ]
    expect(await world.mailTo(free.email)).toHaveLength(1)
    world.advance({ minutes: 20 })
    expect(await world.mailTo(waiting.email)).toEqual([])
    expect((await owner.me.get()).mailHeld).toBe(true)

    await followMail(owner.member.email, owner)
    expect(await owner.me.get()).toMatchObject({ mailHeld: false, hasPassword: true })
    expect(await world.mailTo(waiting.email)).toHaveLength(1)
    expect((await owner.agents.get(waiting)).invitation.state).toBe("sent")
  })

  test("an account that came by a link is confirmed already", async () => {
    const { email } = person()
    await world.anyone.auth.sendLink({ email })
    const owner = await followMail(email)
    await owner.agency.create({ name: "North", currency: "KES" })
    expect(await world.mailTo((await owner.agents.create(person())).email)).toHaveLength(1)
  })

  test("a stranger who registers someone's address cannot seat a friend in the agency", async () => {
    const stranger = await newAgency(world.url)
    expect((await refusal(stranger.members.create(person()))).code).toBe("unconfirmed")
    const owner = await followMail(stranger.member.email)
    expect((await owner.members.list()).total).toBe(1)
    expect((await refusal(stranger.members.list())).status).toBe(401)
  })

  test("a link in e-mail does not follow the request's headers", async () => {
    const { email } = (await confirmedAgency()).member
    const forged = "forged.example.com"
    await world.server.app.inject({
      method: "POST",
      url: "/auth/magic",
      headers: { host: forged, "x-forwarded-host": forged, origin: `https://${forged}` },
      body: { email },
    })
    expect((await world.mailTo(email))[1].text).toContain(`\n${world.url}/app/link?code=`)
  })
})

test("a closed server takes no new account or agency, and still lets invited people in", async () => {
  const owner = await confirmedAgency()
  const { token } = await world.anyone.auth.register({ ...person(), password: PASSWORD })
  const { policy } = world.server.services
  policy.registration = "closed"
  try {
    for (const call of [
      () => world.anyone.auth.register({ ...person(), password: PASSWORD }),
      () => world.anyone.auth.register({ ...owner.member, password: PASSWORD }),
      () => clientOf(world.url, token).agency.create({ name: "Late", currency: "KES" }),
    ])
      expect(await refusal(call())).toMatchObject({ status: 403, code: "registration_closed" })
    const { email } = person()
    expect(await world.anyone.auth.sendLink({ email })).toEqual({})
    expect(await world.mailTo(email)).toEqual([])

    const invited = await owner.members.create(person())
    expect((await (await followMail(invited.email)).me.get()).member.role).toBe("manager")
    await world.anyone.auth.sendLink(invited)
    expect(await world.mailTo(invited.email)).toHaveLength(2)
  } finally {
    policy.registration = "local"
  }
})

test("an agency's storage is capped, however its uploads overlap, and deleting makes room", async () => {
  const [owner, other] = [await newAgency(world.url), await newAgency(world.url)]
  const file = new File([pdfBytes(), Buffer.alloc(300_000), "%%EOF"], "large.pdf")
  const outcomes = await Promise.all(
    [1, 2, 3, 4, 5].map(() => owner.files.upload({ file }).catch((error) => error)),
  )
  const kept = outcomes.filter(({ fileKey }) => fileKey)
  expect(kept).toHaveLength(3)
  const agent = await invitedAgent(owner)
  expect(await refusal(agent.files.upload({ file }))).toMatchObject({
    code: "over_limit",
    detail: expect.stringContaining("1 MB of storage"),
  })
  await owner.files.upload({ file: pdf() })
  await other.files.upload({ file })
  await owner.files.remove({ key: kept[0].fileKey })
  await agent.files.upload({ file })
})

test("wrong passwords pause a known and an unknown address alike, for a while", async () => {
  const known = (await newAgency(world.url)).member.email
  const told = []
  for (const email of [known, person().email]) {
    const answers = []
    for (let guess = 0; guess < 11; guess++) {
      const { status, detail } = await refusal(world.anyone.auth.login({ email, password: "no" }))
      answers.push([status, detail])
    }
    told.push(answers)
  }
  expect(told[0]).toEqual(told[1])
  expect(
    (await refusal(world.anyone.auth.login({ email: known, password: PASSWORD }))).status,
  ).toBe(429)

  world.advance({ minutes: 16 })
  await world.anyone.auth.login({ email: known, password: PASSWORD })
  await world.server.jobs.expiry.runNow()
  const { database } = world.server.services
  expect(await database.asOwner((tx) => tx.run(sql`select from private.password_attempts`))).toBe(0)
})
