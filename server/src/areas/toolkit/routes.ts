import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { createFolder, createItem, deleteFolder, deleteItem, editFolder, editItem } from "./actions"
import { listFolders, listItems, readFolder, readItem, readPreview } from "./queries"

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
  router.serve(api.toolkit.preview, (ctx, { params }) => readPreview(ctx, params.key))
  router.serve(api.toolkit.create, (ctx, { body }) => createItem(ctx, body))
  router.serve(api.toolkit.update, (ctx, { params, body }) => editItem(ctx, params.id, body))
  router.serve(api.toolkit.remove, (ctx, { params, query }) =>
    deleteItem(ctx, params.id, query.version),
  )
}
