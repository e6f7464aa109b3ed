import type { ReactElement } from "react"

import { Chips } from "../Chips"
import type { OptionsProps } from "../Segments"
import { bindToForm, Field, type FieldProps } from "./Field"

function ChoiceEntry({ hint, error, ...chips }: FieldProps & OptionsProps<unknown>): ReactElement {
  return (
    <Field label={chips.label} hint={hint} error={error}>
      <Chips wrap {...chips} />
    </Field>
  )
}

export const ChoiceField = bindToForm(ChoiceEntry)
