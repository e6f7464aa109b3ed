import { existsSync } from "node:fs"
import { expect, test } from "vitest"

import { spawnDemo } from "./support/process"

test("the demo has people at every step, uses none of the operator's settings, and leaves nothing", async () => {
  const server = await spawnDemo({
    DATABASE_URL: "postgres://127.0.0.1:1/unused",
    SMTP_URL: "smtp://127.0.0.1:1",
  })
  const [, folder] = server.output().match(/files are in (.+)/)
  try {
    const { manager } = server
    const { agents, training, expiringDocuments } = await manager.dashboard.get()
    const stages = (await manager.onboarding.stages()).stages.map(({ count }) => count)
    const { leftOut: _, ...figures } = training
    expect(
      Math.min(
        ...Object.values(agents.byStatus),
        ...Object.values(figures),
        ...stages,
        expiringDocuments,
      ),
    ).toBeGreaterThan(0)
  } finally {
    await server.stop()
  }
  expect(existsSync(folder)).toBe(false)
})
