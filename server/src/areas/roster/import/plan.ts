// Works out what an import does. The preview reports this plan, and the import carries it out.
import { createHash } from "node:crypto"
import {
  AGENT_FIELDS,
  AGENT_LABELS,
  isRequiredOfAgent,
  type RosterReport,
  type RowIssue,
  type RowPlace,
} from "@field-agency/core"

import { groupKey } from "../../../shared/sheets/names"
import type { Known, KnownAgent } from "../queries"
import { entryOf, updateOf, type Entry, type Update } from "./changes"
import type { Detail } from "./details"
import { placeOf, rowMatcher, type Match } from "./matching"
import type { Roster } from "./roster"
import type { RosterRow } from "./rows"
import type { Issue } from "./values"

export interface Plan {
  report: RosterReport
  additions: Entry[]
  /** Empty unless updating was asked for. */
  updates: Update[]
  /** By `groupKey`, the groups that gain members. A new one has no id. */
  groups: Map<string, { id?: string; name: string; joining: number }>
  newDetails: Detail[]
}

type Lines = Pick<RosterReport, "agents" | "updates" | "skipped" | "errors" | "warnings">
type Kept = { row: RosterRow; match: Extract<Match, { kind: "new" | "known" }> }

const REQUIRED = AGENT_FIELDS.filter(isRequiredOfAgent)

const placeIn = ({ sheet, row }: RowPlace): RowPlace => ({ sheet, row })

const issuesOf = (row: RosterRow, issues: Issue[], agent?: KnownAgent): RowIssue[] =>
  issues.map((issue) => ({ ...placeIn(row), name: row.fields.name || agent?.name || "", ...issue }))

/** The row's own errors and, if it is somebody new, what it lacks. */
function errorsOf({ fields, errors }: RosterRow, match: Match, missing: string[]): Issue[] {
  if (errors.some(({ field }) => field === "row")) return errors
  if (match.kind === "conflict") return [...errors, match.error]
  if (match.kind !== "new") return errors
  const lacks = (field: string) => !errors.some((error) => error.field === field)
  const lacking = REQUIRED.filter((field) => !fields[field] && lacks(field)).map((field) => {
    const label = AGENT_LABELS[field].toLowerCase()
    const detail = missing.includes(field)
      ? `A new agent needs one. Say which column holds the ${label}, or add that column.`
      : "A new agent needs one."
    return { cause: "missing", field, title: `No ${label}`, detail }
  })
  return [...lacking, ...errors]
}

/** Codes are often filled in ahead, far below the last agent. */
const hasOnlyCode = ({ fields, errors }: RosterRow): boolean =>
  !!fields.code && !errors.length && REQUIRED.every((field) => !fields[field])

/** Reports the rows that are errors or repeats, and returns the others. */
function importableRows({ rows, missing }: Roster, known: Known, lines: Lines): Kept[] {
  const matcher = rowMatcher(rows, known.agents)
  return rows.flatMap((row) => {
    const match = matcher.match(row)
    const agent = match.kind === "known" ? match.agent : undefined
    const errors = errorsOf(row, match, missing)
    const { name, email } = row.fields
    const skip = (cause: string, reason: string) =>
      lines.skipped.push({ ...placeIn(row), name, cause, reason })

    if (match.kind === "new" && !missing.length && hasOnlyCode(row))
      skip("nobody", "The row names nobody.")
    else if (errors.length || match.kind === "conflict")
      lines.errors.push(...issuesOf(row, errors, agent))
    else if (match.kind === "repeat") {
      // Somebody who works in two regions is listed under both.
      match.of.groups.push(...row.groups)
      skip("repeated", `${email || "This agent"} is also in ${placeOf(match.of, row)}.`)
    } else {
      matcher.keep(row, agent)
      return { row, match }
    }
    return []
  })
}

/** Makes the function that notes a phone being given to somebody, and warns if another has it. */
function sharedPhoneChecker({ agents }: Known): (row: RosterRow) => Issue[] {
  const holders = new Map<string, KnownAgent | RosterRow>(agents.map((one) => [one.phone, one]))
  return (row) => {
    const holder = holders.get(row.fields.phone)
    if (!holder) {
      holders.set(row.fields.phone, row)
      return []
    }
    const other =
      "id" in holder
        ? `${holder.name}, who is already an agent`
        : `${holder.fields.name} in ${placeOf(holder, row)}`
    const detail = `${row.fields.name || "This row"} has the same phone as ${other}.`
    return [{ cause: "shared_phone", field: "phone", title: "Two people with one phone", detail }]
  }
}

/** A new group takes the spelling that most rows have. */
function groupsJoined(entries: Entry[], known: Known): Plan["groups"] {
  const existing = new Map(known.groups.map((group) => [groupKey(group.name), group]))
  const groups: Plan["groups"] = new Map()
  const spellings = new Map<string, number>()
  for (const name of entries.flatMap((entry) => entry.groups)) {
    const key = groupKey(name)
    const group = groups.get(key) ?? { name, ...existing.get(key), joining: 0 }
    groups.set(key, group)
    group.joining++
    spellings.set(name, (spellings.get(name) ?? 0) + 1)
    if (!group.id && spellings.get(name)! > spellings.get(group.name)!) group.name = name
  }
  return groups
}

/** A masked value can change unseen, so the ids of the answers that are replaced count too. */
function fingerprintOf(updates: Update[]): string {
  const hash = createHash("sha256")
  for (const { agent, changes, answers } of updates) {
    const replaced = answers.map(({ detail }) => agent.answers.get(detail.kind)?.id)
    hash.update(JSON.stringify([agent.id, changes, replaced]))
  }
  return hash.digest("base64url")
}

export function planImport(roster: Roster, known: Known, updating: boolean): Plan {
  const { layout, missing, statuses, details } = roster
  const lines: Lines = {
    agents: [],
    updates: [],
    skipped: [...roster.skipped],
    errors: [],
    warnings: [],
  }
  const additions: Entry[] = []
  const offered: Update[] = []
  const checkPhone = sharedPhoneChecker(known)

  for (const { row, match } of importableRows(roster, known, lines)) {
    if (match.kind === "new") {
      additions.push(entryOf(row, details))
      lines.agents.push({ ...placeIn(row), ...row.fields })
      lines.warnings.push(...issuesOf(row, [...row.warnings, ...checkPhone(row)]))
      continue
    }
    const { agent, by: matchedBy } = match
    const { id: agentId, name } = agent
    const update = updateOf(row, agent, details)
    const { changes } = update
    const own = row.warnings.filter(({ field }) => changes.some((one) => one.field === field))
    const phones = update.fields.phone === agent.phone ? [] : checkPhone(row)
    lines.warnings.push(...issuesOf(row, [...own, ...phones, ...update.warnings], agent))
    if (changes.length) {
      offered.push(update)
      lines.updates.push({ ...placeIn(row), agentId, name, matchedBy, changes })
    }
    const reason = `${agent.email} is already an agent.`
    if (!updating || !changes.length)
      lines.skipped.push({ ...placeIn(row), name, cause: "known", reason })
  }

  const sheetOrder = new Map(layout.sheets.map(({ name }, at) => [name, at]))
  lines.skipped.sort(
    (one, other) =>
      sheetOrder.get(one.sheet)! - sheetOrder.get(other.sheet)! || one.row - other.row,
  )
  const updates = updating ? offered : []
  const written = [...additions, ...updates]
  const groups = groupsJoined(written, known)
  const newDetails = details.filter(
    (detail) =>
      detail.isNew && written.some(({ answers }) => answers.some((one) => one.detail === detail)),
  )
  const report = {
    ...layout,
    missing,
    statuses,
    groups: [...groups.values()].map(({ id, name, joining }) => ({ name, isNew: !id, joining })),
    newDetails: newDetails.map((one) => ({
      label: one.label,
      type: one.type,
      private: one.private,
    })),
    ...lines,
    fingerprint: fingerprintOf(offered),
  }
  return { report, additions, updates, groups, newDetails }
}
