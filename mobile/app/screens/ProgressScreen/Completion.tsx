import type { ProgressFigures } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, Column, ProgressBar, Row, StatusLabel } from "@/components/basics"
import { t } from "@/i18n"
import { spacing } from "@/theme"

interface CompletionProps {
  label: string
  figures: Pick<ProgressFigures, "percent" | "completed" | "assigned" | "overdue">
}

/** A bar over its completed and overdue counts. */
export function Completion({ label, figures }: CompletionProps): ReactElement {
  return (
    <Column gap="xs" style={$completion}>
      <ProgressBar percent={figures.percent} label={label} />
      <CompletionCounts figures={figures} />
    </Column>
  )
}

export function CompletionCounts({ figures }: Pick<CompletionProps, "figures">): ReactElement {
  const { completed, assigned, overdue } = figures
  return (
    <Row wrap justify="space-between">
      <Caption>{t("progress.completedOf", { completed, assigned })}</Caption>
      {overdue > 0 && (
        <StatusLabel
          icon="alarm"
          attention
          label={t("progress.overdueCount", { count: overdue })}
        />
      )}
    </Row>
  )
}

const $completion = { paddingTop: spacing.xxs }
