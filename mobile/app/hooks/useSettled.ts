import { useEffect, useState } from "react"

/** Longer than the gap within a double tap, and shorter than a look at a document. */
const SETTLE_MS = 600

/** False for a moment after `shown` changes, so that a tap meant for the last thing misses this one. */
export function useSettled(shown: string, { atFirst = false } = {}): boolean {
  const [settled, setSettled] = useState(atFirst ? shown : undefined)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [shown])
  return settled === shown
}
