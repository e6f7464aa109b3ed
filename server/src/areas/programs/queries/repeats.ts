import { planRepeat, type Day } from "@field-agency/core"
import { sql, type Expression } from "kysely"

import { allOf, arrayOf, expressionsOn, type Condition } from "#database"
import { startOfDay, type AgencyContext } from "#platform"
import { COUNTED } from "./figures"

const eb = expressionsOn<{ s: "assignments" }>()

/** Today's `planRepeat`, for SQL. */
export interface Repeat {
  /** On `assignments s`. */
  isDue: Condition
  dueDateFor(completedAt: Expression<unknown>): Expression<Day>
}

export function repeatEvery({ agency, today }: AgencyContext, months: number): Repeat {
  const { before, steps, lateDueDate } = planRepeat(months, today)
  const start = (day: Day): string => startOfDay(agency.timeZone, day).toISOString()
  const starts = steps.map(({ from }) => start(from))
  const dueDates = [lateDueDate, ...steps.map(({ dueDate }) => dueDate)]
  return {
    isDue: allOf(
      COUNTED,
      eb("s.status", "=", sql.lit("completed")),
      eb("s.completedAt", "<", start(before)),
    ),
    dueDateFor: (completedAt) =>
      sql`(${arrayOf("date", dueDates)})[width_bucket(${completedAt}, ${arrayOf("timestamptz", starts)}) + 1]`,
  }
}
