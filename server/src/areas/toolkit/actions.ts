import { randomUUID } from "node:crypto"
import { api, Problem, type ToolkitFolder } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { edited } from "../../platform/database/fragments"
import { pageOfRows } from "../../platform/database/paging"
import {
  lockRecord,
  requireRow,
  requireIds,
  deleteRecord,
  takeAdvisoryLock,
} from "../../platform/database/records"
import type { Router } from "../../platform/http/router"

const COLUMNS = sql`id, agency_id as "agencyId", name, parent_id as "parentId", version`

async function checkParent(
  ctx: RequestContext,
  id: string,
  parentId: string | null | undefined,
): Promise<void> {
  if (!parentId) return
  await requireIds(ctx, "toolkit_folders", [parentId], "parentId")
  const loops = await ctx.run(sql`
    with recursive above (id) as (
      select ${parentId}::uuid union select f.parent_id from toolkit_folders f join above using (id))
    select from above where id = ${id}`)
  if (loops) throw Problem.onField("parentId", "A folder cannot move into itself.")
}

export function serveFolders(router: Router): void {
  router.serve(api.folders.list, (ctx, { query }) =>
    pageOfRows<ToolkitFolder>(
      ctx,
      { columns: COLUMNS, from: sql`toolkit_folders`, order: ["name", "id"] },
      query,
    ),
  )

  router.serve(api.folders.get, (ctx, { params: { id } }) =>
    requireRow<ToolkitFolder>(
      ctx,
      "toolkit_folders",
      id,
      sql`select ${COLUMNS} from toolkit_folders where id = ${id}`,
    ),
  )

  router.serve(api.folders.create, async (ctx, { body: { id = randomUUID(), name, parentId } }) => {
    await checkParent(ctx, id, parentId)
    ctx.publish({ type: "toolkit.changed" })
    return ctx.one<ToolkitFolder>(
      sql`insert into toolkit_folders (id, name, parent_id) values (${id}, ${name}, ${parentId}) returning ${COLUMNS}`,
    )
  })

  router.serve(
    api.folders.update,
    async (ctx, { params: { id }, body: { version, name, parentId } }) => {
      await takeAdvisoryLock(ctx, "toolkit_folders")
      await lockRecord(ctx, "toolkit_folders", id, version)
      await checkParent(ctx, id, parentId)
      ctx.publish({ type: "toolkit.changed" })
      return ctx.one<ToolkitFolder>(
        sql`update toolkit_folders set ${edited({ name, parent_id: parentId })} where id = ${id} returning ${COLUMNS}`,
      )
    },
  )

  router.serve(api.folders.remove, async (ctx, { params: { id }, query }) => {
    const holdsAnything = await ctx.run(sql`
      select from toolkit_items where folder_id = ${id} union all select from toolkit_folders where parent_id = ${id} limit 1`)
    if (holdsAnything)
      throw new Problem("in_use", "This folder is not empty. Move or delete what is in it first.")
    await deleteRecord(ctx, "toolkit_folders", id, query.version)
    ctx.publish({ type: "toolkit.changed" })
  })
}
