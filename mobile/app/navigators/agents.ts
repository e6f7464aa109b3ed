import type { AgentStatus } from "@field-agency/core"

import { AgentScreen } from "@/screens/AgentScreen/AgentScreen"
import { AddAgentScreen } from "@/screens/AgentsScreen/AddAgentScreen"
import { AgentsScreen } from "@/screens/AgentsScreen/AgentsScreen"
import { EditAgentScreen } from "@/screens/AgentsScreen/EditAgentScreen"
import { ImportScreen } from "@/screens/ImportScreen/ImportScreen"

import type { Screens } from "./types"

export type AgentParams = {
  Agents: { status?: AgentStatus; expiring?: boolean; groupId?: string } | undefined
  ImportAgents: undefined
  AddAgent: undefined
  Agent: { id: string }
  EditAgent: { agentId: string }
}

export const agentScreens: Screens<AgentParams> = {
  Agents: {
    component: AgentsScreen,
    path: "agents",
    parse: { expiring: (text) => text === "true" },
  },
  ImportAgents: { component: ImportScreen, path: "agents/import" },
  AddAgent: { component: AddAgentScreen, path: "agents/new" },
  Agent: { component: AgentScreen, path: "agents/:id" },
  EditAgent: { component: EditAgentScreen, path: "agents/:agentId/edit" },
}
