import { api, diffItems, type Endpoint } from "@field-agency/core"
import { randomUUID } from "expo-crypto"

import { type Item, itemsIn } from "./conflicts"
import type { Edit, Fields } from "./edits"

// Release 0.2.0 stored every field of a form, whole lists, and nothing of what was seen.

/** A program's editor resolves its own conflicts, in either format. */
export const fromFormatOne = (edit: Edit): Edit =>
  edit.action === "update" && edit.area !== "programs" ? { ...edit, seen: null } : edit

/** Restates a body's whole list as its differences from the record's, so each can be asked about. */
export function withListByItem(endpoint: Endpoint, body: Fields, record: Fields): Fields {
  const present = itemsIn(record, endpoint.list)
  if (endpoint === api.meetings.update) {
    const { agentIds, groupIds, matching, exceptIds, ...fields } = body
    if (!agentIds && !groupIds && !matching) return body
    const itemChanges = diffItems(present, itemsIn(body, "agentIds"), [])
    const add = groupIds || matching ? { groupIds, matching, exceptIds } : undefined
    return { ...fields, itemChanges, add }
  }

  const { lines, shares, ...fields } = body
  if (!lines && !shares) return body
  const unmatched = [...present]
  const wanted = itemsIn(body, endpoint.list).map((item): Item => {
    const at = unmatched.findIndex((one) =>
      item.agentId ? one.agentId === item.agentId : one.id === item.id,
    )
    return { ...item, id: at < 0 ? randomUUID() : unmatched.splice(at, 1)[0]!.id }
  })
  return {
    ...fields,
    itemChanges: diffItems(present, wanted, lines ? ["amount", "note"] : ["qty"]),
  }
}
