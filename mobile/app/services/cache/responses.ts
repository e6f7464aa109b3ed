import { api, type Endpoint } from "@field-agency/core"
import type { QueryClient, QueryKey } from "@tanstack/react-query"

import type { AnyInput } from "@/services/api"

import { areaOf, keyOf } from "./keys"

/**
 * Puts a write's answer where its area's `get` would have put it, so screens show it at once. Gives
 * that key, if no earlier read of it is still on its way.
 */
export function cacheResponse(
  client: QueryClient,
  endpoint: Endpoint,
  input: AnyInput,
  answer: unknown,
): QueryKey | undefined {
  if (endpoint === api.documents.create || endpoint === api.documents.review)
    return cacheResponse(client, api.agents.get, input, (answer as { agent: unknown }).agent)
  // An agent who has been paid is deactivated in place of being deleted.
  if (endpoint === api.agents.remove && (answer as { outcome: string }).outcome === "deactivated")
    return
  const { get } = api[areaOf(endpoint)] as { get?: Endpoint }
  if (!get) return
  if (endpoint.answer === get.answer) {
    const { id } = answer as { id: string }
    const queryKey = keyOf(get, get.path.includes(":id") ? { params: { id } } : {})
    client.setQueryData(queryKey, answer)
    return client.isFetching({ queryKey }) ? undefined : queryKey
  }
  if (endpoint.method === "DELETE" && endpoint.path === get.path) {
    client.removeQueries({ queryKey: keyOf(get, { params: input.params }), exact: true })
  }
}
