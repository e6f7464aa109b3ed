import contentDisposition from "content-disposition"
import type { FastifyReply } from "fastify"
import Papa from "papaparse"

/** A spreadsheet would run such a cell, so it is written behind an apostrophe, which import removes. */
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/

export type CsvRows = (string | number | null)[][]

/** `join` makes one flat string. With `+`, a long export would keep every cell as a piece of its own. */
export const csvLines = (rows: CsvRows): string =>
  rows.length ? [Papa.unparse(rows, { escapeFormulae: LOOKS_LIKE_FORMULA }), ""].join("\r\n") : ""

/** The text of a CSV download. The byte-order mark makes Excel read it as UTF-8. */
export function csvDownload(reply: FastifyReply, name: string, rows: CsvRows): string {
  reply.header("content-disposition", contentDisposition(name))
  return `\ufeff${csvLines(rows)}`
}
