import { readFile } from "node:fs/promises"

import { button, field, fill, openAs, pickFile, tap, text } from "./support/app"
import {
  activeAgent,
  clientOf,
  expect,
  invitedAgent,
  pdfBytes,
  person,
  publishedProgram,
  refusal,
  sendDocument,
  targetFor,
  test,
} from "./support/test"

test.use({ permissions: ["clipboard-read", "clipboard-write"] })
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText())

test("acceptance 3: Approve is disabled until documents are submitted", async ({
  page,
  manager,
}) => {
  const asha = await invitedAgent(manager, "Asha Rao")
  await openAs(page, manager, "agents")
  await tap(page, /Asha Rao/)
  await expect(button(page, "Approve")).toBeDisabled()
  await expect(text(page, "Not submitted for review. No documents.")).toBeVisible()

  await sendDocument(asha, "National ID")
  await asha.companion.submit()
  await tap(page, /^National ID/)
  await expect(text(page, "1 page")).toBeVisible()
  await tap(page, "Back")
  await tap(page, "Approve")
  await expect(text(page, /^Ready to work$/)).toBeVisible()
  expect(await manager.agents.get({ id: asha.id })).toMatchObject({
    status: "active",
    approvedAt: expect.any(String),
  })
})

test("a manager adds a document and submits on an agent's behalf", async ({ page, manager }) => {
  await manager.checklist.create({ kind: "licence", label: "Licence", expires: true })
  const { id } = await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, `agents/${id}`)
  await tap(page, "Licence Missing")
  await tap(page, "Choose a photo or file")
  await expect(text(page, "Enter the date on which it expires.")).toBeVisible()
  await page.getByLabel("Expiry date", { exact: true }).fill("2099-03-01")
  await pickFile(page, "Choose a photo or file", "licence.pdf", pdfBytes())
  await expect(text(page, "Valid to 1 Mar 2099")).toBeVisible()

  await tap(page, "Submit on their behalf")
  await expect(button(page, "Approve")).toBeEnabled()
  expect((await manager.agents.history({ id })).items.slice(0, 2)).toMatchObject([
    { action: "agent.submitted", actor: { kind: "manager" } },
    { action: "document.added", actor: { kind: "manager" } },
  ])
})

test("an agent hands over and leaves, returns, then is deleted after a list of what goes", async ({
  page,
  manager,
}) => {
  const { id } = await activeAgent(manager, "Asha Rao")
  const heir = await manager.agents.create({ ...person("Grace Otieno"), code: "AG-2" })
  const task = await manager.tasks.create({ title: "Visit shops", shares: [{ agentId: id }] })
  await targetFor(manager, { id }, { periodEnd: "2199-01-01" })
  await openAs(page, manager, `agents/${id}`)
  await tap(page, "More actions")
  await tap(page, "Deactivate")
  await tap(page, "Hand over Visit shops")
  await tap(page, "Grace Otieno AG-2")
  await tap(page, "Reassign")
  await expect(button(page, "Hand over Visit shops")).toBeHidden()
  expect((await manager.tasks.get({ id: task.id })).shares).toMatchObject([{ agentId: heir.id }])
  await expect(button(page, /^SIM cards/)).toBeVisible()

  await tap(page, "Resigned", "radio")
  await page.getByLabel("Last day", { exact: true }).fill("2027-03-31")
  await tap(page, "Deactivate")
  await expect(page.getByRole("status").filter({ hasText: "Reason: Resigned" })).toContainText(
    "Last day: 31 Mar",
  )
  await tap(page, "Reactivate")
  await expect(text(page, /^Ready to work$/)).toBeVisible()

  await tap(page, "More actions")
  await tap(page, "Delete")
  await expect(page.getByRole("dialog")).toContainText("1 document and its file")
  await tap(page, "Delete")
  await expect(page).toHaveURL("/app/agents")
  await expect(button(page, /^Grace Otieno/)).toBeVisible()
  await expect(button(page, /^Asha Rao/)).toBeHidden()
})

test("with no mail server, adding agents offers their links, which can be revoked", async ({
  page,
  manager,
}) => {
  // As on a page that is opened over plain http:// from another computer.
  await page.addInitScript("delete Crypto.prototype.randomUUID")
  await openAs(page, manager, "agents/new")
  await fill(page, { Name: "Asha Rao", "E-mail": "asha@example.com", Phone: "0712000123" })
  await tap(page, "Save and add another")
  await expect(field(page, "Name")).toHaveValue("")
  await expect(text(page, "Nothing was mailed")).toBeVisible()
  await tap(page, "Copy", "tab")
  await tap(page, "Copy message")
  await expect
    .poll(() => clipboard(page))
    .toMatch(/^Hello Asha Rao,\s+North Team [^]*\/agent\?code=/)

  await fill(page, { Name: "Grace Otieno", "E-mail": "grace@example.com", Phone: "0712000124" })
  await tap(page, "Save")
  await expect(page.getByRole("heading", { name: "Grace Otieno", exact: true })).toBeVisible()
  await tap(page, "Copy message")
  await expect(text(page, "Message for Grace Otieno copied")).toBeVisible()
  const [, code] = (await clipboard(page)).match(/\?code=(\w+)/)
  const open = () => clientOf(manager.url).companion.openSession({ code })
  expect((await open()).agent.name).toBe("Grace Otieno")
  await expect(text(page, "They opened their link today.")).toBeVisible()

  await tap(page, "Revoke")
  await tap(page, "Revoke")
  await expect(text(page, "None of their earlier links work.")).toBeVisible()
  expect((await refusal(open())).code).toBe("link_invalid")
})

test("all who match a search are exported, grouped, assigned a program and invited again", async ({
  page,
  manager,
}) => {
  for (const name of ["José Silva", "Josefa Lind", "Joseph Bello", "Asha Rao"])
    await manager.agents.create({ ...person(name), invite: false })
  const program = await publishedProgram(manager)
  const namesWhere = async (wanted) =>
    (await manager.agents.list()).items.filter(wanted).map(({ name }) => name)
  await openAs(page, manager, "agents")
  await page.getByRole("searchbox").fill("JOSE")
  await expect(page.getByRole("radio", { name: "Invited 3" })).toBeVisible()

  await tap(page, "More actions")
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, "Export this list as CSV"),
  ])
  const exported = await readFile(await download.path(), "utf8")
  expect([exported.includes("José Silva"), exported.includes("Asha")]).toEqual([true, false])

  await tap(page, "Select agents")
  await tap(page, "Select all 3")
  await tap(page, /Joseph/, "checkbox")
  await tap(page, "Add to a group")
  await tap(page, "New group")
  await fill(page, { "Group name": "Coast" })
  // The list with the new group arrives only after the menu has opened again.
  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.context().route(/\/groups\?/, (route) => released.then(() => route.continue()))
  await tap(page, "Create")
  await expect(text(page, "Coast now has 2 agents")).toBeVisible()

  await tap(page, "Select agents")
  await tap(page, /Joseph/, "checkbox")
  await tap(page, "Add to a group")
  release()
  await tap(page, "Coast")
  await expect(text(page, "Coast now has 3 agents")).toBeVisible()

  await tap(page, "Select agents")
  await tap(page, /Josefa/, "checkbox")
  await tap(page, "Assign a program")
  await tap(page, new RegExp(program.title))
  await tap(page, /^Assign to 1/)
  await tap(page, "Done")
  const { items } = await manager.assignments.list({ programId: program.id })
  expect(items).toMatchObject([{ agentName: "Josefa Lind" }])

  await tap(page, "Invite")
  await expect(page.getByRole("dialog")).toContainText("E-mail is not set up")
  await tap(page, "Invite")
  await expect
    .poll(() => namesWhere(({ invitation }) => invitation.state !== "none"))
    .toEqual(["Josefa Lind"])
  await expect(button(page, "WhatsApp Josefa Lind")).toBeVisible()
})

test("saving opens the agent and their link while it is unknown whether mail goes out", async ({
  page,
  manager,
}) => {
  await page.route("/mail", (route) => route.fulfill({ status: 500 }))
  await openAs(page, manager, "agents/new")
  await fill(page, { Name: "Asha Rao", "E-mail": person().email, Phone: "0712000123" })
  await tap(page, "Save")
  await expect(button(page, "Approve")).toBeDisabled()
})

test("with a mail server, saving returns to the list, and an invitation can be sent again", async ({
  page,
  manager,
  server,
}) => {
  await page.route("/mail", async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), state: "sending" } }),
  )
  const { email } = person()
  await Promise.all([page.waitForResponse("/mail"), openAs(page, manager, "agents/new")])
  await fill(page, { Name: "Asha Rao", "E-mail": email, Phone: "0712000123" })
  await tap(page, "Save")
  await expect(page).toHaveURL("/app/agents")
  const first = await server.mailTo(email)

  await tap(page, /Asha Rao/)
  await tap(page, "E-mail again")
  expect((await server.mailTo(email, 2)).code).not.toBe(first.code)
  await page.unrouteAll({ behavior: "wait" })
})
