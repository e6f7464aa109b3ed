import type { ProgramStatus, ProgramSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { ListRow, Row, StatusLabel, Text } from "@/components"
import { t } from "@/i18n"
import { Completion } from "@/screens/ProgressScreen/Completion"
import { type IconName, spacing } from "@/theme"
import { formatPercent, joinParts } from "@/utils/format"

const ICONS: Record<ProgramStatus, IconName> = {
  draft: "create-outline",
  published: "checkmark-circle-outline",
  archived: "archive-outline",
}

/** "Training · Published · 4 modules" */
export const describeProgram = ({
  type,
  status,
  moduleCount,
  repeatMonths,
}: ProgramSummary): string =>
  joinParts([
    t(`programs.type.${type}`),
    t(`programs.status.${status}`),
    t("programs.modules", { count: moduleCount }),
    repeatMonths && t("programs.everyMonths", { count: repeatMonths }),
  ])

interface ProgramRowProps {
  program: ProgramSummary
  onPress(): void
}

export function ProgramRow({ program, onPress }: ProgramRowProps): ReactElement {
  const { title, status, moduleCount, assignOnApproval, figures } = program
  const isAssigned = figures.assigned > 0
  return (
    <ListRow title={title} attention={figures.overdue > 0} onPress={onPress}>
      <Row align="flex-end">
        <Row wrap gap="none" fill style={$facts}>
          <StatusLabel
            icon={ICONS[status]}
            label={`${t(`programs.status.${status}`)} · ${t("programs.modules", { count: moduleCount })}`}
          />
          {assignOnApproval && (
            <StatusLabel icon="flash-outline" label={t("editor.onApproval.label")} />
          )}
        </Row>
        {isAssigned && <Text preset="strong">{formatPercent(figures.percent)}</Text>}
      </Row>
      {isAssigned && <Completion label={title} figures={figures} />}
    </ListRow>
  )
}

const $facts = { columnGap: spacing.xs }
