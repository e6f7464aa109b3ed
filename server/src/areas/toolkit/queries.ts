import {
  searchWords,
  type FilePreview,
  type FolderQuery,
  type Page,
  type PageQuery,
  type ToolkitFolder,
  type ToolkitItem,
} from "@field-agency/core"
import { sql, type Expression } from "kysely"

import {
  allOf,
  containing,
  db,
  expressionsOn,
  jsonArray,
  jsonRow,
  selectPage,
  type Condition,
} from "#database"
import type { RequestContext } from "#platform"
import { listerOf, readerOf, requireIds, requireRow } from "#records"
import { actorIsActive } from "../../shared/agent-filters"
import { availableFiles } from "../../shared/files/attachments"

const eb = expressionsOn<{ t: "toolkit_items"; p: "programs" }>()

export const FOLDER_COLUMNS = ["id", "agencyId", "name", "parentId", "version"] as const
const FOLDERS = db.selectFrom("toolkit_folders").select(FOLDER_COLUMNS)
export const listFolders = listerOf(FOLDERS, ["name", "id"])
export const readFolder = readerOf("toolkit_folders", FOLDERS)

export async function listOwnFolders(
  ctx: RequestContext,
  query: FolderQuery,
): Promise<Page<ToolkitFolder>> {
  const { parentId } = query
  if (parentId !== "top") await requireIds(ctx, "toolkit_folders", [parentId])
  const folders = FOLDERS.where(({ and }) =>
    allOf(actorIsActive(ctx), parentId && and({ parentId: parentId === "top" ? null : parentId })),
  )
  return selectPage(ctx, folders, query, { order: ["name", "id"] })
}

const ITEMS = db
  .selectFrom("toolkit_items as t")
  .select(["id", "agencyId", "folderId", "title", "kind", "fileKey", "url"])
  .select(["sizeBytes", "viewCount", "version"])

/** On `programs p`: one of its modules attaches this item. */
export const attaches = (itemId: Expression<string>): Condition =>
  sql`${eb.ref("p.modules")} @> jsonb_build_array(jsonb_build_object('toolkitItemId', ${itemId}))`

const ATTACHING_PROGRAMS = db.selectFrom("programs as p").where(attaches(eb.ref("t.id")))

const USED_IN = ATTACHING_PROGRAMS.orderBy("p.title").select(
  jsonRow("programs as p", ["id", "title"]).as("program"),
)

const USED_IN_FAQ = eb
  .selectFrom("faq_links as l")
  .innerJoin("faq_entries as f", "f.id", "l.entryId")
  .select(jsonRow("faq_entries as f", ["id", "question"]).as("faq"))
  .whereRef("l.itemId", "=", "t.id")
  .orderBy("f.question")

const ITEM_DETAILS = ITEMS.select([
  jsonArray(USED_IN).as("usedIn"),
  jsonArray(USED_IN_FAQ).as("usedInFaq"),
])

/** On `toolkit_items t`. Until approved, an agent may open only what their own programs attach. */
export function visibleToActor(ctx: RequestContext): Condition {
  const { actor } = ctx
  if (actor.kind === "manager") return sql.lit(true)
  const assigned = ATTACHING_PROGRAMS.innerJoin("assignments as s", "s.programId", "p.id")
  return eb.or([actorIsActive(ctx), eb.exists(assigned.where("s.agentId", "=", actor.id))])
}

export async function listItems(
  ctx: RequestContext,
  query: PageQuery & { folderId?: string; q?: string },
): Promise<Page<ToolkitItem>> {
  const { folderId, q } = query
  if (folderId !== "top") await requireIds(ctx, "toolkit_folders", [folderId])
  const where = allOf(
    visibleToActor(ctx),
    folderId && eb.and({ "t.folderId": folderId === "top" ? null : folderId }),
    q && sql`${eb.ref("t.search")} like all (${searchWords(q).map(containing)}::text[])`,
  )
  return selectPage(ctx, ITEMS.where(where), query, { order: ["t.title", "t.id"] })
}

export const readItem = readerOf("toolkit_items", ITEM_DETAILS)

const selectPages = (ctx: RequestContext, key: string) =>
  availableFiles(ctx.now).select(["pages", "pagesDueAt"]).where("id", "=", key)

export async function readPreview(ctx: RequestContext, key: string): Promise<FilePreview> {
  const { pages, pagesDueAt } = await requireRow(ctx, "files", key, selectPages(ctx, key))
  return { text: pages, pending: pagesDueAt !== null }
}

/** A file's pages as Markdown, if they are made and it has not been deleted. */
export const findPages = async (ctx: RequestContext, key: string): Promise<string | undefined> =>
  (await ctx.find(selectPages(ctx, key)))?.pages ?? undefined
