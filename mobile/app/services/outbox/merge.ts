import { api, type Endpoint, type ProblemBody } from "@field-agency/core"

import { type AnyInput, refusalOf, type Result } from "@/services/api"
import { areaOf } from "@/services/cache/keys"

import { type Conflict, findConflicts } from "./conflicts"
import { bodyOf, type Fields, requestKeyOf, type WriteRequest } from "./edits"
import { withListByItem } from "./formatOne"

/** After this many stale responses in a row, the user is left to try again. */
const MAX_MERGES = 5

export type Send = (endpoint: Endpoint, input: AnyInput, key?: string) => Promise<Result<unknown>>

export interface Delivery {
  /** As it was last sent. */
  request: WriteRequest
  result: Result<unknown>
  conflict?: { current: Fields; body: Fields; conflicts: Conflict[] }
  /** The refusal that it was merged past, which says who had changed the record. */
  mergedPast?: ProblemBody
}

const readerOf = (write: Endpoint): Endpoint =>
  Object.values<Endpoint>(api[areaOf(write)]).find(
    ({ method, path }) => method === "GET" && path === write.path,
  )!

/**
 * Sends a write. If others have changed only other fields of its record, resends it on the current
 * version. `store` persists the new request first, and returns whether it could.
 */
export async function sendMerging(
  send: Send,
  endpoint: Endpoint,
  first: WriteRequest,
  store?: (stale: WriteRequest, next: WriteRequest) => Promise<boolean>,
): Promise<Delivery> {
  let request = first
  let mergedPast: ProblemBody | undefined
  for (let merges = 0; ; merges++) {
    const { key, input, seen } = request
    const result = await send(endpoint, input, requestKeyOf(request))
    const refusal = refusalOf(result)
    if (refusal?.code !== "stale" || seen === undefined || merges === MAX_MERGES)
      return { request, result, mergedPast }

    const read = await send(readerOf(endpoint), { params: input.params })
    if (!read.ok) return { request, result: read }
    const current = read.data as Fields
    // Progress that was recorded for one agent must not pass to the share's next holder.
    if (seen?.agentId && seen.agentId !== current.agentId) return { request, result }

    const body = seen ? bodyOf(request) : withListByItem(endpoint, bodyOf(request), current)
    const conflicts = findConflicts(seen, body, current, endpoint.list)
    if (conflicts.length > 0) return { request, result, conflict: { current, body, conflicts } }

    const { version } = current
    // The key follows from the version, so two tabs that both merge still act once.
    const requestKey = `${requestKeyOf(request).split("@")[0]}@${version}`
    const next = { key, requestKey, seen, input: { ...input, body: { ...body, version } } }
    if (store && !(await store(request, next)))
      return { request, result: { ok: false, failure: { kind: "storageFull" } } }
    request = next
    mergedPast = refusal
  }
}
