import { AGENT_FIELDS, kindKey, type AgentAnswer } from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db } from "#database"
import type { AgencyContext } from "#platform"
import { readChecklist } from "../../shared/submissions"
import type { Detail } from "./import/details"
import type { RosterContext } from "./import/guide"
import type { Roster } from "./import/roster"
import type { RosterRow } from "./import/rows"

export type KnownAgent = RosterRow["fields"] & {
  id: string
  inviteState: string
  /** Their names, in order. */
  groups: string[]
  /** Their current answers, in the clear, by the `kind` of the roster's details. */
  answers: Map<string, Pick<AgentAnswer, "id" | "value" | "private" | "review">>
}

/** The agency's groups, and those of its agents who share a key with a row. */
export interface Known {
  agents: KnownAgent[]
  groups: { id: string; name: string }[]
}

const GROUPS = db.selectFrom("groups").select(["id", "name"])

export async function readRosterContext(ctx: AgencyContext): Promise<RosterContext> {
  const groupNames = (await ctx.rows(GROUPS)).map(({ name }) => name)
  return { country: ctx.agency.country, checklist: await readChecklist(ctx), groupNames }
}

async function addGroupNames(ctx: AgencyContext, { agents, groups }: Known): Promise<void> {
  const byId = new Map(agents.map((agent) => [agent.id, agent]))
  const names = new Map(groups.map(({ id, name }) => [id, name]))
  const members = db.selectFrom("group_members").select(["agentId", "groupId"])
  for (const { agentId, groupId } of await ctx.rows(
    members.where("agentId", "=", anyId([...byId.keys()])),
  ))
    if (names.has(groupId)) byId.get(agentId)!.groups.push(names.get(groupId)!)
  for (const agent of agents) agent.groups.sort()
}

async function addAnswers(ctx: AgencyContext, { agents }: Known, details: Detail[]): Promise<void> {
  const byId = new Map(agents.map((agent) => [agent.id, agent]))
  const answers = await ctx.rows(
    db
      .selectFrom("agent_documents")
      .select(["id", "agentId", "kind", "formerLabel", "type", "private", "review"])
      .select((eb) => eb.ref("value").$notNull().as("value"))
      .where("agentId", "=", anyId([...byId.keys()]))
      .where("type", "in", ["text", "date"])
      .where("replacedAt", "is", null),
  )
  const listed = new Map(details.map((detail) => [detail.kind, detail]))
  // A new entry takes over the answers to a removed one of its name.
  const added = new Map(details.flatMap((one) => (one.isNew ? [[kindKey(one.label), one]] : [])))
  for (const answer of answers) {
    const { agentId, kind, formerLabel, type } = answer
    const detail = listed.get(kind) ?? (formerLabel && added.get(kindKey(formerLabel)))
    if (detail && detail.type === type) byId.get(agentId)!.answers.set(detail.kind, answer)
  }
}

/** With `lock`, the agents cannot change until the transaction ends. */
export async function readKnown(
  ctx: AgencyContext,
  { rows, details }: Roster,
  lock: boolean,
): Promise<Known> {
  const given = (field: keyof RosterRow["fields"]) =>
    sql`${rows.flatMap(({ fields }) => fields[field] || [])}::text[]`
  // Each list is hashed. Compared with `= any`, every agent could be held against every row.
  const sharing = db
    .selectFrom("agents")
    .select(["id", ...AGENT_FIELDS, "inviteState"])
    .where(
      ({ ref }) => sql<boolean>`${ref("email")} in (select unnest(${given("email")}))
        or ${ref("phone")} in (select unnest(${given("phone")}))
        or lower(${ref("code")}) in (select lower(unnest(${given("code")}) collate "und-x-icu"))`,
    )
  const found = await ctx.rows(lock ? sharing.orderBy("id").forNoKeyUpdate() : sharing)
  const agents = found.map((agent): KnownAgent => ({ ...agent, groups: [], answers: new Map() }))
  const known = { agents, groups: await ctx.rows(GROUPS) }
  if (agents.length && rows.some(({ groups }) => groups.length)) await addGroupNames(ctx, known)
  if (agents.length && details.length) await addAnswers(ctx, known, details)
  return known
}
