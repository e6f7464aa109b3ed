import { api } from "@field-agency/core"
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query"

import { keyOf, lifetimeOf } from "@/services/cache/keys"

/**
 * A locked file's password, shared by all that show the file, so that full screen does not ask again.
 * Like a signed address, it is only in memory, and goes soon after the file is closed.
 */
export function usePassword(key: string): [string | undefined, (password: string) => void] {
  const cache = useQueryClient()
  const queryKey = [...keyOf(api.files.get, { params: { key } }), "password"]
  const { data } = useQuery<string>({ queryKey, queryFn: skipToken, gcTime: lifetimeOf(queryKey) })
  return [data, (password) => void cache.setQueryData(queryKey, password)]
}
