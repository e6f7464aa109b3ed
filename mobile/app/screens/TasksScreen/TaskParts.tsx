import type { TaskShare, TaskStatus, TaskSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { StatusLabel } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"
import { formatDay } from "@/utils/format"

export const STATUS_ICONS: Record<TaskStatus, IconName> = {
  open: "ellipse-outline",
  in_progress: "contrast-outline",
  done: "checkmark-circle-outline",
}

export function TaskStatusLabel({ status }: { status: TaskStatus }): ReactElement {
  return <StatusLabel icon={STATUS_ICONS[status]} label={t(`tasks.status.${status}`)} />
}

export function DueLabel({
  dueDate,
  overdue,
}: Pick<TaskSummary, "dueDate" | "overdue">): ReactElement | null {
  if (!dueDate) return null
  const day = formatDay(dueDate)
  return overdue ? (
    <StatusLabel attention icon="alarm" label={t("tasks.overdue", { day })} />
  ) : (
    <StatusLabel icon="calendar-outline" label={t("tasks.due", { day })} />
  )
}

export function UnassignedLabel({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null
  return <StatusLabel attention icon="person-remove" label={t("tasks.needsAgent", { count })} />
}

/** By quantity where the task has one, and otherwise by shares. */
export function progressOfTask(task: TaskSummary): { text: string; unit: string; percent: number } {
  const [done, total, unit] = task.totalQty
    ? [task.doneQty, task.totalQty, t("tasks.quantityDone")]
    : [task.doneShareCount, task.shareCount, t("tasks.sharesDone", { count: task.shareCount })]
  return { text: t("tasks.progress", { done, total }), unit, percent: (done * 100) / total }
}

export const progressOfShare = ({ doneQty, qty }: TaskShare): string | undefined =>
  qty ? t("tasks.progress", { done: doneQty, total: qty }) : undefined
