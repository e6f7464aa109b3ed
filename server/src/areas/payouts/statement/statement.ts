// Turns a company's statement into lines for a batch, and says what became of every other row.
import {
  codeOrPhone,
  formatMoney,
  NewPayoutLine,
  UNUSED,
  type StatementOptions,
  type StatementReport,
} from "@field-agency/core"

import { isPlaceholder, plainText } from "../../../shared/sheets/cells"
import { describeLayout, layOut, type PlacedTable } from "../../../shared/sheets/layout"
import { checkRowLimit, readSheets } from "../../../shared/sheets/read"
import { holdsOnlySerial, overflows } from "../../../shared/sheets/table"
import type { Row } from "../../../shared/sheets/workbook"
import { STATUS_WORDS } from "../../../shared/status-words"
import { AMOUNT_FAULTS, amountReader } from "./amounts"
import { statementGuide } from "./guide"
import { KEYS, PAYEE_FAULTS, payeeFinder, type Payee, type PayeeFinder } from "./payees"

export interface StatementInput {
  bytes: Uint8Array
  options: StatementOptions
  agents: Payee[]
  country: string | null
  currency: string
}

type Outcome = Omit<StatementReport, "sheets" | "columns" | "uses">

const TITLES = {
  ...AMOUNT_FAULTS,
  ...PAYEE_FAULTS,
  no_amount: "No amount",
  split_amount: "An amount that may be cut in two",
  long_note: "A note that cannot be kept",
  twice: "More than one line",
  not_active: "Not an active agent",
  total_differs: "The total is not the sum of the lines",
}

const TOTAL = /^((grand|sub|net)[ -]?)?(totals?|sum|कुल( योग)?)\W*$/i
const MENTIONS_TOTAL = /\b(sub)?totals?\b|कुल/i
/** Accountants write a dash for nothing. */
const NOTHING = /^([-–—]|nil)$/i

function textsOf({ columns }: PlacedTable, { cells }: Row, use: string): string[] {
  const texts = columns.flatMap((one) => (one.use === use ? plainText(cells.get(one.at)) : []))
  return texts.filter((text) => text && (use === "amount" || !isPlaceholder(text)))
}

/** In a CSV file, 1,500 without quotes is a 1 and a 500. */
function isSplit(table: PlacedTable, row: Row): boolean {
  const at = table.columns.find(({ use }) => use === "amount")!.at
  const next = table.columns.find((column) => column.at === at + 1)
  const mayGoOn = !!table.sheet.widths && next?.use === "note"
  const pair = `${row.cells.get(at)},${row.cells.get(at + 1)}`
  return overflows(table, row) || (mayGoOn && /^\D*\d{1,3},\d{2,3}(\.\d+)?$/.test(pair))
}

/** Adds a sheet's rows to `outcome`. */
function readTable(
  table: PlacedTable,
  { options, currency }: StatementInput,
  payees: PayeeFinder,
  outcome: Outcome,
): void {
  const column = table.columns.find(({ use }) => use === "amount")!
  const amounts = amountReader(column.values, currency, options)
  outcome.asksDecimalMark ||= amounts.asksMark
  let [sum, sinceTotal] = [0n, 0n]

  for (const row of table.rows) {
    const text = (use: string): string => textsOf(table, row, use).join(" · ")
    const who = {
      name: text("name"),
      code: text("code"),
      email: text("email"),
      phone: text("phone"),
    }
    const label = Object.values(who).find(Boolean) ?? ""
    const about = { sheet: table.sheet.name, row: row.number, name: label.slice(0, 100) }
    const skip = (cause: string, reason: string) =>
      outcome.skipped.push({ ...about, cause, reason })
    const list = (
      to: "errors" | "warnings",
      field: string,
      cause: keyof typeof TITLES,
      detail: string,
    ) => outcome[to].push({ ...about, field, cause, title: TITLES[cause], detail })

    const cell = text("amount")
    const read = NOTHING.test(cell) ? { amount: 0 } : amounts.read(cell)
    const stated = "amount" in read ? BigInt(read.amount) : undefined
    const match = payees.match(who)
    const texts = [...row.cells.values()]
    const addsUp = stated === sum || stated === sinceTotal
    const isTotal =
      texts.some((one) => TOTAL.test(one)) ||
      (!("agent" in match) && (texts.some((one) => MENTIONS_TOTAL.test(one)) || (!label && addsUp)))
    const note = NewPayoutLine.shape.note.safeParse(text("note").replace(/\s+/g, " ") || null)

    if (row.hidden && !options.hiddenRows) skip("hidden", "The row is hidden on the sheet.")
    else if (isTotal) {
      skip("total", "The row is a total.")
      const [said, found] = [stated ?? 0n, sum].map((one) => formatMoney(one, currency))
      if (stated && !addsUp)
        list(
          "warnings",
          "amount",
          "total_differs",
          `It says ${said}. The lines above give ${found}.`,
        )
      sinceTotal = 0n
    } else if (!cell && (!label || (row.cells.size === 1 && !("agent" in match))))
      skip("nobody", "The row has no agent and no amount.")
    else if (stated === 0n) skip("zero", "There is nothing to pay.")
    else if (!("agent" in match)) list("errors", "row", match.cause, match.detail)
    else if (!cell) list("errors", "amount", "no_amount", "The amount is empty.")
    else if (isSplit(table, row))
      list(
        "errors",
        "amount",
        "split_amount",
        "Put an amount that holds a comma in quotation marks.",
      )
    else if (!("amount" in read)) list("errors", "amount", read.cause, read.detail)
    else if (!note.success) list("errors", "note", "long_note", note.error.issues[0]!.message)
    else {
      const { agent } = match
      const names = { agentName: agent.name, agentCodeOrPhone: codeOrPhone(agent) }
      const { sheet, row } = about
      outcome.lines.push({
        sheet,
        row,
        agentId: agent.id,
        ...names,
        ...read,
        note: note.data ?? "",
      })
      sum += stated!
      sinceTotal += stated!
      if (agent.status !== "active")
        list(
          "warnings",
          "row",
          "not_active",
          `Their status is ${STATUS_WORDS.agent[agent.status]}.`,
        )
    }
  }
}

function warnOfRepeats({ lines, warnings }: Outcome): void {
  const counts = new Map<string, number>()
  for (const { agentId } of lines) counts.set(agentId, (counts.get(agentId) ?? 0) + 1)
  for (const { sheet, row, agentId, agentName: name } of lines) {
    const detail = `They have ${counts.get(agentId)} lines, and each will be paid.`
    if (counts.get(agentId)! > 1)
      warnings.push({ sheet, row, name, field: "row", cause: "twice", title: TITLES.twice, detail })
  }
}

export async function readStatement(input: StatementInput): Promise<StatementReport> {
  const payees = payeeFinder(input.agents, input.country)
  const guide = statementGuide(payees)
  const allTables = layOut(await readSheets(input.bytes), input.options, guide)
  const tables = allTables.flatMap((table) =>
    table.used ? { ...table, rows: table.rows.filter((row) => !isSpare(table, row)) } : [],
  )
  checkRowLimit(tables.flatMap(({ rows }) => rows).length)

  const lacks = (uses: readonly string[]): boolean =>
    tables.some(({ columns }) => !columns.some(({ use }) => uses.includes(use)))
  const outcome: Outcome = {
    missing: (["agent", "amount"] as const).filter((one) => lacks(one === "agent" ? KEYS : [one])),
    asksDecimalMark: false,
    lines: [],
    skipped: [],
    errors: [],
    warnings: [],
  }
  if (outcome.missing.length === 0)
    for (const table of tables) readTable(table, input, payees, outcome)
  warnOfRepeats(outcome)
  return { ...describeLayout(allTables, guide), ...outcome }
}

/** A lone number in a column that is read is an amount or a code, and is reported. */
const isSpare = ({ columns }: PlacedTable, row: Row): boolean =>
  holdsOnlySerial(row) && !columns.some(({ at, use }) => use !== UNUSED && row.cells.has(at))
