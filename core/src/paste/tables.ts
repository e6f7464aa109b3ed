import { itemOf } from "./lists"

/** A table in plain text. It takes up the lines to just before `end`. */
interface Found {
  rows: string[][]
  end: number
}
type Reader = (lines: string[], start: number) => Found | undefined

const MOST_LINES_IN_A_CELL = 20

/** The tab after a bullet or a number, or before an indented line, parts no cells. */
const hasCells = (line: string): boolean => /\S\t/.test(itemOf(line)?.text ?? line)

/** A spreadsheet puts quotes around a cell that holds a line break. */
function wholeRow(lines: string[], start: number): { line: string; end: number } {
  let line = lines[start] ?? ""
  const isOpen = (): boolean => /(?:^|\t)"(?:[^"\t]|"")*$/.test(line)
  let end = start + 1
  while (isOpen() && end < Math.min(lines.length, start + MOST_LINES_IN_A_CELL))
    line += `\n${lines[end++]}`
  return isOpen() ? { line: lines[start]!, end: start + 1 } : { line, end }
}

const unquoted = (cell: string): string =>
  /^"[^]*"$/.test(cell) && cell.includes("\n")
    ? cell.slice(1, -1).replaceAll('""', '"').replaceAll("\n", "<br>")
    : cell.replaceAll("\n", "<br>").trim()

const tabbed: Reader = (lines, start) => {
  const rows: string[][] = []
  let end = start
  while (end < lines.length) {
    const row = wholeRow(lines, end)
    const cells = row.line.split("\t")
    const onlyLastCell = cells.length === rows[0]?.length && !!row.line.trim() && !itemOf(row.line)
    if (!hasCells(row.line) && !onlyLastCell) break
    rows.push(cells.map(unquoted))
    end = row.end
  }
  if (rows.length < 2) return undefined
  // People indent a table, and line its columns up, with more tabs than it has cells.
  const filled = rows.map((cells) => cells.filter(Boolean))
  const isEven = filled.every(({ length }) => length === filled[0]!.length)
  const wasEven = rows.every(({ length }) => length === rows[0]!.length)
  if (isEven && !wasEven) return { rows: filled, end }
  const used = new Set(rows.flatMap((cells) => cells.flatMap((cell, at) => (cell ? at : []))))
  return { rows: rows.map((cells) => cells.filter((_, at) => used.has(at))), end }
}

const spacedCells = (line: string): RegExpExecArray[] =>
  itemOf(line) || /[.?!] {2}\S|^\s*[|#>]/.test(line) ? [] : [...line.matchAll(/\S+(?: \S+)*/g)]

/** Columns lined up with spaces. In a short row, each cell must start under its heading. */
const spaced: Reader = (lines, start) => {
  const headings = spacedCells(lines[start]!)
  if (headings.length < 2) return undefined
  const rows = [headings.map(([text]) => text)]
  for (let at = start + 1; at < lines.length; at++) {
    const cells = spacedCells(lines[at]!)
    const byColumn = new Map(cells.map((cell) => [cell.index, cell[0]]))
    const under = headings.map(({ index }) => byColumn.get(index) ?? "")
    if (cells.length === headings.length) rows.push(cells.map(([text]) => text))
    else if (cells.length > 1 && under.filter(Boolean).length === cells.length) rows.push(under)
    else break
  }
  return rows.length > 1 ? { rows, end: start + rows.length } : undefined
}

/** "SKU MRP EMI" over rows of as many words, which are figures for the most part. */
const underCapitals: Reader = (lines, start) => {
  const wordsAt = (at: number): string[] => lines[at]?.trim().split(/\s+/) ?? []
  const first = lines[start]!
  const rows = [wordsAt(start)]
  if (!/^\s*\p{Lu}[\p{Lu}\s.%()/₹$]+$/u.test(first) || rows[0]!.length < 2) return undefined
  const isRow = (words: string[]): boolean =>
    words.length === rows[0]!.length &&
    /\d[%/-]*$/.test(words.at(-1)!) &&
    words.filter((word) => /\d/.test(word)).length * 2 >= words.length
  while (isRow(wordsAt(start + rows.length))) rows.push(wordsAt(start + rows.length))
  const isTable = rows.length > 2 || (rows.length === 2 && rows[0]!.length > 2)
  return isTable ? { rows, end: start + rows.length } : undefined
}

export const tableAt: Reader = (lines, start) =>
  tabbed(lines, start) ?? spaced(lines, start) ?? underCapitals(lines, start)
