import { LIMITS, Problem } from "@field-agency/core"
import { fileTypeFromBuffer } from "file-type"
import Papa from "papaparse"

import { checkUnpackedSize } from "../../../platform/system/unzip-limit"
import { lackingHeadings } from "./headings"
import { readWorkbook, type Row, type Sheet } from "./workbook"

/** A sheet's rows that are not blank, and which of them holds the headings. */
export interface Table {
  rows: Row[]
  headingAt: number
  /** How many columns a CSV file's heading row has. A cell beyond them shows a stray separator. */
  width?: number
}

/** Titles and notes may stand above the headings, for this many rows. */
const HEADING_WITHIN = 50
const SEPARATORS = [",", ";", "\t", "|"]

const refuse = (message: string): Problem => Problem.onField("file", message)

/** Those of the sheets, or of the readings of one text, that have a heading row. */
function withHeadings<Reading extends { rows: Row[] }>(sheets: Reading[]): (Reading & Table)[] {
  let fewestLacking = lackingHeadings([])
  const tables = sheets.flatMap((sheet) => {
    const headingAt = sheet.rows.slice(0, HEADING_WITHIN).findIndex(({ cells }) => {
      const lacking = lackingHeadings([...cells.values()])
      if (lacking.length < fewestLacking.length) fewestLacking = lacking
      return lacking.length === 0
    })
    return headingAt < 0 ? [] : [{ ...sheet, headingAt }]
  })
  if (tables.length) return tables
  throw refuse(
    `No column is headed ${fewestLacking.join(" or ")}. Put the headings Name, E-mail and Phone in one row, above the agents.`,
  )
}

const filledRows = (lines: string[][]): Row[] =>
  lines.flatMap((line, at) => {
    const cells = [...line.entries()].filter(([, text]) => text.trim())
    return cells.length ? [{ number: at + 1, cells: new Map(cells) }] : []
  })

function readCsv(bytes: Uint8Array): Table {
  let text: string
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw refuse(
      'The file is not UTF-8 text. Save it as "CSV UTF-8" or as an Excel workbook (.xlsx).',
    )
  }
  // Excel hides a `sep=` line, so it is not a row that the user can count.
  text = text.replace(/\r\n?/g, "\n").replace(/^"?sep=."?\n/i, "")
  const parse = (delimiter: string, preview = 0): Papa.ParseResult<string[]> =>
    Papa.parse(text, { delimiter, newline: "\n", preview })

  const [reading] = withHeadings(
    SEPARATORS.map((separator) => ({
      separator,
      rows: filledRows(parse(separator, HEADING_WITHIN).data),
    })),
  )
  const { data, errors } = parse(reading!.separator)
  // A stray quote swallows the rows after it, so nothing past it can be trusted.
  if (errors[0])
    throw refuse(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed. Fix it and try again.`,
    )
  const { rows, headingAt } = reading!
  return { rows: filledRows(data), headingAt, width: data[rows[headingAt]!.number - 1]!.length }
}

function readXlsx(bytes: Uint8Array): Table {
  let sheets: Sheet[]
  try {
    checkUnpackedSize(bytes, LIMITS.importUnpackedBytes)
    sheets = readWorkbook(bytes)
  } catch (error) {
    throw error instanceof Problem
      ? error
      : refuse("The workbook is damaged. Open it, save it again as .xlsx or CSV, and retry.")
  }
  const tables = withHeadings(sheets)
  const filled = tables.filter(({ rows, headingAt }) => rows.length > headingAt + 1)
  if (filled.length > 1) {
    throw refuse(
      `The sheets ${filled.map(({ name }) => `"${name}"`).join(" and ")} each list agents. Import one sheet at a time.`,
    )
  }
  return filled[0] ?? tables[0]!
}

export async function readTable(bytes: Uint8Array): Promise<Table> {
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext
  if (type === "xlsx" || type === "xlsm" || type === "zip") return readXlsx(bytes)
  if (type === "cfb") {
    throw new Problem(
      "unsupported_type",
      "This is an old (.xls) or password-protected workbook. Save it as .xlsx or CSV, with no password.",
    )
  }
  // Short signatures also match plain text, as "BM" would in a roster titled "BM Traders".
  if (type && (type === "pdf" || bytes.includes(0)))
    throw new Problem("unsupported_type", "Import takes a CSV file or an Excel workbook (.xlsx).")
  return readCsv(bytes)
}
