import type { Leaving } from "@field-agency/core"

import type { RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import type { LockedAgent } from "../queries"
import { withoutPrivateValuesOf } from "./review"
import { requireTransition, saveStatus, updateAgents } from "./status"

export async function deactivate(
  ctx: RequestContext,
  agent: LockedAgent,
  { reason: typed, lastDay }: Leaving = {},
): Promise<void> {
  const reason = typed ? await withoutPrivateValuesOf(ctx, agent.id, typed) : null
  await saveStatus(ctx, agent, requireTransition(agent, "deactivate"))
  await updateAgents(ctx, [agent.id], {
    leavingReason: reason,
    lastDay,
    // An invitation still in the outbox will now never be mailed.
    inviteState: agent.inviteState === "queued" ? "none" : undefined,
  })
  await addHistory(ctx, [agent.id], "agent.deactivated", {
    subject: lastDay ?? undefined,
    note: reason,
  })
  ctx.afterCommit(({ live }) => live.recheck(agent.id))
}

export async function reactivate(ctx: RequestContext, agent: LockedAgent): Promise<void> {
  await saveStatus(ctx, agent, requireTransition(agent, "reactivate"))
  await addHistory(ctx, [agent.id], "agent.reactivated")
}
