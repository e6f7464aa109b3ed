import { useQueryClient } from "@tanstack/react-query"
import { useState } from "react"

import { useOutbox } from "@/hooks/useOutbox"
import { useServices } from "@/services"

/**
 * Sends what waits and reloads all that is on screen, since a screen is made of several reads.
 * `refreshing` is for the user's own pull, and not for live refetches.
 */
export function useRefresh(): { refreshing: boolean; onRefresh(): Promise<void> } {
  const [refreshing, setRefreshing] = useState(false)
  const { connectivity } = useServices()
  const client = useQueryClient()
  const outbox = useOutbox()
  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true)
      connectivity.recheck()
      await outbox.flush()
      await client.invalidateQueries()
      setRefreshing(false)
    },
  }
}
