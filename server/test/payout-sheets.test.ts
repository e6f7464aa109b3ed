import { formatMoney, plainMoney } from "@field-agency/core"
import fc from "fast-check"
import Papa from "papaparse"
import { beforeAll, describe, expect, test } from "vitest"

import { amountReader } from "../src/areas/payouts/import/amounts"
import { person } from "./support/samples"
import { useServer } from "./support/server"
import { activeAgent, batchFor, newAgency, refusal } from "./support/story"
import { csvFile, rowXml, sheetsFile, workbookOf } from "./support/workbook"

const world = useServer()

function amountsOf(cells, currency = "INR", options = {}) {
  const { read } = amountReader(cells, currency, options)
  return cells.map(read).map((one) => one.cause ?? one.amount)
}

describe("an amount", () => {
  test.each([
    ["₹1,25,000.50", 12_500_050],
    ["Rs. 1,500/-", 150_000],
    ["Rs.500", 50_000],
    ["1 500.5 INR", 150_050],
    ["१२००", 120_000],
    ["1.234,50", 123_450],
    ["1500.0000", 150_000],
    ["$500", "other_currency"],
    ["1.5L", "other_currency"],
    ["500 Dr", "other_currency"],
    ["5%", "other_currency"],
    ["(500)", "negative"],
    ["₹-500", "negative"],
    ["500-", "negative"],
    ["1.500", "decimal_mark"],
    ["1234.567", "decimals"],
    ["500+200", "unreadable_amount"],
    ["2027-01-05", "unreadable_amount"],
    ["1.2E+05", "unreadable_amount"],
    ["1,5000", "decimal_mark"],
    ["99999999999999999", "unreadable_amount"],
  ])("%s is %s", (cell, amount) => expect(amountsOf([cell])).toEqual([amount]))

  test("is read by its column's decimal mark, which is asked for where the column is at odds", () => {
    expect(amountsOf(["1.500", "12,50"])).toEqual([150_000, 1250])
    expect(amountsOf(["1,500", "12,50", "7"])).toEqual(["decimal_mark", "decimal_mark", 700])
    expect(amountsOf(["1,500", "1.500"])).toEqual(["decimal_mark", "decimal_mark"])
    expect(amountsOf(["1,250"], "KWD")).toEqual(["decimal_mark"])
    expect(amountsOf(["1,500", "12,50"], "INR", { decimalMark: "point" })).toEqual([
      150_000,
      "unreadable_amount",
    ])
    expect(amountsOf(["1234.565", "0.994"], "INR", { round: true })).toEqual([123_457, 99])
  })

  test("is right or refused, however a column is written", () => {
    const swapped = (text) => text.replace(/[.,]/g, (mark) => (mark === "." ? "," : "."))
    const spellings = [
      formatMoney,
      plainMoney,
      (amount, currency) => `${currency} ${formatMoney(amount, currency).replaceAll(",", " ")}`,
      (amount, currency) => swapped(formatMoney(amount, currency)),
      (amount, currency) => swapped(plainMoney(amount, currency)),
    ]
    const amounts = fc.array(
      fc.oneof(
        fc.nat(),
        fc.nat(5000),
        fc.nat(5000).map((one) => one * 100),
      ),
    )
    const currencies = fc.constantFrom("INR", "KES", "UGX", "KWD")
    fc.assert(
      fc.property(amounts, currencies, fc.constantFrom(...spellings), (all, currency, spell) => {
        const cells = all.map((amount) => spell(amount, currency))
        for (const [at, read] of amountsOf(cells, currency).entries())
          expect([all[at], "decimal_mark"]).toContain(read)
      }),
      { seed: 21, numRuns: 1000 },
    )
  })
})

describe("a statement", () => {
  let manager
  const read = (file, options = {}) => manager.payouts.import({ file, ...options })
  const paid = ({ lines }) => lines.map(({ agentName, amount }) => [agentName, amount])
  const causes = (rows) => rows.map(({ row, cause }) => [row, cause])

  beforeAll(async () => {
    manager = await newAgency(world.url)
    for (const [name, code, phone] of [
      ["Asha Rao", "AG-1", "0712000001"],
      ["Ben Otieno", "007", "0712000002"],
      ["Cara Dias", "", "0712000003"],
      ["Dan Dias", "", "0712000003"],
    ]) {
      const email = `${name.split(" ")[0].toLowerCase()}@example.com`
      await manager.agents.create({ name, code, phone, email, invite: false })
    }
  })

  test("takes a name with initials, if they are the agent's", async () => {
    const names = ["Asha R", "A. Rao", "B. Rao", "Asha A", "A R"]
    const rows = names.map((name) => `AG-1,${name},10`)
    const report = await read(csvFile("Code,Name,Amount", ...rows))
    expect(causes(report.errors)).toEqual([4, 5, 6].map((row) => [row, "doubtful"]))
  })

  test("gives lines by code, phone or e-mail, lists every other row, and saves nothing", async () => {
    const report = await read(
      await sheetsFile({
        December: [
          ["Commission statement"],
          ["Sr", "Agent Code", "Name", "Mobile", "Email", "Gross", "TDS", "Net payable", "Remarks"],
          [1, "ag-1", "RAO ASHA", null, null, 2000, 100, "KSh 1,900.50", "=Dec\nbonus"],
          [2, 7, null, null, null, 900, 0, 900],
          [3, null, "Cara Dias", 712000003, null, 10, 0, 10],
          [4, null, null, null, "Dan@example.com", 5, 0, 5],
          [5, null, "Asha Rao", null, null, 1, 0, 1],
          [6, "AG-9", null, null, null, 1, 0, 1],
          [7, "AG-1", "Ben Otieno", null, null, 1, 0, 1],
          [8, "AG-1", null, "0712000002", null, 1, 0, 1],
          [9, null, null, "0712000003", null, 1, 0, 1],
          [10, "X-1", null, "0712000001", null, 1, 0, 1],
          [11, "AG-1", null, null, null, 1, 0, null],
          [12, "AG-1", null, null, null, 0, 0, "-"],
          [null, null, null, null, null, 2915, 100, 2815.5],
          [null, "Grand Total", null, null, null, 2922, 100, 2821.5],
        ],
      }),
    )
    expect(paid(report)).toEqual([
      ["Asha Rao", 190_050],
      ["Ben Otieno", 90_000],
      ["Cara Dias", 1000],
      ["Dan Dias", 500],
    ])
    expect(report.lines[0].note).toBe("=Dec bonus")
    expect(causes(report.errors)).toEqual([
      [7, "no_key"],
      [8, "unmatched"],
      ...[9, 10, 11, 12].map((row) => [row, "doubtful"]),
      [13, "no_amount"],
    ])
    expect(causes(report.skipped)).toEqual([
      [14, "zero"],
      [15, "total"],
      [16, "total"],
    ])
    expect(causes(report.warnings)).toContainEqual([16, "total_differs"])
    expect((await manager.payouts.list()).total).toBe(0)
    expect(
      (await batchFor(manager, [], { amountReceived: 1e6, lines: report.lines })).allocated,
    ).toBe(281_550)
  })

  test("may be pasted columns with no headings, and points out an agent with two lines", async () => {
    const report = await read(
      csvFile("1\tAG-1\t1,50,000", "2\t007\t2,25,000.5", "3\tAG-1\t1,00,000"),
    )
    expect(paid(report)).toEqual([
      ["Asha Rao", 15_000_000],
      ["Ben Otieno", 22_500_050],
      ["Asha Rao", 10_000_000],
    ])
    expect(causes(report.warnings.filter(({ cause }) => cause === "twice"))).toEqual([
      [1, "twice"],
      [3, "twice"],
    ])
  })

  test("asks which of two figures is paid, and never matches by name", async () => {
    const file = csvFile("Code,Commission,Bonus", "AG-1,100,5")
    expect(await read(file)).toMatchObject({ missing: ["amount"], lines: [] })
    expect(paid(await read(file, { columns: '{"Bonus":"amount"}' }))).toEqual([["Asha Rao", 500]])
    expect(await read(csvFile("Name,Amount", "Asha Rao,5"))).toMatchObject({
      missing: ["agent"],
      lines: [],
    })
  })

  test.each([
    ["Gross Commission,TDS @5%,Net Payable after TDS", "Net Payable after TDS"],
    ["Gross Adds,Net Adds,Commission", "Commission"],
    ["Total Activations,Commission for the month", "Commission for the month"],
    ["Premium Amount,Commission %,Commission (KSh)", "Commission (KSh)"],
    ["Commission,WHT,Amount Due", "Amount Due"],
    ["Commission,WHT,Balance", undefined],
    ["Disbursed Amount,Payout %,DSA Fee", undefined],
    ["Commission,Net Paid YTD", undefined],
    ["Commission,Bonus payable", undefined],
    ["Amount,Amount", undefined],
  ])("of %s pays %s", async (headings, heading) => {
    const figures = headings.split(",").map(() => 40)
    const { columns } = await read(csvFile(`Code,${headings}`, `AG-1,${figures}`))
    expect(columns.find(({ use }) => use === "amount")?.heading).toBe(heading)
  })

  test("pays a merged amount once", async () => {
    const rows = [
      rowXml(1, { A: "Code", B: "Policy", C: "Commission" }),
      rowXml(2, { A: "AG-1", B: "P1", C: "900" }),
      rowXml(3, { B: "P2" }),
      rowXml(4, { A: "007", B: "P3" }),
    ]
    const report = await read(workbookOf(rows, { merged: ["A2:A3", "C2:C4"] }))
    expect(paid(report)).toEqual([["Asha Rao", 90_000]])
    expect(causes(report.skipped)).toEqual([[3, "merged"]])
    expect(causes(report.errors)).toEqual([[4, "shared_amount"]])
  })

  test("does not pay an agent's subtotal, nor take a line for one", async () => {
    const report = await read(
      csvFile(
        "Code,Name,Policy,Commission",
        "AG-1,Asha Rao,P1,1",
        "AG-1,Asha Rao,Total Care,2",
        "AG-1,Asha Rao Total,,3",
        "007,Ben Otieno,P3,4",
        "007,Ben Otieno,P4,4",
        "007,,,8",
        "AG-9,कुलदीप सिंह,Total Care,5",
        ",,P5,8",
      ),
    )
    expect(report.lines.map(({ amount }) => amount)).toEqual([100, 200, 400, 400])
    expect(causes(report.skipped)).toEqual([[4, "total"]])
    expect(causes(report.errors)).toEqual([
      [7, "maybe_total"],
      [8, "unmatched"],
      [9, "no_key"],
    ])
  })

  test.each([
    ["other_table", "Code,Commission,Premium", "AG-1,3,30", "Code,Premium,Commission", "007,50,5"],
    ["other_table", "Code,Name,Commission", "AG-1,,3", "Code,Name,Recovery", "007,,5"],
    ["other_table", "Code,Amount", "007,5", "Code,Amount,Note", "AG-1,3,Dec"],
    ["held", "Code,Amount,Status", "AG-1,3,Paid", "007,5,On hold"],
    ["held", "Code,Title,Amount,Dr/Cr", "AG-1,Dr,3,Cr", "007,Mr,5,Dr"],
    ["other_unit", "Code,Currency,Amount", "AG-1,KES,3", "007,USD,5"],
    ["split_amount", "Code,Amount,Branch", "AG-1,3,Coast", "007,1,500,"],
  ])("lists a row as %s under %s", async (cause, ...rows) => {
    const report = await read(csvFile(...rows))
    expect(paid(report)).toEqual([["Asha Rao", 300]])
    expect(report.errors.at(-1)).toMatchObject({ name: "007", cause })
  })

  test("pays nothing from a column in thousands or in another currency", async () => {
    const columns = '{"Amount (USD)":"amount"}'
    for (const top of ["KSh '000\nCode,Amount", "Code,Amount (USD)"])
      expect(await read(csvFile(top, "AG-1,3"), { columns })).toMatchObject({
        lines: [],
        errors: [{ cause: "other_unit" }],
      })
  })

  test("does not take a column of other numbers for agent codes", async () => {
    expect((await read(csvFile("Branch Code,Amount", "7,100"))).missing).toEqual(["agent"])
  })

  test("points out a clawback, a sheet that repeats another, and one that is not read", async () => {
    const { warnings } = await read(
      await sheetsFile({
        Summary: [
          ["Code", "Commission"],
          ["007", 5],
        ],
        Detail: [
          ["Code", "Commission"],
          ["007", 5],
          ["AG-1", 9],
          ["AG-1", -4],
        ],
        South: [
          ["Code", "Commission", "Bonus"],
          ["AG-1", 7, 2],
        ],
      }),
    )
    expect(warnings.map(({ sheet, cause }) => `${sheet} ${cause}`)).toEqual(
      expect.arrayContaining(["Detail part_left_out", "Summary two_sheets", "South unread_sheet"]),
    )
  })

  test("does not pay half of an amount that a comma has cut", async () => {
    const report = await read(csvFile("Code,Amount,Note", "AG-1,1,500", "007,2,500,Dec"))
    expect(causes(report.errors)).toEqual([
      [2, "split_amount"],
      [3, "split_amount"],
    ])
  })
})

test("an export has plain amounts and picked details, flags a change, and is recorded", async () => {
  const manager = await newAgency(world.url)
  const asha = await activeAgent(manager, "Asha Rao")
  const ben = await manager.agents.create({ ...person("=Ben"), code: "B-2", invite: false })
  const { kind } = await manager.checklist.create({
    kind: "bank",
    label: "Bank",
    type: "text",
    private: true,
  })
  const give = (value) => asha.companion.answer({ kind, value })
  const accept = ({ id }) =>
    manager.documents.review({ id: asha.id, documentId: id, decision: "accepted" })
  await accept(await give("001122334455"))
  const { id } = await batchFor(manager, [], {
    amountReceived: 1e8,
    lines: [
      { agentId: asha.id, amount: 12_500_050, note: "Dec, bonus" },
      { agentId: ben.id, amount: 5 },
    ],
  })
  const exported = async (details = [kind]) => {
    const text = await manager.payouts.export({ id, details: JSON.stringify(details) })
    return Papa.parse(text.trim(), { header: true }).data
  }
  expect((await exported([]))[0]).toMatchObject({ Check: "Not finalised" })
  expect((await exported([]))[0]).not.toHaveProperty("Bank")

  await manager.payouts.finalise({ id })
  expect(await exported()).toMatchObject([
    { Name: "Asha Rao", Amount: "125000.50", Note: "Dec, bonus", Bank: "001122334455", Check: "" },
    { "Agent code": "B-2", Name: "'=Ben", Amount: "0.05", Bank: "", Check: "No Bank" },
  ])
  world.advance({ minutes: 1 })
  const change = await give("998877665544")
  expect((await exported())[0]).toMatchObject({
    Bank: "001122334455",
    Check: "A new Bank waits for review",
  })
  await accept(change)
  expect((await exported())[0]).toMatchObject({
    Bank: "998877665544",
    Check: "Bank changed after finalising",
  })
  expect((await manager.agents.history({ id: ben.id })).items[0]).toMatchObject({
    action: "payout.exported",
    subject: "ACME-031",
    note: "With Bank",
  })
  expect((await refusal(exported(["national_id"]))).fields).toHaveProperty("details")
})
