// A record as a flat set of facts, such as "title" or "<line id> amount", so that one comparison
// serves every area. Nothing here is shared with the code under test.
import { api } from "@field-agency/core"

import { AREAS } from "./areas"

const ITEM_FIELDS = ["agentId", "amount", "note", "qty", "doneQty"]

export const only = (record, names) =>
  Object.fromEntries(names.filter((name) => record[name]).map((name) => [name, record[name]]))

export const withoutBlanks = (facts) => only(facts, Object.keys(facts))

export const itemsOf = (area, record) =>
  (record[api[area].update.list] ?? []).map((item) => (item.id ? item : { id: item }))

export function factsOfItem(item) {
  const fields = Object.entries(only(item, ITEM_FIELDS))
  return {
    [item.id]: true,
    ...Object.fromEntries(fields.map(([name, value]) => [`${item.id} ${name}`, value])),
  }
}

/** The facts that a manager types. */
export const typedFactsOf = (area, record) =>
  Object.assign(
    { exists: true, ...only(record, Object.keys(AREAS[area].fields)) },
    ...itemsOf(area, record).map(factsOfItem),
  )

export const factsOf = (area, record) =>
  withoutBlanks({ ...typedFactsOf(area, record), ...AREAS[area].progress?.(record) })

/** In `changes`, null takes a fact away, with all that belongs to it. */
export function afterChanges(facts, changes) {
  if (changes.exists === null) return {}
  const all = { ...facts, ...changes }
  const kept = Object.keys(all).filter((name) => changes[name.split(" ")[0]] !== null)
  return only(all, kept)
}

export const differences = (one, other) =>
  Object.keys({ ...one, ...other }).filter((name) => one[name] !== other[name])
