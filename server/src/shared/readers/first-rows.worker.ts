// Writes the first rows of a workbook's sheets as Markdown tables.
import { tableMarkdown } from "@field-agency/core"

import { workerMain } from "../../platform/system/worker-main"
import { readSheets } from "../sheets/read"
import type { Sheet } from "../workbook/reader"
import { escapeText } from "./office/inline"

const SHOWN = { sheets: 10, rows: 20, columns: 12, characters: 200 }

/** A formula's result, such as 3333.33333333333, has far more places than its sheet shows. */
function rounded(text: string): string {
  const [, number, percent] = /^(-?\d+\.\d{7,})(%?)$/.exec(text) ?? []
  if (!number) return text
  const value = Number(number)
  return `${Math.abs(value) < 1 ? Number(value.toPrecision(4)) : value.toFixed(2)}${percent}`
}

const cell = (text = ""): string =>
  escapeText([...rounded(text).replace(/[\s\p{Cc}]+/gu, " ")].slice(0, SHOWN.characters).join(""))

function tableOf(sheet: Sheet): string[] {
  const rows = sheet.rows.filter(({ hidden }) => !hidden).slice(0, SHOWN.rows)
  const filled = new Set(rows.flatMap(({ cells }) => [...cells.keys()]))
  const columns = [...filled]
    .filter((at) => !sheet.hiddenColumns?.some(({ first, last }) => at >= first && at <= last))
    .sort((one, other) => one - other)
    .slice(0, SHOWN.columns)
  const texts = rows
    .map(({ cells }) => columns.map((at) => cell(cells.get(at))))
    .filter((row) => row.some(Boolean))
  if (texts.length === 0) return []
  // Titles stand alone in their rows, above the table's headings.
  const top = Math.max(
    0,
    texts.findIndex((row) => row.filter(Boolean).length > 1),
  )
  const titles = texts.slice(0, top).map((row) => `### ${row.join("")}`)
  const table = tableMarkdown(texts.slice(top)).join("\n")
  return [[`## ${cell(sheet.name)}`, ...titles, table].join("\n\n")]
}

await workerMain(async (bytes: Uint8Array) =>
  (await readSheets(bytes))
    .filter(({ hidden }) => !hidden)
    .slice(0, SHOWN.sheets)
    .flatMap(tableOf),
)
