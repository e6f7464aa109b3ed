// What a statement says around an amount, that makes it something other than a sum to pay.
import { UNUSED } from "@field-agency/core"

import { mentions } from "../../../shared/sheets/headings"
import type { PlacedColumn, PlacedTable } from "../../../shared/sheets/layout"
import { overflows, type HeadingSigns } from "../../../shared/sheets/table"
import type { Row } from "../../../shared/workbook/reader"
import { looksLikeAmount } from "./amounts"

export const DOUBTS = {
  other_table: "Under other headings",
  other_unit: "In another unit or currency",
  split_amount: "An amount that may be cut in two",
  held: "Marked as held or taken back",
}
interface Doubt {
  cause: keyof typeof DOUBTS
  detail: string
}

const SCALE = /\b(in|rs\.?) (lakhs?|lacs?|crores?|thousands?|millions?)\b|['’]000|\(000s?\)/i
const UNIT = /\b(lakhs?|lacs?|crores?|thousands?|millions?|mn|paise|cents|kobo)\b/i
const HELD =
  /^((on[ -])?hold|held|withheld|revers(ed|al)|rejected|failed|cancell?ed|claw ?back|charge ?back|recovery|debit|dr)\.?$/i
const CURRENCIES = new Set(Intl.supportedValuesOf("currency"))
const namesCurrency = mentions("currency|ccy|curr")
/** Under these, "Dr" is a doctor, "Debit" a card and "Recovery" a line of work. */
const describesWork = mentions("title|salutation|product|plan|card|department|team|channel|role")

/** In a CSV file, 1,500 without quotes is a 1 and a 500. */
function isSplit(table: PlacedTable, { at }: PlacedColumn, row: Row): boolean {
  const { widths } = table.sheet
  if (!widths) return false
  const mayGoOn =
    widths[row.number - 1]! > widths[table.headingRow - 1]! ||
    table.columns.some((next) => next.at === at + 1 && next.use === "note")
  const pair = `${row.cells.get(at)},${row.cells.get(at + 1)}`
  return overflows(table, row) || (mayGoOn && /^\D*\d{1,3},\d{2,3}(\.\d+)?$/.test(pair))
}

/** By a row's number, the headings of a second table on the sheet that it lies under. */
function otherTables(table: PlacedTable, amount: PlacedColumn, signs: HeadingSigns) {
  const { sheet, headingRow, columns } = table
  const own = sheet.rows.find(({ number }) => number === headingRow)?.cells
  const read = columns.filter(({ use }) => use !== UNUSED && use !== "note")
  const under = new Map<number, number>()
  let other: number | undefined
  for (const { number, cells } of sheet.rows.filter((row) => own && row.number > headingRow)) {
    const texts = [...cells.values()]
    if (!looksLikeAmount(cells.get(amount.at) ?? "") && signs.countKnown(texts) > 1) {
      const same = read.every(
        ({ at }) => cells.get(at)?.toLowerCase() === own!.get(at)?.toLowerCase(),
      )
      if (same) other = undefined
      else if (!read.some(({ at }) => signs.isValue?.(cells.get(at) ?? ""))) other = number
    }
    if (other) under.set(number, other)
  }
  return under
}

export function doubtsIn(
  table: PlacedTable,
  amount: PlacedColumn,
  signs: HeadingSigns,
  currency: string,
): (row: Row) => Doubt | undefined {
  const { sheet, headingRow, columns } = table
  const isForeign = (code = ""): boolean => code !== currency && CURRENCIES.has(code)
  const titles = sheet.rows.flatMap(({ number, cells }) =>
    number < headingRow ? [...cells.values()] : [],
  )
  const unit =
    UNIT.test(amount.heading) || amount.heading.split(/\W+/).some(isForeign)
      ? amount.heading
      : [amount.heading, ...titles].find((text) => SCALE.test(text))
  const under = otherTables(table, amount, signs)
  const currencyAt = columns.find(({ heading }) => namesCurrency(heading))?.at ?? -1
  const marks = columns.filter(
    ({ use, heading }) => [UNUSED, "note"].includes(use) && !describesWork(heading),
  )

  return (row) => {
    const other = under.get(row.number)
    if (other || row.number < headingRow) {
      const place = other ? `Row ${other} begins another table` : "It is above the headings"
      return { cause: "other_table", detail: `${place}. Add that part by itself.` }
    }
    const code = row.cells.get(currencyAt)?.toUpperCase()
    const said = isForeign(code) ? code : unit
    if (said) {
      const detail = `The sheet says "${said.slice(0, 60)}". Give amounts in plain ${currency}.`
      return { cause: "other_unit", detail }
    }
    if (isSplit(table, amount, row)) {
      const detail = "Put an amount that holds a comma in quotation marks."
      return { cause: "split_amount", detail }
    }
    const mark = marks.find(({ at }) => HELD.test(row.cells.get(at) ?? ""))
    return mark && { cause: "held", detail: `${mark.heading} is "${row.cells.get(mark.at)}".` }
  }
}
