import { readFileSync } from "node:fs"
import { writeFile } from "node:fs/promises"
import { join } from "node:path"
import { setImmediate as nextTurn } from "node:timers/promises"
import sharp from "sharp"
import { sql } from "kysely"
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest"

import { createPictureQueue } from "../src/platform/system/picture-queue"
import { cameraPhoto, isUpright, pagePicture } from "./support/photos"
import { pdfBytes, photo } from "./support/samples"
import { partialUploads } from "./support/scratch"
import { useServer } from "./support/server"
import { newAgency, refusal } from "./support/story"

const world = useServer()
const HEIC = readFileSync(join(import.meta.dirname, "fixtures/red-top.heic"))

let manager, pageBytes
beforeAll(async () => {
  manager = await newAgency(world.url)
  pageBytes = await pagePicture(300, 400).png().toBuffer()
})

const page = () => sharp(pageBytes)
const upload = async (bytes, name = "id.jpg") =>
  manager.files.upload({ file: new File([await bytes], name), purpose: "document" })
async function download({ fileKey }, query = "") {
  const response = await fetch((await manager.files.get({ key: fileKey })).url + query)
  return Buffer.from(await response.arrayBuffer())
}
const stored = async (bytes) => download(await upload(bytes))
const expectRefused = async (bytes, reason) =>
  expect(await refusal(upload(bytes))).toMatchObject({
    status: 415,
    detail: expect.stringMatching(reason),
  })

describe("a new photo", () => {
  test("from a camera is stored upright, within 5 megapixels, with no metadata", async () => {
    const taken = await cameraPhoto(12)
    expect(await isUpright(taken)).toBe(false)
    const bytes = await stored(taken)
    const { width, height, exif, xmp, iptc, icc } = await sharp(bytes).metadata()
    expect({ width, height, exif, xmp, iptc, icc }).toEqual({ width: 1936, height: 2581 })
    expect(await isUpright(bytes)).toBe(true)
  })

  test("that is small and upright also loses its metadata, and a clip after its end", async () => {
    const tagged = page().withExif({ IFD0: { Make: "At home" } })
    const taken = Buffer.concat([await tagged.jpeg().toBuffer(), Buffer.from("At home")])
    expect((await stored(taken)).includes("At home")).toBe(false)
  })

  test.each([
    ["jpeg", "scan.01.03.JPG", "scan.01.03.JPG", { progressive: true }],
    ["webp", "id.webp", "id.jpg", {}],
    ["avif", "id.avif", "id.jpg", { effort: 0 }],
    ["tiff", "id.tiff", "id.jpg", { compression: "lzw" }],
  ])("in %s, on its side, becomes an upright JPEG", async (format, sent, name, options) => {
    const turned = page().rotate(90).withMetadata({ orientation: 8 })
    const file = await upload(turned.toFormat(format, options).toBuffer(), sent)
    expect(file).toMatchObject({ name, mimeType: "image/jpeg" })
    const bytes = await download(file)
    expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width: 300, height: 400 })
    expect(await isUpright(bytes)).toBe(true)
  })

  test.each([
    ["CMYK", () => page().toColourspace("cmyk").jpeg()],
    ["16 bits", () => page().toColourspace("rgb16").png()],
  ])("in %s keeps its colours", async (_, picture) => {
    const bytes = await stored(picture().toBuffer())
    expect([(await sharp(bytes).metadata()).space, await isUpright(bytes)]).toEqual(["srgb", true])
  })

  test("in HEIC becomes a JPEG, even while every reader of workbooks is busy", async () => {
    const busy = vi.spyOn(world.server.services, "runWorker").mockReturnValue(new Promise(() => {}))
    onTestFinished(() => busy.mockRestore())
    const bytes = await stored(HEIC)
    expect(await sharp(bytes).metadata()).toMatchObject({ format: "jpeg", width: 400, height: 250 })
    const [red, green] = await sharp(bytes).raw().toBuffer()
    expect(red - green).toBeGreaterThan(100)
  })

  test("is white where it was transparent, so that black ink shows", async () => {
    const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: "#0000" } })
    const [red] = await sharp(await stored(clear.png().toBuffer()))
      .raw()
      .toBuffer()
    expect(red).toBe(255)
  })

  test("in PNG stays one only while that is small", async () => {
    const small = await upload(
      page().rotate(90).withMetadata({ orientation: 8 }).png().toBuffer(),
      "a.png",
    )
    const large = await upload(pagePicture(1200, 1600).png().toBuffer(), "b.png")
    expect([small.name, large.name]).toEqual(["a.png", "b.jpg"])
    expect(await isUpright(await download(small))).toBe(true)
    expect((await sharp(await download(small)).metadata()).exif).toBeUndefined()
    expect((await sharp(await download(large)).metadata()).format).toBe("jpeg")
  })

  test("that is a long screenshot keeps a readable width", async () => {
    const bytes = await stored(photo().resize(1080, 9000).png().toBuffer())
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 774, height: 6454 })
  })
})

describe("415, with the reason, is the answer to", () => {
  test.each([
    ["JPEG", () => page().jpeg().toBuffer()],
    ["progressive JPEG", () => page().jpeg({ progressive: true }).toBuffer()],
    ["PNG", () => pageBytes],
    ["WebP", () => page().webp().toBuffer()],
    ["AVIF", () => page().avif({ effort: 0 }).toBuffer()],
    ["HEIC", () => HEIC],
  ])("a cut-off %s", async (_, whole) => {
    const bytes = await whole()
    await expectRefused(bytes.subarray(0, bytes.length * 0.9), /cut off/)
    expect(partialUploads(world.dataDir)).toEqual([])
  })

  test("a TIFF of several pages", async () => {
    const pages = sharp([pageBytes, pageBytes, pageBytes], { join: { animated: true } })
    await expectRefused(pages.tiff().toBuffer(), /3 pages.*PDF/)
  })

  test.each([
    [{}, "ffc0", /225 megapixels.* 210/],
    [{ progressive: true }, "ffc2", /225 megapixels.* 110/],
    [{ progressive: true, chromaSubsampling: "4:4:4" }, "ffc2", /225 megapixels.* 52/],
  ])("a JPEG %o with more pixels than its kind may have", async (options, frameMarker, reason) => {
    const bytes = await photo().jpeg(options).toBuffer()
    const sizeAt = bytes.indexOf(frameMarker, 0, "hex") + 5
    for (const at of [sizeAt, sizeAt + 2]) bytes.writeUInt16BE(15_000, at)
    await expectRefused(bytes, reason)
  })

  test("a cut-off PDF, also one with an earlier end mark", async () => {
    await expectRefused(pdfBytes().subarray(0, -40), /PDF is cut off/)
    await expectRefused(`${pdfBytes()}7 0 obj\n<< /Length 9000 >>\nstream\n`, /PDF is cut off/)
  })

  test("a web page that only mentions a PDF's header", () =>
    expectRefused(`<html>${pdfBytes()}`, /not accepted/))
})

test("a PDF with blank lines before it, or a web page after it, is kept as it is", async () => {
  for (const text of [`\r\n\n  \n${pdfBytes()}`, `\ufeff\n${pdfBytes()}${"<p>".repeat(9000)}`]) {
    const file = await upload(text, "statement")
    expect(file).toMatchObject({ name: "statement.pdf", mimeType: "application/pdf" })
    expect(String(await download(file, "&preview=1"))).toBe(text)
  }
})

describe("a photo that an earlier release stored", () => {
  async function storedEarlier(bytes) {
    const file = await upload(pageBytes)
    await writeFile(join(world.dataDir, "files", file.fileKey), bytes)
    await world.server.services.database.asOwner((tx) =>
      tx.run(sql`update files set size_bytes = ${bytes.length} where id = ${file.fileKey}`),
    )
    return file
  }

  test("stays as it is, and has a preview that a phone can draw, even if it is cut off", async () => {
    const bytes = (await page().resize(4500, 6000).jpeg().toBuffer()).subarray(0, -5000)
    const file = await storedEarlier(bytes)
    const preview = await download(file, "&preview=1")
    expect(await sharp(preview).metadata()).toMatchObject({ width: 1936, height: 2581 })
    expect((await download(file)).equals(bytes)).toBe(true)
  })

  test("is its own preview if it is small enough, with no wait in the queue", async () => {
    const bytes = await pagePicture(900, 1200).jpeg({ quality: 95 }).toBuffer()
    const file = await storedEarlier(bytes)
    const queue = vi.spyOn(world.server.services, "pictureQueue")
    onTestFinished(() => queue.mockRestore())
    expect((await download(file, "&preview=1")).equals(bytes)).toBe(true)
    expect(queue).not.toHaveBeenCalled()
  })
})

describe("the picture queue", () => {
  test("runs two jobs, one large at most, and a manager's view next", async () => {
    const queue = createPictureQueue(2)
    const running = new Map()
    const add = (name, job = {}) => queue(job, () => new Promise((end) => running.set(name, end)))
    async function runningAfter(ended) {
      running.get(ended)?.()
      running.delete(ended)
      await nextTurn()
      return [...running.keys()]
    }
    for (const name of ["large 1", "large 2"]) add(name, { large: true })
    for (const name of ["small 1", "small 2"]) add(name)
    add("view", { urgent: true })
    expect(await runningAfter()).toEqual(["large 1", "small 1"])
    expect(await runningAfter("small 1")).toEqual(["large 1", "view"])
    expect(await runningAfter("view")).toEqual(["large 1", "small 2"])
    expect(await runningAfter("small 2")).toEqual(["large 1"])
    expect(await runningAfter("large 1")).toEqual(["large 2"])
  })

  test("refuses at once when 500 are waiting", async () => {
    const queue = createPictureQueue(1)
    for (let job = 0; job <= 500; job++) queue({}, () => new Promise(() => {}))
    await expect(queue({}, async () => {})).rejects.toMatchObject({ code: "unavailable" })
  })
})
