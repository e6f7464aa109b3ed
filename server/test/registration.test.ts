import { LIMITS } from "@field-agency/core"
import { sql } from "kysely"
import { expect, onTestFinished, test, vi } from "vitest"

import { networkOf } from "../src/platform/system/network"
import { readSettings } from "../src/platform/settings"
import { PASSWORD, person } from "./support/samples"
import { useServer } from "./support/server"
import { newAgency, refusal } from "./support/story"

const world = useServer()

test.each([
  [{}, "local"],
  [{ HOST: "::1", PUBLIC_URL: "http://[::1]:3000" }, "local"],
  [{ HOST: "localhost", PUBLIC_URL: "http://localhost:3000" }, "local"],
  [{ HOST: "0.0.0.0" }, "first"],
  [{ HOST: "0.0.0.0", PUBLIC_URL: "http://localhost:3000" }, "first"],
  [{ PUBLIC_URL: "https://127.0.0.1.example.com" }, "first"],
  [{ HOST: "0.0.0.0", REGISTRATION: "open" }, "open"],
  [{ REGISTRATION: "closed" }, "closed"],
])("with %o, registration is %s", (environment, registration) => {
  expect(readSettings(environment).policy.registration).toBe(registration)
})

test.each(["true", "1", "0.0.0.0/0", "127.0.0.1,proxy"])("TRUST_PROXY=%s is refused", (value) => {
  expect(() => readSettings({ TRUST_PROXY: value })).toThrow("TRUST_PROXY must list addresses")
})

test.each([
  ["::ffff:203.0.113.7", "203.0.113.7"],
  ["203.0.113.7:50123", "203.0.113.7"],
  ["2001:db8:1:2:aaaa::1", "2001:db8:1:2::"],
  ["[2001:db8:1:2::9]:443", "2001:db8:1:2::"],
  ["fe80::1%eth0", "fe80::"],
  ["not an address", "unknown"],
])("the caller %s is counted as %s", (address, network) => {
  expect(networkOf(address)).toBe(network)
})

test("a local server takes any number of agencies without limits, but none through a proxy", async () => {
  for (let made = 0; made <= LIMITS.newAgenciesPerDay; made++) await newAgency(world.url)
  const { database } = world.server.services
  expect(await database.lookUp(sql`select id from agencies where limited`)).toEqual([])
  expect((await world.anyone.server.health()).registration).toBe("open")

  for (const name of ["forwarded", "x-forwarded-for", "x-forwarded-proto", "x-real-ip", "via"]) {
    const headers = { [name]: "127.0.0.1" }
    expect((await world.anyone.server.health({}, headers)).registration).toBe("closed")
    const registering = world.anyone.auth.register({ ...person(), password: PASSWORD }, headers)
    expect((await refusal(registering)).code).toBe("registration_closed")
  }
})

test("callers behind an untrusted proxy share one count, which starts again after an hour", async () => {
  const ask = (n) =>
    world.anyone.auth.sendLink({ email: person().email }, { "x-forwarded-for": `192.0.2.${n}` })
  for (let n = 0; n < LIMITS.signInLinksPerHour; n++) expect(await ask(n)).toEqual({})
  expect(await ask(200)).toEqual({ limited: true })

  onTestFinished(() => void vi.useRealTimers())
  vi.setSystemTime(Date.now() + 61 * 60_000)
  expect(await ask(201)).toEqual({})
})
