import { randomUUID } from "node:crypto"
import {
  FILE_TYPES,
  fileKindOf,
  foldText,
  Problem,
  type FolderChange,
  type NewFolder,
  type NewToolkitItem,
  type ToolkitFolder,
  type ToolkitItemChange,
  type ToolkitItemDetail,
  type ToolkitView,
} from "@field-agency/core"
import { sql } from "kysely"

import { db, NEXT_VERSION } from "#database"
import type { RequestContext } from "#platform"
import { deleteRecord, lockRecord, requireIds, takeAdvisoryLock, updateRecord } from "#records"
import { attachFile, discardFiles } from "../../shared/files/attachments"
import { queuePages } from "../../shared/files/pages"
import { attaches, FOLDER_COLUMNS, readFolder, readItem, visibleToActor } from "./queries"

async function checkParent(
  ctx: RequestContext,
  id: string,
  parentId?: string | null,
): Promise<void> {
  if (!parentId) return
  await requireIds(ctx, "toolkit_folders", [parentId], "parentId")
  const ancestors = db.withRecursive("above(id)", (query) =>
    query
      .selectNoFrom(sql<string | null>`${parentId}::uuid`.as("id"))
      .union(
        query
          .selectFrom("toolkit_folders as f")
          .innerJoin("above", "above.id", "f.id")
          .select("f.parentId as id"),
      ),
  )
  if (await ctx.find(ancestors.selectFrom("above").select("id").where("id", "=", id)))
    throw Problem.onField("parentId", "A folder cannot move into itself.")
}

/** Not a unique index, since earlier releases allowed twins. Those stay until one is renamed. */
async function checkNameIsFree(
  ctx: RequestContext,
  { id, name, parentId }: Pick<ToolkitFolder, "id" | "name" | "parentId">,
): Promise<void> {
  const twins = db
    .selectFrom("toolkit_folders")
    .where("id", "<>", id)
    .where((eb) => eb.and({ parentId }))
    .where(({ ref }) => sql<boolean>`lower(${ref("name")}) = lower(${name} collate "und-x-icu")`)
  if (await ctx.run(twins))
    throw Problem.onField("name", `A folder called ${name} is already there.`, "duplicate")
}

export async function createFolder(ctx: RequestContext, folder: NewFolder): Promise<ToolkitFolder> {
  const { id = randomUUID(), name, parentId = null } = folder
  await takeAdvisoryLock(ctx, "toolkit_folders")
  await checkParent(ctx, id, parentId)
  await checkNameIsFree(ctx, { id, name, parentId })
  ctx.publish({ type: "toolkit.changed" })
  const insert = db.insertInto("toolkit_folders").values({ id, name, parentId })
  return ctx.one(insert.returning(FOLDER_COLUMNS))
}

export async function editFolder(
  ctx: RequestContext,
  id: string,
  { version, name, parentId }: FolderChange,
): Promise<ToolkitFolder> {
  await takeAdvisoryLock(ctx, "toolkit_folders")
  await lockRecord(ctx, "toolkit_folders", id, version)
  await checkParent(ctx, id, parentId)
  const before = await readFolder(ctx, id)
  const update = db.updateTable("toolkit_folders").set({ name, parentId, version: NEXT_VERSION })
  const after = await ctx.one(update.where("id", "=", id).returning(FOLDER_COLUMNS))
  if (after.name !== before.name || after.parentId !== before.parentId)
    await checkNameIsFree(ctx, after)
  ctx.publish({ type: "toolkit.changed" })
  return after
}

export async function deleteFolder(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  const items = db.selectFrom("toolkit_items").select("id").where("folderId", "=", id)
  const folders = db.selectFrom("toolkit_folders").select("id").where("parentId", "=", id)
  if (await ctx.find(items.unionAll(folders).limit(sql.lit(1))))
    throw new Problem("in_use", "This folder is not empty. Move or delete what is in it first.")
  await deleteRecord(ctx, "toolkit_folders", id, version)
  ctx.publish({ type: "toolkit.changed" })
}

async function detachFromModules(ctx: RequestContext, itemId: string): Promise<void> {
  const update = db.updateTable("programs as p").set(({ ref }) => ({
    version: NEXT_VERSION,
    modules: sql`(
      select jsonb_agg(case when module ->> 'toolkitItemId' = ${itemId} then module || '{"toolkitItemId": null}' else module end order by n)
      from jsonb_array_elements(${ref("p.modules")}) with ordinality as each (module, n))`,
  }))
  const programs = await ctx.rows(update.where(attaches(sql`${itemId}::text`)).returning("id"))
  for (const { id } of programs) ctx.publish({ type: "program.changed", programId: id })
}

export async function createItem(
  ctx: RequestContext,
  { id = randomUUID(), folderId, title, kind, fileKey, url }: NewToolkitItem,
): Promise<ToolkitItemDetail> {
  await requireIds(ctx, "toolkit_folders", [folderId], "folderId")
  const file = kind === "link" ? undefined : await attachFile(ctx, fileKey!, "toolkit")
  // The content decides a file's kind, whatever the caller took it for. It is never a photo.
  const content = file
    ? { kind: fileKindOf(file.mimeType) as typeof kind, fileKey, sizeBytes: file.sizeBytes }
    : { kind, url }
  const item = { id, folderId, title, search: foldText(title), ...content }
  await ctx.run(db.insertInto("toolkit_items").values(item))
  if (content.kind === "document") await queuePages(ctx, sql.val(fileKey!))
  ctx.publish({ type: "toolkit.changed" })
  return readItem(ctx, id)
}

async function renameFile(ctx: RequestContext, key: string, title: string): Promise<void> {
  const file = await ctx.find(db.selectFrom("files").select("mimeType").where("id", "=", key))
  // An item outlives a deleted file.
  if (!file) return
  const ending = `.${Object.keys(FILE_TYPES).find((one) => FILE_TYPES[one]!.mimeType === file.mimeType)}`
  // A download keeps only what follows a slash.
  const name = title.replace(/[/\\]/g, "-") + (title.toLowerCase().endsWith(ending) ? "" : ending)
  await ctx.run(db.updateTable("files").set({ name }).where("id", "=", key))
}

export async function editItem(
  ctx: RequestContext,
  id: string,
  { version, folderId, title, url }: ToolkitItemChange,
): Promise<ToolkitItemDetail> {
  await lockRecord(ctx, "toolkit_items", id, version)
  await requireIds(ctx, "toolkit_folders", [folderId], "folderId")
  const before = await readItem(ctx, id)
  const isLink = before.kind === "link"
  if (url !== undefined && isLink !== (url !== null))
    throw Problem.onField("url", isLink ? "Enter the link." : "Only a link has a URL.")
  const search = title && foldText(title)
  await updateRecord(ctx, "toolkit_items", id, { folderId, title, search, url })
  if (before.fileKey && title && title !== before.title)
    await renameFile(ctx, before.fileKey, title)
  ctx.publish({ type: "toolkit.changed" })
  return readItem(ctx, id)
}

export async function deleteItem(ctx: RequestContext, id: string, version?: number): Promise<void> {
  await lockRecord(ctx, "toolkit_items", id, version, "delete")
  const remove = db.deleteFrom("toolkit_items").where("id", "=", id)
  const { fileKey } = await ctx.one(remove.returning("fileKey"))
  await discardFiles(ctx, sql`id = ${fileKey}`)
  await detachFromModules(ctx, id)
  ctx.publish({ type: "toolkit.changed" })
}

export async function addView(ctx: RequestContext, id: string): Promise<ToolkitView> {
  await requireIds(ctx, "toolkit_items", [id])
  const count = db
    .updateTable("toolkit_items as t")
    .set("viewCount", (eb) => eb("viewCount", "+", 1))
  if (!(await ctx.run(count.where("id", "=", id).where(visibleToActor(ctx)))))
    throw new Problem("forbidden", "The toolkit opens once you are approved.")
  const view = { itemId: id, agentId: ctx.actor.id, viewedAt: ctx.now }
  const insert = db.insertInto("toolkit_views").values(view)
  return ctx.one(insert.returning(["id", "itemId", "agentId", "viewedAt"]))
}
