import { type CSSProperties, type ReactElement, useContext } from "react"

import { fonts, SchemeContext, spacing, useColors } from "@/theme"

import type { DayPickerProps } from "./DateField"

export function DayPicker({ label, mode = "date", value, onChange }: DayPickerProps): ReactElement {
  const colors = useColors()
  const colorScheme = useContext(SchemeContext)
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === "date" ? "2199-12-31" : undefined}
      value={value ?? ""}
      onChange={({ target }) => onChange(target.value || null)}
      style={{ ...$input, colorScheme, color: value ? colors.text : colors.dim }}
    />
  )
}

const $input: CSSProperties = {
  flex: 1,
  minWidth: 0,
  padding: spacing.sm,
  border: 0,
  background: "none",
  fontFamily: fonts.regular,
  fontSize: 16,
}
