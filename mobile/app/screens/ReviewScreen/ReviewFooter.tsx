import type { ReactElement } from "react"

import { Banner, Button, StatusText } from "@/components"
import { useOnline, useIsStable } from "@/hooks"
import { t } from "@/i18n"
import { DecisionBar } from "@/screens/AgentScreen/DecisionBar"
import { UnseenNotice } from "@/screens/AgentScreen/UnseenNotice"
import { labelsOf, pendingOf } from "@/screens/AgentScreen/submissions"
import type { SeenAgent } from "@/screens/AgentScreen/useSeenAgent"
import { describeUnshown, type Shown } from "@/screens/AgentScreen/useShown"

interface ReviewFooterProps {
  seen: SeenAgent
  shown: Shown
  /** The agent left the queue while on screen, usually because a colleague decided first. */
  decidedElsewhere: boolean
  disabled: boolean
  nextLabel: string
  onApprove(): void
  onReject(): void
  onAsk: (() => void) | false
  onNext(): void
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { seen, shown, decidedElsewhere, disabled, nextLabel, onApprove, onReject, onNext } = props
  const { id, version, name, status, queuedAt, approvalGaps } = seen.agent
  const guardKey = `${id} ${version}`
  const isSlow = useIsStable(id)
  const online = useOnline()
  const statusText = t(`review.statusText.${status}`, { name })

  if (seen.unseen.length > 0) return <UnseenNotice seen={seen} />
  if (!queuedAt)
    return (
      <>
        {decidedElsewhere ? (
          <Banner title={t("review.overtaken")} message={statusText} />
        ) : (
          <StatusText>{statusText}</StatusText>
        )}
        <Button
          preset="primary"
          label={nextLabel}
          guardKey={id}
          disabled={disabled}
          onPress={onNext}
        />
      </>
    )

  const unseen = shown.unreviewed("closed", "loading", "failed").length > 0
  // What failed to show must be accepted or sent back by itself.
  const failed = shown.unreviewed("failed")
  const why =
    failed.length > 0
      ? t("review.unshown", { labels: labelsOf(failed), count: failed.length })
      : describeUnshown(shown, isSlow)
  const pending = pendingOf(seen.agent)
  const accepts = pending.every(({ type }) => type === "file") ? "acceptRenewal" : "acceptChange"
  return (
    <>
      {why && online && <StatusText>{why}</StatusText>}
      {status === "active" ? (
        <Button
          preset="primary"
          icon="checkmark"
          label={t(`review.${accepts}`, { count: pending.length })}
          guardKey={guardKey}
          disabled={disabled || unseen}
          needsConnection
          onPress={onApprove}
        />
      ) : (
        <DecisionBar
          gaps={approvalGaps}
          onAsk={approvalGaps.length > 0 && props.onAsk}
          {...{ guardKey, disabled, unseen, onApprove, onReject }}
        />
      )}
    </>
  )
}
