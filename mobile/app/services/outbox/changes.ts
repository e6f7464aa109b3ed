import { api, diffItems, type Endpoint } from "@field-agency/core"

import type { AnyInput } from "@/services/api"

import { itemsIn, same } from "./conflicts"
import { bodyOf, type Fields } from "./edits"

export const pick = (record: Fields, keep: (name: string) => boolean): Fields =>
  Object.fromEntries(Object.entries(record).filter(([name]) => keep(name)))

/** A body without its preconditions: the version, and the currency that a payout was typed in. */
export function changesIn(endpoint: Endpoint, body: Fields): Fields {
  const preconditions = endpoint === api.agency.update ? ["version"] : ["version", "currency"]
  return pick(body, (name) => !preconditions.includes(name))
}

/** As much of a record as comparing needs: the fields and the items that `body` changes. */
function touchedBy(body: Fields, record: Fields, list?: string): Fields {
  const fields = pick(record, (name) => name in body || name === "agentId")
  const changes = itemsIn(body, "itemChanges")
  if (!list || changes.length === 0) return fields
  const named = new Set<unknown>(changes.flatMap(({ id, agentId }) => [id, agentId ?? id]))
  const all = itemsIn(record, list)
  for (const { id, agentId } of all) if (agentId && named.has(id)) named.add(agentId)
  const items = all.filter((item) => named.has(item.id) || named.has(item.agentId))
  return { ...fields, [list]: items }
}

/** Restates a whole list as the changes to its items. */
function byItem(body: Fields, record: Fields, list?: string): Fields {
  if (!list || !body[list]) return body
  const typed = itemsIn(body, list)
  const fields = new Set(typed.flatMap(Object.keys).filter((name) => name !== "agentName"))
  const itemChanges = diffItems(itemsIn(record, list), typed, [...fields])
  return { ...pick(body, (name) => name !== list), itemChanges }
}

/** A write as it is sent and stored: the version that was seen, and only what differs from it. */
export function onlyChanges(
  endpoint: Endpoint,
  input: AnyInput,
  record: Fields,
): { input: AnyInput; seen?: Fields } {
  const { version } = record
  if (endpoint.method === "DELETE") return { input: { ...input, query: { version } } }
  const given = byItem(bodyOf({ input }), record, endpoint.list)
  const body = pick(given, (name) => {
    if (name === "itemChanges") return itemsIn(given, name).length > 0
    return given[name] !== undefined && !(name in record && same(given[name], record[name]))
  })
  return {
    input: { ...input, body: { ...body, version } },
    seen: touchedBy(body, record, endpoint.list),
  }
}

/** The record's values that a form needs in order to reopen after a refusal. */
export const seenByForm = (
  { list }: Endpoint,
  given: Fields,
  sent: Fields,
  record: Fields,
): Fields =>
  pick(record, (name) => name in sent || (name === list && !!(given[name] ?? given.itemChanges)))
