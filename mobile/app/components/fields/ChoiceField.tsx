import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { Chips } from "../Chips"
import type { OptionsProps } from "../Segments"
import { type Bound, Field, type FieldProps } from "./Field"

type ChoiceEntryProps<Value> = FieldProps & OptionsProps<Value>

export function ChoiceEntry<Value>({
  hint,
  error,
  ...rest
}: ChoiceEntryProps<Value>): ReactElement {
  return (
    <Field label={rest.label} hint={hint} error={error}>
      <Chips wrap {...rest} />
    </Field>
  )
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<ChoiceEntryProps<unknown>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <ChoiceEntry
      {...rest}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
