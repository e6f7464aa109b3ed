// Turns a company's statement into lines for a batch, and says what became of every other row.
import {
  codeOrPhone,
  formatMoney,
  NewPayoutLine,
  UNUSED,
  type RowIssue,
  type StatementLine,
  type StatementOptions,
  type StatementReport,
} from "@field-agency/core"

import { groupBy } from "../../../platform/system/group-by"
import { STATUS_WORDS } from "../../../shared/export-words"
import { isPlaceholder, plainText } from "../../../shared/sheets/cells"
import { describeLayout, layOut, type PlacedTable } from "../../../shared/sheets/layout"
import { checkRowLimit, readSheets } from "../../../shared/sheets/read"
import { hasOnlySerial, shareOf, type HeadingSigns } from "../../../shared/sheets/table"
import type { Row } from "../../../shared/workbook/reader"
import { AMOUNT_FAULTS, amountReader, looksLikeAmount } from "./amounts"
import { DOUBTS, doubtsIn } from "./doubts"
import { statementGuide } from "./guide"
import { KEYS, PAYEE_FAULTS, payeeFinder, type Payee, type PayeeFinder } from "./payees"
import { Totals } from "./totals"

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
  ...DOUBTS,
  no_amount: "No amount",
  maybe_total: "A row that may be a total",
  shared_amount: "One amount for several agents",
  long_note: "A note that cannot be kept",
  twice: "More than one line",
  two_sheets: "Paid on more than one sheet",
  part_left_out: "Paid, though another row of theirs is left out",
  unread_sheet: "A sheet with agents and figures is not read",
  not_active: "Not an active agent",
  total_differs: "The total is not the sum of the lines",
}

type Cause = keyof typeof TITLES

const issue = (
  about: Pick<RowIssue, "sheet" | "row" | "name">,
  field: string,
  cause: Cause,
  detail: string,
): RowIssue => ({ ...about, field, cause, title: TITLES[cause], detail })

const warningOf = ({ sheet, row, agentName }: StatementLine, cause: Cause, detail: string) =>
  issue({ sheet, row, name: agentName }, "row", cause, detail)

/** Accountants write a dash for nothing. */
const NOTHING = /^([-–—]|nil)$/i

function textsOf({ columns }: PlacedTable, { cells }: Row, use: string): string[] {
  const texts = columns.flatMap((one) => (one.use === use ? plainText(cells.get(one.at)) : []))
  return texts.filter((text) => text && (use === "amount" || !isPlaceholder(text)))
}

/** Adds a sheet's rows to `outcome`. */
function readTable(
  table: PlacedTable,
  { options, currency }: StatementInput,
  payees: PayeeFinder,
  signs: HeadingSigns,
  outcome: Outcome,
): void {
  const column = table.columns.find(({ use }) => use === "amount")!
  const amounts = amountReader(column.values, currency, options)
  outcome.asksDecimalMark ||= amounts.asksMark
  const doubtOf = doubtsIn(table, column, signs, currency)
  const totals = new Totals(amounts.isFigure)
  const firstLine = outcome.lines.length
  /** By agent, a row of theirs that has a problem. */
  const leftOut = new Map<string, number>()
  let agentAbove: string | undefined

  const above = table.sheet.rows.filter(({ number }) => number < table.headingRow)
  for (const row of [...above, ...table.rows]) {
    const text = (use: string): string => textsOf(table, row, use).join(" · ")
    const who = {
      name: text("name"),
      code: text("code"),
      email: text("email"),
      phone: text("phone"),
    }
    const match = payees.match(who)
    const agentId = "agent" in match ? match.agent.id : undefined
    // Above the headings stand titles, unless a row there has an agent's code, phone or e-mail.
    if (
      row.number < table.headingRow &&
      !KEYS.some((key) => payees.agentsWith(key, who[key]).length)
    )
      continue

    const labels = Object.values(who).filter(Boolean)
    const place = { sheet: table.sheet.name, row: row.number }
    const about = { ...place, name: labels[0]?.slice(0, 100) ?? "" }
    const skip = (cause: string, reason: string) =>
      outcome.skipped.push({ ...about, cause, reason })
    const warn = (field: string, cause: Cause, detail: string) =>
      outcome.warnings.push(issue(about, field, cause, detail))
    function refuse(field: string, cause: Cause, detail: string): void {
      outcome.errors.push(issue(about, field, cause, detail))
      if (agentId) leftOut.set(agentId, row.number)
    }

    const cell = text("amount")
    const read = NOTHING.test(cell) ? { amount: 0 } : amounts.read(cell)
    const stated = "amount" in read ? BigInt(read.amount) : undefined
    const kind = totals.judge({ row, labels, agentId, stated })
    const doubt = doubtOf(row)
    const isMerged = row.merged?.has(column.at)
    if (!isMerged) agentAbove = agentId
    const note = NewPayoutLine.shape.note.safeParse(text("note").replace(/\s+/g, " ") || null)

    if (row.hidden && !options.hiddenRows) skip("hidden", "The row is hidden on the sheet.")
    else if (kind === "total") {
      skip("total", "The row is a total.")
      const [said, found] = [stated ?? 0n, totals.sum].map((one) => formatMoney(one, currency))
      if (stated && !totals.addsUp(stated))
        warn("amount", "total_differs", `It says ${said}. The lines above give ${found}.`)
      totals.addTotal()
    } else if (!cell && (!labels.length || (row.cells.size === 1 && !agentId)))
      skip("nobody", "The row has no agent and no amount.")
    else if (doubt?.cause === "other_table") refuse("row", doubt.cause, doubt.detail)
    else if (stated === 0n) skip("zero", "There is nothing to pay.")
    else if (isMerged && (agentId === agentAbove || !labels.length))
      skip("merged", "Its amount is merged with the one above, and counts once.")
    else if (!("agent" in match)) refuse("row", match.cause, match.detail)
    else if (isMerged)
      refuse("amount", "shared_amount", "It is merged with the amount above. Divide it by hand.")
    else if (!cell)
      refuse("amount", "no_amount", "The amount is empty, or its formula has no result.")
    else if (kind === "maybe")
      refuse("row", "maybe_total", "It may repeat the rows above. If it is owed, add it by hand.")
    else if (doubt) refuse("amount", doubt.cause, doubt.detail)
    else if (!("amount" in read)) refuse("amount", read.cause, read.detail)
    else if (!note.success) refuse("note", "long_note", note.error.issues[0]!.message)
    else {
      const { agent } = match
      const names = { agentName: agent.name, agentCodeOrPhone: codeOrPhone(agent) }
      outcome.lines.push({ ...place, agentId: agent.id, ...names, ...read, note: note.data ?? "" })
      totals.addLine(agent.id, BigInt(read.amount), row)
      if (agent.status !== "active")
        warn("row", "not_active", `Their status is ${STATUS_WORDS.agent[agent.status]}.`)
    }
  }

  // A clawback cannot be a line, so without a word its agent would be paid too much.
  for (const line of outcome.lines.slice(firstLine)) {
    const row = leftOut.get(line.agentId)
    if (row) outcome.warnings.push(warningOf(line, "part_left_out", `See row ${row} in Problems.`))
  }
}

function warnOfRepeats({ lines, warnings }: Outcome): void {
  const byAgent = groupBy(lines, ({ agentId }) => agentId)
  for (const line of lines) {
    const theirs = byAgent.get(line.agentId)!
    const count = theirs.length
    const detail = `They have ${count} lines, and each will be paid.`
    // Lines are in the order of their sheets.
    if (theirs[0]!.sheet !== theirs.at(-1)!.sheet)
      warnings.push(
        warningOf(line, "two_sheets", `${detail} If a sheet sums up another, read only one.`),
      )
    else if (count > 1) warnings.push(warningOf(line, "twice", detail))
  }
}

function warnOfUnread(tables: PlacedTable[], { warnings }: Outcome): void {
  for (const { used, sheet, columns, rows } of tables) {
    const hasAgents = columns.some(({ use }) => KEYS.some((key) => key === use))
    const hasFigures = columns.some((one) => one.use === UNUSED && shareOf(one, looksLikeAmount))
    if (used || sheet.hidden || !hasAgents || !hasFigures) continue
    const about = { sheet: sheet.name, row: rows[0]!.number, name: "" }
    const detail = "If its agents are to be paid, tick the sheet and choose its amount."
    warnings.push(issue(about, "row", "unread_sheet", detail))
  }
}

export async function readStatement(input: StatementInput): Promise<StatementReport> {
  const payees = payeeFinder(input.agents, input.country)
  const guide = statementGuide(payees, input.currency)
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
    for (const table of tables) readTable(table, input, payees, guide, outcome)
  if (!input.options.sheets) warnOfUnread(allTables, outcome)
  warnOfRepeats(outcome)
  return { ...describeLayout(allTables, guide), ...outcome }
}

/** A lone number in a column that is read is an amount or a code, and is reported. */
const isSpare = ({ columns }: PlacedTable, row: Row): boolean =>
  hasOnlySerial(row) && !columns.some(({ at, use }) => use !== UNUSED && row.cells.has(at))
