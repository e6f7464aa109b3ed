import type { RowIssue, SheetSummary } from "@field-agency/core"

import type { Row } from "../workbook/reader"
import { WorkbookWriter } from "../workbook/writer"
import { plainText } from "./cells"
import { readSheets } from "./read"
import { tableOf } from "./table"

export const PROBLEM_HEADING = "Problem"

export interface ProblemSheetInput {
  bytes: Uint8Array
  sheets: SheetSummary[]
  errors: RowIssue[]
}

/** The rows that have errors, under their own sheets' names and headings, to fix and import again. */
export async function writeProblemSheet(input: ProblemSheetInput): Promise<Uint8Array> {
  const problems = new Map<string, string>()
  for (const { sheet, row, title, detail } of input.errors) {
    const key = `${row} ${sheet}`
    problems.set(key, `${problems.get(key) ?? `Row ${row}.`} ${title}. ${detail}`)
  }

  const writer = new WorkbookWriter()
  // With no errors, one sheet of headings is left, since a workbook needs a sheet.
  const wanted = new Set(input.errors.map(({ sheet }) => sheet))
  for (const [index, sheet] of (await readSheets(input.bytes)).entries()) {
    if (wanted.size ? !wanted.has(sheet.name) : index > 0) continue
    const table = tableOf(sheet, input.sheets[index]!.headingRow)
    const problemOf = ({ number }: Row) => problems.get(`${number} ${sheet.name}`) ?? null
    const columns = table.columns
      .filter(({ heading }) => heading !== PROBLEM_HEADING)
      .map(({ at, heading }) => ({
        heading,
        width: 24,
        format: "text" as const,
        value: ({ cells }: Row) => plainText(cells.get(at)),
      }))
    const add = await writer.addSheet(sheet.name || "Problems", [
      { heading: PROBLEM_HEADING, width: 60, value: problemOf },
      ...columns,
    ])
    await add(table.rows.filter(problemOf))
  }
  return writer.finish()
}
