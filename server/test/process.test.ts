import { mkdir, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { afterAll, afterEach, beforeAll, expect, test } from "vitest"

import { startMailServer } from "./support/mail-server"
import { scratchFolder, spawnServer, waitForMail } from "./support/process"
import { pdfBytes, person } from "./support/samples"
import { scratchDatabase } from "./support/database"
import { clientOf, newAgency, submittedAgent } from "./support/story"

const dataDir = scratchFolder()
const running = []
let database

async function start(settings = {}) {
  running.push(await spawnServer({ DATA_DIR: dataDir, DATABASE_URL: database.url, ...settings }))
  return running.at(-1)
}

beforeAll(async () => {
  database = await scratchDatabase()
  // What a first start leaves behind if it is killed while creating the database.
  await mkdir(join(dataDir, "database.new"))
  await writeFile(join(dataDir, "database.new/PG_VERSION"), "half written")
})
afterEach(() => Promise.all(running.splice(0).map((server) => server.stop())))
afterAll(async () => {
  await database.drop()
  await rm(dataDir, { recursive: true })
})

test("records, files and tokens survive a restart", async () => {
  const first = await start()
  const { token, ...before } = await newAgency(first.url)
  const { id } = await submittedAgent(before)
  const { documents } = await before.agents.get({ id })
  expect(await first.stop()).toEqual([0, null])

  const after = clientOf((await start()).url, token)
  expect(await after.agents.get({ id })).toMatchObject({ status: "documents_submitted", documents })
  const { url } = await after.files.get({ key: documents[0].fileKey })
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(pdfBytes())
})

test("no acknowledged write is lost to kill -9 under load", async () => {
  let server = await start()
  const { token } = await newAgency(server.url)
  const acknowledged = []
  for (const killAt of [40, 90]) {
    const manager = clientOf(server.url, token)
    const write = async () => {
      for (let tries = 0; tries < 100; tries++) {
        acknowledged.push((await manager.agents.create(person())).id)
        if (acknowledged.length >= killAt) await server.stop("SIGKILL")
      }
    }
    await Promise.allSettled([write(), write(), write(), write()])
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt)
    server = await start()
  }
  const { items } = await clientOf(server.url, token).agents.list({ limit: 500 })
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged))
})

test("a second server on the same data folder refuses to start, and says why", async () => {
  const { url } = await start()
  await expect(start()).rejects.toThrow(
    /Exited with 1: Another server is already using the data folder/,
  )
  expect((await fetch(`${url}/health`)).status).toBe(200)
})

test("a wrong setting is named", async () => {
  await expect(start({ PORT: "eighty" })).rejects.toThrow(/PORT must be a port number/)
  await expect(start({ PUBLIC_URL: "agency.example.com" })).rejects.toThrow(
    /PUBLIC_URL must be an address/,
  )
})

test("by default it listens on loopback, and says that mail goes to a folder", async () => {
  const server = await start()
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/)
  expect(server.output()).toContain(`each e-mail is a file in ${join(dataDir, "mail")}`)
  const manager = await newAgency(server.url)
  expect((await manager.server.health()).mail).toBe("folder")

  const { id, email } = await manager.agents.create(person())
  const { code } = await waitForMail(dataDir, email)
  await expect
    .poll(async () => (await manager.agents.get({ id })).invitation.state)
    .toBe("not_mailed")
  await manager.companion.openSession({ code })
  expect(server.output()).not.toContain(code)
})

test("with SMTP_URL, mail goes to that server as plain text, and a name cannot add a header", async () => {
  const smtp = await startMailServer()
  const server = await start({
    SMTP_URL: smtp.url,
    MAIL_FROM: "team@example.com",
  })
  const manager = await newAgency(server.url, {
    name: 'North" <x@example.com>\r\nBcc: spy@example.com',
  })
  const { id, email } = await manager.agents.create(person("<script>आशा</script>, b@example.com"))
  await smtp.confirm(manager)

  await expect.poll(async () => (await manager.agents.get({ id })).invitation.state).toBe("sent")
  const { mail, to } = await smtp.firstTo(email)
  expect([to, mail.from.value.map(({ address }) => address), mail.html, mail.bcc]).toEqual([
    [email],
    ["team@example.com"],
    false,
    undefined,
  ])
  expect(mail.text).toContain("Hello <script>आशा</script>, b@example.com,")
  await server.stop()
  await smtp.close()
})
