import type { ReactElement } from "react"

import { Column, MenuCard, Screen } from "@/components"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

const MENU = [
  { screen: "Targets", icon: "flag-outline", words: "targets" },
  { screen: "Payouts", icon: "cash-outline", words: "payouts" },
  { screen: "Tasks", icon: "list-outline", words: "tasks" },
  { screen: "Meetings", icon: "videocam-outline", words: "meetings" },
  { screen: "Round", icon: "chatbubble-ellipses-outline", words: "rounds" },
  { screen: "Chat", icon: "chatbubbles-outline", words: "chat" },
  { screen: "Faq", icon: "help-circle-outline", words: "faq" },
  { screen: "Groups", icon: "albums-outline", words: "groups" },
  { screen: "Checklist", icon: "checkbox-outline", words: "checklist" },
  { screen: "Audit", icon: "shield-checkmark-outline", words: "audit" },
  { screen: "Mail", icon: "mail-outline", words: "mail" },
  { screen: "Outbox", icon: "cloud-upload-outline", words: "outbox" },
  { screen: "Settings", icon: "settings-outline", words: "settings" },
] as const

export function MoreScreen({ navigation }: ScreenProps<"More">): ReactElement {
  return (
    <Screen title={t("settings.more")}>
      <Column gap="xs">
        {MENU.map(({ screen, icon, words }) => (
          <MenuCard
            key={screen}
            icon={icon}
            label={t(`${words}.title`)}
            detail={t(`${words}.detail`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Column>
    </Screen>
  )
}
