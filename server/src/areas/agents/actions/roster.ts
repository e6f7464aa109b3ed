import { randomUUID } from "node:crypto"
import {
  AGENT_FIELDS,
  agentSearchText,
  eachAgentField,
  LIMITS,
  Problem,
  type AgentDetail,
  type AgentFields,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { edited } from "../../../platform/database/fragments"
import { deleteRecord, takeAdvisoryLock } from "../../../platform/database/records"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import { discardFiles } from "../../../shared/files/attachments"
import { eraseFromStoredAnswers } from "./erasure"
import { FIELD_COLUMNS, FIELD_LABELS } from "../fields"
import { addHistory } from "../../../shared/history"
import { endAccess, invite, queueInvitations } from "./invitations"
import { readAgent, type LockedAgent } from "../queries/agents"

/** Refuses what would take the agency past its limit. Call it before adding. */
export async function checkRoom(ctx: RequestContext, adding: number): Promise<void> {
  const { count } = await ctx.one<{ count: number }>(
    sql`select ${sumOf()} as count from ${TOTALS.agents} a`,
  )
  if (count + adding > LIMITS.agentsPerAgency) {
    throw new Problem(
      "over_limit",
      `An agency has at most ${LIMITS.agentsPerAgency.toLocaleString("en")} agents, and this one has ${count.toLocaleString("en")}.`,
    )
  }
}

/** Adds one agent or thousands, in a fixed number of statements. Returns their ids. */
export async function addAgents(
  ctx: RequestContext,
  people: (AgentFields & { id?: string })[],
  inviteNow: boolean,
): Promise<string[]> {
  await Promise.all([takeAdvisoryLock(ctx, "agents"), checkRoom(ctx, people.length)])
  const ids = people.map(({ id }) => id ?? randomUUID())
  const fields = AGENT_FIELDS.map((field) => sql`${people.map((one) => one[field])}::text[]`)
  await Promise.all([
    ctx.run(sql`
      insert into agents (id, ${FIELD_COLUMNS}, search, created_at, stage_since, invite_state, invite_at)
      select *, ${ctx.now}::timestamptz, ${ctx.now}::timestamptz, ${inviteNow ? "queued" : "none"}, ${inviteNow ? ctx.now : null}::timestamptz
      from unnest(${ids}::uuid[], ${sql.join(fields)}, ${people.map(agentSearchText)}::text[])`),
    addHistory(ctx, ids, "agent.added"),
    inviteNow && queueInvitations(ctx, ids),
  ])
  ctx.analyzeAfterCommit(ids.length, "agents", "history", "notices")
  ctx.publish({ type: "agent.changed", agentId: ids.length === 1 ? ids[0] : undefined })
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
  const saved = Promise.all([
    ctx.run(
      sql`update agents set ${edited({ ...fields, search: agentSearchText(fields) })} where id = ${agent.id}`,
    ),
    addHistory(ctx, [agent.id], "agent.edited", {
      note: changed.map((field) => FIELD_LABELS[field]).join(", "),
    }),
  ])
  ctx.publish({ type: "agent.changed", agentId: agent.id })

  if (changed.includes("email")) {
    await saved
    await ctx.run(sql`update agents set mail_failure = null where id = ${agent.id}`)
    // The old address may have been someone else's.
    await endAccess(ctx, agent.id, agent.inviteState === "revoked" ? "revoked" : "none")
    if (agent.status !== "inactive" && !["none", "revoked"].includes(agent.inviteState))
      await invite(ctx, [agent.id])
  }
  return (await Promise.all([saved, readAgent(ctx, agent.id)]))[1]
}

/** The database's cascades take everything that points at the agent. Files and copies are taken here. */
export async function deleteAgent(ctx: RequestContext, { id }: LockedAgent): Promise<void> {
  await discardFiles(
    ctx,
    sql`uploaded_by = ${id} or id in (select file_key from agent_documents where agent_id = ${id})`,
  )
  await deleteRecord(ctx, "agents", id)
  await eraseFromStoredAnswers(ctx, ctx.agency.id, id)
  ctx.afterCommit(({ live, wake }) => {
    live.recheck(id)
    wake("mailFiles")
  })
  ctx.publish({ type: "agent.changed", agentId: id })
}
