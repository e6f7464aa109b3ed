import { button, field, text } from "./support/app"
import { expect, importAgents, PASSWORD, submittedAgent, test } from "./support/test"

test.use({ viewport: { width: 1280, height: 800 } })

test("a manager signs in, adds an agent and approves another with no mouse", async ({
  page,
  manager,
}) => {
  const { keyboard } = page
  const focused = page.locator(":focus")
  const heading = (name) => page.getByRole("heading", { name, exact: true })
  const hasFocus = (control) => control.evaluate((one) => one === document.activeElement)

  async function tabTo(control, key = "Tab") {
    for (let presses = 0; presses < 30 && !(await hasFocus(control)); presses++)
      await keyboard.press(key)
    await expect(control).toBeFocused()
  }
  async function press(control, key = "Enter") {
    await tabTo(control)
    await expect(control).toHaveCSS("outline-style", "solid")
    await keyboard.press(key)
  }
  /** Enter leads from each field to the next, and from the last it submits. */
  async function enter(fields) {
    await tabTo(field(page, Object.keys(fields)[0]))
    for (const [label, value] of Object.entries(fields)) {
      await expect(field(page, label)).toBeFocused()
      await keyboard.type(`${value}\n`)
    }
  }

  const waiting = await submittedAgent(manager, "Asha Rao")
  await page.goto("/app/")
  await enter({ "E-mail": manager.member.email, Password: PASSWORD })
  await expect(page).toHaveTitle("North Team · Field Agency")

  const agentsTab = page.getByRole("tab", { name: "Agents" })
  await tabTo(agentsTab, "Shift+Tab")
  await keyboard.press("Space")
  await expect(heading("Agents")).toBeFocused()

  await press(button(page, "More actions"), "Space")
  const choices = page.getByRole("dialog").getByRole("button")
  await expect(choices.first()).toBeFocused()
  await keyboard.press("Shift+Tab")
  await expect(choices.last()).toBeFocused()
  await keyboard.press("Tab")
  await expect(choices.first()).toBeFocused()
  await keyboard.press("Escape")
  await expect(button(page, "More actions")).toBeFocused()

  await press(button(page, "Add agent"))
  await expect(page).toHaveTitle("Add agent · Field Agency")
  await enter({ Name: "Grace Otieno", "E-mail": "grace@example.com", Phone: "0712345678" })
  await expect(heading("Grace Otieno")).toBeVisible()
  await press(button(page, "Back"))
  await expect(button(page, "Add agent")).toBeFocused()

  await press(page.getByRole("radio", { name: /Submitted/ }), "Space")
  await expect(text(page, "Grace Otieno").and(page.locator("button *"))).toBeHidden()
  await press(button(page, /Asha Rao/))
  await expect(button(page, /^Approve/)).toBeEnabled()
  await press(button(page, /^Approve/))
  await expect
    .poll(async () => (await manager.agents.get({ id: waiting.id })).status)
    .toBe("active")
  await expect(focused).toBeVisible()

  await page.goto("/app/settings/agency")
  await enter({ "Agency name": "South Team" })
  await expect.poll(async () => (await manager.me.get()).agency.name).toBe("South Team")

  await test.step("a long list scrolls from anywhere, and Tab takes its rows in order", async () => {
    const names = (await importAgents(manager, 45)).map(({ name }) => name)
    const row = (at) => button(page, new RegExp(names[at]))
    await page.goto("/app/agents")
    await expect(row(0)).toBeInViewport()
    await keyboard.press("End")
    await expect(row(44)).toBeInViewport()
    await page.mouse.move(1200, 400)
    await page.mouse.wheel(0, -1200)
    await expect(row(44)).not.toBeInViewport()
    await keyboard.press("Home")
    await tabTo(row(0))
    for (let at = 1; at < 30; at++) {
      await row(at).waitFor()
      await keyboard.press("Tab")
      await expect(row(at)).toBeFocused()
    }
    for (let at = 28; at >= 0; at--) {
      await row(at).waitFor()
      await keyboard.press("Shift+Tab")
      await expect(row(at)).toBeFocused()
    }
  })
})
