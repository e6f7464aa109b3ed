import type { Assignment } from "@field-agency/core"
import type { ReactElement } from "react"

import { type IconName, ListRow, StatusLabel } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatDay, formatPercent } from "@/utils/format"

const ICONS = {
  assigned: "ellipse-outline",
  in_progress: "contrast-outline",
  completed: "checkmark-circle-outline",
  overdue: "alarm-outline",
} satisfies Record<string, IconName>

export type Standing = keyof typeof ICONS

export function StandingLabel({ assignment }: { assignment: Assignment }): ReactElement {
  const { overdue, status, dueDate, completedAt } = assignment
  const standing = overdue ? "overdue" : status
  const due = dueDate && t("progress.due.on", { day: formatDay(dueDate) })
  const when = completedAt ? formatDay(completedAt) : due
  return (
    <StatusLabel
      icon={ICONS[standing]}
      tone={overdue ? "text" : "dim"}
      label={[t(`progress.status.${standing}`), when].filter(Boolean).join(" · ")}
    />
  )
}

interface AssignmentRowProps {
  assignment: Assignment
  title: string
  flush?: boolean
}

export function AssignmentRow({ assignment, ...row }: AssignmentRowProps): ReactElement {
  const navigation = useAppNavigation()
  return (
    <ListRow
      {...row}
      value={formatPercent(assignment.percent)}
      onPress={() => navigation.navigate("Assignment", { assignmentId: assignment.id })}
    >
      <StandingLabel assignment={assignment} />
    </ListRow>
  )
}
