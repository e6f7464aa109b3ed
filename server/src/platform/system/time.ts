import { DAY_MS, MINUTE_MS, Problem, type Day } from "@field-agency/core"

import { memoize } from "./memoize"

export type Clock = () => Date

export const afterMinutes = (from: Date, minutes: number): Date =>
  new Date(from.getTime() + minutes * MINUTE_MS)
export const afterDays = (from: Date, days: number): Date =>
  new Date(from.getTime() + days * DAY_MS)

/** Swedish writes dates as YYYY-MM-DD. */
const dayFormatIn = memoize((timeZone: string) => new Intl.DateTimeFormat("sv-SE", { timeZone }))

export const dayIn = (timeZone: string, at: Date | string): Day =>
  dayFormatIn(timeZone).format(new Date(at))

/** Formats each minute once, since the UTC timestamps of an export often fall in the same one. */
function byMinute(format: Intl.DateTimeFormat): (at: string | null) => string | null {
  const textOf = memoize((minute: string) => format.format(new Date(`${minute}Z`)))
  return (at) => at && textOf(at.slice(0, 16))
}

/** A faster `dayIn`, for exports. */
export const daysIn = (timeZone: string): ((at: string | null) => Day | null) =>
  byMinute(dayFormatIn(timeZone))

/** As `daysIn`, with the time of day: 2027-03-01 14:00. */
export const timesIn = (timeZone: string): ((at: string | null) => string | null) =>
  byMinute(new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }))

/** A day's first minute in a time zone. It is searched for, since a clock change can skip midnight. */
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

const longDateIn = memoize(
  (locale: string) => new Intl.DateTimeFormat(locale, { dateStyle: "long", timeZone: "UTC" }),
)
const momentsIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeStyle: "short", timeZone }),
)

/** For example, 1 March 2027. */
export const formatDay = (day: Day, locale = "en-GB"): string =>
  longDateIn(locale).format(new Date(day))

/** For example, 1 March 2027 at 09:30. */
export const formatMoment = (at: string, timeZone: string): string =>
  momentsIn(timeZone).format(new Date(at))

/** For example, 1 March 2027 at 09:30 (Africa/Nairobi time). */
export const formatDateTime = (at: string, timeZone: string): string =>
  `${formatMoment(at, timeZone)} (${timeZone} time)`
