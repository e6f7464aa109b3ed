import { openAs, tap, text } from "./support/app"
import { activeAgent, assignTo, expect, publishedProgram, test } from "./support/test"

test("an agent prints their certificate, and is then asked to take a module again", async ({
  page,
  context,
  manager,
}) => {
  const agent = await activeAgent(manager, "Asha Rao")
  const program = await publishedProgram(manager, ["Greeting", "Prices"])
  const { id } = await assignTo(manager, program, agent)
  for (const module of program.modules) await manager.assignments.mark({ id, moduleId: module.id })

  const phone = await context.newPage()
  await phone.goto(`/agent?code=${agent.code}`)
  await tap(phone, "Continue")
  await tap(phone, "Programs", "link")
  await tap(phone, /Selling well/, "link")
  await tap(phone, "Your certificate", "link")
  await expect(phone.getByRole("heading", { name: "Asha Rao" })).toBeVisible()
  await phone.evaluate(() => (window.print = () => (document.title = "Printed")))
  await tap(phone, /^Print/)
  await expect(phone).toHaveTitle("Printed")

  await openAs(page, manager, `programs/${program.id}`)
  await tap(page, "More actions")
  await tap(page, "Everyone takes this again")
  await tap(page, "Greeting", "checkbox")
  await tap(page, "Ask everyone")
  await expect(text(page, "0 of 1 completed")).toBeVisible()

  await tap(phone, "Back", "link")
  await expect(text(phone, "1 of 2 done")).toBeVisible()
  await expect(text(phone, "Your certificate")).toBeVisible()
})
