import type { Day } from "@field-agency/core"
import type { ReactElement } from "react"
import { View } from "react-native"

import { t } from "@/i18n"

import { ClearButton } from "../IconButton"
import { DayPicker } from "./DayPicker"
import { bindToForm, Field, type FieldProps, useBoxStyle } from "./Field"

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
          <ClearButton label={t("common.clearField", { label })} onPress={() => onChange(null)} />
        )}
      </View>
    </Field>
  )
}

export const DateField = bindToForm(DateEntry)
