import { randomUUID } from "node:crypto"
import { api, fileKindOf, foldText, Problem } from "@field-agency/core"
import { sql } from "kysely"

import { NEXT_VERSION } from "../../platform/database/fragments"
import { selectPage } from "../../platform/database/paging"
import { db } from "../../platform/database/query-builder"
import {
  lockRecord,
  requireIds,
  requireRow,
  takeAdvisoryLock,
  updateRecord,
} from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { attachFile, discardFiles } from "../../shared/files/attachments"
import { checkParent, deleteFolder, detachFromModules } from "./actions"
import { FOLDER_COLUMNS, FOLDERS, listItems, readItem } from "./queries"

export function serveFolders(router: Router): void {
  router.serve(api.folders.list, (ctx, { query }) =>
    selectPage(ctx, FOLDERS, query, { order: ["name", "id"] }),
  )

  router.serve(api.folders.get, (ctx, { params: { id } }) =>
    requireRow(ctx, "toolkit_folders", id, FOLDERS.where("id", "=", id)),
  )

  router.serve(api.folders.create, async (ctx, { body: { id = randomUUID(), name, parentId } }) => {
    await checkParent(ctx, id, parentId)
    ctx.publish({ type: "toolkit.changed" })
    const insert = db.insertInto("toolkit_folders").values({ id, name, parentId })
    return ctx.one(insert.returning(FOLDER_COLUMNS))
  })

  router.serve(api.folders.update, async (ctx, { params: { id }, body }) => {
    const { version, name, parentId } = body
    await takeAdvisoryLock(ctx, "toolkit_folders")
    await lockRecord(ctx, "toolkit_folders", id, version)
    await checkParent(ctx, id, parentId)
    ctx.publish({ type: "toolkit.changed" })
    const update = db.updateTable("toolkit_folders").set({ name, parentId, version: NEXT_VERSION })
    return ctx.one(update.where("id", "=", id).returning(FOLDER_COLUMNS))
  })

  router.serve(api.folders.remove, (ctx, { params, query }) =>
    deleteFolder(ctx, params.id, query.version),
  )
}

export function serveToolkit(router: Router): void {
  router.serve(api.toolkit.list, (ctx, { query }) => listItems(ctx, query))

  router.serve(api.toolkit.get, (ctx, { params }) => readItem(ctx, params.id))

  router.serve(
    api.toolkit.create,
    async (ctx, { body: { id = randomUUID(), folderId, title, kind, fileKey, url } }) => {
      await requireIds(ctx, "toolkit_folders", [folderId], "folderId")
      const file = kind === "link" ? undefined : await attachFile(ctx, fileKey!, "toolkit")
      // The content decides a file's kind, whatever the caller took it for. It is never a photo.
      const content = file
        ? { kind: fileKindOf(file.mimeType) as typeof kind, fileKey, sizeBytes: file.sizeBytes }
        : { kind, url }
      const item = { id, folderId, title, search: foldText(title), ...content }
      await ctx.run(db.insertInto("toolkit_items").values(item))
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
      const search = title && foldText(title)
      await updateRecord(ctx, "toolkit_items", id, { folderId, title, search, url })
      ctx.publish({ type: "toolkit.changed" })
      return readItem(ctx, id)
    },
  )

  router.serve(api.toolkit.remove, async (ctx, { params: { id }, query }) => {
    await lockRecord(ctx, "toolkit_items", id, query.version, "delete")
    const remove = db.deleteFrom("toolkit_items").where("id", "=", id)
    const { fileKey } = await ctx.one(remove.returning("fileKey"))
    await discardFiles(ctx, sql`id = ${fileKey}`)
    await detachFromModules(ctx, id)
    ctx.publish({ type: "toolkit.changed" })
  })
}
