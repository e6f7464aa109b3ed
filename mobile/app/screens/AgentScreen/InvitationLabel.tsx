import type { Invitation } from "@field-agency/core"
import type { ReactElement } from "react"

import { type IconName, StatusLabel } from "@/components"
import { t } from "@/i18n"

export const INVITATION_ICONS: Record<Invitation["state"], IconName> = {
  none: "ellipse-outline",
  queued: "paper-plane-outline",
  sent: "mail-outline",
  not_mailed: "warning-outline",
  failed: "warning-outline",
  link_only: "link-outline",
  opened: "mail-open-outline",
  expired: "time-outline",
  revoked: "ban-outline",
}

export function InvitationLabel({
  invitation: { state },
}: {
  invitation: Invitation
}): ReactElement {
  return (
    <StatusLabel
      icon={INVITATION_ICONS[state]}
      label={t(`invitations.state.${state}`)}
      tone={state === "failed" ? "danger" : "secondary"}
    />
  )
}
