import { type AgentDetail, type AgentDocument, api } from "@field-agency/core"
import { useEffect } from "react"

import { usePrefetchFile } from "@/components"
import { useRead } from "@/hooks"
import { currentDocuments } from "@/screens/AgentScreen/useSeenAgent"

/** An agent's documents with those not yet reviewed first. */
export function inReviewOrder(agent: AgentDetail): AgentDocument[] {
  const rank = ({ review }: AgentDocument): number => (review === "pending" ? 0 : 1)
  return currentDocuments(agent).sort((one, other) => rank(one) - rank(other))
}

/** Keeps an agent and their first file loaded, so that reviewing them starts without a wait. */
export function useReadyForReview(id: string | null | undefined): void {
  const agent = useRead(api.agents.get, { params: { id: id ?? "" } }, { enabled: !!id }).data
  const fileKey = agent && inReviewOrder(agent)[0]?.fileKey
  const prefetchFile = usePrefetchFile()
  useEffect(() => {
    if (fileKey) void prefetchFile(fileKey)
  }, [prefetchFile, fileKey])
}
