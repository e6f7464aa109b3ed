import { type Agent, type AgentFilter, api } from "@field-agency/core"

import { type Pages, type ReadOptions, usePages } from "@/hooks"

/** Sorts a queue by longest wait, and any other list by name. */
export function useAgentList(filter: AgentFilter, options?: ReadOptions): Pages<Agent> {
  const waiting = filter.status === "documents_submitted" || !!filter.stage
  const query = { ...filter, sort: waiting ? ("waiting" as const) : undefined }
  return usePages(api.agents.list, { query }, options)
}
