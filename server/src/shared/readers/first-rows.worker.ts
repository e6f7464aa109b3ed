// Writes the first rows of a workbook's sheets as Markdown tables.
import { workerMain } from "../../platform/system/worker-main"
import { readSheets } from "../sheets/read"
import type { Sheet } from "../sheets/workbook"
import { escapeText } from "./office/inline"

const SHOWN = { sheets: 10, rows: 20, columns: 12, characters: 200 }

const cell = (text = ""): string =>
  escapeText([...text.replace(/[\s\p{Cc}]+/gu, " ")].slice(0, SHOWN.characters).join(""))

const line = (cells: string[]): string => `| ${cells.join(" | ")} |`

function tableOf(sheet: Sheet): string[] {
  const rows = sheet.rows.filter(({ hidden }) => !hidden).slice(0, SHOWN.rows)
  const filled = new Set(rows.flatMap(({ cells }) => [...cells.keys()]))
  const columns = [...filled].sort((one, other) => one - other).slice(0, SHOWN.columns)
  const [first, ...rest] = rows.map(({ cells }) => line(columns.map((at) => cell(cells.get(at)))))
  if (!first) return []
  const table = [first, line(columns.map(() => "---")), ...rest].join("\n")
  return [`## ${cell(sheet.name)}\n\n${table}`]
}

await workerMain(async (bytes: Uint8Array) =>
  (await readSheets(bytes))
    .filter(({ hidden }) => !hidden)
    .slice(0, SHOWN.sheets)
    .flatMap(tableOf),
)
