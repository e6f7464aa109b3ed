// Reads a Word file. Its XML is first corrected where the converter would change the meaning.
import { excerpt } from "@field-agency/core/lessons"

import { convert } from "./convert"
import type { Findings } from "./findings"
import { escapeText } from "./inline"
import { MarkdownWriter } from "./markdown"
import { INDENT, LOWERED, PICTURE, RAISED } from "./marks"
import { attribute, child, descendants, elementLike, wordsOf, type Element } from "./tree"
import { WordStyles } from "./word-styles"

const HEADING_STYLE = /^heading ([1-9])$/
const CONTENTS_STYLE = /^(?:toc \d|toc heading|table of figures)$/
const CONTENTS_HEADING = /^(?:(?:table of )?contents?|index|विषय.?सूची|अनुक्रमणिका):?$/i

const valueOf = (parent: Element | undefined, ...path: string[]): string | undefined =>
  attribute(child(parent, ...path), "val")

const textLike = (model: Element, words: string): Element => ({
  ...elementLike(model, "t", words),
  attributes: { "xml:space": "preserve" },
})

/** A paragraph's own words and the gaps between them, without those of its text boxes. */
const piecesOf = (paragraph: Element): Element[] =>
  descendants(paragraph, ["t", "tab", "br"], "txbxContent")

/** Walks one part: the document, or its footnotes. */
class Preprocessor {
  /** The paragraphs of the style Title, each with how many others that hold words came before it. */
  readonly titles: { paragraph: Element; after: number }[] = []
  private paragraphs = 0
  private headed = false
  private readonly isBody: boolean
  private readonly comments: Map<string | undefined, string>

  constructor(
    private readonly part: string,
    private readonly styles: WordStyles,
    private readonly found: Findings,
  ) {
    const { file } = found
    const comments = file.xml(file.related(part, "comments")[0])?.children ?? []
    this.comments = new Map(comments.map((one) => [attribute(one, "id"), wordsOf(one)]))
    this.isBody = file.xml(part)!.name === "document"
  }

  prepare(): this {
    this.blocks(this.found.file.xml(this.part)!)
    return this
  }

  private blocks(parent: Element): void {
    // The converter passes over the rows of a form's repeating section.
    if (parent.name === "tbl")
      parent.children = descendants(parent, ["tblPr", "tblGrid", "tr"], "sdtPr")
    const contents = parent.children.map((block) => this.isContents(block))
    parent.children = parent.children.filter((block, at) => {
      if (contents[at] && !contents[at - 1]) this.found.leaveOut("The table of contents")
      if (contents[at] || (contents[at + 1] && CONTENTS_HEADING.test(wordsOf(block)))) return false
      if (block.name === "altChunk") this.found.leaveOut("An embedded file")
      if (block.name === "p") return this.paragraph(block, parent.children[at + 1])
      this.blocks(block)
      return true
    })
  }

  private isContents(block: Element): boolean {
    if (block.name === "sdt")
      return valueOf(block, "sdtPr", "docPartObj", "docPartGallery") === "Table of Contents"
    if (block.name !== "p") return false
    const leadsToHeading = descendants(block, ["hyperlink"]).some((link) =>
      attribute(link, "anchor")?.startsWith("_Toc"),
    )
    const endsInPage = leadsToHeading && descendants(block, ["tab"]).length > 0
    return endsInPage || CONTENTS_STYLE.test(this.styles.nameOf(block))
  }

  /** Says whether the paragraph stays. */
  private paragraph(paragraph: Element, next: Element | undefined): boolean {
    const { styles, found } = this
    const properties = child(paragraph, "pPr")
    // A paragraph whose end was deleted runs on into the next, and so does a large first letter.
    const isDropped = /drop|margin/.test(attribute(child(properties, "framePr"), "dropCap") ?? "")
    if (next?.name === "p" && (isDropped || child(properties, "rPr", "del"))) {
      const content = paragraph.children.filter((one) => one !== properties)
      next.children = [...content, ...next.children]
      return false
    }

    const runs = descendants(paragraph, ["r"], "del")
    const hidden = runs.filter((run) => styles.setting("vanish", run, paragraph))
    const hiddenWords = wordsOf(elementLike(paragraph, "p", hidden))
    const hidesDrawing = hidden.some((run) => descendants(run, ["drawing", "pict"]).length > 0)
    for (const run of hidden) run.children = []
    const deleted = descendants(paragraph, ["del"], "r")
    const deletedWords = deleted.map(wordsOf).join(" ").trim()
    for (const change of deleted) change.children = []

    this.notePlace(paragraph)
    if (hiddenWords) found.leaveOut("Hidden text", hiddenWords)
    if (hidesDrawing) found.leaveOut("A hidden object")
    if (deletedWords) found.leaveOut("Deleted text", deletedWords)
    if (descendants(paragraph, ["oMath"], "r").length > 0) found.leaveOut("An equation's layout")
    for (const run of runs) this.run(run, paragraph)

    // Hidden from end to end, it takes no number either.
    if (runs.every(({ children }) => children.length === 0))
      return !styles.setting("vanish", properties, paragraph)
    if (properties) this.spellOutStyle(paragraph, properties)
    return true
  }

  /** Says in the paragraph itself what the converter would miss in its style or its bullet. */
  private spellOutStyle(paragraph: Element, properties: Element): void {
    const style = this.styles.nameOf(paragraph)
    const prepend = (words: string): void =>
      void paragraph.children.unshift(elementLike(paragraph, "r", [textLike(paragraph, words)]))

    const tick = this.styles.tickOf(paragraph)
    if (tick) prepend(`${tick} `)

    // "List Bullet 2" is a list of its own, which only its indent puts under the one before.
    const level = /^list (?:bullet|number) ([2-5])$/.exec(style)?.[1]
    if (level && !Number(valueOf(properties, "numPr", "ilvl")))
      prepend(INDENT.repeat(Number(level) - 1))

    // Programs other than Word may name a heading's style and never define it.
    const heading = HEADING_STYLE.exec(style)?.[1]
    if (heading) {
      const outline = elementLike(paragraph, "outlineLvl", "")
      outline.attributes[outline.tag.replace(outline.name, "val")] = String(Number(heading) - 1)
      properties.children.push(outline)
    }
  }

  private notePlace(paragraph: Element): void {
    const words = wordsOf(elementLike(paragraph, "p", piecesOf(paragraph)))
    if (!words) return
    const style = this.styles.nameOf(paragraph)
    const isHeading = HEADING_STYLE.test(style)
    if (style === "title")
      this.titles.push({ paragraph, after: this.headed ? NaN : this.paragraphs })
    else this.paragraphs++
    this.headed ||= isHeading
    if (this.isBody && (isHeading || !this.headed))
      this.found.where = `${isHeading ? "Under" : "Near"} ${excerpt(words, 40)}`
  }

  private run(run: Element, paragraph: Element): void {
    const position = attribute(this.styles.setting("vertAlign", run, paragraph), "val")
    const shift = position === "superscript" ? RAISED : position === "subscript" ? LOWERED : ""
    const font = attribute(this.styles.setting("rFonts", run, paragraph), "ascii")
    const text = (words: string): Element => textLike(run, words)
    run.children = run.children.flatMap((piece) => {
      switch (piece.name) {
        case "t":
          return text(shift + this.found.inUnicode(piece.text, font))
        case "ruby":
          return text(wordsOf(child(piece, "rubyBase") ?? piece))
        case "tab":
          return text("\t")
        case "noBreakHyphen":
          return text(`${shift}-`)
        case "sym": {
          const code = String.fromCharCode(parseInt(attribute(piece, "char") ?? "", 16))
          return text(shift + this.found.inUnicode(code, attribute(piece, "font")))
        }
        case "commentReference":
          this.found.leaveOut("A comment", this.comments.get(attribute(piece, "id")))
          return []
        case "object":
        case "drawing":
        case "pict":
        case "AlternateContent":
          return this.drawing(piece).map((one) => (typeof one === "string" ? text(one) : one))
        default:
          return piece
      }
    })
  }

  /** Its pictures, and the drawing itself if it has words for the converter to read. */
  private drawing(drawing: Element): (string | Element)[] {
    const { found } = this
    const inside = (...names: string[]): Element[] => descendants(drawing, names, "txbxContent")
    if (inside("OLEObject", "control").length > 0) {
      found.leaveOut("An embedded file")
      return []
    }
    const [about] = inside("docPr", "shape")
    const description = attribute(about, "descr") ?? attribute(about, "alt")
    const fills = inside("blipFill", "imagedata").filter(
      (fill) => fill.name === "blipFill" || attribute(fill, "id"),
    )
    const pictures = fills.map((fill) => found.picture(this.part, fill, description))
    const boxes = inside("txbxContent")
    for (const box of boxes) this.blocks(box)
    const hasWords = found.noteGraphic(drawing) || boxes.length > 0 || inside("t").length > 0
    if (!hasWords && fills.length === 0) found.leaveOut("A drawing", description)
    return hasWords ? [...pictures, drawing] : pictures
  }
}

/** Takes the title out of the document. Titles that are spread through it are headings instead. */
function takeTitle({ titles }: Preprocessor): string {
  if (!titles.every(({ after }) => after === titles[0]!.after)) return ""
  const lines = titles.map(({ paragraph }) => {
    const pieces = piecesOf(paragraph).filter(({ text }) => !text.startsWith(PICTURE))
    const words = wordsOf(elementLike(paragraph, "p", pieces))
    for (const piece of pieces) piece.text = ""
    return words
  })
  return lines.join(" ")
}

/** The document as Markdown, under its title if it has one. */
export async function readWord(main: string, found: Findings): Promise<string> {
  const { file } = found
  const partOf = (type: string) => file.xml(file.related(main, type)[0] ?? `word/${type}.xml`)
  const styles = new WordStyles(partOf("styles"), partOf("numbering"))
  const title = takeTitle(new Preprocessor(main, styles, found).prepare())

  found.where = "In a footnote"
  for (const part of file.related(main, "footnotes", "endnotes"))
    new Preprocessor(part, styles, found).prepare()

  found.where = "On each page"
  for (const part of file.related(main, "header", "footer")) {
    const words = wordsOf(file.xml(part)!)
    if (/\p{L}/u.test(words) || file.related(part, "image").length > 0)
      found.leaveOut("A header or footer", words)
  }

  const document = await convert(file, "docx")
  const markdown = new MarkdownWriter(document, 1).write(document.blocks)
  return title ? `# ${escapeText(title)}\n\n${markdown}` : markdown
}
