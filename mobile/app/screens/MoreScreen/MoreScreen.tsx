import type { ReactElement } from "react"

import { Column, MenuCard, Screen } from "@/components"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function MoreScreen({ navigation }: ScreenProps<"More">): ReactElement {
  return (
    <Screen title={t("settings.more")}>
      <Column gap="xs">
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
          icon="settings-outline"
          label={t("settings.title")}
          detail={t("settings.detail")}
          onPress={() => navigation.navigate("Settings")}
        />
      </Column>
    </Screen>
  )
}
