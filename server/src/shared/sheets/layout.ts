// Decides which sheets are read and what each column becomes, and describes that for the preview.
import {
  maskAnswer,
  Problem,
  UNUSED,
  type ColumnUse,
  type SheetColumn,
  type SheetLayout,
  type SheetOptions,
  type SheetSummary,
} from "@field-agency/core"

import { groupBy } from "../../platform/system/group-by"
import type { Sheet } from "../workbook/reader"
import { findHeadingRow, tableOf, type Column, type HeadingSigns, type Table } from "./table"

export interface PlacedColumn extends Column {
  use: string
  guess: string
  note?: string
  asksDateOrder?: boolean
}

export interface PlacedTable extends Table {
  columns: PlacedColumn[]
  used: boolean
}

/** What one kind of import knows about columns. */
export interface ColumnGuide extends HeadingSigns {
  /** Besides `UNUSED`. */
  uses: ColumnUse[]
  /** The uses that several columns of a sheet may have. */
  repeatable: string[]
  /** A use for each column of a sheet that has one. */
  guess(columns: Column[]): Map<Column, string>
  /** How well a sheet with these uses suits. Those that suit best are read by default. */
  fit(uses: string[]): number
  /** For an unused column: a use that would keep it, and what the manager should know. */
  advise(column: Column): { suggestion?: string; note?: string }
  isPrivate(column: PlacedColumn): boolean
}

const SAMPLES = 3
const TOP_ROWS = 10

const keyOf = (heading: string): string => heading.toLowerCase()
const clip = (text: string): string => [...text.slice(0, 200)].slice(0, 60).join("")

/** The manager's choices come first. A guess stands only where its use is still free. */
function place(table: Table, chosen: Map<string, string>, guide: ColumnGuide): PlacedColumn[] {
  const guesses = guide.guess(table.columns)
  const columns = table.columns.map((column): PlacedColumn => {
    return { ...column, use: UNUSED, guess: guesses.get(column) ?? UNUSED }
  })
  const holders = new Map<string, string>()
  function give(column: PlacedColumn, use: string): void {
    const holder = holders.get(use)
    if (holder) column.note = `"${holder}" is used for this instead.`
    else column.use = use
    if (!holder && use !== UNUSED && !guide.repeatable.includes(use))
      holders.set(use, column.heading)
  }
  const choiceFor = ({ heading }: Column) => chosen.get(keyOf(heading))
  for (const column of columns) if (choiceFor(column)) give(column, choiceFor(column)!)
  for (const column of columns) if (!choiceFor(column)) give(column, column.guess)
  return columns
}

function checkOptions(sheets: Sheet[], options: SheetOptions, guide: ColumnGuide): void {
  const names = new Set(sheets.map(({ name }) => name))
  const absent = options.sheets?.find((name) => !names.has(name))
  if (absent !== undefined) throw Problem.onField("sheets", `No sheet named "${absent}" has rows.`)
  const uses = new Set([UNUSED, ...guide.uses.map(({ value }) => value)])
  const [heading] = Object.entries(options.columns ?? {}).find(([, use]) => !uses.has(use)) ?? []
  if (heading !== undefined)
    throw Problem.onField("columns", `Choose again what "${heading}" becomes.`)
}

export function layOut(sheets: Sheet[], options: SheetOptions, guide: ColumnGuide): PlacedTable[] {
  checkOptions(sheets, options, guide)
  const chosen = new Map(Object.entries(options.columns ?? {}).map(([at, use]) => [keyOf(at), use]))
  const headingRows = new Map(Object.entries(options.headingRows ?? {}))
  const tables = sheets.map((sheet) => {
    const headingRow = headingRows.get(sheet.name) ?? findHeadingRow(sheet, guide)
    const table = tableOf(sheet, headingRow)
    const columns = place(table, chosen, guide)
    // By the guesses, so that changing a column never takes its sheet out of the preview.
    const fit = table.rows.length ? guide.fit(columns.map(({ guess }) => guess)) : -1
    return { ...table, columns, fit: sheet.hidden ? -2 : fit }
  })
  const best = tables.reduce((most, { fit }) => Math.max(most, fit), -Infinity)
  return tables.map(({ fit, ...table }) => ({
    ...table,
    used: options.sheets?.includes(table.sheet.name) ?? fit === best,
  }))
}

function describeSheet(table: PlacedTable, guide: ColumnGuide): SheetSummary {
  const { sheet, used, headingRow, rows, columns } = table
  const masked = new Set(columns.filter(guide.isPrivate).map(({ at }) => at))
  const topRows = sheet.rows.slice(0, TOP_ROWS).map(({ number, cells }) => {
    const texts = [...cells]
      .sort(([one], [other]) => one - other)
      .slice(0, 5)
      .map(([at, text]) => {
        if (number > headingRow && masked.has(at)) return maskAnswer("")
        return clip(text).replace(/\p{Nd}/gu, "•")
      })
    return { row: number, text: texts.join(", ") }
  })
  return { name: sheet.name, used, hidden: !!sheet.hidden, headingRow, rows: rows.length, topRows }
}

/** `alike` are the columns of one heading, each on a sheet of its own. */
function describeColumn(alike: PlacedColumn[], guide: ColumnGuide): SheetColumn {
  const inUse = alike.find(({ use }) => use !== UNUSED)
  const values = alike.flatMap((column) => column.values)
  const column = { ...(inUse ?? alike[0]!), values }
  const advice = inUse ? {} : guide.advise(column)
  const partly = inUse && alike.some(({ use }) => use === UNUSED)
  const samples = [...new Set(values.slice(0, 50))].slice(0, SAMPLES)
  return {
    heading: alike[0]!.heading,
    samples: samples.map(
      guide.isPrivate(column) || alike.some(guide.isPrivate) ? maskAnswer : clip,
    ),
    filled: values.length,
    use: column.use,
    guess: column.guess,
    suggestion: advice.suggestion ?? null,
    note:
      alike.find(({ note }) => note)?.note ??
      advice.note ??
      (partly ? "On some sheets, another column is used instead." : null),
    asksDateOrder: alike.some(({ asksDateOrder }) => asksDateOrder),
  }
}

/** The columns of the sheets that are read, with those of one heading together. */
export function columnsByHeading(tables: PlacedTable[]): PlacedColumn[][] {
  const read = tables.flatMap(({ used, columns }) => (used ? columns : []))
  return [...groupBy(read, ({ heading }) => keyOf(heading)).values()]
}

export const describeLayout = (tables: PlacedTable[], guide: ColumnGuide): SheetLayout => ({
  sheets: tables.map((table) => describeSheet(table, guide)),
  columns: columnsByHeading(tables).map((alike) => describeColumn(alike, guide)),
  uses: [{ value: UNUSED, label: "Not used" }, ...guide.uses],
})
