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
import sql, { join } from "sql-template-tag"

import type { Act } from "../act"
import { edited } from "../database/fragments"
import { remove, takeTurn } from "../database/records"
import { sumOf, TOTALS } from "../database/totals"
import { discardFiles } from "../files/attachments"
import { eraseFromStoredAnswers } from "./erasure"
import { FIELD_COLUMNS, FIELD_LABELS } from "./fields"
import { record } from "./history"
import { endAccess, invite, queueInvitations } from "./invitations"
import { readAgent, type HeldAgent } from "./queries"

/** Refuses what would take the agency past its limit. Call it before adding. */
export async function checkRoom(act: Act, adding: number): Promise<void> {
  const { count } = await act.one<{ count: number }>(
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
  act: Act,
  people: (AgentFields & { id?: string })[],
  inviteNow: boolean,
): Promise<string[]> {
  await Promise.all([takeTurn(act, "agents"), checkRoom(act, people.length)])
  const ids = people.map(({ id }) => id ?? randomUUID())
  const fields = AGENT_FIELDS.map((field) => sql`${people.map((one) => one[field])}::text[]`)
  await Promise.all([
    act.run(sql`
      insert into agents (id, ${FIELD_COLUMNS}, search, created_at, stage_since, invite_state, invite_at)
      select *, ${act.now}::timestamptz, ${act.now}::timestamptz, ${inviteNow ? "queued" : "none"}, ${inviteNow ? act.now : null}::timestamptz
      from unnest(${ids}::uuid[], ${join(fields)}, ${people.map(agentSearchText)}::text[])`),
    record(act, ids, "agent.added"),
    inviteNow && queueInvitations(act, ids),
  ])
  act.added(ids.length, "agents", "history", "notices")
  act.announce({ type: "agent.changed", agentId: ids.length === 1 ? ids[0] : undefined })
  return ids
}

export async function editAgent(
  act: Act,
  agent: HeldAgent,
  change: Partial<AgentFields>,
): Promise<AgentDetail> {
  const fields = eachAgentField((field) => change[field] ?? agent[field])
  const changed = AGENT_FIELDS.filter((field) => fields[field] !== agent[field])
  if (changed.length === 0) return readAgent(act, agent.id)
  const saved = Promise.all([
    act.run(
      sql`update agents set ${edited({ ...fields, search: agentSearchText(fields) })} where id = ${agent.id}`,
    ),
    record(act, [agent.id], "agent.edited", {
      note: changed.map((field) => FIELD_LABELS[field]).join(", "),
    }),
  ])
  act.announce({ type: "agent.changed", agentId: agent.id })

  if (changed.includes("email")) {
    await saved
    await act.run(sql`update agents set mail_failure = null where id = ${agent.id}`)
    // The old address may have been someone else's.
    await endAccess(act, agent.id, agent.inviteState === "revoked" ? "revoked" : "none")
    if (agent.status !== "inactive" && !["none", "revoked"].includes(agent.inviteState))
      await invite(act, [agent.id])
  }
  return (await Promise.all([saved, readAgent(act, agent.id)]))[1]
}

/** The database's cascades take everything that points at the agent. Files and copies are taken here. */
export async function deleteAgent(act: Act, { id }: HeldAgent): Promise<void> {
  await discardFiles(
    act,
    sql`uploaded_by = ${id} or id in (select file_key from agent_documents where agent_id = ${id})`,
  )
  await remove(act, "agents", id)
  await eraseFromStoredAnswers(act, act.agency.id, id)
  act.afterCommit(({ live, wake }) => {
    live.recheck(id)
    wake("mailFiles")
  })
  act.announce({ type: "agent.changed", agentId: id })
}
