import type { Day } from "@field-agency/core"
import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"

import { t } from "@/i18n"

import { IconButton } from "../IconButton"
import { DayPicker } from "./DayPicker"
import { type Affecting, type Bound, Field, type FieldProps, useBoxStyle } from "./Field"

export interface DayPickerProps {
  label: string
  /** A time of day is `HH:mm`. */
  mode?: "date" | "time"
  value: Day | null
  onChange(value: Day | null): void
}

type DateEntryProps = FieldProps & DayPickerProps

export function DateEntry({ hint, error, ...picker }: DateEntryProps): ReactElement {
  const { label, value, onChange } = picker
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={useBoxStyle({ invalid: !!error })}>
        <DayPicker {...picker} />
        {!!value && (
          <IconButton
            icon="close"
            tone="dim"
            label={t("common.clearField", { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  )
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  affects,
  ...rest
}: Bound<DateEntryProps, Values, Output> & Affecting<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules: { deps: affects } })
  return (
    <DateEntry
      {...rest}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
