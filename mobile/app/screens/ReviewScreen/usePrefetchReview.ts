import { api, type Submission } from "@field-agency/core"
import { useEffect } from "react"

import { usePrefetchFile } from "@/components"
import { usePrefetch, useRead } from "@/hooks"
import { current } from "@/screens/AgentScreen/submissions"
import { OPEN_AT_ONCE } from "@/screens/AgentScreen/useShown"

/** The current versions, with those not yet reviewed first. An agreement needs no checking. */
export function inReviewOrder<One extends Submission>(versions: One[]): One[] {
  const rank = ({ review, type }: One): number =>
    (review === "pending" ? 0 : 2) + (type === "agreement" ? 1 : 0)
  return current(versions).sort((one, other) => rank(one) - rank(other))
}

/**
 * Keeps an agent, their first page and the addresses of the others loaded, so that reviewing them
 * starts without a wait. Home stops at `bytes`, since a viewer's script is as large as the app, and
 * reads no private answer.
 */
export function usePrefetchReview(id: string | null | undefined, upTo: "bytes" | "viewer"): void {
  const agent = useRead(api.agents.get, { params: { id: id ?? "" } }, { enabled: !!id }).data
  const prefetch = usePrefetch()
  const prefetchFile = usePrefetchFile()
  useEffect(() => {
    if (!agent) return
    inReviewOrder(agent.documents)
      .flatMap(({ pages }) => pages)
      .slice(0, OPEN_AT_ONCE)
      .forEach(({ fileKey }, at) => void prefetchFile(fileKey, at === 0 ? upTo : "address"))
    if (upTo === "viewer" && agent.answers.some((answer) => answer.private))
      void prefetch(api.documents.reveal, { params: { id: agent.id } })
  }, [prefetch, prefetchFile, agent, upTo])
}
