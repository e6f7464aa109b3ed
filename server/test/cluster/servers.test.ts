// Real server processes on one PostgreSQL, one S3 bucket and one mail server.
import { rm } from "node:fs/promises"
import { join } from "node:path"
import { sql } from "kysely"
import { afterAll, beforeAll, expect, test } from "vitest"

import { withAgency } from "../../src/platform/context"
import { notifyAll } from "../../src/shared/notices/outbox"
import { startServer } from "../../src/app/server"
import { readSettings } from "../../src/platform/settings"
import { scratchDatabase } from "../support/database"
import { startMailServer } from "../support/mail-server"
import { runMainJob } from "../support/main-job"
import { scratchFolder, spawnServer } from "../support/process"
import { pdfBytes, person } from "../support/samples"
import { scratchBucket } from "../support/storage"
import {
  activeAgent,
  assignTo,
  clientOf,
  importAgents,
  invitedAgent,
  listen,
  newAgency,
  publishedProgram,
  submittedAgent,
} from "../support/story"
import { wireTo } from "../support/wire"

const [CONNECT_AGAIN, SIGNED_OUT] = [1012, 4401]
const folder = scratchFolder()
const running = []
let database, smtp, shared, wire, a, b

async function start(name, settings = {}) {
  const server = await spawnServer({ ...shared, DATA_DIR: join(folder, name), ...settings })
  running.push(server)
  return server
}

async function confirmedAgency({ url }) {
  const manager = await newAgency(url)
  await smtp.confirm(manager)
  return manager
}

beforeAll(async () => {
  ;[database, smtp] = await Promise.all([scratchDatabase(), startMailServer()])
  shared = { DATABASE_URL: database.url, SMTP_URL: smtp.url, ...(await scratchBucket()) }
  wire = await wireTo(database.url)
  // They start together on an empty database, so one must wait while the other migrates.
  ;[a, b] = await Promise.all([start("a"), start("b", { DATABASE_URL: wire.url })])
})

afterAll(async () => {
  await Promise.all(running.map((server) => server.stop()))
  wire.close()
  await Promise.all([smtp.close(), database.drop(), rm(folder, { recursive: true })])
})

test("the main job runs across two servers, and goes on when one is killed midway", async () => {
  const doomed = await start("doomed")
  const { manager, fileKey } = await runMainJob(a.url, smtp.firstTo, {
    agentUrl: doomed.url,
    confirm: smtp.confirm,
    async midway({ manager, agent, socket }) {
      const sockets = [socket, await listen(b.url, agent)]
      await doomed.stop("SIGKILL")
      // It may have died with an event unsent, so the others have their clients fetch afresh.
      for (const { closed } of sockets) expect(await closed).toBe(CONNECT_AGAIN)
      return { agent: clientOf(b.url, agent.token), socket: await listen(a.url, manager) }
    },
  })
  const { url } = await manager.files.get({ key: fileKey })
  const fromOther = await fetch(url.replace(a.url, b.url), { headers: { range: "bytes=5-" } })
  expect(Buffer.from(await fromOther.arrayBuffer())).toEqual(pdfBytes().subarray(5))
})

test("of two managers who open one agent at once on two servers, one keeps them", async () => {
  const owner = await confirmedAgency(a)
  const { email } = await owner.members.create(person())
  const { token } = await clientOf(b.url).auth.useLink({ code: (await smtp.firstTo(email)).code })
  const managers = [owner, clientOf(b.url, token)]
  for (let round = 0; round < 5; round++) {
    const agentId = (await submittedAgent(owner)).id
    const told = await Promise.all(managers.map((one) => one.onboarding.claim({ agentId })))
    const turnedAway = told.filter(({ colleagues }) =>
      colleagues.some((claim) => claim.agentId === agentId),
    )
    expect(turnedAway).toHaveLength(1)
  }
})

test("access ended on one server closes the socket on another, which heard no other agency", async () => {
  const manager = await newAgency(a.url)
  const agent = await invitedAgent(manager)
  const [agentSocket, strangerSocket] = [
    await listen(b.url, agent),
    await listen(b.url, await newAgency(b.url)),
  ]
  await manager.agents.deactivate({ id: agent.id })
  expect(await agentSocket.closed).toBe(SIGNED_OUT)
  expect(JSON.stringify(strangerSocket.heard)).not.toContain(agent.id)
})

test("a server that lost the database ends the sockets whose access ended meanwhile, and hears again", async () => {
  const manager = await newAgency(a.url)
  const agent = await invitedAgent(manager)
  const socket = await listen(b.url, agent)
  wire.cut()
  await manager.agents.deactivate({ id: agent.id })
  await socket.closed
  wire.mend()
  await expect(listen(b.url, agent)).rejects.toThrow(/401/)

  // A socket that opens before the server is listening again is told to connect once more.
  let again
  await expect
    .poll(async () => {
      again ??= await listen(b.url, manager)
      void again.closed.then(() => (again = undefined))
      await invitedAgent(manager)
      return again?.heard.length
    })
    .toBeGreaterThan(0)
})

test("each notice of a mailing is sent by one server, though both are sending", async () => {
  const manager = await confirmedAgency(a)
  const lists = await Promise.all(
    [manager, clientOf(b.url, manager.token)].map((client) => importAgents(client, 60)),
  )
  const states = async () =>
    new Set((await manager.agents.list({ limit: 200 })).items.map((one) => one.invitation.state))
  await expect.poll(states).toEqual(new Set(["sent"]))
  expect(lists.flat().map(({ email }) => smtp.allTo(email).length)).toEqual(Array(120).fill(1))
})

test("a reminder is made once, and a notice longer than a NOTIFY crosses whole", async () => {
  const manager = await confirmedAgency(a)
  const agent = await activeAgent(manager)
  const dueDate = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10)
  await assignTo(manager, await publishedProgram(manager), agent, dueDate)

  // These two run in this process, so that their clock and their jobs can be driven.
  let hoursOn = 0
  const pair = await Promise.all(
    ["c", "d"].map((name) =>
      startServer(readSettings({ ...shared, PORT: "0", DATA_DIR: join(folder, name) }), {
        clock: () => new Date(Date.now() + hoursOn * 3_600_000),
      }),
    ),
  )
  const { services } = pair[0]
  const socket = await listen(b.url, agent)
  try {
    const body = "आशा 😀 ".repeat(2000)
    await withAgency(services, manager.profile, "write", (ctx) =>
      notifyAll(ctx, [agent.id], { kind: "meeting", say: () => ({ title: "Long", body }) }),
    )
    await expect.poll(() => socket.heard).toContainEqual(expect.objectContaining({ body }))

    hoursOn = 2
    await Promise.all(pair.map(({ jobs }) => jobs.reminders.runNow()))
    const reminders = sql`select from notices where agent_id = ${agent.id} and kind = 'reminder'`
    expect(await services.database.asOwner((tx) => tx.run(reminders))).toBe(1)
  } finally {
    await Promise.all(pair.map((server) => server.close()))
  }
})

test("a server that would keep its files elsewhere is refused", async () => {
  await expect(
    spawnServer({ DATABASE_URL: database.url, DATA_DIR: join(folder, "apart") }),
  ).rejects.toThrow(/keeps its files somewhere else/)
})
