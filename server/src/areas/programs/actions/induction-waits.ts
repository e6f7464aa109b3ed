import type { Program } from "@field-agency/core"
import { sql } from "kysely"

import { allOf, anyId, anyOf, db, expressionsOn } from "#database"
import type { AgencyContext } from "#platform"
import { AGENTS, hasStatus, OPEN_INDUCTIONS } from "../../../shared/agent-filters"

const eb = expressionsOn<{ a: "agents" }>()

/**
 * Call it when a program becomes outstanding for some agents, or for all who hold it. One who owed no
 * induction has been waiting since now, not since their approval.
 */
export async function restartInductionWaits(
  ctx: AgencyContext,
  { id, type }: Pick<Program, "id" | "type">,
  agentIds?: string[],
): Promise<void> {
  if (type !== "induction" || agentIds?.length === 0) return
  const newlyWaiting = AGENTS.select("a.id").where(
    allOf(
      agentIds && eb("a.id", "=", anyId(agentIds)),
      hasStatus("active"),
      eb.exists(OPEN_INDUCTIONS.where("s.programId", "=", id).offset(sql.lit(0))),
      eb.not(eb.exists(OPEN_INDUCTIONS.where("s.programId", "<>", id).offset(sql.lit(0)))),
    ),
  )
  const locked = anyOf(newlyWaiting.orderBy("a.id").forNoKeyUpdate())
  await ctx.run(db.updateTable("agents").set({ stageSince: ctx.now }).where("id", "=", locked))
}
