// The XML that stands around a workbook's rows.
import escapeHtml from "escape-html"

import { columnLetters } from "./column-letters"

const DECLARATION = `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n`
const SCHEMAS = "http://schemas.openxmlformats.org"
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`
const TYPES = "application/vnd.openxmlformats-officedocument.spreadsheetml"

/** Characters that XML cannot hold, and text that would be mistaken for the code of one. */
const NEEDS_CODE = /[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4}_)/g
const codeOf = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`

export const xmlText = (text: string): string => escapeHtml(text.replace(NEEDS_CODE, codeOf))

// Places in `cellXfs`, below.
export const HEADING_STYLE = 1
export const COLUMN_STYLE = { day: 2, time: 3, text: 4 }

const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`

/** The heading row stays in view. */
export function sheetStart(layout: { width: number; style: number }[]): string {
  const columns = layout.map(
    ({ width, style }, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${style}" customWidth="1"/>`,
  )
  return `${DECLARATION}<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${columns.join("")}</cols><sheetData>`
}

export interface SheetExtent {
  name: string
  columns: number
  rows: number
}

/** Each heading gets a filter. */
export const sheetEnd = ({ columns, rows }: SheetExtent): string =>
  `</sheetData><autoFilter ref="A1:${columnLetters(columns)}${rows}"/></worksheet>`

/** Excel names the range of each filter, and relies on that name to sort it. */
function filterName({ name, columns, rows }: SheetExtent, at: number): string {
  const range = `'${name.replaceAll("'", "''")}'!$A$1:$${columnLetters(columns)}$${rows}`
  return `<definedName name="_xlnm._FilterDatabase" localSheetId="${at}" hidden="1">${xmlText(range)}</definedName>`
}

const relationships = (links: [type: string, target: string][]): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ([type, target], at) =>
        `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join("")}</Relationships>`

/** By path, every part but the sheets, which are `xl/worksheets/sheet1.xml` and so on. */
export function packageParts(extents: SheetExtent[]): Record<string, string> {
  const links: [type: string, target: string][] = extents.map((_, at) => [
    "worksheet",
    `worksheets/sheet${at + 1}.xml`,
  ])
  links.push(["styles", "styles.xml"])
  const types = [["sheet.main", "workbook.xml"], ...links].map(
    ([type, target]) => `<Override PartName="/xl/${target}" ContentType="${TYPES}.${type}+xml"/>`,
  )
  const sheets = extents.map(
    ({ name }, at) => `<sheet name="${xmlText(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  )
  return {
    "[Content_Types].xml": `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${types.join("")}</Types>`,
    "_rels/.rels": DECLARATION + relationships([["officeDocument", "xl/workbook.xml"]]),
    "xl/workbook.xml": `${DECLARATION}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}">
<bookViews><workbookView/></bookViews><sheets>${sheets.join("")}</sheets>
<definedNames>${extents.map(filterName).join("")}</definedNames></workbook>`,
    "xl/_rels/workbook.xml.rels": DECLARATION + relationships(links),
    "xl/styles.xml": DECLARATION + STYLES,
  }
}
