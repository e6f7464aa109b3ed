import { existsSync } from "node:fs"
import { expect, test } from "vitest"

import { spawnServer } from "./support/process"
import { clientOf } from "./support/story"

test("the demo has people at every step, uses none of the operator's settings, and leaves nothing", async () => {
  const server = await spawnServer(
    { DATABASE_URL: "postgres://127.0.0.1:1/unused", SMTP_URL: "smtp://127.0.0.1:1" },
    "demo",
  )
  const [, folder] = server.output().match(/files are in (.+)/)
  try {
    const [, email, password] = server.output().match(/Sign in as (\S+) with the password (\S+)/)
    const manager = clientOf(
      server.url,
      (await clientOf(server.url).auth.login({ email, password })).token,
    )
    const { agents, training, expiringDocuments } = await manager.dashboard.get()
    const stages = (await manager.onboarding.stages()).stages.map(({ count }) => count)
    expect(
      Math.min(
        ...Object.values(agents.byStatus),
        ...Object.values(training),
        ...stages,
        expiringDocuments,
      ),
    ).toBeGreaterThan(0)
  } finally {
    await server.stop()
  }
  expect(existsSync(folder)).toBe(false)
})
