import { applyItemChanges, type Endpoint } from "@field-agency/core"
import type { ZodObject } from "zod"

import { changesIn, pick } from "./changes"
import { itemsIn } from "./conflicts"
import { bodyOf, type Edit, endpointOf, type Fields } from "./edits"

/**
 * The body of a refused new record, with a later edit's changes in it. That edit could only wait
 * behind the refusal otherwise. Undefined if a new record cannot take those changes.
 */
export function foldIntoCreate(
  [create, ...between]: Edit[],
  update: Endpoint,
  body: Fields,
): Fields | undefined {
  // A change to a list may build on the edits in between, so it cannot go ahead of them.
  if (!create || (between.length > 0 && Object.values(body).some(Array.isArray))) return undefined
  const { itemChanges, version: _, ...fields } = body
  const { shape } = endpointOf(create).body as ZodObject
  if (!Object.keys(fields).every((name) => name in shape && name !== "add")) return undefined
  const folded = { ...bodyOf(create), ...fields }
  if (!itemChanges) return folded
  const items = itemsIn(folded, update.list)
  if (items.length === 0 || !items.every(({ id }) => id)) return undefined
  return { ...folded, [update.list!]: applyItemChanges(items, itemsIn(body, "itemChanges")) }
}

/** An edit without the fields that a newer correction sets. Undefined if that leaves nothing. */
export function withoutFields(edit: Edit, corrected: string[]): Edit | undefined {
  const body = pick(bodyOf(edit), (name) => !corrected.includes(name))
  const left = Object.keys(changesIn(endpointOf(edit), body))
  return left.length > 0 ? { ...edit, input: { ...edit.input, body } } : undefined
}

/** Those of the fields that list any of the ids, however deep, with the ids taken out. */
export function withoutIds(fields: Fields, ids: string[] = []): Fields {
  if (ids.length === 0) return {}
  const deleted = new Set<unknown>(ids)
  const changed = Object.entries(fields).flatMap(([name, value]): [string, unknown][] => {
    if (Array.isArray(value)) {
      const kept = value.filter((one) => !deleted.has(one))
      return kept.length < value.length ? [[name, kept]] : []
    }
    if (!value || typeof value !== "object") return []
    const inside = withoutIds(value as Fields, ids)
    return Object.keys(inside).length > 0 ? [[name, { ...value, ...inside }]] : []
  })
  return Object.fromEntries(changed)
}
