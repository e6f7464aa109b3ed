import type { ItemChange } from "../schemas/common"

interface Item {
  id: string
}

/** A record's list in one form, whether it holds objects or plain ids. */
export const itemsOf = (list: readonly (string | Item)[]): Item[] =>
  list.map((item) => (typeof item === "string" ? { id: item } : item))

/** A list after changes to its items. New ones go last, and one with no fields is a plain id. */
export function applyItemChanges<Entry extends string | Item>(
  list: readonly Entry[],
  changes: readonly ItemChange[],
): Entry[] {
  const items = new Map(itemsOf(list).map((item) => [item.id, item]))
  for (const { remove, ...change } of changes) {
    if (remove) items.delete(change.id)
    else items.set(change.id, { ...items.get(change.id), ...change })
  }
  return [...items.values()].map((item) => (Object.keys(item).length > 1 ? item : item.id) as Entry)
}

/** The changes that turn one list into another. A new item is given whole. */
export function diffItems<Entry extends Item>(
  before: readonly Entry[],
  after: readonly Entry[],
  fields: readonly (keyof Entry)[],
): (ItemChange & Partial<Entry>)[] {
  const unmatched = new Map(before.map((item) => [item.id, item]))
  const changes: ItemChange[] = []
  for (const item of after) {
    const earlier = unmatched.get(item.id)
    unmatched.delete(item.id)
    const changed = fields.filter((field) => item[field] !== earlier?.[field])
    if (!earlier) changes.push(item)
    else if (changed.length > 0)
      changes.push({ id: item.id, ...Object.fromEntries(changed.map((key) => [key, item[key]])) })
  }
  for (const id of unmatched.keys()) changes.push({ id, remove: true })
  return changes as (ItemChange & Partial<Entry>)[]
}
