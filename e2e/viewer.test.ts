import { rm } from "node:fs/promises"
import { join } from "node:path"
import sharp from "sharp"

import { lockedPdf } from "../server/test/support/pdf"
import { cameraPhoto, isUpright, pagePicture } from "../server/test/support/photos"
import { pdfBytes } from "../server/test/support/samples"
import { sheetsFile } from "../server/test/support/workbook"
import { button, fill, openAs, pickFile, tap, text } from "./support/app"
import { bandedPdf, expectInk, inkOf, recordVideo, scannedPdf, wordLink } from "./support/documents"
import { expect, invitedAgent, photo, test } from "./support/test"

async function store(manager, name, bytes) {
  const file = new File([bytes], name)
  return (await manager.files.upload({ file, purpose: "document" })).fileKey
}

const show = async (page, manager, name, bytes) =>
  openAs(page, manager, `files/${await store(manager, name, bytes)}`)

const widthOf = (locator) => async () => Math.round((await locator.boundingBox()).width)

test("both pages of a PDF are drawn, and can be zoomed and turned", async ({ page, manager }) => {
  await show(page, manager, "id.pdf", bandedPdf(2))
  await expect(text(page, "2 pages")).toBeVisible()
  await expectInk(page, "1 / 2", 0.1)
  await expectInk(page, "2 / 2", 0.2)

  const first = page.getByRole("img", { name: "1 / 2" })
  await tap(page, "Zoom in")
  await expect.poll(widthOf(first)).toBe(585)
  await tap(page, "Rotate")
  await expect.poll(async () => (await first.boundingBox()).height).toBeLessThan(585)
  await expectInk(page, "1 / 2", 0.1)
})

test("scans in CCITT, JBIG2 and JPEG 2000 are drawn", async ({ page, manager }) => {
  await show(page, manager, "scan.pdf", scannedPdf())
  for (const label of ["1 / 3", "2 / 3", "3 / 3"]) {
    await page.getByRole("img", { name: label }).scrollIntoViewIfNeeded()
    await expectInk(page, label, 0.5)
  }
})

test("text in a Chinese font that the PDF leaves out is drawn", async ({ page, manager }) => {
  const collection = "/CIDSystemInfo << /Registry (Adobe) /Ordering (GB1) /Supplement 4 >>"
  const descriptor = "/FontDescriptor << /FontName /STSong-Light /Flags 6 >>"
  const font = `/Subtype /Type0 /BaseFont /STSong-Light /Encoding /UniGB-UCS2-H /DescendantFonts [<< /Subtype /CIDFontType0 /BaseFont /STSong-Light ${collection} ${descriptor} >>]`
  // The letter M, which needs the same maps and is in every machine's fonts.
  const plain = pdfBytes([{ drawing: "BT /F 700 Tf 0 100 Td <004D> Tj ET" }]).toString("latin1")
  const maps = page.waitForResponse("**/app/cmaps/UniGB-UCS2-H.bcmap")
  await show(page, manager, "id.pdf", plain.replace("/Subtype /Type1 /BaseFont /Helvetica", font))
  expect((await maps).headers()["access-control-allow-origin"]).toBe("*")
  await expect.poll(() => inkOf(page, "1 / 1")).toBeGreaterThan(0.03)
})

test("a locked PDF asks for its password once, full screen included", async ({ page, manager }) => {
  const { fileKey } = await manager.files.upload({ file: lockedPdf("secret") })
  await manager.toolkit.create({ title: "Rates", kind: "pdf", fileKey })
  await openAs(page, manager, "toolkit")
  await tap(page, /^Rates PDF/)
  await tap(page, "Enter password")
  await fill(page, { Password: "secret" })
  await tap(page, "Open")
  await tap(page, "Full screen")
  await expect(page).toHaveURL(/\/app\/files\//)
  await expect(button(page, "Full screen")).toBeHidden()
  await expect(text(page, "1 page")).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("secret")
})

test("only the pages near the screen hold pixels", async ({ page, manager }) => {
  await show(page, manager, "manual.pdf", bandedPdf(200))
  await expectInk(page, "1 / 200", 0.1)
  await page.getByRole("img", { name: "200 / 200" }).scrollIntoViewIfNeeded()
  await expectInk(page, "200 / 200", 1)
  await expect.poll(() => page.locator("canvas").count()).toBeLessThan(6)
})

test("a photo zooms and turns, without pdf.js or a saved address", async ({ page, manager }) => {
  const asked = []
  page.on("request", (request) => asked.push(request.url()))
  await show(page, manager, "id.jpg", await photo().jpeg().toBuffer())
  const image = page.getByRole("img", { name: "id.jpg" })
  await expect.poll(async () => Math.round((await image.boundingBox()).height)).toBe(244)

  await page.mouse.dblclick(195, 400, { delay: 30 })
  await expect.poll(widthOf(image)).toBe(975)
  await tap(page, "Zoom out")
  await expect.poll(widthOf(image)).toBe(650)
  await tap(page, "Rotate")
  await expect.poll(async () => Math.round((await image.boundingBox()).height)).toBe(1040)

  expect(asked.join()).not.toContain("PdfPages")
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("grant=")
})

test("a double tap brings a long screenshot to the screen's width", async ({ page, manager }) => {
  await show(page, manager, "chat.jpg", await pagePicture(300, 3900).jpeg().toBuffer())
  const image = page.getByRole("img", { name: "chat.jpg" })
  await expect(image).toBeVisible()
  await expect.poll(widthOf(image)).toBeLessThan(100)
  await page.mouse.dblclick(195, 400, { delay: 30 })
  await expect.poll(widthOf(image)).toBe(390)
})

test("a long screenshot comes as a preview, and zooms past the screen's width", async ({
  page,
  manager,
}) => {
  const preview = page.waitForResponse(/&preview=1$/)
  await show(page, manager, "statement.jpg", await pagePicture(600, 8000).jpeg().toBuffer())
  expect((await preview).status()).toBe(200)
  await expect(button(page, "Zoom in")).toBeEnabled()
  while (await button(page, "Zoom in").isEnabled()) await tap(page, "Zoom in")
  await expect.poll(widthOf(page.getByRole("img", { name: "statement.jpg" }))).toBeGreaterThan(600)
})

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true, isMobile: true })

  test("a camera's photo is shrunk, and sent again without a second shot", async ({
    page,
    manager,
  }) => {
    const { id } = await invitedAgent(manager, "Asha Rao")
    await openAs(page, manager, `agents/${id}`)
    await tap(page, "Add a document")
    await fill(page, { "Document name": "Licence" })
    await page.route(/\/files\?/, (route) => route.abort(), { times: 1 })
    await pickFile(page, "Camera", "IMG_1.jpeg", await cameraPhoto(12), "image/jpeg")
    await tap(page, "Try again")
    await expect(text(page, "Licence added").first()).toBeVisible()

    const [{ fileKey }] = (await manager.agents.get({ id })).documents
    const { url, name } = await manager.files.get({ key: fileKey })
    const stored = Buffer.from(await (await fetch(url)).arrayBuffer())
    // The server alone would have kept 5 megapixels.
    expect(await sharp(stored).metadata()).toMatchObject({ width: 1500, height: 2000 })
    expect(await isUpright(stored)).toBe(true)
    expect(name).toBe("IMG_1.jpg")
  })
})

test("a video plays", async ({ page, manager }) => {
  await show(page, manager, "demo.mp4", await recordVideo(page))
  const video = page.locator("video")
  await video.evaluate((player) => player.play())
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0)
})

test("a Word file shows in a sandbox, and its links lead nowhere", async ({ page, manager }) => {
  await show(page, manager, "terms.docx", await wordLink("Read this", "javascript:alert(1)"))
  const frame = page.getByTitle("terms.docx")
  await expect(frame.contentFrame().getByText("Read this")).toBeVisible()
  await expect(frame.contentFrame().locator("[href]")).toHaveCount(0)
  await expect(frame).toHaveAttribute("sandbox", "allow-same-origin")
})

test("a deleted file is unavailable", async ({ page, manager }) => {
  const key = await store(manager, "id.pdf", bandedPdf(1))
  await manager.files.remove({ key })
  await openAs(page, manager, `files/${key}`)
  await expect(text(page, "File unavailable")).toBeVisible()
})

test("so is one whose bytes are lost, with a preview or without", async ({
  page,
  manager,
  server,
}) => {
  await openAs(page, manager)
  for (const bytes of [
    bandedPdf(1),
    await photo().png().toBuffer(),
    await sheetsFile({ Rates: [[1]] }),
  ]) {
    const key = await store(manager, "id", bytes)
    await rm(join(server.dataDir, "files", key))
    await page.goto(`/app/files/${key}`)
    await expect(text(page, "File unavailable")).toBeVisible()
  }
})

test("a damaged PDF says so, and offers another app", async ({ page, manager }) => {
  await show(page, manager, "id.pdf", `${bandedPdf(1).subarray(0, 40)}\n%%EOF\n`)
  await expect(text(page, "Cannot show this file")).toBeVisible()
  await expect(button(page, "Open with…")).toBeVisible()
})

for (const [part, address] of [
  ["file", /\/content\?/],
  ["viewer", /PdfPages/],
]) {
  test(`when the ${part} does not arrive, trying again works`, async ({ page, manager }) => {
    await page.route(address, (route) => route.abort())
    await show(page, manager, "id.pdf", bandedPdf(1))
    await expect(button(page, "Try again")).toBeVisible()
    await page.unroute(address)
    await tap(page, "Try again")
    await expectInk(page, "1 / 1", 0.1)
  })
}

test("a download that goes silent is given up, and made again", async ({ page, manager }) => {
  const bytes = /\/files\/.*\/content/
  await page.clock.install()
  await page.route(bytes, () => {}, { times: 1 })
  await Promise.all([page.waitForRequest(bytes), show(page, manager, "id.pdf", bandedPdf(1))])
  await page.clock.fastForward(21_000)
  await expectInk(page, "1 / 1", 0.1)
})
