import { api, ProfileChange } from "@field-agency/core"
import { observer } from "mobx-react-lite"

import { MenuCard, optionsOf, Screen, Section, Segments } from "@/components"
import { useDialogs, useMe, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import type { ScreenProps } from "@/navigators"
import { SignOutButton } from "@/screens/AccountScreen/SignOutButton"
import { SCHEME_CHOICES } from "@/theme"

import { NotificationSettings } from "./NotificationSettings"

export const SettingsScreen = observer(function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">) {
  const device = useDevice()
  const dialogs = useDialogs()
  const { member, agency, hasPassword } = useMe()
  const update = useWrite(api.me.update, { quiet: true })

  const askName = (): Promise<unknown> =>
    dialogs.ask({
      title: t("settings.account"),
      label: t("account.name"),
      preset: "name",
      schema: ProfileChange.shape.name,
      initial: member.name,
      confirm: t("common.save"),
      needsConnection: true,
      save: (name) => update.run({ body: { name } }),
    })

  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.agency")}>
        <MenuCard
          icon="business-outline"
          label={t("settings.agencyProfile")}
          detail={`${agency.name} · ${agency.currency}`}
          onPress={() => navigation.navigate("Agency")}
        />
        <MenuCard
          icon="shield-checkmark-outline"
          label={t("settings.managers.title")}
          onPress={() => navigation.navigate("Managers")}
        />
      </Section>
      <Section title={t("settings.account")}>
        <MenuCard
          icon="person-outline"
          label={member.name}
          detail={member.email}
          onPress={askName}
        />
        <MenuCard
          icon="key-outline"
          label={t(hasPassword ? "settings.changePassword" : "settings.setPassword")}
          onPress={() => navigation.navigate("Password")}
        />
      </Section>
      <NotificationSettings />
      <Section title={t("settings.theme.title")}>
        <Segments
          label={t("settings.theme.title")}
          options={optionsOf(SCHEME_CHOICES, (one) => t(`settings.theme.${one}`))}
          value={device.scheme}
          onChange={device.setScheme}
        />
      </Section>
      <SignOutButton />
    </Screen>
  )
})
