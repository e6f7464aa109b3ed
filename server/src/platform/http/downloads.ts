import { Problem } from "@field-agency/core"
import contentDisposition from "content-disposition"
import type { FastifyReply } from "fastify"
import Papa from "papaparse"

/** A spreadsheet would run such a cell, so it is written behind an apostrophe, which import removes. */
export const LOOKS_LIKE_FORMULA = /^'*[=+\-@\t\r]/

export type CsvRows = (string | number | null)[][]

/** `join` makes one flat string. With `+`, a long export would keep every cell as a piece of its own. */
const csvLines = (rows: CsvRows): string =>
  rows.length ? [Papa.unparse(rows, { escapeFormulae: LOOKS_LIKE_FORMULA }), ""].join("\r\n") : ""

export function nameDownload(reply: FastifyReply, name: string): void {
  reply.header("content-disposition", contentDisposition(name))
}

/** Call it between the batches of a long download, so that none is read for a caller who has gone. */
export function stopIfCancelled(reply: FastifyReply): void {
  if (reply.raw.destroyed) throw new Problem("unreadable", "The download was cancelled.")
}

/** The text of a CSV download. The byte-order mark makes Excel read it as UTF-8. */
export function csvDownload(reply: FastifyReply, name: string, rows: CsvRows): string {
  nameDownload(reply, name)
  return `\ufeff${csvLines(rows)}`
}

/** The same, read in short transactions, because the embedded database runs one at a time. */
export async function csvInBatches<Batch>(
  reply: FastifyReply,
  name: string,
  headings: string[],
  batches: Batch[],
  read: (batch: Batch) => Promise<CsvRows>,
): Promise<string> {
  let lines = ""
  for (const batch of batches) {
    stopIfCancelled(reply)
    lines += csvLines(await read(batch))
  }
  return csvDownload(reply, name, [headings]) + lines
}
