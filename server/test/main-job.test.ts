import { expect, test } from "vitest"

import { runMainJob } from "./support/main-job"
import { useServer } from "./support/server"

const world = useServer()

test("an agent goes from an e-mailed invitation to a completed program, and the manager hears it live", async () => {
  const { manager } = await runMainJob(world.url, async (to) => (await world.mailTo(to))[0])
  expect(await manager.dashboard.get()).toMatchObject({ pendingApprovals: 0 })
})
