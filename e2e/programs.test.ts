import { readFile } from "node:fs/promises"

import { button, field, fill, openAs, pickFile, tap, text } from "./support/app"
import {
  activeAgent,
  assignTo,
  expect,
  invitedAgent,
  pdfBytes,
  person,
  publishedProgram,
  sendDocument,
  signInAgent,
  test,
} from "./support/test"

const figure = (page, name) => page.getByRole("group", { name, exact: true })
const agentsNamed = (manager, ...names) =>
  Promise.all(names.map((name) => activeAgent(manager, name)))
const groupOf = (manager, name, agents) =>
  manager.groups.create({ name, agentIds: agents.map(({ id }) => id) })

test("the main job: onboard an agent, train them, and watch the progress", async ({
  page,
  manager,
}) => {
  await openAs(page, manager, "agents/new")
  await fill(page, { Name: "Asha Rao", "E-mail": person().email, Phone: "0712 000 123" })
  await tap(page, "Save")
  await expect(text(page, "Asha Rao added")).toBeVisible()
  const { id } = (await manager.agents.list()).items[0]
  await expect(button(page, "Approve")).toBeDisabled()
  const agent = await signInAgent(manager, id)
  await sendDocument(agent)
  await agent.companion.submit()
  await expect(button(page, "Approve")).toBeEnabled()
  await tap(page, "Approve")
  await expect(text(page, "Asha Rao approved")).toBeVisible()

  await tap(page, "Programs", "tab")
  await tap(page, "New program")
  await tap(page, /Blank program/)
  await fill(page, { Title: "Selling well" })
  await tap(page, "Add module")
  await fill(page, { "Module title": "Greeting", Text: "Say who you are." })
  await tap(page, "Add next")
  await fill(page, { "Module title": "Closing" })
  await tap(page, "Done")
  await tap(page, "Publish")
  await tap(page, "Assign")
  await tap(page, /Asha Rao/, "checkbox")
  await tap(page, "Assign to 1 agent")
  await tap(page, "See progress")
  await expect(button(page, /Asha Rao/)).toContainText("Not started")

  const [assignment] = (await agent.companion.assignments()).items
  for (const [at, { id: moduleId }] of assignment.modules.entries()) {
    await agent.companion.completeModule({ id: assignment.id, moduleId })
    await expect(button(page, /Asha Rao/)).toContainText(`${(at + 1) * 50}%`)
  }
  await expect(figure(page, "1 of 1 completed: 100%")).toBeVisible()
  await tap(page, "Back")
  await expect(button(page, /Selling well/)).toContainText("1 of 1 completed")
  await tap(page, "Agents", "tab")
  await expect(button(page, /Selling well.*Completed/)).toContainText("100%")
})

test("acceptance 4: a group of three and one of its members make three assignments", async ({
  page,
  manager,
}) => {
  await groupOf(
    manager,
    "Coast",
    await agentsNamed(manager, "Asha Rao", "Grace Otieno", "Ravi Nair"),
  )
  const program = await publishedProgram(manager)
  await openAs(page, manager, `programs/${program.id}`)
  await tap(page, "Assign")
  await tap(page, /Asha Rao/, "checkbox")
  await expect(button(page, "Assign to 1 agent")).toBeVisible()
  await tap(page, "Groups", "tab")
  await tap(page, /Coast/, "checkbox")
  await tap(page, "Set due date")
  await page.getByLabel("Due date", { exact: true }).fill("2099-03-01")
  await tap(page, "Done")
  await tap(page, "Assign to 3 agents")
  await expect(figure(page, "assigned: 3")).toBeVisible()
  const { items } = await manager.assignments.list({ programId: program.id })
  expect(items.map(({ dueDate }) => dueDate)).toEqual(Array(3).fill("2099-03-01"))
})

test("acceptance 5: three of four modules are 75%, and the fourth completes it", async ({
  page,
  manager,
}) => {
  const { id } = await assignTo(
    manager,
    await publishedProgram(manager),
    await activeAgent(manager),
  )
  await openAs(page, manager, `assignments/${id}`)
  const lastRow = page.getByRole("checkbox", { name: "D", exact: true })
  const place = await lastRow.boundingBox()
  for (const title of ["A", "B", "C"]) await tap(page, title, "checkbox")
  await expect(figure(page, "3 of 4 modules: 75%")).toBeVisible()
  // Rows that moved as answers came would take taps meant for their neighbours.
  expect(await lastRow.boundingBox()).toEqual(place)
  await tap(page, "D", "checkbox")
  await expect(text(page, "Completed")).toBeVisible()
  await expect(text(page, "Marked by Mara Owner")).toHaveCount(4)
  expect(await manager.assignments.get({ id })).toMatchObject({ percent: 100, status: "completed" })

  await tap(page, /^D/, "checkbox")
  await tap(page, "Mark not done")
  await expect(figure(page, "3 of 4 modules: 75%")).toBeVisible()
  await tap(page, "More actions")
  await tap(page, "Change due date")
  await page.getByLabel("Due date", { exact: true }).fill("2020-03-01")
  await tap(page, "Done")
  await expect(text(page, "Overdue")).toBeVisible()
  await tap(page, "More actions")
  await tap(page, "Unassign")
  await tap(page, "Unassign")
  await expect(text(page, "Unassigned")).toBeVisible()
  expect((await manager.assignments.list()).total).toBe(0)
})

test("assigning says who had it already, and who was left out and why", async ({
  page,
  manager,
}) => {
  const agents = await agentsNamed(manager, "Asha Rao", "Grace Otieno", "Ravi Nair")
  const program = await publishedProgram(manager)
  await assignTo(manager, program, agents[0])
  await manager.agents.deactivate({ id: agents[2].id })
  await openAs(page, manager, "programs/assign")
  await tap(page, /Selling well/)
  await tap(page, "Select all 3")
  await tap(page, "Assign to 1 agent")
  await expect(figure(page, "assigned: 1")).toBeVisible()
  for (const words of ["1 already assigned", "1 left out", "Ravi Nair", /^Inactive$/])
    await expect(text(page, words)).toBeVisible()
})

test("Agent Detail assigns a program, and counts it", async ({ page, manager }) => {
  const { id } = await activeAgent(manager)
  await publishedProgram(manager)
  await openAs(page, manager, `agents/${id}`)
  for (const name of ["Assign a program", /Selling well/, "Assign to 1 agent", "Done"])
    await tap(page, name)
  await expect(text(page, "0 of 1 completed")).toBeVisible()
  await expect(button(page, /Selling well/)).toContainText("Not started")
})

test("a class is marked at once, and those behind are found, reminded and exported", async ({
  page,
  manager,
}) => {
  const [asha, grace, ravi] = await agentsNamed(manager, "Asha Rao", "Grace Otieno", "Ravi Nair")
  await groupOf(manager, "Coast", [asha, grace])
  const program = await publishedProgram(manager, ["Classroom"])
  for (const agent of [asha, ravi]) await assignTo(manager, program, agent)
  await assignTo(manager, program, grace, "2020-03-01")
  await openAs(page, manager, `programs/${program.id}`)

  await tap(page, /^Coast/, "radio")
  await tap(page, /1\. Classroom/)
  await expect(page.getByRole("checkbox")).toHaveCount(2)
  await tap(page, "Select all")
  await tap(page, /^Grace Otieno/, "checkbox")
  await tap(page, "Mark done for 1 agent")
  await expect(figure(page, "1 of 2 completed: 50%")).toBeVisible()
  await tap(page, "All groups", "radio")
  await expect(figure(page, "1 of 3 completed: 33%")).toBeVisible()

  await tap(page, "Remind the 2 who have not finished")
  await tap(page, "Cancel")
  await tap(page, "Overdue 1", "radio")
  await expect(button(page, /Ravi Nair/)).toBeHidden()
  await tap(page, "Remind the 1 who have not finished")
  await expect(text(page, "Reminded 1 agent.")).toBeVisible()
  await expect(button(page, "WhatsApp Grace Otieno")).toBeVisible()
  await tap(page, "Back")
  await tap(page, "More actions")
  const download = page.waitForEvent("download")
  await tap(page, "Export as CSV")
  const rows = (await readFile(await (await download).path(), "utf8")).trim().split("\n")
  expect(rows).toEqual([
    expect.stringContaining("Percent"),
    expect.stringContaining("Grace Otieno"),
  ])

  await manager.agents.deactivate({ id: grace.id })
  await expect(figure(page, "1 of 2 completed: 50%")).toBeVisible()
  await expect(button(page, /Grace Otieno/)).toBeHidden()
  await tap(page, "Inactive or rejected 1", "radio")
  await expect(button(page, /Grace Otieno/)).toContainText("Not started")
  await expect(button(page, /^Remind/)).toBeHidden()
})

test("an archived program leaves the list and comes back, and an unheld one is deleted", async ({
  page,
  manager,
}) => {
  const { id } = await publishedProgram(manager)
  await openAs(page, manager, `programs/${id}`)
  for (const name of ["More actions", "Archive", "Archive"]) await tap(page, name)
  await expect(text(page, "This program is archived")).toBeVisible()
  await tap(page, "Back")
  await expect(text(page, "No training yet")).toBeVisible()
  for (const name of ["Archived programs", /Selling well/, "Restore"]) await tap(page, name)
  await expect(button(page, "Assign")).toBeVisible()
  for (const name of ["More actions", "Delete", "Delete"]) await tap(page, name)
  await expect(text(page, "Program deleted")).toBeVisible()
  expect((await manager.programs.list()).total).toBe(0)
})

const OUTLINE = `# Solar lamps

## What we sell
A lamp that charges **in a day**.

## Prices
It costs 1,200.`

test("both people: paste, quiz, assign, fail, pass, edit and print", async ({
  page,
  context,
  manager,
}) => {
  const asha = await activeAgent(manager, "Asha Rao")
  await groupOf(manager, "Coast", [asha, await invitedAgent(manager, "Ravi Nair")])
  await openAs(page, manager, "programs/new")
  await tap(page, /Paste text/)
  await fill(page, { Text: OUTLINE })
  await tap(page, "Continue")
  await tap(page, "Open in the editor")
  await expect(field(page, "Title")).toHaveValue("Solar lamps")

  await tap(page, /^2\. Prices/)
  await tap(page, "Attach from the toolkit")
  await pickFile(page, "Upload a file", "Price list.pdf", pdfBytes())
  await expect(button(page, "Remove the attachment")).toBeVisible()
  await tap(page, "Add a quiz")
  await fill(page, {
    "Question 1": "What does it cost?",
    "Question 1, option 1": "900",
    "Question 1, option 2": "1,200",
  })
  await tap(page, "Done")
  await tap(page, "Publish")
  await tap(page, /Mark the right answer.*Module 2, question 1/)
  await tap(page, "Question 1, option 2 is right", "radio")
  await tap(page, "Done")
  await tap(page, "Publish")
  await tap(page, "Assign")
  await tap(page, "Groups", "tab")
  await tap(page, /Coast/, "checkbox")
  await tap(page, "Assign to 2 agents")
  await tap(page, "See progress")

  const phone = await context.newPage()
  await phone.goto(`/agent?code=${asha.code}`)
  await tap(phone, "Continue")
  await tap(phone, /Solar lamps/, "link")
  await tap(phone, "Start", "link")
  await tap(phone, "Mark as done")
  await expect(button(page, /Asha Rao/)).toContainText("50%")
  await expect(phone.getByRole("link", { name: /Price list/ })).toBeVisible()
  await tap(phone, "900", "radio")
  await tap(phone, "Check my answers")
  await expect(text(phone, "Not passed")).toBeVisible()
  await tap(phone, "1,200", "radio")
  await tap(phone, "Try again")
  await expect(figure(page, "1 of 2 completed: 50%")).toBeVisible()

  await tap(page, "Edit program")
  await tap(page, "Add module")
  await fill(page, { "Module title": "Repairs" })
  await tap(page, "Done")
  await tap(page, "Save changes")
  await expect(figure(page, "1 is reopened")).toBeVisible()
  expect((await manager.programs.list()).items[0].moduleCount).toBe(2)
  await tap(page, "Save for everyone")
  await expect(button(page, /Asha Rao/)).toContainText("67%")

  await tap(page, /Asha Rao/)
  await expect(page.getByRole("checkbox", { name: /Prices/ })).toContainText(
    /Failed with 0%.*Passed with 100%/,
  )
  await tap(page, "More actions")
  await tap(page, "Training record")
  await tap(page, "Print")
  const printed = page.frameLocator("#print-frame").locator("body")
  await expect(printed).toContainText(/Asha Rao.*Solar lamps.*Prices.*100/s)
  await expect(printed).not.toContainText("Repairs")
})
