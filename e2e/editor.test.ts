import { button, field, fill, openAs, pickFile, tap, text } from "./support/app"
import { wordLink } from "./support/documents"
import { expect, publishedProgram, test } from "./support/test"

const rows = (page) => page.getByRole("button", { name: /^\d+\. / })
const expectOrder = (page, ...titles) =>
  expect(rows(page)).toContainText(titles.map((title, at) => `${at + 1}. ${title}`))
const titlesOn = async (manager) => (await manager.programs.list()).items.map(({ title }) => title)

async function editProgram(page, manager, modules = undefined) {
  const program = await publishedProgram(manager, modules)
  await openAs(page, manager, `programs/${program.id}/edit`)
  return program
}

test("modules are dragged, moved, duplicated and removed, and each step can be undone", async ({
  page,
  manager,
}) => {
  const { id, modules } = await editProgram(page, manager)
  const handles = page.getByTestId("drag-handle")
  await handles.first().hover()
  await page.mouse.down()
  const { x, y, height } = await handles.nth(2).boundingBox()
  await page.mouse.move(x + 20, y + height / 2, { steps: 8 })
  await page.mouse.up()
  await expectOrder(page, "B", "C", "A", "D")

  for (const [title, action] of [
    ["D", "Move up"],
    ["B", "Duplicate"],
    ["C", "Remove"],
  ]) {
    await tap(page, `Actions for ${title}`)
    await tap(page, action)
  }
  await expectOrder(page, "B", "B (copy)", "D", "A")
  await tap(page, "Undo")
  await expectOrder(page, "B", "B (copy)", "C", "D", "A")
  await tap(page, "Redo")
  await tap(page, "Save changes")
  await expect(page.getByRole("heading", { name: "Progress" })).toBeVisible()
  const [a, b, , d] = modules
  expect((await manager.programs.get({ id })).modules).toEqual([
    b,
    { ...b, id: expect.not.stringMatching(b.id), title: "B (copy)" },
    d,
    a,
  ])
})

test("a draft written offline outlives the app, and is saved once there is a connection", async ({
  page,
  context,
  manager,
}) => {
  await openAs(page, manager, "programs/new")
  await context.setOffline(true)
  await tap(page, /Blank program/)
  await fill(page, { Title: "Written on the bus" })
  await tap(page, "Save draft")
  await expect(button(page, "Not sent yet")).toBeDisabled()
  await tap(page, "Add module")
  await field(page, "Text").pressSequentially("Always carry your")
  await page.close()

  await context.setOffline(false)
  const reopened = await context.newPage()
  await reopened.goto("/app/settings")
  await tap(reopened, "Sign out")
  await expect(text(reopened, "1 program has unsaved changes")).toBeVisible()
  await tap(reopened, "Cancel")
  await tap(reopened, "Programs", "tab")
  await tap(reopened, /Written on the bus.*Unsaved changes/)
  await tap(reopened, "Save draft")
  await expect(button(reopened, "Saved")).toBeDisabled()
  const { id } = (await manager.programs.list()).items[0]
  expect((await manager.programs.get({ id })).modules).toMatchObject([
    { body: "Always carry your" },
  ])
  const stored = await reopened.evaluate(() => Object.keys(localStorage))
  expect(stored.filter((key) => key.startsWith("draft:"))).toEqual([])
})

for (const [choice, standing, copy] of [
  ["Keep theirs, and save mine as a copy", "Theirs", "Mine (my version)"],
  ["Use mine, and keep theirs as a copy", "Mine", "Theirs (their version)"],
]) {
  test(`a colleague saved first: ${choice}`, async ({ page, manager }) => {
    // Without live events, the editor learns of it only when its own save is refused.
    if (standing === "Mine") await page.routeWebSocket(/\/ws/, () => {})
    const { id } = await editProgram(page, manager)
    await fill(page, { Title: "Mine" })
    await manager.programs.update({ id, title: "Theirs" })
    await tap(page, standing === "Mine" ? "Save changes" : "Choose a version")
    await tap(page, choice)
    await expect.poll(async () => (await titlesOn(manager)).sort()).toEqual([standing, copy].sort())
    expect(await manager.programs.get({ id })).toMatchObject({
      title: standing,
      status: "published",
    })
    if (standing === "Theirs") await expect(field(page, "Title")).toHaveValue("Theirs")
  })
}

test("edits to a program that a colleague deleted are saved as a new draft", async ({
  page,
  manager,
}) => {
  const { id } = await editProgram(page, manager)
  await fill(page, { Title: "Still wanted" })
  await manager.programs.remove({ id })
  await tap(page, "Save changes")
  await expect.poll(() => titlesOn(manager)).toEqual(["Still wanted"])
})

test("the toolbar formats the selection, and the preview keeps hostile text harmless", async ({
  page,
  manager,
}) => {
  await editProgram(page, manager, [{ title: "<b>A</b>", body: "Carry your ID" }])
  await rows(page).click()
  const body = field(page, "Text")
  await body.click()
  for (const key of ["Control+End", "Shift+ArrowLeft", "Shift+ArrowLeft"]) await body.press(key)
  await tap(page, "Bold")
  await expect(body).toHaveValue("Carry your **ID**")
  await page.keyboard.type("badge")
  await tap(page, "Bulleted list")
  await expect(body).toHaveValue("- Carry your **badge**")

  const script = "<script>throw new Error('ran')</script>"
  // The test fails if the image is asked for.
  await body.fill(
    `${script}\n\n[bad](javascript:alert(1)) [good](https://example.com)\n\n![Map](https://example.com/map.png)`,
  )
  await tap(page, "Preview", "tab")
  await expect(text(page, script)).toBeVisible()
  await expect(page.getByRole("heading", { name: "<b>A</b>" })).toBeVisible()
  await expect(page.getByRole("link")).toHaveText(["good"])
  await expect(button(page, "Show image from example.com")).toBeVisible()
})

test("a program starts from a Word file, from a starter and as a copy", async ({
  page,
  manager,
}) => {
  await openAs(page, manager, "programs/new")
  const notes = await wordLink("Read the price list first.", "javascript:alert(1)")
  await pickFile(page, /^Word, PowerPoint or PDF/, "Notes.docx", notes)
  await tap(page, "Open in the editor")
  await rows(page).click()
  await expect(field(page, "Text")).toHaveValue("Read the price list first.")
  for (const name of ["Done", "More actions", "Discard changes", "Discard changes"])
    await tap(page, name)

  for (const name of ["New program", /Your first week/]) await tap(page, name)
  await tap(page, "Assign on approval", "switch")
  await fill(page, { "Days to finish": "7" })
  await tap(page, "Publish")
  await expect(text(page, "Each agent you approve from now on gets it.")).toBeVisible()
  for (const name of ["Back", "New program", /Copy a program/, /Your first week/, "Save draft"])
    await tap(page, name)
  await expect(button(page, "Saved")).toBeVisible()
  expect((await manager.programs.list()).items).toMatchObject([
    { type: "induction", status: "published", assignOnApproval: true, dueInDays: 7 },
    {
      title: "Your first week in the field (copy)",
      status: "draft",
      assignOnApproval: false,
      moduleCount: 4,
    },
  ])
})

test("an unfinished question is reached from Save, with the caret in it", async ({
  page,
  manager,
}) => {
  await editProgram(page, manager, ["A"])
  for (const name of [/^1\. A/, "Add a quiz"]) await tap(page, name)
  await expect(field(page, "Question 1")).toBeFocused()
  for (const name of ["Add question", "Done", "Save changes", /Module 1, question 2/])
    await tap(page, name)
  await expect(field(page, "Question 2")).toBeFocused()
  await expect(field(page, "Question 2")).toBeInViewport()
})
