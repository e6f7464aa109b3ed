import type { Gap } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Column, Row, StatusText } from "@/components"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"

import { describeGaps } from "./gaps"

interface DecisionBarProps {
  /** See `ButtonProps.guardKey`. */
  guardKey: string
  /** What the agent still lacks for approval, such as a required document. */
  gaps: Gap[]
  /** A status line above the buttons. */
  note?: string | false
  disabled?: boolean
  /** A page or a private answer has not been shown yet. This disables Approve, and `note` says why. */
  unseen?: boolean
  approving?: boolean
  onApprove(): void
  onReject(): void
  /** Asks the agent for what is lacking. */
  onAsk?: (() => void) | false
}

/** Reject and Approve, with the reasons why Approve is disabled above them. */
export function DecisionBar(props: DecisionBarProps): ReactElement {
  const { guardKey, gaps, disabled, approving, onApprove, onReject } = props
  const online = useOnline()
  return (
    <>
      {!!props.note && <StatusText>{props.note}</StatusText>}
      {gaps.length > 0 && <StatusText>{describeGaps(gaps, 3)}</StatusText>}
      {props.onAsk && (
        <Button
          compact
          icon="paper-plane-outline"
          label={t("documents.ask")}
          disabled={disabled || !online}
          onPress={props.onAsk}
        />
      )}
      <Row>
        <Column style={$reject}>
          <Button
            label={t("agent.reject.action")}
            guardKey={guardKey}
            disabled={disabled || !online}
            onPress={onReject}
          />
        </Column>
        <Button
          preset="primary"
          fill
          icon="checkmark"
          label={t("agent.approve")}
          guardKey={guardKey}
          disabled={disabled || props.unseen || gaps.length > 0}
          loading={approving}
          needsConnection
          onPress={onApprove}
        />
      </Row>
    </>
  )
}

const $reject = { minWidth: "32%" } as const
