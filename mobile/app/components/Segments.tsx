import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { radius, spacing, useColors } from "@/theme"

import { Text } from "./Text"
import { Touchable } from "./Touchable"

export interface Option<Value> {
  value: Value
  label: string
}

export const optionsOf = <Value,>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: labelOf(value) }))

export interface OptionsProps<Value, Extra = unknown> {
  /** What a screen reader calls the whole set. */
  label: string
  options: readonly (Option<Value> & Extra)[]
  value: Value
  onChange(value: Value): void
}

/** What fits on one line in a third of a small phone. */
const SHORT_LABEL = 12

/** Two to four views of one screen. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: OptionsProps<Value>): ReactElement {
  const colors = useColors()
  return (
    <View role="tablist" aria-label={label} style={[$segments, { borderColor: colors.border }]}>
      {options.map((option) => {
        const chosen = option.value === value
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              $segment,
              option.label.length > SHORT_LABEL && $wide,
              chosen && { backgroundColor: colors.raised, borderColor: colors.control },
            ]}
          >
            <Text
              preset={chosen ? "strong" : "body"}
              tone={chosen ? "text" : "dim"}
              maxFontSizeMultiplier={1.4}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const $segments: ViewStyle = { flexDirection: "row", borderWidth: 1, borderRadius: radius.control }
const $wide: ViewStyle = { flex: 1.6 }
const $segment: ViewStyle = {
  flex: 1,
  justifyContent: "center",
  margin: -1,
  padding: spacing.xxs,
  borderWidth: 1,
  borderColor: "transparent",
  borderRadius: radius.control,
}
