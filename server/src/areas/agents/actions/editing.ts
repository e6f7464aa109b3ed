import { randomUUID } from "node:crypto"
import {
  AGENT_FIELDS,
  AGENT_LABELS,
  agentSearchText,
  eachAgentField,
  LIMITS,
  Problem,
  type AgentDetail,
  type AgentFields,
} from "@field-agency/core"

import { db, expressionsOn, insertMany, NEXT_VERSION } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { deleteRecord, takeAdvisoryLock, writeThenRead } from "#records"
import { discardFiles } from "../../../shared/files/attachments"
import { addHistory, insertHistory } from "../../../shared/history"
import { PAGE_KEYS } from "../../../shared/submissions"
import { countAgents, readAgent, type LockedAgent } from "../queries"
import { eraseFromStoredResponses } from "./erasure"
import { invite, revokeAccess } from "./invitations"
import { publishChanged, updateAgents } from "./status"

/** Refuses what would take the agency past its limit. Call it before adding. */
export async function checkAgentLimit(ctx: RequestContext, adding: number): Promise<void> {
  const { total: count } = await countAgents(ctx)
  if (count + adding > LIMITS.agentsPerAgency) {
    throw new Problem(
      "over_limit",
      `An agency has at most ${LIMITS.agentsPerAgency.toLocaleString("en")} agents, and this one has ${count.toLocaleString("en")}.`,
    )
  }
}

/** Files and history tell people apart by id alone, so an agent cannot share a member's. */
export async function refuseMemberId(ctx: RequestContext, id: string): Promise<void> {
  if (await ctx.run(db.selectFrom("members").where("id", "=", id)))
    throw Problem.onField("id", "A member already has this id.", "duplicate")
}

/**
 * Adds one agent or thousands, in a fixed number of statements. Returns their ids. Those who are
 * `working` already are active at once, and are sent and assigned nothing.
 */
export async function addAgents(
  ctx: RequestContext,
  people: (AgentFields & { id?: string })[],
  options: { invite: boolean; working?: boolean },
): Promise<string[]> {
  const { working } = options
  const inviteNow = options.invite && !working
  await takeAdvisoryLock(ctx, "agents")
  await checkAgentLimit(ctx, people.length)
  // Sorted, so that the indexes that hold them are written from end to end instead of all over.
  const newIds = people.map(() => randomUUID()).sort()
  const rows = people.map((person, at) => ({
    id: person.id ?? newIds[at]!,
    ...eachAgentField((field) => person[field] ?? ""),
    search: agentSearchText(person),
    createdAt: ctx.now,
    stageSince: ctx.now,
    ...(inviteNow && { inviteState: "queued" as const, inviteAt: ctx.now }),
    ...(working && { status: "active" as const, approvedAt: ctx.now, approvedBy: ctx.actor.id }),
  }))
  const ids = rows.map(({ id }) => id)
  await ctx.run(insertMany("agents", rows))
  await addHistory(ctx, ids, working ? "agent.imported" : "agent.added")
  if (inviteNow) {
    await notifyAll(ctx, ids, wording.invitation(ctx.agency.name))
    await addHistory(ctx, ids, "invitation.sent")
  }
  ctx.analyzeAfterCommit(ids.length, "agents", "history", "notices")
  publishChanged(ctx, ids)
  return ids
}

export async function editAgent(
  ctx: RequestContext,
  agent: LockedAgent,
  change: Partial<AgentFields>,
): Promise<AgentDetail> {
  const fields = eachAgentField((field) => change[field] ?? agent[field])
  const changed = AGENT_FIELDS.filter((field) => fields[field] !== agent[field])
  if (changed.length === 0) return readAgent(ctx, agent.id)
  const note = changed.map((field) => AGENT_LABELS[field]).join(", ")
  const columns = { ...fields, search: agentSearchText(fields), version: NEXT_VERSION }
  const writes = [
    db.updateTable("agents").set(columns).where("id", "=", agent.id),
    insertHistory(ctx, [agent.id], "agent.edited", { note }),
  ]
  const edited = await writeThenRead(ctx, writes, () => readAgent(ctx, agent.id))
  ctx.publish({ type: "agent.changed", agentId: agent.id })
  if (!changed.includes("email")) return edited

  await updateAgents(ctx, [agent.id], { mailFailure: null })
  // The old address may have been someone else's.
  await revokeAccess(ctx, [agent.id], agent.inviteState === "revoked" ? "revoked" : "none")
  if (agent.status !== "inactive" && !["none", "revoked"].includes(agent.inviteState))
    await invite(ctx, [agent.id])
  return readAgent(ctx, agent.id)
}

/** Foreign keys delete the rows that point at the agent, but not files or stored responses. */
export async function deleteAgent(ctx: RequestContext, { id }: LockedAgent): Promise<void> {
  const eb = expressionsOn<{ files: "files" }>()
  const documents = eb
    .selectFrom("agent_documents as d")
    .select(({ fn }) => fn<string>("unnest", [PAGE_KEYS]).as("fileKey"))
    .where("agentId", "=", id)
  await discardFiles(ctx, eb("uploadedBy", "=", id).or("id", "in", documents))
  await deleteRecord(ctx, "agents", id)
  await eraseFromStoredResponses(ctx, ctx.agency.id, id)
  ctx.afterCommit(({ live, wake }) => {
    live.recheck(id)
    wake("mailFiles")
  })
  ctx.publish({ type: "agent.changed", agentId: id })
}
