import { api, type Colleague } from "@field-agency/core"
import type { ReactElement } from "react"

import {
  Button,
  ListRow,
  PagedList,
  Screen,
  StatusLabel,
  type StatusLabelProps,
  useDialogs,
} from "@/components"
import { useMe, usePages, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

function standingOf({ role, joinedAt }: Colleague): StatusLabelProps {
  if (!joinedAt) return { icon: "mail-outline", label: t("settings.managers.pending") }
  if (role === "owner") return { icon: "star-outline", label: t("settings.managers.owner") }
  return { icon: "person-outline", label: t("settings.managers.manager") }
}

export function ManagersScreen({ navigation }: ScreenProps<"Managers">): ReactElement {
  const dialogs = useDialogs()
  const { member } = useMe()
  const isOwner = member.role === "owner"
  const members = usePages(api.members.list)
  const remove = useWrite(api.members.remove)

  async function confirmRemove({ id, name }: Colleague): Promise<void> {
    const confirmed = await dialogs.confirm({
      title: t("settings.managers.removeTitle", { name }),
      message: t("settings.managers.removeMessage"),
      confirm: t("common.remove"),
      destructive: true,
    })
    if (confirmed) await remove.run({ params: { id } })
  }

  return (
    <Screen
      preset="fixed"
      title={t("settings.managers.title")}
      footer={
        isOwner && (
          <Button
            preset="primary"
            icon="add"
            label={t("settings.managers.invite")}
            needsConnection
            onPress={() => navigation.navigate("InviteManager")}
          />
        )
      }
    >
      <PagedList
        pages={members}
        empty={{ icon: "shield-checkmark-outline", title: t("settings.managers.empty") }}
        renderItem={(colleague) => (
          <ListRow
            title={colleague.name}
            subtitle={colleague.email}
            action={
              isOwner && colleague.uid !== member.uid
                ? {
                    icon: "person-remove-outline",
                    label: t("settings.managers.remove", { name: colleague.name }),
                    needsConnection: true,
                    onPress: () => confirmRemove(colleague),
                  }
                : undefined
            }
          >
            <StatusLabel {...standingOf(colleague)} />
          </ListRow>
        )}
      />
    </Screen>
  )
}
