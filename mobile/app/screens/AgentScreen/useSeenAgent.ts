import type { AgentDetail, Submission } from "@field-agency/core"
import { useState } from "react"

import { current, versionsOf } from "./submissions"

export interface SeenAgent {
  /** What to show, and whose `version` a decision carries. */
  agent: AgentDetail
  /** Documents and answers that arrived while the screen was open. They are hidden until `see`. */
  unseen: Submission[]
  see(agent?: AgentDetail): void
}

/** Keeps an agent current, but never swaps what is under review without a notice. */
export function useSeenAgent(latest: AgentDetail): SeenAgent {
  const [seen, setSeen] = useState(latest)
  const known = new Set(versionsOf(seen).map(({ id }) => id))
  const unseen =
    seen.queuedAt && latest.queuedAt && latest.version > seen.version
      ? current(versionsOf(latest)).filter(({ id }) => !known.has(id))
      : []
  const agent = unseen.length > 0 || latest.version < seen.version ? seen : latest
  if (agent !== seen) setSeen(agent)
  return { agent, unseen, see: (next = latest) => setSeen(next) }
}
