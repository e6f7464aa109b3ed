import { randomUUID } from "node:crypto"
import {
  finaliseGap,
  overAllocation,
  Problem,
  type NewPayout,
  type NewPayoutLine,
  type PayoutBatch,
  type PayoutChange,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { takenId } from "../../platform/database/constraints"
import { edited } from "../../platform/database/fragments"
import {
  requireRow,
  refuseForeign,
  deleteRecord,
  takeAdvisoryLock,
} from "../../platform/database/records"
import { checkVersion } from "../../platform/database/versions"
import { addLines, linesAfter, withIds } from "./lines"

export const SUMMARY = sql`
  b.id, b.agency_id as "agencyId", b.company_ref as "companyRef", b.amount_received as "amountReceived", b.period,
  b.status, b.allocated, b.line_count as "lineCount", b.finalised_at as "finalisedAt", b.version`

export const readBatch = (ctx: RequestContext, id: string): Promise<PayoutBatch> =>
  requireRow(
    ctx,
    "payout_batches",
    id,
    sql`
    select ${SUMMARY}, to_json(array(
      select json_build_object('id', l.id, 'agentId', l.agent_id, 'amount', l.amount, 'note', l.note,
        'agentName', (select name from agents where id = l.agent_id))
      from payout_lines l where l.batch_id = b.id order by l.position)) as lines
    from payout_batches b where b.id = ${id}`,
  )

/** Writes to batches, deleting an agent and changing the currency bear on each other, so they queue. */
const awaitTurn = (ctx: RequestContext): Promise<void> => takeAdvisoryLock(ctx, "payout_batches")

async function holdDraft(ctx: RequestContext, id: string, version?: number): Promise<PayoutBatch> {
  await awaitTurn(ctx)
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
  const { currency } = await ctx.one<{ currency: string }>(sql`select currency from agencies`)
  if (currency === typedIn) return
  const message = `These amounts were typed in ${typedIn}, but the agency now uses ${currency}. Check them and save again.`
  throw Problem.onField("currency", message, "wrong_state")
}

function saved(ctx: RequestContext, id: string): Promise<PayoutBatch> {
  ctx.publish({ type: "payout.changed" })
  return readBatch(ctx, id)
}

export async function createBatch(ctx: RequestContext, batch: NewPayout): Promise<PayoutBatch> {
  const { id = randomUUID(), companyRef, amountReceived, period, lines = [] } = batch
  checkSum(amountReceived, lines)
  await awaitTurn(ctx)
  await checkCurrency(ctx, batch.currency)
  // The insert would count the other batch's lines, and fail on those before it met the taken id.
  if (await ctx.run(sql`select from payout_batches where id = ${id}`)) throw takenId()
  await ctx.run(sql`
    insert into payout_batches (id, company_ref, amount_received, period)
    values (${id}, ${companyRef}, ${amountReceived}, ${period})`)
  await addLines(ctx, id, withIds(lines))
  return saved(ctx, id)
}

export async function editBatch(
  ctx: RequestContext,
  id: string,
  change: PayoutChange,
): Promise<PayoutBatch> {
  const { companyRef, amountReceived, period, version, itemChanges = [] } = change
  const before = await holdDraft(ctx, id, version)
  await checkCurrency(ctx, change.currency)
  await refuseForeign(
    ctx,
    "agents",
    itemChanges.flatMap(({ agentId }) => agentId ?? []),
  )
  const lines = linesAfter(before.lines, change)
  checkSum(amountReceived ?? before.amountReceived, lines ?? before.lines)
  // In this order, the lines stay within the amount at every step.
  if (lines) await ctx.run(sql`delete from payout_lines where batch_id = ${id}`)
  await ctx.run(sql`
    update payout_batches set ${edited({ company_ref: companyRef, amount_received: amountReceived, period })}
    where id = ${id}`)
  if (lines) await addLines(ctx, id, lines, before.lines)
  return saved(ctx, id)
}

export async function finaliseBatch(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<PayoutBatch> {
  const gap = finaliseGap((await holdDraft(ctx, id, version)).lines)
  if (gap) throw Problem.onField("lines", gap)
  await ctx.run(
    sql`update payout_batches set ${edited({ status: "finalised", finalised_at: ctx.now })} where id = ${id}`,
  )
  return saved(ctx, id)
}

export async function deleteBatch(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await holdDraft(ctx, id, version)
  await deleteRecord(ctx, "payout_batches", id)
  ctx.publish({ type: "payout.changed" })
}

/** Takes an agent out of every draft, to be deleted. False where a finalised line keeps them. */
export async function releaseFromPayouts(ctx: RequestContext, agentId: string): Promise<boolean> {
  await awaitTurn(ctx)
  const theirs = sql`id in (select batch_id from payout_lines where agent_id = ${agentId})`
  if (await ctx.run(sql`select from payout_batches where ${theirs} and status = 'finalised'`))
    return false
  await ctx.run(sql`update payout_batches set version = version + 1 where ${theirs}`)
  if (await ctx.run(sql`delete from payout_lines where agent_id = ${agentId}`))
    ctx.publish({ type: "payout.changed" })
  return true
}

/** Amounts are stored without their currency, so changing it would change what each one means. */
export async function checkCurrencyChange(ctx: RequestContext, currency: string): Promise<void> {
  await awaitTurn(ctx)
  const locked = await ctx.run(
    sql`select from agencies where currency <> ${currency} and exists (select from payout_batches)`,
  )
  if (locked) {
    const message = "The currency cannot change once a payout batch exists."
    throw Problem.onField("currency", message, "wrong_state")
  }
}
