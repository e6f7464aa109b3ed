import { spawnDemo } from "../server/test/support/process"
import { button, field, fill, openAs, pickFile, tap, text } from "./support/app"
import { faultsOn } from "./support/audit"
import {
  activeAgent,
  assignTo,
  expect,
  invitedAgent,
  PASSWORD,
  person,
  publishedProgram,
  sendDocument,
  test as base,
} from "./support/test"
import { linksFor, readFromApp, walker } from "./support/walk"

const LONG_NAME = "Venkatanarasimharajuvaripeta श्रीनिवास Rao"
const options = ["Your badge", "The prices"].map((text, at) => ({ text, correct: at === 0 }))
const LESSON = {
  title: "Doors",
  body: "# Knock\n\nShow [your badge](https://example.com).\n\n| A | B |\n|-|-|\n| 1 | 2 |",
  quiz: { passMark: 100, questions: [{ text: "What is first?", kind: "single", options }] },
}

const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const demo = await spawnDemo()
      await use(demo)
      await demo.stop()
    },
    { scope: "worker", timeout: 360_000 },
  ],
  /** Waits for something to show, then checks the whole page. A test goes on after a fault. */
  audit: ({ page }, use) =>
    use(async (place, shown = page.getByRole("heading")) => {
      await shown.first().waitFor()
      expect.soft(await faultsOn(page), place).toEqual([])
    }),
})

// One worker, and so one server, takes the whole file.
test.describe.configure({ mode: "default" })
test.use({ viewport: { width: 360, height: 740 } })

test("every screen of the sample agency is accessible", async ({ page, server, audit }) => {
  test.slow()
  for (const { id } of (await server.manager.agents.list()).items)
    await server.manager.agents.update({ id, name: LONG_NAME })
  const open = walker(page)
  await openAs(page, { member: server, password: server.password }, "more")
  for (const { name, link } of await linksFor(server.manager)) {
    await open(link)
    await audit(`${name} at ${link}`)
  }
})

test("so are the way in, dialogs, toasts and what a tap reveals, in the light theme", async ({
  page,
  context,
  manager,
  audit,
}) => {
  const open = walker(page)
  const dialog = page.getByRole("dialog")
  const heading = (name) => page.getByRole("heading", { name })
  await page.addInitScript(() => (localStorage.device ??= JSON.stringify({ scheme: "light" })))

  await page.goto("/app/link?code=unknown")
  await audit("a sign-in link", page.getByText("no longer valid"))
  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(255, 255, 255)")
  await tap(page, "Go to sign-in")
  await tap(page, "Sign in")
  await audit("Sign-in with errors", page.getByRole("alert"))
  await tap(page, "New account", "tab")
  await fill(page, { "Your name": LONG_NAME, "E-mail": person().email, Password: PASSWORD })
  await audit("New account")
  await field(page, "Password").press("Enter")
  await audit("Create agency", button(page, "Sign out"))
  await page.evaluate(() => localStorage.removeItem("field-agency.token"))

  await openAs(page, manager)
  await audit("an empty Home", heading("North Team"))
  const agent = await activeAgent(manager, LONG_NAME)
  await open(`agents/${agent.id}`)
  await tap(page, "More actions")
  await audit("a menu", dialog)
  await tap(page, /^Delete/)
  await audit("a confirmation", heading(/^Delete/))
  await page.keyboard.press("Escape")
  await tap(page, "Add a document")
  await audit("a dialog with a form", dialog)
  await page.keyboard.press("Escape")

  await open("groups")
  await tap(page, "New group")
  await tap(page, "Create")
  await audit("a question with an error", dialog.getByRole("alert"))
  await page.keyboard.press("Escape")

  await open("meetings/new")
  await tap(page, /Choose/)
  await audit("the sheet of agents", dialog.getByRole("checkbox"))
  await tap(page, "Done")

  await manager.faq.create({ question: "When is pay day?", answer: "# Friday\n\n- By noon" })
  await open("chat")
  await field(page, "Ask a question").fill("When is pay day?")
  await page.keyboard.press("Enter")
  await audit("the chatbot's answer", heading("Friday"))

  const program = await publishedProgram(manager, [LESSON])
  await open(`programs/${program.id}/edit/${program.modules[0].id}`)
  await audit("a quiz in the editor")
  await tap(page, "Preview", "tab")
  await audit("its preview", heading("Knock"))

  await open("agents/import")
  await pickFile(page, "Choose a file", "roster.csv", "Name,Email,Phone\nOmar Ali,omar,0712345678")
  await audit("an import's report", text(page, /Row 2/))

  await open("agents")
  await tap(page, "Select agents")
  await tap(page, new RegExp(LONG_NAME), "checkbox")
  await audit("a selection")
  await page.route("**/agents/export*", (route) => route.fulfill({ status: 500 }))
  await tap(page, "More actions")
  await tap(page, /^Export/)
  await audit("a failure's toast", button(page, "Dismiss"))

  await open(`agents/${agent.id}/edit`)
  await context.setOffline(true)
  await fill(page, { Name: "Asha Rao" })
  await tap(page, "Save")
  const toast = page.getByRole("status").filter({ hasText: "Waiting to send" })
  const { y } = await toast.boundingBox()
  await audit("a toast and the Offline banner", text(page, "Offline"))
  const banner = await button(page, /Offline/).boundingBox()
  expect(y).toBeGreaterThanOrEqual(banner.y + banner.height)
  await tap(page, /Offline/)
  await audit("an unsent change", heading("Unsent changes"))
})

test("so is a crash", async ({ page, manager, audit }) => {
  await openAs(page, manager)
  await page.route("**/groups?*", (route) => route.fulfill({ json: { items: [null] } }))
  await page.reload()
  await audit("a crash", text(page, "Something went wrong"))
})

test("so is each of the agent's pages", async ({ page, manager, audit }) => {
  const follow = (name) => tap(page, name, "link")
  await manager.checklist.create({ kind: "permit", label: "Permit", expires: true })
  const optional = { required: false, hint: "As it is written on your card." }
  for (const entry of [
    { kind: "Bank account", type: "text", private: true },
    { kind: "Date of birth", type: "date" },
    { kind: "Code of conduct", type: "agreement", wording: "I will wear my badge." },
  ])
    await manager.checklist.create({ ...entry, ...optional, label: entry.kind })
  const agent = await invitedAgent(manager, LONG_NAME)
  for (const path of ["", "/nowhere", "?code=unknown", `?code=${agent.code}`]) {
    await page.goto(`/agent${path}`)
    await audit(`/agent${path}`)
  }
  await tap(page, "Continue")
  await audit("documents to send", button(page, "Submit for review"))
  await sendDocument(agent, "permit", { expiresOn: "2099-01-31" })
  await agent.companion.answer({ kind: "Bank account", value: "0112 9876 5432" })
  await page.reload()
  for (const summary of await page.locator("summary").all()) await summary.click()
  await audit("a document and an answer to change, and an agreement to read")
  await tap(page, "Submit for review")
  await audit("waiting", page.getByRole("heading", { name: "Waiting for review" }))
  await follow("Programs")
  await audit("no programs")

  await manager.agents.approve({ id: agent.id })
  await assignTo(manager, await publishedProgram(manager, [LESSON]), agent)
  await page.reload()
  await audit("programs", text(page, "Selling well"))
  await follow(/Selling well/)
  await audit("a program", text(page, "Doors"))
  await follow("Start")
  await tap(page, "The prices", "radio")
  await tap(page, "Check my answers")
  await audit("a lesson, with a failed quiz", page.getByRole("alert"))
  await tap(page, "Your badge", "radio")
  await tap(page, "Try again")
  await audit("a completed program", text(page, "You have completed"))

  const { id: meetingId } = await manager.meetings.create({
    title: LONG_NAME,
    purpose: "briefing",
    startAt: "2099-03-01T11:00:00Z",
    durationMin: 30,
    joinUrl: `https://meet.example.com/${"room".repeat(20)}`,
    agentIds: [agent.id],
  })
  await manager.faq.create({ question: LONG_NAME, answer: LESSON.body, forAgents: true })
  await page.emulateMedia({ colorScheme: "dark" })
  for (const path of ["to-do", `meetings/${meetingId}`, "help?q=unknown", "notices"]) {
    await page.goto(`/agent/${path}`)
    await audit(`${path}, dark`)
  }
  expect(await page.evaluate(() => getComputedStyle(document.body).backgroundColor)).toBe(
    "rgb(0, 0, 0)",
  )
})

const bare = (content) =>
  `<!doctype html><html lang="en"><title>Sample</title><main><h1>Sample</h1>${content}</main>`

test("in both themes, every tone of text stands out from every ground", async ({ page, audit }) => {
  const { palettes } = readFromApp("theme/colors.ts")
  const line = (color, ground) => `<p style="color: ${color}; background: ${ground}">Words</p>`
  const lines = Object.values(palettes).flatMap((colors) => [
    line(colors.inverse, colors.text),
    ...["ground", "surface", "raised"].flatMap((ground) =>
      ["text", "secondary", "dim", "danger"].map((tone) => line(colors[tone], colors[ground])),
    ),
  ])
  await page.setContent(bare(lines.join("")))
  await audit("the palettes")
})

test("the audit finds faint text, a small target and a line that is too wide", async ({ page }) => {
  await page.setContent(
    bare(`<p style="color: #aaa">Faint</p><p>${"w".repeat(80)}</p>
      <button style="width: 44px; height: 43px">Go</button>`),
  )
  expect(await faultsOn(page)).toEqual([
    "color-contrast: <p>Faint</p>",
    `sticks out: ${"w".repeat(80)}`,
    "44 × 43: Go",
  ])
})
