import { api, type ClaimRequest, type ReviewClaim } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { useEffect, useRef } from "react"

import { useOnline } from "@/hooks"
import { useServices } from "@/services"

/**
 * Claims the agent on screen and the next, until the screen closes, and reports what colleagues have.
 * Nothing waits for it: if it fails, two managers may meet, and the version still guards a decision.
 */
export function useClaims(
  { agentId, nextAgentId }: ClaimRequest,
  onColleagues: (claims: ReviewClaim[]) => void,
): void {
  const client = useServices().api
  const focused = useIsFocused()
  const online = useOnline()
  // Each request replaces the one before, so they go one at a time.
  const sending = useRef<Promise<unknown>>(Promise.resolve())

  useEffect(() => {
    if (!focused || !online) return
    let current = true
    sending.current = sending.current.then(async () => {
      if (!current) return
      const result = await client.call(api.onboarding.claim, { body: { agentId, nextAgentId } })
      if (result.ok) onColleagues(result.data.colleagues)
    })
    return () => void (current = false)
  }, [client, focused, online, agentId, nextAgentId, onColleagues])

  useEffect(
    () => () =>
      void (sending.current = sending.current.then(() => client.call(api.onboarding.claim))),
    [client],
  )
}
