import { useState } from "react"
import type { RefreshControlProps } from "react-native"

import { useColors } from "@/theme"

/** Props for a RefreshControl that spins for the user's own pull, and not for live refetches. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const [refreshing, setRefreshing] = useState(false)
  const colors = useColors()
  return {
    refreshing,
    tintColor: colors.dim,
    colors: [colors.text],
    progressBackgroundColor: colors.raised,
    onRefresh() {
      setRefreshing(true)
      void refresh?.().finally(() => setRefreshing(false))
    },
  }
}
