import type { Day, Language } from "@field-agency/core"

import { memoize } from "../../platform/system/memoize"
import { formatDay } from "../../platform/system/time"

/** On a 12-hour clock, `dayPeriod` gives the language's word for morning in place of "am". */
const MOMENT = {
  day: "numeric",
  month: "long",
  year: "numeric",
  hour: "numeric",
  minute: "2-digit",
  dayPeriod: "short",
} as const

/** How a language writes dates and numbers, by way of the locale that suits its readers. */
export function formatsOf(language: Language, locale: string) {
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 })
  const momentsIn = memoize(
    (timeZone: string) => new Intl.DateTimeFormat(locale, { ...MOMENT, timeZone }),
  )
  const zoneNames = memoize(
    (timeZone: string) => new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: "long" }),
  )
  const moment = (at: string, timeZone: string): string => momentsIn(timeZone).format(new Date(at))
  return {
    language,
    day: (day: Day): string => formatDay(day, locale),
    moment,
    dateTime(at: string, timeZone: string): string {
      const parts = zoneNames(timeZone).formatToParts(new Date(at))
      return `${moment(at, timeZone)} (${parts.find(({ type }) => type === "timeZoneName")?.value})`
    },
    number: (value: number): string => numbers.format(value),
    quantity: (value: number, unit: string): string => `${numbers.format(value)} ${unit}`,
  }
}
