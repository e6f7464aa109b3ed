/** A calendar day as `YYYY-MM-DD`. Such strings compare correctly with `<`. */
export type Day = string

export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)
}

/** A day that the later month lacks becomes its last: a month after 31 January is 28 February. */
export function addMonths(day: Day, months: number): Day {
  const date = new Date(day)
  const lastOfMonth = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months + 1, 0))
  return addDays(
    lastOfMonth.toISOString(),
    Math.min(date.getUTCDate() - lastOfMonth.getUTCDate(), 0),
  )
}
