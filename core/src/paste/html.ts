import { DomUtils, parseDocument } from "htmlparser2"

import { isSafeLink } from "../rules/links"
import { tableMarkdown } from "../rules/markdown"
import { type Element, labelOf, lookOf, type Node, type Run, styleOf, writeRuns } from "./runs"

const UNSEEN = ["head", "style", "script", "title", "xml", "template", "svg", "button", "select"]
const BLOCKS = [
  "p",
  "div",
  "section",
  "article",
  "blockquote",
  "dt",
  "dd",
  "figcaption",
  "tr",
  "hr",
]
const DEEPEST = 100
const WIDEST_SPAN = 50

/** A paragraph, or anything else that starts on a line of its own. */
interface Block {
  text: string
  /** For an item of a list. */
  item?: { level: number; label: string; opensList?: boolean }
}

interface Found {
  pictures: number
  /** It has something that its plain text would not show. */
  isRich: boolean
}

const childrenNamed = (parent: Element, names: string[]): Element[] =>
  parent.children.filter(DomUtils.isTag).filter(({ name }) => names.includes(name))

const isHidden = (element: Element): boolean =>
  UNSEEN.includes(element.name) ||
  "hidden" in element.attribs ||
  styleOf(element, "display") === "none" ||
  styleOf(element, "visibility") === "hidden" ||
  styleOf(element, "mso-hide") === "all"

const keepsTabs = (parent: Node["parent"]): boolean =>
  !!parent && DomUtils.isTag(parent) && styleOf(parent, "white-space").startsWith("pre")

function headingLevelOf({ name, attribs }: Element): number {
  if (attribs.role === "heading") return Math.min(Number(attribs["aria-level"]) || 2, 6)
  return Number(/^h([1-6])$/.exec(name)?.[1] ?? 0)
}

/** A merged cell repeats down its rows, since each of them is read alone. */
function gridOf(rows: Element[], found: Found, depth: number): string[][] {
  const grid = rows.map((): string[] => [])
  const span = (value?: string): number => Math.min(Math.max(Number(value) || 1, 1), WIDEST_SPAN)
  rows.forEach((row, y) => {
    let x = 0
    for (const cell of childrenNamed(row, ["td", "th"]).filter((one) => !isHidden(one))) {
      const text = blocksOf([cell], found, depth)
        .map(({ text, item }) => (item ? `${item.label} ${text}` : text.replace(/^#+ /, "")))
        .join("\n")
        .replaceAll("\n", "<br>")
        .replaceAll("\t", " ")
      while (grid[y]![x] !== undefined) x++
      for (const cells of grid.slice(y, y + span(cell.attribs.rowspan)))
        for (let across = 0; across < span(cell.attribs.colspan); across++)
          cells[x + across] = across ? "" : text
    }
  })
  return grid.map((cells) => Array.from(cells, (cell = "") => cell))
}

/** E-mails are laid out in tables that hold no data. */
function dataRowsOf(table: Element): Element[] | undefined {
  const rows = [table, ...childrenNamed(table, ["thead", "tbody", "tfoot"])]
    .flatMap((part) => childrenNamed(part, ["tr"]))
    .filter((row) => !isHidden(row))
  const isData =
    table.attribs.role !== "presentation" &&
    rows.some((row) => childrenNamed(row, ["td", "th"]).length > 1) &&
    !DomUtils.findOne(({ name }) => name === "table", table.children)
  return isData ? rows : undefined
}

function blocksOf(nodes: Node[], found: Found, startDepth = 0): Block[] {
  const blocks: Block[] = []
  let runs: Run[] = []
  let item: Block["item"]
  let heading = 0
  let lists = 0
  const counts = new Map<unknown, number>()

  function endBlock(): void {
    const text = heading
      ? writeRuns(
          runs.map(({ text, look: { s, sup, sub } }) => ({ text, look: { s, sup, sub } })),
        ).replace(/\s+/g, " ")
      : writeRuns(runs)
    runs = []
    if (!text) return
    blocks.push(heading ? { text: `${"#".repeat(heading)} ${text}` } : { text, item })
    item &&= { level: item.level, label: "" }
  }

  function visit(node: Node, look: Run["look"], depth: number): void {
    if (DomUtils.isText(node)) {
      const spaces = keepsTabs(node.parent) ? /[ \r\n]+/g : /[ \t\r\n]+/g
      return void runs.push({ text: node.data.replace(spaces, " "), look })
    }
    if (!DomUtils.isTag(node) || isHidden(node)) return
    if (depth > DEEPEST) throw new RangeError("The HTML is nested too deeply.")
    const { name, attribs } = node
    const inner = lookOf(node, look)
    if (name === "a" && isSafeLink(attribs.href ?? "")) inner.link = attribs.href
    if (Object.values(inner).some(Boolean)) found.isRich = true
    const visitChildren = (): void =>
      node.children.forEach((child) => visit(child, inner, depth + 1))
    const wordLevel = /level(\d)/.exec(styleOf(node, "mso-list"))?.[1]
    const wordTabs = Number(/^\d+/.exec(styleOf(node, "mso-tab-count"))?.[0])
    const level = attribs.class === "MsoTitle" ? 1 : headingLevelOf(node)
    const rows = name === "table" ? dataRowsOf(node) : undefined

    if (name === "br") runs.push({ text: "\n", look: {} })
    else if (wordTabs) runs.push({ text: "\t".repeat(Math.min(wordTabs, WIDEST_SPAN)), look: {} })
    else if (name === "img") {
      if (/^\p{Extended_Pictographic}/u.test(attribs.alt ?? ""))
        runs.push({ text: attribs.alt!, look })
      else found.pictures++
    } else if (styleOf(node, "mso-list") === "ignore" && item) {
      const label = DomUtils.textContent(node).trim()
      item.label = /^\(?\w{1,4}[.)]$/.test(label) ? label : /\d/.test(label) ? `• ${label}` : "•"
    } else if (name === "pre") {
      endBlock()
      blocks.push({ text: DomUtils.textContent(node).trimEnd() })
    } else if (rows) {
      endBlock()
      found.isRich = true
      for (const caption of childrenNamed(node, ["caption"])) visit(caption, inner, depth + 1)
      endBlock()
      blocks.push({ text: tableMarkdown(gridOf(rows, found, depth + 1)).join("\n") })
    } else if (level) {
      endBlock()
      found.isRich = true
      heading = level
      visitChildren()
      endBlock()
      heading = 0
    } else if (name === "ul" || name === "ol") {
      endBlock()
      lists++
      visitChildren()
      lists--
    } else if (name === "li" || wordLevel) {
      endBlock()
      found.isRich = true
      const outer = item
      const count = (counts.get(node.parent) ?? 0) + 1
      counts.set(node.parent, count)
      const opensList = !wordLevel && count === 1 && lists === 1 && !attribs["data-aria-level"]
      const stated = Number(wordLevel ?? attribs["data-aria-level"] ?? attribs["aria-level"])
      item = { level: Math.min(stated || lists || 1, 10), label: labelOf(node, count), opensList }
      visitChildren()
      endBlock()
      item = outer
    } else {
      const isBlock = BLOCKS.includes(name) || name === "td"
      if (isBlock) endBlock()
      visitChildren()
      if (isBlock) endBlock()
    }
  }

  for (const node of nodes) visit(node, {}, startDepth)
  endBlock()
  return blocks
}

function write({ text, item }: Block, at: number, all: Block[]): string {
  const continuesList = !!item?.label && !item.opensList && !!all[at - 1]?.item
  const continuesRows = text.includes("\t") && !!all[at - 1]?.text.includes("\t")
  const gap = at === 0 ? "" : continuesList || continuesRows ? "\n" : "\n\n"
  if (!item) return gap + text
  const indent = "    ".repeat(item.level - 1)
  const start = item.label ? `${item.label} ` : "  "
  return gap + indent + start + text.replaceAll("\n", `\n${indent}  `)
}

export interface CopiedHtml {
  /** For `pastedToMarkdown`. Empty if the HTML says no more than its plain text. */
  text: string
  /** How many could not come along. */
  pictures: number
}

export function readHtml(html: string): CopiedHtml {
  const found: Found = { pictures: 0, isRich: false }
  let text = ""
  try {
    text = blocksOf(parseDocument(html).children, found).map(write).join("")
  } catch (error) {
    if (!(error instanceof RangeError)) throw error
  }
  return { text: found.isRich ? text : "", pictures: found.pictures }
}
