import { rm } from "node:fs/promises"

import { startMailServer } from "../server/test/support/mail-server"
import { preparedFolder } from "../server/test/support/prepared"
import { spawnServer } from "../server/test/support/process"
import { button, openAs, tap, text } from "./support/app"
import { test as base, expect, invitedAgent, person } from "./support/test"

const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const [smtp, dataDir] = [await startMailServer(), preparedFolder()]
      const server = await spawnServer({ DATA_DIR: dataDir, SMTP_URL: smtp.url })
      await use({ ...server, smtp })
      await server.stop()
      await smtp.close()
      await rm(dataDir, { recursive: true })
    },
    { scope: "worker", timeout: 120_000 },
  ],
})

test("managers see what bounced and why mail is paused, and send invitations again", async ({
  page,
  manager,
  server: { smtp },
}) => {
  await smtp.confirm(manager)
  smtp.refuse = (step, to) => `550 5.1.1 <${to}>: User unknown`
  const agent = await manager.agents.create(person("Asha Rao"))
  const colleague = await manager.members.create({ name: "Juma Otieno", email: person().email })
  const meeting = await manager.meetings.create({
    title: "Briefing",
    purpose: "briefing",
    startAt: "2199-01-01T09:00:00Z",
    durationMin: 30,
    joinUrl: "https://example.com/room",
    agentIds: [agent.id],
  })
  await expect.poll(() => manager.mail.status()).toMatchObject({ waiting: 0, failures: 2 })

  await openAs(page, manager, `meetings/${meeting.id}`)
  await expect(text(page, "Address bounced")).toBeVisible()
  await tap(page, "Cancel meeting")
  await expect(text(page, "E-mail is not reaching 1 invitee")).toHaveCount(2)

  await page.goto("/app/settings/managers")
  await expect(text(page, "Could not be mailed")).toBeVisible()
  smtp.refuse = () => "550 5.4.5 Daily sending quota exceeded"
  await tap(page, "E-mail again")
  await expect(text(page, "Not mailed yet")).toBeVisible()

  await page.clock.install()
  await page.goto("/app/")
  await expect(button(page, /E-mail is paused/)).toBeVisible()
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
  await tap(page, /E-mail is paused/)
  // The second half of a double tap must not send them.
  const resend = button(page, "Send 1 invitation again")
  await expect.poll(() => page.clock.runFor(100).then(() => resend.count())).toBe(1)
  await expect(resend).toBeDisabled()
  await page.clock.resume()
  await expect(text(page, "550 5.4.5 Daily sending quota exceeded")).toBeVisible()
  await expect(text(page, "User unknown")).toBeVisible()
  smtp.refuse = undefined
  await tap(page, "Send 1 invitation again")
  await smtp.firstTo(agent.email)
  await smtp.firstTo(colleague.email)
  await expect(text(page, "E-mail is going out")).toBeVisible()
  await expect(text(page, "Nothing has bounced")).toBeVisible()
})

test("agents are reminded one at a time or all at once, at most once a day", async ({
  page,
  manager,
  server: { smtp },
}) => {
  await smtp.confirm(manager)
  await invitedAgent(manager, "Asha Rao")
  await invitedAgent(manager, "Grace Otieno")
  await openAs(page, manager)
  await tap(page, /Who is stuck/)
  await tap(page, /^Opened/)
  await tap(page, "Remind Asha Rao")
  await expect(text(page, /^Reminded 1 agent.$/)).toBeVisible()
  await tap(page, "Remind all 2")
  await tap(page, "Remind")
  await expect(text(page, "Reminded 1 agent. 1 skipped")).toBeVisible()
})
