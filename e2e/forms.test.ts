import { field, fill, openAs, tap, text } from "./support/app"
import { expect, test } from "./support/test"

const asha = { Name: "Asha Rao", "E-mail": "asha.rao@example.com", Phone: "0712 000 123" }

test("acceptance 2: a bad phone and a repeated e-mail are blocked on their fields", async ({
  page,
  manager,
}) => {
  await openAs(page, manager, "agents/new")
  await fill(page, { ...asha, Phone: "12345" })
  await tap(page, "Save")
  await expect(page.getByRole("alert")).toContainText("Enter a valid phone number")
  await expect(field(page, "Phone")).toHaveAttribute("aria-invalid", "true")
  await fill(page, asha)
  await tap(page, "Save")
  await expect(text(page, "Asha Rao added")).toBeVisible()

  await page.goto("/app/agents/new")
  await fill(page, { ...asha, "E-mail": "Asha.Rao@Example.com " })
  await tap(page, "Save")
  await expect(field(page, "E-mail")).toHaveAttribute("aria-invalid", "true")
  await expect(page.getByRole("alert")).toContainText("already")
  expect((await manager.agents.list()).total).toBe(1)
})

test("a save whose answer is lost is queued, and acts once when sent again", async ({
  page,
  manager,
}) => {
  await openAs(page, manager, "agents/new")
  await fill(page, asha)
  // Not `unroute`, which would take over a request that is still being fetched.
  let losing = true
  const loseAnswer = async (route) => {
    if (!losing || route.request().method() !== "POST") return route.continue()
    await route.fetch()
    await route.fulfill({ status: 502, body: "Bad gateway" })
  }
  await page.route("/agents", loseAnswer)
  await tap(page, "Save")
  await expect(text(page, "Not sent yet")).toBeVisible()

  losing = false
  await expect(text(page, "Not sent yet")).toBeHidden()
  expect((await manager.agents.list()).total).toBe(1)
})

test("leaving a form asks before dropping what was typed", async ({ page, manager }) => {
  await openAs(page, manager, "agents/new")
  await fill(page, { Name: "Asha" })
  await tap(page, "Back")
  await tap(page, "Keep editing")
  await expect(field(page, "Name")).toHaveValue("Asha")
  await tap(page, "Back")
  await tap(page, "Discard")
  await expect(page).toHaveURL("/app/agents")
})
