import { join } from "node:path"
import { beforeAll, expect, onTestFinished, test } from "vitest"

import { backUp } from "../../src/backup/back-up"
import { withStorage } from "../../src/commands/storage"
import { startServer } from "../../src/app/server"
import { readSettings } from "../../src/platform/settings"
import { backUpDemo } from "../backup/demo"
import { everythingAt, usePlaces } from "../backup/support"
import { runCommand } from "../support/process"
import { scratchBucket } from "../support/storage"
import { newAgency, submittedAgent } from "../support/story"

const { folder, emptyPlace } = usePlaces()
const emptyCluster = async () => ({ ...(await emptyPlace()), ...(await scratchBucket()) })
const demo = join(folder, "demo.backup")
let original

beforeAll(async () => {
  original = await backUpDemo(demo)
})

test("an embedded server's archive moves to PostgreSQL and S3 with every record and file equal", async () => {
  const place = await emptyCluster()
  expect(await runCommand(place, "restore", demo)).toMatchObject({ code: 0 })
  expect(await everythingAt(place)).toEqual(original)
})

test("a backup beside a running server is of one instant, and keeps the files deleted meanwhile", async () => {
  const place = await emptyCluster()
  const settings = readSettings({ ...place, PORT: "0", LOG_LEVEL: "error" })
  const server = await startServer(settings)
  onTestFinished(() => server.close())
  const manager = await newAgency(server.url)
  const { id } = await submittedAgent(manager)
  const [{ fileKey }] = (await manager.agents.get({ id })).documents
  await server.jobs.notices.runNow()
  const before = await everythingAt(place)

  const archive = join(folder, "live.backup")
  await withStorage(settings, (client, store) => {
    const interrupted = Object.create(client)
    interrupted.query = async (...statement) => {
      // The snapshot is open, and no row has been read from it yet.
      if (/^declare/.test(statement[0])) {
        interrupted.query = client.query.bind(client)
        await manager.agents.remove({ id })
        await submittedAgent(manager)
        await server.jobs.sweep.runNow()
      }
      return client.query(...statement)
    }
    return backUp(interrupted, store, archive, { progress() {} })
  })
  await expect
    .poll(() => server.jobs.sweep.runNow().then(() => server.services.files.read(fileKey)))
    .toBeUndefined()

  const copy = await emptyCluster()
  expect(await runCommand(copy, "restore", archive)).toMatchObject({ code: 0 })
  expect(await everythingAt(copy)).toEqual(before)

  const elsewhere = { ...place, DATA_DIR: copy.DATA_DIR }
  expect(await runCommand(elsewhere, "restore", demo, "--replace")).toEqual({
    code: 1,
    output: expect.stringContaining("Stop every server"),
  })
})
