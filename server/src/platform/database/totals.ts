// The running totals that triggers keep, each shaped like the table it counts. A row stands for `n`
// records, so a condition on the columns that it has can be asked of either.
import { sql, type RawBuilder } from "kysely"

export const TOTALS = {
  agents: sql`(select part as status, amount as n from totals where kind = 'agents')`,
  assignments: sql`(
    select subject as program_id, part as status, at::date as due_date, amount as n
    from totals where kind = 'assignments')`,
  modules: sql`(select subject as program_id, part as id, amount as n from totals where kind = 'modules')`,
  results: sql`(select subject as target_id, part as status, amount as n from totals where kind = 'results')`,
  /** `n` is the sum of the approved values. */
  achieved: sql`(select subject as target_id, amount as n from totals where kind = 'achieved')`,
  /** `viewed_at` is in UTC, with no zone. */
  views: sql`(
    select at as viewed_at, amount as n from totals where kind = 'views' and subject = current_agency() and part = '')`,
}

/** How many records the rows stand for, or those of them that meet a condition. */
export const sumOf = (
  n: RawBuilder<unknown> = sql`n`,
  where?: RawBuilder<unknown>,
): RawBuilder<unknown> =>
  where
    ? sql`coalesce(sum(${n}) filter (where ${where}), 0)::int`
    : sql`coalesce(sum(${n}), 0)::int`
