import type { HistoryAction, HistoryEntry, Page, PageQuery } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../platform/context"
import { jsonb } from "../platform/database/fragments"
import { pageOfRows } from "../platform/database/paging"
import { touch } from "../platform/database/versions"
import { spellKind } from "./document-labels"

/** Work that is kept outside the agent's own row, and would be deleted with them. */
const AGENTS_WORK: HistoryAction[] = ["module.completed", "target.submitted", "target.approved"]

/** Adds one entry to the history of each agent. */
export async function addHistory(
  ctx: RequestContext,
  agentIds: string[],
  action: HistoryAction,
  { subject, note }: { subject?: string; note?: string | null } = {},
): Promise<void> {
  if (agentIds.length === 0) return
  await ctx.run(sql`
    insert into history (agent_id, at, action, actor, subject, note)
    select unnest(${agentIds}::uuid[]), ${ctx.now}, ${action}, ${jsonb(ctx.actor)}, ${subject}, ${note}`)
  if (AGENTS_WORK.includes(action)) await touch(ctx, "agents", agentIds)
}

/** An entry cannot be edited, and one from an earlier release may name a document by its kind. */
const readable = (entry: HistoryEntry): HistoryEntry =>
  entry.subject && entry.action.startsWith("document.")
    ? { ...entry, subject: spellKind(entry.subject) }
    : entry

export async function listHistory(
  ctx: RequestContext,
  agentId: string,
  query: PageQuery,
): Promise<Page<HistoryEntry>> {
  const page = await pageOfRows<HistoryEntry>(
    ctx,
    {
      columns: sql`h.id::text as id, at, action, actor, subject, note`,
      from: sql`history h`,
      where: sql`agent_id = ${agentId}`,
      order: ["h.id"],
      descending: true,
    },
    query,
  )
  return { ...page, items: page.items.map(readable) }
}
