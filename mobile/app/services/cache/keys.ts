import { api, type Endpoint } from "@field-agency/core"
import type { QueryKey } from "@tanstack/react-query"

import type { AnyInput } from "@/services/api"

/** A group of core's endpoints, such as `agents`. Cached reads go stale an area at a time. */
export type Area = keyof typeof api

const AREAS = new Map<Endpoint, Area>(
  Object.entries(api).flatMap(([area, endpoints]) =>
    Object.values(endpoints).map((endpoint) => [endpoint, area as Area] as const),
  ),
)

export function areaOf(endpoint: Endpoint): Area {
  const area = AREAS.get(endpoint)
  if (!area) throw new Error(`${endpoint.path} is not one of core's endpoints.`)
  return area
}

export function keyOf(endpoint: Endpoint, input: AnyInput = {}): QueryKey {
  const { params = {}, query = {}, body = {} } = input
  const given = Object.entries(query).filter(([, value]) => value != null && value !== "")
  return [areaOf(endpoint), endpoint.path, { params, query: Object.fromEntries(given), body }]
}

const SECRET_PATHS = new Set<string>(
  [...AREAS.keys()].filter(({ secret }) => secret).map(({ path }) => path),
)

/** Searches, previews and signed URLs are not worth persisting, and a secret must never be. */
export function isTemporary(key: QueryKey): boolean {
  const [area, path, { query, body }] = key as [
    Area,
    string,
    { query: { q?: string }; body: object },
  ]
  return (
    SECRET_PATHS.has(path) ||
    area === "files" ||
    path === api.toolkit.preview.path ||
    !!query.q ||
    Object.keys(body).length > 0
  )
}

/** How long an answer that no screen shows stays in memory. */
export const lifetimeOf = (key: QueryKey): number => (isTemporary(key) ? 5 * 60_000 : Infinity)
