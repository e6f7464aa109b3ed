import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query"

import type { DeviceStorage } from "@/services/storage/types"

import { type Area, isTemporary } from "./keys"

const PREFIX = "read:"
/** Raise it when an answer changes its shape. Answers saved in another format are dropped. */
const FORMAT = 3
const PAGES_KEPT = 6
/** Offline, the app cannot open without knowing who is signed in, nor answer without the FAQ. */
const ALWAYS_KEPT: Area[] = ["me", "chatbot"]

/** Android holds 6 MB in all and cannot read back a value over 2 MB; drafts need room too. */
export const CACHE_BUDGET = { totalBytes: 2_500_000, entryBytes: 900_000 }

interface Entry {
  format?: number
  key: QueryKey
  data: unknown
  savedAt: number
}

export interface PersistedCache {
  /** Fills the cache from the device, and from then on saves each answer as it comes. */
  start(): Promise<void>
  /** Frees storage by deleting all but `ALWAYS_KEPT`. */
  evictOptional(): void
  /** Forgets every answer, in memory and on the device. */
  wipe(): void
}

export const bytesOf = (text: string): number => new TextEncoder().encode(text).length

function firstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) }
}

export function createPersistedCache(client: QueryClient, storage: DeviceStorage): PersistedCache {
  /** Sizes by storage key, least recently saved first. */
  const sizes = new Map<string, number>()
  // A cache that cannot be written costs only offline reading, so failures are not reported.
  const ignore = (): void => {}

  function forget(names: string[]): void {
    const stored = names.filter((name) => sizes.delete(name))
    if (stored.length > 0) storage.multiRemove(stored).catch(ignore)
  }

  function freeStorage(budget = CACHE_BUDGET.totalBytes): void {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, 0) - budget
    const evicted: string[] = []
    for (const [name, size] of sizes) {
      if (excess <= 0) break
      if (ALWAYS_KEPT.some((area) => name.startsWith(`${PREFIX}["${area}"`))) continue
      evicted.push(name)
      excess -= size
    }
    forget(evicted)
  }

  function save({ queryKey: key, queryHash, state }: Query): void {
    if (isTemporary(key)) return
    // Later pages are not persisted, so serialising them would only slow the scrolling.
    if (
      state.fetchMeta?.fetchMore &&
      (state.data as InfiniteData<unknown>).pages.length > PAGES_KEPT
    )
      return
    const name = PREFIX + queryHash
    const data =
      key.at(-1) === "pages" ? firstPages(state.data as InfiniteData<unknown>) : state.data
    const text = JSON.stringify({ format: FORMAT, key, data, savedAt: Date.now() } satisfies Entry)
    const size = bytesOf(text)
    if (size > CACHE_BUDGET.entryBytes) return forget([name])
    sizes.delete(name)
    sizes.set(name, size)
    freeStorage()
    storage.setItem(name, text).catch(ignore)
  }

  async function restore(): Promise<void> {
    const names = (await storage.getAllKeys()).filter((name) => name.startsWith(PREFIX))
    try {
      const saved = (await storage.multiGet(names))
        .flatMap(([name, text]) => (text ? [{ name, text, ...(JSON.parse(text) as Entry) }] : []))
        .sort((a, b) => a.savedAt - b.savedAt)
      const outdated = saved.filter(({ format }) => format !== FORMAT).map(({ name }) => name)
      if (outdated.length > 0) await storage.multiRemove(outdated)
      for (const { name, text, format, key, data } of saved) {
        if (format !== FORMAT) continue
        sizes.set(name, bytesOf(text))
        // Dated long ago, so that it shows at once and is refetched at once.
        client.setQueryData(key, data, { updatedAt: 1 })
      }
    } catch {
      await storage.multiRemove(names)
    }
  }

  return {
    async start() {
      await restore().catch(ignore)
      client.getQueryCache().subscribe((event) => {
        if (event.type === "updated" && event.action.type === "success") save(event.query)
        if (event.type === "removed") forget([PREFIX + event.query.queryHash])
      })
    },
    evictOptional: () => freeStorage(0),
    wipe() {
      forget([...sizes.keys()])
      client.clear()
    },
  }
}
