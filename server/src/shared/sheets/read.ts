import { LIMITS, Problem } from "@field-agency/core"
import { fileTypeFromBuffer } from "file-type"
import Papa from "papaparse"

import { checkUnpackedSize } from "../../platform/system/unzip-limit"
import { readWorkbook, type Row, type Sheet } from "../workbook/reader"

/** The first wins a tie. A comma is last, since amounts and addresses hold commas of their own. */
const SEPARATORS = ["\t", ";", "|", ","]
const SAMPLED_LINES = 100

const refuse = (message: string): Problem => Problem.onField("file", message)

const filledRows = (lines: string[][]): Row[] =>
  lines.flatMap((line, at) => {
    const cells = [...line.map((text) => text.trim()).entries()].filter(([, text]) => text)
    return cells.length ? [{ number: at + 1, cells: new Map(cells) }] : []
  })

/** How many cells lie in lines of the commonest length. Titles and stray commas then do not count. */
function regularity(lines: string[][]): number {
  const cells = new Map<number, number>()
  for (const { length } of lines) cells.set(length, (cells.get(length) ?? 0) + length - 1)
  return Math.max(0, ...cells.values())
}

function separatorOf(sample: (separator: string) => string[][]): string {
  const samples = SEPARATORS.map(sample)
  const split = samples.map((lines) => lines.filter(({ length }) => length > 1).length)
  // Pasted columns may have more commas than tabs, but nobody types a tab inside each row's text.
  if (split[0]! > 0 && split[0] === Math.max(...split)) return "\t"
  const scores = samples.map(regularity)
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!
}

function readCsv(bytes: Uint8Array): Sheet {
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

  const { data, errors } = parse(separatorOf((separator) => parse(separator, SAMPLED_LINES).data))
  // A stray quote swallows the rows after it, so nothing past it can be trusted.
  if (errors[0])
    throw refuse(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed. Fix it and try again.`,
    )
  return { name: "", rows: filledRows(data), widths: data.map(({ length }) => length) }
}

function readXlsx(bytes: Uint8Array): Sheet[] {
  try {
    checkUnpackedSize(bytes, LIMITS.importUnpackedBytes)
    return readWorkbook(bytes)
  } catch (error) {
    throw error instanceof Problem
      ? error
      : refuse("The workbook is damaged. Open it, save it again as .xlsx or CSV, and retry.")
  }
}

async function readAnySheets(bytes: Uint8Array): Promise<Sheet[]> {
  const type = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext
  if (type && ["xlsx", "xlsm", "xltx", "zip"].includes(type)) return readXlsx(bytes)
  if (type === "cfb") {
    throw new Problem(
      "unsupported_type",
      "This is an old (.xls) or password-protected workbook. Save it as .xlsx or CSV, with no password.",
    )
  }
  // Short signatures also match plain text, as "BM" would in a roster titled "BM Traders".
  if (type && (type === "pdf" || bytes.includes(0)))
    throw new Problem("unsupported_type", "Import takes a CSV file or an Excel workbook (.xlsx).")
  return [readCsv(bytes)]
}

/** The sheets of a CSV or xlsx file that hold something. Call it in a worker. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const sheets = (await readAnySheets(bytes)).filter(({ rows }) => rows.length)
  if (sheets.length === 0) throw refuse("The file is empty.")
  return sheets
}

export function checkRowLimit(count: number): void {
  if (count <= LIMITS.importRows) return
  throw new Problem(
    "too_large",
    `An import takes at most ${LIMITS.importRows.toLocaleString("en")} rows, and this file has ${count.toLocaleString("en")}. Split it.`,
  )
}
