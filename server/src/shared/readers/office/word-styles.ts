import { tickOf } from "./symbols"
import { attribute, child, type Element } from "./tree"

/** A style may be based on itself, through others. */
const LONGEST_CHAIN = 20

function childrenById(parent: Element | undefined, name: string, id: string) {
  const named = parent?.children.filter((one) => one.name === name) ?? []
  return new Map(named.map((one) => [attribute(one, id), one]))
}

/** What a Word file's styles say of its paragraphs and runs. */
export class WordStyles {
  private readonly byId: Map<string | undefined, Element>
  /** The levels of each list, by its id. */
  private readonly lists: Map<string | undefined, Element | undefined>

  constructor(styles: Element | undefined, numbering: Element | undefined) {
    this.byId = childrenById(styles, "style", "styleId")
    const definitions = childrenById(numbering, "abstractNum", "abstractNumId")
    this.lists = new Map(
      Array.from(childrenById(numbering, "num", "numId"), ([id, list]) => [
        id,
        definitions.get(attribute(child(list, "abstractNumId"), "val")),
      ]),
    )
  }

  /** A paragraph's bullet, if it is a tick, a cross or a box. */
  tickOf(paragraph: Element): string | undefined {
    const [id, depth = "0"] = ["numId", "ilvl"].map((name) =>
      attribute(child(paragraph, "pPr", "numPr", name), "val"),
    )
    const level = childrenById(this.lists.get(id), "lvl", "ilvl").get(depth)
    const font = attribute(child(level, "rPr", "rFonts"), "ascii")
    return tickOf(attribute(child(level, "lvlText"), "val"), font)
  }

  /** The name of a paragraph's style in lower case, which is English in any language of Word. */
  nameOf(paragraph: Element): string {
    const id = attribute(child(paragraph, "pPr", "pStyle"), "val") ?? ""
    const name = attribute(child(this.byId.get(id), "name"), "val")
    return (name ?? id.replace(/(?<=[a-z])(?=[A-Z\d])/g, " ")).toLowerCase()
  }

  /** A setting of a run, from itself, its style or its paragraph's style. None if it is turned off. */
  setting(name: string, run: Element | undefined, paragraph: Element): Element | undefined {
    const found =
      child(run, "rPr", name) ??
      this.inherited(name, child(run, "rPr", "rStyle")) ??
      this.inherited(name, child(paragraph, "pPr", "pStyle"))
    return ["0", "false", "off"].includes(attribute(found, "val") ?? "") ? undefined : found
  }

  private inherited(name: string, reference: Element | undefined): Element | undefined {
    for (let step = 0; reference && step < LONGEST_CHAIN; step++) {
      const style = this.byId.get(attribute(reference, "val"))
      const found = child(style, "rPr", name)
      if (found) return found
      reference = child(style, "basedOn")
    }
    return undefined
  }
}
