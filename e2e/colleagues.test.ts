import { button, field, fill, openAs, tap, text } from "./support/app"
import { expect, person, publishedProgram, SIM_TARGET, targetFor, test } from "./support/test"

const THEIR_PHONE = "+254712000999"
const taps = async (page, ...names) => {
  for (const name of names) await tap(page, name)
}

async function disconnect(page) {
  await page.context().setOffline(true)
  await expect(text(page, "Offline")).toBeVisible()
}

async function editAgent(page, fields) {
  await tap(page, "Edit agent")
  await fill(page, fields)
  await tap(page, "Save")
}

test("a form merges a colleague's other field, and asks about the one that both changed", async ({
  page,
  manager,
}) => {
  const { id } = await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, `agents/${id}/edit`)
  await expect(field(page, "Name")).toHaveValue("Asha Rao")
  await manager.agents.update({ id, email: "rao@example.com" })
  await expect(field(page, "E-mail")).toHaveValue("rao@example.com")
  await fill(page, { Name: "Asha Nair" })
  await manager.agents.update({ id, name: "Asha Menon", phone: THEIR_PHONE })
  await tap(page, "Save")
  await expect(page.getByRole("dialog")).toContainText("NameYoursAsha NairTheirsAsha MenonKeep")
  await tap(page, "Cancel")
  await expect(field(page, "Name")).toHaveValue("Asha Nair")
  await taps(page, "Save", "Keep mine")
  await expect(text(page, "Saved")).toBeVisible()
  expect(await manager.agents.get({ id })).toMatchObject({ name: "Asha Nair", phone: THEIR_PHONE })
})

test("each plain form leaves a colleague's other field as they set it", async ({
  page,
  manager,
}) => {
  const agentIds = [(await manager.agents.create(person("Asha Rao"))).id]
  const faq = await manager.faq.create({ question: "Pay day", answer: "The 5th." })
  const target = await manager.targets.create({ ...SIM_TARGET, agentIds })
  const entry = await manager.checklist.create({ kind: "permit", label: "Permit" })
  await openAs(page, manager)

  async function edit(path, area, params, label, mine, theirs) {
    await page.goto(`/app/${path}`)
    await fill(page, { [label]: Object.values(mine)[0] })
    await area.update({ ...params, ...theirs })
    await tap(page, "Save")
    await expect.poll(() => area.get(params)).toMatchObject({ ...mine, ...theirs })
    await expect(field(page, label)).toBeHidden()
  }
  await edit(
    `faq/${faq.id}`,
    manager.faq,
    { id: faq.id },
    "Answer",
    { answer: "The 7th." },
    { question: "When is pay day?" },
  )
  await edit(
    `targets/${target.id}/edit`,
    manager.targets,
    { id: target.id },
    "Unit",
    { unit: "packs" },
    { goalValue: 7 },
  )
  await edit(
    `checklist/document?id=${entry.id}`,
    manager.checklist,
    { id: entry.id },
    "Name",
    { label: "Trade permit" },
    { expires: true },
  )
  await edit(
    "settings/agency",
    manager.agency,
    {},
    "Agency name",
    { name: "South Team" },
    { timeZone: "Africa/Lagos" },
  )
})

test("a target is not deleted from a result that shows its old terms", async ({
  page,
  manager,
}) => {
  const { id, targetId } = await targetFor(manager, await manager.agents.create(person("Asha Rao")))
  await openAs(page, manager, `target-assignments/${id}`)
  await taps(page, "More actions", "Delete target")
  await manager.targets.update({ id: targetId, product: "Airtime" })
  await tap(page, "Delete target")
  await expect(page.getByRole("alert")).toContainText(manager.member.name)
  await expect(text(page, "Airtime").first()).toBeVisible()
  await taps(page, "More actions", "Delete target", "Delete target")
  await expect.poll(async () => (await manager.targets.list()).total).toBe(0)
})

test("a save whose answer was lost stops showing a failure once it is known to have worked", async ({
  page,
  manager,
}) => {
  const { id } = await publishedProgram(manager)
  await openAs(page, manager, `programs/${id}/edit`)
  await fill(page, { Title: "Selling more" })
  await page.route(`/programs/${id}`, async (route) => {
    if (route.request().method() === "GET") return route.continue()
    await route.fetch()
    await route.abort()
  })
  await Promise.all([page.waitForEvent("requestfailed"), tap(page, "Save changes")])
  await expect(button(page, "Saved")).toBeDisabled()
  await expect(text(page, /cannot be reached/)).toBeHidden()
})

test("a dialog asks in its own panel, and a delete says only what happened", async ({
  page,
  context,
  manager,
}) => {
  const { id } = await manager.folders.create({ name: "Manuals" })
  await manager.folders.create({ name: "Old", parentId: id })
  await openAs(page, manager, "toolkit")
  await taps(page, /Actions for Manuals/i, "Rename")
  await fill(page, { "Folder name": "Guides" })
  await manager.folders.update({ id, name: "Handbooks" })
  await tap(page, "Save")
  await expect(page.getByRole("dialog")).toContainText("YoursGuidesTheirsHandbooks")
  await tap(page, "Cancel")
  await expect(field(page, "Folder name")).toHaveValue("Guides")
  await taps(page, "Save", "Keep theirs")
  await expect(page.getByRole("dialog")).toBeHidden()
  await expect(text(page, "Handbooks")).toBeVisible()

  await disconnect(page)
  await taps(page, /Actions for Handbooks/i, "Delete", "Delete")
  await expect(text(page, "Waiting to send")).toBeVisible()
  await context.setOffline(false)
  await expect(button(page, /1 change refused/)).toBeVisible()
  expect(await manager.folders.get({ id })).toMatchObject({ name: "Handbooks" })
})

test("unsent edits say what each changes, and a delete stops at a colleague's work", async ({
  page,
  context,
  manager,
}) => {
  const asha = await manager.agents.create(person("Asha Rao"))
  const ben = await manager.agents.create(person("Ben Okoth"))
  await openAs(page, manager, `agents/${ben.id}`)
  await expect(button(page, "Edit agent")).toBeVisible()
  await taps(page, "Back", /Asha Rao/)
  await expect(button(page, "Edit agent")).toBeVisible()
  await disconnect(page)
  await editAgent(page, { Name: "Asha Nair" })
  await editAgent(page, { "E-mail": "nair@example.com" })
  await expect(button(page, "Edit agent")).toBeVisible()
  await taps(page, "Back", /Ben Okoth/, "More actions", "Delete", "Delete", /3 unsent changes/)
  await expect(text(page, "Name: Asha Nair")).toBeVisible()
  await expect(text(page, "E-mail: nair@example.com")).toBeVisible()

  await manager.agents.update({ id: asha.id, name: "Asha Menon", phone: THEIR_PHONE })
  await manager.agents.deactivate({ id: ben.id })
  await context.setOffline(false)
  await expect(text(page, /deactivated this agent/)).toBeVisible()
  await taps(page, "Compare", "Keep theirs")
  await expect
    .poll(() => manager.agents.get({ id: asha.id }))
    .toMatchObject({ name: "Asha Menon", email: "nair@example.com", phone: THEIR_PHONE })
  expect(await manager.agents.get({ id: ben.id })).toMatchObject({ status: "inactive" })
})

test("Fix waits for the answer, and a refused agent is corrected from their own screen", async ({
  page,
  context,
  manager,
}) => {
  const { email } = await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, "agents/new")
  await fill(page, { Name: "Grace Otieno", "E-mail": email, Phone: "0712000124" })
  await disconnect(page)
  await tap(page, "Save")
  await expect(text(page, "Waiting to send")).toBeVisible()
  await context.setOffline(false)
  await taps(page, /1 change refused/, "Fix")
  await fill(page, { Name: "Grace Njeri" })
  const refusal = page.waitForResponse((response) => response.status() === 409)
  await tap(page, "Save")
  await refusal
  await expect(page.getByRole("alert")).toContainText("already")
  await expect(button(page, "Save")).toBeEnabled()

  page.once("dialog", (leaving) => leaving.accept())
  await page.goto("/app/agents")
  await tap(page, /Grace Njeri/)
  await editAgent(page, { "E-mail": "grace@example.com" })
  await expect(text(page, "Saved")).toBeVisible()
  expect((await manager.agents.list({ q: "grace@example" })).items).toMatchObject([
    { name: "Grace Njeri" },
  ])
})

test("Fix does not pass over what a colleague changed after the refusal", async ({
  page,
  context,
  manager,
}) => {
  const { id } = await manager.agents.create(person("Asha Rao"))
  const { email } = await manager.agents.create(person("Ben Okoth"))
  await openAs(page, manager, `agents/${id}/edit`)
  await fill(page, { Name: "Asha Nair", "E-mail": email })
  await disconnect(page)
  await tap(page, "Save")
  await expect(text(page, "Waiting to send")).toBeVisible()
  await context.setOffline(false)
  await tap(page, /1 change refused/)
  await manager.agents.update({ id, name: "Asha Menon", phone: THEIR_PHONE })
  await page.reload()
  await tap(page, "Fix")
  await fill(page, { "E-mail": "nair@example.com" })
  await taps(page, "Save", "Keep theirs")
  await expect(text(page, "Everything is sent")).toBeVisible()
  expect(await manager.agents.get({ id })).toMatchObject({
    name: "Asha Menon",
    email: "nair@example.com",
    phone: THEIR_PHONE,
  })
})

test("a paid agent is deactivated only online, and their page then says so", async ({
  page,
  context,
  manager,
}) => {
  const { id } = await manager.agents.create(person("Asha Rao"))
  const lines = [{ agentId: id, amount: 100 }]
  const batch = { companyRef: "ACME-031", amountReceived: 100, period: "2027-01", lines }
  await manager.payouts.finalise({ id: (await manager.payouts.create(batch)).id })
  await openAs(page, manager, `agents/${id}`)
  await taps(page, "More actions", "Delete")
  await context.setOffline(true)
  await expect(button(page, "Deactivate. Needs a connection")).toBeDisabled()
  await context.setOffline(false)
  await tap(page, "Deactivate")
  await expect(button(page, "Reactivate")).toBeVisible()
})

test("what was typed outlives a record that is deleted elsewhere", async ({ page, manager }) => {
  const missed = () => page.waitForResponse((response) => response.status() === 404)
  const program = await manager.programs.create({ type: "training", title: "Selling" })
  await openAs(page, manager, `programs/${program.id}/edit`)
  await fill(page, { Title: "Selling well" })
  await Promise.all([missed(), manager.programs.remove({ id: program.id })])
  await tap(page, /^Save/)
  await expect(button(page, "Saved")).toBeDisabled()
  expect((await manager.programs.list()).items).toMatchObject([{ title: "Selling well" }])

  const entry = await manager.faq.create({ question: "Pay day", answer: "The 5th." })
  await page.goto(`/app/faq/${entry.id}`)
  await fill(page, { Answer: "The 7th." })
  await Promise.all([missed(), manager.faq.remove({ id: entry.id })])
  await tap(page, "Save")
  await expect(page.getByRole("alert")).toContainText("may have been deleted")
  await expect(field(page, "Answer")).toHaveValue("The 7th.")
})

test("Try again is withdrawn once something else has been typed", async ({ page, manager }) => {
  const agentId = (await manager.agents.create(person("Asha Rao"))).id
  const batch = { companyRef: "ACME-031", amountReceived: 100_000, period: "2027-01" }
  const { id } = await manager.payouts.create({ ...batch, lines: [{ agentId, amount: 10_000 }] })
  await openAs(page, manager, `payouts/${id}`)
  await page.route("**/finalise", (route) => route.fulfill({ status: 502, body: "Bad gateway" }))
  await tap(page, "Finalise")
  await page.getByRole("dialog").getByRole("button", { name: "Finalise" }).click()
  await expect(button(page, "Try again")).toBeVisible()
  await fill(page, { "Amount for Asha Rao": "999" })
  await expect(button(page, "Try again")).toBeHidden()
  await expect(page.getByRole("alert")).toContainText("The server failed")
})
