import type { StateCore, Token } from "markdown-it"

const COUNTER = String.raw`(?:[a-z]{1,2}(?=\))|[a-z]|[ivxl]{2,6}|[\u0905-\u0939]|[\d\u0966-\u096f]{1,3})`
/** `a)`, `(b)`, `C.`, `iv.`, `(1)`, `क)` or `1.2.3`. */
const LABEL = new RegExp(
  String.raw`^(\(${COUNTER}\)|${COUNTER}[.)]|\d{1,3}(?:\.\d{1,3})+[.)]?)(?: +|$)`,
  "i",
)

interface Item {
  token: Token
  /** The text that the item starts with, if it does. */
  text?: Token
}

/** "1.5 kg" and "2.5 kg" are amounts. Labels of one list differ only in their last number. */
function areAmounts(labels: string[]): boolean {
  const stems = labels.flatMap((label) => /^\d[\d.]*\.(?=\d+$)/.exec(label) ?? [])
  return new Set(stems).size > 1
}

function moveLabels(list: Token, items: Item[]): void {
  const found = items.map(({ text }) => LABEL.exec(text?.content ?? ""))
  if (list.tag !== "ul" || found.includes(null)) return
  if (areAmounts(found.map((match) => match![1]!))) return
  items.forEach(({ token, text }, at) => {
    const [typed, label] = found[at]!
    token.attrSet("data-label", label!)
    text!.content = text!.content.slice(typed.length)
  })
  list.attrSet("class", "labelled")
}

/**
 * Markdown counts only in plain numbers. Where every bullet of a list starts with a label such as
 * `a)`, that becomes the item's `data-label`, to be drawn in place of the bullet.
 */
export function labelledLists({ tokens }: StateCore): void {
  const open: [Token, Item[]][] = []
  tokens.forEach((token, at) => {
    if (token.type.endsWith("_list_open")) open.push([token, []])
    if (token.type.endsWith("_list_close")) moveLabels(...open.pop()!)
    if (token.type !== "list_item_open") return
    const first = tokens[at + 1]?.tag === "p" ? tokens[at + 2]?.children?.[0] : undefined
    open.at(-1)![1].push({ token, text: first?.type === "text" ? first : undefined })
  })
}
