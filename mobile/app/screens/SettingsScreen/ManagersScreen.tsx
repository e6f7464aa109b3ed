import { api, type Colleague } from "@field-agency/core"
import type { ReactElement } from "react"

import {
  Button,
  Column,
  ListRow,
  ListScreen,
  Row,
  StatusLabel,
  type StatusLabelProps,
} from "@/components"
import { useConfirmedWrite, useHasMailServer, useMe, usePages, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { MailNotice } from "@/screens/AccountScreen/MailNotice"
import { InvitationLabel } from "@/screens/AgentScreen/InvitationLabel"
import { spacing } from "@/theme"

function displayStatusOf({ role, joinedAt }: Colleague): StatusLabelProps {
  if (!joinedAt) return { icon: "hourglass-outline", label: t("settings.managers.pending") }
  if (role === "owner") return { icon: "star-outline", label: t("settings.managers.owner") }
  return { icon: "person-outline", label: t("settings.managers.manager") }
}

export function ManagersScreen({ navigation }: ScreenProps<"Managers">): ReactElement {
  const { member } = useMe()
  const isOwner = member.role === "owner"
  const members = usePages(api.members.list)
  const unmailed = useHasMailServer() === false && members.data?.some(({ joinedAt }) => !joinedAt)

  return (
    <ListScreen
      title={t("settings.managers.title")}
      mainAction={
        isOwner && {
          icon: "add",
          label: t("settings.managers.invite"),
          needsConnection: true,
          onPress: () => navigation.navigate("InviteManager"),
        }
      }
      pages={members}
      header={
        unmailed && (
          <Column padded>
            <MailNotice />
          </Column>
        )
      }
      empty={{ icon: "shield-checkmark-outline", title: t("settings.managers.empty") }}
      renderItem={(colleague) => (
        <ManagerRow colleague={colleague} removable={isOwner && colleague.uid !== member.uid} />
      )}
    />
  )
}

function ManagerRow(props: { colleague: Colleague; removable: boolean }): ReactElement {
  const { id, name, email, joinedAt, invitationState } = props.colleague
  const hasMailServer = useHasMailServer()
  const resend = useWrite(api.members.create)
  const remove = useConfirmedWrite(api.members.remove, {
    title: t("settings.managers.removeTitle", { name }),
    message: t("settings.managers.removeMessage"),
    confirm: t("common.remove"),
  })
  const action = {
    icon: "person-remove-outline",
    label: t("settings.managers.remove", { name }),
    needsConnection: true,
    onPress: () => remove.run({ params: { id }, seen: props.colleague }),
  } as const
  return (
    <ListRow title={name} subtitle={email} action={props.removable ? action : undefined}>
      <StatusLabel {...displayStatusOf(props.colleague)} />
      {!joinedAt && !!invitationState && (
        <InvitationLabel invitation={{ state: invitationState }} />
      )}
      {!joinedAt && props.removable && (
        <Row style={$resend}>
          <Button
            compact
            label={t(hasMailServer === false ? "settings.managers.newLink" : "invitations.resend")}
            {...resend.button({ body: { name, email } })}
          />
        </Row>
      )}
    </ListRow>
  )
}

const $resend = { marginTop: spacing.xs }
