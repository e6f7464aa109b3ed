import { beforeAll, expect, test } from "vitest"

import { useServer } from "../support/server"
import { newAgency } from "../support/story"
import { csvFile, sheetsFile } from "../support/workbook"

const world = useServer()

let manager
beforeAll(async () => void (manager = await newAgency(world.url)))
const preview = (file) => manager.roster.import({ file, dryRun: true })
const usesIn = ({ columns }) =>
  Object.fromEntries(columns.map(({ heading, use }) => [heading, use]))

const ASHA = { name: "Asha Rao", email: "asha@example.com", phone: "+254712000001" }
const BOSS = ["Joy Auma", "joy@example.com", "0712000009"]
const OWN = Object.values(ASHA)

test("columns under another party's heading are not taken for the agent's", async () => {
  const file = await sheetsFile({
    Agents: [
      ["Supervisor", null, null, "Agent", null, null, "Bank details"],
      ["Name", "Email", "Phone", "Name", "Email", "WhatsApp", "Code", "Number", "IFSC"],
      [...BOSS, ...OWN, "011", "001234567890", "SBIN0001234"],
    ],
  })
  const report = await preview(file)
  expect(report.agents).toMatchObject([{ ...ASHA, code: "" }])
  expect(report.columns.slice(6)).toMatchObject([
    { heading: "Bank details Code", use: "unused" },
    { heading: "Bank details Number", suggestion: "new_private" },
    { heading: "IFSC" },
  ])
})

test("a note above the headings is not read as a heading over them", async () => {
  const file = csvFile("Manager,Joy Auma,", "Name,Email,Phone", OWN.join())
  expect((await preview(file)).agents).toMatchObject([ASHA])
})

test.each([
  "Name (supervisor),Email (manager),Phone (emergency),Name,Email,Phone (mobile)",
  "RM Name,RM Email,RM Mobile,Advisor,Advisor Email,Advisor Mobile",
  "Boss name,Boss e-mail,Boss line,Seller name,Seller e-mail,Seller line",
  "Name,Email,Phone,Name,Email,Phone",
])("a supervisor who stands first is not added in place of the agents: %s", async (headings) => {
  const ben = ["Ben Oloo", "ben@example.com", "0712000002"]
  const file = csvFile(headings, [...BOSS, ...OWN].join(), [...BOSS, ...ben].join())
  expect((await preview(file)).agents).toMatchObject([ASHA, { name: "Ben Oloo" }])
})

test.each(["FOS", "DSA", "Promoter"])("a trade's word for an agent is known: %s", async (word) => {
  const file = csvFile(`${word} Code,${word} Name,Email,Phone`, `SS-1,${OWN.join()}`)
  expect((await preview(file)).agents).toMatchObject([{ ...ASHA, code: "SS-1" }])
})

test("a dialling code is no agent code, and a street is no group", async () => {
  const rows = Array.from(
    { length: 12 },
    (_, at) => `Agent ${at},a${at}@example.com,+254,07120001${10 + at},Lane ${at},${at % 2}`,
  )
  const report = await preview(csvFile("Name,Email,Code,Phone,Area,Code (postal)", ...rows))
  expect(usesIn(report)).toMatchObject({
    Code: "unused",
    Area: "unused",
    "Code (postal)": "unused",
  })
  expect(report).toMatchObject({ errors: [], groups: [] })
})

test("an account for payouts is not taken for the phone", async () => {
  const file = csvFile("Name,Email,Payout,Reach on", `${OWN[0]},${OWN[1]},0712000009,${OWN[2]}`)
  expect((await preview(file)).agents).toMatchObject([ASHA])
})

test("headings in Hindi are known", async () => {
  const file = csvFile("नाम,ईमेल,मोबाइल नंबर,कोड,क्षेत्र,स्थिति", `${OWN.join()},A1,उत्तर,सक्रिय`)
  expect(Object.values(usesIn(await preview(file))).join()).toBe(
    "name,email,phone,code,group,status",
  )
})

test("details from a roster fill the checklist, and Home still sees that no file is asked for", async () => {
  const owner = await newAgency(world.url)
  const file = csvFile("Name,Email,Phone,PAN", `${OWN.join()},ABCDE1234F`)
  await owner.roster.import({ file, columns: JSON.stringify({ PAN: "new_private" }) })
  expect(await owner.dashboard.get()).toMatchObject({ checklistSize: 1, checklistFiles: 0 })
})
