import {
  checklistFor,
  readinessGaps,
  type AgentStatus,
  type Gap,
  type Requirement,
} from "@field-agency/core"

import { anyId, db, expressionsOn, jsonArray } from "#database"
import type { AgencyContext } from "#platform"
import { AGENTS, OPEN_INDUCTIONS } from "./agent-filters"
import {
  groupIdsOf,
  submissionsOf,
  toSubmissions,
  type Privacy,
  type Submissions,
} from "./submissions"

const AGENT_ID = expressionsOn<{ a: "agents" }>().ref("a.id")

const INDUCTION_TITLES = db
  .selectFrom("programs")
  .select("title")
  .where("id", "in", OPEN_INDUCTIONS.select("s.programId"))

/** On `agents a`: the titles of the inductions that they have yet to finish. */
export const UNFINISHED_INDUCTIONS = jsonArray(INDUCTION_TITLES.orderBy("title")).as("inductions")

const AGENTS_WITH_SUBMISSIONS = AGENTS.select(["id", "status", UNFINISHED_INDUCTIONS])
  .select([submissionsOf(AGENT_ID), groupIdsOf(AGENT_ID)])
  .orderBy("id")

export interface Readiness extends Submissions {
  id: string
  status: AgentStatus
  /** The entries that apply to this agent. */
  checklist: Requirement[]
  readinessGaps: Gap[]
}

/** What `readAgent` says of each agent's checklist, for many agents in one statement. */
export async function readReadiness(
  ctx: AgencyContext,
  agentIds: string[],
  wholeChecklist: Requirement[],
  privacy?: Privacy,
): Promise<Readiness[]> {
  const agents = await ctx.rows(AGENTS_WITH_SUBMISSIONS.where("id", "=", anyId(agentIds)))
  return agents.map(({ id, status, inductions, submissions, groupIds }) => {
    const sent = toSubmissions(ctx, submissions, privacy)
    const checklist = checklistFor(wholeChecklist, groupIds)
    const gaps = readinessGaps(status, sent.versions, checklist, inductions, ctx.today)
    return { id, status, ...sent, checklist, readinessGaps: gaps }
  })
}
