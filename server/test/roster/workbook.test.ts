import fc from "fast-check"
import { strToU8, zipSync } from "fflate"
import { beforeAll, expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"

import { readWorkbook } from "../../src/shared/workbook/reader"
import { useServer } from "../support/server"
import { newAgency, refusal } from "../support/story"
import { HEADING_ROW, rowXml, workbookOf } from "../support/workbook"

const world = useServer()
const ASHA = { A: "Asha Rao", B: "asha@example.com", C: "+254712000123" }
const many = (length, row) => Array.from({ length }, (_, at) => row(at + 3))

let manager
beforeAll(async () => void (manager = await newAgency(world.url)))
const preview = (...workbook) =>
  manager.roster.import({ file: workbookOf(...workbook), dryRun: true })

// Filling in any of these grids would exhaust the reader's memory, and the answer would be 413.
test.each([
  ["a value in the very last cell", [rowXml(1_048_576, { XFD: "x" })], [1_048_576]],
  ["a row far past the last", ['<row r="4000000000"><c><v>0.5</v></c></row>'], [4_000_000_000]],
  ["a format in the very last cell", ['<row r="1048576"><c r="XFD1048576" s="1"/></row>'], []],
  ["the last column filled", many(5000, (row) => rowXml(row, { XFD: "x" })), many(5000, Number)],
])("with %s, the agents are read and each stray row is named", async (_, rows, strays) => {
  const { agents, errors } = await preview([HEADING_ROW, rowXml(2, ASHA), ...rows])
  expect(agents).toMatchObject([{ row: 2, name: ASHA.A }])
  expect([...new Set(errors.map(({ row }) => row))]).toEqual(strays)
})

test("a dimension that is too small hides nobody", async () => {
  const { agents } = await preview([HEADING_ROW, rowXml(900, ASHA)], { dimension: "A1" })
  expect(agents).toMatchObject([{ row: 900, email: ASHA.B }])
})

test("rich text, formulas, prefixes and cells with no address read as Excel shows them", async () => {
  const strings = `<si><r><t>Asha </t></r><r><t>O&apos;Rao_x000D_</t></r><rPh><t>アシャ</t></rPh><rPh><r><t>ラオ</t></r></rPh></si>`
  const row = `<x:row><x:c t="s"><x:v>0</x:v></x:c>
    <c t="str"><f>LOWER(E2)</f><v>asha@example.com</v></c>
    <c><v>2.54712000123E11</v></c><c t="e"><v>#N/A</v></c></x:row>`
  expect((await preview([HEADING_ROW, row], { strings })).agents).toMatchObject([
    { row: 2, name: "Asha O'Rao", email: ASHA.B, phone: ASHA.C },
  ])
})

test.each([
  ["rows out of order", [rowXml(3, ASHA), rowXml(2, ASHA)]],
  ["a missing shared string", ['<row><c t="s"><v>7</v></c></row>']],
  ["an element that is not closed", ["<row><c>"]],
])("a workbook with %s is refused as damaged", async (_, rows) => {
  expect((await refusal(preview([HEADING_ROW, ...rows]))).detail).toMatch(/damaged/)
})

test("parts are found wherever, and in whatever case, another program puts them", () => {
  const link = (type, target) => `<R><Relationship Id="a" Type="x/${type}" Target="${target}"/></R>`
  const parts = {
    "_rels\\.rels": link("officeDocument", "/book2.xml"),
    "_rels\\book2.xml.rels": link("worksheet", "sheet.xml"),
    "book2.xml": '<workbook><sheet name="Old" state="hidden" id="a"/></workbook>',
    "Sheet.xml": '<s><row><c r="c2"><v>7</v><ext><v>9</v></ext></c></row></s>',
  }
  const entries = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])
  expect(readWorkbook(zipSync(Object.fromEntries(entries)))).toMatchObject([
    { name: "Old", hidden: true, rows: [{ number: 2, cells: new Map([[2, "7"]]) }] },
  ])
})

test("every cell that another library writes is read back in its place", async () => {
  const text = fc.string({ unit: fc.constantFrom(..."aZ09 <>&\"'=+पै😀") })
  const cell = fc.oneof(fc.constant(null), text, fc.integer(), fc.boolean())
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell), { minLength: 1 }), async (grid) => {
      const [{ rows }] = readWorkbook(await writeWorkbook(grid).toBuffer())
      const written = grid.flatMap((row, at) =>
        row.map((value, column) => [at + 1, column, String(value ?? "").trim()]),
      )
      expect(
        rows.flatMap(({ number, cells }) => [...cells].map((one) => [number, ...one])),
      ).toEqual(written.filter(([, , value]) => value))
    }),
    { seed: 11, numRuns: 40 },
  )
})
