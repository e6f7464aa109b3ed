import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner, FormScreen, Screen } from "@/components"
import { useMe, useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { AgencyFields, AgencyForm } from "@/screens/AccountScreen/AgencyFields"

export function AgencyScreen({ navigation }: ScreenProps<"Agency">): ReactElement {
  const { member, agency } = useMe()
  const { name, currency, country, timeZone } = agency
  const form = useSchemaForm(
    AgencyForm,
    { name, currency, country: country ?? "", timeZone },
    { record: agency },
  )
  const update = useWrite(api.agency.update, {
    form,
    saved: t("common.saved"),
    onDone: navigation.goBack,
  })

  if (member.role !== "owner") {
    return (
      <Screen title={t("settings.agencyProfile")}>
        <Banner icon="lock-closed-outline" message={t("settings.ownerOnly")} />
        <AgencyFields control={form.control} readOnly />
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
      <AgencyFields control={form.control} />
    </FormScreen>
  )
}
