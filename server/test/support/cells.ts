import { strFromU8, unzipSync } from "fflate"

import { readXml } from "../../src/platform/system/xml"

const unescape = (text) =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)))
const dateOf = (serial) => new Date(Date.UTC(1899, 11, 30) + Math.round(serial * 1440) * 60_000)

function valueOf({ t: type, s: style }, text) {
  if (type) return unescape(text)
  if (!text) return null
  return style ? dateOf(Number(text)) : Number(text)
}

function rowsOf(xml) {
  const rows = []
  let cell, text
  readXml(xml, {
    open(name, attributes) {
      if (name === "row") rows.push([])
      if (name === "c") [cell, text] = [attributes(), ""]
    },
    text: (more) => void (text += more),
    close: (name) => name === "c" && rows.at(-1).push(valueOf(cell, text)),
  })
  const [headings, ...rest] = rows
  return rest.map((row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]])))
}

/** A workbook that the server wrote: by sheet, its rows by heading. A cell keeps its type. */
export function cellsOf(bytes) {
  const parts = unzipSync(bytes)
  const names = []
  readXml(strFromU8(parts["xl/workbook.xml"]), {
    open: (name, attributes) => name === "sheet" && names.push(attributes().name),
  })
  return Object.fromEntries(
    names.map((name, at) => [name, rowsOf(strFromU8(parts[`xl/worksheets/sheet${at + 1}.xml`]))]),
  )
}
