import { Problem } from "@field-agency/core"

import { db } from "#database"
import type { RequestContext } from "#platform"
import { requireRow } from "#records"
import { selectFile, type StoredFile } from "../../shared/files/attachments"
import { visibleToActor } from "../toolkit/queries"

/** Links get forwarded, so an agent's token opens toolkit files and never a document, even their own. */
export async function findVisibleFile(ctx: RequestContext, key: string): Promise<StoredFile> {
  const file = await requireRow(ctx, "files", key, selectFile(key, ctx.now))
  if (ctx.actor.kind === "manager") return file
  const items = db.selectFrom("toolkit_items as t").where("fileKey", "=", key)
  if (await ctx.run(items.where(visibleToActor(ctx)))) return file
  throw new Problem("forbidden", "You may not open this file.")
}
