import { randomUUID } from "node:crypto"
import {
  api,
  applyItemChanges,
  type Audience,
  type Group,
  type GroupChange,
  type GroupSummary,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { audienceWhere } from "../../shared/agent-filters"
import { edited } from "../../platform/database/fragments"
import { pageOfRows } from "../../platform/database/paging"
import {
  existingIds,
  lockRecord,
  requireRow,
  requireIds,
  refuseForeign,
  deleteRecord,
} from "../../platform/database/records"
import type { Router } from "../../platform/http/router"

const COLUMNS = sql`
  g.id, g.agency_id as "agencyId", g.name, g.version,
  (select count(*) from group_members where group_id = g.id) as "agentCount"`

const readGroup = (ctx: RequestContext, id: string): Promise<Group> =>
  requireRow(
    ctx,
    "groups",
    id,
    sql`
    select ${COLUMNS}, to_json(array(select agent_id from group_members where group_id = g.id)) as "agentIds"
    from groups g where id = ${id}`,
  )

async function addMembers(ctx: RequestContext, groupId: string, audience: Audience): Promise<void> {
  const added = await ctx.run(sql`
    insert into group_members (group_id, agent_id)
    select ${groupId}, a.id from agents a where ${await audienceWhere(ctx, audience)} on conflict do nothing`)
  ctx.analyzeAfterCommit(added, "group_members")
}

async function removeMembers(
  ctx: RequestContext,
  groupId: string,
  agentIds: string[],
): Promise<void> {
  await ctx.run(
    sql`delete from group_members where group_id = ${groupId} and agent_id = any(${agentIds}::uuid[])`,
  )
}

async function changeMembers(
  ctx: RequestContext,
  id: string,
  { agentIds, addAgentIds, add, removeAgentIds, itemChanges }: GroupChange,
): Promise<Group> {
  if (agentIds) {
    await ctx.run(
      sql`delete from group_members where group_id = ${id} and agent_id <> all (${agentIds}::uuid[])`,
    )
    await addMembers(ctx, id, { agentIds })
  }
  if (itemChanges) {
    const named = itemChanges.map((item) => item.id)
    await refuseForeign(ctx, "agents", named)
    await removeMembers(ctx, id, named)
    const joining = await existingIds(ctx, "agents", applyItemChanges<string>([], itemChanges))
    await addMembers(ctx, id, { agentIds: joining })
  }
  if (addAgentIds) await addMembers(ctx, id, { agentIds: addAgentIds })
  if (add) await addMembers(ctx, id, add)
  if (removeAgentIds) {
    await requireIds(ctx, "agents", removeAgentIds, "removeAgentIds")
    await removeMembers(ctx, id, removeAgentIds)
  }
  ctx.publish({ type: "group.changed", groupId: id })
  return readGroup(ctx, id)
}

export function serveGroups(router: Router): void {
  router.serve(api.groups.list, (ctx, { query }) =>
    pageOfRows<GroupSummary>(
      ctx,
      { columns: COLUMNS, from: sql`groups g`, order: ["g.name", "g.id"] },
      query,
    ),
  )

  router.serve(api.groups.get, (ctx, { params }) => readGroup(ctx, params.id))

  router.serve(api.groups.create, async (ctx, { body }) => {
    const id = body.id ?? randomUUID()
    await ctx.run(sql`insert into groups (id, name) values (${id}, ${body.name})`)
    return changeMembers(ctx, id, body)
  })

  router.serve(api.groups.update, async (ctx, { params: { id }, body }) => {
    await lockRecord(ctx, "groups", id, body.version)
    await ctx.run(sql`update groups set ${edited({ name: body.name })} where id = ${id}`)
    return changeMembers(ctx, id, body)
  })

  router.serve(api.groups.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "groups", id, query.version)
    ctx.publish({ type: "group.changed", groupId: id })
  })
}
