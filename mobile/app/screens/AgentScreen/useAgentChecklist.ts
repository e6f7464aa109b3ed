import {
  type AgentDetail,
  checklistFor,
  type Gap,
  gapsToRequest,
  type Requirement,
} from "@field-agency/core"

import { useChecklist, useMe } from "@/hooks"

import { versionsOf } from "./submissions"

export interface AgentChecklist {
  /** The entries that apply to this agent. */
  entries: Requirement[]
  /** What the agent can be asked for: all that is lacking, or what is lacking of one entry. */
  lacking(kind?: string): Gap[]
}

export function useAgentChecklist(agent: AgentDetail): AgentChecklist {
  const { status, groupIds } = agent
  const { today } = useMe()
  const whole = useChecklist().data
  const entries = checklistFor(whole ?? [], groupIds)
  return {
    entries,
    lacking: (kind) =>
      whole && status !== "inactive"
        ? gapsToRequest(status, versionsOf(agent), entries, today, kind ? [kind] : undefined)
        : [],
  }
}
