// One data folder, served in turn with the settings that an operator might choose. The tests play
// the proxy: every request goes to loopback, and names its caller in X-Forwarded-For.
import { execFileSync } from "node:child_process"
import { rm } from "node:fs/promises"
import { join } from "node:path"
import { LIMITS } from "@field-agency/core"
import { afterAll, beforeAll, describe, expect, test } from "vitest"

import { FIRST_RELEASE } from "../backup/support"
import { startMailServer } from "../support/mail-server"
import { runCommand, scratchFolder, spawnServer } from "../support/process"
import { MP4_START, PASSWORD, person } from "../support/samples"
import { clientOf, importAgents, refusal } from "../support/story"
import { QUICK, report } from "./sizes"

const PORT = String(execFileSync(process.execPath, ["scripts/free-ports.js", "1"])).trim()
const url = `http://127.0.0.1:${PORT}`
const PUBLISHED = { PUBLIC_URL: "https://agency.example.com" }
const OPEN = { ...PUBLISHED, REGISTRATION: "open", TRUST_PROXY: "127.0.0.1" }
const TRIES = QUICK ? { accounts: 65, links: 65 } : { accounts: 200, links: 1000 }

const folder = scratchFolder()
const anyone = clientOf(url)
const from = (address) => ({ "x-forwarded-for": address })
const [OFFICE, ELSEWHERE] = [from("203.0.113.7"), from("198.51.100.9")]
const people = (count) => Array.from({ length: count }, () => person())
const largeVideo = new File([MP4_START, Buffer.alloc(LIMITS.newAgencyStorageBytes)], "Large.mp4")
let server, smtp, first, newcomer

async function restart(settings) {
  await server?.stop()
  server = await spawnServer({
    PORT,
    DATA_DIR: join(folder, "data"),
    SMTP_URL: smtp.url,
    ...settings,
  })
}

async function register(headers = {}, { name, email } = person()) {
  const { token, member } = await anyone.auth.register({ name, email, password: PASSWORD }, headers)
  return { ...clientOf(url, token), member }
}

async function createAgency(account, headers = {}) {
  await account.agency.create({ name: "North Team", currency: "KES" }, headers)
  return account
}

/** Waits for all the calls. Gives what succeeded, and the distinct codes of the refusals. */
async function outcomesOf(calls) {
  const settled = await Promise.allSettled(calls)
  return {
    made: settled.flatMap((one) => (one.status === "fulfilled" ? [one.value] : [])),
    codes: [
      ...new Set(settled.flatMap((one) => (one.status === "rejected" ? [one.reason.code] : []))),
    ],
  }
}

const registration = async (headers = {}) => (await anyone.server.health({}, headers)).registration
const mailed = (some, times = 1) =>
  some.filter(({ email }) => smtp.allTo(email).length >= times).length
const untilMailed = (some, count, times = 1) =>
  expect.poll(() => mailed(some, times), { timeout: 120_000 }).toBe(count)
const uploadLargeVideo = (owner) => owner.files.upload({ file: largeVideo, purpose: "toolkit" })

beforeAll(async () => void (smtp = await startMailServer()))
afterAll(async () => {
  await server?.stop("SIGKILL")
  await smtp.close()
  await rm(folder, { recursive: true })
})

describe("by default", () => {
  test("a published server takes one agency, however many try at once, and then closes", async () => {
    await restart(PUBLISHED)
    expect(await registration()).toBe("open")
    const { made: accounts } = await outcomesOf(people(5).map(() => register()))
    const { made, codes } = await outcomesOf(accounts.map((one) => createAgency(one)))
    expect([made.length, codes]).toEqual([1, ["registration_closed"]])
    first = made[0]
    await smtp.confirm(first)

    expect(await registration()).toBe("closed")
    const unknown = person()
    for (const who of [unknown, first.member]) {
      expect((await refusal(register({}, who))).code).toBe("registration_closed")
      expect(await anyone.auth.sendLink({ email: who.email })).toEqual({})
    }
    await untilMailed([first.member], 1, 2)
    expect(mailed([unknown])).toBe(0)
  })

  test("a local server stays open, but not to callers whom a proxy forwards", async () => {
    await restart({})
    await createAgency(await register())
    expect([await registration(), await registration(OFFICE)]).toEqual(["open", "closed"])
    expect((await refusal(register(OFFICE))).code).toBe("registration_closed")
  })
})

describe("with registration open", () => {
  beforeAll(() => restart(OPEN))

  test("one network makes only so many accounts and agencies, whatever it claims to be", async () => {
    const disguised = (n) => from(`192.0.2.${n}, ${OFFICE["x-forwarded-for"]}`)
    const accounts = await outcomesOf(people(TRIES.accounts).map((_, n) => register(disguised(n))))
    const agencies = await outcomesOf(accounts.made.map((one) => createAgency(one, OFFICE)))
    const figures = { accounts: accounts.made.length, agencies: agencies.made.length }
    expect(figures).toEqual({
      accounts: LIMITS.newAccountsPerHour,
      agencies: LIMITS.newAgenciesPerDay,
    })
    expect([accounts.codes, agencies.codes]).toEqual([["too_many_attempts"], ["too_many_attempts"]])
    expect((await refusal(register(OFFICE, first.member))).code).toBe("too_many_attempts")
    report("A stranger registers", { tries: TRIES.accounts, ...figures })

    newcomer = await createAgency(await register(ELSEWHERE), ELSEWHERE)
    await smtp.confirm(newcomer)
  })

  test("it has only so many links mailed, and no answer tells who has an account", async () => {
    const targets = people(TRIES.links)
    for (const { email } of targets) await anyone.auth.sendLink({ email }, OFFICE)
    for (const { email } of [person(), first.member])
      expect(await anyone.auth.sendLink({ email }, OFFICE)).toEqual({ limited: true })
    await untilMailed([first.member], 1, 3)
    await untilMailed(targets, LIMITS.signInLinksPerHour)
    report("A stranger asks for links", { tries: TRIES.links, mailed: mailed(targets) })
  })

  test("fifty members on that same network all join, sign in and get links", async () => {
    const members = people(50)
    for (const member of members) await first.members.create(member)
    for (const { email } of members) {
      const { code } = await smtp.firstTo(email)
      await anyone.auth.useLink({ code, newPassword: PASSWORD }, OFFICE)
      await anyone.auth.login({ email, password: PASSWORD }, OFFICE)
      await anyone.auth.sendLink({ email }, OFFICE)
    }
    await untilMailed(members, 50, 2)
  })

  test("a new agency's storage and mail are limited until the operator lifts that", async () => {
    expect((await refusal(uploadLargeVideo(newcomer))).detail).toContain("200 MB of storage")
    const agents = await importAgents(newcomer, LIMITS.newAgencyMailsPerDay + 5)
    await untilMailed(agents, LIMITS.newAgencyMailsPerDay)
    await expect.poll(newcomer.mail.status).toMatchObject({ state: "limited", waiting: 5 })

    await uploadLargeVideo(first)
    const firstAgents = await importAgents(first, LIMITS.newAgencyMailsPerDay + 5)
    await untilMailed(firstAgents, firstAgents.length)
    expect(mailed(agents)).toBe(LIMITS.newAgencyMailsPerDay)

    await restart({ ...OPEN, NEW_AGENCY_LIMITS: "off" })
    await untilMailed(agents, agents.length)
    await uploadLargeVideo(newcomer)
    expect((await refusal(register(OFFICE))).code).toBe("too_many_attempts")
  })
})

test.skipIf(QUICK)(
  "an earlier release's agency closes a new server, and has no limit",
  async () => {
    const DATA_DIR = join(folder, "restored")
    expect((await runCommand({ DATA_DIR }, "restore", FIRST_RELEASE)).code).toBe(0)
    await restart({ ...PUBLISHED, DATA_DIR })
    expect(await registration()).toBe("closed")
    const { token } = await anyone.auth.login({ email: "demo@example.com", password: PASSWORD })
    await uploadLargeVideo(clientOf(url, token))
  },
)
