import { randomUUID } from "node:crypto"
import {
  applyItemChanges,
  finaliseGap,
  LIMITS,
  overAllocation,
  Problem,
  type NewPayout,
  type NewPayoutLine,
  type PayoutBatch,
  type PayoutChange,
  type PayoutLine,
} from "@field-agency/core"
import { sql } from "kysely"

import { db, NEXT_VERSION, unnest } from "#database"
import type { RequestContext } from "#platform"
import {
  checkVersion,
  deleteRecord,
  refuseForeign,
  requireIds,
  takeAdvisoryLock,
  touch,
  updateRecord,
} from "#records"
import { takenId } from "../../platform/http/errors"
import { CURRENCY, readBatch } from "./queries"

type Line = NewPayoutLine & { id: string }

/** A line that is given without an id takes that of its agent's earlier line, if there was one. */
function withIds(given: NewPayoutLine[], before: PayoutLine[] = []): Line[] {
  const named = new Set(given.map(({ id }) => id))
  const spare = new Map<string, string[]>(before.map(({ agentId }) => [agentId, []]))
  for (const { id, agentId } of before) if (!named.has(id)) spare.get(agentId)!.push(id)
  return given.map((line) => ({
    ...line,
    id: line.id ?? spare.get(line.agentId)?.shift() ?? randomUUID(),
  }))
}

/** A batch's lines after an edit. Undefined if the edit leaves them alone. */
function linesAfter(
  before: PayoutLine[],
  { lines, itemChanges = [] }: PayoutChange,
): Line[] | undefined {
  if (!lines && itemChanges.length === 0) return undefined
  const after = applyItemChanges<Line>(lines ? withIds(lines, before) : before, itemChanges)
  const unknown = after.filter(({ agentId, amount }) => !agentId || amount === undefined)
  if (unknown.length > 0) {
    const message = "That line is not in the batch. A new line needs an agent and an amount."
    throw Problem.onField("itemChanges", message).with({ missingIds: unknown.map(({ id }) => id) })
  }
  if (after.length > LIMITS.payoutLines)
    throw Problem.onField("lines", `A batch has at most ${LIMITS.payoutLines} lines.`)
  return after
}

async function addLines(
  ctx: RequestContext,
  batchId: string,
  lines: Line[],
  before: PayoutLine[] = [],
): Promise<void> {
  const agentIds = lines.map(({ agentId }) => agentId)
  await requireIds(ctx, "agents", agentIds, "lines")
  const filled = lines.map((line) => ({ ...line, note: line.note ?? "" }))
  const types = { id: "uuid", agentId: "uuid", amount: "bigint", note: "text" }
  const given = unnest("given", filled, types)
  const rows = db.selectFrom(given).select(sql.val(batchId).as("batchId")).selectAll()
  const columns = ["batchId", "id", "agentId", "amount", "note", "position"] as const
  await ctx.run(db.insertInto("payout_lines").columns(columns).expression(rows))
  ctx.analyzeAfterCommit(lines.length, "payout_lines")

  // Deleting an agent deletes their draft lines, so a delete that has not seen these is stale.
  const payOf = ({ id, agentId, amount }: Line): string => `${id} ${agentId} ${amount}`
  const unchanged = new Set(before.map(payOf))
  const changed = lines.filter((line) => !unchanged.has(payOf(line))).map((line) => line.agentId)
  await touch(ctx, "agents", changed)
}

const BATCH_IDS = db.selectFrom("payout_batches").select("id")

/** Writing a batch, deleting an agent and changing the currency conflict, so they share one lock. */
const lockPayouts = (ctx: RequestContext): Promise<void> => takeAdvisoryLock(ctx, "payout_batches")

async function lockDraft(ctx: RequestContext, id: string, version?: number): Promise<PayoutBatch> {
  await lockPayouts(ctx)
  const batch = await readBatch(ctx, id)
  await checkVersion(ctx, "payout_batches", batch, version)
  if (batch.status === "finalised")
    throw new Problem("wrong_state", "This batch is finalised, and can no longer change.")
  return batch
}

function checkSum(amountReceived: number, lines: NewPayoutLine[]): void {
  const excess = overAllocation(amountReceived, lines)
  if (excess) throw Problem.onField("lines", excess)
}

/** Amounts are in minor units, so those typed in another currency would mean other sums. */
async function checkCurrency(ctx: RequestContext, typedIn: string | undefined): Promise<void> {
  if (!typedIn) return
  const { currency } = await ctx.one(CURRENCY)
  if (currency === typedIn) return
  const message = `These amounts were typed in ${typedIn}, but the agency now uses ${currency}. Check them and save again.`
  throw Problem.onField("currency", message, "wrong_state")
}

function publishAndRead(ctx: RequestContext, id: string): Promise<PayoutBatch> {
  ctx.publish({ type: "payout.changed" })
  return readBatch(ctx, id)
}

export async function createBatch(ctx: RequestContext, batch: NewPayout): Promise<PayoutBatch> {
  const { id = randomUUID(), companyRef, amountReceived, period, lines = [] } = batch
  checkSum(amountReceived, lines)
  await lockPayouts(ctx)
  await checkCurrency(ctx, batch.currency)
  // With a taken id, the trigger would add up the other batch's lines and report the wrong error.
  if (await ctx.find(BATCH_IDS.where("id", "=", id))) throw takenId()
  const noLines = { allocated: 0, lineCount: 0, smallestLine: 0 }
  const row = { id, companyRef, amountReceived, period, ...noLines }
  await ctx.run(db.insertInto("payout_batches").values(row))
  await addLines(ctx, id, withIds(lines))
  return publishAndRead(ctx, id)
}

export async function editBatch(
  ctx: RequestContext,
  id: string,
  change: PayoutChange,
): Promise<PayoutBatch> {
  const { companyRef, amountReceived, period, version, itemChanges = [] } = change
  const before = await lockDraft(ctx, id, version)
  await checkCurrency(ctx, change.currency)
  const agentIds = itemChanges.flatMap(({ agentId }) => agentId ?? [])
  await refuseForeign(ctx, "agents", agentIds)
  const lines = linesAfter(before.lines, change)
  checkSum(amountReceived ?? before.amountReceived, lines ?? before.lines)
  // In this order, the lines stay within the amount at every step.
  if (lines) await ctx.run(db.deleteFrom("payout_lines").where("batchId", "=", id))
  await updateRecord(ctx, "payout_batches", id, { companyRef, amountReceived, period })
  if (lines) await addLines(ctx, id, lines, before.lines)
  return publishAndRead(ctx, id)
}

export async function finaliseBatch(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<PayoutBatch> {
  const gap = finaliseGap((await lockDraft(ctx, id, version)).lines)
  if (gap) throw Problem.onField("lines", gap)
  await updateRecord(ctx, "payout_batches", id, { status: "finalised", finalisedAt: ctx.now })
  return publishAndRead(ctx, id)
}

export async function deleteBatch(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await lockDraft(ctx, id, version)
  await deleteRecord(ctx, "payout_batches", id)
  ctx.publish({ type: "payout.changed" })
}

/** Removes an agent from every draft, before they are deleted. False if a finalised batch pays them. */
export async function releaseFromPayouts(ctx: RequestContext, agentId: string): Promise<boolean> {
  await lockPayouts(ctx)
  const theirs = db.selectFrom("payout_lines").select("batchId").where("agentId", "=", agentId)
  const finalised = BATCH_IDS.where("id", "in", theirs).where("status", "=", sql.lit("finalised"))
  if (await ctx.find(finalised)) return false
  const drafts = db.updateTable("payout_batches").where("id", "in", theirs)
  await ctx.run(drafts.set({ version: NEXT_VERSION }))
  if (await ctx.run(db.deleteFrom("payout_lines").where("agentId", "=", agentId)))
    ctx.publish({ type: "payout.changed" })
  return true
}

/** Amounts are stored without their currency, so changing it would change what each one means. */
export async function checkCurrencyChange(ctx: RequestContext, currency: string): Promise<void> {
  await lockPayouts(ctx)
  const changed = CURRENCY.where("currency", "<>", currency)
  if (await ctx.find(changed.where((eb) => eb.exists(BATCH_IDS)))) {
    const message = "The currency cannot change once a payout batch exists."
    throw Problem.onField("currency", message, "wrong_state")
  }
}
