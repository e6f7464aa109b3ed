// Writes lists as Markdown, with the numbers and letters that the source shows.
import type { Block, List } from "./convert"
import { INDENT } from "./marks"

export interface Item {
  depth: number
  /** Such as "3." or "(b)". A bullet has none. */
  label: string
  /** What it holds beside the lists under it. */
  blocks: Block[]
}

const ROMAN_ONES = ["", "i", "ii", "iii", "iv", "v", "vi", "vii", "viii", "ix"]

function labelOf({ marker }: List, number: number): string {
  const kind = `${marker}`
  if (kind === "bullet") return ""
  if (kind === "decimal" || number < 1 || number > 39) return `${number}.`
  const letters = kind.endsWith("Roman")
    ? "x".repeat(number / 10) + ROMAN_ONES[number % 10]
    : String.fromCharCode(97 + ((number - 1) % 26)).repeat(Math.ceil(number / 26))
  return `${kind.startsWith("upper") ? letters.toUpperCase() : letters}.`
}

/** A list's items and all those under them, in order. */
export const itemsOf = (list: List, depth = 0): Item[] =>
  list.items.flatMap(({ blocks, markerLabel }, at) => {
    const indent = blocks[0]?.content?.[0]?.text?.lastIndexOf(INDENT) ?? -1
    const item = {
      depth: depth + indent + 1,
      label: markerLabel?.trim() ?? labelOf(list, list.start + at),
      blocks: blocks.filter((block) => !block.list),
    }
    return [
      item,
      ...blocks.flatMap((block) => (block.list ? itemsOf(block.list, item.depth + 1) : [])),
    ]
  })

interface OpenList {
  depth: number
  /** An item goes on with this list if it expects the same. */
  expects: "bullet" | "label" | number
  /** Markdown starts a new list only where the sign changes. */
  otherSign: boolean
  /** The column where its last item's text starts. */
  column: number
}

/** A label that Markdown cannot count, such as "b)", follows a bullet, and is drawn in its place. */
export function writeList(items: (Omit<Item, "blocks"> & { markdown: string })[]): string {
  const open: OpenList[] = []
  const lines: string[] = []
  for (const { depth, label, markdown } of items) {
    if (!markdown) continue
    let before: OpenList | undefined
    while (open.length > 0 && open.at(-1)!.depth >= depth) before = open.pop()

    const digits = /^(\d{1,9})[.)]?$/.exec(label)?.[1]
    const kind = digits ? Number(digits) : label ? "label" : "bullet"
    const goesOn = before?.expects === kind
    const looksAlike = typeof before?.expects === typeof kind
    const otherSign = looksAlike && before!.otherSign === goesOn
    const marker = digits ? `${digits}${otherSign ? ")" : "."} ` : otherSign ? "* " : "- "
    const indent = open.at(-1)?.column ?? 0
    const column = indent + marker.length
    open.push({ depth, expects: digits ? Number(digits) + 1 : kind, otherSign, column })

    if (lines.length > 0 && !goesOn && (before || (digits && kind !== 1))) lines.push("")
    const text = kind === "label" ? `${label} ${markdown}` : markdown
    lines.push(" ".repeat(indent) + marker + text.replace(/\n(?=.)/g, `\n${" ".repeat(column)}`))
  }
  return lines.join("\n")
}
