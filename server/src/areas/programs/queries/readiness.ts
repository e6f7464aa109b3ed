import { sql } from "kysely"

import { allOf, db, expressionsOn, type Condition } from "#database"
import type { AgencyContext } from "#platform"
import { requireIds } from "#records"
import { AGENTS, hasStatus, OPEN_INDUCTIONS } from "../../../shared/agent-filters"
import { readReadiness } from "../../../shared/readiness"
import { readChecklist } from "../../../shared/submissions"
import { UNFINISHED } from "./figures"

const eb = expressionsOn<{ a: "agents" }>()

/** How many of some agents lack nothing for work, if this one program is set aside. */
export async function countReadyButFor(
  ctx: AgencyContext,
  programId: string,
  where: Condition,
): Promise<number> {
  const others = OPEN_INDUCTIONS.where("s.programId", "<>", programId).offset(sql.lit(0))
  const inducted = allOf(where, hasStatus("active"), eb.not(eb.exists(others)))
  const ids = await ctx.ids(AGENTS.select("a.id").where(inducted))
  const agents = await readReadiness(ctx, ids, await readChecklist(ctx))
  return agents.filter(({ readinessGaps }) =>
    readinessGaps.every(({ cause }) => cause === "induction"),
  ).length
}

/** Those who become ready to work when an induction is archived, and stop when it is restored. */
export async function countHeldBack(ctx: AgencyContext, programId: string): Promise<number> {
  await requireIds(ctx, "programs", [programId])
  const unfinished = db
    .selectFrom("assignments as s")
    .innerJoin("programs as p", "p.id", "s.programId")
    .select("s.agentId")
    .where("p.id", "=", programId)
    .where("p.type", "=", sql.lit("induction"))
    .where(UNFINISHED)
  return countReadyButFor(ctx, programId, eb("a.id", "in", unfinished))
}
