import { formatMoney, type PayoutBatch, type PayoutLine, readMoney } from "@field-agency/core"

import { t } from "@/i18n"

export type SentLine = Omit<PayoutLine, "agentCodeOrPhone">

export interface TypedLine extends Omit<SentLine, "amount"> {
  amount: string
  /** Absent from a line that comes back from the outbox. */
  agentCodeOrPhone?: string
  /** It keeps its place until the draft is saved, so that it can be put back. */
  removed?: boolean
}

/** How to name each line's agent: with their code or phone, if another agent has that name. */
export function lineNamer(lines: TypedLine[]): (line: TypedLine) => string {
  const holders = new Map(lines.map(({ agentName, agentId }) => [agentName, agentId]))
  const shared = new Set(
    lines.flatMap(({ agentName, agentId }) =>
      holders.get(agentName) === agentId ? [] : agentName,
    ),
  )
  return ({ agentName: name, agentCodeOrPhone: codeOrPhone }) =>
    codeOrPhone && shared.has(name) ? t("payouts.namesake", { name, codeOrPhone }) : name
}

export function paidMoreThanOnce(lines: TypedLine[]): string[] {
  const last = new Map(lines.map((line) => [line.agentId, line]))
  const earlier = lines.filter((line) => last.get(line.agentId) !== line)
  return [...new Set(earlier.map(lineNamer(lines)))]
}

export const typedLineOf = (line: PayoutLine, currency: string): TypedLine => ({
  id: line.id,
  agentId: line.agentId,
  agentName: line.agentName,
  agentCodeOrPhone: line.agentCodeOrPhone,
  amount: line.amount ? formatMoney(line.amount, currency) : "",
  note: line.note,
})

/** A draft may hold a line with no amount yet. */
export const readAmount = (typed: string, currency: string): ReturnType<typeof readMoney> =>
  typed.trim() ? readMoney(typed, currency) : { amount: 0 }

export const typedLinesOf = (batch: PayoutBatch | undefined, currency: string): TypedLine[] =>
  (batch?.status === "draft" ? batch.lines : []).map((line) => typedLineOf(line, currency))

/** An amount that cannot be read counts as nothing, and `unreadable` names the first. */
export function readLines(
  typed: TypedLine[],
  currency: string,
): { lines: SentLine[]; unreadable?: string } {
  let unreadable: string | undefined
  const lines = typed.map((line) => {
    const { id, agentId, agentName, amount, note } = line
    const read = readAmount(amount, currency)
    if ("error" in read)
      unreadable ??= t("payouts.lineFault", { name: lineNamer(typed)(line), error: read.error })
    return { id, agentId, agentName, note, amount: "amount" in read ? read.amount : 0 }
  })
  return { lines, unreadable }
}
