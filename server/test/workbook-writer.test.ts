import fc from "fast-check"
import JSZip from "jszip"
import { expect, test } from "vitest"

import { WorkbookWriter } from "../src/shared/workbook/writer"
import { cellsOf } from "./support/cells"

const ANYTHING = [{ heading: "Value", width: 10, value: (value) => value }]

async function written(columns, batches, rowsInSheet = undefined) {
  const workbook = new WorkbookWriter(rowsInSheet)
  const add = await workbook.addSheet("R&D", columns)
  for (const batch of batches) await add(batch)
  return workbook.finish()
}

test("any text comes back as the same text, in whatever batches it was written", async () => {
  const tricky = ["=1+1", "007", "+254700", " a\r\nb ", "_x0041_", "\u0001\uffff", "<&>", "😀 आशा"]
  const text = fc.oneof(fc.constantFrom(...tricky), fc.string({ unit: "binary", minLength: 1 }))
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(text)), async (batches) => {
      const { "R&D": rows } = cellsOf(await written(ANYTHING, batches))
      expect(rows.map(({ Value }) => Value)).toEqual(batches.flat())
    }),
    { seed: 1, numRuns: 30, examples: [[[tricky]]] },
  )
})

test("dates are real dates, and the archive's checksums hold", async () => {
  const columns = [
    { heading: "Day", width: 10, format: "day", value: ([day]) => day },
    { heading: "Time", width: 10, format: "time", value: ([, time]) => time },
  ]
  const bytes = await written(columns, [
    [["2027-03-01", "2027-03-01 18:00"]],
    [["1899-01-01", null]],
  ])
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true })
  const xml = await zip.file("xl/worksheets/sheet1.xml").async("string")
  expect(xml).toContain(`<c s="2"><v>46447</v></c><c s="3"><v>46447.75</v></c>`)
  expect(xml).toContain(`<t xml:space="preserve">1899-01-01</t>`)
})

test("rows that a sheet has no room for go on in the next", async () => {
  const sheets = cellsOf(await written(ANYTHING, [[1], [2, 3, 4, 5]], 3))
  expect(sheets).toEqual({
    "R&D": [{ Value: 1 }, { Value: 2 }],
    "R&D 2": [{ Value: 3 }, { Value: 4 }],
    "R&D 3": [{ Value: 5 }],
  })
})
