import type { ReactElement } from "react"

import { Banner, Button, Text } from "@/components"
import { t } from "@/i18n"
import { DecisionBar, UnseenNotice } from "@/screens/AgentScreen/DecisionBar"
import { currentDocuments, type SeenAgent } from "@/screens/AgentScreen/useSeenAgent"

interface ReviewFooterProps {
  seen: SeenAgent
  /** The agent left the queue through nothing that was done on this screen. */
  overtaken: boolean
  disabled: boolean
  nextLabel: string
  onApprove(): void
  onReject(): void
  onNext(): void
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { seen, overtaken, disabled, nextLabel, onApprove, onReject, onNext } = props
  const { name, status, queuedAt, approvalGaps } = seen.agent
  const standing = t(`review.standing.${status}`, { name })

  if (seen.unseen.length > 0) return <UnseenNotice seen={seen} />
  if (!queuedAt)
    return (
      <>
        {overtaken ? (
          <Banner title={t("review.overtaken")} message={standing} />
        ) : (
          <Text role="status" preset="caption" tone="secondary">
            {standing}
          </Text>
        )}
        <Button preset="primary" label={nextLabel} disabled={disabled} onPress={onNext} />
      </>
    )
  if (status !== "active")
    return <DecisionBar gaps={approvalGaps} {...{ disabled, onApprove, onReject }} />

  const count = currentDocuments(seen.agent).filter(({ review }) => review === "pending").length
  return (
    <Button
      preset="primary"
      icon="checkmark"
      label={t("review.acceptRenewal", { count })}
      disabled={disabled}
      onPress={onApprove}
    />
  )
}
