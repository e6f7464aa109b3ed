import { rm } from "node:fs/promises"
import { join } from "node:path"
import { LIMITS } from "@field-agency/core"
import { expect, onTestFinished, test } from "vitest"

import { scratchDatabase } from "../support/database"
import { scratchFolder, spawnServer } from "../support/process"
import { PASSWORD, person } from "../support/samples"
import { scratchBucket } from "../support/storage"
import { clientOf } from "../support/story"

const STRANGER = { "x-forwarded-for": "203.0.113.7" }

async function successesOf(calls, refusedWith) {
  const outcomes = await Promise.all(
    calls.map((call) => call.catch(({ code }) => void expect(code).toBe(refusedWith))),
  )
  return outcomes.filter(Boolean)
}

test("two servers share one count of new accounts, and take one first agency between them", async () => {
  const [folder, database] = [scratchFolder(), await scratchDatabase()]
  const shared = {
    DATABASE_URL: database.url,
    TRUST_PROXY: "127.0.0.1",
    ...(await scratchBucket()),
  }
  const servers = await Promise.all(
    ["a", "b"].map((name) => spawnServer({ ...shared, DATA_DIR: join(folder, name) })),
  )
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop()))
    await Promise.all([database.drop(), rm(folder, { recursive: true })])
  })
  const inTurn = (n, token = undefined) => clientOf(servers[n % 2].url, token)

  const accounts = await successesOf(
    Array.from({ length: LIMITS.newAccountsPerHour + 10 }, (_, n) =>
      inTurn(n).auth.register({ ...person(), password: PASSWORD }, STRANGER),
    ),
    "too_many_attempts",
  )
  expect(accounts).toHaveLength(LIMITS.newAccountsPerHour)

  const creating = accounts
    .slice(0, 10)
    .map(({ token }, n) => inTurn(n, token).agency.create({ name: "A", currency: "KES" }, STRANGER))
  expect(await successesOf(creating, "registration_closed")).toHaveLength(1)
})
