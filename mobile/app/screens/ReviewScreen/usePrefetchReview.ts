import { api, type Submission } from "@field-agency/core"
import { useEffect } from "react"

import { usePrefetchFile } from "@/components/basics"
import { usePrefetch, useRead } from "@/hooks"
import { current, OPEN_AT_ONCE } from "@/screens/AgentScreen/submissions"

/** A private answer, such as a bank account, needs the closest look, and an agreement the least. */
const answerRank = (one: Submission): number =>
  one.type === "agreement" ? 2 : one.type === "text" && one.private ? 0 : 1

/** The current versions, with those not yet reviewed first. */
export function inReviewOrder<One extends Submission>(versions: One[]): One[] {
  const rank = ({ review }: One): number => (review === "pending" ? 0 : 1)
  return current(versions).sort(
    (one, other) => rank(one) - rank(other) || answerRank(one) - answerRank(other),
  )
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
