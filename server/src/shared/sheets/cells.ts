// Undoes what spreadsheets, and the people who fill them in, do to a value.
import { LOOKS_LIKE_FORMULA } from "../../platform/http/downloads"

/** A cell as its author meant it, less what kept a spreadsheet from treating it as a formula or number. */
export function plainText(cell = ""): string {
  const text = cell.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, "").trim()
  const rest = text.slice(1)
  if (text.startsWith("'") && (LOOKS_LIKE_FORMULA.test(rest) || /^\d[\d -]*$/.test(rest)))
    return rest
  return text.match(/^="([^"]*)"$/)?.[1] ?? text
}

/** What people and formulas put where there is no value. */
export const isPlaceholder = (text: string): boolean =>
  /^([-–—_.?]+|n\/a|n\.?a\.?|nil|null|nan|#(n\/a|ref!|value!|name\?|div\/0!)|#{3,})$/i.test(text)

const isDigit = (code: number): boolean => /\p{Nd}/u.test(String.fromCodePoint(code))

/** Digits of any script as 0 to 9. Unicode keeps each script's ten together, in order. */
export const latinDigits = (text: string): string =>
  text.replace(/(?![0-9])\p{Nd}/gu, (digit) => {
    let below = 0
    while (isDigit(digit.codePointAt(0)! - below - 1)) below++
    return String(below % 10)
  })

/** Writes out a number such as 9.19876543210E+11. Null where a spreadsheet rounded its digits away. */
export function wholeDigits(text: string): string | null {
  const [, lead, fraction = "", exponent] = text.match(/^(\d)(?:[.,](\d+))?e\+(\d+)$/i) ?? []
  if (lead) return fraction.length === Number(exponent) ? lead + fraction : null
  return text.replace(/^(\d{7,})\.0$/, "$1")
}

/** Whether `text` is what a spreadsheet makes of `original` by taking it for a number. */
export const lostLeadingZeros = (original: string, text: string): boolean =>
  /^0\d+$/.test(original) && original.replace(/^0+(?=\d)/, "") === text
