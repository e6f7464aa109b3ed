import { randomUUID } from "node:crypto"
import { api, fileKindOf, foldText, Problem } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { edited } from "../database/fragments"
import { hold, holdToDelete, need, needAll } from "../database/records"
import { attachFile, discardFiles } from "../files/attachments"
import type { Router } from "../http/router"
import { attaches, listItems, readItem } from "./items"

async function detachFromModules(act: Act, itemId: string): Promise<void> {
  const programs = await act.rows<{ id: string }>(sql`
    update programs p set version = version + 1, modules = (
      select jsonb_agg(case when module ->> 'toolkitItemId' = ${itemId} then module || '{"toolkitItemId": null}' else module end order by n)
      from jsonb_array_elements(p.modules) with ordinality as each (module, n))
    where ${attaches(sql`${itemId}::text`)} returning id`)
  for (const { id } of programs) act.announce({ type: "program.changed", programId: id })
}

export function serveToolkit(router: Router): void {
  router.serve(api.toolkit.list, (act, { query }) => listItems(act, query))

  router.serve(api.toolkit.get, (act, { params }) => readItem(act, params.id))

  router.serve(
    api.toolkit.create,
    async (act, { body: { id = randomUUID(), folderId, title, kind, fileKey, url } }) => {
      await needAll(act, "toolkit_folders", [folderId], "folderId")
      const file = kind === "link" ? undefined : await attachFile(act, fileKey!, "toolkit")
      // The content decides a file's kind, whatever the caller took it for.
      await act.run(sql`
      insert into toolkit_items (id, folder_id, title, search, kind, file_key, size_bytes, url)
      values (${id}, ${folderId}, ${title}, ${foldText(title)}, ${file ? fileKindOf(file.mimeType) : kind},
        ${file && fileKey}, ${file?.sizeBytes}, ${file ? null : url})`)
      act.announce({ type: "toolkit.changed" })
      return readItem(act, id)
    },
  )

  router.serve(
    api.toolkit.update,
    async (act, { params: { id }, body: { version, folderId, title, url } }) => {
      await hold(act, "toolkit_items", id, version)
      await needAll(act, "toolkit_folders", [folderId], "folderId")
      const isLink = (await readItem(act, id)).kind === "link"
      if (url !== undefined && isLink !== (url !== null))
        throw Problem.onField("url", isLink ? "Enter the link." : "Only a link has a URL.")
      await act.run(
        sql`update toolkit_items set ${edited({ folder_id: folderId, title, search: title && foldText(title), url })} where id = ${id}`,
      )
      act.announce({ type: "toolkit.changed" })
      return readItem(act, id)
    },
  )

  router.serve(api.toolkit.remove, async (act, { params: { id }, query }) => {
    await holdToDelete(act, "toolkit_items", id, query.version)
    const { fileKey } = await need<{ fileKey: string | null }>(
      act,
      "toolkit_items",
      id,
      sql`delete from toolkit_items where id = ${id} returning file_key as "fileKey"`,
    )
    await discardFiles(act, sql`id = ${fileKey}`)
    await detachFromModules(act, id)
    act.announce({ type: "toolkit.changed" })
  })
}
