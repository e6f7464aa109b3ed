// Through Debian's Postfix, which scripts/with-postfix.sh starts.
import assert from "node:assert/strict"
import { readdir, readFile } from "node:fs/promises"
import { join } from "node:path"
import { simpleParser } from "mailparser"
import { expect, test, vi } from "vitest"

import { PASSWORD, person } from "../support/samples"
import { clientOf } from "../support/story"
import { useMailSite } from "./mail-site"

const { TEST_SMTP_URL: SMTP_URL, TEST_MAILBOXES } = process.env
assert(SMTP_URL, "Run this under scripts/with-postfix.sh.")
const site = useMailSite()

const firstIn = (mailbox) =>
  vi.waitFor(async () => {
    const folder = join(TEST_MAILBOXES, mailbox, "new")
    const mail = await simpleParser(await readFile(join(folder, (await readdir(folder))[0])))
    return { ...mail, code: mail.text.match(/\?code=(\w+)/)[1] }
  }, 30_000)

test("Postfix refuses a sender, bounces an address and delivers an invitation that works", async () => {
  const accepted = { SMTP_URL, MAIL_FROM: "agency@example.org" }
  await site.restart(accepted)
  const registration = { name: "Mara", email: "owner@example.com", password: PASSWORD }
  const signedIn = await clientOf(site.url).auth.register(registration)
  const owner = () => site.again(signedIn)
  await owner().agency.create({ name: "Équipe, Nord", currency: "KES" })
  await owner().auth.useLink({ code: (await firstIn("owner")).code })

  await site.restart({ SMTP_URL, MAIL_FROM: "refused@example.org" })
  for (const email of ["agent@example.com", "nobody@example.com"])
    await owner().agents.create({ ...person("आशा राव"), email })
  await site.deliver()
  expect(await owner().mail.status()).toMatchObject({ pause: { cause: "sender" }, waiting: 2 })

  await site.restart(accepted)
  await site.secondsUntil(async () => (await owner().mail.status()).waiting === 0)
  const invitation = await firstIn("agent")
  expect(invitation).toMatchObject({
    subject: "Équipe, Nord invited you",
    from: { value: [{ name: "Équipe, Nord", address: "agency@example.org" }] },
    replyTo: { value: [{ address: "owner@example.com" }] },
    to: { value: [{ name: "आशा राव" }] },
  })
  await clientOf(site.url).companion.openSession({ code: invitation.code })
  expect((await owner().mail.failures()).items).toMatchObject([
    {
      email: "nobody@example.com",
      failure: { outcome: "bounced", reply: expect.stringContaining("550 5.1.1") },
    },
  ])
})
