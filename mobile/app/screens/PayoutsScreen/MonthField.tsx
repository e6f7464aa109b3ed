import { addMonths } from "date-fns/addMonths"
import { parseISO } from "date-fns/parseISO"
import type { ReactElement } from "react"
import { View } from "react-native"

import { bindToForm, type EntryProps, Field, IconButton, Text, useBoxStyle } from "@/components"
import { t } from "@/i18n"
import { dayOf, formatMonth } from "@/utils/format"

/** A `YYYY-MM` that is stepped through, since it is nearly always within a month or two of now. */
export const MonthField = bindToForm(MonthEntry)

function MonthEntry(props: EntryProps<string> & { readOnly: boolean }): ReactElement {
  const { label, value, error, readOnly, onChange } = props
  const step = (months: number) => (): void =>
    onChange(dayOf(addMonths(parseISO(value), months)).slice(0, 7))
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={useBoxStyle({ invalid: !!error })}>
        <IconButton
          icon="chevron-back"
          label={t("payouts.field.earlier")}
          disabled={readOnly}
          onPress={step(-1)}
        />
        <Text aria-live="polite" preset="large" centered fill>
          {formatMonth(value)}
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
