import type { Submission } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, StatusLabel } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"
import { formatDay, joinParts } from "@/utils/format"

const ICONS: Record<Submission["review"], IconName> = {
  pending: "ellipse-outline",
  accepted: "checkmark-circle-outline",
  sent_back: "arrow-undo-outline",
  imported: "download-outline",
}

interface ReviewFlagsProps {
  submission: Submission
  /** Adds who gave the verdict, and when. */
  withReviewer?: boolean
}

/** The verdict on a document or an answer, and its expiry if it has one. */
export function ReviewFlags({ submission, withReviewer }: ReviewFlagsProps): ReactElement {
  const { review, reason, reviewedBy, reviewedAt, withdrawnAt } = submission
  const verdict = reason ? t("documents.sentBackFor", { reason }) : t(`documents.review.${review}`)
  const reviewer =
    withReviewer && joinParts([reviewedBy?.name, reviewedAt && formatDay(reviewedAt)])
  const { expiry, expiresOn } = submission.type === "file" ? submission : {}
  return (
    <>
      <StatusLabel icon={ICONS[review]} label={verdict} />
      {!!reviewer && <Caption>{reviewer}</Caption>}
      {!!withdrawnAt && (
        <StatusLabel icon="close-circle-outline" label={t("documents.withdrawn")} />
      )}
      {expiry && expiresOn && (
        <StatusLabel
          icon={expiry === "in_date" ? "calendar-outline" : "warning"}
          attention={expiry !== "in_date"}
          tone={expiry === "expired" ? "danger" : undefined}
          label={t(`documents.expiry.${expiry}`, { day: formatDay(expiresOn) })}
        />
      )}
    </>
  )
}
