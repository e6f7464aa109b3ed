import { api } from "@field-agency/core"
import { useState } from "react"

import { useGroupList, useHasMailServer, useRead } from "@/hooks"

/**
 * Whether it is known which cards and chips go above Home's figures. One that came later would
 * move the figures under a finger. It stays true while a read that failed is tried again.
 */
export function useCardsLoaded(): boolean {
  const hasMailServer = useHasMailServer()
  const untold = useRead(api.rounds.summary, { query: {} }, { enabled: !hasMailServer })
  const reads = [useRead(api.mail.status), useGroupList(), ...(hasMailServer ? [] : [untold])]
  const answered = reads.every(({ data, failure }) => data || failure)
  const [loaded, setLoaded] = useState(answered)
  if (answered && !loaded) setLoaded(true)
  return loaded
}
