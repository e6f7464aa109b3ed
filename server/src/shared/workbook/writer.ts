// Writes an .xlsx file a batch of rows at a time, and keeps only the compressed bytes. A library
// such as write-excel-file holds every cell until the end: for 10,000 agents with 200,000
// assignments it took 19 s and 720 MB. Tests use it to write files that this code did not.
import { promisify } from "node:util"
import { constants, crc32, deflateRaw, deflateRawSync } from "node:zlib"
import { DAY_MS } from "@field-agency/core"
import { Zip, type ZipInputFile } from "fflate"

import { memoize } from "../../platform/system/memoize"
import {
  COLUMN_STYLE,
  HEADING_STYLE,
  packageParts,
  sheetEnd,
  sheetStart,
  xmlText,
  type SheetExtent,
} from "./package"

export interface WorkbookColumn<Row> {
  heading: string
  /** In characters. */
  width: number
  /**
   * A `day` is given as 2027-03-01, and a `time` as 2027-03-01 14:00; both become real dates.
   * `text` is for a sheet that people fill in: a 007 that they type keeps its zeros.
   */
  format?: keyof typeof COLUMN_STYLE
  /** A string is always text, however much it looks like a number or a formula. */
  value(row: Row): string | number | null
}

const deflate = promisify(deflateRaw)
/** Pieces that end on a flush can be joined into one stream, which an empty last block closes. */
const PIECE = { finishFlush: constants.Z_SYNC_FLUSH, level: 3 }
const LAST_BLOCK = deflateRawSync("")
const DEFLATED = 8

/** A file of the archive. It is compressed in Node's thread pool, one `append` at a time. */
class Part implements ZipInputFile {
  readonly compression = DEFLATED
  size = 0
  crc = 0
  ondata?: ZipInputFile["ondata"]

  constructor(readonly filename: string) {}

  async append(xml: string): Promise<void> {
    const bytes = Buffer.from(xml)
    this.size += bytes.length
    this.crc = crc32(bytes, this.crc)
    this.ondata?.(null, await deflate(bytes, PIECE), false)
  }

  async end(xml: string): Promise<void> {
    await this.append(xml)
    this.ondata?.(null, LAST_BLOCK, true)
  }
}

const EPOCH = Date.UTC(1899, 11, 30)
/** Excel has no earlier dates, and counts a 29 February 1900 that never was. */
const FIRST_DAY = "1900-03-01"

const textCell = (text: string, style = ""): string =>
  `<c t="inlineStr"${style}><is><t xml:space="preserve">${xmlText(text)}</t></is></c>`

function cell(value: string | number | null, format?: keyof typeof COLUMN_STYLE): string {
  if (format === "text") return textCell(String(value ?? ""), ` s="${COLUMN_STYLE.text}"`)
  if (value === null || value === "") return "<c/>"
  if (typeof value === "number") return `<c><v>${value}</v></c>`
  if (!format || value < FIRST_DAY) return textCell(value)
  const instant = Date.parse(format === "day" ? value : `${value.replace(" ", "T")}Z`)
  return `<c s="${COLUMN_STYLE[format]}"><v>${(instant - EPOCH) / DAY_MS}</v></c>`
}

const EXCEL_ROWS = 1_048_576

interface Page extends SheetExtent {
  part: Part
}

export class WorkbookWriter {
  private readonly pages: Page[] = []
  private readonly pieces: Uint8Array[] = []
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error
    this.pieces.push(piece)
  })

  constructor(private readonly rowsInSheet = EXCEL_ROWS) {}

  /** Gives the function that adds rows. Those that a sheet has no room for go to "Name 2". */
  async addSheet<Row>(
    name: string,
    columns: WorkbookColumn<Row>[],
  ): Promise<(rows: Row[]) => Promise<void>> {
    let page = await this.addPage(name, columns)
    let pages = 1
    const add = async (rows: Row[]): Promise<void> => {
      const fitting = rows.slice(0, this.rowsInSheet - page.rows)
      // Most values of a column repeat, and escaping them is most of the work.
      const cells = columns.map(({ value, format }) => {
        const cellFor = memoize((content: ReturnType<typeof value>) => cell(content, format))
        return (row: Row) => cellFor(value(row))
      })
      let xml = ""
      for (const row of fitting) {
        xml += `<row r="${++page.rows}">`
        for (const cellOf of cells) xml += cellOf(row)
        xml += "</row>"
      }
      await page.part.append(xml)
      if (fitting.length === rows.length) return
      page = await this.addPage(`${name} ${++pages}`, columns)
      await add(rows.slice(fitting.length))
    }
    return add
  }

  async finish(): Promise<Buffer<ArrayBuffer>> {
    for (const page of this.pages) await page.part.end(sheetEnd(page))
    const parts = packageParts(this.pages)
    for (const [path, xml] of Object.entries(parts)) await this.addPart(path).end(xml)
    this.zip.end()
    return Buffer.concat(this.pieces)
  }

  private addPart(path: string): Part {
    const part = new Part(path)
    this.zip.add(part)
    return part
  }

  private async addPage<Row>(name: string, columns: WorkbookColumn<Row>[]): Promise<Page> {
    const part = this.addPart(`xl/worksheets/sheet${this.pages.length + 1}.xml`)
    const page = { name, part, columns: columns.length, rows: 1 }
    this.pages.push(page)
    const headings = columns.map(({ heading }) => textCell(heading, ` s="${HEADING_STYLE}"`))
    const layout = columns.map(({ width, format }) => ({
      width,
      style: format ? COLUMN_STYLE[format] : 0,
    }))
    await part.append(`${sheetStart(layout)}<row r="1">${headings.join("")}</row>`)
    return page
  }
}
