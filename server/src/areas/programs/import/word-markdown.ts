import { isSafeLink } from "@field-agency/core"
import mammoth from "mammoth"
import Turndown from "turndown"

/** The little that is used of the nodes that Turndown hands to a rule. */
interface Element {
  nodeName: string
  textContent: string
  parentNode: Element
  previousSibling: Element | null
  children: ArrayLike<Element>
  getAttribute(name: string): string | null
}

/** Headings move down a level, so that a paragraph in the Title style stands alone above them. */
const styleMap = [
  "p[style-name='Title'] => h1:fresh",
  "p.Title => h1:fresh",
  ...[1, 2, 3, 4, 5].flatMap((level) => [
    `p[style-name='Heading ${level}'] => h${level + 1}:fresh`,
    `p.Heading${level} => h${level + 1}:fresh`,
  ]),
]

const converter = new Turndown({ bulletListMarker: "-", emDelimiter: "*" })
const escapeMarkdown = converter.escape.bind(converter)
converter.escape = (text) => escapeMarkdown(text).replace(/<|&(?=#?\w+;)/g, "\\$&")

const oneLine = (text: string): string => text.replace(/\s+/g, " ").trim()
const columnsOf = (cell: Element): number => Math.min(Number(cell.getAttribute("colspan") ?? 1), 63)

function rule(tags: string, write: (content: string, node: Element) => string): void {
  converter.addRule(tags, {
    filter: tags.split(" ") as Turndown.Filter,
    replacement: (content, node) => write(content, node as unknown as Element),
  })
}

rule("img", () => "")
rule("h1 h2 h3 h4 h5 h6", (_, { nodeName, textContent, parentNode }) => {
  const text = converter.escape(oneLine(textContent))
  const marks = /^T[DH]$/.test(parentNode.nodeName) ? "" : "#".repeat(Number(nodeName[1]))
  return text && `\n\n${marks} ${text}\n\n`
})
rule("a", (content, node) => {
  const href = node.getAttribute("href") ?? ""
  const target = href.replace(/[\s()<>\\]/g, (unsafe) =>
    encodeURI(unsafe).replace("(", "%28").replace(")", "%29"),
  )
  return isSafeLink(href) && content ? `[${content}](${target})` : content
})

// Markdown's tables need a heading row and one line for each row. Word's have neither.
rule(
  "td th",
  (content, cell) => ` ${oneLine(content).replaceAll("|", "\\|")}${" |".repeat(columnsOf(cell))}`,
)
rule("thead tbody", (content) => content)
rule("tr", (content, row) => {
  if (row.previousSibling || row.parentNode.previousSibling) return `|${content}\n`
  const columns = Array.from(row.children).reduce((sum, cell) => sum + columnsOf(cell), 0)
  return `|${content}\n|${" --- |".repeat(columns)}\n`
})
rule("table", (content) => `\n\n${content}\n\n`)

/** The little that is used of the parts of Mammoth's document. */
interface Part {
  type: string
  children?: Part[]
  rowSpan: number
  colSpan: number
}

/** Markdown cannot merge rows, so blanks go under a merged cell, and the others keep their columns. */
function fillMergedRows(part: Part): Part {
  part.children?.forEach(fillMergedRows)
  if (part.type !== "table") return part
  const above = new Map<number, Part>()
  for (const { children: cells = [] } of part.children ?? []) {
    for (let at = 0, column = 0; ; at++) {
      const merged = above.get(column)
      if (merged && merged.rowSpan > 1)
        cells.splice(at, 0, { ...merged, children: [], rowSpan: merged.rowSpan - 1 })
      const cell = cells[at]
      if (!cell) break
      above.set(column, cell)
      column += cell.colSpan
    }
  }
  return part
}

/** Keeps headings, lists, emphasis, links and tables. Pictures are dropped unread. */
export async function wordToMarkdown(buffer: Buffer): Promise<string> {
  const { value } = await mammoth.convertToHtml(
    { buffer },
    {
      styleMap,
      transformDocument: fillMergedRows,
      includeEmbeddedStyleMap: false,
      externalFileAccess: false,
      convertImage: mammoth.images.imgElement(async () => ({ src: "" })),
    },
  )
  // Turndown writes an empty cell as a paragraph break, which would shift the row's other cells.
  return converter.turndown(value.replace(/(<t[dh][^>]*>)(?=<\/t[dh]>)/g, "$1<img>"))
}
