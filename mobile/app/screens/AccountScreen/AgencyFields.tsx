import { NewAgency } from "@field-agency/core"
import type { ReactElement } from "react"
import type { Control } from "react-hook-form"
import * as z from "zod"

import { Column, fieldsOf, ListField, TextField } from "@/components/basics"
import { t } from "@/i18n"
import { COUNTRY_NAMES, CURRENCY_NAMES } from "@/i18n/places/names"

/** Core's rules for an agency, with an empty country read as none. */
export const AgencyForm = NewAgency.omit({ id: true }).extend({
  country: z
    .string()
    .transform((typed): string | null | undefined => typed || null)
    .pipe(NewAgency.shape.country),
})

interface AgencyFieldsProps {
  control: Control<z.input<typeof AgencyForm>, unknown, z.output<typeof AgencyForm>>
  readOnly?: boolean
}

export function AgencyFields({ control, readOnly }: AgencyFieldsProps): ReactElement {
  const field = fieldsOf({ control }, t("account.agency"))
  return (
    <Column>
      <TextField {...field("name")} preset="name" readOnly={readOnly} />
      <ListField {...field("currency")} names={CURRENCY_NAMES} readOnly={readOnly} />
      <ListField
        {...field("country")}
        names={{ "": t("account.agency.noCountry"), ...COUNTRY_NAMES }}
        readOnly={readOnly}
      />
      <TextField {...field("timeZone")} preset="exact" readOnly={readOnly} />
    </Column>
  )
}
