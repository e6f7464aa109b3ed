import { randomUUID } from "node:crypto"
import {
  applyItemChanges,
  Problem,
  type Audience,
  type Group,
  type GroupChange,
  type NewGroup,
} from "@field-agency/core"

import { anyId, db } from "#database"
import type { RequestContext } from "#platform"
import { deleteRecord, existingIds, refuseForeign, requireIds } from "#records"
import { AGENTS, audienceWhere } from "../../shared/agent-filters"
import { namesLimitedTo } from "../../shared/group-references"
import { readGroup } from "./queries"

async function addMembers(ctx: RequestContext, groupId: string, audience: Audience): Promise<void> {
  const agents = AGENTS.where(await audienceWhere(ctx, audience))
  const insert = db
    .insertInto("group_members")
    .columns(["groupId", "agentId"])
    .expression(agents.select((eb) => [eb.val(groupId).as("groupId"), "a.id"]))
    .onConflict((conflict) => conflict.doNothing())
  ctx.analyzeAfterCommit(await ctx.run(insert), "group_members")
}

export async function changeMembers(
  ctx: RequestContext,
  id: string,
  { agentIds, addAgentIds, add, removeAgentIds, itemChanges }: GroupChange,
): Promise<Group> {
  const remove = db.deleteFrom("group_members").where("groupId", "=", id)
  if (agentIds) {
    await ctx.run(remove.where((eb) => eb.not(eb("agentId", "=", anyId(agentIds)))))
    await addMembers(ctx, id, { agentIds })
  }
  if (itemChanges) {
    const named = itemChanges.map((item) => item.id)
    await refuseForeign(ctx, "agents", named)
    await ctx.run(remove.where("agentId", "=", anyId(named)))
    const joining = await existingIds(ctx, "agents", applyItemChanges<string>([], itemChanges))
    await addMembers(ctx, id, { agentIds: joining })
  }
  if (addAgentIds) await addMembers(ctx, id, { agentIds: addAgentIds })
  if (add) await addMembers(ctx, id, add)
  if (removeAgentIds) {
    await requireIds(ctx, "agents", removeAgentIds, "removeAgentIds")
    await ctx.run(remove.where("agentId", "=", anyId(removeAgentIds)))
  }
  ctx.publish({ type: "group.changed", groupId: id })
  return readGroup(ctx, id)
}

export async function createGroup(ctx: RequestContext, group: NewGroup): Promise<Group> {
  const { id = randomUUID(), name } = group
  await ctx.run(db.insertInto("groups").values({ id, name }))
  return changeMembers(ctx, id, group)
}

/** Refused while anything applies to this group, since without its groups it would apply to everyone. */
export async function deleteGroup(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  // Deleting first waits for whoever is saving a reference to the group, so the check sees theirs.
  await deleteRecord(ctx, "groups", id, version)
  const names = await namesLimitedTo(ctx, id)
  if (names.length > 0) {
    const quoted = names.map((name) => `“${name}”`).join(", ")
    throw new Problem(
      "in_use",
      `This group decides who gets ${quoted}. Change the groups there first, in the document checklist or the induction.`,
    )
  }
  ctx.publish({ type: "group.changed", groupId: id })
}
