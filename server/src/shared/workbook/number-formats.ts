// A workbook holds a date, and often a code, as a bare number. Only the cell's format tells which.
import { DAY_MS } from "@field-agency/core"

/** Turns a number, as the file spells it, into the text that its author meant. */
export type NumberFormat = (stored: string) => string

/** A spreadsheet keeps this many digits of a number, and turns the rest into zeros. */
const KEPT_DIGITS = 15
const LAST_DAY = 2_958_465

/** The formats that a file names by id alone. Those from 27 up are the dates of Asian editions. */
function builtIn(id: number): string {
  const within = (low: number, high: number): boolean => id >= low && id <= high
  if (within(9, 10)) return "0%"
  if (within(18, 21) || within(32, 35) || within(45, 47)) return "h:mm"
  if (id === 22) return "d/m/y h:mm"
  return within(14, 17) || within(27, 36) || within(50, 58) ? "d/m/y" : ""
}

/** One whose last digits may be gone is given as `1.2e+17`, which `wholeDigits` refuses. */
function general(stored: string): string {
  const number = Number(stored)
  if (Math.abs(number) < 10 ** KEPT_DIGITS) return String(Number(number.toPrecision(KEPT_DIGITS)))
  return /^\d{15}\d*[1-9]0*$/.test(stored) ? stored : number.toExponential(KEPT_DIGITS - 2)
}

function dateFormat(showsDay: boolean, showsTime: boolean, from1904: boolean): NumberFormat {
  return (stored) => {
    const days = Number(stored)
    // A phone in a column that was formatted for dates is still a phone.
    if (days < 0 || days >= (showsDay ? LAST_DAY : 1)) return general(stored)
    // A formula that copies an empty date gives 0.
    if (showsDay && days < 1) return ""
    // Spreadsheets count a 29 February 1900 that never was.
    const start = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, days < 60 ? 31 : 30)
    const instant = new Date(start + Math.round((days * DAY_MS) / 1000) * 1000).toISOString()
    const parts = [showsDay && instant.slice(0, 10), showsTime && instant.slice(11, 16)]
    return parts.filter(Boolean).join(" ")
  }
}

/** For formats such as `000000` and `"AG-"0000`, where the zeros and the text are part of a code. */
function codeFormat(pieces: string[]): NumberFormat {
  const places = pieces.filter((piece) => piece === "0").length
  return (stored) => {
    const plain = general(stored)
    if (!/^\d+$/.test(plain)) return plain
    const digits = plain.padStart(places, "0")
    let taken = 0
    let through = digits.length - places
    const filled = pieces.map((piece) => {
      if (piece !== "0") return piece.replace(/^\\|^"|"$/g, "")
      return digits.slice(taken, (taken = ++through))
    })
    return filled.join("").trim()
  }
}

/** Dates come as YYYY-MM-DD. Currency signs, separators and rounding are not applied. */
export function numberFormat(id: number, code = builtIn(id), from1904 = false): NumberFormat {
  const pieces = code.slice(0, 255).match(/"[^"]*"|\[[^\]]*\]|[\\_*].|general|./gi) ?? []
  const signs = pieces.filter((piece) => piece.length === 1).join("")
  const showsTime = /[hs]/i.test(signs)
  const showsDay = /[dy]/i.test(signs) || (/m/i.test(signs) && !showsTime)
  if (showsDay || showsTime) return dateFormat(showsDay, showsTime, from1904)
  if (signs.includes("%")) return (stored) => `${general(String(Number(stored) * 100))}%`
  // Ledgers store a debit as a positive number, and only its format says so.
  if (!signs.includes(";") && /\bDr\b/.test(code.replaceAll("\\", "")))
    return (stored) => `${general(stored)} Dr`
  const isCode = /^[0 ()+/-]*0[0 ()+/-]*$/.test(signs) && !pieces.some((one) => /^[[_*]/.test(one))
  return isCode ? codeFormat(pieces) : general
}
