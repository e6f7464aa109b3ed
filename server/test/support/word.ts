// Builds small Word files from the parts that Word itself writes.
import escapeXml from "escape-html"
import { strToU8, zipSync } from "fflate"

const SCHEMAS = "http://schemas.openxmlformats.org"
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`
const NAMES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}" xmlns:v="urn:schemas-microsoft-com:vml"`

export const run = (text, bold = false) =>
  `<w:r>${bold ? "<w:rPr><w:b/></w:rPr>" : ""}<w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`
export const paragraph = (runs, properties = "") => `<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`
export const styled = (style, text) => paragraph(run(text), `<w:pStyle w:val="${style}"/>`)
export const bullet = (text) =>
  paragraph(run(text), `<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>`)
export const link = (index, text) => `<w:hyperlink r:id="link${index}">${run(text)}</w:hyperlink>`
export const picture = `<w:r><w:pict><v:shape><v:imagedata r:id="picture"/></v:shape></w:pict></w:r>`
export const table = (rows) =>
  `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map((text) => `<w:tc>${paragraph(text && run(text))}</w:tc>`).join("")}</w:tr>`).join("")}</w:tbl>`

export function wordFile(blocks, { links = [], pictureBytes = 8 } = {}) {
  const targets = links.map(
    (url, at) =>
      `<Relationship Id="link${at}" Type="${RELATIONS}/hyperlink" Target="${escapeXml(url)}" TargetMode="External"/>`,
  )
  const zip = zipSync(
    {
      "word/document.xml": strToU8(
        `<w:document ${NAMES}><w:body>${blocks.join("")}</w:body></w:document>`,
      ),
      "word/numbering.xml": strToU8(
        `<w:numbering ${NAMES}><w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:numFmt w:val="bullet"/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`,
      ),
      "word/_rels/document.xml.rels": strToU8(
        `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets.join("")}<Relationship Id="picture" Type="${RELATIONS}/image" Target="media/1.png"/></Relationships>`,
      ),
      "word/media/1.png": new Uint8Array(pictureBytes),
    },
    { level: 1 },
  )
  return new File([zip], "manual.docx")
}
