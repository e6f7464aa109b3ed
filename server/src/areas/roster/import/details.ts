// Columns that fill a typed entry of the checklist, or become one.
import { findByName, kindKey, LIMITS, UNUSED, type Requirement } from "@field-agency/core"

import { latinDigits } from "../../../shared/sheets/cells"
import { readDate } from "../../../shared/sheets/dates"
import {
  meaningOf,
  mentionsDate,
  mentionsPhone,
  mentionsSecret,
  namesAccount,
} from "../../../shared/sheets/headings"
import {
  columnsByHeading,
  type PlacedColumn,
  type PlacedTable,
} from "../../../shared/sheets/layout"
import { PROBLEM_HEADING } from "../../../shared/sheets/problem-sheet"
import { shareOf, type Column } from "../../../shared/sheets/table"

/** A checklist entry that the roster fills. */
export interface Detail {
  /** As `RowIssue.field` and `RosterChange.field` name it. */
  use: string
  kind: string
  label: string
  type: "text" | "date"
  private: boolean
  isNew: boolean
}

export const NEW_DETAILS = new Map<string, Pick<Detail, "type" | "private"> & { label: string }>([
  ["new_text", { label: "New detail: text", type: "text", private: false }],
  ["new_private", { label: "New detail: private text", type: "text", private: true }],
  ["new_date", { label: "New detail: date", type: "date", private: false }],
])

/** Files and agreements are never imported. */
export const typedDetails = (checklist: Requirement[]): Detail[] =>
  checklist.flatMap(({ id, kind, label, type, private: isPrivate }) =>
    type === "text" || type === "date"
      ? { use: `detail:${id}`, kind, label, type, private: isPrivate, isNew: false }
      : [],
  )

/** "National ID" may be taken by the photo of the card, and its number then needs another name. */
const labelsFor = (heading: string): string[] => [`${heading} (typed)`, heading]

export const detailHeaded = (details: Detail[], heading: string): Detail | undefined =>
  labelsFor(heading).flatMap((label) => findByName(details, label) ?? [])[0]

/** Such a column goes to that entry only if the manager says so. */
export const wouldExpose = ({ heading }: Column, detail: Detail): boolean =>
  detail.type === "text" && !detail.private && namesAccount(heading)

function containsDates(column: Column): boolean {
  // Digits alone may as well be an account or an amount.
  const isSpeltAsDate = (value: string) => /\D/.test(value) || mentionsDate(column.heading)
  const isDate = (value: string) => Object.values(readDate(value)).some(Boolean)
  return shareOf(column, (value) => isSpeltAsDate(value) && isDate(value)) > 0.6
}

/** By its heading, or by long numbers under a heading that does not say what they are. */
export function looksPrivate(column: Column): boolean {
  if (containsDates(column)) return false
  if (mentionsSecret(column.heading)) return true
  const isLong = (value: string) => /(\d[ .-]?){8}|\de\+/i.test(latinDigits(value))
  return !mentionsPhone(column.heading) && shareOf(column, isLong) > 0
}

function isSerial(column: Column): boolean {
  if (/^(#|((s|sr|sl|serial)\W*)?(no|n|number)\.?|क्रम)$/i.test(column.heading)) return true
  const [first, second, third] = column.values
  return first === "1" && second === "2" && third === "3"
}

export function adviseOn(
  column: Column,
  checklist: Requirement[],
): { suggestion?: string; note?: string } {
  const { heading, headed, values } = column
  const listed = detailHeaded(typedDetails(checklist), heading)
  if (listed && wouldExpose(column, listed)) {
    const note = `"${listed.label}" is on the checklist, but is not private. Make it private there, or keep this column as a private detail of its own.`
    return { suggestion: "new_private", note }
  }
  if (listed) return { suggestion: listed.use }
  if (findByName(checklist, heading)?.type === "agreement")
    return { note: "An agreement is never imported. Each agent accepts it themselves." }
  const isNamePart = /name$/i.test(meaningOf(heading)?.use ?? "")
  if (!headed || !values.length || isNamePart || heading === PROBLEM_HEADING || isSerial(column))
    return {}
  if (containsDates(column)) return { suggestion: "new_date" }
  return { suggestion: looksPrivate(column) ? "new_private" : "new_text" }
}

/** The entry that a `new_…` use stands for, or why there can be none. A second import finds the first's. */
function entryFor(
  column: PlacedColumn,
  checklist: Requirement[],
  added: Detail[],
): Detail | string {
  const { type, private: isPrivate } = NEW_DETAILS.get(column.use)!
  const labels = labelsFor(column.heading)
  const suits = (one: Detail) => one.type === type && (one.private || !isPrivate)
  const listed = detailHeaded(typedDetails(checklist).filter(suits), column.heading)
  if (listed) return listed
  if (checklist.length + added.length >= LIMITS.documentKinds)
    return `A checklist has at most ${LIMITS.documentKinds} entries, so there is no room for this one.`
  const label = labels.findLast((one) => !findByName([...checklist, ...added], one))
  if (!label) return "The checklist already has this name for something else. Rename the column."
  return { use: column.use, kind: label, label, type, private: isPrivate, isNew: true }
}

/** The detail that each column fills. A column that can fill none is made unused, with a note. */
export function detailsOf(
  tables: PlacedTable[],
  checklist: Requirement[],
): Map<PlacedColumn, Detail> {
  const byUse = new Map(typedDetails(checklist).map((detail) => [detail.use, detail]))
  const added: Detail[] = []
  const details = new Map<PlacedColumn, Detail>()
  const tableOf = new Map(tables.flatMap((table, at) => table.columns.map((one) => [one, at])))
  const filled = new Set<string>()
  for (const column of columnsByHeading(tables).flat()) {
    const isSame = (one: Detail) =>
      one.use === column.use && labelsFor(column.heading).map(kindKey).includes(kindKey(one.label))
    const found = NEW_DETAILS.has(column.use)
      ? (added.find(isSame) ?? entryFor(column, checklist, added))
      : byUse.get(column.use)
    if (!found) continue
    const place = typeof found === "string" ? "" : `${tableOf.get(column)} ${found.kind}`
    if (typeof found === "string" || filled.has(place)) {
      column.use = UNUSED
      column.note = typeof found === "string" ? found : `Another column fills "${found.label}".`
      continue
    }
    const detail = byUse.get(found.use) ?? found
    if (detail.isNew && !added.includes(detail)) added.push(detail)
    if (wouldExpose(column, detail))
      column.note = "This is not private, so whoever holds an agent's link can read it."
    filled.add(place)
    details.set(column, detail)
  }
  return details
}
