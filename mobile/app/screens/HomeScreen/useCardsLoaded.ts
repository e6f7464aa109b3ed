import { api } from "@field-agency/core"
import { useEffect, useState } from "react"

import { useGroupList, useHasMailServer, useRead } from "@/hooks"

/** How long figures that have come are held back for a read that hangs. */
const MAX_WAIT_MS = 2000

/**
 * Whether it is known which cards and chips go above Home's figures. One that came later would
 * move the figures under a finger. It stays true while a read that failed is tried again.
 */
export function useCardsLoaded(hasFigures: boolean): boolean {
  const hasMailServer = useHasMailServer()
  const untold = useRead(api.rounds.summary, { query: {} }, { enabled: !hasMailServer })
  const reads = [useRead(api.mail.status), useGroupList(), ...(hasMailServer ? [] : [untold])]
  const answered = reads.every(({ data, failure }) => data || failure)
  const [loaded, setLoaded] = useState(answered)
  if (answered && !loaded) setLoaded(true)

  useEffect(() => {
    if (loaded || !hasFigures) return
    const timer = setTimeout(() => setLoaded(true), MAX_WAIT_MS)
    return () => clearTimeout(timer)
  }, [loaded, hasFigures])
  return loaded
}
