import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, Loaded, LoadMore, Section, Text } from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { DueLabel, progressOfShare, TaskStatusLabel } from "./TaskParts"

const AT_A_TIME = 5

export function AgentTasks({ agentId }: { agentId: string }): ReactElement {
  const navigation = useAppNavigation()
  const shares = usePages(api.tasks.ofAgent, {
    params: { id: agentId },
    query: { limit: AT_A_TIME },
  })
  return (
    <Section title={t("tasks.title")} gap="none">
      {shares.total === 0 && <Text tone="dim">{t("tasks.none")}</Text>}
      <Loaded read={shares}>
        {(found) =>
          found.map((share) => (
            <ListRow
              key={share.id}
              flush
              title={share.title}
              value={progressOfShare(share)}
              onPress={() => navigation.navigate("Task", { id: share.taskId })}
            >
              <TaskStatusLabel status={share.status} />
              <DueLabel {...share} />
            </ListRow>
          ))
        }
      </Loaded>
      <LoadMore pages={shares} label={t("tasks.more")} />
    </Section>
  )
}
