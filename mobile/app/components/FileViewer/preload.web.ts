import { api } from "@field-agency/core"
import type { QueryKey } from "@tanstack/react-query"

import { keyOf } from "@/services/cache/keys"

import { download } from "./download"
import type { Preloader } from "./types"

const KEPT_MS = 5 * 60_000

const bytesKey = (key: string): QueryKey => [...keyOf(api.files.get, { params: { key } }), "bytes"]

export const preloader: Preloader = {
  load: (cache, fileKey, { url, mimeType: type }) =>
    cache.prefetchQuery({
      queryKey: bytesKey(fileKey),
      queryFn: async () => new Blob([await download(url)], { type }),
      staleTime: "static",
      gcTime: KEPT_MS,
    }),

  async addressOf(cache, fileKey, signal) {
    const query = cache.getQueryCache().find<Blob>({ queryKey: bytesKey(fileKey) })
    const bytes = query?.state.data ?? (await query?.promise?.catch(() => undefined))
    if (!bytes || signal.aborted) return undefined
    const url = URL.createObjectURL(bytes)
    signal.addEventListener("abort", () => URL.revokeObjectURL(url))
    return url
  },
}
