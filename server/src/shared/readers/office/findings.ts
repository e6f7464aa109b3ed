// What is found in a file besides its text: pictures, and all that a lesson cannot hold.
import { randomUUID } from "node:crypto"
import { pictureMarkdown, type LeftOut } from "@field-agency/core"
import { excerpt } from "@field-agency/core/lessons"

import { PICTURE } from "./marks"
import type { Package } from "./package"
import { isSymbol, symbolOf } from "./symbols"
import { attribute, child, descendants, type Element } from "./tree"

export interface FoundPicture {
  /** Stands in the Markdown until the picture is stored. */
  key: string
  bytes: Uint8Array
  /** The share that is cut from the left, top, right and bottom. */
  crop: number[]
  where: string
}

const SAVE_AS_PDF = "To keep its look, save the file as a PDF and import that."

const REASONS = {
  "Hidden text": "Its author hid it.",
  "A hidden slide": "Its author hid it.",
  "A hidden object": "Its author hid it.",
  "An object beside the slide": "It lies off the slide, where a show does not reach.",
  "Deleted text": "It was deleted in a tracked change.",
  "A comment": "Comments are for the authors.",
  "The speaker's notes": "Notes are for the presenter.",
  "The table of contents": "A lesson has no page numbers.",
  "A header or footer": "A lesson has no pages.",
  "A repeated picture": "It is on most slides, as a logo or a background is.",
  "A linked picture": "The file holds only its address. Add the picture to the lesson.",
  "A video or sound": "Attach it to the module instead.",
  "An embedded file": "Attach it to the module instead.",
  "A symbol": "It needs a font of its own. Type it again.",
  "Hindi in an old font": `Without that font it reads as Latin letters. ${SAVE_AS_PDF}`,
  "A drawing": `Shapes and lines cannot be shown. ${SAVE_AS_PDF}`,
  "A chart's drawing": `Only its figures are kept, as a table. ${SAVE_AS_PDF}`,
  "A diagram's drawing": `Only its words are kept. ${SAVE_AS_PDF}`,
  "An equation's layout": `It is written out on one line. ${SAVE_AS_PDF}`,
}

const OLD_HINDI_FONT = /^(?:kruti ?dev|devlys|chanakya|shusha)/i
const FILE_NAME = /^\S*\.(?:png|jpe?g|gif|bmp|tiff?|webp|[ew]mf|svg)$|^[a-z]:\\/i

export class Findings {
  /** Where in the file the reading has come to, as a manager would say it. */
  where = "At the start"
  readonly pictures = new Map<string, FoundPicture>()
  /** Each once, by what and where it is. */
  readonly leftOut = new Map<string, LeftOut>()

  constructor(readonly file: Package) {}

  leaveOut(kind: keyof typeof REASONS, words = ""): void {
    const what = words ? `${kind}: ${excerpt(words)}` : kind
    this.leftOut.set(what + this.where, { what, where: this.where, why: REASONS[kind] })
  }

  /** The text as its font draws it, so that a tick is not a "ü". */
  inUnicode(text: string, font = ""): string {
    if (OLD_HINDI_FONT.test(font)) this.leaveOut("Hindi in an old font")
    return text.replace(/./g, (character) => {
      const drawn = isSymbol(character, font) ? symbolOf(character, font) : character
      if (!drawn) this.leaveOut("A symbol")
      return drawn ?? ""
    })
  }

  /** Lists a chart or a diagram, whose words the converter reads. Says whether it was one. */
  noteGraphic(drawing: Element): boolean {
    const [graphic] = descendants(drawing, ["chart", "relIds"], "txbxContent")
    if (graphic)
      this.leaveOut(graphic.name === "chart" ? "A chart's drawing" : "A diagram's drawing")
    return !!graphic
  }

  /** The path of the picture that a `blipFill` or an `imagedata` shows, if the file holds it. */
  pathOf(part: string, fill: Element): string | undefined {
    const id = attribute(child(fill, "blip"), "embed") ?? attribute(fill, "id")
    return this.file.relationsOf(part).get(id ?? "")?.path
  }

  /** Marked text to stand for that picture. */
  picture(part: string, fill: Element, description = ""): string {
    const path = this.pathOf(part, fill)
    if (!path) {
      this.leaveOut("A linked picture", description)
      return ""
    }
    const crop = ["l", "t", "r", "b"].map((side) =>
      Math.max(0, Number(attribute(child(fill, "srcRect"), side)) / 100_000 || 0),
    )
    const id = [path, ...crop].join()
    const bytes = this.file.bytes(path)!
    const picture = this.pictures.get(id) ?? { key: randomUUID(), bytes, crop, where: this.where }
    this.pictures.set(id, picture)
    return PICTURE + pictureMarkdown(picture.key, FILE_NAME.test(description) ? "" : description)
  }
}
