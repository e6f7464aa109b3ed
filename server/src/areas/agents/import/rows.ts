import {
  agentFieldsIn,
  eachAgentField,
  LIMITS,
  Problem,
  type ImportReport,
} from "@field-agency/core"

import { LOOKS_LIKE_FORMULA } from "../../../platform/http/csv"
import { readHeadings } from "./headings"
import type { Table } from "./table"
import type { Row } from "./workbook"

/** A cell as its author meant it, less what kept a spreadsheet from treating it as a formula or number. */
function plain(cell = ""): string {
  const text = cell.trim()
  if (text.startsWith("'") && LOOKS_LIKE_FORMULA.test(text.slice(1))) return text.slice(1)
  return text.match(/^="([^"]*)"$/)?.[1] ?? text
}

/** Undoes a spreadsheet's number formats. Null where it rounded the digits away. */
function phoneIn(cell: string): string | null {
  const [, lead, fraction = "", exponent] = cell.match(/^(\d)(?:[.,](\d+))?e\+?(\d+)$/i) ?? []
  if (lead) return fraction.length === Number(exponent) ? lead + fraction : null
  // 9.19877E+11, opened and saved once more.
  if (/^\d{6}0{6,}$/.test(cell)) return null
  if (/^\d{1,3}(,\d{3})+$/.test(cell)) return cell.replaceAll(",", "")
  return cell.replace(/^'/, "").replace(/^(\d{7,})[.,]00?$/, "$1")
}

/** Sorts a table's rows into agents, repeats within the file, and errors. Rows count from 1. */
export function readRows(
  { rows, headingAt, width = Infinity }: Table,
  country: string | null,
): ImportReport {
  const headings = rows[headingAt]!.cells
  const headed = [...headings.keys()]
  const columns = readHeadings([...headings.values()])
  const under = (heading: number, cells: Row["cells"]) => cells.get(headed[heading]!)
  const emailAt = columns.email[0]!
  const filled = rows
    .slice(headingAt + 1)
    .filter(({ cells }) => under(emailAt, cells) !== under(emailAt, headings))
  if (filled.length > LIMITS.importRows) {
    throw new Problem(
      "too_large",
      `An import takes at most ${LIMITS.importRows.toLocaleString("en")} rows, and this file has ${filled.length.toLocaleString("en")}. Split it.`,
    )
  }

  const schema = agentFieldsIn(country)
  const report: ImportReport = { agents: [], skipped: [], errors: [] }
  const firstRowOf = new Map<string, number>()
  for (const { cells, number: row } of filled) {
    if ([...cells.keys()].some((column) => column >= width)) {
      report.errors.push({
        row,
        field: "row",
        detail:
          "This row has more cells than there are headings. Put quotes around a value that holds the separator.",
      })
      continue
    }
    const typed = eachAgentField((field) =>
      columns[field]
        .map((at) => plain(under(at, cells)))
        .filter(Boolean)
        .join(" "),
    )
    const phone = phoneIn(typed.phone)
    const { data, error } = schema.safeParse({ ...typed, phone })

    if (error) {
      for (const [field, detail] of Object.entries(Problem.fromIssues(error.issues).fields!)) {
        const lost = `The spreadsheet turned this phone into ${typed.phone.slice(0, 30)} and lost its last digits. Format the column as text and type it again, with + and the country code.`
        report.errors.push({
          row,
          field,
          detail: field === "phone" && phone === null ? lost : detail,
        })
      }
    } else if (firstRowOf.has(data.email)) {
      report.skipped.push({
        row,
        reason: `${data.email} is also in row ${firstRowOf.get(data.email)}.`,
      })
    } else {
      firstRowOf.set(data.email, row)
      report.agents.push({ row, ...typed, ...data })
    }
  }
  return report
}
