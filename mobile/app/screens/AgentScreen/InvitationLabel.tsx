import type { Invitation } from "@field-agency/core"
import type { ReactElement } from "react"

import { type IconName, StatusLabel } from "@/components"
import { useMe } from "@/hooks"
import { t } from "@/i18n"

type ShownState = Invitation["state"] | "held"

/** The server counts an e-mail that waits for the owner's confirmation as queued. */
export function useInvitationState({ state }: Invitation): ShownState {
  return useMe().mailHeld && state === "queued" ? "held" : state
}

export const INVITATION_ICONS: Record<ShownState, IconName> = {
  none: "ellipse-outline",
  queued: "paper-plane-outline",
  held: "pause-circle-outline",
  sent: "mail-outline",
  not_mailed: "warning-outline",
  failed: "warning-outline",
  link_only: "link-outline",
  opened: "mail-open-outline",
  expired: "time-outline",
  revoked: "ban-outline",
}

export function InvitationLabel({ invitation }: { invitation: Invitation }): ReactElement {
  const state = useInvitationState(invitation)
  return (
    <StatusLabel
      icon={INVITATION_ICONS[state]}
      label={t(`invitations.state.${state}`)}
      tone={state === "failed" ? "danger" : "secondary"}
    />
  )
}
