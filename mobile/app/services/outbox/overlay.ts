import { api, type Page } from "@field-agency/core"
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query"

import type { AnyInput } from "@/services/api"

import { bodyOf, type Edit, type Fields, type QueuedArea, recordOf } from "./edits"
import { type Known, knownTo, plainFields, type Row } from "./known"
import { agents, groups } from "./peopleShapes"
import type { Shape } from "./shapes"
import * as work from "./workShapes"

// Unsent edits are laid over the server's answers as they are read, so no refetch can hide one.

const SHAPES: Record<QueuedArea, Shape> = { agents, groups, ...work }

/** A refused change shows the record as it is. A refused record stays, as others may name it. */
const onShow = (edits: readonly Edit[]): Edit[] =>
  edits.filter(({ refusal, action }) => !refusal || action === "create")

/** A record after the edits: the same object if none touches it, and undefined if it is gone. */
function edited(area: QueuedArea, id: string, saved: Row | undefined, edits: Edit[], known: Known) {
  const shape = SHAPES[area]
  return edits.reduce((row, edit): Row | undefined => {
    if (edit.area !== area || recordOf(edit) !== id) {
      const effect = row && shape.follow?.(row, edit, known)
      return effect ? { ...row, ...effect } : row
    }
    if (edit.action === "remove") return undefined
    if (edit.action === "create" && row) return row
    if (edit.action !== "create" && !row) return undefined
    const at = new Date().toISOString()
    const start = row ?? {
      ...shape.blank,
      version: 1,
      createdAt: at,
      updatedAt: at,
      stageSince: at,
    }
    const next = { ...start, ...plainFields(edit), id }
    return { ...next, ...shape.derive?.(next, bodyOf(edit), known, edit, start) }
  }, saved)
}

function editedPages(
  area: QueuedArea,
  pages: Page<Row>[],
  query: Fields,
  edits: Edit[],
  known: Known,
) {
  const fits = (row?: Row): row is Row => !!row && (SHAPES[area].fits?.(row, query) ?? true)
  const listed = new Set(pages.flatMap(({ items }) => items.map(({ id }) => id)))
  const joining = [...known.latest(area).keys()].reverse().flatMap((id) => {
    if (listed.has(id)) return []
    const saved = known.cached(area).get(id)
    const row = edited(area, id, saved, edits, known)
    const isNew = edits.some((edit) => edit.action === "create" && recordOf(edit) === id)
    return fits(row) && (isNew || !fits(saved)) ? row : []
  })
  const rows = pages.map(({ items }, at) => [
    ...(at === 0 ? joining : []),
    ...items.flatMap((saved) => {
      const row = edited(area, saved.id, saved, edits, known)
      return row && (row === saved || fits(row) || !fits(saved)) ? row : []
    }),
  ])
  const gained = rows.flat().length - listed.size
  return pages.map((page, at) => ({ ...page, items: rows[at]!, total: page.total + gained }))
}

const NO_ROWS: Page<never> = { items: [], total: 0, nextCursor: null }

/** A cached answer, of a detail or a list, as it will be. Other answers come back as they are. */
export function overlay<Data>(
  client: QueryClient,
  all: readonly Edit[],
  key: QueryKey,
  data: Data | undefined,
): Data | undefined {
  const [area, path, { params, query }] = key as [QueuedArea, string, Required<AnyInput>]
  if (all.length === 0 || !(area in SHAPES)) return data
  const edits = onShow(all)
  const known = knownTo(client, edits)
  // A deleted record's own screen is on its way out, and keeps what it showed.
  if (path === api[area].get.path)
    return (edited(area, params.id!, data as Row, edits, known) ?? data) as Data
  if (path !== api[area].list.path || !data) return data

  const paged = key.at(-1) === "pages" && (data as unknown as InfiniteData<Page<Row>>)
  const saved = paged ? paged.pages : [data as unknown as Page<Row>]
  const pages = editedPages(area, saved, query as Fields, edits, known)
  return (paged ? { ...paged, pages } : pages[0]) as Data
}

/** Whether a read asks about a record that the server does not have yet. */
export function asksOfUnsent(edits: readonly Edit[], { params, query }: AnyInput = {}): boolean {
  const named: unknown[] = Object.values({ ...params, ...query }).filter(Boolean)
  return edits.some((edit) => edit.action === "create" && named.includes(recordOf(edit)))
}

/** The areas whose rows in a list hold all that their own screens show. */
const WHOLE_ROWS = ["checklist", "faq", "groups", "targetAssignments"] as const

/** What the device can show for a read that has no answer. `isNew`: it asks of an unsent record. */
export function withoutAnswer(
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
  const listed = WHOLE_ROWS.some((one) => api[one].get.path === path)
  return overlay(
    client,
    edits,
    key,
    listed ? knownTo(client, []).cached(area).get(params.id!) : undefined,
  )
}

/** Stands in for the server's answer to an edit that is still in the queue. */
export function expectedAnswer(
  client: QueryClient,
  edits: readonly Edit[],
  edit: Pick<Edit, "area" | "input">,
): Fields {
  const id = recordOf(edit) ?? ""
  const known = knownTo(client, edits)
  const row = edited(edit.area, id, known.cached(edit.area).get(id), [...edits], known)
  return { id, leftOut: 0, leftOutAgents: [], ...row }
}

/** Keeps an accepted edit on show from when it leaves the queue until the next refetch. */
export function writeIntoCache(client: QueryClient, edit: Edit): void {
  const areas = edit.area === "groups" ? ["agents", "groups"] : [edit.area]
  const changes = areas
    .flatMap((area) => client.getQueriesData({ queryKey: [area] }))
    .map(([key, data]) => ({ key, data, next: data && overlay(client, [edit], key, data) }))
  for (const { key, data, next } of changes) if (next !== data) client.setQueryData(key, next)
}
