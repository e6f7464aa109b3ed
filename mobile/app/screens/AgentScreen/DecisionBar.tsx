import type { Gap } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Button, Column, Row, Text } from "@/components"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"

import { describeGaps } from "./gaps"
import type { SeenAgent } from "./useSeenAgent"

interface DecisionBarProps {
  gaps: Gap[]
  disabled?: boolean
  /** Disables Approve alone. The caller says why. */
  withheld?: boolean
  approving?: boolean
  onApprove(): void
  onReject(): void
}

/** Reject and Approve, under what keeps Approve disabled. */
export function DecisionBar(props: DecisionBarProps): ReactElement {
  const { gaps, disabled, approving, onApprove, onReject } = props
  const online = useOnline()
  return (
    <>
      {gaps.length > 0 && (
        <Text role="status" preset="caption" tone="secondary">
          {describeGaps(gaps, 3)}
        </Text>
      )}
      <Row>
        <Column style={$reject}>
          <Button
            label={t("agent.reject.action")}
            disabled={disabled || !online}
            onPress={onReject}
          />
        </Column>
        <Button
          preset="primary"
          fill
          icon="checkmark"
          label={t("agent.approve")}
          disabled={disabled || props.withheld || gaps.length > 0}
          loading={approving}
          needsConnection
          onPress={onApprove}
        />
      </Row>
    </>
  )
}

/** Takes the place of the decision while there are documents that the manager has not seen. */
export function UnseenNotice({ seen: { unseen, see } }: { seen: SeenAgent }): ReactElement {
  const labels = unseen.map(({ label }) => label).join(", ")
  return (
    <>
      <Banner title={t("agent.changed.title")} message={t("agent.changed.message", { labels })} />
      <Button preset="primary" label={t("agent.changed.show")} onPress={see} />
    </>
  )
}

const $reject = { minWidth: "32%" } as const
