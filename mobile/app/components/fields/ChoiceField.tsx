import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"

import { Chips } from "../Chips"
import type { OptionsProps } from "../Segments"
import { type Bound, Field, type FieldProps } from "./Field"

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...rest
}: Bound<FieldProps & OptionsProps<unknown>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={rest.label} hint={hint} error={fieldState.error?.message}>
      <Chips wrap {...rest} value={field.value} onChange={field.onChange} />
    </Field>
  )
}
