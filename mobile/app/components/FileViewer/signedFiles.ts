import { api, FILE_TYPES, fileKindOf, MB, PERIODS, type SignedFile } from "@field-agency/core"
import { type QueryClient, useQueryClient } from "@tanstack/react-query"
import { useCallback } from "react"

import { usePrefetch } from "@/hooks/useRead"
import { useServices } from "@/services"
import { dataOrThrow } from "@/services/api"
import { keyOf } from "@/services/cache/keys"

import { preloader } from "./preload"
import type { ViewKind } from "./types"
import { loadView } from "./views"

/** A signed URL is reused for half its lifetime, so that it cannot expire while in use. */
const REUSE_MS = (PERIODS.signedUrlMinutes / 2) * 60_000
const MAX_PRELOAD_BYTES = 10 * MB

export function viewKindOf({ mimeType }: SignedFile): ViewKind | undefined {
  const kind = fileKindOf(mimeType)
  if (kind !== "document") return kind
  return mimeType === FILE_TYPES.docx?.mimeType ? "word" : undefined
}

/**
 * The file as the viewer loads it. Earlier releases stored photos at any size, and a phone dies
 * decoding a large one, so a photo is always asked for as the server's bounded preview.
 */
export const previewOf = (file: SignedFile): SignedFile =>
  viewKindOf(file) === "photo" ? { ...file, url: `${file.url}&preview=1` } : file

/**
 * Gets a file's signed address. It is fetched and not observed, since a refresh would bring a new
 * address and load the file again while it is being read.
 */
export function useSigner(): (key: string, options?: { fresh: boolean }) => Promise<SignedFile> {
  const { api: client } = useServices()
  const cache = useQueryClient()
  return useCallback(
    (key, options) =>
      cache.fetchQuery({
        queryKey: keyOf(api.files.get, { params: { key } }),
        queryFn: async () => dataOrThrow(await client.call(api.files.get, { params: { key } })),
        staleTime: options?.fresh ? 0 : REUSE_MS,
        gcTime: REUSE_MS,
      }),
    [client, cache],
  )
}

/** Loads a file into memory, unless it is a video or too large. */
export async function preloadBytes(
  cache: QueryClient,
  key: string,
  file: SignedFile,
): Promise<void> {
  const kind = viewKindOf(file)
  if (kind && kind !== "video" && file.sizeBytes <= MAX_PRELOAD_BYTES)
    await preloader.load(cache, key, file).catch(() => {})
}

/** How much to prefetch. Each level includes those before it. */
export type PrefetchLevel = "address" | "bytes" | "viewer"

export function usePrefetchFile(): (fileKey: string, upTo: PrefetchLevel) => Promise<void> {
  const sign = useSigner()
  const prefetch = usePrefetch()
  const cache = useQueryClient()
  return useCallback(
    async (fileKey, upTo) => {
      try {
        const file = previewOf(await sign(fileKey))
        const kind = viewKindOf(file)
        if (upTo === "address") return
        if (kind)
          await Promise.all([
            preloadBytes(cache, fileKey, file),
            upTo === "viewer" && loadView(kind),
          ])
        else if (file.purpose === "toolkit")
          await prefetch(api.toolkit.preview, { params: { key: fileKey } })
      } catch {
        // The viewer tries again, and reports it, if the file is ever shown.
      }
    },
    [sign, prefetch, cache],
  )
}
