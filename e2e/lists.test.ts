import { button, fill, openAs, tap, text } from "./support/app"
import { expect, person, test } from "./support/test"

async function addAgents(manager, count) {
  for (let n = 0; n < count; n++) {
    await manager.agents.create({ ...person(`Agent ${String(n).padStart(3, "0")}`), invite: false })
  }
}

test("a group takes everyone who matches, loaded or not, and loses those picked", async ({
  page,
  manager,
}) => {
  await addAgents(manager, 120)
  await openAs(page, manager, "groups")
  await tap(page, "New group")
  await fill(page, { "Group name": "Coast" })
  await tap(page, "Create")

  await tap(page, "Add agents")
  await tap(page, "Select all 120")
  await tap(page, /Agent 001/, "checkbox")
  await expect(text(page, "119 selected")).toBeVisible()
  await tap(page, "Add to group")
  await expect(text(page, "Coast now has 119 agents")).toBeVisible()

  // The browser goes back a moment after the app does.
  await page.waitForURL(/groups\/[^/]+$/)
  await page.reload()
  await page.getByRole("searchbox").fill("agent 117")
  await tap(page, /Agent 117/, "checkbox")
  await tap(page, "Remove 1 from group")
  await expect(button(page, "Add agents")).toBeVisible()
  expect((await manager.groups.list()).items).toMatchObject([{ name: "Coast", agentCount: 118 }])
})

test("a failing server leaves the saved list on show, and offers retry", async ({
  page,
  manager,
}) => {
  await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, "agents")
  await expect(text(page, "Asha Rao")).toBeVisible()

  await page.route("/agents", (route) => route.fulfill({ status: 500 }))
  await page.reload()
  await expect(page.getByRole("alert")).toContainText("Could not refresh")
  await expect(text(page, "Asha Rao")).toBeVisible()

  await page.unroute("/agents")
  await tap(page, "Try again")
  await expect(page.getByRole("alert")).toBeHidden()
})

test("a list says when it is offline, and catches up afterwards", async ({
  page,
  context,
  manager,
}) => {
  await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, "agents")
  await expect(text(page, "Asha Rao")).toBeVisible()

  await context.setOffline(true)
  await expect(text(page, "Offline")).toBeVisible()
  await manager.agents.create(person("Grace Otieno"))
  await context.setOffline(false)
  await expect(text(page, "Grace Otieno")).toBeVisible()
  await expect(text(page, "Offline")).toBeHidden()
})

test("a long list loads page by page, and mounts few rows even when covered", async ({
  page,
  manager,
}) => {
  await addAgents(manager, 200)
  await openAs(page, manager, "agents")
  await text(page, "Agent 003").hover()
  const nodes = () => page.locator("#root *").count()
  const atFirst = await nodes()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(text(page, "Agent 199")).toBeVisible({ timeout: 200 })
  }).toPass()
  expect(await nodes()).toBeLessThan(atFirst * 2)

  await tap(page, /Agent 199/)
  await expect(text(page, "Agent 198")).toBeHidden()
  await tap(page, "More", "tab")
  await expect(button(page, /Settings/)).toBeVisible()
  expect(await page.getByText(/^Agent \d+$/).count()).toBeLessThan(60)

  await tap(page, "Agents", "tab")
  await tap(page, "Back")
  await expect(text(page, "Agent 198")).toBeInViewport()

  await page.getByRole("searchbox").fill("agent")
  await expect(text(page, "Agent 000")).toBeInViewport()
})

test("a list opened from Home leads back to Home", async ({ page, manager }) => {
  await openAs(page, manager)
  await tap(page, "Active: 0")
  await expect(page).toHaveURL("/app/agents?status=active")
  await page.goBack()
  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()
})

test("namesakes are told apart, filtered by group, and a shared phone gives a warning", async ({
  page,
  manager,
}) => {
  const coded = await manager.agents.create({ ...person("Asha Rao"), code: "AG-014" })
  const { phone } = await manager.agents.create(person("Asha Rao"))
  const { id } = await manager.groups.create({ name: "North", agentIds: [coded.id] })
  await openAs(page, manager, "agents")
  const uncoded = button(page, `Asha Rao ${phone} Invited`)
  await expect(uncoded).toBeVisible()
  await tap(page, "North", "radio")
  await expect(uncoded).toBeHidden()
  await expect(button(page, "Asha Rao AG-014 Invited")).toBeVisible()
  await manager.groups.remove({ id })
  await expect(uncoded).toBeVisible()

  await tap(page, "Add agent")
  await page.getByRole("textbox", { name: "Phone" }).fill(phone)
  await expect(text(page, "Asha Rao has this phone too")).toBeVisible()
})
