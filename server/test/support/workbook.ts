import { strToU8, zipSync } from "fflate"
import writeWorkbook from "write-excel-file/node"

const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"

/** A sheet's row, from its number and its texts by column: `rowXml(2, { A: "Asha" })`. */
export const rowXml = (number, cells, attributes = "") =>
  `<row r="${number}" ${attributes}>${Object.entries(cells)
    .map(([column, text]) => `<c r="${column}${number}" t="inlineStr"><is><t>${text}</t></is></c>`)
    .join("")}</row>`

export const HEADING_ROW = rowXml(1, { A: "Name", B: "Email", C: "Phone" })

/** A workbook of one sheet, written as XML for what no library would write. */
export function workbookOf(rows, options = {}) {
  const { dimension = "A1:XFD1048576", strings = "", merged = [] } = options
  const merges = merged.map((range) => `<mergeCell ref="${range}"/>`).join("")
  const parts = {
    "xl/workbook.xml": `<workbook xmlns:r="${RELATIONS}"><sheets><sheet name="Agents" sheetId="1" r:id="a"/></sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      <Relationship Id="a" Type="${RELATIONS}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="b" Type="${RELATIONS}/sharedStrings" Target="/xl/sharedStrings.xml"/></Relationships>`,
    "xl/sharedStrings.xml": `<sst>${strings}</sst>`,
    "xl/worksheets/sheet1.xml": `<worksheet><dimension ref="${dimension}"/><sheetData>${rows.join("")}</sheetData><mergeCells>${merges}</mergeCells></worksheet>`,
  }
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])
  return new File([zipSync(Object.fromEntries(entries))], "roster.xlsx")
}

/** A workbook as a library writes it, from each sheet's name and rows. */
export async function sheetsFile(sheets) {
  const written = writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })))
  return new File([await written.toBuffer()], "roster.xlsx")
}

export const csvFile = (...lines) => new File([lines.join("\n")], "roster.csv")
