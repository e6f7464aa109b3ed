import { button, field, fill, openAs, tap, text, tokenOf } from "./support/app"
import { clientOf, expect, newAgency, PASSWORD, person, test } from "./support/test"

test("acceptance 1: a new agency's Home shows zero counts and prompts", async ({ page }) => {
  await page.goto("/")
  await tap(page, "New account", "tab")
  await fill(page, { "Your name": "Mira Shah", "E-mail": person().email, Password: PASSWORD })
  await tap(page, "Create account")
  await fill(page, { "Agency name": "North Team" })
  await tap(page, /^Currency/)
  await page.getByRole("searchbox").fill("india")
  await tap(page, "Indian Rupee INR")
  await expect(button(page, "Country: India")).toBeVisible()
  await tap(page, "Create agency")

  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()
  for (const count of [
    "Pending approvals",
    "All agents",
    "Invited",
    "Submitted",
    "Active",
    "Rejected",
    "Inactive",
  ]) {
    await expect(page.getByLabel(`${count}: 0`, { exact: true })).toBeVisible()
  }
  await expect(text(page, "No agents yet — add your first agent")).toBeVisible()
  await expect(text(page, "No programs yet")).toBeVisible()
  await expect(text(page, "Links will not open on other phones")).toBeVisible()
})

test("a wrong password is refused, and what was typed stays", async ({ page, manager }) => {
  await page.goto("/app/")
  await fill(page, { "E-mail": manager.member.email, Password: "not the one" })
  await tap(page, "Sign in")
  await expect(page.getByRole("alert")).toContainText("do not match")
  await fill(page, { Password: PASSWORD })
  await tap(page, "Sign in")
  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()
})

test("a link is spent only by a tap, once, and resets the password", async ({
  page,
  server,
  manager,
}) => {
  const { email } = manager.member
  await page.goto("/app/")
  await fill(page, { "E-mail": email })
  await tap(page, /Forgot password/)
  await tap(page, "Send sign-in link")
  await expect(text(page, "nothing is mailed")).toBeVisible()

  const { link } = await server.mailTo(email)
  for (let visit = 0; visit < 3; visit++) {
    await page.goto(link)
    await expect(button(page, "Continue")).toBeVisible()
  }
  expect(await tokenOf(page)).toBeNull()

  await tap(page, "I forgot it, or never set one")
  await expect(text(page, "your other devices will be signed out")).toBeVisible()
  await fill(page, { "New password": "a new password" })
  await tap(page, "Set password")
  await tap(page, "Done")
  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()
  expect(page.url()).not.toContain("code=")
  await clientOf(server.url).auth.login({ email, password: "a new password" })
  await expect(manager.me.get()).rejects.toMatchObject({ code: "unauthenticated" })

  await page.goto(link)
  await expect(text(page, "no longer valid")).toBeVisible()
})

test("an owner invites a manager, who joins by the link and is told when removed", async ({
  page,
  browser,
  server,
  manager,
}) => {
  const { email } = person()
  await openAs(page, manager, "settings/managers")
  await tap(page, "Invite manager")
  await fill(page, { Name: "Omar Said", "E-mail": email })
  await tap(page, "Invite manager")

  const theirs = await browser.newPage()
  await theirs.goto((await server.mailTo(email)).link)
  await expect(text(theirs, "Join North Team")).toBeVisible()
  await tap(theirs, "Continue")
  await expect(text(theirs, "You joined North Team")).toBeVisible()
  await tap(theirs, "Not now")
  await expect(theirs.getByRole("heading", { name: "North Team" })).toBeVisible()

  // A removal begun while the row still said "Invited" would be refused.
  await expect(page.getByText("Manager", { exact: true })).toBeVisible()
  await tap(page, "Remove Omar Said")
  await tap(page, "Remove")
  await expect(text(theirs, "You were removed")).toBeVisible()
  expect(await theirs.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/North Team|token/)
  await theirs.close()
})

test("an invited manager who registers learns of it once the address is confirmed, and joins", async ({
  page,
  server,
  manager,
}) => {
  const { email } = await manager.members.create(person())
  await server.mailTo(email)
  await page.goto("/app/")
  await tap(page, "New account", "tab")
  await fill(page, { "Your name": "Omar Said", "E-mail": email, Password: PASSWORD })
  await tap(page, "Create account")
  await expect(text(page, "Were you invited?")).toBeVisible()
  await expect(text(page, "North Team")).toBeHidden()

  await server.mailTo(email, 2)
  await manager.auth.sendLink({ email })
  await page.goto((await server.mailTo(email, 3)).link)
  await tap(page, "Continue")
  await tap(page, "Not now")
  await tap(page, "Join North Team")
  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()
})

test("a link that switches accounts in a new tab takes the first tab with it", async ({
  page,
  context,
  server,
  manager,
}) => {
  const { email } = (await newAgency(server.url, { name: "South Team" })).member
  await openAs(page, manager, "faq/new")
  await context.route(`${server.url}/faq`, (route) => route.fulfill({ status: 500 }))
  await fill(page, { Question: "Pay day", Answer: "The 5th." })
  await tap(page, "Save")
  await expect(text(page, "Waiting to send")).toBeVisible()
  await tap(page, "Home", "tab")

  await manager.auth.sendLink({ email })
  const tab = await context.newPage()
  await tab.goto((await server.mailTo(email)).link)
  await expect(text(tab, "1 unsent change will wait")).toBeVisible()
  await fill(tab, { Password: PASSWORD })
  await tap(tab, "Continue")
  await expect(page.getByRole("heading", { name: "South Team" })).toBeVisible()
})

test("a caller who comes through a proxy is offered no new account", async ({ page, manager }) => {
  await page.setExtraHTTPHeaders({ "x-forwarded-for": "203.0.113.7" })
  await page.goto("/app/")
  await expect(text(page, "takes no new agencies")).toBeVisible()
  await expect(page.getByRole("tab", { name: "New account" })).toBeHidden()
  await fill(page, { "E-mail": manager.member.email, Password: PASSWORD })
  await tap(page, "Sign in")
  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()
})

test("a 401 clears the token and returns to Sign-in", async ({ page, server, manager }) => {
  await page.routeWebSocket(/\/ws/, () => {})
  await openAs(page, manager)
  await expect(page.getByLabel("All agents: 0")).toBeVisible()
  await clientOf(server.url, await tokenOf(page)).auth.logout()
  await tap(page, "Agents", "tab")
  await expect(field(page, "Password")).toBeVisible()
  await expect(text(page, "Toolkit")).toBeHidden()
  expect(await tokenOf(page)).toBeNull()
})

test("settings are saved, and signing out wipes the browser", async ({ page, manager }) => {
  await openAs(page, manager, "settings")
  await tap(page, /Agency profile/)
  await fill(page, { "Agency name": "Coast Team" })
  await tap(page, "Save")
  await tap(page, "Light", "tab")
  await page.reload()
  await expect(text(page, "Coast Team · KES")).toBeVisible()
  await expect(page.getByRole("tab", { name: "Light" })).toHaveAttribute("aria-selected", "true")
  await tap(page, "System", "tab")
  for (const [colorScheme, ground] of [
    ["dark", "rgb(0, 0, 0)"],
    ["light", "rgb(255, 255, 255)"],
  ]) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator("body")).toHaveCSS("background-color", ground)
  }

  await tap(page, "Sign out")
  await tap(page, "Sign out")
  await expect(field(page, "Password")).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Coast|Mara|token/)
})
