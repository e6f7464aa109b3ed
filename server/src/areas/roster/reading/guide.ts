// What each column of a roster becomes unless the manager says otherwise.
import { AGENT_FIELDS, AGENT_LABELS, foldText, UNUSED, type Requirement } from "@field-agency/core"

import { phoneIn } from "../../../shared/sheets/contacts"
import type { ColumnGuide } from "../../../shared/sheets/layout"
import { shareOf, type Column } from "../../../shared/sheets/table"
import {
  adviseOn,
  detailHeaded,
  looksPrivate,
  NEW_DETAILS,
  typedDetails,
  wouldExpose,
} from "./details"
import { meaningOf, mentionsBank, mentionsName, mentionsOthers, mentionsSecret } from "./headings"

/** The agency, as far as reading a roster depends on it. */
export interface RosterSetting {
  country: string | null
  checklist: Requirement[]
  groupNames: string[]
}

/** Each use that some column has. */
type Picks = Map<string, Column>

/** More different values than this are places or people, and no list of groups. */
const MOST_GUESSED_GROUPS = 500

/** Of rival columns, one that holds something comes first, then the better heading, then the left. */
function byHeading(columns: Column[]): Picks {
  const hasBank = columns.some(({ heading }) => mentionsBank(heading))
  const candidates = columns.flatMap((column) => {
    const meaning = meaningOf(column.heading)
    if (!meaning || (hasBank && /^branch$/i.test(column.heading))) return []
    if (meaning.use === "group" && new Set(column.values).size > MOST_GUESSED_GROUPS) return []
    return { column, use: meaning.use, rank: meaning.rank + (column.values.length ? 0 : 10) }
  })
  const picks: Picks = new Map()
  for (const { use, column } of candidates.sort((one, other) => one.rank - other.rank))
    if (!picks.has(use)) picks.set(use, column)
  return picks
}

/** Beside a part of a name, "Name" is the whole if it repeats that part, and otherwise the rest. */
function settleName(picks: Picks): void {
  const [name, first, last] = ["name", "firstName", "lastName"].map((use) => picks.get(use))
  if (!name) return
  const rank = meaningOf(name.heading)?.rank
  const part = first ?? last
  const parts = part?.values.slice(0, 20).map(foldText) ?? []
  const repeatsPart = (value: string) => parts.some((one) => foldText(value).includes(one))
  const repeats = name.values.slice(0, 5).every(repeatsPart)
  if (!part || rank === 0 || repeats || (first && last && rank === 1)) {
    for (const use of ["firstName", "middleName", "lastName"]) picks.delete(use)
    return
  }
  picks.delete("name")
  if (rank === 1) picks.set(first ? "lastName" : "firstName", name)
}

/**
 * For the fields that no known heading gives. A name or a phone is taken only to complete a roster,
 * since on a sheet of codes and details a town would pass for one and an account for the other.
 */
function byValues(picks: Picks, columns: Column[], country: string | null): void {
  function pick(use: string, test: (column: Column) => boolean): void {
    if (picks.has(use)) return
    const taken = new Set(picks.values())
    const isOwn = ({ heading }: Column) => !mentionsOthers(heading) && !mentionsSecret(heading)
    const found = columns.find((column) => !taken.has(column) && isOwn(column) && test(column))
    if (found) picks.set(use, found)
  }
  pick("email", (column) => shareOf(column, (value) => /\S@\S+\./.test(value)) > 0.5)
  const certain = new Set(picks.keys())
  pick("phone", (column) => shareOf(column, (value) => phoneIn(value, country).value) > 0.7)
  const isFullName = (value: string) =>
    /^[\p{L}\p{M}.,'’-]+( [\p{L}\p{M}.,'’-]+){1,5}$/u.test(value)
  const varies = ({ values }: Column) => new Set(values).size > values.length / 2
  const inParts = picks.has("firstName")
  pick("name", ({ heading }) => !inParts && mentionsName(heading))
  pick("name", (column) => !inParts && shareOf(column, isFullName) > 0.5 && varies(column))
  if (picks.has("email") && picks.has("phone") && (inParts || picks.has("name"))) return
  for (const use of picks.keys()) if (!certain.has(use)) picks.delete(use)
}

export function rosterGuide({ country, checklist }: RosterSetting): ColumnGuide {
  const details = typedDetails(checklist)

  function guess(columns: Column[]): Map<Column, string> {
    const picks = byHeading(columns)
    settleName(picks)
    const own = new Set([...picks].flatMap(([use, one]) => (/group|status/.test(use) ? [] : one)))
    const listed = new Map<Column, string>()
    for (const column of columns) {
      const detail = !own.has(column) && detailHeaded(details, column.heading)
      if (detail && !wouldExpose(column, detail)) listed.set(column, detail.use)
    }
    const unlisted = columns.filter((column) => !listed.has(column))
    byValues(picks, unlisted, country)
    return new Map([...[...picks].map(([use, column]) => [column, use] as const), ...listed])
  }

  return {
    uses: [
      ...AGENT_FIELDS.map((value) => ({ value, label: AGENT_LABELS[value] })),
      { value: "group", label: "Group" },
      { value: "status", label: "Status" },
      { value: "firstName", label: "First name" },
      { value: "middleName", label: "Middle name" },
      { value: "lastName", label: "Last name" },
      ...details.map(({ use, label }) => ({ value: use, label })),
      ...[...NEW_DETAILS].map(([value, { label }]) => ({ value, label })),
    ],
    repeatable: ["group", ...NEW_DETAILS.keys()],
    countKnown: (texts) =>
      new Set(
        texts.flatMap((text) => meaningOf(text)?.use ?? detailHeaded(details, text)?.use ?? []),
      ).size,
    guess,
    // A sheet of notes or totals has no contacts, and one of managers seldom has both.
    fit: (uses) =>
      2 * ["email", "phone"].filter((use) => uses.includes(use)).length || +uses.includes("code"),
    advise: (column) => adviseOn(column, checklist),
    isPrivate(column) {
      const detail = details.find(({ use }) => use === column.use) ?? NEW_DETAILS.get(column.use)
      if (detail?.private || detailHeaded(details, column.heading)?.private) return true
      return (column.use === UNUSED || detail?.type === "date") && looksPrivate(column)
    },
  }
}
