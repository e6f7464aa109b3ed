import { attribute, child, type Element } from "./tree"

/** A style may be based on itself, through others. */
const LONGEST_CHAIN = 20

/** What a Word file's styles say of its paragraphs and runs. */
export class WordStyles {
  private readonly byId: Map<string | undefined, Element>

  constructor(styles: Element | undefined) {
    const defined = styles?.children.filter(({ name }) => name === "style") ?? []
    this.byId = new Map(defined.map((style) => [attribute(style, "styleId"), style]))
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
