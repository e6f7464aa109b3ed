import type { Learners, ProgramProgress } from "@field-agency/core"
import type { ReactElement } from "react"

import { Chips } from "@/components"
import { t } from "@/i18n"

import type { DisplayStatus } from "./AssignmentRow"

/** Where an agent stands in a program. */
export type LearnerStatus = DisplayStatus | "outOfAttempts" | "leftOut"

export function learnersWith(learnerStatus: LearnerStatus | undefined): Learners {
  if (learnerStatus === "leftOut") return { leftOut: true }
  if (learnerStatus === "overdue") return { leftOut: false, overdue: true }
  if (learnerStatus === "outOfAttempts") return { leftOut: false, outOfAttempts: true }
  return { leftOut: false, status: learnerStatus }
}

/** In the order of the chips. */
const countsOf = ({ figures, outOfAttempts }: ProgramProgress): Record<LearnerStatus, number> => ({
  outOfAttempts,
  overdue: figures.overdue,
  assigned: figures.notStarted,
  in_progress: figures.inProgress,
  completed: figures.completed,
  leftOut: figures.leftOut,
})

/** How many of those on screen still have the program to finish. */
export function countBehind(
  progress: ProgramProgress,
  learnerStatus: LearnerStatus | undefined,
): number {
  if (!learnerStatus) return progress.figures.assigned - progress.figures.completed
  return learnerStatus === "completed" || learnerStatus === "leftOut"
    ? 0
    : countsOf(progress)[learnerStatus]
}

/** These have a chip only while someone is there. */
const RARE: LearnerStatus[] = ["outOfAttempts", "leftOut"]

interface StatusChipsProps {
  progress: ProgramProgress
  /** False while a search narrows the list, which the counts do not follow. */
  counted: boolean
  value: LearnerStatus | undefined
  onChange(value: LearnerStatus | undefined): void
}

export function StatusChips({ progress, counted, ...chips }: StatusChipsProps): ReactElement {
  const counts = countsOf(progress)
  const all = Object.keys(counts) as LearnerStatus[]
  const shown = all.filter((one) => !RARE.includes(one) || counts[one] > 0 || one === chips.value)
  const options = [undefined, ...shown].map((value) => ({
    value,
    label: value ? t(`progress.status.${value}`) : t("common.all"),
    count: counted ? (value ? counts[value] : progress.figures.assigned) : undefined,
  }))
  return <Chips label={t("progress.statusFilter")} options={options} {...chips} />
}
