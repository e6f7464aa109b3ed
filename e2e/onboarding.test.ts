import { button, fill, openAs, pickFile, tap, text } from "./support/app"
import {
  activeAgent,
  expect,
  invitedAgent,
  pdfBytes,
  person,
  publishedProgram,
  submittedAgent,
  test,
} from "./support/test"

const csv = (rows) => ["Name;E-mail;Mobile", ...rows].join("\r\n")

test("from a row in a roster to an approved agent with an induction, playing both people", async ({
  page,
  context,
  manager,
  server,
}) => {
  const { email } = person()
  const induction = { type: "induction", title: "First week", assignOnApproval: true }
  await publishedProgram(manager, ["Welcome"], induction)
  await openAs(page, manager)
  await tap(page, /Say which documents you need/)
  await tap(page, "Use the starter set")
  await expect(text(page, "National ID")).toBeVisible()
  await tap(page, "Back")

  await tap(page, /Import agents/)
  const roster = csv([`"Otieno, Grace";${email};0712000123`, "Peter Mwangi;peter@example.com;12"])
  await pickFile(page, "Choose a file", "roster.csv", roster)
  await expect(text(page, "Otieno, Grace")).toBeVisible()
  await tap(page, "Problems 1", "radio")
  await expect(text(page, "Peter Mwangi")).toBeVisible()
  expect((await manager.agents.list()).total).toBe(0)
  await tap(page, "Add 1 agent")
  await expect(text(page, "agent added")).toBeVisible()
  await expect(text(page, "Peter Mwangi")).toBeVisible()
  await tap(page, "Done")

  const phone = await context.newPage()
  await phone.goto((await server.mailTo(email)).link)
  await tap(phone, "Continue")
  async function upload(name) {
    const fields = phone.getByRole("group", { name, exact: true })
    const file = { name: "scan.pdf", mimeType: "application/pdf", buffer: pdfBytes() }
    await fields.locator("[type=file]").setInputFiles(file)
    await expect(fields).toBeHidden()
  }
  for (const name of ["National ID", "Photo of your face", "Proof of payout account"])
    await upload(name)
  await tap(phone, "Submit for review")

  await tap(page, "Review pending approvals")
  await tap(page, "Accept National ID")
  await expect(text(page, "Accepted")).toBeVisible()
  await tap(page, "Send back Photo of your face")
  await tap(page, "Too blurry to read", "radio")
  await tap(page, "Send back")
  await expect(text(page, "comes back to the queue")).toBeVisible()
  await tap(page, "Finish")
  await expect(text(page, "Nobody is waiting")).toBeVisible()

  await phone.reload()
  await expect(text(phone, "Too blurry to read")).toBeVisible()
  await upload("Photo of your face")
  await tap(phone, "Submit for review")

  await tap(page, "Approve")
  await expect(text(page, "Otieno, Grace approved")).toBeVisible()
  await tap(page, "Done")
  await tap(page, /Who is stuck/)
  await tap(page, /^Approved/)
  await tap(page, /^Otieno, Grace/)
  await expect(text(page, "“First week” is not finished.")).toBeVisible()
  await expect(text(page, "First week assigned")).toBeVisible()
  await tap(page, "Show 1 earlier version")
  await expect(text(page, "Sent back: Too blurry to read")).toBeVisible()

  await phone.goto("/agent")
  await expect(phone.getByRole("link", { name: "First week" })).toBeVisible()
})

test("the checklist takes a name, keeps its kind when renamed, and gates approval", async ({
  page,
  manager,
}) => {
  const asha = await submittedAgent(manager, "Asha Rao")
  await openAs(page, manager, "more")
  await tap(page, /Document checklist/)
  await tap(page, "Add entry")
  await fill(page, { Name: "Permit" })
  await tap(page, "Expires", "switch")
  await tap(page, "Save")
  await tap(page, /^Permit Required · Expires/)
  await fill(page, { Name: "Work permit" })
  await tap(page, "Save")
  await expect(button(page, "Remove Work permit")).toBeVisible()
  expect((await manager.checklist.list()).items).toMatchObject([{ kind: "Permit", expires: true }])

  await tap(page, "Add entry")
  await fill(page, { Name: "work PERMIT" })
  await tap(page, "Save")
  await expect(page.getByRole("alert")).toContainText("already has this entry")
  await tap(page, "Back")
  await tap(page, "Discard")

  await page.goto(`/app/review?id=${asha.id}`)
  await expect(text(page, "Work permit is missing.")).toBeVisible()
  await expect(button(page, "Reject")).toBeEnabled()
  await expect(button(page, "Approve")).toBeDisabled()

  await page.goto("/app/checklist")
  await tap(page, "Remove Work permit")
  await tap(page, "Remove")
  await expect(text(page, "No checklist yet")).toBeVisible()
})

test("who is stuck counts each step, says whose move it is, and with no mail leads to a round", async ({
  page,
  manager,
}) => {
  await manager.agents.create(person("Musa Bello"))
  await invitedAgent(manager, "Asha Rao")
  await invitedAgent(manager, "Grace Otieno")
  await submittedAgent(manager, "Peter Mwangi")
  await activeAgent(manager, "Lina Haddad")
  await openAs(page, manager)
  await tap(page, /Who is stuck/)
  for (const step of [
    /^Invited Your move: 1 needs a link.* 1$/,
    /^Opened Their move.* 2$/,
    /^Submitted Your move.* 1$/,
    /^Approved .* 0$/,
    /^Inducted .* 1$/,
  ])
    await expect(button(page, step)).toBeVisible()

  await tap(page, /^Opened/)
  await tap(page, "Remind Asha Rao")
  await expect(button(page, "WhatsApp Asha Rao")).toBeVisible()

  await tap(page, "Back")
  await tap(page, "Back")
  await tap(page, /^Submitted/)
  await tap(page, "Start reviewing")
  await expect(button(page, "Approve")).toBeEnabled()
})
