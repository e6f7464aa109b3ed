// `npm run bench:uploads` times these workbooks, and measures their memory.
import { readFileSync } from "node:fs"
import { join } from "node:path"
import { expect, test } from "vitest"

import { HEADING_ROW, rowXml, workbookOf } from "../support/workbook"
import { useSite } from "./site"
import { QUICK, report } from "./sizes"

const WORKBOOKS = QUICK ? 8 : 40
const LAST_ROW = 1_048_576
const HEIC = readFileSync(join(import.meta.dirname, "../fixtures/red-top.heic"))
const site = useSite()

// Filling in the grid would exhaust a reader's memory, and the answer would be 413.
test("a run of workbooks with a value in their last cell is read, and a photo is stored meanwhile", async () => {
  const { manager } = site
  const photo = { file: new File([HEIC], "id.heic"), purpose: "document" }
  const file = workbookOf([
    HEADING_ROW,
    rowXml(2, { A: "Asha Rao", B: "asha@example.com", C: "+254712000123" }),
    rowXml(LAST_ROW, { XFD: "x" }),
  ])

  const previews = Array.from({ length: WORKBOOKS }, () =>
    manager.roster.import({ file, dryRun: true }),
  )
  // By the first answer, the others are all waiting for a reader.
  await Promise.race(previews)
  const startedAt = performance.now()
  expect(await manager.files.upload(photo)).toMatchObject({ name: "id.jpg" })
  const photoMs = Math.round(performance.now() - startedAt)

  for (const { agents, errors } of await Promise.all(previews)) {
    expect(agents).toMatchObject([{ row: 2, name: "Asha Rao" }])
    expect([...new Set(errors.map(({ row }) => row))]).toEqual([LAST_ROW])
  }
  report("Workbooks with a stray value", { workbooks: WORKBOOKS, photoMs })
})
