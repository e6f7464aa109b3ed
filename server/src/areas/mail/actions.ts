import type { Outreach } from "@field-agency/core"

import type { RequestContext } from "#platform"
import { invite } from "../agents/actions/invitations"
import { FAILED_INVITATIONS } from "./queries"

export async function resendInvitations(ctx: RequestContext): Promise<Outreach> {
  const agents = await ctx.rows(FAILED_INVITATIONS.select("id").orderBy("id").forNoKeyUpdate())
  const ids = agents.map(({ id }) => id)
  await invite(ctx, ids)
  return { sent: agents.length, skipped: 0, at: ctx.now.toISOString() }
}
