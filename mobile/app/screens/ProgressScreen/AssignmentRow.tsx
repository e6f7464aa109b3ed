import type { Assignment } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, StatusLabel } from "@/components"
import { useMe } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import type { IconName } from "@/theme"
import { formatDay, formatPercent, inZone, joinParts } from "@/utils/format"

const ICONS = {
  assigned: "ellipse-outline",
  in_progress: "contrast-outline",
  completed: "checkmark-circle-outline",
  overdue: "alarm",
} satisfies Record<string, IconName>

export type DisplayStatus = keyof typeof ICONS

export function AssignmentStatusLabel({ assignment }: { assignment: Assignment }): ReactElement {
  const { overdue, status, dueDate, completedAt } = assignment
  const { timeZone } = useMe().agency
  const displayStatus = overdue ? "overdue" : status
  const due = dueDate && t("progress.due.on", { day: formatDay(dueDate) })
  const when = completedAt ? formatDay(inZone(completedAt, timeZone)) : due
  return (
    <StatusLabel
      icon={ICONS[displayStatus]}
      attention={overdue}
      label={joinParts([t(`progress.status.${displayStatus}`), when])}
    />
  )
}

interface AssignmentRowProps {
  assignment: Assignment
  title: string
  subtitle?: string
  flush?: boolean
  outOfAttempts?: boolean
}

export function AssignmentRow({
  assignment,
  outOfAttempts,
  ...row
}: AssignmentRowProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListRow
      {...row}
      attention={assignment.overdue || outOfAttempts}
      value={formatPercent(assignment.percent)}
      onPress={() => navigation.navigate("Assignment", { assignmentId: assignment.id })}
    >
      <AssignmentStatusLabel assignment={assignment} />
      {outOfAttempts && (
        <StatusLabel attention icon="lock-closed" label={t("progress.status.outOfAttempts")} />
      )}
    </ListRow>
  )
}
