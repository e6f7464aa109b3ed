import { readdir } from "node:fs/promises"
import { join } from "node:path"
import { MB, PERIODS, pictureMarkdown } from "@field-agency/core"
import sharp from "sharp"
import { beforeEach, describe, expect, test } from "vitest"

import { storePictures } from "../src/shared/files/pictures"
import { MP4_START, pdf, photo } from "./support/samples"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
} from "./support/story"
import { visitAs } from "./support/visitor"

const world = useServer()
let manager
beforeEach(async () => void (manager = await newAgency(world.url)))

/** As hard to compress as a busy photograph. */
function grainy(width, height) {
  let seed = 19
  const grain = Uint8Array.from({ length: 400 * 300 }, () => (seed = (seed * 48271) % 2147483647))
  const raw = { width: 400, height: 300, channels: 1 }
  return sharp(grain, { raw }).resize(width, height, { fit: "fill" })
}

async function upload(picture = photo(), uploader = manager) {
  const file = new File([await picture.jpeg().toBuffer()], "shop.jpg")
  return (await uploader.files.upload({ file, purpose: "picture" })).fileKey
}
const showing = (...keys) => ({
  title: "Shop",
  body: keys.map((key) => pictureMarkdown(key, "The counter")).join("\n\n"),
})
const draft = (...modules) => manager.programs.create({ type: "training", title: "T", modules })
const bytesAt = async (url, headers = {}) =>
  Buffer.from(await (await fetch(new URL(url, world.url), { headers })).arrayBuffer())
const attributes = (markup, pattern) =>
  Array.from(markup.matchAll(pattern), ([, value]) => value.replaceAll("&amp;", "&"))

/** The stored files that were not there when this was called, each time after a sweep. */
async function watchStorage() {
  const sweep = () => world.server.jobs.sweep.runNow()
  const list = () => sweep().then(() => readdir(join(world.dataDir, "files")))
  const before = await list()
  return async () => (await list()).filter((key) => !before.includes(key))
}

async function lessonFor(agent, module) {
  const program = await publishedProgram(manager, [module])
  const { id } = await assignTo(manager, program, agent)
  const visitor = await visitAs(agent)
  const open = () => visitor.open(`/agent/programs/${id}/modules/${program.modules[0].id}`)
  return { visitor, open }
}

describe("a picture", () => {
  test("is stored upright and sized for a phone, with a copy that keeps 30 slides under 1 MB", async () => {
    const key = await upload(grainy(1800, 2400).withMetadata({ orientation: 6 }))
    const { url, lightUrl, ...file } = await manager.files.get({ key })
    expect(file).toMatchObject({ name: "shop.webp", purpose: "picture", width: 1600, height: 1200 })
    const stored = await sharp(await bytesAt(url)).metadata()
    expect([stored.format, stored.width, stored.exif]).toEqual(["webp", 1600, undefined])
    expect(30 * (await bytesAt(lightUrl)).length).toBeLessThan(0.9 * MB)
  })

  test("from an import has one key however often it comes, and none if it cannot be read", async () => {
    const png = await photo().png().toBuffer()
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')
    const uploader = { agency: manager.profile, actor: { id: manager.member.uid } }
    const images = [png, svg, png.subarray(0, 200), Buffer.alloc(0), png]
    const [key, ...others] = await storePictures(world.server.services, uploader, images)
    expect(others).toEqual([undefined, undefined, undefined, key])
    expect(await manager.files.get({ key })).toMatchObject({ width: 400, height: 250 })
    const { detail } = await refusal(manager.files.upload({ file: pdf(), purpose: "picture" }))
    expect(detail).toMatch(/Use a photo/)
  })

  test("opens for the agency and for agents who hold its program, by the page and the API", async () => {
    const [key, unsaved] = [await upload(), await upload()]
    const [holder, other] = [await invitedAgent(manager), await activeAgent(manager)]
    const { visitor, open } = await lessonFor(holder, showing(key))
    expect((await open()).markup).toContain(
      `<a href="/agent/files/${key}" target="_blank" rel="noreferrer"><img loading="lazy" src="/agent/files/${key}?light=1" width="400" height="250" alt="The counter" /></a>`,
    )
    const { headers } = await visitor.open(`/agent/files/${key}?light=1`)
    expect(headers.get("content-type")).toBe("image/webp")
    expect((await bytesAt((await holder.files.get({ key })).lightUrl)).length).toBeGreaterThan(0)

    expect((await refusal(holder.files.get({ key: unsaved }))).status).toBe(403)
    expect((await refusal(other.files.get({ key }))).status).toBe(403)
    expect((await (await visitAs(other)).open(`/agent/files/${key}`)).status).toBe(403)
    expect((await refusal((await newAgency(world.url)).files.get({ key }))).status).toBe(403)
  })

  test("stays while any program shows it, and goes with the last", async () => {
    const stored = await watchStorage()
    const key = await upload(grainy(1600, 1200))
    const [original, copy] = [await draft(showing(key)), await draft(showing(key, key))]
    expect((await refusal(manager.files.remove({ key }))).code).toBe("in_use")
    await manager.programs.remove({ id: original.id })
    await manager.programs.previewEdit({ id: copy.id, modules: [] })
    expect(await stored()).toHaveLength(2)

    await manager.programs.remove({ id: copy.id })
    expect(await stored()).toEqual([])
  })

  test("that an edit drops is closed to agents at once, and can be put back for a week", async () => {
    const [undone, dropped] = [await upload(), await upload()]
    const program = await publishedProgram(manager, [showing(undone, dropped)])
    const agent = await invitedAgent(manager)
    await assignTo(manager, program, agent)
    const save = (...keys) =>
      manager.programs.update({
        id: program.id,
        modules: [{ id: program.modules[0].id, ...showing(...keys) }],
      })
    await save()
    expect((await refusal(agent.files.get({ key: dropped }))).status).toBe(403)

    world.advance({ days: PERIODS.droppedPictureDays - 1 })
    await world.server.jobs.sweep.runNow()
    await save(undone)
    world.advance({ days: 2 })
    await world.server.jobs.sweep.runNow()
    await manager.files.get({ key: undone })
    expect((await refusal(manager.files.get({ key: dropped }))).status).toBe(404)
  })

  test("of an unsaved draft outlives the day's sweep, and the program that it was copied from", async () => {
    const [added, copied] = [await upload(), await upload()]
    const { id } = await draft(showing(copied))
    await manager.files.keepPictures({ fileKeys: [copied] })
    await manager.programs.remove({ id })
    const forgotten = await upload()

    world.advance({ days: PERIODS.draftPictureDays - 1 })
    await world.server.jobs.sweep.runNow()
    await draft(showing(added, copied))
    world.advance({ days: 2 })
    await world.server.jobs.sweep.runNow()
    for (const key of [added, copied]) await manager.files.get({ key })
    expect((await refusal(manager.files.get({ key: forgotten }))).status).toBe(404)
  })

  test("cannot be a document, another agency's or a deleted one, and the module is named", async () => {
    const file = new File([await photo().png().toBuffer()], "id.png")
    const { fileKey: document } = await manager.files.upload({ file, purpose: "document" })
    const deleted = await upload()
    await manager.files.remove({ key: deleted })
    for (const key of [document, deleted])
      expect((await refusal(draft({ title: "Fine" }, showing(key)))).fields).toEqual({
        "modules.1.body": expect.stringMatching(/^Module 2, “Shop”, has a picture that is no/),
      })
    const foreign = await upload(photo(), await newAgency(world.url))
    expect((await refusal(draft(showing(foreign)))).code).toBe("other_agency")
  })
})

describe("an attachment", () => {
  async function itemOf(file) {
    const { fileKey } = await manager.files.upload({ file })
    return manager.toolkit.create({ title: "Guide", kind: "pdf", fileKey })
  }
  const viewsOf = async ({ id }) => (await manager.toolkit.get({ id })).viewCount

  test("that was deleted is refused by the name of its module", async () => {
    const { id } = await itemOf(pdf())
    await manager.toolkit.remove({ id })
    const { detail } = await refusal(draft({ title: "Fine" }, { title: "Fees", toolkitItemId: id }))
    expect(detail).toMatch(/^Module 2, “Fees”, has an attachment that is no longer in the toolkit/)
  })

  test("that is a PDF reads in the lesson, and its pages go with it", async () => {
    const stored = await watchStorage()
    const item = await itemOf(pdf("guide.pdf", ["Prices [new]", "Returns"]))
    const agent = await invitedAgent(manager)
    const { visitor, open } = await lessonFor(agent, { title: "Read", toolkitItemId: item.id })
    await world.server.jobs.filePages.runNow()
    const { markup } = await open()
    expect(attributes(markup, /<img [^>]*alt="(.*?)"/g)).toEqual(["Prices [new]", "Returns"])
    const pages = attributes(markup, /<img [^>]*src="(.*?)"/g)
    for (const page of pages) expect((await visitor.open(page)).status).toBe(200)
    expect(await viewsOf(item)).toBe(1)
    expect((await (await visitAs(await invitedAgent(manager))).open(pages[1])).status).toBe(403)

    await manager.toolkit.remove({ id: item.id })
    expect(await stored()).toEqual([])
  })

  test("with pictures, under a lesson that has its own, adds no second hint to tap them", async () => {
    const item = await itemOf(pdf())
    const module = { ...showing(await upload()), toolkitItemId: item.id }
    const { open } = await lessonFor(await invitedAgent(manager), module)
    await world.server.jobs.filePages.runNow()
    const { text, markup } = await open()
    expect(markup.match(/<img /g)).toHaveLength(2)
    expect(text.match(/Tap a picture/g)).toHaveLength(1)
  })

  test("that is a PDF which cannot be drawn stays a link", async () => {
    const item = await itemOf(new File(["%PDF-1.4\nnothing\n%%EOF\n"], "broken.pdf"))
    const { open } = await lessonFor(await invitedAgent(manager), {
      title: "Read",
      toolkitItemId: item.id,
    })
    await world.server.jobs.filePages.runNow()
    const { text, markup } = await open()
    expect([text, markup]).toEqual([
      expect.stringContaining("Guide PDF"),
      expect.not.stringContaining("<img"),
    ])
  })

  test("that is a video plays in the lesson, and counts one view however many parts it comes in", async () => {
    const item = await itemOf(new File([MP4_START, Buffer.alloc(5000)], "pitch.mp4"))
    const agent = await invitedAgent(manager)
    const { visitor, open } = await lessonFor(agent, { title: "Watch", toolkitItemId: item.id })
    const [src] = attributes((await open()).markup, /<video [^>]*preload="none" src="(.*?)"/g)
    expect(await viewsOf(item)).toBe(0)
    for (const range of ["bytes=0-1", "bytes=0-4000", "bytes=4000-"])
      expect((await visitor.open(src, { headers: { range } })).status).toBe(206)
    expect(await viewsOf(item)).toBe(1)
  })
})
