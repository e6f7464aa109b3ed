// Turns the rows of a roster's sheets into people, without looking at the agency's agents.
import {
  AGENT_FIELDS,
  eachAgentField,
  foldText,
  type DateOrder,
  type RosterOptions,
  type RowPlace,
} from "@field-agency/core"

import { isPlaceholder, plainText } from "../../../shared/sheets/cells"
import { isAmbiguous, looksSwapped, provenOrder, readDate } from "../../../shared/sheets/dates"
import {
  columnsByHeading,
  type PlacedColumn,
  type PlacedTable,
} from "../../../shared/sheets/layout"
import { groupKey } from "../../../shared/sheets/names"
import { overflows } from "../../../shared/sheets/table"
import type { Row } from "../../../shared/workbook/reader"
import type { Detail } from "./details"
import type { RosterContext } from "./guide"
import { readDetail, readField, readGroup, type Issue, type Value } from "./values"

export interface RosterRow extends RowPlace {
  /** "" where the cell is empty, or cannot be read. */
  fields: ReturnType<typeof eachAgentField<string>>
  groups: string[]
  /** By the detail's place in `Roster.details`. "" for none. */
  answers: string[]
  status: string
  errors: Issue[]
  warnings: Issue[]
}

export interface RowContext extends RosterContext {
  options: RosterOptions
  details: Detail[]
  detailOf: Map<PlacedColumn, Detail>
  orderOf: Map<PlacedColumn, DateOrder | undefined>
}

const NAME_PARTS = ["firstName", "name", "middleName", "lastName"]

const OVERFLOW: Issue = {
  cause: "stray_cells",
  field: "row",
  title: "More cells than headings",
  detail: "Put quotes around a value that holds the separator.",
}

const SWAPPED =
  "Some of these are dates and some are text. The spreadsheet may have swapped the day and the month of those that are dates, so check them."

/** Each date column's order: the one that its own dates prove, or else the one that was given. */
export function detectDateOrders(
  tables: PlacedTable[],
  detailOf: Map<PlacedColumn, Detail>,
  given?: DateOrder,
): RowContext["orderOf"] {
  const orderOf: RowContext["orderOf"] = new Map()
  for (const alike of columnsByHeading(tables)) {
    const columns = alike.filter((column) => detailOf.get(column)?.type === "date")
    const dates = columns.map(({ values }) => [...new Set(values)].map(readDate))
    const onAllSheets = provenOrder(dates.flat())
    for (const [at, column] of columns.entries()) {
      const proven = provenOrder(dates[at]!) ?? onAllSheets
      orderOf.set(column, proven ?? given)
      column.asksDateOrder = !proven && dates[at]!.some(isAmbiguous)
      if (looksSwapped(column.values)) column.note = SWAPPED
    }
  }
  return orderOf
}

/** The names in a list such as an export's, where an existing group's own name may hold a comma. */
function splitGroups(text: string, known: Set<string>): string[] {
  const pieces = text.slice(0, 10_000).split(/\s*[,;\n]\s*/)
  const names: string[] = []
  for (let at = 0; at < pieces.length;) {
    const joined = (length: number) => pieces.slice(at, at + length).join(", ")
    const length = [3, 2].find((length) => known.has(groupKey(joined(length)))) ?? 1
    names.push(joined(length))
    at += length
  }
  return names.filter(Boolean)
}

/** Makes the function that reads one row of a table. */
export function rowReader(table: PlacedTable, context: RowContext): (row: Row) => RosterRow {
  const { options, country, details, detailOf, orderOf } = context
  const sheet = table.sheet.name
  const having = (use: string) => table.columns.filter((column) => column.use === use)
  const columnsOf = eachAgentField((field) =>
    (field === "name" ? NAME_PARTS : [field]).flatMap(having),
  )
  const [statusColumn] = having("status")
  const groupColumns = having("group").map((column) => ({
    column,
    isList: /^(groups|teams|regions)$/.test(foldText(column.heading)),
  }))
  const knownGroups = new Set(context.groupNames.map(groupKey))
  const detailColumns = details.map((one) => table.columns.find((at) => detailOf.get(at) === one))

  return (source) => {
    const errors: Issue[] = []
    const warnings: Issue[] = []
    function textIn(column?: PlacedColumn): string {
      const text = column ? plainText(source.cells.get(column.at)) : ""
      // Na is also a name.
      return isPlaceholder(text) && text !== "Na" ? "" : text
    }
    function take({ value, error, warning }: Value): string {
      if (error) errors.push(error)
      if (warning) warnings.push(warning)
      return value
    }

    const fields = eachAgentField((field) => {
      const text = columnsOf[field].map(textIn).filter(Boolean).join(" ")
      return text && take(readField(field, text, country))
    })
    const groups = groupColumns
      .flatMap(({ column, isList }) =>
        isList ? splitGroups(textIn(column), knownGroups) : textIn(column),
      )
      .concat(options.sheetGroups ? sheet : [])
      .flatMap((text) => (text && take(readGroup(text))) || [])
    const answers = detailColumns.map((column, at) => {
      const text = textIn(column)
      return text && take(readDetail(details[at]!, text, orderOf.get(column!)))
    })
    const status = textIn(statusColumn).slice(0, 100)
    const row = { sheet, row: source.number, fields, groups, answers, status, errors, warnings }
    // Its cells have shifted, so nothing that they seem to say can be trusted.
    if (!overflows(table, source)) return row
    const named = { ...eachAgentField(() => ""), name: fields.name }
    return { ...row, fields: named, errors: [OVERFLOW] }
  }
}

export const namesNobody = ({ fields, errors }: RosterRow): boolean =>
  AGENT_FIELDS.every((field) => !fields[field]) &&
  !errors.some(({ field }) => field === "row" || field in fields)

const TOTAL = /^(grand |sub[ -]?)?totals?\b|\b(sub)?totals?:?$|^कुल( |$)/i

/** Such as "Total North". A firm called Total Solutions has a contact or a code. */
export const isTotal = ({ fields: { name, code, email, phone } }: RosterRow): boolean =>
  !email && !phone && TOTAL.test(code || name)
