import type { Gap } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Column, Row, StatusText } from "@/components"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"

import { describeGaps } from "./gaps"

interface DecisionBarProps {
  /** As a `Button`'s. */
  subject: string
  gaps: Gap[]
  /** A status line above the buttons. */
  note?: string | false
  disabled?: boolean
  /** Disables Approve alone. The caller says why. */
  withheld?: boolean
  approving?: boolean
  onApprove(): void
  onReject(): void
}

/** Reject and Approve, under what keeps Approve disabled. */
export function DecisionBar(props: DecisionBarProps): ReactElement {
  const { subject, gaps, disabled, approving, onApprove, onReject } = props
  const online = useOnline()
  return (
    <>
      {!!props.note && <StatusText>{props.note}</StatusText>}
      {gaps.length > 0 && <StatusText>{describeGaps(gaps, 3)}</StatusText>}
      <Row>
        <Column style={$reject}>
          <Button
            label={t("agent.reject.action")}
            subject={subject}
            disabled={disabled || !online}
            onPress={onReject}
          />
        </Column>
        <Button
          preset="primary"
          fill
          icon="checkmark"
          label={t("agent.approve")}
          subject={subject}
          disabled={disabled || props.withheld || gaps.length > 0}
          loading={approving}
          needsConnection
          onPress={onApprove}
        />
      </Row>
    </>
  )
}

const $reject = { minWidth: "32%" } as const
