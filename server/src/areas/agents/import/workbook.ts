// Keeps only the cells that hold something. Workbook libraries fill in the grid up to the last one,
// which for a stray value in a far corner is 17 billion cells.
import { posix } from "node:path"
import { strFromU8, unzipSync } from "fflate"

import { readXml, type Attributes } from "../../../platform/system/xml"

/** A row that is not blank: its number, from 1, and its cells' text by column, from 0. */
export interface Row {
  number: number
  cells: Map<number, string>
}

export interface Sheet {
  name: string
  rows: Row[]
}

/** Excel writes a character that XML cannot hold as `_x000D_`. */
const unescape = (text: string): string =>
  text.replace(/_x([\da-fA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))

/** `rPh` holds a pronunciation guide, which is no part of the cell. */
const isCellText = (path: string[]): boolean => path.at(-1) === "t" && path.at(-2) !== "rPh"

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

/** Formats are not applied, so a date is its day's number. An error such as #N/A counts as blank. */
function cellText(type: string, value: string, shared: string[]): string {
  if (!value || type === "e") return ""
  if (type === "b") return String(value === "1")
  if (type === "n" && !isNaN(Number(value))) return String(Number(value))
  const text = type === "s" ? shared[Number(value)] : value
  if (text === undefined) throw new Error("A cell names a shared string that is not there.")
  return unescape(text).trim()
}

function readSheet(xml: string, shared: string[]): Row[] {
  const rows: Row[] = []
  let [number, column, type, value] = [0, -1, "n", ""]
  readXml(xml, {
    // A row or a cell that has no address follows the one before it.
    open(name, attributes) {
      if (name === "row") [number, column] = [Number(attributes().r) || number + 1, -1]
      if (name !== "c") return
      const { r: address = "", t = "n" } = attributes()
      const [, letters, digits] = address.match(/^([A-Z]{1,3})(\d{1,7})$/) ?? []
      number = digits ? Number(digits) : number
      column = letters ? columnOf(letters) : column + 1
      type = t
      value = ""
    },
    text(text, path) {
      if (type === "inlineStr" ? isCellText(path) : path.at(-1) === "v") value += text
    },
    close(name) {
      const text = name === "c" && cellText(type, value, shared)
      if (!text) return
      if (!Number.isSafeInteger(number) || number < (rows.at(-1)?.number ?? 1))
        throw new Error("A row is out of place.")
      if (rows.at(-1)?.number !== number) rows.push({ number, cells: new Map() })
      rows.at(-1)!.cells.set(column, text)
    },
  })
  return rows
}

/** An .xlsx file's sheets, in order. A damaged one throws a plain error. Check its unpacked size first. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  const parts = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) })
  // Each part is read once, so that a thousand sheets cannot all name one large part.
  function takePart(target = ""): string {
    const path = posix.resolve("/xl", target).slice(1)
    const part = parts[path]
    if (!part) throw new Error(`The workbook has no ${path}.`)
    delete parts[path]
    return strFromU8(part)
  }
  const relations = elementsNamed("Relationship", takePart("_rels/workbook.xml.rels"))
  const ofType = (type: string) => relations.filter(({ Type }) => Type?.endsWith(`/${type}`))
  const shared = ofType("sharedStrings").flatMap(({ Target }) =>
    readSharedStrings(takePart(Target)),
  )
  const targets = new Map(ofType("worksheet").map(({ Id, Target }) => [Id, Target]))
  return elementsNamed("sheet", takePart("workbook.xml"))
    .filter(({ id }) => targets.has(id))
    .map(({ id, name = "" }) => ({
      name: unescape(name),
      rows: readSheet(takePart(targets.get(id)), shared),
    }))
}
