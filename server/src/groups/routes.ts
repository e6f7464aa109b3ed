import { randomUUID } from "node:crypto"
import {
  api,
  applyItemChanges,
  type Audience,
  type Group,
  type GroupChange,
  type GroupSummary,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { audienceWhere } from "../agents/filters"
import { edited } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { existingIds, hold, need, needAll, refuseForeign, remove } from "../database/records"
import type { Router } from "../http/router"

const COLUMNS = sql`
  g.id, g.agency_id as "agencyId", g.name, g.version,
  (select count(*) from group_members where group_id = g.id) as "agentCount"`

const readGroup = (act: Act, id: string): Promise<Group> =>
  need(
    act,
    "groups",
    id,
    sql`
    select ${COLUMNS}, to_json(array(select agent_id from group_members where group_id = g.id)) as "agentIds"
    from groups g where id = ${id}`,
  )

async function addMembers(act: Act, groupId: string, audience: Audience): Promise<void> {
  const added = await act.run(sql`
    insert into group_members (group_id, agent_id)
    select ${groupId}, a.id from agents a where ${await audienceWhere(act, audience)} on conflict do nothing`)
  act.added(added, "group_members")
}

async function removeMembers(act: Act, groupId: string, agentIds: string[]): Promise<void> {
  await act.run(
    sql`delete from group_members where group_id = ${groupId} and agent_id = any(${agentIds}::uuid[])`,
  )
}

async function changeMembers(
  act: Act,
  id: string,
  { agentIds, addAgentIds, add, removeAgentIds, itemChanges }: GroupChange,
): Promise<Group> {
  if (agentIds) {
    await act.run(
      sql`delete from group_members where group_id = ${id} and agent_id <> all (${agentIds}::uuid[])`,
    )
    await addMembers(act, id, { agentIds })
  }
  if (itemChanges) {
    const named = itemChanges.map((item) => item.id)
    await refuseForeign(act, "agents", named)
    await removeMembers(act, id, named)
    const joining = await existingIds(act, "agents", applyItemChanges<string>([], itemChanges))
    await addMembers(act, id, { agentIds: joining })
  }
  if (addAgentIds) await addMembers(act, id, { agentIds: addAgentIds })
  if (add) await addMembers(act, id, add)
  if (removeAgentIds) {
    await needAll(act, "agents", removeAgentIds, "removeAgentIds")
    await removeMembers(act, id, removeAgentIds)
  }
  act.announce({ type: "group.changed", groupId: id })
  return readGroup(act, id)
}

export function serveGroups(router: Router): void {
  router.serve(api.groups.list, (act, { query }) =>
    pageOfRows<GroupSummary>(
      act,
      { columns: COLUMNS, from: sql`groups g`, order: ["g.name", "g.id"] },
      query,
    ),
  )

  router.serve(api.groups.get, (act, { params }) => readGroup(act, params.id))

  router.serve(api.groups.create, async (act, { body }) => {
    const id = body.id ?? randomUUID()
    await act.run(sql`insert into groups (id, name) values (${id}, ${body.name})`)
    return changeMembers(act, id, body)
  })

  router.serve(api.groups.update, async (act, { params: { id }, body }) => {
    await hold(act, "groups", id, body.version)
    await act.run(sql`update groups set ${edited({ name: body.name })} where id = ${id}`)
    return changeMembers(act, id, body)
  })

  router.serve(api.groups.remove, async (act, { params: { id }, query }) => {
    await remove(act, "groups", id, query.version)
    act.announce({ type: "group.changed", groupId: id })
  })
}
