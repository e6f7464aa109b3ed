import { AGENT_FIELDS, type AgentFilter, type Requirement } from "@field-agency/core"
import type { InferResult } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { anyId, db, expressionsOn } from "#database"
import type { AgencyContext } from "#platform"
import { AGENTS, agentsWhere } from "../../../shared/agent-filters"
import { readReadiness, type Readiness } from "../../../shared/readiness"
import type { Privacy } from "../../../shared/submissions"
import { GROUP_NAMES } from "../../groups/queries"
import { readProgramResults, type ProgramResult } from "./programs"

const eb = expressionsOn<{ a: "agents" }>()

/** How the agent became active. History has the manager's name even after they have left. */
const ADMISSION = eb
  .selectFrom("history as h")
  .whereRef("h.agentId", "=", "a.id")
  .where("a.approvedAt", "is not", null)
  .where("h.action", "in", ["agent.approved", "agent.imported"])
  .select(({ ref }) =>
    jsonBuildObject({ action: ref("h.action"), actor: ref("h.actor") }).as("entry"),
  )
  .orderBy("h.id")
  .limit(1)

const PROFILES = AGENTS.select(["id", ...AGENT_FIELDS, "createdAt", "approvedAt"])
  .select(["rejectReason", "leavingReason", "lastDay"])
  .select([GROUP_NAMES, ADMISSION.as("admission")])

export type AuditedAgent = InferResult<typeof PROFILES>[0] &
  Readiness & { programs: ProgramResult[] }

/** The ids of the agents that match, by name. */
export async function readAgentIds(ctx: AgencyContext, filter: AgentFilter): Promise<string[]> {
  const matching = AGENTS.select("id").where(await agentsWhere(ctx, filter))
  return ctx.ids(matching.orderBy("name").orderBy("id"))
}

export async function readGroupName(ctx: AgencyContext, id: string): Promise<string | undefined> {
  return (await ctx.find(db.selectFrom("groups").select("name").where("id", "=", id)))?.name
}

/** All that the workbook says of these agents, in the order given. A deleted one is skipped. */
export async function readAuditedAgents(
  ctx: AgencyContext,
  ids: string[],
  checklist: Requirement[],
  privacy: Privacy,
): Promise<AuditedAgent[]> {
  const byId = <Row extends { id: string }>(rows: Row[]) =>
    new Map(rows.map((row) => [row.id, row]))
  // Sent together, so that the database never waits for the server between them.
  const [profiles, readinessById, programs] = await Promise.all([
    ctx.rows(PROFILES.where("id", "=", anyId(ids))).then(byId),
    readReadiness(ctx, ids, checklist, privacy).then(byId),
    readProgramResults(
      ctx,
      ids.map((id) => ({ id })),
    ),
  ])
  return ids.flatMap((id, at) => {
    const [profile, readiness] = [profiles.get(id), readinessById.get(id)]
    return profile && readiness ? [{ ...profile, ...readiness, programs: programs[at]! }] : []
  })
}
