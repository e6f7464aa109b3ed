import type { Invitation, MailStatus } from "@field-agency/core"
import type { ReactElement } from "react"

import { StatusLabel } from "@/components"
import { useMailStatus } from "@/hooks"
import { t } from "@/i18n"
import type { IconName } from "@/theme"

type ShownState = Invitation["state"] | "held" | "waiting"

/** The server calls an e-mail queued whether or not the queue is moving. */
const IF_QUEUED: Record<MailStatus["state"], ShownState> = {
  sending: "queued",
  paused: "waiting",
  limited: "waiting",
  unconfirmed: "held",
  no_server: "not_mailed",
}

export function useInvitationState({ state }: Pick<Invitation, "state">): ShownState {
  const mail = useMailStatus()
  return mail && state === "queued" ? IF_QUEUED[mail.state] : state
}

export const INVITATION_ICONS: Record<ShownState, IconName> = {
  none: "ellipse-outline",
  queued: "paper-plane-outline",
  held: "pause-circle-outline",
  waiting: "pause-circle-outline",
  sent: "mail-outline",
  not_mailed: "warning",
  failed: "warning",
  link_only: "link-outline",
  opened: "mail-open-outline",
  expired: "time",
  revoked: "ban-outline",
}

const NEEDS_LINK: ShownState[] = ["not_mailed", "failed", "expired"]

export function InvitationLabel({
  invitation,
}: {
  invitation: Pick<Invitation, "state">
}): ReactElement {
  const state = useInvitationState(invitation)
  return (
    <StatusLabel
      icon={INVITATION_ICONS[state]}
      label={t(`invitations.state.${state}`)}
      attention={NEEDS_LINK.includes(state)}
      tone={state === "failed" ? "danger" : undefined}
    />
  )
}
