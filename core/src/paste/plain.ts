import { tableMarkdown } from "../rules/markdown"
import { indentOf, insideOf, isLabelled, type Item, itemOf, parentsOf } from "./lists"
import { tableAt } from "./tables"

const FENCE = /^\s*(?:```|~~~)/
const SHORTEST_WRAPPED_LINE = 40
/** Chat apps make a line bold with one star at each end. */
const CHAT_HEADING = /^\*([^\s*](?:[^*]*[^\s*\\])?)\*$/

/** Keeps the signs of arithmetic, which Markdown would read as marks. Code is left alone. */
const asTyped = (text: string): string =>
  text
    .replace(
      /(`[^`]*`)|(?<=[\p{L}\p{M}\d)%])\*(?=[\p{L}\d(₹$])|(?<=\d)\*\*(?=\d)/gu,
      (stars, code) => code ?? stars.replaceAll("*", "\\*"),
    )
    .replace(/^[>+](?= ?[=\d₹$])/, "\\$&")
    .replace(/^(\d{4,9})([.)] )/, "$1\\$2")

/** "A. Kumar signs" is no list, unless another label is near. */
function itemAt(lines: string[], at: number, last: Item | undefined): Item | undefined {
  const item = itemOf(lines[at]!, last)
  if (!item || last || !isLabelled(item) || !/^\w+\./.test(item.text)) return item
  return lines.slice(at + 1, at + 3).some((line) => itemOf(line)?.kind === item.kind)
    ? item
    : undefined
}

/** Whether a line under an item is the rest of it, and not a sentence after the list. */
function goesOn(last: Item, before: string, line: string, next = ""): boolean {
  const isBetweenLabels = isLabelled(last) && itemOf(next)?.kind === last.kind
  const wasWrapped = before.length >= SHORTEST_WRAPPED_LINE && !/[.?!।]$/.test(before.trimEnd())
  return isBetweenLabels || (wasWrapped && /^\s*\p{Ll}/u.test(line))
}

/**
 * Text from an e-mail, a chat or a spreadsheet, as a lesson's Markdown: its tables and nested lists
 * are written out, and whatever is Markdown already stays so.
 */
export function pastedToMarkdown(text: string): string {
  const lines = text
    .replace(/^\ufeff|\0/g, "")
    .replaceAll("\u00a0", " ")
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
  const out: string[] = []
  const endBlock = (): unknown => out.at(-1) && out.push("")
  let open: Item[] = []
  let inCode = false

  for (let at = 0; at < lines.length; at++) {
    const line = lines[at]!
    const content = line.trim()
    const afterBlank = !out.at(-1)
    if (FENCE.test(line)) inCode = !inCode
    if (inCode || FENCE.test(line) || !content) {
      out.push(content || inCode ? line : "")
      if (content) open = []
      continue
    }
    if (out.at(-1)?.startsWith("|") && !content.startsWith("|")) endBlock()

    const table = content.startsWith("|") ? undefined : tableAt(lines, at)
    const last = open.at(-1)
    const item = itemAt(lines, at, last)
    if (table) {
      endBlock()
      for (const row of tableMarkdown(table.rows.map((cells) => cells.map(asTyped)))) out.push(row)
      at = table.end - 1
      open = []
      if (lines[table.end]?.trim()) endBlock()
    } else if (item) {
      const parents = parentsOf(item, open, afterBlank)
      // Only a list that starts at 1 may follow a line of text directly.
      const isFirst = parents.length >= open.length
      if (isFirst && item.kind === "1" && parseInt(item.marker) !== 1) endBlock()
      out.push(insideOf(parents) + item.marker + asTyped(item.text.trim()))
      open = [...parents, item]
    } else if (last && !afterBlank && goesOn(last, lines[at - 1]!, line, lines[at + 1])) {
      out.push(insideOf(open) + asTyped(content))
    } else {
      const parents = open.filter(({ indent }) => indent + 1 < indentOf(line))
      if (parents.length < open.length) endBlock()
      open = parents
      // Four spaces would make it code.
      const indent = insideOf(open) || " ".repeat(Math.min(indentOf(line), 2))
      out.push(indent + asTyped(content.replace(CHAT_HEADING, "**$1**")))
    }
  }
  return out.join("\n")
}
