import { type Day, MB } from "@field-agency/core"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

import { t } from "@/i18n"

export const formatCount = (value: number): string => t("common.number", { value })

/** A goal or a result, which may have decimals. */
export const formatQuantity = (value: number): string =>
  t("common.number", { value, maximumFractionDigits: 6 })

/** Whole, and rounded down, so that 100% always means that the goal was reached. */
export const formatPercent = (percent: number): string =>
  t("progress.percent", { percent: formatCount(Math.floor(percent)) })

export const formatSize = (bytes: number): string =>
  bytes < MB
    ? t("files.size.KB", { value: Math.ceil(bytes / 1024) })
    : t("files.size.MB", { value: Math.round((bytes / MB) * 10) / 10 })

/** "1 Mar 2027", from a calendar day or a timestamp. A day never shifts with the time zone. */
export const formatDay = (when: string): string => format(parseISO(when), "d MMM yyyy")

/** "1 Mar 2027, 14:05", in the device's time zone. */
export const formatMoment = (timestamp: string): string =>
  format(parseISO(timestamp), "d MMM yyyy, HH:mm")

/** Making one is slow on a phone, and a record has hundreds of times in one zone. */
const clocks = new Map<string, Intl.DateTimeFormat>()
const CLOCK = {
  day: "2-digit",
  month: "2-digit",
  year: "numeric",
  hour: "2-digit",
  minute: "2-digit",
  hourCycle: "h23",
} as const

/** A timestamp as a clock in that zone shows it, for `formatDay` and `formatMoment`. */
export function inZone(timestamp: string, timeZone: string): string {
  try {
    const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat("en-GB", { ...CLOCK, timeZone })
    clocks.set(timeZone, clock)
    const [day, month, year, hour, minute] = clock.format(new Date(timestamp)).match(/\d+/g) ?? []
    return `${year}-${month}-${day}T${hour}:${minute}`
  } catch {
    // An old phone may not know a zone that was renamed.
    return timestamp
  }
}

/** "14:05", in the device's time zone. */
export const formatTime = (timestamp: string): string => format(parseISO(timestamp), "HH:mm")

export const daysSince = (timestamp: string): number =>
  Math.max(0, differenceInCalendarDays(new Date(), parseISO(timestamp)))

/** "today", "yesterday" or "3 days ago". */
export function formatAge(timestamp: string): string {
  const count = daysSince(timestamp)
  return count === 0 ? t("common.today") : t("common.daysAgo", { count })
}

/** "March 2027", from `YYYY-MM`. */
export const formatMonth = (month: string): string => format(parseISO(month), "MMMM yyyy")

/** "1 Mar – 31 Mar 2027". The year is said twice only where it differs. */
export function formatPeriod(from: Day, to: Day): string {
  if (from === to) return formatDay(to)
  const sameYear = from.slice(0, 4) === to.slice(0, 4)
  return `${sameYear ? format(parseISO(from), "d MMM") : formatDay(from)} – ${formatDay(to)}`
}

export const dayOf = (date: Date): Day => format(date, "yyyy-MM-dd")

/** Joins the parts that are present: "PDF · 2 MB". */
export const joinParts = (parts: unknown[], separator = " · "): string =>
  parts.filter(Boolean).join(separator)
