import { button, openAs, tap, text } from "./support/app"
import { expect, invitedAgent, test } from "./support/test"

test("an owner sets Hindi for agents, and one switches back with no script", async ({
  page,
  browser,
  manager,
}) => {
  const { url, code } = await invitedAgent(manager)
  await openAs(page, manager, "settings/agency")
  await tap(page, /Agents' language/)
  await text(page, "हिन्दी").click()
  await tap(page, "Save")
  await expect.poll(async () => (await manager.agency.get()).language).toBe("hi")

  const phone = await browser.newPage({ javaScriptEnabled: false })
  await phone.goto(`${url}/agent?code=${code}`)
  await button(phone, "आगे बढ़ें").click()
  await expect(button(phone, "लॉग आउट")).toBeVisible()
  await button(phone, "English").click()
  await expect(button(phone, "Sign out")).toBeVisible()
  await phone.close()
})
