import { sql, type InferResult } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { db, expressionsOn, type Queries } from "#database"
import { AGENCY_INFO, hashOf } from "#platform"

export type AgentLink = InferResult<typeof LINKS>[0] & { expired: boolean }

const { ref } = expressionsOn<{ a: "agents"; l: "private.agent_links" }>()

const ACTOR = jsonBuildObject({
  kind: sql.lit("agent" as const),
  id: ref("a.id"),
  name: ref("a.name"),
})

const LINKS = db
  .selectFrom("private.agent_links as l")
  .innerJoin("agents as a", "a.id", "l.agentId")
  .innerJoin("agencies as g", "g.id", "a.agencyId")
  .select([ACTOR.as("actor"), AGENCY_INFO.as("agency"), "a.language"])
  .where("a.status", "<>", "inactive")
  .forShare(["a", "l"])

/** Whose link this is. A revoked link and an inactive agent's are not found. Runs as the owner. */
export function findAgentLink(
  tx: Queries,
  code: string,
  now: Date,
): Promise<AgentLink | undefined> {
  const expired = sql<boolean>`${ref("l.expiresAt")} <= ${now}`.as("expired")
  return tx.find(LINKS.select(expired).where("l.hash", "=", hashOf(code)))
}
