import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { parseISO } from "date-fns/parseISO"
import { type PropsWithChildren, type ReactElement, useContext, useState } from "react"
import { Platform, View, type ViewStyle } from "react-native"

import { t } from "@/i18n"
import { SchemeContext, spacing, useColors } from "@/theme"
import { dayOf, formatDay, formatTime } from "@/utils/format"

import { Button } from "../Button"
import { Dialog } from "../dialogs/Dialog"
import { Icon } from "../Icon"
import { Text } from "../Text"
import { Touchable } from "../Touchable"
import type { DayPickerProps } from "./DateField"

const MODES = {
  date: {
    read: parseISO,
    write: dayOf,
    show: formatDay,
    prompt: "common.chooseDate",
    icon: "calendar-outline",
    display: "inline",
  },
  time: {
    read: (time: string) => parseISO(`${dayOf(new Date())}T${time}`),
    write: (date: Date) => formatTime(date.toISOString()),
    show: String,
    prompt: "common.chooseTime",
    icon: "time-outline",
    display: "spinner",
  },
} as const

/** Android has a dialog of its own for this; on iOS the picker goes in ours. */
export function DayPicker({ label, mode = "date", value, onChange }: DayPickerProps): ReactElement {
  const colors = useColors()
  const scheme = useContext(SchemeContext)
  const [draft, setDraft] = useState<Date | null>(null)
  const { read, write, show, prompt, icon, display } = MODES[mode]
  const shown = value ? show(value) : t(prompt)

  function choose(date: Date): void {
    setDraft(null)
    onChange(write(date))
  }

  function open(): void {
    const start = value ? read(value) : new Date()
    if (Platform.OS === "ios") setDraft(start)
    else
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_, date) => choose(date) })
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={shown} onPress={open} style={$opener}>
        <Text preset="large" tone={value ? "text" : "dim"} fill>
          {shown}
        </Text>
        <Icon name={icon} tone="dim" />
      </Touchable>
      {draft && (
        <Dialog title={label} onClose={() => setDraft(null)}>
          <FitToDialog>
            <DateTimePicker
              value={draft}
              mode={mode}
              display={display}
              themeVariant={scheme}
              accentColor={colors.dim}
              onValueChange={(_, date) => setDraft(date)}
            />
          </FitToDialog>
          <Button preset="primary" label={t("common.done")} onPress={() => choose(draft)} />
        </Dialog>
      )}
    </>
  )
}

/**
 * iOS's picker sets its own width, about 330 pt, and a dialog on a 375 pt phone has 293 inside its
 * padding. So the picker takes the padding too, and is scaled down where even that is too narrow.
 */
function FitToDialog({ children }: PropsWithChildren): ReactElement {
  const [room, setRoom] = useState(0)
  const [needed, setNeeded] = useState(0)
  const scale = room > 0 && needed > room ? room / needed : 1
  return (
    <View style={$edgeToEdge} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View
        style={{ transform: [{ scale }] }}
        onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </View>
  )
}

const $edgeToEdge: ViewStyle = {
  flexDirection: "row",
  justifyContent: "center",
  marginHorizontal: -spacing.lg,
}
const $opener: ViewStyle = {
  flex: 1,
  flexDirection: "row",
  alignItems: "center",
  paddingHorizontal: spacing.sm,
}
