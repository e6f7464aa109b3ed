import type { ReactElement } from "react"

import { Column, MenuCard, Screen } from "@/components"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function MoreScreen({ navigation }: ScreenProps<"More">): ReactElement {
  return (
    <Screen title={t("settings.more")}>
      <Column gap="xs">
        <MenuCard
          icon="flag-outline"
          label={t("targets.title")}
          detail={t("targets.detail")}
          onPress={() => navigation.navigate("Targets")}
        />
        <MenuCard
          icon="cash-outline"
          label={t("payouts.title")}
          detail={t("payouts.detail")}
          onPress={() => navigation.navigate("Payouts")}
        />
        <MenuCard
          icon="list-outline"
          label={t("tasks.title")}
          detail={t("tasks.detail")}
          onPress={() => navigation.navigate("Tasks")}
        />
        <MenuCard
          icon="videocam-outline"
          label={t("meetings.title")}
          detail={t("meetings.detail")}
          onPress={() => navigation.navigate("Meetings")}
        />
        <MenuCard
          icon="chatbubbles-outline"
          label={t("chat.title")}
          detail={t("chat.detail")}
          onPress={() => navigation.navigate("Chat")}
        />
        <MenuCard
          icon="help-circle-outline"
          label={t("faq.title")}
          detail={t("faq.detail")}
          onPress={() => navigation.navigate("Faq")}
        />
        <MenuCard
          icon="albums-outline"
          label={t("groups.title")}
          detail={t("groups.detail")}
          onPress={() => navigation.navigate("Groups")}
        />
        <MenuCard
          icon="checkbox-outline"
          label={t("checklist.title")}
          detail={t("checklist.detail")}
          onPress={() => navigation.navigate("Checklist")}
        />
        <MenuCard
          icon="cloud-upload-outline"
          label={t("outbox.title")}
          detail={t("outbox.detail")}
          onPress={() => navigation.navigate("Outbox")}
        />
        <MenuCard
          icon="settings-outline"
          label={t("settings.title")}
          detail={t("settings.detail")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Column>
    </Screen>
  )
}
