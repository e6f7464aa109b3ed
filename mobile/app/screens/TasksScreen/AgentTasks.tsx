import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { FEW, ShortList } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"

import { AgentTaskRow } from "./AgentTaskRow"
import { TaskStatusLabel } from "./TaskParts"

export const useAgentTasks = (id: string): PagesOf<typeof api.tasks.ofAgent> =>
  usePages(api.tasks.ofAgent, { params: { id }, query: { limit: FEW } })

export function AgentTasks({ agentId }: { agentId: string }): ReactElement {
  const shares = useAgentTasks(agentId)
  return (
    <ShortList
      title={t("tasks.title")}
      pages={shares}
      none={t("tasks.none")}
      more={t("tasks.more")}
      renderItem={(share) => (
        <AgentTaskRow share={share}>
          <TaskStatusLabel status={share.status} />
        </AgentTaskRow>
      )}
    />
  )
}
