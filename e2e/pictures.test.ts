import { pictureMarkdown } from "@field-agency/core"

import { button, field, openAs, pickFile, tap } from "./support/app"
import { activeAgent, assignTo, expect, photo, publishedProgram, test } from "./support/test"

const WIDE_TABLE = [
  "Product",
  "Commission",
  "Activation",
  "Replacement",
  "Registration",
  "Warranty",
]
  .reduce(
    (rows, heading) => rows.map((row, at) => `${row}|${[heading, "-", "1"][at]}`),
    ["", "", ""],
  )
  .join("\n")

const overflowOf = (locator) => locator.evaluate((box) => box.scrollWidth - box.clientWidth)

test("a picture from the toolbar shows in the preview, enlarges, and is saved", async ({
  page,
  manager,
}) => {
  const { id, modules } = await publishedProgram(manager, [{ title: "Shop", body: WIDE_TABLE }])
  await openAs(page, manager, `programs/${id}/edit/${modules[0].id}`)
  await pickFile(page, "Add a picture", "shop.png", await photo().png().toBuffer(), "image/png")
  await expect(field(page, "Text")).toHaveValue(/\|1\n\n!\[\]\(\/files\/[\w-]+\)\n\n$/)

  await tap(page, "Preview", "tab")
  expect(await overflowOf(page.getByRole("table").locator("../.."))).toBeGreaterThan(0)
  await tap(page, "Picture")
  await expect(button(page, "Zoom in")).toBeVisible()
  await tap(page, "Back")
  await tap(page, "Done")
  await expect(button(page, /^1\. Shop/)).toContainText("1 picture")
  await tap(page, "Save changes")
  await expect(page.getByRole("heading", { name: "Progress" })).toBeVisible()
  expect((await manager.programs.get({ id })).modules[0].body).toContain("/files/")
})

test("an agent's lesson keeps room for pictures, loads them on scroll, and fits the screen", async ({
  page,
  manager,
}) => {
  const file = new File([await photo().png().toBuffer()], "slide.png")
  const upload = async () => (await manager.files.upload({ file, purpose: "picture" })).fileKey
  const [slide, last] = [await upload(), await upload()]
  const pictures = [
    ...Array(29).fill(pictureMarkdown(slide, "Slide")),
    pictureMarkdown(last, "End"),
  ]
  const title = "Commission".repeat(20)
  const body = [WIDE_TABLE, ...pictures].join("\n\n")
  const program = await publishedProgram(manager, [{ title, body }], { title })
  const agent = await activeAgent(manager)
  const { id } = await assignTo(manager, program, agent)
  await page.goto(`${agent.url}/agent?code=${agent.code}`)
  await tap(page, "Continue")
  await page.waitForURL((url) => !url.searchParams.has("code"))

  for (const path of ["", `/${id}`, `/${id}/modules/${program.modules[0].id}`]) {
    await page.goto(`${agent.url}/agent/programs${path}`)
    expect(await overflowOf(page.locator("html")), path).toBe(0)
  }
  const end = page.getByRole("img", { name: "End" })
  const height = () => page.evaluate(() => document.body.scrollHeight)
  const before = await height()
  await expect(end).toHaveJSProperty("naturalWidth", 0)
  await end.scrollIntoViewIfNeeded()
  await expect(end).toHaveJSProperty("naturalWidth", 400)
  expect(await height()).toBe(before)
})
