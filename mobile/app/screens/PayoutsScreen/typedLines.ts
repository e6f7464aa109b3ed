import { formatMoney, type PayoutBatch, type PayoutLine, readMoney } from "@field-agency/core"

import { t } from "@/i18n"

export type SentLine = Omit<PayoutLine, "agentCodeOrPhone">

export interface TypedLine extends Omit<SentLine, "amount"> {
  amount: string
  /** Absent from a line that comes back from the outbox. */
  agentCodeOrPhone?: string
}

/** A draft may hold a line with no amount yet. */
export const readAmount = (typed: string, currency: string): ReturnType<typeof readMoney> =>
  typed.trim() ? readMoney(typed, currency) : { amount: 0 }

export const typedLinesOf = (batch: PayoutBatch | undefined, currency: string): TypedLine[] =>
  (batch?.status === "draft" ? batch.lines : []).map((line) => ({
    ...line,
    amount: line.amount ? formatMoney(line.amount, currency) : "",
  }))

/** An amount that cannot be read counts as nothing, and `unreadable` names the first. */
export function readLines(
  typed: TypedLine[],
  currency: string,
): { lines: SentLine[]; unreadable?: string } {
  let unreadable: string | undefined
  const lines = typed.map(({ id, agentId, agentName, amount, note }) => {
    const read = readAmount(amount, currency)
    if ("error" in read)
      unreadable ??= t("payouts.lineFault", { name: agentName, error: read.error })
    return { id, agentId, agentName, note, amount: "amount" in read ? read.amount : 0 }
  })
  return { lines, unreadable }
}
