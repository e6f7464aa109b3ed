import { api, NewColleague } from "@field-agency/core"
import type { ReactElement } from "react"

import { Column, FormScreen, Text, TextField } from "@/components"
import { useMe, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { ConfirmEmailBanner } from "@/screens/AccountScreen/ConfirmEmailBanner"
import { MailNotice } from "@/screens/AccountScreen/MailNotice"
import { LinkWarning } from "@/screens/RoundScreen/LinkWarning"

export function InviteManagerScreen({ navigation }: ScreenProps<"InviteManager">): ReactElement {
  const { agency } = useMe()
  const form = useSchemaForm(NewColleague, { name: "", email: "" })
  const invite = useWrite(api.members.create, {
    form,
    saved: ({ name }) => t("settings.managers.invited", { name }),
    onDone: navigation.goBack,
  })
  const title = t("settings.managers.invite")

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={title}
      needsConnection
      onSubmit={form.handleSubmit((body) => invite.run({ body }))}
    >
      <ConfirmEmailBanner />
      <Text tone="dim">{t("settings.managers.intro", { agency: agency.name })}</Text>
      <Column>
        <TextField
          control={form.control}
          name="name"
          preset="name"
          label={t("settings.managers.name")}
        />
        <TextField control={form.control} name="email" preset="email" label={t("account.email")} />
      </Column>
      <MailNotice />
      <LinkWarning />
    </FormScreen>
  )
}
