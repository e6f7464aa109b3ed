import type { Day } from "@field-agency/core"
import { sql } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { notifyAgents } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { LISTED_LABEL, spellKind } from "../../../shared/document-labels"
import { needsRenewal } from "../../../shared/agent-filters"

interface Expiring {
  id: string
  agentId: string
  kind: string
  label: string | null
  expiresOn: Day
}

/** Tells each active agent, once for each document, that it needs renewing. */
export async function remindOfExpiry(ctx: AgencyContext, atMost: number): Promise<number> {
  const expiring = await ctx.rows<Expiring>(sql`
    update agent_documents d set reminded_at = ${ctx.now}
    where d.id = any(array(
      select d.id from agent_documents d where d.reminded_at is null and ${needsRenewal(ctx)}
        and exists (select from agents a where a.id = d.agent_id and a.status = 'active')
      limit ${atMost} for no key update skip locked))
    returning d.id, d.agent_id as "agentId", d.kind, ${LISTED_LABEL} as label, d.expires_on as "expiresOn"`)
  await notifyAgents(
    ctx,
    expiring.map(({ id, agentId, kind, label, expiresOn }) => ({
      agentId,
      ...wording.expiring({ id, label: label ?? spellKind(kind) }, expiresOn, ctx.today),
    })),
  )
  return expiring.length
}
