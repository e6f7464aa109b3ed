import { Problem, type OwnProfile } from "@field-agency/core"
import { sql } from "kysely"

import { AGENCY_INFO, type Actor, type AgencyInfo } from "../../platform/callers"
import { issueToken } from "../../platform/tokens"
import { withCaller } from "../../platform/context"
import { markOpened } from "../agents/actions/invitations"
import { lockAgent } from "../agents/queries/agents"
import type { Queries } from "../../platform/database/database"
import type { Services } from "../../platform/services"
import { hashOf } from "../../platform/system/secrets"
import { readOwnProfile } from "./queries/profile"

export interface AgentLink {
  actor: Actor
  agency: AgencyInfo
  expired: boolean
}

/** Whose link this is. A revoked link and an inactive agent's are not found. Runs as the owner. */
export function findAgentLink(
  tx: Queries,
  code: string,
  now: Date,
): Promise<AgentLink | undefined> {
  return tx.find(sql`
    select json_build_object('kind', 'agent', 'id', a.id, 'name', a.name) as actor, ${AGENCY_INFO} as agency,
      l.expires_at <= ${now} as expired
    from private.agent_links l join agents a on a.id = l.agent_id join agencies g on g.id = a.agency_id
    where l.hash = ${hashOf(code)} and a.status <> 'inactive' for share of a, l`)
}

/** A link may be used more than once, since people open it in a chat app first. */
export async function openAgentSession(
  services: Services,
  code: string,
): Promise<{ token: string; agent: OwnProfile }> {
  const now = services.clock()
  const { link, token } = await services.database.asOwner(async (tx) => {
    const link = await findAgentLink(tx, code, now)
    if (!link || link.expired) throw new Problem("link_invalid")
    return { link, token: await issueToken(tx, now, { agentId: link.actor.id }) }
  })
  const agent = await withCaller(services, link, "write", async (ctx) => {
    const held = await lockAgent(ctx, ctx.actor.id)
    // Revoked in the moment since the token was issued, which ended that token too.
    if (held.inviteState === "revoked") throw new Problem("link_invalid")
    await markOpened(ctx, held)
    return readOwnProfile(ctx)
  })
  return { token, agent }
}
