// What each column of a roster becomes unless the manager says otherwise.
import { AGENT_FIELDS, AGENT_LABELS, foldText, UNUSED, type Requirement } from "@field-agency/core"

import { phoneIn } from "../../../shared/sheets/contacts"
import {
  meaningOf,
  mentionsBank,
  mentionsName,
  mentionsOthers,
  mentionsSecret,
  type Meaning,
} from "../../../shared/sheets/headings"
import type { ColumnGuide } from "../../../shared/sheets/layout"
import { groupKey } from "../../../shared/sheets/names"
import { shareOf, isMostlyUnique, type Column } from "../../../shared/sheets/table"
import {
  adviseOn,
  detailHeaded,
  looksPrivate,
  NEW_DETAILS,
  typedDetails,
  wouldExpose,
} from "./details"

/** The agency, as far as reading a roster depends on it. */
export interface RosterContext {
  country: string | null
  checklist: Requirement[]
  groupNames: string[]
}

/** Each use that some column has. */
type Picks = Map<string, Column>

/** More different values than this are places or people, and no list of groups. */
const MOST_GUESSED_GROUPS = 500

/** Whether the values confirm a heading that could mean something else. */
function valuesConfirm(column: Column, { use, rank }: Meaning): boolean {
  const { heading, values } = column
  // A bare "Code" that is dialled, or that many share, is a country's or a town's.
  if (/^code$/i.test(heading))
    return !values[0]?.startsWith("+") && (values.length < 10 || isMostlyUnique(column))
  if (use !== "group") return true
  // An "Area" or a "Branch" that few share is part of an address.
  const most = rank === 2 ? Math.max(10, values.length / 4) : Infinity
  return new Set(values.map(groupKey)).size <= Math.min(most, MOST_GUESSED_GROUPS)
}

/** A column that is empty, or whose names or contacts repeat, yields to a rival. */
function rankPenalty(column: Column, use: string): number {
  if (column.values.length === 0) return 20
  return ["name", "email", "phone"].includes(use) && !isMostlyUnique(column) ? 10 : 0
}

/** Of rival columns, the one with the better values is taken, then the better heading, then the left. */
function byHeading(columns: Column[]): Picks {
  const hasBank = columns.some(({ heading }) => mentionsBank(heading))
  const candidates = columns.flatMap((column) => {
    const meaning = meaningOf(column.heading)
    if (!meaning || (hasBank && /^branch$/i.test(column.heading))) return []
    if (!valuesConfirm(column, meaning)) return []
    return { column, use: meaning.use, rank: meaning.rank + rankPenalty(column, meaning.use) }
  })
  const picks: Picks = new Map()
  for (const { use, column } of candidates.sort((one, other) => one.rank - other.rank))
    if (!picks.has(use)) picks.set(use, column)
  return picks
}

/** Beside a part of a name, "Name" is the whole if it repeats that part, and otherwise the rest. */
function resolveNameColumns(picks: Picks): void {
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
    const fitting = columns.filter((column) => !taken.has(column) && isOwn(column) && test(column))
    const found = fitting.find(isMostlyUnique) ?? fitting[0]
    if (found) picks.set(use, found)
  }
  pick("email", (column) => shareOf(column, (value) => /\S@\S+\./.test(value)) > 0.5)
  const certain = new Set(picks.keys())
  pick("phone", (column) => shareOf(column, (value) => phoneIn(value, country).value) > 0.7)
  const isFullName = (value: string) =>
    /^[\p{L}\p{M}.,'’-]+( [\p{L}\p{M}.,'’-]+){1,5}$/u.test(value)
  const inParts = picks.has("firstName")
  pick("name", ({ heading }) => !inParts && mentionsName(heading))
  pick("name", (column) => !inParts && shareOf(column, isFullName) > 0.5 && isMostlyUnique(column))
  if (picks.has("email") && picks.has("phone") && (inParts || picks.has("name"))) return
  for (const use of picks.keys()) if (!certain.has(use)) picks.delete(use)
}

export function rosterGuide({ country, checklist }: RosterContext): ColumnGuide {
  const details = typedDetails(checklist)

  function guess(columns: Column[]): Map<Column, string> {
    const picks = byHeading(columns)
    resolveNameColumns(picks)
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
