import { DomUtils, type parseDocument } from "htmlparser2"

export type Node = ReturnType<typeof parseDocument>["children"][number]
export type Element = NonNullable<ReturnType<typeof DomUtils.findOne>>

/** A stretch of text with one look. */
export interface Run {
  text: string
  look: { b?: boolean; i?: boolean; s?: boolean; sup?: boolean; sub?: boolean; link?: string }
}

export function styleOf({ attribs }: Element, property: string): string {
  const rules = attribs.style?.toLowerCase().split(";") ?? []
  const rule = rules.find((one) => one.split(":")[0]!.trim() === property)
  return rule?.split(":")[1]?.trim() ?? ""
}

/** A style overrules its tag: Google Docs wraps all that is copied in a `<b>` that is not bold. */
export function lookOf(element: Element, outer: Run["look"]): Run["look"] {
  const has = (inherited: boolean | undefined, tags: string[], style: string, on: RegExp) =>
    style ? on.test(style) : inherited || tags.includes(element.name)
  const struck = /line-through/.test(
    styleOf(element, "text-decoration") + styleOf(element, "text-decoration-line"),
  )
  const height = styleOf(element, "vertical-align")
  return {
    b: has(outer.b, ["b", "strong"], styleOf(element, "font-weight"), /bold|[6-9]00/),
    i: has(outer.i, ["i", "em"], styleOf(element, "font-style"), /italic/),
    s: outer.s || struck || ["s", "strike", "del"].includes(element.name),
    sup: outer.sup || element.name === "sup" || height === "super",
    sub: outer.sub || element.name === "sub" || height === "sub",
    link: outer.link,
  }
}

const ROMAN = "i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx".split(" ")
const LIST_STYLES: Record<string, string> = {
  "lower-alpha": "a",
  "lower-latin": "a",
  "upper-alpha": "A",
  "upper-latin": "A",
  "lower-roman": "i",
  "upper-roman": "I",
}

/** What a browser draws before the `count`th item of a list. */
export function labelOf(item: Element, count: number): string {
  const list = item.parent && DomUtils.isTag(item.parent) ? item.parent : undefined
  if (list?.name !== "ol") return "•"
  const number = Number(item.attribs.value) || (Number(list.attribs.start) || 1) + count - 1
  const style = styleOf(item, "list-style-type") || styleOf(list, "list-style-type")
  const type = LIST_STYLES[style] ?? list.attribs.type ?? "1"
  const labels = { a: [..."abcdefghijklmnopqrstuvwxyz"], i: ROMAN }[type.toLowerCase()]
  const label = labels?.[number - 1]
  return label ? `${/[AI]/.test(type) ? label.toUpperCase() : label})` : `${number}.`
}

const escaped = (text: string): string =>
  text.replace(/[\\*`[\]<~]|&(?=#?\w+;)|(?<![\p{L}\d])_|_(?![\p{L}\d])/gu, "\\$&")

const MARKS = { b: "**", i: "*", s: "~~" }
const isWordAt = (text: string | undefined, at: number): boolean =>
  /[\p{L}\d]/u.test(text?.at(at) ?? "")

/** Markdown's own marks are easier to edit, and tags serve where those would not be read. */
function marked(text: string, look: Run["look"], hugsWord: boolean): string {
  const address = look.link?.replace(
    /[\s()<>\\|]/g,
    (sign) => `%${sign.charCodeAt(0).toString(16).padStart(2, "0")}`,
  )
  let written = address ? `[${text}](${address})` : text
  for (const tag of ["sup", "sub", "s", "i", "b"] as const) {
    if (!look[tag]) continue
    const mark = hugsWord || tag === "sup" || tag === "sub" ? undefined : MARKS[tag]
    written = mark ? mark + written + mark : `<${tag}>${written}</${tag}>`
  }
  return written
}

/** A paragraph's Markdown. */
export function writeRuns(runs: Run[]): string {
  const keyOf = ({ look }: Run): string =>
    JSON.stringify(Object.entries(look).filter(([, on]) => on))
  const merged: Run[] = []
  for (const run of runs) {
    const last = merged.at(-1)
    const isSpace = run.text === " " && last?.text !== "\n"
    if (last && (isSpace || keyOf(last) === keyOf(run))) last.text += run.text
    else if (run.text) merged.push({ ...run })
  }
  return merged
    .map(({ text, look }, at) => {
      const words = text.trim()
      if (!words) return text
      const start = text.indexOf(words)
      const [before, after] = [text.slice(0, start), text.slice(start + words.length)]
      const touches = (other: Run | undefined, edge: number): boolean =>
        !!other &&
        (isWordAt(other.text, edge) || (keyOf(other) !== "[]" && !!other.text.at(edge)?.trim()))
      const hugsWord =
        (!before && touches(merged[at - 1], -1)) || (!after && touches(merged[at + 1], 0))
      // Tabs may part the cells of a table, and a mark cannot cross from one cell to the next.
      const cells = words
        .split("\t")
        .map((cell) => cell.trim() && marked(escaped(cell.trim()), look, hugsWord))
      return before + cells.join("\t") + after
    })
    .join("")
    .split("\n")
    .map((line) =>
      line
        .replace(/[^\S\t]+/g, " ")
        .replace(/^ | $/g, "")
        .replace(/^[#>|]/, "\\$&"),
    )
    .join("\n")
    .replace(/^\s*$|^\n+|(?<!\n)\n+$/g, "")
}
