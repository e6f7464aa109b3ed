import { CalendarDay, type DateOrder } from "@field-agency/core"

import { numberFormat } from "../workbook/number-formats"
import { latinDigits } from "./cells"

/** The day that a cell names under each order, where it names one. */
export type DateReadings = Record<DateOrder, string | undefined>

const MONTHS =
  "january february march april may june july august september october november december".split(" ")
const TIME = /(?:t|,? +)\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|utc|[+-]\d\d:?\d\d)?$/
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /

/** As spreadsheets do, but with room for an expiry: 49 is 2049, and 50 is 1950. */
const fullYear = (year: string): string =>
  year.length === 2 ? String(Number(year) + (year < "50" ? 2000 : 1900)) : year

const dayOf = (year: string, month: string, day: string): string | undefined =>
  CalendarDay.safeParse(`${fullYear(year)}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`).data

const either = (day: string | undefined): DateReadings => ({ day_first: day, month_first: day })

/** Reads 2024-03-05, 5/3/24, 05.03.2024, 5th March 2024 and Mar 5, 2024, with or without a time. */
export function readDate(cell: string): DateReadings {
  const text = latinDigits(cell.slice(0, 60)).toLowerCase().replace(WEEKDAY, "").replace(TIME, "")
  // A date that lost its format shows as the number of its day.
  if (/^[1-5]\d{4}$/.test(text)) return either(numberFormat(0, "d/m/y")(text))
  const parts =
    text.match(/^((?:19|20)\d\d)(\d\d)(\d\d)$/)?.slice(1) ??
    text.replace(/(?<=\d)(st|nd|rd|th)( of)?\b/, "").match(/\d+|\p{L}+/gu)
  if (parts?.length !== 3) return either(undefined)

  const word = parts.find((part) => /\D/.test(part))
  if (word) {
    const month = MONTHS.findIndex((name) => word.length >= 3 && name.startsWith(word)) + 1
    const [one = "", other = ""] = parts.filter((part) => part !== word)
    const [year, day] = one.length === 4 ? [one, other] : [other, one]
    return either(dayOf(year, String(month), day))
  }
  const [first = "", second = "", third = ""] = parts
  if (first.length === 4) return either(dayOf(first, second, third))
  return { day_first: dayOf(third, second, first), month_first: dayOf(third, first, second) }
}

export const isAmbiguous = ({ day_first, month_first }: DateReadings): boolean =>
  !!day_first && !!month_first && day_first !== month_first

/**
 * A spreadsheet that expects the other order turns 01/02/2024 into the wrong date, and leaves
 * 25/02/2024 as text. Such a column has text dates beside real ones, none of them past the 12th.
 */
export function looksSwapped(cells: string[]): boolean {
  const days = cells.flatMap((cell) => cell.match(/^\d{4}-\d\d-(\d\d)/)?.[1] ?? [])
  const isText = (cell: string) => /^\d\d?[/.-]\d\d?[/.-]\d/.test(cell)
  return days.length > 1 && days.every((day) => day <= "12") && cells.some(isText)
}

/** The order that a column's own dates prove, as 25/03/2024 does. None if they prove both. */
export function provenOrder(column: DateReadings[]): DateOrder | undefined {
  const dayFirst = column.some(({ day_first, month_first }) => day_first && !month_first)
  const monthFirst = column.some(({ day_first, month_first }) => month_first && !day_first)
  if (dayFirst === monthFirst) return undefined
  return dayFirst ? "day_first" : "month_first"
}
