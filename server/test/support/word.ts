// Builds small Word files from the parts that Word itself writes.
import escapeXml from "escape-html"

import { COMMON_NAMES, officeFile, relations, SCHEMAS } from "./office"

const NAMES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing" xmlns:pic="${SCHEMAS}/drawingml/2006/picture" ${COMMON_NAMES}`

export const BOLD = "<w:b/>"
export const run = (text, properties = "") =>
  `<w:r><w:rPr>${properties}</w:rPr>${text
    .split("\t")
    .map((part) => `<w:t xml:space="preserve">${escapeXml(part)}</w:t>`)
    .join("<w:tab/>")}</w:r>`
export const paragraph = (runs, properties = "") => `<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`
export const text = (words, properties = "") => paragraph(run(words, properties))
export const styled = (style, words) => paragraph(run(words), `<w:pStyle w:val="${style}"/>`)
export const link = (index, words) => `<w:hyperlink r:id="link${index}">${run(words)}</w:hyperlink>`
export const picture = (index = 0, { description = "", crop = "" } = {}) =>
  `<w:r><w:drawing><wp:inline><wp:docPr descr="${description}"/><a:graphic><a:graphicData><pic:pic><pic:blipFill><a:blip r:embed="picture${index}"/><a:srcRect ${crop}/></pic:blipFill></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`

/** A cell is its words, or its paragraphs. */
export const table = (rows) =>
  `<w:tbl>${rows.map((cells) => `<w:tr>${cells.map((cell) => `<w:tc>${cell.startsWith("<w:") ? cell : text(cell)}</w:tc>`).join("")}</w:tr>`).join("")}</w:tbl>`

/** The format and the label of each level. */
const LISTS = {
  bullets: ["bullet •", "bullet o"],
  moreBullets: ["bullet o"],
  crosses: ["bullet ✗"],
  steps: ["decimal %1.", "lowerLetter %2."],
  moreSteps: ["decimal %1.", "lowerRoman (%2)"],
  letters: ["lowerLetter %1)"],
  moreLetters: ["lowerLetter %1)"],
  questions: ["decimal Q%1.", "upperLetter (%2)"],
}
const numbered = (list, level = 0) =>
  `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${Object.keys(LISTS).indexOf(list) + 1}"/></w:numPr>`
export const item = (list, words, level = 0, properties = "") =>
  paragraph(run(words, properties), numbered(list, level))

const NUMBERING = Object.values(LISTS).map((levels, at) => {
  const formats = levels.map((level, depth) => {
    const [format, label] = level.split(" ")
    return `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${label}"/></w:lvl>`
  })
  return `<w:abstractNum w:abstractNumId="${at}">${formats.join("")}</w:abstractNum><w:num w:numId="${at + 1}"><w:abstractNumId w:val="${at}"/></w:num>`
})

// Heading 1 is left undefined, as some programs leave it.
const STYLES = [
  ["Title", "Title", ""],
  ["Heading2", "heading 2", ""],
  ["Verzeichnis1", "toc 1", ""],
  ["ListBullet", "List Bullet", `<w:pPr>${numbered("bullets")}</w:pPr>`],
  ["ListBullet2", "List Bullet 2", `<w:pPr>${numbered("moreBullets")}</w:pPr>`],
  ["Secret", "Secret", "<w:rPr><w:vanish/></w:rPr>"],
  ["TrainerNote", "Trainer note", '<w:basedOn w:val="Secret"/>'],
].map(
  ([id, name, rest]) =>
    `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/>${rest}</w:style>`,
)

/** `parts` holds the content of `footnotes`, `comments` or `header`. */
export function wordFile(blocks, { links = [], pictures = [], parts = {} } = {}) {
  const all = Object.entries({ numbering: NUMBERING.join(""), styles: STYLES.join(""), ...parts })
  return officeFile("manual.docx", "word/document.xml", {
    "word/document.xml": `<w:document ${NAMES}><w:body>${blocks.join("")}</w:body></w:document>`,
    "word/_rels/document.xml.rels": relations([
      ...all.map(([name]) => [name, name, `${name}.xml`]),
      ...links.map((url, at) => [`link${at}`, "hyperlink", url]),
      ...pictures.map((_, at) => [`picture${at}`, "image", `media/${at}.png`]),
    ]),
    ...Object.fromEntries([
      ...all.map(([name, xml]) => [`word/${name}.xml`, `<w:${name} ${NAMES}>${xml}</w:${name}>`]),
      ...pictures.map((bytes, at) => [`word/media/${at}.png`, bytes]),
    ]),
  })
}
