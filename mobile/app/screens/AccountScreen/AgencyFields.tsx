import { NewAgency } from "@field-agency/core"
import type { ReactElement } from "react"
import type { Control } from "react-hook-form"
import * as z from "zod"

import { Column, TextField } from "@/components"
import { t } from "@/i18n"

/** Core's rules for an agency, with an empty country read as none. */
export const AgencyForm = NewAgency.omit({ id: true }).extend({
  country: z
    .string()
    .transform((typed): string | null | undefined => typed.trim() || null)
    .pipe(NewAgency.shape.country),
})

interface AgencyFieldsProps {
  control: Control<z.input<typeof AgencyForm>, unknown, z.output<typeof AgencyForm>>
  readOnly?: boolean
}

export function AgencyFields(shared: AgencyFieldsProps): ReactElement {
  const words = t("account.agency", { returnObjects: true })
  return (
    <Column>
      <TextField {...shared} name="name" preset="name" label={words.name} />
      <TextField
        {...shared}
        name="currency"
        preset="code"
        label={words.currency}
        hint={words.currencyHint}
      />
      <TextField
        {...shared}
        name="country"
        preset="code"
        label={words.country}
        hint={words.countryHint}
      />
      <TextField
        {...shared}
        name="timeZone"
        preset="exact"
        label={words.timeZone}
        hint={words.timeZoneHint}
      />
    </Column>
  )
}
