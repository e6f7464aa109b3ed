import type { Language } from "@field-agency/core"

import { db } from "#database"
import type { RequestContext } from "#platform"

/** It moves no version, so that it cannot make a manager's decision about this agent stale. */
export async function setLanguage(ctx: RequestContext, language: Language): Promise<void> {
  await ctx.run(db.updateTable("agents").set({ language }).where("id", "=", ctx.actor.id))
}
