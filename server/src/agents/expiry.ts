import type { Day } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Scope } from "../act"
import { notifyAgents } from "../notices/outbox"
import { wording } from "../notices/wording"
import { LISTED_LABEL, spellKind } from "./document-labels"
import { needsRenewal } from "./filters"

interface Expiring {
  id: string
  agentId: string
  kind: string
  label: string | null
  expiresOn: Day
}

/** Tells each active agent, once for each document, that it needs renewing. */
export async function remindOfExpiry(scope: Scope, atMost: number): Promise<number> {
  const expiring = await scope.rows<Expiring>(sql`
    update agent_documents d set reminded_at = ${scope.now}
    where d.id = any(array(
      select d.id from agent_documents d where d.reminded_at is null and ${needsRenewal(scope)}
        and exists (select from agents a where a.id = d.agent_id and a.status = 'active')
      limit ${atMost} for no key update skip locked))
    returning d.id, d.agent_id as "agentId", d.kind, ${LISTED_LABEL} as label, d.expires_on as "expiresOn"`)
  await notifyAgents(
    scope,
    expiring.map(({ id, agentId, kind, label, expiresOn }) => ({
      agentId,
      ...wording.expiring({ id, label: label ?? spellKind(kind) }, expiresOn, scope.today),
    })),
  )
  return expiring.length
}
