import type { Learners, ProgramProgress } from "@field-agency/core"
import type { ReactElement } from "react"

import { Chips } from "@/components"
import { t } from "@/i18n"

import type { DisplayStatus } from "./AssignmentRow"

/** Where an agent stands in a program. */
export type Standing = DisplayStatus | "outOfAttempts" | "leftOut"

export function learnersAt(standing: Standing | undefined): Learners {
  if (standing === "leftOut") return { leftOut: true }
  if (standing === "overdue") return { leftOut: false, overdue: true }
  if (standing === "outOfAttempts") return { leftOut: false, outOfAttempts: true }
  return { leftOut: false, status: standing }
}

/** In the order of the chips. */
const countsOf = ({ figures, outOfAttempts }: ProgramProgress): Record<Standing, number> => ({
  outOfAttempts,
  overdue: figures.overdue,
  assigned: figures.notStarted,
  in_progress: figures.inProgress,
  completed: figures.completed,
  leftOut: figures.leftOut,
})

/** How many of those on show still have the program to finish. */
export function countBehind(progress: ProgramProgress, standing: Standing | undefined): number {
  if (!standing) return progress.figures.assigned - progress.figures.completed
  return standing === "completed" || standing === "leftOut" ? 0 : countsOf(progress)[standing]
}

/** These have a chip only while someone is there. */
const RARE: Standing[] = ["outOfAttempts", "leftOut"]

interface StandingChipsProps {
  progress: ProgramProgress
  /** False while a search narrows the list, which the counts do not follow. */
  counted: boolean
  value: Standing | undefined
  onChange(value: Standing | undefined): void
}

export function StandingChips({ progress, counted, ...chips }: StandingChipsProps): ReactElement {
  const counts = countsOf(progress)
  const all = Object.keys(counts) as Standing[]
  const shown = all.filter((one) => !RARE.includes(one) || counts[one] > 0 || one === chips.value)
  const options = [undefined, ...shown].map((value) => ({
    value,
    label: value ? t(`progress.status.${value}`) : t("common.all"),
    count: counted ? (value ? counts[value] : progress.figures.assigned) : undefined,
  }))
  return <Chips label={t("progress.statusFilter")} options={options} {...chips} />
}
