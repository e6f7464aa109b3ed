import {
  Problem,
  searchTerms,
  type Page,
  type PageQuery,
  type ToolkitItem,
  type ToolkitItemDetail,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { RequestContext } from "../../platform/context"
import { allOf, containing } from "../../platform/database/fragments"
import { pageOfRows } from "../../platform/database/paging"
import { requireRow, requireIds } from "../../platform/database/records"

const COLUMNS = sql`
  t.id, t.agency_id as "agencyId", t.folder_id as "folderId", t.title, t.kind, t.file_key as "fileKey", t.url,
  t.size_bytes as "sizeBytes", t.view_count as "viewCount", t.version`

/** On `programs p`: one of its modules attaches this item. */
export const attaches = (itemId: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`p.modules @> jsonb_build_array(jsonb_build_object('toolkitItemId', ${itemId}))`

/** On `toolkit_items t`. Until approved, an agent may open only what their own programs attach. */
export const openToActor = ({ actor }: RequestContext): RawBuilder<unknown> =>
  actor.kind === "manager"
    ? sql`true`
    : sql`(
      exists (select from agents where id = ${actor.id} and status = 'active')
      or exists (select from assignments s join programs p on p.id = s.program_id where s.agent_id = ${actor.id} and ${attaches(sql`t.id`)}))`

export async function listItems(
  ctx: RequestContext,
  query: PageQuery & { folderId?: string; q?: string },
): Promise<Page<ToolkitItem>> {
  const { folderId, q } = query
  if (folderId !== "top") await requireIds(ctx, "toolkit_folders", [folderId])
  const where = allOf(
    openToActor(ctx),
    folderId && (folderId === "top" ? sql`t.folder_id is null` : sql`t.folder_id = ${folderId}`),
    q && sql`t.search like all (${searchTerms(q).map(containing)}::text[])`,
  )
  return pageOfRows(
    ctx,
    { columns: COLUMNS, from: sql`toolkit_items t`, where, order: ["t.title", "t.id"] },
    query,
  )
}

export const readItem = (ctx: RequestContext, id: string): Promise<ToolkitItemDetail> =>
  requireRow(
    ctx,
    "toolkit_items",
    id,
    sql`
    select ${COLUMNS}, to_json(array(
      select json_build_object('id', p.id, 'title', p.title) from programs p where ${attaches(sql`t.id`)} order by p.title)) as "usedIn",
      to_json(array(
        select json_build_object('id', f.id, 'question', f.question) from faq_links l join faq_entries f on f.id = l.entry_id
        where l.item_id = t.id order by f.question)) as "usedInFaq"
    from toolkit_items t where t.id = ${id}`,
  )

/** Counts the acting agent's view of an item. */
export async function recordView(
  ctx: RequestContext,
  id: string,
): Promise<{ id: string; itemId: string; agentId: string; viewedAt: string }> {
  await requireIds(ctx, "toolkit_items", [id])
  if (
    !(await ctx.run(
      sql`update toolkit_items t set view_count = view_count + 1 where id = ${id} and ${openToActor(ctx)}`,
    ))
  ) {
    throw new Problem("forbidden", "The toolkit opens once you are approved.")
  }
  return ctx.one(sql`
    insert into toolkit_views (item_id, agent_id, viewed_at) values (${id}, ${ctx.actor.id}, ${ctx.now})
    returning id, item_id as "itemId", agent_id as "agentId", viewed_at as "viewedAt"`)
}
