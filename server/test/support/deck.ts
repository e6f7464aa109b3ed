// Builds small PowerPoint files from the parts that PowerPoint itself writes.
import escapeXml from "escape-html"

import { COMMON_NAMES, officeFile, relations, SCHEMAS } from "./office"

const NAMES = `xmlns:p="${SCHEMAS}/presentationml/2006/main" ${COMMON_NAMES}`

export const run = (text, attributes = "") =>
  `<a:r><a:rPr ${attributes}/><a:t>${escapeXml(text)}</a:t></a:r>`
export const line = (...runs) => `<a:p>${runs.join("")}</a:p>`
export const bullet = (text, level = 0) =>
  line(`<a:pPr lvl="${level}"><a:buChar char="•"/></a:pPr>`, run(text))
export const lettered = (text) =>
  line('<a:pPr lvl="1"><a:buAutoNum type="alphaLcParenR"/></a:pPr>', run(text))

const shape = (lines, placeholder = "") =>
  `<p:sp><p:nvSpPr><p:cNvPr/><p:nvPr>${placeholder}</p:nvPr></p:nvSpPr><p:txBody>${lines.map((one) => (one.startsWith("<a:") ? one : line(run(one)))).join("")}</p:txBody></p:sp>`
export const title = (text) => shape([text], '<p:ph type="title"/>')
export const box = (...lines) => shape(lines)
/** Puts a box at a place on a slide of 100 by 100. */
export const placed = (x, y, width, height, text) =>
  text.replace(
    "<p:txBody>",
    `<p:spPr><a:xfrm><a:off x="${x}" y="${y}"/><a:ext cx="${width}" cy="${height}"/></a:xfrm></p:spPr>$&`,
  )
export const picture = (index, attributes = "") =>
  `<p:pic><p:nvPicPr><p:cNvPr ${attributes}/></p:nvPicPr><p:blipFill><a:blip r:embed="picture${index}"/></p:blipFill></p:pic>`
export const table = (rows) =>
  `<p:graphicFrame><a:graphic><a:graphicData><a:tbl>${rows.map((cells) => `<a:tr>${cells.map((text) => `<a:tc><a:txBody>${line(run(text))}</a:txBody></a:tc>`).join("")}</a:tr>`).join("")}</a:tbl></a:graphicData></a:graphic></p:graphicFrame>`

const page = (tag, shapes, attributes = "") =>
  `<p:${tag} ${NAMES} ${attributes}><p:cSld><p:spTree>${shapes.join("")}</p:spTree></p:cSld></p:${tag}>`

/** A slide has `shapes`, and may have `notes`, be `hidden`, or belong to a `section`. */
export function deckFile(slides, pictures = []) {
  const ids = (section) =>
    slides.flatMap((slide, at) => (slide.section === section ? `<p14:sldId id="${at}"/>` : []))
  const sections = [...new Set(slides.flatMap(({ section }) => section ?? []))].map(
    (name) =>
      `<p14:section name="${name}"><p14:sldIdLst>${ids(name).join("")}</p14:sldIdLst></p14:section>`,
  )
  // The files are numbered backwards, since a deck's order is that of its list.
  const nameOf = (at) => `slide${slides.length - at}.xml`
  const parts = slides.flatMap(({ shapes, notes = "", hidden }, at) => [
    [`ppt/slides/${nameOf(at)}`, page("sld", shapes, hidden ? 'show="0"' : "")],
    [`ppt/notesSlides/${at}.xml`, page("notes", [shape([notes], '<p:ph type="body"/>')])],
    [
      `ppt/slides/_rels/${nameOf(at)}.rels`,
      relations([
        ["notes", "notesSlide", `../notesSlides/${at}.xml`],
        ...pictures
          .map((_, index) => [`picture${index}`, "image", `../media/${index}.png`])
          .filter(([id]) => shapes.join().includes(id)),
      ]),
    ],
  ])
  return officeFile("Field_deck.pptx", "ppt/presentation.xml", {
    "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/ppt/presentation.xml" ContentType="application/vnd.openxmlformats-officedocument.presentationml.presentation.main+xml"/></Types>`,
    "ppt/presentation.xml": `<p:presentation ${NAMES}><p:sldIdLst>${slides.map((_, at) => `<p:sldId id="${at}" r:id="slide${at}"/>`).join("")}</p:sldIdLst><p:sldSz cx="100" cy="100"/><p:extLst xmlns:p14="http://schemas.microsoft.com/office/powerpoint/2010/main">${sections.join("")}</p:extLst></p:presentation>`,
    "ppt/_rels/presentation.xml.rels": relations(
      slides.map((_, at) => [`slide${at}`, "slide", `slides/${nameOf(at)}`]),
    ),
    ...Object.fromEntries(parts),
    ...Object.fromEntries(pictures.map((bytes, at) => [`ppt/media/${at}.png`, bytes])),
  })
}
