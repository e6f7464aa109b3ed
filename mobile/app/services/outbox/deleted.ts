import type { Fields } from "./edits"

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
