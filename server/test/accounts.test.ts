import { once } from "node:events"
import { request } from "node:http"
import { sql } from "kysely"
import { describe, expect, test } from "vitest"

import { db } from "../src/platform/database/query-builder"
import { PASSWORD, pdfBytes, person, photo } from "./support/samples"
import { useServer } from "./support/server"
import { clientOf, newAgency, refusal } from "./support/story"

const world = useServer()

async function register(email = person().email) {
  const { token, member } = await world.anyone.auth.register({
    name: "Sam",
    email,
    password: PASSWORD,
  })
  return { ...clientOf(world.url, token), member, email }
}

async function linkCode(email) {
  await world.anyone.auth.sendLink({ email })
  return (await world.mailTo(email)).at(-1).code
}

async function followLink(email, from = world.anyone) {
  const answer = await from.auth.useLink({ code: await linkCode(email) })
  return { ...clientOf(world.url, answer.token), ...answer }
}

async function inviteAndJoin(owner, { name, email } = person()) {
  await owner.members.create({ name, email })
  const answer = await world.anyone.auth.useLink({ code: (await world.mailTo(email)).at(-1).code })
  return { ...clientOf(world.url, answer.token), ...answer }
}

/** Resolves once the server has accepted the token. The result sends the file, and gives the status. */
async function beginUpload({ token }, path, bytes) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "multipart/form-data; boundary=b",
  }
  const arrived = once(world.server.app.server, "request")
  const sending = request(world.url + path, { method: "POST", headers, agent: false })
  const answered = once(sending, "response")
  sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
  const [incoming] = await arrived
  // The body is read only after the token is checked.
  await expect.poll(() => incoming.readableFlowing).toBe(true)
  return async () => {
    sending.write(bytes)
    sending.end("\r\n--b--\r\n")
    return (await answered)[0].resume().statusCode
  }
}

describe("passwords", () => {
  test("an account has no agency until it creates one, and the same token then owns it", async () => {
    const account = await register()
    expect(account.member).toMatchObject({ agencyId: null, role: null })
    expect(await refusal(account.agents.list())).toMatchObject({ status: 403, code: "no_agency" })

    const agency = await account.agency.create({ name: "North Team", currency: "inr" })
    expect(agency).toMatchObject({ currency: "INR", country: "IN", timeZone: "UTC" })
    expect(await account.me.get()).toMatchObject({
      member: { role: "owner", agencyId: agency.id },
      agency,
    })
    expect((await refusal(account.agency.create({ name: "Second", currency: "INR" }))).status).toBe(
      409,
    )
  })

  test("a bad currency, country or time zone is named", async () => {
    const account = await register()
    for (const bad of [
      { currency: "RUPEE" },
      { country: "XX" },
      { timeZone: "Mars/Olympus" },
      { timeZone: "BST" },
    ]) {
      const { status, fields } = await refusal(
        account.agency.create({ name: "North", currency: "INR", ...bad }),
      )
      expect([status, Object.keys(fields)]).toEqual([422, Object.keys(bad)])
    }
  })

  test("sign-in ignores the address's case, and a wrong password looks like an unknown address", async () => {
    const { email } = await register()
    expect(
      (await world.anyone.auth.login({ email: ` ${email.toUpperCase()}`, password: PASSWORD }))
        .member.email,
    ).toBe(email)
    const wrong = await refusal(world.anyone.auth.login({ email, password: "not it at all" }))
    const unknown = await refusal(
      world.anyone.auth.login({ email: "nobody@example.com", password: PASSWORD }),
    )
    expect([wrong.status, wrong.detail]).toEqual([401, unknown.detail])
    expect(await refusal(register(email))).toMatchObject({
      status: 409,
      fields: { email: expect.any(String) },
    })
  })

  test("ten failures slow that account alone, and a link still lets its owner in", async () => {
    const [guessed, other] = [await register(), await register()]
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () =>
        refusal(world.anyone.auth.login({ email: guessed.email, password: "guess" })),
      ),
    )
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2)
    await world.anyone.auth.login({ email: other.email, password: PASSWORD })
    await (await followLink(guessed.email)).me.setPassword({ password: "a new password" })
    await world.anyone.auth.login({ email: guessed.email, password: "a new password" })
  })

  test("the right password is never refused, however many give it at once", async () => {
    const { email } = await register()
    for (let failures = 0; failures < 9; failures++)
      await refusal(world.anyone.auth.login({ email, password: "guess" }))
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => world.anyone.auth.login({ email, password: PASSWORD })),
    )
    expect(new Set(answers.map(({ token }) => token)).size).toBe(12)
  })

  test("changing one needs the current one, and ends the other tokens and their sockets", async () => {
    const owner = await newAgency(world.url)
    const other = clientOf(
      world.url,
      (await world.anyone.auth.login({ email: owner.member.email, password: PASSWORD })).token,
    )
    const socket = await world.listen(other)
    for (const current of [undefined, "wrong"]) {
      expect(
        await refusal(owner.me.setPassword({ password: "a new password", current })),
      ).toMatchObject({ status: 422, fields: { current: expect.any(String) } })
    }
    await owner.me.setPassword({ password: "a new password", current: PASSWORD })
    expect(await socket.closed).toBe(4401)
    expect((await refusal(other.me.get())).status).toBe(401)
    await owner.me.get()
  })

  test("a token ends at logout, or after 90 days unused", async () => {
    const [leaving, idle, busy] = [await register(), await register(), await register()]
    await leaving.auth.logout()
    expect((await refusal(leaving.me.get())).status).toBe(401)
    world.advance({ days: 60 })
    await busy.me.get()
    world.advance({ days: 60 })
    await busy.me.get()
    expect((await refusal(idle.me.get())).status).toBe(401)
  })

  test("no password, token or link is stored in a readable form", async () => {
    const account = await register()
    const code = await linkCode(account.email)
    const { dump } = await world.server.services.database.asOwner((tx) =>
      tx.one(sql`
        select concat((select json_agg(t) from private.tokens t), (select json_agg(t) from private.accounts t),
          (select json_agg(t) from private.sign_in_links t), (select json_agg(t) from notices t)) as dump`),
    )
    expect(dump).toContain("$argon2id$")
    for (const secret of [PASSWORD, account.token, code]) {
      expect(dump).not.toContain(secret)
      expect(dump).not.toContain(Buffer.from(secret).toString("hex"))
    }
  })
})

describe("links", () => {
  test("a mail scanner's fetches spend nothing, and the person's tap works once", async () => {
    const { email } = await register()
    await world.anyone.auth.sendLink({ email })
    const [mail] = await world.mailTo(email)
    for (let fetches = 0; fetches < 2; fetches++) {
      const response = await fetch(mail.text.match(/^http\S+/m)[0])
      expect(response.headers.get("set-cookie")).toBeNull()
      expect(await response.text()).not.toMatch(/"token"/)
    }
    expect((await world.anyone.auth.useLink({ code: mail.code })).member.email).toBe(email)
    expect(await refusal(world.anyone.auth.useLink({ code: mail.code }))).toMatchObject({
      status: 401,
      code: "link_invalid",
    })
  })

  test("one expires, and so does the leave it gives to set a password", async () => {
    const account = await register()
    const byLink = await followLink(account.email, account)
    const late = await linkCode(account.email)
    world.advance({ minutes: 31 })
    expect((await refusal(world.anyone.auth.useLink({ code: late }))).status).toBe(401)
    expect((await refusal(byLink.me.setPassword({ password: "a new password" }))).status).toBe(422)
  })

  test("one address cannot be flooded", async () => {
    const { email } = person()
    for (let asked = 0; asked < 8; asked++) await world.anyone.auth.sendLink({ email })
    expect(await world.mailTo(email)).toHaveLength(5)
  })

  test("someone who uses each link gets as many as they ask for", async () => {
    const { email } = person()
    for (let used = 0; used < 7; used++) await followLink(email)
    expect(await world.mailTo(email)).toHaveLength(7)
  })

  test("a stranger who registered someone's address is shut out when its owner arrives", async () => {
    const stranger = await register()
    const owner = await followLink(stranger.email)
    expect(owner.hasPassword).toBe(false)
    await owner.agency.create({ name: "The real one", currency: "KES" })
    expect((await refusal(stranger.agents.list())).status).toBe(401)
    expect(
      (await refusal(world.anyone.auth.login({ email: stranger.email, password: PASSWORD })))
        .status,
    ).toBe(401)
  })

  test("someone who registered and then follows a link on that device keeps their password", async () => {
    const account = await register()
    expect((await followLink(account.email, account)).hasPassword).toBe(true)
    expect((await followLink(account.email)).hasPassword).toBe(true)
    await account.me.get()
  })
})

describe("members", () => {
  test("an invited address opens nothing to a stranger who registers it, before or after", async () => {
    const owner = await newAgency(world.url)
    const early = await register()
    await early.agency.create({ name: "A decoy", currency: "KES" })
    const joined = await inviteAndJoin(owner, { name: "Real Person", email: early.email })
    expect(joined.member).toMatchObject({
      agencyId: owner.profile.id,
      role: "manager",
      name: "Real Person",
    })
    expect((await refusal(early.agents.list())).status).toBe(401)
    expect(
      (await refusal(world.anyone.auth.login({ email: early.email, password: PASSWORD }))).status,
    ).toBe(401)

    const { name, email } = person()
    await owner.members.create({ name, email })
    expect((await refusal((await register(email)).agents.list())).code).toBe("no_agency")
  })

  test("an unsent invitation goes with its agency, and holds up nobody's mail", async () => {
    const [owner, mover] = [await newAgency(world.url), await newAgency(world.url)]
    await owner.members.create({ name: "Mover", email: mover.member.email })
    const [{ code }] = await world.mailTo(mover.member.email)
    world.mailFault = new Error("Connection refused")
    const invited = await mover.members.create(person())
    const agent = await owner.agents.create(person())
    await world.server.jobs.notices.runNow()
    await world.anyone.auth.useLink({ code })

    world.mailFault = undefined
    world.advance({ minutes: 2 })
    expect(await world.mailTo(agent.email)).toHaveLength(1)
    expect(await world.mailTo(invited.email)).toEqual([])
  })

  test("someone whose own agency holds records is not taken from it", async () => {
    const [owner, other] = [await newAgency(world.url), await newAgency(world.url)]
    await other.agents.create(person())
    expect((await refusal(inviteAndJoin(owner, other.member))).status).toBe(409)
    expect((await other.agents.list()).total).toBe(1)
  })

  test("a manager cannot do the owner's work, and is cut off at once when removed", async () => {
    const owner = await newAgency(world.url)
    const manager = await inviteAndJoin(owner)
    expect((await refusal(manager.agency.update({ name: "Mine" }))).status).toBe(403)
    expect((await refusal(manager.members.remove({ id: owner.member.uid }))).status).toBe(403)

    const socket = await world.listen(manager)
    await owner.members.remove({ id: manager.member.uid })
    expect(await socket.closed).toBe(4401)
    expect((await refusal(manager.agents.list())).status).toBe(401)
  })

  test("a manager who is removed during an upload gets nothing back, and stores nothing", async () => {
    const owner = await newAgency(world.url)
    const { email } = await owner.agents.create(person())
    const manager = await inviteAndJoin(owner)
    const sheet = `Name,E-mail,Phone,Amount\nAsha Rao,${email},+254712345678,100`
    const files = {
      "/files?purpose=toolkit": pdfBytes(),
      "/files?purpose=picture": await photo().jpeg().toBuffer(),
      "/programs/outline": pdfBytes(),
      "/payouts/import": sheet,
      "/agents/import": sheet,
    }
    const finishers = []
    for (const [path, bytes] of Object.entries(files))
      finishers.push(await beginUpload(manager, path, bytes))
    await owner.members.remove({ id: manager.member.uid })
    world.advance({ minutes: 1 })

    for (const finish of finishers) expect(await finish()).toBe(401)
    const stored = db.selectFrom("files").where("agencyId", "=", owner.profile.id)
    expect(await world.server.services.database.lookUp(stored)).toEqual([])
  })

  test("a withdrawn invitation no longer joins, and the last owner cannot go", async () => {
    const owner = await newAgency(world.url)
    const { id, email } = await owner.members.create(person())
    const [{ code }] = await world.mailTo(email)
    await owner.members.remove({ id })
    expect((await refusal(world.anyone.auth.useLink({ code }))).status).toBe(401)
    expect((await refusal(owner.members.remove({ id: owner.member.uid }))).status).toBe(409)
    expect(
      (await refusal(owner.members.update({ id: owner.member.uid, role: "manager" }))).status,
    ).toBe(409)
  })
})
