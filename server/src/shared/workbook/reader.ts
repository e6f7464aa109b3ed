// Keeps only the cells that hold something. Workbook libraries fill in the grid up to the last one,
// which for a stray value in a far corner is 17 billion cells.
import { posix } from "node:path"
import { strFromU8, unzipSync } from "fflate"

import { isTrue, readXml, type Attributes } from "../../platform/system/xml"
import { numberFormat, type NumberFormat } from "./number-formats"

/** A row that is not blank: its number, from 1, and its cells' text by column, from 0. */
export interface Row {
  number: number
  cells: Map<number, string>
  hidden?: boolean
  /** The columns whose cell is that of a row above, merged downwards. */
  merged?: Set<number>
}

export interface Sheet {
  name: string
  rows: Row[]
  hidden?: boolean
  /** Each run of hidden columns, from 0. */
  hiddenColumns?: { first: number; last: number }[]
  /** In a CSV file, how many cells each line has, empty ones included. */
  widths?: number[]
}

/** What a workbook's sheets share. */
interface Shared {
  strings: string[]
  /** By a cell's style. */
  formats: NumberFormat[]
}

/** Excel writes a character that XML cannot hold as `_x000D_`. */
const unescape = (text: string): string =>
  text.replace(/_x([\da-fA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))

/** `rPh` holds a pronunciation guide, which is no part of the cell. */
const isCellText = (path: string[]): boolean => path.at(-1) === "t" && !path.includes("rPh")

const isCellValue = (path: string[]): boolean => path.at(-1) === "v" && path.at(-2) === "c"

const columnOf = (letters: string): number =>
  [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0) - 1

function elementsNamed(wanted: string, xml: string): Attributes[] {
  const found: Attributes[] = []
  readXml(xml, { open: (name, attributes) => name === wanted && found.push(attributes()) })
  return found
}

function readSharedStrings(xml: string): string[] {
  const strings: string[] = []
  readXml(xml, {
    open: (name) => name === "si" && strings.push(""),
    text(text, path) {
      if (isCellText(path)) strings[strings.length - 1] += text
    },
  })
  return strings
}

function readFormats(xml: string, from1904: boolean): NumberFormat[] {
  const codes = new Map<string | undefined, string | undefined>()
  const ids: string[] = []
  let inCellStyles = false
  readXml(xml, {
    open(name, attributes) {
      if (name === "cellXfs") inCellStyles = true
      if (name === "xf" && inCellStyles) ids.push(attributes().numFmtId ?? "0")
      // Later ones belong to conditional formats.
      if (name === "numFmt" && !ids.length)
        codes.set(attributes().numFmtId, attributes().formatCode)
    },
    close(name) {
      if (name === "cellXfs") inCellStyles = false
    },
  })
  return ids.map((id) => numberFormat(Number(id), codes.get(id), from1904))
}

const GENERAL = numberFormat(0)

/** An error such as #N/A counts as blank. */
function cellText(type: string, style: number, value: string, shared: Shared): string {
  if (!value || type === "e") return ""
  if (type === "b") return String(isTrue(value))
  if (type === "n" && isFinite(Number(value))) return (shared.formats[style] ?? GENERAL)(value)
  const text = type === "s" ? shared.strings[Number(value)] : value
  if (text === undefined) throw new Error("A cell names a shared string that is not there.")
  return unescape(text).trim()
}

/** A cell that is merged downwards, such as a region beside its agents, belongs to each of its rows. */
function fillMerged(rows: Row[], ranges: string[]): void {
  const indexOf = new Map(rows.map(({ number }, at) => [number, at]))
  for (const range of ranges) {
    const [, letters = "", top, bottom] = range.match(/^([A-Z]{1,3})(\d+):[A-Z]+(\d+)$/) ?? []
    const [first, column] = [indexOf.get(Number(top)), columnOf(letters)]
    const text = first === undefined ? undefined : rows[first]!.cells.get(column)
    for (
      let at = first! + 1;
      text && at < rows.length && rows[at]!.number <= Number(bottom);
      at++
    ) {
      const row = rows[at]!
      if (row.cells.has(column)) continue
      row.cells.set(column, text)
      row.merged = (row.merged ?? new Set<number>()).add(column)
    }
  }
}

function readSheet(xml: string, shared: Shared): Pick<Sheet, "rows" | "hiddenColumns"> {
  const rows: Row[] = []
  const hiddenColumns: Sheet["hiddenColumns"] = []
  const merged: string[] = []
  let [number, hidden, column, type, style, value] = [0, false, -1, "n", 0, ""]
  readXml(xml, {
    // A row or a cell that has no address follows the one before it.
    open(name, attributes) {
      if (name === "mergeCell") merged.push(attributes().ref ?? "")
      if (name === "col") {
        const { hidden, min, max } = attributes()
        if (isTrue(hidden)) hiddenColumns.push({ first: Number(min) - 1, last: Number(max) - 1 })
      }
      if (name === "row") {
        const row = attributes()
        number = Number(row.r) || number + 1
        hidden = isTrue(row.hidden)
        column = -1
      }
      if (name !== "c") return
      const { r: address = "", t = "n", s = 0 } = attributes()
      const [, letters, digits] = address.toUpperCase().match(/^([A-Z]{1,3})(\d{1,7})$/) ?? []
      number = digits ? Number(digits) : number
      column = letters ? columnOf(letters) : column + 1
      type = t
      style = Number(s)
      value = ""
    },
    text(text, path) {
      if (type === "inlineStr" ? isCellText(path) : isCellValue(path)) value += text
    },
    close(name) {
      const text = name === "c" && cellText(type, style, value, shared)
      if (!text) return
      if (!Number.isSafeInteger(number) || number < (rows.at(-1)?.number ?? 1))
        throw new Error("A row is out of place.")
      if (rows.at(-1)?.number !== number) rows.push({ number, cells: new Map(), hidden })
      rows.at(-1)!.cells.set(column, text)
    },
  })
  fillMerged(rows, merged)
  return { rows, hiddenColumns }
}

function mainPartIn(packageLinks?: Uint8Array): string {
  const links = packageLinks ? elementsNamed("Relationship", strFromU8(packageLinks)) : []
  return links.find(({ Type }) => Type?.endsWith("/officeDocument"))?.Target ?? "xl/workbook.xml"
}

/** Some programs write a part's name with backslashes, or in another case than its links do. */
const partName = (folder: string, name: string): string =>
  posix.resolve(folder, name.replaceAll("\\", "/")).toLowerCase()

/** An .xlsx file's sheets, in order. A damaged one throws a plain error. Check its unpacked size first. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/i.test(name) })
  const parts = new Map(Object.entries(entries).map(([name, part]) => [partName("/", name), part]))
  const main = partName("/", mainPartIn(parts.get("/_rels/.rels")))
  // Each part is read once, so that a thousand sheets cannot all name one large part.
  function takePart(target = ""): string {
    const path = partName(posix.dirname(main), target)
    const part = parts.get(path)
    if (!part) throw new Error(`The workbook has no ${path}.`)
    parts.delete(path)
    return strFromU8(part)
  }
  const relations = elementsNamed("Relationship", takePart(`_rels/${posix.basename(main)}.rels`))
  const ofType = (type: string) => relations.filter(({ Type }) => Type?.endsWith(`/${type}`))
  const workbook = takePart(main)
  const from1904 = isTrue(elementsNamed("workbookPr", workbook)[0]?.date1904)
  const shared = {
    strings: ofType("sharedStrings").flatMap(({ Target }) => readSharedStrings(takePart(Target))),
    formats: ofType("styles").flatMap(({ Target }) => readFormats(takePart(Target), from1904)),
  }
  const targets = new Map(ofType("worksheet").map(({ Id, Target }) => [Id, Target]))
  return elementsNamed("sheet", workbook)
    .filter(({ id }) => targets.has(id))
    .map(({ id, name = "", state = "visible" }) => ({
      name: unescape(name),
      hidden: state !== "visible",
      ...readSheet(takePart(targets.get(id)), shared),
    }))
}
