import type { RequestContext } from "#platform"
import { existingIds } from "#records"
import { addHistory } from "../../shared/history"

/** Notes the export in the history of each agent who has not been deleted since. */
export async function addExportHistory(
  ctx: RequestContext,
  agentIds: string[],
  includePrivate: boolean,
): Promise<void> {
  const note = includePrivate ? "With private answers" : null
  await addHistory(ctx, await existingIds(ctx, "agents", agentIds), "agent.exported", { note })
  ctx.publish({ type: "agent.changed" })
}
