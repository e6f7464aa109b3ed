import { api, LIMITS } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Column, Loaded, Section, Text } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { AssignmentRow } from "./AssignmentRow"
import { Completion } from "./Completion"

export const useAgentTraining = (agentId: string): PagesOf<typeof api.assignments.list> =>
  usePages(api.assignments.list, { query: { agentId, limit: LIMITS.largestPage } })

/** The section of Agent Detail that shows their programs. */
export function AgentTraining({ agentId }: { agentId: string }): ReactElement {
  const navigation = useAppNavigation()
  const pages = useAgentTraining(agentId)
  const title = t("progress.agent.title")

  return (
    <Section
      title={title}
      gap="sm"
      action={{
        icon: "add",
        label: t("progress.assign.title"),
        spokenLabel: t("progress.agent.assign"),
        onPress: () => navigation.navigate("AssignProgram", { audience: { agentIds: [agentId] } }),
      }}
    >
      <Loaded read={pages}>
        {(assignments) => {
          const assigned = assignments.length
          if (assigned === 0) return <Text tone="dim">{t("progress.agent.none")}</Text>
          const completed = assignments.filter(({ status }) => status === "completed").length
          const overdue = assignments.filter((one) => one.overdue).length
          const percent = Math.floor((completed * 100) / assigned)
          return (
            <Column gap="none">
              <Completion label={title} figures={{ assigned, completed, overdue, percent }} />
              {assignments.map((one) => (
                <AssignmentRow key={one.id} flush assignment={one} title={one.programTitle} />
              ))}
            </Column>
          )
        }}
      </Loaded>
      <Button
        compact
        icon="ribbon-outline"
        label={t("progress.record.title")}
        onPress={() => navigation.navigate("TrainingRecord", { agentId })}
      />
    </Section>
  )
}
