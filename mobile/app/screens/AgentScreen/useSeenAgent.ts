import type { AgentDetail, AgentDocument } from "@field-agency/core"
import { useState } from "react"

export const currentDocuments = ({ documents }: AgentDetail): AgentDocument[] =>
  documents.filter(({ replacedAt }) => !replacedAt)

export interface SeenAgent {
  /** What to show, and whose `version` a decision carries. */
  agent: AgentDetail
  /** Documents that arrived while the screen was open. They are hidden until `see` is called. */
  unseen: AgentDocument[]
  see(agent?: AgentDetail): void
}

/** Keeps an agent current, but never swaps the documents under review without a notice. */
export function useSeenAgent(live: AgentDetail): SeenAgent {
  const [seen, setSeen] = useState(live)
  const unseen =
    seen.queuedAt && live.queuedAt && live.version > seen.version
      ? currentDocuments(live).filter(({ id }) => !seen.documents.some((one) => one.id === id))
      : []
  const agent = unseen.length > 0 || live.version < seen.version ? seen : live
  if (agent !== seen) setSeen(agent)
  return { agent, unseen, see: (next = live) => setSeen(next) }
}
