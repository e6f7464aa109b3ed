import { readFile } from "node:fs/promises"
import writeXlsx from "write-excel-file/node"

import { cellsOf } from "../server/test/support/cells"
import { button, openAs, pickFile, tap, text } from "./support/app"
import { expect, person, test } from "./support/test"

const REGIONS = ["North", "South", "East", "West", "Coast"]

/** As an operations head keeps it: a title, then twelve columns, of which three are ours. */
function workingRoster() {
  const headings = [
    "S.No",
    "Agent ID",
    "Full name",
    "Mobile no.",
    "Email ID",
    "Region",
    "Status",
    "Date of joining",
    "Supervisor",
    "Bank account",
    "Bank name",
    "Town",
  ]
  const rows = Array.from({ length: 250 }, (_, at) => {
    const { name, email, phone } = person()
    const joined = { value: new Date(Date.UTC(2024, 0, 1 + at)), format: "dd/mm/yyyy" }
    const region = at % 2 ? REGIONS[at % 5] : REGIONS[at % 5].toUpperCase()
    return [
      at + 1,
      `FA-${at}`,
      name,
      phone,
      email,
      region,
      "Active",
      joined,
      "Joy Auma",
      `00${1234567000 + at}`,
      "Equity",
      "Kisumu",
    ]
  })
  return writeXlsx([["Field force, March"], headings, ...rows]).toBuffer()
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, label)])
  return cellsOf(await readFile(await file.path()))
}

test("250 working agents are in, grouped and active within 15 taps, and the auditor sees how", async ({
  page,
  manager,
}) => {
  await openAs(page, manager)
  await page.evaluate(() => {
    window.taps = 0
    addEventListener("pointerdown", () => window.taps++, true)
  })
  await tap(page, /Import agents/)
  await pickFile(page, "Choose a file", "field force.xlsx", await workingRoster())
  await expect(text(page, /^Not used: .*Bank account/)).toBeVisible()
  await tap(page, "Keep 5 more as details")
  await tap(page, "These agents already work for us", "switch")
  await tap(page, "Add 250 agents")
  await expect(text(page, "agents added")).toBeVisible()
  await tap(page, "Done")
  // One more tap picks the file, in the system's own dialog.
  expect((await page.evaluate(() => window.taps)) + 1).toBeLessThanOrEqual(15)

  expect((await manager.agents.counts()).byStatus.active).toBe(250)
  expect((await manager.groups.list()).items.map(({ agentCount }) => agentCount)).toEqual([
    50, 50, 50, 50, 50,
  ])

  await tap(page, "More", "tab")
  await tap(page, /Auditor's workbook/)
  await tap(page, /^north$/i, "radio")
  const { Agents, Checklist } = await download(page, "Download the workbook")
  expect(Agents).toHaveLength(50)
  expect(Agents[0]).toMatchObject({ Admitted: "Imported as working, nothing reviewed" })
  expect(Checklist.find(({ Entry }) => Entry === "Bank account").Answer).toBe("(private, left out)")
})

test("a report of 3,000 rows draws only those in view, and its problems can be saved afterwards", async ({
  page,
  manager,
}) => {
  const rows = Array.from(
    { length: 3000 },
    (_, n) => `Recruit ${n};r${n}@example.com;${n ? "12" : "0712000123"}`,
  )
  await openAs(page, manager, "agents/import")
  await pickFile(page, "Choose a file", "roster.csv", ["Name;E-mail;Mobile", ...rows].join("\r\n"))
  await tap(page, "Add 1 agent")
  await expect(text(page, "agent added")).toBeVisible()
  await expect(text(page, /^Recruit 1$/)).toBeVisible()
  expect(await page.getByText(/^Recruit \d+$/).count()).toBeLessThan(60)
  const [toFix] = Object.values(await download(page, "Download these rows to fix"))
  expect(toFix).toHaveLength(2999)
  await expect(button(page, "Done")).toBeVisible()
})
