import type { AnswerOf, Endpoint } from "@field-agency/core"
import {
  hashKey,
  keepPreviousData,
  type Query,
  type QueryFunction,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useCallback, useMemo } from "react"

import { useServices } from "@/services"
import {
  type AnyInput,
  type ApiClient,
  callAny,
  CallError,
  dataOrThrow,
  type Failure,
  type Input,
  type InputArgs,
  isRefusal,
} from "@/services/api"
import { keyOf, lifetimeOf } from "@/services/cache/keys"
import { fallbackData, overlay, refersToUnsent } from "@/services/outbox/overlay"

import { useOnline } from "./useOnline"
import { useUnsent } from "./useOutbox"

export interface Read<Data> {
  /** Cached data stays while a refresh fails, unless the server says that the record is gone. */
  data: Data | undefined
  failure: Failure | null
  /** `data` belongs to the previous input; see `keepPrevious`. */
  outdated: boolean
  refetch(): Promise<unknown>
}

export interface ReadOptions {
  enabled?: boolean
  /** Shows the last input's data until the new input's comes, as a search wants. */
  keepPrevious?: boolean
  /** Keeps the record though it is deleted elsewhere, so that its form keeps what was typed. */
  editing?: boolean
}

type QueryState<Data> = Pick<UseQueryResult<Data>, "data" | "error" | "isPlaceholderData"> &
  Pick<Read<Data>, "refetch">

/** Whether a read names a record that was created here and has not reached the server. */
export const useRefersToUnsent = (input: AnyInput | undefined): boolean =>
  refersToUnsent(useUnsent(), input)

/** A query's data with the unsent edits applied. */
export function useReadState<Data>(
  key: QueryKey,
  query: QueryState<Data>,
  editing = false,
): Read<Data> {
  const online = useOnline()
  const client = useQueryClient()
  const edits = useUnsent()
  const isNew = refersToUnsent(edits, key[2] as AnyInput)
  const thrown: Failure | null =
    query.error && (query.error instanceof CallError ? query.error.failure : { kind: "server" })
  const refused = isRefusal(thrown, 403, 404)
  const saved = (refused && !editing) || (isNew && query.isPlaceholderData) ? undefined : query.data
  const unanswered = isNew || (!!thrown && !refused)
  const hash = hashKey(key)
  const data = useMemo(() => {
    const same = JSON.parse(hash) as QueryKey
    if (saved !== undefined) return overlay(client, edits, same, saved)
    return unanswered ? (fallbackData(client, edits, same, isNew) as Data) : undefined
  }, [client, edits, hash, saved, unanswered, isNew])

  if (isNew)
    return {
      data,
      failure: data ? null : { kind: "unsent" },
      outdated: false,
      refetch: async () => {},
    }
  return {
    data,
    failure: thrown && !online && !refused ? { kind: "offline" } : thrown,
    outdated: query.isPlaceholderData,
    // A screen is made of several reads, and one Try again must serve all that failed.
    refetch: () => {
      const failedToo = ({ state, queryHash }: Query): boolean =>
        state.status === "error" && queryHash !== hash
      void client.refetchQueries({ type: "active", predicate: failedToo })
      return query.refetch()
    },
  }
}

function queryOf<Data>(
  client: ApiClient,
  endpoint: Endpoint,
  input?: AnyInput,
): { queryKey: QueryKey; gcTime: number; queryFn: QueryFunction<Data> } {
  const queryKey = keyOf(endpoint, input)
  return {
    queryKey,
    gcTime: lifetimeOf(queryKey),
    queryFn: async ({ signal }) =>
      dataOrThrow(await callAny<Data>(client, endpoint, input, { signal })),
  }
}

/** One cached answer: `useRead(api.agents.get, { params: { id } })`. Previews may be read too. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputArgs<Input<E>, [options?: ReadOptions]>
): Read<AnswerOf<E>> {
  const asked = queryOf<AnswerOf<E>>(useServices().api, endpoint, input as AnyInput)
  const query = useQuery<AnswerOf<E>>({
    ...asked,
    enabled: !useRefersToUnsent(input as AnyInput) && options?.enabled,
    placeholderData: options?.keepPrevious ? keepPreviousData : undefined,
  })
  return useReadState(asked.queryKey, query, options?.editing)
}

type Prefetch = <E extends Endpoint>(endpoint: E, ...args: InputArgs<Input<E>>) => Promise<void>

/** Loads what `useRead` is about to be asked for. */
export function usePrefetch(): Prefetch {
  const { api } = useServices()
  const client = useQueryClient()
  return useCallback<Prefetch>(
    (endpoint, ...[input]) => client.prefetchQuery(queryOf(api, endpoint, input as AnyInput)),
    [api, client],
  )
}
