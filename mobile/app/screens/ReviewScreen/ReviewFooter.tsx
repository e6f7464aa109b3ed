import type { ReactElement } from "react"

import { Banner, Button, Text } from "@/components"
import { useOnline, useIsStable } from "@/hooks"
import { t } from "@/i18n"
import { DecisionBar } from "@/screens/AgentScreen/DecisionBar"
import { UnseenNotice } from "@/screens/AgentScreen/UnseenNotice"
import { currentDocuments, type SeenAgent } from "@/screens/AgentScreen/useSeenAgent"
import {
  describeAwaited,
  labelsOf,
  type ShownDocuments,
} from "@/screens/AgentScreen/useShownDocuments"

interface ReviewFooterProps {
  seen: SeenAgent
  files: ShownDocuments
  /** The agent left the queue through nothing that was done on this screen. */
  overtaken: boolean
  disabled: boolean
  nextLabel: string
  onApprove(): void
  onReject(): void
  onNext(): void
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { seen, files, overtaken, disabled, nextLabel, onApprove, onReject, onNext } = props
  const { id, version, name, status, queuedAt, approvalGaps } = seen.agent
  const subject = `${id} ${version}`
  const slow = useIsStable(id)
  const online = useOnline()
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
        <Button
          preset="primary"
          label={nextLabel}
          subject={id}
          disabled={disabled}
          onPress={onNext}
        />
      </>
    )

  const withheld = files.unreviewed("closed", "loading", "failed").length > 0
  // A file that failed to show needs a verdict of its own.
  const failed = files.unreviewed("failed")
  const why =
    failed.length > 0
      ? t("review.unshown", { labels: labelsOf(failed), count: failed.length })
      : describeAwaited(files, slow)
  const count = currentDocuments(seen.agent).filter(({ review }) => review === "pending").length
  return (
    <>
      {why && online && (
        <Text role="status" preset="caption" tone="secondary">
          {why}
        </Text>
      )}
      {status === "active" ? (
        <Button
          preset="primary"
          icon="checkmark"
          label={t("review.acceptRenewal", { count })}
          subject={subject}
          disabled={disabled || withheld}
          needsConnection
          onPress={onApprove}
        />
      ) : (
        <DecisionBar
          gaps={approvalGaps}
          {...{ subject, disabled, withheld, onApprove, onReject }}
        />
      )}
    </>
  )
}
