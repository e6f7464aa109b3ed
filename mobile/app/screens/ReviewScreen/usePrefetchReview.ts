import { type AgentDetail, type AgentDocument, api } from "@field-agency/core"
import { useEffect } from "react"

import { usePrefetchFile } from "@/components"
import { useRead } from "@/hooks"
import { currentDocuments } from "@/screens/AgentScreen/useSeenAgent"
import { OPEN_AT_ONCE } from "@/screens/AgentScreen/useShownDocuments"

/** An agent's documents with those not yet reviewed first. */
export function inReviewOrder(agent: AgentDetail): AgentDocument[] {
  const rank = ({ review }: AgentDocument): number => (review === "pending" ? 0 : 1)
  return currentDocuments(agent).sort((one, other) => rank(one) - rank(other))
}

/**
 * Keeps an agent, their first file and the addresses of the others loaded, so that reviewing them
 * starts without a wait. Home stops at `bytes`, since a viewer's script is as large as the app.
 */
export function usePrefetchReview(id: string | null | undefined, upTo: "bytes" | "viewer"): void {
  const agent = useRead(api.agents.get, { params: { id: id ?? "" } }, { enabled: !!id }).data
  const prefetchFile = usePrefetchFile()
  useEffect(() => {
    const documents = agent ? inReviewOrder(agent).slice(0, OPEN_AT_ONCE) : []
    documents.forEach(({ fileKey }, at) => void prefetchFile(fileKey, at === 0 ? upTo : "address"))
  }, [prefetchFile, agent, upTo])
}
