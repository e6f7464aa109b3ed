import { sql } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { db } from "../../../platform/database/query-builder"
import { hasStatus, needsRenewal } from "../../../shared/agent-filters"
import { LISTED_LABEL, kindLabel } from "../../../shared/document-labels"
import { notifyAgents } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"

/** Notifies each active agent, once for each document, that it needs renewing. */
export async function remindOfExpiry(ctx: AgencyContext, atMost: number): Promise<number> {
  const due = db
    .selectFrom("agent_documents as d")
    .select("d.id")
    .where("d.remindedAt", "is", null)
    .where(needsRenewal(ctx))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("agents as a").whereRef("a.id", "=", "d.agentId").where(hasStatus("active")),
      ),
    )
    .limit(atMost)
    .forNoKeyUpdate()
    .skipLocked()
  const markReminded = db
    .updateTable("agent_documents as d")
    .set({ remindedAt: ctx.now })
    .where("d.id", "=", sql<string>`any(array${due})`)
    .returning(["id", "agentId", "kind", LISTED_LABEL.as("label"), "expiresOn"])
    .$narrowType<{ expiresOn: string }>()
  const expiring = await ctx.rows(markReminded)
  await notifyAgents(
    ctx,
    expiring.map(({ id, agentId, kind, label, expiresOn }) => ({
      agentId,
      ...wording.expiring({ id, label: label ?? kindLabel(kind) }, expiresOn, ctx.today),
    })),
  )
  return expiring.length
}
