import { Problem } from "../problems"
import type { ShareProgress, Task, TaskShare, TaskStatus } from "../schemas/tasks"

interface Portion {
  qty?: number | null
}

/** A sole share that names no quantity takes the whole. */
export function withWholeShare<Share extends Portion>(
  totalQty: number | null | undefined,
  shares: Share[],
): Share[] {
  return shares.length === 1 ? shares.map((one) => ({ ...one, qty: one.qty ?? totalQty })) : shares
}

export const sumOfShares = (shares: Portion[]): number =>
  shares.reduce((sum, { qty }) => sum + (qty ?? 0), 0)

/** What is wrong with a split, if anything. Without a total, any quantities will do. */
export function splitFault(
  totalQty: number | null | undefined,
  given: Portion[],
): string | undefined {
  if (totalQty == null) return undefined
  const shares = withWholeShare(totalQty, given)
  if (sumOfShares(shares) !== totalQty) return `Shares must total ${totalQty}`
  return shares.every(({ qty }) => qty) ? undefined : "Give every agent a quantity."
}

/** Whole parts that add up exactly. The first few take the remainder, one each. */
export const splitEvenly = (total: number, parts: number): number[] =>
  Array.from({ length: parts }, (_, at) => Math.floor(total / parts) + (at < total % parts ? 1 : 0))

/** Done when all its shares are, and open until any has begun. */
export function taskStatusOf(shares: TaskStatus[]): TaskStatus {
  if (shares.every((status) => status === "open")) return "open"
  return shares.every((status) => status === "done") ? "done" : "in_progress"
}

/** A task's shares, with what is counted from them. */
export const withShares = (
  shares: TaskShare[],
): Pick<Task, "shares" | "status" | "doneQty" | "shareCount" | "doneShareCount"> => ({
  shares,
  status: taskStatusOf(shares.map(({ status }) => status)),
  doneQty: shares.reduce((sum, { doneQty }) => sum + doneQty, 0),
  shareCount: shares.length,
  doneShareCount: shares.filter(({ status }) => status === "done").length,
})

export interface ShareState {
  qty: number | null
  doneQty: number
  status: TaskStatus
}

/** A share after a report. Where it has a quantity, its count and its status never disagree. */
export function reportShare(share: ShareState, report: ShareProgress = {}): ShareState {
  const { qty } = share
  const implied = { open: 0, in_progress: undefined, done: qty ?? undefined }
  const doneQty = report.doneQty ?? (report.status && implied[report.status]) ?? share.doneQty
  if (qty === null) {
    const status = share.status === "open" && doneQty > 0 ? "in_progress" : share.status
    return { qty, doneQty, status: report.status ?? status }
  }

  if (doneQty > qty) throw Problem.onField("doneQty", `Enter at most ${qty}, the whole share.`)
  const claimed = report.status ?? (report.doneQty === 0 ? "open" : share.status)
  const begun = doneQty > 0 || claimed === "in_progress"
  const status = doneQty === qty ? "done" : begun ? "in_progress" : "open"
  if (report.status && report.status !== status)
    throw Problem.onField("status", `That does not fit ${doneQty} done of ${qty}.`)
  return { qty, doneQty, status }
}

/** An unfinished share as it is handed on: what was done, if anything, and what is left to do. */
export function handOver({ qty, doneQty }: ShareState): { done?: ShareState; left: ShareState } {
  return {
    done: doneQty > 0 ? { qty: qty && doneQty, doneQty, status: "done" } : undefined,
    left: { qty: qty && qty - doneQty, doneQty: 0, status: "open" },
  }
}

/** One share in place of two, for an agent who is handed a second. */
export function mergeShares(one: ShareState, other: ShareState): ShareState {
  return reportShare({
    qty: one.qty === null || other.qty === null ? null : one.qty + other.qty,
    doneQty: one.doneQty + other.doneQty,
    status: taskStatusOf([one.status, other.status]),
  })
}
