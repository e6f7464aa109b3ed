import { api, type Endpoint } from "@field-agency/core"
import type { QueryClient, QueryKey } from "@tanstack/react-query"

import type { AnyInput } from "@/services/api"

import { areaOf, keyOf } from "./keys"

/**
 * Caches a write's response under its area's `get`, so that screens show it at once. Returns that
 * key, unless an earlier fetch of it is in flight and may overwrite it.
 */
export function cacheResponse(
  client: QueryClient,
  endpoint: Endpoint,
  input: AnyInput,
  answer: unknown,
): QueryKey | undefined {
  // A write to one agent's documents answers that agent, alone or inside the document.
  if (areaOf(endpoint) === "documents" && input.params) {
    const { agent = answer } = answer as { agent?: unknown }
    return cacheResponse(client, api.agents.get, input, agent)
  }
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
