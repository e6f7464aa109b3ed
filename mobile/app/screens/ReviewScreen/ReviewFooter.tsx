import type { AgentDocument } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Button, Text } from "@/components"
import { useOnline } from "@/hooks"
import { t } from "@/i18n"
import { DecisionBar } from "@/screens/AgentScreen/DecisionBar"
import { UnseenNotice } from "@/screens/AgentScreen/UnseenNotice"
import { currentDocuments, type SeenAgent } from "@/screens/AgentScreen/useSeenAgent"

interface ReviewFooterProps {
  seen: SeenAgent
  /** Unreviewed documents whose files failed to show. Each needs a verdict of its own. */
  unshown: AgentDocument[]
  /** Unreviewed documents that are still loading, or have not been opened. */
  awaited: AgentDocument[]
  /** Those of them that wait for a tap. */
  unopened: AgentDocument[]
  /** The agent left the queue through nothing that was done on this screen. */
  overtaken: boolean
  disabled: boolean
  nextLabel: string
  onApprove(): void
  onReject(): void
  onNext(): void
}

const labelsOf = (documents: AgentDocument[]): string =>
  documents.map(({ label }) => label).join(", ")

/** What to do about the documents that Approve waits for. */
function whyWithheld({ unshown, awaited, unopened, disabled }: ReviewFooterProps): string | false {
  if (unshown.length > 0)
    return t("review.unshown", { labels: labelsOf(unshown), count: unshown.length })
  if (unopened.length > 0) return t("review.unopened", { labels: labelsOf(unopened) })
  // Most files are drawn before the buttons wake, and a line that came and went would only flicker.
  return awaited.length > 0 && !disabled && t("review.loading", { labels: labelsOf(awaited) })
}

export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  const { seen, unshown, awaited, overtaken, disabled, nextLabel, onApprove, onReject, onNext } =
    props
  const { name, status, queuedAt, approvalGaps } = seen.agent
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
        <Button preset="primary" label={nextLabel} disabled={disabled} onPress={onNext} />
      </>
    )

  const withheld = unshown.length + awaited.length > 0
  const why = whyWithheld(props)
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
          disabled={disabled || withheld}
          needsConnection
          onPress={onApprove}
        />
      ) : (
        <DecisionBar gaps={approvalGaps} {...{ disabled, withheld, onApprove, onReject }} />
      )}
    </>
  )
}
