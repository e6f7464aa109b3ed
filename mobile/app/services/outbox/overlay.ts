import { api, type Page } from "@field-agency/core"
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query"

import type { AnyInput } from "@/services/api"

import { applyEdits } from "./applyEdits"
import { type Edit, type Fields, recordIdOf } from "./edits"
import { QUEUED_AREAS, type QueuedArea } from "./queuedAreas"
import { indexRecords, type RecordIndex, type Row } from "./recordIndex"

// Unsent edits are applied as cached data is read, so no refetch can hide one.

/** Refused edits are not applied, except a create, since other edits may refer to its record. */
const visibleEdits = (edits: readonly Edit[]): Edit[] =>
  edits.filter(({ refusal, action }) => !refusal || action === "create")

/** Whether a record itself holds each value of a query. Any other filter is left to the server. */
const hasValues = (row: Row, { limit: _, sort: __, ...filter }: Fields): boolean =>
  Object.entries(filter).every(([name, value]) => {
    if (name === "groupId") return (row.groupIds as unknown[] | undefined)?.includes(value)
    return row[name] === (value === "top" ? null : value)
  })

function applyEditsToPages(
  area: QueuedArea,
  pages: Page<Row>[],
  query: Fields,
  edits: Edit[],
  index: RecordIndex,
) {
  const fits = (row?: Row): row is Row => !!row && hasValues(row, query)
  const listed = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)))
  const added = [...index.latest(area).keys()].reverse().flatMap((id) => {
    if (listed.has(id)) return []
    const saved = index.cached(area).get(id)
    const row = applyEdits(area, id, saved, edits, index)
    const isNew = edits.some((edit) => edit.action === "create" && recordIdOf(edit) === id)
    return fits(row) && (isNew || !fits(saved)) ? row : []
  })
  const rows = pages.map(({ items }, at) => [
    ...(at === 0 ? added : []),
    ...items.flatMap((saved) => {
      const row = applyEdits(area, saved.id, saved, edits, index)
      return row && (row === saved || fits(row) || !fits(saved)) ? row : []
    }),
  ])
  const gained = rows.flat().length - listed.size
  return pages.map((page, at) => ({ ...page, items: rows[at]!, total: page.total + gained }))
}

const NO_ROWS: Page<never> = { items: [], total: 0, nextCursor: null }

/** A cached answer, of a detail or a list, with the unsent edits. Other answers come back as they are. */
export function overlay<Data>(
  client: QueryClient,
  all: readonly Edit[],
  key: QueryKey,
  data: Data | undefined,
): Data | undefined {
  const [area, path, { params, query }] = key as [QueuedArea, string, Required<AnyInput>]
  if (all.length === 0 || !(area in QUEUED_AREAS)) return data
  const edits = visibleEdits(all)
  const index = indexRecords(client, edits)
  // A deleted record's own screen is on its way out, and keeps what it showed.
  if (path === api[area].get.path)
    return (applyEdits(area, params.id!, data as Row, edits, index) ?? data) as Data
  if (path !== api[area].list.path || !data) return data

  const paged = key.at(-1) === "pages" && (data as unknown as InfiniteData<Page<Row>>)
  const saved = paged ? paged.pages : [data as unknown as Page<Row>]
  const pages = applyEditsToPages(area, saved, query as Fields, edits, index)
  return (paged ? { ...paged, pages } : pages[0]) as Data
}

/** Whether a read asks about a record that the server does not have yet. */
export function refersToUnsent(edits: readonly Edit[], { params, query }: AnyInput = {}): boolean {
  const named: unknown[] = Object.values({ ...params, ...query }).filter(Boolean)
  return edits.some((edit) => edit.action === "create" && named.includes(recordIdOf(edit)))
}

/** Whether a list's row can stand in for the record at `path`. A group's screen needs no more. */
const isListedWhole = (area: QueuedArea, path: string): boolean =>
  path === api[area].get?.path &&
  (area === "groups" || api[area].list?.answer.shape.items.element === api[area].get.answer)

/** What to show for a query that has no data. `isNew`: it refers to an unsent record. */
export function fallbackData(
  client: QueryClient,
  edits: readonly Edit[],
  key: QueryKey,
  isNew: boolean,
): unknown {
  const [area, path, { params }] = key as [QueuedArea, string, Required<AnyInput>]
  if (key.at(-1) === "pages" || path === api[area].list?.path) {
    const none = key.at(-1) === "pages" ? { pages: [NO_ROWS], pageParams: [null] } : NO_ROWS
    const list = overlay(client, edits, key, none)!
    return isNew || ("pages" in list ? list.pages[0]! : list).total > 0 ? list : undefined
  }
  const rows = isListedWhole(area, path) ? indexRecords(client, []).cached(area) : undefined
  return overlay(client, edits, key, rows?.get(params.id!))
}

/** Keeps an accepted edit on screen from when it leaves the queue until the next refetch. */
export function writeIntoCache(client: QueryClient, edit: Edit): void {
  const areas = edit.area === "groups" ? ["agents", "groups"] : [edit.area]
  const changes = areas
    .flatMap((area) => client.getQueriesData({ queryKey: [area] }))
    .map(([key, data]) => ({ key, data, next: data && overlay(client, [edit], key, data) }))
  for (const { key, data, next } of changes) if (next !== data) client.setQueryData(key, next)
}
