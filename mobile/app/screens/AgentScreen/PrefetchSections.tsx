import { api } from "@field-agency/core"

import { useAllGroups, useChecklist, useMailStatus, useRead } from "@/hooks"
import { useAgentPayouts } from "@/screens/PayoutsScreen/AgentPayouts"
import { useAgentTraining } from "@/screens/ProgressScreen/AgentTraining"
import { useAgentTargets } from "@/screens/TargetsScreen/AgentTargets"
import { useAgentTasks } from "@/screens/TasksScreen/AgentTasks"

import { useHistory } from "./History"

/** Fetches the sections' data alongside the agent, to save a round trip. */
export function PrefetchSections({ agentId }: { agentId: string }): null {
  useAllGroups()
  useChecklist()
  useMailStatus()
  useAgentTraining(agentId)
  useAgentTargets(agentId)
  useAgentTasks(agentId)
  useAgentPayouts(agentId)
  useHistory(agentId)
  useRead(api.rounds.summary, { query: { agentId } })
  return null
}
