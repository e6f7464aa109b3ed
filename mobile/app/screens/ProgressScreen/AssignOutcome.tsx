import type { AssignmentOutcome } from "@field-agency/core"
import type { ReactElement, ReactNode } from "react"

import { Banner, Column, Figure, ListRow, Text } from "@/components"
import { t } from "@/i18n"
import { AgentStatusLabel } from "@/screens/AgentsScreen/AgentRow"
import { formatCount } from "@/utils/format"

interface AssignOutcomeProps {
  outcome: AssignmentOutcome
  /** The words under the number of new assignments. */
  label: string
  /** Drawn under that number. */
  children?: ReactNode
}

/** Who gets a program, who had it, and who is left out and why. */
export function AssignOutcome({ outcome, label, children }: AssignOutcomeProps): ReactElement {
  const { created, alreadyAssigned, leftOut, leftOutAgents } = outcome
  const unnamed = leftOut - leftOutAgents.length
  return (
    <Column gap="sm">
      <Figure value={formatCount(created)} label={label} />
      {children}
      {alreadyAssigned > 0 && (
        <Banner
          icon="checkmark-done-outline"
          title={t("progress.assign.already", { count: alreadyAssigned })}
          message={t("progress.assign.alreadyDetail")}
        />
      )}
      {leftOut > 0 && (
        <Banner
          icon="remove-circle-outline"
          title={t("progress.assign.leftOut", { count: leftOut })}
          message={t("progress.assign.leftOutDetail")}
        />
      )}
      <Column gap="none">
        {leftOutAgents.map(({ id, name, codeOrPhone, status }) => (
          <ListRow
            key={id}
            flush
            title={name}
            subtitle={codeOrPhone}
            value={<AgentStatusLabel status={status} />}
          />
        ))}
      </Column>
      {unnamed > 0 && <Text tone="dim">{t("progress.assign.more", { count: unnamed })}</Text>}
    </Column>
  )
}
