import { button, field, fill, openAs, tap, text } from "./support/app"
import { assignTo, expect, publishedProgram, submittedAgent, test } from "./support/test"

const taps = async (page, ...names) => {
  for (const name of names) await tap(page, name)
}
const unsent = (page, name) => button(page, new RegExp(`${name}.*Not sent yet`))

/** Opens a screen by its address without loading the page again. */
const go = (page, path) =>
  page.evaluate((to) => {
    history.pushState(null, "", to)
    dispatchEvent(new PopStateEvent("popstate"))
  }, `/app/${path}`)

async function pick(page, opener, name) {
  await tap(page, opener)
  await tap(page, name, "checkbox")
  await tap(page, "Done")
}

test("each kind of edit made offline outlives a reload, and reaches the server", async ({
  page,
  context,
  manager,
}) => {
  const asha = await submittedAgent(manager, "Asha Rao")
  const program = await publishedProgram(manager, ["Greeting", "Closing"])
  const assignment = await assignTo(manager, program, asha)
  await manager.folders.create({ name: "Manuals" })
  const old = await manager.faq.create({ question: "Old question", answer: "Old answer" })
  await openAs(page, manager, "agents")
  await expect(button(page, /Asha Rao/)).toBeVisible()
  for (const [path, words] of [
    [`agents/${asha.id}`, "Approve"],
    [`assignments/${assignment.id}`, "Greeting"],
    [`programs/${program.id}`, "Asha Rao"],
    ["toolkit", "Manuals"],
    ["faq", "Old question"],
  ]) {
    await go(page, path)
    await expect(text(page, words).first()).toBeVisible()
  }
  const shellIsKept = () =>
    navigator.serviceWorker.ready.then(() => caches.match("/app/")).then(Boolean)
  await expect.poll(() => page.evaluate(shellIsKept)).toBe(true)
  await context.setOffline(true)
  await expect(text(page, "Offline")).toBeVisible()

  await taps(page, /Old question/, /^Delete/, /^Delete/, "New question")
  await fill(page, { Question: "Pay day", Answer: "The 5th." })
  await tap(page, "Save")
  await expect(unsent(page, "Pay day")).toBeVisible()
  await expect(text(page, old.question)).toBeHidden()

  await go(page, "agents/new")
  await fill(page, { Name: "Grace Otieno", "E-mail": "grace@example.com", Phone: "0712000124" })
  await tap(page, "Save")
  // Leaving before the edit is stored would ask about unsaved input.
  await expect(field(page, "Phone")).toBeHidden()
  await go(page, "agents")
  await taps(page, /Grace Otieno/, "Add to a group", "New group")
  await fill(page, { "Group name": "Coast" })
  await taps(page, "Create", "Coast")
  await expect(page.getByRole("checkbox", { name: /Grace Otieno/ })).toBeVisible()
  for (const name of ["Coast East", "Coast North"]) {
    await taps(page, "More actions", "Rename group")
    await fill(page, { "Group name": name })
    await tap(page, "Rename")
    await expect(page.getByRole("heading", { name })).toBeVisible()
  }

  await go(page, "checklist")
  await tap(page, "Add entry")
  await fill(page, { Name: "Driving licence" })
  await tap(page, "Save")
  await expect(unsent(page, "Driving licence")).toBeVisible()

  await go(page, "programs/new")
  await tap(page, /Blank program/)
  for (const Title of ["Written", "Written on the bus"]) {
    await fill(page, { Title })
    await tap(page, "Save draft")
    await expect(button(page, "Not sent yet")).toBeDisabled()
  }

  await go(page, `assignments/${assignment.id}`)
  await tap(page, /^Greeting/, "checkbox")
  await expect(text(page, /1 of 2/).first()).toBeVisible()
  await go(page, `programs/${program.id}`)
  await tap(page, "Assign")
  await tap(page, /Grace Otieno/, "checkbox")
  await tap(page, /^Assign/)
  await expect(unsent(page, "New assignment")).toBeVisible()

  await go(page, "toolkit")
  await taps(page, "Add item", "New folder")
  await fill(page, { "Folder name": "Sales" })
  await taps(page, "Create", /^Sales Folder/, "Add item", "Add a link")
  await fill(page, { Title: "Rate card", Link: "https://example.com/rates" })
  await tap(page, "Save")
  await expect(unsent(page, "Rate card")).toBeVisible()

  await go(page, "meetings/new")
  await pick(page, /Choose agents or groups/, /Grace Otieno/)
  await fill(page, { Title: "Launch", Date: "2099-03-01", "Start time": "14:00" })
  await fill(page, { "Join link": "https://meet.example.com/a" })
  await tap(page, "Schedule and invite")
  await expect(button(page, "Cancel meeting. Needs a connection")).toBeDisabled()

  await go(page, "tasks/new")
  await fill(page, { Title: "Visit shops", "Total quantity (optional)": "10" })
  await pick(page, "Choose agents", /Grace Otieno/)
  await tap(page, "Create task")
  await expect(button(page, "Actions for Grace Otieno")).toBeVisible()

  await go(page, "targets")
  await tap(page, "New target")
  await fill(page, { "Product or metric": "SIM cards", "Goal for each agent": "9", Unit: "sales" })
  await pick(page, /Choose agents or groups/, /Grace Otieno/)
  await tap(page, "Set target")
  await expect(unsent(page, "SIM cards")).toBeVisible()

  await go(page, "payouts")
  await tap(page, "New payout batch")
  await fill(page, { "Company reference": "ACME-031", "Amount received, KES": "100" })
  await pick(page, "Add agents", /Grace Otieno/)
  await fill(page, { "Amount for Grace Otieno": "100" })
  await tap(page, "Save draft")
  await expect(page.getByRole("heading", { name: "Payout batch", exact: true })).toBeVisible()
  await tap(page, "Back")
  await expect(unsent(page, "ACME-031")).toBeVisible()

  const needsConnection = (name) =>
    expect(button(page, new RegExp(`^${name}.*Needs a connection`))).toBeDisabled()
  await tap(page, /ACME-031/)
  await needsConnection("Finalise")
  for (const [path, name] of [
    [`agents/${asha.id}`, "Approve"],
    ["agents/import", "Choose"],
    ["settings/agency", "Save"],
    ["settings/managers", "Invite"],
    ["settings/password", "Set password"],
  ]) {
    await go(page, path)
    await needsConnection(name)
  }
  await go(page, "toolkit")
  await tap(page, "Add item")
  await needsConnection("Upload a file")
  await tap(page, "Cancel")

  await go(page, "agents")
  await page.reload()
  await expect(unsent(page, "Grace Otieno")).toBeVisible()
  await tap(page, /17 unsent changes/)
  await expect(text(page, "Name: Coast North")).toBeVisible()
  await context.setOffline(false)
  await expect(text(page, "Everything is sent")).toBeVisible()

  const all = async (area, query) => (await manager[area].list(query)).items
  const [, grace] = await all("agents")
  const [, folder] = await all("folders")
  expect(grace).toMatchObject({ name: "Grace Otieno" })
  expect(await all("faq")).toMatchObject([{ question: "Pay day" }])
  expect(await all("groups")).toMatchObject([{ name: "Coast North", id: grace.groupIds[0] }])
  expect((await all("checklist")).map(({ label }) => label)).toContain("Driving licence")
  expect(await all("programs", { status: "draft" })).toMatchObject([
    { title: "Written on the bus" },
  ])
  expect(await all("assignments")).toMatchObject([{ percent: 50 }, { agentId: grace.id }])
  expect(await all("toolkit")).toMatchObject([{ title: "Rate card", folderId: folder.id }])
  expect(await all("meetings")).toMatchObject([{ title: "Launch", inviteeCount: 1 }])
  expect(await all("tasks")).toMatchObject([{ title: "Visit shops", shareCount: 1 }])
  expect(await all("targets")).toMatchObject([{ product: "SIM cards", agentCount: 1 }])
  expect(await all("payouts")).toMatchObject([{ companyRef: "ACME-031", allocated: 10_000 }])
})

test("a refused payout draft reopens with its lines, and a second tab sees the queue", async ({
  page,
  context,
  manager,
}) => {
  const [asha] = [await submittedAgent(manager, "Asha Rao"), await submittedAgent(manager, "Ben")]
  await openAs(page, manager, "payouts")
  const other = await context.newPage()
  await other.goto("/app/unsent")
  await tap(page, "New payout batch")
  await fill(page, { "Company reference": "ACME-031", "Amount received, KES": "100" })
  await taps(page, "Add agents", "Select all 2", "Done")
  await fill(page, { "Amount for Asha Rao": "40", "Amount for Ben": "60" })
  await context.setOffline(true)
  await tap(page, "Save draft")
  await expect(text(other, "ACME-031")).toBeVisible()

  await manager.agents.remove({ id: asha.id })
  await context.setOffline(false)
  await tap(other, "Fix")
  await expect(field(other, "Company reference")).toHaveValue("ACME-031")
  await expect(field(other, "Amount for Ben")).toHaveValue("60")
  await expect(other.getByRole("alert")).toContainText("Asha Rao has been deleted")
  await taps(other, /^Remove.*Asha Rao/, "Save draft")
  await expect(text(other, "Everything is sent")).toBeVisible()
  expect((await manager.payouts.list()).items).toMatchObject([{ allocated: 6000 }])
})

test("edits that a colleague overtook are kept, and neither version is lost", async ({
  page,
  context,
  manager,
}) => {
  const { id } = await manager.programs.create({ type: "training", title: "Selling" })
  const group = await manager.groups.create({ name: "Coast" })
  await openAs(page, manager, "groups")
  await expect(button(page, /Coast/)).toBeVisible()
  await go(page, `programs/${id}/edit`)
  await fill(page, { Title: "Mine" })
  await context.setOffline(true)
  await tap(page, "Save draft")
  await go(page, `groups/${group.id}`)
  await taps(page, "More actions", "Rename group")
  await fill(page, { "Group name": "Coast North" })
  await taps(page, "Rename", /Not sent yet/)

  await manager.programs.update({ id, title: "Theirs" })
  await manager.groups.update({ id: group.id, name: "Coast South" })
  await context.setOffline(false)
  await tap(page, "Compare")
  await expect(page.getByRole("dialog")).toContainText("Coast South")
  await tap(page, "Keep mine")
  await expect
    .poll(async () => (await manager.groups.get({ id: group.id })).name)
    .toBe("Coast North")

  await tap(page, "Fix")
  await expect(field(page, "Title")).toHaveValue("Mine")
  await expect(button(page, "Choose a version")).toBeVisible()
  expect(await manager.programs.get({ id })).toMatchObject({ title: "Theirs" })
})
