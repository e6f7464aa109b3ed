/** A line that has words, without its Markdown. */
export interface Row {
  /** The line's index in the text. */
  at: number
  text: string
  /** Bold from end to end, its label aside. */
  bold: boolean
  heading: boolean
  /** No blank line comes before it. */
  joined: boolean
}

export const PICTURE = /!\[(?:[^[\]\\]|\\.)*\]\([^()\s]*\)/g
export const UNDER_TABLE_HEADINGS = /^(?=[^|]*\|)(?=[^-]*-)[\s|:-]+$/

/** No question is this long, and the patterns that read one need not be quick on more. */
const LONGEST_ROW = 3000

const inFigures = (figures: string) => (_: string, text: string) =>
  text.replace(/\d/g, (digit) => figures[+digit]!)

/** A question is plain text. What was struck out goes, as it would otherwise read as live. */
export const plain = (markdown: string): string =>
  markdown
    .replace(PICTURE, "")
    .replace(/(?<!\\)(?:~~[^~]+~~|<s>[^<]*<\/s>|<br>)/g, " ")
    .replace(/(?<!\\)<sup>([^<]*)<\/sup>/g, inFigures("⁰¹²³⁴⁵⁶⁷⁸⁹"))
    .replace(/(?<!\\)<sub>([^<]*)<\/sub>/g, inFigures("₀₁₂₃₄₅₆₇₈₉"))
    .replace(/(?<!\\)\[([^[\]]+)\]\(([^()\s]+)\)/g, (_, words, address) =>
      words === address ? words : `${words} (${address})`,
    )
    .replace(/(?<!\\)(?:\*\*|<\/?[bi]>)/g, "")
    .replace(/(?<![\\\p{L}\d*_])([*_])(?=\S)([^*_]*[^\s*_\\])\1(?![\p{L}\d*_])/gu, "$2")
    .replace(/\\([!-/:-@[-`{-~])|\\$/g, "$1")
    .replace(/[०-९](?=[०-९]?[.)])/g, (digit) => String(digit.charCodeAt(0) - 0x966))
    .replace(/\s+/g, " ")
    .trim()

const cellsOf = (line: string): string[] =>
  line
    .trim()
    .replace(/^\||(?<!\\)\|$/g, "")
    .split(/(?<!\\)\|/)
    .map(plain)

/** A table with a column for the question, each option and the answer, written out as lines. */
function spellOut(headings: string[], cells: string[]): string[] | undefined {
  const column = (name: RegExp): number => headings.findIndex((heading) => name.test(heading))
  const question = cells[column(/^(?:questions?|प्रश्न)$/i)]
  const options = cells.filter(
    (cell, at) => cell && /^(?:(?:option|choice) ?[a-h1-8]|[a-h])$/i.test(headings[at] ?? ""),
  )
  if (!question || options.length < 2) return undefined
  const key = cells[column(/^(?:correct|right|ans|key|उत्तर)/i)]
  const explanation = cells[column(/^(?:explanation|reason)/i)]
  return [
    `Q. ${question}`,
    ...options.map((option, at) => `${String.fromCharCode(97 + at)}) ${option}`),
    ...(key ? [`Answer: ${key}`] : []),
    ...(explanation ? [`Explanation: ${explanation}`] : []),
  ]
}

/** Code is passed over. A table's row reads as its cells, since options are often laid out so. */
export function rowsOf(lines: string[]): Row[] {
  const rows: Row[] = []
  let inCode = false
  let headings: string[] = []
  lines.forEach((line, at) => {
    const isFence = /^\s*(?:```|~~~)/.test(line)
    if (isFence) inCode = !inCode
    const row = { at, bold: false, heading: false, joined: !!lines[at - 1]?.trim() }
    if (isFence || inCode || line.length > LONGEST_ROW) {
      rows.push({ ...row, text: "", heading: true })
    } else if (!/^\s*\|/.test(line)) {
      const marks = /^\s*(?:> ?)*(?:(#{1,6})\s+|[-*+•]\s+)?/.exec(line)!
      const content = line.slice(marks[0].length).trim()
      const bold = /^(?:\S{1,5}\s+)?(?:\*\*[^*]+\*\*|<b>[^<]+<\/b>)\.?$/.test(content)
      const text = plain(content)
      if (text) rows.push({ ...row, text, bold, heading: !!marks[1] })
    } else if (!UNDER_TABLE_HEADINGS.test(line)) {
      const cells = cellsOf(line)
      const isFirst = !/^\s*\|/.test(lines[at - 1] ?? "")
      if (isFirst) headings = cells
      const texts = (!isFirst && spellOut(headings, cells)) || [cells.join(" ").trim()]
      for (const text of texts) if (text) rows.push({ ...row, text, joined: false })
    }
  })
  return rows
}
