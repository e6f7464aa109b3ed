import type { AgentDocument } from "@field-agency/core"
import type { ReactElement } from "react"

import { StatusLabel } from "@/components"
import { t } from "@/i18n"
import type { IconName } from "@/theme"
import { formatDay } from "@/utils/format"

const ICONS: Record<AgentDocument["review"], IconName> = {
  pending: "ellipse-outline",
  accepted: "checkmark-circle-outline",
  sent_back: "arrow-undo-outline",
}

/** Where a document stands: its review, and its expiry if it has one. */
export function DocumentFlags({ document }: { document: AgentDocument }): ReactElement {
  const { review, reason, expiry, expiresOn } = document
  return (
    <>
      <StatusLabel
        icon={ICONS[review]}
        label={reason ? t("documents.sentBackFor", { reason }) : t(`documents.review.${review}`)}
      />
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
