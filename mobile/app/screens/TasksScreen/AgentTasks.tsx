import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { FEW, ListRow, ShortList } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { DueLabel, progressOfShare, TaskStatusLabel } from "./TaskParts"

export const useAgentTasks = (id: string): PagesOf<typeof api.tasks.ofAgent> =>
  usePages(api.tasks.ofAgent, { params: { id }, query: { limit: FEW } })

export function AgentTasks({ agentId }: { agentId: string }): ReactElement {
  const navigation = useAppNavigation()
  const shares = useAgentTasks(agentId)
  return (
    <ShortList
      title={t("tasks.title")}
      pages={shares}
      none={t("tasks.none")}
      more={t("tasks.more")}
      renderItem={(share) => (
        <ListRow
          flush
          title={share.title}
          value={progressOfShare(share)}
          onPress={() => navigation.navigate("Task", { id: share.taskId })}
        >
          <TaskStatusLabel status={share.status} />
          <DueLabel {...share} />
        </ListRow>
      )}
    />
  )
}
