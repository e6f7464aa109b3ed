// Reads a roster's file, and sets aside the rows that are not to be imported.
import {
  AGENT_FIELDS,
  isRequiredOfAgent,
  type RosterOptions,
  type RosterReport,
  type SheetLayout,
  type SkippedRow,
} from "@field-agency/core"

import { describeLayout, layOut, type PlacedTable } from "../../../shared/sheets/layout"
import { checkRowLimit, readSheets } from "../../../shared/sheets/read"
import { hasOnlySerial } from "../../../shared/sheets/table"
import type { Row } from "../../../shared/workbook/reader"
import { detailsOf, type Detail } from "./details"
import { rosterGuide, type RosterContext } from "./guide"
import { isTotal, namesNobody, rowReader, detectDateOrders, type RosterRow } from "./rows"
import { statusTally } from "./statuses"
import type { Issue } from "./values"

export interface RosterInput extends RosterContext {
  bytes: Uint8Array
  options: RosterOptions
}

export interface Roster extends Pick<RosterReport, "missing" | "statuses" | "skipped"> {
  layout: SheetLayout
  details: Detail[]
  rows: RosterRow[]
}

const STRAY: Issue = {
  cause: "stray_cells",
  field: "row",
  title: "A value outside the table",
  detail: "It stands under no heading, and its row names nobody.",
}

function lackingIn(tables: PlacedTable[]): string[] {
  const gives = (field: string) => (table: PlacedTable) =>
    table.columns.some(({ use }) => (use.endsWith("Name") ? "name" : use) === field)
  return AGENT_FIELDS.filter((field) => isRequiredOfAgent(field) && !tables.every(gives(field)))
}

export async function readRoster({ bytes, ...input }: RosterInput): Promise<Roster> {
  const { options } = input
  const guide = rosterGuide(input)
  const allTables = layOut(await readSheets(bytes), options, guide)
  const tables = allTables.filter(({ used }) => used)
  const filled = tables.map(({ rows }) => rows.filter((row) => !hasOnlySerial(row)))
  checkRowLimit(filled.flat().length)

  const detailOf = detailsOf(tables, input.checklist)
  const details = [...new Set(detailOf.values())]
  const orderOf = detectDateOrders(tables, detailOf, options.dateOrder)
  const missing = lackingIn(tables)
  const statuses = statusTally(options)
  const rows: RosterRow[] = []
  const skipped: SkippedRow[] = []

  for (const [at, table] of tables.entries()) {
    const read = rowReader(table, { ...input, details, detailOf, orderOf })
    const hasStatus = table.columns.some(({ use }) => use === "status")
    const isComplete = lackingIn([table]).length === 0
    const headed = new Set(table.columns.flatMap(({ at, headed }) => (headed ? at : [])))
    const isOutside = ({ cells }: Row) =>
      headed.size > 0 && [...cells.keys()].every((column) => !headed.has(column))

    for (const source of filled[at]!) {
      const row = read(source)
      const skip = (cause: string, reason: string) =>
        skipped.push({ sheet: row.sheet, row: row.row, name: row.fields.name, cause, reason })
      if (source.hidden && !options.hiddenRows) skip("hidden", "The row is hidden on the sheet.")
      else if (isTotal(row)) skip("nobody", "The row is a total.")
      else if (namesNobody(row) && isOutside(source)) rows.push({ ...row, errors: [STRAY] })
      // Where a column is lacking, such a row may be somebody, and gets errors that say so.
      else if (namesNobody(row) && isComplete) skip("nobody", "The row names nobody.")
      else if (hasStatus && statuses.leavesOut(row.status))
        skip("status", row.status ? `Their status is "${row.status}".` : "They have no status.")
      else rows.push(row)
    }
  }
  const layout = describeLayout(allTables, guide)
  return { layout, missing, statuses: statuses.list(), details, rows, skipped }
}
