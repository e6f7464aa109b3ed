import {
  type AgentAnswer,
  type AgentDetail,
  api,
  isSameKind,
  maskAnswer,
  type Requirement,
} from "@field-agency/core"
import type { QueryClient } from "@tanstack/react-query"

import { areaOf } from "./keys"

/** Masks, in memory and so on the device, the answers that were cached before their entry became private. */
export function maskCachedAnswers(client: QueryClient, checklist: Requirement[]): void {
  const privateEntries = checklist.filter((entry) => entry.private)
  const isExposed = (answer: AgentAnswer): boolean =>
    !answer.private && privateEntries.some((entry) => isSameKind(entry, answer))

  const queryKey = [areaOf(api.agents.get), api.agents.get.path]
  for (const [key, agent] of client.getQueriesData<AgentDetail>({ queryKey })) {
    if (!agent?.answers.some(isExposed)) continue
    const answers = agent.answers.map((answer) =>
      isExposed(answer) ? { ...answer, private: true, value: maskAnswer(answer.value) } : answer,
    )
    // Dated long ago, so that it is still refetched.
    client.setQueryData(key, { ...agent, answers }, { updatedAt: 1 })
  }
}
