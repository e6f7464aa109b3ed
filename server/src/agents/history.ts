import type { HistoryAction, HistoryEntry, Page, PageQuery } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { jsonb } from "../database/fragments"
import { pageOfRows } from "../database/paging"

/** Adds one entry to the history of each agent, in one statement. */
export async function record(
  act: Act,
  agentIds: string[],
  action: HistoryAction,
  { subject, note }: { subject?: string; note?: string | null } = {},
): Promise<void> {
  if (agentIds.length === 0) return
  await act.run(sql`
    insert into history (agent_id, at, action, actor, subject, note)
    select unnest(${agentIds}::uuid[]), ${act.now}, ${action}, ${jsonb(act.actor)}, ${subject}, ${note}`)
}

export function listHistory(
  act: Act,
  agentId: string,
  page: PageQuery,
): Promise<Page<HistoryEntry>> {
  return pageOfRows(
    act,
    {
      columns: sql`h.id::text as id, at, action, actor, subject, note`,
      from: sql`history h`,
      where: sql`agent_id = ${agentId}`,
      order: ["h.id"],
      descending: true,
    },
    page,
  )
}
