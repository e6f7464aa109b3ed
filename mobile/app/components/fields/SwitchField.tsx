import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { spacing, useColors } from "@/theme"

import { Column } from "../Layout"
import { Text } from "../Text"
import { $ringOutside, Touchable } from "../Touchable"
import { bindToForm, type EntryProps, FieldNote } from "./Field"

interface SwitchEntryProps extends EntryProps<boolean> {
  disabled?: boolean
}

/** The whole row is the switch, so its label is part of the target. */
export function SwitchEntry({
  label,
  value,
  onChange,
  disabled,
  ...note
}: SwitchEntryProps): ReactElement {
  const colors = useColors()
  const $state: ViewStyle = value
    ? { alignItems: "flex-end", backgroundColor: colors.text, borderColor: colors.text }
    : { borderColor: colors.control }
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={note.hint}
      aria-checked={value}
      disabled={disabled}
      filled
      onPress={() => onChange(!value)}
      style={[$row, $ringOutside, disabled && $disabled]}
    >
      <Column gap="hair" fill>
        <Text>{label}</Text>
        <FieldNote {...note} />
      </Column>
      <View style={[$track, $state]}>
        <View style={[$thumb, { backgroundColor: value ? colors.inverse : colors.dim }]} />
      </View>
    </Touchable>
  )
}

export const SwitchField = bindToForm(SwitchEntry)

const $row: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.md }
const $disabled: ViewStyle = { opacity: 0.5 }
const $track: ViewStyle = { width: 46, padding: 3, borderWidth: 1, borderRadius: 14 }
const $thumb: ViewStyle = { width: 20, height: 20, borderRadius: 10 }
