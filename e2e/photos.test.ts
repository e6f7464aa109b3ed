import { writeFile } from "node:fs/promises"
import sharp from "sharp"

import { cameraPhoto, isUpright, pagePicture } from "../server/test/support/photos"
import {
  added,
  choose,
  openAgentPage,
  PHOTO_LABELS,
  rowOf,
  sendPhotos,
  throttle,
} from "./support/agent-page"
import { button, openAs, tap, text } from "./support/app"
import { expect, invitedAgent, pdfBytes, photo, publishedProgram, test } from "./support/test"

const fileOf = async (bytes, format = "jpeg") => ({
  name: `photo.${format}`,
  mimeType: `image/${format}`,
  buffer: await bytes,
})
const smallPhoto = () => fileOf(photo().jpeg().toBuffer())

async function openWith(page, manager, labels) {
  for (const label of labels)
    await manager.checklist.create({ kind: label, label, expires: label === "Permit" })
  const agent = await invitedAgent(manager, "Asha Rao")
  await openAgentPage(page, agent)
  return agent
}

async function storedFiles(manager, { id }) {
  const files = []
  for (const { fileKey } of (await manager.agents.get({ id })).documents) {
    const response = await fetch((await manager.files.get({ key: fileKey })).url)
    files.push(Buffer.from(await response.arrayBuffer()))
  }
  return files
}

test("the main job, with 12 MP photos over 400 kbit/s", async ({
  page,
  context,
  manager,
}, info) => {
  const induction = { type: "induction", title: "First week", assignOnApproval: true }
  await publishedProgram(manager, ["Welcome", "At the door"], induction)
  const taken = info.outputPath("IMG_0001.jpg")
  await writeFile(taken, await cameraPhoto(12))

  const phone = await context.newPage()
  const agent = await openWith(phone, manager, [...PHOTO_LABELS, "Contract"])
  await throttle(phone)
  await sendPhotos(phone, taken)
  await choose(phone, "Contract", {
    name: "contract.pdf",
    mimeType: "application/pdf",
    buffer: pdfBytes(),
  })
  await added(phone, "Contract")
  await expect(phone.getByRole("img", { name: "Your photo" })).toHaveCount(3)
  await tap(phone, "Submit for review")
  await expect(phone.getByRole("heading", { name: "Waiting for review" })).toBeVisible()

  const [stored] = await storedFiles(manager, agent)
  const { width, height, exif } = await sharp(stored).metadata()
  expect({ width, height, exif }).toEqual({ width: 1500, height: 2000 })
  expect(await isUpright(stored)).toBe(true)
  expect(stored.length).toBeLessThan(500_000)

  await openAs(page, manager)
  await tap(page, "Review pending approvals")
  await expect(page.getByRole("img", { name: "IMG_0001.jpg" }).first()).toHaveJSProperty(
    "naturalWidth",
    1500,
  )
  await tap(page, "Approve")
  await expect(text(page, "Asha Rao approved")).toBeVisible()
  await tap(page, "Programs", "tab")
  await tap(page, "Induction", "tab")
  await expect(button(page, /First week/)).toContainText("0 of 1 completed")

  for (const link of ["Programs", /First week/, "Start"]) await tap(phone, link, "link")
  for (const name of ["Welcome", "At the door"]) {
    await expect(phone.getByRole("heading", { name })).toBeVisible()
    await tap(phone, "Mark as done")
  }
  await expect(text(phone, "You have completed this program.")).toBeVisible()
  await expect(button(page, /First week/)).toContainText("1 of 1 completed")
})

test("a photo is sent again by itself after an outage or a lost answer, and is added once", async ({
  page,
  context,
  manager,
}) => {
  await page.clock.install()
  const agent = await openWith(page, manager, ["National ID"])
  await context.setOffline(true)
  await choose(page, "National ID", await smallPhoto())
  await expect(text(page, "it will try again")).toBeVisible()
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible()

  // Each upload reaches the server, and then its answer is dropped or replaced by a proxy's.
  const mishaps = [
    ["Fetch.failRequest", { errorReason: "ConnectionReset" }],
    [
      "Fetch.fulfillRequest",
      {
        responseCode: 502,
        responseHeaders: [{ name: "content-type", value: "text/html" }],
        body: btoa("<main>Bad gateway</main>"),
      },
    ],
  ]
  const devTools = await context.newCDPSession(page)
  await devTools.send("Fetch.enable", {
    patterns: [{ urlPattern: "*as=*", requestStage: "Response" }],
  })
  devTools.on("Fetch.requestPaused", ({ requestId }) => {
    const [command, options] = mishaps.shift() ?? ["Fetch.continueRequest"]
    return devTools.send(command, { requestId, ...options })
  })
  await context.setOffline(false)
  await expect(async () => {
    await page.clock.runFor(5000)
    await expect(text(page, /^Added/)).toBeVisible({ timeout: 500 })
  }).toPass()
  expect(mishaps).toEqual([])
  expect(await storedFiles(manager, agent)).toHaveLength(1)
})

test("a failure shows above the footer, whatever the photo's height and name", async ({
  page,
  context,
  manager,
}) => {
  await openWith(page, manager, PHOTO_LABELS)
  const tall = await fileOf(pagePicture(300, 400).jpeg().toBuffer())
  await context.setOffline(true)
  await choose(page, PHOTO_LABELS.at(-1), { ...tall, name: `${"scan_".repeat(30)}.jpg` })
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible()
  const { x, y, width, height } = await text(page, "it will try again").boundingBox()
  expect(y + height).toBeLessThan((await page.locator(".foot").boundingBox()).y)
  expect(x + width).toBeLessThan(390)
})

test("a photo that is being taken while another arrives is not lost", async ({ page, manager }) => {
  await openWith(page, manager, ["National ID", "Permit"])
  const opening = page.waitForEvent("filechooser")
  await rowOf(page, "Permit").locator("[type=file]").click()
  const camera = await opening
  await choose(page, "National ID", await smallPhoto())
  await added(page, "National ID")

  await camera.setFiles(await smallPhoto())
  await expect(rowOf(page, "Permit").getByRole("img", { name: "Your photo" })).toBeVisible()
  await page.getByLabel("Expiry date").fill("2099-01-31")
  await tap(page, "Upload")
  await added(page, "Permit")
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["National ID", "Permit"])

  const enlarging = page.waitForEvent("popup")
  await tap(page, "Your photo", "link")
  await expect((await enlarging).locator("img")).toHaveJSProperty("naturalWidth", 400)
})

test("a cut-off photo is refused, and a scan or a transparent picture is taken in its place", async ({
  page,
  manager,
}) => {
  const agent = await openWith(page, manager, ["National ID", "Bank details"])
  const whole = await pagePicture(1200, 1600).jpeg({ quality: 95 }).toBuffer()
  await choose(page, "National ID", await fileOf(whole.subarray(0, whole.length * 0.8)))
  await expect(text(page, "That photo is cut off or damaged.")).toBeVisible()

  await choose(
    page,
    "National ID",
    await fileOf(sharp(whole).tiff({ quality: 95 }).toBuffer(), "tiff"),
  )
  await added(page, "National ID")
  const cutOut = sharp(whole).ensureAlpha().extend({ top: 100, background: "#0000" })
  await choose(
    page,
    "Bank details",
    await fileOf(cutOut.webp({ quality: 95, effort: 0 }).toBuffer(), "webp"),
  )
  await added(page, "Bank details")
  const [, stored] = await storedFiles(manager, agent)
  expect((await sharp(stored).raw().toBuffer())[0]).toBe(255)
})
