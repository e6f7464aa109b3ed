import { DAY_MS, MINUTE_MS, Problem, type Day } from "@field-agency/core"

export type Clock = () => Date

export const afterMinutes = (from: Date, minutes: number): Date =>
  new Date(from.getTime() + minutes * MINUTE_MS)
export const afterDays = (from: Date, days: number): Date =>
  new Date(from.getTime() + days * DAY_MS)

const dayFormats = new Map<string, Intl.DateTimeFormat>()

export function dayIn(timeZone: string, at: Date): Day {
  // Swedish writes dates as YYYY-MM-DD.
  const format = dayFormats.get(timeZone) ?? new Intl.DateTimeFormat("sv-SE", { timeZone })
  dayFormats.set(timeZone, format)
  return format.format(at)
}

/** For a column of instants, which tend to repeat: the day of each in a time zone. */
export function daysIn(timeZone: string): (at: string | null) => Day | null {
  const byMinute = new Map<string, Day>()
  return (at) => {
    if (!at) return null
    const minute = at.slice(0, 16)
    if (!byMinute.has(minute)) byMinute.set(minute, dayIn(timeZone, new Date(at)))
    return byMinute.get(minute)!
  }
}

/** A day's first minute there. It is searched for, since a clock change can skip midnight. */
export function startOfDay(timeZone: string, day: Day): Date {
  const minutes = (count: number): Date => afterMinutes(new Date(day), count)
  let [before, within] = [-DAY_MS / MINUTE_MS, DAY_MS / MINUTE_MS]
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2)
    if (dayIn(timeZone, minutes(middle)) < day) before = middle
    else within = middle
  }
  return minutes(within)
}

export function checkTimeZone(timeZone: string): void {
  const refusal = Problem.onField("timeZone", "Use a time zone name, such as Asia/Kolkata.")
  // An abbreviation is ambiguous: Intl takes BST for Bangladesh, and PostgreSQL takes IST for Israel.
  if (/^(?!UTC|GMT)[a-z]{3}$|^[+-]/i.test(timeZone)) throw refusal
  try {
    new Intl.DateTimeFormat("en", { timeZone })
  } catch {
    throw refusal
  }
}

const spelledDay = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" })

/** A day as people read it anywhere: 1 March 2027. */
export const spellDay = (day: Day): string => spelledDay.format(new Date(day))

/** An instant on a zone's own clocks: 1 March 2027 at 14:00 (Africa/Nairobi time). */
export function spellMoment(at: string, timeZone: string): string {
  const format = new Intl.DateTimeFormat("en-GB", {
    dateStyle: "long",
    timeStyle: "short",
    timeZone,
  })
  return `${format.format(new Date(at))} (${timeZone} time)`
}
