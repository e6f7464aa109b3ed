import type { Day, Language } from "@field-agency/core"

import { formatDay, formatMoment } from "../../platform/system/time"

/** How a language writes dates and numbers, by way of the locale that suits its readers. */
export function formatsOf(language: Language, locale: string) {
  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 })
  return {
    language,
    day: (day: Day): string => formatDay(day, locale),
    moment: (at: string, timeZone: string): string => formatMoment(at, timeZone, locale),
    number: (value: number): string => numbers.format(value),
    quantity: (value: number, unit: string): string => `${numbers.format(value)} ${unit}`,
  }
}
