// What is met in a file beside its text: pictures, and all that a lesson cannot hold.
import { randomUUID } from "node:crypto"
import { pictureMarkdown, type LeftOut } from "@field-agency/core"
import { excerpt } from "@field-agency/core/lessons"

import { PICTURE } from "./marks"
import type { Package } from "./package"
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
  "A drawing": `Shapes and lines cannot be shown. ${SAVE_AS_PDF}`,
  "A chart's drawing": `Only its figures are kept, as a table. ${SAVE_AS_PDF}`,
  "A diagram's drawing": `Only its words are kept. ${SAVE_AS_PDF}`,
  "An equation's layout": `It is written out on one line. ${SAVE_AS_PDF}`,
}

const FILE_NAME = /^\S*\.(?:png|jpe?g|gif|bmp|tiff?|webp|[ew]mf|svg)$|^[a-z]:\\/i

export class Findings {
  /** Where in the file the reading has come to, as a manager would say it. */
  where = "At the start"
  readonly pictures = new Map<string, FoundPicture>()
  readonly leftOut: LeftOut[] = []

  constructor(readonly file: Package) {}

  leaveOut(kind: keyof typeof REASONS, words = ""): void {
    const what = words ? `${kind}: ${excerpt(words)}` : kind
    this.leftOut.push({ what, where: this.where, why: REASONS[kind] })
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
