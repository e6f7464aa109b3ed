// What a row would change about an agent who is already there.
import { AGENT_FIELDS, AGENT_LABELS, maskAnswer, type RosterChange } from "@field-agency/core"

import { lostLeadingZeros } from "../../../shared/sheets/cells"
import { groupKey } from "../../../shared/sheets/names"
import type { KnownAgent } from "../queries"
import type { Detail } from "./details"
import { isSameCode } from "./matching"
import type { RosterRow } from "./rows"
import type { Issue } from "./values"

/** What is written for one agent, new or not. */
export interface Entry {
  fields: RosterRow["fields"]
  /** The groups that they join. */
  groups: string[]
  answers: { detail: Detail; value: string }[]
}

export interface Update extends Entry {
  agent: KnownAgent
  changes: RosterChange[]
  warnings: Issue[]
}

const WHY_KEPT = {
  accepted: "a manager has accepted",
  pending: "is waiting for review",
  sent_back: "a manager has sent back",
}

/** Each name once, whatever its case, and none of those in `except`. */
function distinctGroups(names: string[], except: string[] = []): string[] {
  const seen = new Set(except.map(groupKey))
  return names.filter((name) => !seen.has(groupKey(name)) && seen.add(groupKey(name)))
}

export const entryOf = (row: RosterRow, details: Detail[], groupsNow?: string[]): Entry => ({
  fields: row.fields,
  groups: distinctGroups(row.groups, groupsNow),
  answers: row.answers.flatMap((value, at) => (value ? { detail: details[at]!, value } : [])),
})

const isSameAnswer = (stored: string, typed: string): boolean =>
  stored.replace(/\s/g, "") === typed.replace(/\s/g, "") || lostLeadingZeros(stored, typed)

/** An empty cell erases nothing, nobody leaves a group, and only imported answers are replaced. */
export function updateOf(row: RosterRow, agent: KnownAgent, details: Detail[]): Update {
  const { groups, answers: given } = entryOf(row, details, agent.groups)
  const fields = { ...row.fields }
  const changes: RosterChange[] = []
  const warnings: Issue[] = []

  for (const field of AGENT_FIELDS) {
    const [old, typed] = [agent[field], fields[field]]
    if (!typed || typed === old || (field === "code" && isSameCode(old, typed))) fields[field] = old
    else changes.push({ field, label: AGENT_LABELS[field], old, new: typed })
  }
  if (fields.email !== agent.email && !["none", "revoked"].includes(agent.inviteState)) {
    const detail = "Their links and sign-ins end with the update. Invite them again afterwards."
    warnings.push({ cause: "links_end", field: "email", title: "A new e-mail ends links", detail })
  }
  if (groups.length) {
    const [old, next] = [agent.groups.join(", "), [...agent.groups, ...groups].join(", ")]
    changes.push({ field: "group", label: "Groups", old, new: next })
  }

  const answers = given.filter(({ detail, value }) => {
    const { use: field, label } = detail
    const current = agent.answers.get(detail.kind)
    if (current && isSameAnswer(current.value, value)) return false
    const show = (text: string) => (detail.private || current?.private ? maskAnswer(text) : text)
    if (!current || current.review === "imported") {
      changes.push({ field, label, old: current ? show(current.value) : "", new: show(value) })
      return true
    }
    // An old sheet must not undo a change of account that was checked.
    warnings.push({
      cause: "answer_kept",
      field,
      title: `${label} is kept as it is`,
      detail: `The sheet has ${show(value)}, and they have ${show(current.value)}, which ${WHY_KEPT[current.review]}. To change it, go to their page.`,
    })
    return false
  })
  return { agent, fields, groups, answers, changes, warnings }
}
