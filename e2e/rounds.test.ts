import { button, openAs, pickFile, tap, text } from "./support/app"
import { clientOf, expect, test } from "./support/test"

const RECRUITS = ["Asha Rao", "Bala & Sons", "Chitra Nair"]

/** Runs in the page. It stands in for the phone, where an app that opens takes the focus. */
function catchAddresses() {
  window.opened = []
  window.open = (url) => {
    window.opened.push(url)
    if (!window.appIsMissing) dispatchEvent(new Event("blur"))
    return null
  }
}

test("with no mail server, each recruit is invited in one tap, in a round that survives a restart", async ({
  page,
  manager,
}) => {
  await page.addInitScript(catchAddresses)
  const lastOpened = async () => new URL(await page.evaluate(() => window.opened.at(-1)))
  await openAs(page, manager, "agents/import")
  const rows = RECRUITS.map((name, at) => `${name},recruit${at}@example.com,071200012${at}`)
  await pickFile(page, "Choose a file", "recruits.csv", ["Name,Email,Phone", ...rows].join("\n"))
  await tap(page, "Add 3 agents")
  await tap(page, /^3 people have not been told/)

  await tap(page, "WhatsApp Asha Rao")
  await expect(button(page, /^Asha Rao Opened in WhatsApp Mara Owner/)).toBeVisible()
  const chat = await lastOpened()
  expect(chat.href).toMatch(/^whatsapp:\/\/send\?phone=254712000120&text=Hello%20Asha%20Rao/)
  const [, code] = chat.searchParams.get("text").match(/\?code=(\w+)/)
  expect((await clientOf(manager.url).companion.openSession({ code })).agent.name).toBe("Asha Rao")

  await page.evaluate(() => (window.appIsMissing = true))
  await tap(page, "WhatsApp Bala & Sons")
  await expect(text(page, "WhatsApp did not open")).toBeVisible()
  await page.evaluate(() => (window.appIsMissing = false))
  await tap(page, "SMS", "tab")
  await tap(page, "SMS Bala & Sons")
  await expect(text(page, "2 of 3 done")).toBeVisible()
  expect((await lastOpened()).href).toMatch(/^sms:\+254712000121.body=Hello%20Bala%20%26%20Sons/)

  await page.goto("/app/")
  await tap(page, /^1 person has not been told/)
  await tap(page, "SMS Chitra Nair")
  await expect(text(page, "3 of 3 done")).toBeVisible()
  await tap(page, "Done")
  await expect(button(page, /Who is stuck/)).toBeVisible()
  await expect(button(page, /not been told/)).toBeHidden()
})
