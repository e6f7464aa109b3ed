import { type AgentDetail, api } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button, Caption, Card, Column, Icon, NeedsConnection, Row, Text } from "@/components"
import {
  useConfirmedWrite,
  useHasMailServer,
  useMailStatus,
  useMailWarning,
  useOnline,
  useWrite,
} from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import { ChannelChoice } from "@/screens/RoundScreen/ChannelChoice"
import { LinkWarning } from "@/screens/RoundScreen/LinkWarning"
import { ShareFailure } from "@/screens/RoundScreen/ShareFailure"
import { useMessenger } from "@/screens/RoundScreen/useMessenger"
import { formatAge, formatDay } from "@/utils/format"

import { INVITATION_ICONS, useInvitationState } from "./InvitationLabel"

/** What became of an agent's invitation, and every way to get a link to them. */
export const InvitationCard = observer(function InvitationCard({
  agent,
}: {
  agent: AgentDetail
}): ReactElement {
  const { id, name, email, invitation } = agent
  const hasMailServer = useHasMailServer()
  const online = useOnline()
  const { channel } = useDevice()
  const messenger = useMessenger()
  const resend = useWrite(api.invitations.sendMany, {
    saved: useMailWarning() ?? t("invitations.queued"),
  })
  const revoke = useConfirmedWrite(api.invitations.revoke, {
    title: t("invitations.revoke.title"),
    message: t("invitations.revoke.message", { name }),
    confirm: t("invitations.revoke.action"),
    onDone: messenger.clearFailure,
  })
  const shown = useInvitationState(invitation)
  const paused = useMailStatus()?.state === "paused"
  // The fault was the mail server's, so the address needs no checking.
  const state = shown === "failed" && paused && !agent.mailFailure ? "waiting" : shown
  const unsent = state === "none" || state === "revoked"
  const { at, expiresAt } = invitation

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Icon name={INVITATION_ICONS[state]} tone={state === "failed" ? "danger" : "secondary"} />
        <Column gap="xxs" fill role="status">
          <Text preset="strong">{t(`invitations.state.${state}`)}</Text>
          <Caption tone="secondary">
            {t(`invitations.detail.${state}`, { email, age: at ? formatAge(at) : "" })}
            {expiresAt &&
              (state === "sent" || state === "link_only") &&
              ` ${t("invitations.until", { day: formatDay(expiresAt) })}`}
          </Caption>
        </Column>
      </Row>
      {state !== "opened" && <LinkWarning />}
      {messenger.failedShare && <ShareFailure {...messenger.failedShare} />}
      {!online && <NeedsConnection />}
      <Button
        compact
        label={t(`rounds.pass.${channel}`)}
        disabled={!online}
        loading={messenger.pending}
        onPress={() => messenger.share(agent, channel)}
      />
      <ChannelChoice />
      {(hasMailServer || !unsent) && (
        <Row>
          {hasMailServer && state !== "held" && state !== "waiting" && (
            <Button
              preset="quiet"
              fill
              label={t(unsent ? "invitations.send" : "invitations.resend")}
              disabled={!online}
              loading={resend.pending}
              onPress={() => resend.run({ body: { agentIds: [id] } })}
            />
          )}
          {!unsent && (
            <Button
              preset="quiet"
              fill
              label={revoke.label}
              disabled={!online}
              loading={revoke.pending}
              onPress={() => revoke.run({ params: { id } })}
            />
          )}
        </Row>
      )}
    </Card>
  )
})
