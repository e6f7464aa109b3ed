import { rm } from "node:fs/promises"
import pg from "pg"
import { expect, onTestFinished, test } from "vitest"
import { WebSocket } from "ws"

import { describeError } from "../src/platform/system/logging"
import { runMainJob } from "./support/main-job"
import { preparedDatabase } from "./support/prepared"
import { scratchFolder, spawnServer, waitForMail } from "./support/process"
import { PASSWORD } from "./support/samples"
import { clientOf, refusal } from "./support/story"
import { visitAs } from "./support/visitor"

const ACCOUNT = "GB29NWBK60161331926819"

test("at its most talkative, the log of the main job holds no secret and nobody's details", async () => {
  const dataDir = scratchFolder()
  const database = await preparedDatabase(dataDir)
  const server = await spawnServer({
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    LOG_LEVEL: "debug",
  })
  onTestFinished(async () => {
    await server.stop()
    await Promise.all([database.drop(), rm(dataDir, { recursive: true })])
  })
  const { url } = server
  const { manager, agent, added, code, fileKey } = await runMainJob(url, (to) =>
    waitForMail(dataDir, to),
  )
  const signed = new URL((await manager.files.get({ key: fileKey })).url)
  for (const opened of [
    signed,
    (await waitForMail(dataDir, added.email)).link,
    `${url}/nowhere/${code}?search=Asha`,
    `${url}/%zz?code=${code}`,
  ])
    await (await fetch(opened)).arrayBuffer()
  const misdirected = new WebSocket(`${url.replace("http", "ws")}/health?token=${agent.token}`)
  await new Promise((closed) => misdirected.on("close", closed).on("error", closed))
  await refusal(clientOf(url).auth.login({ email: manager.member.email, password: "wrong horse" }))
  await manager.checklist.create({ kind: "bank", label: "Bank", type: "text", private: true })
  await agent.companion.answer({ kind: "bank", value: ACCOUNT })
  await manager.documents.reveal({ id: added.id })
  const visitor = await visitAs({ url, id: added.id, code })
  for (const value of [ACCOUNT, ACCOUNT.repeat(50)])
    await visitor.upload({ kind: "bank", intent: "answer", value })
  await refusal(manager.documents.answer({ id: added.id, kind: "nothing", value: ACCOUNT }))
  expect(await server.stop()).toEqual([0, null])

  const log = server.output()
  const secrets = [manager.token, agent.token, code, signed.searchParams.get("grant"), PASSWORD]
  const details = ["Asha", "@example.com", added.phone, ACCOUNT, "%PDF"]
  for (const text of [...secrets, "wrong horse", ...details]) expect(log).not.toContain(text)
  const lines = log.match(/^\{.*/gm).map((line) => JSON.parse(line))
  expect(lines).toContainEqual(
    expect.objectContaining({ route: "/agents/:id/approve", method: "POST", status: 200 }),
  )
  expect(lines.filter(({ msg }) => /^(Start|Stop)|refused/.test(msg))).toMatchObject([
    { level: "info", msg: "Started" },
    { level: "info", route: "/auth/login", status: 401 },
    { msg: "Stopping", signal: "SIGTERM" },
    { msg: "Stopped" },
  ])
})

const fromDatabase = (message, fields) =>
  Object.assign(new pg.DatabaseError(message, 0, "error"), fields)
const thrownBy = (fail) =>
  Promise.resolve()
    .then(fail)
    .catch((error) => error)

test.each([
  [fromDatabase("violates a check", { code: "23514", detail: "Row has (hunter2)" }), /a check/],
  [fromDatabase('invalid input for type uuid: "hunter2"', { code: "22P02" }), /22P02/],
  [thrownBy(() => JSON.parse("hunter2")), /SyntaxError/],
  [Object.assign(new Error("550 <hunter2@example.com> unknown"), { to: "hunter2" }), /550/],
  [new Error("Away", { cause: new Error("smtp://me:hunter2@127.0.0.1 is down") }), /is down/],
  [new Error('Already answered in "/agent?code=hunter2"'), /logging\.test/],
])("a logged error keeps its cause and none of its data (%#)", async (error, kept) => {
  const logged = JSON.stringify(describeError(await error))
  expect(logged).toMatch(kept)
  expect(logged).not.toContain("hunter2")
})
