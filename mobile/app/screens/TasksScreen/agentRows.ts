// What a task's shares and a payout's lines have in common: a typed row for each agent.
import { applyItemChanges, diffItems } from "@field-agency/core"
import { randomUUID } from "expo-crypto"

import { t } from "@/i18n"
import type { Failure } from "@/services/api"

interface AgentRow {
  id: string
  agentId: string | null
}

/** Rows that release 0.2.0 kept have no ids. Each takes that of its agent's row in `seen`. */
export function withRowIds<Row extends Partial<AgentRow>>(
  rows: Row[],
  seen: AgentRow[] = [],
): (Row & { id: string })[] {
  const spare = new Map<unknown, string[]>(seen.map(({ agentId }) => [agentId, []]))
  for (const { id, agentId } of seen) spare.get(agentId)!.push(id)
  return rows.map((row) => ({
    ...row,
    id: row.id ?? spare.get(row.agentId)?.shift() ?? randomUUID(),
  }))
}

/** The typed rows with what someone else has changed since `seen`. Undefined if that is nothing. */
export function withTheirChanges<Row extends AgentRow>(
  typed: Row[],
  seen: Row[],
  latest: Row[],
  fields: (keyof Row)[],
): Row[] | undefined {
  const changes = diffItems(seen, latest, fields)
  if (changes.length === 0) return undefined
  const typedIds = new Set(typed.map(({ id }) => id))
  const absent = new Map(latest.filter(({ id }) => !typedIds.has(id)).map((row) => [row.id, row]))
  return applyItemChanges(
    typed,
    changes.map((change) => absent.get(change.id) ?? change),
  )
}

/** The server can no longer name a deleted agent, but the form that holds their row can. */
export function namingDeleted(
  failure: Failure,
  nameOf: (agentId: string) => string | undefined,
): Failure {
  if (failure.kind !== "refused") return failure
  const names = (failure.missingIds ?? []).flatMap((id) => nameOf(id) ?? [])
  if (!names[0]) return failure
  const detail = t("changes.agentDeleted", { name: names[0], count: names.length })
  return { ...failure, detail, fields: undefined }
}
