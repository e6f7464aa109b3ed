import { api, foldText, Problem } from "@field-agency/core"

import type { Router } from "#platform"
import { lockRecord, requireIds, updateRecord } from "#records"
import { createFolder, createItem, deleteFolder, deleteItem, editFolder } from "./actions"
import { listFolders, listItems, readFolder, readItem } from "./queries"

export function serveToolkit(router: Router): void {
  router.serve(api.folders.list, (ctx, { query }) => listFolders(ctx, query))

  router.serve(api.folders.get, (ctx, { params }) => readFolder(ctx, params.id))

  router.serve(api.folders.create, (ctx, { body }) => createFolder(ctx, body))

  router.serve(api.folders.update, (ctx, { params, body }) => editFolder(ctx, params.id, body))

  router.serve(api.folders.remove, (ctx, { params, query }) =>
    deleteFolder(ctx, params.id, query.version),
  )

  router.serve(api.toolkit.list, (ctx, { query }) => listItems(ctx, query))

  router.serve(api.toolkit.get, (ctx, { params }) => readItem(ctx, params.id))

  router.serve(api.toolkit.create, (ctx, { body }) => createItem(ctx, body))

  router.serve(api.toolkit.update, async (ctx, { params: { id }, body }) => {
    const { version, folderId, title, url } = body
    await lockRecord(ctx, "toolkit_items", id, version)
    await requireIds(ctx, "toolkit_folders", [folderId], "folderId")
    const isLink = (await readItem(ctx, id)).kind === "link"
    if (url !== undefined && isLink !== (url !== null))
      throw Problem.onField("url", isLink ? "Enter the link." : "Only a link has a URL.")
    const search = title && foldText(title)
    await updateRecord(ctx, "toolkit_items", id, { folderId, title, search, url })
    ctx.publish({ type: "toolkit.changed" })
    return readItem(ctx, id)
  })

  router.serve(api.toolkit.remove, (ctx, { params, query }) =>
    deleteItem(ctx, params.id, query.version),
  )
}
