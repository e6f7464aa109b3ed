import { lockedPdf } from "../server/test/support/pdf"
import { styled, text as words, wordFile } from "../server/test/support/word"
import { button, field, fill, openAs, pickFile, tap, text } from "./support/app"
import { expect, test } from "./support/test"

const lines = (...texts) => texts.map((one) => words(one))

/** Pastes into a field through the browser's own clipboard. */
async function paste(page, label, flavours) {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
  await field(page, label).click()
  await page.evaluate((items) => navigator.clipboard.write([new ClipboardItem(items)]), flavours)
  await page.keyboard.press("ControlOrMeta+v")
}

test("a Word manual is joined, split, given a missing answer and published within 15 taps", async ({
  page,
  manager,
}) => {
  const manual = wordFile([
    styled("Heading1", "Welcome"),
    ...lines("We sell lamps."),
    styled("Heading1", "The team"),
    ...lines("Asha leads it."),
    words("Trainers only", "<w:vanish/>"),
    styled("Heading1", "Prices"),
    ...lines("A lamp costs 900."),
    styled("Heading2", "Fees"),
    ...lines("The fee is 200."),
    ...lines("1. What is the fee?", "a) 100", "b) 200", "Answer: b"),
    ...lines("2. Who leads the team?", "a) Asha", "b) Ravi"),
  ])
  await openAs(page, manager)
  await page.evaluate(() => {
    document.body.dataset.taps = "0"
    addEventListener("pointerdown", () => document.body.dataset.taps++, true)
  })

  await tap(page, "Programs", "tab")
  await tap(page, "New program")
  await pickFile(page, /^Word, PowerPoint or PDF/, "Solar_lamps.docx", await manual.arrayBuffer())
  await expect(text(page, /Trainers only/)).toBeVisible()
  await expect(text(page, "1 question needs its answer")).toBeVisible()
  await tap(page, "Asha", "checkbox")
  await tap(page, "Join The team to the module above")
  await tap(page, /^2\. Prices/)
  await tap(page, "Split here, before part 2", "checkbox")
  await tap(page, "Split into 2 modules")
  await tap(page, "Open in the editor")
  await tap(page, "Publish")
  await expect(button(page, "Assign")).toBeVisible()

  // One more tap chooses the file in the system's picker.
  expect(Number(await page.locator("body").getAttribute("data-taps")) + 1).toBeLessThanOrEqual(15)
  const [{ id }] = (await manager.programs.list()).items
  const right = (text) => expect.arrayContaining([expect.objectContaining({ text, correct: true })])
  expect(await manager.programs.get({ id })).toMatchObject({
    title: "Solar lamps",
    status: "published",
    modules: [
      { title: "Welcome", body: "We sell lamps.\n\n## The team\n\nAsha leads it.", quiz: null },
      { title: "Prices", body: "A lamp costs 900.", quiz: null },
      {
        title: "Fees",
        body: "The fee is 200.",
        quiz: { questions: [{ options: right("200") }, { options: right("Asha") }] },
      },
    ],
  })
})

test("a locked PDF asks for its password", async ({ page, manager }) => {
  await openAs(page, manager, "programs/new")
  await pickFile(
    page,
    /^Word, PowerPoint or PDF/,
    "Rates.pdf",
    await lockedPdf("sesame").arrayBuffer(),
  )
  await fill(page, { "Password of the PDF": "wrong" })
  await tap(page, "Open")
  await expect(field(page, "Password of the PDF")).toHaveAttribute("aria-invalid", "true")
  await fill(page, { "Password of the PDF": "sesame" })
  await page.keyboard.press("Enter")
  await expect(text(page, "1 picture")).toBeVisible()
})

test("pasting keeps tables and lists, and questions go to the quiz", async ({ page, manager }) => {
  await openAs(page, manager, "programs/new")
  await tap(page, /Paste text/)
  await paste(page, "Text", {
    "text/plain": "Lamps\nPrices\nSolar\nSmall",
    "text/html": "<h1>Lamps</h1><h2>Prices</h2><ul><li>Solar<ul><li>Small</li></ul></li></ul>",
  })
  await expect(field(page, "Text")).toHaveValue("# Lamps\n\n## Prices\n\n- Solar\n  - Small")
  for (const name of ["Continue", "Open in the editor", /^1\. Prices/]) await tap(page, name)

  await paste(page, "Text", {
    "text/plain": "Model\tPrice\nFan\t\n1. What is the fee?\na) 100\nb) 200\nAnswer: b",
  })
  await expect(field(page, "Text")).toHaveValue(
    "- Solar\n  - Small\n\n| Model | Price |\n| --- | --- |\n| Fan |  |",
  )
  await expect(page.getByRole("radio", { name: "Question 1, option 2 is right" })).toBeChecked()

  await field(page, "Text").fill("See [the list](")
  const address = "https://example.com/a_b"
  await paste(page, "Text", { "text/plain": address, "text/html": `<a href="${address}">List</a>` })
  await expect(field(page, "Text")).toHaveValue(`See [the list](${address}`)

  await tap(page, "Paste questions")
  await fill(page, { Questions: "Q1. Which are lamps?\n(A) Solar (B) Fan (C) Torch\nAns - A, C" })
  await tap(page, "Add 1 question")
  await expect(page.getByRole("checkbox", { name: "Question 2, option 3 is right" })).toBeChecked()
})
