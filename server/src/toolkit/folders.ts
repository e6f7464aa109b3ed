import { randomUUID } from "node:crypto"
import { api, Problem, type ToolkitFolder } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { edited } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { hold, need, needAll, remove, takeTurn } from "../database/records"
import type { Router } from "../http/router"

const COLUMNS = sql`id, agency_id as "agencyId", name, parent_id as "parentId", version`

async function checkParent(
  act: Act,
  id: string,
  parentId: string | null | undefined,
): Promise<void> {
  if (!parentId) return
  await needAll(act, "toolkit_folders", [parentId], "parentId")
  const loops = await act.run(sql`
    with recursive above (id) as (
      select ${parentId}::uuid union select f.parent_id from toolkit_folders f join above using (id))
    select from above where id = ${id}`)
  if (loops) throw Problem.onField("parentId", "A folder cannot move into itself.")
}

export function serveFolders(router: Router): void {
  router.serve(api.folders.list, (act, { query }) =>
    pageOfRows<ToolkitFolder>(
      act,
      { columns: COLUMNS, from: sql`toolkit_folders`, order: ["name", "id"] },
      query,
    ),
  )

  router.serve(api.folders.get, (act, { params: { id } }) =>
    need<ToolkitFolder>(
      act,
      "toolkit_folders",
      id,
      sql`select ${COLUMNS} from toolkit_folders where id = ${id}`,
    ),
  )

  router.serve(api.folders.create, async (act, { body: { id = randomUUID(), name, parentId } }) => {
    await checkParent(act, id, parentId)
    act.announce({ type: "toolkit.changed" })
    return act.one<ToolkitFolder>(
      sql`insert into toolkit_folders (id, name, parent_id) values (${id}, ${name}, ${parentId}) returning ${COLUMNS}`,
    )
  })

  router.serve(
    api.folders.update,
    async (act, { params: { id }, body: { version, name, parentId } }) => {
      await takeTurn(act, "toolkit_folders")
      await hold(act, "toolkit_folders", id, version)
      await checkParent(act, id, parentId)
      act.announce({ type: "toolkit.changed" })
      return act.one<ToolkitFolder>(
        sql`update toolkit_folders set ${edited({ name, parent_id: parentId })} where id = ${id} returning ${COLUMNS}`,
      )
    },
  )

  router.serve(api.folders.remove, async (act, { params: { id }, query }) => {
    const holdsAnything = await act.run(sql`
      select from toolkit_items where folder_id = ${id} union all select from toolkit_folders where parent_id = ${id} limit 1`)
    if (holdsAnything)
      throw new Problem("in_use", "This folder is not empty. Move or delete what is in it first.")
    await remove(act, "toolkit_folders", id, query.version)
    act.announce({ type: "toolkit.changed" })
  })
}
