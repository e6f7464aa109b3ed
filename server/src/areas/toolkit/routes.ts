import { randomUUID } from "node:crypto"
import { api, fileKindOf, foldText, Problem } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { edited } from "../../platform/database/fragments"
import { lockRecord, lockForDelete, requireRow, requireIds } from "../../platform/database/records"
import { attachFile, discardFiles } from "../../shared/files/attachments"
import type { Router } from "../../platform/http/router"
import { attaches, listItems, readItem } from "./queries"

async function detachFromModules(ctx: RequestContext, itemId: string): Promise<void> {
  const programs = await ctx.rows<{ id: string }>(sql`
    update programs p set version = version + 1, modules = (
      select jsonb_agg(case when module ->> 'toolkitItemId' = ${itemId} then module || '{"toolkitItemId": null}' else module end order by n)
      from jsonb_array_elements(p.modules) with ordinality as each (module, n))
    where ${attaches(sql`${itemId}::text`)} returning id`)
  for (const { id } of programs) ctx.publish({ type: "program.changed", programId: id })
}

export function serveToolkit(router: Router): void {
  router.serve(api.toolkit.list, (ctx, { query }) => listItems(ctx, query))

  router.serve(api.toolkit.get, (ctx, { params }) => readItem(ctx, params.id))

  router.serve(
    api.toolkit.create,
    async (ctx, { body: { id = randomUUID(), folderId, title, kind, fileKey, url } }) => {
      await requireIds(ctx, "toolkit_folders", [folderId], "folderId")
      const file = kind === "link" ? undefined : await attachFile(ctx, fileKey!, "toolkit")
      // The content decides a file's kind, whatever the caller took it for.
      await ctx.run(sql`
      insert into toolkit_items (id, folder_id, title, search, kind, file_key, size_bytes, url)
      values (${id}, ${folderId}, ${title}, ${foldText(title)}, ${file ? fileKindOf(file.mimeType) : kind},
        ${file && fileKey}, ${file?.sizeBytes}, ${file ? null : url})`)
      ctx.publish({ type: "toolkit.changed" })
      return readItem(ctx, id)
    },
  )

  router.serve(
    api.toolkit.update,
    async (ctx, { params: { id }, body: { version, folderId, title, url } }) => {
      await lockRecord(ctx, "toolkit_items", id, version)
      await requireIds(ctx, "toolkit_folders", [folderId], "folderId")
      const isLink = (await readItem(ctx, id)).kind === "link"
      if (url !== undefined && isLink !== (url !== null))
        throw Problem.onField("url", isLink ? "Enter the link." : "Only a link has a URL.")
      await ctx.run(
        sql`update toolkit_items set ${edited({ folder_id: folderId, title, search: title && foldText(title), url })} where id = ${id}`,
      )
      ctx.publish({ type: "toolkit.changed" })
      return readItem(ctx, id)
    },
  )

  router.serve(api.toolkit.remove, async (ctx, { params: { id }, query }) => {
    await lockForDelete(ctx, "toolkit_items", id, query.version)
    const { fileKey } = await requireRow<{ fileKey: string | null }>(
      ctx,
      "toolkit_items",
      id,
      sql`delete from toolkit_items where id = ${id} returning file_key as "fileKey"`,
    )
    await discardFiles(ctx, sql`id = ${fileKey}`)
    await detachFromModules(ctx, id)
    ctx.publish({ type: "toolkit.changed" })
  })
}
