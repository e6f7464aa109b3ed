import type { ProgramProgress } from "@field-agency/core"
import { sql, type AliasableExpression } from "kysely"

import { allOf, COUNT, db, scalar, sumOf, TOTALS, type Condition } from "#database"
import type { AgencyContext } from "#platform"
import { assignmentsWhere } from "./assignments"
import { outOfAttempts } from "./attempts"
import { COUNTED, countFigures, UNFINISHED } from "./figures"
import { readProgram } from "./programs"

/** By module id, how many have completed it. Each row of `done` counts for `n` agents. */
function completedIn(done: AliasableExpression<{ id: string }>) {
  const counts = db
    .selectFrom(done.as("done"))
    .select(["id", sumOf().as("count")])
    .groupBy("id")
  const byId = sql<Record<string, number>>`coalesce(json_object_agg(id, count), '{}')`
  return scalar(db.selectFrom(counts.as("counts")).select(byId.as("byId"))).as("completed")
}

const ASSIGNMENTS = db.selectFrom("assignments as s")
const KEYS = ["programId", "status", "dueDate", "leftOut", "completedModuleIds"] as const

/** One pass over the records. Most agents have done the same few sets of modules, so few rows remain. */
function selectFromRecords(ctx: AgencyContext, where: Condition, isStuck: Condition) {
  const rows = ASSIGNMENTS.where(where)
    .select([...KEYS, COUNT.as("n"), COUNT.filterWhere(isStuck).as("stuck")])
    .groupBy(KEYS)
  return db
    .with("counted", () => rows)
    .selectFrom("counted as s")
    .select(({ ref, selectFrom }) => {
      const done = selectFrom("counted as s")
        .select([sql<string>`unnest(${ref("completedModuleIds")})`.as("id"), sumOf().as("n")])
        .where(COUNTED)
        .groupBy("completedModuleIds")
      return [countFigures(ctx), completedIn(done), sumOf(ref("stuck")).as("outOfAttempts")]
    })
}

function selectFromTotals(where: Condition, isStuck: Condition) {
  const done = db.selectFrom(TOTALS.modules.as("s")).select(["id", "n"]).where(where)
  return ASSIGNMENTS.where(where)
    .where(isStuck)
    .select([completedIn(done), COUNT.as("outOfAttempts")])
}

export async function readProgress(
  ctx: AgencyContext,
  id: string,
  groupId: string | undefined,
): Promise<ProgramProgress> {
  const where = await assignmentsWhere(ctx, { programId: id, groupId })
  const { modules, ...program } = await readProgram(ctx, id)
  const isStuck = modules.some(({ quiz }) => quiz?.maxAttempts)
    ? allOf(COUNTED, UNFINISHED, outOfAttempts(id))
    : sql.lit(false)
  const { completed, ...counts } = groupId
    ? await ctx.one(selectFromRecords(ctx, where, isStuck))
    : await ctx.one(selectFromTotals(where, isStuck))
  return {
    program,
    figures: program.figures,
    ...counts,
    modules: modules.map(({ id, title, quiz }) => ({
      id,
      title,
      hasQuiz: quiz !== null,
      completed: completed[id] ?? 0,
    })),
  }
}
