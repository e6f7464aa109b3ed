// Reads a PowerPoint file. Its XML is first corrected where the converter would change the meaning.
import { LIMITS, Problem } from "@field-agency/core"

import { isTrue } from "../../../platform/system/xml"
import { convert, type Block } from "./convert"
import type { Findings } from "./findings"
import { MarkdownWriter } from "./markdown"
import { LOWERED, NEW_SLIDE, RAISED } from "./marks"
import { boxOf, inReadingOrder, isOffSlide } from "./slide-layout"
import { tickOf } from "./symbols"
import { attribute, child, descendants, elementLike, parseXml, wordsOf, type Element } from "./tree"

export interface Slide {
  /** As PowerPoint counts, hidden slides included. */
  number: number
  /** Markdown on one line. Empty if it has none. */
  title: string
  body: string
  /** Set where a part of the deck starts: to the section's name, or to "" for a divider slide. */
  section?: string
}

const DRAWING = "http://schemas.openxmlformats.org/drawingml/2006/main"
/** Fewer slides than this may well share a picture that matters. */
const SLIDES_TO_TELL_A_LOGO = 5

const placeholderOf = (shape: Element): string =>
  attribute(descendants(shape, ["ph"])[0], "type") ?? ""
const isTitle = (shape: Element): boolean => /^(?:title|ctrTitle)$/.test(placeholderOf(shape))

function textBox(model: Element, text: string): Element {
  const paragraph = parseXml(`<p xmlns="${DRAWING}"><r><t/></r></p>`)
  child(paragraph, "r", "t")!.text = text
  return elementLike(model, "sp", [elementLike(model, "txBody", [paragraph])])
}

/** PowerPoint counts afresh after a paragraph with no number. The converter does so only in a new box. */
function splitWhereNumbersRestart(shape: Element): Element[] {
  const text = child(shape, "txBody")
  if (!text) return [shape]
  const boxes: Element[][] = [[]]
  let counting = false
  for (const paragraph of text.children.filter(({ name }) => name === "p")) {
    const properties = child(paragraph, "pPr")
    if (child(properties, "buAutoNum")) counting = true
    else if (counting && !Number(attribute(properties, "lvl")) && wordsOf(paragraph)) {
      boxes.push([])
      counting = false
    }
    boxes.at(-1)!.push(paragraph)
  }
  const settings = text.children.filter(({ name }) => name !== "p")
  return boxes.map((paragraphs) => ({
    ...shape,
    children: shape.children.map((one) =>
      one === text ? { ...text, children: [...settings, ...paragraphs] } : one,
    ),
  }))
}

/** Says in the text itself what the converter would miss in its font, its height or its bullet. */
function markParagraph(paragraph: Element, found: Findings): void {
  const bullet = attribute(child(paragraph, "pPr", "buChar"), "char")
  const tick = tickOf(bullet, attribute(child(paragraph, "pPr", "buFont"), "typeface"))
  descendants(paragraph, ["r"]).forEach((run, at) => {
    const text = child(run, "t")
    if (!text) return
    // The font for symbols serves only their own range of codes.
    const slot = /[\uf020-\uf0ff]/.test(text.text) ? "sym" : "latin"
    const font = attribute(child(run, "rPr", slot), "typeface")
    const words = text.text.replace(slot === "sym" ? /[\uf020-\uf0ff]/g : /.+/, (part) =>
      found.inUnicode(part, font),
    )
    const baseline = parseInt(attribute(child(run, "rPr"), "baseline") ?? "")
    const shift = baseline > 0 ? RAISED : baseline < 0 ? LOWERED : ""
    text.text = shift + (tick && at === 0 ? `${tick} ` : "") + words
  })
}

/** The paths of the pictures that are on more than half of the slides. */
function repeatedPictures(parts: string[], { file }: Findings): Set<string | undefined> {
  const counts = new Map<string, number>()
  for (const path of parts.flatMap((part) => [...new Set(file.related(part, "image"))]))
    counts.set(path, (counts.get(path) ?? 0) + 1)
  const least = Math.max(SLIDES_TO_TELL_A_LOGO, (parts.length + 1) / 2)
  return new Set([...counts].flatMap(([path, count]) => (count >= least ? path : [])))
}

function prepareSlide(
  part: string,
  size: Element | undefined,
  repeated: Set<string | undefined>,
  found: Findings,
): void {
  const { file } = found
  const slide = file.xml(part)!
  const tree = child(slide, "cSld", "spTree")!

  const picturesOf = (shape: Element | undefined, description?: string): Element[] =>
    descendants(shape, ["blipFill"])
      .filter((fill) => !repeated.has(found.pathOf(part, fill)))
      .map((fill) => textBox(tree, found.picture(part, fill, description)))

  const place = (shape: Element) => boxOf(shape, part, file)
  const prepareAll = (shapes: Element[]): Element[] =>
    inReadingOrder(shapes, place).flatMap(prepareShape)

  function prepareShape(shape: Element): Element[] {
    const has = (...names: string[]): boolean => descendants(shape, names).length > 0
    const about = child(shape.children[0], "cNvPr")
    const description = attribute(about, "descr")
    if (isTrue(attribute(about, "hidden"))) found.leaveOut("A hidden object", wordsOf(shape))
    else if (["grpSp", "AlternateContent", "Choice", "Fallback"].includes(shape.name))
      return [{ ...shape, children: prepareAll(shape.children) }]
    else if (has("videoFile", "audioFile", "wavAudioFile")) found.leaveOut("A video or sound")
    else if (has("oleObj")) found.leaveOut("An embedded file")
    else if (shape.name === "pic") return picturesOf(shape, description)
    else {
      found.noteGraphic(shape)
      if (has("oMath")) found.leaveOut("An equation's layout")
      const isDrawn = ["sp", "cxnSp"].includes(shape.name) && !has("ph", "blipFill", "t")
      if (isDrawn && !isTrue(attribute(descendants(shape, ["cNvSpPr"])[0], "txBox")))
        found.leaveOut("A drawing")
      return [...picturesOf(shape, description), ...splitWhereNumbersRestart(shape)]
    }
    return []
  }

  for (const paragraph of descendants(slide, ["p"])) markParagraph(paragraph, found)
  const title = tree.children.find((shape) => shape.name === "sp" && isTitle(shape))
  const others = tree.children.filter((shape) => {
    const isParked = shape !== title && isOffSlide(place(shape), size)
    if (isParked) found.leaveOut("An object beside the slide", wordsOf(shape))
    return shape !== title && !isParked
  })
  tree.children = [
    textBox(tree, NEW_SLIDE),
    ...(title ? prepareShape(title) : []),
    ...picturesOf(child(slide, "cSld", "bg")),
    ...prepareAll(others),
  ]

  for (const notes of file.related(part, "notesSlide")) {
    const boxes = descendants(file.xml(notes), ["sp"])
    const spoken = boxes.filter((box) => ["body", ""].includes(placeholderOf(box)))
    const words = spoken.map(wordsOf).join(" ").trim()
    if (words) found.leaveOut("The speaker's notes", words)
    file.remove(notes)
  }
  if (file.related(part, "comments").length > 0) found.leaveOut("A comment")
}

/** The slides that a show would hold, in its order. */
export async function readDeck(main: string, found: Findings): Promise<Slide[]> {
  const { file } = found
  const list = child(file.xml(main), "sldIdLst")
  const entries = list?.children ?? []
  if (entries.length > LIMITS.pagesPerFile)
    throw new Problem(
      "over_limit",
      `That deck has ${entries.length} slides, and the limit is ${LIMITS.pagesPerFile}. Split it first.`,
    )

  // A slide has two attributes named id: its own, and with a prefix its relation's.
  const parts = entries.map(({ attributes }) => {
    const relation = Object.keys(attributes).find((key) => key.endsWith(":id"))!
    return file.relationsOf(main).get(attributes[relation]!)!.path!
  })
  const sections = descendants(file.xml(main), ["section"])
  const sectionOf = new Map(
    sections.flatMap((section) =>
      descendants(section, ["sldId"]).map(({ attributes }) => [attributes.id, section]),
    ),
  )
  const repeated = repeatedPictures(parts, found)
  found.where = "Most slides"
  if (repeated.size > 0) found.leaveOut("A repeated picture")
  found.where = "At the foot of slides"
  for (const shape of parts.flatMap((part) => descendants(file.xml(part), ["sp"])))
    if (placeholderOf(shape) === "ftr" && wordsOf(shape))
      found.leaveOut("A header or footer", wordsOf(shape))

  const slides: Pick<Slide, "number" | "section">[] = []
  let lastSection: Element | undefined
  const shown = entries.filter((entry, at) => {
    const part = parts[at]!
    found.where = `Slide ${at + 1}`
    if (!isTrue(file.xml(part)!.attributes.show ?? "1")) {
      found.leaveOut("A hidden slide", wordsOf(file.xml(part)!))
      return false
    }
    prepareSlide(part, child(file.xml(main), "sldSz"), repeated, found)
    const section = sectionOf.get(entry.attributes.id)
    const isDivider = file.xml(file.related(part, "slideLayout")[0])?.attributes.type === "secHead"
    const start =
      sections.length > 1 ? section !== lastSection && section?.attributes.name : isDivider && ""
    slides.push({ number: at + 1, section: start === false ? undefined : start })
    lastSection = section
    return true
  })
  if (!list || shown.length === 0) return []
  list.children = shown

  const document = await convert(file, "pptx")
  const writer = new MarkdownWriter(document)
  const contents: Block[][] = []
  for (const block of document.blocks) {
    if (block.content?.[0]?.text === NEW_SLIDE) contents.push([])
    else contents.at(-1)?.push(block)
  }
  return slides.map((slide, at) => {
    const blocks = contents[at]!
    const title = blocks[0]?.level ? writer.heading(blocks.shift()!) : ""
    return { ...slide, title, body: writer.write(blocks) }
  })
}
