import { readFile, writeFile } from "node:fs/promises"
import { MB } from "@field-agency/core"

import { box, deckFile, picture, title } from "../server/test/support/deck"
import { sheetsFile } from "../server/test/support/workbook"
import { button, fill, openAs, tap, text } from "./support/app"
import { bandedPdf, expectInk, wordLink } from "./support/documents"
import { expect, photo, publishedProgram, test } from "./support/test"

async function upload(page, name, buffer, mimeType = "application/pdf") {
  await tap(page, "Add item")
  const chooser = page.waitForEvent("filechooser")
  await tap(page, "Upload a file")
  await (await chooser).setFiles(typeof buffer === "string" ? buffer : { name, mimeType, buffer })
}

async function act(page, name, ...taps) {
  await tap(page, `Actions for ${name}`)
  for (const label of taps) await tap(page, label)
}

test("a 60 MB PDF is refused unsent; a 2 MB one uploads and previews", async ({
  page,
  manager,
}, info) => {
  const uploads = []
  page.on("request", (request) => request.url().endsWith("/files") && uploads.push(request))
  await openAs(page, manager, "toolkit")
  await expect(text(page, "No resources yet")).toBeVisible()

  const large = info.outputPath("large.pdf")
  await writeFile(large, bandedPdf(1, 60 * MB))
  await upload(page, "large.pdf", large)
  await expect(text(page, /The limit is 50 MB/)).toBeVisible()
  expect(uploads).toEqual([])

  await upload(page, "Price list.pdf", bandedPdf(2, 2 * MB))
  await tap(page, /^Price list PDF · 2 MB · 0 views/)
  await expectInk(page, "1 / 2", 0.1)
  await tap(page, "Full screen")
  await expect(page).toHaveURL(/\/app\/files\//)
  await expectInk(page, "2 / 2", 0.2)
})

test("a Devanagari name and the bytes survive the round trip", async ({ page, manager }) => {
  const bytes = await wordLink("नमस्ते", "https://example.com")
  await openAs(page, manager, "toolkit")
  await upload(page, "पैन कार्ड.docx", bytes, "application/octet-stream")
  await tap(page, /^पैन कार्ड Document/)
  await expect(page.getByTitle("पैन कार्ड.docx").contentFrame().getByText("नमस्ते")).toBeVisible()

  const saving = page.waitForEvent("download")
  await tap(page, "Open with…")
  const saved = await saving
  expect(saved.suggestedFilename()).toBe("पैन कार्ड.docx")
  expect(await readFile(await saved.path())).toEqual(bytes)
})

test("a workbook shows its first rows, and a deck its slides", async ({ page, manager }) => {
  const workbook = await sheetsFile({
    Motor: [
      ["Plan", "Rate"],
      ["Gold", 12],
    ],
  })
  const shapes = [title("Lamps"), box("They charge by day."), picture(0, 'descr="A lamp"')]
  const deck = deckFile([{ shapes }], [await photo().png().toBuffer()])
  await openAs(page, manager, "toolkit")
  await upload(page, "Rates.xlsx", Buffer.from(await workbook.arrayBuffer()))
  await tap(page, /^Rates Document/)
  await expect(page.getByRole("cell", { name: "Gold" })).toBeVisible()

  await tap(page, "Back")
  await upload(page, "Range.pptx", Buffer.from(await deck.arrayBuffer()))
  await tap(page, /^Range Document/)
  await expect(text(page, "They charge by day.")).toBeVisible()
  await tap(page, "A lamp")
  await expect(button(page, "Rotate")).toBeVisible()
})

test("an upload can be cancelled, and one that fails can be retried", async ({ page, manager }) => {
  await openAs(page, manager, "toolkit")
  await page.route("**/files", () => {}, { times: 1 })
  await upload(page, "Cancelled.pdf", bandedPdf(1))
  await expect(page.getByRole("progressbar", { name: "Uploading" })).toBeVisible()
  await tap(page, "Cancel upload")

  await page.route("**/files", (route) => route.abort(), { times: 1 })
  await page.route("**/toolkit", (route) => route.fulfill({ status: 503 }), { times: 1 })
  await upload(page, "Retried.pdf", bandedPdf(1))
  for (const reason of [/cannot be reached/, /The server failed/]) {
    await expect(text(page, reason)).toBeVisible()
    await tap(page, "Try again")
  }
  await expect(button(page, /^Retried PDF/)).toBeVisible()
  expect((await manager.toolkit.list()).items).toMatchObject([{ title: "Retried" }])
})

test("folders nest, move and rename, and go only when empty", async ({ page, manager }) => {
  await openAs(page, manager, "toolkit")
  for (const name of ["Sales", "Loans"]) {
    await tap(page, "Add item")
    await tap(page, "New folder")
    await fill(page, { "Folder name": name })
    await tap(page, "Create")
  }
  await act(page, "Loans", "Move", "Sales")
  await expect(button(page, "Actions for Loans")).toBeHidden()
  await act(page, "Sales", "Move")
  await expect(text(page, /no other folder/)).toBeVisible()
  await tap(page, "Cancel")
  await act(page, "Sales", "Delete", "Delete")
  await expect(page.getByRole("alert")).toContainText(/folder/)
  await tap(page, "Dismiss")

  await page.getByRole("searchbox").fill("LOAN")
  await expect(button(page, "Loans Folder in Sales")).toBeVisible()
  await page.getByRole("searchbox").clear()
  await tap(page, "Sales Folder")
  await act(page, "Loans", "Rename")
  await fill(page, { "Folder name": "Credit" })
  await tap(page, "Save")
  await act(page, "Credit", "Delete", "Delete")
  await expect(text(page, "This folder is empty")).toBeVisible()
})

test("a link is added, found, moved, and deleted once its uses are shown", async ({
  page,
  manager,
}) => {
  const folder = await manager.folders.create({ name: "Sales" })
  await openAs(page, manager, `toolkit/folders/${folder.id}`)
  await tap(page, "Add item")
  await tap(page, "Add a link")
  await fill(page, { Title: "Rate card", Link: "javascript:alert(1)" })
  await tap(page, "Save")
  await expect(text(page, "Enter a link that starts with https://")).toBeVisible()
  await fill(page, { Link: "https://example.com/rates" })
  await tap(page, "Save")
  await expect(button(page, /^Rate card Link/)).toBeVisible()

  await tap(page, "Back")
  await page.getByRole("searchbox").fill("rate")
  await act(page, "Rate card", "Move", "Toolkit")
  await expect(text(page, "Moved to Toolkit")).toBeVisible()
  const [item] = (await manager.toolkit.list({ folderId: "top" })).items
  await publishedProgram(manager, [{ title: "Rates", body: "Learn them", toolkitItemId: item.id }])

  await tap(page, /^Rate card Link/)
  await tap(page, "More actions")
  await tap(page, "Delete")
  await expect(page.getByRole("dialog")).toContainText("Selling well")
  await tap(page, "Delete")
  await expect(text(page, "Nothing matches")).toBeVisible()
})
