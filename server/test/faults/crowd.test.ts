// That a manager goes ahead of a crowd of agents. `npm run bench:uploads` times it.
import { rm } from "node:fs/promises"
import { expect, onTestFinished, test } from "vitest"

import { preparedFolder } from "../support/prepared"
import { spawnServer } from "../support/process"
import { invitedAgent, newAgency } from "../support/story"

const REQUESTS = 300

test("on the embedded database, a manager is answered before most agents who asked first", async () => {
  const dataDir = preparedFolder()
  const server = await spawnServer({ DATA_DIR: dataDir })
  onTestFinished(() => server.stop().then(() => rm(dataDir, { recursive: true })))
  const manager = await newAgency(server.url)
  const { companion } = await invitedAgent(manager)

  let answered = 0
  const crowd = Array.from({ length: REQUESTS }, () => companion.me().then(() => answered++))
  await crowd[REQUESTS / 10]
  const before = answered
  await manager.agents.list()
  const meanwhile = answered - before
  await Promise.all(crowd)
  expect(meanwhile).toBeLessThan((REQUESTS - before) / 2)
})
