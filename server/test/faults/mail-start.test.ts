import { rm } from "node:fs/promises"
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"

import { smtpMailer } from "../../src/platform/mailer"
import { startMailServer } from "../support/mail-server"
import { preparedDatabase } from "../support/prepared"
import { scratchFolder, spawnServer } from "../support/process"
import { clientOf } from "../support/story"

/** On loopback, yet none of the three names that the server takes for its own computer. */
const ANOTHER_HOST = "127.0.0.2"

const DATA_DIR = scratchFolder()
let database
beforeAll(async () => void (database = await preparedDatabase(DATA_DIR)))
afterAll(async () => {
  await database.drop()
  await rm(DATA_DIR, { recursive: true })
})

async function mailServer(options = undefined) {
  const smtp = await startMailServer(options)
  onTestFinished(smtp.close)
  return { smtp, url: smtp.url.replace("//", "//agency:hunter2@") }
}

async function start(SMTP_URL) {
  const server = await spawnServer({ DATA_DIR, DATABASE_URL: database.url, SMTP_URL })
  onTestFinished(() => server.stop())
  return server
}

test("the start-up lines say that the mail server refuses the login", async () => {
  const { smtp, url } = await mailServer()
  smtp.refuse = () => "535 5.7.8 Wrong password"
  const server = await start(url)
  await expect.poll(server.output).toMatch(/refuses the login in SMTP_URL.*535 5\.7\.8/)
  expect(server.output()).not.toContain("hunter2")
  expect((await clientOf(server.url).server.health()).mailPaused).toBe(true)
})

test("a password goes to another host only over TLS, whatever the URL asks for", async () => {
  const plain = await mailServer({ host: ANOTHER_HOST })
  const server = await start(`${plain.url}?requireTLS=false&ignoreTLS=true`)
  await expect.poll(server.output).toContain("gave no TLS connection")
  expect(plain.smtp.asked).toEqual([])

  const { smtp, url } = await mailServer({ host: ANOTHER_HOST, startTls: true })
  await expect(smtpMailer(url).verify()).rejects.toThrow(/certificate/)
  await smtpMailer(`${url}?tls.rejectUnauthorized=false`).verify()
  expect(smtp.asked).toEqual([{ step: "AUTH", secure: true }])
})
