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
import sql from "sql-template-tag"

import type { Act } from "../act"
import { takenId } from "../database/constraints"
import { edited } from "../database/fragments"
import { need, refuseForeign, remove, takeTurn } from "../database/records"
import { checkVersion } from "../database/versions"
import { addLines, linesAfter, withIds } from "./lines"

export const SUMMARY = sql`
  b.id, b.agency_id as "agencyId", b.company_ref as "companyRef", b.amount_received as "amountReceived", b.period,
  b.status, b.allocated, b.line_count as "lineCount", b.finalised_at as "finalisedAt", b.version`

export const readBatch = (act: Act, id: string): Promise<PayoutBatch> =>
  need(
    act,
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
const awaitTurn = (act: Act): Promise<void> => takeTurn(act, "payout_batches")

async function holdDraft(act: Act, id: string, version?: number): Promise<PayoutBatch> {
  await awaitTurn(act)
  const batch = await readBatch(act, id)
  await checkVersion(act, "payout_batches", batch, version)
  if (batch.status === "finalised")
    throw new Problem("wrong_state", "This batch is finalised, and can no longer change.")
  return batch
}

function checkSum(amountReceived: number, lines: NewPayoutLine[]): void {
  const excess = overAllocation(amountReceived, lines)
  if (excess) throw Problem.onField("lines", excess)
}

/** Amounts are in minor units, so those typed in another currency would mean other sums. */
async function checkCurrency(act: Act, typedIn: string | undefined): Promise<void> {
  if (!typedIn) return
  const { currency } = await act.one<{ currency: string }>(sql`select currency from agencies`)
  if (currency === typedIn) return
  const message = `These amounts were typed in ${typedIn}, but the agency now uses ${currency}. Check them and save again.`
  throw Problem.onField("currency", message, "wrong_state")
}

function saved(act: Act, id: string): Promise<PayoutBatch> {
  act.announce({ type: "payout.changed" })
  return readBatch(act, id)
}

export async function createBatch(act: Act, batch: NewPayout): Promise<PayoutBatch> {
  const { id = randomUUID(), companyRef, amountReceived, period, lines = [] } = batch
  checkSum(amountReceived, lines)
  await awaitTurn(act)
  await checkCurrency(act, batch.currency)
  // The insert would count the other batch's lines, and fail on those before it met the taken id.
  if (await act.run(sql`select from payout_batches where id = ${id}`)) throw takenId()
  await act.run(sql`
    insert into payout_batches (id, company_ref, amount_received, period)
    values (${id}, ${companyRef}, ${amountReceived}, ${period})`)
  await addLines(act, id, withIds(lines))
  return saved(act, id)
}

export async function editBatch(act: Act, id: string, change: PayoutChange): Promise<PayoutBatch> {
  const { companyRef, amountReceived, period, version, itemChanges = [] } = change
  const before = await holdDraft(act, id, version)
  await checkCurrency(act, change.currency)
  await refuseForeign(
    act,
    "agents",
    itemChanges.flatMap(({ agentId }) => agentId ?? []),
  )
  const lines = linesAfter(before.lines, change)
  checkSum(amountReceived ?? before.amountReceived, lines ?? before.lines)
  // In this order, the lines stay within the amount at every step.
  if (lines) await act.run(sql`delete from payout_lines where batch_id = ${id}`)
  await act.run(sql`
    update payout_batches set ${edited({ company_ref: companyRef, amount_received: amountReceived, period })}
    where id = ${id}`)
  if (lines) await addLines(act, id, lines, before.lines)
  return saved(act, id)
}

export async function finaliseBatch(act: Act, id: string, version?: number): Promise<PayoutBatch> {
  const gap = finaliseGap((await holdDraft(act, id, version)).lines)
  if (gap) throw Problem.onField("lines", gap)
  await act.run(
    sql`update payout_batches set ${edited({ status: "finalised", finalised_at: act.now })} where id = ${id}`,
  )
  return saved(act, id)
}

export async function deleteBatch(act: Act, id: string, version?: number): Promise<void> {
  await holdDraft(act, id, version)
  await remove(act, "payout_batches", id)
  act.announce({ type: "payout.changed" })
}

/** Takes an agent out of every draft, to be deleted. False where a finalised line keeps them. */
export async function releaseFromPayouts(act: Act, agentId: string): Promise<boolean> {
  await awaitTurn(act)
  const theirs = sql`id in (select batch_id from payout_lines where agent_id = ${agentId})`
  if (await act.run(sql`select from payout_batches where ${theirs} and status = 'finalised'`))
    return false
  await act.run(sql`update payout_batches set version = version + 1 where ${theirs}`)
  if (await act.run(sql`delete from payout_lines where agent_id = ${agentId}`))
    act.announce({ type: "payout.changed" })
  return true
}

/** Amounts are stored without their currency, so changing it would change what each one means. */
export async function checkCurrencyChange(act: Act, currency: string): Promise<void> {
  await awaitTurn(act)
  const locked = await act.run(
    sql`select from agencies where currency <> ${currency} and exists (select from payout_batches)`,
  )
  if (locked) {
    const message = "The currency cannot change once a payout batch exists."
    throw Problem.onField("currency", message, "wrong_state")
  }
}
