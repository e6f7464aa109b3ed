import type { TargetAssignmentFilter, TargetAssignment } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, ListRow, Row, SignAhead, StatusLabel, usePrefetchFile } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { type IconName, spacing } from "@/theme"
import { formatPercent, formatPeriod, formatQuantity, joinParts } from "@/utils/format"

const ICONS = {
  assigned: "flag-outline",
  submitted: "hourglass",
  approved: "checkmark-circle-outline",
  returned: "arrow-undo-outline",
  missed: "remove-circle-outline",
} satisfies Record<string, IconName>

function displayStatusOf({ status, stage, reviewNote }: TargetAssignment): keyof typeof ICONS {
  if (status === "submitted" || status === "approved") return status
  if (reviewNote) return "returned"
  return stage === "closed" ? "missed" : "assigned"
}

export function TargetStatusLabel({ target }: { target: TargetAssignment }): ReactElement {
  const displayStatus = displayStatusOf(target)
  return (
    <StatusLabel
      icon={ICONS[displayStatus]}
      label={t(`targets.statusText.${displayStatus}`)}
      attention={displayStatus === "submitted"}
    />
  )
}

export const describeGoal = ({ goalValue, unit }: TargetAssignment): string =>
  t("targets.quantity", { value: formatQuantity(goalValue), unit })

export const describeResult = ({ achievedValue, goalValue, unit }: TargetAssignment): string =>
  t("targets.result", {
    achieved: formatQuantity(achievedValue ?? 0),
    goal: formatQuantity(goalValue),
    unit,
  })

interface TargetRowProps {
  target: TargetAssignment
  /** For the agent's own page, where their name goes without saying. */
  ofAgent?: boolean
  /** The filter of the results awaiting review, if it is a row of those. */
  among?: TargetAssignmentFilter
}

export function TargetRow({ target, ofAgent, among }: TargetRowProps): ReactElement {
  const navigation = useAppNavigation()
  const prefetchFile = usePrefetchFile()
  const percent = target.status === "assigned" ? null : target.percent
  const amount = percent === null ? describeGoal(target) : describeResult(target)
  return (
    <ListRow
      flush={ofAgent}
      attention={ofAgent && target.status === "submitted"}
      title={ofAgent ? target.product : target.agentName}
      subtitle={ofAgent ? undefined : target.agentCodeOrPhone}
      value={percent === null ? undefined : formatPercent(percent)}
      onPress={() => {
        if (target.evidenceKey) void prefetchFile(target.evidenceKey, "viewer")
        navigation.navigate("TargetReview", { id: target.id, among })
      }}
    >
      <Caption tone="secondary">{joinParts([!ofAgent && target.product, amount])}</Caption>
      <Row wrap gap="none" style={$facts}>
        <Caption>{formatPeriod(target.periodStart, target.periodEnd)}</Caption>
        {(ofAgent || !["assigned", "submitted"].includes(displayStatusOf(target))) && (
          <TargetStatusLabel target={target} />
        )}
      </Row>
      <SignAhead fileKey={target.evidenceKey} />
    </ListRow>
  )
}

const $facts = { columnGap: spacing.sm }
