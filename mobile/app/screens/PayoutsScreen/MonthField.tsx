import { addMonths } from "date-fns/addMonths"
import { parseISO } from "date-fns/parseISO"
import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"

import { type Bound, Field, type FieldProps, IconButton, Text, useBoxStyle } from "@/components"
import { t } from "@/i18n"
import { dayOf, formatMonth } from "@/utils/format"

/** A `YYYY-MM` that is stepped through, since it is nearly always within a month or two of now. */
export function MonthField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  readOnly,
}: Bound<FieldProps & { readOnly: boolean }, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const step = (months: number) => (): void =>
    field.onChange(dayOf(addMonths(parseISO(field.value), months)).slice(0, 7))
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label} style={useBoxStyle({ invalid: fieldState.invalid })}>
        <IconButton
          icon="chevron-back"
          label={t("payouts.field.earlier")}
          disabled={readOnly}
          onPress={step(-1)}
        />
        <Text aria-live="polite" preset="large" centered fill>
          {formatMonth(field.value)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t("payouts.field.later")}
          disabled={readOnly}
          onPress={step(1)}
        />
      </View>
    </Field>
  )
}
