import { button, field, fill, openAs, tap, text } from "./support/app"
import {
  activeAgent,
  batchFor,
  expect,
  newAgency,
  pdf,
  person,
  targetFor,
  test,
} from "./support/test"

const figure = (page, name) => page.getByRole("group", { name, exact: true })

test("an approved result of 120 in 100 shows as 120 %, and a rejected one returns to the agent", async ({
  page,
  manager,
}) => {
  const agents = [await activeAgent(manager, "Asha Rao"), await activeAgent(manager, "Ben Otieno")]
  await openAs(page, manager, "targets")
  await tap(page, "New target")
  await fill(page, {
    "Product or metric": "SIM cards",
    "Goal for each agent": "100",
    Unit: "sales",
  })
  await tap(page, /Choose agents or groups/)
  await tap(page, "Select all 2")
  await tap(page, "Done")
  await field(page, "Period end").fill("2020-01-01")
  await tap(page, "Set target")
  await expect(text(page, "The period must end on or after its start.")).toBeVisible()
  await field(page, "Period end").fill("2199-01-01")
  await tap(page, "Set target")
  await expect(button(page, /Ben Otieno.*SIM cards.*100 sales/)).toBeVisible()

  await tap(page, "Home", "tab")
  for (const agent of agents) {
    const [{ id }] = (await agent.companion.targets()).items
    const { fileKey } = await agent.files.upload({ file: pdf("Sales log.pdf") })
    await agent.companion.submitTarget({ id, achievedValue: 120, evidenceKey: fileKey })
  }
  await tap(page, "Targets awaiting review: 2")
  await tap(page, /Asha Rao/)
  await expect(figure(page, "120 of 100 sales: 120%")).toBeVisible()
  await expect(page.locator("canvas").filter({ visible: true })).toBeVisible()
  await tap(page, "Approve")

  await expect(page.getByRole("heading", { name: "Ben Otieno" })).toBeVisible()
  await expect(text(page, "Asha Rao's result approved")).toBeVisible()
  await tap(page, "Reject")
  await fill(page, { Reason: "The log shows 80" })
  await tap(page, "Reject")
  await expect(text(page, "Nothing to review")).toBeVisible()
  await tap(page, "Active", "tab")
  await expect(button(page, /Ben Otieno.*Sent back/)).toBeVisible()
  expect((await agents[1].companion.targets()).items).toMatchObject([
    { status: "assigned", reviewNote: "The log shows 80" },
  ])

  await tap(page, "Back")
  await expect(button(page, "Asha Rao: 120%")).toBeVisible()
  await expect(button(page, /^Ben Otieno:/)).toBeHidden()
})

test("a result that changes on show pauses Approve, and one that a colleague decides leads on", async ({
  page,
  manager,
}) => {
  const submitted = []
  for (const name of ["Asha Rao", "Ben Otieno"]) {
    const agent = await activeAgent(manager, name)
    const { id } = await targetFor(manager, agent)
    await agent.companion.submitTarget({ id, achievedValue: 80 })
    submitted.push({ agent, id })
  }
  await openAs(page, manager)
  await tap(page, "Targets awaiting review: 2")
  await tap(page, /Asha Rao/)
  await expect(button(page, "Approve")).toBeEnabled()
  const paused = await button(page, "Approve").evaluateHandle((approve) => {
    const seen = []
    new MutationObserver(() => seen.push(approve.disabled)).observe(approve, { attributes: true })
    return seen
  })
  for (const { agent, id } of submitted)
    await agent.companion.submitTarget({ id, achievedValue: 800 })
  await expect(figure(page, "800 of 100 sales: 800%")).toBeVisible()
  expect(await paused.jsonValue()).toContain(true)

  await manager.targetAssignments.reject({ id: submitted[0].id, note: "Count again" })
  await tap(page, "Next result")
  await expect(page.getByRole("heading", { name: "Ben Otieno" })).toBeVisible()
})

test("a manager records a result for an agent, and approves it", async ({ page, manager }) => {
  await targetFor(manager, await activeAgent(manager, "Asha Rao"), { periodEnd: "2199-01-01" })
  await openAs(page, manager, "targets")
  await tap(page, /Asha Rao/)
  await tap(page, "Record a result")
  await fill(page, { "Achieved, in sales": "82.5" })
  await tap(page, "Save")
  await expect(figure(page, /^82.5 of 100 sales/)).toBeVisible()
  await expect(text(page, `Recorded by ${manager.member.name}`)).toBeVisible()
  await expect(button(page, "Approve")).toBeVisible()
})

test("offline, a result opens from its row though it was never opened, and cannot be decided", async ({
  page,
  context,
  manager,
}) => {
  const agent = await activeAgent(manager, "Asha Rao")
  await agent.companion.submitTarget({
    id: (await targetFor(manager, agent)).id,
    achievedValue: 80,
  })
  await openAs(page, manager, "targets?stage=review")
  await expect(button(page, /Asha Rao/)).toBeVisible()
  await context.setOffline(true)
  await tap(page, /Asha Rao/)
  await expect(figure(page, "80 of 100 sales: 80%")).toBeVisible()
  await expect(button(page, "Approve. Needs a connection")).toBeDisabled()
})

test("a batch cannot be saved beyond what was received, and is locked once finalised", async ({
  page,
  server,
}) => {
  const manager = await newAgency(server.url, { currency: "INR" })
  for (const name of ["Asha Rao", "Ben Otieno", "Cara Dias"])
    await manager.agents.create(person(name))
  await openAs(page, manager, "payouts")
  await tap(page, "New payout batch")
  await fill(page, { "Company reference": "ACME-031", "Amount received, INR": "10,000" })
  await tap(page, "Add agents")
  await tap(page, "Select all 3")
  await tap(page, "Done")
  await fill(page, { "Amount for Asha Rao": "6,000" })
  await page.keyboard.press("Enter")
  await page.keyboard.type("5000")
  await expect(figure(page, "Unallocated, INR: −1,000")).toBeInViewport()
  await tap(page, "Save draft")
  await expect(page.getByRole("alert")).toContainText("more than the amount received")
  expect((await manager.payouts.list()).total).toBe(0)

  await fill(page, { "Amount for Ben Otieno": "4000.005" })
  await expect(text(page, "INR has at most 2 decimal places.")).toBeVisible()
  await fill(page, { "Amount for Ben Otieno": "4000" })
  await expect(figure(page, "Unallocated, INR: 0")).toBeVisible()
  await tap(page, "Finalise")
  await expect(page.getByRole("alert")).toContainText("give Cara Dias an amount")
  await tap(page, "Remove that line")
  await tap(page, "Finalise")
  await expect(text(page, "Finalise this batch?")).toBeVisible()
  const finalising = new Promise((caught) => page.route("/payouts/*/finalise", caught))
  await tap(page, "Finalise")
  const held = await finalising
  await field(page, "Amount for Ben Otieno").press("9")
  await expect(field(page, "Amount for Ben Otieno")).toHaveValue("4000")
  await held.continue()
  await expect(text(page, /Finalised on .*, and locked/)).toBeVisible()
  await expect(page.getByRole("textbox")).toHaveCount(0)
  expect((await manager.payouts.list()).items).toMatchObject([
    { status: "finalised", amountReceived: 1_000_000, allocated: 1_000_000 },
  ])

  await tap(page, /Asha Rao/)
  await expect(button(page, /ACME-031.*INR\s6,000/)).toBeVisible()
  await tap(page, "More actions")
  await tap(page, "Delete")
  await expect(text(page, /cannot be deleted/)).toBeVisible()
  await tap(page, "Deactivate")
  await expect(text(page, /Asha Rao .*deactivated, not deleted/)).toBeVisible()
})

test("a draft follows a colleague's edit until it is typed in, and then both are kept", async ({
  page,
  manager,
}) => {
  const agent = await manager.agents.create(person("Asha Rao"))
  const { id } = await batchFor(manager, [[agent, 4000]])
  await openAs(page, manager, "payouts")
  await tap(page, /ACME-031/)
  await expect(figure(page, "Unallocated, KES: 60")).toBeVisible()
  await manager.payouts.update({ id, amountReceived: 20_000 })
  await expect(figure(page, "Unallocated, KES: 160")).toBeVisible()

  await fill(page, { "Amount for Asha Rao": "19.99" })
  await manager.payouts.update({ id, companyRef: "Theirs" })
  await tap(page, "Save draft")
  await expect(field(page, "Company reference")).toHaveValue("Theirs")
  await expect(field(page, "Amount for Asha Rao")).toHaveValue("19.99")
  await tap(page, "Back")
  await expect(text(page, /KES\s19.99 allocated of 200/)).toBeVisible()
  await expect(button(page, /^Theirs/)).toBeVisible()
})

test("Home's filters narrow its figures, and follow a tap to the list", async ({
  page,
  manager,
}) => {
  const agents = [await activeAgent(manager, "Asha Rao"), await activeAgent(manager, "Ben Otieno")]
  await manager.groups.create({ name: "Coast", agentIds: [agents[0].id] })
  for (const agent of agents) {
    const { id } = await targetFor(manager, agent)
    await agent.companion.submitTarget({ id, achievedValue: 99.75 })
    await manager.targetAssignments.approve({ id })
  }
  await openAs(page, manager)
  await expect(button(page, /^SIM cards: 199.5 sales/)).toBeVisible()
  await expect(button(page, "Asha Rao: 99%")).toBeVisible()

  await tap(page, "Coast", "radio")
  await expect(button(page, /^SIM cards: 99.75 sales/)).toBeVisible()
  await tap(page, "Active: 1")
  await expect(button(page, /Asha Rao/)).toBeVisible()
  await expect(button(page, /Ben Otieno/)).toBeHidden()
  await tap(page, "All groups", "radio")
  await expect(button(page, /Ben Otieno/)).toBeVisible()
  await tap(page, "Back")

  await tap(page, "Date range: All time")
  await field(page, "From").fill("2027-04-01")
  await tap(page, "Apply")
  await expect(text(page, "No approved results to show.")).toHaveCount(2)
})
