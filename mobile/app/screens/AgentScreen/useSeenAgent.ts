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
export function useSeenAgent(latest: AgentDetail): SeenAgent {
  const [seen, setSeen] = useState(latest)
  const unseen =
    seen.queuedAt && latest.queuedAt && latest.version > seen.version
      ? currentDocuments(latest).filter(({ id }) => !seen.documents.some((one) => one.id === id))
      : []
  const agent = unseen.length > 0 || latest.version < seen.version ? seen : latest
  if (agent !== seen) setSeen(agent)
  return { agent, unseen, see: (next = latest) => setSeen(next) }
}
