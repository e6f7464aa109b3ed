import { strToU8, unzipSync, zipSync } from "fflate"
import Papa from "papaparse"
import { beforeAll, describe, expect, test } from "vitest"
import writeWorkbook from "write-excel-file/node"

import { pdf, person } from "../support/samples"
import { useServer } from "../support/server"
import { newAgency, refusal } from "../support/story"

const world = useServer()
const fileOf = (content) => new File([content], "roster")
const xlsx = (rows) => writeWorkbook(rows).toBuffer()
const GRACE = { name: "Otieno, Grace", email: "grace@example.com", phone: "+254712000123" }

let kenya
beforeAll(async () => void (kenya = await newAgency(world.url)))
const preview = async (content, manager = kenya) =>
  manager.roster.import({ file: fileOf(await content), dryRun: true })

describe("a roster as people save it", () => {
  test.each([
    [
      "a byte-order mark, CRLF and semicolons",
      2,
      '\ufeffName;E-mail;Mobile\r\n"Otieno, Grace";grace@example.com;0712000123\r\n',
    ],
    [
      "semicolons and a bare comma",
      2,
      "Name;E-mail;Mobile\nOtieno, Grace;grace@example.com;0712000123",
    ],
    [
      "tabs, capitals and another order",
      2,
      "PHONE NO.\tEMAIL ADDRESS\tFULL NAME\n0712 000 123\tGRACE@example.com \tOtieno, Grace",
    ],
    [
      "title and blank rows",
      5,
      'Recruits, January\n\nAgent name,Email,Contact number\n,,\n"Otieno, Grace",grace@example.com,712000123\n\n',
    ],
    [
      "extra columns",
      2,
      '#,Agent ID,Name,Manager name,Manager email,Email,Phone,WhatsApp\n1,A7,"Otieno, Grace",Bo,bo@example.com,grace@example.com,254712000123,0799000000',
    ],
    [
      "a name in two columns",
      2,
      'First name,Surname,Email,Tel\n"Otieno,",Grace,grace@example.com,712000123.0',
    ],
    [
      "a first and a second name",
      2,
      'First name,Second name,Email,Tel\n"Otieno,",Grace,grace@example.com,712000123',
    ],
    [
      "Spanish headings",
      2,
      'Nombre,Apellidos,Correo,Celular\n"Otieno,",Grace,grace@example.com,712000123',
    ],
    [
      "a form's questions",
      2,
      'Timestamp,Email Address,What is your full name?,Your WhatsApp number\n2027-01-02,grace@example.com,"Otieno, Grace",0712000123',
    ],
    [
      "headings that mean nothing to us",
      2,
      'Mtu,Anwani,Piga\n"Otieno, Grace",grace@example.com,0712000123',
    ],
    ["no headings", 1, '"Otieno, Grace",grace@example.com,0712000123'],
    [
      "two rows of headings",
      3,
      'Name,Contact details,\n,Email,Mobile\n"Otieno, Grace",grace@example.com,0712000123',
    ],
    [
      "two phone columns, of which the first is empty",
      2,
      'Name,Email,Phone,Mobile\n"Otieno, Grace",grace@example.com,,0712000123',
    ],
    [
      "a surname headed Name, beside a first name",
      2,
      'Name,First name,Email,Phone\nGrace,"Otieno,",grace@example.com,0712000123',
    ],
    [
      "a whole name beside its surname",
      2,
      'Name,Surname,Email,Phone\n"Otieno, Grace",Otieno,grace@example.com,0712000123',
    ],
    [
      "rows that hold only a serial number",
      2,
      'S.No,Name,Email,Phone\n1,"Otieno, Grace",grace@example.com,0712000123\n2,,,\n3,,,',
    ],
    [
      "its headings again further down",
      2,
      'Name,Email,Phone\n"Otieno, Grace",grace@example.com,0712000123\nName,Email,Phone',
    ],
    [
      "Excel's separator line",
      2,
      'sep=;\nName;Email;Phone\nOtieno, Grace;grace@example.com;"=""0712000123"""',
    ],
    [
      "a workbook with a title, and phones as numbers",
      4,
      xlsx([["Recruits"], [], ["Mobile", "Name", "E-mail"], [712000123, GRACE.name, GRACE.email]]),
    ],
    [
      "a workbook that starts low on the sheet",
      4,
      xlsx([
        [],
        [],
        [null, "Name", "E-mail", "Phone"],
        [null, GRACE.name, GRACE.email, 254712000123],
      ]),
    ],
  ])("%s", async (_, row, content) => {
    expect(await preview(content)).toMatchObject({
      agents: [{ row, ...GRACE }],
      skipped: [],
      errors: [],
    })
  })

  test("each bad row is named with its cause, and the good rows stand", async () => {
    const india = await newAgency(world.url, { currency: "INR" })
    const { agents, errors, skipped } = await preview(
      [
        "Email,Phone,Name",
        "a@example.com,9.19877E+11,Lost digits",
        "b@example.com,919876543210,Whole",
        "c@example.com,919877000000,Lost and saved again",
        "not an address,98765 43210,",
        "d@example.com,98765 43210,Rao, Asha",
        "B@example.com,98765 43210,whole",
      ].join("\n"),
      india,
    )
    expect(agents).toMatchObject([
      { row: 3, name: "Whole", email: "b@example.com", phone: "+919876543210" },
    ])
    expect(errors.map(({ row, field }) => [row, field])).toEqual([
      [2, "phone"],
      [4, "phone"],
      [5, "name"],
      [5, "email"],
      [6, "row"],
    ])
    expect(errors[0].detail).toMatch(/spreadsheet .* lost its last digits/)
    expect(skipped).toMatchObject([{ row: 7, reason: "b@example.com is also in row 3." }])
  })

  test.each([
    ["nothing", 422, /empty/, ""],
    [
      "an unclosed quote",
      422,
      /Row 2 has a quotation mark/,
      'Name,Email,Phone\n"Grace,g@example.com,0712000123\nSam,s@example.com,0712000124',
    ],
    [
      "another encoding",
      422,
      /CSV UTF-8/,
      Buffer.from("Name,Email,Phone\nZoë,z@example.com,0712000123", "latin1"),
    ],
    ["a PDF", 415, /CSV file or an Excel workbook/, pdf()],
    ["half a workbook", 422, /damaged/, xlsx([["Name"]]).then((bytes) => bytes.subarray(0, 900))],
    ["over 10 MB", 413, /10 MB/, "x".repeat(10 * 1024 * 1024 + 1)],
    ["over 20,000 rows", 413, /20,000 rows/, `Name,Email,Phone\n${"a,b,c\n".repeat(20_001)}`],
  ])("%s is refused with its cause", async (_, status, cause, content) => {
    expect(await refusal(preview(content))).toMatchObject({
      status,
      detail: expect.stringMatching(cause),
    })
  })

  test("a workbook that unpacks far past the limit is refused, even if it lies about its size", async () => {
    const parts = unzipSync(await xlsx([["Name", "Email", "Phone"]]))
    const size = 120 * 1024 * 1024
    const bomb = Buffer.from(
      zipSync({ ...parts, "xl/sharedStrings.xml": strToU8(" ".repeat(size)) }, { level: 1 }),
    )
    expect((await refusal(preview(bomb))).detail).toMatch(/unpacks to more than/)

    const declared = Buffer.from(new Uint32Array([size]).buffer)
    for (let at; (at = bomb.indexOf(declared)) >= 0;) bomb.writeUInt32LE(100, at)
    expect((await refusal(preview(bomb))).detail).toMatch(/unpacks to more than/)
  })
})

test("a preview adds nobody, and importing twice, even at once, adds nobody twice", async () => {
  const manager = await newAgency(world.url)
  await manager.agents.create({ ...person("Asha Rao"), email: "asha.rao@example.com" })
  const roster =
    "Name,Email,Phone\nAsha,Asha.Rao@Example.com ,0712000124\nGrace,grace.o@example.com,0712000123"
  expect(await preview(roster, manager)).toMatchObject({
    agents: [{ row: 3 }],
    skipped: [{ row: 2, reason: "asha.rao@example.com is already an agent." }],
  })
  expect((await manager.agents.list()).total).toBe(1)

  const reports = await Promise.all(
    [1, 2].map(() => manager.roster.import({ file: fileOf(roster) })),
  )
  expect(reports.map(({ agents }) => agents.length).sort()).toEqual([0, 1])
  expect(await world.mailTo("grace.o@example.com")).toHaveLength(1)
})

test("an export is text to a spreadsheet, and imports back unchanged", async () => {
  const [from, to] = [await newAgency(world.url), await newAgency(world.url, { currency: "INR" })]
  for (const name of [
    "=2+3",
    "'=quoted",
    "-dash",
    '="x"',
    'Say "hi", ok; fine',
    "आशा राव",
    "'t Hooft",
  ])
    await from.agents.create(person(name))
  const csv = await from.roster.export()
  expect(csv).toMatch(/^\ufeffName,E-mail,Phone,/)
  expect(
    Papa.parse(csv)
      .data.flat()
      .filter((cell) => /^[=+\-@]/.test(cell)),
  ).toEqual([])

  await to.roster.import({ file: fileOf(csv), invite: false })
  const people = async (manager) =>
    (await manager.agents.list()).items.map(({ name, email, phone }) => ({ name, email, phone }))
  expect(await people(to)).toEqual(await people(from))
  expect((await to.agents.list()).items[0].invitation.state).toBe("none")
  expect((await from.roster.export({ q: "hooft" })).trim().split("\n")).toHaveLength(2)
})
