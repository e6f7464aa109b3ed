import { once } from "node:events"
import { describe, expect, test } from "vitest"
import { WebSocket } from "ws"

import { PASSWORD, person } from "./support/samples"
import { useServer } from "./support/server"
import { clientOf, newAgency, refusal } from "./support/story"

const world = useServer()
const NEW_PASSWORD = "a new password"

const signedIn = (answer) => ({ ...answer, ...clientOf(world.url, answer.token) })
const register = async ({ name, email } = person()) =>
  signedIn(await world.anyone.auth.register({ name, email, password: PASSWORD }))
const login = (email, password = PASSWORD) => world.anyone.auth.login({ email, password })
const lastCode = async (email) => (await world.mailTo(email)).at(-1).code

async function linkCode(email) {
  await world.anyone.auth.sendLink({ email })
  return lastCode(email)
}
const followLink = async (email) =>
  signedIn(await world.anyone.auth.useLink({ code: await linkCode(email) }))

describe("the first link, opened on another device", () => {
  test("asks for the password, and the right one keeps it and every device", async () => {
    const owner = await newAgency(world.url)
    const { email } = owner.member
    const code = await linkCode(email)
    const preview = { email, joins: null, leaves: null, needsPassword: true }
    expect(await world.anyone.auth.previewLink({ code })).toEqual(preview)
    expect(await (await register()).auth.previewLink({ code })).toEqual(preview)
    expect((await owner.auth.previewLink({ code })).needsPassword).toBe(false)

    expect(await refusal(world.anyone.auth.useLink({ code, password: "a slip" }))).toMatchObject({
      code: "wrong_credentials",
      fields: { password: expect.any(String) },
    })
    expect((await owner.me.get()).confirmed).toBe(false)

    await world.anyone.auth.useLink({ code, password: PASSWORD })
    expect(await owner.me.get()).toMatchObject({ confirmed: true, hasPassword: true })
    await login(email)
    const next = await world.anyone.auth.previewLink({ code: await linkCode(email) })
    expect(next.needsPassword).toBe(false)
    expect((await refusal(world.anyone.auth.previewLink({ code }))).code).toBe("link_invalid")
  })

  test("allows ten guesses, and a new password then shuts out whoever registered", async () => {
    const stranger = await register()
    const { email } = stranger.member
    const [spare, code] = [await linkCode(email), await linkCode(email)]
    const guess = () => refusal(world.anyone.auth.useLink({ code, password: "a guess" }))
    for (let guesses = 0; guesses < 10; guesses++) await guess()
    expect((await guess()).status).toBe(429)

    await world.anyone.auth.useLink({ code, newPassword: NEW_PASSWORD })
    await login(email, NEW_PASSWORD)
    expect((await refusal(stranger.me.get())).status).toBe(401)
    expect((await refusal(login(email))).status).toBe(401)
    expect((await refusal(world.anyone.auth.useLink({ code: spare }))).code).toBe("link_invalid")
  })

  test("cannot be ended by whoever registered the address", async () => {
    const stranger = await register()
    const code = await linkCode(stranger.member.email)
    await stranger.me.setPassword({ current: PASSWORD, password: NEW_PASSWORD })
    await world.anyone.auth.useLink({ code })
    expect((await refusal(stranger.me.get())).status).toBe(401)
  })
})

test("a password reset ends unused sign-in links, and leaves an invitation", async () => {
  const { email } = await (await newAgency(world.url)).members.create(person())
  const invitation = await lastCode(email)
  const unused = await linkCode(email)
  await (await followLink(email)).me.setPassword({ password: NEW_PASSWORD })

  expect((await refusal(world.anyone.auth.useLink({ code: unused }))).code).toBe("link_invalid")
  expect((await world.anyone.auth.useLink({ code: invitation })).member.role).toBe("manager")
})

describe("an invited manager", () => {
  test("who registers is told by mail, while the answer is like anyone's", async () => {
    const owner = await newAgency(world.url)
    const agencyId = owner.profile.id
    const invited = await owner.members.create(person())
    await world.mailTo(invited.email)

    const [typist, other] = [await register(invited), await register()]
    expect({ ...(await typist.me.get()), member: null }).toEqual({
      ...(await other.me.get()),
      member: null,
    })
    expect((await typist.me.get()).invitations).toEqual([])
    expect((await refusal(typist.me.join({ agencyId }))).detail).toBe(
      (await refusal(other.me.join({ agencyId }))).detail,
    )

    await typist.agency.create({ name: "By mistake", currency: "KES" })
    const [, { subject, code }] = await world.mailTo(invited.email)
    expect(subject).toBe("Join North Team as a manager")
    expect(await world.anyone.auth.previewLink({ code })).toMatchObject({
      joins: "North Team",
      leaves: "By mistake",
    })
    await world.anyone.auth.useLink({ code, password: PASSWORD })
    expect(await login(invited.email)).toMatchObject({ member: { agencyId }, removedFrom: null })
    expect((await refusal(typist.me.get())).reason).toBeUndefined()
  })

  test("who has confirmed their address sees the invitation, and can join until it expires", async () => {
    const owner = await newAgency(world.url)
    const agencyId = owner.profile.id
    const invite = async () => followLink((await owner.members.create(person())).email)
    const [prompt, late] = [await invite(), await invite()]
    expect((await prompt.me.get()).invitations).toEqual([
      { agencyId, agencyName: "North Team", expired: false },
    ])
    const joined = await prompt.me.join({ agencyId })
    expect(joined).toMatchObject({ member: { agencyId, role: "manager" }, invitations: [] })
    expect(await prompt.me.join({ agencyId })).toEqual(joined)

    world.advance({ days: 15 })
    expect((await late.me.get()).invitations).toMatchObject([{ expired: true }])
    expect((await refusal(late.me.join({ agencyId }))).status).toBe(404)
  })
})

test("a removed manager is told so by the socket, by a request and on signing in", async () => {
  const owner = await newAgency(world.url)
  const { id, email } = await owner.members.create(person())
  const manager = signedIn(
    await world.anyone.auth.useLink({ code: await lastCode(email), newPassword: PASSWORD }),
  )
  const socket = new WebSocket(`${world.url.replace("http", "ws")}/ws?token=${manager.token}`)
  await once(socket, "open")
  const closed = once(socket, "close")

  await owner.members.remove({ id })
  expect((await closed).map(String)).toEqual(["4401", "removed"])
  expect(await refusal(manager.agents.list())).toMatchObject({
    code: "unauthenticated",
    reason: "removed",
  })
  expect(await login(email)).toMatchObject({ agency: null, removedFrom: "North Team" })

  world.advance({ days: 91 })
  await world.server.jobs.expiry.runNow()
  expect((await refusal(manager.agents.list())).reason).toBeUndefined()
})
