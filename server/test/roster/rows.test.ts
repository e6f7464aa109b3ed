import { beforeAll, expect, test } from "vitest"

import { useServer } from "../support/server"
import { newAgency } from "../support/story"
import { csvFile } from "../support/workbook"

const world = useServer()

let manager
beforeAll(async () => void (manager = await newAgency(world.url)))
const preview = (file, options = {}) => manager.roster.import({ file, dryRun: true, ...options })

/** A roster with an agent for each of a column's values. */
const rosterWith = (heading, values) =>
  csvFile(
    `Name,Email,Phone,${heading}`,
    ...values.map((value, at) => `Agent ${at},a${at}@example.com,07120001${10 + at},${value}`),
  )

test("totals are skipped, and are no problems to fix", async () => {
  const file = csvFile(
    "Code,Name,Email,Phone",
    "A1,Total Solutions,total@example.com,0712000001",
    "A2,Total Care,,",
    ",Total North,,",
    ",South subtotal,1,",
    "Grand Total,2,,",
  )
  const { agents, errors, skipped } = await preview(file)
  expect(agents).toMatchObject([{ name: "Total Solutions" }])
  expect(errors).toMatchObject([{ row: 3 }, { row: 3 }])
  expect(skipped.map(({ row, cause }) => `${row} ${cause}`)).toEqual([
    "4 nobody",
    "5 nobody",
    "6 nobody",
  ])
})

test("those who have left are skipped on request, and those not started only beside working agents", async () => {
  const left = ["Relieved", "Non-active", "Not working", "Blacklisted"]
  const file = rosterWith("Status", ["Active (ex-army)", "On leave", "Pending", ...left])
  const leftOut = async (options) =>
    (await preview(file, options)).statuses.flatMap(({ value, leftOut }) => (leftOut ? value : []))
  expect(await leftOut({})).toEqual([])
  expect(await leftOut({ skipLeavers: true })).toEqual(left)
  expect(await leftOut({ working: true })).toEqual(["Pending", ...left])
})

test("namesakes with one e-mail and two phones are a problem, and not one person", async () => {
  const file = csvFile(
    "Name,Email,Phone,Region",
    "Ravi Kumar,shop@example.com,0712000001,North",
    "Ravi Kumar,shop@example.com,0712000002,South",
  )
  expect(await preview(file)).toMatchObject({
    errors: [{ row: 3, cause: "shared_email" }],
    groups: [{ name: "North" }],
  })
})

test("a new group is spelt as most of its rows spell it", async () => {
  const { groups } = await preview(rosterWith("Region", ["EAST", "East", "East", "east"]))
  expect(groups).toEqual([{ name: "East", isNew: true, joining: 4 }])
})

test("the export keeps its released columns in place, and has the code after them", async () => {
  const agency = await newAgency(world.url)
  await agency.roster.import({ file: rosterWith("Code", ["A7"]), invite: false })
  const [headings, row] = (await agency.roster.export()).trim().split("\r\n")
  expect(headings).toBe("Name,E-mail,Phone,Status,Groups,Added,Approved,Agent code")
  expect(row).toMatch(/,Invited,.*,A7$/)
})
