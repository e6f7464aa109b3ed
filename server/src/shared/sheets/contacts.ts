// Finds the phone or the address in a cell that may hold more.
import { toE164 } from "@field-agency/core/phone"

import { latinDigits, wholeDigits } from "./cells"

export interface Contact {
  /** Null if there is none to read. */
  value: string | null
  /** The cell has another after it. */
  more?: boolean
  /** A spreadsheet rounded its digits away. */
  lost?: boolean
}

/** Undoes a spreadsheet's number formats. */
function unformatted(cell: string): string | null {
  // 9.19877E+11, opened and saved once more.
  if (/^\d{6}0{6,}$/.test(cell)) return null
  if (/^\d{1,3}(,\d{2,3})+(\.00?)?$/.test(cell)) return cell.replace(/,|\..*/g, "")
  return wholeDigits(cell.replace(/^'/, "").replace(/^(\d{7,})[.,]00?$/, "$1"))
}

export function phoneIn(cell: string, country: string | null): Contact {
  const text = unformatted(latinDigits(cell.slice(0, 200)))
  if (text === null) return { value: null, lost: true }
  const whole = toE164(text, country)
  if (whole) return { value: whole }

  const withoutNotes = text.replace(/[([][^()[\]]*\p{L}[^()[\]]*[)\]]/gu, ";")
  const [first = "", ...others] = withoutNotes.match(/[+(]*\d[\d\p{Zs}\p{Pd}().]*/gu) ?? []
  const value = toE164(first.replace(/\D+$/, ""), country)
  if (value) return { value, more: others.length > 0 }

  // Two numbers with only a space between them.
  for (const { index } of first.matchAll(/\s+/g)) {
    const value = toE164(first.slice(0, index), country)
    if (value && toE164(first.slice(index), country)) return { value, more: true }
  }
  return { value: null }
}

/** Takes only what is marked off as an address, so that "asha rao@…" is never read as "rao@…". */
export function emailIn(cell: string): { value: string; more: boolean } {
  const text = cell.slice(0, 1000)
  const more = text.split("@").length > 2
  const bracketed = text.match(/^[^<@]*<([^<>]*)>/)?.[1]
  const first = bracketed ?? (more ? text.match(/^[^@]*@[^\s,;/|]*/)![0] : text)
  return { value: first.replace(/^mailto:([^?]*).*/i, "$1").replace(/[,;]$/, ""), more }
}
