// Writes the converter's blocks as a lesson's Markdown.
import type { Block, Document, Inline, Table } from "./convert"
import { escapeStart, escapeText, formula, linesOf } from "./inline"
import { itemsOf, writeList } from "./lists"
import { PICTURE } from "./marks"

/** A tab after a typed number or bullet only indents the text. */
const TYPED_LABEL = /^[*<>b]*(?:\(?(?:Q?[\d.]+|[a-z]|[ivx]+)[.)]|[\d.]+|[^\p{L}\d*])[*<>b/]*\t/iu

const withoutTabs = (line: string): string => line.replace(/\s*\t\s*/g, " ")
const isPicture = ({ text }: Inline): boolean => !!text?.startsWith(PICTURE)

function pipeTable(rows: string[][]): string {
  const width = rows.reduce((most, { length }) => Math.max(most, length), 0)
  const line = (cells: string[]): string =>
    `| ${Array.from({ length: width }, (_, at) => cells[at] ?? "").join(" | ")} |`
  const [headings = [], ...rest] = rows
  return [headings, Array<string>(width).fill("---"), ...rest].map(line).join("\n")
}

/** Splits into runs of neighbours that have the same key. One with no key stands alone. */
function runsOf<One>(all: One[], keyOf: (one: One) => unknown): One[][] {
  const runs: One[][] = []
  let lastKey: unknown
  for (const one of all) {
    const key = keyOf(one)
    if (key && key === lastKey) runs.at(-1)!.push(one)
    else runs.push([one])
    lastKey = key
  }
  return runs
}

export class MarkdownWriter {
  private readonly notes: Map<string, Block[]>
  private readonly noteNumbers = new Map<string, number>()
  private unwrittenNotes: string[] = []

  /** `lowerBy` is added to each heading's level. */
  constructor(
    { notes }: Document,
    private readonly lowerBy = 0,
  ) {
    this.notes = new Map(notes.map(({ id, blocks }) => [id, blocks]))
  }

  /** A lesson has no page to put a footnote on, so each follows the passage that cites it. */
  write(blocks: Block[]): string {
    const passages = this.passagesOf(blocks).flatMap((passage) => {
      this.unwrittenNotes = []
      const text = this.passage(passage)
      const notes = this.unwrittenNotes.map(
        (id) => `<sup>${this.noteNumbers.get(id)}</sup> ${this.cell(this.notes.get(id) ?? [])}`,
      )
      return [text, ...notes]
    })
    return passages.filter(Boolean).join("\n\n")
  }

  /** On one line, without its pictures, and without the bold that a heading has anyway. */
  heading({ content = [] }: Block): string {
    const words = content
      .filter((inline) => !isPicture(inline))
      .map((one) => ({ ...one, style: one.style && { ...one.style, bold: false, italic: false } }))
    return withoutTabs(this.lines(words).join(" ")).replace(/ (#+)$/, " \\$1")
  }

  private lines(inlines: Inline[] = []): string[] {
    return linesOf(inlines, (id) => {
      if (!this.noteNumbers.has(id)) {
        this.noteNumbers.set(id, this.noteNumbers.size + 1)
        this.unwrittenNotes.push(id)
      }
      return this.noteNumbers.get(id)!
    })
  }

  /** Neighbouring lists are written together, and so are lines that tabs set in the same columns. */
  private passagesOf(blocks: Block[]): Block[][] {
    const unboxed = blocks.flatMap(function unbox(block): Block[] {
      const isBox = block.table?.grid.every((row) => row.length === 1)
      return isBox
        ? block.table!.grid.flatMap(([slot]) => slot!.cell?.blocks.flatMap(unbox) ?? [])
        : [block]
    })
    return runsOf(unboxed, ({ list, level, content = [] }) => {
      if (list) return "list"
      const [line = "", more] = linesOf(content, () => 0)
      return !level && !more && !TYPED_LABEL.test(line) && line.match(/\s*\t\s*/g)?.length
    })
  }

  private nested(blocks: Block[]): string {
    const passages = this.passagesOf(blocks).map((passage) => this.passage(passage))
    return passages.filter(Boolean).join("\n\n")
  }

  private passage(blocks: Block[]): string {
    const block = blocks[0]!
    if (block.list) {
      const items = blocks.flatMap(({ list }) => itemsOf(list!))
      return writeList(
        items.map((item) => ({
          ...item,
          label: escapeText(item.label),
          markdown: this.nested(item.blocks),
        })),
      )
    }
    if (blocks.length > 1)
      return pipeTable(blocks.map(({ content }) => this.lines(content)[0]!.split(/\s*\t\s*/)))
    if (block.table) {
      const rows = this.rows(block.table)
      return rows.length > 0 ? pipeTable(rows) : ""
    }
    if (block.level) {
      const words = this.heading(block)
      const marks = "#".repeat(Math.min(block.level + this.lowerBy, 6))
      const pictures = this.lines(block.content?.filter(isPicture))
      return [...(words ? [`${marks} ${words}`] : []), ...pictures].join("\n\n")
    }
    if (block.blocks) return this.nested(block.blocks).replace(/^(?=[^])/gm, "> ")
    if (`${block.kind}` === "math") return formula(block.text)
    if (block.text) return `~~~~\n${block.text}\n~~~~`
    return this.lines(block.content).map(withoutTabs).map(escapeStart).join("\n")
  }

  /** Markdown cannot merge cells, so those that a merged one covers are blank. */
  private rows({ grid }: Table): string[][] {
    return grid
      .map((row) => row.map(({ cell }) => this.cell(cell?.blocks ?? [])))
      .filter((row) => row.some(Boolean))
  }

  /** A cell is one line of Markdown, with tags where its lines break. */
  private cell(blocks: Block[]): string {
    const lines = blocks.flatMap(({ list, table, blocks: quoted, text, content }) => {
      if (list)
        return itemsOf(list).flatMap((item) => {
          const words = this.cell(item.blocks)
          return words && `${escapeText(item.label) || (item.depth ? "◦" : "•")} ${words}`
        })
      if (table) return this.rows(table).map((row) => row.join(" · "))
      if (quoted) return this.cell(quoted)
      return text ? escapeText(text).split("\n") : this.lines(content).map(withoutTabs)
    })
    return lines.filter(Boolean).join("<br>")
  }
}
