import { api, applyItemChanges, type Audience, type Endpoint } from "@field-agency/core"

import { findConflicts, type Item, itemsIn } from "./conflicts"
import { bodyOf, type Edit, type Fields, recordIdOf } from "./edits"
import { QUEUED_AREAS, type QueuedArea } from "./queuedAreas"
import { plainFields, type RecordIndex, type Row } from "./recordIndex"

// Only what the user entered is applied. Statuses and progress are left to the server.

const INVITEES_NAMED = 50

/** The items that an edit names. Only the server knows who is meant by a group or a filter. */
function itemChangesOf(edit: Edit): Item[] {
  const body = bodyOf(edit)
  return [
    ...itemsIn(body, "agentIds"),
    ...itemsIn(body, "addAgentIds"),
    ...itemsIn((body.add ?? {}) as Audience, "agentIds"),
    ...itemsIn(body, "removeAgentIds").map(({ id }) => ({ id, remove: true })),
    ...itemsIn(body, "itemChanges"),
  ]
}

/** The records behind some ids, from the device's lists or else from what was named before. */
function named(ids: unknown, records: Map<string, Row>, before: unknown = []): Row[] {
  return (ids as string[]).flatMap(
    (id) => records.get(id) ?? (before as Row[]).find((one) => one.id === id) ?? [],
  )
}

/** Gives typed lines or shares their agents' names, and what else a row needs to be drawn. */
function withRowDefaults(row: Row, list: "lines" | "shares", index: RecordIndex): Item[] {
  const blank = list === "shares" && { taskId: row.id, doneQty: 0, status: "open", version: 1 }
  return itemsIn(row, list).map((item, at) => ({
    ...blank,
    ...item,
    id: item.id ?? `${row.id}/${at}`,
    agentName:
      item.agentId &&
      (index.latest("agents").get(item.agentId as string)?.name ?? item.agentName ?? ""),
  }))
}

/** The fields computed from a record's lists: their lengths, their sum, and their names. */
function derivedFields(area: QueuedArea, row: Row, index: RecordIndex): Fields {
  const fields: Fields = {}
  for (const [list, count] of Object.entries(QUEUED_AREAS[area].counts))
    if (row[list]) fields[count] = (row[list] as unknown[]).length
  if (row.shares) fields.shares = withRowDefaults(row, "shares", index)
  if (row.lines) {
    fields.lines = withRowDefaults(row, "lines", index)
    fields.allocated = itemsIn(row, "lines").reduce((sum, line) => sum + Number(line.amount), 0)
  }
  if (row.inviteeAgentIds) {
    const invitees = named(row.inviteeAgentIds, index.latest("agents"), row.invitees)
    fields.invitees = invitees.slice(0, INVITEES_NAMED)
  }
  if (row.toolkitItemIds)
    fields.toolkitItems = named(row.toolkitItemIds, index.latest("toolkit"), row.toolkitItems)
  return fields
}

function withOwnFields(row: Row, edit: Edit, index: RecordIndex): Row {
  const next: Row = { ...row, ...plainFields(edit) }
  const { list }: Endpoint = api[edit.area].update
  if (list && next[list]) {
    const items =
      list === "lines" || list === "shares" ? withRowDefaults(next, list, index) : next[list]
    next[list] = applyItemChanges(items as Item[], itemChangesOf(edit))
  }
  return { ...next, ...derivedFields(edit.area, next, index) }
}

function withMark(assignment: Row, { action, input }: Edit): Row {
  const moduleId = input.params!.moduleId
  const others = (assignment.completedModuleIds as string[]).filter((id) => id !== moduleId)
  const completedAt = action === "mark" ? new Date().toISOString() : null
  return {
    ...assignment,
    completedModuleIds: completedAt ? [...others, moduleId] : others,
    modules: itemsIn(assignment, "modules").map((one) =>
      one.id === moduleId ? { ...one, completedAt } : one,
    ),
  }
}

function withReport(task: Row, edit: Edit): Row {
  const [id, shares] = [recordIdOf(edit)!, itemsIn(task, "shares")]
  const share = shares.find((one) => one.id === id)
  if (!share) return task
  const { version, ...progress } = bodyOf(edit)
  // The agent's newer report stays visible, so that nobody deletes the task without seeing it.
  const moved = Number(share.version) > Number(version)
  if (moved && findConflicts(edit.seen ?? null, progress, share).length > 0) return task
  return { ...task, shares: applyItemChanges(shares, [{ ...progress, id }]) }
}

const MEMBERSHIPS = new WeakMap<Edit, Map<string, boolean>>()

function withMembership(agent: Row, edit: Edit, index: RecordIndex): Row {
  if (!MEMBERSHIPS.has(edit))
    MEMBERSHIPS.set(edit, new Map(itemChangesOf(edit).map(({ id, remove }) => [id, !remove])))
  const [groupId, before] = [recordIdOf(edit)!, agent.groupIds as string[]]
  const was = before.includes(groupId)
  const is = edit.action !== "remove" && (MEMBERSHIPS.get(edit)!.get(agent.id) ?? was)
  if (!was && !is) return agent
  const groupIds = [...before.filter((id) => id !== groupId), ...(is ? [groupId] : [])]
  return { ...agent, groupIds, groups: named(groupIds, index.latest("groups"), agent.groups) }
}

function newRecord(area: QueuedArea, id: string): Row {
  const at = new Date().toISOString()
  return {
    ...QUEUED_AREAS[area].defaults,
    id,
    version: 1,
    createdAt: at,
    updatedAt: at,
    stageSince: at,
  }
}

/** A record after the edits: the same object if none touches it, and undefined if it is gone. */
export function applyEdits(
  area: QueuedArea,
  id: string,
  saved: Row | undefined,
  edits: Edit[],
  index: RecordIndex,
): Row | undefined {
  return edits.reduce((row, edit): Row | undefined => {
    const isOwn = edit.area === area && recordIdOf(edit) === id
    if (isOwn && edit.action === "create")
      return row ?? withOwnFields(newRecord(area, id), edit, index)
    if (!row || (isOwn && edit.action === "remove")) return undefined
    if (isOwn)
      return edit.action === "update" ? withOwnFields(row, edit, index) : withMark(row, edit)
    if (area === "tasks" && edit.action === "report") return withReport(row, edit)
    return area === "agents" && edit.area === "groups" ? withMembership(row, edit, index) : row
  }, saved)
}
