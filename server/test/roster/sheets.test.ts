import { beforeAll, expect, test } from "vitest"

import { cellsOf } from "../support/cells"
import { useServer } from "../support/server"
import { newAgency, refusal } from "../support/story"
import { csvFile, HEADING_ROW, rowXml, sheetsFile, workbookOf } from "../support/workbook"

const world = useServer()
const json = JSON.stringify
const ASHA = { A: "Asha Rao", B: "asha@example.com", C: "0712000001" }
const BEN = { A: "Ben Oloo", B: "ben@example.com", C: "0712000002" }
const namesIn = ({ agents }) => agents.map(({ name }) => name)

let manager
beforeAll(async () => void (manager = await newAgency(world.url)))
const preview = (file, options = {}) => manager.roster.import({ file, dryRun: true, ...options })

test("a hidden row is skipped and listed, unless it is asked for", async () => {
  const file = workbookOf([HEADING_ROW, rowXml(2, ASHA, 'hidden="1"'), rowXml(3, BEN)])
  expect(await preview(file)).toMatchObject({
    agents: [{ row: 3 }],
    skipped: [{ row: 2, name: ASHA.A, cause: "hidden" }],
  })
  expect(namesIn(await preview(file, { hiddenRows: true }))).toEqual([ASHA.A, BEN.A])
})

test("merged headings are read, and a merged region belongs to each row beside it", async () => {
  const rows = [
    rowXml(1, { A: "Name", B: "Contact details", D: "Region" }),
    rowXml(2, { B: "Email", C: "Mobile" }),
    rowXml(3, { ...ASHA, D: "North" }),
    rowXml(4, BEN),
  ]
  const report = await preview(workbookOf(rows, { merged: ["A1:A2", "B1:C1", "D1:D2", "D3:D4"] }))
  expect(report).toMatchObject({
    sheets: [{ headingRow: 2 }],
    agents: [{ row: 3 }, { row: 4 }],
    groups: [{ name: "North", isNew: true, joining: 2 }],
    errors: [],
  })
})

test("every sheet of agents is read, in its own column order, and may name their group", async () => {
  const file = await sheetsFile({
    Notes: [["Ask Mara about changes"], ["Totals", 2]],
    North: [["Name", "Email", "Mobile"], Object.values(ASHA)],
    South: [
      ["Agents of the south"],
      ["Phone", "NAME", "Email"],
      [BEN.C, BEN.A, BEN.B],
      [ASHA.C, ASHA.A, ASHA.B],
    ],
  })
  const all = await preview(file, { sheetGroups: true })
  expect(all.sheets.map(({ used }) => used)).toEqual([false, true, true])
  expect(all.columns.map(({ heading }) => heading)).toEqual(["Name", "Email", "Mobile", "Phone"])
  expect(all).toMatchObject({
    agents: [
      { sheet: "North", row: 2 },
      { sheet: "South", row: 3 },
    ],
    skipped: [{ cause: "repeated", reason: 'asha@example.com is also in row 2 of "North".' }],
    groups: [
      { name: "North", joining: 1 },
      { name: "South", joining: 2 },
    ],
  })
  expect(await preview(file, { sheets: json(["North"]) })).toMatchObject({
    agents: [{}],
    groups: [],
  })
  expect((await refusal(preview(file, { sheets: json(["West"]) }))).fields).toHaveProperty("sheets")
})

test("no file is refused for its headings: the manager says which column is which", async () => {
  const file = csvFile(
    "Who,Email,Manager's phone,Bank number",
    "Asha,asha@example.com,0712000009,0712000001",
  )
  expect(await preview(file)).toMatchObject({
    missing: ["name", "phone"],
    agents: [],
    errors: [
      { cause: "missing", field: "name" },
      { cause: "missing", field: "phone" },
    ],
  })
  const columns = json({ who: "name", "Bank number": "phone" })
  expect(await preview(file, { columns })).toMatchObject({
    missing: [],
    agents: [{ name: "Asha", phone: "+254712000001" }],
  })
  for (const columns of ["{", json({ Who: "surname" })])
    expect((await refusal(preview(file, { columns }))).fields).toHaveProperty("columns")
})

test("on a sheet of details, a town is not taken for a name, nor an account for a phone", async () => {
  const { columns } = await preview(csvFile("Code,Town,Nambari", "A1,Homa Bay,0712000001"))
  expect(columns.map(({ use }) => use)).toEqual(["code", "unused", "unused"])
})

test("a choice takes a use from the column that only guessed it, and the heading row can move", async () => {
  const file = csvFile(
    "Name,Email,Phone,Cell",
    "Mtu,Barua,Simu ya kazi,Yake",
    "Asha Rao,a@example.com,0712000009,0712000001",
  )
  const report = await preview(file, {
    headingRows: json({ "": 2 }),
    columns: json({ Yake: "phone" }),
  })
  expect(report.agents).toMatchObject([{ row: 3, phone: "+254712000001" }])
  expect(report.columns[2]).toMatchObject({
    use: "unused",
    guess: "phone",
    note: expect.stringContaining("Yake"),
  })
})

test("shared keys are named with both people, and odd cells are pointed out", async () => {
  const report = await preview(
    csvFile(
      "Name,Email,Phone,Agent code,Region",
      "Asha Rao,Asha <asha@example.com>,0712000001 / 0712000011,A1,",
      "Ben Oloo,mailto:ben@example.com,0712000001 (home),A2,",
      "Ravi Rao,ASHA@example.com,0712000003,A3,",
      "Dan Kip,dan@example.com,0712000004,a2,",
      ",,,A5,",
      ",,,,North",
    ),
  )
  expect(namesIn(report)).toEqual(["Asha Rao", "Ben Oloo"])
  const saying = (pattern) => expect.stringMatching(pattern)
  expect(report).toMatchObject({
    warnings: [
      { row: 2, cause: "several", detail: saying(/\+254712000001/) },
      { row: 3, cause: "shared_phone", detail: saying(/Ben Oloo .* Asha Rao in row 2/) },
    ],
    errors: [
      { row: 4, name: "Ravi Rao", cause: "shared_email", detail: saying(/Ravi Rao .* Asha Rao/) },
      { row: 5, name: "Dan Kip", cause: "shared_code", detail: saying(/Dan Kip .* Ben Oloo/) },
    ],
    skipped: [
      { row: 6, cause: "nobody" },
      { row: 7, cause: "nobody" },
    ],
  })
})

test("the rows with problems come as a workbook of text, which imports once it is fixed", async () => {
  const file = csvFile(
    "Name,Email,Phone,Code",
    "Asha,asha@example.com,0712000001,006",
    "=Ben,ben,0712000002,007",
  )
  const bytes = Buffer.from((await manager.roster.problems({ file })).base64, "base64")
  const [row, ...others] = cellsOf(bytes).Problems
  expect(others).toEqual([])
  expect(row).toEqual({
    Problem: expect.stringMatching(/^Row 3\. E-mail is not valid/),
    Name: "=Ben",
    Email: "ben",
    Phone: "0712000002",
    Code: "007",
  })
  const fixed = { ...row, Email: "ben@example.com" }
  const report = await preview(
    await sheetsFile({ Problems: [Object.keys(fixed), Object.values(fixed)] }),
  )
  expect(report.agents).toMatchObject([{ name: "=Ben", code: "007" }])
  expect(report.columns[0]).toMatchObject({ use: "unused", suggestion: null })
})

test("each column of the template is known, and it asks for no file or agreement", async () => {
  const agency = await newAgency(world.url)
  const { id } = await agency.checklist.create({ kind: "joined", label: "Joined", type: "date" })
  await agency.checklist.create({ kind: "id", label: "ID card" })
  await agency.checklist.create({
    kind: "terms",
    label: "Terms",
    type: "agreement",
    wording: "Yes",
  })
  const file = new File([await agency.roster.template()], "template.xlsx")
  const { columns } = await agency.roster.import({ file, dryRun: true })
  expect(columns.map(({ use }) => use)).toEqual([
    "name",
    "email",
    "phone",
    "code",
    "group",
    `detail:${id}`,
  ])
})
