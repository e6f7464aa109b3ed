import { readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"

import { reachOf } from "../src/platform/system/network"
import { folderMailer } from "../src/shared/notices/mail-folder"
import { scratchFolder } from "./support/process"
import { person } from "./support/samples"
import { useServer } from "./support/server"
import { newAgency } from "./support/story"

const world = useServer({}, { mailer: undefined })

test("neither a nudge nor an invitation undoes a link that was passed on by hand", async () => {
  const manager = await newAgency(world.url)
  const { id } = await manager.agents.create({ ...person(), invite: false })
  await manager.invitations.create({ id, send: false })
  const { invitation } = await manager.agents.get({ id })

  expect(await manager.onboarding.nudge({ agentIds: [id] })).toMatchObject({ sent: 1, skipped: 0 })
  await manager.invitations.sendMany({ agentIds: [id] })
  await world.server.jobs.notices.runNow()
  expect((await manager.agents.get({ id })).invitation).toEqual(invitation)
  expect((await manager.onboarding.stages()).stages[0]).toMatchObject({ count: 1, withoutLink: 0 })
})

test.each([
  ["localhost", "this_computer"],
  ["127.0.0.1", "this_computer"],
  ["[::1]", "this_computer"],
  ["0.0.0.0", "this_computer"],
  ["192.168.1.20", "this_network"],
  ["[fd00::5]", "this_network"],
  ["office-pc", "this_network"],
  ["Meeras-MacBook.local", "this_network"],
  ["agents.example.com", "anywhere"],
])("a link to %s opens: %s", (host, reach) => expect(reachOf(host)).toBe(reach))

test("a manager is told when agents' links open on this computer only", async () => {
  const manager = await newAgency(world.url)
  expect(await manager.mail.status()).toMatchObject({ linksOpen: "this_computer" })
})

test("a long link can be copied out of a mail file, whatever the script around it", async () => {
  const folder = scratchFolder()
  const link = `https://agents.shree-sai-marketing.example.com/app/link?code=${"7b".repeat(16)}`
  const party = { name: "श्री साई", address: "vikram@example.com" }
  const mail = { from: party, to: party, subject: "Join", text: `श्री साई\n\n${link}\n` }
  await folderMailer(folder).send(mail, null)
  const file = readFileSync(join(folder, readdirSync(folder)[0]), "utf8")
  expect(file).toContain(`\r\n\r\nश्री साई\r\n\r\n${link}\r\n`)
  expect(file).toMatch(/^Subject: Join\r$/m)
  expect(file).toMatch(/^Content-Type: text\/plain; charset=utf-8\r$/m)
})
