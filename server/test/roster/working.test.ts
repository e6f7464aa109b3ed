import { expect, test } from "vitest"

import { person } from "../support/samples"
import { useServer } from "../support/server"
import { newAgency, publishedProgram } from "../support/story"
import { csvFile, sheetsFile } from "../support/workbook"

const world = useServer()
const json = JSON.stringify

const HEADINGS = [
  "S.No",
  "Agent ID",
  "Name",
  "E-mail",
  "Mobile",
  "Region",
  "Status",
  "Date of joining",
  "Bank A/c No.",
  "Khata",
  "Supervisor",
  "Terms",
]
const rowOf = (at, { name, email, phone }, region, status = "Active") => [
  at,
  { value: at, format: "0000" },
  name,
  email,
  phone,
  region,
  status,
  { value: new Date("2024-02-01"), format: "dd/mm/yyyy" },
  `00123456780${at}`,
  `99887766550${at}`,
  "Mara",
  "Yes",
]
const suggested = ({ columns }) =>
  Object.fromEntries(
    columns.flatMap(({ heading, suggestion }) => (suggestion ? [[heading, suggestion]] : [])),
  )
const answersOf = async (manager, { id }) =>
  Object.fromEntries(
    (await manager.documents.reveal({ id })).answers.map(({ label, value }) => [label, value]),
  )

test("an agency's own workbook brings its agents in as working, with groups and details", async () => {
  const manager = await newAgency(world.url)
  await manager.groups.create({ name: "North" })
  await manager.checklist.create({
    kind: "terms",
    label: "Terms",
    type: "agreement",
    wording: "Agreed",
    required: false,
  })
  await manager.checklist.create({ kind: "boss", label: "supervisor", type: "text" })
  await publishedProgram(manager, ["A"], { type: "induction", assignOnApproval: true })
  const [asha, ben, gone, recruit] = ["Asha", "Ben", "Gone", "Recruit"].map(person)
  const before = await manager.agents.create({ ...recruit, invite: false })
  const file = await sheetsFile({
    Agents: [
      HEADINGS,
      rowOf(1, asha, "NORTH"),
      rowOf(2, ben, "South "),
      rowOf(3, gone, "West", "Resigned"),
      rowOf(4, recruit, "south"),
    ],
  })

  const first = await manager.roster.import({ file, working: true, dryRun: true })
  expect(suggested(first)).toEqual({
    "Date of joining": "new_date",
    "Bank A/c No.": "new_private",
    Khata: "new_private",
  })
  expect(first.columns.at(-1)).toMatchObject({
    use: "unused",
    note: expect.stringMatching(/never imported/),
  })
  expect(first.statuses).toEqual([
    { value: "Active", rows: 3, leftOut: false },
    { value: "Resigned", rows: 1, leftOut: true },
  ])

  const columns = json(suggested(first))
  const report = await manager.roster.import(
    { file, working: true, columns },
    { "idempotency-key": "a" },
  )
  expect(json([first, report])).not.toMatch(/12345678|99887766/)
  expect(report).toMatchObject({
    agents: [{ code: "0001" }, { code: "0002" }],
    skipped: [
      { name: "Gone", cause: "status" },
      { name: "Recruit", cause: "known" },
    ],
    groups: [
      { name: "North", isNew: false },
      { name: "South", isNew: true },
    ],
  })
  expect((await manager.checklist.list()).items.slice(2)).toMatchObject([
    { label: "Date of joining", type: "date", required: false },
    { label: "Bank A/c No.", private: true, required: false },
    { label: "Khata", private: true, required: false },
  ])

  const [{ id }] = (await manager.agents.list({ q: asha.email })).items
  const agent = await manager.agents.get({ id })
  expect(agent).toMatchObject({
    status: "active",
    groups: [{ name: "North" }],
    invitation: { state: "none" },
    readinessGaps: [],
    training: { assigned: 0 },
  })
  expect(agent.answers.map(({ review }) => review)).toEqual(Array(4).fill("imported"))
  expect(await answersOf(manager, agent)).toEqual({
    "Date of joining": "2024-02-01",
    "Bank A/c No.": "001234567801",
    Khata: "998877665501",
    supervisor: "Mara",
  })
  expect((await manager.agents.history({ id })).items).toMatchObject([
    { action: "agent.imported", actor: { name: "Mara Owner" } },
  ])
  expect((await manager.onboarding.queue()).total).toBe(0)
  expect(await world.mailTo(asha.email)).toEqual([])
  expect(await manager.agents.get(before)).toMatchObject({
    status: "invited",
    version: before.version,
  })

  const again = await manager.roster.import({
    file,
    working: true,
    columns,
    update: true,
    leaveOut: "[]",
  })
  expect(again).toMatchObject({
    agents: [{ name: "Gone" }],
    updates: [{ name: "Recruit" }],
    newDetails: [],
  })
  expect(await manager.agents.get(before)).toMatchObject({
    status: "invited",
    groups: [{ name: "South" }],
  })
})

test("with no options, other columns are listed and the checklist stays as it is", async () => {
  const manager = await newAgency(world.url)
  const file = await sheetsFile({ Agents: [HEADINGS, rowOf(1, person(), "North", "Left")] })
  const { columns } = await manager.roster.import({ file })
  expect(columns.map(({ heading }) => heading)).toEqual(HEADINGS)
  expect((await manager.checklist.list()).total).toBe(0)
  expect((await manager.agents.list()).items).toMatchObject([
    { status: "invited", groupIds: [expect.any(String)] },
  ])
})

test("an account never goes by default to an entry that is not private, and a photo's name is left to it", async () => {
  const manager = await newAgency(world.url)
  await manager.checklist.create({ kind: "account", label: "Account number", type: "text" })
  await manager.checklist.create({ kind: "national_id", label: "National ID" })
  const file = csvFile(
    "Name,Email,Phone,Account number,National ID",
    "Asha,asha@example.com,0712000001,0012345678,31234567",
  )
  const first = await manager.roster.import({ file, dryRun: true })
  expect(first.columns[3]).toMatchObject({
    use: "unused",
    samples: ["•••• 5678"],
    note: expect.stringMatching(/not private/),
  })

  const { newDetails } = await manager.roster.import({ file, columns: json(suggested(first)) })
  expect(newDetails).toMatchObject([
    { label: "Account number (typed)", private: true },
    { label: "National ID (typed)", private: true },
  ])
  const again = await manager.roster.import({ file, dryRun: true })
  expect(again).toMatchObject({ updates: [], errors: [] })
  expect(again.columns.filter(({ use }) => use === "unused")).toEqual([])
})

test("dates are settled by their column or by the manager, and lost digits are never stored", async () => {
  const manager = await newAgency(world.url)
  const file = csvFile(
    "Name,Email,Phone,Joined,Born,Account",
    "Asha,asha@example.com,0712000001,01/02/2024,01/02/1990,N/A",
    "Ben,ben@example.com,0712000002,03/25/2024,4 May 1991,1.23457E+15",
  )
  const columns = json({ Joined: "new_date", Born: "new_date", Account: "new_private" })
  const first = await manager.roster.import({ file, columns, dryRun: true })
  expect(first.columns.slice(3).map(({ asksDateOrder }) => asksDateOrder)).toEqual([
    false,
    true,
    false,
  ])
  expect(first.errors).toMatchObject([
    { name: "Asha", cause: "ambiguous_date", title: "Born can be read two ways" },
    { name: "Ben", cause: "digits_lost" },
  ])

  await manager.roster.import({ file, columns, dateOrder: "day_first" })
  const { items } = await manager.agents.list()
  expect(items).toHaveLength(1)
  expect(await answersOf(manager, items[0])).toEqual({ Joined: "2024-01-02", Born: "1990-02-01" })
})

test("an export's groups import again, also one with a comma in its name", async () => {
  const manager = await newAgency(world.url)
  const { id } = await manager.agents.create(person())
  for (const name of ["Coast", "Nairobi, East"])
    await manager.groups.create({ name, agentIds: [id] })
  const file = csvFile(await manager.roster.export())
  expect(await manager.roster.import({ file, update: true })).toMatchObject({
    updates: [],
    groups: [],
  })
})
