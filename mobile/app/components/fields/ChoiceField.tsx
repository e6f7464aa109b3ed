import type { ReactElement } from "react"

import { Chips } from "../Chips"
import type { OptionsProps } from "../Segments"
import { bindToForm, Field, type FieldProps } from "./Field"

export function ChoiceEntry<Value>(props: FieldProps & OptionsProps<Value>): ReactElement {
  const { hint, error, ...chips } = props
  return (
    <Field label={chips.label} hint={hint} error={error}>
      <Chips wrap {...chips} />
    </Field>
  )
}

export const ChoiceField = bindToForm(ChoiceEntry<unknown>)
