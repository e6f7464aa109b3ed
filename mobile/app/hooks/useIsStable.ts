import { useEffect, useState } from "react"

/** Longer than the gap within a double tap, and shorter than a look at a document. */
const STABLE_AFTER_MS = 600

/**
 * False for a moment after `guardKey` appears or changes, so that a double tap cannot act on the
 * next record too. Always true without a guardKey.
 */
export function useIsStable(guardKey: string | undefined): boolean {
  const [stableKey, setStableKey] = useState<string>()
  if (stableKey !== undefined && stableKey !== guardKey) setStableKey(undefined)
  useEffect(() => {
    if (guardKey === undefined) return
    const timer = setTimeout(() => setStableKey(guardKey), STABLE_AFTER_MS)
    return () => clearTimeout(timer)
  }, [guardKey])
  return stableKey === guardKey
}
