import { applyItemChanges, type Endpoint } from "@field-agency/core"
import type { ZodObject } from "zod"

import { changesIn, pick } from "./changes"
import { itemsIn } from "./clashes"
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
