import { api, Language, LANGUAGE_NAMES } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, Column, fieldsOf, FormScreen, ListField, Screen } from "@/components"
import { useMe, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { AgencyFields, AgencyForm } from "@/screens/AccountScreen/AgencyFields"

export function AgencyScreen({ navigation }: ScreenProps<"Agency">): ReactElement {
  const { member, agency } = useMe()
  const { name, currency, country, timeZone } = agency
  const language = Language.catch("en").parse(agency.language)
  const form = useSchemaForm(
    AgencyForm,
    { name, currency, country: country ?? "", timeZone, language },
    { record: agency },
  )
  const update = useWrite(api.agency.update, {
    form,
    saved: t("common.saved"),
    onDone: navigation.goBack,
  })
  const readOnly = member.role !== "owner"
  const field = fieldsOf(form, t("account.agency"))
  const fields = (
    <Column>
      <AgencyFields control={form.control} readOnly={readOnly} />
      <ListField {...field("language")} names={LANGUAGE_NAMES} readOnly={readOnly} />
    </Column>
  )

  if (readOnly) {
    return (
      <Screen title={t("settings.agencyProfile")}>
        <Banner icon="lock-closed-outline" message={t("settings.ownerOnly")} />
        {fields}
      </Screen>
    )
  }

  return (
    <FormScreen
      title={t("settings.agencyProfile")}
      form={form}
      needsConnection
      onSubmit={form.handleSubmit((body) => update.run({ body, seen: form.seen }))}
    >
      {fields}
    </FormScreen>
  )
}
