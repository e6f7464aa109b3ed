import type { ReactElement } from "react"

import { Banner, Button, StatusText } from "@/components"
import { useOnline, useIsStable } from "@/hooks"
import { t } from "@/i18n"
import { DecisionBar } from "@/screens/AgentScreen/DecisionBar"
import { UnseenNotice } from "@/screens/AgentScreen/UnseenNotice"
import { currentDocuments, type SeenAgent } from "@/screens/AgentScreen/useSeenAgent"
import {
  describeUnshown,
  labelsOf,
  type ShownDocuments,
} from "@/screens/AgentScreen/useShownDocuments"

interface ReviewFooterProps {
  seen: SeenAgent
  files: ShownDocuments
  /** The agent left the queue while on show, usually because a colleague decided first. */
  decidedElsewhere: boolean
  disabled: boolean
  nextLabel: string
  onApprove(): void
  onReject(): void
  onNext(): void
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { seen, files, decidedElsewhere, disabled, nextLabel, onApprove, onReject, onNext } = props
  const { id, version, name, status, queuedAt, approvalGaps } = seen.agent
  const guardKey = `${id} ${version}`
  const isSlow = useIsStable(id)
  const online = useOnline()
  const statusText = t(`review.standing.${status}`, { name })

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

  const filesUnseen = files.unreviewed("closed", "loading", "failed").length > 0
  // A file that failed to show must be accepted or sent back with its own buttons.
  const failed = files.unreviewed("failed")
  const why =
    failed.length > 0
      ? t("review.unshown", { labels: labelsOf(failed), count: failed.length })
      : describeUnshown(files, isSlow)
  const count = currentDocuments(seen.agent).filter(({ review }) => review === "pending").length
  return (
    <>
      {why && online && <StatusText>{why}</StatusText>}
      {status === "active" ? (
        <Button
          preset="primary"
          icon="checkmark"
          label={t("review.acceptRenewal", { count })}
          guardKey={guardKey}
          disabled={disabled || filesUnseen}
          needsConnection
          onPress={onApprove}
        />
      ) : (
        <DecisionBar
          gaps={approvalGaps}
          {...{ guardKey, disabled, filesUnseen, onApprove, onReject }}
        />
      )}
    </>
  )
}
