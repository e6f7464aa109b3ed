import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useContext, useState } from "react"
import { Platform, type ViewStyle } from "react-native"

import { t } from "@/i18n"
import { SchemeContext, spacing, useColors } from "@/theme"
import { dayOf, formatDay } from "@/utils/format"

import { Button } from "../Button"
import { Dialog } from "../dialogs/Dialog"
import { Icon } from "../Icon"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import type { DayPickerProps } from "./DateField"

/** Android has a dialog of its own for this; on iOS the calendar goes in ours. */
export function DayPicker({ label, value, onChange }: DayPickerProps): ReactElement {
  const colors = useColors()
  const scheme = useContext(SchemeContext)
  const [draft, setDraft] = useState<Date | null>(null)
  const shown = value ? formatDay(value) : t("common.chooseDate")

  function choose(date: Date): void {
    setDraft(null)
    onChange(dayOf(date))
  }

  function open(): void {
    const start = value ? parseISO(value) : new Date()
    if (Platform.OS === "ios") setDraft(start)
    else DateTimePickerAndroid.open({ value: start, onValueChange: (_, date) => choose(date) })
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={$opener}>
        <Text preset="large" tone={value ? "text" : "dim"} fill>
          {shown}
        </Text>
        <Icon name="calendar-outline" tone="dim" />
      </Touchable>
      {draft && (
        <Dialog title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            value={draft}
            display="inline"
            themeVariant={scheme}
            accentColor={colors.dim}
            onValueChange={(_, date) => setDraft(date)}
          />
          <Button preset="primary" label={t("common.done")} onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  )
}

const $opener: ViewStyle = {
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  paddingHorizontal: spacing.sm,
}
