// Tells a statement's totals from its lines, by their words and by what they add up to.
import type { Row } from "../../../shared/workbook/reader"

const TOTAL = /^((grand|sub|net)[ -]?)?(totals?|sum|कुल( योग)?)[\s:.-]*$/i
const MENTIONS_TOTAL = /\b(sub)?totals?\b|(^| )कुल( |$)/i

interface ReadRow {
  row: Row
  /** Its name, code, e-mail and phone, where it has them. */
  labels: string[]
  agentId: string | undefined
  stated: bigint | undefined
}

/** Keeps running sums as a sheet's rows are read from the top. */
export class Totals {
  sum = 0n
  private sinceTotal = 0n
  /** The latest lines, as far back as they are one agent's. */
  private run = { agentId: "", sum: 0n, cells: 0 }

  constructor(private readonly isFigure: (cell: string) => boolean) {}

  addLine(agentId: string, amount: bigint, { cells }: Row): void {
    this.sum += amount
    this.sinceTotal += amount
    const before = this.run.agentId === agentId ? this.run.sum : 0n
    this.run = { agentId, sum: before + amount, cells: cells.size }
  }

  addTotal(): void {
    this.sinceTotal = 0n
    this.run = { ...this.run, agentId: "" }
  }

  addsUp(stated: bigint | undefined): boolean {
    return [this.sum, this.sinceTotal, this.run.sum].some((sum) => sum === stated)
  }

  /** "Maybe" is a row that names an agent, and could as well be their line as their subtotal. */
  judge({ row, labels, agentId, stated }: ReadRow): "total" | "maybe" | "line" {
    const texts = [...row.cells.values()]
    const saysTotal = texts.some((one) => MENTIONS_TOTAL.test(one) || TOTAL.test(one))
    if (!agentId) {
      if (!labels.length)
        return saysTotal || (this.addsUp(stated) && texts.every(this.isFigure)) ? "total" : "line"
      const isTotal =
        labels.some((one) => MENTIONS_TOTAL.test(one)) ||
        texts.some((one) => TOTAL.test(one)) ||
        (saysTotal && this.addsUp(stated))
      return isTotal ? "total" : "line"
    }
    const { run } = this
    const repeatsRun = run.agentId === agentId && stated === run.sum
    if (repeatsRun && saysTotal) return "total"
    const isDoubtful =
      texts.some((one) => TOTAL.test(one)) ||
      labels.some((one) => MENTIONS_TOTAL.test(one)) ||
      (repeatsRun && row.cells.size < run.cells)
    return isDoubtful ? "maybe" : "line"
  }
}
