import type { Submission } from "@field-agency/core"
import type { ReactElement } from "react"

import { StatusLabel } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"
import { formatDay, joinParts } from "@/utils/format"

const ICONS: Record<Submission["review"], IconName> = {
  pending: "ellipse-outline",
  accepted: "checkmark-circle-outline",
  sent_back: "arrow-undo-outline",
  imported: "download-outline",
}

/** Where a document or an answer stands: its verdict, who gave it and when, and any expiry. */
export function ReviewFlags({ submission }: { submission: Submission }): ReactElement {
  const { review, reason, reviewedBy, reviewedAt, withdrawnAt } = submission
  const verdict = joinParts([
    reason ? t("documents.sentBackFor", { reason }) : t(`documents.review.${review}`),
    reviewedBy?.name,
    reviewedAt && formatDay(reviewedAt),
  ])
  const { expiry, expiresOn } = submission.type === "file" ? submission : {}
  return (
    <>
      <StatusLabel icon={ICONS[review]} label={verdict} />
      {!!withdrawnAt && (
        <StatusLabel icon="close-circle-outline" label={t("documents.withdrawn")} />
      )}
      {expiry && expiresOn && (
        <StatusLabel
          icon={expiry === "in_date" ? "calendar-outline" : "warning-outline"}
          tone={expiry === "expired" ? "danger" : "secondary"}
          label={t(`documents.expiry.${expiry}`, { day: formatDay(expiresOn) })}
        />
      )}
    </>
  )
}
