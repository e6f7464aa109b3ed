import { api, countryOfCurrency } from "@field-agency/core"
import { getCalendars, getLocales } from "expo-localization"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { useWatch } from "react-hook-form"

import { FormScreen } from "@/components/basics"
import { useSchemaForm, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { AgencyFields, AgencyForm } from "./AgencyFields"
import { AuthHeader } from "./AuthHeader"
import { SignOutButton } from "./SignOutButton"

function suggestions(): { currency: string; country: string; timeZone: string } {
  const [locale] = getLocales()
  return {
    currency: locale?.currencyCode ?? "",
    country: locale?.regionCode ?? "",
    timeZone: getCalendars()[0]?.timeZone ?? "UTC",
  }
}

interface CreateAgencyProps {
  email: string
  /** Notices, shown above the fields. */
  children: ReactNode
}

export function CreateAgencyScreen({ email, children }: CreateAgencyProps): ReactElement {
  const form = useSchemaForm(AgencyForm, { name: "", ...suggestions() }, { guarded: false })
  const create = useWrite(api.agency.create, { form })
  const { control, resetField } = form

  // Many phones are set to US English wherever they are, so the currency is the better clue.
  const currency = useWatch({ control, name: "currency" })
  const { dirtyFields } = form.formState
  const follows = dirtyFields.currency && !dirtyFields.country
  const country = follows ? countryOfCurrency(currency) : null
  useEffect(() => {
    if (country) resetField("country", { defaultValue: country })
  }, [country, resetField])

  return (
    <FormScreen
      form={form}
      submitLabel={t("account.agency.create")}
      needsConnection
      onSubmit={form.handleSubmit((body) => create.run({ body }))}
    >
      <AuthHeader
        title={t("account.agency.create")}
        message={t("account.agency.intro", { email })}
      />
      {children}
      <AgencyFields control={control} />
      <SignOutButton preset="quiet" />
    </FormScreen>
  )
}
