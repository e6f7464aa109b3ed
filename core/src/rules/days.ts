/** A calendar day as `YYYY-MM-DD`. Such strings compare correctly with `<`. */
export type Day = string

export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10)
}
