import type { Outreach } from "@field-agency/core"

import type { RequestContext } from "#platform"
import { invite } from "../agents/actions/invitations"
import { FAILED_INVITATIONS } from "./queries"

export async function resendInvitations(ctx: RequestContext): Promise<Outreach> {
  const ids = await ctx.ids(FAILED_INVITATIONS.select("id").orderBy("id").forNoKeyUpdate())
  await invite(ctx, ids)
  return { sent: ids.length, skipped: 0, at: ctx.now.toISOString() }
}
