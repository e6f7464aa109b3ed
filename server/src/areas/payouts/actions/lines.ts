import { randomUUID } from "node:crypto"
import {
  applyItemChanges,
  LIMITS,
  Problem,
  type NewPayoutLine,
  type PayoutChange,
  type PayoutLine,
} from "@field-agency/core"
import { sql } from "kysely"

import { arrayOf, columnOf, db, unnest } from "#database"
import type { RequestContext } from "#platform"
import { requireIds, touch } from "#records"

type Line = NewPayoutLine & { id: string }

/** A line that is given without an id takes that of its agent's earlier line, if there was one. */
export function withIds(given: NewPayoutLine[], before: PayoutLine[] = []): Line[] {
  const named = new Set(given.map(({ id }) => id))
  const spare = new Map<string, string[]>(before.map(({ agentId }) => [agentId, []]))
  for (const { id, agentId } of before) if (!named.has(id)) spare.get(agentId)!.push(id)
  return given.map((line) => ({
    ...line,
    id: line.id ?? spare.get(line.agentId)?.shift() ?? randomUUID(),
  }))
}

/** A batch's lines after an edit. Undefined if the edit leaves them alone. */
export function linesAfter(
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

export async function addLines(
  ctx: RequestContext,
  batchId: string,
  lines: Line[],
  before: PayoutLine[] = [],
): Promise<void> {
  const agentIds = lines.map(({ agentId }) => agentId)
  await requireIds(ctx, "agents", agentIds, "lines")
  const notes = lines.map(({ note }) => note ?? "")
  const given = unnest("given", {
    id: columnOf("uuid", lines, "id"),
    agentId: arrayOf("uuid", agentIds),
    amount: columnOf("bigint", lines, "amount"),
    note: arrayOf("text", notes),
  })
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
