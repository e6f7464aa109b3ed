// Finds a sheet's headings, and names each of its columns.
import { columnLetters } from "../workbook/column-letters"
import type { Row, Sheet } from "../workbook/reader"
import { isPlaceholder, plainText } from "./cells"
import { namesOtherParty } from "./headings"

export interface Column {
  /** Its place on the sheet, from 0. */
  at: number
  /** Unique on its sheet. One with no heading is named after its letter. */
  heading: string
  headed: boolean
  /** What its cells hold, from the top, less the blanks. */
  values: string[]
}

export interface Table {
  sheet: Sheet
  /** The row's number, or 0 if the sheet has no headings. */
  headingRow: number
  columns: Column[]
  /** The rows below the headings. */
  rows: Row[]
}

/** Titles and notes may stand above the headings, for this many rows. */
const HEADING_WITHIN = 50
const LONGEST_HEADING = 100

const tidy = (cell?: string): string =>
  [
    ...plainText(cell)
      .slice(0, 500)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
      .trim(),
  ]
    .slice(0, LONGEST_HEADING - 10)
    .join("")

/** How to tell one kind of import's headings from its values. */
export interface HeadingSigns {
  /** How many of a row's texts are headings that it expects. */
  countKnown(texts: string[]): number
  /** Besides an address or a long number, which are never headings. */
  isValue?(text: string): boolean
}

const containsValues = ({ cells }: Row, { isValue }: HeadingSigns): boolean =>
  [...cells.values()]
    .map((text) => text.slice(0, 300))
    .some((text) => /\S@\S+\.|^[+(]?\d[\d ()-]{6,}$/.test(text) || isValue?.(text))

/** The row with most known headings or, failing that, the fullest above the first values. */
export function findHeadingRow({ rows }: Sheet, signs: HeadingSigns): number {
  let best = { number: 0, known: 0, size: 0 }
  let valuesBegun = false
  for (const row of rows.slice(0, HEADING_WITHIN)) {
    const { number, cells } = row
    const known = signs.countKnown([...cells.values()].map(tidy))
    if (containsValues(row, signs) && known < 3) {
      valuesBegun ||= cells.size >= best.size
      continue
    }
    // Below a row of values, one word that could be a heading is more likely a value too.
    if (valuesBegun && known < 2) continue
    if (known > best.known || (known === best.known && cells.size > best.size))
      best = { number, known, size: cells.size }
  }
  return best.number
}

/** What a heading means depends on whose it is. "IFSC" needs no "Bank" before it. */
const COULD_BE_ANYONES =
  /^(((full|first|last) )?name|sur|e-?mail|phone|mob|cell|tel|contact|whatsapp|code|id\b|no\b|number|address|status|branch|region|area|team)/i

/**
 * Where headings take two rows, the upper one fills the lower's gaps, tells its repeats apart, and
 * marks what is not the agent's own: "Phone" under "Nominee" is "Nominee Phone".
 */
function headingsIn(row?: Row, above?: Row): Map<number, string> {
  const upper = row && above?.number === row.number - 1 && above.cells.size > 1 ? above : undefined
  const headings = new Map<number, string>()
  const seen = new Set<string>()
  const places = new Set([...(upper?.cells.keys() ?? []), ...(row?.cells.keys() ?? [])])
  let over = ""
  for (const at of [...places].sort((one, other) => one - other)) {
    over = tidy(upper?.cells.get(at) ?? over)
    const own = tidy(row?.cells.get(at) ?? over)
    // One that is merged downwards stands in both rows, and covers nothing to its right.
    if (own === over) over = ""
    // "Manager" with a name in the next cell is a note above the table.
    const spans = !upper?.cells.has(at) || !upper.cells.has(at + 1)
    const isOthers = spans && namesOtherParty(over) && COULD_BE_ANYONES.test(own)
    // A row of values may be picked by mistake, and a heading is shown where a value is masked.
    if (own && !/\d{6}|(\d{4} ){2}/.test(own))
      headings.set(at, isOthers || seen.has(own) ? tidy(`${over} ${own}`) : own)
    if (!isOthers) seen.add(own)
  }
  return headings
}

export function tableOf(sheet: Sheet, headingRow: number): Table {
  const index = sheet.rows.findIndex(({ number }) => number === headingRow)
  const headings = headingsIn(sheet.rows[index], sheet.rows[index - 1])
  // A list that was printed, or pasted together, has its headings again further down.
  const repeatsHeadings = ({ cells }: Row): boolean => {
    let same = 0
    for (const [at, text] of cells) if (text === sheet.rows[index]?.cells.get(at)) same++
    return same > 1 && same > cells.size / 2
  }
  const rows = sheet.rows.filter((row) => row.number > headingRow && !repeatsHeadings(row))

  const values = new Map([...headings.keys()].map((at): [number, string[]] => [at, []]))
  for (const { cells } of rows)
    for (const [at, text] of cells) {
      if (!values.has(at)) values.set(at, [])
      const value = plainText(text)
      if (value && !isPlaceholder(value)) values.get(at)!.push(value)
    }

  const taken = new Set<string>()
  const columns = [...values]
    .sort(([one], [other]) => one - other)
    .map(([at, values]) => {
      const own = headings.get(at) ?? `Column ${columnLetters(at + 1)}`
      const heading = taken.has(own.toLowerCase()) ? `${own} (${columnLetters(at + 1)})` : own
      taken.add(heading.toLowerCase())
      return { at, heading, headed: headings.has(at), values }
    })
  return { sheet, headingRow, columns, rows }
}

/** Whether a CSV line has more cells than the headings, which a stray separator causes. */
export function overflows({ sheet, headingRow }: Table, { cells }: Row): boolean {
  const width = sheet.widths?.[headingRow - 1]
  return width !== undefined && [...cells.keys()].some((at) => at >= width)
}

/** Lists are often numbered far beyond their last entry. */
export const hasOnlySerial = ({ cells }: Row): boolean =>
  cells.size === 1 && /^\d{1,5}[.)]?$/.test([...cells.values()][0]!)

/** Whether most rows have a value of their own, as they do of a name and not of a supervisor. */
export const isMostlyUnique = ({ values }: Column): boolean =>
  new Set(values).size > values.length / 2

const SAMPLED = 200

/** The share of a column's first values that pass a test. */
export function shareOf({ values }: Column, test: (value: string) => unknown): number {
  const sample = values.slice(0, SAMPLED)
  return sample.filter((value) => test(value.slice(0, 300))).length / (sample.length || 1)
}
