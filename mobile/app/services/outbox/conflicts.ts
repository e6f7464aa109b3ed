import { type ItemChange, itemsOf } from "@field-agency/core"

import type { Fields } from "./edits"

export type Item = Fields & ItemChange

/** Something that two people changed, to different values. */
export interface Conflict {
  /** Absent if the conflict is over a whole item. The values are then items, or null for none. */
  field?: string
  item?: Item
  mine: unknown
  theirs: unknown
}

/** The parts of an item that change without anyone editing it. */
const METADATA_FIELDS = ["id", "version", "agentName", "agentCodeOrPhone"]

/** A form's empty text and the server's null are the same value. */
export const same = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a ?? "") === JSON.stringify(b ?? "")

export const itemsIn = (record: Fields | null, list = ""): Item[] =>
  itemsOf((record?.[list] ?? []) as Item[]) as Item[]

function fieldConflicts(seen: Fields | null, mine: Fields, theirs: Fields): Conflict[] {
  return Object.keys(mine)
    .filter((field) => field in theirs && !METADATA_FIELDS.includes(field))
    .filter((field) => !same(theirs[field], mine[field]))
    .filter((field) => !seen || !same(theirs[field], seen[field]))
    .map((field) => ({ field, mine: mine[field], theirs: theirs[field] }))
}

/** A share with a quantity derives its status from `doneQty`, so only that is compared. */
const withoutImplied = ({ status, ...item }: Item): Fields =>
  item.qty && item.doneQty ? item : { ...item, status }

/**
 * The three-way comparison: an edit's body, the record as its author saw it, and the record now.
 * Without `seen`, every difference counts as a conflict.
 */
export function findConflicts(
  seen: Fields | null,
  mine: Fields,
  theirs: Fields,
  list?: string,
): Conflict[] {
  const seenItems = new Map(itemsIn(seen, list).map((item) => [item.id, item]))
  const theirItems = new Map(itemsIn(theirs, list).map((item) => [item.id, item]))
  const addedByThem = new Map(
    [...theirItems.values()]
      .filter(({ id, agentId }) => agentId && !seenItems.has(id))
      .map((item) => [item.agentId, item]),
  )

  function itemConflicts(change: Item): Conflict[] {
    const [before, now] = [seenItems.get(change.id), theirItems.get(change.id)]
    const item = { ...change, ...now, ...before }
    if (change.remove) {
      const moved = now && (!before || fieldConflicts(null, withoutImplied(before), now).length > 0)
      return moved ? [{ item, mine: null, theirs: now }] : []
    }
    if (now) {
      // An amount or a quantity is meant for the agent whom the item named at the time.
      const meant = { ...(before?.agentId ? { agentId: before.agentId } : {}), ...change }
      return fieldConflicts(before ?? null, meant, now).map((conflict) => ({ ...conflict, item }))
    }
    const whole = { ...before, ...change }
    // If they added a line for the same agent, keeping both would pay that agent twice.
    const duplicate = (seen && addedByThem.get(whole.agentId)) ?? null
    return duplicate || before || !seen ? [{ item, mine: whole, theirs: duplicate }] : []
  }

  return [
    ...fieldConflicts(seen, mine, theirs),
    ...itemsIn(mine, "itemChanges").flatMap(itemConflicts),
  ]
}

export type Choice = "mine" | "theirs"

/** The body to send once the person has chosen. What did not conflict is kept either way. */
export function resolveConflicts(body: Fields, conflicts: Conflict[], choice: Choice): Fields {
  const fields = { ...body }
  const changes = new Map(itemsIn(body, "itemChanges").map((one) => [one.id, { ...one }]))
  for (const { field, item, mine, theirs } of conflicts) {
    if (choice === "mine") {
      if (item && field) changes.get(item.id)![field] = mine
      if (!item || field || !mine) continue
      // The record lacks this item, so it is sent whole.
      changes.set(item.id, mine as Item)
      const duplicate = theirs as Item | null
      if (duplicate) changes.set(duplicate.id, { id: duplicate.id, remove: true })
    } else if (!item) {
      delete fields[field!]
    } else {
      const change = changes.get(item.id) ?? ({ id: item.id } as Item)
      if (field) delete change[field]
      if (!field || Object.keys(change).every((name) => METADATA_FIELDS.includes(name)))
        changes.delete(item.id)
    }
  }
  return body.itemChanges ? { ...fields, itemChanges: [...changes.values()] } : fields
}
