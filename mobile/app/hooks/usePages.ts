import type { AnswerOf, Endpoint, Page } from "@field-agency/core"
import { hashKey, keepPreviousData, useInfiniteQuery } from "@tanstack/react-query"
import { useMemo } from "react"

import { useServices } from "@/services"
import { type AnyInput, callAny, dataOrThrow, type Input, type InputArgs } from "@/services/api"
import { keyOf, lifetimeOf } from "@/services/cache/keys"

import { type Read, type ReadOptions, useReadState, useRefersToUnsent } from "./useRead"

export interface Pages<Item> extends Read<Item[]> {
  /** How many match on the server, loaded or not. Undefined until the server has said. */
  total: number | undefined
  /** Changes with the search or a filter. */
  queryHash?: string
  hasMore: boolean
  loadingMore: boolean
  loadMore(): void
}

type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never
export type PagesOf<E extends Endpoint> = Pages<ItemOf<E>>

/** A list, a page at a time: `usePages(api.agents.list, { query: { q } })`. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  ...[typed, options]: InputArgs<Input<E>, [options?: ReadOptions]>
): PagesOf<E> {
  const { api } = useServices()
  const input = (typed ?? {}) as AnyInput
  const queryKey = [...keyOf(endpoint, input), "pages"]
  const isNew = useRefersToUnsent(input)
  const query = useInfiniteQuery({
    queryKey,
    gcTime: lifetimeOf(queryKey),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = { ...input, query: { ...input.query, cursor } }
      return dataOrThrow(await callAny<Page<ItemOf<E>>>(api, endpoint, page, { signal }))
    },
    initialPageParam: null as string | null,
    getNextPageParam: (last) => last.nextCursor,
    enabled: !isNew && options?.enabled,
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
  })

  const { refetch } = query
  const read = useReadState(queryKey, query)
  const pages = read.data?.pages
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages])

  return {
    ...read,
    data,
    total: query.data || isNew ? pages?.[0]?.total : undefined,
    queryHash: hashKey(queryKey),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    // A refresh that is under way finishes first: cancelling it would leave stale rows.
    loadMore: async () => {
      if (!query.hasNextPage || query.isFetchingNextPage) return
      if (query.isRefetching) await refetch({ cancelRefetch: false })
      await query.fetchNextPage({ cancelRefetch: false })
    },
  }
}
