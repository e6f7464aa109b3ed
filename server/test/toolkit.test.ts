import { pictureKeysIn } from "@field-agency/core"
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"
import { expect, test } from "vitest"

import { box, deckFile, picture, title } from "./support/deck"
import { pdfFile } from "./support/pdf"
import { photo } from "./support/samples"
import { useServer } from "./support/server"
import { activeAgent, newAgency, refusal } from "./support/story"
import { sheetsFile } from "./support/workbook"

const world = useServer()

async function addFile(manager, file, name = "Rates") {
  const { fileKey } = await manager.files.upload({ file })
  return manager.toolkit.create({ title: name, kind: "document", fileKey })
}

async function previewOf(manager, { fileKey }) {
  await world.server.jobs.filePages.runNow()
  return manager.toolkit.preview({ key: fileKey })
}

test("search takes a year's range as it is written, and not as a phone number", async () => {
  const manager = await newAgency(world.url)
  for (const name of ["Rates 2026-27", "Rates 2025-26"])
    await manager.toolkit.create({ title: name, kind: "link", url: "https://example.com" })
  expect((await manager.toolkit.list({ q: "2026-27" })).items).toMatchObject([
    { title: "Rates 2026-27" },
  ])
})

test("a folder cannot be made, renamed or moved to share a sibling's name", async () => {
  const { folders } = await newAgency(world.url)
  const [first, other] = [
    await folders.create({ name: "Études" }),
    await folders.create({ name: "Loans" }),
  ]
  const inner = await folders.create({ name: "Études", parentId: first.id })
  for (const clash of [
    () => folders.create({ name: "études" }),
    () => folders.update({ id: other.id, name: "ÉTUDES" }),
    () => folders.update({ id: inner.id, parentId: null }),
  ])
    expect((await refusal(clash())).fields.name).toMatch(/already there/)
  expect((await folders.update({ id: first.id, name: "études" })).name).toBe("études")
})

test("a renamed item downloads under its new name", async () => {
  const manager = await newAgency(world.url)
  const { id, fileKey } = await addFile(manager, pdfFile([["Rates"]]))
  for (const [name, saved] of [
    ["Rates 2026/27", "Rates 2026-27.pdf"],
    ["Final.PDF", "Final.PDF"],
  ]) {
    await manager.toolkit.update({ id, title: name })
    const { headers } = await fetch((await manager.files.get({ key: fileKey })).url)
    expect(headers.get("content-disposition")).toBe(`inline; filename="${saved}"`)
  }
  await manager.files.remove({ key: fileKey })
  await world.server.jobs.sweep.runNow()
  expect((await manager.toolkit.update({ id, title: "Lost" })).title).toBe("Lost")
})

test("a workbook's preview is each sheet's first rows, as plain text", async () => {
  const manager = await newAgency(world.url)
  const rows = Array.from({ length: 50 }, (_, at) => [`Plan ${at + 1}`, at])
  const file = await sheetsFile({ Motor: [["Plan", "Rate"], ...rows], Notes: [["a | *b*\nc"]] })
  const { text, pending } = await previewOf(manager, await addFile(manager, file))
  expect(pending).toBe(false)
  expect(text).toMatch(/^## Motor\n\n\| Plan \| Rate \|\n\| --- \| --- \|\n\| Plan 1 \| 0 \|/)
  expect(text).toContain("| Plan 19 | 18 |\n\n## Notes\n\n| a \\| \\*b\\* c |")
})

test("a deck's preview is its slides, whose pictures agents may see until it is deleted", async () => {
  const manager = await newAgency(world.url)
  const slides = [
    { shapes: [title("Lamps"), box("They charge by day."), picture(0)], notes: "Our margin is 40" },
    { shapes: [title("Old prices")], hidden: true },
    { shapes: [title("Stoves")] },
  ]
  const item = await addFile(manager, deckFile(slides, [await photo().png().toBuffer()]))
  const { text } = await previewOf(manager, item)
  expect(text).toMatch(/^## 1. Lamps\n\nThey charge by day.\n\n!\[.*\n\n## 3. Stoves/)
  expect(text).not.toMatch(/margin|Old prices/)

  const [key] = pictureKeysIn(text)
  expect((await (await activeAgent(manager)).files.get({ key })).mimeType).toBe("image/webp")
  await manager.toolkit.remove({ id: item.id })
  await world.server.jobs.sweep.runNow()
  expect((await refusal(manager.files.get({ key }))).status).toBe(404)
})

test("a workbook's preview leaves out hidden columns, sets a title apart, and rounds a formula", async () => {
  const manager = await newAgency(world.url)
  const rows = [["Rate card"], ["Plan", "Our margin", "Premium"], ["Gold", 77, 10_000 / 3]]
  const parts = unzipSync(new Uint8Array(await (await sheetsFile({ Motor: rows })).arrayBuffer()))
  const sheet = "xl/worksheets/sheet1.xml"
  const hiding = '<cols><col min="2" max="2" hidden="1"/></cols><sheetData>'
  parts[sheet] = strToU8(strFromU8(parts[sheet]).replace("<sheetData>", hiding))
  const file = new File([zipSync(parts)], "rates.xlsx")
  expect((await previewOf(manager, await addFile(manager, file))).text).toBe(
    "## Motor\n\n### Rate card\n\n| Plan | Premium |\n| --- | --- |\n| Gold | 3333.33 |",
  )
})

test("a workbook that cannot be read has no preview, and none is awaited", async () => {
  const manager = await newAgency(world.url)
  const item = await addFile(manager, await sheetsFile({ Empty: [[null]] }))
  expect(await previewOf(manager, item)).toEqual({ text: null, pending: false })
})
