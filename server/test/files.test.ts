import { once } from "node:events"
import { readdir } from "node:fs/promises"
import { request } from "node:http"
import { join } from "node:path"
import { beforeAll, describe, expect, test } from "vitest"

import { MP4_START, pdf, pdfBytes, photo } from "./support/samples"
import { partialUploads } from "./support/scratch"
import { useServer } from "./support/server"
import {
  activeAgent,
  assignTo,
  invitedAgent,
  newAgency,
  publishedProgram,
  refusal,
  sendDocument,
} from "./support/story"

const world = useServer()
const MB = 1024 * 1024

let manager
beforeAll(async () => void (manager = await newAgency(world.url)))

const upload = (parts, name, purpose = "document") =>
  manager.files.upload({ file: new File(parts, name), purpose })
const download = async ({ fileKey }, headers = {}) =>
  fetch((await manager.files.get({ key: fileKey })).url, { headers })
const inFolder = (name) => readdir(join(world.dataDir, name))

/** An upload that the server has begun to store, with its end still to send. */
async function beginUpload({ token }) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "multipart/form-data; boundary=b",
  }
  const sending = request(`${world.url}/files`, { method: "POST", headers, agent: false }).on(
    "error",
    () => {},
  )
  sending.write(
    `--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${"%PDF-1.4 ".repeat(9999)}`,
  )
  await expect.poll(() => partialUploads(world.dataDir)).toHaveLength(1)
  return sending
}

describe("a file is judged by its content", () => {
  test("a page, a drawing, an empty file and a broken photo get 415, as does a photo for the toolkit", async () => {
    const refused = [
      "<html><script>1</script></html>",
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      "",
      Buffer.from("ffd8ffe000", "hex"),
    ]
    for (const content of refused)
      expect((await refusal(upload([content], "id.pdf"))).status).toBe(415)
    expect(
      (await refusal(upload([await photo().png().toBuffer()], "a.png", "toolkit"))).status,
    ).toBe(415)
    expect(await partialUploads(world.dataDir)).toEqual([])
  })

  test("its name ends as its content says", async () => {
    expect((await upload([pdfBytes()], "invoice.html")).name).toBe("invoice.html.pdf")
  })

  test("a quote in its name arrives as a quote", async () => {
    const name = 'The "100%" plan.pdf'
    expect((await upload([pdfBytes()], name)).name).toBe(name)
  })

  test("an empty file is called empty, and not of the wrong type", async () => {
    expect((await refusal(upload([], "id.pdf"))).detail).toContain("That file is empty.")
  })

  test("a PDF stops at 50 MB, and a video goes on", async () => {
    const padded = (start, size) => [start, Buffer.alloc(size - start.length - 5), "%%EOF"]
    expect((await upload(padded(pdfBytes(), 50 * MB), "full.pdf")).sizeBytes).toBe(50 * MB)
    expect(await refusal(upload(padded(pdfBytes(), 60 * MB), "big.mp4"))).toMatchObject({
      status: 413,
      detail: expect.stringContaining("50 MB"),
    })
    expect((await upload(padded(MP4_START, 60 * MB), "talk.mp4", "toolkit")).mimeType).toBe(
      "video/mp4",
    )
    expect(await partialUploads(world.dataDir)).toEqual([])
  })
})

describe("a signed URL", () => {
  test("gives a Devanagari name and the bytes intact, with no token", async () => {
    const file = await upload([pdfBytes()], "पैन कार्ड.pdf")
    const response = await download(file)
    expect(response.headers.get("content-disposition")).toContain(
      `filename*=UTF-8''${encodeURIComponent("पैन कार्ड.pdf")}`,
    )
    expect(response.headers.get("cache-control")).toBe("no-store")
    expect(Buffer.from(await response.arrayBuffer())).toEqual(pdfBytes())
  })

  test.each([
    [{ range: "bytes=0-1" }, 206, "bytes 0-1/24", 2],
    [{ range: "bytes=20-" }, 206, "bytes 20-23/24", 4],
    [{ range: "bytes=-3" }, 206, "bytes 21-23/24", 3],
    [{ range: "bytes=-99" }, 206, "bytes 0-23/24", 24],
    [{ range: "bytes=24-" }, 416, "bytes */24", expect.any(Number)],
    [{ range: "lines=1-2" }, 200, null, 24],
    [{ range: "bytes=0-1", "if-range": '"other"' }, 200, null, 24],
  ])("answers %o with %i", async (headers, ...expected) => {
    const response = await download(await upload([MP4_START], "a.mp4"), headers)
    expect([
      response.status,
      response.headers.get("content-range"),
      (await response.arrayBuffer()).byteLength,
    ]).toEqual(expected)
  })

  test("opens that file only, and only for an hour", async () => {
    const [one, other] = [await upload([pdfBytes()], "a.pdf"), await upload([pdfBytes()], "b.pdf")]
    const { url } = await manager.files.get({ key: one.fileKey })
    for (const altered of [
      url.replace(one.fileKey, other.fileKey),
      url.replace(/\.(\d)(\d+)\./, ".9$2."),
      url.split("?")[0],
    ]) {
      expect((await fetch(altered)).status).toBe(403)
    }
    world.advance({ minutes: 61 })
    expect((await fetch(url)).status).toBe(403)
  })
})

describe("attaching", () => {
  test("a file is attached once, by its uploader, for its purpose", async () => {
    const [agent, other] = [await invitedAgent(manager), await invitedAgent(manager)]
    const { fileKey } = await agent.files.upload({ file: pdf() })
    expect((await refusal(other.companion.addDocument({ kind: "id", fileKey }))).status).toBe(403)
    await agent.companion.addDocument({ kind: "id", fileKey })
    expect((await refusal(agent.companion.addDocument({ kind: "again", fileKey }))).status).toBe(
      409,
    )
    expect((await refusal(manager.files.remove({ key: fileKey }))).status).toBe(409)

    const asDocument = await upload([pdfBytes()], "id.pdf")
    expect(
      (
        await refusal(
          manager.toolkit.create({ title: "Leak", kind: "pdf", fileKey: asDocument.fileKey }),
        )
      ).status,
    ).toBe(422)
  })

  test("an agent opens no document, and the toolkit only once approved or assigned", async () => {
    const [recruit, learner, active] = [
      await invitedAgent(manager),
      await invitedAgent(manager),
      await activeAgent(manager),
    ]
    await sendDocument(recruit)
    const [{ fileKey: own }] = (await manager.documents.list({ id: recruit.id })).items
    expect((await refusal(recruit.files.get({ key: own }))).status).toBe(403)

    const { fileKey: key } = await upload([pdfBytes()], "guide.pdf", "toolkit")
    const item = await manager.toolkit.create({ title: "Guide", kind: "pdf", fileKey: key })
    await assignTo(
      manager,
      await publishedProgram(manager, [{ title: "Read", toolkitItemId: item.id }]),
      learner,
    )
    expect((await refusal(recruit.files.get({ key }))).status).toBe(403)
    expect((await refusal(recruit.companion.recordView({ id: item.id }))).status).toBe(403)
    expect((await recruit.companion.toolkit()).total).toBe(0)
    for (const agent of [learner, active]) {
      await agent.files.get({ key })
      await agent.companion.recordView({ id: item.id })
    }
    expect((await manager.toolkit.get({ id: item.id })).viewCount).toBe(2)
  })

  test("a file never attached goes after a day, and one cut off at once", async () => {
    const { fileKey } = await upload([pdfBytes()], "forgotten.pdf")
    world.advance({ days: 1, minutes: 1 })
    await world.server.jobs.sweep.runNow()
    expect(await inFolder("files")).not.toContain(fileKey)
    expect(await refusal(manager.files.get({ key: fileKey }))).toMatchObject({
      status: 404,
      detail: "File unavailable",
    })

    const sending = await beginUpload(manager)
    sending.destroy()
    await expect.poll(() => partialUploads(world.dataDir)).toEqual([])
  })

  test("one that falls silent is hung up on, and leaves nothing", async () => {
    const connected = once(world.server.app.server, "request")
    await beginUpload(manager)
    const [{ socket }] = await connected
    expect(socket.timeout).toBeGreaterThan(0)
    socket.setTimeout(1)
    await expect.poll(() => partialUploads(world.dataDir)).toEqual([])
  })

  test("one whose sender lost access while it was arriving is refused", async () => {
    const agent = await invitedAgent(manager)
    const sending = await beginUpload(agent)
    await manager.invitations.revoke({ id: agent.id })
    world.advance({ minutes: 1 })
    const [response] = await once(sending.end("%%EOF\r\n--b--\r\n"), "response")
    expect(response.resume().statusCode).toBe(401)
  })
})

describe("the toolkit", () => {
  test("deleting an item removes its file and detaches it from modules", async () => {
    const { fileKey } = await upload([pdfBytes()], "guide.pdf", "toolkit")
    const { id } = await manager.toolkit.create({ title: "Guide", kind: "pdf", fileKey })
    const program = await publishedProgram(manager, ["First", { title: "Read", toolkitItemId: id }])
    expect((await manager.toolkit.get({ id })).usedIn).toEqual([
      { id: program.id, title: program.title },
    ])
    await manager.toolkit.remove({ id })
    expect((await manager.programs.get({ id: program.id })).modules).toEqual(
      program.modules.map((module) => ({ ...module, toolkitItemId: null })),
    )
    await expect.poll(() => inFolder("files")).not.toContain(fileKey)
  })

  test("an item deleted while it is being attached is left in no module", async () => {
    for (let round = 0; round < 20; round++) {
      const item = await manager.toolkit.create({
        title: "Site",
        kind: "link",
        url: "https://example.com",
      })
      const { id } = await manager.programs.create({ type: "training", title: "Racing" })
      await Promise.all([
        manager.programs
          .update({ id, modules: [{ title: "A", toolkitItemId: item.id }] })
          .catch(({ status }) => expect(status).toBe(422)),
        manager.toolkit.remove({ id: item.id }),
      ])
      expect(JSON.stringify(await manager.programs.get({ id }))).not.toContain(item.id)
    }
  })

  test("a folder cannot move into itself or go while it holds anything, and a link is a web link", async () => {
    const outer = await manager.folders.create({ name: "Outer" })
    const inner = await manager.folders.create({ name: "Inner", parentId: outer.id })
    for (const parentId of [outer.id, inner.id])
      expect((await refusal(manager.folders.update({ id: outer.id, parentId }))).status).toBe(422)
    expect((await refusal(manager.folders.remove({ id: outer.id }))).status).toBe(409)
    expect(
      (
        await refusal(
          manager.toolkit.create({ title: "Bad", kind: "link", url: "javascript:alert(1)" }),
        )
      ).fields,
    ).toHaveProperty("url")
    await manager.folders.update({ id: inner.id, parentId: null })
    await manager.folders.remove({ id: outer.id })
  })
})
