// The running totals that triggers keep, each shaped like the table it counts. A row stands for `n`
// records, so the same condition can filter the totals or the table.
import { sql, type Expression, type RawBuilder, type Selectable } from "kysely"

import { db } from "./query-builder"
import type { Tables } from "./schema.generated"

type StatusOf<Table extends "agents" | "assignments" | "target_assignments"> = Selectable<
  Pick<Tables[Table], "status">
>

const totalsOf = (...kinds: string[]) =>
  db
    .selectFrom("totals")
    .select("amount as n")
    .where(
      "kind",
      "in",
      kinds.map((kind) => sql.lit(kind)),
    )

export const TOTALS = {
  agents: totalsOf("agents").select("part as status").$narrowType<StatusOf<"agents">>(),
  assignments: totalsOf("assignments", "left_out")
    .select([
      "subject as programId",
      "part as status",
      sql<boolean>`kind = 'left_out'`.as("leftOut"),
    ])
    .select((eb) => eb.cast<string | null>("at", "date").as("dueDate"))
    .$narrowType<StatusOf<"assignments">>(),
  /** Only of agents who are not left out. */
  modules: totalsOf("modules").select(["subject as programId", "part as id"]),
  results: totalsOf("results")
    .select(["subject as targetId", "part as status"])
    .$narrowType<StatusOf<"target_assignments">>(),
  /** `n` is the sum of the approved values. */
  achieved: totalsOf("achieved").select("subject as targetId"),
  /** `viewedAt` is in UTC, with no zone. */
  views: totalsOf("views")
    .select("at as viewedAt")
    .where("subject", "=", sql<string>`current_agency()`)
    .where("part", "=", sql.lit("")),
}

/** How many records the rows stand for, or those of them that meet a condition. */
export const sumOf = (
  n: Expression<unknown> = sql`n`,
  where?: Expression<unknown>,
): RawBuilder<number> =>
  where
    ? sql`coalesce(sum(${n}) filter (where ${where}), 0)::int`
    : sql`coalesce(sum(${n}), 0)::int`
