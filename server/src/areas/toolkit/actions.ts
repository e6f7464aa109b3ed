import { Problem } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { NEXT_VERSION } from "../../platform/database/fragments"
import { db } from "../../platform/database/query-builder"
import { deleteRecord, requireIds } from "../../platform/database/records"
import { attaches, openToActor } from "./queries"

export async function checkParent(
  ctx: RequestContext,
  id: string,
  parentId: string | null | undefined,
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

export async function detachFromModules(ctx: RequestContext, itemId: string): Promise<void> {
  const update = db.updateTable("programs as p").set(({ ref }) => ({
    version: NEXT_VERSION,
    modules: sql`(
      select jsonb_agg(case when module ->> 'toolkitItemId' = ${itemId} then module || '{"toolkitItemId": null}' else module end order by n)
      from jsonb_array_elements(${ref("p.modules")}) with ordinality as each (module, n))`,
  }))
  const programs = await ctx.rows(update.where(attaches(sql`${itemId}::text`)).returning("id"))
  for (const { id } of programs) ctx.publish({ type: "program.changed", programId: id })
}

/** Counts the signed-in agent's view of an item. */
export async function recordView(
  ctx: RequestContext,
  id: string,
): Promise<{ id: string; itemId: string; agentId: string; viewedAt: string }> {
  await requireIds(ctx, "toolkit_items", [id])
  const count = db
    .updateTable("toolkit_items as t")
    .set("viewCount", (eb) => eb("viewCount", "+", 1))
  if (!(await ctx.run(count.where("id", "=", id).where(openToActor(ctx)))))
    throw new Problem("forbidden", "The toolkit opens once you are approved.")
  const view = { itemId: id, agentId: ctx.actor.id, viewedAt: ctx.now }
  const insert = db.insertInto("toolkit_views").values(view)
  return ctx.one(insert.returning(["id", "itemId", "agentId", "viewedAt"]))
}
