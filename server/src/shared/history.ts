import type { HistoryAction, HistoryEntry, Page, PageQuery } from "@field-agency/core"
import { sql } from "kysely"

import { arrayOf, db, jsonb, selectPage, unnest } from "#database"
import type { AgencyContext, RequestContext } from "#platform"
import { touch } from "#records"
import { kindLabel } from "./document-labels"

/** Deleting the agent would lose this work, so it makes a pending delete stale. */
const AGENTS_WORK: HistoryAction[] = [
  "module.completed",
  "target.submitted",
  "target.recorded",
  "target.approved",
]

const COLUMNS = ["at", "action", "actor", "subject", "note"] as const
const INSERT = db.insertInto("history").columns(["agentId", ...COLUMNS, "kinds"])
const ENTRIES = db
  .selectFrom("history as h")
  .select((eb) => [eb.cast<string>("h.id", "text").as("id"), ...COLUMNS])

type Details = { subject?: string; note?: string | null }

/** The statement behind `addHistory`. */
export const insertHistory = (
  ctx: RequestContext,
  agentIds: string[],
  action: HistoryAction,
  { subject, note }: Details = {},
) =>
  INSERT.expression(sql`select unnest(${arrayOf("uuid", agentIds)}), ${ctx.now}, ${action},
    ${jsonb(ctx.actor)}, ${subject}, ${note}, null`)

/** Adds one entry to the history of each agent. */
export async function addHistory(
  ctx: RequestContext,
  agentIds: string[],
  action: HistoryAction,
  details?: Details,
): Promise<void> {
  if (agentIds.length === 0) return
  await ctx.run(insertHistory(ctx, agentIds, action, details))
  if (AGENTS_WORK.includes(action)) await touch(ctx, "agents", agentIds)
}

/** Like `addHistory`, where the subject or the note differs from agent to agent. */
export async function addHistoryEntries(
  ctx: AgencyContext & Pick<HistoryEntry, "actor">,
  action: HistoryAction,
  entries: (Details & { agentId: string; kinds?: string[] })[],
): Promise<void> {
  if (entries.length === 0) return
  const texts = entries.map((entry) => ({ ...entry, kinds: JSON.stringify(entry.kinds) }))
  const given = unnest("n", texts, {
    agentId: "uuid",
    subject: "text",
    note: "text",
    kinds: "jsonb",
  })
  const rows = sql`select agent_id, ${ctx.now}, ${action}, ${jsonb(ctx.actor)}, subject, note, kinds from ${given}`
  await ctx.run(INSERT.expression(rows))
}

/** An entry cannot be edited, and one from an earlier release may name a document by its kind. */
const readable = (entry: HistoryEntry): HistoryEntry =>
  entry.subject && entry.action.startsWith("document.")
    ? { ...entry, subject: kindLabel(entry.subject) }
    : entry

export async function listHistory(
  ctx: RequestContext,
  agentId: string,
  query: PageQuery,
): Promise<Page<HistoryEntry>> {
  const entries = ENTRIES.where("agentId", "=", agentId)
  const page = await selectPage(ctx, entries, query, { order: ["h.id"], descending: true })
  return { ...page, items: page.items.map(readable) }
}
