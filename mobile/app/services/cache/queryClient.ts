import { onlineManager, QueryCache, QueryClient } from "@tanstack/react-query"

import { CallError, isTransient } from "@/services/api"
import type { Connectivity } from "@/services/connectivity/connectivity"

const worthRetrying = (error: Error): boolean =>
  error instanceof CallError && isTransient(error.failure) && onlineManager.isOnline()

export function createQueryClient(connectivity: Connectivity): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => worthRetrying(error) && connectivity.recheck(),
    }),
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: Infinity,
        // A read fails at once when offline, so that a screen with nothing cached can say so.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && worthRetrying(error),
        retryDelay: 500,
      },
    },
  })
}
